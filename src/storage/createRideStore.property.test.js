import fc from 'fast-check';
import { buildRouteAnalysis } from '../../test/buildRouteAnalysis';
import { interruptStorage } from '../../test/interruptStorage';
import {
  addTestSamples,
  createStorageServices,
  createTestRide,
  readStreamRows,
  readWholeRide,
  storeTestRide,
} from '../../test/storageServices';

const SEED = 20260517;
const HEADER_BYTES = 16;
const RECORD_BYTES = { acceleration: 13, rotation: 13, fixes: 56 };
const SAMPLE_COUNT = 20;
const CROP = { startT: 0, endT: 10000 };

const buildShortAnalysis = distanceM => buildRouteAnalysis({ distanceM, cornerStartTs: [0] });
const analysis = buildShortAnalysis(100);
const listTimes = count => Array.from({ length: count }, (_, index) => index * 10);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function readSampleTimes(rideStore, id) {
  const { accelerometer, gyroscope, fixes } = await rideStore.readRecording(id);
  return {
    acceleration: (await readStreamRows(accelerometer)).map(([t]) => t),
    rotation: (await readStreamRows(gyroscope)).map(([t]) => t),
    fixes: [...fixes.timestampMs],
  };
}

describe('with the files of one ride cut at any byte', () => {
  /** Cuts each file to its entry in `lengths`, modulo its size; null leaves it whole. */
  async function storeAndCut(lengths) {
    const services = createStorageServices();
    await storeTestRide(services.rideStore, 'cut', { analysis, name: 'Stelvio' });
    await storeTestRide(services.rideStore, 'other', { analysis });
    const otherRide = await readWholeRide(services.rideStore, 'other');

    const sizes = {};
    const [, ...files] = services.fileSystem.listTree('/documents/rides/cut');
    for (const [index, { path, bytes }] of files.entries()) {
      const sizeBytes = lengths[index] === null ? bytes.length : lengths[index] % bytes.length;
      await services.fileSystem.writeBytes(path, bytes.subarray(0, sizeBytes));
      sizes[path.split('/').pop().split('.')[0]] = sizeBytes;
    }
    return { services, otherRide, sizes };
  }

  const lengthsArbitrary = fc.array(fc.option(fc.nat(), { freq: 3 }), {
    minLength: 8,
    maxLength: 8,
  });
  const assertProperty = predicate =>
    fc.assert(fc.asyncProperty(lengthsArbitrary, predicate), { seed: SEED, numRuns: 100 });

  it('keeps every complete record', () =>
    assertProperty(async lengths => {
      const { services, sizes } = await storeAndCut(lengths);

      const times = await readSampleTimes(createStorageServices(services).rideStore, 'cut');

      Object.entries(RECORD_BYTES).forEach(([name, recordBytes]) => {
        const completeCount = Math.floor(Math.max(0, sizes[name] - HEADER_BYTES) / recordBytes);
        expect(times[name]).toEqual(listTimes(completeCount));
      });
    }));

  it('keeps the name when the index is rebuilt', () =>
    assertProperty(async lengths => {
      const { rideStore } = createStorageServices((await storeAndCut(lengths)).services);

      await rideStore.rebuildIndex();

      expect((await rideStore.getRide('cut')).name).toBe('Stelvio');
    }));

  it('keeps the other ride, even without the index', () =>
    assertProperty(async lengths => {
      const { services, otherRide } = await storeAndCut(lengths);

      const { rideStore } = createStorageServices({ fileSystem: services.fileSystem });

      expect(await readWholeRide(rideStore, 'other')).toEqual(otherRide);
    }));
});

