import { createTaskQueue } from './createTaskQueue';
import { getDirectorySize, removeIfExists } from './fileOperations';
import {
  readAnalysisDocument,
  readAnalysisSeries,
  removeObsoleteAnalysisFiles,
  writeAnalysisFiles,
} from './rides/analysisFiles';
import { createSampleWriter } from './rides/createSampleWriter';
import { openRideIndex } from './rides/openRideIndex';
import { DELETED_SUFFIX, reconcileRideIndex } from './rides/reconcileRideIndex';
import { writeRideMetadata } from './rides/rideMetadata';
import { applyAnalysis, buildRideRecord, sortNewestFirst } from './rides/rideRecord';
import { openRecording, readLastSampleT } from './rides/sampleReader';

/** Lower than every real version, so the ride is analysed again like any outdated one. */
const DAMAGED_ANALYSIS_VERSION = 0;

/**
 * Stores each ride in its own directory, with a rebuildable index in `keyValueStore`. Changes run
 * one at a time and reads run at once. docs/storage.md describes the files.
 */
export function createRideStore({ fileSystem, keyValueStore }) {
  const ridesDirectory = `${fileSystem.documentDirectory}/rides`;
  const deletedRidesDirectory = ridesDirectory + DELETED_SUFFIX;
  const getDirectory = id => `${ridesDirectory}/${id}`;
  const enqueueTask = createTaskQueue();
  let indexPromise = null;

  async function loadIndex() {
    await removeIfExists(fileSystem, deletedRidesDirectory).catch(error =>
      console.warn(`Could not remove ${deletedRidesDirectory}`, error),
    );
    await fileSystem.makeDirectory(ridesDirectory);
    const index = await openRideIndex(keyValueStore);
    await reconcileRideIndex({ fileSystem, index, ridesDirectory, readsAllRides: false });
    return index;
  }

  function getIndex() {
    indexPromise ??= loadIndex().catch(error => {
      indexPromise = null;
      throw error;
    });
    return indexPromise;
  }

  // After a failed change the index is loaded again, which repairs it exactly as after a kill.
  function runChange(change) {
    return enqueueTask(async () => {
      const index = await getIndex();
      try {
        return await change(index);
      } catch (error) {
        indexPromise = null;
        throw error;
      }
    });
  }

  function requireRide(index, id) {
    const ride = index.getRide(id);
    if (!ride) {
      throw new Error(`No ride has the id "${id}"`);
    }
    return ride;
  }

  function requireUnusedId(index, id) {
    if (index.getRide(id)) {
      throw new Error(`A ride with the id "${id}" already exists`);
    }
  }

  async function getRideDirectory(id) {
    requireRide(await getIndex(), id);
    return getDirectory(id);
  }

  async function indexRide(index, ride) {
    index.setRide(ride);
    await index.saveChanges();
    return ride;
  }

  async function replaceRide(index, ride) {
    index.markStale(requireRide(index, ride.id));
    await index.saveChanges();
    await writeRideMetadata(fileSystem, getDirectory(ride.id), ride);
    return indexRide(index, ride);
  }

  async function replaceAnalysis(index, previousRide, analysis) {
    const directory = getDirectory(previousRide.id);
    const ride = applyAnalysis(previousRide, analysis);
    try {
      await writeAnalysisFiles(fileSystem, directory, ride.analysisRevision, analysis);
    } catch (error) {
      // The partial files would keep a full disk full.
      await removeObsoleteAnalysisFiles(fileSystem, directory, previousRide.analysisRevision);
      throw error;
    }
    await replaceRide(index, ride);
    await removeObsoleteAnalysisFiles(fileSystem, directory, ride.analysisRevision);
    return ride;
  }

  // Writes nothing before space has been freed, so that it works on a full disk.
  async function removeRide(index, id) {
    const deletedDirectory = getDirectory(id) + DELETED_SUFFIX;
    await fileSystem.move(getDirectory(id), deletedDirectory);
    index.removeRide(id);
    await fileSystem.remove(deletedDirectory);
    await index.saveChanges();
  }

  function markDamaged({ id, analysisRevision }) {
    return runChange(async index => {
      const ride = index.getRide(id);
      if (ride?.analysisRevision === analysisRevision && !ride.isDamaged) {
        const analysisVersion = DAMAGED_ANALYSIS_VERSION;
        await replaceRide(index, { ...ride, isDamaged: true, analysisVersion });
      }
    });
  }

  async function readAnalysisPart(id, readFile, selector) {
    const ride = requireRide(await getIndex(), id);
    if (ride.analysisRevision === null) {
      throw new Error(`Ride "${id}" has no analysis`);
    }
    try {
      return await readFile(fileSystem, getDirectory(id), ride.analysisRevision, selector);
    } catch (error) {
      const wasReplaced =
        (await getIndex()).getRide(id)?.analysisRevision !== ride.analysisRevision;
      if (wasReplaced) {
        return readAnalysisPart(id, readFile, selector);
      }
      await markDamaged(ride);
      throw new Error(`The analysis of ride "${id}" is damaged: ${error.message}`);
    }
  }

  const listIndexedRides = index => sortNewestFirst(index.listEntries().map(entry => entry.ride));

  return {
    listRides: async () => listIndexedRides(await getIndex()),
    getRide: async id => (await getIndex()).getRide(id),

    rebuildIndex: () =>
      runChange(index =>
        reconcileRideIndex({ fileSystem, index, ridesDirectory, readsAllRides: true }),
      ),

    createRide: fields =>
      runChange(async index => {
        const ride = buildRideRecord(fields);
        requireUnusedId(index, ride.id);
        await fileSystem.makeDirectory(getDirectory(ride.id));
        await writeRideMetadata(fileSystem, getDirectory(ride.id), ride);
        return indexRide(index, ride);
      }),

    updateRide: (id, changes) =>
      runChange(index => replaceRide(index, { ...requireRide(index, id), ...changes, id })),

    deleteRide: id =>
      runChange(async index => {
        if (index.getRide(id)) {
          await removeRide(index, id);
        }
      }),

    deleteAllRides: () =>
      runChange(async index => {
        await fileSystem.move(ridesDirectory, deletedRidesDirectory);
        index.listEntries().forEach(({ ride }) => index.removeRide(ride.id));
        await fileSystem.remove(deletedRidesDirectory);
        await fileSystem.makeDirectory(ridesDirectory);
        await index.saveChanges();
      }),

    getUsedBytes: () => runChange(() => getDirectorySize(fileSystem, ridesDirectory)),

    openSampleWriter: id =>
      createSampleWriter({
        fileSystem,
        directory: getDirectory(id),
        getStartedAt: async () => requireRide(await getIndex(), id).startedAt,
      }),
    getLastSampleT: async id => readLastSampleT(fileSystem, await getRideDirectory(id)),
    readRecording: async id => openRecording(fileSystem, await getRideDirectory(id)),

    /** `changes` are the options that the analysis used; they are stored with it or not at all. */
    saveAnalysis: (id, analysis, changes) =>
      runChange(index =>
        replaceAnalysis(index, { ...requireRide(index, id), ...changes }, analysis),
      ),
    readOverview: id => readAnalysisPart(id, readAnalysisDocument, 'overview'),
    readEvents: id => readAnalysisPart(id, readAnalysisDocument, 'events'),
    readThumbnail: id => readAnalysisPart(id, readAnalysisDocument, 'thumbnail'),
    readSeries: (id, range) => readAnalysisPart(id, readAnalysisSeries, range),

    /** Runs `task({directory, rides})` while no ride changes, so that it can archive the files. */
    lockRideFiles: task =>
      runChange(index => task({ directory: ridesDirectory, rides: listIndexedRides(index) })),

    /** Adopts `sourceDirectory`, which holds the files of `ride`, by moving it. */
    importRide: (ride, sourceDirectory) =>
      runChange(async index => {
        requireUnusedId(index, ride.id);
        await writeRideMetadata(fileSystem, sourceDirectory, ride);
        await removeIfExists(fileSystem, getDirectory(ride.id));
        await fileSystem.move(sourceDirectory, getDirectory(ride.id));
        return indexRide(index, ride);
      }),
  };
}
