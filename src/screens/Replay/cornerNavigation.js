const LEAD_IN_MS = 3000;
const LEAD_OUT_MS = 2500;
// A press this soon after a corner's lead-in began goes to the corner before it.
const RESTART_TOLERANCE_MS = 1500;

/** What a replay of one corner plays: the corner, with its approach and its exit. */
export function getCornerSpan(corner, ride) {
  return {
    startT: Math.max(ride.startT, corner.startT - LEAD_IN_MS),
    endT: Math.min(ride.endT, corner.endT + LEAD_OUT_MS),
  };
}

/** The time at which the approach to the next corner begins; Infinity after the last. */
export function findNextCornerT(corners, timeMs) {
  return (
    corners.map(corner => corner.startT - LEAD_IN_MS).find(leadInT => leadInT > timeMs) ?? Infinity
  );
}

/** The time at which the approach to the previous corner began; -Infinity before the first. */
export function findPreviousCornerT(corners, timeMs) {
  const earlierTs = corners
    .map(corner => corner.startT - LEAD_IN_MS)
    .filter(leadInT => leadInT < timeMs - RESTART_TOLERANCE_MS);
  return earlierTs[earlierTs.length - 1] ?? -Infinity;
}
