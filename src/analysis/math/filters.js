/** Zero-phase moving average over `2·radius + 1` values; the end values repeat beyond the ends. */
export function computeMovingAverage(values, radius) {
  const { length } = values;
  const averages = new Float32Array(length);
  const last = length - 1;
  const weight = 1 / (2 * radius + 1);
  let sum = 0;
  for (let index = -radius; index <= radius; index++) {
    sum += values[index < 0 ? 0 : Math.min(index, last)];
  }
  for (let index = 0; index < length; index++) {
    averages[index] = sum * weight;
    const entering = index + radius + 1;
    sum += values[entering < last ? entering : last] - values[index > radius ? index - radius : 0];
  }
  return averages;
}

/**
 * Five-tap zero-phase low-pass filter, (−1, 4, 10, 4, −1) / 16. It passes a cubic unchanged, so a
 * peak keeps its height.
 */
export function smoothPreservingPeaks(values) {
  const smoothed = new Float32Array(values);
  let [first, second, third, fourth] = values;
  for (let index = 4, { length } = values; index < length; index++) {
    const fifth = values[index];
    smoothed[index - 2] = 0.625 * third + 0.25 * (second + fourth) - 0.0625 * (first + fifth);
    first = second;
    second = third;
    third = fourth;
    fourth = fifth;
  }
  return smoothed;
}

/** Interpolates, in place, each value that is more than `minHeight` beyond both its neighbours. */
export function removeSpikes(values, minHeight) {
  let previous = values[0];
  for (let index = 1, last = values.length - 1; index < last; index++) {
    const rise = values[index] - previous;
    previous += rise;
    if (rise > minHeight || rise < -minHeight) {
      const fall = previous - values[index + 1];
      if (Math.sign(rise) * fall > minHeight) {
        values[index] = previous -= (rise + fall) / 2;
      }
    }
  }
}

/** Fractional index in [`index`, `index` + 1] at which `getValue` crosses `level`. */
export function interpolateCrossing(getValue, index, level) {
  const fraction = (level - getValue(index)) / (getValue(index + 1) - getValue(index));
  return index + (fraction >= 0 ? Math.min(fraction, 1) : 0);
}

/** Linear interpolation of `values` at a fractional index, clamped to the array. */
export function interpolateAt(values, position) {
  const last = values.length - 1;
  const clamped = Math.max(0, Math.min(last, position));
  const index = Math.floor(clamped);
  return index === last
    ? values[last]
    : values[index] + (values[index + 1] - values[index]) * (clamped - index);
}
