import { groupBy } from '@/utils/collections';

import { getKmBetween, hasKind, isAirport, isNear } from '../geography';
import { listDayStops } from './dayStops';
import type { Day, DraftStop, Visit } from './types';
import { repeatsBase } from './visits';

const MAX_REGION_RADIUS_KM = 60;

/** A region that nobody travels to is only the setting of a day that names another place in it. */
function removeRegions(visits: readonly Visit[]): readonly Visit[] {
  const spot = visits.filter(({ candidate, isOrigin }) => !hasKind(candidate, 'region') && !isOrigin).at(-1);
  if (!spot) return visits;
  const isStop = ({ isDestination, isDayTrip, overnight, mode }: Visit) =>
    mode !== null || isDestination || isDayTrip || overnight === 'here';
  return visits.filter(
    (visit) => !hasKind(visit.candidate, 'region') || isStop(visit) || getKmBetween(visit, spot) > MAX_REGION_RADIUS_KM,
  );
}

/**
 * Returns a further stay at the base for a day that starts by naming it after a day away, or by arriving there. If that
 * day away was a night away after all, this is the way back.
 */
function findRepeatedStay({ visits: [first], base }: Day, previousStop: DraftStop | undefined): DraftStop | null {
  if (!first || !base || !previousStop || first.isOrigin || !repeatsBase(first, base)) return null;
  const wasAway = !previousStop.isDayTrip && !isNear(previousStop, base);
  const arrives = previousStop === base && (first.gateway === 'arrival' || base.isImplied);
  if (!wasAway && !arrives) return null;
  return { ...first, role: 'stay', candidate: base.candidate, checkOutDay: base.checkOutDay };
}

/** Marks the first stop as the start unless it is a stay, and a last stop from which one leaves Japan as the end. */
function markEnds(stops: readonly DraftStop[], lastDay: number): DraftStop[] {
  return stops.map((stop, index) => {
    if (index === 0) return stop.role === 'stay' ? stop : { ...stop, role: 'start' };
    const isDeparture = stop.gateway === 'departure' && (stop.day === lastDay || isAirport(stop.candidate));
    return index === stops.length - 1 && isDeparture ? { ...stop, role: 'end' } : stop;
  });
}

/** Orders `visits`, which are sorted by day, as they are travelled, and decides where each night is spent. */
export function listStops(visits: readonly Visit[], lastDay: number): DraftStop[] {
  const days = [...groupBy(visits, ({ day }) => day).values()].map(removeRegions);
  const stops: DraftStop[] = [];
  let base: DraftStop | undefined;
  days.forEach((dayVisits, index) => {
    const nextVisits = days[index + 1];
    const next = nextVisits?.find(({ isOrigin }) => isOrigin) ?? nextVisits?.[0];
    const day = { day: dayVisits[0]!.day, visits: dayVisits, base, next, isLast: !nextVisits };
    const dayStops = listDayStops(day);
    const repeatedStay = dayStops.some(({ role }) => role === 'stay') ? null : findRepeatedStay(day, stops.at(-1));
    for (const stop of repeatedStay ? [repeatedStay, ...dayStops] : dayStops) {
      stops.push(stop);
      if (stop.role === 'stay') base = stop;
    }
  });
  return markEnds(stops, lastDay);
}