describe('with the process killed during any write', () => {
  /** Runs a ride's whole life, and records in `confirmed` what the store has acknowledged. */
  async function runLifecycle(rideStore, confirmed) {
    await createTestRide(rideStore, 'new', { name: 'First name' });
    confirmed.names = ['First name'];
    const writer = rideStore.openSampleWriter('new');
    for (const firstIndex of [0, SAMPLE_COUNT / 2]) {
      addTestSamples(writer, SAMPLE_COUNT / 2, firstIndex * 10);
      await writer.flush();
      confirmed.sampleCount = firstIndex + SAMPLE_COUNT / 2;
    }
    await rideStore.saveAnalysis('new', analysis);
    confirmed.names = ['First name', 'Second name'];
    await rideStore.updateRide('new', { name: 'Second name' });
    confirmed.names = ['Second name'];
    await rideStore.saveAnalysis('new', buildShortAnalysis(200), { crop: CROP });
    await rideStore.deleteRide('deleted');
  }

  async function runUntilKilled(writeIndex, writtenFraction) {
    const services = createStorageServices();
    await storeTestRide(services.rideStore, 'other', { analysis });
    await storeTestRide(services.rideStore, 'deleted', { analysis });
    const otherRide = await readWholeRide(services.rideStore, 'other');

    const storage = interruptStorage(services, { writeIndex, writtenFraction });
    const confirmed = { names: [undefined, 'First name'], sampleCount: 0 };
    await Promise.race([
      runLifecycle(createStorageServices(storage).rideStore, confirmed),
      storage.killed,
    ]);
    return { services, otherRide, confirmed, writeCount: storage.getWriteCount() };
  }

  /** Checks `predicate` after a kill in each write, with a random part of that write done. */
  async function assertProperty(predicate) {
    const { writeCount } = await runUntilKilled(Infinity, 0);
    const fractions = fc.sample(fc.nat(99), { seed: SEED, numRuns: writeCount });
    expect(writeCount).toBeGreaterThan(50);
    for (const [writeIndex, percent] of fractions.entries()) {
      const result = await runUntilKilled(writeIndex, percent / 100);
      await predicate({ ...result, rideStore: createStorageServices(result.services).rideStore });
    }
  }

  it('keeps the other ride', () =>
    assertProperty(async ({ rideStore, otherRide }) => {
      expect(await readWholeRide(rideStore, 'other')).toEqual(otherRide);
    }));

  it('keeps the acknowledged name, or the one being written', () =>
    assertProperty(async ({ rideStore, confirmed }) => {
      expect(confirmed.names).toContain((await rideStore.getRide('new'))?.name);
    }));

  it('keeps every flushed sample, once and in order', () =>
    assertProperty(async ({ rideStore, confirmed }) => {
      const isListed = (await rideStore.getRide('new')) !== null;
      const streams = isListed ? Object.values(await readSampleTimes(rideStore, 'new')) : [[]];

      streams.forEach(times => {
        expect(times.length).toBeGreaterThanOrEqual(confirmed.sampleCount);
        expect(times).toEqual(listTimes(times.length));
      });
    }));

  it('leaves the index equal to the files', () =>
    assertProperty(async ({ rideStore, services: { fileSystem } }) => {
      const sortById = rides => rides.sort((first, second) => first.id.localeCompare(second.id));

      const indexedRides = await rideStore.listRides();
      const storedRides = await createStorageServices({ fileSystem }).rideStore.listRides();

      expect(sortById(indexedRides)).toEqual(sortById(storedRides));
    }));

  it('stores a crop together with its analysis', () =>
    assertProperty(async ({ rideStore }) => {
      const ride = await rideStore.getRide('new');

      expect(Boolean(ride?.crop)).toBe(ride?.distanceM === 200);
    }));

  it('leaves every listed analysis complete and of one revision', () =>
    assertProperty(async ({ rideStore }) => {
      const rides = (await rideStore.listRides()).filter(ride => ride.state === 'ready');

      for (const { id, distanceM } of rides) {
        const { overview, series } = await readWholeRide(rideStore, id);
        expect(overview.ride.distanceM).toBe(distanceM);
        expect(series.distanceM.at(-1)).toBeCloseTo(distanceM, 1);
      }
    }));
});
