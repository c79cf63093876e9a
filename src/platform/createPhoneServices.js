import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { version as appVersion } from '../../package.json';
import { createServices } from '../createServices';
import { createAppState } from './createAppState';
import { createArchive } from './createArchive';
import { createBackgroundTask } from './createBackgroundTask';
import { createClock } from './createClock';
import { createConnectivity } from './createConnectivity';
import { createFilePicker } from './createFilePicker';
import { createFileShare } from './createFileShare';
import { createFileSystem } from './createFileSystem';
import { createHaptics } from './createHaptics';
import { createLockScreen } from './createLockScreen';
import { createMotionSensor } from './createMotionSensor';
import { createPermissions } from './createPermissions';
import { createPositionSensor } from './createPositionSensor';
import { createTileSource } from './createTileSource';
import { createTokenStore } from './createTokenStore';
import { NativeMapRenderer } from './NativeMapRenderer';
import { readBuildSettings } from './readBuildSettings';
import { readLocale } from './readLocale';

/** The `services` that App runs on, backed by the phone. */
export function createPhoneServices() {
  const { apiUrl, mapboxAccessToken, mapboxStyle, hasGoogleMapsApiKey } = readBuildSettings();
  const fileSystem = createFileSystem();
  // Only the default store is excluded from iCloud backup; one from `createAsyncStorage` has no
  // such setting.
  const keyValueStore = AsyncStorage;
  // On Android, mounting react-native-maps without a Google Maps key crashes the app.
  const canMountNativeMap = Platform.OS === 'ios' || hasGoogleMapsApiKey;

  return createServices({
    appState: createAppState(),
    archive: createArchive(),
    backgroundTask: createBackgroundTask(),
    clock: createClock(),
    components: { MapRenderer: canMountNativeMap ? NativeMapRenderer : null, LinearGradient },
    config: { apiUrl, appVersion, platform: Platform.OS },
    connectivity: createConnectivity(),
    filePicker: createFilePicker(),
    fileShare: createFileShare(),
    fileSystem,
    haptics: createHaptics(),
    keyValueStore,
    locale: readLocale(),
    lockScreen: createLockScreen(),
    motionSensor: createMotionSensor(),
    permissions: createPermissions(),
    positionSensor: createPositionSensor(),
    tileSource: createTileSource({ mapboxAccessToken, mapboxStyle, fileSystem }),
    tokenStore: createTokenStore({ keyValueStore }),
  });
}
