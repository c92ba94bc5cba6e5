import { getQueryCosts } from './costs';
import { connectEnds, listPathRides, type Path } from './paths';
import type { ReachedStop } from './reachedRuns';
import type { Edge, Scope } from './scope';
import type { Route, RouteQuery } from './types';
import { INFINITE_COST } from './weights';

/** Returns the best route in `scope`, which comes from a corridor between the same ends. It ignores `requiredRides`. */
export function findRouteInScope(query: RouteQuery, scope: Scope): Route | null {
  const { getRunCosts, getAccessCost, transferCosts } = getQueryCosts(query);
  const getEndCost = ({ access }: ReachedStop) => (access ? getAccessCost(access) : 0);
  function getEdgeCost({ ride, transfer }: Edge): number {
    if (transfer) return transferCosts[transfer.index]!;
    const { directedRun, fromStopIndex, toStopIndex, boarding, alighting } = ride;
    const runCosts = getRunCosts(directedRun);
    if (!runCosts) return INFINITE_COST;
    const accessCost = getEndCost(boarding) + getEndCost(alighting);
    return accessCost + runCosts.boardCosts[fromStopIndex]! + runCosts.alightCosts[toStopIndex]!;
  }

  const costs = scope.map(({ index }): number => (index === 0 ? 0 : INFINITE_COST));
  const lastEdges = new Array<Edge | undefined>(scope.length);
  scope.forEach(({ index, edges }) =>
    edges.forEach((edge) => {
      const cost = costs[edge.from.index]! + getEdgeCost(edge);
      if (cost >= costs[index]!) return;
      costs[index] = cost;
      lastEdges[index] = edge;
    }),
  );

  const path: Path = [];
  for (let edge = lastEdges.at(-1); edge; edge = lastEdges[edge.from.index]) if (edge.ride) path.unshift(edge.ride);
  return connectEnds(query, listPathRides(path));
}
