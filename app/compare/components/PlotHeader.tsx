import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useStackNavigation } from '@/app/navigation/routes';
import { StoredImage } from '@/components/images/StoredImage';
import { Typography } from '@/components/Typography';
import { PRESSED_OPACITY, RADIUS, SPACING } from '@/constants/layout';
import type { PlotSummary } from '@/core/plots/plot';
import { joinDetails } from '@/core/text/joinDetails';
import { usePlotTexts } from '@/hooks/usePlotTexts';

const PHOTO_HEIGHT = 104;

interface PlotHeaderProps {
  plot: PlotSummary;
  style?: StyleProp<ViewStyle>;
}

/** The photo and name of a compared plot. It opens the plot. */
export function PlotHeader({ plot, style }: PlotHeaderProps): ReactElement {
  const navigation = useStackNavigation();
  const { name, captureDate } = usePlotTexts(plot);
  return (
    <Pressable
      role="button"
      aria-label={joinDetails([name, captureDate], ', ')}
      onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id })}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      <StoredImage filePath={plot.thumbnailPath} hasPlaceholderCaption style={styles.photo} />
      <Typography isBold>{name}</Typography>
      {captureDate !== null && (
        <Typography variant="caption" color="onSurfaceVariant">
          {captureDate}
        </Typography>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  photo: { minHeight: PHOTO_HEIGHT, marginBottom: SPACING.xs, borderRadius: RADIUS.card },
});
