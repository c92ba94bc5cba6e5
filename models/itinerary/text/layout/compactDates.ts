import { countDaysBetween, isIsoDate } from '@/utils/dates';

/** 0413, 04-13 or 13-4 at the start of a line. */
const COMPACT_DATE = /^([^\w\n]{0,4})(\d\d(?=\d\d)|\d\d?(?=-))-?(\d\d?)(?![\d:-]|[./]\d)/gm;
const MIN_DATE_COUNT = 3;
const MAX_STEP_DAYS = 7;
const LEAP_YEAR = 2028;

function areCloseDates(monthsAndDays: readonly string[][]): boolean {
  const dates = monthsAndDays.map(([month, day]) => {
    const isInNextYear = month === '01' && monthsAndDays[0]![0] === '12';
    return `${LEAP_YEAR + Number(isInNextYear)}-${month}-${day}`;
  });
  const steps = dates.slice(1).map((date, index) => countDaysBetween(dates[index]!, date));
  return dates.every(isIsoDate) && steps.every((step) => step >= 0 && step <= MAX_STEP_DAYS);
}

/** Rewrites 0413 and 04-13 as 04/13. Only a series of close dates tells them from times and ranges of days. */
export function expandCompactDates(text: string): string {
  const pairs = [...text.matchAll(COMPACT_DATE)].map((match) => match.slice(2).map((part) => part.padStart(2, '0')));
  const orders = [pairs, pairs.map((pair) => [...pair].reverse())];
  return pairs.length >= MIN_DATE_COUNT && orders.some(areCloseDates) ? text.replace(COMPACT_DATE, '$1$2/$3') : text;
}
