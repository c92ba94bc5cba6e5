import { runTask, type Task } from '@/utils/task';

import { createStartDate, listCalendars } from './days/dateOrder';
import { listTripDays } from './days/tripDays';
import { listEntryLabels } from './entries/entry';
import { listEntries } from './entries/listEntries';
import { resolveSections } from './entries/resolveSections';
import { splitSections } from './entries/splitSections';
import { isVisit } from './mentions/names';
import { findParty } from './party';
import { listStops } from './stops/listStops';
import { createOmissions, createStops } from './stops/results';
import type { ParseOptions, ParseResult } from './types';

export const MAX_PASTED_TEXT_LENGTH = 50_000;

/** `parseItinerary`, with a step for each line and stage. */
export function* parseInSteps(text: string, options: ParseOptions): Task<ParseResult> {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return { kind: 'too_long' };

  const entries = yield* listEntries(text);
  yield;
  const sections = resolveSections(splitSections(entries));
  yield;
  const labels = entries.flatMap(listEntryLabels);
  const [calendar, dayFirstCalendar] = listCalendars(text, labels, options);
  const { mentions, lastDay, startDate } = listTripDays(sections, calendar);
  yield;
  const stops = listStops(mentions.filter(isVisit), lastDay);
  if (stops.length === 0) return { kind: 'no_places' };
  yield;

  const omittedMentions = mentions.filter((mention) => !isVisit(mention));
  const dayFirstDate = dayFirstCalendar && listTripDays(sections, dayFirstCalendar).startDate;
  return {
    kind: 'parsed',
    stops: createStops(stops, lastDay),
    omissions: createOmissions(omittedMentions, stops),
    startDate: createStartDate(labels, startDate, dayFirstDate),
    party: findParty(text),
  };
}

/** Reads the stops of a trip from free text or a table. See docs/pasting.md. */
export const parseItinerary = (text: string, options: ParseOptions) => runTask(parseInSteps(text, options));
