import { NativeModules } from 'react-native';
import { buildSettings, resetPhone } from '../../test/native/mockNativeModules';
import { createPhoneServices } from './createPhoneServices';
import { NativeMapRenderer } from './NativeMapRenderer';

function createServicesWith(settings, platform = 'ios') {
  resetPhone(platform);
  Object.assign(buildSettings, settings);
  return createPhoneServices();
}

describe('config', () => {
  test('takes the API URL without a trailing slash', () => {
    const { config } = createServicesWith({ API_URL: 'https://api.example.com/v1/ ' }, 'android');

    expect(config).toMatchObject({ apiUrl: 'https://api.example.com/v1', platform: 'android' });
  });

  test.each([undefined, '', 'api.example.com'])('refuses the API URL %j', apiUrl => {
    expect(() => createServicesWith({ API_URL: apiUrl })).toThrow('API_URL in .env');
  });
});

describe('tileSource', () => {
  test('requests 256-point Mapbox tiles of the configured style', () => {
    const { tileSource } = createServicesWith({
      MAPBOX_ACCESS_TOKEN: 'pk.test',
      MAPBOX_STYLE: 'mapbox/outdoors-v12',
    });

    expect(tileSource.urlTemplate).toBe(
      'https://api.mapbox.com/styles/v1/mapbox/outdoors-v12/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
    );
  });

  test('has no URL for an empty token', () => {
    expect(createServicesWith({ MAPBOX_ACCESS_TOKEN: '' }).tileSource.urlTemplate).toBeNull();
  });

  test('refuses a secret token', () => {
    expect(() => createServicesWith({ MAPBOX_ACCESS_TOKEN: 'sk.test' })).toThrow('public token');
  });

  test("deletes the native map's cached tiles", async () => {
    const { fileSystem, tileSource } = createServicesWith({});
    await fileSystem.makeDirectory(`${tileSource.cacheDirectory}/14/8667`);

    await tileSource.clearCache();

    expect(await fileSystem.exists(tileSource.cacheDirectory)).toBe(false);
  });

  test("clears the image loader's cached tiles", async () => {
    await createServicesWith({}).tileSource.clearCache();

    expect(NativeModules.ImageCache.clear).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['ios', '', NativeMapRenderer],
  ['android', 'key', NativeMapRenderer],
  ['android', '', null],
])('selects the map renderer on %s with the Google Maps key %j', (platform, key, expected) => {
  const { components } = createServicesWith({ GOOGLE_MAPS_API_KEY: key }, platform);

  expect(components.MapRenderer).toBe(expected);
});

test.each([
  ['US', false],
  ['GB', false],
  ['LR', false],
  ['MM', false],
  ['IE', true],
  ['CA', true],
])('reads the road units of %s as metric: %s', (country, usesMetricSystem) => {
  resetPhone('ios');
  NativeModules.RNLocalize.getCountry.mockReturnValue(country);

  expect(createPhoneServices().locale).toEqual({ languageTag: 'en-IT', usesMetricSystem });
});

test.each([
  ['selection', 'selection'],
  ['impact', 'impactHeavy'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('plays the haptic %s as %s', (kind, expectedType) => {
  createServicesWith({}).haptics.trigger(kind);

  expect(NativeModules.RNHapticFeedback.trigger.mock.calls[0][0]).toBe(expectedType);
});

test('keeps the monotonic clock steady when the wall clock is corrected', () => {
  jest.useFakeTimers({ now: 5000 });
  const { clock } = createServicesWith({});
  const initialMonotonicMs = clock.getMonotonicMs();

  jest.setSystemTime(1000);

  expect([clock.now(), clock.getMonotonicMs()]).toEqual([1000, initialMonotonicMs]);
});
