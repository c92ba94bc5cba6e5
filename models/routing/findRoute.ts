import { buildRoute, revisitsStation } from './routes';
import { listPathBoardings, NO_STATE, type PathTree, searchPaths } from './search';
import type { Route, RouteQuery } from './types';

export function buildBestRoute(query: RouteQuery, tree: PathTree): Route | null {
  if (tree.bestState === NO_STATE) return null;
  return buildRoute(query.fromStationId, query.toStationId, listPathBoardings(tree, tree.bestState));
}

/** Returns the best route of at least one ride, or null if the query's filters leave none. */
export function findRoute(query: RouteQuery): Route | null {
  if (query.fromStationId === query.toStationId) return null;
  const route = buildBestRoute(query, searchPaths(query));
  // A required ride that is not on the way can be reached only by a detour that returns to the direct route.
  return route && query.requiredRides?.length && revisitsStation(route) ? null : route;
}
