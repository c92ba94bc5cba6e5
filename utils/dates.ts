import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`, with no time zone. Two values compare correctly as strings. */
export type IsoDate = string;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

export function addIsoDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/** Returns `laterDate - earlierDate` in days: 0 for equal dates, negative if they are reversed. */
export function countDaysBetween(earlierDate: IsoDate, laterDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

const DATE_PATTERNS = {
  weekday: 'EEE',
  dayOfMonth: 'd',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMM',
  dayMonthYear: 'd MMM yyyy',
  full: 'EEE d MMM yyyy',
} as const;

export function formatDate(date: IsoDate, style: keyof typeof DATE_PATTERNS = 'weekdayDayMonth'): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}
