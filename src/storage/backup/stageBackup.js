import { readByteRange, verifyFileSize } from '../fileOperations';
import { assertFreeSpace, assertNotCancelled, TransferError } from '../fileTransfer';
import { locateBackup, matchRideFiles, sumSizes } from './archiveLayout';
import { parseManifest } from './backupManifest';

// The native library compares every entry with every selected path, and on iOS it holds the
// temporary strings until the call ends, so a selection is kept short.
const RIDES_PER_EXTRACTION = 25;
const ZIP_SIGNATURE = 'PK';

async function hasZipSignature(fileSystem, path) {
  if ((await fileSystem.getSize(path)) < ZIP_SIGNATURE.length) {
    return false;
  }
  const bytes = await readByteRange(fileSystem, path, 0, ZIP_SIGNATURE.length);
  return String.fromCharCode(...bytes) === ZIP_SIGNATURE;
}

// A ZIP file lists its entries at its end, so one that starts correctly and has no list was cut.
async function listEntries({ archive, fileSystem }, archivePath) {
  try {
    return await archive.listEntries(archivePath);
  } catch (error) {
    const reason = (await hasZipSignature(fileSystem, archivePath)) ? 'truncated' : 'foreign';
    throw new TransferError(reason, `Could not list the archive: ${error.message}`);
  }
}

function createExtractor({ archive, fileSystem }, { archivePath, directory, signal }) {
  async function reportDamage(error) {
    assertNotCancelled(signal);
    await assertFreeSpace(fileSystem, 0);
    throw new TransferError('damaged', `Could not extract the archive: ${error.message}`);
  }

  return {
    extractPaths: (entryPaths, onProgress) =>
      archive
        .extract({ archivePath, entryPaths, directory, onProgress, signal })
        .catch(reportDamage),

    // Some Windows tools store backslashes. Android reads them as separators and iOS does not.
    async getExtractedPath({ path, storedPath, sizeBytes }) {
      const isKeptAsStored =
        storedPath !== path && (await fileSystem.exists(`${directory}/${storedPath}`));
      const extractedPath = `${directory}/${isKeptAsStored ? storedPath : path}`;
      await verifyFileSize(fileSystem, extractedPath, sizeBytes).catch(reportDamage);
      return extractedPath;
    },
  };
}

/** Moves only the files that the manifest lists, which leaves any others behind. */
async function collectRideFiles(fileSystem, extractor, files, directory) {
  await fileSystem.makeDirectory(directory);
  for (const file of files) {
    await fileSystem.move(await extractor.getExtractedPath(file), `${directory}/${file.name}`);
  }
}

/**
 * Validates a backup and extracts the rides that are not in `existingIds` to `stagingDirectory`.
 * It changes nothing outside that directory, and rejects with a TransferError that names the cause.
 * @returns {Promise<{manifest: object, stagedRides: {ride: object, directory: string}[]}>}
 */
export async function stageBackup(services, options) {
  const { fileSystem } = services;
  const { archivePath, stagingDirectory, existingIds, onProgress, signal } = options;
  const directory = `${stagingDirectory}/extracted`;
  const extractor = createExtractor(services, { archivePath, directory, signal });

  const layout = locateBackup(await listEntries(services, archivePath));
  await extractor.extractPaths([layout.manifestFile.path]);
  const manifestPath = await extractor.getExtractedPath(layout.manifestFile);
  const manifest = parseManifest(await fileSystem.readText(manifestPath));
  const newRides = matchRideFiles(layout, manifest).filter(({ ride }) => !existingIds.has(ride.id));
  await assertFreeSpace(fileSystem, sumSizes(newRides.flatMap(entry => entry.files)));

  const stagedRides = [];
  for (let firstIndex = 0; firstIndex < newRides.length; firstIndex += RIDES_PER_EXTRACTION) {
    const batch = newRides.slice(firstIndex, firstIndex + RIDES_PER_EXTRACTION);
    await extractor.extractPaths(
      batch.map(entry => entry.path),
      fraction => onProgress?.((firstIndex + fraction * batch.length) / newRides.length),
    );
    for (const { ride, files } of batch) {
      const rideDirectory = `${stagingDirectory}/rides/${ride.id}`;
      await collectRideFiles(fileSystem, extractor, files, rideDirectory);
      stagedRides.push({ ride, directory: rideDirectory });
    }
  }
  assertNotCancelled(signal);
  return { manifest, stagedRides };
}
