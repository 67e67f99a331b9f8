import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchableListSheet } from '@/components/overlays/SearchableListSheet';
import { useSettings } from '@/context/SettingsContext';
import { isRegion, type Region } from '@/core/settings/regions';
import { loadLocaleData } from '@/locales/loadLocaleData';

interface RegionSheetProps {
  onChange: (region: Region) => void;
  onClose: () => void;
}

export function RegionSheet({ onChange, onClose }: RegionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language, region } = useSettings();
  const { regionNames, regionAliases } = loadLocaleData(language);
  const options = Object.entries(regionNames).map(([code, name]) => ({
    code,
    name,
    alias: regionAliases[code],
    detail: code,
  }));

  function handleChange(code: string): void {
    if (isRegion(code)) onChange(code);
  }

  return (
    <SearchableListSheet
      title={t('settings.region')}
      options={options}
      selectedCode={region}
      onChange={handleChange}
      onClose={onClose}
    />
  );
}
