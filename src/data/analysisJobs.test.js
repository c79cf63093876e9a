import { createTestServices } from '../../test/createTestServices';
import { storeTestRide } from '../../test/storeTestRide';
import { ANALYSIS_VERSION } from '../analysis/analysisVersion';
import { runCountedAttempt } from '../storage/analysisAttempts';
import { analyzePendingRides, analyzeRide } from './analysisJobs';
import { createAppStore } from './createAppStore';
import { deleteRide, loadRides } from './rides';

const CROP = { startT: 5000, endT: 75000 };

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function createStoreWithRides(changesByRideId) {
  const services = createTestServices();
  for (const [id, changes] of Object.entries(changesByRideId)) {
    await storeTestRide(services.rideStore, { id, firmMount: false });
    await services.rideStore.updateRide(id, changes);
  }
  const store = createAppStore(services);
  await store.dispatch(loadRides());
  return { store, services, rideStore: services.rideStore };
}

test('analyses a ride that was left in processing', async () => {
  const { store } = await createStoreWithRides({ a: { state: 'processing' } });

  await store.dispatch(analyzePendingRides());

  expect(store.getState().rides[0].state).toBe('ready');
});

test('analyses again only the rides of an older analysis version', async () => {
  const { store, rideStore } = await createStoreWithRides({
    outdated: { analysisVersion: ANALYSIS_VERSION - 1 },
    current: {},
  });
  const saveAnalysis = jest.spyOn(rideStore, 'saveAnalysis');

  await store.dispatch(analyzePendingRides());

  expect(saveAnalysis.mock.calls.map(([rideId]) => rideId)).toEqual(['outdated']);
});

test('keeps an outdated ride ready throughout its new analysis', async () => {
  const { store } = await createStoreWithRides({ a: { analysisVersion: ANALYSIS_VERSION - 1 } });
  const states = new Set();
  store.subscribe(() => states.add(store.getState().rides[0].state));

  await store.dispatch(analyzePendingRides());

  expect([...states]).toEqual(['ready']);
});

test('goes on to the next pending ride after a failure', async () => {
  const { store, rideStore } = await createStoreWithRides({
    a: { state: 'processing' },
    b: { state: 'processing' },
  });
  jest.spyOn(rideStore, 'readRecording').mockRejectedValueOnce(new Error('read failed'));

  await store.dispatch(analyzePendingRides());

  expect(store.getState().rides.map(ride => ride.state)).toEqual(['processing', 'ready']);
});

test('does not store a change whose analysis failed', async () => {
  const { store, rideStore } = await createStoreWithRides({ a: {} });
  jest.spyOn(rideStore, 'readRecording').mockRejectedValue(new Error('read failed'));

  await store.dispatch(analyzeRide('a', { firmMount: true }));

  expect(await rideStore.getRide('a')).toMatchObject({ firmMount: false, state: 'ready' });
});

test('keeps the earlier analysis and settings when the new analysis cannot be saved', async () => {
  const { store, rideStore } = await createStoreWithRides({ a: {} });
  jest.spyOn(rideStore, 'saveAnalysis').mockRejectedValue(new Error('ENOSPC'));

  await store.dispatch(analyzeRide('a', { crop: CROP }));

  expect(await rideStore.getRide('a')).toMatchObject({ crop: null, state: 'ready' });
});

test('applies a crop to an analysis that was queued behind it', async () => {
  const { store, rideStore } = await createStoreWithRides({ a: {} });

  await Promise.all([
    store.dispatch(analyzeRide('a', { crop: CROP })),
    store.dispatch(analyzeRide('a')),
  ]);

  expect((await rideStore.getRide('a')).durationS).toBeCloseTo(70, 0);
});

test('removes a crop that a kill left on a failed ride', async () => {
  const crop = { startT: 0, endT: 10000 };
  const { store } = await createStoreWithRides({ a: { state: 'failed', crop } });

  await store.dispatch(analyzePendingRides());

  expect(store.getState().rides[0]).toMatchObject({ state: 'ready', crop: null });
});

test('leaves neither ride nor job when the ride is deleted during its analysis', async () => {
  const { store, rideStore } = await createStoreWithRides({ a: { state: 'processing' } });
  const { saveAnalysis } = rideStore;
  jest.spyOn(rideStore, 'saveAnalysis').mockImplementation(async (rideId, analysis) => {
    await store.dispatch(deleteRide(rideId));
    return saveAnalysis(rideId, analysis);
  });

  await store.dispatch(analyzePendingRides());

  expect(await rideStore.listRides()).toEqual([]);
  expect(store.getState().analysisJobs).toEqual({});
});

test('analyses a pending ride once when two calls overlap', async () => {
  const { store, rideStore } = await createStoreWithRides({ a: { state: 'processing' } });
  const saveAnalysis = jest.spyOn(rideStore, 'saveAnalysis');

  await Promise.all([store.dispatch(analyzePendingRides()), store.dispatch(analyzePendingRides())]);

  expect(saveAnalysis).toHaveBeenCalledTimes(1);
});

test('starts no pending analysis during a recording', async () => {
  const { store, services } = await createStoreWithRides({ a: { state: 'processing' } });
  await services.recorder.start({ firmMount: false });

  await store.dispatch(analyzePendingRides());

  expect((await services.rideStore.getRide('a')).state).toBe('processing');
});

test('lets timers run while a slow analysis is in progress', async () => {
  const { store, services } = await createStoreWithRides({ a: {} });
  store.subscribe(() => services.clock.advance(1000));
  const readJob = new Promise(resolve =>
    setTimeout(() => resolve(store.getState().analysisJobs.a)),
  );

  await store.dispatch(analyzeRide('a'));

  expect(await readJob).toMatchObject({ status: 'running' });
});

describe('after the process died in three analyses of a ride', () => {
  async function createStoreAfterCrashes() {
    const { store, services } = await createStoreWithRides({ a: { state: 'processing' } });
    for (let crashCount = 0; crashCount < 3; crashCount++) {
      await new Promise(resolve =>
        runCountedAttempt(services.keyValueStore, 'a', () => new Promise(() => resolve())),
      );
    }
    return store;
  }

  test('reports a failure instead of starting it again', async () => {
    const store = await createStoreAfterCrashes();

    await store.dispatch(analyzePendingRides());

    expect(store.getState().analysisJobs.a.status).toBe('failed');
  });

  test('analyses it on request', async () => {
    const store = await createStoreAfterCrashes();

    await store.dispatch(analyzeRide('a'));

    expect(store.getState().rides[0].state).toBe('ready');
  });
});
