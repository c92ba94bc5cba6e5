import { getStation, isAirport } from '@/models/content/network';
import { getStretchEndIds } from '@/models/passes/areas';
import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { type Corridor, searchCorridor } from '@/models/routing/corridor';
import { searchRoute } from '@/models/routing/findRoute';
import type { ReachedStop } from '@/models/routing/reachedRuns';
import { listDistinctRoutes, listSurchargeRides } from '@/models/routing/routes';
import { createScope, type ScopeRide } from '@/models/routing/scope';
import type { SearchTree } from '@/models/routing/searchTree';
import { createTimedScope, type TimedScope } from '@/models/routing/timedScope';
import { createTradeOffFinder, findCheapestRoute, findFirstRoute, type TradeOff } from '@/models/routing/tradeOffs';
import type { Route, RouteEnds, RouteQuery } from '@/models/routing/types';
import { convertMinutesToCost } from '@/models/routing/weights';
import { sumBy } from '@/utils/collections';
import { mapInSteps, type Task } from '@/utils/task';

import { getPrepaidFares, listDistinctPrepayments } from './prepayments';
import { createRouteQuery } from './queryFilters';
import { getSingleFares } from './runFares';

export interface PlanRouteQuery extends RouteEnds, Pick<RouteQuery, 'closedServices'> {
  /** The time of the route that the leg has now. A plan counts no gain for being faster. */
  ownMinutes: number;
  /** Its wait for an infrequent service. A plan counts no gain for a shorter one either. */
  ownWaitMinutes?: number;
  maxMinutes: number;
  /** Also lists the best routes that keep to an airport express. */
  hasAirportExpress?: boolean;
}

export interface PlanRoutes {
  /** The best values for the time that they take, at single fares and with each prepayment. */
  valueRoutes: Route[];
  /** The cheapest routes likewise, apart from those in `valueRoutes`. */
  cheapRoutes: Route[];
}

/** Leaves room for the changes and express tickets that a route adds, which cost more than their time. */
const CORRIDOR_MARGIN_MINUTES = 20;

/** What a Balanced plan counts for added time. */
const YEN_PER_SECOND = 50 / 60;

/** Fares are only estimated, so a route that comes this near to the best value may turn out to be better. */
const ESTIMATE_MARGIN_YEN = 500;
const MAX_RIVAL_COUNT = 2;

/** Up to this long, a ride outside the national pass is taken to be the way to a station that the pass does not reach. */
const MAX_CONNECTION_MINUTES = 45;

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

/** Lists the stops of the route's expresses at which the area of some pass ends, as at Himeji. */
function listAreaEndIds(route: Route): string[] {
  return listSurchargeRides(route).flatMap(({ stopIds }) => stopIds.filter((id) => getStretchEndIds().has(id)));
}

/** The national pass's best route can lie outside the corridor, as from Kobe to Tokushima without the bus. */
function* searchNationalPassRoute(
  { query, forward, backward }: Corridor,
  routes: readonly Route[],
): Task<Route | null> {
  const isCovered = getNationalPassFilter();
  const sumUncoveredMinutes = ({ rides }: Route) =>
    sumBy(rides, ({ service, sections, minutes }) => (isCovered(service, sections[0]!) ? 0 : minutes));
  const uncoveredMinutes = Math.min(...routes.map(sumUncoveredMinutes));
  const startsOnPass = ({ side }: SearchTree) =>
    side.entries.some(({ directedRun, platforms }) =>
      isCovered(directedRun.run.pattern.service, platforms.line.forwardSections[0]!),
    );
  const mayCoverMore =
    uncoveredMinutes > MAX_CONNECTION_MINUTES || (uncoveredMinutes > 0 && [forward, backward].every(startsOnPass));
  return mayCoverMore ? yield* searchRoute({ ...query, preferredRides: isCovered }) : null;
}

/** Lists the routes that a plan compares, by their estimated fares. */
export function* searchPlanRoutes(query: PlanRouteQuery): Task<PlanRoutes> {
  const { ownMinutes, maxMinutes, closedServices } = query;
  const extraCost = convertMinutesToCost(maxMinutes - ownMinutes + CORRIDOR_MARGIN_MINUTES);
  const getMaxCost = (bestCost: number) => Math.max(bestCost, convertMinutesToCost(ownMinutes)) + extraCost;
  const corridor = yield* searchCorridor({ ...createRouteQuery(query), closedServices }, getMaxCost);
  if (!corridor) return { valueRoutes: [], cheapRoutes: [] };
  yield;
  const scope = createScope(corridor, { changeStationIds: listAreaEndIds(corridor.bestRoute) });
  yield;
  const bestValues: (Route | null)[] = [];
  const cheapest: (Route | null)[] = [];
  for (const isAllowed of query.hasAirportExpress ? [undefined, keepsAirportExpress] : [undefined]) {
    const timedScope = createTimedScope(scope, maxMinutes, { isAllowed, acceptedLossMinutes: query.ownWaitMinutes });
    const tradeOffLists = yield* searchTradeOffs(query, timedScope);
    tradeOffLists.forEach((tradeOffs, index) => {
      bestValues.push(...listBestValueRoutes(tradeOffs, query, index === 0 ? ESTIMATE_MARGIN_YEN : 0));
      cheapest.push(findCheapestRoute(tradeOffs));
    });
  }

  const scopeRoutes = listDistinctRoutes([...new Set(bestValues), corridor.bestRoute]);
  const nationalPassRoute = yield* searchNationalPassRoute(corridor, scopeRoutes);
  const valueRoutes = listDistinctRoutes([...scopeRoutes, nationalPassRoute]).filter(
    ({ minutes }) => minutes <= maxMinutes,
  );
  return {
    valueRoutes,
    cheapRoutes: listDistinctRoutes([...valueRoutes, ...new Set(cheapest)]).slice(valueRoutes.length),
  };
}
