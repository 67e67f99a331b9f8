import { createContext, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/locales/createI18n';
import { createFormatters, type Formatters } from '@/locales/formatters/createFormatters';

import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

const FormattersContext = createContext<Formatters | null>(null);

/** Provides the translations and formatters of the current settings. */
export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { language, unitSystem, calendar } = useSettings();
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters({ t: i18n.t, language, unitSystem, calendar }),
    [i18n, language, unitSystem, calendar],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
