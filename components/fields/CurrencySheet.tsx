import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { loadLocaleData } from '@/locales/loadLocaleData';

import { SearchableListSheet } from '../overlays/SearchableListSheet';

interface CurrencySheetProps {
  currency: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet({ currency, onChange, onClose }: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();
  const { currencyNames, currencySymbols } = loadLocaleData(useSettings().language);
  // A stored currency can have been withdrawn since, and then it has no name.
  const names = { ...currencyNames, [currency]: currencyNames[currency] ?? currency };
  const options = Object.entries(names).map(([code, name]) => ({
    code,
    name,
    alias: currencySymbols[code],
    detail: formatCurrency(code),
  }));

  return (
    <SearchableListSheet
      title={t('plotEdit.currency')}
      options={options}
      selectedCode={currency}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
