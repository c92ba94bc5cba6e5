import { addIsoDays, countDaysBetween, formatDate, type IsoDate } from './dates';
import { i18n } from './i18n';

/** An inclusive range of dates. */
export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

interface TripSchedule {
  startDate: IsoDate;
  passDays: number;
  passStartDate: IsoDate | null;
}

type DatedLegs = readonly { date: IsoDate }[];

export function getPassWindow({ startDate, passStartDate, passDays }: TripSchedule): DateRange {
  const firstDate = passStartDate ?? startDate;
  return { firstDate, lastDate: addIsoDays(firstDate, passDays - 1) };
}

export function isInWindow({ firstDate, lastDate }: DateRange, date: IsoDate): boolean {
  return firstDate <= date && date <= lastDate;
}

export function countRangeDays({ firstDate, lastDate }: DateRange): number {
  return countDaysBetween(firstDate, lastDate) + 1;
}

export function listRangeDates(range: DateRange): IsoDate[] {
  return Array.from({ length: countRangeDays(range) }, (_, offset) => addIsoDays(range.firstDate, offset));
}

/** Returns the smallest range that holds every date, or null if `dates` is empty. */
export function getDateSpan(dates: readonly IsoDate[]): DateRange | null {
  const sortedDates = [...dates].sort();
  const firstDate = sortedDates[0];
  const lastDate = sortedDates.at(-1);
  return firstDate && lastDate ? { firstDate, lastDate } : null;
}

export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  if (firstDate === lastDate) return formatDate(firstDate);
  return i18n._('{firstDay} to {lastDay}', { firstDay: formatDate(firstDate), lastDay: formatDate(lastDate) });
}

/** Splits the span of `dates` into runs of seven days from the earliest, and omits the runs that hold none of them. */
export function listWeeks(dates: readonly IsoDate[]): IsoDate[][] {
  const sortedDates = [...new Set(dates)].sort();
  const [firstDate] = sortedDates;
  if (!firstDate) return [];
  const weekIndexes = new Set(sortedDates.map((date) => Math.floor(countDaysBetween(firstDate, date) / 7)));
  return [...weekIndexes].map((weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) => addIsoDays(firstDate, weekIndex * 7 + dayIndex)),
  );
}

function getLatestDate(earliestDate: IsoDate, legs: DatedLegs): IsoDate {
  return legs.reduce((latestDate, { date }) => (date > latestDate ? date : latestDate), earliestDate);
}

/** Returns the days from the trip's start, or an earlier leg, to its last leg. `legs` are in date order. */
export function getTravelDates({ startDate }: Pick<TripSchedule, 'startDate'>, legs: DatedLegs): DateRange {
  return getDateSpan([startDate, legs[0]?.date ?? startDate, legs.at(-1)?.date ?? startDate])!;
}

/** Returns 1 for the trip's start date, and 0 or less for a date before it. */
export function getDayNumber({ startDate }: Pick<TripSchedule, 'startDate'>, date: IsoDate): number {
  return countDaysBetween(startDate, date) + 1;
}

/** Counts from the start date to the last leg. A trip without legs is as long as its pass. */
export function countTripDays(schedule: TripSchedule, legs: DatedLegs): number {
  return legs.length === 0 ? schedule.passDays : getDayNumber(schedule, getLatestDate(schedule.startDate, legs));
}

/** Lists the trip's dates, which run on until both the pass window and the legs have ended. */
export function listTripDates(schedule: TripSchedule, legs: DatedLegs): IsoDate[] {
  const windowEnd = { date: getPassWindow(schedule).lastDate };
  const lastDate = getLatestDate(schedule.startDate, [windowEnd, ...legs]);
  return listRangeDates({ firstDate: schedule.startDate, lastDate });
}
