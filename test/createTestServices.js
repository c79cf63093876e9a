import { View } from 'react-native';
import { createFakeArchive } from '../dev/fakes/createFakeArchive';
import { createFakeTileSource } from '../dev/fakes/createFakeTileSource';
import { createFakeTokenStore } from '../dev/fakes/createFakeTokenStore';
import { createServices } from '../src/createServices';
import { createFakeApiClient } from './createFakeApiClient';
import { createFakeDevice } from './createFakeDevice';
import { createFakeFileDialogs } from './createFakeFileDialogs';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeRideStore } from './createFakeRideStore';

/** The app's services over in-memory fakes, in metric units. `overrides` replaces any of them. */
export function createTestServices(overrides) {
  const fileSystem = overrides?.fileSystem ?? createFakeFileSystem();
  const { filePicker, fileShare } = createFakeFileDialogs(fileSystem);
  const device = {
    ...createFakeDevice(),
    fileSystem,
    filePicker,
    fileShare,
    archive: createFakeArchive(fileSystem),
    keyValueStore: createFakeKeyValueStore(),
    rideStore: createFakeRideStore(),
    tokenStore: createFakeTokenStore(createFakeKeyValueStore()),
    tileSource: createFakeTileSource(),
    locale: { languageTag: 'en-GB', usesMetricSystem: true },
    config: { apiUrl: 'http://api.test', appVersion: '1.0.0', platform: 'android' },
    components: { MapRenderer: null, LinearGradient: View },
    ...overrides,
  };
  return createServices({ apiClient: createFakeApiClient(device), ...device });
}
