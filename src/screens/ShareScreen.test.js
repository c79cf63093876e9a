import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSharingServices } from '../../test/createSharingServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { ROUTE_START } from '../../test/storeRouteRide';
import { ApiError } from '../api/ApiError';
import { offsetPosition } from '../geo/geodesy';
import { doesTrackTouchCircle } from '../sharing/markCrossingLines';
import { decodeSharedTrack } from '../sharing/sharedTrack';
import { savePrivacyZone } from '../storage/privacyStorage';

const MIDPOINT = offsetPosition(ROUTE_START, { eastM: 2500, northM: 0 });

const openShare = services => renderApp({ services, route: 'Share', params: { rideId: 'ride-1' } });

async function selectFriend() {
  fireEvent.press(await screen.findByRole('checkbox', { name: 'rider_two' }));
}

async function shareWithFriend() {
  await selectFriend();
  await pressButton('Share with 1 friend');
}

async function readFriendTrack({ friend, listFriendFeed }) {
  const [{ id }] = await listFriendFeed();
  return decodeSharedTrack((await friend.apiClient.getSharedRide(id)).track);
}

it('gives the chosen friend the ride without its start and the zones', async () => {
  const context = await createSharingServices();
  const zone = { name: 'Work', ...MIDPOINT, radiusM: 200 };
  await savePrivacyZone(context.services.keyValueStore, zone);
  await openShare(context.services);

  await shareWithFriend();

  expect(await screen.findByText('Ride shared')).toBeOnTheScreen();
  const track = await readFriendTrack(context);
  expect(track).toHaveLength(2);
  expect(doesTrackTouchCircle(track, zone)).toBe(false);
  expect(doesTrackTouchCircle(track, { ...ROUTE_START, radiusM: 300 })).toBe(false);
});

it('hides a zone that is added while the screen is open', async () => {
  const context = await createSharingServices();
  const { clock, positionSensor } = await openShare(context.services);
  await pressButton(/Grey stays on this phone/);
  await pressButton('Add a zone');
  await pressButton('My position');
  act(() => positionSensor.emitFix({ ...MIDPOINT, timestampMs: clock.now(), hAccM: 5 }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Work');
  await pressButton('Save zone');
  await screen.findByText('300 m radius');
  await pressButton('Back');

  await shareWithFriend();

  await screen.findByText('Ride shared');
  const track = await readFriendTrack(context);
  expect(doesTrackTouchCircle(track, { ...MIDPOINT, radiusM: 300 })).toBe(false);
});

it('blocks a ride of which nothing remains', async () => {
  const { services } = await createSharingServices({ lengthM: 550 });

  await openShare(services);

  expect(await screen.findByText('Nothing left to share')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('blocks sharing when the zones cannot be read', async () => {
  const { services } = await createSharingServices();
  await services.keyValueStore.setItem('privacy/v1', '{"zones":');

  await openShare(services);

  expect(await screen.findByText('This ride cannot be shared just now')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('refuses the sample ride', async () => {
  const { services } = await createSharingServices();

  await renderApp({ services, route: 'Share', params: { rideId: 'sample' } });

  expect(screen.getByText(/Only your own rides/)).toBeOnTheScreen();
});

it('needs a connection while offline, and offers the friends once online', async () => {
  const { services } = await createSharingServices();
  services.connectivity.setOnline(false);
  await openShare(services);
  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(services.apiClient.sentOperations).toEqual([]);

  await act(async () => services.connectivity.setOnline(true));

  expect(await screen.findByRole('checkbox', { name: 'rider_two' })).toBeOnTheScreen();
});

it("shows the server's message for a refusal", async () => {
  const { services } = await createSharingServices();
  await openShare(services);
  await selectFriend();
  const refusal = new ApiError('refused', { message: 'Your storage is full.' });
  services.apiClient.createSharedRide = () => Promise.reject(refusal);

  await pressButton('Share with 1 friend');

  expect(await screen.findByText('Your storage is full.')).toBeOnTheScreen();
});

it('retries a timed-out upload under the same id', async () => {
  const { services } = await createSharingServices();
  const createSharedRide = jest.spyOn(services.apiClient, 'createSharedRide');
  createSharedRide.mockRejectedValueOnce(new ApiError('timeout'));
  await openShare(services);
  await shareWithFriend();
  await screen.findByText('The server took too long');

  await pressButton('Retry');

  await screen.findByText('Ride shared');
  const [[firstUpload], [secondUpload]] = createSharedRide.mock.calls;
  expect(secondUpload.id).toBe(firstUpload.id);
});

it('signs out on a 401 and keeps the ride', async () => {
  const { services } = await createSharingServices();
  await openShare(services);
  await selectFriend();
  services.apiClient.setFailure('unauthorized');

  await pressButton('Share with 1 friend');

  expect(await screen.findByText('You are signed out')).toBeOnTheScreen();
  expect(await services.rideStore.listRides()).toHaveLength(1);
});

it('withdraws a share', async () => {
  const { services, listFriendFeed } = await createSharingServices({ isShared: true });
  await openShare(services);

  await pressButton('Withdraw from rider_two');
  await act(async () => fireEvent.press(screen.getByLabelText('Withdraw')));

  expect(await screen.findByRole('checkbox', { name: 'rider_two' })).toBeOnTheScreen();
  expect(await listFriendFeed()).toEqual([]);
  expect((await services.rideStore.getRide('ride-1')).shareIds).toEqual([]);
});
