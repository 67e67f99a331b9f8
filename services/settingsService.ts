import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';
import { type Settings, settingsSchema } from '@/core/settings/settings';

const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  region: 'TH',
  currency: 'THB',
  unitSystem: 'thai',
  calendar: 'buddhist',
  sortOrder: 'newest',
  lastBackupAt: null,
};

export async function loadSettings({ settingsStore }: ServiceDependencies): Promise<Settings> {
  const json = await settingsStore.readSettings();
  return { ...DEFAULT_SETTINGS, ...settingsSchema.partial().parse(JSON.parse(json ?? '{}')) };
}
