const { randomUUID } = require('node:crypto');
const { WebSocket } = require('ws');
const { createApiClient } = require('../../src/api/createApiClient');
const { API_URL } = require('./environment');

/** The app's own ApiClient on the test server, without a browser. */
function createNodeApiClient(services) {
  return createApiClient({
    config: { apiUrl: API_URL },
    createWebSocket: url => new WebSocket(url),
    ...services,
  });
}

/** Signs up a rider whose handle starts with `name`. */
async function createRider(name) {
  const rider = { token: null, password: randomUUID() };
  const setToken = async token => Object.assign(rider, { token });
  rider.apiClient = createNodeApiClient({
    tokenStore: { read: async () => rider.token, write: setToken, clear: () => setToken(null) },
    connectivity: { isOnline: async () => true },
  });
  const handle = `${name}_${randomUUID().slice(0, 6)}`;
  rider.account = await rider.apiClient.signUp({ handle, password: rider.password });
  return rider;
}

async function createFriendship(sender, recipient) {
  const { id } = await sender.apiClient.createFriendship(recipient.account.id);
  await recipient.apiClient.answerFriendship({ id, state: 'accepted' });
}

/** Stores the rider's session in a launched preview, which is signed in from its next launch. */
function storeSession(page, { token, account }) {
  return page.evaluate(
    async session => {
      const { keyValueStore, tokenStore } = window.preview.services;
      await tokenStore.write(session.token);
      await keyValueStore.setItem('account/v1', JSON.stringify(session.account));
    },
    { token, account },
  );
}

module.exports = { createFriendship, createNodeApiClient, createRider, storeSession };
