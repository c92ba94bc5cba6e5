import { gatesRecord } from '@/models/content/loader/gates';
import { sumRideTenthsKm } from '@/models/routing/rides';
import type { Ride } from '@/models/routing/types';

import { getFirstSection, isJrRide, type RideGroup } from './rideGroups';

/** The longest ride on one railway that the published discounts are known to include is 4.7 km. */
const MAX_SHORT_JOURNEY_TENTHS_KM = 50;

function isShortRailJourney({ rides, firstRide }: RideGroup): boolean {
  const { mode, link } = getFirstSection(firstRide).line;
  return (mode === 'rail' || mode === 'subway') && !link && sumRideTenthsKm(rides) <= MAX_SHORT_JOURNEY_TENTHS_KM;
}

/** JR and a subway sell a ticket for both only where their platforms lie behind the same gates. */
function maySellTransferTicket(arrival: Ride, departure: Ride): boolean {
  const rides = [arrival, departure];
  const joinsJrAndSubway = rides.some(isJrRide) && rides.some((ride) => getFirstSection(ride).line.mode === 'subway');
  return (
    !joinsJrAndSubway ||
    gatesRecord.sharedGates.some(
      ({ stationId, fareSystemIds }) => stationId === arrival.toStationId && fareSystemIds.includes('jr'),
    )
  );
}

/** Some pairs of railways take ¥10 to ¥20 off a short ride on each (乗継割引). The content does not list which. */
export function mayHaveShortTransferDiscount(first: RideGroup, second: RideGroup): boolean {
  const arrival = first.lastRide;
  const departure = second.firstRide;
  return (
    arrival.toStationId === departure.fromStationId &&
    getFirstSection(arrival).operator !== getFirstSection(departure).operator &&
    isShortRailJourney(first) &&
    isShortRailJourney(second) &&
    maySellTransferTicket(arrival, departure)
  );
}
