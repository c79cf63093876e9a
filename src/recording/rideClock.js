// Sensor timestamps further apart than this, or out of order, may straddle a wall-clock step.
const MAX_SAMPLE_INTERVAL_MS = 100;
const MIN_CLOCK_STEP_MS = 100;
// Some Android phones stamp sensor events on a clock that is hours away from the wall clock.
const MAX_FIRST_SAMPLE_LATENCY_MS = 5000;
// Entering and leaving deep sleep is assumed to stop JavaScript for at least this long.
const MIN_SUSPENSION_MS = 100;

/**
 * The recording's clock: ms since the ride started, unaffected by changes to the wall clock.
 *
 * The monotonic clock stops in deep sleep, which therefore looks like a forward step of the wall
 * clock. Each sample reads this clock, so a step after a pause in the reads is counted as sleep.
 * @param {{now: () => number, getMonotonicMs: () => number}} clock
 * @param {number} initialT The ride time at this moment; above 0 when a ride is resumed.
 */
export function createRideClock(clock, initialT) {
  let lastMonotonicMs = clock.getMonotonicMs();
  let lastWallMs = clock.now();
  let monotonicOriginMs = lastMonotonicMs - initialT;

  function getElapsedMs() {
    const monotonicMs = clock.getMonotonicMs();
    const wallMs = clock.now();
    const pauseMs = monotonicMs - lastMonotonicMs;
    const stepMs = wallMs - lastWallMs - pauseMs;
    if (pauseMs >= MIN_SUSPENSION_MS && stepMs >= MIN_CLOCK_STEP_MS) {
      monotonicOriginMs -= stepMs;
    }
    lastMonotonicMs = monotonicMs;
    lastWallMs = wallMs;
    return monotonicMs - monotonicOriginMs;
  }

  return {
    getElapsedMs,
    /** The ride's start in epoch ms, as the wall clock has it now. */
    getStartedAt: () => Math.round(clock.now() - getElapsedMs()),
  };
}

/**
 * Converts one motion stream's epoch timestamps to ride time and removes wall-clock steps.
 * The intervals between samples are kept: arrival times jitter too much to replace them.
 * @returns {(epochMs: number) => number}
 */
export function createSampleTimeConverter(rideClock) {
  let originMs = rideClock.getStartedAt();
  let sensorOffsetMs = 0;
  let previousEpochMs = null;

  const getLatencyMs = (epochMs, candidateOriginMs) =>
    Math.abs(rideClock.getElapsedMs() - (epochMs - candidateOriginMs));

  // A queued sample may have been stamped before the step, so the closer origin is selected.
  function selectOrigin(epochMs) {
    const wallOriginMs = rideClock.getStartedAt() + sensorOffsetMs;
    const hasStepped = Math.abs(wallOriginMs - originMs) >= MIN_CLOCK_STEP_MS;
    if (hasStepped && getLatencyMs(epochMs, wallOriginMs) < getLatencyMs(epochMs, originMs)) {
      originMs = wallOriginMs;
    }
  }

  function measureSensorOffset(epochMs) {
    selectOrigin(epochMs);
    if (getLatencyMs(epochMs, originMs) > MAX_FIRST_SAMPLE_LATENCY_MS) {
      originMs = Math.round(epochMs - rideClock.getElapsedMs());
      sensorOffsetMs = originMs - rideClock.getStartedAt();
    }
  }

  return epochMs => {
    if (previousEpochMs === null) {
      measureSensorOffset(epochMs);
    } else if (epochMs < previousEpochMs || epochMs - previousEpochMs > MAX_SAMPLE_INTERVAL_MS) {
      selectOrigin(epochMs);
    }
    previousEpochMs = epochMs;
    return epochMs - originMs;
  };
}
