// Two sample intervals at the lowest supported rate, 20 Hz. Across a longer gap a value is unknown.
const MAX_INTERVAL_MS = 100;

/** Appends a chunk to `samples`, without each sample that is out of order with its neighbours. */
function appendOrderedSamples(samples, { timestampMs, x, y, z }) {
  const times = samples.timestampMs;
  // A chunk's last sample is only known to be in order once the next chunk has been read.
  if (times[times.length - 1] > timestampMs[0]) {
    Object.values(samples).forEach(column => column.pop());
  }
  let lastT = times[times.length - 1] ?? -Infinity;
  for (let index = 0; index < timestampMs.length; index++) {
    const t = timestampMs[index];
    if (t > lastT && !(t > timestampMs[index + 1])) {
      times.push(t);
      samples.x.push(x[index]);
      samples.y.push(y[index]);
      samples.z.push(z[index]);
      lastT = t;
    }
  }
}

/** Fills `values` at the times that `samples` covers, and returns the last sample index used. */
function interpolateSamples({ timestampMs: times, x, y, z }, timestampMs, values) {
  let before = 0;
  for (let index = 0; index < timestampMs.length; index++) {
    const t = timestampMs[index];
    while (before > 0 && times[before] > t) {
      before--;
    }
    while (times[before + 1] <= t) {
      before++;
    }
    const after = times[before] === t ? before : before + 1;
    const intervalMs = times[after] - times[before];
    if (times[before] <= t && intervalMs <= MAX_INTERVAL_MS) {
      const weight = intervalMs && (t - times[before]) / intervalMs;
      values.x[index] = x[before] + (x[after] - x[before]) * weight;
      values.y[index] = y[before] + (y[after] - y[before]) * weight;
      values.z[index] = z[before] + (z[after] - z[before]) * weight;
    }
  }
  return before;
}

/**
 * Reads a motion stream at another stream's times, holding only a few chunks in memory.
 * @returns {(timestampMs: Float64Array) => Promise<{x, y, z}>} Takes the next batch of times, and
 *   resolves to the linearly interpolated columns; NaN where the stream has a gap.
 */
export function createStreamInterpolator(stream) {
  const samples = { timestampMs: [], x: [], y: [], z: [] };
  const times = samples.timestampMs;
  let nextChunkIndex = 0;

  return async function interpolateAt(timestampMs) {
    const endT = timestampMs[timestampMs.length - 1];
    while (!(times[times.length - 2] >= endT) && nextChunkIndex < stream.chunkCount) {
      appendOrderedSamples(samples, await stream.readChunk(nextChunkIndex++));
    }
    const createColumn = () => new Float64Array(timestampMs.length).fill(NaN);
    const values = { x: createColumn(), y: createColumn(), z: createColumn() };
    const lastIndex = interpolateSamples(samples, timestampMs, values);
    Object.values(samples).forEach(column => column.splice(0, lastIndex));
    return values;
  };
}
