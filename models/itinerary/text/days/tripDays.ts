import type { IsoDate } from '@/utils/dates';

import { entryHasTag, listEntryLabels, listEntryMentions } from '../entries/listEntries';
import { assumeNights, isBareRoute, mapMentions, reviseBody } from '../entries/reviseBody';
import type { Entry, Sections } from '../entries/types';
import { getSeparationKm, isAirport, MAX_AIRPORT_DISTANCE_KM } from '../geography';
import type { ResolvedMention } from '../mentions/types';
import type { Calendar } from './calendar';
import { listReferences } from './dayLabels';
import { createSchedule, type Schedule } from './schedule';
import { Timeline } from './timeline';
import type { ScheduledMention } from './types';

export interface TripDays {
  /** In order of day. Day 1 is the first day in Japan. */
  mentions: ScheduledMention[];
  lastDay: number;
  startDate: IsoDate | undefined;
}

const CLOSING_CLAUSE_COUNT = 4;

/** Lists the ends of the trip that are named out of order: "Into Narita, out of Kansai", before or after the stays. */
function listMisplacedGateways(body: readonly Entry<ResolvedMention>[]): ResolvedMention[] {
  const mentions = body.flatMap(listEntryMentions);
  const areStays = mentions.map(({ nights }) => nights !== null);
  const [firstStayIndex, lastStayIndex] = [areStays.indexOf(true), areStays.lastIndexOf(true)];
  return mentions.filter(({ gateway }, index) => {
    if (gateway === 'departure') return index > 0 && index < firstStayIndex;
    return (
      gateway === 'arrival' &&
      lastStayIndex >= 0 &&
      index > lastStayIndex &&
      mentions[index + 1]?.gateway === 'departure'
    );
  });
}

/** Says whether a dated line is about the journey to Japan: "Day 1: fly London → Tokyo", before "Day 2: land". */
function isOutboundJourney(entry: Entry<ResolvedMention>, nextEntry: Entry | undefined): boolean {
  const isJourney = entryHasTag(entry, 'abroad', 'flight', 'departure');
  const mentionCount = listEntryMentions(entry).filter(({ candidate }) => candidate).length;
  if (mentionCount > 0) {
    const [arrival] = nextEntry ? listEntryMentions(nextEntry) : [];
    const landsNextDay = !!nextEntry && entryHasTag(nextEntry, 'arrival') && !arrival?.isOrigin;
    const landsSameDay = entryHasTag(entry, 'arrival', 'lodging', 'nights') && listEntryLabels(entry).length === 1;
    return isJourney && mentionCount <= 2 && landsNextDay && !landsSameDay;
  }
  const dayNumber = listReferences(entry.label!, 'day_number')[0]?.dayNumber;
  if (dayNumber === 0 || listEntryLabels(entry).length > 1) return true;
  return !entryHasTag(entry, 'arrival', 'lodging') && (isJourney || dayNumber === undefined);
}

function findFirstDay({ mentions, daysByEntry }: Schedule): number {
  const datedEntries = [...daysByEntry].sort(([, firstDay], [, secondDay]) => firstDay - secondDay);
  const arrivalIndex = datedEntries.findIndex(
    ([entry], index) => !isOutboundJourney(entry, datedEntries[index + 1]?.[0]),
  );
  const outboundLines = new Set(datedEntries.slice(0, Math.max(arrivalIndex, 0)).map(([{ line }]) => line));
  return mentions
    .filter(({ clause, certainty }) => !outboundLines.has(clause.line) && certainty !== 'optional')
    .reduce((firstDay, { day }) => Math.min(firstDay, day), datedEntries[arrivalIndex]?.[1] ?? Infinity);
}

