import { DEGREES_PER_RADIAN, wrapDegrees } from '../../geo/geodesy';
import { GRAVITY_MPS2, INTERVAL_MS, INTERVAL_S } from '../constants';
import { interpolateAt, interpolateCrossing } from '../math/filters';
import { countFlags, mergeRanges } from '../math/ranges';
import { NO_RIDING_LEAN_MASK, SERIES_FLAGS } from '../seriesFlags';
import {
  CORNER_LEAN_DEG,
  MIN_CORNER_DURATION_MS,
  MIN_RIDING_SPEED_MPS,
  THROTTLE_ON_ACCELERATION_G,
  TURN_IN_RATE_DEG_PER_S,
} from '../thresholds';
import { findCrossings, getTimeAt, listUnreliable, measureDistances } from './eventSpans';

const { NOT_RIDING } = SERIES_FLAGS;

/** A corner stays whole through a dip of its lean that remains above this. */
const MIN_DIP_LEAN_DEG = 7;
const MAX_DIP_SAMPLES = 30;
const MAX_TURN_IN_LEAD_SAMPLES = 20;
const PATH_POINT_COUNT = 9;
/** A corner turns the bike by at least this share of what its lean implies; wind does not. */
const MIN_TURN_SHARE = 0.35;
const TURN_STRIDE = 5;

/**
 * @param {Float32Array} heading Per sample, rad, counter-clockwise from north and unwrapped.
 * @returns {object[]} The corners in time order, without their `brakingZoneId`.
 */
export function detectCorners(series, heading) {
  const spans = findSpans(series).filter(span => isCorner(series, heading, span));
  return spans.map((span, id) => describeCorner(series, heading, span, spans[id - 1], id));
}

function findSpans(series) {
  const { leanDeg, flags, length } = series;
  const thresholdDeg = CORNER_LEAN_DEG;
  const ranges = [];
  for (let index = 0; index < length; index++) {
    const lean = leanDeg[index];
    if ((lean > thresholdDeg || lean < -thresholdDeg) && !(flags[index] & NOT_RIDING)) {
      const sign = Math.sign(lean);
      const start = index;
      while (sign * leanDeg[index + 1] > thresholdDeg && !(flags[index + 1] & NOT_RIDING)) {
        index++;
      }
      ranges.push({ start, end: index + 1, sign });
    }
  }
  const isShallowDip = (previous, next) =>
    previous.sign === next.sign &&
    next.start - previous.end <= MAX_DIP_SAMPLES &&
    leanDeg.subarray(previous.end, next.start).every(lean => next.sign * lean > MIN_DIP_LEAN_DEG);
  return mergeRanges(ranges, isShallowDip).map(range => {
    const getLean = index => range.sign * leanDeg[index];
    return { ...range, ...findCrossings(series, range, getLean, CORNER_LEAN_DEG), getLean };
  });
}

function isCorner(series, heading, span) {
  const unreliableCount = countFlags(series.flags, span, NO_RIDING_LEAN_MASK);
  const reliableMs = (span.endPosition - span.startPosition - unreliableCount) * INTERVAL_MS;
  return (
    reliableMs >= MIN_CORNER_DURATION_MS &&
    getTurnDeg(heading, span) >= MIN_TURN_SHARE * getImpliedTurnDeg(series, span)
  );
}

/** ∫ g·tan(lean)/v dt: the change of heading that keeps the bike balanced. */
function getImpliedTurnDeg({ speedMps }, { start, end, getLean }) {
  let turnRad = 0;
  for (let index = start; index < end; index += TURN_STRIDE) {
    const lateralMps2 = GRAVITY_MPS2 * Math.tan(getLean(index) / DEGREES_PER_RADIAN);
    const durationS = Math.min(TURN_STRIDE, end - index) * INTERVAL_S;
    turnRad += (lateralMps2 * durationS) / Math.max(MIN_RIDING_SPEED_MPS, speedMps[index]);
  }
  return turnRad * DEGREES_PER_RADIAN;
}

/** The change of heading towards the side of the lean. */
function getTurnDeg(heading, { start, end, sign }) {
  return sign * (heading[start] - heading[end - 1]) * DEGREES_PER_RADIAN;
}

