import type { Task } from '@/utils/task';

import type { Corridor } from './corridor';
import { getQueryCosts } from './costs';
import { isDistinctRoute } from './overlap';
import { connectEnds } from './paths';
import { revisitsStation } from './routes';
import type { Route } from './types';
import { findViaRide, listViaRouteRides, servesBothEnds, type ViaRide } from './viaRides';

/** The least share of a route's cost that the running time of the ride which defines it must have. */
const MIN_RIDE_SHARE = 0.09;
const MAX_ALTERNATIVE_COUNT = 4;
const MAX_VIA_ROUTE_COUNT = 12;
const RUNS_PER_STEP = 50;

const hasChange = ({ boarding, alighting }: ViaRide) => Number(boarding.path !== null || alighting.path !== null);

export function getMinMainRideSeconds({ bestCost }: Corridor): number {
  return bestCost * MIN_RIDE_SHARE;
}

interface ViaRideLimits {
  minSeconds: number;
  /** Exclusive. */
  maxSeconds?: number;
  maxCount: number;
}

const compareViaRides = (first: ViaRide, second: ViaRide) =>
  hasChange(first) - hasChange(second) || first.routeCost - second.routeCost;

/** Lists the best rides within `limits`, one for each run: the direct ones, and then the others by their route's cost. */
export function* listViaRides(corridor: Corridor, limits: ViaRideLimits): Task<ViaRide[]> {
  const { minSeconds, maxSeconds = Infinity, maxCount } = limits;
  const costs = getQueryCosts(corridor.query);
  const rides: ViaRide[] = [];
  if (minSeconds >= maxSeconds) return rides;
  let triedCount = 0;
  for (const directedRun of corridor.runCosts.keys()) {
    if (directedRun.run.pattern.elapsedSeconds.at(-1)! < minSeconds) continue;
    const worstRide = rides[maxCount - 1];
    const isTooDear = worstRide && corridor.runCosts.get(directedRun)! >= worstRide.routeCost;
    if (isTooDear && !servesBothEnds(corridor, directedRun)) continue;
    if (++triedCount % RUNS_PER_STEP === 0) yield;
    const ride = findViaRide(corridor, costs, directedRun, corridor.maxCost);
    if (!ride || ride.seconds < minSeconds || ride.seconds >= maxSeconds) continue;
    let index = rides.length;
    while (index > 0 && compareViaRides(ride, rides[index - 1]!) < 0) index--;
    rides.splice(index, 0, ride);
    rides.splice(maxCount);
  }
  return rides;
}

/** Lists the sensible routes that really differ from the corridor's best route and from each other. */
export function* listAlternativeRoutes(corridor: Corridor): Task<Route[]> {
  const routes = [corridor.bestRoute];
  const limits = { minSeconds: getMinMainRideSeconds(corridor), maxCount: MAX_VIA_ROUTE_COUNT };
  for (const viaRide of yield* listViaRides(corridor, limits)) {
    const rides = listViaRouteRides(viaRide);
    const route = isDistinctRoute(rides, routes) && connectEnds(corridor.query, rides);
    if (route && !revisitsStation(route)) routes.push(route);
    if (routes.length > MAX_ALTERNATIVE_COUNT) break;
  }
  return routes.slice(1);
}
