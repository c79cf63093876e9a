import {
  assertFreeSpace,
  assertNotCancelled,
  formatFileDate,
  prepareTransferDirectory,
  removeTransferFiles,
  TransferError,
} from '../fileTransfer';
import { readPrivacy } from '../privacyStorage';
import { readSegmentNames } from '../segmentNameStorage';
import { readSettings, updateSettings } from '../settingsStorage';
import { locateBackup, matchRideFiles, sumSizes } from './archiveLayout';
import { MANIFEST_FILE_NAME, serializeManifest } from './backupManifest';

async function listRideFiles(fileSystem, ridesDirectory, rides) {
  const rideEntries = [];
  for (const ride of rides) {
    if (ride.state === 'recording') {
      throw new TransferError('recording', `Ride "${ride.id}" is being recorded`);
    }
    rideEntries.push({
      ride,
      files: await fileSystem.listDirectory(`${ridesDirectory}/${ride.id}`),
    });
  }
  return rideEntries;
}

// The rides are archived where they lie, so the archive is the only copy that needs space.
async function writeArchive(services, { directory, rides }, { createdAt, ...controls }) {
  const { archive, fileSystem, keyValueStore } = services;
  const workingDirectory = await prepareTransferDirectory(fileSystem);
  const manifest = {
    createdAt,
    settings: await readSettings(keyValueStore),
    privacy: await readPrivacy(keyValueStore),
    segmentNames: await readSegmentNames(keyValueStore),
    rides: await listRideFiles(fileSystem, directory, rides),
  };
  await assertFreeSpace(fileSystem, sumSizes(manifest.rides.flatMap(entry => entry.files)));

  const manifestDirectory = `${workingDirectory}/manifest`;
  const manifestPath = `${manifestDirectory}/${MANIFEST_FILE_NAME}`;
  await fileSystem.makeDirectory(manifestDirectory);
  await fileSystem.writeText(manifestPath, serializeManifest(manifest));
  const archivePath = `${workingDirectory}/Tornante backup ${formatFileDate(createdAt)}.zip`;
  await archive.compress({ directories: [directory, manifestDirectory], archivePath, ...controls });

  // The same checks as a restore, so that a backup which would be refused is never handed out.
  matchRideFiles(locateBackup(await archive.listEntries(archivePath)), manifest);
  return archivePath;
}

/**
 * Archives every ride with the settings, zones and segment names, and lets the rider choose where
 * to save the file. The time of the backup is recorded only once the file has been saved.
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [controls]
 * @returns {Promise<{rideCount: number, sizeBytes: number}|null>} Null if the dialog was dismissed.
 */
export async function saveBackup(services, controls = {}) {
  const { clock, filePicker, fileSystem, keyValueStore, rideStore } = services;
  const createdAt = clock.now();
  try {
    const { path, rideCount } = await rideStore.lockRideFiles(async rideFiles => ({
      path: await writeArchive(services, rideFiles, { createdAt, ...controls }),
      rideCount: rideFiles.rides.length,
    }));
    assertNotCancelled(controls.signal);
    const sizeBytes = await fileSystem.getSize(path);
    if (!(await filePicker.saveFile({ path, mimeType: 'application/zip' }))) {
      return null;
    }
    await updateSettings(keyValueStore, { lastBackupAt: createdAt });
    return { rideCount, sizeBytes };
  } finally {
    await removeTransferFiles(fileSystem);
  }
}
