import { resetPhone } from '../../test/native/mockNativeModules';
import { Platform } from 'react-native';
import * as library from 'react-native-permissions';
import { createPermissions } from './createPermissions';

const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE, MOTION } = library.PERMISSIONS.IOS;
const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  library.PERMISSIONS.ANDROID;

/** `results` holds the library's answer for each permission; the others are 'denied'. */
function createPermissionsOn(platform, results, accuracy = 'full') {
  resetPhone(platform);
  jest.clearAllMocks();
  const getResult = permission => results[permission] ?? 'denied';
  const getAccuracy = async () => {
    if (getResult(LOCATION_WHEN_IN_USE) !== 'granted') {
      throw new Error("Location permission hasn't been requested first");
    }
    return accuracy;
  };
  library.check.mockImplementation(async permission => getResult(permission));
  library.request.mockImplementation(async permission => getResult(permission));
  library.requestMultiple.mockImplementation(async permissions =>
    Object.fromEntries(permissions.map(permission => [permission, getResult(permission)])),
  );
  library.checkLocationAccuracy.mockImplementation(getAccuracy);
  library.requestLocationAccuracy.mockImplementation(getAccuracy);
  library.checkNotifications.mockResolvedValue({ status: getResult('notifications') });
  return createPermissions();
}

describe('on iOS', () => {
  test.each([
    [{}, 'full', { location: 'denied', motion: 'denied', notifications: 'not_required' }],
    [{ [LOCATION_WHEN_IN_USE]: 'unavailable' }, 'full', { location: 'denied' }],
    [{ [LOCATION_WHEN_IN_USE]: 'granted' }, 'reduced', { location: 'approximate' }],
    [
      { [LOCATION_WHEN_IN_USE]: 'granted', [LOCATION_ALWAYS]: 'blocked' },
      'full',
      { location: 'precise', backgroundLocation: 'denied' },
    ],
    [{ [LOCATION_ALWAYS]: 'granted' }, 'full', { backgroundLocation: 'granted' }],
    [{ [MOTION]: 'blocked' }, 'full', { motion: 'denied' }],
    [{ [MOTION]: 'unavailable' }, 'full', { motion: 'granted' }],
  ])('reads %j with %s accuracy as %j', async (results, accuracy, expectedStatus) => {
    const permissions = createPermissionsOn('ios', results, accuracy);

    expect(await permissions.getStatus()).toMatchObject(expectedStatus);
  });

  test('requests "when in use", then precision, then "always"', async () => {
    const permissions = createPermissionsOn('ios', { [LOCATION_WHEN_IN_USE]: 'granted' });

    const status = await permissions.requestLocation();

    expect(library.request.mock.calls).toEqual([[LOCATION_WHEN_IN_USE], [LOCATION_ALWAYS]]);
    expect(library.requestLocationAccuracy).toHaveBeenCalledWith({ purposeKey: 'RecordRide' });
    expect(status.location).toBe('precise');
  });

  test('asks nothing more after location is refused', async () => {
    await createPermissionsOn('ios', { [LOCATION_WHEN_IN_USE]: 'blocked' }).requestLocation();

    expect(library.request.mock.calls).toEqual([[LOCATION_WHEN_IN_USE]]);
  });

  test('requests motion and never notifications', async () => {
    const permissions = createPermissionsOn('ios', {});

    await permissions.requestMotion();
    await permissions.requestNotifications();

    expect(library.request.mock.calls).toEqual([[MOTION]]);
    expect(library.requestNotifications).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  test.each([
    [
      {},
      {
        location: 'denied',
        backgroundLocation: 'denied',
        motion: 'granted',
        notifications: 'denied',
      },
    ],
    [{ [ACCESS_COARSE_LOCATION]: 'granted' }, { location: 'approximate' }],
    [{ [ACCESS_FINE_LOCATION]: 'granted' }, { location: 'precise' }],
    [{ [ACCESS_BACKGROUND_LOCATION]: 'unavailable' }, { backgroundLocation: 'granted' }],
    [{ notifications: 'granted' }, { notifications: 'granted' }],
  ])('reads %j as %j', async (results, expectedStatus) => {
    const permissions = createPermissionsOn('android', results);

    expect(await permissions.getStatus()).toMatchObject(expectedStatus);
  });

  test('needs no notification permission before Android 13', async () => {
    const permissions = createPermissionsOn('android', {});
    Platform.Version = 32;

    expect((await permissions.getStatus()).notifications).toBe('not_required');
  });

  test('requests background location separately, after precise location', async () => {
    await createPermissionsOn('android', { [ACCESS_FINE_LOCATION]: 'granted' }).requestLocation();

    expect(library.requestMultiple.mock.calls).toEqual([
      [[ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
    ]);
    expect(library.request.mock.calls).toEqual([[ACCESS_BACKGROUND_LOCATION]]);
  });

  test('does not request background location for an approximate position', async () => {
    await createPermissionsOn('android', { [ACCESS_COARSE_LOCATION]: 'granted' }).requestLocation();

    expect(library.request).not.toHaveBeenCalled();
  });

  test('requests notifications and no motion permission', async () => {
    const permissions = createPermissionsOn('android', {});

    await permissions.requestMotion();
    await permissions.requestNotifications();

    expect(library.request).not.toHaveBeenCalled();
    expect(library.requestNotifications).toHaveBeenCalledTimes(1);
  });
});
