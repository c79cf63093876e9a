import { buildBend, buildBendCorner } from '../../../test/buildCornerRide';
import { buildCornerShape } from './buildCornerShape';

const SQUARE = { size: 60, inset: 10 };
const expectPoint = (x, y) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

test.each([0, 135, 270])(
  'draws a right quarter turn entered at %d° from bottom left to top right',
  headingDeg => {
    const points = buildCornerShape(
      buildBendCorner({ bend: buildBend({ headingDeg, turnDeg: 90 }) }),
      SQUARE,
    );

    expect([points[0], points.at(-1)]).toEqual([expectPoint(10, 50), expectPoint(50, 10)]);
  },
);

test('draws a corner without a path from its direction and change of heading', () => {
  const points = buildCornerShape({ path: null, direction: 'left', headingChangeDeg: 90 }, SQUARE);

  expect([points[0], points.at(-1)]).toEqual([expectPoint(50, 50), expectPoint(10, 10)]);
});
