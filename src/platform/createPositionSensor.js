import Geolocation from '@react-native-community/geolocation';

const PERMISSION_DENIED_CODE = 1;

// The 'android' provider gives unfused GNSS fixes and needs no Google Play services.
const CONFIGURATION = { skipPermissionRequests: true, locationProvider: 'android' };
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: 1000,
  fastestInterval: 1000,
};

/** Speed and heading are negative when unknown, and Android's accuracy is then 0. */
function convertToFix({ timestamp, coords }) {
  return {
    timestampMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    speedMps: coords.speed >= 0 ? coords.speed : null,
    headingDeg: coords.heading >= 0 ? coords.heading : null,
    hAccM: coords.accuracy > 0 ? coords.accuracy : null,
  };
}

/**
 * GNSS fixes at about 1 Hz. All subscribers share one watch, because the library applies only
 * the first watch's options and can reuse watch ids. On iOS the watch keeps the process running.
 */
export function createPositionSensor() {
  const subscribers = new Set();
  let watchId = null;
  let isWatchDenied = false;

  function handlePosition(position) {
    isWatchDenied = false;
    // A negative accuracy marks the coordinates themselves as invalid on iOS.
    if (position.coords.accuracy < 0) {
      return;
    }
    const fix = convertToFix(position);
    subscribers.forEach(({ onFix }) => onFix(fix));
  }

  function handleError({ code }) {
    isWatchDenied = code === PERMISSION_DENIED_CODE;
    const reason = isWatchDenied ? 'permission_denied' : 'unavailable';
    subscribers.forEach(({ onError }) => onError({ reason }));
  }

  function stopWatch() {
    Geolocation.clearWatch(watchId);
    watchId = null;
    isWatchDenied = false;
  }

  return {
    subscribe({ onFix, onError }) {
      const subscriber = { onFix, onError };
      subscribers.add(subscriber);
      // On Android a denied watch stays silent after the permission is granted.
      if (isWatchDenied) {
        stopWatch();
      }
      if (watchId === null) {
        Geolocation.setRNConfiguration(CONFIGURATION);
        watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
      }
      return () => {
        if (subscribers.delete(subscriber) && subscribers.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
