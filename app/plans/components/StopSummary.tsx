import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import type { RouteLeg } from '@/core/dependencies/routingService';
import type { Stop } from '@/core/plans/planDetail';
import { joinDetails } from '@/core/text/joinDetails';
import { usePlotTexts } from '@/hooks/usePlotTexts';

import { useLegTexts } from '../hooks/useLegTexts';

interface StopSummaryProps extends AccessibilityProps {
  stop: Stop;
  stopNumber: number | null;
  leg: RouteLeg | null;
  onPress: () => void;
  onLongPress?: () => void;
}

export function StopSummary({
  stop,
  stopNumber,
  leg,
  ...touchableProps
}: StopSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { name, captureDate } = usePlotTexts(stop.plot);
  const { details, warning } = useLegTexts(leg);
  const labelParts = [
    stopNumber !== null && t('stop.number', { number: stopNumber }),
    name,
    captureDate,
    ...details,
    warning,
    stop.isVisited && t('stop.visited'),
  ];

  return (
    <Touchable
      aria-label={joinDetails(labelParts, ', ')}
      style={styles.summary}
      {...touchableProps}
    >
      <Typography isBold>{joinDetails([name, captureDate])}</Typography>
      <View style={styles.details}>
        {details.length > 0 && (
          <Typography variant="caption" color="onSurfaceVariant">
            {joinDetails(details)}
          </Typography>
        )}
        {stop.isVisited && (
          <View style={styles.visited}>
            <Icon name="check-circle" size={ICON_SIZE.sm} color="success" />
            <Typography variant="caption" color="success" isBold>
              {t('stop.visited')}
            </Typography>
          </View>
        )}
      </View>
      {warning !== null && (
        <Typography variant="caption" color="warning">
          {warning}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.sm, borderRadius: RADIUS.input },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  visited: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
});
