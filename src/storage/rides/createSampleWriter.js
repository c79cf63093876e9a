import { createTaskQueue } from '../createTaskQueue';
import { appendByteRange, verifyFileSize } from '../fileOperations';
import { ACCELERATION_FORMAT, FIX_FORMAT, GAP_FORMAT, ROTATION_FORMAT } from './sampleFormats';
import { countRecords, encodeSegmentHeader, getSegmentPath, listSegments } from './sampleSegments';

const INITIAL_BUFFER_BYTES = 8192;

function createStreamWriter({ fileSystem, directory, getStartedAt }, format) {
  let buffer = new Uint8Array(INITIAL_BUFFER_BYTES);
  let bufferedBytes = 0;
  let segment = null;

  function addRecord(first, second, third, fourth) {
    if (bufferedBytes + format.recordBytes > buffer.length) {
      const grownBuffer = new Uint8Array(buffer.length * 2);
      grownBuffer.set(buffer);
      buffer = grownBuffer;
    }
    format.encodeRecord(buffer, bufferedBytes, first, second, third, fourth);
    bufferedBytes += format.recordBytes;
  }

  function discardBufferedBytes(byteCount) {
    buffer.copyWithin(0, byteCount, bufferedBytes);
    bufferedBytes -= byteCount;
  }

  async function startSegment() {
    const header = encodeSegmentHeader(await getStartedAt());
    const segments = await listSegments(fileSystem, directory, format);
    const lastNumber = segments[segments.length - 1]?.number ?? 0;
    const path = getSegmentPath(directory, format, lastNumber + 1);
    await fileSystem.writeBytes(path, header);
    return { path, sizeBytes: header.length, hasFailed: false };
  }

  // A failed append may have left part of a record, so the file is never appended to again. The
  // complete records that reached it leave the buffer, so that the retry does not repeat them.
  async function abandonSegment() {
    const { path, sizeBytes } = segment;
    const actualSizeBytes = (await fileSystem.exists(path)) ? await fileSystem.getSize(path) : 0;
    const writtenCount = countRecords(format, actualSizeBytes) - countRecords(format, sizeBytes);
    discardBufferedBytes(Math.max(0, writtenCount) * format.recordBytes);
    segment = null;
  }

  async function flush() {
    if (segment?.hasFailed) {
      await abandonSegment();
    }
    if (bufferedBytes === 0) {
      return;
    }
    segment ??= await startSegment();
    const bytes = buffer.slice(0, bufferedBytes);
    try {
      await appendByteRange(fileSystem, segment.path, bytes);
      await verifyFileSize(fileSystem, segment.path, segment.sizeBytes + bytes.length);
    } catch (error) {
      segment.hasFailed = true;
      throw error;
    }
    segment.sizeBytes += bytes.length;
    discardBufferedBytes(bytes.length);
  }

  return { addRecord, flush };
}

/**
 * Buffers samples and appends them to new segment files. `flush` rejects if a write fails; the
 * samples that were not written stay buffered for the next call.
 * @param {{fileSystem: object, directory: string, getStartedAt: () => Promise<number>}} target
 */
export function createSampleWriter(target) {
  const enqueueTask = createTaskQueue();
  const streamWriters = [ACCELERATION_FORMAT, ROTATION_FORMAT, FIX_FORMAT, GAP_FORMAT].map(format =>
    createStreamWriter(target, format),
  );
  const [accelerationWriter, rotationWriter, fixWriter, gapWriter] = streamWriters;

  // One failing file must not keep the other streams from being written.
  async function flushStreams() {
    const errors = [];
    for (const writer of streamWriters) {
      await writer.flush().catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  const flush = () => enqueueTask(flushStreams);

  return {
    addAcceleration: accelerationWriter.addRecord,
    addRotationRate: rotationWriter.addRecord,
    addFix: fixWriter.addRecord,
    addGap: gapWriter.addRecord,
    flush,
    // No file stays open between appends, so closing only has to write what is buffered.
    close: flush,
  };
}
