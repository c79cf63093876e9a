import { buildAnalysisSeries } from '../../test/buildAnalysisSeries';
import { buildTrack } from './buildTrack';
import { SERIES_FLAGS } from './seriesFlags';

// prettier-ignore
const LEAN = [[2, 0], [7.3, -41], [12, 20], [15, -20], [21.7, 33], [25, 0]];

test('keeps both ends and both lean maxima within the point limit', () => {
  const [section] = buildTrack(buildAnalysisSeries({ lean: LEAN }).series, 12);

  expect(section.length).toBeLessThanOrEqual(12);
  expect(section.map(point => point.t)).toEqual(expect.arrayContaining([0, 7300, 21700, 30000]));
});

test('splits at a GPS gap', () => {
  const { series } = buildAnalysisSeries({ lean: LEAN });
  series.flags.fill(SERIES_FLAGS.GPS_GAP, 100, 200);

  const spans = buildTrack(series, 100).map(section => [section[0].t, section.at(-1).t]);

  expect(spans).toEqual([
    [0, 9900],
    [20000, 30000],
  ]);
});

test('keeps the point limit when gaps outnumber it', () => {
  const { series } = buildAnalysisSeries({ lean: LEAN });
  series.flags.set(series.flags.map((_, index) => (index % 5 === 0 ? SERIES_FLAGS.GPS_GAP : 0)));

  expect(buildTrack(series, 20).flat().length).toBeLessThanOrEqual(20);
});

test('draws an unreliable lean as upright', () => {
  const { series } = buildAnalysisSeries({ lean: LEAN });
  series.flags.fill(SERIES_FLAGS.LEAN_UNRELIABLE);

  expect(new Set(buildTrack(series, 50)[0].map(point => point.leanDeg))).toEqual(new Set([0]));
});
