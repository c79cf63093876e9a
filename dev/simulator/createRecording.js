const CHUNK_SAMPLE_COUNT = 8192;

/** Presents four columns of one sensor as a stream of chunks, with no copy. */
export function createStream(timestampMs, x, y, z) {
  return {
    chunkCount: Math.ceil(timestampMs.length / CHUNK_SAMPLE_COUNT),
    async readChunk(index) {
      const getChunk = values =>
        values.subarray(index * CHUNK_SAMPLE_COUNT, (index + 1) * CHUNK_SAMPLE_COUNT);
      return { timestampMs: getChunk(timestampMs), x: getChunk(x), y: getChunk(y), z: getChunk(z) };
    },
  };
}

/** Presents motion and fix arrays as the Recording that `analyzeRecording` takes, with no copy. */
export function createRecording({ timestampMs, ax, ay, az, gx, gy, gz }, fixes) {
  return {
    accelerometer: createStream(timestampMs, ax, ay, az),
    gyroscope: createStream(timestampMs, gx, gy, gz),
    fixes,
    gaps: [],
  };
}
