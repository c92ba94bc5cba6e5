import { groupBy, minBy } from '@/utils/collections';
import { addIsoDays, countDaysBetween, type IsoDate } from '@/utils/dates';

import { isAdvice } from '../entries/advice';
import { type Entry, listEntryLabels, listEntryMentions } from '../entries/entry';
import { getKmBetween, getSeparationKm, hasKind, isAirport, isNear, isWellKnown, LONG_DAY_TRIP_KM } from '../geography';
import { countNightsInFlight } from '../labels/dayLabel';
import type { ResolvedMention } from '../mentions/types';
import type { Timeline } from './timeline';
import type { ScheduledMention } from './types';

/** Returns the date of arrival, or else the first date, in the text around the itinerary. */
export function findOuterDate(outerEntries: readonly Entry[], timeline: Timeline): IsoDate | undefined {
  const labels = outerEntries.flatMap(listEntryLabels).filter((label) => timeline.listDates(label).length > 0);
  const label = labels.find(({ clause }) => clause.tags.has('arrival')) ?? labels[0];
  return label && addIsoDays(timeline.listDates(label)[0]!, countNightsInFlight(label));
}

/** Returns the day of a flight home that the text around the itinerary dates, if `startDate` is day 1. */
export function findDepartureDay(
  outerEntries: readonly Entry[],
  timeline: Timeline,
  startDate: IsoDate | undefined,
): number | undefined {
  const items = outerEntries.flatMap((entry) => entry.items);
  const index = items.findIndex((item) => item.kind === 'mention' && item.gateway === 'departure');
  const label = items[index - 1];
  const date =
    label?.kind === 'label' && label.clause.line === items[index]!.clause.line && timeline.listDates(label).at(-1);
  return startDate && date && date > startDate ? countDaysBetween(startDate, date) + 1 : undefined;
}

/** Returns the hotel of "we stay in Hakata throughout", if the days name none and are all within its reach. */
export function findOuterBase(
  outerEntries: readonly Entry<ResolvedMention>[],
  mentions: readonly ScheduledMention[],
  lastDay: number,
): ScheduledMention | null {
  const [hotel, otherHotel] = outerEntries.flatMap(listEntryMentions).filter(({ overnight }) => overnight === 'here');
  if (!hotel?.candidate || otherHotel || hotel.nights !== null || hotel.certainty !== 'planned') return null;
  const isSeenFromHotel = ({ candidate, overnight }: ScheduledMention) =>
    !overnight && (!candidate || getSeparationKm(candidate, hotel.candidate!) <= LONG_DAY_TRIP_KM);
  return mentions.every(isSeenFromHotel) ? { ...hotel, day: 1, isDayAssumed: false, checkOutDay: lastDay + 1 } : null;
}

function namesDestination({ candidate, isOrigin, gateway }: ResolvedMention): boolean {
  if (!candidate || isOrigin || gateway) return false;
  return isWellKnown(candidate) && !isAirport(candidate) && !hasKind(candidate, 'region');
}

const groupByPlace = <Item extends ResolvedMention>(mentions: readonly Item[]) => [
  ...groupBy(mentions, ({ candidate }) => candidate!.target).values(),
];

/**
 * Lists the places that only the text around the itinerary names, each on a day when the trip is near it. "We also want
 * a day in Nara" is a stop to check, and any other place is optional.
 */
export function listOuterPlaces(
  outerEntries: readonly Entry<ResolvedMention>[],
  mentions: readonly ScheduledMention[],
  lastDay: number,
): ScheduledMention[] {
  const places = outerEntries.flatMap((entry) =>
    isAdvice(entry) ? [] : listEntryMentions(entry).filter(namesDestination),
  );
  const visits = groupByPlace(mentions.filter(({ candidate }) => candidate)).map(([first]) => first!);
  return groupByPlace(places).flatMap((group): ScheduledMention | [] => {
    const place = group.at(-1)!;
    const nearest = minBy(visits, (visit) => getKmBetween(visit, place));
    if (!nearest || (!hasKind(place.candidate, 'sight') && isNear(place, nearest))) return [];
    const isIntended = place.certainty === 'planned' && place.isDayTrip && !place.clause.tags.has('condition');
    const certainty = isIntended ? 'tentative' : 'optional';
    const day = Math.min(nearest.day + 1, lastDay);
    return { ...place, certainty, day, isDayAssumed: true, checkOutDay: null, nights: null, overnight: null };
  });
}
