import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import { useDiaryTheme } from '@/context/ThemeContext';
import { getFirstColumnIndex, listDatesOfMonth, type LocalDate } from '@/core/calendar/localDate';
import type { Language } from '@/core/settings/settings';
import { useFontScale } from '@/hooks/useFontScale';

import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const MONDAY_FIRST_LANGUAGES: Language[] = ['ru', 'zh-Hans'];
/** Above this font scale, seven columns of two digits do not fit a narrow screen. */
const MAX_WEEK_LAYOUT_FONT_SCALE = 2;
const MAX_WEEK_COUNT = 6;
const MAX_GRID_WIDTH = 364;

interface MonthGridProps {
  /** Any date in the month. */
  month: LocalDate;
  today: LocalDate;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({ month, today, selectedDate, onSelect }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const { formatLongDate } = useFormatters();
  const hasWeekLayout = useFontScale() <= MAX_WEEK_LAYOUT_FONT_SCALE;
  const firstWeekday = MONDAY_FIRST_LANGUAGES.includes(useSettings().language) ? 1 : 0;
  const weekdayNames = t('calendar.weekdays', { returnObjects: true });
  const columnNames = [...weekdayNames.slice(firstWeekday), ...weekdayNames.slice(0, firstWeekday)];
  const blankColumnNames = columnNames.slice(0, getFirstColumnIndex(month, firstWeekday));

  return (
    <View style={styles.grid}>
      {hasWeekLayout && (
        <View aria-hidden style={styles.weekdays}>
          {columnNames.map((name) => (
            <View key={name} style={styles.weekColumn}>
              <Typography variant="caption" color="onSurfaceVariant" isCentred>
                {name}
              </Typography>
            </View>
          ))}
        </View>
      )}
      <View style={styles.days}>
        {hasWeekLayout &&
          blankColumnNames.map((name) => <View key={name} style={styles.weekColumn} />)}
        {listDatesOfMonth(month).map((date, dayIndex) => (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatLongDate(date)}
            aria-checked={date === selectedDate}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              hasWeekLayout ? styles.weekColumn : styles.wideColumn,
              date === today && { backgroundColor: colors.primaryContainer },
              date === selectedDate && { backgroundColor: colors.primary },
            ]}
          >
            <Typography
              variant="value"
              color={date === selectedDate ? 'onPrimary' : 'onSurface'}
              isBold={date === selectedDate || date === today}
            >
              {dayIndex + 1}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', width: '100%', maxWidth: MAX_GRID_WIDTH },
  weekdays: { flexDirection: 'row' },
  // A constant height keeps the arrows under the thumb while the month changes.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    minHeight: MAX_WEEK_COUNT * MIN_TOUCH_TARGET,
  },
  weekColumn: { width: '14.28%' },
  wideColumn: { width: '25%' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.card,
  },
});
