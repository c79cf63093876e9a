import { buildAnalysisSeries } from '../../../test/buildAnalysisSeries';
import { SERIES_FLAGS } from '../seriesFlags';
import { detectCorners } from './detectCorners';

// prettier-ignore
const RIGHT_BEND = [[5, 0], [6.5, 30], [8, 32], [9.5, 30], [11, 0]];

function detect(polylines, editSeries = () => {}) {
  const { series, heading } = buildAnalysisSeries(polylines);
  editSeries(series);
  return detectCorners(series, heading);
}

test('spans the time above 10°, with the apex at the max lean', () => {
  expect(detect({ lean: RIGHT_BEND })).toMatchObject([
    { direction: 'right', startT: 5500, apexT: 8000, endT: 10500, maxLeanDeg: 32, lengthM: 150 },
  ]);
});

// prettier-ignore
test.each([
  ['1.4 s above 10°', [[5, 0], [5.5, 20], [6.4, 20], [6.9, 0]], 0],
  ['1.6 s above 10°', [[5, 0], [5.5, 20], [6.6, 20], [7.1, 0]], 1],
  ['a long bend at 9.5°', [[5, 0], [6, 9.5], [20, 9.5], [21, 0]], 0],
  ['a double apex', [[5, 0], [7, 30], [9, 9], [11, 30], [13, 0]], 1],
  ['two bends with an upright moment between', [[5, 0], [7, 30], [9, 0], [11, 30], [13, 0]], 2],
  ['a change of direction', [[5, 0], [6, 30], [8, 30], [8.6, -30], [11, -30], [12, 0]], 2],
])('counts %s', (_, lean, expectedCount) => {
  expect(detect({ lean })).toHaveLength(expectedCount);
});

test('finds no corner in a lean that hardly turns the bike, as in a crosswind', () => {
  const { series, heading } = buildAnalysisSeries({ lean: RIGHT_BEND });

  const corners = detectCorners(
    series,
    heading.map(headingRad => headingRad / 5),
  );

  expect(corners).toEqual([]);
});

test('puts turn-in where the lean rate exceeds 10°/s', () => {
  expect(detect({ lean: RIGHT_BEND })[0].turnInT).toBeCloseTo(5000, -2);
});

test('falls back to the start when the lean rate stays under 10°/s', () => {
  // prettier-ignore
  const [corner] = detect({ lean: [[2, 0], [6, -20], [10, 0]] });

  expect(corner).toMatchObject({ direction: 'left', startT: 4000, turnInT: 4000 });
});

test('puts throttle-on at the first 0.05 g after the apex', () => {
  // prettier-ignore
  const accelerationG = [[5, 0.2], [6, 0], [8.5, 0], [10.5, 0.2]];

  expect(detect({ lean: RIGHT_BEND, accelerationG })[0].throttleOnT).toBe(9000);
});

test('has no throttle-on in a corner that is coasted through', () => {
  expect(detect({ lean: RIGHT_BEND })[0].throttleOnT).toBeNull();
});

test.each(['NOT_RIDING', 'LEAN_UNRELIABLE', 'SENSOR_GAP'])(
  'finds no corner in %s samples',
  flag => {
    expect(detect({ lean: RIGHT_BEND }, series => series.flags.fill(SERIES_FLAGS[flag]))).toEqual(
      [],
    );
  },
);

test('takes the max lean from reliable samples only', () => {
  const flagApex = series => series.flags.fill(SERIES_FLAGS.LEAN_UNRELIABLE, 66, 95);

  expect(detect({ lean: RIGHT_BEND }, flagApex)).toMatchObject([
    { maxLeanDeg: 30, unreliable: ['lean'] },
  ]);
});

test('finds no corner in a lean that does not turn the bike', () => {
  const { series } = buildAnalysisSeries({ lean: RIGHT_BEND });

  expect(detectCorners(series, new Float32Array(series.length))).toEqual([]);
});

test('spaces nine path points evenly by distance', () => {
  const [{ path }] = detect({ lean: RIGHT_BEND });

  const distancesM = path.map(([lat]) => Math.round((lat - 46) * 111195 * 4) / 4);
  expect(distancesM).toEqual([165, 183.75, 202.5, 221.25, 240, 258.75, 277.5, 296.25, 315]);
});
