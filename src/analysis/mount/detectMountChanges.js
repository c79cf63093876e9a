import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { findMaxIndex } from '../math/ranges';
import { CALIBRATION_DURATION_S, MOUNT_MOVED_ANGLE_DEG } from '../thresholds';
import { locateMountChange } from './locateMountChange';
import { compareFits, getSignificantAngle, measureMountChange } from './measureMountChange';

const SHORT_WINDOW_BLOCKS = CALIBRATION_DURATION_S;
/** On a road with few corners and speed changes, a turn about the up axis takes longer to show. */
const LONG_WINDOW_BLOCKS = 3 * CALIBRATION_DURATION_S;
const SCANS_PER_WINDOW = 3;
const MIN_SIDE_BLOCKS = 10;
const MAX_VERIFICATION_BLOCKS = 180;
const MAX_TRANSIENT_BLOCKS = 60;
const MOUNT_MOVED_ANGLE_RAD = MOUNT_MOVED_ANGLE_DEG * RADIANS_PER_DEGREE;
const PITCH_SCORE_WEIGHT = 0.7;
const MIN_CHANGE_ANGLE_RAD = 4 * RADIANS_PER_DEGREE;
/** A smaller roll is not recalibrated: a steady crosswind leans a bike by as much. */
const MIN_ROLL_RAD = 3 * RADIANS_PER_DEGREE;

/**
 * Finds where the phone turned in its mount. It compares the calibrations of the 30 s of riding
 * before and after each moment, locates each peak, and verifies it on longer windows.
 *
 * @returns {object[]} The results of `locateMountChange`, each with `isMountMoved` when it
 *   exceeds the threshold for a note, and `isRolled` when it changes the lean.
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
      change.rollRad = getSignificantAngle([compareFits(before, after).roll]);
    }
  };
  changes.forEach((_, index) => measure(index));

  // Removing a candidate lengthens its neighbours' windows, so they are measured again.
  while (changes.length > 0) {
    const transient = changes.findIndex((change, index) => isTransient(change, changes[index + 1]));
    const index = transient >= 0 ? transient : findWeakest(changes);
    if (index < 0) {
      break;
    }
    changes.splice(index, transient >= 0 ? 2 : 1);
    measure(index - 1);
    measure(index);
  }
  // The verifying fits are better than the scan's, which straddled the change.
  return changes.map(({ position, angleRad, rollRad, fits }, index) => {
    const clearance = Math.min(
      position - (changes[index - 1]?.position ?? -Infinity),
      (changes[index + 1]?.position ?? Infinity) - position,
    );
    const radius = Math.min(LONG_WINDOW_BLOCKS, Math.floor(clearance / 2) - 1);
    return {
      ...locateMountChange(ridingBlocks, { position, ...fits }, radius),
      isMountMoved: angleRad > MOUNT_MOVED_ANGLE_RAD,
      isRolled: rollRad > MIN_ROLL_RAD,
    };
  });
}

/** A long wheelie raises the forward axis and brings it back; a slipping mount does not. */
function isTransient(change, next) {
  const isClosePair = next?.position - change.position <= MAX_TRANSIENT_BLOCKS;
  if (!isClosePair || Math.min(change.angleRad, next.angleRad) <= MOUNT_MOVED_ANGLE_RAD) {
    return false;
  }
  const { before, after } = change.fits;
  const there = compareFits(before, after);
  const back = compareFits(before, next.fits.after);
  return (
    -there.pitchRad > 2 * Math.max(Math.abs(there.roll.value), Math.abs(back.pitchRad)) &&
    getSignificantAngle([back.roll, back.yaw]) < MOUNT_MOVED_ANGLE_RAD
  );
}

/** Index of the smallest change that neither earns a note nor affects the lean, or -1. */
function findWeakest(changes) {
  const getWeakness = ({ angleRad, rollRad }) =>
    angleRad > MOUNT_MOVED_ANGLE_RAD || (angleRad > 0 && rollRad > MIN_ROLL_RAD)
      ? -Infinity
      : -angleRad;
  const range = { start: 0, end: changes.length };
  const weakest = findMaxIndex(range, index => getWeakness(changes[index]));
  return getWeakness(changes[weakest]) === -Infinity ? -1 : weakest;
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
