import { ApiError } from '../src/api/ApiError';
import { createFakeApiServer } from './createFakeApiServer';

const FAILURE_DETAILS = {
  offline: {},
  timeout: {},
  refused: { status: 503, code: 'unavailable', message: 'The server is busy. Try again soon.' },
};

/**
 * An in-memory `ApiClient`. Clients that share a `server` are different phones.
 *
 * For tests it adds `sentOperations`, the names of the calls that reached the network, and
 * `setFailure(kind)`, which fails every call with 'offline', 'timeout', 'refused' or
 * 'unauthorized' (a 401) until it is set to null.
 */
export function createFakeApiClient({ tokenStore, connectivity, server = createFakeApiServer() }) {
  const sentOperations = [];
  let failureKind = null;

  async function simulateNetwork(operationName) {
    if (!(await connectivity.isOnline())) {
      throw new ApiError('offline');
    }
    sentOperations.push(operationName);
    if (failureKind in FAILURE_DETAILS) {
      throw new ApiError(failureKind, FAILURE_DETAILS[failureKind]);
    }
  }

  async function callPublic(operationName, body) {
    await simulateNetwork(operationName);
    return server.publicOperations[operationName](body);
  }

  async function callAuthenticated(operationName, argument) {
    const token = await tokenStore.read();
    if (token) {
      await simulateNetwork(operationName);
    }
    const user = server.usersByToken.get(token);
    if (!user || failureKind === 'unauthorized') {
      await tokenStore.clear();
      throw new ApiError('unauthorized');
    }
    return server.sessionOperations[operationName](user, argument);
  }

  async function startSession(operationName, body) {
    const { token, account } = await callPublic(operationName, body);
    await tokenStore.write(token);
    return account;
  }

  const sessionMethods = Object.keys(server.sessionOperations).map(operationName => [
    operationName,
    argument => callAuthenticated(operationName, argument),
  ]);

  return {
    ...Object.fromEntries(sessionMethods),
    signUp: body => startSession('signUp', body),
    signIn: body => startSession('signIn', body),
    requestPasswordReset: body => callPublic('requestPasswordReset', body),
    confirmPasswordReset: body => callPublic('confirmPasswordReset', body),
    async signOut() {
      const token = await tokenStore.read();
      await tokenStore.clear();
      if (token) {
        await simulateNetwork('signOut');
        server.revokeToken(token);
      }
    },
    async deleteAccount() {
      await callAuthenticated('deleteAccount');
      await tokenStore.clear();
    },
    streamEvents({ onEvent, onUnauthorized }) {
      const listener = { onEvent, onRevoked: () => tokenStore.clear().then(onUnauthorized) };
      server.listeners.add(listener);
      tokenStore.read().then(token => {
        if (token && server.listeners.has(listener)) {
          sentOperations.push('streamEvents');
          listener.token = token;
          onEvent('ready');
        }
      });
      return () => server.listeners.delete(listener);
    },

    server,
    sentOperations,
    setFailure(kind) {
      failureKind = kind;
    },
  };
}
