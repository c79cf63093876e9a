import { interpolateAt, interpolateCrossing } from '../math/filters';
import { countFlags } from '../math/ranges';
import { SERIES_FLAGS } from '../seriesFlags';

/** Time of a fractional sample index, in whole milliseconds from the start of the series. */
export function getTimeAt(series, position) {
  return series.startT + Math.round(position * series.intervalMs);
}

/** The fractional sample index of a time. */
export function getPositionAt(series, timestampMs) {
  return (timestampMs - series.startT) / series.intervalMs;
}

/** Fractional indexes at which `getValue` rises above `level` before `range`, and falls after it. */
export function findCrossings(series, range, getValue, level) {
  const { start, end } = range;
  return {
    startPosition: start === 0 ? 0 : interpolateCrossing(getValue, start - 1, level),
    endPosition: end === series.length ? end - 1 : interpolateCrossing(getValue, end - 1, level),
  };
}

export function measureDistances(series, { startPosition, endPosition }) {
  const startDistanceM = interpolateAt(series.distanceM, startPosition);
  return { startDistanceM, lengthM: interpolateAt(series.distanceM, endPosition) - startDistanceM };
}

/** @returns {('lean'|'speed'|'position')[]} What is estimated, not measured, in `range`. */
export function listUnreliable({ flags }, range) {
  const leanMask = SERIES_FLAGS.SENSOR_GAP | SERIES_FLAGS.LEAN_UNRELIABLE;
  return [
    ...(countFlags(flags, range, leanMask) > 0 ? ['lean'] : []),
    ...(countFlags(flags, range, SERIES_FLAGS.GPS_GAP) > 0 ? ['speed', 'position'] : []),
  ];
}
