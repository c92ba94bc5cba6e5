import { groupBy } from '@/utils/collections';

import { getSeparationKm, hasKind, isAirport } from '../geography';
import { findReturn, listDayStops } from './dayStops';
import type { DraftStop, Visit } from './types';

/** A region is only the setting of a day that names another place this close to it. */
const MAX_REGION_RADIUS_KM = 60;

function removeRegions(visits: readonly Visit[]): Visit[] {
  const spot = visits.filter(({ candidate, isOrigin }) => !hasKind(candidate, 'region') && !isOrigin).at(-1);
  return visits.filter(
    ({ candidate, isDestination, isDayTrip, overnight }) =>
      !spot ||
      !hasKind(candidate, 'region') ||
      isDestination ||
      isDayTrip ||
      overnight === 'here' ||
      getSeparationKm(candidate, spot.candidate) > MAX_REGION_RADIUS_KM,
  );
}

/** Marks the first stop as the start unless it is a stay, and a last stay from which one leaves Japan as the end. */
function markEnds(stops: readonly DraftStop[], lastDay: number): DraftStop[] {
  return stops.map((stop, index) => {
    if (index === 0) return stop.role === 'visit' ? { ...stop, role: 'start' } : stop;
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
    // The next day starts where the text says that it does, else at its first place that is not that night's hotel.
    const next = nextVisits?.find(({ isOrigin }) => isOrigin) ?? nextVisits?.[0];
    const day = { day: dayVisits[0]!.day, visits: dayVisits, base, next, isLast: !nextVisits };
    const dayStops = listDayStops(day);
    const returnStop = dayStops.some(({ role }) => role === 'stay') ? null : findReturn(day, stops.at(-1));
    for (const stop of returnStop ? [returnStop, ...dayStops] : dayStops) {
      stops.push(stop);
      if (stop.role === 'stay') base = stop;
    }
  });
  return markEnds(stops, lastDay);
}
