import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { ROUND_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { MAX_RATING, RATINGS } from '@/core/visits/visit';

import { Touchable } from '../Touchable';
import { Star } from './Star';

const STAR_SIZE = 40;

interface RatingInputProps {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

/** Tapping the selected star clears the rating. A screen reader adjusts it as one control. */
export function RatingInput({ rating, onChange }: RatingInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatRatingLabel } = useFormatters();
  const starCount = rating ?? 0;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') onChange(Math.min(MAX_RATING, starCount + 1));
    else onChange(starCount > 1 ? starCount - 1 : null);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('rating.label')}
      aria-valuetext={formatRatingLabel(rating)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.row}
    >
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          importantForAccessibility="no"
          aria-label={t('rating.stars', { count: value })}
          onPress={() => onChange(value === rating ? null : value)}
          style={ROUND_TOUCH_TARGET}
        >
          <Star size={STAR_SIZE} isFilled={value <= starCount} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
});
