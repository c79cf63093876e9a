import { createRecorder } from '../src/recording/createRecorder';
import { createRideStore } from '../src/storage/createRideStore';
import { createFakeDevice } from './createFakeDevice';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createSensorFeed } from './createSensorFeed';

/** One app process: the real recorder and RideStore over a fake device and fake storage. */
export function createRecorderHarness({
  fileSystem = createFakeFileSystem(),
  keyValueStore = createFakeKeyValueStore(),
  startTimeMs,
  startNorthM,
} = {}) {
  const device = createFakeDevice({ startTimeMs });
  const rideStore = createRideStore({ fileSystem, keyValueStore });
  const locale = { usesMetricSystem: true };
  const services = { ...device, fileSystem, keyValueStore, rideStore, locale };
  const recorder = createRecorder(services);
  const feed = createSensorFeed(device, startNorthM);
  const getRide = async () => (await rideStore.listRides())[0];

  return {
    ...services,
    recorder,
    feed,
    getRide,
    startRide: () => recorder.start({ firmMount: false }),
    readRecording: async () => rideStore.readRecording((await getRide()).id),

    /** Abandons this process, as a kill does, and returns the one launched `downtimeMs` later. */
    relaunch: downtimeMs =>
      createRecorderHarness({
        fileSystem,
        keyValueStore,
        startTimeMs: device.clock.now() + downtimeMs,
        startNorthM: feed.getNorthM(),
      }),
  };
}

/** Every timestamp of a stored motion stream, in arrival order. */
export async function readTimestamps(stream) {
  const timestamps = [];
  for (let index = 0; index < stream.chunkCount; index += 1) {
    timestamps.push(...(await stream.readChunk(index)).timestampMs);
  }
  return timestamps;
}
