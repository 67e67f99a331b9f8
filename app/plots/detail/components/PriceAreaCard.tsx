import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { type TextAction, TextButton } from '@/components/TextButton';
import { Typography } from '@/components/Typography';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { PlotDetail } from '@/core/plots/plot';
import { useIsExtraLargeText } from '@/hooks/useFontScale';
import { usePlotTexts } from '@/hooks/usePlotTexts';

import { EditPrompt } from './EditPrompt';

interface FigureProps {
  label: string;
  value: string | null;
  caption: string | null;
  /** Shown in place of a null `value`. */
  addAction: TextAction;
}

function Figure({ label, value, caption, addAction }: FigureProps): ReactElement {
  const { colors } = useDiaryTheme();
  const valueVariant = useIsExtraLargeText() ? 'value' : 'title';
  return (
    <View style={[styles.figure, { backgroundColor: colors.surface }]}>
      <Typography variant="caption" color="onSurfaceVariant">
        {label}
      </Typography>
      {value === null ? (
        <TextButton {...addAction} />
      ) : (
        <Typography variant={valueVariant} isBold>
          {value}
        </Typography>
      )}
      {value !== null && caption !== null && (
        <Typography variant="caption" color="onSurfaceVariant">
          {caption}
        </Typography>
      )}
    </View>
  );
}

interface PriceAreaCardProps {
  plot: PlotDetail;
  onEdit: () => void;
}

export function PriceAreaCard({ plot, onEdit }: PriceAreaCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const { unitSystem } = useSettings();
  const { formatShortArea } = useFormatters();
  const texts = usePlotTexts(plot);

  if (texts.missingDetails !== null)
    return <EditPrompt label={texts.missingDetails} onPress={onEdit} />;
  return (
    <Card style={[styles.card, { backgroundColor: colors.outlineVariant }]}>
      <Figure
        label={t('plot.askingPrice')}
        value={texts.price}
        caption={texts.pricePerArea}
        addAction={{ label: t('plot.addPrice'), onPress: onEdit }}
      />
      <Figure
        label={t('plot.area')}
        value={plot.areaSqM === null ? null : formatShortArea(plot.areaSqM)}
        caption={unitSystem === 'thai' ? t('area.thaiUnits') : null}
        addAction={{ label: t('plot.addSize'), onPress: onEdit }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The card's background shows through the gap as a divider, also when the figures stack.
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 1 },
  figure: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
