import { BINS_PER_BLOCK, INTERVAL_S } from '../constants';
import { computeMovingAverage } from '../math/filters';
import { addScaled, dot, projectOnAxes } from '../math/vector';
import { MIN_RIDING_SPEED_MPS } from '../thresholds';
import { markDisturbedBlocks } from './markDisturbedBlocks';

const NOISE_RADIUS_BLOCKS = 8;
// Noise densities that remain without any vibration, in (rad/s)²·s and (m/s²)²·s.
const MIN_RATE_NOISE = 0.0015 ** 2;
const MIN_FORCE_NOISE = 0.03 ** 2;
// The same, per (rad/s)² of rotation at a stop.
const HANDLING_RATE_NOISE = 0.1 ** 2;
const HANDLING_FORCE_NOISE = 1;
const FAILED_FORCE_NOISE = 1.5 ** 2;
const MISSING_RATE_NOISE = 0.15 ** 2;
/** Error of a linearly interpolated rate, as variance of the angle per s⁴ of gap. */
const BRIDGED_ANGLE_VARIANCE = 0.12 ** 2;

/**
 * @typedef {object} BikeMotion One range of bins in the bike frame, indexed from its start.
 * @property {number} startBin
 * @property {number} length
 * @property {{x: Float32Array, y: Float32Array}} force m/s².
 * @property {{x: Float32Array, y: Float32Array, z: Float32Array}} rate rad/s, without the mean bias.
 * @property {object[]} blocks Per block: `source` (the Block), bike-frame `force` and `rate`,
 *   `isDisturbed` (handled or fallen), `isMeasured`, and the four noise densities.
 */

/**
 * Rotates a block-aligned `range` of the input into the bike frame and measures its noise. Where
 * readings are missing or are not the bike's, it substitutes those that GNSS implies, with a noise
 * level that tells the filter not to trust them.
 *
 * @param {object} interval The mount interval that holds `range`.
 * @returns {BikeMotion}
 */
export function rotateToBikeFrame(input, range, interval) {
  const { axes, rateBias, start, end } = interval;
  const motion = {
    startBin: range.start,
    length: range.end - range.start,
    force: projectForce(input.force, range, axes),
    rate: projectRate(input.rate, range, axes, rateBias),
  };
  const rollNoise = measureNoise(motion.rate.x);
  const turnNoise = measureNoise(motion.rate.z);
  const forwardNoise = measureNoise(motion.force.x);
  const lateralNoise = measureNoise(motion.force.y);

  const sources = input.blocks.slice(
    range.start / BINS_PER_BLOCK,
    Math.ceil(range.end / BINS_PER_BLOCK),
  );
  // The phone may be turning in its mount in the block on either side of a change.
  const isAtMountChange = blockIndex =>
    (start > 0 && blockIndex === start / BINS_PER_BLOCK) ||
    (end < input.length && blockIndex === end / BINS_PER_BLOCK - 1);
  motion.blocks = sources.map((source, index) => {
    const force = projectOnAxes(source.force, axes);
    const rate = projectOnAxes(addScaled(source.rate, rateBias, -1), axes);
    // At a stop, a turning phone may be in the rider's hand, where no model of the bike holds.
    const handling = source.speedMps < MIN_RIDING_SPEED_MPS ? dot(rate, rate) : 0;
    const rateFloor = MIN_RATE_NOISE + HANDLING_RATE_NOISE * handling;
    const forceFloor = MIN_FORCE_NOISE + HANDLING_FORCE_NOISE * handling + source.slowForceNoise;
    return {
      source,
      force,
      rate,
      isDisturbed: false,
      isMeasured: source.hasMotion && !isAtMountChange(source.index),
      rollNoise: rollNoise[index] + rateFloor,
      turnNoise: turnNoise[index] + rateFloor,
      forwardNoise: forwardNoise[index] + forceFloor,
      lateralNoise: lateralNoise[index] + forceFloor,
    };
  });
  markDisturbedBlocks(motion.blocks);
  motion.blocks.forEach((_, index) => substituteReadings(motion, index));
  addBridgingNoise(motion, input.emptyRanges);
  return motion;
}

