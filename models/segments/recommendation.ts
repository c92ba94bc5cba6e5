import { findRoute } from '@/models/routing/findRoute';
import { buildRides, sumRideTenthsKm } from '@/models/routing/rides';
import {
  countChanges,
  hasEndWalk,
  listSurchargeRides,
  listTurnBackStationIds,
  revisitsStation,
} from '@/models/routing/routes';
import { listStationStops } from '@/models/routing/runs';
import type { Ride, Route, RouteQuery } from '@/models/routing/types';
import { minBy, sumBy } from '@/utils/collections';

import type { QueryFilters } from './queryFilters';

/** The time that a recommendation gives up against the router's best route, for each preference. */
const MAX_EXTRA_MINUTES = { direct: 60, frequent: 40, surchargeFree: 30, withoutTurningBack: 20, everyFareSystem: 30 };
const MAX_DIRECT_TIME_FACTOR = 1.35;

/** A surcharge is not worth paying for less than this. Kyoto to Shin-Osaka is 39 km. */
const MIN_SURCHARGE_TENTHS_KM = 400;

const MAX_INFREQUENT_RUNS_PER_DAY = 5;

interface RouteOptions {
  query: RouteQuery;
  filters: QueryFilters;
  /** The route of lowest cost. */
  bestRoute: Route;
  otherRoutes: readonly Route[];
}

function sumSurchargeTenthsKm(route: Route): number {
  return sumRideTenthsKm(listSurchargeRides(route));
}

function hasShortSurchargeRide(route: Route): boolean {
  const tenthsKm = sumSurchargeTenthsKm(route);
  return tenthsKm > 0 && tenthsKm < MIN_SURCHARGE_TENTHS_KM;
}

/** Returns the best route that rides every one of a few named operators. */
function findRouteOnEveryFareSystem(
  query: RouteQuery,
  { trainFilters, fareSystemFilters }: QueryFilters,
): Route | null {
  if (fareSystemFilters.length < 2) return null;
  return findRoute({ ...query, requiredRides: [...trainFilters, ...fareSystemFilters] });
}

/** The ordinary fare between two stations is that of the shortest route, however slow. */
function findShortestRoute(query: RouteQuery): Route | null {
  const route = query.goal === 'cheapest' ? findRoute({ ...query, goal: 'shortest' }) : null;
  return route && !revisitsStation(route) ? route : null;
}

/** Riding an express past a station and returning to it takes a second ticket. */
function findRouteWithoutTurningBack({ query, bestRoute }: RouteOptions): Route | null {
  const excludedChangeStationIds = listTurnBackStationIds(bestRoute);
  const route = excludedChangeStationIds.length > 0 ? findRoute({ ...query, excludedChangeStationIds }) : null;
  return route && listTurnBackStationIds(route).length === 0 && countChanges(route) <= countChanges(bestRoute)
    ? route
    : null;
}

export function ridesUnusualLink({ rides }: Route): boolean {
  return rides.some((ride) => ride.sections[0]!.line.link?.isUsualWay === false);
}

function hasOnceDailyRide({ rides }: Route): boolean {
  return rides.some((ride) => ride.runsPerDay <= 1);
}

/** With luggage, a direct train is worth some time: the Narita Express to Shinjuku, not the Skyliner and a change. */
function listDirectRoutes(routes: readonly Route[], bestRoute: Route): Route[] {
  if (countChanges(bestRoute) === 0) return [];
  const maxMinutes = bestRoute.minutes * MAX_DIRECT_TIME_FACTOR;
  const allowsSurcharge = sumSurchargeTenthsKm(bestRoute) > 0;
  return routes
    .filter((route) => countChanges(route) === 0 && !hasEndWalk(route) && route.minutes <= maxMinutes)
    .filter((route) => !hasOnceDailyRide(route))
    .filter((route) => !ridesUnusualLink(route) && (allowsSurcharge || sumSurchargeTenthsKm(route) === 0));
}

/** Counts the daily expresses between the two stations of a ride, such as the Kinosaki and the Hashidate together. */
function countDailyExpresses({ fromStationId, toStationId }: Ride): number {
  return sumBy(listStationStops(fromStationId), ({ run }) => {
    const { id: serviceId, hasSurcharge } = run.pattern.service;
    return hasSurcharge ? (buildRides({ serviceId, fromStationId, toStationId })?.[0]?.runsPerDay ?? 0) : 0;
  });
}

function isInfrequentRide(ride: Ride): boolean {
  if (ride.runsPerDay > MAX_INFREQUENT_RUNS_PER_DAY) return false;
  return !ride.service.hasSurcharge || countDailyExpresses(ride) <= MAX_INFREQUENT_RUNS_PER_DAY;
}

export function hasInfrequentRide({ rides }: Route): boolean {
  return rides.some(isInfrequentRide);
}

/** A change to or from an infrequent train can mean hours of waiting: Tokyo to Takayama goes by Nagoya, not Toyama. */
function listFrequentRoutes(routes: readonly Route[], bestRoute: Route): Route[] {
  if (countChanges(bestRoute) === 0 || !hasInfrequentRide(bestRoute)) return [];
  return routes
    .filter((route) => !hasInfrequentRide(route) && countChanges(route) <= countChanges(bestRoute))
    .filter((route) => sumSurchargeTenthsKm(route) >= sumSurchargeTenthsKm(bestRoute));
}

/** A train that runs once a day seldom leaves when the traveller does: Shinjuku to Tobu-Nikko goes with a change. */
function listOnceDailyReplacements(routes: readonly Route[], bestRoute: Route): Route[] {
  if (!hasOnceDailyRide(bestRoute)) return [];
  return routes
    .filter((route) => !hasInfrequentRide(route) && !ridesUnusualLink(route))
    .filter((route) => !hasEndWalk(route) || hasEndWalk(bestRoute));
}

/** Applies the preferences that concern a route as a whole, which the router's additive costs cannot express. */
export function selectRecommendedRoute(options: RouteOptions): Route {
  const { query, filters, bestRoute, otherRoutes } = options;
  function selectFastest(routes: readonly (Route | null)[], maxExtraMinutes: number): Route | undefined {
    const fastestRoute = minBy(
      routes.filter((route) => route !== null),
      (route) => route.minutes,
    );
    return fastestRoute && fastestRoute.minutes <= bestRoute.minutes + maxExtraMinutes ? fastestRoute : undefined;
  }

  const eligibleRoutes = otherRoutes.filter((route) => !hasShortSurchargeRide(route));
  return (
    selectFastest([findRouteOnEveryFareSystem(query, filters)], MAX_EXTRA_MINUTES.everyFareSystem) ??
    findShortestRoute(query) ??
    selectFastest(hasShortSurchargeRide(bestRoute) ? eligibleRoutes : [], MAX_EXTRA_MINUTES.surchargeFree) ??
    selectFastest(listDirectRoutes(eligibleRoutes, bestRoute), MAX_EXTRA_MINUTES.direct) ??
    selectFastest(listFrequentRoutes(eligibleRoutes, bestRoute), MAX_EXTRA_MINUTES.frequent) ??
    selectFastest(listOnceDailyReplacements(eligibleRoutes, bestRoute), MAX_EXTRA_MINUTES.frequent) ??
    selectFastest([findRouteWithoutTurningBack(options)], MAX_EXTRA_MINUTES.withoutTurningBack) ??
    bestRoute
  );
}
