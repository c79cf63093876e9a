import { buildTimelineBars } from './timelineBars';

test('gives each interval the signed lean of its steepest corner', () => {
  const corners = [
    { startT: 1000, endT: 2200, direction: 'right', maxLeanDeg: 20 },
    { startT: 2500, endT: 2900, direction: 'left', maxLeanDeg: 30 },
  ];

  expect(buildTimelineBars(corners, { startT: 0, endT: 4000 }, 4)).toEqual([0, 20, -30, 0]);
});
