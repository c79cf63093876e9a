import { emitSensorSample, resetPhone } from '../../test/native/mockNativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { simulateRide } from '../../dev/simulator/simulateRide';
import { mockClocks, playRide } from '../../test/native/playRide';
import { pressButton, renderApp } from '../../test/renderApp';
import { createPhoneServices } from './createPhoneServices';

const { RideLockScreen, RNCGeolocation, RNSensorsAccelerometer, RNSensorsGyroscope } =
  NativeModules;
const STARTED_AT = Date.UTC(2026, 5, 1, 9);
const SENSOR_MODULE_NAMES = ['RNSensorsAccelerometer', 'RNSensorsGyroscope'];

const simulatedRide = simulateRide({
  sections: [
    { type: 'stop', durationS: 5 },
    { type: 'straight', durationS: 32, speedMps: 22 },
    { type: 'bend', direction: 'left', leanDeg: 35, durationS: 6, speedMps: 16 },
    { type: 'straight', durationS: 10, speedMps: 22 },
    { type: 'bend', direction: 'right', leanDeg: 22, durationS: 6, speedMps: 16 },
    { type: 'straight', durationS: 10, speedMps: 22 },
  ],
});
const trueDistanceM = simulatedRide.truth.distanceM.at(-1);

let setClocks;

function emitRestingSamples() {
  SENSOR_MODULE_NAMES.forEach(name =>
    emitSensorSample(name, { timestamp: Date.now(), x: 0, y: 0, z: 0 }),
  );
}

async function startRide(platform, country) {
  resetPhone(platform);
  NativeModules.RNLocalize.getCountry.mockReturnValue(country);
  const services = await renderApp({ services: createPhoneServices() });
  await pressButton('Record a ride');
  await screen.findByRole('button', { name: 'Start', disabled: false });
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Stop' });
  return services;
}

async function stopRide() {
  const stopButton = screen.getByRole('button', { name: 'Stop' });
  await act(async () =>
    fireEvent(stopButton, 'accessibilityAction', { nativeEvent: { actionName: 'stop' } }),
  );
}

const waitForSummary = () => screen.findByText('Tire view');

beforeEach(async () => {
  await AsyncStorage.clear();
  setClocks = mockClocks(STARTED_AT);
});

afterEach(() => {
  emitRestingSamples();
  jest.spyOn(Date, 'now').mockRestore();
});

describe.each([
  { platform: 'ios', country: 'GB', unit: 'mi', metersPerUnit: 1609.344 },
  { platform: 'android', country: 'IT', unit: 'km', metersPerUnit: 1000 },
])('on $platform in $country', ({ platform, country, unit, metersPerUnit }) => {
  test("records a ride from the platform's units and signs to its summary", async () => {
    const { rideStore } = await startRide(platform, country);

    await act(() => playRide(simulatedRide, setClocks));
    await stopRide();

    await waitForSummary();
    const [ride] = await rideStore.listRides();
    expect(ride).toMatchObject({ state: 'ready', cornerCount: 2 });
    expect(Math.abs(ride.maxLeanLeftDeg - 35)).toBeLessThan(3);
    expect(Math.abs(ride.maxLeanRightDeg - 22)).toBeLessThan(3);
    expect(ride.distanceM / trueDistanceM).toBeCloseTo(1, 1);
  });

  test(`sends the lock screen the start time and the distance in ${unit}`, async () => {
    await startRide(platform, country);

    await act(() => playRide(simulatedRide, setClocks));
    const [startedAt, title, distanceText] = RideLockScreen.show.mock.lastCall;
    await stopRide();

    expect([startedAt, title]).toEqual([STARTED_AT, 'Recording your ride']);
    expect(distanceText).toMatch(new RegExp(`^\\d+\\.\\d\\s${unit}$`));
    // The display is updated every 10 s, or 220 m, and rounded to a tenth of a unit.
    const shortfallM = trueDistanceM - parseFloat(distanceText) * metersPerUnit;
    expect(Math.abs(shortfallM)).toBeLessThan(220 + metersPerUnit / 20);
    await waitForSummary();
  });

  test('releases the sensors, the service and the lock screen after Stop', async () => {
    const { backgroundTask } = await startRide(platform, country);
    RNCGeolocation.stopObserving.mockClear();

    await stopRide();
    await screen.findByText('Too short to analyse');
    emitRestingSamples();

    expect([RNSensorsAccelerometer.isRunning, RNSensorsGyroscope.isRunning]).toEqual([
      false,
      false,
    ]);
    expect(RNCGeolocation.stopObserving).toHaveBeenCalled();
    expect(await backgroundTask.isRunning()).toBe(false);
    expect(RideLockScreen.hide).toHaveBeenCalledTimes(1);
  });
});
