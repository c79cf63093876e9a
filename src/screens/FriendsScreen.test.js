import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createTestServices } from '../../test/createTestServices';
import { openTab, pressButton, renderApp } from '../../test/renderApp';
import { shareTestRide } from '../../test/shareTestRide';
import { createFriend, createOtherRider, signInTestRider } from '../../test/signInTestRider';
import { storeRouteRide } from '../../test/storeRouteRide';

const FEED_PAGE_SIZE = 30;

let services;
let account;

async function openFriends() {
  await renderApp({ services });
  await openTab('Friends');
}

async function selectSection(name) {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

function searchFor(text) {
  fireEvent.changeText(screen.getByLabelText('Find a rider by handle'), text);
}

async function listRelations({ apiClient }) {
  return (await apiClient.listFriendships()).items.map(({ relation }) => relation);
}

async function receiveRequest(handle = 'rider_two') {
  const sender = await createOtherRider(services, handle);
  await sender.apiClient.createFriendship(account.id);
  return sender;
}

async function receiveRides(rideCount = 1) {
  const friend = await createFriend(services, 'rider_two');
  for (let number = 1; number <= rideCount; number++) {
    await shareTestRide(friend.apiClient, account, { name: `Ride ${number}` });
  }
  return friend;
}

const pullToRefresh = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
const getFeedList = () => screen.UNSAFE_getByType(FlashList);
const reachFeedEnd = () => act(async () => getFeedList().props.onEndReached());

beforeEach(() => {
  services = createTestServices();
});

it('prompts sign-in, and sends nothing, while signed out', async () => {
  await openFriends();

  await pressButton('Create account');

  expect(screen.getByLabelText('Email address (optional)')).toBeOnTheScreen();
  expect(services.apiClient.sentOperations).toEqual([]);
});

describe('signed in', () => {
  beforeEach(async () => {
    account = await signInTestRider(services);
  });

  describe('friendships', () => {
    it('tells a rider without friends which handle to give out', async () => {
      await openFriends();

      expect(await screen.findByText(/give them yours: rider_one/)).toBeOnTheScreen();
    });

    it('sends a request to a rider found by the start of a handle', async () => {
      const other = await createOtherRider(services, 'rider_two');
      await openFriends();

      searchFor(' @Rider_T');
      await pressButton('Add rider_two');

      expect(await screen.findByText('Request sent')).toBeOnTheScreen();
      expect(await listRelations(other)).toEqual(['incoming']);
    });

    it('searches once for text typed without a pause', async () => {
      await openFriends();

      ['n', 'no', 'nobody'].forEach(searchFor);

      expect(await screen.findByText(/No handle starts with “nobody”/)).toBeOnTheScreen();
      const { sentOperations } = services.apiClient;
      expect(sentOperations.filter(name => name === 'searchUsers')).toHaveLength(1);
    });

    it('cancels a sent request', async () => {
      const other = await createOtherRider(services, 'rider_two');
      await services.apiClient.createFriendship(other.account.id);
      await openFriends();
      await selectSection('Friends');

      await pressButton('Cancel request to rider_two');

      expect(await screen.findByText('Who do you ride with?')).toBeOnTheScreen();
      expect(await listRelations(other)).toEqual([]);
    });

    it.each([
      ['Accept', ['friend']],
      ['Decline', []],
    ])('answers a request with %s', async (answer, expectedRelations) => {
      const sender = await receiveRequest();
      await openFriends();

      await pressButton(`${answer} rider_two`);

      await waitFor(() => expect(screen.queryByText('Wants to be friends')).toBeNull());
      expect(await listRelations(sender)).toEqual(expectedRelations);
    });

    it('shows two requests above the feed, and all of them under Friends', async () => {
      await Promise.all(['rider_a', 'rider_b', 'rider_c'].map(receiveRequest));
      await openFriends();
      expect(await screen.findAllByText('Wants to be friends')).toHaveLength(2);

      await pressButton('See all 3 requests');

      expect(await screen.findAllByText('Wants to be friends')).toHaveLength(3);
    });

    it('removes a friend, and their rides, after a confirmation', async () => {
      const friend = await receiveRides();
      await openFriends();
      await selectSection('Friends');
      await pressButton('Remove rider_two');
      expect(await listRelations(friend)).toEqual(['friend']);

      await pressButton('Remove');
      await selectSection('Rides');

      expect(await screen.findByText('Who do you ride with?')).toBeOnTheScreen();
      expect(await listRelations(friend)).toEqual([]);
    });

    it('shows a request that arrives while the tab is open', async () => {
      await openFriends();
      await screen.findByText('Who do you ride with?');

      await act(() => receiveRequest());

      expect(await screen.findByRole('button', { name: 'Accept rider_two' })).toBeOnTheScreen();
    });
  });

  describe('rides', () => {
    it('opens a ride from the feed', async () => {
      await receiveRides();
      await openFriends();

      await pressButton(/Ride 1/);

      expect(await screen.findByText('Corners · 1')).toBeOnTheScreen();
    });

    it('appends the next page at the end of the feed', async () => {
      await receiveRides(FEED_PAGE_SIZE + 1);
      await openFriends();
      await screen.findByText('Ride 31');
      expect(getFeedList().props.data).toHaveLength(FEED_PAGE_SIZE);

      await reachFeedEnd();

      await waitFor(() => expect(getFeedList().props.data.at(-1).summary.name).toBe('Ride 1'));
      expect(getFeedList().props.data).toHaveLength(FEED_PAGE_SIZE + 1);
    });

    it('keeps the feed when the next page fails, and appends it on Retry', async () => {
      await receiveRides(FEED_PAGE_SIZE + 1);
      await openFriends();
      await screen.findByText('Ride 31');
      services.apiClient.setFailure('timeout');
      await reachFeedEnd();
      await screen.findByText('The server took too long');

      services.apiClient.setFailure(null);
      await pressButton('Retry');

      await waitFor(() => expect(getFeedList().props.data).toHaveLength(FEED_PAGE_SIZE + 1));
    });

    it('loads a ride that no live update announced on pull to refresh', async () => {
      const friend = await receiveRides();
      await openFriends();
      await screen.findByText('Ride 1');
      services.apiClient.server.listeners.clear();
      await shareTestRide(friend.apiClient, account, { name: 'Ride 2' });

      await pullToRefresh();

      expect(await screen.findByText('Ride 2')).toBeOnTheScreen();
    });

    it('withdraws an own share whose ride is not on the phone', async () => {
      const friend = await createFriend(services, 'rider_two');
      await shareTestRide(services.apiClient, friend.account);
      await openFriends();
      await selectSection('Shared by you');
      await screen.findByText('With rider_two');

      await pressButton('Withdraw Valley run');
      await act(async () => fireEvent.press(screen.getByLabelText('Withdraw')));

      expect(await screen.findByText('You are not sharing any rides')).toBeOnTheScreen();
      expect((await friend.apiClient.listFriendRides()).items).toEqual([]);
    });
  });

  describe('failures', () => {
    it('keeps the loaded feed under "Needs a connection"', async () => {
      await receiveRides();
      await openFriends();
      await screen.findByText('Ride 1');

      await act(async () => services.connectivity.setOnline(false));

      expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
      expect(screen.getByText('Ride 1')).toBeOnTheScreen();
    });

    it('does not queue an answer given offline', async () => {
      await receiveRides();
      await receiveRequest('rider_three');
      await openFriends();
      await screen.findByText('rider_three');
      await act(async () => services.connectivity.setOnline(false));

      await pressButton('Accept rider_three');
      await act(async () => services.connectivity.setOnline(true));

      expect(services.apiClient.sentOperations).not.toContain('answerFriendship');
      expect(screen.getByText('Wants to be friends')).toBeOnTheScreen();
    });

    it('loads the feed on Retry after a timeout', async () => {
      await receiveRides();
      services.apiClient.setFailure('timeout');
      await openFriends();
      await screen.findByText('The server took too long');

      services.apiClient.setFailure(null);
      await pressButton('Retry');

      expect(await screen.findByText('Ride 1')).toBeOnTheScreen();
    });

    it("shows the server's message when it refuses a request", async () => {
      const other = await createOtherRider(services, 'rider_two');
      const { id } = await services.apiClient.createFriendship(other.account.id);
      await other.apiClient.answerFriendship({ id, state: 'declined' });
      await openFriends();

      searchFor('rider_two');
      await pressButton('Add rider_two');

      expect(await screen.findByText('This rider declined your request.')).toBeOnTheScreen();
    });

    it('signs out on a 401 and keeps the rides on the phone', async () => {
      await storeRouteRide(services.rideStore);
      await receiveRides();
      await openFriends();
      await screen.findByText('Ride 1');
      services.apiClient.setFailure('unauthorized');

      await pullToRefresh();

      expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
      expect(screen.queryByText('Ride 1')).toBeNull();
      expect(await services.rideStore.listRides()).toHaveLength(1);
    });
  });
});
