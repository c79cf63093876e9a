import { findRanges } from '../analysis/math/ranges';
import { SERIES_FLAGS } from '../analysis/seriesFlags';
import { markCrossingLines } from './markCrossingLines';
import { getRangeLengthM, getSampleIndex, getSampleT } from './seriesSamples';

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
 *   `corners` are in time order.
 * @returns {{ranges: Range[], sections: number[][], corners: object[]}} `sections` holds, for
 *   each range, the series indexes to draw: one a second plus each apex, and no line between two
 *   of them touches a circle.
 */
export function trimRide({ series, corners, circles }) {
  const { flags } = series;
  const { GPS_GAP } = SERIES_FLAGS;
  const crossings = markCrossingLines(series, circles);
  const isRetained = index => !(flags[index] & GPS_GAP || crossings[index] || crossings[index - 1]);
  const ranges = findRanges(series.length, isRetained).filter(
    range => getRangeLengthM(series, range) >= MIN_RANGE_LENGTH_M,
  );

  const retainedCorners = corners.filter(corner => isCornerRetained(series, corner, ranges));
  const apexIndexes = retainedCorners.map(({ apexT }) => getSampleIndex(series, apexT));
  const sections = ranges.map(range =>
    replaceCrossingChords(series, selectIndexes(series, range, apexIndexes), circles),
  );
  return { ranges, sections, corners: retainedCorners };
}

// Turn-in can precede a corner's start and throttle-on can follow its end, so both count.
function isCornerRetained(series, { startT, turnInT, throttleOnT, endT }, ranges) {
  const firstT = Math.min(startT, turnInT);
  const lastT = Math.max(endT, throttleOnT ?? endT);
  return ranges.some(
    ({ start, end }) => firstT >= getSampleT(series, start) && lastT <= getSampleT(series, end - 1),
  );
}

/** The ends of `range`, the apexes in it, and one index a second after each of those. */
function selectIndexes(series, { start, end }, apexIndexes) {
  const stride = Math.round(POINT_INTERVAL_MS / series.intervalMs);
  const innerIndexes = apexIndexes.filter(index => index > start && index < end - 1);
  const indexes = [];
  let index = start;
  for (const requiredIndex of [...innerIndexes, end - 1]) {
    for (; index < requiredIndex; index += stride) {
      indexes.push(index);
    }
    index = requiredIndex;
  }
  return [...indexes, end - 1];
}

/** Where the road bends around a circle a chord can cut it, so every sample is kept there. */
function replaceCrossingChords({ lat, lon }, indexes, circles) {
  const path = { lat: indexes.map(index => lat[index]), lon: indexes.map(index => lon[index]) };
  const crossings = markCrossingLines(path, circles);
  return indexes.flatMap((index, pointIndex) =>
    crossings[pointIndex]
      ? Array.from({ length: indexes[pointIndex + 1] - index }, (_, offset) => index + offset)
      : index,
  );
}
