import { getStation, isAirport } from '@/models/content/network';
import type { ReachedStop } from '@/models/routing/reachedRuns';
import { listDistinctRoutes } from '@/models/routing/routes';
import type { ScopeRide } from '@/models/routing/scope';
import { createTimedScope, type TimedScope } from '@/models/routing/timedScope';
import { createTradeOffFinder, findCheapestRoute, findFirstRoute, type TradeOff } from '@/models/routing/tradeOffs';
import type { Route, RouteEnds, RouteQuery } from '@/models/routing/types';
import { convertMinutesToCost } from '@/models/routing/weights';
import { mapInSteps, type Task } from '@/utils/task';

import { getPrepaidFares, listDistinctPrepayments } from './prepayments';
import { createRouteQuery } from './queryFilters';
import { searchUsualRoutes } from './routeSearches';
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

/** What a Balanced plan counts for added time. */
const YEN_PER_SECOND = 50 / 60;

/** Fares are only estimated, so a route that comes this near to the best value may turn out to be better. */
const ESTIMATE_MARGIN_YEN = 500;
const MAX_RIVAL_COUNT = 2;

function getBalancedYen({ yen, seconds, effortSeconds }: TradeOff, { ownMinutes }: PlanRouteQuery): number {
  return yen + (effortSeconds + Math.max(0, ownMinutes * 60 - seconds)) * YEN_PER_SECOND;
}

/** Lists the route of the best value, and any that come within `marginYen` of it. */
function listBestValueRoutes(tradeOffs: readonly TradeOff[], query: PlanRouteQuery, marginYen: number) {
  const getYen = (tradeOff: TradeOff) => getBalancedYen(tradeOff, query);
  const sorted = [...tradeOffs].sort((first, second) => getYen(first) - getYen(second));
  const rivals = sorted.slice(1, MAX_RIVAL_COUNT + 1).filter((rival) => getYen(rival) < getYen(sorted[0]!) + marginYen);
  return [findFirstRoute(sorted), ...rivals.map(({ getRoute }) => getRoute())];
}

/** Lists the trade-offs of `scope` at single fares, and then those with each prepayment. */
function* searchTradeOffs(query: PlanRouteQuery, scope: TimedScope): Task<TradeOff[][]> {
  const listTradeOffs = createTradeOffFinder(query, scope);
  const prepayments = yield* listDistinctPrepayments(scope);
  const prepaidTradeOffs = yield* mapInSteps(prepayments, (prepayment) =>
    listTradeOffs((run) => getPrepaidFares(run).get(prepayment) ?? getSingleFares(run)),
  );
  return [listTradeOffs(getSingleFares), ...prepaidTradeOffs];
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
  return (yield* searchScopedCorridor(query, undefined, convertMinutesToCost(extraMinutes + CORRIDOR_MARGIN_MINUTES)))!;
}

/**
 * Lists the routes that a plan compares: those from which the offered ways are chosen and, by their estimated fares, the
 * best value and the cheapest at single fares and with each prepayment.
 */
export function* searchPlanRoutes(query: PlanRouteQuery): Task<Route[]> {
  const { maxMinutes, closedServices } = query;
  const usual = yield* searchScopedCorridor({ ...createRouteQuery(query), closedServices });
  if (!usual) return [];
  const routes = new Set<Route | null>(yield* searchUsualRoutes(usual));
  const { scope } = yield* widenCorridor(usual, maxMinutes);
  for (const isAllowed of query.hasAirportExpress ? [undefined, keepsAirportExpress] : [undefined]) {
    yield;
    const timedScope = createTimedScope(scope, maxMinutes, { isAllowed, acceptedLossMinutes: query.ownWaitMinutes });
    (yield* searchTradeOffs(query, timedScope)).forEach((tradeOffs, index) => {
      listBestValueRoutes(tradeOffs, query, index === 0 ? ESTIMATE_MARGIN_YEN : 0).forEach((route) =>
        routes.add(route),
      );
      routes.add(findCheapestRoute(tradeOffs));
    });
  }
  return listDistinctRoutes([...routes]).filter(({ minutes }) => minutes <= maxMinutes);
}
