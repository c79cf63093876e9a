import { MAX_FIX_ACCURACY_M } from '../analysis/thresholds';
import { getDistanceM } from '../geo/geodesy';

const MIN_MOVING_SPEED_MPS = 1.5;
const MAX_PLAUSIBLE_SPEED_MPS = 120;
const MAX_CONSECUTIVE_OUTLIERS = 3;
// A parked phone's position and speed wander, so leaving a stop takes more than either can.
const MIN_DEPARTURE_SPEED_MPS = 5;
const MIN_DEPARTURE_DISTANCE_M = 200;

/**
 * Live distance for the lock screen, and the last time the bike moved.
 * The ride's final distance comes from the analysis. Unknown fix values are null or NaN.
 */
export function createOdometer() {
  let distanceM = 0;
  let lastMovingT = 0;
  let previousFix = null;
  let stopPosition = null;
  let outlierCount = 0;

  function addStep(fix, stepM, stepSpeedMps) {
    // Android reports an unknown speed as 0, so displacement beyond the fix's error counts too.
    const errorM = 2 * (fix.hAccM || MAX_FIX_ACCURACY_M);
    const isDisplaced = stepM > errorM && stepSpeedMps >= MIN_MOVING_SPEED_MPS;
    if (fix.speedMps >= MIN_MOVING_SPEED_MPS || isDisplaced) {
      distanceM += stepM;
    }
    const hasDeparted = getDistanceM(stopPosition, fix) >= MIN_DEPARTURE_DISTANCE_M;
    if (fix.speedMps >= MIN_DEPARTURE_SPEED_MPS || hasDeparted) {
      stopPosition = fix;
      lastMovingT = fix.timestampMs;
    }
  }

  function addFix(fix) {
    if (fix.hAccM > MAX_FIX_ACCURACY_M) {
      return;
    }
    // A run of outliers means that the reference fix was the wrong one.
    if (previousFix === null || outlierCount >= MAX_CONSECUTIVE_OUTLIERS) {
      previousFix = fix;
      stopPosition = fix;
      outlierCount = 0;
      return;
    }
    const stepM = getDistanceM(previousFix, fix);
    const stepSpeedMps = (1000 * stepM) / (fix.timestampMs - previousFix.timestampMs);
    if (stepSpeedMps <= MAX_PLAUSIBLE_SPEED_MPS) {
      addStep(fix, stepM, stepSpeedMps);
      previousFix = fix;
      outlierCount = 0;
    } else {
      outlierCount += 1;
    }
  }

  /** Replays a stored recording's fix columns. */
  function addStoredFixes({ timestampMs, lat, lon, speedMps, hAccM }) {
    timestampMs.forEach((fixT, index) =>
      addFix({
        timestampMs: fixT,
        lat: lat[index],
        lon: lon[index],
        speedMps: speedMps[index],
        hAccM: hAccM[index],
      }),
    );
  }

  return {
    addFix,
    addStoredFixes,
    getDistanceM: () => distanceM,
    getLastMovingT: () => lastMovingT,
  };
}
