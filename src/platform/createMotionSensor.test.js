import { NativeModules } from 'react-native';
import { emitSensorSample, resetPhone } from '../../test/native/mockNativeModules';
import { createMotionSensor } from './createMotionSensor';

const { RNSensorsAccelerometer: accelerometer, RNSensorsGyroscope: gyroscope } = NativeModules;
const SAMPLE = { timestamp: 1700000000000, x: 0.1, y: 0.2, z: 0.3 };

let unsubscribe = () => {};

const waitForSensors = () => jest.advanceTimersByTimeAsync(0);

function emitFromBothSensors() {
  emitSensorSample('RNSensorsAccelerometer', SAMPLE);
  emitSensorSample('RNSensorsGyroscope', SAMPLE);
}

function subscribeOn(platform) {
  resetPhone(platform);
  const handlers = { onAcceleration: jest.fn(), onRotationRate: jest.fn(), onError: jest.fn() };
  unsubscribe = createMotionSensor().subscribe(handlers);
  return handlers;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  unsubscribe();
  emitFromBothSensors();
});

test.each([
  ['ios', { x: 0.5, y: -0.25, z: -1 }],
  ['android', { x: -4.903, y: 2.452, z: 9.807 }],
])('reports acceleration on %s in m/s², positive up', async (platform, reading) => {
  const { onAcceleration } = subscribeOn(platform);
  await waitForSensors();

  emitSensorSample('RNSensorsAccelerometer', { ...SAMPLE, ...reading });

  expect(onAcceleration).toHaveBeenCalledWith(
    SAMPLE.timestamp,
    expect.closeTo(-4.903),
    expect.closeTo(2.452),
    expect.closeTo(9.807),
  );
});

test.each(['ios', 'android'])('leaves the rotation rate unchanged on %s', async platform => {
  const { onRotationRate } = subscribeOn(platform);
  await waitForSensors();

  emitSensorSample('RNSensorsGyroscope', SAMPLE);

  expect(onRotationRate).toHaveBeenCalledWith(SAMPLE.timestamp, 0.1, 0.2, 0.3);
});

test('sets a 10 ms interval before either sensor starts', () => {
  subscribeOn('android');

  for (const sensor of [accelerometer, gyroscope]) {
    expect(sensor.setUpdateInterval).toHaveBeenCalledWith(10);
    expect(sensor.isRunning).toBe(false);
  }
});

test('stops the hardware when unsubscribed before the sensors have started', async () => {
  const { onAcceleration } = subscribeOn('android');

  unsubscribe();
  await waitForSensors();
  emitFromBothSensors();

  expect([accelerometer.isRunning, gyroscope.isRunning]).toEqual([false, false]);
  expect(onAcceleration).not.toHaveBeenCalled();
});

test('keeps a recording running through an availability check', async () => {
  const { onRotationRate } = subscribeOn('ios');
  await waitForSensors();

  const availability = createMotionSensor().checkAvailability();
  emitFromBothSensors();
  emitFromBothSensors();
  emitFromBothSensors();

  expect(await availability).toEqual({ hasAccelerometer: true, hasGyroscope: true });
  expect(onRotationRate).toHaveBeenCalledTimes(3);
});

test('stops the hardware after an availability check', async () => {
  resetPhone('ios');

  const availability = createMotionSensor().checkAvailability();
  await waitForSensors();
  emitFromBothSensors();
  await availability;
  emitFromBothSensors();

  expect([accelerometer.isRunning, gyroscope.isRunning]).toEqual([false, false]);
});

describe('without a gyroscope', () => {
  // The library caches availability, so this phone needs its own copy of every module.
  function createSensorWithoutGyroscope() {
    jest.resetModules();
    require('../../test/native/mockNativeModules');
    const { RNSensorsGyroscope } = require('react-native').NativeModules;
    RNSensorsGyroscope.isAvailable.mockRejectedValue(new Error('No RNSensorsGyroscope found'));
    return require('./createMotionSensor').createMotionSensor();
  }

  test('reports only the accelerometer as available', async () => {
    const availability = createSensorWithoutGyroscope().checkAvailability();
    await jest.runAllTimersAsync();

    expect(await availability).toEqual({ hasAccelerometer: true, hasGyroscope: false });
  });

  test("turns the library's string into an Error", async () => {
    const onError = jest.fn();

    createSensorWithoutGyroscope().subscribe({ onError });
    await waitForSensors();

    expect(onError).toHaveBeenCalledWith(new Error('Sensor gyroscope is not available'));
  });
});