/** Adds the airports that the text names outside the itinerary, unless that day already has one. */
function addAirports(mentions: ScheduledMention[], others: readonly ResolvedMention[], lastDay: number) {
  function listAirports(gateway: ResolvedMention['gateway'], day: number): ScheduledMention[] {
    const airport = others.find(
      (other) => other.gateway === gateway && isAirport(other.candidate) && other.certainty !== 'optional',
    );
    const hasAirport = mentions.some((mention) => mention.day === day && isAirport(mention.candidate));
    return airport && !hasAirport
      ? [{ ...airport, day, isDayAssumed: false, checkOutDay: null, nights: null, overnight: null }]
      : [];
  }
  return [...listAirports('arrival', 1), ...mentions, ...listAirports('departure', lastDay)];
}

/** A last line such as "Day 8: fly home" means the airport of arrival, if the trip has come back near it. */
function addReturnAirport(mentions: ScheduledMention[], body: readonly Entry[], lastDay: number): ScheduledMention[] {
  const arrival = mentions.find(({ candidate, day }) => day === 1 && isAirport(candidate));
  const last = mentions.filter(({ candidate, certainty }) => candidate && certainty !== 'optional').at(-1);
  if (
    !arrival ||
    !last ||
    lastDay === 1 ||
    mentions.some(({ candidate, day }) => day === lastDay && isAirport(candidate))
  )
    return mentions;
  const closingClauses = body.flatMap(({ clauses }) => clauses).slice(-CLOSING_CLAUSE_COUNT);
  const goesHome = closingClauses.some(({ tags }) => tags.has('departure') || tags.has('airport'));
  if (!goesHome || getSeparationKm(arrival.candidate!, last.candidate!) > MAX_AIRPORT_DISTANCE_KM) return mentions;
  return [
    ...mentions,
    {
      ...arrival,
      day: lastDay,
      gateway: 'departure',
      isImplied: true,
      nights: null,
      overnight: null,
      checkOutDay: null,
      mode: null,
    },
  ];
}

/** Returns the date of arrival, or else the first date, in the text around the itinerary. */
function findMarginDate(margins: readonly Entry[], timeline: Timeline): IsoDate | undefined {
  const labels = margins.flatMap(listEntryLabels).filter((label) => timeline.listDates(label).length > 0);
  const label = labels.find(({ clause }) => clause.tags.has('arrival')) ?? labels[0];
  return label && timeline.listDates(label)[0];
}

/** Puts the mentions of a text on the days of the trip. */
export function listTripDays(sections: Sections<ResolvedMention>, calendar: Calendar): TripDays {
  const { margins, isDated } = sections;
  const revisedBody = reviseBody(sections.body);
  const areNightsAssumed = isBareRoute(revisedBody);
  const fullBody = areNightsAssumed ? assumeNights(revisedBody) : revisedBody;
  const gateways = new Set(isDated ? [] : listMisplacedGateways(fullBody));
  const body = mapMentions(fullBody, (mention) => (gateways.has(mention) ? null : mention));

  const timeline = new Timeline(calendar);
  const schedule = createSchedule(body, isDated, timeline);
  const firstDay = findFirstDay(schedule);
  if (firstDay === Infinity) return { mentions: [], lastDay: 1, startDate: undefined };

  const offset = firstDay - 1;
  const lastDay = schedule.lastDay - offset;
  const mentions = schedule.mentions
    .filter(({ day }) => day >= firstDay)
    .map((mention) => ({
      ...mention,
      day: mention.day - offset,
      checkOutDay: mention.checkOutDay === null ? null : mention.checkOutDay - offset,
      isDayAssumed: mention.isDayAssumed || (areNightsAssumed && mention.day > firstDay),
    }))
    .sort((first, second) => first.day - second.day);
  const outboundMentions = schedule.mentions
    .filter(({ day }) => day < firstDay)
    .map((mention) => ({ ...mention, gateway: 'arrival' as const }));
  const startDate = timeline.findDate(firstDay) ?? findMarginDate(margins, timeline);
  return {
    mentions: addReturnAirport(
      addAirports(mentions, [...outboundMentions, ...gateways, ...margins.flatMap(listEntryMentions)], lastDay),
      body,
      lastDay,
    ),
    lastDay,
    startDate: calendar.hasMonth ? startDate : undefined,
  };
}
