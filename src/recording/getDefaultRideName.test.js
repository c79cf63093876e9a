import { getDefaultRideName } from './getDefaultRideName';

it.each([
  [4, 'Night ride'],
  [5, 'Morning ride'],
  [12, 'Afternoon ride'],
  [17, 'Evening ride'],
  [23, 'Night ride'],
])('names a ride that starts at %d:00 "%s"', (hour, expectedName) => {
  expect(getDefaultRideName(new Date(2026, 5, 14, hour).getTime())).toBe(expectedName);
});
