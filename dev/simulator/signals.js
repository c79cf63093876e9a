export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Rises from 0 to 1 over [0, 1] with continuous first and second derivatives. */
export function getSmoothStep(fraction) {
  const x = clamp(fraction, 0, 1);
  return x * x * x * (x * (6 * x - 15) + 10);
}

/** Is 0 outside [startS, endS] and 1 inside, with a smooth ramp of `rampS` at each end. */
export function getEnvelope(timeS, { startS, endS }, rampS) {
  return getSmoothStep((timeS - startS) / rampS) * getSmoothStep((endS - timeS) / rampS);
}

/** Linear interpolation at a fractional index, clamped to the array. */
export function interpolate(values, index) {
  const clampedIndex = clamp(index, 0, values.length - 1);
  const lowerIndex = Math.floor(clampedIndex);
  const upperIndex = Math.min(lowerIndex + 1, values.length - 1);
  const lowerValue = values[lowerIndex];
  return lowerValue + (values[upperIndex] - lowerValue) * (clampedIndex - lowerIndex);
}

function getMovingAverage(values, radius) {
  const lastIndex = values.length - 1;
  const averages = new Float64Array(values.length);
  let sum = 0;
  for (let offset = -radius; offset <= radius; offset++) {
    sum += values[clamp(offset, 0, lastIndex)];
  }
  for (let index = 0; index <= lastIndex; index++) {
    averages[index] = sum / (2 * radius + 1);
    sum += values[Math.min(index + radius + 1, lastIndex)] - values[Math.max(index - radius, 0)];
  }
  return averages;
}

/** Approximates a Gaussian filter whose standard deviation is `radius` samples. */
export function smoothSignal(values, radius) {
  return getMovingAverage(getMovingAverage(getMovingAverage(values, radius), radius), radius);
}

/** Central differences, one-sided at the ends. */
export function differentiate(values, step) {
  return values.map((_, index) => {
    const before = Math.max(index - 1, 0);
    const after = Math.min(index + 1, values.length - 1);
    return (values[after] - values[before]) / ((after - before) * step);
  });
}

/** Cumulative trapezoidal integral. */
export function integrate(rates, step, initialValue = 0) {
  const values = new Float64Array(rates.length);
  values[0] = initialValue;
  for (let index = 1; index < rates.length; index++) {
    values[index] = values[index - 1] + ((rates[index - 1] + rates[index]) / 2) * step;
  }
  return values;
}
