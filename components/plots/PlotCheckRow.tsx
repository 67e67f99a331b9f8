import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { Coordinates } from '@/core/geo/coordinates';
import type { PlotSummary } from '@/core/plots/plot';
import { getPlotDistanceM } from '@/core/plots/plotDistance';
import { joinDetails } from '@/core/text/joinDetails';
import { useIsExtraLargeText, useIsLargeText } from '@/hooks/useFontScale';
import { usePlotTexts } from '@/hooks/usePlotTexts';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { StoredImage } from '../images/StoredImage';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const THUMBNAIL_SIZE = 56;

interface PlotCheckRowProps {
  plot: PlotSummary;
  position: Coordinates | null;
  isSelected: boolean;
  onToggle: () => void;
}

export function PlotCheckRow({
  plot,
  position,
  isSelected,
  onToggle,
}: PlotCheckRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const { formatDistance } = useFormatters();
  const isLargeText = useIsLargeText();
  const nameVariant = useIsExtraLargeText() ? 'body' : 'value';
  const texts = usePlotTexts(plot);
  const distanceM = getPlotDistanceM(plot, position);
  const details = [
    texts.captureDate,
    texts.price,
    texts.area,
    plot.lat === null && t('location.none'),
    distanceM !== null && formatDistance(distanceM),
  ];

  return (
    <Card style={isSelected && { backgroundColor: colors.primaryContainer }}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={joinDetails([texts.name, ...details], ', ')}
        onPress={onToggle}
        style={styles.row}
      >
        {!isLargeText && <StoredImage filePath={plot.thumbnailPath} style={styles.thumbnail} />}
        <View style={styles.texts}>
          <Typography variant={nameVariant} isBold>
            {texts.name}
          </Typography>
          <Typography variant="caption" color="onSurfaceVariant">
            {joinDetails(details)}
          </Typography>
        </View>
        {isSelected ? (
          <Icon name="checkbox-marked" color="primary" />
        ) : (
          <Icon name="checkbox-blank-outline" color="outline" />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  texts: { flex: 1 },
});
