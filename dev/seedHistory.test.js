import { createFakeRideStore } from '../test/createFakeRideStore';
import { seedHistory } from './seedHistory';

const NOW_MS = Date.UTC(2026, 5, 15, 12);
const clock = { now: () => NOW_MS };

test('stores an analysed ride in the past', async () => {
  const rideStore = createFakeRideStore();

  await seedHistory({ rideStore, clock }, { rideCount: 1 });

  const [ride] = await rideStore.listRides();
  expect(ride).toMatchObject({ name: 'Over the pass', state: 'ready' });
  expect(ride.endedAt).toBeLessThan(NOW_MS);
  expect(Math.abs(ride.distanceM - 12500)).toBeLessThan(250);
});
