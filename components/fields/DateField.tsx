import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/context/LocaleContext';
import type { LocalDate } from '@/core/calendar/localDate';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ButtonField } from './ButtonField';
import { DatePickerSheet } from '../calendar/DatePickerSheet';

interface DateFieldProps {
  date: LocalDate | null;
  onChange: (date: LocalDate) => void;
}

export function DateField({ date, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const sheet = useDisclosure();
  return (
    <>
      <ButtonField
        label={t('datePicker.label')}
        text={date && formatLongDate(date)}
        icon="calendar"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <DatePickerSheet selectedDate={date} onSelect={onChange} onClose={sheet.close} />
      )}
    </>
  );
}
