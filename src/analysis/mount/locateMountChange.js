import { GRAVITY_MPS2 } from '../constants';
import { findMaxIndex } from '../math/ranges';
import { clamp } from '../math/statistics';
import { addScaled, dot, projectOnAxes } from '../math/vector';
import { getSpeedWeight } from './createMountFitter';
import { compareFits } from './measureMountChange';

/** Typical misfit of one block, in m/s² and rad/s. */
const FORCE_MISFIT_MPS2 = 0.5;
const RATE_MISFIT_RAD_PER_S = 0.035;
/** The block in which the phone turns fits neither orientation, and must not outvote the others. */
const MAX_BLOCK_ADVANTAGE = 15;
/** A split whose misfit is within this of the best one's is plausible too. */
const AMBIGUOUS_MISFIT = 6;

/**
 * Finds the split within `radius` of `position` that best assigns the earlier of `ridingBlocks` to
 * the fit `before` and the later to `after`.
 *
 * @returns {{position: number, earliest: number, latest: number}} The first block after the best,
 *   the earliest plausible and the latest plausible split.
 */
export function locateMountChange(ridingBlocks, { position, before, after }, radius) {
  const start = Math.max(0, position - radius);
  const end = Math.min(ridingBlocks.length - 1, position + radius);
  const rateBias = addScaled(before.rateBias, addScaled(after.rateBias, before.rateBias, -1), 0.5);
  const yawRad = compareFits(before, after).yaw.value;
  let sum = 0;
  const advantages = ridingBlocks.slice(start, end).map((block, index) => {
    const advantage =
      getMisfit(block, after.axes, rateBias) - getMisfit(block, before.axes, rateBias);
    const weight = getSpeedWeight(block);
    sum += weight * clamp(advantage, -MAX_BLOCK_ADVANTAGE, MAX_BLOCK_ADVANTAGE);
    // Gravity does not show a turn about the up axis, but the gyroscope sees it happen.
    const turnRad =
      getUnexplainedTurn(block, before.axes, rateBias) +
      getUnexplainedTurn(ridingBlocks[start + index + 1], after.axes, rateBias);
    const turnAdvantage = (turnRad ** 2 - (turnRad + yawRad) ** 2) / RATE_MISFIT_RAD_PER_S ** 2;
    return sum + weight * clamp(turnAdvantage, 0, 2 * MAX_BLOCK_ADVANTAGE);
  });
  const best = findMaxIndex({ start: 0, end: advantages.length }, index => advantages[index]);
  const isPlausible = advantages.map(value => value >= advantages[best] - AMBIGUOUS_MISFIT);
  return {
    position: start + best + 1,
    earliest: start + isPlausible.indexOf(true) + 1,
    latest: start + isPlausible.lastIndexOf(true) + 1,
  };
}

function getUnexplainedTurn({ rate, turnRate, leanRad }, { up }, rateBias) {
  return dot(rate, up) - dot(rateBias, up) - turnRate * Math.cos(leanRad);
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
