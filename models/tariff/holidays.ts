import holidayFile from '@/assets/content/calendars/public-holidays.json';
import type { IsoDate } from '@/utils/dates';

const SUNDAY = 0;
const SATURDAY = 6;

const monthDaysByYear: Partial<Record<string, string[]>> = holidayFile.monthDaysByYear;

/** Japan's public holidays are listed for every year from FIRST_TRAVEL_DATE to LAST_TRAVEL_DATE. */
export function isWeekendOrHoliday(date: IsoDate): boolean {
  // A date-only ISO string is parsed as UTC, so the weekday does not depend on the device's time zone.
  const weekday = new Date(date).getUTCDay();
  const holidays = monthDaysByYear[date.slice(0, 4)] ?? [];
  return weekday === SATURDAY || weekday === SUNDAY || holidays.includes(date.slice(5));
}
