import { ADDED_MINUTE_EFFORT_YEN } from '@/constants/tripOptions';
import { getStation, isAirport } from '@/models/content/network';
import type { ReachedStop } from '@/models/routing/reachedRuns';
import { listDistinctRoutes } from '@/models/routing/routes';
import type { Run } from '@/models/routing/runs';
import type { ScopeRide } from '@/models/routing/scope';
import { createTimedScope } from '@/models/routing/timedScope';
import {
  createTradeOffFinder,
  findCheapestRoute,
  findFirstRoute,
  type RunFares,
  type TradeOff,
} from '@/models/routing/tradeOffs';
import type { Route, RouteEnds, RouteQuery } from '@/models/routing/types';
import { convertMinutesToCost } from '@/models/routing/weights';
import { mapInSteps, type Task } from '@/utils/task';

import { getPrepaidFares, listDistinctPrepayments } from './prepayments';
import { createRouteQuery, getQueryFilters } from './queryFilters';
import { getMaxRideCount } from './routeLimits';
import { searchCorridorRoutes } from './routeSearches';
import { getSingleFares } from './runFares';
import { type ScopedCorridor, searchScopedCorridor } from './scopedCorridor';

export interface PlanRouteQuery extends RouteEnds, Pick<RouteQuery, 'closedServices'> {
  /** The time of the route that the leg has now. A plan counts no gain for being faster. */
  ownMinutes: number;
  /** Its wait for an infrequent service. A plan counts no gain for a shorter one either. */
  ownWaitMinutes?: number;
  maxMinutes: number;
  /** Also lists the best routes that keep to an airport express. */
  hasAirportExpress?: boolean;
}

/** The usual scope serves up to this, because its rides may be slower than the corridor's changes allow. */
const MAX_USUAL_EXTRA_MINUTES = 80;

/** Leaves room for the changes and express tickets that a route adds, which cost more than their time. */
const CORRIDOR_MARGIN_MINUTES = 20;
const WIDE_INTERCHANGE_COUNT = 28;

const YEN_PER_SECOND = ADDED_MINUTE_EFFORT_YEN / 60;

/** Fares are only estimated, so a route that comes this near to the best value may turn out to be better. */
const ESTIMATE_MARGIN_YEN = 500;
const MAX_RIVAL_COUNT = 2;

function getBalancedYen({ yen, seconds, effortSeconds }: TradeOff, { ownMinutes }: PlanRouteQuery): number {
  return yen + (effortSeconds + Math.max(0, ownMinutes * 60 - seconds)) * YEN_PER_SECOND;
}

/** Selects the routes of the best value, of up to `maxRivalCount` that come near it, and of the lowest fare. */
function selectRoutes(tradeOffs: readonly TradeOff[], query: PlanRouteQuery, maxRivalCount: number): (Route | null)[] {
  const getYen = (tradeOff: TradeOff) => getBalancedYen(tradeOff, query);
  const sorted = [...tradeOffs].sort((first, second) => getYen(first) - getYen(second));
  const rivals = sorted
    .slice(1, maxRivalCount + 1)
    .filter((rival) => getYen(rival) < getYen(sorted[0]!) + ESTIMATE_MARGIN_YEN);
  return [findFirstRoute(sorted), ...rivals.map(({ getRoute }) => getRoute()), findCheapestRoute(tradeOffs)];
}

/** Lists the best value and the cheapest route of `scope`, at single fares and with each prepayment. */
function* searchFareRoutes(
  query: PlanRouteQuery,
  { corridor, scope }: ScopedCorridor,
  isAllowed?: (ride: ScopeRide) => boolean,
): Task<(Route | null)[]> {
  yield;
  const timedScope = createTimedScope(scope, query.maxMinutes, {
    isAllowed,
    acceptedLossMinutes: query.ownWaitMinutes,
  });
  const findTradeOffs = createTradeOffFinder(query, timedScope);
  const maxRideCount = getMaxRideCount(corridor.bestRoute);
  const listTradeOffs = (getFares: (run: Run) => RunFares) =>
    findTradeOffs(getFares).filter(({ rideCount }) => rideCount <= maxRideCount);
  const prepayments = yield* listDistinctPrepayments(timedScope);
  const prepaidRoutes = yield* mapInSteps(prepayments, (prepayment) => {
    const tradeOffs = listTradeOffs((run) => getPrepaidFares(run).get(prepayment) ?? getSingleFares(run));
    return selectRoutes(tradeOffs, query, 0);
  });
  return selectRoutes(listTradeOffs(getSingleFares), query, MAX_RIVAL_COUNT).concat(...prepaidRoutes);
}

/** False for a ride to or from an airport by anything but an express. */
function keepsAirportExpress({ directedRun, boarding, alighting }: ScopeRide): boolean {
  const isAtAirport = ({ access }: ReachedStop) => access !== null && isAirport(getStation(access.platforms.stationId));
  return directedRun.run.pattern.service.hasSurcharge || !(isAtAirport(boarding) || isAtAirport(alighting));
}

/** Returns `usual`, or a wider corridor if the time limit allows routes that lie outside it. */
function* widenCorridor(usual: ScopedCorridor, maxMinutes: number): Task<ScopedCorridor> {
  const { query, bestRoute } = usual.corridor;
  const extraMinutes = maxMinutes - bestRoute.minutes;
  if (extraMinutes <= MAX_USUAL_EXTRA_MINUTES) return usual;
  const extraCost = convertMinutesToCost(extraMinutes + CORRIDOR_MARGIN_MINUTES);
  return (yield* searchScopedCorridor(query, { extraCost, interchangeCount: WIDE_INTERCHANGE_COUNT }))!;
}

/**
 * Lists the routes that a plan compares: those from which the offered ways are chosen and, by their estimated fares, the
 * best value and the cheapest at single fares and with each prepayment.
 */
export function* searchPlanRoutes(query: PlanRouteQuery): Task<Route[]> {
  const { maxMinutes, closedServices } = query;
  const usual = yield* searchScopedCorridor({ ...createRouteQuery(query), closedServices });
  if (!usual) return [];
  const usualRoutes = yield* searchCorridorRoutes(usual, getQueryFilters({}));
  const widened = yield* widenCorridor(usual, maxMinutes);
  const fareRoutes = yield* searchFareRoutes(query, widened);
  const airportRoutes = query.hasAirportExpress ? yield* searchFareRoutes(query, widened, keepsAirportExpress) : [];
  const routes = listDistinctRoutes([...usualRoutes, ...new Set([...fareRoutes, ...airportRoutes])]);
  return routes.filter(({ minutes }) => minutes <= maxMinutes);
}
