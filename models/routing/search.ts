import FlatQueue from 'flatqueue';

import { listUnavailableRuns } from './availability';
import { getQueryCosts } from './costs';
import { type Access, getDestination, getOrigin, listAccesses } from './ends';
import { matchesRide } from './filters';
import { type Departure, getGraph, getOppositeRun, type Node } from './graph';
import { PLATFORM_CHANGE_MINUTES } from './platforms';
import type { Direction, RouteQuery } from './types';
import { convertMinutesToCost, INFINITE_COST } from './weights';

/** The rides from a search's source, as a list linked from the last one. */
export interface Path {
  previous: Path | null;
  departure: Departure;
  toStopIndex: number;
  cost: number;
}

interface Arrival extends Path {
  node: Node;
  layer: number;
}

export interface SearchOptions {
  /** A backward search starts at the query's destination. */
  direction?: Direction;
  /**
   * By node index: a lower bound on the cost from alighting there to the target, as in A*. INFINITE_COST keeps the
   * search from changing at that node.
   */
  remainingCosts?: Int32Array;
  /** The search follows every path that could cost less than this much more than the best one. */
  margin?: number;
  /** It follows no path that must cost this or more. */
  maxCost?: number;
}

export interface SearchResult {
  /** Null if there is no path. Its cost includes reaching the target from its last stop. */
  bestPath: Path | null;
  entries: readonly Access[];
  /** By state: the lowest cost of having alighted there, and of being ready to board there after at least one ride. */
  arrivalCosts: Int32Array;
  departureCosts: Int32Array;
  departurePaths: readonly (Path | undefined)[];
}

const PLATFORM_CHANGE_COST = convertMinutesToCost(PLATFORM_CHANGE_MINUTES);

/**
 * Finds the path of lowest cost by Dijkstra's algorithm or A*, in which one step is a whole ride. A state is a node in
 * a layer, and bit `i` of a layer is set once the path has had a ride that matches `requiredRides[i]`.
 */
