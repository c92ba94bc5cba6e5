import { mapDays } from '@/models/itinerary/edits/stayLists';
import { areNearby, getStopDistanceKm, isAirport, isSamePlace } from '@/models/itinerary/stops';
import type { Stay, Stop } from '@/models/itinerary/types';

import type { Variant } from './types';

interface FullDay {
  dayIndex: number;
  base: Stop;
  visits: readonly Stop[];
}

/** Lists each stay's days other than that of arrival. */
function listFullDays(stays: readonly Stay[]): FullDay[][] {
  let dayIndex = 0;
  return stays.map(({ base, days }) => days.map((visits) => ({ dayIndex: dayIndex++, base, visits })).slice(1));
}

function findDestination({ base, visits }: FullDay): Stop | undefined {
  return visits.find((visit) => !areNearby(base, visit));
}

/** A day in the same town can be swapped with the day trip. A day at another base must be free, and no further away. */
function canTakeDayTrip(target: FullDay, source: FullDay, destination: Stop): boolean {
  if (isSamePlace(target.base, source.base)) return !findDestination(target);
  const isNoFurther = getStopDistanceKm(target.base, destination) <= getStopDistanceKm(source.base, destination);
  return target.visits.length === 0 && isNoFurther && !isAirport(target.base) && !isSamePlace(target.base, destination);
}

/** Moves each day trip to the first and the last day of each stay that can take it. */
export function* iterateDayTripMoves(stays: readonly Stay[]): Generator<Variant> {
  const daysByStay = listFullDays(stays);
  for (const source of daysByStay.flat()) {
    const destination = findDestination(source);
    if (!destination) continue;
    for (const days of daysByStay) {
      const targets = days.filter((day) => canTakeDayTrip(day, source, destination));
      for (const target of targets.filter((day) => day === targets[0] || day === targets.at(-1))) {
        const swappedVisits = new Map([
          [source.dayIndex, target.visits],
          [target.dayIndex, source.visits],
        ]);
        yield {
          change: {
            kind: 'move_day_trip',
            destination,
            fromDayIndex: source.dayIndex,
            toDayIndex: target.dayIndex,
            newBase: isSamePlace(target.base, source.base) ? null : target.base,
          },
          stays: mapDays(stays, (visits, dayIndex) => swappedVisits.get(dayIndex) ?? visits),
        };
      }
    }
  }
}
