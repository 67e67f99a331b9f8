import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Typography } from '@/components/Typography';
import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { RecordCounts } from '@/core/backup/diaryRecords';
import { joinDetails } from '@/core/text/joinDetails';
import { useIsLargeText } from '@/hooks/useFontScale';

const RECORD_TYPES: { type: keyof RecordCounts; icon: IconName }[] = [
  { type: 'plots', icon: 'image-filter-hdr' },
  { type: 'visits', icon: 'calendar-check-outline' },
  { type: 'photos', icon: 'image-outline' },
  { type: 'deedScans', icon: 'file-document-outline' },
  { type: 'plans', icon: 'map-marker-path' },
];

interface RecordCountListProps {
  counts: RecordCounts;
  /** How many of `counts` the diary lacks. */
  newCounts?: RecordCounts;
  caption: string;
}

/** One row for each record type that has records. */
export function RecordCountList({
  counts,
  newCounts,
  caption,
}: RecordCountListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const isLargeText = useIsLargeText();

  return (
    <View
      style={[styles.list, !isLargeText && [styles.panel, { backgroundColor: colors.background }]]}
    >
      <Typography variant="caption" color="onSurfaceVariant">
        {caption}
      </Typography>
      {RECORD_TYPES.filter(({ type }) => counts[type] > 0).map(({ type, icon }) => {
        const countText = t(`backup.count.${type}`, { count: counts[type] });
        const newCount = newCounts?.[type] ?? 0;
        const newText = newCount > 0 && t('backup.newCount', { count: newCount });
        return (
          <View
            key={type}
            accessible
            aria-label={joinDetails([countText, newText], ', ')}
            style={styles.row}
          >
            {!isLargeText && <Icon name={icon} size={ICON_SIZE.md} color="accent" />}
            <View style={styles.texts}>
              <Typography variant="value">{countText}</Typography>
              {newText && (
                <Typography color="success" isBold>
                  {newText}
                </Typography>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  panel: { padding: SPACING.lg, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
