import { getNationalPassFilter } from '@/models/passes/nationalPass';
import type { Corridor } from '@/models/routing/corridor';
import { searchRoute } from '@/models/routing/findRoute';
import { getOppositeRun } from '@/models/routing/graph';
import { isExpressBus, ridesExpressBus } from '@/models/routing/modes';
import { isNozomiOrMizuho } from '@/models/routing/nozomi';
import { connectEnds, listPathRides } from '@/models/routing/paths';
import { getPatterns } from '@/models/routing/patterns';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { countChanges, isWhollyAccepted, listSurchargeRides } from '@/models/routing/routes';
import type { Scope, ScopeRide } from '@/models/routing/scope';
import { createTimedScope } from '@/models/routing/timedScope';
import { createTradeOffFinder, findCheapestRoute, findFirstRoute } from '@/models/routing/tradeOffs';
import type { Route, RouteQuery } from '@/models/routing/types';
import { createLazyGetter } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { estimateFareRate } from './fareRates';
import { getMaxRideCount, getMaxMinutes, MAX_TRAVEL_MINUTES } from './routeLimits';
import { getSingleFares } from './runFares';

/** About how much longer a km takes without an express. */
const STOPPING_EXTRA_MINUTES_PER_KM = 0.7;

const getExpressBuses = createLazyGetter(() =>
  Array.from(getPatterns().values(), ({ service }) => service).filter(isExpressBus),
);

/** Searches the whole network, where a slow way is likely to be the cheapest. */
function* searchSlowRoutes({ query, bestRoute }: Corridor): Task<(Route | null)[]> {
  const expressKm = sumRideTenthsKm(listSurchargeRides(bestRoute)) / 10;
  if (bestRoute.minutes + expressKm * STOPPING_EXTRA_MINUTES_PER_KM > MAX_TRAVEL_MINUTES) return [];
  const cheapestQuery: RouteQuery = { ...query, goal: 'cheapest', estimateFareRate };
  const route = yield* searchRoute(cheapestQuery);
  if (!route || !ridesExpressBus(route)) return [route];
  // The bus's fare is known, but those of the trains that it beat are only estimated.
  const closedServices = getExpressBuses().concat(query.closedServices ?? []);
  return [route, yield* searchRoute({ ...cheapestQuery, closedServices })];
}

const isUsualRide = ({ directedRun }: ScopeRide) => !isNozomiOrMizuho(directedRun.run.pattern.service);

/**
 * Lists, by their estimated fares, the cheapest route of `scope`, its best value, and for each of `alternatives` the
 * cheapest route that is no slower. None rides a Nozomi or Mizuho.
 */
export function listValueRoutes(
  { query, bestRoute }: Corridor,
  scope: Scope,
  alternatives: readonly Route[],
): (Route | null)[] {
  const timedScope = createTimedScope(scope, getMaxMinutes(bestRoute), { isAllowed: isUsualRide });
  const tradeOffs = createTradeOffFinder(query, timedScope)(getSingleFares);
  const findRival = (route: Route) =>
    findCheapestRoute(
      tradeOffs.filter(
        ({ seconds, rideCount }) => seconds <= route.minutes * 60 && rideCount <= countChanges(route) + 1,
      ),
    );
  const maxRideCount = getMaxRideCount(bestRoute);
  return [
    findCheapestRoute(tradeOffs.filter(({ rideCount }) => rideCount <= maxRideCount)),
    findFirstRoute(tradeOffs),
    ...alternatives.map(findRival),
  ];
}

/** A bus or boat that goes all the way can be the cheapest by too little to repay its time in a search. */
function listDirectLinkRoutes({ query, forward, backward }: Corridor): (Route | null)[] {
  const exitRuns = backward.side.entries.map((exit) => exit.directedRun);
  return forward.side.entries
    .filter(({ directedRun }) => directedRun.run.pattern.link && exitRuns.includes(getOppositeRun(directedRun)))
    .map(({ directedRun, stopIndex }) => ({
      directedRun,
      fromStopIndex: stopIndex,
      toStopIndex: stopIndex + directedRun.step,
    }))
    .map((ride) => connectEnds(query, listPathRides([ride])));
}

/** Lists the routes that are likely to cost least, without and with the national pass. */
export function* searchCheaperRoutes(corridor: Corridor): Task<(Route | null)[]> {
  const { query, bestRoute } = corridor;
  const preferredRides = getNationalPassFilter();
  return [
    ...(yield* searchSlowRoutes(corridor)),
    isWhollyAccepted(bestRoute, preferredRides) ? null : yield* searchRoute({ ...query, preferredRides }),
    ...listDirectLinkRoutes(corridor),
  ];
}
