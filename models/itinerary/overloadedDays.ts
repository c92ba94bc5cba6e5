import { findRouteById } from '@/models/trips/legRoutes';
import type { LegDraft } from '@/models/trips/records';
import { groupBy, sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

import { getLegStops, isTown } from './stops';

/** The most travel and sightseeing that fits in a day. */
const MAX_DAY_MINUTES = 12 * 60;

const FLIGHT_MINUTES = 120;
const TOWN_VISIT_MINUTES = 120;
const SIGHT_VISIT_MINUTES = 60;

function getTravelMinutes(leg: LegDraft): number {
  if (leg.kind === 'route') return findRouteById(leg.segmentId)?.minutes ?? 0;
  return leg.mode === 'flight' ? FLIGHT_MINUTES : 0;
}

/** The town where the day ends is its base, at which the traveller only leaves their bags. */
function getVisitMinutes(leg: LegDraft, lastLeg: LegDraft): number {
  const isVisitedTown = leg.toPlaceId !== lastLeg.toPlaceId && isTown(getLegStops(leg).to);
  return isVisitedTown ? TOWN_VISIT_MINUTES : SIGHT_VISIT_MINUTES;
}

/** Returns the minutes of travel on each date whose legs, with a short visit at each stop, do not fit in a day. */
export function findOverloadedDays(legs: readonly LegDraft[]): Map<IsoDate, number> {
  const travelMinutesByDate = new Map<IsoDate, number>();
  for (const [date, dayLegs] of groupBy(legs, (leg) => leg.date)) {
    const travelMinutes = sumBy(dayLegs, getTravelMinutes);
    // Most days fit even if every stop is a town, which is slow to look up.
    if (travelMinutes + (dayLegs.length - 1) * TOWN_VISIT_MINUTES <= MAX_DAY_MINUTES) continue;
    const visitMinutes = sumBy(dayLegs.slice(0, -1), (leg) => getVisitMinutes(leg, dayLegs.at(-1)!));
    if (travelMinutes + visitMinutes > MAX_DAY_MINUTES) travelMinutesByDate.set(date, travelMinutes);
  }
  return travelMinutesByDate;
}
