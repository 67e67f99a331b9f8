import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/context/LocaleContext';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ButtonField } from './ButtonField';
import { CurrencySheet } from './CurrencySheet';

interface CurrencyFieldProps {
  currency: string;
  onChange: (currency: string) => void;
}

export function CurrencyField({ currency, onChange }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();
  const sheet = useDisclosure();

  return (
    <>
      <ButtonField
        label={t('plotEdit.currency')}
        text={formatCurrency(currency)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <CurrencySheet currency={currency} onChange={onChange} onClose={sheet.close} />
      )}
    </>
  );
}
