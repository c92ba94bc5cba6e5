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

/** Measured over every pair of stations, with Nozomi and Mizuho open only to `fastest`. A test checks that they hold. */
const BOUNDS_BY_RECOMMENDED_COST: Record<RouteGoal, CostBound> = {
  recommended: { percent: 100, marginMinutes: 0 },
  fastest: { percent: 60, marginMinutes: 10 },
  cheapest: { percent: 130, marginMinutes: 35 },
};

export function getOriginCosts({ goal = 'recommended' }: RouteQuery, { labels, bestCost }: SearchResult): OriginCosts {
  return { goal, departureCosts: labels.departureCosts.slice(), bestCost };
}

export function createCostEstimator(
  { departureCosts, bestCost }: OriginCosts,
  percent = 100,
): Heuristic['estimateCost'] {
  return (node) => {
    const cost = departureCosts[node]!;
    return (((cost < bestCost ? cost : bestCost) * percent) / 100) | 0;
  };
}

/** Returns the heuristic for a backward search, or undefined if `originCosts` are not of the recommended goal. */
export function findHeuristic({ goal = 'recommended' }: RouteQuery, originCosts: OriginCosts): Heuristic | undefined {
  if (originCosts.goal !== 'recommended') return undefined;
  const { percent, marginMinutes } = BOUNDS_BY_RECOMMENDED_COST[goal];
  return {
    estimateCost: createCostEstimator(originCosts, percent),
    margin: convertMinutesToCost(marginMinutes),
    maxBestCost: INFINITE_COST,
  };
}
