import {
  ACCELERATION_FORMAT,
  FIX_FORMAT,
  GAP_FORMAT,
  ROTATION_FORMAT,
  SAMPLE_FORMATS,
} from './sampleFormats';
import { listReadableSegments, readRecordBytes } from './sampleSegments';

// About 40 s at 100 Hz: short enough to decode between two frames of the progress bar.
const CHUNK_RECORD_COUNT = 4096;
// Sensor events can arrive out of order, so the latest is sought among the last few.
const TAIL_RECORD_COUNT = 64;

async function openStream(fileSystem, directory, format) {
  const chunks = [];
  for (const { path, recordCount } of await listReadableSegments(fileSystem, directory, format)) {
    for (let firstIndex = 0; firstIndex < recordCount; firstIndex += CHUNK_RECORD_COUNT) {
      chunks.push({
        path,
        firstIndex,
        recordCount: Math.min(CHUNK_RECORD_COUNT, recordCount - firstIndex),
      });
    }
  }
  return {
    chunkCount: chunks.length,
    readChunk: async index =>
      format.decodeRecords(await readRecordBytes(fileSystem, format, chunks[index])),
  };
}

async function readAllRecords(fileSystem, directory, format) {
  const segments = await listReadableSegments(fileSystem, directory, format);
  const recordCount = segments.reduce((sum, segment) => sum + segment.recordCount, 0);
  const bytes = new Uint8Array(recordCount * format.recordBytes);
  let offset = 0;
  for (const segment of segments) {
    bytes.set(await readRecordBytes(fileSystem, format, segment), offset);
    offset += segment.recordCount * format.recordBytes;
  }
  return format.decodeRecords(bytes);
}

async function readLastRecords(fileSystem, directory, format) {
  const segment = (await listReadableSegments(fileSystem, directory, format)).pop();
  if (!segment) {
    return format.decodeRecords(new Uint8Array(0));
  }
  const recordCount = Math.min(TAIL_RECORD_COUNT, segment.recordCount);
  const tail = { path: segment.path, firstIndex: segment.recordCount - recordCount, recordCount };
  return format.decodeRecords(await readRecordBytes(fileSystem, format, tail));
}

/** @returns {Promise<object>} The input of `analyzeRecording`; motion is read chunk by chunk. */
export async function openRecording(fileSystem, directory) {
  const gaps = await readAllRecords(fileSystem, directory, GAP_FORMAT);
  return {
    accelerometer: await openStream(fileSystem, directory, ACCELERATION_FORMAT),
    gyroscope: await openStream(fileSystem, directory, ROTATION_FORMAT),
    fixes: await readAllRecords(fileSystem, directory, FIX_FORMAT),
    gaps: Array.from(gaps.startT, (startT, index) => ({ startT, endT: gaps.endT[index] })),
  };
}

/** @returns {Promise<number|null>} Time of the latest stored sample, in ms since the start. */
export async function readLastSampleT(fileSystem, directory) {
  const acceleration = await readLastRecords(fileSystem, directory, ACCELERATION_FORMAT);
  const rotation = await readLastRecords(fileSystem, directory, ROTATION_FORMAT);
  const fixes = await readLastRecords(fileSystem, directory, FIX_FORMAT);
  // A fix's own timestamp is on the receiver's clock, which can differ from the recording's.
  const fixTimes = fixes.arrivalMs.map((arrivalMs, index) =>
    Number.isNaN(arrivalMs) ? fixes.timestampMs[index] : arrivalMs,
  );
  const times = [...acceleration.timestampMs, ...rotation.timestampMs, ...fixTimes];
  return times.length > 0 ? Math.max(...times) : null;
}

/** @returns {Promise<number|null>} The start in the sample headers; null if there are no samples. */
export async function readRecordedStart(fileSystem, directory) {
  for (const format of SAMPLE_FORMATS) {
    const [segment] = await listReadableSegments(fileSystem, directory, format);
    if (segment) {
      return segment.startedAt;
    }
  }
  return null;
}
