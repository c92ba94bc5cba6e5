import { getPatterns } from '@/models/routing/patterns';
import { buildRides } from '@/models/routing/rides';
import { connectRides } from '@/models/routing/routes';
import type { Ride, Route, Service } from '@/models/routing/types';
import { isNozomiOrMizuho, ridesNozomiOrMizuho } from '@/models/routing/nozomi';
import { groupRides, isShinkansenRide, type RideGroup } from '@/models/tariff/rideGroups';

import { getGateCrossing } from './paidAreas';

function findNozomiRide({ firstRide: { fromStationId }, lastRide: { toStationId } }: RideGroup): Ride | undefined {
  return [...getPatterns().values()]
    .map(({ service }) => service)
    .filter(isNozomiOrMizuho)
    .sort((first, second) => second.runsPerDay - first.runsPerDay)
    .flatMap(({ id }) => buildRides({ serviceId: id, fromStationId, toStationId }) ?? [])
    .find(
      ({ occasionalStopIds }) => !occasionalStopIds.includes(fromStationId) && !occasionalStopIds.includes(toStationId),
    );
}

/** Returns `route` with one Nozomi or Mizuho in place of its slower shinkansen, or null if none saves time. */
export function findNozomiRoute(route: Route): { route: Route; service: Service } | null {
  const { fromStationId, toStationId, rides, minutes } = route;
  if (ridesNozomiOrMizuho(route)) return null;
  const groups = groupRides(
    rides,
    ({ lastRide }, ride) =>
      isShinkansenRide(lastRide) && isShinkansenRide(ride) && getGateCrossing(lastRide, ride) === 'none',
  );
  for (const group of groups.filter(({ firstRide }) => isShinkansenRide(firstRide))) {
    const nozomiRide = findNozomiRide(group);
    if (!nozomiRide) continue;
    const newRides = [...rides];
    newRides.splice(group.firstRideIndex, group.rides.length, nozomiRide);
    const newRoute = connectRides(fromStationId, toStationId, newRides);
    if (newRoute && newRoute.minutes < minutes) return { route: newRoute, service: nozomiRide.service };
  }
  return null;
}
