// Checks an archive from its list of entries, before any ride is extracted.
import { TransferError } from '../fileTransfer';
import { RIDE_ID_PATTERN } from '../rides/rideRecord';
import { MANIFEST_FILE_NAME, RIDE_FILE_NAME_PATTERN } from './backupManifest';

export const MAX_EXPANDED_BYTES = 100e9;
const MAX_ENTRY_COUNT = 300000;
const MAX_BINARY_FILE_BYTES = 1e9;
// Lower, because a JSON file is read into memory whole.
const MAX_JSON_FILE_BYTES = 32e6;
const MAX_SYSTEM_FILE_BYTES = 10e6;
const MAX_REPORTED_PATH_LENGTH = 80;

/** What Finder and Windows add when a backup is unpacked and zipped again. */
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/.*|\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini)$/i;
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export const sumSizes = files => files.reduce((sum, file) => sum + file.sizeBytes, 0);

function createUnexpectedEntryError({ path }) {
  return new TransferError('unexpected_entry', `Unexpected archive entry "${path}"`, {
    path: path.slice(0, MAX_REPORTED_PATH_LENGTH),
  });
}

function getMaxFileSize({ path }) {
  if (SYSTEM_FILE_PATTERN.test(path)) {
    return MAX_SYSTEM_FILE_BYTES;
  }
  return path.endsWith('.bin') ? MAX_BINARY_FILE_BYTES : MAX_JSON_FILE_BYTES;
}

function assertWithinLimit(subject, actual, limit) {
  if (actual > limit) {
    throw new TransferError('too_large', `${subject} is ${actual}; the limit is ${limit}`);
  }
}

/**
 * Finds the manifest. Zipping an unpacked backup again puts everything inside one more directory,
 * so the manifest's directory is the root.
 * @returns {{root: string, manifestFile: object, files: object[]}} `root` is empty or ends in "/".
 *   A file's `path` has forward slashes; `storedPath` is its spelling in the archive.
 */
export function locateBackup(archiveEntries) {
  assertWithinLimit('The entry count', archiveEntries.length, MAX_ENTRY_COUNT);
  const entries = archiveEntries.map(entry => ({
    ...entry,
    path: entry.path.replace(/\\/g, '/'),
    storedPath: entry.path,
  }));
  const files = entries.filter(entry => !entry.isDirectory);
  const manifestFile = files.find(({ path }) => path.split('/').pop() === MANIFEST_FILE_NAME);
  if (!manifestFile) {
    throw new TransferError('foreign', `The archive has no ${MANIFEST_FILE_NAME}`);
  }
  const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH_PATTERN.test(path));
  if (unsafeEntry) {
    throw createUnexpectedEntryError(unsafeEntry);
  }
  if (files.some(file => file.isEncrypted)) {
    throw new TransferError('encrypted', 'The archive is encrypted');
  }
  const manifestFiles = files.filter(file => file.path === manifestFile.path);
  assertWithinLimit('The manifest size', sumSizes(manifestFiles), MAX_JSON_FILE_BYTES);
  return { root: manifestFile.path.slice(0, -MANIFEST_FILE_NAME.length), manifestFile, files };
}

function isRideFilePath(root, path) {
  const [id, name, ...rest] = path.slice(root.length).split('/');
  const hasRideShape = RIDE_ID_PATTERN.test(id) && RIDE_FILE_NAME_PATTERN.test(name ?? '');
  return path.startsWith(root) && hasRideShape && rest.length === 0;
}

/**
 * Checks every entry against the expected paths, the limits and the manifest.
 * @returns {{ride: object, path: string, files: object[]}[]} Each ride with its directory in the
 *   archive and its files, which also have a `name`.
 */
export function matchRideFiles({ root, manifestFile, files }, manifest) {
  const filesByPath = new Map();
  for (const file of files) {
    const isExpected =
      file === manifestFile ||
      SYSTEM_FILE_PATTERN.test(file.path) ||
      isRideFilePath(root, file.path);
    if (!isExpected || filesByPath.has(file.path)) {
      throw createUnexpectedEntryError(file);
    }
    assertWithinLimit(`The size of ${file.path}`, file.sizeBytes, getMaxFileSize(file));
    filesByPath.set(file.path, file);
  }
  assertWithinLimit('The expanded size', sumSizes(files), MAX_EXPANDED_BYTES);

  return manifest.rides.map(({ ride, files: expectedFiles }) => {
    const path = root + ride.id;
    const rideFiles = expectedFiles.map(({ name, sizeBytes }) => {
      const file = filesByPath.get(`${path}/${name}`);
      if (file?.sizeBytes !== sizeBytes) {
        throw new TransferError('damaged', `${path}/${name} is missing or not ${sizeBytes} bytes`);
      }
      return { ...file, name };
    });
    return { ride, path, files: rideFiles };
  });
}
