import { INTERVAL_MS } from '../constants';
import { findRanges } from '../math/ranges';
import { MAX_RIDE_DURATION_MS } from '../thresholds';

/** Room for a recorder that stops itself a moment after the limit. */
const DURATION_TOLERANCE_MS = 60000;
const MAX_BIN_COUNT = (MAX_RIDE_DURATION_MS + DURATION_TOLERANCE_MS) / INTERVAL_MS;
const CHANNELS = ['x', 'y', 'z', 'timeMs', 'count'];

/**
 * Averages one sensor stream into bins, chunk by chunk. The mean over a bin is the low-pass filter
 * that preserves the integral, which is what attitude and speed are made of.
 *
 * @param {object} options
 * @param {number} options.startT Time of the first bin's start.
 * @param {number} options.maxMagnitude A bin whose mean exceeds this is corrupt, and is dropped.
 * @param {object} options.clock From `createClockRepair`.
 * @param {(fraction: number) => Promise<void>} options.reportProgress
 * @returns {Promise<object>} Sums per bin, for `extractBins`, with `endT` of the last sample.
 */
export async function accumulateStream(stream, { startT, maxMagnitude, clock, reportProgress }) {
  const sums = { startT, endT: startT };
  resizeSums(sums, 1024);
  for (let chunkIndex = 0; chunkIndex < stream.chunkCount; chunkIndex++) {
    accumulateChunk(sums, await stream.readChunk(chunkIndex), clock, maxMagnitude);
    await reportProgress((chunkIndex + 1) / stream.chunkCount);
  }
  return sums;
}

function accumulateChunk(sums, { timestampMs, x, y, z }, clock, maxMagnitude) {
  const sampleCount = timestampMs.length;
  let index = 0;
  while (index < sampleCount) {
    const first = index;
    const firstMs = timestampMs[first];
    const originMs = sums.startT + clock.resolveOffset(firstMs, timestampMs[first + 1], 10);
    const bin = Math.floor((firstMs - originMs) / INTERVAL_MS);
    const binStartMs = originMs + bin * INTERVAL_MS;
    const binEndMs = binStartMs + INTERVAL_MS;
    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    let nextMs;
    do {
      sumX += x[index];
      sumY += y[index];
      sumZ += z[index];
      nextMs = timestampMs[++index];
    } while (nextMs < binEndMs && nextMs >= binStartMs);

    const count = index - first;
    const lastMs = timestampMs[index - 1];
    const maxSum = maxMagnitude * count;
    if (bin >= 0 && sumX * sumX + sumY * sumY + sumZ * sumZ < maxSum * maxSum) {
      if (bin >= sums.count.length) {
        growSums(sums, bin);
      }
      sums.x[bin] += sumX;
      sums.y[bin] += sumY;
      sums.z[bin] += sumZ;
      sums.timeMs[bin] += count * ((firstMs + lastMs) / 2 - binStartMs);
      sums.count[bin] += count;
      sums.endT = Math.max(sums.endT, sums.startT + lastMs - originMs);
      clock.acceptTimestamp(lastMs);
    }
  }
}

/** Throws when `durationMs` exceeds the limit of one ride. */
export function assertDurationLimit(durationMs) {
  if (durationMs > MAX_RIDE_DURATION_MS + DURATION_TOLERANCE_MS) {
    const hours = (durationMs / 3600000).toFixed(1);
    throw new RangeError(`The recording spans at least ${hours} hours; the limit is 24 hours.`);
  }
}

function growSums(sums, bin) {
  assertDurationLimit((bin + 1) * INTERVAL_MS);
  resizeSums(sums, Math.min(MAX_BIN_COUNT, 2 * bin));
}

function resizeSums(sums, binCount) {
  for (const channel of CHANNELS) {
    const resized = new Float32Array(binCount);
    resized.set(sums[channel] ?? []);
    sums[channel] = resized;
  }
}

/**
 * Interpolates the means, each taken at the centroid of its samples, to the centres of `binCount`
 * bins from `firstBin` on. That removes the effect of an uneven rate and bridges empty bins.
 *
 * @returns {{x: Float32Array, y: Float32Array, z: Float32Array, emptyRanges: object[]}}
 */
export function extractBins(sums, firstBin, binCount) {
  if (sums.count.length < firstBin + binCount) {
    resizeSums(sums, firstBin + binCount);
  }
  const [sumX, sumY, sumZ, timeMs, count] = CHANNELS.map(name => sums[name].subarray(firstBin));
  const x = new Float32Array(binCount);
  const y = new Float32Array(binCount);
  const z = new Float32Array(binCount);
  let output = 0;
  let previousPosition = -1e9;
  let previousX = 0;
  let previousY = 0;
  let previousZ = 0;
  for (let bin = 0; bin < binCount; bin++) {
    const sampleCount = count[bin];
    if (sampleCount > 0) {
      const position = bin - 0.5 + timeMs[bin] / (sampleCount * INTERVAL_MS);
      const meanX = sumX[bin] / sampleCount;
      const meanY = sumY[bin] / sampleCount;
      const meanZ = sumZ[bin] / sampleCount;
      for (; output <= position; output++) {
        const weight = (position - output) / (position - previousPosition);
        x[output] = meanX + (previousX - meanX) * weight;
        y[output] = meanY + (previousY - meanY) * weight;
        z[output] = meanZ + (previousZ - meanZ) * weight;
      }
      previousPosition = position;
      previousX = meanX;
      previousY = meanY;
      previousZ = meanZ;
    }
  }
  x.fill(previousX, output);
  y.fill(previousY, output);
  z.fill(previousZ, output);
  return { x, y, z, emptyRanges: findRanges(binCount, bin => count[bin] === 0) };
}
