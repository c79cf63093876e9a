import { readHiddenCircles } from './privacyStorage';

/**
 * Reads the argument of `trimRide` for a stored ride. Rejects if any part of it is unreadable, so
 * that nothing leaves the phone with fewer circles removed.
 * @returns {Promise<{series: object, corners: object[], circles: object[]}>}
 */
export async function readTrimmingInput({ keyValueStore, rideStore }, rideId) {
  const [overview, { corners }, series] = await Promise.all([
    rideStore.readOverview(rideId),
    rideStore.readEvents(rideId),
    rideStore.readSeries(rideId),
  ]);
  return { series, corners, circles: await readHiddenCircles(keyValueStore, overview.ride) };
}
