import { readRideMetadata, recoverRideFromSamples, writeRideMetadata } from './rideMetadata';
import { RIDE_ID_PATTERN } from './rideRecord';

/** A directory is renamed with this suffix first, so that deletion is atomic. */
export const DELETED_SUFFIX = '.deleted';

// The index and the metadata file each repair the other; the samples are the last resort.
async function reconcileRide({ fileSystem, index }, directory, id) {
  const storedRide = await readRideMetadata(fileSystem, directory);
  if (storedRide) {
    index.setRide({ ...storedRide, id });
    return;
  }
  const ride = index.getRide(id) ?? (await recoverRideFromSamples(fileSystem, directory, id));
  if (ride) {
    index.setRide(ride);
    await writeRideMetadata(fileSystem, directory, ride);
  }
}

/**
 * Makes `index` agree with the ride directories. It reads the files of the rides whose entry is
 * missing or stale, or of every ride if `readsAllRides`. A failure in one ride or in saving the
 * index (a full disk) is logged and repeated at the next start, so the other rides stay available.
 */
export async function reconcileRideIndex({ fileSystem, index, ridesDirectory, readsAllRides }) {
  const logFailure = error => console.warn('Could not reconcile the ride index', error);
  const names = (await fileSystem.listDirectory(ridesDirectory))
    .filter(entry => entry.isDirectory)
    .map(entry => entry.name);
  const unverifiedNames = new Set(names);

  for (const { ride, isStale } of index.listEntries()) {
    if (!unverifiedNames.has(ride.id)) {
      index.removeRide(ride.id);
    } else if (!isStale && !readsAllRides) {
      unverifiedNames.delete(ride.id);
    }
  }
  for (const name of unverifiedNames) {
    const directory = `${ridesDirectory}/${name}`;
    if (RIDE_ID_PATTERN.test(name)) {
      await reconcileRide({ fileSystem, index }, directory, name).catch(logFailure);
    } else if (name.endsWith(DELETED_SUFFIX)) {
      await fileSystem.remove(directory).catch(logFailure);
    }
  }
  await index.saveChanges().catch(logFailure);
}
