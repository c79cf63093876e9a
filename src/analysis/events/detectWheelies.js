import { DEGREES_PER_RADIAN } from '../../geo/geodesy';
import { BINS_PER_BLOCK, GRAVITY_MPS2, INTERVAL_MS, INTERVAL_S } from '../constants';
import { countFlags, findMaxIndex } from '../math/ranges';
import { getMean } from '../math/statistics';
import { dot, projectOnAxes } from '../math/vector';
import { NO_RIDING_LEAN_MASK, SERIES_FLAGS } from '../seriesFlags';
import {
  MIN_CALIBRATION_CONFIDENCE,
  MIN_WHEELIE_DURATION_MS,
  WHEELIE_PITCH_DEG,
} from '../thresholds';
import { findCrossings, getTimeAt, measureDistances } from './eventSpans';

/** A lift raises the pitch by at least this much within `LIFT_SAMPLES`. */
const MIN_LIFT_DEG = 3;
const LIFT_SAMPLES = 12;
const SCAN_STRIDE = 3;
/** Under vibration the pitch wanders. A peak must exceed this many of its deviations per √s. */
const MIN_PEAK_Z_SCORE = 7;
/** Below this many, the accelerometer must show this share of the tilt too. */
const UNCONFIRMED_PEAK_Z_SCORE = 18;
const MIN_CONFIRMED_SHARE = 0.3;
/** An edge ends where the pitch rate falls below this, or below this share of its peak. */
const MIN_EDGE_RATE_DEG_PER_S = 2;
const MIN_EDGE_RATE_SHARE = 0.25;
/** The wheel is coming down once the pitch has lost this share of its gain. */
const LANDING_SHARE = 0.6;
const MAX_WHEELIE_SAMPLES = 600;
/** In a turn, any gyroscope error in the large rate about y looks like pitch. */
const MAX_MEAN_LEAN_DEG = 15;
/** Steering and an error of lean both pitch the phone in a turn, by less than this share of it. */
const MAX_TURN_SHARE = 0.5;
/** An edge is the road's when the change of slope explains more than this share of it. */
const MAX_ROAD_SHARE = 0.5;
/** What the road leaves of an edge must be most of a wheelie's height. */
const MIN_NET_EDGE_DEG = 0.7 * WHEELIE_PITCH_DEG;
/** Without an accelerometer, an edge must be faster than any change of slope. */
const MIN_UNVERIFIED_RATE_DEG_PER_S = 8;

/**
 * Finds wheelies, and writes the pitch against the road over each to `series.pitchDeg`.
 *
 * A wheelie is a rise and a fall of pitch without the vertical acceleration, `v·θ̇`, that the same
 * change of road slope would cause. Suspension pitch is removed first.
 */
export function detectWheelies(series, attitude, input) {
  const wheelies = [];
  for (const interval of attitude.intervals.filter(
    ({ confidence }) => confidence >= MIN_CALIBRATION_CONFIDENCE,
  )) {
    const context = { series, attitude, input, interval };
    const getPitch = createPitchReader(context);
    const lastStart = interval.end - LIFT_SAMPLES - 3;
    for (let index = interval.start + 3; index < lastStart; index += SCAN_STRIDE) {
      if (getPitch(index + LIFT_SAMPLES) - getPitch(index) > MIN_LIFT_DEG) {
        const lift = findEdge(context, getPitch, { start: index, end: index + LIFT_SAMPLES }, 1);
        const landing =
          isWheelEdge(context, getPitch, lift) && findLanding(context, getPitch, lift);
        const isWheelie = landing && isWheelEdge(context, getPitch, landing);
        const wheelie = isWheelie && measureWheelie(context, getPitch, lift.start, landing.end);
        if (wheelie) {
          wheelies.push({ id: wheelies.length, ...wheelie });
        }
        index = Math.max(index, wheelie ? landing.end : lift.end - LIFT_SAMPLES / 2);
      }
    }
  }
  return wheelies;
}

/** Pitch in degrees at a sample, without the suspension's share. */
function createPitchReader({ series: { accelerationG }, attitude: { pitch }, interval }) {
  const degreesPerRadian = DEGREES_PER_RADIAN;
  const squatRadPerG = Math.max(0, interval.squat) * GRAVITY_MPS2;
  return index => (pitch[index] - squatRadPerG * accelerationG[index]) * degreesPerRadian;
}

/** The steepest edge in `range`, followed both ways to its feet. `sign` is 1 for a rise. */
function findEdge({ interval }, getPitch, range, sign) {
  const getRate = index => (sign * (getPitch(index + 2) - getPitch(index - 2))) / (4 * INTERVAL_S);
  let start = findMaxIndex(range, getRate);
  let end = start + 1;
  const minRate = Math.max(MIN_EDGE_RATE_DEG_PER_S, MIN_EDGE_RATE_SHARE * getRate(start));
  while (start > interval.start + 2 && getRate(start) > minRate) {
    start--;
  }
  while (end < interval.end - 3 && getRate(end) > minRate) {
    end++;
  }
  return { start, end };
}

function findLanding(context, getPitch, lift) {
  const baseDeg = getPitch(lift.start);
  const lastIndex = Math.min(context.interval.end - 4, lift.start + MAX_WHEELIE_SAMPLES);
  let peakDeg = getPitch(lift.end);
  const minDropDeg = LANDING_SHARE * (peakDeg - baseDeg);
  for (let index = lift.end; index < lastIndex; index++) {
    peakDeg = Math.max(peakDeg, getPitch(index));
    if (peakDeg - getPitch(index) > LANDING_SHARE * (peakDeg - baseDeg)) {
      return findEdge(context, getPitch, { start: index - 1, end: index + 1 }, -1);
    }
    // On a road that steepens meanwhile the pitch stays high, but the landing still drops it fast.
    const start = Math.max(lift.end, index - LIFT_SAMPLES);
    if (getPitch(start) - getPitch(index) > minDropDeg) {
      return findEdge(context, getPitch, { start, end: index + 1 }, -1);
    }
  }
  return null;
}

