import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { StoredImage } from '@/components/images/StoredImage';
import { Star } from '@/components/rating/Star';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { extractLocalDate } from '@/core/calendar/localDate';
import type { Photo } from '@/core/images/image';
import { joinDetails } from '@/core/text/joinDetails';
import { RATINGS, type Visit } from '@/core/visits/visit';

import { WEATHER_ICONS } from '../weatherIcons';

const THUMBNAIL_SIZE = 56;

interface VisitCardProps {
  visit: Visit;
  photos: Photo[];
  onPress: () => void;
}

export function VisitCard({ visit, photos, onPress }: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRatingLabel, formatShortDate } = useFormatters();
  const { rating, weather, thoughts } = visit;
  const dateText = formatShortDate(extractLocalDate(visit.visitedAt));
  const weatherText = joinDetails([weather && t(`weather.${weather}`), visit.weatherNote]);
  const photoCountText = photos.length > 0 && t('photos.count', { count: photos.length });

  return (
    <Card>
      <Touchable
        aria-label={joinDetails(
          [dateText, formatRatingLabel(rating), weatherText, photoCountText, thoughts],
          ', ',
        )}
        accessibilityHint={t('visitEdit.editTitle')}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.row}>
          <Typography variant="value" isBold>
            {dateText}
          </Typography>
          {weatherText !== '' && (
            <IconText
              icon={weather ? WEATHER_ICONS[weather] : 'weather-partly-cloudy'}
              text={weatherText}
            />
          )}
          <View style={styles.stars}>
            {RATINGS.map((value) => (
              <Star key={value} size={ICON_SIZE.sm} isFilled={value <= (rating ?? 0)} />
            ))}
          </View>
        </View>
        {thoughts !== null && <Typography>{thoughts}</Typography>}
        {photos.length > 0 && (
          <View style={[styles.row, styles.photos]}>
            {photos.map((photo) => (
              <StoredImage key={photo.id} filePath={photo.filePath} style={styles.thumbnail} />
            ))}
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  stars: { flexDirection: 'row', marginLeft: 'auto' },
  photos: { rowGap: SPACING.sm, marginTop: SPACING.xs },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
