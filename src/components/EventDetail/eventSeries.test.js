import { SERIES_FLAGS } from '../../analysis/seriesFlags';
import { buildMomentMarkers, findFlaggedSpans, SPEED_GAP_MASK } from './eventSeries';

const SERIES = {
  startT: 5000,
  intervalMs: 100,
  length: 4,
  lat: [1, 2, 3, 4],
  lon: [179.7, 179.9, -179.9, -179.7],
  leanDeg: [0, 0, 0, 0],
};

test('interpolates a marker between samples, also across the 180th meridian', () => {
  const [marker] = buildMomentMarkers(SERIES, [{ timestampMs: 5125, label: 'Apex' }]);

  expect(marker).toMatchObject({ lat: 2.25, lon: expect.closeTo(179.95, 6) });
});

test('finds the span of a GPS gap and ignores other flags', () => {
  const { BRAKING, GPS_GAP } = SERIES_FLAGS;
  const flags = [BRAKING, GPS_GAP, GPS_GAP | BRAKING, 0];

  expect(findFlaggedSpans({ ...SERIES, flags }, SPEED_GAP_MASK)).toEqual([
    { startT: 5100, endT: 5200 },
  ]);
});
