import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import type { Coordinates } from '@/core/geo/coordinates';
import type { PlotSummary } from '@/core/plots/plot';
import { getPlotDistanceM } from '@/core/plots/plotDistance';
import { joinDetails } from '@/core/text/joinDetails';
import { useIsLargeText } from '@/hooks/useFontScale';
import { usePlotTexts } from '@/hooks/usePlotTexts';

import { Card } from '../Card';
import { IconText } from '../IconText';
import { StoredImage } from '../images/StoredImage';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { PlotTitle } from './PlotTitle';

const THUMBNAIL_SIZE = 92;
const STACKED_THUMBNAIL_HEIGHT = 130;

interface PlotRowProps {
  plot: PlotSummary;
  /** The user's position, for the distance. */
  position: Coordinates | null;
  onPress: (plotId: string) => void;
}

export const PlotRow = memo(function PlotRow({
  plot,
  position,
  onPress,
}: PlotRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatRatingLabel } = useFormatters();
  const isLargeText = useIsLargeText();
  const texts = usePlotTexts(plot);
  const distanceM = getPlotDistanceM(plot, position);
  const travelDetails = [
    plot.lat === null && t('location.none'),
    distanceM !== null && formatDistance(distanceM),
    plot.visitCount > 0 && t('plot.visitCount', { count: plot.visitCount }),
  ];
  const accessibilityLabel = joinDetails(
    [
      texts.name,
      plot.status !== 'active' && t(`plot.${plot.status}`),
      texts.captureDate,
      texts.price,
      texts.pricePerArea,
      texts.area,
      formatRatingLabel(plot.averageRating),
      ...travelDetails,
    ],
    ', ',
  );

  return (
    <Card>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => onPress(plot.id)}
        style={!isLargeText && styles.row}
      >
        <StoredImage
          filePath={plot.thumbnailPath}
          hasPlaceholderCaption
          style={isLargeText ? styles.stackedThumbnail : styles.thumbnail}
        />
        <View style={isLargeText ? styles.stackedDetails : styles.details}>
          <PlotTitle plot={plot} variant="value" />
          {texts.price !== null && (
            <View style={styles.prices}>
              <Typography variant="value" isBold>
                {texts.price}
              </Typography>
              {texts.pricePerArea !== null && (
                <Typography variant="caption" color="onSurfaceVariant">
                  {texts.pricePerArea}
                </Typography>
              )}
            </View>
          )}
          {texts.missingDetails !== null && (
            <Typography color="primary" isBold>
              {texts.missingDetails}
            </Typography>
          )}
          {texts.area !== null && <IconText icon="vector-square" text={texts.area} />}
          {texts.captureDate !== null && (
            <IconText icon="calendar-outline" text={texts.captureDate} />
          )}
          {travelDetails.some(Boolean) && (
            <IconText icon="navigation-variant-outline" text={joinDetails(travelDetails)} />
          )}
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.sm + 2 },
  thumbnail: { width: THUMBNAIL_SIZE, minHeight: THUMBNAIL_SIZE },
  details: { flex: 1 },
  stackedThumbnail: { minHeight: STACKED_THUMBNAIL_HEIGHT, borderRadius: 0 },
  stackedDetails: { padding: SPACING.md },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
