import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { useFontScale } from '@/hooks/useFontScale';

import { Typography } from '../Typography';
import { Star } from './Star';

const NO_RATING_TEXT = '—';

interface AverageRatingProps {
  rating: number | null;
}

export function AverageRating({ rating }: AverageRatingProps): ReactElement {
  const { formatRating, formatRatingLabel } = useFormatters();
  const fontScale = useFontScale();
  return (
    <View accessible role="img" aria-label={formatRatingLabel(rating)} style={styles.row}>
      <Star size={ICON_SIZE.md * fontScale} isFilled={rating !== null} />
      <Typography isBold>{rating === null ? NO_RATING_TEXT : formatRating(rating)}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs / 2 },
});
