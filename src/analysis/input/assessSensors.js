import { BINS_PER_BLOCK, GRAVITY_MPS2, INTERVAL_MS } from '../constants';
import { computeMovingAverage } from '../math/filters';
import { findRanges, uniteRanges } from '../math/ranges';
import { getNorm } from '../math/vector';
import { MIN_SENSOR_GAP_MS } from '../thresholds';

// Crests and dips change the force for a second or two; a failing sensor changes it by more, or
// for longer.
const MAX_BLOCK_FORCE_ERROR_MPS2 = 3;
const MAX_SUSTAINED_FORCE_ERROR_MPS2 = 1.3;
const SUSTAINED_RADIUS_BLOCKS = 3;
/** Share of the GNSS-derived acceleration that may be in error. */
const GNSS_TOLERANCE = 0.25;
/** A constant reading is stuck when the acceleration that GNSS shows varies by this much. */
const MIN_STUCK_EVIDENCE_MPS2 = 1.5;

/**
 * Sets `hasMotion` and `isForcePlausible` on each block.
 *
 * @returns {object[]} The bin ranges too long to bridge, in which the gyroscope is silent or stuck.
 */
export function assessSensors({ emptyRanges, length }, blocks) {
  const stuckRanges = findStuckRanges(blocks, 'rate', getLateralMps2).map(({ start, end }) => ({
    start: start * BINS_PER_BLOCK,
    end: Math.min(length, end * BINS_PER_BLOCK),
  }));
  // A gap that does not begin and end on bin edges empties one bin fewer than it lasts.
  const longRanges = emptyRanges.filter(
    ({ start, end }) => (end - start + 1) * INTERVAL_MS >= MIN_SENSOR_GAP_MS,
  );
  const gapRanges = uniteRanges([...longRanges, ...stuckRanges]);
  for (const { start, end } of gapRanges) {
    for (let index = Math.floor(start / BINS_PER_BLOCK); index * BINS_PER_BLOCK < end; index++) {
      blocks[index].hasMotion = false;
    }
  }

  const implausibleRanges = [
    ...findImplausibleForceRanges(blocks),
    ...findStuckRanges(blocks, 'force', getHorizontalMps2),
  ];
  for (const { start, end } of implausibleRanges) {
    for (const block of blocks.slice(Math.max(0, start - 1), end + 1)) {
      block.isForcePlausible = false;
    }
  }
  return gapRanges;
}

/** Blocks whose force magnitude is not that of gravity plus the acceleration that GNSS shows. */
function findImplausibleForceRanges(blocks) {
  const errors = blocks.map(block => {
    const horizontalMps2 = getHorizontalMps2(block);
    const error = getNorm(block.force) - Math.sqrt(GRAVITY_MPS2 ** 2 + horizontalMps2 ** 2);
    // Without GNSS, any excess over gravity may be a turn.
    const excess = block.hasGnss ? Math.max(0, error - GNSS_TOLERANCE * horizontalMps2) : 0;
    const deficit = Math.min(0, error + GNSS_TOLERANCE * horizontalMps2);
    return block.hasMotion ? excess + deficit : 0;
  });
  const sustainedErrors = computeMovingAverage(errors, SUSTAINED_RADIUS_BLOCKS);
  return findRanges(
    blocks.length,
    index =>
      Math.abs(errors[index]) > MAX_BLOCK_FORCE_ERROR_MPS2 ||
      Math.abs(sustainedErrors[index]) > MAX_SUSTAINED_FORCE_ERROR_MPS2,
  );
}

function findStuckRanges(blocks, sensorName, getExpectedMps2) {
  const isRepeated = index => {
    const reading = blocks[index][sensorName];
    const next = blocks[index + 1][sensorName];
    return (
      Math.abs(reading.x - next.x) + Math.abs(reading.y - next.y) + Math.abs(reading.z - next.z) <
      1e-6
    );
  };
  return findRanges(blocks.length - 1, isRepeated)
    .map(({ start, end }) => ({ start, end: end + 1 }))
    .filter(({ start, end }) => {
      // The blocks at the ends are left out: GNSS spreads an adjacent change into them.
      const expected = blocks.slice(start + 1, end - 1).map(getExpectedMps2);
      return expected.some(value => Math.abs(value - expected[0]) > MIN_STUCK_EVIDENCE_MPS2);
    });
}

function getLateralMps2(block) {
  return block.speedMps * block.turnRate;
}

function getHorizontalMps2(block) {
  return Math.sqrt(getLateralMps2(block) ** 2 + block.forwardMps2 ** 2);
}
