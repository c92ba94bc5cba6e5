import type { Route } from '@/models/routing/types';
import { listJourneys } from '@/models/tariff/journeys';
import { groupRides } from '@/models/tariff/rideGroups';
import { memoizeByIdentity } from '@/utils/lazy';

/** Partitions a route into the rides between an entry gate and an exit gate. A through train passes no gate. */
export const listGateToGateGroups = memoizeByIdentity(({ rides }: Route) => {
  const journeys = listJourneys(rides);
  return groupRides(
    rides,
    ({ lastRide }, ride) =>
      ride.isThrough || journeys.some((journey) => journey.rides.includes(lastRide) && journey.rides.includes(ride)),
  );
});
