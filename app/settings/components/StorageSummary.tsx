import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Typography } from '@/components/Typography';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { useDiaryTheme } from '@/context/ThemeContext';

import { useStorageUsage } from '../hooks/useStorageUsage';

const BAR_HEIGHT = 10;
const SEGMENT_GAP = 2;
const STORAGE_KINDS = [
  { kind: 'photoBytes', color: 'accent' },
  { kind: 'deedScanBytes', color: 'rating' },
  { kind: 'databaseBytes', color: 'success' },
] as const;

/** The size of the diary, with a bar and a legend by kind. */
export function StorageSummary(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const { formatFileSize } = useFormatters();
  const { data: usage, isError, refetch } = useStorageUsage();

  if (isError) {
    return <ErrorBanner message={t('storage.failed')} onRetry={refetch} />;
  }

  const segments = usage
    ? STORAGE_KINDS.map(({ kind, color }) => ({
        kind,
        sizeBytes: usage[kind],
        backgroundColor: colors[color],
      }))
    : [];
  const totalBytes = segments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

  return (
    <View accessible style={styles.summary}>
      <View style={styles.header}>
        <Typography variant="value" isBold>
          {t('storage.title')}
        </Typography>
        {usage && (
          <Typography variant="value" isBold>
            {formatFileSize(totalBytes)}
          </Typography>
        )}
      </View>
      <View style={[styles.bar, !usage && { backgroundColor: colors.surfaceVariant }]}>
        {segments
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ kind, sizeBytes, backgroundColor }) => (
            <View key={kind} style={[styles.segment, { flexGrow: sizeBytes, backgroundColor }]} />
          ))}
      </View>
      <View style={styles.legend}>
        {!usage && (
          <Typography variant="caption" color="onSurfaceVariant">
            {t('status.loading')}
          </Typography>
        )}
        {segments.map(({ kind, sizeBytes, backgroundColor }) => (
          <View key={kind} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Typography variant="caption" color="onSurfaceVariant">
              {t(`storage.${kind}`, { size: formatFileSize(sizeBytes) })}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  bar: {
    flexDirection: 'row',
    gap: SEGMENT_GAP,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
  // The basis keeps a kind visible however small its share is.
  segment: { flexBasis: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  swatch: { width: SPACING.sm, height: SPACING.sm, borderRadius: SPACING.sm / 2 },
});
