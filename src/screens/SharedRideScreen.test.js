import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { pressButton, renderApp } from '../../test/renderApp';
import { shareTestRide } from '../../test/shareTestRide';
import { createFriend, signInTestRider } from '../../test/signInTestRider';

async function createShare(rideOptions) {
  const services = createTestServices();
  const account = await signInTestRider(services);
  const friend = await createFriend(services, 'rider_two');
  const sharedRideId = await shareTestRide(friend.apiClient, account, rideOptions);
  const openShare = () => renderApp({ services, route: 'SharedRide', params: { sharedRideId } });
  return { services, friend, sharedRideId, openShare };
}

it('shows the owner, the totals and the corners', async () => {
  const { openShare } = await createShare();

  await openShare();

  expect(await screen.findByRole('heading', { name: 'Valley run' })).toBeOnTheScreen();
  expect(screen.getByText(/^rider_two · /)).toBeOnTheScreen();
  expect(screen.getByText('1.2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Corner 1 · left/ })).toHaveTextContent(
    /In 72 · apex 54 · out 90 km\/h31°/,
  );
});

it('offers the whole ride again while the map frames a corner', async () => {
  const { openShare } = await createShare();
  await openShare();

  await pressButton(/Corner 1/);
  await pressButton('Show the whole ride');

  expect(screen.queryByRole('button', { name: 'Show the whole ride' })).toBeNull();
});

it('says so when the shared part has no corners', async () => {
  const { openShare } = await createShare({ corners: [] });

  await openShare();

  expect(await screen.findByText(/no corners in the shared part/)).toBeOnTheScreen();
});

it('removes the ride from the screen when its owner withdraws it', async () => {
  const { friend, sharedRideId, openShare } = await createShare();
  await openShare();
  await screen.findByText('Valley run');

  await act(() => friend.apiClient.deleteSharedRide(sharedRideId));

  expect(await screen.findByText('No longer shared')).toBeOnTheScreen();
  expect(screen.queryByText('Valley run')).toBeNull();
});

it('needs a connection, and loads once there is one', async () => {
  const { services, openShare } = await createShare();
  services.connectivity.setOnline(false);
  await openShare();
  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();

  await act(async () => services.connectivity.setOnline(true));

  expect(await screen.findByText('Valley run')).toBeOnTheScreen();
});

it.each([
  ['timeout', 'The server took too long'],
  ['refused', 'The server is busy. Try again soon.'],
])('loads on Retry after a failure of kind %s', async (kind, expectedText) => {
  const { services, openShare } = await createShare();
  services.apiClient.setFailure(kind);
  await openShare();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();

  services.apiClient.setFailure(null);
  await pressButton('Retry');

  expect(await screen.findByText('Valley run')).toBeOnTheScreen();
});

it('prompts sign-in after a 401', async () => {
  const { services, openShare } = await createShare();
  services.apiClient.setFailure('unauthorized');

  await openShare();

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});
