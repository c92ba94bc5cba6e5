import { addIsoDays, countDaysBetween, getWeekday, type IsoDate } from '@/utils/dates';

import { type DayLabel, isRelative, listReferences } from '../labels/dayLabel';
import { DAYS_PER_WEEK } from '../lexer/numerals';
import type { Calendar } from './calendar';

/** Where the text has got to. */
interface Progress {
  day: number;
  /** The day on which the traveller moves on, which is `day` unless a stay of known length is under way. */
  checkOutDay: number;
}

const countDaysUntil = (fromWeekday: number, toWeekday: number) =>
  (((toWeekday - fromWeekday) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;

/** Converts labels to days. The first date and the first weekday that it meets fix those of all other days. */
export class Timeline {
  private dateOfDayZero: IsoDate | undefined;
  private weekdayOfDayZero: number | undefined;
  private readonly calendar: Calendar;

  constructor(calendar: Calendar) {
    this.calendar = calendar;
  }

  listDates(label: DayLabel): IsoDate[] {
    const dates = listReferences(label, 'date').flatMap((written) => this.calendar.dates.get(written) ?? []);
    // The cells of a row are not read in their written order.
    return label.clause.line.kind === 'row' ? dates.sort() : dates;
  }

  findDate(day: number): IsoDate | undefined {
    return this.dateOfDayZero && addIsoDays(this.dateOfDayZero, day);
  }

  /** Lists the days that `label` names, as the text counts them: its day 1 need not be the first day in Japan. */
  readDays(label: DayLabel, progress: Progress): number[] {
    const dates = this.listDates(label);
    const weekdays = listReferences(label, 'weekday').map(({ weekday }) => weekday);
    const days = this.listDays(label, dates, weekdays, progress);
    if (days[0] === undefined) return [];
    if (dates[0] && !this.dateOfDayZero) {
      this.dateOfDayZero = addIsoDays(dates[0], -days[0]);
      if (this.calendar.hasMonth && weekdays.length === 0) this.weekdayOfDayZero ??= getWeekday(this.dateOfDayZero);
    }
    if (weekdays[0] !== undefined) this.weekdayOfDayZero ??= weekdays[0] - days[0];
    return days;
  }

  private listDays(label: DayLabel, dates: IsoDate[], weekdays: number[], progress: Progress): number[] {
    const { day, checkOutDay } = progress;
    const dayNumbers = listReferences(label, 'day_number').map(({ dayNumber }) => dayNumber);
    // Later in a trip, "the second day" counts from the start of the stay.
    const countsFromStay = !label.isLeading && dayNumbers.length === 1 && dayNumbers[0] === 2 && day > 2;
    if (dayNumbers.length > 0) return countsFromStay ? [day + 1] : dayNumbers;
    if (dates[0]) {
      const firstDay = this.dateOfDayZero
        ? countDaysBetween(this.dateOfDayZero, dates[0])
        : this.findDayOfWeekday(weekdays[0] ?? getWeekday(dates[0]), progress);
      return dates.map((date) => firstDay + countDaysBetween(dates[0]!, date));
    }
    if (weekdays[0] !== undefined) {
      const firstDay = this.findDayOfWeekday(weekdays[0], progress);
      return weekdays.map((weekday) => firstDay + countDaysUntil(weekdays[0]!, weekday));
    }
    return isRelative(label) ? [Math.max(day + 1, checkOutDay)] : [];
  }

  private findDayOfWeekday(weekday: number, { day, checkOutDay }: Progress): number {
    if (this.weekdayOfDayZero === undefined) return checkOutDay;
    const earliestDay = Math.max(day, checkOutDay - DAYS_PER_WEEK + 1);
    return earliestDay + countDaysUntil(this.weekdayOfDayZero + earliestDay, weekday);
  }
}
