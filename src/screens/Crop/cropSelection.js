// A selection is `{startT, endT}` in ms since the ride's start, like a stored crop.
import { MIN_RIDE_DISTANCE_M, MIN_RIDE_DURATION_S } from '../../analysis/thresholds';
import { getSampleIndex, getSamplePosition } from '../../sharing/seriesSamples';

export function getPositionAt(series, t) {
  return getSamplePosition(series, getSampleIndex(series, t));
}

/** Moves one edge ('startT' or 'endT') to `t`, within `bounds`. It pushes the other edge along. */
export function moveEdge(selection, edge, t, bounds) {
  const edgeT = Math.max(bounds.startT, Math.min(bounds.endT, t));
  return edge === 'startT'
    ? { startT: edgeT, endT: Math.max(edgeT, selection.endT) }
    : { startT: Math.min(edgeT, selection.startT), endT: edgeT };
}

export function measureSelection(series, { startT, endT }) {
  const durationS = (endT - startT) / 1000;
  const [startM, endM] = [startT, endT].map(t => series.distanceM[getSampleIndex(series, t)]);
  const distanceM = endM - startM;
  const isLongEnough = durationS >= MIN_RIDE_DURATION_S && distanceM >= MIN_RIDE_DISTANCE_M;
  return { durationS, distanceM, isLongEnough };
}

/** The part of a track's section between two times, with exact points at the cuts. */
function clipSection(section, series, fromT, toT) {
  const startT = Math.max(fromT, section[0].t);
  const endT = Math.min(toT, section[section.length - 1].t);
  if (startT >= endT) {
    return [];
  }
  const buildPoint = t => ({
    t,
    ...getPositionAt(series, t),
    leanDeg: series.leanDeg[getSampleIndex(series, t)],
  });
  return [
    buildPoint(startT),
    ...section.filter(({ t }) => t > startT && t < endT),
    buildPoint(endT),
  ];
}

/** Splits a display track into the `tracks` of a RideMap, muted outside the selection. */
export function splitTrack(track, series, { startT, endT }) {
  return track
    .flatMap(section => [
      { points: clipSection(section, series, -Infinity, startT), isMuted: true },
      { points: clipSection(section, series, startT, endT) },
      { points: clipSection(section, series, endT, Infinity), isMuted: true },
    ])
    .filter(({ points }) => points.length > 0);
}

/** The mean speed in each of `barCount` equal spans, as a fraction of the highest. */
export function buildSpeedProfile({ distanceM, length }, barCount) {
  const getDistanceAtBar = bar => distanceM[Math.round((bar / barCount) * (length - 1))];
  const lengthsM = Array.from(
    { length: barCount },
    (_, bar) => getDistanceAtBar(bar + 1) - getDistanceAtBar(bar),
  );
  const maxLengthM = Math.max(1, ...lengthsM);
  return lengthsM.map(lengthM => lengthM / maxLengthM);
}
