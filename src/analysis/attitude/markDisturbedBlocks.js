import { GRAVITY_MPS2 } from '../constants';
import { findRanges, mergeRanges } from '../math/ranges';
import { getNorm } from '../math/vector';
import { MIN_RIDING_SPEED_MPS } from '../thresholds';

const MAX_RIDING_RATE_RAD_PER_S = 2.5;
const MAX_YAW_RATE_ERROR_RAD_PER_S = 0.8;
/** Sines of the largest tilts of gravity that a bike shows when riding and when stopped. */
const MAX_RIDING_TILT_SINE = 0.85;
const MAX_STOPPED_TILT_SINE = 0.45;
/** The GNSS speed of a rider on foot stays below this. */
const MIN_CONFIRMED_SPEED_MPS = 2 * MIN_RIDING_SPEED_MPS;
const MAX_HANDLING_PAUSE_BLOCKS = 20;
const HANDLING_MARGIN_BLOCKS = 2;

/**
 * Sets `isDisturbed` on the bike-frame blocks in which the phone was handled or the bike fell, and
 * clears `isMeasured` on them and on the stopped blocks beside them.
 */
export function markDisturbedBlocks(blocks) {
  // A handled phone passes through a riding orientation now and then, and is still handled.
  const isPause = (previous, next) =>
    next.start - previous.end <= MAX_HANDLING_PAUSE_BLOCKS &&
    !blocks.slice(previous.end, next.start).some(block => isConfirmedRiding(block.source));
  const ranges = findRanges(blocks.length, index => checkDisturbed(blocks[index]));

  for (const { start, end } of mergeRanges(ranges, isPause)) {
    const last = Math.min(blocks.length, end + HANDLING_MARGIN_BLOCKS) - 1;
    for (let index = Math.max(0, start - HANDLING_MARGIN_BLOCKS); index <= last; index++) {
      const block = blocks[index];
      block.isDisturbed ||= index >= start && index < end;
      if (block.isDisturbed || block.source.speedMps < MIN_RIDING_SPEED_MPS) {
        block.isMeasured = false;
      }
    }
  }
}

function isConfirmedRiding(source) {
  return source.hasGnss && source.speedMps > MIN_CONFIRMED_SPEED_MPS;
}

/** True when no upright or leaning bike gives these readings. */
function checkDisturbed({ source, force, rate }) {
  const isStopped = source.hasGnss && source.speedMps < MIN_RIDING_SPEED_MPS;
  const maxTiltMps2 = GRAVITY_MPS2 * (isStopped ? MAX_STOPPED_TILT_SINE : MAX_RIDING_TILT_SINE);
  const yawRateError = rate.z - source.turnRate * Math.cos(source.leanRad);
  const forwardGravity = force.x - source.forwardMps2;
  // A car has a large lateral force and level gravity, and a leaning bike the reverse.
  const leftGravity = Math.min(Math.abs(force.y), Math.abs(force.y - source.speedMps * rate.z));
  // Without GNSS the speed is a guess, but the lateral force on a balanced bike is small.
  const isUnbalanced = !source.hasGnss && Math.abs(force.y) > GRAVITY_MPS2 * MAX_STOPPED_TILT_SINE;
  return (
    source.hasMotion &&
    (force.z < -0.2 * GRAVITY_MPS2 ||
      getNorm(rate) > MAX_RIDING_RATE_RAD_PER_S ||
      (isConfirmedRiding(source) && Math.abs(yawRateError) > MAX_YAW_RATE_ERROR_RAD_PER_S) ||
      forwardGravity ** 2 + leftGravity ** 2 > maxTiltMps2 ** 2 ||
      isUnbalanced)
  );
}
