import QuickLRU from 'quick-lru';

import { getDestination, getOrigin, swapEnds } from '@/models/routing/ends';
import type { PreferredRouteQuery } from '@/models/routing/preferredRoutes';
import { reverseRoute } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import { searchCandidateRoutes } from '@/models/segments/candidates';
import { searchPassRoutes } from '@/models/segments/passRoutes';
import { formatSegmentId } from '@/models/segments/segmentId';
import type { Task } from '@/utils/task';

/** By segment id. */
type Routes = ReadonlyMap<string, Route>;

const routeCache = new QuickLRU<string, Routes>({ maxSize: 100 });
const passRouteCache = new QuickLRU<string, readonly Route[]>({ maxSize: 50 });

const getKey = (query: PreferredRouteQuery) => `${getOrigin(query)} ${getDestination(query)} ${query.maxMinutes}`;

function* searchUsualRoutes(query: PreferredRouteQuery): Task<Route[]> {
  const routes = yield* searchCandidateRoutes(query);
  return routes.filter(({ rides, minutes }) => rides.length > 0 && minutes <= query.maxMinutes);
}

/** Each pair is searched in one direction only, which the return journey reuses. */
function* searchCachedPassRoutes(query: PreferredRouteQuery): Task<readonly Route[]> {
  if (query.fromStationId > query.toStationId) {
    const oppositeRoutes = yield* searchCachedPassRoutes(swapEnds(query));
    return oppositeRoutes.flatMap((route) => reverseRoute(route) ?? []);
  }
  const routes = passRouteCache.get(getKey(query)) ?? (yield* searchPassRoutes(query));
  passRouteCache.set(getKey(query), routes);
  return routes;
}

export function hasSearchedRoutes(query: PreferredRouteQuery): boolean {
  return routeCache.has(getKey(query));
}

/**
 * Lists the routes that a plan compares: the ways that the app offers, and the one that makes the most of each pass.
 * They depend on neither the date nor the rest of the trip, so they are kept between edits.
 */
export function* searchRoutes(query: PreferredRouteQuery): Task<Routes> {
  const cachedRoutes = routeCache.get(getKey(query));
  if (cachedRoutes) return cachedRoutes;
  const usualRoutes = yield* searchUsualRoutes(query);
  const passRoutes = yield* searchCachedPassRoutes(query);
  const routes = new Map([...usualRoutes, ...passRoutes].map((route) => [formatSegmentId(route), route]));
  routeCache.set(getKey(query), routes);
  return routes;
}
