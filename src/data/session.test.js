import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createTestServices } from '../../test/createTestServices';
import { renderComponent } from '../../test/renderApp';
import { createOtherRider, signInTestRider } from '../../test/signInTestRider';
import { createAppStore } from './createAppStore';
import { useListFriendshipsQuery } from './friendships';
import { serverApi } from './serverApi';
import { restoreSession, useIsSignedIn } from './session';

function RequestCount() {
  const isSignedIn = useIsSignedIn();
  const { currentData } = useListFriendshipsQuery(undefined, { skip: !isSignedIn });
  return <Text>{isSignedIn ? `${currentData?.incoming.length} requests` : 'signed out'}</Text>;
}

async function renderSignedIn() {
  const services = createTestServices();
  const account = await signInTestRider(services);
  const { apiClient } = await createOtherRider(services, 'rider_two');
  await renderComponent(<RequestCount />, services);
  await screen.findByText('0 requests');
  return { services, sendRequest: () => act(() => apiClient.createFriendship(account.id)) };
}

it('restores the session without a request', async () => {
  const services = createTestServices();
  await signInTestRider(services);
  const store = createAppStore(services);

  await store.dispatch(restoreSession());

  expect(store.getState().session.account.handle).toBe('rider_one');
  expect(services.apiClient.sentOperations).toEqual(['signUp']);
});

it('discards a token that the keychain kept from an earlier install', async () => {
  const services = createTestServices();
  await services.tokenStore.write('old-token');

  await renderComponent(<RequestCount />, services);

  expect(await screen.findByText('signed out')).toBeOnTheScreen();
  expect(await services.tokenStore.read()).toBeNull();
  expect(services.apiClient.sentOperations).toEqual([]);
});

it('shows a friend request as it arrives', async () => {
  const { sendRequest } = await renderSignedIn();

  await sendRequest();

  expect(await screen.findByText('1 requests')).toBeOnTheScreen();
});

it('closes the event stream in the background and catches up afterwards', async () => {
  const { services, sendRequest } = await renderSignedIn();
  await act(async () => services.appState.setActive(false));
  expect(services.apiClient.server.listeners.size).toBe(0);
  await sendRequest();

  await act(async () => services.appState.setActive(true));

  expect(await screen.findByText('1 requests')).toBeOnTheScreen();
});

it('signs out when the server revokes the session', async () => {
  const { services } = await renderSignedIn();

  await act(async () => services.apiClient.server.revokeToken(await services.tokenStore.read()));

  expect(await screen.findByText('signed out')).toBeOnTheScreen();
});

it("drops the account's cached data on a 401", async () => {
  const services = createTestServices();
  await signInTestRider(services);
  const store = createAppStore(services);
  await store.dispatch(restoreSession());
  await store.dispatch(serverApi.endpoints.listFriendships.initiate());
  services.apiClient.setFailure('unauthorized');

  await store.dispatch(serverApi.endpoints.searchUsers.initiate('rider'));

  expect(store.getState().session).toEqual({ account: null, isExpired: true });
  expect(store.getState().serverApi.queries).toEqual({});
});
