import { assert, date, property } from 'fast-check';

import {
  extractLocalDate,
  getDateParts,
  getFirstColumnIndex,
  listDatesOfMonth,
  replaceLocalDate,
  shiftByMonths,
} from '@/core/calendar/localDate';

const anyLocalDate = date({
  min: new Date('1950-01-01'),
  max: new Date('2150-01-01'),
  noInvalidDate: true,
}).map((instant) => instant.toISOString().slice(0, 10));

it.each(['2025-03-01T00:30:00+14:00', '2025-03-01T23:30:00-11:00'])(
  'keeps the local date of %s, whatever the time zone of the phone',
  (visitedAt) => {
    expect(extractLocalDate(visitedAt)).toBe('2025-03-01');
  },
);

it('keeps the time and offset when the date is replaced', () => {
  expect(replaceLocalDate('2025-03-01T06:30:00+07:00', '2024-02-29')).toBe(
    '2024-02-29T06:30:00+07:00',
  );
});

it('has 29 February in the Buddhist year 2567', () => {
  expect(getDateParts('2024-02-29', 'buddhist')).toEqual({ year: 2567, monthIndex: 1, day: 29 });
});

it('does not skip February when it moves on from 31 January', () => {
  expect(shiftByMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it.each([
  [0, 5],
  [1, 4],
])(
  'with first weekday %d, puts Friday 1 January 2027 in column %d',
  (firstWeekday, expectedIndex) => {
    expect(getFirstColumnIndex('2027-01-20', firstWeekday)).toBe(expectedIndex);
  },
);

it('changes only the year, by 543, in the Buddhist calendar', () => {
  assert(
    property(anyLocalDate, (localDate) => {
      const [year, month, day] = localDate.split('-').map(Number);
      expect(getDateParts(localDate, 'buddhist')).toEqual({
        year: year + 543,
        monthIndex: month - 1,
        day,
      });
    }),
    { seed: 1 },
  );
});

it('lists every date at the index of its day', () => {
  assert(
    property(anyLocalDate, (localDate) => {
      expect(listDatesOfMonth(localDate).indexOf(localDate)).toBe(Number(localDate.slice(8)) - 1);
    }),
    { seed: 2 },
  );
});
