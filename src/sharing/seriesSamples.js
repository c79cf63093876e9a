/** Time of a series sample, in ms on the recording's clock. */
export function getSampleT(series, index) {
  return series.startT + index * series.intervalMs;
}

/** Index of the series sample nearest to `t`. */
export function getSampleIndex(series, t) {
  const index = Math.round((t - series.startT) / series.intervalMs);
  return Math.max(0, Math.min(series.length - 1, index));
}

export function getSamplePosition(series, index) {
  return { lat: series.lat[index], lon: series.lon[index] };
}

export function getRangeLengthM(series, { start, end }) {
  return series.distanceM[end - 1] - series.distanceM[start];
}

export function roundTo(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}
