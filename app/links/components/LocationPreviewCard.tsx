import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { PinPreview } from '@/components/location/PinPreview';
import { StatusBadge } from '@/components/plots/StatusBadge';
import { Typography } from '@/components/Typography';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { type Coordinates, formatCoordinates } from '@/core/geo/coordinates';
import { getPlotDistanceM } from '@/core/plots/plotDistance';
import { joinDetails } from '@/core/text/joinDetails';
import { useIsLargeText } from '@/hooks/useFontScale';
import { usePosition } from '@/hooks/usePosition';
import { formatPlotName } from '@/locales/formatPlotName';

const MAP_HEIGHT = 200;

interface LocationPreviewCardProps {
  coordinates: Coordinates;
  placeName: string | undefined;
}

export function LocationPreviewCard({
  coordinates,
  placeName,
}: LocationPreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isLargeText = useIsLargeText();
  const distanceM = getPlotDistanceM(coordinates, usePosition());

  return (
    <Card>
      <PinPreview coordinates={coordinates} isDraft height={MAP_HEIGHT} />
      <View accessible aria-live="polite" style={[styles.caption, !isLargeText && styles.row]}>
        <View style={styles.texts}>
          <Typography variant="value" isBold>
            {formatPlotName(t, placeName)}
          </Typography>
          <Typography variant="caption" color="onSurfaceVariant">
            {joinDetails([
              formatCoordinates(coordinates),
              distanceM !== null &&
                t('pasteLink.distance', { distance: formatDistance(distanceM) }),
            ])}
          </Typography>
        </View>
        <StatusBadge status="draft" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flexShrink: 1, maxWidth: '100%' },
});
