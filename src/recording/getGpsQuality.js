import { MAX_FIX_ACCURACY_M } from '../analysis/thresholds';

const MAX_FIX_AGE_MS = 5000;

/**
 * A position watch never times out, so its state comes from the age and accuracy of the last fix.
 * @param {{arrivalMs: number, hAccM: number|null}|null} lastFix
 * @param {number} nowMs On the same clock as `arrivalMs`.
 * @returns {'searching'|'weak'|'good'}
 */
export function getGpsQuality(lastFix, nowMs) {
  if (lastFix === null || nowMs - lastFix.arrivalMs > MAX_FIX_AGE_MS) {
    return 'searching';
  }
  return lastFix.hAccM === null || lastFix.hAccM > MAX_FIX_ACCURACY_M ? 'weak' : 'good';
}
