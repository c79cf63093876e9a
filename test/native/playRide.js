import { Platform } from 'react-native';
import { emitNativeEvent, emitSensorSample } from './mockNativeModules';

const STANDARD_GRAVITY_MPS2 = 9.80665;
const UNKNOWN_VALUE = -1;

/** Takes over the wall and monotonic clocks, leaving timers real. Returns a setter in epoch ms. */
export function mockClocks(initialEpochMs) {
  let epochMs = initialEpochMs;
  jest.spyOn(Date, 'now').mockImplementation(() => epochMs);
  jest.spyOn(global.performance, 'now').mockImplementation(() => epochMs - initialEpochMs);
  return nextEpochMs => {
    epochMs = nextEpochMs;
  };
}

function emitMotion(motion, index, timestamp) {
  // iOS reports acceleration in g, with the opposite sign.
  const scale = Platform.OS === 'ios' ? -1 / STANDARD_GRAVITY_MPS2 : 1;
  const { ax, ay, az, gx, gy, gz } = motion;
  emitSensorSample('RNSensorsAccelerometer', {
    timestamp,
    x: ax[index] * scale,
    y: ay[index] * scale,
    z: az[index] * scale,
  });
  emitSensorSample('RNSensorsGyroscope', { timestamp, x: gx[index], y: gy[index], z: gz[index] });
}

function emitFix(fixes, index, timestamp) {
  const readField = values => (Number.isNaN(values[index]) ? UNKNOWN_VALUE : values[index]);
  emitNativeEvent('geolocationDidChange', {
    timestamp,
    coords: {
      latitude: fixes.lat[index],
      longitude: fixes.lon[index],
      accuracy: fixes.hAccM[index],
      speed: readField(fixes.speedMps),
      heading: readField(fixes.headingDeg),
    },
  });
}

/** Sends a simulated ride, starting now, as the native modules of the current platform would. */
export async function playRide({ motion, fixes }, setClocks) {
  const startedAt = Date.now();
  let fixIndex = 0;
  for (let index = 0; index < motion.timestampMs.length; index++) {
    const timestamp = startedAt + Math.round(motion.timestampMs[index]);
    setClocks(timestamp);
    emitMotion(motion, index, timestamp);
    if (fixes.timestampMs[fixIndex] <= motion.timestampMs[index]) {
      emitFix(fixes, fixIndex, startedAt + fixes.timestampMs[fixIndex]);
      fixIndex += 1;
      // Lets pending file writes finish, as they do between two fixes on a phone.
      await new Promise(setImmediate);
    }
  }
}
