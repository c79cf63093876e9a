import { BINS_PER_BLOCK } from '../constants';
import { createKalmanSmoother } from '../math/createKalmanSmoother';
import { findRanges } from '../math/ranges';
import { MIN_RIDING_SPEED_MPS } from '../thresholds';
import { applyMeasurements } from './applyMeasurements';
import { linearizeStep, PROCESS_MODEL } from './linearizeStep';
import { constrainState, propagateState } from './propagateState';
import {
  HEADING,
  MOTION_STATE_COUNT,
  OUTPUT_STATE_COUNT,
  PITCH,
  ROLL,
  SPEED,
  STATE_PRIORS,
} from './stateLayout';

const MIN_CALIBRATION_RUN_BLOCKS = 8;
const MAX_STEP_BINS = 1.5 * BINS_PER_BLOCK;
// Smoothing runs on overlapping windows, which bounds memory and the time between yields.
const WINDOW_STEPS = 500;
const LOOKAHEAD_STEPS = 50;
const TRACK_CHANNELS = { roll: ROLL, pitch: PITCH, heading: HEADING, speed: SPEED };

/** `roll`, `pitch`, `heading` (rad) and `speed` (m/s) at the samples that bound `binCount` bins. */
export function createTrack(binCount) {
  return mapChannels(() => new Float32Array(binCount + 1));
}

/** A view of the samples of `track` that bound a range of bins. */
export function sliceTrack(track, { start, end }) {
  return mapChannels(name => track[name].subarray(start, end + 1));
}

function mapChannels(getValues) {
  return Object.fromEntries(Object.keys(TRACK_CHANNELS).map(name => [name, getValues(name)]));
}

/**
 * Estimates the constants of `stateLayout.js` with a forward pass over `motion`.
 *
 * @param {object} gnss From `prepareGnss`.
 * @returns {number[]} The final state.
 */
export function estimateConstants(motion, gnss) {
  const priorMeans = STATE_PRIORS.map(([mean]) => mean);
  const filter = createFilter(motion, gnss, priorMeans, createTrack(motion.length), true);
  const { blocks } = motion;
  // Only riding shows the constants. A stop or a gap would corrupt them, so the pass skips it.
  for (const range of findRanges(blocks.length, index => isRiding(blocks[index]))) {
    if (range.end - range.start >= MIN_CALIBRATION_RUN_BLOCKS) {
      const end = Math.min(motion.length, range.end * BINS_PER_BLOCK);
      restartMotion(filter, range.start);
      while (filter.sample + MAX_STEP_BINS <= end) {
        runStep(filter);
      }
    }
  }
  return filter.state;
}

/**
 * Filters `motion` forwards and backwards, holding the constants of `calibratedState` fixed.
 *
 * @param {object} track Receives the result; see `createTrack`.
 */
export async function estimateTrack(motion, gnss, calibratedState, track, reportProgress) {
  const initialState = calibratedState.map((value, index) =>
    index < MOTION_STATE_COUNT ? 0 : value,
  );
  const filter = createFilter(motion, gnss, initialState, track, false);
  const pendingSteps = [];
  restartMotion(filter, 0);
  while (filter.sample < motion.length) {
    pendingSteps.push(runStep(filter));
    const isLast = filter.sample === motion.length;
    if (isLast || pendingSteps.length === WINDOW_STEPS + LOOKAHEAD_STEPS) {
      const steps = pendingSteps.splice(0, isLast ? pendingSteps.length : WINDOW_STEPS);
      const corrections = filter.smoother.smooth(steps.length);
      for (const [name, stateIndex] of Object.entries(TRACK_CHANNELS)) {
        correctChannel(track[name], stateIndex, steps, corrections);
      }
      await reportProgress(filter.sample / motion.length);
    }
  }
}

function isRiding({ source, isMeasured }) {
  return isMeasured && source.hasGnss && source.speedMps > MIN_RIDING_SPEED_MPS;
}

/** Moves the filter to the start of a block, where it knows only what GNSS gives of the motion. */
function restartMotion(filter, blockIndex) {
  const { state, smoother, motion } = filter;
  const { leanRad, speedMps } = motion.blocks[blockIndex].source;
  filter.sample = blockIndex * BINS_PER_BLOCK;
  for (let index = 0; index < PROCESS_MODEL.dynamicCount; index++) {
    state[index] = 0;
    smoother.resetState(index, STATE_PRIORS[index][1] ** 2);
  }
  state[ROLL] = leanRad;
  state[SPEED] = speedMps;
}

function createFilter(motion, gnss, state, track, isCalibrating) {
  const stateCount = isCalibrating ? STATE_PRIORS.length : MOTION_STATE_COUNT;
  const variances = STATE_PRIORS.slice(0, stateCount).map(([, deviation]) => deviation ** 2);
  const outputCount = isCalibrating ? 0 : OUTPUT_STATE_COUNT;
  return {
    motion,
    state,
    isCalibrating,
    gnssNoise: gnss.noise,
    gnss,
    fixIndex: 0,
    sample: 0,
    smoother: createKalmanSmoother(state, variances, outputCount, PROCESS_MODEL),
    track,
  };
}

/** Advances to the next fix, or by one block when no fix is near. */
function runStep(filter) {
  const { motion, state, gnss, sample: start } = filter;
  while (gnss.samples[filter.fixIndex] <= motion.startBin + start) {
    filter.fixIndex++;
  }
  const fixSample = gnss.samples[filter.fixIndex] - motion.startBin;
  const hasFix = fixSample <= Math.min(start + MAX_STEP_BINS, motion.length);
  const end = hasFix ? fixSample : Math.min(start + BINS_PER_BLOCK, motion.length);

  constrainState(state, motion.blocks[Math.floor(start / BINS_PER_BLOCK)]);
  const before = [state[ROLL], state[PITCH], state[HEADING], state[SPEED]];
  propagateState(state, motion, start, end, filter.track);
  filter.smoother.predict(linearizeStep(before, state, motion, start, end));
  applyMeasurements(filter, end, hasFix ? gnss.readFix(filter.fixIndex) : null);
  filter.sample = end;
  return { start, end, before };
}

/** Adds the smoother's corrections to one channel, interpolating linearly along each step. */
function correctChannel(values, stateIndex, steps, corrections) {
  const outputCount = OUTPUT_STATE_COUNT;
  for (let index = 0; index < steps.length; index++) {
    const { start, end, before } = steps[index];
    const endCorrection = corrections[index * outputCount + stateIndex];
    if (start === 0) {
      values[0] = before[stateIndex] + endCorrection;
    }
    // The step was integrated from `before`, and `values[start]` is already smoothed.
    let correction = values[start] - before[stateIndex];
    const increment = (endCorrection - correction) / (end - start);
    for (let sample = start + 1; sample <= end; sample++) {
      values[sample] += correction += increment;
    }
  }
}
