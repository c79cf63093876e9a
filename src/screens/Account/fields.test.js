import { readFileSync } from 'node:fs';
import { HANDLE_PATTERN, MIN_PASSWORD_LENGTH } from './fields';

const contract = readFileSync(require.resolve('../../../server/openapi.yaml'), 'utf8');

it('uses the handle pattern of the API contract', () => {
  const [, expectedPattern] = contract.match(/ Handle:\n.*?pattern: '(.+?)'/s);

  expect(HANDLE_PATTERN.source).toBe(expectedPattern);
});

it('uses the minimum password length of the API contract', () => {
  const [, expectedLength] = contract.match(/ NewPassword:\n.*?minLength: (\d+)/s);

  expect(MIN_PASSWORD_LENGTH).toBe(Number(expectedLength));
});
