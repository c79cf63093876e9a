import { findNextCornerT, findPreviousCornerT, getCornerSpan } from './cornerNavigation';

const CORNERS = [
  { startT: 10000, endT: 14000 },
  { startT: 30000, endT: 35000 },
];

test('skips to three seconds before the next corner', () => {
  expect(findNextCornerT(CORNERS, 12000)).toBe(27000);
});

test('skips on from the start of an approach', () => {
  expect(findNextCornerT(CORNERS, 7000)).toBe(27000);
});

test('skips back past an approach that has only just begun', () => {
  expect(findPreviousCornerT(CORNERS, 27500)).toBe(7000);
});

test("keeps a corner's replay inside the ride", () => {
  expect(getCornerSpan(CORNERS[0], { startT: 9000, endT: 15000 })).toEqual({
    startT: 9000,
    endT: 15000,
  });
});
