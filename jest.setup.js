require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock of expo-crypto returns undefined instead of random values.
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    digestStringAsync: async (algorithm, data, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm.replace('-', '')).update(data).digest(encoding),
    getRandomBytes: (byteCount) => new Uint8Array(crypto.randomBytes(byteCount)),
    getRandomValues: (array) => crypto.randomFillSync(array),
    randomUUID: crypto.randomUUID,
  };
});

// FlashList 2.0.2's own jestSetup leaves `FlashList` undefined, so only its measuring is mocked.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));
