import { getLocalOffset } from '../geo/geodesy';
import { findMaxIndex, findUnflaggedRanges } from './math/ranges';
import { NO_RIDING_LEAN_MASK, SERIES_FLAGS } from './seriesFlags';

const CANDIDATES_PER_POINT = 1.25;
/** Exchange rate between the two errors that simplification minimises. */
const METERS_PER_LEAN_DEGREE = 0.5;

/**
 * Simplifies a series for display, keeping the road's shape and the lean peaks. A lean that is not
 * a riding value is drawn as upright.
 *
 * @returns {{t: number, lat: number, lon: number, leanDeg: number}[][]} Sections split at GPS gaps,
 *   with at most `maxPointCount` points in all.
 */
export function buildTrack(series, maxPointCount) {
  const ranges = findUnflaggedRanges(series.flags, SERIES_FLAGS.GPS_GAP)
    .filter(range => range.end - range.start > 1)
    .sort((first, second) => second.end - second.start - (first.end - first.start))
    .slice(0, Math.max(1, Math.floor(maxPointCount / 4)))
    .sort((first, second) => first.start - second.start);
  const stride = Math.ceil(series.length / (CANDIDATES_PER_POINT * maxPointCount));
  const sections = ranges.map(range => selectCandidates(series, range, stride));
  const candidates = sections.flat();
  sections.forEach(rankCandidates);
  prioritizeLeanMaxima(candidates);

  const errors = Float64Array.from(candidates, candidate => candidate.errorM).sort();
  const maxDroppedErrorM = errors[errors.length - maxPointCount - 1] ?? -1;
  return sections.map(section =>
    section
      .filter(candidate => candidate.errorM > maxDroppedErrorM)
      .map(({ index, leanDeg }) => ({
        t: series.startT + index * series.intervalMs,
        lat: Math.round(series.lat[index] * 1e6) / 1e6,
        lon: Math.round(series.lon[index] * 1e6) / 1e6,
        leanDeg: Math.round(leanDeg * 10) / 10,
      })),
  );
}

/** Both ends of `range`, and the sample of greatest lean in each `stride` samples between them. */
function selectCandidates(series, range, stride) {
  const { lat, lon, leanDeg, flags } = series;
  const excludedFlags = NO_RIDING_LEAN_MASK;
  const indexes = [range.start];
  for (let start = range.start + 1; start < range.end - 1; start += stride) {
    const end = Math.min(start + stride, range.end - 1);
    let peakIndex = start;
    let peakSquared = 0;
    for (let index = start; index < end; index++) {
      const lean = leanDeg[index];
      if (lean * lean > peakSquared && !(flags[index] & excludedFlags)) {
        peakSquared = lean * lean;
        peakIndex = index;
      }
    }
    indexes.push(peakIndex);
  }
  indexes.push(range.end - 1);

  const origin = { lat: lat[range.start], lon: lon[range.start] };
  return indexes.map(index => {
    const { eastM, northM } = getLocalOffset(origin, { lat: lat[index], lon: lon[index] });
    const ridingLeanDeg = flags[index] & excludedFlags ? 0 : leanDeg[index];
    return { index, eastM, northM, leanDeg: ridingLeanDeg, errorM: Infinity };
  });
}

/** Douglas-Peucker ranking: sets each inner candidate's `errorM` to the cost of dropping it. */
function rankCandidates(candidates) {
  const spans = [{ first: 0, last: candidates.length - 1, parentErrorM: Number.MAX_VALUE }];
  while (spans.length > 0) {
    const { first, last, parentErrorM } = spans.pop();
    if (last - first > 1) {
      const { position, errorM } = findFarthestCandidate(candidates, first, last);
      // A point never outranks the point that split its span.
      const rankedErrorM = Math.min(errorM, parentErrorM * 0.999);
      candidates[position].errorM = rankedErrorM;
      spans.push(
        { first, last: position, parentErrorM: rankedErrorM },
        { first: position, last, parentErrorM: rankedErrorM },
      );
    }
  }
}

/** The candidate between `first` and `last` that is farthest from their interpolation in time. */
function findFarthestCandidate(candidates, first, last) {
  const { index, eastM, northM, leanDeg } = candidates[first];
  const end = candidates[last];
  const eastRate = (end.eastM - eastM) / (end.index - index);
  const northRate = (end.northM - northM) / (end.index - index);
  const leanRate = (end.leanDeg - leanDeg) / (end.index - index);
  let position = (first + last) >> 1;
  let maxSquaredError = 0;
  for (let inner = first + 1; inner < last; inner++) {
    const candidate = candidates[inner];
    const elapsed = candidate.index - index;
    const eastError = candidate.eastM - eastM - eastRate * elapsed;
    const northError = candidate.northM - northM - northRate * elapsed;
    const leanError = (candidate.leanDeg - leanDeg - leanRate * elapsed) * METERS_PER_LEAN_DEGREE;
    const squaredError = eastError * eastError + northError * northError + leanError * leanError;
    if (squaredError > maxSquaredError) {
      maxSquaredError = squaredError;
      position = inner;
    }
  }
  return { position, errorM: Math.sqrt(maxSquaredError) };
}

/** Keeps the greatest lean to each side, where the map draws its markers. */
function prioritizeLeanMaxima(candidates) {
  if (candidates.length === 0) {
    return;
  }
  const range = { start: 0, end: candidates.length };
  for (const sign of [-1, 1]) {
    const peak = candidates[findMaxIndex(range, index => sign * candidates[index].leanDeg)];
    peak.errorM = Math.max(peak.errorM, Number.MAX_VALUE);
  }
}
