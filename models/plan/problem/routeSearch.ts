import QuickLRU from 'quick-lru';

import { PASSES } from '@/models/passes/catalog';
import { getPassFilter } from '@/models/passes/coverage';
import { collectPasses, listPassesAt, listSpans } from '@/models/passes/spans';
import type { Pass } from '@/models/passes/types';
import { getDestination, getOrigin, listReachableStationIds, swapEnds } from '@/models/routing/ends';
import { createPreferredRouteFinder, type PreferredRouteQuery } from '@/models/routing/preferredRoutes';
import { reverseRoute } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import { searchCandidateRoutes } from '@/models/segments/candidates';
import { formatSegmentId } from '@/models/segments/segmentId';
import type { Task } from '@/utils/task';

/** By segment id. */
type Routes = ReadonlyMap<string, Route>;

const routeCache = new QuickLRU<string, Routes>({ maxSize: 200 });
const passRouteCache = new QuickLRU<string, readonly Route[]>({ maxSize: 100 });

const getKey = (query: PreferredRouteQuery) => `${getOrigin(query)} ${getDestination(query)} ${query.maxMinutes}`;

function* searchUsualRoutes(query: PreferredRouteQuery): Task<Route[]> {
  const routes = yield* searchCandidateRoutes(query);
  return routes.filter(({ rides, minutes }) => rides.length > 0 && minutes <= query.maxMinutes);
}

/** Lists the passes whose area includes an end of `query` or some track of `usualRoutes`. */
function listNearbyPasses(query: PreferredRouteQuery, usualRoutes: readonly Route[]): Pass[] {
  const endIds = listReachableStationIds([...getOrigin(query), ...getDestination(query)]);
  const endPasses = new Set(endIds.flatMap(listPassesAt));
  const trackPasses = collectPasses(usualRoutes.flatMap(listSpans));
  return PASSES.filter((pass) => endPasses.has(pass) || trackPasses.has(pass));
}

/** Each pair is searched in one direction only, which the return journey reuses. */
function* searchPassRoutes(query: PreferredRouteQuery): Task<readonly Route[]> {
  if (query.fromStationId > query.toStationId) {
    const oppositeRoutes = yield* searchPassRoutes(swapEnds(query));
    return oppositeRoutes.flatMap((route) => reverseRoute(route) ?? []);
  }
  const cachedRoutes = passRouteCache.get(getKey(query));
  if (cachedRoutes) return cachedRoutes;

  const passes = listNearbyPasses(query, yield* searchUsualRoutes(query));
  if (passes.length === 0) return [];
  const findPreferredRoute = yield* createPreferredRouteFinder(query);
  const routes: Route[] = [];
  for (const pass of passes) {
    yield;
    const route = findPreferredRoute(getPassFilter(pass));
    if (route && !routes.includes(route)) routes.push(route);
  }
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
  const passRoutes = yield* searchPassRoutes(query);
  const routes = new Map([...usualRoutes, ...passRoutes].map((route) => [formatSegmentId(route), route]));
  routeCache.set(getKey(query), routes);
  return routes;
}
