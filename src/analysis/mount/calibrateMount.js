import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { BINS_PER_BLOCK } from '../constants';
import { CALIBRATION_DURATION_S, CORNER_LEAN_DEG, MIN_RIDING_SPEED_MPS } from '../thresholds';
import { createMountFitter } from './createMountFitter';
import { detectMountChanges } from './detectMountChanges';

/** The filter needs this many blocks on each side of a change to settle. */
const CHANGE_MARGIN_BLOCKS = 2;
/** With a less certain up axis than this, an interval has no usable lean. */
const MAX_UP_DEVIATION_DEG = 5;
/** Speed changes and corners show the forward axis, given this many seconds of them. */
const MIN_MANEUVER_S = 8;
const MIN_MANEUVER_MPS2 = 0.7;
// Standard deviations of the axes at which the confidence is one half.
const HALF_CONFIDENCE_UP_DEG = 2;
const HALF_CONFIDENCE_YAW_DEG = 10;

/**
 * Splits the ride where the phone turned in its mount, and calibrates each interval. Only riding
 * counts: a stopped bike may be on its side stand, and its phone in the rider's hand.
 *
 * @returns {{intervals: object[], moves: object[], unreliableRanges: object[]}} All are bin ranges.
 *   An interval has `axes`, `rateBias` and `confidence`. A move spans the possible moments of a
 *   change that earns a note. In an unreliable range the orientation is too uncertain for a lean.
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
      hasUpright: fit.upVariance < (MAX_UP_DEVIATION_DEG * RADIANS_PER_DEGREE) ** 2,
      confidence: rateConfidence(fit, ridingBlocks.slice(startPosition, endPosition)),
    };
  });

  const marginBins = CHANGE_MARGIN_BLOCKS * BINS_PER_BLOCK;
  const getSpan = (earliest, latest) => ({
    start: Math.max(0, getBin(earliest - 1) + BINS_PER_BLOCK - marginBins),
    end: Math.min(length, getBin(latest) + marginBins),
  });
  const moves = changes.filter(change => change.isMountMoved);
  return {
    intervals,
    moves: moves.map(({ earliest, latest }) => getSpan(earliest, latest)),
    unreliableRanges: [
      ...moves.map(({ position, earliest, latest, isRolled }) =>
        isRolled ? getSpan(earliest, latest) : getSpan(position, position),
      ),
      ...intervals.filter(interval => !interval.hasUpright),
    ],
  };
}

/** 0..1, from the time spent riding straight and manoeuvring, and the precision of both axes. */
function rateConfidence({ upVariance, yawVariance }, ridingBlocks) {
  const straightS = ridingBlocks.filter(
    block => Math.abs(block.leanRad) < CORNER_LEAN_DEG * RADIANS_PER_DEGREE,
  ).length;
  const speedChangeS = ridingBlocks.filter(
    block => Math.abs(block.forwardMps2) > MIN_MANEUVER_MPS2,
  ).length;
  const maneuverS = speedChangeS + ridingBlocks.length - straightS;
  const uncertainty =
    upVariance / (HALF_CONFIDENCE_UP_DEG * RADIANS_PER_DEGREE) ** 2 +
    yawVariance / (HALF_CONFIDENCE_YAW_DEG * RADIANS_PER_DEGREE) ** 2;
  return (
    Math.min(1, straightS / CALIBRATION_DURATION_S, maneuverS / MIN_MANEUVER_S) / (1 + uncertainty)
  );
}
