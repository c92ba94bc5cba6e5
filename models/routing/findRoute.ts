import { findHeuristic, type OriginCosts } from './heuristics';
import { listPathRides } from './paths';
import { connectRides, revisitsStation } from './routes';
import { searchPaths, type SearchResult } from './search';
import type { Route, RouteQuery } from './types';

/** The search doubles in size with each required ride. */
export const MAX_REQUIRED_RIDE_COUNT = 5;

export function buildBestRoute(query: RouteQuery, result: SearchResult): Route | null {
  const rides = listPathRides(result, result.bestState);
  return rides.length > 0 ? connectRides(query.fromStationId, query.toStationId, rides) : null;
}

/**
 * Returns the best route of at least one ride, or null if the query's filters leave none. `originCosts` only speeds it
 * up, and must come from a query for the same stations that allowed the same operators and named no train.
 */
export function findRoute(query: RouteQuery, originCosts?: OriginCosts): Route | null {
  const requiredRideCount = query.requiredRides?.length ?? 0;
  if (query.fromStationId === query.toStationId || requiredRideCount > MAX_REQUIRED_RIDE_COUNT) return null;
  const heuristic = originCosts && findHeuristic(query, originCosts);
  const route = buildBestRoute(query, searchPaths(query, heuristic ? 'backward' : 'forward', heuristic));
  // A required ride that is not on the way can be reached only by a detour that returns to the direct route.
  return route && requiredRideCount > 0 && revisitsStation(route) ? null : route;
}
