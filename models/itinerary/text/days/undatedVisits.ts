import { groupBy, minBy } from '@/utils/collections';

import { MAX_COMPARED_STAY_COUNT } from '../entries/stayRemarks';
import { getSeparationKm, isLocal, LONG_DAY_TRIP_KM } from '../geography';
import { isWholeItem } from '../mentions/lists';
import type { ScheduledMention } from './types';

/** A visit on some day of a stay, such as "Kyoto 4 nights (day trip to Nara)". Both have a `candidate`. */
export interface UndatedVisit {
  visit: ScheduledMention;
  stay: ScheduledMention;
}

const MAX_VISITS_PER_DAY = 3;
/** A visit belongs to the stay that it is written after, unless another stay is this much closer. */
const MIN_REASSIGNMENT_GAIN_KM = 200;

function chooseStay({ visit, stay }: UndatedVisit, stays: readonly ScheduledMention[]): ScheduledMention {
  if (visit.clause.isParenthetical) return stay;
  return minBy(
    [stay, ...stays],
    (other) => getSeparationKm(visit.candidate!, other.candidate!) + (other === stay ? 0 : MIN_REASSIGNMENT_GAIN_KM),
  )!;
}

/** Unless the text calls it a day trip, a place this far from its stay is more probably just talked about. */
const isOutOfReach = (visit: ScheduledMention, stay: ScheduledMention) =>
  !visit.isDayTrip &&
  visit.clause.line !== stay.clause.line &&
  !isWholeItem(visit) &&
  getSeparationKm(visit.candidate!, stay.candidate!) > LONG_DAY_TRIP_KM;

/** Gives each group of nearby visits a full day of the stay, in turn. A stay of one night has only its first day. */
function assignDays(stay: ScheduledMention, visits: readonly ScheduledMention[], days: Map<ScheduledMention, number>) {
  const fullDayCount = stay.checkOutDay! - stay.day - 1;
  let group: ScheduledMention[] = [];
  let groupIndex = 0;
  for (const visit of visits) {
    if (group[0] && (group.length === MAX_VISITS_PER_DAY || !isLocal(group[0].candidate!, visit.candidate!))) {
      group = [];
      groupIndex++;
    }
    group.push(visit);
    days.set(visit, fullDayCount > 0 ? stay.day + 1 + (groupIndex % fullDayCount) : stay.day);
  }
}

/** Returns `mentions` with `undatedVisits` spread over their stays, less those that the text dates elsewhere. */
export function spreadUndatedVisits(
  mentions: readonly ScheduledMention[],
  undatedVisits: readonly UndatedVisit[],
): ScheduledMention[] {
  const undatedMentions = new Set(undatedVisits.map(({ visit }) => visit));
  const datedMentions = mentions.filter((mention) => !undatedMentions.has(mention) && mention.certainty !== 'optional');
  const datedTargets = new Set(datedMentions.map(({ candidate }) => candidate?.target));
  const stays = datedMentions
    .filter(({ candidate, checkOutDay }) => candidate && checkOutDay !== null)
    .slice(0, MAX_COMPARED_STAY_COUNT);

  const days = new Map<ScheduledMention, number>();
  const newVisits = undatedVisits.filter(({ visit }) => visit.isDayTrip || !datedTargets.has(visit.candidate!.target));
  const distantVisits = new Set<ScheduledMention>();
  for (const [stay, group] of groupBy(newVisits, (undatedVisit) => chooseStay(undatedVisit, stays))) {
    for (const { visit } of group) if (isOutOfReach(visit, stay)) distantVisits.add(visit);
    assignDays(
      stay,
      group.map(({ visit }) => visit),
      days,
    );
  }
  // The day of a sight in town hardly affects the fares, so it is not worth a question.
  const excursions = new Set(
    newVisits.filter(({ visit, stay }) => !isLocal(visit.candidate!, stay.candidate!)).map(({ visit }) => visit),
  );
  return mentions.flatMap((mention) => {
    const day = days.get(mention);
    if (distantVisits.has(mention)) return { ...mention, certainty: 'optional' };
    if (day !== undefined)
      return { ...mention, day, isDayAssumed: excursions.has(mention), isDayTrip: true, overnight: null };
    return undatedMentions.has(mention) ? [] : mention;
  });
}
