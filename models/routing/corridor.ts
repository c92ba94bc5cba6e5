import type { Task } from '@/utils/task';

import { getOrigin } from './ends';
import type { DirectedRun } from './graph';
import { findLowerBounds } from './lowerBounds';
import { connectEnds, listPathRides } from './paths';
import { searchPaths } from './search';
import { createSearchSetup, markUnavailableRuns } from './searchSetup';
import type { Path, SearchScope } from './searchTypes';
import type { Route, RouteQuery } from './types';
import type { SearchPair } from './viaRides';
import { convertMinutesToCost, INFINITE_COST } from './weights';

type CorridorQuery = Omit<RouteQuery, 'requiredRides' | 'excludedChangeStationIds'>;

/** The part of the network that the sensible routes of a query use. */
export interface Corridor extends SearchPair {
  query: CorridorQuery;
  /** The corridor's runs, each with the least that a route on it may cost. */
  runCosts: ReadonlyMap<DirectedRun, number>;
  bestRoute: Route;
  bestCost: number;
  /** The cost up to which a route is sensible. */
  maxCost: number;
  /** Lower bounds for any query between the same ends in which no ride or change costs less than in `query`. */
  remainingCosts: Int32Array;
}

/** A sensible route may cost a base amount plus a share of the best route's cost more than it, up to a maximum. */
const BASE_EXTRA_COST = convertMinutesToCost(22);
const EXTRA_COST_SHARE = 0.3;
const MAX_EXTRA_COST = convertMinutesToCost(50);

/** A city has countless slightly worse routes, so a scope allows less for a ride without a surcharge. */
const MAX_ORDINARY_RIDE_EXTRA_COST = convertMinutesToCost(20);

function getMaxSensibleCost({ cost }: Path): number {
  return cost + Math.min(BASE_EXTRA_COST + Math.round(cost * EXTRA_COST_SHARE), MAX_EXTRA_COST);
}

/**
 * Searches from the destination and then from the origin, both as A*. `getMaxCost` is given the best backward path.
 * Returns null if there is no route.
 */
export function* searchCorridor(query: CorridorQuery, getMaxCost = getMaxSensibleCost): Task<Corridor | null> {
  const originBounds = findLowerBounds(getOrigin(query), query);
  const backwardOptions = {
    remainingCosts: originBounds?.departureCosts,
    onwardCosts: originBounds?.arrivalCosts,
    getMaxCost,
  };
  const backward = yield* searchPaths(createSearchSetup(query, 'backward'), backwardOptions);
  const bestRoute = connectEnds(query, listPathRides(backward.bestPath, 'backward'));
  if (!backward.bestPath || !bestRoute) return null;

  // A label is exact unless every route through its node costs at least `maxCost`.
  const maxCost = getMaxCost(backward.bestPath);
  const remainingCosts = backward.departureCosts.slice();
  const originCosts = originBounds?.arrivalCosts;
  for (let index = remainingCosts.length - 1; index >= 0; index--) {
    const outsideCost = originCosts ? maxCost - originCosts[index]! : maxCost;
    if (outsideCost < remainingCosts[index]!) remainingCosts[index] = outsideCost;
  }

  const runCosts = new Map<DirectedRun, number>();
  const forward = yield* searchPaths(createSearchSetup(query, 'forward'), {
    remainingCosts,
    onwardCosts: backward.arrivalCosts,
    maxCost,
    getMaxCost: () => maxCost,
    onUsefulRide: (directedRun, cost) => {
      if (cost < (runCosts.get(directedRun) ?? maxCost)) runCosts.set(directedRun, cost);
    },
  });
  return { query, forward, backward, runCosts, bestRoute, bestCost: backward.bestPath.cost, maxCost, remainingCosts };
}

/** Lists the corridor's expresses, and its other runs that are on or near the best route. */
export function listMainRuns({ runCosts, bestCost }: Corridor): DirectedRun[] {
  return [...runCosts]
    .filter(([{ run }, cost]) => run.pattern.service.hasSurcharge || cost <= bestCost + MAX_ORDINARY_RIDE_EXTRA_COST)
    .map(([directedRun]) => directedRun);
}

/** Returns the scope of `runs` and the corridor's interchanges. */
export function createCorridorScope({ query, forward }: Corridor, runs: readonly DirectedRun[]): SearchScope {
  const unavailableRuns = markUnavailableRuns(query, 'forward');
  const excludedRuns = new Uint8Array(unavailableRuns.length).fill(1);
  const initialArrivalCosts = new Int32Array(forward.arrivalCosts.length);
  const initialDepartureCosts = new Int32Array(forward.departureCosts.length);
  for (const { index, firstCall } of runs) {
    if (unavailableRuns[index]) continue;
    excludedRuns[index] = 0;
    for (let call = firstCall; call; call = call.nextCall) {
      const nodeIndex = call.arrivalNode.index;
      if (forward.arrivalCosts[nodeIndex]! < INFINITE_COST) initialArrivalCosts[nodeIndex] = INFINITE_COST;
      initialDepartureCosts[call.departureNode.index] = INFINITE_COST;
    }
  }
  return { initialArrivalCosts, initialDepartureCosts, excludedRuns };
}
