import { ANALYSIS_VERSION } from './analysisVersion';
import { estimateAttitude } from './attitude/estimateAttitude';
import { buildTrack } from './buildTrack';
import { detectBrakingZones } from './events/detectBrakingZones';
import { detectCorners } from './events/detectCorners';
import { detectWheelies } from './events/detectWheelies';
import { assessSensors } from './input/assessSensors';
import { buildBlocks } from './input/buildBlocks';
import { estimateGnssOffset } from './input/estimateGnssOffset';
import { readRecording } from './input/readRecording';
import { convertAxesToQuaternion } from './math/vector';
import { calibrateMount } from './mount/calibrateMount';
import { assessAccuracy } from './report/assessAccuracy';
import { buildEmptyAnalysis } from './report/buildEmptyAnalysis';
import { buildNotes, flagNotedLean } from './report/buildNotes';
import { buildSeries, findGpsGaps } from './report/buildSeries';
import { summarizeRide } from './report/summarizeRide';
import { MIN_RIDE_DISTANCE_M, MIN_RIDE_DURATION_S } from './thresholds';

const MAX_TRACK_POINT_COUNT = 2000;
const MAX_THUMBNAIL_POINT_COUNT = 120;
/** A ride fails with `no_motion` when less of it than this has motion samples. */
const MIN_MOTION_SHARE = 0.05;

/**
 * Derives everything that the app shows about a ride from its raw samples. docs/analysis.md gives
 * the method and the shape of the result.
 *
 * @param {object} recording `accelerometer` (m/s²) and `gyroscope` (rad/s) streams, each with
 *   `chunkCount` and `readChunk(index)`; `fixes` as columns; and optionally the recorder's `gaps`.
 * @param {object} [options]
 * @param {boolean} [options.firmMount] Enables wheelie detection.
 * @param {{startT: number, endT: number}|null} [options.crop] The span to analyse.
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {() => Promise<void>} [options.yieldControl] Awaited between slices of work.
 * @throws {RangeError} When the recording spans more than 24 hours.
 */
export async function analyzeRecording(recording, options = {}) {
  const { firmMount = false, crop = null, onProgress, yieldControl } = options;
  const reportProgress = async fraction => {
    onProgress?.(fraction);
    await yieldControl?.();
  };

  const input = await readRecording(recording, crop, fraction => reportProgress(0.35 * fraction));
  const fixes = input.fixes.filter(fix => !Number.isNaN(fix.speedMps));
  const hasPosition = fixes.length > 1 && input.length > 1;
  const { totals, accuracyScore, ...parts } = hasPosition
    ? await runPipeline({ ...input, fixes }, recording.gaps ?? [], firmMount, reportProgress)
    : buildEmptyAnalysis(input);

  const durationS = (input.endT - input.startT) / 1000;
  const failureReason = findFailureReason(input, durationS, hasPosition, totals.distanceM);
  const analysis = {
    analysisVersion: ANALYSIS_VERSION,
    ride: {
      state: failureReason ? 'failed' : 'ready',
      failureReason,
      startT: input.startT,
      endT: input.endT,
      durationS,
      ...totals,
      firmMount,
      accuracyScore,
      cornerCount: parts.corners.length,
      brakingZoneCount: parts.brakingZones.length,
      wheelieCount: parts.wheelies.length,
      startAt: getPosition(input.fixes[0]),
      endAt: getPosition(input.fixes[input.fixes.length - 1]),
      recordedStartAt: getPosition(input.recordedFixes[0]),
      recordedEndAt: getPosition(input.recordedFixes[input.recordedFixes.length - 1]),
    },
    ...parts,
    track: buildTrack(parts.series, MAX_TRACK_POINT_COUNT),
    thumbnail: buildTrack(parts.series, MAX_THUMBNAIL_POINT_COUNT),
  };
  onProgress?.(1);
  return analysis;
}

async function runPipeline(unalignedInput, recorderGaps, firmMount, reportProgress) {
  const input = alignGnss(unalignedInput);
  const sensorGaps = assessSensors(input, input.blocks);
  await reportProgress(0.42);

  const mount = calibrateMount(input.blocks, input.length);
  await reportProgress(0.5);

  const attitude = await estimateAttitude(input, mount.intervals, fraction =>
    reportProgress(0.5 + 0.35 * fraction),
  );
  const spans = {
    gpsGaps: findGpsGaps(input),
    sensorGaps,
    recorderGaps,
    mountMoves: mount.moves,
    uncalibratedRanges: mount.unreliableRanges,
    mountIntervals: mount.intervals,
  };
  const series = buildSeries(input, attitude, spans);
  await reportProgress(0.9);

  const corners = detectCorners(series, attitude.heading);
  const brakingZones = detectBrakingZones(series, corners, attitude.blocks);
  const wheelies = firmMount ? detectWheelies(series, attitude, input) : [];
  await reportProgress(0.95);

  const calibration = summarizeCalibration(attitude.intervals, mount.moves, input.length);
  const notes = buildNotes(series, spans, firmMount);
  return {
    ...summarizeRide(series, input.fixes),
    ...assessAccuracy(series, attitude, corners, calibration.confidence),
    calibration,
    corners: corners.map(corner => flagNotedLean(corner, notes)),
    brakingZones,
    wheelies,
    notes,
    series,
  };
}

/** Moves the fixes onto the motion clock in place, and adds the one-second `blocks`. */
function alignGnss(input) {
  const offsetMs = estimateGnssOffset(input);
  for (const fix of input.fixes) {
    fix.timestampMs -= offsetMs;
  }
  return { ...input, blocks: buildBlocks(input) };
}

function summarizeCalibration(intervals, moves, length) {
  return {
    rotation: convertAxesToQuaternion(intervals[0].axes),
    confidence: intervals.reduce(
      (sum, { start, end, confidence }) => sum + (confidence * (end - start)) / length,
      0,
    ),
    recalibratedCount: moves.length,
  };
}

function findFailureReason({ emptyRanges, length }, durationS, hasPosition, distanceM) {
  const emptyCount = emptyRanges.reduce((sum, { start, end }) => sum + end - start, 0);
  if (durationS < MIN_RIDE_DURATION_S) {
    return 'too_short';
  }
  if (!hasPosition) {
    return 'no_position';
  }
  if (1 - emptyCount / length < MIN_MOTION_SHARE) {
    return 'no_motion';
  }
  return distanceM < MIN_RIDE_DISTANCE_M ? 'too_little_distance' : null;
}

function getPosition(fix) {
  return fix ? { lat: fix.lat, lon: fix.lon } : null;
}
