import { BINS_PER_BLOCK } from '../constants';
import { findRanges } from '../math/ranges';
import { getMean } from '../math/statistics';
import { MIN_RIDING_SPEED_MPS } from '../thresholds';

/** Bins are compared this far apart, so a shorter run of one value goes unnoticed. */
const STRIDE = 3;
const MIN_STUCK_BINS = 2 * STRIDE;
const MAX_REPEAT_DIFFERENCE = 1e-6;
/** A live sensor's noise changes its reading by more than this from bin to bin, per axis. */
const MIN_NOISE = 1e-3;
const NOISE_WINDOW_BINS = 30;
/** White noise reverses at two bins in three, and smooth motion at about one in six. */
const MIN_NOISE_REVERSAL_SHARE = 0.3;
/** A constant reading is stuck when the acceleration that GNSS shows varies by this much. */
const MIN_STUCK_EVIDENCE_MPS2 = 2.5;

/**
 * Finds where a sensor repeats one reading although the bike moves.
 *
 * @param {{x: Float32Array, y: Float32Array, z: Float32Array}} readings Per bin.
 * @param {(block: object) => number} getExpectedMps2 The GNSS acceleration that the sensor shows.
 * @returns {object[]} Bin ranges.
 */
export function findStuckRanges(readings, blocks, getExpectedMps2) {
  const { x, y, z } = readings;
  const isRepeated = index => {
    const bin = index * STRIDE;
    return isSame(x, bin) && isSame(y, bin) && isSame(z, bin);
  };
  return findRanges(Math.floor((x.length - 1) / STRIDE), isRepeated)
    .map(({ start, end }) => ({ start: start * STRIDE, end: end * STRIDE + 1 }))
    .filter(({ start, end }) => {
      const blockStart = start / BINS_PER_BLOCK;
      const blockEnd = end / BINS_PER_BLOCK;
      const isRiding = blocks
        .slice(Math.floor(blockStart), Math.ceil(blockEnd))
        .every(block => block.speedMps > MIN_RIDING_SPEED_MPS);
      const isNoisy =
        getMean([x, y, z].map(values => getReversalShare(values, start))) >
        MIN_NOISE_REVERSAL_SHARE;
      // The blocks at the ends are left out: GNSS spreads an adjacent change into them.
      const expected = blocks
        .slice(Math.ceil(blockStart), Math.floor(blockEnd))
        .slice(1, -1)
        .map(getExpectedMps2);
      return (
        expected.some(value => Math.abs(value - expected[0]) > MIN_STUCK_EVIDENCE_MPS2) ||
        (isRiding && end - start > MIN_STUCK_BINS && isNoisy)
      );
    })
    .map(({ start, end }) => ({
      start: Math.max(0, start - STRIDE + 1),
      end: Math.min(x.length, end + STRIDE - 1),
    }));
}

function isSame(values, bin) {
  const difference = values[bin + STRIDE] - values[bin];
  return difference < MAX_REPEAT_DIFFERENCE && difference > -MAX_REPEAT_DIFFERENCE;
}

/** The share of the bins before `bin` at which `values` changes direction. */
function getReversalShare(values, bin) {
  let reversalCount = 0;
  for (let index = Math.max(2, bin - NOISE_WINDOW_BINS); index < bin; index++) {
    const product = (values[index] - values[index - 1]) * (values[index - 1] - values[index - 2]);
    reversalCount += product < -(MIN_NOISE ** 2) ? 1 : 0;
  }
  return reversalCount / NOISE_WINDOW_BINS;
}
