import { listAlternativeRoutes } from '@/models/routing/alternatives';
import { findRoute, searchRoute } from '@/models/routing/findRoute';
import { ridesNozomiOrMizuho } from '@/models/routing/nozomi';
import { buildRoute, hasEndWalk, listDistinctRoutes, revisitsStation } from '@/models/routing/routes';
import { findRouteInScope } from '@/models/routing/scopeSearch';
import type { Route, RouteQuery, Service } from '@/models/routing/types';
import type { Task } from '@/utils/task';

import { searchCheaperRoutes } from './cheaperRoutes';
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

interface RideRoutes {
  bestRoute: Route;
  fasterRoutes: (Route | null)[];
  otherRoutes: (Route | null)[];
}

/** Seeks no alternatives, since they would leave a named train at its first stop. */
function* searchNamedTrainRoutes(query: RouteQuery, { allowedRides }: QueryFilters): Task<RideRoutes | null> {
  const bestRoute = yield* searchRoute(query);
  return (
    bestRoute && { bestRoute, fasterRoutes: listFasterRoutes({ ...query, allowedRides }, findRoute), otherRoutes: [] }
  );
}

function* searchCorridorRoutes({ corridor, scope }: ScopedCorridor, { allowedRides }: QueryFilters): Task<RideRoutes> {
  yield;
  const fasterRoutes = listFasterRoutes({ ...corridor.query, allowedRides }, (fasterQuery) =>
    findRouteInScope(fasterQuery, scope),
  );
  const alternatives = listAlternativeRoutes(corridor);
  yield;
  const cheaperRoutes = yield* searchCheaperRoutes(corridor, scope, alternatives);
  return { bestRoute: corridor.bestRoute, fasterRoutes, otherRoutes: [...cheaperRoutes, ...alternatives] };
}

function listLooplessRoutes(routes: readonly (Route | null)[]): Route[] {
  return listDistinctRoutes(routes).filter((route) => !revisitsStation(route));
}

function rankRideRoutes(query: RouteQuery, filters: QueryFilters, found: RideRoutes): Route[] {
  const { bestRoute } = found;
  const otherRoutes = listLooplessRoutes(found.otherRoutes);
  const recommendedRoute = selectRecommendedRoute({ query, filters, bestRoute, otherRoutes });
  const sensibleRoutes = [...listLooplessRoutes(found.fasterRoutes), ...otherRoutes].filter((route) =>
    isSensibleRoute(route, bestRoute),
  );
  return listDistinctRoutes([recommendedRoute, bestRoute, ...sensibleRoutes]);
}

/** Lists the routes of an unrestricted request from its corridor, as `searchRoutes` does. */
export function* searchUsualRoutes(scopedCorridor: ScopedCorridor): Task<Route[]> {
  const filters = getQueryFilters({});
  const found = yield* searchCorridorRoutes(scopedCorridor, filters);
  yield;
  return rankRideRoutes(scopedCorridor.corridor.query, filters, found);
}

function* searchRideRoutes(query: RouteQuery, filters: QueryFilters): Task<Route[]> {
  let found: RideRoutes | null;
  if (filters.namedRides) found = yield* searchNamedTrainRoutes(query, filters);
  else {
    const scopedCorridor = yield* searchScopedCorridor(query, filters.allowedRides);
    found = scopedCorridor && (yield* searchCorridorRoutes(scopedCorridor, filters));
  }
  if (!found) return [];
  // Riding one stop past the end and back is no way to avoid a walk.
  if (query.avoidsEndWalks && revisitsStation(found.bestRoute)) {
    return yield* searchRideRoutes({ ...query, avoidsEndWalks: false }, filters);
  }
  yield;
  return rankRideRoutes(query, filters, found);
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
