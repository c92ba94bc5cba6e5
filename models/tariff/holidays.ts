import { holidayCalendar } from '@/models/content/loader/calendars';
import type { YearlyPeriod } from '@/models/content/schemas/calendars';
import { addIsoDays, getWeekday, type IsoDate } from '@/utils/dates';

const SUNDAY = 0;
const SATURDAY = 6;
const MIN_LONG_WEEKEND_DAYS = 3;
const LONG_HOLIDAYS = ['golden_week', 'obon', 'new_year'] as const;

/** The days on which trains fill up. */
export type HolidayPeak = (typeof LONG_HOLIDAYS)[number] | 'long_weekend';

export function isInYearlyPeriod([first, last]: YearlyPeriod, date: IsoDate): boolean {
  const monthDay = date.slice(5);
  return first <= last ? first <= monthDay && monthDay <= last : first <= monthDay || monthDay <= last;
}

/** Japan's public holidays are listed for every year from FIRST_TRAVEL_DATE to LAST_TRAVEL_DATE. */
export function isPublicHoliday(date: IsoDate): boolean {
  return holidayCalendar.monthDaysByYear[date.slice(0, 4)]?.includes(date.slice(5)) ?? false;
}

export function isWeekendOrHoliday(date: IsoDate): boolean {
  const weekday = getWeekday(date);
  return weekday === SATURDAY || weekday === SUNDAY || isPublicHoliday(date);
}

/** Counts the consecutive days off after `date`, or before it if `direction` is -1. */
function countAdjacentDaysOff(date: IsoDate, direction: 1 | -1): number {
  let dayCount = 0;
  while (isWeekendOrHoliday(addIsoDays(date, direction * (dayCount + 1)))) dayCount++;
  return dayCount;
}

export function isInLongWeekend(date: IsoDate): boolean {
  if (!isWeekendOrHoliday(date)) return false;
  return countAdjacentDaysOff(date, -1) + 1 + countAdjacentDaysOff(date, 1) >= MIN_LONG_WEEKEND_DAYS;
}

export function findHolidayPeak(date: IsoDate): HolidayPeak | null {
  const longHoliday = LONG_HOLIDAYS.find((peak) => isInYearlyPeriod(holidayCalendar.longHolidays[peak], date));
  return longHoliday ?? (isInLongWeekend(date) ? 'long_weekend' : null);
}
