import { listAlternativeRoutes } from '@/models/routing/alternatives';
import { findRoute, searchRoute } from '@/models/routing/findRoute';
import { ridesNozomiOrMizuho } from '@/models/routing/nozomi';
import { buildRoute, hasEndWalk, listDistinctRoutes, revisitsStation } from '@/models/routing/routes';
import { findRouteInScope } from '@/models/routing/scopeSearch';
import type { Route, RouteQuery, Service } from '@/models/routing/types';
import type { Task } from '@/utils/task';

import { listValueRoutes, searchCheaperRoutes } from './cheaperRoutes';
import { findRouteByMode, isRouteByMode } from './modeRoutes';
import { createRouteQuery, getQueryFilters, type QueryFilters } from './queryFilters';
import { selectRecommendedRoute } from './recommendation';
import { isSensibleRoute } from './routeLimits';
import { type ScopedCorridor, searchScopedCorridor } from './scopedCorridor';
import type { RouteRequest } from './types';

const MAX_SHORT_WALK_MINUTES = 10;

/** Lists the fastest route and, if that rides a Nozomi or Mizuho, the easiest route that may. */
function listFasterRoutes(query: RouteQuery, findBestRoute: (query: RouteQuery) => Route | null): (Route | null)[] {
  const fastestRoute = findBestRoute({ ...query, goal: 'fastest' });
  return fastestRoute && ridesNozomiOrMizuho(fastestRoute) ? [findBestRoute(query), fastestRoute] : [fastestRoute];
}

function listLooplessRoutes(routes: readonly (Route | null)[]): Route[] {
  return listDistinctRoutes(routes).filter((route) => !revisitsStation(route));
}

function orderRoutes(recommendedRoute: Route, bestRoute: Route, otherRoutes: readonly Route[]): Route[] {
  const sensibleRoutes = otherRoutes.filter((route) => isSensibleRoute(route, bestRoute));
  return listDistinctRoutes([recommendedRoute, bestRoute, ...sensibleRoutes]);
}

/** Lists the routes worth pricing that have a ride, the recommended one first. */
export function* searchCorridorRoutes({ corridor, scope }: ScopedCorridor, filters: QueryFilters): Task<Route[]> {
  const { query, bestRoute } = corridor;
  yield;
  const fasterRoutes = listFasterRoutes({ ...query, allowedRides: filters.allowedRides }, (fasterQuery) =>
    findRouteInScope(fasterQuery, scope),
  );
  const alternatives = listAlternativeRoutes(corridor);
  yield;
  const valueRoutes = listDistinctRoutes(listValueRoutes(corridor, scope, alternatives));
  const cheaperRoutes = listLooplessRoutes(yield* searchCheaperRoutes(corridor));
  yield;
  const otherRoutes = [...cheaperRoutes, ...alternatives];
  const recommendedRoute = selectRecommendedRoute({ query, filters, bestRoute, otherRoutes });
  return orderRoutes(recommendedRoute, bestRoute, [
    ...listLooplessRoutes(fasterRoutes),
    ...cheaperRoutes,
    ...valueRoutes,
    ...alternatives,
  ]);
}

/** Seeks no alternatives, since they would leave a named train at its first stop. */
function listNamedTrainRoutes(query: RouteQuery, filters: QueryFilters, bestRoute: Route): Route[] {
  const fasterRoutes = listFasterRoutes({ ...query, allowedRides: filters.allowedRides }, findRoute);
  const recommendedRoute = selectRecommendedRoute({ query, filters, bestRoute, otherRoutes: [] });
  return orderRoutes(recommendedRoute, bestRoute, listLooplessRoutes(fasterRoutes));
}

function* searchRideRoutes(query: RouteQuery, filters: QueryFilters): Task<Route[]> {
  const scopedCorridor = filters.namedRides
    ? null
    : yield* searchScopedCorridor(query, { allowedRides: filters.allowedRides });
  const bestRoute = filters.namedRides ? yield* searchRoute(query) : scopedCorridor?.corridor.bestRoute;
  if (!bestRoute) return [];
  // Riding one stop past the end and back is no way to avoid a walk.
  if (query.avoidsEndWalks && revisitsStation(bestRoute)) {
    return yield* searchRideRoutes({ ...query, avoidsEndWalks: false }, filters);
  }
  return scopedCorridor
    ? yield* searchCorridorRoutes(scopedCorridor, filters)
    : listNamedTrainRoutes(query, filters, bestRoute);
}

function addWalk(query: RouteQuery, rideRoutes: Route[]): Route[] {
  const walk = query.requiredRides?.length ? null : buildRoute(query.fromStationId, query.toStationId, []);
  if (!walk) return rideRoutes;
  const doorToDoorRoutes = rideRoutes.filter((route) => !hasEndWalk(route));
  if (query.avoidsEndWalks) return [...doorToDoorRoutes, walk];
  const fasterRoutes = doorToDoorRoutes.filter((route) => route.minutes < walk.minutes);
  return walk.minutes <= MAX_SHORT_WALK_MINUTES ? [walk, ...fasterRoutes] : [...fasterRoutes, walk];
}

/** Lists the routes worth pricing, the recommended one first. */
export function* searchRoutes(request: RouteRequest, closedServices: readonly Service[]): Task<Route[]> {
  const query = { ...createRouteQuery(request), closedServices };
  const filters = getQueryFilters(request);
  const routes = addWalk(query, yield* searchRideRoutes(query, filters));
  const { mode } = request;
  const [recommendedRoute] = routes;
  const needsModeRoute = mode && recommendedRoute && !filters.namedRides && !isRouteByMode(recommendedRoute, mode);
  return needsModeRoute ? listDistinctRoutes([findRouteByMode(query, mode, recommendedRoute), ...routes]) : routes;
}
