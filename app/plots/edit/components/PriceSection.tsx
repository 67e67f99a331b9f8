import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Columns } from '@/components/Columns';
import { CurrencyField } from '@/components/fields/CurrencyField';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { TextField } from '@/components/fields/TextField';
import { Section } from '@/components/Section';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { UNITS_BY_SYSTEM } from '@/core/area/areaUnits';
import { joinDetails } from '@/core/text/joinDetails';

import type { PlotFormState } from '../hooks/usePlotForm';

interface PriceSectionProps {
  form: PlotFormState;
}

export function PriceSection({ form }: PriceSectionProps): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useSettings();
  const { formatPrice, formatPricePerArea } = useFormatters();
  const { priceText, priceBasis, currency } = form.values;
  const { price } = form.priceField;
  const error = form.activeField === 'price' ? null : form.priceField.error;
  const areaSqM = form.areaFields.area?.areaSqM ?? null;
  const bases = ['total', ...UNITS_BY_SYSTEM[unitSystem].priceUnits] as const;

  function handleChangeText(text: string): void {
    form.setActiveField('price');
    form.setValues({ priceText: text });
  }

  return (
    <Section title={t('plot.askingPrice')}>
      <Columns weights={[7, 4]}>
        <TextField
          kind="number"
          label={t('plotEdit.price')}
          value={priceText}
          isInvalid={error !== null}
          onChangeText={handleChangeText}
          onBlur={() => form.setActiveField(null)}
        />
        <CurrencyField
          currency={currency}
          onChange={(code) => form.setValues({ currency: code })}
        />
      </Columns>
      {error && <FieldMessage isError message={t(`plotEdit.priceError.${error}`, { currency })} />}
      <View role="radiogroup" style={styles.bases}>
        {bases.map((basis) => (
          <Chip
            key={basis}
            role="radio"
            icon={basis === priceBasis ? 'check' : undefined}
            label={t(`plotEdit.priceBasis.${basis}`)}
            isSelected={basis === priceBasis}
            onPress={() => form.setValues({ priceBasis: basis })}
          />
        ))}
      </View>
      {price !== null && (
        <FieldMessage
          message={joinDetails([
            t('plotEdit.totalPrice', { price: formatPrice(price, currency) }),
            areaSqM !== null && formatPricePerArea(price, currency, areaSqM),
          ])}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  bases: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
