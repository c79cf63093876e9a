import { assertFreeSpace, prepareTransferDirectory, removeTransferFiles } from '../fileTransfer';
import { mergePrivacy } from '../privacyStorage';
import { mergeSegmentNames, readSegmentNames } from '../segmentNameStorage';
import { readSettings, updateSettings } from '../settingsStorage';
import { stageBackup } from './stageBackup';

// Share of the progress bar for extraction; importing the rides takes the rest.
const STAGING_SHARE = 0.8;

// iOS has copied the file while it was picked. That copy needs no more space, and it is always
// moved to the cache, because only there is it removed afterwards.
async function fetchArchive({ filePicker, fileSystem }, pickedFile) {
  if (!pickedFile.uri?.startsWith('file:')) {
    await assertFreeSpace(fileSystem, pickedFile.sizeBytes ?? 0);
  }
  return filePicker.copyToCache(pickedFile);
}

/** A choice made on this phone stays, except that the longer trim distance always wins. */
async function mergeSettings(keyValueStore, { settings: backup, createdAt }, coversAllRides) {
  const stored = await readSettings(keyValueStore);
  await updateSettings(keyValueStore, {
    units: stored.units ?? backup.units,
    trimM: Math.max(stored.trimM, backup.trimM),
    firmMountDefault: stored.firmMountDefault || backup.firmMountDefault,
    lastBackupAt: coversAllRides
      ? Math.max(stored.lastBackupAt ?? 0, createdAt)
      : stored.lastBackupAt,
  });
}

// Privacy is merged first, so that no restored ride can be shared without its zones. Every step can
// be repeated, so restoring again completes a restore that was interrupted.
async function mergeBackup(services, { manifest, stagedRides }, { existingIds, onProgress }) {
  const { keyValueStore, rideStore, segmentStore } = services;
  const skippedRideCount = manifest.rides.length - stagedRides.length;
  const { addedZoneCount } = await mergePrivacy(keyValueStore, manifest.privacy);
  await mergeSettings(keyValueStore, manifest, skippedRideCount === existingIds.size);

  for (const [index, { ride, directory }] of stagedRides.entries()) {
    await rideStore.importRide(ride, directory);
    onProgress?.(STAGING_SHARE + ((1 - STAGING_SHARE) * (index + 1)) / stagedRides.length);
  }

  // After the rides, because the segment store discards a name whose ride is absent.
  const previousNameCount = (await readSegmentNames(keyValueStore)).length;
  await mergeSegmentNames(keyValueStore, manifest.segmentNames);
  const addedNameCount = (await readSegmentNames(keyValueStore)).length - previousNameCount;
  await segmentStore.synchronize();
  return { addedRideCount: stagedRides.length, skippedRideCount, addedZoneCount, addedNameCount };
}

/**
 * Merges a backup into the phone's data. A ride that is already here is left as it is and is not
 * extracted. Nothing changes until the whole backup has been validated and staged; `signal`
 * cancels up to that point.
 * @param {object} pickedFile From `filePicker.pickFile`.
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [controls]
 * @returns {Promise<{addedRideCount: number, skippedRideCount: number, addedZoneCount: number, addedNameCount: number}>}
 */
export async function restoreBackup(services, pickedFile, { onProgress, signal } = {}) {
  const { fileSystem, rideStore } = services;
  const existingIds = new Set((await rideStore.listRides()).map(ride => ride.id));
  const stagingDirectory = await prepareTransferDirectory(fileSystem);
  try {
    const archivePath = await fetchArchive(services, pickedFile);
    const stagedBackup = await stageBackup(services, {
      archivePath,
      stagingDirectory,
      existingIds,
      signal,
      onProgress: fraction => onProgress?.(fraction * STAGING_SHARE),
    });
    return await mergeBackup(services, stagedBackup, { existingIds, onProgress });
  } finally {
    await removeTransferFiles(fileSystem);
  }
}
