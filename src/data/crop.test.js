import { findSuggestedEndT } from './crop';

it.each([
  ['five idle minutes', 700000, 710000],
  ['less than that', 700001, null],
  ['a ride without riding', null, null],
])('suggests an end for %s', (_, ridingEndT, expectedT) => {
  expect(findSuggestedEndT({ endT: 1000000, ridingEndT })).toBe(expectedT);
});
