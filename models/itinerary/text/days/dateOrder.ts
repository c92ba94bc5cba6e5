import type { IsoDate } from '@/utils/dates';

import { type DayLabel, listReferences } from '../labels/dayLabel';
import type { ParseOptions, StartDate } from '../types';
import { type Calendar, readCalendar } from './calendar';

const HAN_OR_HANGUL = /[\u4e00-\u9fff\uac00-\ud7a3]/g;
/** A text with this share of such characters is in a language that writes the month first. */
const MIN_MONTH_FIRST_SHARE = 0.1;

function findAmbiguousText(labels: readonly DayLabel[]): string | undefined {
  return labels.flatMap((label) => listReferences(label, 'date')).find((date) => date.ambiguousText)?.ambiguousText;
}

/** Returns the best reading of the dates or, if nothing decides, the month-first and the day-first one. */
export function listCalendars(
  text: string,
  labels: readonly DayLabel[],
  { today, dateOrder }: ParseOptions,
): [Calendar, Calendar?] {
  if (dateOrder || !findAmbiguousText(labels)) return [readCalendar(labels, dateOrder ?? 'month_first', today)];
  const monthFirst = readCalendar(labels, 'month_first', today);
  const dayFirst = readCalendar(labels, 'day_first', today);
  if (dayFirst.inconsistencyCount < monthFirst.inconsistencyCount) return [dayFirst];
  const writesMonthFirst = (text.match(HAN_OR_HANGUL)?.length ?? 0) >= text.length * MIN_MONTH_FIRST_SHARE;
  return monthFirst.inconsistencyCount < dayFirst.inconsistencyCount || writesMonthFirst
    ? [monthFirst]
    : [monthFirst, dayFirst];
}

/** `date` and `dayFirstDate` are the start dates under the results of `listCalendars`. */
export function createStartDate(labels: readonly DayLabel[], date?: IsoDate, dayFirstDate?: IsoDate): StartDate {
  if (!date) return { kind: 'absent' };
  if (!dayFirstDate || dayFirstDate === date) return { kind: 'known', date };
  return { kind: 'ambiguous', text: findAmbiguousText(labels)!, dates: { month_first: date, day_first: dayFirstDate } };
}
