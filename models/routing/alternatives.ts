import type { Corridor } from './corridor';
import { isDistinctRoute } from './overlap';
import { connectEnds, listPathRides } from './paths';
import { countChanges, revisitsStation } from './routes';
import type { Route } from './types';
import { getViaPath, isDirectRide, type ViaRide } from './viaRides';
import { convertMinutesToCost } from './weights';

/** The least share of a route's cost that the running time of the ride which defines it must have. */
const MIN_RIDE_SHARE = 0.09;

/** An alternative may cost a base amount plus a share of the best route's cost more than it, up to a maximum. */
const BASE_EXTRA_COST = convertMinutesToCost(22);
const EXTRA_COST_SHARE = 0.3;
const MAX_EXTRA_COST = convertMinutesToCost(50);

/** An alternative may have this many changes, or as many as the best route. */
const ALWAYS_ALLOWED_CHANGE_COUNT = 2;

const MAX_ALTERNATIVE_COUNT = 4;
const MAX_VIA_ROUTE_COUNT = 12;

/** Lists the rides that are long enough to make their route another way. */
function listMainRides({ viaRides, bestCost }: Corridor): ViaRide[] {
  const maxCost = bestCost + Math.min(BASE_EXTRA_COST + bestCost * EXTRA_COST_SHARE, MAX_EXTRA_COST);
  return viaRides.filter((ride) => ride.routeCost < maxCost && ride.seconds >= bestCost * MIN_RIDE_SHARE);
}

/** Selects the direct rides, and then the others by their route's cost. */
function selectBestRides(rides: readonly ViaRide[], maxCount: number): ViaRide[] {
  const sortedRides = [...rides].sort((first, second) => first.routeCost - second.routeCost);
  return [...sortedRides.filter(isDirectRide), ...sortedRides.filter((ride) => !isDirectRide(ride))].slice(0, maxCount);
}

/** Lists the sensible routes that really differ from the corridor's best route and from each other. */
export function listAlternativeRoutes(corridor: Corridor): Route[] {
  const routes = [corridor.bestRoute];
  const maxChangeCount = Math.max(countChanges(corridor.bestRoute), ALWAYS_ALLOWED_CHANGE_COUNT);
  for (const viaRide of selectBestRides(listMainRides(corridor), MAX_VIA_ROUTE_COUNT)) {
    const path = getViaPath(corridor, viaRide);
    if (path.length - 1 > maxChangeCount) continue;
    const rides = listPathRides(path);
    const route = isDistinctRoute(rides, routes) && connectEnds(corridor.query, rides);
    if (route && !revisitsStation(route)) routes.push(route);
    if (routes.length > MAX_ALTERNATIVE_COUNT) break;
  }
  return routes.slice(1);
}
