import FlatQueue from 'flatqueue';

import { convertMinutesToCost, type CostTable, getAccessCost, INFINITE_COST } from './costs';
import { getMatchMasks, getQueryCosts } from './filters';
import { getGraph, type GraphNode, type Hop, listWalkableNodes } from './graph';
import type { Boarding, RideFilter, RouteQuery } from './types';
import { getWalkMinutes } from './walks';

/** The last train of a path from the origin. */
export interface Arrival {
  firstHop: Hop;
  lastHop: Hop;
  cost: number;
  /** Bit `i` is set if the path has a ride that matches `requiredRides[i]`. */
  mask: number;
  previous: Arrival | null;
}

export interface SearchResult {
  /** The last train of the best path to the destination, or null if there is no path. */
  bestArrival: Arrival | null;
  bestCost: number;
  /** The cost of being ready to board, by state. Without `requiredRides`, a state is a node index. */
  departureCosts: Int32Array;
  /** The path behind each of `departureCosts`. Null where the traveller walks from the origin. */
  departurePaths: (Arrival | null)[];
}

const AVOIDED_END_WALK_COST = convertMinutesToCost(40);
const NO_FILTERS: readonly RideFilter[] = [];

/** Returns the cost between `stationId` and each node where a route to or from it can board or alight. */
function getAccessCosts(costs: CostTable, stationId: string, avoidsEndWalks = false): Map<GraphNode, number> {
  const accessCosts = new Map<GraphNode, number>();
  for (const node of listWalkableNodes(getGraph(), stationId)) {
    const walkMinutes = getWalkMinutes(stationId, node.platforms.stationId);
    const penalty = avoidsEndWalks && walkMinutes > 0 ? AVOIDED_END_WALK_COST : 0;
    accessCosts.set(node, getAccessCost(costs, node.platforms, walkMinutes) + penalty);
  }
  return accessCosts;
}

/**
 * Finds the lowest-cost path of at least one train by Dijkstra's algorithm. Only arrivals at interchanges are queued:
 * boarding a train scans its hops until it reaches one that an earlier scan rode at a lower cost.
 */
export function searchPaths(query: RouteQuery): SearchResult {
  const { nodes, hops } = getGraph();
  const costs = getQueryCosts(query);
  const { rideCosts, boardCosts, alightCosts, transferCosts } = costs;
  const { requiredRides = NO_FILTERS } = query;
  const matchMasks = getMatchMasks(requiredRides);
  const maskCount = 1 << requiredRides.length;
  const exitCosts = getAccessCosts(costs, query.toStationId, query.avoidsEndWalks);
  const isExit = new Uint8Array(nodes.length);
  exitCosts.forEach((_cost, node) => (isExit[node.index] = 1));

  // The state of a node or hop is `index * maskCount + mask`.
  const onBoardCosts = new Int32Array(hops.length * maskCount).fill(INFINITE_COST);
  const arrivalCosts = new Int32Array(nodes.length * maskCount).fill(INFINITE_COST);
  const departureCosts = arrivalCosts.slice();
  const departurePaths = new Array<Arrival | null>(departureCosts.length);
  const queue = new FlatQueue<Arrival>();

  function scanTrain(firstHop: Hop, departureCost: number, previous: Arrival | null) {
    let cost = departureCost + boardCosts[firstHop.index]!;
    let mask = previous ? previous.mask : 0;
    for (let hop: Hop | null = firstHop; hop; hop = hop.next) {
      const { index, toNode } = hop;
      cost += rideCosts[index]!;
      mask |= matchMasks[index]!;
      if (index < firstHop.minAlightIndex) continue;
      if (cost >= onBoardCosts[index * maskCount + mask]!) return;
      onBoardCosts[index * maskCount + mask] = cost;

      const arrivalCost = cost + alightCosts[index]!;
      const state = toNode.index * maskCount + mask;
      if (arrivalCost >= arrivalCosts[state]!) continue;
      arrivalCosts[state] = arrivalCost;
      if (toNode.departures.length > 2 || toNode.transfers.length > 1 || !hop.next || isExit[toNode.index]) {
        queue.push({ firstHop, lastHop: hop, cost: arrivalCost, mask, previous }, arrivalCost);
      }
    }
  }

  function relaxDeparture(node: GraphNode, cost: number, previous: Arrival | null) {
    const state = node.index * maskCount + (previous ? previous.mask : 0);
    if (cost >= departureCosts[state]!) return;
    departureCosts[state] = cost;
    departurePaths[state] = previous;
    for (const hop of node.departures) scanTrain(hop, cost, previous);
  }

  getAccessCosts(costs, query.fromStationId, query.avoidsEndWalks).forEach((cost, node) =>
    relaxDeparture(node, cost, null),
  );

  let bestArrival: Arrival | null = null;
  let bestCost = INFINITE_COST;
  for (let arrival = queue.pop(); arrival && arrival.cost < bestCost; arrival = queue.pop()) {
    const {
      cost,
      mask,
      lastHop: { toNode: node },
    } = arrival;
    if (cost > arrivalCosts[node.index * maskCount + mask]!) continue;
    if (isExit[node.index] && mask === maskCount - 1 && cost + exitCosts.get(node)! < bestCost) {
      bestArrival = arrival;
      bestCost = cost + exitCosts.get(node)!;
    }
    for (const { index, toNode } of node.transfers) relaxDeparture(toNode, cost + transferCosts[index]!, arrival);
  }
  return { bestArrival, bestCost, departureCosts, departurePaths };
}

export function createBoarding(firstHop: Hop, lastHop: Hop): Boarding {
  return {
    serviceId: firstHop.pattern.service.id,
    fromStationId: firstHop.fromStop.stationId,
    toStationId: lastHop.toStop.stationId,
  };
}

/** Lists the trains of the path that ends with `arrival`, in travel order. */
export function listPathBoardings(arrival: Arrival | null | undefined): Boarding[] {
  return arrival ? [...listPathBoardings(arrival.previous), createBoarding(arrival.firstHop, arrival.lastHop)] : [];
}
