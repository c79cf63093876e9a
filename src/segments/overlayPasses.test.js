import { buildBend, buildBendCorner, buildBendPass, ROAD_ORIGIN } from '../../test/buildCornerRide';
import { offsetPosition } from '../geo/geodesy';
import { encodeCourse, getCornerCourse } from './course';
import { overlayPasses } from './overlayPasses';
import { buildPassProfile } from './passProfile';

function buildProfile(options, segmentBend = options.bend) {
  const segment = encodeCourse(getCornerCourse(buildBendCorner({ bend: segmentBend })));
  const { corners, brakingZones, series } = buildBendPass(options);
  return buildPassProfile({ segment, corner: corners[0], brakingZone: brakingZones[0], series });
}

test('gives the differences in metres of road between passes at different speeds', () => {
  const first = buildProfile({ apexSpeed: 22, brakingM: -50, startM: -10, throttleOnM: 70 });
  const second = buildProfile({ apexSpeed: 14, brakingM: -80, startM: 30, throttleOnM: 95 });

  const { differences } = overlayPasses(first, second);

  expect(differences.brakingM).toBeCloseTo(30, 0);
  expect(differences.turnInM).toBeCloseTo(-40, 0);
  expect(differences.throttleOnM).toBeCloseTo(-25, 0);
});

test('gives no difference for a point that one pass lacks', () => {
  const first = buildProfile({ brakingM: -50 });
  const second = buildProfile({ throttleOnM: null });

  expect(overlayPasses(first, second).differences).toMatchObject({
    brakingM: null,
    throttleOnM: null,
  });
});

test('places no turn-in on a pass whose lean is unreliable', () => {
  expect(buildProfile({ unreliable: ['lean'] }).points.turnInM).toBeNull();
});

test('puts both passes at the same position at each distance', () => {
  const first = buildProfile({ apexSpeed: 22 });
  const second = buildProfile({ apexSpeed: 14, startM: 30 });

  const overlay = overlayPasses(first, second);

  expect(overlay.first.lat[60]).toBeCloseTo(overlay.second.lat[60], 5);
  expect([overlay.first.speedMps[60], overlay.second.speedMps[60]]).toEqual([22, 14]);
});

test('reports lean into a left-hand corner as positive', () => {
  const profile = buildProfile({ bend: buildBend({ direction: 'left' }), maxLeanDeg: 32 });

  expect(Math.max(...profile.leanDeg)).toBe(32);
});

test('aligns by the start a pass that GNSS error moved off the course', () => {
  const shape = { radiusM: 300, turnDeg: 15 };
  const origin = offsetPosition(ROAD_ORIGIN, { eastM: -22, northM: 6 });

  const profile = buildProfile({ bend: buildBend({ ...shape, origin }) }, buildBend(shape));

  expect(profile.points.turnInM).toBeCloseTo(6, 0);
});
