import { buildRouteAnalysis } from '../../test/buildRouteAnalysis';
import { createFakeRideStore } from '../../test/createFakeRideStore';
import {
  addTestSamples,
  createStorageServices,
  createTestRide,
  readStreamRows,
  STARTED_AT,
  storeTestRide,
} from '../../test/storageServices';

describe.each([
  ['RideStore', () => createStorageServices().rideStore],
  ['the fake RideStore', createFakeRideStore],
])('%s', (_, createStore) => {
  let store;
  beforeEach(() => {
    store = createStore();
  });

  const listIds = async () => (await store.listRides()).map(ride => ride.id);

  async function recordSamples(addSamples) {
    await createTestRide(store, 'a');
    const writer = store.openSampleWriter('a');
    addSamples(writer);
    await writer.close();
    return store.readRecording('a');
  }

  describe('rides', () => {
    it('creates a ride in the recording state, without a summary', async () => {
      const ride = await createTestRide(store, 'a');

      expect(ride).toMatchObject({ state: 'recording', crop: null, distanceM: null });
      expect(await store.getRide('a')).toEqual(ride);
    });

    it('lists rides newest first', async () => {
      await createTestRide(store, 'middle', { startedAt: 2 });
      await createTestRide(store, 'newest', { startedAt: 3 });
      await createTestRide(store, 'oldest', { startedAt: 1 });

      expect(await listIds()).toEqual(['newest', 'middle', 'oldest']);
    });

    it('returns null for an unknown id', async () => {
      expect(await store.getRide('unknown')).toBeNull();
    });

    it('rejects a duplicate id', async () => {
      await createTestRide(store, 'a');

      await expect(createTestRide(store, 'a')).rejects.toThrow('already exists');
    });

    it('rejects an id that is a path', async () => {
      await expect(createTestRide(store, '../a')).rejects.toThrow('does not match');
    });

    it('keeps both of two concurrent updates', async () => {
      await createTestRide(store, 'a');

      await Promise.all([
        store.updateRide('a', { name: 'Stelvio' }),
        store.updateRide('a', { firmMount: true }),
      ]);

      expect(await store.getRide('a')).toMatchObject({ name: 'Stelvio', firmMount: true });
    });

    it.each(['updateRide', 'readRecording', 'getLastSampleT', 'readOverview', 'readSeries'])(
      'rejects %s for a deleted ride',
      async method => {
        await storeTestRide(store, 'a');
        await store.deleteRide('a');

        await expect(store[method]('a')).rejects.toThrow('No ride has the id "a"');
      },
    );

    it('deletes only the given ride, also when asked twice', async () => {
      await storeTestRide(store, 'a');
      await storeTestRide(store, 'b');

      await store.deleteRide('a');
      await store.deleteRide('a');

      expect(await listIds()).toEqual(['b']);
    });

    it('frees all space when every ride is deleted', async () => {
      await storeTestRide(store, 'a');
      const usedBytes = await store.getUsedBytes();

      await store.deleteAllRides();

      expect(usedBytes).toBeGreaterThan(0);
      expect(await store.getUsedBytes()).toBe(0);
      expect(await listIds()).toEqual([]);
    });

    it('keeps every name when the index is rebuilt', async () => {
      await storeTestRide(store, 'a');
      await store.updateRide('a', { name: 'Großglockner 🏍' });

      await store.rebuildIndex();

      expect((await store.getRide('a')).name).toBe('Großglockner 🏍');
    });
  });

  describe('samples', () => {
    it('returns motion within the stored resolution', async () => {
      const recording = await recordSamples(writer => {
        writer.addAcceleration(86399999.94, -156.9, 0.01234, 9.81);
        writer.addRotationRate(-3.26, 34.9, -0.000123, NaN);
      });

      expect(await readStreamRows(recording.accelerometer)).toEqual([
        [expect.closeTo(86399999.94, 1), ...[-156.9, 0.01234, 9.81].map(v => expect.closeTo(v, 4))],
      ]);
      expect(await readStreamRows(recording.gyroscope)).toEqual([
        [expect.closeTo(-3.26, 1), expect.closeTo(34.9, 5), expect.closeTo(-0.000123, 5), NaN],
      ]);
    });

    it('returns exact positions, and NaN for unknown values', async () => {
      const { fixes } = await recordSamples(writer =>
        writer.addFix({ timestampMs: 5, lat: 46.123456789, lon: -10.4, speedMps: null, hAccM: 0 }),
      );

      expect([fixes.lat[0], fixes.lon[0], fixes.hAccM[0]]).toEqual([46.123456789, -10.4, 0]);
      expect([fixes.speedMps[0], fixes.headingDeg[0]]).toEqual([NaN, NaN]);
    });

    it('returns gaps', async () => {
      const { gaps } = await recordSamples(writer => writer.addGap({ startT: 10, endT: 9000 }));

      expect(gaps).toEqual([{ startT: 10, endT: 9000 }]);
    });

    it('splits a long stream into chunks without losing a sample', async () => {
      const { gyroscope } = await recordSamples(writer => addTestSamples(writer, 9000));

      const times = (await readStreamRows(gyroscope)).map(([t]) => t);
      expect(gyroscope.chunkCount).toBeGreaterThan(1);
      expect(times).toEqual(Array.from({ length: 9000 }, (_value, index) => index * 10));
    });

    it('keeps the order of samples across twelve writers', async () => {
      await createTestRide(store, 'a');
      const expectedTimes = Array.from({ length: 12 }, (_value, index) => index * 1000);
      for (const t of expectedTimes) {
        const writer = store.openSampleWriter('a');
        addTestSamples(writer, 1, t);
        await writer.close();
      }

      const { fixes } = await store.readRecording('a');
      expect([...fixes.timestampMs]).toEqual(expectedTimes);
      expect(await store.getLastSampleT('a')).toBe(11000);
    });

    it('stores each sample once when flushes overlap', async () => {
      await createTestRide(store, 'a');
      const writer = store.openSampleWriter('a');

      await Promise.all(
        [0, 10, 20].map(t => {
          addTestSamples(writer, 1, t);
          return writer.flush();
        }),
      );

      expect([...(await store.readRecording('a')).fixes.timestampMs]).toEqual([0, 10, 20]);
    });

    it('has no last sample before the first flush', async () => {
      await createTestRide(store, 'a');
      addTestSamples(store.openSampleWriter('a'), 1);

      expect(await store.getLastSampleT('a')).toBeNull();
    });

    it("dates the last fix by its arrival, not by the receiver's clock", async () => {
      await recordSamples(writer =>
        writer.addFix({ timestampMs: 3600000, lat: 46, lon: 10, arrivalMs: 1000 }),
      );

      expect(await store.getLastSampleT('a')).toBe(1000);
    });
  });

  describe('analysis', () => {
    const analysis = buildRouteAnalysis({ distanceM: 2000 });

    it('copies the state and summary to the ride', async () => {
      const ride = await storeTestRide(store, 'a', { analysis });

      expect(ride).toMatchObject({ state: 'ready', distanceM: 2000, endedAt: STARTED_AT + 100000 });
    });

    it('returns each part as it was saved', async () => {
      await storeTestRide(store, 'a', { analysis });

      expect({
        ...(await store.readOverview('a')),
        ...(await store.readEvents('a')),
        thumbnail: await store.readThumbnail('a'),
        series: await store.readSeries('a'),
      }).toEqual(analysis);
    });

    it('replaces the analysis and keeps what the rider entered', async () => {
      const { analysisRevision } = await storeTestRide(store, 'a', { analysis });
      const entered = { name: 'Stelvio', crop: { startT: 0, endT: 9 }, excludedApexTs: [52000] };
      await store.updateRide('a', entered);

      const ride = await store.saveAnalysis('a', buildRouteAnalysis({ distanceM: 3000 }));

      expect(ride).toMatchObject(entered);
      expect(ride.analysisRevision).not.toBe(analysisRevision);
      expect((await store.readOverview('a')).ride.distanceM).toBe(3000);
    });

    it('rejects a read before the first analysis', async () => {
      await createTestRide(store, 'a');

      await expect(store.readEvents('a')).rejects.toThrow('has no analysis');
    });

    it.each([
      ['the rows that cover a range', { startT: 1050, endT: 1950 }, 10, 11],
      ['a range clamped to the start', { startT: -5000, endT: 200 }, 0, 3],
      ['a range clamped to the end', { startT: 99800, endT: 500000 }, 998, 3],
      ['no rows after the end', { startT: 200000, endT: 300000 }, 1001, 0],
    ])('returns %s of the series', async (_name, range, firstIndex, length) => {
      await storeTestRide(store, 'a', { analysis });

      const series = await store.readSeries('a', range);

      expect(series).toMatchObject({ startT: firstIndex * 100, length });
      expect(series.lat).toEqual(analysis.series.lat.slice(firstIndex, firstIndex + length));
      expect(series.distanceM).toEqual(
        analysis.series.distanceM.slice(firstIndex, firstIndex + length),
      );
    });
  });
});
