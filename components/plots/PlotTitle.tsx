import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { getLineHeight } from '@/constants/typography';
import type { PlotSummary } from '@/core/plots/plot';
import { useIsLargeText } from '@/hooks/useFontScale';
import { formatPlotName } from '@/locales/formatPlotName';

import { AverageRating } from '../rating/AverageRating';
import { Typography } from '../Typography';
import { StatusBadge } from './StatusBadge';

interface PlotTitleProps {
  plot: PlotSummary;
  variant: 'title' | 'value';
}

/** A plot's name, followed by its badge and rating. */
export function PlotTitle({ plot, variant }: PlotTitleProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.row}>
      <Typography role={variant === 'title' ? 'heading' : undefined} variant={variant} isBold>
        {formatPlotName(t, plot.name)}
      </Typography>
      <View style={[styles.marks, { minHeight: getLineHeight(variant) }]}>
        <StatusBadge status={plot.status} />
        <AverageRating rating={plot.averageRating} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.xs,
  },
});
