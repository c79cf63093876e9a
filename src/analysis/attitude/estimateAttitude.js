import { BINS_PER_BLOCK } from '../constants';
import { computeMovingAverage } from '../math/filters';
import { findMaxIndex, findRanges } from '../math/ranges';
import { clamp } from '../math/statistics';
import { addScaled, createAxes, normalize } from '../math/vector';
import { applyBalanceModel } from './applyBalanceModel';
import { prepareGnss } from './prepareGnss';
import { referToChassis } from './referToChassis';
import { rotateToBikeFrame } from './rotateToBikeFrame';
import { createTrack, estimateConstants, estimateTrack, sliceTrack } from './runFilter';
import { HEIGHT, MOUNT_PITCH, SPEED_LAG, SQUAT } from './stateLayout';

const EXCERPT_BLOCKS = 150;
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
  const wholeTrack = createTrack(length);
  const intervals = [];
  for (const interval of mountIntervals) {
    const { start, end } = interval;
    const excerpt = rotateToBikeFrame(input, selectExcerpt(input.blocks, interval), interval);
    const constants = estimateConstants(excerpt, gnss);
    const axes = pitchAxes(interval.axes, constants[MOUNT_PITCH]);
    constants[MOUNT_PITCH] = 0;

    const motion = rotateToBikeFrame(input, interval, { ...interval, axes });
    applyBalanceModel(motion);
    const track = sliceTrack(wholeTrack, interval);
    const previousHeading = track.heading[0];
    await estimateTrack(motion, gnss, constants, track, fraction =>
      reportProgress((start + fraction * (end - start)) / length),
    );
    referToChassis(track, motion, constants[HEIGHT]);
    continueHeading(track.heading, previousHeading);
    intervals.push({
      ...interval,
      axes,
      squat: constants[SQUAT],
      positionLagMs: constants[SPEED_LAG] * 1000,
      blocks: motion.blocks,
    });
  }
  const blocks = intervals.flatMap(interval => interval.blocks);
  const disturbedRanges = findRanges(blocks.length, index => blocks[index].isDisturbed).map(
    range => ({ start: range.start * BINS_PER_BLOCK, end: range.end * BINS_PER_BLOCK }),
  );
  return {
    ...sliceTrack(wholeTrack, { start: 0, end: length - 1 }),
    intervals,
    blocks,
    disturbedRanges,
  };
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

/** Adds whole turns to `heading`, so that it continues from the previous interval's last value. */
function continueHeading(heading, previousHeading) {
  const offset = 2 * Math.PI * Math.round((previousHeading - heading[0]) / (2 * Math.PI));
  if (offset !== 0) {
    heading.set(heading.map(value => value + offset));
  }
}

/** Lowers the forward axis by `pitchRad`, onto the direction of travel. */
function pitchAxes({ forward, up }, pitchRad) {
  const tangent = Math.tan(clamp(pitchRad, -MAX_MOUNT_PITCH_RAD, MAX_MOUNT_PITCH_RAD));
  return createAxes(normalize(addScaled(up, forward, tangent)), forward);
}
