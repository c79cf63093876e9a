import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { GRAVITY_MPS2 } from '../constants';
import { findMaxIndex } from '../math/ranges';
import { addScaled, dot, projectOnAxes } from '../math/vector';
import { CALIBRATION_DURATION_S } from '../thresholds';
import { compareFits, getSignificantAngle, measureMountChange } from './measureMountChange';

const SHORT_WINDOW_BLOCKS = CALIBRATION_DURATION_S;
/** On a road with few corners and speed changes, a turn about the up axis takes longer to show. */
const LONG_WINDOW_BLOCKS = 3 * CALIBRATION_DURATION_S;
const SCANS_PER_WINDOW = 3;
const MIN_SIDE_BLOCKS = 10;
const MAX_VERIFICATION_BLOCKS = 180;
const PITCH_SCORE_WEIGHT = 0.7;
/** A smaller change is not recalibrated: a steady crosswind leans a bike by as much. */
const MIN_CHANGE_ANGLE_RAD = 4 * RADIANS_PER_DEGREE;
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
  // Most changes of pitch are the road's, and must not mask a change about another axis.
  const getTiltScore = ({ roll, yaw, pitchRad }) =>
    Math.hypot(getSignificantAngle([roll, yaw]), PITCH_SCORE_WEIGHT * pitchRad);
  const getYawScore = ({ yaw }) => getSignificantAngle([yaw]);
  const candidates = findCandidates(ridingBlocks, fitRange, SHORT_WINDOW_BLOCKS, getTiltScore);
  const slowCandidates = findCandidates(ridingBlocks, fitRange, LONG_WINDOW_BLOCKS, getYawScore);
  const changes = [...candidates, ...slowCandidates]
    .sort((first, second) => first - second)
    .map(position => ({ position, angleRad: 0 }));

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

/** The positions at which the score of the windows before and after has a peak. */
function findCandidates(ridingBlocks, fitRange, windowBlocks, getScore) {
  const stride = windowBlocks / SCANS_PER_WINDOW;
  const scans = [];
  for (let position = stride; position <= ridingBlocks.length - stride; position += stride) {
    const before =
      scans[scans.length - SCANS_PER_WINDOW]?.after ??
      fitRange(Math.max(0, position - windowBlocks), position);
    const after = fitRange(position, position + windowBlocks);
    scans.push({ position, before, after, score: getScore(compareFits(before, after)) });
  }
  return scans
    .filter(
      ({ score }, index) =>
        score > MIN_CHANGE_ANGLE_RAD &&
        !(scans[index - 1]?.score >= score || scans[index + 1]?.score > score),
    )
    .map(scan => locateChange(ridingBlocks, scan, windowBlocks / 2));
}

/** The split near `position` that best assigns earlier blocks to `before` and later to `after`. */
function locateChange(ridingBlocks, { position, before, after }, radius) {
  const range = {
    start: Math.max(0, position - radius),
    end: Math.min(ridingBlocks.length - 1, position + radius),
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
