import { memoizeByIdentity, memoizeByIndex } from '@/utils/lazy';

import { acceptAll, acceptNone, applyAllowedRides, applyExtendedRides, applyPreferredRides } from './filters';
import { getGoalCosts, type GoalCosts, type HopCosts } from './goalCosts';
import { type DirectedRun, getGraph, getOppositeRun } from './graph';
import { getRunIndex, type Run } from './runs';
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

/** Returns the costs of riding in the order of the stops. The unused values at the run's ends are 0. */
function sumHopCosts({ rideCosts, firstStopCosts, secondStopCosts }: HopCosts): RunCosts {
  const boardCosts = new Array<number>(rideCosts.length + 1).fill(0);
  const alightCosts = boardCosts.slice();
  let elapsedCost = 0;
  for (let hop = 0; hop < rideCosts.length; hop++) {
    boardCosts[hop] = firstStopCosts[hop]! - elapsedCost;
    elapsedCost += rideCosts[hop]!;
    alightCosts[hop + 1] = secondStopCosts[hop]! + elapsedCost;
  }
  return { boardCosts, alightCosts };
}

const getUnfilteredCosts = memoizeByIdentity((goal: GoalCosts) =>
  memoizeByIndex(getRunIndex().runs, (run) => sumHopCosts(goal.getHopCosts(run))),
);

function createCostTable(goal: GoalCosts, extended: RideFilter, preferred: RideFilter, allowed: RideFilter): CostTable {
  function buildForwardCosts(run: Run): RunCosts | null {
    let costs = getUnfilteredCosts(goal)(run);
    if (extended !== acceptNone) costs = applyExtendedRides(costs, run, extended);
    if (preferred !== acceptAll) costs = applyPreferredRides(costs, run, preferred);
    return allowed === acceptAll ? costs : applyAllowedRides(costs, run, allowed);
  }

  const getRunCosts = memoizeByIndex(getGraph().directedRuns, (directedRun): RunCosts | null => {
    if (directedRun.step > 0) return buildForwardCosts(directedRun.run);
    const costs = getRunCosts(getOppositeRun(directedRun));
    return costs && { boardCosts: costs.alightCosts, alightCosts: costs.boardCosts };
  });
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
