import { FARES_KNOWN_UNTIL } from '@/constants/dataVersion';
import { SEATS, type Seat } from '@/constants/tripOptions';
import type { Train } from '@/models/content/schemas/surcharges';
import type { Ride } from '@/models/routing/types';
import type { IsoDate } from '@/utils/dates';

import { findTrain } from './express/trains';
import { findHolidayPeak } from './holidays';
import { isInPeriods } from './lookups';

/** For each requested seat, every seat from the nearest to the farthest. */
const SEAT_PREFERENCES: Record<Seat, readonly Seat[]> = {
  unreserved: ['unreserved', 'reserved', 'green'],
  reserved: ['reserved', 'unreserved', 'green'],
  green: ['green', 'reserved', 'unreserved'],
};

function hasSeat(train: Train | undefined, seat: Seat, date: IsoDate): boolean {
  if (!train?.seats.includes(seat)) return false;
  return seat !== 'unreserved' || !isInPeriods(train.allReservedPeriods ?? [], date);
}

/** Says whether the train is expected to drop its unreserved cars on a date beyond the published ones. */
export function isForecastAllReserved(ride: Ride, date: IsoDate): boolean {
  const peaks = findTrain(ride)?.allReservedPeaks;
  if (!peaks || date <= FARES_KNOWN_UNTIL) return false;
  const peak = findHolidayPeak(date);
  return peak !== null && peaks.includes(peak);
}

/** Lists the seats that at least one train of `rides` has on `date`, cheapest first. Empty without a surcharge. */
export function listSeats(rides: readonly Ride[], date: IsoDate): Seat[] {
  return SEATS.filter((seat) => rides.some((ride) => hasSeat(findTrain(ride), seat, date)));
}

/** Returns `seat` or the nearest seat that the train has on `date`. Returns null for a ride without a surcharge. */
export function resolveSeat(ride: Ride, seat: Seat, date: IsoDate): Seat | null {
  const train = findTrain(ride);
  return (train && SEAT_PREFERENCES[seat].find((candidate) => hasSeat(train, candidate, date))) ?? null;
}
