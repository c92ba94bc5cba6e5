import { getNationalPassFilter } from '@/models/passes/nationalPass';
import type { Corridor } from '@/models/routing/corridor';
import { searchRoute } from '@/models/routing/findRoute';
import { isExpressBus } from '@/models/routing/modes';
import { connectEnds, listPathRides } from '@/models/routing/paths';
import { getPatterns } from '@/models/routing/patterns';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { isWhollyAccepted, listSurchargeRides } from '@/models/routing/routes';
import type { Scope } from '@/models/routing/scope';
import { createTimedScope } from '@/models/routing/timedScope';
import { createTradeOffFinder } from '@/models/routing/tradeOffs';
import type { Route, RouteQuery } from '@/models/routing/types';
import { createLazyGetter } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { estimateFareRate } from './fareRates';
import { getMaxMinutes, isSensibleRoute, MAX_TRAVEL_MINUTES } from './routeLimits';
import { getSingleFares } from './runFares';

/** About how much longer a km takes without an express. */
const STOPPING_EXTRA_MINUTES_PER_KM = 0.7;

const getExpressBuses = createLazyGetter(() => Array.from(getPatterns().values(), ({ service }) => service).filter(isExpressBus));

/** Searches the whole network, where a slow way is likely to be the cheapest. */
function* searchSlowRoutes({ query, bestRoute }: Corridor): Task<(Route | null)[]> {
  const expressKm = sumRideTenthsKm(listSurchargeRides(bestRoute)) / 10;
  if (bestRoute.minutes + expressKm * STOPPING_EXTRA_MINUTES_PER_KM > MAX_TRAVEL_MINUTES) return [];
  const cheapestQuery: RouteQuery = { ...query, goal: 'cheapest', estimateFareRate };
  const route = yield* searchRoute(cheapestQuery);
  if (!route?.rides.some(({ service }) => isExpressBus(service))) return [route];
  // The bus's fare is known, but those of the trains that it beat are only estimated.
  const closedServices = getExpressBuses().concat(query.closedServices ?? []);
  return [route, yield* searchRoute({ ...cheapestQuery, closedServices })];
}

/** Lists the best value of `scope` and its cheapest route, by their estimated fares. */
function listValueRoutes({ query, bestRoute }: Corridor, scope: Scope): (Route | null)[] {
  const tradeOffs = createTradeOffFinder(query, createTimedScope(scope, getMaxMinutes(bestRoute)))(getSingleFares);
  const cheapest = [...tradeOffs].reverse().find(({ getRoute }) => {
    const route = getRoute();
    return route && isSensibleRoute(route, bestRoute);
  });
  return [cheapest, tradeOffs[0]].map((tradeOff) => tradeOff?.getRoute() ?? null);
}

/** A bus or boat that goes all the way can be the cheapest by too little to repay its time in a search. */
function listDirectLinkRoutes({ query }: Corridor, scope: Scope): (Route | null)[] {
  return scope
    .at(-1)!
    .edges.flatMap(({ ride }) => (ride?.boarding.access && ride.directedRun.run.pattern.link ? ride : []))
    .map((ride) => connectEnds(query, listPathRides([ride])));
}

/** Lists the routes that are likely to cost least, without and with the national pass. */
export function* searchCheaperRoutes(corridor: Corridor, scope: Scope): Task<(Route | null)[]> {
  const { query, bestRoute } = corridor;
  const preferredRides = getNationalPassFilter();
  return [
    ...(yield* searchSlowRoutes(corridor)),
    ...listValueRoutes(corridor, scope),
    isWhollyAccepted(bestRoute, preferredRides) ? null : yield* searchRoute({ ...query, preferredRides }),
    ...listDirectLinkRoutes(corridor, scope),
  ];
}
