import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';

import type { Settings } from '@/core/settings/settings';
import { loadSettings } from '@/services/settingsService';

import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

/** Applies `changes` at once, and resolves when they are stored. */
type UpdateSettings = (changes: Partial<Settings>) => Promise<void>;

const SettingsContext = createContext<{
  settings: Settings;
  updateSettings: UpdateSettings;
} | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactElement | null {
  const dependencies = useDependencies();
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void loadSettings(dependencies).then(setSettings);
  }, [dependencies]);

  const value = useMemo(
    () =>
      settings && {
        settings,
        updateSettings(changes: Partial<Settings>) {
          const nextSettings = { ...settings, ...changes };
          setSettings(nextSettings);
          return dependencies.settingsStore.writeSettings(JSON.stringify(nextSettings));
        },
      },
    [dependencies, settings],
  );

  return value && <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext').settings;
}

export function useUpdateSettings(): UpdateSettings {
  return useRequiredContext(SettingsContext, 'SettingsContext').updateSettings;
}
