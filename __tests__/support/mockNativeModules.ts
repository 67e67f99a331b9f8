// Import this file before `index.ts`. jest-expo supplies the file system and the remaining modules.

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-TH', regionCode: 'TH' }],
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => null,
  async watchPositionAsync(options, onLocation) {
    const coords = { latitude: 18.9, longitude: 98.9, accuracy: 6 };
    const timer = setTimeout(() => onLocation({ coords, timestamp: Date.now() }), 0);
    return { remove: () => clearTimeout(timer) };
  },
}));

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ status: 'granted' }),
  requestCameraPermissionsAsync: async () => ({ status: 'granted' }),
  getPendingResultAsync: async () => null,
  launchCameraAsync: async () => ({ assets: [{ uri: 'file:///mock/cache/camera.heic' }] }),
}));

jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const size = { width: 2000, height: 1500 };

  async function saveAsync() {
    const file = new File(Paths.cache, 'encoded.jpg');
    file.write(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
    return { ...size, uri: file.uri };
  }

  const image = { ...size, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
