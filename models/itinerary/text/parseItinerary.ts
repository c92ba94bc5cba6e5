import { type Calendar, readCalendar } from './days/calendar';
import { listTripDays } from './days/tripDays';
import type { ScheduledMention } from './days/types';
import { listEntryLabels } from './entries/entry';
import { listEntries } from './entries/listEntries';
import { resolveSections } from './entries/resolveSections';
import { splitSections } from './entries/splitSections';
import { type DayLabel, listReferences } from './labels/dayLabel';
import { listStops } from './stops/listStops';
import { createOmissions, createStops } from './stops/results';
import type { Visit } from './stops/types';
import type { ParseOptions, ParseResult, StartDate } from './types';

export const MAX_PASTED_TEXT_LENGTH = 50_000;

const HAN_OR_HANGUL = /[\u4e00-\u9fff\uac00-\ud7a3]/g;
/** A text with this share of such characters is in a language that writes the month first. */
const MIN_MONTH_FIRST_SHARE = 0.1;

const isVisit = (mention: ScheduledMention): mention is Visit =>
  mention.candidate !== null && mention.certainty !== 'optional';

function findAmbiguousText(labels: readonly DayLabel[]): string | undefined {
  return labels.flatMap((label) => listReferences(label, 'date')).find((date) => date.ambiguousText)?.ambiguousText;
}

/** Returns the best reading of the dates or, if nothing decides, the month-first and the day-first one. */
function listCalendars(
  text: string,
  labels: readonly DayLabel[],
  { today, dateOrder }: ParseOptions,
): [Calendar, Calendar?] {
  if (dateOrder || !findAmbiguousText(labels)) return [readCalendar(labels, dateOrder ?? 'month_first', today)];
  const monthFirst = readCalendar(labels, 'month_first', today);
  const dayFirst = readCalendar(labels, 'day_first', today);
  if (dayFirst.faultCount < monthFirst.faultCount) return [dayFirst];
  const writesMonthFirst = (text.match(HAN_OR_HANGUL)?.length ?? 0) >= text.length * MIN_MONTH_FIRST_SHARE;
  return monthFirst.faultCount < dayFirst.faultCount || writesMonthFirst ? [monthFirst] : [monthFirst, dayFirst];
}

/** Reads the stops of a trip from free text or a table. See docs/pasting.md. */
export function parseItinerary(text: string, options: ParseOptions): ParseResult {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return { kind: 'too_long', maxLength: MAX_PASTED_TEXT_LENGTH };

  const entries = listEntries(text);
  const sections = resolveSections(splitSections(entries));
  const labels = entries.flatMap(listEntryLabels);
  const [calendar, dayFirstCalendar] = listCalendars(text, labels, options);
  const { mentions, lastDay, startDate: date } = listTripDays(sections, calendar);
  const stops = listStops(mentions.filter(isVisit), lastDay);
  if (stops.length === 0) return { kind: 'no_places' };

  const dayFirstDate = dayFirstCalendar && listTripDays(sections, dayFirstCalendar).startDate;
  let startDate: StartDate = date ? { kind: 'known', date } : { kind: 'absent' };
  if (date && dayFirstDate && dayFirstDate !== date) {
    startDate = {
      kind: 'ambiguous',
      text: findAmbiguousText(labels)!,
      dates: { month_first: date, day_first: dayFirstDate },
    };
  }
  const omissions = createOmissions(
    mentions.filter((mention) => !isVisit(mention)),
    stops,
  );
  return { kind: 'parsed', stops: createStops(stops, lastDay), omissions, startDate };
}
