import { findRanges } from '../analysis/math/ranges';
import { SERIES_FLAGS } from '../analysis/seriesFlags';
import { getMetersPerLongitudeDegree, wrapDegrees } from '../geo/geodesy';
import { doesLineTouchCircle, getLatitudeBounds } from './hiddenCircles';

// Shorter pieces are position noise on a circle's edge, and would only outline that circle.
const MIN_RANGE_LENGTH_M = 20;
const POINT_INTERVAL_MS = 1000;

/** @typedef {import('../analysis/math/ranges').Range} Range */

/**
 * Decides what of a ride may leave the phone. Shares and exports both use it.
 *
 * A sample is retained when it and the lines to its neighbours are outside every circle and it is
 * not in a GPS gap: a position bridged through a gap points at the fix on the far side, which may
 * be hidden. A corner is retained only when all of it is.
 * @param {{series: object, corners: object[], circles: import('./hiddenCircles').Circle[]}} ride
 * @returns {{ranges: Range[], sections: number[][], corners: object[]}} `sections` holds, for
 *   each range, the series indexes to draw: one a second plus each apex, and no line between two
 *   of them touches a circle.
 */
export function trimRide({ series, corners, circles }) {
  const { GPS_GAP } = SERIES_FLAGS;
  const removedMask = series.flags.map(flags => flags & GPS_GAP);
  circles.forEach(circle => markCircle(series, circle, removedMask));
  const ranges = findRanges(series.length, index => !removedMask[index]).filter(
    range => getRangeLengthM(series, range) >= MIN_RANGE_LENGTH_M,
  );

  const retainedCorners = corners.filter(corner => isCornerRetained(series, corner, ranges));
  const apexIndexes = new Set(
    retainedCorners.map(({ apexT }) => Math.round((apexT - series.startT) / series.intervalMs)),
  );
  const sections = ranges.map(range => selectIndexes(series, range, apexIndexes, circles));
  return { ranges, sections, corners: retainedCorners };
}

/** Time of a series sample, in ms on the recording's clock. */
export function getSampleT(series, index) {
  return series.startT + index * series.intervalMs;
}

export function getSamplePosition(series, index) {
  return { lat: series.lat[index], lon: series.lon[index] };
}

export function getRangeLengthM(series, { start, end }) {
  return series.distanceM[end - 1] - series.distanceM[start];
}

// Turn-in can precede a corner's start and throttle-on can follow its end, so both count.
function isCornerRetained(series, { startT, turnInT, throttleOnT, endT }, ranges) {
  const firstT = Math.min(startT, turnInT);
  const lastT = Math.max(endT, throttleOnT ?? endT);
  return ranges.some(
    ({ start, end }) => firstT >= getSampleT(series, start) && lastT <= getSampleT(series, end - 1),
  );
}

/** Marks both ends of every line between consecutive samples that touches `circle`. */
function markCircle(series, circle, mask) {
  const { lat, lon, length } = series;
  const { minLat, maxLat } = getLatitudeBounds(circle);
  const radiusLonDeg = circle.radiusM / getMetersPerLongitudeDegree(circle.lat);
  for (let index = 1; index < length; index++) {
    const fromLat = lat[index - 1];
    const toLat = lat[index];
    if ((fromLat < minLat && toLat < minLat) || (fromLat > maxLat && toLat > maxLat)) {
      continue;
    }
    const reachLonDeg = radiusLonDeg + Math.abs(lon[index] - lon[index - 1]);
    if (
      Math.abs(wrapDegrees(lon[index] - circle.lon)) <= reachLonDeg &&
      doesChordTouchCircle(series, index - 1, index, circle)
    ) {
      mask[index - 1] = 1;
      mask[index] = 1;
    }
  }
}

function doesChordTouchCircle(series, fromIndex, toIndex, circle) {
  const from = getSamplePosition(series, fromIndex);
  return doesLineTouchCircle(from, getSamplePosition(series, toIndex), circle);
}

function selectIndexes(series, { start, end }, apexIndexes, circles) {
  const stride = Math.round(POINT_INTERVAL_MS / series.intervalMs);
  const boundedCircles = circles.map(circle => ({ ...circle, ...getLatitudeBounds(circle) }));
  const indexes = [start];
  let fromIndex = start;
  for (let index = start + 1; index < end; index++) {
    if (index - fromIndex < stride && index < end - 1 && !apexIndexes.has(index)) {
      continue;
    }
    // Where the road bends around a circle the chord can cut it, so every sample is kept there.
    const isChordHidden = doesChordTouchAnyCircle(series, fromIndex, index, boundedCircles);
    for (let keptIndex = isChordHidden ? fromIndex + 1 : index; keptIndex <= index; keptIndex++) {
      indexes.push(keptIndex);
    }
    fromIndex = index;
  }
  return indexes;
}

function doesChordTouchAnyCircle(series, fromIndex, toIndex, boundedCircles) {
  const southLat = Math.min(series.lat[fromIndex], series.lat[toIndex]);
  const northLat = Math.max(series.lat[fromIndex], series.lat[toIndex]);
  return boundedCircles.some(
    circle =>
      northLat >= circle.minLat &&
      southLat <= circle.maxLat &&
      doesChordTouchCircle(series, fromIndex, toIndex, circle),
  );
}
