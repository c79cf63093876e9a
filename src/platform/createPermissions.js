import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'RecordRide';
const FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

const isGranted = async permission => (await check(permission)) === RESULTS.GRANTED;

/** For a permission that some phones lack, and then do not need. */
async function checkIfAvailable(permission) {
  const result = await check(permission);
  return result === RESULTS.GRANTED || result === RESULTS.UNAVAILABLE ? 'granted' : 'denied';
}

const iosPermissions = {
  async checkLocation() {
    if (!(await isGranted(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE))) {
      return 'denied';
    }
    return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
  },
  checkBackgroundLocation: async () =>
    (await isGranted(PERMISSIONS.IOS.LOCATION_ALWAYS)) ? 'granted' : 'denied',
  checkMotion: () => checkIfAvailable(PERMISSIONS.IOS.MOTION),
  checkNotifications: async () => 'not_required',

  // Asked for first, "always" would be granted provisionally and confirmed only days later.
  async requestLocation() {
    if ((await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) === RESULTS.GRANTED) {
      await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY });
      await request(PERMISSIONS.IOS.LOCATION_ALWAYS);
    }
  },
  requestMotion: () => request(PERMISSIONS.IOS.MOTION),
  requestNotifications: async () => {},
};

const androidPermissions = {
  async checkLocation() {
    if (await isGranted(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) {
      return 'precise';
    }
    return (await isGranted(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION)) ? 'approximate' : 'denied';
  },
  checkBackgroundLocation: () => checkIfAvailable(PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION),
  // The accelerometer and the gyroscope need no permission.
  checkMotion: async () => 'granted',
  async checkNotifications() {
    if (Platform.Version < FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION) {
      return 'not_required';
    }
    return (await checkNotifications()).status === RESULTS.GRANTED ? 'granted' : 'denied';
  },

  // Android 11 and later ignore a request that combines foreground and background location.
  async requestLocation() {
    const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
      PERMISSIONS.ANDROID;
    const results = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
    if (results[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
      await request(ACCESS_BACKGROUND_LOCATION);
    }
  },
  requestMotion: async () => {},
  requestNotifications: () => requestNotifications(),
};

/** 'denied' includes a permission that was never requested. Each request resolves to the status. */
export function createPermissions() {
  const platform = Platform.OS === 'ios' ? iosPermissions : androidPermissions;

  async function getStatus() {
    return {
      location: await platform.checkLocation(),
      backgroundLocation: await platform.checkBackgroundLocation(),
      motion: await platform.checkMotion(),
      notifications: await platform.checkNotifications(),
    };
  }

  return {
    getStatus,
    requestLocation: () => platform.requestLocation().then(getStatus),
    requestMotion: () => platform.requestMotion().then(getStatus),
    requestNotifications: () => platform.requestNotifications().then(getStatus),
    openSettings: () => openSettings('application'),
  };
}
