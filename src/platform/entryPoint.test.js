import { resetPhone } from '../../test/native/mockNativeModules';
import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState, NativeModules } from 'react-native';
import { createPhoneServices } from './createPhoneServices';

const { HeadlessJsTaskSupport, RideLockScreen, RNBackgroundActions, RNSensorsGyroscope } =
  NativeModules;

// Android has killed the process in mid-ride and restarts the service, with no activity.
beforeAll(async () => {
  resetPhone('android');
  const ride = { id: 'interrupted', name: 'Morning ride', startedAt: Date.now(), firmMount: false };
  await createPhoneServices().rideStore.createRide(ride);
  AppState.currentState = 'background';
  RideLockScreen.isServiceRunning.mockResolvedValue(true);

  require('../../index');
  AppRegistry.startHeadlessTask(1, 'RNBackgroundActionsRestart', {});
  await waitFor(() => expect(RideLockScreen.show).toHaveBeenCalled());
});

test('resumes the ride without rendering anything', () => {
  expect(RNSensorsGyroscope.isRunning).toBe(true);
  expect(NativeModules.RNCGeolocation.startObserving).toHaveBeenCalledTimes(1);
});

test('keeps the restarted service instead of starting one from the background', () => {
  expect(RNBackgroundActions.start).not.toHaveBeenCalled();
  expect(HeadlessJsTaskSupport.notifyTaskFinished).not.toHaveBeenCalled();
});

test('registers the component that the native projects start', () => {
  expect(AppRegistry.getAppKeys()).toContain('Tornante');
});

test("turns off NetInfo's reachability requests", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
