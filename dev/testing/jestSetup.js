jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///capture.png'),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{languageCode: 'pt'}]),
}));

// React Native's preset has a `fontScale` of 2.
const {Dimensions} = require('react-native');
Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}});

require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({asyncUtilTimeout: 15_000});

beforeEach(async () => {
  // The fake API answers over a real socket, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await require('@react-native-async-storage/async-storage').clear();
});
