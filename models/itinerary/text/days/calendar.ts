import { minBy, sumBy } from '@/utils/collections';
import { countDaysBetween, getWeekday, isIsoDate, type IsoDate } from '@/utils/dates';

import { type DayLabel, listReferences } from '../labels/dayLabel';
import type { WrittenDate } from '../lexer/types';
import type { DateOrder } from '../types';

/** One reading of all the dates in a text. */
export interface Calendar {
  /** A date that is impossible, or far from the others, has no entry. */
  dates: ReadonlyMap<WrittenDate, IsoDate>;
  /** False when the text gives only days of the month. `dates` then shows only their intervals. */
  hasMonth: boolean;
  /** Counts what speaks against this reading: dates without an entry, long gaps, and wrong weekdays and years. */
  inconsistencyCount: number;
}

interface MonthAndDay {
  written: WrittenDate;
  month: number;
  dayOfMonth: number;
}

/** Reading days as months opens a gap of at least this many days. */
const MIN_SUSPICIOUS_GAP_DAYS = 28;
const MAX_DAYS_FROM_MEDIAN = 60;
/** A day of the month that is further than this below the one before it is in the next month. */
const MAX_BACKWARD_STEP_DAYS = 14;
const MAX_FORWARD_STEP_DAYS = 21;
const MONTH_COUNT = 12;

const addMonths = (month: number, count: number) => ((month - 1 + count + MONTH_COUNT) % MONTH_COUNT) + 1;

function applyOrder(written: WrittenDate, order: DateOrder): { month?: number; dayOfMonth: number } {
  const isSwapped = written.ambiguousText !== undefined && order === 'day_first';
  return isSwapped ? { month: written.dayOfMonth, dayOfMonth: written.month! } : written;
}

function findFirstMonth(labels: readonly DayLabel[], order: DateOrder): number | undefined {
  for (const reference of labels.flatMap(({ references }) => references)) {
    if (reference.kind === 'month') return reference.month;
    if (reference.kind === 'date' && reference.month !== undefined) return applyOrder(reference, order).month;
  }
  return undefined;
}

/** Gives each date without a month that of the date or month before it. */
function completeMonths(labels: readonly DayLabel[], order: DateOrder, firstMonth: number): MonthAndDay[] {
  const dates: MonthAndDay[] = [];
  let month = firstMonth;
  let previousDay: number | undefined;
  for (const reference of labels.flatMap(({ references }) => references)) {
    if (reference.kind === 'month') [month, previousDay] = [reference.month, undefined];
    if (reference.kind !== 'date') continue;
    const { month: writtenMonth, dayOfMonth } = applyOrder(reference, order);
    const step = dayOfMonth - (previousDay ?? dayOfMonth);
    if (writtenMonth !== undefined) month = writtenMonth;
    else if (step < -MAX_BACKWARD_STEP_DAYS) month = addMonths(month, 1);
    else if (step > MAX_FORWARD_STEP_DAYS) month = addMonths(month, -1);
    dates.push({ written: reference, month, dayOfMonth });
    previousDay = dayOfMonth;
  }
  return dates;
}

function formatIsoDate(year: number, { month, dayOfMonth }: MonthAndDay): IsoDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(dayOfMonth).padStart(2, '0')}`;
}

/** Puts `median` in `medianYear`, and each other date at its occurrence nearest to that. */
function resolveYears(
  dates: readonly MonthAndDay[],
  median: MonthAndDay,
  medianYear: number,
): Map<WrittenDate, IsoDate> {
  const medianDate = formatIsoDate(medianYear, median);
  const isoDates = new Map<WrittenDate, IsoDate>();
  for (const date of dates) {
    const year = date.written.year ?? medianYear + Math.round((median.month - date.month) / MONTH_COUNT);
    const isoDate = formatIsoDate(year, date);
    if (isIsoDate(isoDate) && Math.abs(countDaysBetween(medianDate, isoDate)) <= MAX_DAYS_FROM_MEDIAN) {
      isoDates.set(date.written, isoDate);
    }
  }
  return isoDates;
}

function countInconsistencies(labels: readonly DayLabel[], dates: ReadonlyMap<WrittenDate, IsoDate>): number {
  const sortedDates = [...dates.values()].sort();
  const gapCount = sortedDates.filter(
    (date, index) => countDaysBetween(sortedDates[index - 1] ?? date, date) >= MIN_SUSPICIOUS_GAP_DAYS,
  ).length;
  const years = new Set(sortedDates.map((date) => parseInt(date, 10)));
  return (
    gapCount +
    sumBy(labels, (label) => {
      const labelDates = listReferences(label, 'date').map((written) => dates.get(written));
      const [weekday] = listReferences(label, 'weekday');
      const hasWrongWeekday = !!labelDates[0] && !!weekday && getWeekday(labelDates[0]) !== weekday.weekday;
      const hasWrongYear = listReferences(label, 'year').some(({ year }) => !years.has(year));
      return labelDates.filter((date) => !date).length + Number(hasWrongWeekday) + Number(hasWrongYear);
    })
  );
}

/** Reads the dates of `labels` in `order`. Without a year, a trip is the next one whose median date has not passed. */
export function readCalendar(labels: readonly DayLabel[], order: DateOrder, today: IsoDate): Calendar {
  const firstMonth = findFirstMonth(labels, order);
  const dates = completeMonths(labels, order, firstMonth ?? 1).filter(({ month }) => month <= MONTH_COUNT);
  const createCalendar = (isoDates: Map<WrittenDate, IsoDate>) => ({
    dates: isoDates,
    hasMonth: firstMonth !== undefined,
    inconsistencyCount: countInconsistencies(labels, isoDates),
  });
  const median = dates[Math.floor(dates.length / 2)];
  if (!median) return createCalendar(new Map());

  const currentYear = parseInt(today, 10);
  const nextYear = formatIsoDate(currentYear, median) >= today ? currentYear : currentYear + 1;
  const writtenYear = median.written.year ?? dates.find(({ written }) => written.year)?.written.year;
  const years = new Set([median.written.year ?? nextYear, writtenYear ?? nextYear, nextYear + 1]);
  const calendars = [...years].map((year) => createCalendar(resolveYears(dates, median, year)));
  return minBy(calendars, ({ inconsistencyCount }) => inconsistencyCount)!;
}
