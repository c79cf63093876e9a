import { createFormatter } from '../../i18n/createFormatter';
import { describeCorner } from './describeCorner';

const formatter = createFormatter('metric');
const CORNER = { apexT: 10000, throttleOnT: 10600, unreliable: [] };

test('gives the trail-braking time and the throttle delay', () => {
  expect(describeCorner(CORNER, { trailBraked: true, overlapS: 0.8 }, formatter)).toMatch(
    /^You trailed the brake 0\.8\ss into the corner and got back on the throttle 0\.6\ss after the apex\.$/,
  );
});

test('tells braking that ended before the corner from none', () => {
  expect(describeCorner(CORNER, { trailBraked: false }, formatter)).toContain(
    'braking before the corner',
  );
  expect(describeCorner(CORNER, undefined, formatter)).toContain('without firm braking');
});

test('words a delay that rounds to zero as throttle by the apex', () => {
  expect(describeCorner({ ...CORNER, throttleOnT: 10013 }, undefined, formatter)).toContain(
    'on the throttle by the apex',
  );
});

test('marks the throttle delay as an estimate inside a gap', () => {
  expect(describeCorner({ ...CORNER, unreliable: ['speed'] }, undefined, formatter)).toContain(
    '~0.6',
  );
});
