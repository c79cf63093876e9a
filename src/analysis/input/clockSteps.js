import { getDistanceM } from '../../geo/geodesy';
import { getQuantile } from '../math/statistics';

/** A timestamp that goes back by less than this is a reordered sample, not a clock step. */
const MIN_STEP_MS = 2000;
const MIN_EVIDENCE_SPEED_MPS = 4;
const STEP_MATCH_TOLERANCE_MS = 2500;

/**
 * Maps one stream's timestamps, in arrival order, to a continuous clock. A backward jump is always
 * a clock step. A forward jump is a gap, unless it undoes the previous step or another stream shows
 * it to be a step.
 *
 * @param {{timestampMs: number, stepMs: number, isExact?: boolean}[]} knownSteps
 */
export function createClockRepair(knownSteps) {
  const appliedSteps = [];
  let offsetMs = 0;
  let lastStepMs = 0;

  /** @returns {number} The offset to subtract from `timestampMs`, or NaN for a stray timestamp. */
  function resolveOffset(previousMs, timestampMs, nextTimestampMs, intervalMs) {
    const stepMs = timestampMs - previousMs - intervalMs;
    if (Math.abs(stepMs) > MIN_STEP_MS) {
      if (Math.abs(nextTimestampMs - previousMs) < Math.abs(stepMs) / 2) {
        return NaN;
      }
      const knownStep = knownSteps.find(
        step =>
          Math.abs(step.stepMs - stepMs) < STEP_MATCH_TOLERANCE_MS &&
          Math.abs(step.timestampMs - previousMs) < 2 * STEP_MATCH_TOLERANCE_MS,
      );
      if (Math.abs(stepMs + lastStepMs) < MIN_STEP_MS / 2) {
        offsetMs -= lastStepMs;
        lastStepMs = 0;
      } else if (stepMs < 0 || knownStep) {
        lastStepMs = knownStep?.isExact ? knownStep.stepMs : stepMs;
        offsetMs += lastStepMs;
        appliedSteps.push({ timestampMs: previousMs, stepMs: lastStepMs, isExact: true });
      }
    }
    return Number.isFinite(timestampMs) ? offsetMs : NaN;
  }

  return { resolveOffset, appliedSteps };
}

/** Finds the jumps in fix timestamps during which a moving bike did not travel. */
export function findForwardSteps(fixes) {
  const intervalMs = getFixIntervalMs(fixes);
  const steps = [];
  for (let index = 1; index < fixes.length; index++) {
    const previous = fixes[index - 1];
    const fix = fixes[index];
    const stepMs = fix.timestampMs - previous.timestampMs - intervalMs;
    const speedMps = Math.min(previous.speedMps, fix.speedMps);
    if (stepMs > MIN_STEP_MS && speedMps > MIN_EVIDENCE_SPEED_MPS) {
      const travelMs = (1000 * getDistanceM(previous, fix)) / speedMps;
      if (travelMs < 2 * intervalMs) {
        steps.push({ timestampMs: previous.timestampMs, stepMs });
      }
    }
  }
  return steps;
}

/** Removes clock steps from `fixes`, using the exact size of each that the motion stream shows. */
export function repairFixClock(fixes, motionSteps) {
  const intervalMs = getFixIntervalMs(fixes);
  const clock = createClockRepair(motionSteps);
  const repaired = [];
  let previousMs = NaN;
  fixes.forEach((fix, index) => {
    const nextTimestampMs = fixes[index + 1]?.timestampMs;
    const offsetMs = clock.resolveOffset(previousMs, fix.timestampMs, nextTimestampMs, intervalMs);
    if (!Number.isNaN(offsetMs)) {
      previousMs = fix.timestampMs;
      repaired.push(offsetMs === 0 ? fix : { ...fix, timestampMs: fix.timestampMs - offsetMs });
    }
  });
  // Hermes sorts an ordered array no faster than any other.
  const isOrdered = repaired.every(
    (fix, index) => index === 0 || repaired[index - 1].timestampMs <= fix.timestampMs,
  );
  return isOrdered
    ? repaired
    : repaired.sort((first, second) => first.timestampMs - second.timestampMs);
}

function getFixIntervalMs(fixes) {
  const intervals = fixes
    .slice(1, 100)
    .map((fix, index) => Math.abs(fix.timestampMs - fixes[index].timestampMs));
  return getQuantile(intervals, 0.5, 1000);
}