/** The filter does not use the vertical force. */
function projectForce({ x, y, z }, { start, end }, axes) {
  const forward = new Float32Array(end - start);
  const left = new Float32Array(end - start);
  const { x: forwardX, y: forwardY, z: forwardZ } = axes.forward;
  const { x: leftX, y: leftY, z: leftZ } = axes.left;
  for (let bin = start, index = 0; bin < end; bin++, index++) {
    const valueX = x[bin];
    const valueY = y[bin];
    const valueZ = z[bin];
    forward[index] = valueX * forwardX + valueY * forwardY + valueZ * forwardZ;
    left[index] = valueX * leftX + valueY * leftY + valueZ * leftZ;
  }
  return { x: forward, y: left };
}

function projectRate({ x, y, z }, { start, end }, axes, bias) {
  const [forward, left, up] = [0, 1, 2].map(() => new Float32Array(end - start));
  const { x: forwardX, y: forwardY, z: forwardZ } = axes.forward;
  const { x: leftX, y: leftY, z: leftZ } = axes.left;
  const { x: upX, y: upY, z: upZ } = axes.up;
  const { x: biasX, y: biasY, z: biasZ } = bias;
  for (let bin = start, index = 0; bin < end; bin++, index++) {
    const valueX = x[bin] - biasX;
    const valueY = y[bin] - biasY;
    const valueZ = z[bin] - biasZ;
    forward[index] = valueX * forwardX + valueY * forwardY + valueZ * forwardZ;
    left[index] = valueX * leftX + valueY * leftY + valueZ * leftZ;
    up[index] = valueX * upX + valueY * upY + valueZ * upZ;
  }
  return { x: forward, y: left, z: up };
}

/**
 * White-noise density per block, from third differences of the bins, which riding hardly excites.
 * Engine vibration sweeps through all aliased frequencies, so this also predicts its slow part.
 */
function measureNoise(values) {
  const densities = new Float32Array(Math.ceil(values.length / BINS_PER_BLOCK));
  const blockSize = BINS_PER_BLOCK;
  const wholeBlockCount = Math.floor(values.length / blockSize);
  // A third difference has 20 times the variance of a bin, and each block gives two of them.
  const factor = INTERVAL_S / 40;
  for (let index = 0; index < wholeBlockCount; index++) {
    const bin = index * blockSize;
    const first = values[bin + 3] - values[bin] + 3 * (values[bin + 1] - values[bin + 2]);
    const second = values[bin + 8] - values[bin + 5] + 3 * (values[bin + 6] - values[bin + 7]);
    densities[index] = (first * first + second * second) * factor;
  }
  densities.fill(densities[wholeBlockCount - 1] ?? 0, wholeBlockCount);
  return computeMovingAverage(densities, NOISE_RADIUS_BLOCKS);
}

function substituteReadings({ force, rate, blocks }, index) {
  const block = blocks[index];
  if (block.isMeasured && block.source.isForcePlausible) {
    return;
  }
  const { forwardMps2, turnRate, leanRad, leanRate } = block.source;
  const start = index * BINS_PER_BLOCK;
  const end = start + BINS_PER_BLOCK;
  if (!block.isMeasured) {
    rate.x.fill(leanRate, start, end);
    rate.y.fill(turnRate * Math.sin(leanRad), start, end);
    rate.z.fill(turnRate * Math.cos(leanRad), start, end);
    block.rollNoise = MISSING_RATE_NOISE;
    block.turnNoise = MISSING_RATE_NOISE / 4;
  }
  force.x.fill(forwardMps2, start, end);
  force.y.fill(0, start, end);
  block.forwardNoise = FAILED_FORCE_NOISE;
  block.lateralNoise = FAILED_FORCE_NOISE / 4;
}

function addBridgingNoise({ startBin, blocks }, emptyRanges) {
  for (const { start, end } of emptyRanges) {
    const block = blocks[Math.floor(((start + end) / 2 - startBin) / BINS_PER_BLOCK)];
    if (block?.isMeasured) {
      const variance = BRIDGED_ANGLE_VARIANCE * ((end - start + 1) * INTERVAL_S) ** 4;
      block.rollNoise += variance;
      block.turnNoise += variance / 4;
    }
  }
}
