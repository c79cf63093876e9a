require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// The app would show a missing key to the rider as text.
Object.assign(require('../src/i18n/i18n').i18n.options, {
  saveMissing: true,
  missingKeyHandler(_languages, _namespace, key) {
    throw new Error(`No translation has the key "${key}"`);
  },
});