/** True when the bike pitched against the road over `edge`, not with it. */
function isWheelEdge(context, getPitch, edge) {
  const changeDeg = getPitch(edge.end) - getPitch(edge.start);
  const { heading } = context.attitude;
  const turnDeg = Math.abs(heading[edge.end] - heading[edge.start]) * DEGREES_PER_RADIAN;
  if (Math.abs(changeDeg) < Math.max(MIN_LIFT_DEG, MAX_TURN_SHARE * turnDeg)) {
    return false;
  }
  const blocks = context.input.blocks.slice(
    Math.floor(edge.start / BINS_PER_BLOCK),
    Math.ceil(edge.end / BINS_PER_BLOCK),
  );
  const roadShare = measureSlopeChangeDeg(context, edge) / changeDeg;
  if (blocks.every(block => block.isForcePlausible)) {
    return roadShare < MAX_ROAD_SHARE && (1 - roadShare) * Math.abs(changeDeg) > MIN_NET_EDGE_DEG;
  }
  // A sharp crest also gives an implausible force, but one that matches the change of pitch.
  const rateDegPerS = Math.abs(changeDeg) / ((edge.end - edge.start) * INTERVAL_S);
  return Math.abs(roadShare - 1) > MAX_ROAD_SHARE && rateDegPerS > MIN_UNVERIFIED_RATE_DEG_PER_S;
}

/** ∫ (f·up − g) / v dt, with `up` the world vertical in the bike frame. */
function measureSlopeChangeDeg({ series, attitude, input: { force }, interval }, { start, end }) {
  let changeRad = 0;
  for (let bin = start; bin < end; bin++) {
    const roll = attitude.roll[bin];
    const pitch = attitude.pitch[bin];
    const up = {
      x: Math.sin(pitch),
      y: Math.sin(roll) * Math.cos(pitch),
      z: Math.cos(roll) * Math.cos(pitch),
    };
    const reading = { x: force.x[bin], y: force.y[bin], z: force.z[bin] };
    const verticalMps2 = dot(projectOnAxes(reading, interval.axes), up) - GRAVITY_MPS2;
    changeRad += (verticalMps2 * INTERVAL_S) / Math.max(1, series.speedMps[bin]);
  }
  return changeRad * DEGREES_PER_RADIAN;
}

/** Aliased engine vibration can imitate a small wheelie in the gyroscope alone. */
function exceedsNoise(blocks, range, peakDeg) {
  const first = Math.floor(range.start / BINS_PER_BLOCK);
  const last = Math.floor((range.end - 1) / BINS_PER_BLOCK);
  const zScore = peakDeg / (Math.sqrt(blocks[first].turnNoise) * DEGREES_PER_RADIAN);
  const getTiltDeg = selected =>
    (getMean(selected.map(({ force, source }) => force.x - source.forwardMps2)) / GRAVITY_MPS2) *
    DEGREES_PER_RADIAN;
  const around = [
    ...blocks.slice(Math.max(0, first - 3), first),
    ...blocks.slice(last + 1, last + 4),
  ];
  const inside = blocks.slice(first, last + 1);
  const coverage = (range.end - range.start) / (inside.length * BINS_PER_BLOCK);
  const isConfirmed =
    getTiltDeg(inside) - getTiltDeg(around) > MIN_CONFIRMED_SHARE * coverage * peakDeg;
  return zScore > (isConfirmed ? MIN_PEAK_Z_SCORE : UNCONFIRMED_PEAK_Z_SCORE);
}

/** Applies the thresholds to the pitch above the line from lift-off to touchdown. */
function measureWheelie({ series, attitude }, getPitch, liftOff, touchdown) {
  const slope = (getPitch(touchdown) - getPitch(liftOff)) / (touchdown - liftOff);
  const getLift = index => getPitch(index) - getPitch(liftOff) - slope * (index - liftOff);
  const peak = findMaxIndex({ start: liftOff, end: touchdown }, getLift);
  const range = { start: peak, end: peak + 1 };
  while (getLift(range.start - 1) > WHEELIE_PITCH_DEG) {
    range.start--;
  }
  while (getLift(range.end) > WHEELIE_PITCH_DEG) {
    range.end++;
  }
  const span = findCrossings(series, range, getLift, WHEELIE_PITCH_DEG);
  const isWheelie =
    getLift(peak) > WHEELIE_PITCH_DEG &&
    (span.endPosition - span.startPosition) * INTERVAL_MS >= MIN_WHEELIE_DURATION_MS &&
    getMean(series.leanDeg.subarray(liftOff, touchdown).map(Math.abs)) < MAX_MEAN_LEAN_DEG &&
    countFlags(series.flags, range, NO_RIDING_LEAN_MASK & ~SERIES_FLAGS.NOT_RIDING) === 0 &&
    !(series.flags[peak] & SERIES_FLAGS.NOT_RIDING) &&
    exceedsNoise(attitude.blocks, range, getLift(peak));
  if (!isWheelie) {
    return null;
  }
  for (let index = liftOff; index <= touchdown; index++) {
    series.pitchDeg[index] = Math.max(0, getLift(index));
  }
  return {
    startT: getTimeAt(series, span.startPosition),
    endT: getTimeAt(series, span.endPosition),
    peakT: getTimeAt(series, peak),
    peakPitchDeg: getLift(peak),
    distanceM: measureDistances(series, span).lengthM,
  };
}
