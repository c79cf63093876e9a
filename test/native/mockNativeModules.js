// Replaces the native half of each phone library, so that its real JavaScript runs in the test.
// Import this file before any adapter: the libraries look up their modules when they load.
import { AppRegistry, AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createFakeNativeFs } from './createFakeNativeFs';

// Jest resolves only the iOS variant of this library's files, so its own mock stands in.
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-maps', () => require('./fakeMaps'));

const ANDROID_API_LEVEL = 35;

/** The values that the build took from `.env`. */
export const buildSettings = {};

const createEmitterMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

function createSensorModule(moduleName) {
  const setIsRunning = isRunning => Object.assign(NativeModules[moduleName], { isRunning });
  return {
    ...createEmitterMethods(),
    isRunning: false,
    isAvailable: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    startUpdates: () => setIsRunning(true),
    stopUpdates: () => setIsRunning(false),
  };
}

function createServiceModules(platform) {
  let isServiceRunning = false;
  const stopService = async () => {
    isServiceRunning = false;
  };
  return {
    RNBackgroundActions: {
      ...createEmitterMethods(),
      start: jest.fn(async ({ taskName }) => {
        if (platform === 'android') {
          isServiceRunning = true;
          AppRegistry.startHeadlessTask(1, taskName, {});
        }
      }),
      stop: jest.fn(stopService),
    },
    RideLockScreen: {
      show: jest.fn(async () => {}),
      hide: jest.fn(async () => {}),
      isServiceRunning: platform === 'android' ? jest.fn(async () => isServiceRunning) : undefined,
      stopService: platform === 'android' ? jest.fn(stopService) : undefined,
    },
  };
}

function createKeychainModule() {
  const items = new Map();
  return {
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) =>
      items.set(service, { username, password }),
    ),
    getGenericPasswordForOptions: jest.fn(async ({ service }) => items.get(service) ?? false),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) => items.delete(service)),
  };
}

function createModules(platform) {
  return {
    ...createServiceModules(platform),
    HeadlessJsTaskSupport: { notifyTaskFinished: jest.fn() },
    ImageCache: { clear: jest.fn(async () => {}) },
    ReactNativeFs: createFakeNativeFs(platform),
    RNCConfigModule: { getConfig: () => ({ config: buildSettings }) },
    RNCGeolocation: {
      ...createEmitterMethods(),
      setConfiguration: jest.fn(),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
    },
    RNDocumentPicker: {},
    RNHapticFeedback: { trigger: jest.fn() },
    RNKeychainManager: createKeychainModule(),
    RNLocalize: {
      getCountry: jest.fn(() => 'IT'),
      getLocales: jest.fn(() => [{ languageTag: 'en-IT' }]),
    },
    RNSensorsAccelerometer: createSensorModule('RNSensorsAccelerometer'),
    RNSensorsGyroscope: createSensorModule('RNSensorsGyroscope'),
    RNShare: { getConstants: () => ({}) },
    RNZipArchive: createEmitterMethods(),
  };
}

/** Resets every native module to that of a new phone of `platform`, in the foreground. */
export function resetPhone(platform) {
  Platform.OS = platform;
  Object.defineProperty(Platform, 'Version', {
    configurable: true,
    writable: true,
    value: platform === 'android' ? ANDROID_API_LEVEL : '18.0',
  });
  AppState.currentState = 'active';
  Object.keys(buildSettings).forEach(name => delete buildSettings[name]);
  buildSettings.API_URL = 'https://api.example.com';
  // The libraries keep a reference to each module object, so it is updated in place.
  for (const [name, methods] of Object.entries(createModules(platform))) {
    NativeModules[name] = Object.assign(NativeModules[name] ?? {}, methods);
  }
}

/** Sends an event as a native module does. */
export function emitNativeEvent(eventName, body) {
  DeviceEventEmitter.emit(eventName, body);
}

/** Sends a sample from the sensor module `moduleName`, if that sensor is running. */
export function emitSensorSample(moduleName, sample) {
  if (NativeModules[moduleName].isRunning) {
    emitNativeEvent(moduleName, sample);
  }
}

resetPhone('ios');
