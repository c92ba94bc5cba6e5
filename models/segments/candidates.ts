import QuickLRU from 'quick-lru';

import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { findRouteAlternatives } from '@/models/routing/alternatives';
import { findRoute } from '@/models/routing/findRoute';
import type { OriginCosts } from '@/models/routing/heuristics';
import { buildRoute, hasEndWalk, isSameRoute, reverseRoute, revisitsStation } from '@/models/routing/routes';
import type { Route, RouteQuery } from '@/models/routing/types';

import { getQueryFilters, type QueryFilters } from './queryFilters';
import { selectRecommendedRoute } from './recommendation';
import type { SegmentQuery } from './types';

type CandidateQuery = Pick<SegmentQuery, 'fromStationId' | 'toStationId' | 'operatorIds' | 'trainIds'>;

const MAX_SHORT_WALK_MINUTES = 10;
/** A route may take this long, or this multiple of the best route's time if that is longer. */
const MAX_TRAVEL_MINUTES = 600;
const MAX_TRAVEL_TIME_FACTOR = 1.25;

const candidateCache = new QuickLRU<string, Route[]>({ maxSize: 200 });

function isWhollyOnNationalPass({ rides }: Route): boolean {
  const isCovered = getNationalPassFilter();
  return rides.every(({ service, sections }) => sections.every((section) => isCovered(service, section)));
}

/** Returns the router's query for the recommended route. */
export function createRouteQuery(query: CandidateQuery): RouteQuery {
  const filters = getQueryFilters(query);
  return {
    fromStationId: query.fromStationId,
    toStationId: query.toStationId,
    // A traveller who rules out every surcharge train wants the shortest ordinary route.
    goal: query.trainIds?.length === 0 ? 'cheapest' : 'recommended',
    allowedRides: filters.recommendedRides,
    requiredRides: filters.trainFilters,
    extendedRides: filters.namedRides,
    avoidsEndWalks: filters.fareSystemFilters.length > 0,
  };
}

/** Lists the routes that are likely to cost least, without and with the national pass. */
function searchCheaperRoutes(query: RouteQuery, bestRoute: Route, originCosts?: OriginCosts): Route[] {
  return [
    findRoute({ ...query, goal: 'cheapest' }, originCosts),
    isWhollyOnNationalPass(bestRoute)
      ? null
      : findRoute({ ...query, preferredRides: getNationalPassFilter() }, originCosts),
  ].filter((route) => route !== null);
}

function searchTrainRoutes(query: RouteQuery, filters: QueryFilters): Route[] {
  const alternatives = filters.namedRides ? null : findRouteAlternatives(query);
  const bestRoute = alternatives ? alternatives.routes[0] : findRoute(query);
  if (!bestRoute) return [];
  // Riding one stop past the end and back is no way to avoid a walk.
  if (query.avoidsEndWalks && revisitsStation(bestRoute)) {
    return searchTrainRoutes({ ...query, avoidsEndWalks: false }, filters);
  }

  const originCosts = alternatives?.originCosts;
  const fastestRoute = findRoute({ ...query, goal: 'fastest', allowedRides: filters.allowedRides }, originCosts);
  // A cheaper route would leave a named train at its first stop.
  const otherRoutes = alternatives
    ? [...searchCheaperRoutes(query, bestRoute, originCosts), ...alternatives.routes]
    : [];
  const recommendedRoute = selectRecommendedRoute(query, filters, bestRoute, otherRoutes, originCosts);
  const maxMinutes = Math.max(MAX_TRAVEL_MINUTES, bestRoute.minutes * MAX_TRAVEL_TIME_FACTOR);
  return [recommendedRoute, bestRoute, fastestRoute ?? bestRoute, ...otherRoutes]
    .filter((route, index, routes) => routes.findIndex((other) => isSameRoute(route, other)) === index)
    .filter((route) => route.minutes <= maxMinutes && (route === bestRoute || !revisitsStation(route)));
}

function searchRoutes(query: CandidateQuery): Route[] {
  const routeQuery = createRouteQuery(query);
  const trainRoutes = searchTrainRoutes(routeQuery, getQueryFilters(query));
  const walk = query.trainIds?.length ? null : buildRoute(query.fromStationId, query.toStationId, []);
  if (!walk) return trainRoutes;

  const doorToDoorRoutes = trainRoutes.filter((route) => !hasEndWalk(route));
  if (routeQuery.avoidsEndWalks) return [...doorToDoorRoutes, walk];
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
