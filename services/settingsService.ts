import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';
import { resolveSettings } from '@/core/settings/resolveSettings';
import type { Settings } from '@/core/settings/settings';

const storedValuesSchema = z.record(z.string(), z.unknown());

interface SettingsService {
  /** Never rejects. The first launch stores the defaults, so they stop following the phone. */
  loadSettings: () => Promise<Settings>;
  /** Stores `changes`, together with any earlier changes whose write failed. */
  saveSettings: (changes: Partial<Settings>) => Promise<void>;
}

/** Text that is not a JSON object has no values. */
function parseStoredValues(json: string | null): Record<string, unknown> {
  try {
    return storedValuesSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return {};
  }
}

export function createSettingsService({
  settingsStore,
  deviceLocale,
}: Pick<ServiceDependencies, 'settingsStore' | 'deviceLocale'>): SettingsService {
  const defaults = resolveSettings({}, deviceLocale);
  const mutex = new Mutex();
  let unsavedChanges: Partial<Settings> = {};

  function saveSettings(changes: Partial<Settings>): Promise<void> {
    return mutex.runExclusive(async () => {
      unsavedChanges = { ...unsavedChanges, ...changes };
      // After a failed load the app shows the defaults, which must not replace the stored values.
      const storedValues = parseStoredValues(await settingsStore.readSettings());
      const settings = resolveSettings({ ...storedValues, ...unsavedChanges }, deviceLocale);
      await settingsStore.writeSettings(JSON.stringify(settings));
      unsavedChanges = {};
    });
  }

  async function loadSettings(): Promise<Settings> {
    try {
      const json = await settingsStore.readSettings();
      if (json === null) await saveSettings({});
      return resolveSettings(parseStoredValues(json), deviceLocale);
    } catch {
      return defaults;
    }
  }

  return { loadSettings, saveSettings };
}
