import { groupBy, minBy } from '@/utils/collections';

import { MAX_COMPARED_STAY_COUNT } from '../entries/stayRemarks';
import { getKmBetween, isNear, LONG_DAY_TRIP_KM } from '../geography';
import { isWholeItem } from '../mentions/lists';
import { isVisit } from '../mentions/names';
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
    (other) => getKmBetween(visit, other) + (other === stay ? 0 : MIN_REASSIGNMENT_GAIN_KM),
  )!;
}

/** Unless the text calls it a day trip, a place this far from its stay is more probably just talked about. */
const isOutOfReach = (visit: ScheduledMention, stay: ScheduledMention) =>
  !visit.isDayTrip &&
  visit.clause.line !== stay.clause.line &&
  !isWholeItem(visit) &&
  getKmBetween(visit, stay) > LONG_DAY_TRIP_KM;

/** Lists a full day of `stay` for each of `visits`. Nearby visits share one. A stay of one night has only its first. */
function listVisitDays(stay: ScheduledMention, visits: readonly ScheduledMention[]): number[] {
  const fullDayCount = stay.checkOutDay! - stay.day - 1;
  let groupStart = 0;
  let groupIndex = 0;
  return visits.map((visit, index) => {
    if (index - groupStart === MAX_VISITS_PER_DAY || !isNear(visits[groupStart]!, visit)) {
      groupStart = index;
      groupIndex++;
    }
    return fullDayCount > 0 ? stay.day + 1 + (groupIndex % fullDayCount) : stay.day;
  });
}

function createDayTrip(visit: ScheduledMention, stay: ScheduledMention, day: number): ScheduledMention {
  if (isOutOfReach(visit, stay)) return { ...visit, certainty: 'optional' };
  // The day of a sight in town hardly affects the fares, so it is not worth a question.
  return { ...visit, day, isDayAssumed: !isNear(visit, stay), isDayTrip: true, overnight: null };
}

/** Spreads `undatedVisits` over their stays, less those that `mentions` already date. */
export function spreadUndatedVisits(
  undatedVisits: readonly UndatedVisit[],
  mentions: readonly ScheduledMention[],
): ScheduledMention[] {
  const datedMentions = mentions.filter(isVisit);
  const datedTargets = new Set(datedMentions.map(({ candidate }) => candidate.target));
  const stays = datedMentions.filter(({ checkOutDay }) => checkOutDay !== null).slice(0, MAX_COMPARED_STAY_COUNT);
  const newVisits = undatedVisits.filter(({ visit }) => visit.isDayTrip || !datedTargets.has(visit.candidate!.target));
  return [...groupBy(newVisits, (undatedVisit) => chooseStay(undatedVisit, stays))].flatMap(([stay, group]) => {
    const visits = group.map(({ visit }) => visit);
    return listVisitDays(stay, visits).map((day, index) => createDayTrip(visits[index]!, stay, day));
  });
}
