import { getDistanceM, getHeadingDeg } from '../../geo/geodesy';
import { getMean } from '../math/statistics';
import { MAX_FIX_ACCURACY_M } from '../thresholds';

const MAX_SPEED_MPS = 125;
const MIN_FIX_INTERVAL_MS = 750;
const MAX_NEIGHBOR_INTERVAL_MS = 5000;
/** A run of fixes that no other fix connects to is stale or wrong up to this length. */
const MAX_STRAY_RUN_LENGTH = 4;
/** A first fix that leads the steady stream by more than this came from the receiver's cache. */
const MAX_FIRST_FIX_LEAD_MS = 3000;
const POSITION_TOLERANCE_M = 30;
const SPEED_OUTLIER_MPS = 3;
const MAX_STEADY_SPEED_RANGE_MPS = 25;

/**
 * @typedef {object} Fix
 * @property {number} timestampMs
 * @property {number} lat
 * @property {number} lon
 * @property {number} speedMps NaN when unknown.
 * @property {number} headingDeg NaN when unknown.
 * @property {boolean} [isSpeedDerived] Taken from positions, so less precise.
 * @property {boolean} [isHeadingDerived]
 */

/** @returns {Fix[]} The fixes with a plausible position and accuracy, in arrival order. */
export function readFixes(columns) {
  const fixes = [];
  for (let index = 0; index < columns.timestampMs.length; index++) {
    const timestampMs = columns.timestampMs[index];
    const lat = columns.lat[index];
    const lon = columns.lon[index];
    const speedMps = columns.speedMps[index];
    const headingDeg = columns.headingDeg[index];
    const accuracyM = columns.hAccM[index];
    const isPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
    // iOS marks an invalid accuracy, speed or heading with a negative value.
    const isInaccurate = accuracyM > MAX_FIX_ACCURACY_M || accuracyM < 0;
    if (Number.isFinite(timestampMs) && isPosition && !isInaccurate) {
      fixes.push({
        timestampMs,
        lat,
        lon,
        speedMps: speedMps >= 0 && speedMps <= MAX_SPEED_MPS ? speedMps : NaN,
        headingDeg: headingDeg >= 0 ? headingDeg : NaN,
        isSpeedDerived: false,
        isHeadingDerived: false,
      });
    }
  }
  return fixes;
}

/**
 * Thins time-ordered fixes to about 1 Hz, drops position outliers, and takes an unknown or
 * implausible speed or heading from the neighbouring positions.
 */
export function validateFixes(fixes) {
  const retained = dropStrayFixes(thinFixes(fixes));
  return retained.map((_, index) => repairVelocity(retained, index));
}

function thinFixes(fixes) {
  let previous = null;
  return fixes.filter(fix => {
    // A receiver without a signal can repeat its last fix with new timestamps.
    const isFrozen = fix.lat === previous?.lat && fix.lon === previous.lon && fix.speedMps > 2;
    if (isFrozen || fix.timestampMs - previous?.timestampMs < MIN_FIX_INTERVAL_MS) {
      return false;
    }
    previous = fix;
    return true;
  });
}

function dropStrayFixes(fixes) {
  const runs = [];
  fixes.forEach((fix, index) => {
    if (index > 0 && isReachable(fixes[index - 1], fix)) {
      runs[runs.length - 1].push(fix);
    } else {
      runs.push([fix]);
    }
  });
  const longRuns = runs.filter(run => run.length > MAX_STRAY_RUN_LENGTH);
  const retained = (longRuns.length > 0 ? longRuns : runs).flat();
  const isFirstStale =
    retained.length > 2 &&
    retained[1].timestampMs - retained[0].timestampMs >
      MAX_FIRST_FIX_LEAD_MS + retained[2].timestampMs - retained[1].timestampMs;
  return isFirstStale ? retained.slice(1) : retained;
}

function isReachable(previous, fix) {
  const elapsedS = (fix.timestampMs - previous.timestampMs) / 1000;
  const hasSpeeds = previous.speedMps > 0 && fix.speedMps > 0;
  const speedMps = hasSpeeds
    ? Math.min(MAX_SPEED_MPS, Math.max(previous.speedMps, fix.speedMps) + 5 * elapsedS)
    : MAX_SPEED_MPS;
  return getDistanceM(previous, fix) <= speedMps * elapsedS + POSITION_TOLERANCE_M;
}

function repairVelocity(fixes, index) {
  const fix = fixes[index];
  const previous = getNeighbor(fixes, index, -1);
  const next = getNeighbor(fixes, index, 1);
  const expectedSpeedMps = (previous.speedMps + next.speedMps) / 2;
  // Android reports 0 for an unknown speed or heading.
  const isSpeedTrusted =
    fix.speedMps > 0 && Math.abs(fix.speedMps - expectedSpeedMps) < SPEED_OUTLIER_MPS / 2;
  const isHeadingTrusted = fix.headingDeg > 0;
  if ((isSpeedTrusted && isHeadingTrusted) || previous === next) {
    return fix;
  }

  const elapsedS = (next.timestampMs - previous.timestampMs) / 1000;
  const chordSpeedMps = getDistanceM(previous, next) / elapsedS;
  const repaired = { ...fix };
  if (!isSpeedTrusted && isSpeedWrong(fixes, index, chordSpeedMps)) {
    repaired.speedMps = Math.min(chordSpeedMps, MAX_SPEED_MPS);
    repaired.isSpeedDerived = true;
  }
  if (!isHeadingTrusted) {
    repaired.headingDeg = previous === fix || next === fix ? NaN : getHeadingDeg(previous, next);
    repaired.isHeadingDerived = true;
  }
  return repaired;
}

/** A speed is wrong when positions contradict it and it is no part of a trend or a lasting peak. */
function isSpeedWrong(fixes, index, chordSpeedMps) {
  const { speedMps } = fixes[index];
  const window = fixes.slice(Math.max(0, index - 2), index + 3);
  if (Number.isNaN(speedMps)) {
    return true;
  }
  if (speedMps === 0) {
    return chordSpeedMps > SPEED_OUTLIER_MPS && isSteadyTravel(window);
  }
  const agreeing = window.filter(fix => Math.abs(fix.speedMps - speedMps) < SPEED_OUTLIER_MPS);
  const isExtreme = [-1, 1].some(sign =>
    window.every(fix => agreeing.includes(fix) || !(sign * (fix.speedMps - speedMps) > 0)),
  );
  return isExtreme && agreeing.length < 3 && Math.abs(speedMps - chordSpeedMps) > SPEED_OUTLIER_MPS;
}

/** Travel goes one way at a speed that changes gradually; the fixes of a parked phone scatter. */
function isSteadyTravel(window) {
  const getSpeedMps = (from, to) =>
    (1000 * getDistanceM(from, to)) / (to.timestampMs - from.timestampMs);
  const speeds = window.slice(1).map((fix, index) => getSpeedMps(window[index], fix));
  const chordSpeedMps = getSpeedMps(window[0], window[window.length - 1]);
  return (
    chordSpeedMps > Math.max(SPEED_OUTLIER_MPS, getMean(speeds) / 2) &&
    Math.max(...speeds) - Math.min(...speeds) < MAX_STEADY_SPEED_RANGE_MPS
  );
}

/** The adjacent fix in `direction`, or the fix itself at an end or beside a gap. */
function getNeighbor(fixes, index, direction) {
  const neighbor = fixes[index + direction];
  const elapsedMs = Math.abs(neighbor?.timestampMs - fixes[index].timestampMs);
  return elapsedMs <= MAX_NEIGHBOR_INTERVAL_MS ? neighbor : fixes[index];
}
