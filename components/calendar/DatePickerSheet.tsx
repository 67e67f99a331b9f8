import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/context/LocaleContext';
import { getLocalDate, type LocalDate, shiftByMonths } from '@/core/calendar/localDate';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { IconButton } from '../IconButton';
import { BottomSheet } from '../overlays/BottomSheet';
import { Typography } from '../Typography';
import { MonthGrid } from './MonthGrid';

const MONTH_STEPS = [
  { labelKey: 'previousYear', icon: 'chevron-double-left', monthCount: -12 },
  { labelKey: 'previousMonth', icon: 'chevron-left', monthCount: -1 },
  { labelKey: 'nextMonth', icon: 'chevron-right', monthCount: 1 },
  { labelKey: 'nextYear', icon: 'chevron-double-right', monthCount: 12 },
] as const;

interface DatePickerSheetProps {
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
  /** A button next to Today. */
  extraButton?: ReactNode;
}

/** The system date pickers follow the phone's locale, and Android's has no Buddhist years. */
export function DatePickerSheet({
  selectedDate,
  onSelect,
  onClose,
  extraButton,
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatters();
  const [today] = useState(() => getLocalDate(new Date()));
  const [month, setMonth] = useState(selectedDate ?? today);

  function handleSelect(date: LocalDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <BottomSheet title={t('datePicker.label')} onClose={onClose}>
      <ScrollView>
        <View style={styles.monthBar}>
          <Typography variant="value" isBold aria-live="polite">
            {formatMonthAndYear(month)}
          </Typography>
          <View style={styles.monthSteps}>
            {MONTH_STEPS.map(({ labelKey, icon, monthCount }) => (
              <IconButton
                key={labelKey}
                icon={icon}
                color="primary"
                label={t(`datePicker.${labelKey}`)}
                onPress={() => setMonth(shiftByMonths(month, monthCount))}
              />
            ))}
          </View>
        </View>
        <MonthGrid
          month={month}
          today={today}
          selectedDate={selectedDate}
          onSelect={handleSelect}
        />
        <View style={styles.buttons}>
          <ButtonRow>
            {extraButton}
            <Button
              variant="outlined"
              label={t('datePicker.today')}
              onPress={() => handleSelect(today)}
            />
          </ButtonRow>
        </View>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  monthBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  monthSteps: { flexDirection: 'row', marginLeft: 'auto' },
  buttons: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
