import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';

import type { Settings } from '@/core/settings/settings';
import { createSettingsService } from '@/services/settingsService';

import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

/** Applies `changes` at once, and resolves when they are stored. They stay applied if it rejects. */
type UpdateSettings = (changes: Partial<Settings>) => Promise<void>;

const SettingsContext = createContext<Settings | null>(null);
const UpdateSettingsContext = createContext<UpdateSettings | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactElement | null {
  const dependencies = useDependencies();
  const [settingsService] = useState(() => createSettingsService(dependencies));
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void settingsService.loadSettings().then(setSettings);
  }, [settingsService]);

  const updateSettings = useCallback<UpdateSettings>(
    (changes) => {
      setSettings((current) => current && { ...current, ...changes });
      return settingsService.saveSettings(changes);
    },
    [settingsService],
  );

  if (settings === null) return null;
  return (
    <UpdateSettingsContext value={updateSettings}>
      <SettingsContext value={settings}>{children}</SettingsContext>
    </UpdateSettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useUpdateSettings(): UpdateSettings {
  return useRequiredContext(UpdateSettingsContext, 'UpdateSettingsContext');
}
