import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowDivider } from '@/components/Card';
import { CurrencySheet } from '@/components/fields/CurrencySheet';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { getRegionDefaults } from '@/core/settings/regions';
import { CALENDARS, LANGUAGES, type Settings, UNIT_SYSTEMS } from '@/core/settings/settings';
import { useDisclosure } from '@/hooks/useDisclosure';
import { LANGUAGE_NAMES } from '@/locales/languageNames';
import { loadLocaleData } from '@/locales/loadLocaleData';

import { PickerRow } from './PickerRow';
import { RegionSheet } from './RegionSheet';

interface LocaleCardProps {
  onChange: (changes: Partial<Settings>) => void;
}

export function LocaleCard({ onChange }: LocaleCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();
  const settings = useSettings();
  const regionSheet = useDisclosure();
  const currencySheet = useDisclosure();

  return (
    <Card>
      <PickerRow
        icon="translate"
        label={t('settings.language')}
        value={settings.language}
        values={LANGUAGES}
        getLabel={(language) => LANGUAGE_NAMES[language]}
        onChange={(language) => onChange({ language })}
      />
      <RowDivider />
      <ListRow
        icon="earth"
        label={t('settings.region')}
        value={loadLocaleData(settings.language).regionNames[settings.region]}
        trailingIcon="menu-down"
        onPress={regionSheet.open}
      />
      <RowDivider />
      <ListRow
        icon="cash"
        label={t('plotEdit.currency')}
        value={formatCurrency(settings.currency)}
        trailingIcon="menu-down"
        onPress={currencySheet.open}
      />
      <RowDivider />
      <PickerRow
        icon="vector-square"
        label={t('settings.areaUnits')}
        value={settings.unitSystem}
        values={UNIT_SYSTEMS}
        getLabel={(unitSystem) => t(`settings.unitSystems.${unitSystem}`)}
        onChange={(unitSystem) => onChange({ unitSystem })}
      />
      <RowDivider />
      <PickerRow
        icon="calendar"
        label={t('settings.calendar')}
        value={settings.calendar}
        values={CALENDARS}
        getLabel={(calendar) => t(`settings.calendars.${calendar}`)}
        onChange={(calendar) => onChange({ calendar })}
      />
      {regionSheet.isOpen && (
        <RegionSheet
          onChange={(region) => onChange(getRegionDefaults(region))}
          onClose={regionSheet.close}
        />
      )}
      {currencySheet.isOpen && (
        <CurrencySheet
          currency={settings.currency}
          onChange={(currency) => onChange({ currency })}
          onClose={currencySheet.close}
        />
      )}
    </Card>
  );
}
