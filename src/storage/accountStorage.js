const ACCOUNT_KEY = 'account/v1';

/**
 * The signed-in account, kept so that the app knows it without a request. The token is not here.
 * @returns {Promise<{id: string, handle: string}|null>}
 */
export async function readStoredAccount(keyValueStore) {
  return JSON.parse(await keyValueStore.getItem(ACCOUNT_KEY));
}

export function writeStoredAccount(keyValueStore, { id, handle }) {
  return keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify({ id, handle }));
}

export function clearStoredAccount(keyValueStore) {
  return keyValueStore.removeItem(ACCOUNT_KEY);
}
