import { BINS_PER_BLOCK } from '../constants';
import { computeMovingAverage } from '../math/filters';
import { findMaxIndex, findRanges } from '../math/ranges';
import { clamp } from '../math/statistics';
import { addScaled, createAxes, normalize } from '../math/vector';
import { applyBalanceModel } from './applyBalanceModel';
import { prepareGnss } from './prepareGnss';
import { referToChassis } from './referToChassis';
import { rotateToBikeFrame } from './rotateToBikeFrame';
import { estimateConstants, estimateTrack } from './runFilter';
import { HEIGHT, MOUNT_PITCH, SPEED_LAG, SQUAT } from './stateLayout';

const EXCERPT_BLOCKS = 180;
const MAX_MOUNT_PITCH_RAD = 0.3;

/**
 * Estimates the bike's motion over each mount interval.
 *
 * @returns {Promise<object>} Per sample: `roll`, `pitch`, `heading` (rad, as in `stateLayout.js`)
 *   and the ground `speed` (m/s). `intervals` are the mount intervals with refined `axes`, their
 *   `squat` (rad per m/s²), `positionLagMs` and bike-frame `blocks`. `disturbedRanges` are the bins
 *   in which the phone was handled or the bike fell.
 */
export async function estimateAttitude(input, mountIntervals, reportProgress) {
  const { length } = input;
  const gnss = prepareGnss(input);
  const attitude = {
    roll: new Float32Array(length),
    pitch: new Float32Array(length),
    heading: new Float32Array(length),
    speed: new Float32Array(length),
    intervals: [],
  };
  for (const interval of mountIntervals) {
    const { start, end } = interval;
    const excerpt = rotateToBikeFrame(input, selectExcerpt(input.blocks, interval), interval);
    const constants = estimateConstants(excerpt, gnss);
    const axes = pitchAxes(interval.axes, constants[MOUNT_PITCH]);
    constants[MOUNT_PITCH] = 0;

    const motion = rotateToBikeFrame(input, interval, { axes, rateBias: interval.rateBias });
    applyBalanceModel(motion);
    const track = await estimateTrack(motion, gnss, constants, fraction =>
      reportProgress((start + fraction * (end - start)) / length),
    );
    referToChassis(track, motion, constants[HEIGHT]);

    for (const name of ['roll', 'pitch', 'heading', 'speed']) {
      attitude[name].set(track[name].subarray(0, end - start), start);
    }
    attitude.intervals.push({
      ...interval,
      axes,
      squat: constants[SQUAT],
      positionLagMs: constants[SPEED_LAG] * 1000,
      blocks: motion.blocks,
    });
  }
  const blocks = attitude.intervals.flatMap(interval => interval.blocks);
  const disturbedRanges = findRanges(blocks.length, index => blocks[index].isDisturbed).map(
    range => ({ start: range.start * BINS_PER_BLOCK, end: range.end * BINS_PER_BLOCK }),
  );
  return { ...attitude, blocks, disturbedRanges };
}

/** The bins of the part of `interval` with the most leaning, which shows the constants best. */
function selectExcerpt(blocks, interval) {
  const firstBlock = interval.start / BINS_PER_BLOCK;
  const activity = blocks
    .slice(firstBlock, Math.ceil(interval.end / BINS_PER_BLOCK))
    .map(block =>
      block.hasMotion && block.isForcePlausible ? Math.min(0.2, Math.abs(block.leanRate)) : 0,
    );
  if (activity.length <= EXCERPT_BLOCKS) {
    return interval;
  }
  const radius = EXCERPT_BLOCKS / 2;
  const averages = computeMovingAverage(activity, radius);
  const center = findMaxIndex(
    { start: radius, end: activity.length - radius },
    index => averages[index],
  );
  return {
    start: (firstBlock + center - radius) * BINS_PER_BLOCK,
    end: (firstBlock + center + radius) * BINS_PER_BLOCK,
  };
}

/** Lowers the forward axis by `pitchRad`, onto the direction of travel. */
function pitchAxes({ forward, up }, pitchRad) {
  const tangent = Math.tan(clamp(pitchRad, -MAX_MOUNT_PITCH_RAD, MAX_MOUNT_PITCH_RAD));
  return createAxes(normalize(addScaled(up, forward, tangent)), forward);
}
