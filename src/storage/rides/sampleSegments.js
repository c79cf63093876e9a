// A stream is stored as `<stream>.<number>.bin` segment files: a header, then records.
import { readByteRange } from '../fileOperations';
import { decodeHeader, encodeHeader, getHeaderSize } from './binaryHeader';

export const SEGMENT_HEADER_BYTES = getHeaderSize(1);

/** The header repeats the ride's start, so that samples alone are enough to recover a ride. */
export function encodeSegmentHeader(startedAt) {
  return encodeHeader([startedAt]);
}

export function getSegmentPath(directory, format, segmentNumber) {
  return `${directory}/${format.name}.${segmentNumber}.bin`;
}

/** @returns {Promise<{number: number, path: string, recordCount: number}[]>} In writing order. */
export async function listSegments(fileSystem, directory, format) {
  const fileNamePattern = new RegExp(`^${format.name}\\.\\d+\\.bin$`);
  const entries = await fileSystem.listDirectory(directory);
  return entries
    .filter(entry => fileNamePattern.test(entry.name))
    .map(({ name, sizeBytes }) => ({
      number: Number(name.split('.')[1]),
      path: `${directory}/${name}`,
      recordCount: countRecords(format, sizeBytes),
    }))
    .sort((first, second) => first.number - second.number);
}

/** Number of complete records in a segment file of `sizeBytes`. */
export function countRecords(format, sizeBytes) {
  return Math.max(0, Math.floor((sizeBytes - SEGMENT_HEADER_BYTES) / format.recordBytes));
}

/** The segments that hold a record behind a valid header, each with the header's `startedAt`. */
export async function listReadableSegments(fileSystem, directory, format) {
  const segments = await listSegments(fileSystem, directory, format);
  const readableSegments = [];
  for (const segment of segments.filter(({ recordCount }) => recordCount > 0)) {
    const fields = decodeHeader(
      await readByteRange(fileSystem, segment.path, 0, SEGMENT_HEADER_BYTES),
    );
    if (fields) {
      readableSegments.push({ ...segment, startedAt: fields[0] });
    }
  }
  return readableSegments;
}

export function readRecordBytes(fileSystem, format, { path, firstIndex = 0, recordCount }) {
  const position = SEGMENT_HEADER_BYTES + firstIndex * format.recordBytes;
  return readByteRange(fileSystem, path, position, recordCount * format.recordBytes);
}
