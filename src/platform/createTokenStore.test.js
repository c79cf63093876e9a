import { NativeModules } from 'react-native';
import { createFakeKeyValueStore } from '../../test/createFakeKeyValueStore';
import { resetPhone } from '../../test/native/mockNativeModules';
import { createTokenStore } from './createTokenStore';

const { RNKeychainManager: keychain } = NativeModules;

let keyValueStore;
let tokenStore;

beforeEach(() => {
  resetPhone('ios');
  keyValueStore = createFakeKeyValueStore();
  tokenStore = createTokenStore({ keyValueStore });
});

const readKeychainItem = () =>
  keychain.getGenericPasswordForOptions({ service: 'app.tornante.session' });

test('keeps the token across a relaunch', async () => {
  await tokenStore.write('token');

  expect(await createTokenStore({ keyValueStore }).read()).toBe('token');
});

test('keeps the token out of backups and readable on a locked phone', async () => {
  await tokenStore.write('token');

  expect(keychain.setGenericPasswordForOptions.mock.calls[0][0].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('deletes the token of an earlier installation', async () => {
  await tokenStore.write('token');

  const reinstalledStore = createTokenStore({ keyValueStore: createFakeKeyValueStore() });

  expect(await reinstalledStore.read()).toBeNull();
  expect(await readKeychainItem()).toBe(false);
});

test('keeps a token that is read while it is written', async () => {
  const [, token] = await Promise.all([tokenStore.write('token'), tokenStore.read()]);

  expect(token).toBe('token');
});

test('deletes the token from the keychain on clear', async () => {
  await tokenStore.write('token');

  await tokenStore.clear();

  expect(await readKeychainItem()).toBe(false);
});

test('treats an unreadable token as signed out', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await tokenStore.write('token');
  keychain.getGenericPasswordForOptions.mockRejectedValue(new Error('Decryption failed'));

  expect(await tokenStore.read()).toBeNull();
});
