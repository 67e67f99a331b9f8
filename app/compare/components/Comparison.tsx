import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconText } from '@/components/IconText';
import { SPACING } from '@/constants/layout';
import { hasMixedCurrencies } from '@/core/compare/comparePlots';
import type { PlotDetail } from '@/core/plots/plot';
import { useIsLargeText } from '@/hooks/useFontScale';

import { ComparisonTable } from './ComparisonTable';
import { StackedComparison } from './StackedComparison';
import { useComparisonRows } from '../hooks/useComparisonRows';

interface ComparisonProps {
  plots: PlotDetail[];
}

export function Comparison({ plots }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const rows = useComparisonRows(plots);

  return (
    <ScrollView>
      {isLargeText ? (
        <StackedComparison plots={plots} rows={rows} />
      ) : (
        <ComparisonTable plots={plots} rows={rows} />
      )}
      <View style={styles.footnote}>
        {rows.length === 0 && <IconText icon="information-outline" text={t('compare.noDetails')} />}
        {hasMixedCurrencies(plots) && (
          <IconText icon="information-outline" text={t('compare.mixedCurrencies')} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
