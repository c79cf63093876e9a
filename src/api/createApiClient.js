import { ApiError } from './ApiError';
import { createRequestSender } from './createRequestSender';
import { subscribeToEvents } from './subscribeToEvents';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{cursor?: string, limit?: number}} PageQuery */

/**
 * The server's operations, named as in server/openapi.yaml. Each rejects with an `ApiError`. The
 * session token stays inside this module, and a call that needs one sends nothing without it.
 */
export function createApiClient({
  config,
  tokenStore,
  connectivity,
  fetch = globalThis.fetch,
  createWebSocket = url => new WebSocket(url),
}) {
  const sendRequest = createRequestSender({ baseUrl: config.apiUrl, connectivity, fetch });

  /** Resolves to false when a newer session has replaced `token`, and then leaves that one. */
  async function discardToken(token) {
    const storedToken = await tokenStore.read();
    // With no token stored, clearing could remove one that a sign-in is writing at this moment.
    if (storedToken === token) {
      await tokenStore.clear();
    }
    return storedToken === token || storedToken === null;
  }

  async function sendAuthenticated(method, path, options) {
    const token = await tokenStore.read();
    if (!token) {
      throw new ApiError('unauthorized');
    }
    try {
      return await sendRequest(method, path, { ...options, headers: createHeaders(token) });
    } catch (error) {
      const isSignedOut = error.status === 401 && (await discardToken(token));
      throw isSignedOut ? new ApiError('unauthorized', error) : error;
    }
  }

  async function startSession(path, body) {
    const { token, account } = await sendRequest('POST', path, { body });
    await tokenStore.write(token);
    return account;
  }

  return {
    /** @type {(body: Schemas['SignUpRequest']) => Promise<Schemas['Account']>} */
    signUp: body => startSession('/auth/signup', body),
    /** @type {(body: Schemas['SignInRequest']) => Promise<Schemas['Account']>} */
    signIn: body => startSession('/auth/signin', body),
    /** Clears the token first, so the phone is signed out even when the call rejects. */
    async signOut() {
      const token = await tokenStore.read();
      await tokenStore.clear();
      if (token) {
        await sendRequest('POST', '/auth/signout', { headers: createHeaders(token) });
      }
    },
    /** @type {(body: Schemas['PasswordResetRequest']) => Promise<void>} */
    requestPasswordReset: body => sendRequest('POST', '/auth/password-reset', { body }),
    /** @type {(body: Schemas['PasswordResetConfirmation']) => Promise<void>} */
    confirmPasswordReset: body =>
      sendRequest('POST', '/auth/password-reset/confirmation', { body }),

    /** @type {() => Promise<Schemas['Account']>} */
    getAccount: () => sendAuthenticated('GET', '/account'),
    async deleteAccount() {
      await sendAuthenticated('DELETE', '/account');
      await tokenStore.clear();
    },
    /** @type {(body: Schemas['SetEmailRequest']) => Promise<Schemas['Account']>} */
    setEmail: body => sendAuthenticated('PUT', '/account/email', { body }),
    /** @type {(body: Schemas['EmailConfirmation']) => Promise<Schemas['Account']>} */
    confirmEmail: body => sendAuthenticated('POST', '/account/email/confirmation', { body }),

    /** @type {(handle: string) => Promise<Schemas['UserList']>} */
    searchUsers: handle => sendAuthenticated('GET', '/users', { params: { query: { handle } } }),
    /** @type {(query?: PageQuery & {relation?: string}) => Promise<Schemas['FriendshipPage']>} */
    listFriendships: query => sendAuthenticated('GET', '/friendships', { params: { query } }),
    /** @type {(toUserId: string) => Promise<Schemas['Friendship']>} */
    createFriendship: toUserId => sendAuthenticated('POST', '/friendships', { body: { toUserId } }),
    /** @type {(answer: {id: string} & Schemas['FriendshipAnswer']) => Promise<Schemas['Friendship']>} */
    answerFriendship: ({ id, state }) =>
      sendAuthenticated('PATCH', '/friendships/{id}', { ...createIdParams(id), body: { state } }),
    deleteFriendship: id => sendAuthenticated('DELETE', '/friendships/{id}', createIdParams(id)),

    /** @type {(query?: PageQuery) => Promise<Schemas['FriendRidePage']>} */
    listFriendRides: query => sendAuthenticated('GET', '/friends/rides', { params: { query } }),
    /** @type {(query?: PageQuery) => Promise<Schemas['OwnSharedRidePage']>} */
    listOwnSharedRides: query => sendAuthenticated('GET', '/shared-rides', { params: { query } }),
    /** @type {(body: Schemas['SharedRideUpload']) => Promise<Schemas['OwnSharedRide']>} */
    createSharedRide: body => sendAuthenticated('POST', '/shared-rides', { body }),
    /** @type {(id: string) => Promise<Schemas['SharedRide']>} */
    getSharedRide: id => sendAuthenticated('GET', '/shared-rides/{id}', createIdParams(id)),
    deleteSharedRide: id => sendAuthenticated('DELETE', '/shared-rides/{id}', createIdParams(id)),

    /**
     * @param {{onEvent: (type: Schemas['EventMessage']['type']) => void, onUnauthorized: () => void}} listener
     * @returns {() => void} Unsubscribes.
     */
    streamEvents: ({ onEvent, onUnauthorized }) =>
      subscribeToEvents({
        url: `${config.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`,
        tokenStore,
        createWebSocket,
        onEvent,
        onSessionRevoked: async token => {
          if (await discardToken(token)) {
            onUnauthorized();
          }
        },
      }),
  };
}

function createHeaders(token) {
  return { Authorization: `Bearer ${token}` };
}

function createIdParams(id) {
  return { params: { path: { id } } };
}
