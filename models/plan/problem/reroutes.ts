import { listChoiceStationIds } from '@/models/content/search/places';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { getRerouteEffortYen } from '@/models/plan/costs';
import { classifyReroute } from '@/models/plan/routeChanges';
import { listDistinctRoutes } from '@/models/routing/routes';
import { estimateDepartureWaitMinutes } from '@/models/routing/runningTimes';
import type { Route } from '@/models/routing/types';
import { findRouteClosure, listClosedServices } from '@/models/segments/closures';
import type { PlanRouteQuery } from '@/models/segments/planRoutes';
import { isAirportExpress } from '@/models/segments/segmentMode';
import { findDatedRoute, getRouteId } from '@/models/trips/legRoutes';
import type { Party } from '@/models/trips/records';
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
function createQuery({ leg, baseRoute }: PlanLeg): PlanRouteQuery {
  const { route } = baseRoute!.datedRoute;
  const { fromStationId, toStationId, rides, minutes } = route;
  const fromIds = listChoiceStationIds({ stationId: fromStationId, placeId: leg.fromPlaceId });
  const toIds = listChoiceStationIds({ stationId: toStationId, placeId: leg.toPlaceId });
  return {
    fromStationId,
    toStationId,
    otherFromStationIds: fromIds.filter((id) => id !== fromStationId && !toIds.includes(id)),
    otherToStationIds: toIds.filter((id) => id !== toStationId && !fromIds.includes(id)),
    ownMinutes: minutes,
    ownWaitMinutes: estimateDepartureWaitMinutes(route),
    maxMinutes: minutes + Math.max(MAX_ADDED_MINUTES, minutes * MAX_ADDED_TIME_SHARE),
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

export function hasCachedRoutes(leg: PlanLeg): boolean {
  return hasSearchedRoutes(createQuery(leg));
}

/** A route that does not run on `date` may hide the best one that does, so that takes a second search. */
function* searchOpenRoutes(query: PlanRouteQuery, date: IsoDate): Task<Route[]> {
  const routes = yield* searchRoutes(query);
  const openRoutes = routes.filter((route) => !findRouteClosure(route, date));
  if (openRoutes.length === routes.length) return routes;
  const replacements = yield* searchRoutes({ ...query, closedServices: listClosedServices(date) });
  return listDistinctRoutes([...openRoutes, ...replacements]);
}

/** Lists the routes that a plan may put in place of the base route of `planLeg`. */
export function* listReroutes(planLeg: PlanLeg, party: Party): Task<CandidateRoute[]> {
  const { segmentId: baseSegmentId, datedRoute: base } = planLeg.baseRoute!;
  const reroutes: CandidateRoute[] = [];
  for (const route of yield* searchOpenRoutes(createQuery(planLeg), base.date)) {
    const segmentId = getRouteId(route);
    if (segmentId === baseSegmentId || !keepsScenicRides(route, base.route)) continue;
    const datedRoute = findDatedRoute(segmentId, base, route);
    if (!datedRoute || !keepsSeatClass(datedRoute, base)) continue;
    const effortYen = getRerouteEffortYen(base.route, route, party);
    reroutes.push({ segmentId, datedRoute, routeChange: classifyReroute(base.route, route), effortYen });
    yield;
  }
  return reroutes;
}
