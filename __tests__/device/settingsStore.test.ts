import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSettingsStore } from '@/device/settingsStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterEach(() => AsyncStorage.clear());

it('returns null on the first launch', async () => {
  expect(await createSettingsStore('settings').readSettings()).toBeNull();
});

it('returns the settings that an earlier store wrote', async () => {
  await createSettingsStore('settings').writeSettings('{"language":"th"}');

  expect(await createSettingsStore('settings').readSettings()).toBe('{"language":"th"}');
});

it('does not read the settings of another storage key', async () => {
  await createSettingsStore('settings').writeSettings('{"language":"th"}');

  expect(await createSettingsStore('other').readSettings()).toBeNull();
});
