import type { Corridor } from './corridor';
import { isDistinctRoute } from './overlap';
import { connectEnds, listPathRides } from './paths';
import { revisitsStation } from './routes';
import type { Route } from './types';
import { getViaPath, isDirectRide, type ViaRide } from './viaRides';

/** The least share of a route's cost that the running time of the ride which defines it must have. */
const MIN_RIDE_SHARE = 0.09;
const MAX_ALTERNATIVE_COUNT = 4;
const MAX_VIA_ROUTE_COUNT = 12;

/** Lists the rides that are long enough to make their route another way. */
function listMainRides({ viaRides, bestCost }: Corridor): ViaRide[] {
  return viaRides.filter((ride) => ride.seconds >= bestCost * MIN_RIDE_SHARE);
}

/** Selects the direct rides, and then the others by their route's cost. */
function selectBestRides(rides: readonly ViaRide[], maxCount: number): ViaRide[] {
  const sortedRides = [...rides].sort((first, second) => first.routeCost - second.routeCost);
  return [...sortedRides.filter(isDirectRide), ...sortedRides.filter((ride) => !isDirectRide(ride))].slice(0, maxCount);
}

/** Lists the sensible routes that really differ from the corridor's best route and from each other. */
export function listAlternativeRoutes(corridor: Corridor): Route[] {
  const routes = [corridor.bestRoute];
  for (const viaRide of selectBestRides(listMainRides(corridor), MAX_VIA_ROUTE_COUNT)) {
    const rides = listPathRides(getViaPath(corridor, viaRide));
    const route = isDistinctRoute(rides, routes) && connectEnds(corridor.query, rides);
    if (route && !revisitsStation(route)) routes.push(route);
    if (routes.length > MAX_ALTERNATIVE_COUNT) break;
  }
  return routes.slice(1);
}
