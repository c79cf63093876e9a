import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { findMaxIndex } from '../math/ranges';
import { CALIBRATION_DURATION_S } from '../thresholds';
import { locateMountChange } from './locateMountChange';
import { compareFits, getSignificantAngle, measureMountChange } from './measureMountChange';

const SHORT_WINDOW_BLOCKS = CALIBRATION_DURATION_S;
/** On a road with few corners and speed changes, a turn about the up axis takes longer to show. */
const LONG_WINDOW_BLOCKS = 3 * CALIBRATION_DURATION_S;
const SCANS_PER_WINDOW = 3;
const MIN_SIDE_BLOCKS = 10;
const MAX_VERIFICATION_BLOCKS = 180;
const PITCH_SCORE_WEIGHT = 0.7;
/** A smaller change is not recalibrated: a steady crosswind leans a bike by as much. */
const MIN_CHANGE_ANGLE_RAD = 4 * RADIANS_PER_DEGREE;

/**
 * Finds where the phone turned in its mount. It compares the calibrations of the 30 s of riding
 * before and after each moment, locates each peak, and verifies it on longer windows.
 *
 * @returns {object[]} The results of `locateMountChange`, each with its `angleRad`.
 */
export function detectMountChanges(ridingBlocks, fitRange) {
  // Most changes of pitch are the road's, and must not mask a change about another axis.
  const getTiltScore = ({ roll, yaw, pitchRad }) =>
    Math.hypot(getSignificantAngle([roll, yaw]), PITCH_SCORE_WEIGHT * pitchRad);
  const getYawScore = ({ yaw }) => getSignificantAngle([yaw]);
  const candidates = findCandidates(ridingBlocks, fitRange, SHORT_WINDOW_BLOCKS, getTiltScore);
  const slowCandidates = findCandidates(ridingBlocks, fitRange, LONG_WINDOW_BLOCKS, getYawScore);
  const changes = [...candidates, ...slowCandidates]
    .sort((first, second) => first - second)
    .map(position => ({ position, angleRad: 0 }));

  const measure = index => {
    const change = changes[index];
    if (change) {
      const { position } = change;
      const start = Math.max(changes[index - 1]?.position ?? 0, position - MAX_VERIFICATION_BLOCKS);
      const end = Math.min(
        changes[index + 1]?.position ?? ridingBlocks.length,
        position + MAX_VERIFICATION_BLOCKS,
      );
      const before = fitRange(start, position - 1);
      const after = fitRange(position + 1, end);
      const isTooShort = Math.min(position - start, end - position) < MIN_SIDE_BLOCKS;
      change.fits = { before, after };
      change.angleRad = isTooShort ? 0 : measureMountChange(before, after, ridingBlocks, position);
    }
  };
  changes.forEach((_, index) => measure(index));

  // Removing the weakest candidate lengthens its neighbours' windows, so they are measured again.
  while (changes.length > 0) {
    const weakest = findMaxIndex(
      { start: 0, end: changes.length },
      index => -changes[index].angleRad,
    );
    if (changes[weakest].angleRad >= MIN_CHANGE_ANGLE_RAD) {
      break;
    }
    changes.splice(weakest, 1);
    measure(weakest - 1);
    measure(weakest);
  }
  // The verifying fits are better than the scan's, which straddled the change.
  return changes.map(({ position, angleRad, fits }, index) => {
    const clearance = Math.min(
      position - (changes[index - 1]?.position ?? -Infinity),
      (changes[index + 1]?.position ?? Infinity) - position,
    );
    const radius = Math.min(LONG_WINDOW_BLOCKS, Math.floor(clearance / 2) - 1);
    return { ...locateMountChange(ridingBlocks, { position, ...fits }, radius), angleRad };
  });
}

/** The positions at which the score of the windows before and after has a peak. */
function findCandidates(ridingBlocks, fitRange, windowBlocks, getScore) {
  const stride = windowBlocks / SCANS_PER_WINDOW;
  const scans = [];
  for (let position = stride; position <= ridingBlocks.length - stride; position += stride) {
    const before =
      scans[scans.length - SCANS_PER_WINDOW]?.after ??
      fitRange(Math.max(0, position - windowBlocks), position);
    const after = fitRange(position, position + windowBlocks);
    scans.push({ position, before, after, score: getScore(compareFits(before, after)) });
  }
  return scans
    .filter(
      ({ score }, index) =>
        score > MIN_CHANGE_ANGLE_RAD &&
        !(scans[index - 1]?.score >= score || scans[index + 1]?.score > score),
    )
    .map(scan => locateMountChange(ridingBlocks, scan, windowBlocks / 2).position);
}
