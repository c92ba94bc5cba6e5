import { buildRoute, revisitsStation } from './routes';
import { listPathBoardings, searchPaths } from './search';
import type { Path } from './stateGraph';
import type { Route, RouteQuery } from './types';

/** The search doubles in size with each required ride. */
export const MAX_REQUIRED_RIDE_COUNT = 5;

export function buildPathRoute(query: RouteQuery, path: Path | null): Route | null {
  return path && buildRoute(query.fromStationId, query.toStationId, listPathBoardings(path));
}

/** Returns the best route of at least one ride, or null if the query's filters leave none. */
export function findRoute(query: RouteQuery): Route | null {
  const requiredRideCount = query.requiredRides?.length ?? 0;
  if (query.fromStationId === query.toStationId || requiredRideCount > MAX_REQUIRED_RIDE_COUNT) return null;
  const route = buildPathRoute(query, searchPaths(query).bestPath);
  // A required ride that is not on the way can be reached only by a detour that returns to the direct route.
  return route && requiredRideCount > 0 && revisitsStation(route) ? null : route;
}
