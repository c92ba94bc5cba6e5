import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { getActiveLanguage } from './i18n';
import type { DateStyle } from './languages';
import { getCatalog } from './translations';

/** A calendar date as `YYYY-MM-DD`, with no time zone. Two values compare correctly as strings. */
export type IsoDate = string;

const MS_PER_DAY = 86_400_000;

/** Japan has one time zone and no daylight saving time. */
const JAPAN_UTC_OFFSET_MS = 9 * 3_600_000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the calendar date of `instant` in Japan. */
export function toJapanDate(instant: Date): IsoDate {
  return new Date(instant.getTime() + JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the time of `instant` in Japan, as `HH:MM`. */
export function toJapanTime(instant: Date): string {
  return new Date(instant.getTime() + JAPAN_UTC_OFFSET_MS).toISOString().slice(11, 16);
}

/** Returns the instant at which it is `time`, as `HH:MM`, on `date` in Japan. */
export function getJapanInstant(date: IsoDate, time: string): Date {
  return new Date(Date.parse(`${date}T${time}:00Z`) - JAPAN_UTC_OFFSET_MS);
}

/** Converts a date and time in Japan to those in the device's time zone. */
export function convertJapanTime(date: IsoDate, time: string): { date: IsoDate; time: string } {
  const instant = getJapanInstant(date, time);
  return { date: toIsoDate(instant), time: format(instant, 'HH:mm') };
}

/** Returns `laterTime - earlierTime` in minutes, for two `HH:MM` times of one day. */
export function countMinutesBetween(earlierTime: string, laterTime: string): number {
  const getMinuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return getMinuteOfDay(laterTime) - getMinuteOfDay(earlierTime);
}

// A date-only ISO string is parsed as UTC, so the arithmetic below does not depend on the device's time zone.

export function addIsoDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the same day `monthCount` months before or, where that month lacks it, the 1st of the month after. */
export function subtractIsoMonths(date: IsoDate, monthCount: number): IsoDate {
  const instant = new Date(date);
  const year = instant.getUTCFullYear();
  const monthIndex = instant.getUTCMonth() - monthCount;
  const timeMs = Math.min(Date.UTC(year, monthIndex, instant.getUTCDate()), Date.UTC(year, monthIndex + 1, 1));
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns `laterDate - earlierDate` in days: 0 for equal dates, negative if they are reversed. */
export function countDaysBetween(earlierDate: IsoDate, laterDate: IsoDate): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / MS_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** Says whether `text` is `YYYY-MM-DD` and a day that exists. */
export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addIsoDays(text, 0) === text;
}

export function formatDate(date: IsoDate, style: DateStyle = 'weekdayDayMonth'): string {
  const locale = getCatalog('launch').read()?.dateLocale;
  return format(parseISO(date), getActiveLanguage().datePatterns[style], { locale });
}
