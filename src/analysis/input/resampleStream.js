import { INTERVAL_MS } from '../constants';
import { findRangesBelow } from '../math/ranges';
import { MAX_RIDE_DURATION_MS } from '../thresholds';

/** Room for a recorder that stops itself a moment after the limit. */
const DURATION_TOLERANCE_MS = 60000;
const MAX_BIN_COUNT = (MAX_RIDE_DURATION_MS + DURATION_TOLERANCE_MS) / INTERVAL_MS;
const NOMINAL_SAMPLE_INTERVAL_MS = 10;
/** At a roll rate of 60°/s, this shift is 0.4°, and it averages out. */
const MAX_UNCORRECTED_SHIFT_MS = 7;
const CHANNELS = ['x', 'y', 'z', 'centroidMs', 'count'];

/**
 * Averages one sensor stream into bins, chunk by chunk. The mean over a bin is the low-pass filter
 * that preserves the integral, which is what attitude and speed are made of.
 *
 * @param {object} options
 * @param {number} options.startT Time of the first bin's start.
 * @param {number} options.maxMagnitude A mean that exceeds this is corrupt, and is dropped.
 * @param {object} options.clock From `createClockRepair`.
 * @param {(fraction: number) => Promise<void>} options.reportProgress
 * @returns {Promise<object>} The means, for `extractBins`, with `endT` of the last sample.
 */
export async function averageStream(stream, { startT, maxMagnitude, clock, reportProgress }) {
  const means = { startT, lastMs: NaN, originMs: startT, lastBin: -1 };
  resizeMeans(means, 1024);
  for (let chunkIndex = 0; chunkIndex < stream.chunkCount; chunkIndex++) {
    averageChunk(means, await stream.readChunk(chunkIndex), clock, maxMagnitude);
    await reportProgress((chunkIndex + 1) / stream.chunkCount);
  }
  const { lastBin, centroidMs } = means;
  return {
    ...means,
    endT: startT + (lastBin < 0 ? 0 : lastBin * INTERVAL_MS + centroidMs[lastBin]),
  };
}

/** Sums each run of samples that falls in one bin. Bins may be visited in any order. */
function averageChunk(means, { timestampMs, x, y, z }, clock, maxMagnitude) {
  const sampleCount = timestampMs.length;
  const intervalMs = INTERVAL_MS;
  const maxSquaredMean = maxMagnitude * maxMagnitude;
  let { lastMs, originMs } = means;
  let count = 1;
  for (let first = 0; first < sampleCount; first += count) {
    const firstMs = timestampMs[first];
    if (!(firstMs >= lastMs && firstMs < lastMs + intervalMs)) {
      const nextMs = timestampMs[first + 1];
      const offsetMs = clock.resolveOffset(lastMs, firstMs, nextMs, NOMINAL_SAMPLE_INTERVAL_MS);
      if (!(firstMs - offsetMs >= means.startT)) {
        count = 1;
        continue;
      }
      originMs = means.startT + offsetMs;
    }
    const bin = Math.floor((firstMs - originMs) / intervalMs);
    const binStartMs = originMs + bin * intervalMs;
    const binEndMs = binStartMs + intervalMs;

    // A run is about as long as the previous one, so only the timestamps near its end are read.
    let last = first + count - 1;
    while (!((lastMs = timestampMs[last]) < binEndMs && lastMs >= binStartMs) && last > first) {
      last--;
    }
    for (let nextMs; (nextMs = timestampMs[last + 1]) < binEndMs && nextMs >= binStartMs; last++) {
      lastMs = nextMs;
    }
    count = last - first + 1;

    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    for (let index = first; index <= last; index++) {
      sumX += x[index];
      sumY += y[index];
      sumZ += z[index];
    }
    if (sumX * sumX + sumY * sumY + sumZ * sumZ < maxSquaredMean * count * count) {
      addRun(means, bin, count, sumX, sumY, sumZ, (firstMs + lastMs) / 2 - binStartMs);
    }
  }
  Object.assign(means, { lastMs, originMs });
}

function addRun(means, bin, count, sumX, sumY, sumZ, centroidMs) {
  if (bin > means.lastBin) {
    if (bin >= means.capacity) {
      assertDurationLimit((bin + 1) * INTERVAL_MS);
      resizeMeans(means, Math.min(MAX_BIN_COUNT, 2 * bin));
    }
    means.lastBin = bin;
    means.x[bin] = sumX / count;
    means.y[bin] = sumY / count;
    means.z[bin] = sumZ / count;
    means.centroidMs[bin] = centroidMs;
    means.count[bin] = count;
    return;
  }
  const totalCount = (means.count[bin] += count);
  means.x[bin] += (sumX - count * means.x[bin]) / totalCount;
  means.y[bin] += (sumY - count * means.y[bin]) / totalCount;
  means.z[bin] += (sumZ - count * means.z[bin]) / totalCount;
  means.centroidMs[bin] += (count * (centroidMs - means.centroidMs[bin])) / totalCount;
}

/** Throws when `durationMs` exceeds the limit of one ride. */
export function assertDurationLimit(durationMs) {
  if (durationMs > MAX_RIDE_DURATION_MS + DURATION_TOLERANCE_MS) {
    const hours = (durationMs / 3600000).toFixed(1);
    throw new RangeError(`The recording spans at least ${hours} hours; the limit is 24 hours.`);
  }
}

function resizeMeans(means, capacity) {
  means.capacity = capacity;
  for (const channel of CHANNELS) {
    const resized = new Float32Array(capacity);
    resized.set(means[channel] ?? []);
    means[channel] = resized;
  }
}

/**
 * Returns `binCount` bins from `firstBin` on. Empty bins are interpolated. A mean whose samples are
 * not centred in their bin, as at a low or uneven rate, is shifted to the centre.
 *
 * @returns {{x: Float32Array, y: Float32Array, z: Float32Array, emptyRanges: object[]}}
 */
export function extractBins(means, firstBin, binCount) {
  if (means.capacity < firstBin + binCount) {
    resizeMeans(means, firstBin + binCount);
  }
  const [x, y, z, centroidMs, count] = CHANNELS.map(name =>
    means[name].subarray(firstBin, firstBin + binCount),
  );
  const emptyRanges = findRangesBelow(count, 1);
  for (const range of emptyRanges) {
    [x, y, z].forEach(values => bridgeRange(values, range));
    centroidMs.fill(INTERVAL_MS / 2, range.start, range.end);
  }

  const centered = { x: x.slice(), y: y.slice(), z: z.slice(), emptyRanges };
  const centerMs = INTERVAL_MS / 2;
  for (let bin = 1; bin < binCount - 1; bin++) {
    const shiftMs = centerMs - centroidMs[bin];
    if (shiftMs > MAX_UNCORRECTED_SHIFT_MS || shiftMs < -MAX_UNCORRECTED_SHIFT_MS) {
      const weight = shiftMs / (4 * centerMs);
      centered.x[bin] += (x[bin + 1] - x[bin - 1]) * weight;
      centered.y[bin] += (y[bin + 1] - y[bin - 1]) * weight;
      centered.z[bin] += (z[bin + 1] - z[bin - 1]) * weight;
    }
  }
  return centered;
}

/** Fills `range` with the line between its neighbours, or with the only one that it has. */
function bridgeRange(values, { start, end }) {
  const before = values[start - 1] ?? values[end] ?? 0;
  const slope = ((values[end] ?? before) - before) / (end - start + 1);
  for (let bin = start; bin < end; bin++) {
    values[bin] = before + slope * (bin - start + 1);
  }
}
