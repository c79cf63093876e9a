import { buildAnalysisSeries } from '../../../test/buildAnalysisSeries';
import { SERIES_FLAGS } from '../seriesFlags';
import { summarizeRide } from './summarizeRide';

test('reports each max lean as a magnitude, with its time and position', () => {
  // prettier-ignore
  const { series } = buildAnalysisSeries({ lean: [[2, 0], [5, -41], [10, 28], [12, 0]] });

  expect(summarizeRide(series, []).totals).toMatchObject({
    maxLeanLeftDeg: 41,
    maxLeanLeftT: 5000,
    maxLeanLeftAt: { lat: series.lat[50], lon: 10 },
    maxLeanRightDeg: 28,
    maxLeanRightT: 10000,
  });
});

test('takes no maximum and no riding time from a lean at walking pace', () => {
  const { series } = buildAnalysisSeries({});
  series.leanDeg.fill(-40, 0, 100);
  series.flags.fill(SERIES_FLAGS.NOT_RIDING, 0, 101);

  expect(summarizeRide(series, []).totals).toMatchObject({
    maxLeanLeftDeg: 0,
    maxLeanLeftAt: null,
    ridingStartT: 10100,
    movingTimeS: 20,
  });
});

test('keeps the max speed within 0.3 m/s of the fastest fix', () => {
  const { series } = buildAnalysisSeries({});
  series.speedMps.fill(45, 100, 105);

  expect(summarizeRide(series, [{ speedMps: 30 }]).totals.maxSpeedMps).toBe(30.3);
});

test('sums the time in 5° bands, the last of which is open-ended', () => {
  const { series } = buildAnalysisSeries({});
  series.leanDeg.fill(-12, 0, 30).fill(62, 30, 50);

  const { leftS, rightS } = summarizeRide(series, []).leanBands;

  expect([leftS[2], rightS[11], rightS[0]]).toEqual([3, 2, 25.1]);
});
