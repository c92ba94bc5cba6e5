import { runTask, type Task } from '@/utils/task';

import { getDestination } from './ends';
import { findLowerBounds } from './lowerBounds';
import { connectEnds, listPathRides } from './paths';
import { listTurnBackStationIds, revisitsStation } from './routes';
import { searchPaths } from './search';
import { createSearchSetup } from './searchSetup';
import type { SearchOptions } from './searchTypes';
import type { Route, RouteQuery } from './types';

type RouteSearchOptions = Pick<SearchOptions, 'remainingCosts' | 'scope'>;

/** The search doubles in size with each required ride. */
export const MAX_REQUIRED_RIDE_COUNT = 5;

/**
 * Returns the best route of at least one ride, or null if the query's filters leave none. `options` come from a
 * `Corridor` between the same ends.
 */
export function* searchRoute(query: RouteQuery, options?: RouteSearchOptions): Task<Route | null> {
  const requiredRideCount = query.requiredRides?.length ?? 0;
  if (query.fromStationId === query.toStationId || requiredRideCount > MAX_REQUIRED_RIDE_COUNT) return null;
  const remainingCosts = options?.remainingCosts ?? findLowerBounds(getDestination(query), query)?.departureCosts;
  const { bestPath } = yield* searchPaths(createSearchSetup(query, 'forward'), {
    remainingCosts,
    scope: options?.scope,
  });
  const route = connectEnds(query, listPathRides(bestPath, 'forward'));
  if (!route || requiredRideCount === 0 || !revisitsStation(route)) return route;

  // A route may ride a required train too far and come back. If it still must, that train is not on the way.
  if (query.excludedChangeStationIds) return null;
  return yield* searchRoute({ ...query, excludedChangeStationIds: listTurnBackStationIds(route) }, options);
}

/** Runs `searchRoute` to its end without pausing. */
export function findRoute(query: RouteQuery, options?: RouteSearchOptions): Route | null {
  return runTask(searchRoute(query, options));
}
