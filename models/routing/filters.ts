import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import { convertMinutesToCost, type CostTable, getGoalCosts, INFINITE_COST } from './costs';
import { getGraph, indexByEdge } from './graph';
import type { RideFilter, RouteQuery } from './types';

/** The share of its cost that a ride keeps when it is to be taken as far as it usefully goes. */
export const EXTENDED_RIDE_COST_FACTOR = 0.55;

/** Rough stand-ins for the fare of a ride outside `preferredRides`. */
const UNPREFERRED_COST_PER_TENTH_KM = convertMinutesToCost(0.15);
const UNPREFERRED_STOP_COST = convertMinutesToCost(8);

/** Returns the distance that `filter` rejects, in tenths of a km, by edge index. */
const getRejectedDistances = memoizeByIdentity((filter: RideFilter) =>
  indexByEdge(
    getGraph().hops.map(({ pattern, sections }) =>
      sumBy(sections, (section) => (filter(pattern.service, section) ? 0 : section.tenthsKm)),
    ),
  ),
);

/** Returns a function that applies a filter to a cost table, memoized on both. */
function createAdjustment(adjustCosts: (costs: CostTable, rejectedDistances: Int32Array) => Partial<CostTable>) {
  const getAdjuster = memoizeByIdentity((costs: CostTable) =>
    memoizeByIdentity((filter: RideFilter) => ({ ...costs, ...adjustCosts(costs, getRejectedDistances(filter)) })),
  );
  return (costs: CostTable, filter: RideFilter | undefined): CostTable => (filter ? getAdjuster(costs)(filter) : costs);
}

const applyExtendedRides = createAdjustment(({ rideCosts }, rejectedDistances) => ({
  rideCosts: rideCosts.map((cost, edge) => (rejectedDistances[edge] ? cost : cost * EXTENDED_RIDE_COST_FACTOR)),
}));

const applyPreferredRides = createAdjustment(({ rideCosts, boardCosts, alightCosts }, rejectedDistances) => {
  const addStopPenalty = (cost: number, edge: number) => cost + (rejectedDistances[edge] ? UNPREFERRED_STOP_COST : 0);
  return {
    rideCosts: rideCosts.map((cost, edge) => cost + rejectedDistances[edge]! * UNPREFERRED_COST_PER_TENTH_KM),
    boardCosts: boardCosts.map(addStopPenalty),
    alightCosts: alightCosts.map(addStopPenalty),
  };
});

const applyAllowedRides = createAdjustment(({ rideCosts }, rejectedDistances) => ({
  rideCosts: rideCosts.map((cost, edge) => (rejectedDistances[edge] ? INFINITE_COST : cost)),
}));

/** Returns the costs of the query's goal, adjusted by its filters. */
export function getQueryCosts(query: Partial<RouteQuery>): CostTable {
  let costs = getGoalCosts(query.goal ?? 'recommended');
  costs = applyExtendedRides(costs, query.extendedRides);
  costs = applyPreferredRides(costs, query.preferredRides);
  return applyAllowedRides(costs, query.allowedRides);
}
