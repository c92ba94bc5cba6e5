import { minBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

import { isAdvice } from '../entries/advice';
import { type Entry, listEntryLabels, listEntryMentions } from '../entries/entry';
import { getSeparationKm, hasKind, isLocal, isTown, isWellKnown } from '../geography';
import type { ResolvedMention } from '../mentions/types';
import type { Timeline } from './timeline';
import type { ScheduledMention } from './types';

const MAX_OUTER_TOWN_COUNT = 8;

/** Returns the date of arrival, or else the first date, in the text around the itinerary. */
export function findOuterDate(outerEntries: readonly Entry[], timeline: Timeline): IsoDate | undefined {
  const labels = outerEntries.flatMap(listEntryLabels).filter((label) => timeline.listDates(label).length > 0);
  const label = labels.find(({ clause }) => clause.tags.has('arrival')) ?? labels[0];
  return label && timeline.listDates(label)[0];
}

function namesTown({ candidate, isOrigin }: ResolvedMention): boolean {
  return !!candidate && isTown(candidate) && isWellKnown(candidate) && !hasKind(candidate, 'region') && !isOrigin;
}

/**
 * Lists the towns that only the text around the itinerary names, each on a day when the trip is near it. "We also want
 * a day in Nara" is a stop to check, and any other town is optional.
 */
export function listOuterTowns(
  outerEntries: readonly Entry<ResolvedMention>[],
  mentions: readonly ScheduledMention[],
  lastDay: number,
): ScheduledMention[] {
  const visits = mentions.filter(({ candidate }) => candidate);
  const towns = outerEntries
    .filter((entry) => !isAdvice(entry))
    .flatMap(listEntryMentions)
    .filter(namesTown);
  return towns.slice(-MAX_OUTER_TOWN_COUNT).flatMap((town): ScheduledMention | [] => {
    const nearest = minBy(visits, ({ candidate }) => getSeparationKm(candidate!, town.candidate!));
    if (!nearest || isLocal(nearest.candidate!, town.candidate!)) return [];
    const day = Math.min(nearest.day + 1, lastDay);
    const certainty = town.certainty === 'planned' && town.isDayTrip ? 'tentative' : 'optional';
    return { ...town, certainty, day, isDayAssumed: true, checkOutDay: null, nights: null, overnight: null };
  });
}
