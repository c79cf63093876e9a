/**
 * Divides `span` into `barCount` equal intervals and gives each the signed lean of the steepest
 * corner that overlaps it, or 0.
 */
export function buildTimelineBars(corners, { startT, endT }, barCount) {
  const leansDeg = new Array(barCount).fill(0);
  const toBarIndex = timeMs => Math.floor(((timeMs - startT) / (endT - startT)) * barCount);
  for (const corner of corners) {
    const lastIndex = Math.min(barCount - 1, toBarIndex(corner.endT));
    for (let index = Math.max(0, toBarIndex(corner.startT)); index <= lastIndex; index++) {
      if (corner.maxLeanDeg > Math.abs(leansDeg[index])) {
        leansDeg[index] = corner.direction === 'left' ? -corner.maxLeanDeg : corner.maxLeanDeg;
      }
    }
  }
  return leansDeg;
}
