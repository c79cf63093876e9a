import { groupLeanBands, measureBalance } from './leanTimes';

const padBands = timesS => Array.from({ length: 12 }, (_, index) => timesS[index] ?? 0);
const buildBands = (leftS, rightS) => ({
  bandWidthDeg: 5,
  leftS: padBands(leftS),
  rightS: padBands(rightS),
});

test('adds each two bands into a row of 10°', () => {
  const rows = groupLeanBands(buildBands([100, 20, 7, 3], [90, 10, 4, 1]));

  expect(rows[1]).toEqual({ startDeg: 10, endDeg: 20, leftS: 10, rightS: 5 });
});

test('lists the open-ended row only when it holds time', () => {
  expect(groupLeanBands(buildBands([100], [100])).at(-1).endDeg).toBe(50);
  expect(groupLeanBands(buildBands({ 11: 2 }, [])).at(-1)).toEqual({
    startDeg: 50,
    endDeg: null,
    leftS: 2,
    rightS: 0,
  });
});

test('leaves time under 10° out of the balance', () => {
  expect(measureBalance(buildBands([500, 50, 10], [100, 0, 20, 10]))).toEqual({
    leftPct: 25,
    rightPct: 75,
  });
});

test('has no balance for an upright ride', () => {
  expect(measureBalance(buildBands([500], [400]))).toBeNull();
});
