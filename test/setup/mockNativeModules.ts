jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0's own jestSetup replaces the list with an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = require('node:crypto');
  const getRandomBytes = (byteCount: number) => new Uint8Array(randomBytes(byteCount));
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomBytes,
    getRandomBytesAsync: async (byteCount: number) => getRandomBytes(byteCount),
    digestStringAsync: async (algorithm: string, data: string, { encoding = 'hex' } = {}) =>
      createHash(algorithm).update(data).digest(encoding),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: false, firstWeekday: 2 }],
}));

// Records each store, so that isolateTests can restore its initial state.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const createdStores = new Set();
  const createRecordedStore = (initializer: unknown) => {
    const store = zustand.create(initializer);
    createdStores.add(store);
    return store;
  };
  return {
    ...zustand,
    createdStores,
    create: (initializer?: unknown) =>
      initializer ? createRecordedStore(initializer) : createRecordedStore,
  };
});
