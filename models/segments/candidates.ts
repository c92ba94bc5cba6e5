import QuickLRU from 'quick-lru';

import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { findRouteAlternatives } from '@/models/routing/alternatives';
import { findRoute } from '@/models/routing/findRoute';
import { buildRoute, countChanges, reverseRoute } from '@/models/routing/routes';
import type { Route, RouteQuery } from '@/models/routing/types';

import { getQueryFilters, type QueryFilters } from './queryFilters';
import { formatSegmentId } from './segmentId';
import type { SegmentQuery } from './types';

export type CandidateQuery = Pick<SegmentQuery, 'fromStationId' | 'toStationId' | 'operatorIds' | 'trainIds'>;

/** The search doubles in size with each required ride. */
const MAX_REQUIRED_TRAIN_COUNT = 6;
/** More fare systems than this is a group to choose from, such as all the subways, and not an itinerary. */
const MAX_REQUIRED_FARE_SYSTEM_COUNT = 3;
const MAX_DETOUR_MINUTES = 30;
const MAX_DIRECT_TIME_FACTOR = 1.35;
const MAX_SHORT_WALK_MINUTES = 10;

const candidateCache = new QuickLRU<string, Route[]>({ maxSize: 200 });

function isWhollyOnNationalPass({ rides }: Route): boolean {
  const isCovered = getNationalPassFilter();
  return rides.every(({ service, sections }) => sections.every((section) => isCovered(service, section)));
}

/** Returns the best route that rides every one of a few named operators, unless it is a long detour. */
function findRouteOnEveryFareSystem(query: RouteQuery, filters: QueryFilters, bestRoute: Route): Route | null {
  const { trainFilters, fareSystemFilters } = filters;
  if (fareSystemFilters.length < 2 || fareSystemFilters.length > MAX_REQUIRED_FARE_SYSTEM_COUNT) return null;
  const route = findRoute({ ...query, requiredRides: [...trainFilters, ...fareSystemFilters] });
  return route && route.minutes <= bestRoute.minutes + MAX_DETOUR_MINUTES ? route : null;
}

/** With luggage, a direct train is worth some extra time: the Narita Express to Shinjuku, not the Skyliner and a change. */
function findDirectAlternative(bestRoute: Route, alternatives: readonly Route[]): Route | null {
  if (countChanges(bestRoute) === 0) return null;
  const maxMinutes = Math.min(bestRoute.minutes * MAX_DIRECT_TIME_FACTOR, bestRoute.minutes + MAX_DETOUR_MINUTES);
  return (
    alternatives.find((route) => countChanges(route) === 0 && !hasEndWalk(route) && route.minutes <= maxMinutes) ?? null
  );
}

/** Returns the router's query for the recommended route. */
export function createRouteQuery(query: CandidateQuery): RouteQuery {
  const filters = getQueryFilters(query);
  return {
    fromStationId: query.fromStationId,
    toStationId: query.toStationId,
    allowedRides: filters.recommendedRides,
    requiredRides: filters.trainFilters,
    extendedRides: filters.namedRides,
    avoidsEndWalks: query.operatorIds !== undefined,
  };
}

function searchTrainRoutes(candidateQuery: CandidateQuery): Route[] {
  const filters = getQueryFilters(candidateQuery);
  if (filters.trainFilters.length > MAX_REQUIRED_TRAIN_COUNT) return [];
  const query = createRouteQuery(candidateQuery);
  const [bestRoute, ...alternatives] = filters.namedRides ? [findRoute(query)] : findRouteAlternatives(query);
  if (!bestRoute) return [];
  return [
    findRouteOnEveryFareSystem(query, filters, bestRoute),
    findDirectAlternative(bestRoute, alternatives),
    bestRoute,
    ...alternatives,
    findRoute({ ...query, goal: 'fastest', allowedRides: filters.allowedRides }),
    // The cheapest goal would leave a named train at its first stop.
    filters.namedRides ? null : findRoute({ ...query, goal: 'cheapest' }),
    isWhollyOnNationalPass(bestRoute) ? null : findRoute({ ...query, preferredRides: getNationalPassFilter() }),
  ].filter((route) => route !== null);
}

function hasEndWalk({ fromStationId, toStationId, rides }: Route): boolean {
  return rides[0]?.fromStationId !== fromStationId || rides.at(-1)?.toStationId !== toStationId;
}

function searchRoutes(query: CandidateQuery): Route[] {
  const trainRoutes = [...new Map(searchTrainRoutes(query).map((route) => [formatSegmentId(route), route])).values()];
  const walk = query.trainIds?.length ? null : buildRoute(query.fromStationId, query.toStationId, []);
  if (!walk) return trainRoutes;

  const doorToDoorRoutes = trainRoutes.filter((route) => !hasEndWalk(route));
  if (query.operatorIds) return [...doorToDoorRoutes, walk];
  const fasterRoutes = doorToDoorRoutes.filter((route) => route.minutes < walk.minutes);
  return walk.minutes <= MAX_SHORT_WALK_MINUTES ? [walk, ...fasterRoutes] : [...fasterRoutes, walk];
}

/** Lists the routes worth pricing, the recommended one first. They depend on neither the date nor the seat. */
export function listCandidateRoutes({ fromStationId, toStationId, operatorIds, trainIds }: CandidateQuery): Route[] {
  // Each pair is searched in one direction only, so that ties break alike and the two directions mirror each other.
  if (fromStationId > toStationId) {
    return listCandidateRoutes({ fromStationId: toStationId, toStationId: fromStationId, operatorIds, trainIds }).map(
      reverseRoute,
    );
  }
  const cacheKey = JSON.stringify([fromStationId, toStationId, operatorIds, trainIds]);
  const routes = candidateCache.get(cacheKey) ?? searchRoutes({ fromStationId, toStationId, operatorIds, trainIds });
  candidateCache.set(cacheKey, routes);
  return routes;
}