function describeCorner(series, heading, span, previousSpan, id) {
  const { speedMps } = series;
  const { startPosition, endPosition, getLean } = span;
  const apex = findApex(series, span);
  const throttleOn = findThrottleOn(series, apex, span);
  const distances = measureDistances(series, span);
  const unreliable = listUnreliable(series, span);
  const startHeadingDeg = -interpolateAt(heading, startPosition) * DEGREES_PER_RADIAN;
  return {
    id,
    direction: span.sign > 0 ? 'right' : 'left',
    startT: getTimeAt(series, startPosition),
    turnInT: getTimeAt(series, findTurnIn(series, span, apex, previousSpan) ?? startPosition),
    apexT: getTimeAt(series, apex),
    throttleOnT: throttleOn === null ? null : getTimeAt(series, throttleOn),
    endT: getTimeAt(series, endPosition),
    maxLeanDeg: getLean(apex),
    entrySpeed: interpolateAt(speedMps, startPosition),
    apexSpeed: speedMps[apex],
    exitSpeed: interpolateAt(speedMps, endPosition),
    segmentId: null,
    brakingZoneId: null,
    ...distances,
    startHeadingDeg: wrapDegrees(startHeadingDeg - 180) + 180,
    headingChangeDeg: getTurnDeg(heading, span),
    path: unreliable.includes('position') ? null : samplePath(series, span, distances),
    unreliable,
  };
}

function findApex({ leanDeg, flags }, { start, end, sign }) {
  const excludedFlags = NO_RIDING_LEAN_MASK;
  let apex = start;
  let maxLeanDeg = 0;
  for (let index = start; index < end; index++) {
    const lean = sign * leanDeg[index];
    if (lean > maxLeanDeg && !(flags[index] & excludedFlags)) {
      maxLeanDeg = lean;
      apex = index;
    }
  }
  return apex;
}

/**
 * Where the lean rate first exceeds the threshold in the roll that leads into the corner. In a
 * change of direction that roll begins at the end of the previous corner.
 */
function findTurnIn({ leanDeg }, { start, sign }, apex, previousSpan) {
  const factor = sign / (10 * INTERVAL_S);
  const getRate = index =>
    factor *
    (2 * (leanDeg[index + 2] - leanDeg[index - 2]) + leanDeg[index + 1] - leanDeg[index - 1]);
  const earliest = Math.max(2, previousSpan?.end ?? 0);
  const searchStart = Math.max(earliest, start - MAX_TURN_IN_LEAD_SAMPLES);
  let first = start;
  while (first > searchStart && getRate(first - 1) > 0) {
    first--;
  }
  while (first > earliest && getRate(first - 1) > TURN_IN_RATE_DEG_PER_S) {
    first--;
  }
  for (let index = first; index <= apex; index++) {
    if (getRate(index) > TURN_IN_RATE_DEG_PER_S) {
      return index === earliest
        ? index
        : interpolateCrossing(getRate, index - 1, TURN_IN_RATE_DEG_PER_S);
    }
  }
  return null;
}

/** The first moment from the apex to the corner's end with forward acceleration, or null. */
function findThrottleOn({ accelerationG }, apex, span) {
  const thresholdG = THROTTLE_ON_ACCELERATION_G;
  for (let index = apex; index < span.end; index++) {
    if (accelerationG[index] > thresholdG) {
      return index === apex
        ? apex
        : interpolateCrossing(sample => accelerationG[sample], index - 1, thresholdG);
    }
  }
  return null;
}

function samplePath({ lat, lon, distanceM }, span, { startDistanceM, lengthM }) {
  const getDistance = index => distanceM[index];
  const lastIndex = distanceM.length - 2;
  let index = Math.min(Math.floor(span.startPosition), lastIndex);
  const path = [];
  for (let point = 0; point < PATH_POINT_COUNT; point++) {
    const targetM = startDistanceM + (lengthM * point) / (PATH_POINT_COUNT - 1);
    while (index < lastIndex && distanceM[index + 1] < targetM) {
      index++;
    }
    const fraction = interpolateCrossing(getDistance, index, targetM) - index;
    path.push([
      lat[index] + (lat[index + 1] - lat[index]) * fraction,
      wrapDegrees(lon[index] + wrapDegrees(lon[index + 1] - lon[index]) * fraction),
    ]);
  }
  return path;
}
