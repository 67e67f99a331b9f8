import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, RowDivider } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { CurrencyField } from '@/components/fields/CurrencyField';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { Section } from '@/components/Section';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import type { ListingSelection } from '@/core/links/pasteLinkForm';

interface ListingSectionProps {
  selection: ListingSelection;
  onChange: (selection: ListingSelection) => void;
}

/** Offers the area and the price that the message names, if it names either. */
export function ListingSection({ selection, onChange }: ListingSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatArea, formatPrice } = useFormatters();
  const { listing, isAreaSelected, isPriceSelected, currency } = selection;
  const { areaSqM, price } = listing;
  if (areaSqM === null && price === null) return null;

  return (
    <Section title={t('pasteLink.listingTitle')}>
      <Card>
        {areaSqM !== null && (
          <ChoiceRow
            role="checkbox"
            label={t('plot.area')}
            value={formatArea(areaSqM)}
            isChecked={isAreaSelected}
            onPress={() => onChange({ ...selection, isAreaSelected: !isAreaSelected })}
          />
        )}
        {areaSqM !== null && price !== null && <RowDivider />}
        {price !== null && (
          <>
            <ChoiceRow
              role="checkbox"
              label={t('plot.askingPrice')}
              value={formatPrice(price, currency)}
              isChecked={isPriceSelected}
              onPress={() => onChange({ ...selection, isPriceSelected: !isPriceSelected })}
            />
            <View style={styles.currency}>
              <CurrencyField
                currency={currency}
                onChange={(code) =>
                  onChange({ ...selection, currency: code, isPriceSelected: true })
                }
              />
              {listing.currency === null && <FieldMessage message={t('pasteLink.noCurrency')} />}
            </View>
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  currency: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
