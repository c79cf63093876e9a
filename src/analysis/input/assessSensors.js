import { BINS_PER_BLOCK, GRAVITY_MPS2, INTERVAL_MS } from '../constants';
import { computeMovingAverage } from '../math/filters';
import { findRanges, uniteRanges } from '../math/ranges';
import { getNorm } from '../math/vector';
import { MIN_SENSOR_GAP_MS } from '../thresholds';
import { findStuckRanges } from './findStuckRanges';

// Crests and dips change the force for a second or two; a failing sensor changes it by more, or
// for longer.
const MAX_BLOCK_FORCE_ERROR_MPS2 = 3;
const MAX_SUSTAINED_FORCE_ERROR_MPS2 = 1.3;
const SUSTAINED_RADIUS_BLOCKS = 3;
/** Share of the GNSS-derived acceleration that may be in error. */
const GNSS_TOLERANCE = 0.25;
/** The mean square of the force errors that the road itself causes, (m/s²)². */
const ROAD_FORCE_VARIANCE = 0.5;
/** How long a larger error lasts, which turns its variance into a noise density. */
const FORCE_ERROR_DURATION_S = 4;

/**
 * Sets `hasMotion`, `isForcePlausible` and `slowForceNoise` on each block.
 *
 * @returns {object[]} The bin ranges too long to bridge, in which the gyroscope is silent or stuck.
 */
export function assessSensors({ emptyRanges, force, rate }, blocks) {
  const stuckRanges = findStuckRanges(rate, blocks, getLateralMps2);
  // A gap that does not begin and end on bin edges empties one bin fewer than it lasts.
  const longRanges = emptyRanges.filter(
    ({ start, end }) => (end - start + 1) * INTERVAL_MS >= MIN_SENSOR_GAP_MS,
  );
  const gapRanges = uniteRanges([...longRanges, ...stuckRanges]);
  for (const { start, end } of gapRanges.map(convertToBlockRange)) {
    for (const block of blocks.slice(start, end)) {
      block.hasMotion = false;
    }
  }

  const errors = blocks.map(getForceErrorMps2);
  const implausibleRanges = [
    ...findImplausibleRanges(errors),
    ...findStuckRanges(force, blocks, getHorizontalMps2).map(convertToBlockRange),
  ];
  for (const { start, end } of implausibleRanges) {
    for (const block of blocks.slice(Math.max(0, start - 1), end + 1)) {
      block.isForcePlausible = false;
    }
  }
  setSlowForceNoise(blocks, errors);
  return gapRanges;
}

function convertToBlockRange({ start, end }) {
  return { start: Math.floor(start / BINS_PER_BLOCK), end: Math.ceil(end / BINS_PER_BLOCK) };
}

/** The force magnitude less that of gravity plus the acceleration that GNSS shows. */
function getForceErrorMps2(block) {
  const horizontalMps2 = getHorizontalMps2(block);
  const error = getNorm(block.force) - Math.sqrt(GRAVITY_MPS2 ** 2 + horizontalMps2 ** 2);
  // Without GNSS, any excess over gravity may be a turn.
  const excess = block.hasGnss ? Math.max(0, error - GNSS_TOLERANCE * horizontalMps2) : 0;
  const deficit = Math.min(0, error + GNSS_TOLERANCE * horizontalMps2);
  return block.hasMotion ? excess + deficit : 0;
}

function findImplausibleRanges(errors) {
  const sustainedErrors = computeMovingAverage(errors, SUSTAINED_RADIUS_BLOCKS);
  return findRanges(
    errors.length,
    index =>
      Math.abs(errors[index]) > MAX_BLOCK_FORCE_ERROR_MPS2 ||
      Math.abs(sustainedErrors[index]) > MAX_SUSTAINED_FORCE_ERROR_MPS2,
  );
}

/**
 * At a steady engine speed, vibration can alias to near 0 Hz, where it looks like motion. The
 * vertical force, which hardly changes otherwise, shows how much of it the other axes have.
 */
function setSlowForceNoise(blocks, errors) {
  const squares = errors.map(error => error * error);
  computeMovingAverage(squares, SUSTAINED_RADIUS_BLOCKS).forEach((variance, index) => {
    blocks[index].slowForceNoise =
      FORCE_ERROR_DURATION_S * Math.max(0, variance - ROAD_FORCE_VARIANCE);
  });
}

function getLateralMps2(block) {
  return block.speedMps * block.turnRate;
}

function getHorizontalMps2(block) {
  return Math.sqrt(getLateralMps2(block) ** 2 + block.forwardMps2 ** 2);
}
