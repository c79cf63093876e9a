import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createTaskQueue } from '../storage/createTaskQueue';

const KEYCHAIN_OPTIONS = { service: 'app.tornante.session' };
const KEYCHAIN_ACCOUNT = 'session';
// iOS keeps keychain items after an uninstall and removes this key, which tells the two apart.
const OWNERSHIP_KEY = 'tokenWrittenByThisInstallation';

/** The session token, in the keychain of this phone only. */
export function createTokenStore({ keyValueStore }) {
  // A read during a write would find no ownership key yet, and delete the new token.
  const enqueue = createTaskQueue();

  async function readOwnToken() {
    if ((await keyValueStore.getItem(OWNERSHIP_KEY)) === null) {
      await resetGenericPassword(KEYCHAIN_OPTIONS);
      return null;
    }
    const credentials = await getGenericPassword(KEYCHAIN_OPTIONS);
    return credentials ? credentials.password : null;
  }

  async function writeToken(token) {
    await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
      ...KEYCHAIN_OPTIONS,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await keyValueStore.setItem(OWNERSHIP_KEY, 'true');
  }

  async function clearToken() {
    await keyValueStore.removeItem(OWNERSHIP_KEY);
    await resetGenericPassword(KEYCHAIN_OPTIONS);
  }

  return {
    /** An unreadable token, as after a transfer to another Android phone, means signed out. */
    read: () =>
      enqueue(readOwnToken).catch(error => {
        console.warn('Could not read the session token', error);
        return null;
      }),
    write: token => enqueue(() => writeToken(token)),
    clear: () => enqueue(clearToken),
  };
}
