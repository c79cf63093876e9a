import { v4 as createUuid } from 'uuid';
import { buildSharedRide } from '../src/sharing/buildSharedRide';
import { trimRide } from '../src/sharing/trimRide';
import { buildRouteRide } from './buildRouteRide';

const PASSWORD = 'correct horse';

const createHandle = () => `r_${createUuid().slice(0, 13)}`;

function buildUpload(recipient) {
  const { series } = buildRouteRide({ lat: 46, lon: 10 }, [
    [0, 0],
    [300, 0],
  ]);
  const ride = { name: 'Pass <b>&', startedAt: 1780000000000, firmMount: true, accuracyScore: 90 };
  const sharedRide = buildSharedRide(ride, series, trimRide({ series, corners: [], circles: [] }));
  return { id: createUuid(), recipientIds: [recipient.account.id], ...sharedRide };
}

/** Subscribes, and resolves once the stream is ready. `waitFor` resolves on the next such event. */
async function openEventStream(client) {
  const resolvers = new Map();
  const waitFor = type => new Promise(resolve => resolvers.set(type, resolve));
  const onEvent = type => resolvers.get(type)?.(type);
  const ready = waitFor('ready');
  const close = client.streamEvents({ onEvent, onUnauthorized: () => onEvent('unauthorized') });
  await ready;
  return { waitFor, close };
}

/**
 * Declares the tests that every `ApiClient` must pass, with the caller's `test` and `expect`.
 * @param {object} options
 * @param {(services: {tokenStore, connectivity}) => object} options.createClient All of its clients
 *   must talk to one server.
 */
