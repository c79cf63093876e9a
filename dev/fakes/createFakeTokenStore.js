const TOKEN_KEY = 'fake-keychain/token';

/** Stands in for the keychain, on a store with AsyncStorage's interface. */
export function createFakeTokenStore(keyValueStore) {
  return {
    read: () => keyValueStore.getItem(TOKEN_KEY),
    write: token => keyValueStore.setItem(TOKEN_KEY, token),
    clear: () => keyValueStore.removeItem(TOKEN_KEY),
  };
}
