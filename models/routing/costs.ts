import { memoizeByIdentity, memoizeByIndex } from '@/utils/lazy';

import { acceptAll, acceptNone, applyAllowedRides, applyExtendedRides, applyPreferredRides } from './filters';
import { getGoalCosts, type GoalCosts, type HopCosts } from './goalCosts';
import { type DirectedRun, getGraph } from './graph';
import type { RideFilter, RouteQuery } from './types';

/** By stop index, as prefix sums: a ride costs `boardCosts[fromStopIndex] + alightCosts[toStopIndex]`. */
export interface RunCosts {
  boardCosts: readonly number[];
  alightCosts: readonly number[];
}

/** The costs of a query's goal under its filters. */
export interface CostTable extends Omit<GoalCosts, 'getHopCosts'> {
  /** Returns null if no ride on the run is allowed. */
  getRunCosts: (directedRun: DirectedRun) => RunCosts | null;
}

const sumHopCosts = memoizeByIdentity(({ rideCosts, firstStopCosts, secondStopCosts }: HopCosts) => {
  // The lower end of a ride is the one with the lower stop index. The unused values at the run's ends are 0.
  const lowerEndCosts = new Array<number>(rideCosts.length + 1).fill(0);
  const upperEndCosts = lowerEndCosts.slice();
  let elapsedCost = 0;
  for (let hop = 0; hop < rideCosts.length; hop++) {
    lowerEndCosts[hop] = firstStopCosts[hop]! - elapsedCost;
    elapsedCost += rideCosts[hop]!;
    upperEndCosts[hop + 1] = secondStopCosts[hop]! + elapsedCost;
  }
  return {
    forward: { boardCosts: lowerEndCosts, alightCosts: upperEndCosts },
    backward: { boardCosts: upperEndCosts, alightCosts: lowerEndCosts },
  };
});

function createCostTable(goal: GoalCosts, extended: RideFilter, preferred: RideFilter, allowed: RideFilter): CostTable {
  function buildRunCosts({ run, step }: DirectedRun): RunCosts | null {
    let costs: HopCosts | null = goal.getHopCosts(run);
    if (extended !== acceptNone) costs = applyExtendedRides(costs, run, extended);
    if (preferred !== acceptAll) costs = applyPreferredRides(costs, run, preferred);
    if (allowed !== acceptAll) costs = applyAllowedRides(costs, run, allowed);
    return costs && sumHopCosts(costs)[step > 0 ? 'forward' : 'backward'];
  }

  const getRunCosts = memoizeByIndex(getGraph().directedRuns, buildRunCosts);
  return { getAccessCost: goal.getAccessCost, transferCosts: goal.transferCosts, getRunCosts };
}

const getCostTable = memoizeByIdentity((goal: GoalCosts) =>
  memoizeByIdentity((extended: RideFilter) =>
    memoizeByIdentity((preferred: RideFilter) =>
      memoizeByIdentity((allowed: RideFilter) => createCostTable(goal, extended, preferred, allowed)),
    ),
  ),
);

export function getQueryCosts(query: Partial<RouteQuery>): CostTable {
  const { extendedRides = acceptNone, preferredRides = acceptAll, allowedRides = acceptAll } = query;
  return getCostTable(getGoalCosts(query))(extendedRides)(preferredRides)(allowedRides);
}
