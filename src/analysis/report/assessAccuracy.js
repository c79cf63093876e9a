import { DEGREES_PER_RADIAN } from '../../geo/geodesy';
import { BINS_PER_BLOCK, GRAVITY_MPS2, INTERVAL_S } from '../constants';
import { getPositionAt, getTimeAt } from '../events/eventSpans';
import { computeMovingAverage, interpolateAt } from '../math/filters';
import { countFlags, findMaxIndex } from '../math/ranges';
import { clamp, getMean } from '../math/statistics';
import { NO_RIDING_LEAN_MASK, SERIES_FLAGS } from '../seriesFlags';
import { LEAN_AGREEMENT_TOLERANCE_DEG, MIN_RIDING_SPEED_MPS } from '../thresholds';

/** The yaw rate is a difference of headings this many samples to each side. */
const TURN_RATE_RADIUS = 3;
const CHART_BLOCKS = 60;
const CHART_STRIDE = 2;
// Vibration up to these noise densities costs no health: 4 m/s² and 0.12 rad/s RMS at 100 Hz.
const MAX_HEALTHY_FORCE_NOISE = 0.4 ** 2;
const MAX_HEALTHY_RATE_NOISE = 0.012 ** 2;
/** The residual disagreement that halves the score. */
const HALF_SCORE_RESIDUAL_DEG = 8;

/**
 * Compares the estimated lean with `atan(v·ω/g)` in corners, and scores the ride from 0 to 100.
 *
 * @returns {{accuracy: object, accuracyScore: number}}
 */
export function assessAccuracy(series, attitude, corners, calibrationConfidence) {
  const getKinematicLean = createKinematicLeanReader(series, attitude.heading);
  const comparison = compareLeans(series, corners, getKinematicLean);
  const sensorHealth = rateSensorHealth(attitude.blocks);
  const gapMask = SERIES_FLAGS.GPS_GAP | SERIES_FLAGS.SENSOR_GAP;
  const gapShare =
    countFlags(series.flags, { start: 0, end: series.length }, gapMask) / series.length;

  const consistency = 1 / (1 + (comparison.residualDeg / HALF_SCORE_RESIDUAL_DEG) ** 2);
  const score =
    consistency * (0.4 + 0.6 * calibrationConfidence) * (0.3 + 0.7 * sensorHealth) * (1 - gapShare);
  return {
    accuracy: {
      ...buildChart(series, attitude.blocks, getKinematicLean),
      ...comparison,
      sensorHealth,
      gapShare,
    },
    accuracyScore: Math.round(100 * score),
  };
}

function createKinematicLeanReader({ speedMps, length }, heading) {
  const stepS = INTERVAL_S;
  const gravityMps2 = GRAVITY_MPS2;
  const degreesPerRadian = DEGREES_PER_RADIAN;
  return index => {
    const first = index > TURN_RATE_RADIUS ? index - TURN_RATE_RADIUS : 0;
    const last = index + TURN_RATE_RADIUS < length ? index + TURN_RATE_RADIUS : length - 1;
    const turnRate = (heading[first] - heading[last]) / ((last - first) * stepS);
    return Math.atan((speedMps[index] * turnRate) / gravityMps2) * degreesPerRadian;
  };
}

function compareLeans(series, corners, getKinematicLean) {
  const { leanDeg, flags } = series;
  const excludedFlags = NO_RIDING_LEAN_MASK;
  const toleranceDeg = LEAN_AGREEMENT_TOLERANCE_DEG;
  let count = 0;
  let agreeingCount = 0;
  let differenceSum = 0;
  let leanSquares = 0;
  let products = 0;
  let kinematicSquares = 0;
  for (const corner of corners) {
    const last = getPositionAt(series, corner.endT);
    for (let index = Math.ceil(getPositionAt(series, corner.startT)); index <= last; index++) {
      if (!(flags[index] & excludedFlags)) {
        const lean = leanDeg[index];
        const kinematic = getKinematicLean(index);
        const differenceDeg = Math.abs(lean - kinematic);
        count++;
        agreeingCount += differenceDeg <= toleranceDeg ? 1 : 0;
        differenceSum += differenceDeg;
        leanSquares += lean * lean;
        products += lean * kinematic;
        kinematicSquares += kinematic * kinematic;
      }
    }
  }
  if (kinematicSquares === 0) {
    return { meanDiffDeg: null, agreementPct: null, leanRatio: null, residualDeg: 0 };
  }
  const leanRatio = products / kinematicSquares;
  // Tires and body position explain a ratio in this range; the rest counts as disagreement.
  const ratio = clamp(leanRatio, 0.85, 1.3);
  const residualSquares = leanSquares - 2 * ratio * products + ratio * ratio * kinematicSquares;
  return {
    meanDiffDeg: differenceSum / count,
    agreementPct: (100 * agreeingCount) / count,
    leanRatio,
    residualDeg: Math.sqrt(Math.max(0, residualSquares) / count),
  };
}

/** 0..1 over riding time: 0 where the accelerometer fails, less than 1 under heavy vibration. */
function rateSensorHealth(blocks) {
  const healths = blocks
    .filter(({ source }) => source.hasMotion && source.speedMps > MIN_RIDING_SPEED_MPS)
    .map(block => {
      const excess = Math.max(
        1,
        block.forwardNoise / MAX_HEALTHY_FORCE_NOISE,
        block.rollNoise / MAX_HEALTHY_RATE_NOISE,
      );
      return block.isMeasured && block.source.isForcePlausible ? 1 / Math.sqrt(excess) : 0;
    });
  return getMean(healths, 1);
}

/** The three estimates over the minute with the most leaning and no gap. */
function buildChart(series, blocks, getKinematicLean) {
  const interests = blocks.map(({ source, isMeasured }) =>
    isMeasured && source.hasGnss ? Math.abs(source.leanRad) + Math.abs(source.leanRate) : -1,
  );
  const radius = CHART_BLOCKS / 2;
  const averages = computeMovingAverage(interests, radius);
  const centers = { start: radius, end: Math.max(radius + 1, blocks.length - radius) };
  const start = (findMaxIndex(centers, index => averages[index]) - radius) * BINS_PER_BLOCK;
  const end = Math.min(series.length, start + CHART_BLOCKS * BINS_PER_BLOCK);
  const courseLeans = blocks.map(block => block.source.leanRad * DEGREES_PER_RADIAN);

  const indexes = [];
  for (let index = start; index < end; index += CHART_STRIDE) {
    indexes.push(index);
  }
  const sample = getValue => indexes.map(index => Math.round(getValue(index) * 10) / 10 || 0);
  return {
    timestampMs: indexes.map(index => getTimeAt(series, index)),
    gyroLeanDeg: sample(index => series.leanDeg[index]),
    kinematicLeanDeg: sample(getKinematicLean),
    courseLeanDeg: sample(index => interpolateAt(courseLeans, index / BINS_PER_BLOCK - 0.5)),
  };
}
