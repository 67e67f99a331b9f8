import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

interface PendingViewProps {
  /** The height of each block of the loaded screen, from the top. */
  blockHeights: number[];
}

export function PendingView({ blockHeights }: PendingViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  return (
    <View accessible role="progressbar" aria-label={t('status.loading')} style={styles.page}>
      {blockHeights.map((height, index) => (
        <View
          key={index}
          style={[styles.block, { height, backgroundColor: colors.surfaceVariant }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACING.md, padding: SPACING.lg, overflow: 'hidden' },
  block: { borderRadius: RADIUS.card },
});
