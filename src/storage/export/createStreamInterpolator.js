// Two sample intervals at the lowest supported rate, 20 Hz. Across a longer gap a value is unknown.
const MAX_INTERVAL_MS = 100;

/** Drops each sample that is not between its neighbours in time. */
function listOrderedSamples({ timestampMs, x, y, z }, previousT) {
  const samples = [];
  let lastT = previousT;
  timestampMs.forEach((t, index) => {
    if (t > lastT && !(t > timestampMs[index + 1])) {
      samples.push([t, x[index], y[index], z[index]]);
      lastT = t;
    }
  });
  return samples;
}

/**
 * Reads a motion stream at another stream's times, holding only a few chunks in memory. Call
 * `loadUntil` with the latest time of a batch, then `getValuesAt` for each time in it.
 */
export function createStreamInterpolator(stream) {
  let samples = [];
  let cursor = 0;
  let nextChunkIndex = 0;

  const getTimeFromEnd = offset => samples[samples.length - offset]?.[0] ?? -Infinity;

  return {
    async loadUntil(endT) {
      samples = samples.slice(cursor);
      cursor = 0;
      // A chunk's last sample is only known to be in order once the next chunk has been read.
      while (getTimeFromEnd(2) < endT && nextChunkIndex < stream.chunkCount) {
        const chunk = await stream.readChunk(nextChunkIndex++);
        if (getTimeFromEnd(1) > chunk.timestampMs[0]) {
          samples.pop();
        }
        samples = samples.concat(listOrderedSamples(chunk, getTimeFromEnd(1)));
      }
    },

    /** @returns {number[]} x, y and z, linearly interpolated; NaN where the stream has a gap. */
    getValuesAt(t) {
      while (cursor > 0 && samples[cursor][0] > t) {
        cursor--;
      }
      while (cursor + 1 < samples.length && samples[cursor + 1][0] <= t) {
        cursor++;
      }
      const before = samples[cursor];
      const after = samples[cursor + 1];
      if (before?.[0] === t) {
        return before.slice(1);
      }
      if (!after || before[0] > t || after[0] - before[0] > MAX_INTERVAL_MS) {
        return [NaN, NaN, NaN];
      }
      const weight = (t - before[0]) / (after[0] - before[0]);
      return [1, 2, 3].map(axis => before[axis] + (after[axis] - before[axis]) * weight);
    },
  };
}
