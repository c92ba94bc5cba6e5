import QuickLRU from 'quick-lru';

import { getDestination, getOrigin } from '@/models/routing/ends';
import type { Route } from '@/models/routing/types';
import { searchMirrored } from '@/models/segments/mirroring';
import { type PlanRouteQuery, searchPlanRoutes } from '@/models/segments/planRoutes';
import type { Task } from '@/utils/task';

// A leg's routes do not depend on the rest of the trip, so they are kept between edits.
const routeCache = new QuickLRU<string, Route[]>({ maxSize: 80 });

function formatCacheKey(query: PlanRouteQuery): string {
  const { ownMinutes, ownWaitMinutes, maxMinutes, hasAirportExpress, closedServices = [] } = query;
  const options = [ownMinutes, ownWaitMinutes, maxMinutes, hasAirportExpress, ...closedServices.map(({ id }) => id)];
  return `${getOrigin(query)} ${getDestination(query)} ${options}`;
}

function* searchWithCache(query: PlanRouteQuery, search: (query: PlanRouteQuery) => Task<Route[]>): Task<Route[]> {
  const cacheKey = formatCacheKey(query);
  const routes = routeCache.get(cacheKey) ?? (yield* search(query));
  routeCache.set(cacheKey, routes);
  return routes;
}

export function hasSearchedRoutes(query: PlanRouteQuery): boolean {
  return routeCache.has(formatCacheKey(query));
}

/** The reversed routes of a return journey are cached too, because fares are cached by a route's identity. */
export function searchRoutes(query: PlanRouteQuery): Task<Route[]> {
  const searchDirected = (directedQuery: PlanRouteQuery) => searchWithCache(directedQuery, searchPlanRoutes);
  return searchWithCache(query, () => searchMirrored(query, searchDirected));
}
