import * as v from 'valibot';

import { findPlace, getStation } from '@/models/content';
import { parseItinerary } from '@/models/itinerary/text';
import type { ParsedStop } from '@/models/itinerary/text/types';

import { dateSchema } from './fields';

const questionSchema = v.object({
  text: v.string(),
  today: dateSchema,
  dateOrder: v.optional(v.picklist(['month_first', 'day_first'])),
});

function describeStop({ choice, day, role, nights, mode, doubt }: ParsedStop) {
  const { nameEn: name, lat, lon } = findPlace(choice.placeId) ?? getStation(choice.stationId);
  return { day, name, lat, lon, role, nights, mode, doubt: doubt?.kind ?? null };
}

/** An ambiguous start date is null, and `startDates` then holds its two readings. */
export function answerImport(question: unknown) {
  const { text, ...options } = v.parse(questionSchema, question);
  const result = parseItinerary(text, options);
  if (result.kind !== 'parsed') return { startDate: null, stops: [], refusal: result.kind };
  const { startDate, stops, omissions, party } = result;
  return {
    startDate: startDate.kind === 'known' ? startDate.date : null,
    startDates: startDate.kind === 'ambiguous' ? startDate.dates : undefined,
    party,
    stops: stops.map(describeStop),
    omissions: omissions.map(({ day, source, reason }) => ({ day, text: source.name, reason })),
  };
}
