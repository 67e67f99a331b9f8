import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Calendar } from '@/core/settings/settings';

/** A Gregorian date without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

const LOCAL_DATE_LENGTH = 'YYYY-MM-DD'.length;
const BUDDHIST_YEAR_OFFSET = 543;

interface DateParts {
  year: number;
  /** 0 is January. */
  monthIndex: number;
  day: number;
}

/** Returns the date of `instant` in the phone's current time zone. */
export function getLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns `instant` as local time with its UTC offset, the format of `Visit.visitedAt`. */
export function getLocalDateTime(instant: Date): string {
  return formatISO(instant);
}

export function extractLocalDate(localDateTime: string): LocalDate {
  return localDateTime.slice(0, LOCAL_DATE_LENGTH);
}

export function replaceLocalDate(localDateTime: string, date: LocalDate): string {
  return date + localDateTime.slice(LOCAL_DATE_LENGTH);
}

/** Only the printed year is converted: adding 543 years to a `Date` would lose 29 February. */
export function getDateParts(date: LocalDate, calendar: Calendar): DateParts {
  const parsedDate = parseISO(date);
  return {
    year: parsedDate.getFullYear() + (calendar === 'buddhist' ? BUDDHIST_YEAR_OFFSET : 0),
    monthIndex: parsedDate.getMonth(),
    day: parsedDate.getDate(),
  };
}

export function shiftByMonths(date: LocalDate, monthCount: number): LocalDate {
  return getLocalDate(addMonths(parseISO(date), monthCount));
}

export function listDatesOfMonth(date: LocalDate): LocalDate[] {
  const start = startOfMonth(parseISO(date));
  return eachDayOfInterval({ start, end: endOfMonth(start) }).map(getLocalDate);
}

/** Returns the grid column of the month's first day. In `firstWeekday`, 0 is Sunday. */
export function getFirstColumnIndex(date: LocalDate, firstWeekday: number): number {
  return (startOfMonth(parseISO(date)).getDay() - firstWeekday + 7) % 7;
}
