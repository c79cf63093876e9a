export function clamp(value, min, max) {
  return value < min ? min : value > max ? max : value;
}

/** The value at `fraction` (0..1) of the sorted `values`, or `fallback` when there are none. */
export function getQuantile(values, fraction, fallback = 0) {
  const sorted = Float64Array.from(values).sort();
  return sorted.length > 0 ? sorted[Math.round(fraction * (sorted.length - 1))] : fallback;
}

export function getMean(values, fallback = 0) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += values[index];
  }
  return values.length > 0 ? sum / values.length : fallback;
}

/** Inverse-variance mean of independent `{value, variance}` estimates. */
export function combineEstimates(estimates) {
  let weightSum = 0;
  let valueSum = 0;
  for (const { value, variance } of estimates) {
    weightSum += 1 / variance;
    valueSum += value / variance;
  }
  return { value: weightSum > 0 ? valueSum / weightSum : 0, variance: 1 / weightSum };
}
