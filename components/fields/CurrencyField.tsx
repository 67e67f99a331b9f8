import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonField } from './ButtonField';

interface CurrencyFieldProps {
  currency: string;
  onChange: (currency: string) => void;
}

export function CurrencyField({ currency, onChange }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonField
      label={t('plotEdit.currency')}
      text={currency}
      onPress={() => onChange(currency)}
    />
  );
}
