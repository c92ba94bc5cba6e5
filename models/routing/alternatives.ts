import type { Corridor } from './corridor';
import { getQueryCosts } from './costs';
import { isDistinctRoute } from './overlap';
import { connectEnds } from './paths';
import { revisitsStation } from './routes';
import type { Route } from './types';
import { findViaRide, listViaRouteRides, type ViaRide } from './viaRides';

/** The least share of a route's cost that the running time of the ride which defines it must have. */
const MIN_RIDE_SHARE = 0.09;
const MAX_ALTERNATIVE_COUNT = 4;
const MAX_VIA_ROUTE_COUNT = 12;

const hasChange = ({ boarding, alighting }: ViaRide) => Number(boarding.path !== null || alighting.path !== null);

export function getMinMainRideSeconds({ bestCost }: Corridor): number {
  return bestCost * MIN_RIDE_SHARE;
}

/** Lists each run's ride of at least `minSeconds`: the direct ones, and then the others by their route's cost. */
export function listViaRides(corridor: Corridor, minSeconds: number): ViaRide[] {
  const costs = getQueryCosts(corridor.query);
  return [...corridor.runCosts.keys()]
    .filter(({ run }) => run.pattern.elapsedSeconds.at(-1)! >= minSeconds)
    .map((directedRun) => findViaRide(corridor, costs, directedRun, corridor.maxCost))
    .filter((ride) => ride !== null)
    .filter((ride) => ride.seconds >= minSeconds)
    .sort((first, second) => hasChange(first) - hasChange(second) || first.routeCost - second.routeCost);
}

/** Lists the sensible routes that really differ from the corridor's best route and from each other. */
export function listAlternativeRoutes(corridor: Corridor): Route[] {
  const routes = [corridor.bestRoute];
  for (const viaRide of listViaRides(corridor, getMinMainRideSeconds(corridor)).slice(0, MAX_VIA_ROUTE_COUNT)) {
    const rides = listViaRouteRides(viaRide);
    const route = isDistinctRoute(rides, routes) && connectEnds(corridor.query, rides);
    if (route && !revisitsStation(route)) routes.push(route);
    if (routes.length > MAX_ALTERNATIVE_COUNT) break;
  }
  return routes.slice(1);
}
