import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Typography } from '@/components/Typography';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { useDiaryTheme } from '@/context/ThemeContext';
import {
  getTotalDistanceM,
  getTotalDurationS,
  isEstimate,
  type PlanRoute,
} from '@/core/plans/planRoute';
import { joinDetails } from '@/core/text/joinDetails';

interface RouteTotalsProps {
  route: PlanRoute;
  isLoading: boolean;
}

/** Renders nothing for a route without a leg to travel. */
export function RouteTotals({ route, isLoading }: RouteTotalsProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const { formatDistance, formatDuration } = useFormatters();
  const durationS = getTotalDurationS(route);
  if (durationS === null && !isEstimate(route)) return null;

  const distance = formatDistance(getTotalDistanceM(route));
  const totals =
    durationS === null ? [distance, t('route.estimate')] : [formatDuration(durationS), distance];

  return (
    <View style={styles.row}>
      <Icon name={durationS === null ? 'ruler-square' : 'car-outline'} color="accent" />
      <Typography variant="value" isBold style={styles.totals}>
        {joinDetails(totals)}
      </Typography>
      {isLoading && <ActivityIndicator aria-label={t('route.loading')} color={colors.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  totals: { flex: 1 },
});
