import { buildSharePreview } from '../src/sharing/buildSharePreview';
import { readHiddenCircles } from '../src/storage/privacyStorage';
import { createTestServices } from './createTestServices';
import { createFriend, signInTestRider } from './signInTestRider';
import { storeRouteRide } from './storeRouteRide';

/** Services for a signed-in rider with the ride 'ride-1' and the friend 'rider_two'. */
export async function createSharingServices({ lengthM, isShared = false } = {}) {
  const services = createTestServices();
  const { apiClient, keyValueStore, rideStore } = services;
  await signInTestRider(services);
  const friend = await createFriend(services, 'rider_two');
  const ride = await storeRouteRide(rideStore, { lengthM });
  if (isShared) {
    const { sharedRide } = await buildSharePreview({
      ride,
      series: await rideStore.readSeries(ride.id),
      corners: [],
      circles: await readHiddenCircles(keyValueStore, (await rideStore.readOverview(ride.id)).ride),
    });
    await apiClient.createSharedRide({
      id: 'share-1',
      recipientIds: [friend.account.id],
      ...sharedRide,
    });
    await rideStore.updateRide(ride.id, { shareIds: ['share-1'] });
  }
  apiClient.sentOperations.length = 0;
  const listFriendFeed = async () => (await friend.apiClient.listFriendRides()).items;
  return { services, friend, listFriendFeed };
}
