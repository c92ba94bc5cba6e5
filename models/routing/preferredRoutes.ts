import type { Task } from '@/utils/task';

import { getMinMainRideSeconds, listViaRides } from './alternatives';
import { type Corridor, createCorridorScope, searchCorridor } from './corridor';
import { describeAcceptance } from './filters';
import { findRoute } from './findRoute';
import type { DirectedRun } from './graph';
import { connectEnds, listPathRides } from './paths';
import { isWhollyAccepted, revisitsStation } from './routes';
import type { RideFilter, Route, RouteEnds, RouteQuery } from './types';
import { listViaRouteRuns } from './viaRides';
import { convertMinutesToCost } from './weights';

export interface PreferredRouteQuery extends RouteEnds, Pick<RouteQuery, 'closedServices'> {
  maxMinutes: number;
}

/** Leaves room for the changes that a route adds, which cost more than their time. */
const EXTRA_MARGIN_MINUTES = 10;

const MAX_MAIN_RIDE_COUNT = 22;
const MAX_CONNECTING_RIDE_COUNT = 8;
const MIN_CONNECTING_RIDE_SECONDS = 600;

/** Lists the runs of the best routes by each main or connecting ride. It leaves out a city's countless variations. */
function* listCandidateRuns(corridor: Corridor): Task<DirectedRun[]> {
  const mainRideSeconds = getMinMainRideSeconds(corridor);
  const mainRides = yield* listViaRides(corridor, { minSeconds: mainRideSeconds, maxCount: MAX_MAIN_RIDE_COUNT });
  const connectingRides = yield* listViaRides(corridor, {
    minSeconds: MIN_CONNECTING_RIDE_SECONDS,
    maxSeconds: mainRideSeconds,
    maxCount: MAX_CONNECTING_RIDE_COUNT,
  });
  return [...new Set([...mainRides, ...connectingRides].flatMap(listViaRouteRuns))];
}

/**
 * Returns a function that finds, for any filter, the route that rides as little as is sensible outside it. Rides inside
 * the filter count as free, so it does not avoid their surcharges. The function returns null if the filter is of no use
 * between the query's ends, or if the route would take more than `maxMinutes`.
 */
export function* createPreferredRouteFinder(query: PreferredRouteQuery): Task<(filter: RideFilter) => Route | null> {
  const { maxMinutes } = query;
  const corridor = yield* searchCorridor({ ...query, goal: 'easiest' }, (bestPath) => {
    const bestMinutes = connectEnds(query, listPathRides(bestPath, 'backward'))?.minutes ?? maxMinutes;
    return bestPath.cost + convertMinutesToCost(Math.max(0, maxMinutes - bestMinutes) + EXTRA_MARGIN_MINUTES);
  });
  if (!corridor) return () => null;

  const directedRuns = yield* listCandidateRuns(corridor);
  const options = { remainingCosts: corridor.remainingCosts, scope: createCorridorScope(corridor, directedRuns) };
  const runs = [...new Set(directedRuns.map(({ run }) => run))];
  // Filters that agree on every run of the corridor share one search.
  const routesByAcceptance = new Map<string, Route | null>([[runs.map(() => 'none').join(), null]]);
  return (filter) => {
    const key = runs.map((run) => describeAcceptance(filter, run)).join();
    if (!routesByAcceptance.has(key)) {
      const route = isWhollyAccepted(corridor.bestRoute, filter)
        ? corridor.bestRoute
        : findRoute({ ...corridor.query, preferredRides: filter }, options);
      routesByAcceptance.set(key, route && route.minutes <= maxMinutes && !revisitsStation(route) ? route : null);
    }
    return routesByAcceptance.get(key) ?? null;
  };
}
