import { addIsoDays, type IsoDate } from '@/utils/dates';

import { MAX_DAY_TRIP_KM } from './edits/addStop';
import { findOverloadedDays } from './overloadedDays';
import { getStopDistanceKm } from './stops';
import type { Connection, Itinerary, Stay, Stop } from './types';

/** The travel to a stay's base. */
export interface ArrivalRow {
  kind: 'arrival';
  stay: Stay;
  connection: Connection;
}

export interface BaseRow {
  kind: 'base';
  stay: Stay;
  /** The day of arrival. */
  date: IsoDate;
  /** Set only for the trip's last day, which has no row of its own. */
  overloadMinutes: number | null;
}

export interface DayRow {
  kind: 'day';
  stay: Stay;
  date: IsoDate;
  /** Counts from the itinerary's `startDate`. */
  dayIndex: number;
  isLastOfStay: boolean;
  visits: readonly Stop[];
  /** From the base, through `visits`, and back. */
  connections: readonly Connection[];
  /** The minutes of travel, if the day holds too much. */
  overloadMinutes: number | null;
}

export type ItineraryRow = ArrivalRow | BaseRow | DayRow;

/** Lists each stay as the travel to it, its base and its days. */
export function listItineraryRows({ stays, connections, legs, startDate }: Itinerary): ItineraryRow[] {
  const overloadedDays = findOverloadedDays(legs);
  const remainingConnections = [...connections];
  const rows: ItineraryRow[] = [];
  let dayIndex = 0;
  for (const stay of stays) {
    if (stay !== stays[0]) rows.push({ kind: 'arrival', stay, connection: remainingConnections.shift()! });
    const arrivalDate = addIsoDays(startDate, dayIndex);
    const endsTrip = stay === stays.at(-1) && stay.days.length === 0;
    const overloadMinutes = endsTrip ? (overloadedDays.get(arrivalDate) ?? null) : null;
    rows.push({ kind: 'base', stay, date: arrivalDate, overloadMinutes });

    for (const [dayOffset, visits] of stay.days.entries()) {
      const date = addIsoDays(startDate, dayIndex);
      rows.push({
        kind: 'day',
        stay,
        date,
        dayIndex: dayIndex++,
        isLastOfStay: dayOffset === stay.days.length - 1,
        visits,
        connections: remainingConnections.splice(0, visits.length > 0 ? visits.length + 1 : 0),
        overloadMinutes: overloadedDays.get(date) ?? null,
      });
    }
  }
  return rows;
}

export function isWithinDayTrip(base: Stop, stop: Stop): boolean {
  return getStopDistanceKm(base, stop) <= MAX_DAY_TRIP_KM;
}

/** Lists the days that `visit` can move to: those of its own stay, and of any other within reach. */
export function listVisitDays(itinerary: Itinerary, visit: Stop): DayRow[] {
  return listItineraryRows(itinerary)
    .filter((row) => row.kind === 'day')
    .filter(({ stay }) => isWithinDayTrip(stay.base, visit) || stay.days.flat().includes(visit));
}
