import { createTestServices } from '../../test/createTestServices';
import { storeTestRide } from '../../test/storeTestRide';
import { ANALYSIS_VERSION } from '../analysis/analysisVersion';
import { analyzePendingRides, analyzeRide } from './analysisJobs';
import { createAppStore } from './createAppStore';
import { loadRides } from './rides';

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
  return { store, rideStore: services.rideStore };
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
