import { NativeModules } from 'react-native';
import { resetPhone } from '../../test/native/mockNativeModules';
import { createLockScreen } from './createLockScreen';

const { RideLockScreen } = NativeModules;
const CONTENT = { startedAt: 1700000000000, title: 'Recording', distanceText: '12.4 km' };

beforeEach(() => resetPhone('ios'));

test('passes the start time, title and distance in the order of the native method', async () => {
  await createLockScreen().show(CONTENT);

  expect(RideLockScreen.show).toHaveBeenCalledWith(1700000000000, 'Recording', '12.4 km');
});

test('resolves when the system refuses the display', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  RideLockScreen.show.mockRejectedValue(new Error('visibility'));

  await expect(createLockScreen().show(CONTENT)).resolves.toBeUndefined();
  expect(warn).toHaveBeenCalledTimes(1);
});

test('hides only after a pending update has finished', async () => {
  const calls = [];
  RideLockScreen.show.mockImplementation(() =>
    new Promise(setImmediate).then(() => calls.push('show')),
  );
  RideLockScreen.hide.mockImplementation(async () => calls.push('hide'));
  const lockScreen = createLockScreen();

  await Promise.all([lockScreen.show(CONTENT), lockScreen.hide()]);

  expect(calls).toEqual(['show', 'hide']);
});
