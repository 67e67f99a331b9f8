import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { Plot } from '@/core/plots/plot';

import { Typography } from '../Typography';

const BADGE_COLORS = {
  draft: { background: 'warningContainer', text: 'warning' },
  archived: { background: 'surfaceVariant', text: 'onSurfaceVariant' },
} as const;

interface StatusBadgeProps {
  status: Plot['status'];
}

/** An active plot has no badge. */
export function StatusBadge({ status }: StatusBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  if (status === 'active') return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors[BADGE_COLORS[status].background] }]}>
      <Typography variant="caption" color={BADGE_COLORS[status].text} isBold>
        {t(`plot.${status}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, borderRadius: RADIUS.badge },
});
