import { POINT_KEYS } from './overlayPasses';

/** Consistency describes how the rider takes the corner now, so older passes do not count. */
export const CONSISTENCY_PASS_COUNT = 10;

/**
 * @typedef {object} Spread
 * @property {number[]} values In the order of the passes.
 * @property {number} mean
 * @property {number} standardDeviation Of the sample (divisor n − 1).
 */

/**
 * Measures how much passes vary. Unreliable and missing values are left out.
 * @param {(import('./passes').Pass & {points: object})[]} passes With their profiles' `points`.
 * @returns {Object<string, Spread|null>} For `brakingM`, `turnInM`, `throttleOnM`, `maxLeanDeg` and
 * `apexSpeed`; null where fewer than two values exist.
 */
export function measureConsistency(passes) {
  const measureValues = getValue =>
    measureSpread(passes.map(getValue).filter(value => value !== null));
  return {
    ...Object.fromEntries(POINT_KEYS.map(key => [key, measureValues(pass => pass.points[key])])),
    maxLeanDeg: measureValues(pass => (pass.isLeanReliable ? pass.maxLeanDeg : null)),
    apexSpeed: measureValues(pass => (pass.isSpeedReliable ? pass.apexSpeed : null)),
  };
}

function measureSpread(values) {
  if (values.length < 2) {
    return null;
  }
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const sumOfSquares = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return { values, mean, standardDeviation: Math.sqrt(sumOfSquares / (values.length - 1)) };
}
