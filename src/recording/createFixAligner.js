// A first latency up to this is delivery delay; beyond it, the receiver's clock differs.
const MAX_DELIVERY_LATENCY_MS = 1500;
const MAX_LATENCY_CHANGE_MS = 1000;
// Under the 1 s between fixes, so that a burst of queued fixes never confirms an offset.
const CONFIRMATION_TOLERANCE_MS = 500;

/**
 * Puts position fixes on the ride's clock.
 *
 * A fix carries system or satellite time, and the first is often a cached one. One fix cannot tell
 * a clock offset from a stale position, so a fix with an unexpected latency waits for the next:
 * the same latency again is an offset, which is removed. Fixes from before the watch are dropped.
 *
 * @param {object} rideClock From `createRideClock`.
 * @param {(fix: object) => void} onFix Gets each fix with `timestampMs` and `arrivalMs` in ride time.
 * @returns {(fix: object) => void} Takes a fix whose `timestampMs` is in epoch ms.
 */
export function createFixAligner(rideClock, onFix) {
  let originMs = rideClock.getStartedAt();
  let expectedLatencyMs = null;
  let previousT = rideClock.getElapsedMs();
  let pendingFix = null;

  const getLatencyMs = fix => fix.arrivalMs - (fix.timestampMs - originMs);

  function emitFix(fix) {
    const timestampMs = fix.timestampMs - originMs;
    if (timestampMs > previousT && getLatencyMs(fix) >= -MAX_LATENCY_CHANGE_MS) {
      previousT = timestampMs;
      onFix({ ...fix, timestampMs });
    }
  }

  const hasExpectedLatency = fix =>
    expectedLatencyMs !== null &&
    Math.abs(getLatencyMs(fix) - expectedLatencyMs) <= MAX_LATENCY_CHANGE_MS;

  const confirmsPendingFix = fix =>
    pendingFix !== null &&
    fix.timestampMs > pendingFix.timestampMs &&
    Math.abs(getLatencyMs(fix) - getLatencyMs(pendingFix)) <= CONFIRMATION_TOLERANCE_MS;

  // The latency stays the same across offsets, because the analysis fits one GNSS lag to a ride.
  function removeClockOffset(fix) {
    const latencyMs = getLatencyMs(fix);
    expectedLatencyMs ??= latencyMs >= 0 && latencyMs <= MAX_DELIVERY_LATENCY_MS ? latencyMs : 0;
    originMs += Math.round(expectedLatencyMs - latencyMs);
  }

  return receivedFix => {
    const fix = { ...receivedFix, arrivalMs: Math.round(rideClock.getElapsedMs()) };
    if (!hasExpectedLatency(fix) && confirmsPendingFix(fix)) {
      removeClockOffset(fix);
    }
    if (pendingFix) {
      emitFix(pendingFix);
    }
    pendingFix = hasExpectedLatency(fix) ? null : fix;
    if (!pendingFix) {
      emitFix(fix);
    }
  };
}
