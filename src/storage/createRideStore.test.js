import { buildRouteAnalysis } from '../../test/buildRouteAnalysis';
import {
  addTestSamples,
  createStorageServices,
  createTestRide,
  readStreamRows,
  STARTED_AT,
  storeTestRide,
} from '../../test/storageServices';
import { openRideIndex } from './rides/openRideIndex';

let services;
let fileSystem;
let rideStore;

beforeEach(() => {
  services = createStorageServices();
  ({ fileSystem, rideStore } = services);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

const relaunchStore = () => createStorageServices(services).rideStore;
const relaunchWithoutIndex = () => createStorageServices({ fileSystem }).rideStore;
const listPaths = () => fileSystem.listTree('/documents/rides').map(entry => entry.path);

function emptyFile(namePrefix) {
  const path = listPaths().find(candidate => candidate.includes(`/a/${namePrefix}.`));
  return fileSystem.writeText(path, '');
}

async function readAccelerationTimes() {
  const { accelerometer } = await rideStore.readRecording('a');
  return (await readStreamRows(accelerometer)).map(([t]) => t);
}

describe('sample files', () => {
  let writer;
  beforeEach(async () => {
    await createTestRide(rideStore, 'a');
    writer = rideStore.openSampleWriter('a');
    addTestSamples(writer, 1);
    await writer.flush();
  });

  it('take at most 16 bytes a sensor event, fixes and metadata included', async () => {
    for (let t = 10; t <= 60000; t += 10) {
      writer.addAcceleration(t, 1, 2, 3);
      writer.addRotationRate(t, 1, 2, 3);
    }
    for (let t = 1000; t <= 60000; t += 1000) {
      writer.addFix({ timestampMs: t, lat: 46, lon: 10 });
    }
    await writer.close();

    expect((await rideStore.getUsedBytes()) / 12000).toBeLessThanOrEqual(16);
  });

  it('reject a flush whose append reported success and wrote nothing', async () => {
    fileSystem.setDropsAppends(true);
    addTestSamples(writer, 1, 10);

    await expect(writer.flush()).rejects.toThrow('has 29 bytes, expected 42');
  });

  it('hold each sample once after a partial append and a retry', async () => {
    addTestSamples(writer, 3, 10);
    fileSystem.setFreeBytes(20);
    await expect(writer.flush()).rejects.toThrow('ENOSPC');

    fileSystem.setFreeBytes(1e9);
    await writer.flush();

    expect(await readAccelerationTimes()).toEqual([0, 10, 20, 30]);
  });

  it('saturate a value beyond the range instead of changing its sign', async () => {
    writer.addAcceleration(10, 5000, -5000, 0);
    await writer.flush();

    const rows = await readStreamRows((await rideStore.readRecording('a')).accelerometer);
    expect(rows[1]).toEqual([10, expect.closeTo(838.86, 2), expect.closeTo(-838.86, 2), 0]);
  });

  it('are skipped when their header is not recognised', async () => {
    await fileSystem.writeBytes('/documents/rides/a/acceleration.2.bin', new Uint8Array(500));

    expect(await readAccelerationTimes()).toEqual([0]);
  });
});

describe('the index', () => {
  it('is rebuilt from the files when it is lost', async () => {
    await storeTestRide(rideStore, 'a');
    const ride = await rideStore.updateRide('a', { name: 'Stelvio' });

    expect(await relaunchWithoutIndex().listRides()).toEqual([ride]);
  });

  it('is rebuilt when a shard is damaged', async () => {
    const ride = await storeTestRide(rideStore, 'a');
    const [key] = await services.keyValueStore.getAllKeys();
    await services.keyValueStore.setItem(key, '[{"ride":');

    expect(await relaunchStore().listRides()).toEqual([ride]);
  });

  it('catches up with a file that was written just before a kill', async () => {
    await storeTestRide(rideStore, 'a');
    const { setMany } = services.keyValueStore;
    jest
      .spyOn(services.keyValueStore, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('killed'));
    await expect(rideStore.updateRide('a', { name: 'Stelvio' })).rejects.toThrow('killed');

    expect((await relaunchStore().getRide('a')).name).toBe('Stelvio');
  });

  it('drops a ride whose directory is gone', async () => {
    await storeTestRide(rideStore, 'a');
    await fileSystem.remove('/documents/rides/a');

    expect(await relaunchStore().listRides()).toEqual([]);
  });

  it('lists rides without reading their files', async () => {
    await storeTestRide(rideStore, 'a');
    const readText = jest.spyOn(fileSystem, 'readText');

    await relaunchStore().listRides();

    expect(readText).not.toHaveBeenCalled();
  });

  it('keeps every value under 1 MB with 20,000 rides', async () => {
    const ride = await storeTestRide(rideStore, 'a');
    const index = await openRideIndex(services.keyValueStore);
    for (let number = 0; number < 20000; number++) {
      index.setRide({ ...ride, id: `ride-${number}` });
    }
    await index.saveChanges();

    const values = await services.keyValueStore.getMany(await services.keyValueStore.getAllKeys());
    expect(Math.max(...Object.values(values).map(value => value.length))).toBeLessThan(1e6);
  });
});

describe('a damaged ride', () => {
  beforeEach(() => storeTestRide(rideStore, 'a', { name: 'Stelvio' }));

  it('gets its metadata back from the index', async () => {
    await emptyFile('ride');

    await rideStore.rebuildIndex();

    expect((await relaunchWithoutIndex().getRide('a')).name).toBe('Stelvio');
  });

  it('is recovered from its samples when metadata and index are both lost', async () => {
    await emptyFile('ride');

    expect(await relaunchWithoutIndex().getRide('a')).toMatchObject({
      startedAt: STARTED_AT,
      endedAt: STARTED_AT + 190,
      state: 'processing',
      isDamaged: true,
    });
  });

  it('does not hide the others when its files cannot be read', async () => {
    await storeTestRide(rideStore, 'b');
    jest.spyOn(fileSystem, 'readText').mockRejectedValueOnce(new Error('EIO'));

    expect(await relaunchWithoutIndex().listRides()).toHaveLength(1);
  });

  it.each([
    ['overview', 'readOverview'],
    ['series', 'readSeries'],
  ])('is marked for a new analysis when its %s file is unreadable', async (name, method) => {
    await emptyFile(name);

    await expect(rideStore[method]('a')).rejects.toThrow('is damaged');
    expect(await rideStore.getRide('a')).toMatchObject({ isDamaged: true, analysisVersion: 0 });
  });
});

describe('changes', () => {
  beforeEach(() => storeTestRide(rideStore, 'a'));

  it('leave no file of the previous analysis behind', async () => {
    const fileCount = listPaths().length;

    await rideStore.saveAnalysis('a', buildRouteAnalysis());

    expect(listPaths()).toHaveLength(fileCount);
  });

  it('let a read continue with an analysis that replaced its files', async () => {
    const { readText } = fileSystem;
    jest.spyOn(fileSystem, 'readText').mockImplementationOnce(async path => {
      await rideStore.saveAnalysis('a', buildRouteAnalysis({ distanceM: 3000 }));
      return readText(path);
    });

    expect((await rideStore.readOverview('a')).ride.distanceM).toBe(3000);
  });

  it('keep the previous name when the disk is full', async () => {
    fileSystem.setFreeBytes(10);

    await expect(rideStore.updateRide('a', { name: 'Stelvio' })).rejects.toThrow('ENOSPC');
    expect((await rideStore.getRide('a')).name).toBe('Ride a');
  });

  it('keep the previous crop and files when an analysis does not fit on the disk', async () => {
    const paths = listPaths();
    const crop = { startT: 0, endT: 60000 };
    fileSystem.setFreeBytes(1000);

    await expect(rideStore.saveAnalysis('a', buildRouteAnalysis(), { crop })).rejects.toThrow();

    expect(await relaunchStore().getRide('a')).toMatchObject({ crop: null, state: 'ready' });
    expect(listPaths()).toEqual(paths);
  });

  it('leave no partial ride when deleting all of them is interrupted', async () => {
    const { remove } = fileSystem;
    jest.spyOn(fileSystem, 'remove').mockImplementationOnce(async path => {
      await remove(`${path}/a/fixes.1.bin`);
      throw new Error('killed');
    });
    await expect(rideStore.deleteAllRides()).rejects.toThrow('killed');

    expect(await relaunchStore().listRides()).toEqual([]);
    expect(fileSystem.listTree('/documents').filter(entry => entry.bytes)).toEqual([]);
  });

  it('can delete a ride when the disk is full', async () => {
    fileSystem.setFreeBytes(0);

    await rideStore.deleteRide('a');

    expect(listPaths()).toEqual(['/documents/rides']);
  });

  it('wait while the files are locked', async () => {
    let update;

    const nameDuringLock = await rideStore.lockRideFiles(async () => {
      update = rideStore.updateRide('a', { name: 'Stelvio' });
      await new Promise(setImmediate);
      return (await rideStore.getRide('a')).name;
    });

    expect([nameDuringLock, (await update).name]).toEqual(['Ride a', 'Stelvio']);
  });
});
