import { v4 as createUuid } from 'uuid';
import { ApiError } from '../src/api/ApiError';

/** The code that the fake accepts for address confirmation and password reset. */
export const FAKE_MAIL_CODE = 'ABCDE12345';

const DEFAULT_PAGE_SIZE = 30;
const REFUSALS = {
  already_friends: [409, 'You are already friends.'],
  already_requested: [409, 'You have already sent this rider a request.'],
  handle_taken: [409, 'That handle is taken.'],
  invalid_code: [400, 'That code is wrong or has expired.'],
  invalid_credentials: [401, 'The handle or the password is wrong.'],
  invalid_request: [400, 'That value is not valid.'],
  not_found: [404, 'That is no longer available.'],
  not_recipient: [403, 'Only the other rider can answer this request.'],
  recipient_not_friend: [403, 'You can share a ride only with friends.'],
  request_declined: [409, 'This rider declined your request.'],
  self_request: [400, 'You cannot add yourself.'],
  share_id_conflict: [409, 'That share already exists.'],
  wrong_password: [403, 'The password is wrong.'],
};

function assertAllowed(isAllowed, code, field) {
  if (!isAllowed) {
    const [status, message] = REFUSALS[code];
    throw new ApiError('refused', { status, code, field, message });
  }
}

function getPage(items, { cursor = '0', limit = DEFAULT_PAGE_SIZE } = {}) {
  const endIndex = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

const toAccount = ({ password, ...account }) => account;
const toUser = ({ id, handle }) => ({ id, handle });

/** Accounts, friendships and shared rides in memory, for any number of `createFakeApiClient`s. */
export function createFakeApiServer() {
  const usersByToken = new Map();
  const listeners = new Set();
  let users = [];
  let friendships = [];
  let shares = [];

  const findUser = handle => users.find(u => u.handle.toLowerCase() === handle.toLowerCase());
  const isParty = (friendship, user) => friendship.from === user || friendship.to === user;
  const findFriendship = (a, b) => friendships.find(f => isParty(f, a) && isParty(f, b));

  function publish(type, recipients) {
    [...listeners]
      .filter(({ token }) => recipients.includes(usersByToken.get(token)))
      .forEach(listener => listener.onEvent(type));
  }

  function createSession(user) {
    const token = createUuid();
    usersByToken.set(token, user);
    return { token, account: toAccount(user) };
  }

  function revokeToken(token) {
    usersByToken.delete(token);
    [...listeners].filter(listener => listener.token === token).forEach(l => l.onRevoked());
  }

  function revokeSessions(user) {
    usersByToken.forEach((owner, token) => owner === user && revokeToken(token));
  }

  function toFriendship({ id, from, to, state, createdAt }, viewer) {
    const pendingRelation = from === viewer ? 'outgoing' : 'incoming';
    const relation = { accepted: 'friend', declined: 'declined', pending: pendingRelation }[state];
    const user = toUser(from === viewer ? to : from);
    return { id, fromUserId: from.id, toUserId: to.id, state, relation, user, createdAt };
  }

  function toShareItem({ upload, owner, recipients, createdAt }, viewer) {
    const summary = { ...upload.summary, cornerCount: upload.corners.length };
    const item = { id: upload.id, owner: toUser(owner), summary, createdAt };
    return viewer === owner ? { ...item, recipients: recipients.map(toUser) } : item;
  }

  function setFriendshipState(friendship, state) {
    friendship.state = state;
    publish('friendships_changed', [friendship.from, friendship.to]);
  }

  function removeFriendship(friendship) {
    friendships = friendships.filter(other => other !== friendship);
    for (const share of shares.filter(({ owner }) => isParty(friendship, owner))) {
      share.recipients = share.recipients.filter(user => !isParty(friendship, user));
    }
    publish('friendships_changed', [friendship.from, friendship.to]);
    publish('shared_rides_changed', [friendship.from, friendship.to]);
  }

  const publicOperations = {
    signUp({ handle, password, email = null }) {
      assertAllowed(/^[A-Za-z0-9_.-]{3,20}$/.test(handle), 'invalid_request', 'handle');
      assertAllowed(password.length >= 8, 'invalid_request', 'password');
      assertAllowed(!findUser(handle), 'handle_taken', 'handle');
      const identity = { id: createUuid(), handle, password, createdAt: Date.now() };
      users.push({ ...identity, email, isEmailConfirmed: false });
      return createSession(findUser(handle));
    },
    signIn({ handle, password }) {
      assertAllowed(findUser(handle)?.password === password, 'invalid_credentials');
      return createSession(findUser(handle));
    },
    requestPasswordReset: () => undefined,
    confirmPasswordReset({ handle, code, password }) {
      const user = findUser(handle);
      assertAllowed(user?.isEmailConfirmed && code === FAKE_MAIL_CODE, 'invalid_code', 'code');
      user.password = password;
      revokeSessions(user);
    },
  };

  /** Each takes the calling user, then the argument of the `ApiClient` method. */
  const sessionOperations = {
    getAccount: toAccount,
    deleteAccount(user) {
      friendships.filter(friendship => isParty(friendship, user)).forEach(removeFriendship);
      shares = shares.filter(({ owner }) => owner !== user);
      users = users.filter(other => other !== user);
      revokeSessions(user);
    },
    setEmail(user, { email, password }) {
      assertAllowed(password === user.password, 'wrong_password', 'password');
      return toAccount(Object.assign(user, { email, isEmailConfirmed: false }));
    },
    confirmEmail(user, { code }) {
      assertAllowed(user.email && code === FAKE_MAIL_CODE, 'invalid_code', 'code');
      return toAccount(Object.assign(user, { isEmailConfirmed: true }));
    },
    searchUsers(user, text) {
      const prefix = text.trim().replace(/^@/, '').toLowerCase();
      const matches = users.filter(u => u !== user && u.handle.toLowerCase().startsWith(prefix));
      return { items: matches.map(toUser).sort((a, b) => a.handle.localeCompare(b.handle)) };
    },
    listFriendships(user, query) {
      const items = friendships
        .filter(friendship => isParty(friendship, user) && friendship.state !== 'declined')
        .map(friendship => toFriendship(friendship, user))
        .filter(({ relation }) => relation === (query?.relation ?? relation));
      return getPage(items, query);
    },
    createFriendship(from, toUserId) {
      const to = users.find(({ id }) => id === toUserId);
      assertAllowed(to !== from, 'self_request');
      assertAllowed(to, 'not_found');
      const existing = findFriendship(from, to);
      assertAllowed(existing?.state !== 'accepted', 'already_friends');
      const repeatCode = existing?.state === 'declined' ? 'request_declined' : 'already_requested';
      assertAllowed(existing?.from !== from, repeatCode);
      const friendship = { id: createUuid(), from, to, createdAt: Date.now() };
      friendships = [friendship, ...friendships.filter(other => other !== existing)];
      setFriendshipState(friendship, existing?.state === 'pending' ? 'accepted' : 'pending');
      return toFriendship(friendship, from);
    },
    answerFriendship(user, { id, state }) {
      const friendship = friendships.find(f => f.id === id && isParty(f, user));
      assertAllowed(friendship, 'not_found');
      assertAllowed(friendship.to === user, 'not_recipient');
      setFriendshipState(friendship, state);
      return toFriendship(friendship, user);
    },
    deleteFriendship(user, id) {
      const friendship = friendships.find(f => f.id === id && isParty(f, user));
      assertAllowed(friendship, 'not_found');
      removeFriendship(friendship);
    },
    listFriendRides(user, query) {
      const visibleShares = shares.filter(({ recipients }) => recipients.includes(user));
      return getPage(
        visibleShares.map(share => toShareItem(share, user)),
        query,
      );
    },
    listOwnSharedRides(user, query) {
      const ownShares = shares.filter(({ owner }) => owner === user);
      return getPage(
        ownShares.map(share => toShareItem(share, user)),
        query,
      );
    },
    createSharedRide(owner, upload) {
      const existing = shares.find(share => share.upload.id === upload.id);
      if (existing) {
        const isRetry = JSON.stringify(existing.upload) === JSON.stringify(upload);
        assertAllowed(isRetry, 'share_id_conflict');
        return toShareItem(existing, owner);
      }
      const recipients = upload.recipientIds.map(id => users.find(user => user.id === id));
      const isFriend = user => user !== owner && findFriendship(owner, user)?.state === 'accepted';
      assertAllowed(recipients.every(isFriend), 'recipient_not_friend');
      shares.unshift({ upload, owner, recipients, createdAt: Date.now() });
      publish('shared_rides_changed', [owner, ...recipients]);
      return toShareItem(shares[0], owner);
    },
    getSharedRide(user, id) {
      const share = shares.find(({ upload }) => upload.id === id);
      assertAllowed(share?.owner === user || share?.recipients.includes(user), 'not_found');
      const { track, corners } = share.upload;
      return { ...toShareItem(share, user), track, corners };
    },
    deleteSharedRide(user, id) {
      const share = shares.find(({ upload, owner }) => upload.id === id && owner === user);
      assertAllowed(share, 'not_found');
      shares = shares.filter(other => other !== share);
      publish('shared_rides_changed', [user, ...share.recipients]);
    },
  };

  return { publicOperations, sessionOperations, usersByToken, listeners, revokeToken };
}
