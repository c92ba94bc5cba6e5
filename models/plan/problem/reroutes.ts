import QuickLRU from 'quick-lru';

import { findPlace } from '@/models/content/search/places';
import { getPassFilter } from '@/models/passes/coverage';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { listPassesAt } from '@/models/passes/spans';
import type { Pass } from '@/models/passes/types';
import { getRerouteEffortYen } from '@/models/plan/costs';
import { classifyReroute } from '@/models/plan/routeChanges';
import { getDestination, getOrigin } from '@/models/routing/ends';
import { findRoute } from '@/models/routing/findRoute';
import { countChanges } from '@/models/routing/routes';
import type { Route, RouteEnds } from '@/models/routing/types';
import { listWalkableStationIds } from '@/models/routing/walks';
import { listCandidateRoutes } from '@/models/segments/candidates';
import { findRouteClosure } from '@/models/segments/closures';
import { formatSegmentId } from '@/models/segments/segmentId';
import { findDatedRoute } from '@/models/trips/legRoutes';
import type { Party } from '@/models/trips/records';
import { sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import type { CandidateRoute, PlanLeg } from './trip';

const MAX_ADDED_MINUTES = 45;
const MAX_ADDED_TIME_SHARE = 1 / 3;

/** Enough to reach the shinkansen by a rapid train, as from Kyoto to Shin-Osaka. */
const MAX_ADDED_MINUTES_WITHOUT_GREEN_SEAT = 30;

const passRouteCache = new QuickLRU<string, Map<Pass, Route | null>>({ maxSize: 200 });

/** A leg to or from a place may use any of its stations, except one that also serves the other end. */
function getRouteEnds({ leg, baseRoute }: PlanLeg): RouteEnds {
  const { fromStationId, toStationId } = baseRoute!.datedRoute.route;
  const listPlaceStationIds = (placeId: string | undefined, stationId: string): readonly string[] => {
    const stationIds = findPlace(placeId)?.stationIds;
    return stationIds?.includes(stationId) ? stationIds : [stationId];
  };
  const fromIds = listPlaceStationIds(leg.fromPlaceId, fromStationId);
  const toIds = listPlaceStationIds(leg.toPlaceId, toStationId);
  return {
    fromStationId,
    toStationId,
    otherFromStationIds: fromIds.filter((id) => id !== fromStationId && !toIds.includes(id)),
    otherToStationIds: toIds.filter((id) => id !== toStationId && !fromIds.includes(id)),
  };
}

function getMaxMinutes({ minutes }: Route): number {
  return minutes + Math.max(MAX_ADDED_MINUTES, minutes * MAX_ADDED_TIME_SHARE);
}

/** A ropeway or a sightseeing boat is ridden for its own sake. */
function keepsScenicRides(route: Route, base: Route): boolean {
  return base.rides
    .filter(({ service }) => service.mode === 'ropeway' || service.mode === 'boat')
    .every(({ service }) => route.rides.some((ride) => ride.service === service));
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

/** Lists those of `routes` that are not in `knownRoutes` and that the plan may put in place of the leg's own. */
function* listAcceptableRoutes(
  { leg, baseRoute }: PlanLeg,
  routes: Iterable<Route | null>,
  knownRoutes: readonly CandidateRoute[],
  party: Party,
): Task<CandidateRoute[]> {
  const base = baseRoute!.datedRoute;
  const segmentIds = new Set(knownRoutes.map(({ segmentId }) => segmentId));
  const candidates: CandidateRoute[] = [];
  for (const route of routes) {
    if (!route || route.rides.length === 0 || route.minutes > getMaxMinutes(base.route)) continue;
    const segmentId = formatSegmentId(route);
    if (segmentIds.has(segmentId) || !keepsScenicRides(route, base.route) || findRouteClosure(route, leg.date))
      continue;
    segmentIds.add(segmentId);
    const datedRoute = findDatedRoute(segmentId, base, route);
    if (!datedRoute || !keepsSeatClass(datedRoute, base)) continue;
    const addedMinutes = route.minutes - base.route.minutes;
    const addedChangeCount = countChanges(route) - countChanges(base.route);
    candidates.push({
      segmentId,
      datedRoute,
      routeChange: classifyReroute(base.route, route),
      effortYen: getRerouteEffortYen({ addedMinutes, addedChangeCount }, party),
    });
    yield;
  }
  return candidates;
}

/** Lists the leg's base route, and the acceptable ones among the ways that the app offers between its ends. */
export function* listUsualRoutes(leg: PlanLeg, party: Party): Task<CandidateRoute[]> {
  const baseRoutes = [leg.baseRoute!];
  const routes = listCandidateRoutes(getRouteEnds(leg));
  yield;
  return [...baseRoutes, ...(yield* listAcceptableRoutes(leg, routes, baseRoutes, party))];
}

function listPassesAtEnds(ends: RouteEnds): [origin: Pass[], destination: Pass[]] {
  const listPasses = (stationIds: readonly string[]) =>
    stationIds.flatMap(listWalkableStationIds).flatMap(listPassesAt);
  return [listPasses(getOrigin(ends)), listPasses(getDestination(ends))];
}

/** Lists the passes whose area includes an end of the leg or some track of `routes`. */
export function listReachingPasses(leg: PlanLeg, routes: readonly CandidateRoute[]): Set<Pass> {
  const passes = new Set(leg.canReroute ? listPassesAtEnds(getRouteEnds(leg)).flat() : []);
  for (const { datedRoute } of routes) {
    for (const { validities } of datedRoute.spans) validities.forEach((_validity, pass) => passes.add(pass));
  }
  return passes;
}

function isWhollyOnPass({ rides }: Route, pass: Pass): boolean {
  const isCovered = getPassFilter(pass);
  return rides.every(({ service, sections }) => sections.every((section) => isCovered(service, section)));
}

/** Lists the acceptable routes that make the most of each of `passes`. A city ticket needs both ends in its area. */
export function* listPassRoutes(
  leg: PlanLeg,
  knownRoutes: readonly CandidateRoute[],
  passes: readonly Pass[],
  party: Party,
): Task<CandidateRoute[]> {
  const baseRoute = leg.baseRoute!.datedRoute.route;
  const ends = getRouteEnds(leg);
  const key = `${leg.baseRoute!.segmentId} ${ends.otherFromStationIds} ${ends.otherToStationIds}`;
  const routesByPass = passRouteCache.get(key) ?? new Map<Pass, Route | null>();
  passRouteCache.set(key, routesByPass);

  for (const pass of passes) {
    if (routesByPass.has(pass)) continue;
    const isSought =
      !isWhollyOnPass(baseRoute, pass) &&
      (pass.scope !== 'city' || listPassesAtEnds(ends).every((endPasses) => endPasses.includes(pass)));
    routesByPass.set(
      pass,
      isSought ? findRoute({ ...ends, goal: 'fastest', preferredRides: getPassFilter(pass) }) : null,
    );
    yield;
  }
  const routes = new Set(passes.map((pass) => routesByPass.get(pass) ?? null));
  return yield* listAcceptableRoutes(leg, routes, knownRoutes, party);
}
