import { getOrInsert } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { isMainRide, listMainRides, selectBestRides } from './alternatives';
import { type Corridor, searchCorridor } from './corridor';
import { describeAcceptance } from './filters';
import { connectEnds, listPathRides } from './paths';
import { isWhollyAccepted, revisitsStation } from './routes';
import { createScope, type Scope } from './scope';
import { findRouteInScope } from './scopeSearch';
import type { RideFilter, Route, RouteEnds } from './types';
import { getViaPath, type ViaRide } from './viaRides';
import { convertMinutesToCost } from './weights';

export interface PreferredRouteQuery extends RouteEnds {
  maxMinutes: number;
}

/** Leaves room for the changes that a route adds, which cost more than their time. */
const EXTRA_MARGIN_MINUTES = 10;

const MAX_VIA_RIDE_COUNT = 30;
const MAX_CONNECTING_RIDE_COUNT = 8;
const MIN_CONNECTING_RIDE_SECONDS = 600;

/** Keeps the runs of the best routes by each main or connecting ride. It leaves out a city's countless variations. */
function createCandidateScope(corridor: Corridor): Scope {
  const isConnectingRide = (ride: ViaRide) =>
    ride.seconds >= MIN_CONNECTING_RIDE_SECONDS && !isMainRide(corridor, ride);
  const connectingRides = selectBestRides(corridor.viaRides.filter(isConnectingRide), MAX_CONNECTING_RIDE_COUNT);
  const mainRides = selectBestRides(listMainRides(corridor), MAX_VIA_RIDE_COUNT - connectingRides.length);
  const directedRuns = [...mainRides, ...connectingRides]
    .flatMap((ride) => getViaPath(corridor, ride))
    .map((ride) => ride.directedRun);
  return createScope(corridor, directedRuns);
}

/** Returns the scope in which to search for preferred routes, or null if `corridor` has too few ways to fill it. */
export function findFullScope(corridor: Corridor): Scope | null {
  return listMainRides(corridor).length >= MAX_VIA_RIDE_COUNT - MAX_CONNECTING_RIDE_COUNT
    ? createCandidateScope(corridor)
    : null;
}

/** Searches a corridor that is wide enough for every route within `query.maxMinutes`. */
export function* searchWideScope(query: PreferredRouteQuery): Task<Scope> {
  const corridor = yield* searchCorridor({ ...query, goal: 'easiest' }, ({ bestCost, getBestPath }) => {
    const bestMinutes = connectEnds(query, listPathRides(getBestPath()))?.minutes ?? query.maxMinutes;
    return bestCost + convertMinutesToCost(Math.max(0, query.maxMinutes - bestMinutes) + EXTRA_MARGIN_MINUTES);
  });
  return corridor ? createCandidateScope(corridor) : [];
}

/**
 * Returns a function that finds, for any filter, the route in `scope` that rides as little as is sensible outside it.
 * Rides inside the filter count as free, so it does not avoid their surcharges. The function returns null if that route
 * would take more than `query.maxMinutes`.
 */
export function createPreferredRouteFinder(
  query: PreferredRouteQuery,
  scope: Scope,
): (filter: RideFilter) => Route | null {
  const findBestRoute = (preferredRides?: RideFilter) =>
    findRouteInScope({ ...query, goal: 'easiest', preferredRides }, scope);
  const easiestRoute = findBestRoute();
  if (!easiestRoute) return () => null;

  // Filters that agree throughout the scope share one search.
  const routesByAcceptance = new Map<string, Route | null>();
  return (filter) =>
    getOrInsert(routesByAcceptance, describeAcceptance(filter, scope), () => {
      const route = isWhollyAccepted(easiestRoute, filter) ? easiestRoute : findBestRoute(filter);
      return route && route.minutes <= query.maxMinutes && !revisitsStation(route) ? route : null;
    });
}
