import { SERIES_FLAGS } from '../../analysis/seriesFlags';
import { getHeadingDeg, wrapDegrees } from '../../geo/geodesy';

/*
 * Replay holds only a window of the ride's series, so a frame costs the same in any ride.
 * A window spans two steps: the next one is read while the first half of this one still plays.
 */
export const WINDOW_STEP_MS = 60000;
const ROAD_PREVIEW_MS = [600, 1800];
const MIN_HEADING_SPEED_MPS = 1.5;

export function getWindowRange(windowIndex) {
  const startT = windowIndex * WINDOW_STEP_MS;
  return { startT, endT: startT + 2 * WINDOW_STEP_MS };
}

/** Copies the series read for `range` into plain arrays for the UI thread, and adds the heading. */
export function buildWindow(series, range) {
  const headingDeg = [];
  let unwrappedDeg = 0;
  for (let index = 0; index < series.length; index++) {
    const nextIndex = index + 1;
    if (nextIndex < series.length && series.speedMps[index] > MIN_HEADING_SPEED_MPS) {
      const from = { lat: series.lat[index], lon: series.lon[index] };
      const to = { lat: series.lat[nextIndex], lon: series.lon[nextIndex] };
      unwrappedDeg += wrapDegrees(getHeadingDeg(from, to) - unwrappedDeg);
    }
    headingDeg.push(unwrappedDeg);
  }
  return {
    range,
    startT: series.startT,
    intervalMs: series.intervalMs,
    lat: Array.from(series.lat),
    lon: Array.from(series.lon, lon => series.lon[0] + wrapDegrees(lon - series.lon[0])),
    leanDeg: Array.from(series.leanDeg, (leanDeg, index) =>
      series.flags[index] & SERIES_FLAGS.NOT_RIDING ? 0 : leanDeg,
    ),
    speedMps: Array.from(series.speedMps),
    distanceM: Array.from(series.distanceM),
    braking: Array.from(series.flags, flags => (flags & SERIES_FLAGS.BRAKING ? 1 : 0)),
    headingDeg,
  };
}

export function isInWindow(seriesWindow, timeMs) {
  'worklet';
  return (
    seriesWindow !== null &&
    timeMs >= seriesWindow.range.startT &&
    timeMs <= seriesWindow.range.endT
  );
}

function interpolateColumn(seriesWindow, values, timeMs) {
  'worklet';
  const lastIndex = values.length - 1;
  const exactIndex = Math.max(
    0,
    Math.min(lastIndex, (timeMs - seriesWindow.startT) / seriesWindow.intervalMs),
  );
  const index = Math.floor(exactIndex);
  const nextValue = values[Math.min(lastIndex, index + 1)];
  return values[index] + (nextValue - values[index]) * (exactIndex - index);
}

/** Everything that one frame draws. `leanAheadDeg` shapes the road in front of the bike. */
export function getFrame(seriesWindow, timeMs) {
  'worklet';
  const readValue = values => interpolateColumn(seriesWindow, values, timeMs);
  const lon = readValue(seriesWindow.lon);
  return {
    position: { lat: readValue(seriesWindow.lat), lon: lon - 360 * Math.round(lon / 360) },
    leanDeg: readValue(seriesWindow.leanDeg),
    leanAheadDeg: ROAD_PREVIEW_MS.map(aheadMs =>
      interpolateColumn(seriesWindow, seriesWindow.leanDeg, timeMs + aheadMs),
    ),
    speedMps: readValue(seriesWindow.speedMps),
    distanceM: readValue(seriesWindow.distanceM),
    headingDeg: readValue(seriesWindow.headingDeg),
    braking: readValue(seriesWindow.braking),
  };
}

export const EMPTY_FRAME = {
  position: null,
  leanDeg: 0,
  leanAheadDeg: [0, 0],
  speedMps: 0,
  distanceM: 0,
  headingDeg: 0,
  braking: 0,
};
