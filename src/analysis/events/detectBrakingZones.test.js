import { buildAnalysisSeries } from '../../../test/buildAnalysisSeries';
import { SERIES_FLAGS } from '../seriesFlags';
import { detectBrakingZones } from './detectBrakingZones';
import { detectCorners } from './detectCorners';

/** Deceleration that peaks at 0.4 g and is above 0.2 g from `startS` to `endS`. */
const createBraking = (startS, endS) => [
  [startS - 0.2, 0],
  [startS + 0.2, -0.4],
  [endS - 0.2, -0.4],
  [endS + 0.2, 0],
];

// The lean passes 10° at 10.5 s.
// prettier-ignore
const BEND = [[10, 0], [11.5, 30], [13, 32], [16, 0]];

function detect(polylines, source = { hasGnss: false }) {
  const blocks = new Array(31).fill({ forwardNoise: 0, source });
  const { series, heading } = buildAnalysisSeries(polylines);
  const corners = detectCorners(series, heading);
  return { series, corners, zones: detectBrakingZones(series, corners, blocks) };
}

test('spans the time above 0.2 g, and flags its samples', () => {
  const { zones, series } = detect({ accelerationG: createBraking(5.05, 7.05) });

  expect(zones).toMatchObject([{ startT: 5050, endT: 7050, cornerId: null, trailBraked: false }]);
  expect(zones[0].peakDecelG).toBeCloseTo(0.4);
  expect(series.flags.filter(flags => flags & SERIES_FLAGS.BRAKING)).toHaveLength(20);
});

// prettier-ignore
test.each([
  ['0.7 s above 0.2 g', createBraking(5, 5.7), 0],
  ['0.9 s above 0.2 g', createBraking(5, 5.9), 1],
  ['a long deceleration of 0.19 g', [[5, 0], [6, -0.19], [12, -0.19], [13, 0]], 0],
  ['braking with a shallow dip', [[4, 0], [5, -0.5], [6, -0.17], [7, -0.5], [8, 0]], 1],
  ['the deceleration of a crash', [[5, 0], [5.2, -2.5], [6, -2.5], [6.2, 0]], 0],
])('counts %s', (_, accelerationG, expectedCount) => {
  expect(detect({ accelerationG }).zones).toHaveLength(expectedCount);
});

test.each([
  [10, false, 0],
  [10.7, false, 0.2],
  [10.9, true, 0.4],
])('links braking until %d s to the corner, trail-braked: %s', (endS, trailBraked, overlapS) => {
  const { zones, corners } = detect({ lean: BEND, accelerationG: createBraking(8, endS) });

  expect(zones).toMatchObject([{ cornerId: 0, trailBraked, overlapS }]);
  expect(corners[0].brakingZoneId).toBe(0);
});

test('finds no zone where the GNSS speed stays constant', () => {
  const source = { hasGnss: true, isForcePlausible: true, forwardMps2: 0 };

  expect(detect({ accelerationG: createBraking(5, 7) }, source).zones).toEqual([]);
});

test('does not link braking that begins after the apex', () => {
  const { zones } = detect({ lean: BEND, accelerationG: createBraking(14, 17) });

  expect(zones).toMatchObject([{ cornerId: null, trailBraked: false }]);
});

test('does not link braking that ends long before the corner', () => {
  expect(detect({ lean: BEND, accelerationG: createBraking(2, 4) }).zones[0].cornerId).toBeNull();
});
