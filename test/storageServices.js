import { createFakeArchive } from '../dev/fakes/createFakeArchive';
import { createRideStore } from '../src/storage/createRideStore';
import { createSegmentStore } from '../src/storage/createSegmentStore';
import { buildRouteAnalysis } from './buildRouteAnalysis';
import { createFakeFileDialogs } from './createFakeFileDialogs';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';

export const STARTED_AT = Date.UTC(2026, 4, 17, 12);
export const NOW = Date.UTC(2026, 5, 1, 12);

/** The real stores over fakes. Pass an earlier result's storage to simulate a relaunch. */
export function createStorageServices({
  fileSystem = createFakeFileSystem(),
  keyValueStore = createFakeKeyValueStore(),
} = {}) {
  const rideStore = createRideStore({ fileSystem, keyValueStore });
  const dialogs = createFakeFileDialogs(fileSystem);
  return {
    fileSystem,
    keyValueStore,
    rideStore,
    segmentStore: createSegmentStore({ fileSystem, keyValueStore, rideStore }),
    archive: createFakeArchive(fileSystem),
    clock: { now: () => NOW },
    filePicker: dialogs.filePicker,
    fileShare: dialogs.fileShare,
    dialogs,
  };
}

export function createTestRide(rideStore, id, fields = {}) {
  const defaults = { name: `Ride ${id}`, startedAt: STARTED_AT, firmMount: false };
  return rideStore.createRide({ id, ...defaults, ...fields });
}

/** Adds `count` samples of each sensor, 10 ms apart from `firstT`. */
export function addTestSamples(writer, count, firstT = 0) {
  for (let index = 0; index < count; index++) {
    const t = firstT + index * 10;
    writer.addAcceleration(t, 0.5, -0.25, 9.75);
    writer.addRotationRate(t, 0.125, 0, -1);
    writer.addFix({ timestampMs: t, lat: 46.5, lon: 10.4, speedMps: 20, hAccM: 5, arrivalMs: t });
  }
}

/** Stores a finished ride with 20 samples of each sensor. */
export async function storeTestRide(rideStore, id, { analysis, ...fields } = {}) {
  await createTestRide(rideStore, id, fields);
  const writer = rideStore.openSampleWriter(id);
  addTestSamples(writer, 20);
  await writer.close();
  return rideStore.saveAnalysis(id, analysis ?? buildRouteAnalysis());
}

/** Reads a whole motion stream as [t, x, y, z] rows. */
export async function readStreamRows(stream) {
  const rows = [];
  for (let chunkIndex = 0; chunkIndex < stream.chunkCount; chunkIndex++) {
    const { timestampMs, x, y, z } = await stream.readChunk(chunkIndex);
    timestampMs.forEach((t, index) => rows.push([t, x[index], y[index], z[index]]));
  }
  return rows;
}

/** Everything that the store returns about a finished ride, for comparing two stores. */
export async function readWholeRide(rideStore, id) {
  const { accelerometer, gyroscope, fixes, gaps } = await rideStore.readRecording(id);
  return {
    ride: await rideStore.getRide(id),
    acceleration: await readStreamRows(accelerometer),
    rotation: await readStreamRows(gyroscope),
    fixes,
    gaps,
    overview: await rideStore.readOverview(id),
    events: await rideStore.readEvents(id),
    thumbnail: await rideStore.readThumbnail(id),
    series: await rideStore.readSeries(id),
  };
}
