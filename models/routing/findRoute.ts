import { runTask, type Task } from '@/utils/task';

import { createBoundedSetup } from './lowerBounds';
import { connectEnds, listPathRides } from './paths';
import { listTurnBackStationIds, revisitsStation } from './routes';
import { searchPaths } from './search';
import type { Route, RouteQuery } from './types';

/** The search doubles in size with each required ride. */
export const MAX_REQUIRED_RIDE_COUNT = 5;

/** Returns the best route of at least one ride, or null if the query's filters leave none. */
export function* searchRoute(query: RouteQuery): Task<Route | null> {
  const requiredRideCount = query.requiredRides?.length ?? 0;
  if (query.fromStationId === query.toStationId || requiredRideCount > MAX_REQUIRED_RIDE_COUNT) return null;
  const { getBestPath } = yield* searchPaths(yield* createBoundedSetup(query));
  const route = connectEnds(query, listPathRides(getBestPath()));
  if (!route || requiredRideCount === 0 || !revisitsStation(route)) return route;

  // A route may ride a required train too far and come back. If it still must, that train is not on the way.
  if (query.excludedChangeStationIds) return null;
  return yield* searchRoute({ ...query, excludedChangeStationIds: listTurnBackStationIds(route) });
}

/** Runs `searchRoute` to its end without pausing. */
export function findRoute(query: RouteQuery): Route | null {
  return runTask(searchRoute(query));
}
