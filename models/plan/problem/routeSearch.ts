import QuickLRU from 'quick-lru';

import { getDestination, getOrigin, swapEnds } from '@/models/routing/ends';
import { hasOneWayRide, reverseRoute } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import { hasOneWayEnd, searchCandidateRoutes } from '@/models/segments/candidates';
import { type PlanRouteQuery, type PlanRoutes, searchPlanRoutes } from '@/models/segments/planRoutes';
import type { Task } from '@/utils/task';

// A leg's routes do not depend on the rest of the trip, so they are kept between edits.
const CACHE_SIZE = 80;
const planRouteCache = new QuickLRU<string, PlanRoutes>({ maxSize: CACHE_SIZE });
const offeredRouteCache = new QuickLRU<string, Route[]>({ maxSize: CACHE_SIZE / 2 });

function formatCacheKey(query: PlanRouteQuery): string {
  const { ownMinutes, ownWaitMinutes, maxMinutes, hasAirportExpress, closedServices = [] } = query;
  const options = [ownMinutes, ownWaitMinutes, maxMinutes, hasAirportExpress, ...closedServices.map(({ id }) => id)];
  return `${getOrigin(query)} ${getDestination(query)} ${options}`;
}

const reverseRoutes = (routes: readonly Route[]) => routes.flatMap((route) => reverseRoute(route) ?? []);

/** Each pair is searched in one direction, which the return journey reuses unless a one-way line is involved. */
function* searchEitherWay(query: PlanRouteQuery): Task<PlanRoutes> {
  if (query.fromStationId < query.toStationId || hasOneWayEnd(query)) return yield* searchPlanRoutes(query);
  const { valueRoutes, cheapRoutes } = yield* searchRoutes(swapEnds(query));
  return [...valueRoutes, ...cheapRoutes].some(hasOneWayRide)
    ? yield* searchPlanRoutes(query)
    : { valueRoutes: reverseRoutes(valueRoutes), cheapRoutes: reverseRoutes(cheapRoutes) };
}

export function hasSearchedRoutes(query: PlanRouteQuery): boolean {
  return planRouteCache.has(formatCacheKey(query));
}

export function* searchRoutes(query: PlanRouteQuery): Task<PlanRoutes> {
  const cacheKey = formatCacheKey(query);
  const routes = planRouteCache.get(cacheKey) ?? (yield* searchEitherWay(query));
  planRouteCache.set(cacheKey, routes);
  return routes;
}

export function hasSearchedOfferedRoutes(query: PlanRouteQuery): boolean {
  return offeredRouteCache.has(formatCacheKey(query));
}

/** Lists the routes from which the ways that the app offers are chosen. */
export function* searchOfferedRoutes(query: PlanRouteQuery): Task<Route[]> {
  const cacheKey = formatCacheKey(query);
  const routes = offeredRouteCache.get(cacheKey) ?? (yield* searchCandidateRoutes(query, query.closedServices));
  offeredRouteCache.set(cacheKey, routes);
  return routes.filter(({ rides, minutes }) => rides.length > 0 && minutes <= query.maxMinutes);
}