export function searchPaths(query: RouteQuery, options: SearchOptions = {}): SearchResult {
  const { nodes, nodesByStationId, directedRuns, callCount } = getGraph();
  const nodeCount = nodes.length;
  const { direction = 'forward', remainingCosts = new Int32Array(nodeCount), margin = 0 } = options;
  const { requiredRides = [], excludedChangeStationIds = [] } = query;
  const costs = getQueryCosts(query);
  const { getRunCosts, transferCosts } = costs;
  const lastLayer = 2 ** requiredRides.length - 1;
  const createLabels = (count: number) => new Int32Array((lastLayer + 1) * count).fill(INFINITE_COST);

  const arrivalCosts = createLabels(nodeCount);
  const departureCosts = createLabels(nodeCount);
  const departurePaths = new Array<Path | undefined>(departureCosts.length);
  /** By layer and call: the lowest cost of being on board, as a departure cost plus its `boardCosts`. */
  const onBoardCosts = new Int32Array((lastLayer + 1) * callCount).fill(2 ** 30 - 1);
  const queue = new FlatQueue<Arrival>();
  let bestPath: Path | null = null;
  let maxCost = options.maxCost ?? INFINITE_COST;

  const isUnavailable = new Uint8Array(directedRuns.length);
  for (const { index } of listUnavailableRuns(query, direction)) isUnavailable[index] = 1;

  const [source, target] =
    direction === 'forward' ? [getOrigin(query), getDestination(query)] : [getDestination(query), getOrigin(query)];
  const entries = listAccesses(source, query, costs);
  const exitsByRun = new Array<Access[] | undefined>(directedRuns.length);
  for (const exit of listAccesses(target, query, costs)) {
    (exitsByRun[getOppositeRun(exit.directedRun).index] ??= []).push(exit);
  }

  // No transfer can lower a label of 0.
  for (const { index } of excludedChangeStationIds.flatMap((stationId) => nodesByStationId.get(stationId) ?? [])) {
    for (let state = index; state < departureCosts.length; state += nodeCount) departureCosts[state] = 0;
  }

  function getLayerAfterRide(layer: number, { directedRun, stopIndex }: Departure, toStopIndex: number): number {
    return requiredRides.reduce(
      (mask, filter, bit) => (matchesRide(filter, directedRun.run, stopIndex, toStopIndex) ? mask | (1 << bit) : mask),
      layer,
    );
  }

  function finishAt(exit: Access, cost: number, departure: Departure, layer: number, previous: Path | null) {
    const { run, step } = departure.directedRun;
    const isAhead = (exit.stopIndex - departure.stopIndex) * step > 0;
    if (!isAhead || cost >= Math.min(maxCost, bestPath?.cost ?? maxCost)) return;
    const isFullLap = run.stops[exit.stopIndex]!.stationId === run.stops[departure.stopIndex]!.stationId;
    if (isFullLap || getLayerAfterRide(layer, departure, exit.stopIndex) !== lastLayer) return;
    bestPath = { previous, departure, toStopIndex: exit.stopIndex, cost };
    maxCost = Math.min(maxCost, cost + margin);
  }

  /** Rides on from `departure` until another path is on board, or can board, at a lower cost. */
  function rideFrom(departure: Departure, departureCost: number, startLayer: number, previous: Path | null) {
    const { directedRun } = departure;
    const runCosts = getRunCosts(directedRun);
    if (!runCosts || isUnavailable[directedRun.index]) return;
    const { boardCosts, alightCosts } = runCosts;
    const onBoardCost = departureCost + boardCosts[departure.stopIndex]!;
    const exits = exitsByRun[directedRun.index];
    if (exits) {
      for (const exit of exits) {
        finishAt(exit, onBoardCost + alightCosts[exit.stopIndex]! + exit.cost, departure, startLayer, previous);
      }
    }

    let layer = startLayer;
    for (let call = departure.nextCall; call; call = call.nextCall) {
      const { stopIndex, arrivalNode: node } = call;
      if (layer !== lastLayer) layer = getLayerAfterRide(layer, departure, stopIndex);
      const label = layer * callCount + call.index;
      if (onBoardCost >= onBoardCosts[label]!) return;
      onBoardCosts[label] = onBoardCost;

      const state = layer * nodeCount + node.index;
      const cost = onBoardCost + alightCosts[stopIndex]!;
      const knownCost = arrivalCosts[state]!;
      if (cost < knownCost && cost + remainingCosts[node.index]! < maxCost) {
        arrivalCosts[state] = cost;
        queue.push({ previous, departure, toStopIndex: stopIndex, cost, node, layer }, cost + remainingCosts[node.index]!);
      } else {
        const equivalentDepartureCost = onBoardCost - boardCosts[stopIndex]!;
        if (equivalentDepartureCost >= maxCost) return;
        if (equivalentDepartureCost > knownCost + PLATFORM_CHANGE_COST && call.departureNode === node) return;
      }
    }
  }

  function changeAfter(arrival: Arrival) {
    const { node, layer, cost } = arrival;
    const firstState = layer * nodeCount;
    if (cost > arrivalCosts[firstState + node.index]!) return;
    // These loops are indexed because an interpreter allocates an iterator for each `for…of`.
    for (let transferIndex = 0; transferIndex < node.transfers.length; transferIndex++) {
      const { index, toNode } = node.transfers[transferIndex]!;
      const state = firstState + toNode.index;
      const departureCost = cost + transferCosts[index]!;
      if (departureCost >= departureCosts[state]!) continue;
      departureCosts[state] = departureCost;
      departurePaths[state] = arrival;
      const { departures } = toNode;
      for (let callIndex = 0; callIndex < departures.length; callIndex++) {
        rideFrom(departures[callIndex]!, departureCost, layer, arrival);
      }
    }
  }

  for (const entry of entries) rideFrom(entry, entry.cost, 0, null);
  while ((queue.peekValue() ?? maxCost) < maxCost) changeAfter(queue.pop()!);
  return { bestPath, entries, arrivalCosts, departureCosts, departurePaths };
}
