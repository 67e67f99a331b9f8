import { getDateParts, type LocalDate } from '@/core/calendar/localDate';

import type { FormatContext } from './formatContext';

export interface DateFormatters {
  /** "6 January 2570" */
  formatLongDate: (date: LocalDate) => string;
  /** "6 Jan 2570" */
  formatShortDate: (date: LocalDate) => string;
  /** "January 2570" */
  formatMonthAndYear: (date: LocalDate) => string;
}

/** Avoids `Intl`, whose default calendar depends on the language and on the platform. */
export function createDateFormatters({ t, calendar }: FormatContext): DateFormatters {
  function formatDate(
    date: LocalDate,
    patternKey: 'longDate' | 'shortDate' | 'monthAndYear',
    monthsKey: 'monthsInDate' | 'shortMonthsInDate' | 'months',
  ): string {
    const { year, monthIndex, day } = getDateParts(date, calendar);
    const monthNames = t(`calendar.${monthsKey}`, { returnObjects: true });
    return t(`calendar.${patternKey}`, { year, month: monthNames[monthIndex], day });
  }

  return {
    formatLongDate: (date) => formatDate(date, 'longDate', 'monthsInDate'),
    formatShortDate: (date) => formatDate(date, 'shortDate', 'shortMonthsInDate'),
    formatMonthAndYear: (date) => formatDate(date, 'monthAndYear', 'months'),
  };
}
