import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { listAlternativeRoutes } from '@/models/routing/alternatives';
import { type Corridor, createCorridorScope, listMainRuns, searchCorridor } from '@/models/routing/corridor';
import { searchRoute } from '@/models/routing/findRoute';
import { sumRideTenthsKm } from '@/models/routing/rides';
import {
  buildRoute,
  countChanges,
  hasEndWalk,
  isSameRoute,
  isWhollyAccepted,
  listSurchargeRides,
  revisitsStation,
} from '@/models/routing/routes';
import type { SearchScope } from '@/models/routing/searchTypes';
import type { Route, RouteQuery, Service } from '@/models/routing/types';
import type { Task } from '@/utils/task';

import { estimateFareRate } from './fareRates';
import { findRouteByMode, isRouteByMode } from './modeRoutes';
import { getNozomiAndMizuhoRuns, ridesNozomiOrMizuho } from './nozomi';
import { createRouteQuery, getQueryFilters, type QueryFilters } from './queryFilters';
import { selectRecommendedRoute } from './recommendation';
import type { RouteRequest } from './types';

const MAX_SHORT_WALK_MINUTES = 10;

/** A route may take this long, or this multiple of the best route's time if that is longer. */
const MAX_TRAVEL_MINUTES = 600;
const MAX_TRAVEL_TIME_FACTOR = 1.25;
const MAX_EXTRA_CHANGE_COUNT = 4;

/** About how much longer a km takes without an express. */
const STOPPING_EXTRA_MINUTES_PER_KM = 0.7;

function listDistinctRoutes(routes: readonly (Route | null)[]): Route[] {
  return routes
    .filter((route) => route !== null)
    .filter((route, index, all) => all.findIndex((other) => isSameRoute(route, other)) === index);
}

/** Lists the routes that are likely to cost least, without and with the national pass. */
function* searchCheaperRoutes(
  { query, bestRoute, remainingCosts }: Corridor,
  scope?: SearchScope,
): Task<(Route | null)[]> {
  const expressKm = sumRideTenthsKm(listSurchargeRides(bestRoute)) / 10;
  const needsExpress = bestRoute.minutes + expressKm * STOPPING_EXTRA_MINUTES_PER_KM > MAX_TRAVEL_MINUTES;
  return [
    yield* searchRoute({ ...query, goal: 'cheapest', estimateFareRate }, needsExpress ? { scope } : {}),
    isWhollyAccepted(bestRoute, getNationalPassFilter())
      ? null
      : yield* searchRoute({ ...query, preferredRides: getNationalPassFilter() }, { remainingCosts }),
  ];
}

/** Lists the fastest route and, if that rides a Nozomi or Mizuho, the easiest route that may. */
function* searchFasterRoutes(
  query: RouteQuery,
  { allowedRides }: QueryFilters,
  scope?: SearchScope,
): Task<(Route | null)[]> {
  const fastestRoute = yield* searchRoute({ ...query, goal: 'fastest', allowedRides }, { scope });
  if (!fastestRoute || !ridesNozomiOrMizuho(fastestRoute)) return [fastestRoute];
  return [yield* searchRoute({ ...query, allowedRides }, { scope }), fastestRoute];
}

function* searchRideRoutes(query: RouteQuery, filters: QueryFilters): Task<Route[]> {
  // Any other route would leave a named train at its first stop.
  const corridor = filters.namedRides ? null : yield* searchCorridor(query);
  const bestRoute = filters.namedRides ? yield* searchRoute(query) : corridor?.bestRoute;
  if (!bestRoute) return [];
  // Riding one stop past the end and back is no way to avoid a walk.
  if (query.avoidsEndWalks && revisitsStation(bestRoute)) {
    return yield* searchRideRoutes({ ...query, avoidsEndWalks: false }, filters);
  }

  const scope = corridor
    ? createCorridorScope(corridor, [...listMainRuns(corridor), ...getNozomiAndMizuhoRuns()])
    : undefined;
  const otherRoutes = listDistinctRoutes(
    corridor ? [...(yield* searchCheaperRoutes(corridor, scope)), ...(yield* listAlternativeRoutes(corridor))] : [],
  ).filter((route) => !revisitsStation(route));
  const fasterRoutes = listDistinctRoutes(yield* searchFasterRoutes(query, filters, scope)).filter(
    (route) => !revisitsStation(route),
  );
  const recommendedRoute = selectRecommendedRoute({ query, filters, bestRoute, otherRoutes, corridor });
  const maxMinutes = Math.max(MAX_TRAVEL_MINUTES, bestRoute.minutes * MAX_TRAVEL_TIME_FACTOR);
  const sensibleRoutes = [...fasterRoutes, ...otherRoutes].filter(
    (route) => route.minutes <= maxMinutes && countChanges(route) <= countChanges(bestRoute) + MAX_EXTRA_CHANGE_COUNT,
  );
  return listDistinctRoutes([recommendedRoute, bestRoute, ...sensibleRoutes]);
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
  if (!mode || !recommendedRoute || filters.namedRides || isRouteByMode(recommendedRoute, mode)) return routes;
  return listDistinctRoutes([findRouteByMode(query, mode, recommendedRoute), ...routes]);
}
