import type { Preference } from '@/constants/tripOptions';
import { listChoiceStationIds } from '@/models/content/search/places';
import type { DatedRoute } from '@/models/passes/datedRoute';
import type { AdviceTerms } from '@/models/plan/adviceTypes';
import { getRerouteEffortYen } from '@/models/plan/costs';
import { classifyReroute } from '@/models/plan/routeChanges';
import type { Route } from '@/models/routing/types';
import { searchCandidateRoutes } from '@/models/segments/candidates';
import { findRouteClosure, listClosedServices } from '@/models/segments/closures';
import type { PlanRouteQuery } from '@/models/segments/planRoutes';
import { formatSegmentId } from '@/models/segments/segmentId';
import { isAirportExpress } from '@/models/segments/segmentMode';
import { findDatedRoute } from '@/models/trips/legRoutes';
import { sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import type { Task } from '@/utils/task';

import { hasSearchedRoutes, searchRoutes } from './routeSearch';
import type { CandidateRoute, PlanLeg } from './trip';

/** The limit on the work for one trip. */
export const MAX_REROUTED_LEG_COUNT = 40;

const MAX_ADDED_MINUTES = 45;
const MAX_ADDED_TIME_SHARE = 1 / 3;

/** Enough to reach the shinkansen by a rapid train, as from Kyoto to Shin-Osaka. */
const MAX_ADDED_MINUTES_WITHOUT_GREEN_SEAT = 30;

/** A leg to or from a place may use any of its stations, except one that also serves the other end. */
function createQuery({ leg, baseRoute }: PlanLeg, preference: Preference): PlanRouteQuery {
  const { fromStationId, toStationId, rides, minutes } = baseRoute!.datedRoute.route;
  const fromIds = listChoiceStationIds({ stationId: fromStationId, placeId: leg.fromPlaceId });
  const toIds = listChoiceStationIds({ stationId: toStationId, placeId: leg.toPlaceId });
  return {
    fromStationId,
    toStationId,
    otherFromStationIds: fromIds.filter((id) => id !== fromStationId && !toIds.includes(id)),
    otherToStationIds: toIds.filter((id) => id !== toStationId && !fromIds.includes(id)),
    ownMinutes: minutes,
    maxMinutes: minutes + Math.max(MAX_ADDED_MINUTES, minutes * MAX_ADDED_TIME_SHARE),
    valuesTime: preference !== 'lowest_price',
    hasAirportExpress: rides.some(isAirportExpress),
  };
}

/** A ropeway or a sightseeing boat is ridden for its own sake. */
function keepsScenicRides(route: Route, base: Route): boolean {
  return base.rides
    .filter(({ service }) => service.mode === 'ropeway' || service.mode === 'boat')
    .every(({ service, fromStationId, toStationId }) =>
      route.rides.some(
        (ride) => ride.service === service && ride.fromStationId === fromStationId && ride.toStationId === toStationId,
      ),
    );
}

function keepsSeatClass(candidate: DatedRoute, base: DatedRoute): boolean {
  if (!base.seats.includes('green')) return true;
  const getOrdinaryMinutes = ({ route, seats }: DatedRoute) =>
    sumBy(
      route.rides.filter((_ride, index) => seats[index] !== 'green'),
      (ride) => ride.minutes,
    );
  return (
    candidate.seats.includes('green') &&
    getOrdinaryMinutes(candidate) <= getOrdinaryMinutes(base) + MAX_ADDED_MINUTES_WITHOUT_GREEN_SEAT
  );
}

export function hasCachedRoutes(leg: PlanLeg, preference: Preference): boolean {
  return hasSearchedRoutes(createQuery(leg, preference));
}

export const needsRouteSearch = (leg: PlanLeg) =>
  !hasCachedRoutes(leg, 'balanced') && !hasCachedRoutes(leg, 'lowest_price');

/** A route that does not run on `date` may hide the best one that does, so that takes a second search. */
function* searchOpenRoutes(query: PlanRouteQuery, date: IsoDate): Task<ReadonlyMap<string, Route>> {
  const routes = yield* searchRoutes(query);
  const hasClosure = [...routes.values()].some((route) => findRouteClosure(route, date));
  return hasClosure ? yield* searchRoutes({ ...query, closedServices: listClosedServices(date) }) : routes;
}

/** The slow ways that the app offers save too little for Balanced, and would double the time of its search. */
function* searchLegRoutes(planLeg: PlanLeg, preference: Preference): Task<ReadonlyMap<string, Route>> {
  const query = createQuery(planLeg, preference);
  const { date } = planLeg.baseRoute!.datedRoute;
  const routes = yield* searchOpenRoutes(query, date);
  if (query.valuesTime) return routes;
  const offeredRoutes = (yield* searchCandidateRoutes(query)).filter(
    (route) => route.rides.length > 0 && route.minutes <= query.maxMinutes && !findRouteClosure(route, date),
  );
  return new Map([...offeredRoutes.map((route) => [formatSegmentId(route), route] as const), ...routes]);
}

/** Lists the routes that a plan may put in place of the base route of `planLeg`. */
export function* listReroutes(planLeg: PlanLeg, terms: AdviceTerms): Task<CandidateRoute[]> {
  const { segmentId: baseSegmentId, datedRoute: base } = planLeg.baseRoute!;
  const reroutes: CandidateRoute[] = [];
  for (const [segmentId, route] of yield* searchLegRoutes(planLeg, terms.preference)) {
    if (segmentId === baseSegmentId || !keepsScenicRides(route, base.route)) continue;
    const datedRoute = findDatedRoute(segmentId, base, route);
    if (!datedRoute || !keepsSeatClass(datedRoute, base)) continue;
    const effortYen = getRerouteEffortYen(base.route, route, terms);
    reroutes.push({ segmentId, datedRoute, routeChange: classifyReroute(base.route, route), effortYen });
    yield;
  }
  return reroutes;
}
