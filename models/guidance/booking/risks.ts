import { sellOuts } from '@/models/content/loader/booking';
import type { Ride } from '@/models/routing/types';
import { isOnTrain } from '@/models/tariff/express/trains';
import { findHolidayPeak } from '@/models/tariff/holidays';
import { getFirstSection } from '@/models/tariff/rideGroups';
import { isForecastAllReserved, listSeats } from '@/models/tariff/seats';
import type { IsoDate } from '@/utils/dates';

import type { SeatRisk } from './types';

export function hasReservedSeats(ride: Ride, date: IsoDate): boolean {
  return ride.service.reservation !== 'none' || listSeats([ride], date).includes('reserved');
}

function isAllReserved(ride: Ride, date: IsoDate): boolean {
  const { reservation, hasSurcharge } = ride.service;
  return reservation === 'required' || (hasSurcharge && !listSeats([ride], date).includes('unreserved'));
}

/** Lists why `rides` may have no seat left on `date`, the most serious reason first. */
export function listSeatRisks(rides: readonly Ride[], date: IsoDate): SeatRisk[] {
  const risks = sellOuts
    .filter(({ trainIds = [], lineIds = [] }) =>
      rides.some((ride) => isOnTrain(ride, trainIds) || lineIds.includes(getFirstSection(ride).line.id)),
    )
    .map(({ note }): SeatRisk => ({ kind: 'sells_out', note }));

  const peak = findHolidayPeak(date);
  if (peak && rides.some((ride) => hasReservedSeats(ride, date))) risks.push({ kind: 'peak', peak });

  const ride = rides.find((candidate) => isAllReserved(candidate, date) || isForecastAllReserved(candidate, date));
  if (ride) risks.push({ kind: 'all_reserved', service: ride.service, isForecast: !isAllReserved(ride, date) });
  return risks;
}
