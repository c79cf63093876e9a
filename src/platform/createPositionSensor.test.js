import { NativeModules } from 'react-native';
import { emitNativeEvent, resetPhone } from '../../test/native/mockNativeModules';
import { createPositionSensor } from './createPositionSensor';

const { RNCGeolocation: geolocation } = NativeModules;
const TIMESTAMP_MS = 1700000000000;

let positionSensor;
let subscribers;

function subscribe() {
  const handlers = { onFix: jest.fn(), onError: jest.fn() };
  const subscriber = { ...handlers, unsubscribe: positionSensor.subscribe(handlers) };
  subscribers.push(subscriber);
  return subscriber;
}

function emitPosition(changes) {
  const coords = { latitude: 46.5, longitude: 10.4, accuracy: 4, speed: 20, heading: 90 };
  emitNativeEvent('geolocationDidChange', {
    timestamp: TIMESTAMP_MS,
    coords: { ...coords, ...changes },
  });
}

beforeEach(() => {
  resetPhone('ios');
  positionSensor = createPositionSensor();
  subscribers = [];
});

afterEach(() => subscribers.forEach(({ unsubscribe }) => unsubscribe()));

test('asks for every GNSS fix, without a permission prompt of its own', () => {
  subscribe();

  expect(geolocation.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true, locationProvider: 'android' }),
  );
  expect(geolocation.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0 }),
  );
});

test('reports a fix with the time at which it was measured', () => {
  const { onFix } = subscribe();

  emitPosition({});

  expect(onFix).toHaveBeenCalledWith({
    timestampMs: TIMESTAMP_MS,
    lat: 46.5,
    lon: 10.4,
    speedMps: 20,
    headingDeg: 90,
    hAccM: 4,
  });
});

test.each([
  [
    { speed: -1, heading: -1 },
    { speedMps: null, headingDeg: null },
  ],
  [
    { speed: 0, heading: 0 },
    { speedMps: 0, headingDeg: 0 },
  ],
  [{ accuracy: 0 }, { hAccM: null }],
])('reads %j as %j', (coords, expectedFields) => {
  const { onFix } = subscribe();

  emitPosition(coords);

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining(expectedFields));
});

test('drops a fix that iOS marks as invalid', () => {
  const { onFix } = subscribe();

  emitPosition({ accuracy: -1 });

  expect(onFix).not.toHaveBeenCalled();
});

test.each([
  [1, 'permission_denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('reports error code %i as %s and keeps the watch', (code, reason) => {
  const { onError, onFix } = subscribe();

  emitNativeEvent('geolocationError', { code });
  emitPosition({});

  expect(onError).toHaveBeenCalledWith({ reason });
  expect(onFix).toHaveBeenCalledTimes(1);
});

test('keeps one watch for the remaining subscriber', () => {
  const [first, second] = [subscribe(), subscribe()];

  first.unsubscribe();
  emitPosition({});

  expect(geolocation.startObserving).toHaveBeenCalledTimes(1);
  expect(first.onFix).not.toHaveBeenCalled();
  expect(second.onFix).toHaveBeenCalledTimes(1);
});

test('stops the watch after the last subscriber', () => {
  subscribe().unsubscribe();

  expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
});

test('restarts a denied watch for a new subscriber', () => {
  subscribe();
  emitNativeEvent('geolocationError', { code: 1 });

  subscribe();

  expect(geolocation.startObserving).toHaveBeenCalledTimes(2);
});
