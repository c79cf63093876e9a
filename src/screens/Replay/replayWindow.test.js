import { SERIES_FLAGS } from '../../analysis/seriesFlags';
import { buildWindow, getFrame, getWindowRange } from './replayWindow';

function buildTwoSampleWindow(columns) {
  const series = {
    startT: 1000,
    intervalMs: 100,
    length: 2,
    lat: [46, 46],
    lon: [10, 10.0001],
    leanDeg: [10, 20],
    speedMps: [10, 10],
    distanceM: [0, 1],
    flags: [0, 0],
    ...columns,
  };
  return buildWindow(series, getWindowRange(0));
}

test('interpolates the lean between samples', () => {
  expect(getFrame(buildTwoSampleWindow(), 1025).leanDeg).toBe(12.5);
});

test('holds the last sample after the series ends', () => {
  expect(getFrame(buildTwoSampleWindow(), 5000).leanDeg).toBe(20);
});

test('keeps the bike upright while the rider is not riding', () => {
  const seriesWindow = buildTwoSampleWindow({
    flags: [SERIES_FLAGS.NOT_RIDING, SERIES_FLAGS.NOT_RIDING],
  });

  expect(getFrame(seriesWindow, 1050).leanDeg).toBe(0);
});

test('lights the brake light in a braking zone', () => {
  expect(getFrame(buildTwoSampleWindow({ flags: [0, SERIES_FLAGS.BRAKING] }), 1100).braking).toBe(
    1,
  );
});

test('moves the marker across the 180th meridian the short way', () => {
  const seriesWindow = buildTwoSampleWindow({ lon: [179.9999, -179.9997] });

  expect(getFrame(seriesWindow, 1050).position.lon).toBeCloseTo(-179.9999, 6);
});
