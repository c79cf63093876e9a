import { RADIANS_PER_DEGREE, wrapDegrees } from '../../geo/geodesy';
import { BINS_PER_BLOCK, INTERVAL_MS, INTERVAL_S } from '../constants';
import { findMaxIndex } from '../math/ranges';
import { clamp, getQuantile } from '../math/statistics';
import { addScaled, getNorm, scale } from '../math/vector';

const TYPICAL_OFFSET_MS = 500;
const MAX_OFFSET_BINS = 60;
/** A change compares the means over this many fix intervals before and after a fix. */
const SPAN_FIXES = 2;
const MAX_SPAN_BINS = 12 * BINS_PER_BLOCK;
const MAX_SAMPLE_COUNT = 60;
const MIN_TURN_SPEED_MPS = 4;
const TYPICAL_DEVIATION_MS = 400;
/** The score that an offset far from the typical one must win by: some shift always fits noise. */
const MAX_PRIOR_PENALTY = 35;
/** Turns that score this much settle the offset alone. */
const DECISIVE_SIGNIFICANCE = 250;
const MAX_SCANNED_FIX_COUNT = 1200;

/**
 * Estimates by how much fix timestamps are late on the motion clock, from receiver lag and clock
 * difference together. It correlates changes of the GNSS turn rate with those of the gyroscope, and
 * changes of the GNSS acceleration with those of the accelerometer. It needs no mount calibration.
 *
 * @returns {number} Milliseconds to subtract from fix timestamps, within ±6 s.
 */
export function estimateGnssOffset({ startT, length, force, rate, fixes }) {
  const turns = [];
  const accelerations = [];
  const stride = Math.ceil(fixes.length / MAX_SCANNED_FIX_COUNT);
  for (let index = SPAN_FIXES; index < fixes.length - SPAN_FIXES; index += stride) {
    const previous = fixes[index - SPAN_FIXES];
    const fix = fixes[index];
    const next = fixes[index + SPAN_FIXES];
    const center = Math.round((fix.timestampMs - startT) / INTERVAL_MS);
    const before = Math.round((fix.timestampMs - previous.timestampMs) / INTERVAL_MS);
    const after = Math.round((next.timestampMs - fix.timestampMs) / INTERVAL_MS);
    const isInside = center - before > MAX_OFFSET_BINS && center + after + MAX_OFFSET_BINS < length;
    if (isInside && before + after <= MAX_SPAN_BINS) {
      const speedChange =
        (next.speedMps - fix.speedMps) / after - (fix.speedMps - previous.speedMps) / before;
      const turnChangeDeg =
        wrapDegrees(fix.headingDeg - next.headingDeg) / after -
        wrapDegrees(previous.headingDeg - fix.headingDeg) / before;
      accelerations.push({ center, before, after, change: speedChange / INTERVAL_S });
      if (Math.min(previous.speedMps, next.speedMps) > MIN_TURN_SPEED_MPS) {
        const change = (turnChangeDeg * RADIANS_PER_DEGREE) / INTERVAL_S;
        turns.push({ center, before, after, change });
      }
    }
  }

  let scores = scoreTurns(selectSamples(turns), force, rate);
  if (Math.max(...scores) < DECISIVE_SIGNIFICANCE) {
    scores = addSpeedScores(scores, selectSamples(accelerations), force);
  }
  scores = scores.map((score, shift) => score - getPriorPenalty(shift));
  const best = findMaxIndex({ start: 1, end: scores.length - 1 }, index => scores[index]);
  const curvature = 2 * scores[best] - scores[best - 1] - scores[best + 1];
  const fraction = curvature > 0 ? (scores[best + 1] - scores[best - 1]) / (2 * curvature) : 0;
  return (MAX_OFFSET_BINS - best - clamp(fraction, -1, 1)) * INTERVAL_MS;
}

function getPriorPenalty(shift) {
  const offsetMs = (MAX_OFFSET_BINS - shift) * INTERVAL_MS;
  return Math.min(MAX_PRIOR_PENALTY, ((offsetMs - TYPICAL_OFFSET_MS) / TYPICAL_DEVIATION_MS) ** 2);
}

function scoreTurns(samples, force, rate) {
  const correlations = correlate(samples, ({ center }) => {
    const up = getMeanDirection(force, center);
    return bin => rate.x[bin] * up.x + rate.y[bin] * up.y + rate.z[bin] * up.z;
  });
  return correlations.map(value => getLogLikelihood(Math.max(0, value), samples.length));
}

/** The forward axis is unknown, so each device axis is correlated alone. */
function addSpeedScores(scores, samples, force) {
  const axes = [force.x, force.y, force.z].map(values =>
    correlate(samples, () => bin => values[bin]),
  );
  return scores.map((score, shift) =>
    axes.reduce((sum, axis) => sum + getLogLikelihood(axis[shift], samples.length), score),
  );
}

/** The samples with the greatest changes, which carry the timing. */
function selectSamples(samples) {
  const finite = samples.filter(sample => Number.isFinite(sample.change));
  const magnitudes = finite.map(sample => Math.abs(sample.change));
  const threshold = getQuantile(magnitudes, Math.max(0, 1 - MAX_SAMPLE_COUNT / finite.length));
  return finite.filter((_, index) => magnitudes[index] >= threshold).slice(0, MAX_SAMPLE_COUNT);
}

/**
 * Correlation coefficient, for each shift of the motion signal, between the samples' changes and
 * the signal's: its mean after the fix minus its mean before.
 */
function correlate(samples, createSignal) {
  const shiftCount = 2 * MAX_OFFSET_BINS + 1;
  const products = new Float64Array(shiftCount);
  const squares = new Float64Array(shiftCount);
  let changeSquares = 0;
  for (const sample of samples) {
    const { center, before, after, change } = sample;
    const getValue = createSignal(sample);
    const firstBin = center - before - MAX_OFFSET_BINS;
    const sums = [0];
    for (let index = 0; index < shiftCount + before + after; index++) {
      sums.push(sums[index] + getValue(firstBin + index));
    }
    for (let shift = 0; shift < shiftCount; shift++) {
      const middle = sums[shift + before];
      const difference =
        (sums[shift + before + after] - middle) / after - (middle - sums[shift]) / before;
      products[shift] += difference * change;
      squares[shift] += difference * difference;
    }
    changeSquares += change * change;
  }
  return products.map((product, shift) => product / Math.sqrt(squares[shift] * changeSquares) || 0);
}

/** Twice the log-likelihood ratio of a linear fit with this `correlation` against no fit. */
function getLogLikelihood(correlation, sampleCount) {
  return -sampleCount * Math.log(1 - 0.99 * correlation * correlation);
}

/** In balanced riding the specific force points along the bike's up axis. */
function getMeanDirection(force, center) {
  let sum = { x: 0, y: 0, z: 0 };
  for (let bin = center - MAX_OFFSET_BINS; bin < center + MAX_OFFSET_BINS; bin += 3) {
    sum = addScaled(sum, { x: force.x[bin], y: force.y[bin], z: force.z[bin] }, 1);
  }
  return scale(sum, 1 / (getNorm(sum) || 1));
}
