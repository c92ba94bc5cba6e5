import { convertMinutesToCost, INFINITE_COST } from './costs';
import type { Heuristic, SearchResult } from './search';
import type { RouteGoal, RouteQuery } from './types';

/** What one search has learnt of the costs from an origin, which speeds up other searches for the same pair. */
export interface OriginCosts {
  goal: RouteGoal;
  /** By node. Exact below `bestCost`, where the search ended. */
  departureCosts: Int32Array;
  bestCost: number;
}

/** One goal's best cost between two points is at least `percent` of another's, less `marginMinutes`. */
interface CostBound {
  percent: number;
  marginMinutes: number;
}

const SAME_GOAL_BOUND: CostBound = { percent: 100, marginMinutes: 0 };

/** Measured over every pair of stations, with Nozomi and Mizuho open only to `fastest`. A test checks that they hold. */
const BOUNDS_BY_RECOMMENDED_COST: Record<RouteGoal, CostBound> = {
  recommended: SAME_GOAL_BOUND,
  fastest: { percent: 60, marginMinutes: 10 },
  cheapest: { percent: 130, marginMinutes: 35 },
};

export function getOriginCosts({ goal = 'recommended' }: RouteQuery, { labels, bestCost }: SearchResult): OriginCosts {
  return { goal, departureCosts: labels.departureCosts.slice(), bestCost };
}

/** `maxBestCost` is an upper bound on the cost that the steered search will find. */
export function createHeuristic(
  { departureCosts, bestCost }: OriginCosts,
  bound: CostBound,
  maxBestCost = INFINITE_COST,
): Heuristic {
  const { percent } = bound;
  function estimateCost(node: number): number {
    const cost = departureCosts[node]!;
    return (((cost < bestCost ? cost : bestCost) * percent) / 100) | 0;
  }
  return { estimateCost, margin: convertMinutesToCost(bound.marginMinutes), maxBestCost };
}

/** Returns undefined if `originCosts` bound nothing about the query's goal. */
export function findHeuristic({ goal = 'recommended' }: RouteQuery, originCosts: OriginCosts): Heuristic | undefined {
  if (goal === originCosts.goal) return createHeuristic(originCosts, SAME_GOAL_BOUND);
  return originCosts.goal === 'recommended'
    ? createHeuristic(originCosts, BOUNDS_BY_RECOMMENDED_COST[goal])
    : undefined;
}
