import { INTERVAL_MS } from '../constants';
import { removeSpikes } from '../math/filters';
import { uniteRanges } from '../math/ranges';
import { clamp } from '../math/statistics';
import { MIN_GPS_GAP_MS } from '../thresholds';
import { createClockRepair, findForwardSteps, repairFixClock } from './clockSteps';
import { assertDurationLimit, averageStream, extractBins } from './resampleStream';
import { readFixes, validateFixes } from './validateFixes';

const MAX_FORCE_MPS2 = 160;
const MAX_RATE_RAD_PER_S = 35;
/** No bike turns this much faster for one bin only: one corrupt sample does. */
const MIN_SPIKE_RAD_PER_S = 1.5;

/**
 * Validates a recording and resamples its motion to one grid, limited to `crop`.
 *
 * @returns {Promise<object>} `force` (m/s²) and `rate` (rad/s) hold `length` device-frame bins from
 *   `startT` on. `emptyRanges` are the bins that lack either sensor. `fixes` are those of the
 *   analysed span, and `recordedFixes` all of them.
 */
export async function readRecording(recording, crop, reportProgress) {
  const rawFixes = readFixes(recording.fixes);
  const gridStartT = await findStartT(recording, rawFixes);

  const rateClock = createClockRepair(findForwardSteps(rawFixes));
  const rateMeans = await averageStream(recording.gyroscope, {
    startT: gridStartT,
    maxMagnitude: MAX_RATE_RAD_PER_S,
    clock: rateClock,
    reportProgress: fraction => reportProgress(fraction / 2),
  });
  const forceMeans = await averageStream(recording.accelerometer, {
    startT: gridStartT,
    maxMagnitude: MAX_FORCE_MPS2,
    clock: createClockRepair(rateClock.appliedSteps),
    reportProgress: fraction => reportProgress(0.5 + fraction / 2),
  });
  const recordedFixes = validateFixes(repairFixClock(rawFixes, rateClock.appliedSteps));

  const motionEndT = Math.max(rateMeans.endT, forceMeans.endT);
  const lastFixT = recordedFixes[recordedFixes.length - 1]?.timestampMs;
  const gridEndT = lastFixT > motionEndT + MIN_GPS_GAP_MS ? lastFixT : motionEndT;
  assertDurationLimit(gridEndT - gridStartT);

  const lastGridIndex = Math.round((gridEndT - gridStartT) / INTERVAL_MS);
  const getGridIndex = timestampMs =>
    clamp(Math.round((timestampMs - gridStartT) / INTERVAL_MS), 0, lastGridIndex);
  const firstIndex = crop ? getGridIndex(crop.startT) : 0;
  const length = Math.max(0, (crop ? getGridIndex(crop.endT) : lastGridIndex) - firstIndex) + 1;
  const startT = gridStartT + firstIndex * INTERVAL_MS;
  const endT = startT + (length - 1) * INTERVAL_MS;

  const force = extractBins(forceMeans, firstIndex, length);
  const rate = extractBins(rateMeans, firstIndex, length);
  [rate.x, rate.y, rate.z].forEach(values => removeSpikes(values, MIN_SPIKE_RAD_PER_S));
  const emptyRanges = uniteRanges([...force.emptyRanges, ...rate.emptyRanges]);
  const marginMs = crop ? 0 : MIN_GPS_GAP_MS;
  const fixes = recordedFixes.filter(
    fix => fix.timestampMs >= startT - marginMs && fix.timestampMs <= endT + marginMs,
  );
  return { startT, endT, length, force, rate, emptyRanges, fixes, recordedFixes };
}

/** The first motion sample, unless valid fixes began well before the motion sensors did. */
async function findStartT({ accelerometer, gyroscope }, rawFixes) {
  const motionStartT = Math.min(
    await readFirstTimestamp(accelerometer),
    await readFirstTimestamp(gyroscope),
  );
  const [firstFix] = validateFixes(repairFixClock(rawFixes.slice(0, 20), []));
  if (firstFix && firstFix.timestampMs < motionStartT - MIN_GPS_GAP_MS) {
    return firstFix.timestampMs;
  }
  return Number.isFinite(motionStartT) ? motionStartT : 0;
}

async function readFirstTimestamp(stream) {
  for (let chunkIndex = 0; chunkIndex < stream.chunkCount; chunkIndex++) {
    const { timestampMs } = await stream.readChunk(chunkIndex);
    const [first, second] = timestampMs.subarray(0, 100).filter(Number.isFinite);
    if (first !== undefined) {
      // A cached first sample can be hours old.
      return second - first > MIN_GPS_GAP_MS ? second : first;
    }
  }
  return Infinity;
}
