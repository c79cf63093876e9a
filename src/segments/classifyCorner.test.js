import { buildBend, buildBendCorner } from '../../test/buildCornerRide';
import { classifyCorner } from './classifyCorner';

test.each([
  [180, 15, 'hairpin'],
  [180, 70, 'bend'],
  [90, 40, 'bend'],
  [90, 150, 'sweeper'],
  [20, 150, 'kink'],
])('calls a turn of %d° on a radius of %d m a %s', (turnDeg, radiusM, expectedKind) => {
  const corner = buildBendCorner({ bend: buildBend({ turnDeg, radiusM }) });

  expect(classifyCorner(corner)).toBe(expectedKind);
});
