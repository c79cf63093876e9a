import { Platform } from 'react-native';
import {
  accelerometer,
  gyroscope,
  SensorTypes,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import { takeWhile } from 'rxjs';

const SAMPLE_INTERVAL_MS = 10;
const AVAILABILITY_TIMEOUT_MS = 1000;
// iOS reports acceleration in g, with z = -1 face up at rest. Android reports +9.81 m/s².
const IOS_ACCELERATION_SCALE = -9.80665;

// The library reads the interval once, at subscription. Its default of 0 throws on Android 12.
function setSampleIntervals() {
  setUpdateIntervalForType(SensorTypes.accelerometer, SAMPLE_INTERVAL_MS);
  setUpdateIntervalForType(SensorTypes.gyroscope, SAMPLE_INTERVAL_MS);
}

/**
 * Unsubscribing while the library still checks availability leaves the hardware running, so the
 * returned function ends the subscription at the next sample instead.
 */
function observeSensor(sensor, { onSample, onError }) {
  let isSubscribed = true;
  sensor.pipe(takeWhile(() => isSubscribed)).subscribe({
    next: onSample,
    error: message => isSubscribed && onError(new Error(message)),
  });
  return () => {
    isSubscribed = false;
  };
}

/** The library reports missing hardware only as a prompt error, so silence means present. */
function checkSensor(sensor) {
  return new Promise(resolve => {
    const timer = setTimeout(() => finishCheck(true), AVAILABILITY_TIMEOUT_MS);
    const unsubscribe = observeSensor(sensor, {
      onSample: () => finishCheck(true),
      onError: () => finishCheck(false),
    });

    function finishCheck(isAvailable) {
      clearTimeout(timer);
      unsubscribe();
      resolve(isAvailable);
    }
  });
}

/**
 * The accelerometer (m/s², +9.81 along the up axis at rest) and the gyroscope (rad/s), in the
 * device frame at about 100 Hz. Timestamps are measurement times in epoch ms.
 */
export function createMotionSensor() {
  const scale = Platform.OS === 'ios' ? IOS_ACCELERATION_SCALE : 1;

  return {
    async checkAvailability() {
      setSampleIntervals();
      const [hasAccelerometer, hasGyroscope] = await Promise.all(
        [accelerometer, gyroscope].map(checkSensor),
      );
      return { hasAccelerometer, hasGyroscope };
    },

    subscribe({ onAcceleration, onRotationRate, onError }) {
      setSampleIntervals();
      const unsubscribeFunctions = [
        observeSensor(accelerometer, {
          onSample: ({ timestamp, x, y, z }) =>
            onAcceleration(timestamp, x * scale, y * scale, z * scale),
          onError,
        }),
        observeSensor(gyroscope, {
          onSample: ({ timestamp, x, y, z }) => onRotationRate(timestamp, x, y, z),
          onError,
        }),
      ];
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
  };
}
