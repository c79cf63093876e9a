import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { BINS_PER_BLOCK } from '../constants';
import {
  CALIBRATION_DURATION_S,
  CORNER_LEAN_DEG,
  MIN_RIDING_SPEED_MPS,
  MOUNT_MOVED_ANGLE_DEG,
} from '../thresholds';
import { createMountFitter } from './createMountFitter';
import { detectMountChanges } from './detectMountChanges';

/** The filter needs this many blocks on each side of a change to settle. */
const CHANGE_MARGIN_BLOCKS = 2;
// Standard deviations of the axes at which the confidence is one half.
const HALF_CONFIDENCE_UP_DEG = 2;
const HALF_CONFIDENCE_YAW_DEG = 10;

/**
 * Splits the ride where the phone turned in its mount, and calibrates each interval. Only riding
 * counts: a stopped bike may be on its side stand, and its phone in the rider's hand.
 *
 * @returns {{intervals: object[], changes: object[]}} An interval is a bin range with `axes`,
 *   `rateBias` and `confidence`. A change is the bin range in which the orientation is uncertain,
 *   with `isMountMoved` when it exceeds the threshold for a note.
 */
export function calibrateMount(blocks, length) {
  const ridingBlocks = blocks.filter(
    block => block.hasMotion && block.hasGnss && block.speedMps > MIN_RIDING_SPEED_MPS,
  );
  const fitRange = createMountFitter(ridingBlocks);
  const changes = detectMountChanges(ridingBlocks, fitRange);

  const positions = [0, ...changes.map(change => change.position), ridingBlocks.length];
  const getBin = position => ridingBlocks[position].index * BINS_PER_BLOCK;
  const intervals = positions.slice(1).map((endPosition, index) => {
    const startPosition = positions[index];
    const isFirst = index === 0;
    const isLast = index === changes.length;
    const fit = fitRange(startPosition + (isFirst ? 0 : 1), endPosition - (isLast ? 0 : 1));
    return {
      start: isFirst ? 0 : getBin(startPosition),
      end: isLast ? length : getBin(endPosition),
      axes: fit.axes,
      rateBias: fit.rateBias,
      confidence: rateConfidence(fit, ridingBlocks.slice(startPosition, endPosition)),
    };
  });

  const marginBins = CHANGE_MARGIN_BLOCKS * BINS_PER_BLOCK;
  return {
    intervals,
    changes: changes.map(({ earliest, latest, angleRad }) => ({
      start: Math.max(0, getBin(earliest - 1) + BINS_PER_BLOCK - marginBins),
      end: Math.min(length, getBin(latest) + marginBins),
      isMountMoved: angleRad * DEGREES_PER_RADIAN > MOUNT_MOVED_ANGLE_DEG,
    })),
  };
}

/** 0..1, from the time spent riding straight and the precision of both axes. */
function rateConfidence({ upVariance, yawVariance }, ridingBlocks) {
  const straightS = ridingBlocks.filter(
    block => Math.abs(block.leanRad) < CORNER_LEAN_DEG * RADIANS_PER_DEGREE,
  ).length;
  const uncertainty =
    upVariance / (HALF_CONFIDENCE_UP_DEG * RADIANS_PER_DEGREE) ** 2 +
    yawVariance / (HALF_CONFIDENCE_YAW_DEG * RADIANS_PER_DEGREE) ** 2;
  return Math.min(1, straightS / CALIBRATION_DURATION_S) / (1 + uncertainty);
}
