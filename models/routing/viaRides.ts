import { type CostTable, INFINITE_COST } from './costs';
import { EXTENDED_RIDE_COST_FACTOR } from './filters';
import { getGraph } from './graph';
import { getTrainRides, listPathRides } from './paths';
import type { SearchResult } from './search';
import type { Ride } from './types';

/** A search from each end of one query. Together they give the best route over any one train. */
export interface SearchPair {
  forward: SearchResult;
  backward: SearchResult;
}

/** A ride on one train, with the cost of the best route that includes it. */
export interface ViaRide {
  firstEdge: number;
  lastEdge: number;
  rideCost: number;
  routeCost: number;
  /** `routeCost`, with the ride at the cost of an extended one. */
  extendedRouteCost: number;
}

/** Finds where to board and leave the run that starts with `startEdge`, riding it as far as it usefully goes. */
export function findViaRide({ forward, backward }: SearchPair, costs: CostTable, startEdge: number): ViaRide | null {
  const { boardCosts, rideCosts, alightCosts } = costs;
  const { edgeFromNodes, edgeToNodes, runStartEdges } = getGraph();
  const forwardCosts = forward.labels.departureCosts;
  const backwardCosts = backward.labels.departureCosts;
  let best: ViaRide | null = null;
  let firstEdge = startEdge;
  let boardingCost = INFINITE_COST;
  let rideCost = 0;
  for (let edge = startEdge; runStartEdges[edge] === startEdge; edge++) {
    const forwardCost = forwardCosts[edgeFromNodes[edge]!]!;
    if (
      forwardCost < INFINITE_COST &&
      forwardCost + boardCosts[edge]! < boardingCost + rideCost * EXTENDED_RIDE_COST_FACTOR
    ) {
      firstEdge = edge;
      boardingCost = forwardCost + boardCosts[edge]!;
      rideCost = 0;
    }
    if (boardingCost === INFINITE_COST) continue;
    rideCost += rideCosts[edge]!;

    const backwardCost = backwardCosts[edgeToNodes[edge]!]!;
    if (backwardCost === INFINITE_COST) continue;
    const otherCost = boardingCost + alightCosts[edge]! + backwardCost;
    const extendedRouteCost = otherCost + rideCost * EXTENDED_RIDE_COST_FACTOR;
    if (!best || extendedRouteCost < best.extendedRouteCost) {
      best = { firstEdge, lastEdge: edge, rideCost, routeCost: otherCost + rideCost, extendedRouteCost };
    }
  }
  return best;
}

/** Lists all the rides of the best route that includes `viaRide`. */
export function listViaRouteRides({ forward, backward }: SearchPair, viaRide: ViaRide): Ride[] {
  const { edgeFromNodes, edgeToNodes } = getGraph();
  const { firstEdge, lastEdge } = viaRide;
  return listPathRides(forward, forward.labels.previousStates[edgeFromNodes[firstEdge]!]!).concat(
    getTrainRides(firstEdge, lastEdge),
    listPathRides(backward, backward.labels.previousStates[edgeToNodes[lastEdge]!]!),
  );
}
