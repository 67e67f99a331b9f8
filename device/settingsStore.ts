import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsStore } from '@/core/dependencies/system';

export function createSettingsStore(storageKey: string): SettingsStore {
  return {
    readSettings: () => AsyncStorage.getItem(storageKey),
    writeSettings: (json) => AsyncStorage.setItem(storageKey, json),
  };
}
