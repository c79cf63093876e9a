import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { GRAVITY_MPS2 } from '../constants';
import { findMaxIndex } from '../math/ranges';
import { addScaled, dot, projectOnAxes } from '../math/vector';
import { CALIBRATION_DURATION_S } from '../thresholds';
import { FIT_STRIDE } from './createMountFitter';
import { compareFits, measureMountChange } from './measureMountChange';

const WINDOW_BLOCKS = CALIBRATION_DURATION_S;
const MIN_SIDE_BLOCKS = 10;
const MAX_VERIFICATION_BLOCKS = 180;
const MIN_CANDIDATE_ANGLE_RAD = 5 * RADIANS_PER_DEGREE;
const MIN_CHANGE_ANGLE_RAD = 5 * RADIANS_PER_DEGREE;
/** Typical misfit of one block, in m/s² and rad/s. Only their ratio matters. */
const FORCE_MISFIT_MPS2 = 0.6;
const RATE_MISFIT_RAD_PER_S = 0.05;

/**
 * Finds where the phone turned in its mount. It compares the calibrations of the 30 s of riding
 * before and after each moment, locates each peak, and verifies it on longer windows.
 *
 * @returns {{position: number, angleRad: number}[]} `position` is the first of `ridingBlocks` with
 *   the new orientation.
 */
export function detectMountChanges(ridingBlocks, fitRange) {
  const changes = findCandidates(ridingBlocks, fitRange);
  const measure = index => {
    const change = changes[index];
    if (change) {
      const { position } = change;
      const start = Math.max(changes[index - 1]?.position ?? 0, position - MAX_VERIFICATION_BLOCKS);
      const end = Math.min(
        changes[index + 1]?.position ?? ridingBlocks.length,
        position + MAX_VERIFICATION_BLOCKS,
      );
      const before = fitRange(start, position - 1);
      const after = fitRange(position + 1, end);
      const isTooShort = Math.min(position - start, end - position) < MIN_SIDE_BLOCKS;
      change.angleRad = isTooShort ? 0 : measureMountChange(before, after, ridingBlocks, position);
    }
  };
  changes.forEach((_, index) => measure(index));

  // Removing the weakest candidate lengthens its neighbours' windows, so they are measured again.
  while (changes.length > 0) {
    const weakest = findMaxIndex(
      { start: 0, end: changes.length },
      index => -changes[index].angleRad,
    );
    if (changes[weakest].angleRad >= MIN_CHANGE_ANGLE_RAD) {
      break;
    }
    changes.splice(weakest, 1);
    measure(weakest - 1);
    measure(weakest);
  }
  return changes;
}

function findCandidates(ridingBlocks, fitRange) {
  const stride = 2 * FIT_STRIDE;
  const windowFits = new Map();
  const fitWindow = start => {
    if (!windowFits.has(start)) {
      windowFits.set(start, fitRange(Math.max(0, start), start + WINDOW_BLOCKS));
    }
    return windowFits.get(start);
  };
  const scans = [];
  for (let position = stride; position <= ridingBlocks.length - stride; position += stride) {
    const before = fitWindow(position - WINDOW_BLOCKS);
    const after = fitWindow(position);
    const { rollRad, pitchRad, yawRad } = compareFits(before, after);
    // Most changes of pitch are the road's, and must not mask a change about another axis.
    const score = Math.hypot(rollRad, pitchRad / 2, yawRad);
    scans.push({ position, before, after, score, angleRad: Math.hypot(rollRad, pitchRad, yawRad) });
  }
  return scans
    .filter(
      (scan, index) =>
        scan.angleRad > MIN_CANDIDATE_ANGLE_RAD &&
        !(scans[index - 1]?.score >= scan.score || scans[index + 1]?.score > scan.score),
    )
    .map(scan => ({ position: locateChange(ridingBlocks, scan), angleRad: 0 }))
    .sort((first, second) => first.position - second.position);
}

/** The split near `position` that best assigns earlier blocks to `before` and later to `after`. */
function locateChange(ridingBlocks, { position, before, after }) {
  const range = {
    start: Math.max(0, position - WINDOW_BLOCKS / 2),
    end: Math.min(ridingBlocks.length - 1, position + WINDOW_BLOCKS / 2),
  };
  const rateBias = addScaled(before.rateBias, addScaled(after.rateBias, before.rateBias, -1), 0.5);
  let advantage = 0;
  const lastBefore = findMaxIndex(range, index => {
    const block = ridingBlocks[index];
    advantage += getMisfit(block, after.axes, rateBias) - getMisfit(block, before.axes, rateBias);
    return advantage;
  });
  return lastBefore + 1;
}

/** Squared difference between a block's readings along `axes` and those of balanced riding. */
function getMisfit({ force, rate, forwardMps2, turnRate, leanRad, leanRate }, axes, rateBias) {
  const forwardError = dot(force, axes.forward) - forwardMps2;
  const leftError = dot(force, axes.left);
  const upError = dot(force, axes.up) - GRAVITY_MPS2 / Math.cos(leanRad);
  const bikeRate = projectOnAxes(addScaled(rate, rateBias, -1), axes);
  const rateError =
    (bikeRate.x - leanRate) ** 2 +
    (bikeRate.y - turnRate * Math.sin(leanRad)) ** 2 +
    (bikeRate.z - turnRate * Math.cos(leanRad)) ** 2;
  const forceError = (forwardError ** 2 + upError ** 2) / 2 + leftError ** 2;
  return forceError / FORCE_MISFIT_MPS2 ** 2 + rateError / RATE_MISFIT_RAD_PER_S ** 2;
}
