import QuickLRU from 'quick-lru';

import { getDestination, getOrigin, swapEnds } from '@/models/routing/ends';
import { hasOneWayRide, reverseRoute } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import { hasOneWayEnd } from '@/models/segments/candidates';
import { type PlanRouteQuery, searchPlanRoutes } from '@/models/segments/planRoutes';
import { formatSegmentId } from '@/models/segments/segmentId';
import type { Task } from '@/utils/task';

/** By segment id. */
type Routes = ReadonlyMap<string, Route>;

const routeCache = new QuickLRU<string, Routes>({ maxSize: 100 });

function formatCacheKey(query: PlanRouteQuery): string {
  const { ownMinutes, valuesTime, hasAirportExpress, closedServices = [] } = query;
  const options = [ownMinutes, valuesTime, hasAirportExpress, ...closedServices.map(({ id }) => id)];
  return `${getOrigin(query)} ${getDestination(query)} ${options}`;
}

/** Each pair is searched in one direction, which the return journey reuses unless a one-way line is involved. */
function* searchEitherWay(query: PlanRouteQuery): Task<Route[]> {
  if (query.fromStationId < query.toStationId || hasOneWayEnd(query)) return yield* searchPlanRoutes(query);
  const oppositeRoutes = [...(yield* searchRoutes(swapEnds(query))).values()];
  return oppositeRoutes.some(hasOneWayRide)
    ? yield* searchPlanRoutes(query)
    : oppositeRoutes.flatMap((route) => reverseRoute(route) ?? []);
}

export function hasSearchedRoutes(query: PlanRouteQuery): boolean {
  return routeCache.has(formatCacheKey(query));
}

/** Lists the routes that a plan compares. They do not depend on the rest of the trip, so they are kept between edits. */
export function* searchRoutes(query: PlanRouteQuery): Task<Routes> {
  const cacheKey = formatCacheKey(query);
  const cachedRoutes = routeCache.get(cacheKey);
  if (cachedRoutes) return cachedRoutes;
  const routes = new Map((yield* searchEitherWay(query)).map((route) => [formatSegmentId(route), route]));
  routeCache.set(cacheKey, routes);
  return routes;
}
