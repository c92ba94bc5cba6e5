import { getDestination } from './ends';
import { findLowerBounds } from './lowerBounds';
import { connectEnds, listPathRides } from './paths';
import { revisitsStation } from './routes';
import { type SearchOptions, searchPaths } from './search';
import { createSearchSetup } from './searchSetup';
import type { Route, RouteQuery } from './types';

/** The search doubles in size with each required ride. */
export const MAX_REQUIRED_RIDE_COUNT = 5;

/**
 * Returns the best route of at least one ride, or null if the query's filters leave none. `options` come from a
 * `Corridor` between the same ends.
 */
export function findRoute(query: RouteQuery, options?: Pick<SearchOptions, 'remainingCosts' | 'scope'>): Route | null {
  const requiredRideCount = query.requiredRides?.length ?? 0;
  if (query.fromStationId === query.toStationId || requiredRideCount > MAX_REQUIRED_RIDE_COUNT) return null;
  const remainingCosts = options?.remainingCosts ?? findLowerBounds(getDestination(query), query)?.departureCosts;
  const { bestPath } = searchPaths(createSearchSetup(query, 'forward'), { remainingCosts, scope: options?.scope });
  const route = connectEnds(query, listPathRides(bestPath, 'forward'));
  // A required ride that is not on the way can be reached only by a detour that returns to the direct route.
  return route && requiredRideCount > 0 && revisitsStation(route) ? null : route;
}
