import polyline from '@mapbox/polyline';
import { NO_RIDING_LEAN_MASK } from '../analysis/seriesFlags';
import { getRangeLengthM, getSampleT, roundTo } from './seriesSamples';

export const POLYLINE_PRECISION = 5;

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/**
 * Builds what a share uploads. Every field is listed here by name, and every figure and time is
 * measured on the retained samples: times count from the first of them.
 * @param {{name: string, startedAt: number, firmMount: boolean, accuracyScore: number}} ride
 * @param {object} series The ride's `Series`.
 * @param {ReturnType<import('./trimRide').trimRide>} trimmedRide
 * @returns {{summary: object, track: object[], corners: object[]} | null} Null when nothing remains.
 */
export function buildSharedRide(ride, series, { ranges, sections, corners }) {
  if (ranges.length === 0) {
    return null;
  }
  const originT = getSampleT(series, ranges[0].start);
  return {
    summary: buildSummary(ride, series, ranges),
    track: sections.map(indexes => encodeSection(series, indexes, originT)),
    corners: corners.map(corner => buildCorner(corner, originT)),
  };
}

function buildSummary(ride, series, ranges) {
  const left = findMaximum(series, ranges, series.leanDeg, -1, NO_RIDING_LEAN_MASK);
  const right = findMaximum(series, ranges, series.leanDeg, 1, NO_RIDING_LEAN_MASK);
  const speed = findMaximum(series, ranges, series.speedMps, 1, 0);
  const intervalCount = sumBy(ranges, range => range.end - 1 - range.start);
  const getEpochMs = index => Math.round(ride.startedAt + getSampleT(series, index));
  return {
    name: ride.name,
    startedAt: getEpochMs(ranges[0].start),
    endedAt: getEpochMs(ranges[ranges.length - 1].end - 1),
    distanceM: Math.round(sumBy(ranges, range => getRangeLengthM(series, range))),
    durationS: Math.round((intervalCount * series.intervalMs) / 1000),
    maxSpeedMps: roundTo(speed.value, 2),
    maxLeanLeftDeg: roundTo(left.value, 1),
    maxLeanRightDeg: roundTo(right.value, 1),
    maxLeanLeftAt: left.position,
    maxLeanRightAt: right.position,
    firmMount: ride.firmMount,
    accuracyScore: ride.accuracyScore,
  };
}

/** The largest positive `sign * values[index]` in `ranges`, over samples without `excludedFlags`. */
function findMaximum(series, ranges, values, sign, excludedFlags) {
  const { flags, lat, lon } = series;
  let value = 0;
  let maxIndex = null;
  for (const { start, end } of ranges) {
    for (let index = start; index < end; index++) {
      if (sign * values[index] > value && !(flags[index] & excludedFlags)) {
        value = sign * values[index];
        maxIndex = index;
      }
    }
  }
  if (maxIndex === null) {
    return { value, position: null };
  }
  const position = {
    lat: roundTo(lat[maxIndex], POLYLINE_PRECISION),
    lon: roundTo(lon[maxIndex], POLYLINE_PRECISION),
  };
  return { value, position };
}

function encodeSection(series, indexes, originT) {
  const { flags, lat, leanDeg, lon, speedMps } = series;
  const coordinates = indexes.map(index => [lat[index], lon[index]]);
  return {
    polyline: polyline.encode(coordinates, POLYLINE_PRECISION),
    timestampMs: indexes.map(index => Math.round(getSampleT(series, index) - originT)),
    leanDeg: indexes.map(index =>
      flags[index] & NO_RIDING_LEAN_MASK ? 0 : roundTo(leanDeg[index], 1),
    ),
    speedMps: indexes.map(index => roundTo(speedMps[index], 1)),
  };
}

function buildCorner(corner, originT) {
  const toSharedT = t => Math.round(t - originT);
  return {
    direction: corner.direction,
    startT: toSharedT(corner.startT),
    turnInT: toSharedT(corner.turnInT),
    apexT: toSharedT(corner.apexT),
    throttleOnT: corner.throttleOnT === null ? null : toSharedT(corner.throttleOnT),
    endT: toSharedT(corner.endT),
    maxLeanDeg: roundTo(corner.maxLeanDeg, 1),
    entrySpeed: roundTo(corner.entrySpeed, 2),
    apexSpeed: roundTo(corner.apexSpeed, 2),
    exitSpeed: roundTo(corner.exitSpeed, 2),
  };
}