export function defineApiContractTests({ test, expect, createClient }) {
  function createPhone(token = null) {
    const phone = { token, isOnline: true };
    const setToken = async value => {
      phone.token = value;
    };
    phone.client = createClient({
      tokenStore: { read: async () => phone.token, write: setToken, clear: () => setToken(null) },
      connectivity: { isOnline: async () => phone.isOnline },
    });
    return phone;
  }

  async function createRider() {
    const phone = createPhone();
    phone.account = await phone.client.signUp({ handle: createHandle(), password: PASSWORD });
    return phone;
  }

  async function createRequest() {
    const [sender, recipient] = await Promise.all([createRider(), createRider()]);
    const friendship = await sender.client.createFriendship(recipient.account.id);
    return { sender, recipient, friendship };
  }

  async function createFriends() {
    const { sender, recipient, friendship } = await createRequest();
    await recipient.client.answerFriendship({ id: friendship.id, state: 'accepted' });
    return { owner: sender, friend: recipient, friendship };
  }

  async function createShare() {
    const friends = await createFriends();
    const upload = buildUpload(friends.friend);
    await friends.owner.client.createSharedRide(upload);
    return { ...friends, upload };
  }

  const expectRefusal = (promise, fields) =>
    expect(promise).rejects.toMatchObject({ kind: 'refused', ...fields });
  const expectUnauthorized = promise =>
    expect(promise).rejects.toMatchObject({ kind: 'unauthorized' });
  const listRelations = async ({ client }) =>
    (await client.listFriendships()).items.map(({ relation }) => relation);

  test('signs in to the same account on a second phone', async () => {
    const { account } = await createRider();
    const { client } = createPhone();

    await client.signIn({ handle: account.handle, password: PASSWORD });

    expect(await client.getAccount()).toEqual(account);
  });

  test('refuses a handle that is taken in another case', async () => {
    const handle = (await createRider()).account.handle.toUpperCase();

    const signUp = createPhone().client.signUp({ handle, password: PASSWORD });

    await expectRefusal(signUp, { code: 'handle_taken', field: 'handle' });
  });

  test('reports a wrong password as a refusal, not as an ended session', async () => {
    const { handle } = (await createRider()).account;

    const signIn = createPhone().client.signIn({ handle, password: 'wrong password' });

    await expectRefusal(signIn, { code: 'invalid_credentials' });
  });

  test('clears a token that the server answers with 401', async () => {
    const rider = await createRider();
    const phone = createPhone(rider.token);
    await rider.client.signOut();

    await expectUnauthorized(phone.client.getAccount());
    expect(phone.token).toBeNull();
  });

  test('clears the token on a sign-out without a connection', async () => {
    const rider = await createRider();
    rider.isOnline = false;

    await expect(rider.client.signOut()).rejects.toMatchObject({ kind: 'offline' });
    expect(rider.token).toBeNull();
  });

  test('deletes an account with its shares', async () => {
    const { owner, friend } = await createShare();

    await owner.client.deleteAccount();

    expect(owner.token).toBeNull();
    expect((await friend.client.listFriendRides()).items).toEqual([]);
  });

  test('finds a rider by the start of the handle', async () => {
    const [{ client }, { account }] = await Promise.all([createRider(), createRider()]);

    const { items } = await client.searchUsers(`@${account.handle.slice(0, -1).toUpperCase()}`);

    expect(items).toEqual([{ id: account.id, handle: account.handle }]);
  });

  test('lists a request as outgoing and incoming', async () => {
    const { sender, recipient } = await createRequest();

    expect(await listRelations(sender)).toEqual(['outgoing']);
    expect(await listRelations(recipient)).toEqual(['incoming']);
  });

  test('makes crossing requests one friendship', async () => {
    const { sender, recipient } = await createRequest();

    await recipient.client.createFriendship(sender.account.id);

    expect(await listRelations(sender)).toEqual(['friend']);
  });

  test('refuses a new request from a declined sender', async () => {
    const { sender, recipient, friendship } = await createRequest();
    await recipient.client.answerFriendship({ id: friendship.id, state: 'declined' });

    const request = sender.client.createFriendship(recipient.account.id);

    await expectRefusal(request, { code: 'request_declined' });
  });

  test('gives a recipient the uploaded ride and not the list of recipients', async () => {
    const { friend, upload } = await createShare();

    const sharedRide = await friend.client.getSharedRide(upload.id);

    expect(sharedRide).toMatchObject({ summary: upload.summary, track: upload.track });
    expect(sharedRide.recipients).toBeUndefined();
  });

  test('refuses to share with a rider who has not accepted', async () => {
    const { sender, recipient } = await createRequest();

    const share = sender.client.createSharedRide(buildUpload(recipient));

    await expectRefusal(share, { code: 'recipient_not_friend' });
  });

  test('creates no duplicate when an upload is retried', async () => {
    const { owner, friend, upload } = await createShare();

    await owner.client.createSharedRide(upload);

    expect((await owner.client.listOwnSharedRides()).items).toMatchObject([
      { id: upload.id, recipients: [{ handle: friend.account.handle }] },
    ]);
  });

  test('queues nothing while offline', async () => {
    const { owner, friend } = await createFriends();
    owner.isOnline = false;

    const share = owner.client.createSharedRide(buildUpload(friend));

    await expect(share).rejects.toMatchObject({ kind: 'offline' });
    owner.isOnline = true;
    expect((await owner.client.listOwnSharedRides()).items).toEqual([]);
  });

  test('pages the feed, newest first', async () => {
    const { owner, friend, upload } = await createShare();
    const newerShare = await owner.client.createSharedRide(buildUpload(friend));

    const first = await friend.client.listFriendRides({ limit: 1 });
    const second = await friend.client.listFriendRides({ limit: 1, cursor: first.nextCursor });

    expect(first.items).toMatchObject([{ id: newerShare.id }]);
    expect(second).toMatchObject({ items: [{ id: upload.id }], nextCursor: null });
  });

  test('ends access when a share is withdrawn', async () => {
    const { owner, friend, upload } = await createShare();

    await owner.client.deleteSharedRide(upload.id);

    await expectRefusal(friend.client.getSharedRide(upload.id), { status: 404 });
  });

  test('ends access when a friend is removed', async () => {
    const { owner, friend, friendship, upload } = await createShare();

    await owner.client.deleteFriendship(friendship.id);

    await expectRefusal(friend.client.getSharedRide(upload.id), { status: 404 });
  });

  test('streams an event to the recipient of a share', async () => {
    const { owner, friend } = await createFriends();
    const stream = await openEventStream(friend.client);
    const event = stream.waitFor('shared_rides_changed');

    await owner.client.createSharedRide(buildUpload(friend));

    expect(await event).toBe('shared_rides_changed');
    stream.close();
  });

  test('clears the token when the stream reports a revoked session', async () => {
    const rider = await createRider();
    const stream = await openEventStream(rider.client);
    const event = stream.waitFor('unauthorized');

    await createPhone(rider.token).client.signOut();

    await event;
    expect(rider.token).toBeNull();
    stream.close();
  });
}
