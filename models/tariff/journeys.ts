import { isPaidPerRide } from '@/models/content/links';
import type { Ride } from '@/models/routing/types';

import { getTariff, isSameFareStation } from './operators/tariffs';
import { getFirstSection, groupRides, isJrRide, type RideGroup } from './rideGroups';
import { joinAcrossThroughLines } from './throughLines';

function continuesJourney({ firstRide, lastRide }: RideGroup, ride: Ride): boolean {
  if (isJrRide(lastRide) !== isJrRide(ride)) return false;
  if (isJrRide(ride)) return lastRide.toStationId === ride.fromStationId;
  if (isPaidPerRide(getFirstSection(lastRide).line) || isPaidPerRide(getFirstSection(ride).line)) return false;

  const tariff = getTariff(ride);
  const isReturn = ride.toStationId === firstRide.fromStationId;
  return (
    tariff === getTariff(lastRide) && isSameFareStation(tariff, lastRide.toStationId, ride.fromStationId) && !isReturn
  );
}

/** Partitions `rides` into journeys: the travel within one fare system between an entry gate and an exit gate. */
export function listJourneys(rides: readonly Ride[]): RideGroup[] {
  const journeys = groupRides(rides, continuesJourney);
  return joinAcrossThroughLines(journeys, (arrival, departure) => arrival.toStationId === departure.fromStationId);
}
