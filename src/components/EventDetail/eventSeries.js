import { getPositionAt } from '../../analysis/events/eventSpans';
import { interpolateAt } from '../../analysis/math/filters';
import { findRanges } from '../../analysis/math/ranges';
import { SERIES_FLAGS } from '../../analysis/seriesFlags';
import { wrapDegrees } from '../../geo/geodesy';
import { getSampleT } from '../../sharing/seriesSamples';
import { leanBandColors } from '../../theme/colors';

const CONTEXT_MS = 2500;

export const LEAN_GAP_MASK = SERIES_FLAGS.SENSOR_GAP | SERIES_FLAGS.LEAN_UNRELIABLE;
export const SPEED_GAP_MASK = SERIES_FLAGS.GPS_GAP;

/** An event with some road before and after it. The series reader clamps it to the ride. */
export function getContextSpan({ startT, endT }) {
  return { startT: startT - CONTEXT_MS, endT: endT + CONTEXT_MS };
}

export function listSampleTs(series) {
  return Array.from({ length: series.length }, (_, index) => getSampleT(series, index));
}

/** The value of a series column at the time `timestampMs`, clamped to the series. */
export function getValueAt(series, columnName, timestampMs) {
  return interpolateAt(series[columnName], getPositionAt(series, timestampMs));
}

function getTrackPoint(series, timestampMs) {
  const position = Math.max(0, Math.min(series.length - 1, getPositionAt(series, timestampMs)));
  const [startLon, endLon] = [series.lon[Math.floor(position)], series.lon[Math.ceil(position)]];
  return {
    lat: getValueAt(series, 'lat', timestampMs),
    lon: wrapDegrees(startLon + (position % 1) * wrapDegrees(endLon - startLon)),
    leanDeg: getValueAt(series, 'leanDeg', timestampMs),
  };
}

/** @returns {{startT: number, endT: number}[]} The spans whose samples have a bit of `mask`. */
export function findFlaggedSpans(series, mask) {
  return findRanges(series.length, index => series.flags[index] & mask).map(({ start, end }) => ({
    startT: getSampleT(series, start),
    endT: getSampleT(series, end - 1),
  }));
}

/** RideMap tracks: the whole series as context, and `focus` in its `color` or else by lean. */
export function buildEventTracks(series, { startT, endT, color }) {
  const sampleTs = listSampleTs(series);
  const focusTs = [startT, ...sampleTs.filter(t => t > startT && t < endT), endT];
  return [
    { points: sampleTs.map(t => getTrackPoint(series, t)), color: leanBandColors[0] },
    { points: focusTs.map(t => getTrackPoint(series, t)), color },
  ];
}

/** RideMap markers for `moments`, each `{timestampMs, label, color}`. */
export function buildMomentMarkers(series, moments) {
  return moments.map(({ timestampMs, label, color }) => ({
    id: label,
    label,
    color,
    ...getTrackPoint(series, timestampMs),
  }));
}
