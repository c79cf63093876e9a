import { readVersionedJson, writeVersionedJson } from '../versionedFile';
import { buildRideRecord } from './rideRecord';
import { readLastSampleT, readRecordedStart } from './sampleReader';

const DOCUMENT_NAME = 'ride';
const FORMAT_VERSION = 1;

export function writeRideMetadata(fileSystem, directory, ride) {
  const document = { formatVersion: FORMAT_VERSION, ride };
  return writeVersionedJson(fileSystem, directory, DOCUMENT_NAME, document);
}

/** @returns {Promise<object|null>} The ride, or null if its metadata is missing or damaged. */
export async function readRideMetadata(fileSystem, directory) {
  try {
    const document = await readVersionedJson(fileSystem, directory, DOCUMENT_NAME);
    return document?.formatVersion === FORMAT_VERSION ? (document.ride ?? null) : null;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return null;
    }
    throw error;
  }
}

/**
 * Reconstructs a ride whose metadata is lost. It has no name and awaits analysis.
 * @returns {Promise<object|null>} Null if the directory holds no sample.
 */
export async function recoverRideFromSamples(fileSystem, directory, id) {
  const startedAt = await readRecordedStart(fileSystem, directory);
  if (startedAt === null) {
    return null;
  }
  const lastSampleT = await readLastSampleT(fileSystem, directory);
  return {
    ...buildRideRecord({ id, name: '', startedAt, firmMount: false }),
    endedAt: startedAt + Math.round(lastSampleT ?? 0),
    state: 'processing',
    isDamaged: true,
  };
}
