import { memoizeByIdentity } from '@/utils/lazy';
import { runTask, type Task } from '@/utils/task';

import { BucketQueue } from './bucketQueue';
import type { Access } from './ends';
import { matchesRide } from './filters';
import { type Departure, type DirectedRun, getGraph, getOppositeRun, type Node } from './graph';
import { PLATFORM_CHANGE_MINUTES } from './platforms';
import type { SearchSetup } from './searchSetup';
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

/** A part of the graph, for a query without `requiredRides`. */
export interface SearchScope {
  /** By node index: INFINITE_COST inside the scope. Outside it is 0, which no arrival can improve on. */
  initialArrivalCosts: Int32Array;
  /** By the index of a directed run: 1 outside the scope. */
  excludedRuns: Uint8Array;
}

export interface SearchOptions {
  /** By node index: a lower bound on the cost from alighting there to the target, as in A*. */
  remainingCosts?: Int32Array;
  scope?: SearchScope;
  /** The search follows no path that must cost this or more. */
  maxCost?: number;
  /** Lowers `maxCost` whenever a better path is found. By default it returns that path's cost. */
  getMaxCost?: (bestPath: Path) => number;
  /** Is called for each ride of a path whose lowest possible total cost is below `maxCost`. */
  onUsefulRide?: (directedRun: DirectedRun, totalCost: number) => void;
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

const ARRIVALS_PER_STEP = 500;

/** Exceeds any sum of a departure cost and its `boardCosts`. */
const NOT_ON_BOARD = 2 ** 30 - 1;

/** Groups `exits` by the index of the directed run that arrives by them. */
const indexExitsByRun = memoizeByIdentity((exits: readonly Access[]) => {
  const exitsByRun = new Array<Access[] | null>(getGraph().directedRuns.length).fill(null);
  for (const exit of exits) (exitsByRun[getOppositeRun(exit.directedRun).index] ??= []).push(exit);
  return exitsByRun;
});

/**
 * Finds the path of lowest cost by Dijkstra's algorithm or A*, in which one step is a whole ride. A state is a node in
 * a layer, and bit `i` of a layer is set once the path has had a ride that matches `requiredRides[i]`.
 */
export function* searchPathsInSteps(setup: SearchSetup, options: SearchOptions = {}): Task<SearchResult> {
  const { nodes, directedRuns, callCount } = getGraph();
  const nodeCount = nodes.length;
  const { remainingCosts = new Int32Array(nodeCount), scope, getMaxCost, onUsefulRide } = options;
  const { requiredRides } = setup;
  const { getRunCosts, transferCosts } = setup.costs;
  const lastLayer = (1 << requiredRides.length) - 1;
  const createLabels = (count: number, value: number) => new Int32Array((lastLayer + 1) * count).fill(value);

  const arrivalCosts = scope?.initialArrivalCosts.slice() ?? createLabels(nodeCount, INFINITE_COST);
  const departureCosts = createLabels(nodeCount, INFINITE_COST);
  const departurePaths = new Array<Path | undefined>(departureCosts.length);
  /** By layer and call: the lowest cost of leaving it on board, as a departure cost plus its `boardCosts`. */
  const onBoardCosts = createLabels(callCount, NOT_ON_BOARD);
  const queue = new BucketQueue<Arrival>();
  let bestPath: Path | null = null;
  let maxCost = options.maxCost ?? INFINITE_COST;

  const excludedRuns = scope?.excludedRuns.slice() ?? new Uint8Array(directedRuns.length);
  for (const { index } of setup.excludedRuns) excludedRuns[index] = 1;
  const entries = setup.entries.filter(({ directedRun }) => !excludedRuns[directedRun.index]);
  const exitsByRun = indexExitsByRun(setup.exits);

  // No transfer can improve on a label of 0.
  for (const { index } of setup.excludedChangeNodes) {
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
    if (!isAhead || cost >= maxCost) return;
    const isFullLap = run.stops[exit.stopIndex]!.stationId === run.stops[departure.stopIndex]!.stationId;
    if (isFullLap || getLayerAfterRide(layer, departure, exit.stopIndex) !== lastLayer) return;
    onUsefulRide?.(departure.directedRun, cost);
    if (bestPath && bestPath.cost <= cost) return;
    bestPath = { previous, departure, toStopIndex: exit.stopIndex, cost };
    maxCost = Math.min(maxCost, getMaxCost?.(bestPath) ?? cost);
  }

  /** Rides on from `departure` until another path is on board, or can board, at a lower cost. */
  function rideFrom(departure: Departure, onBoardCost: number, startLayer: number, previous: Path | null) {
    const { directedRun } = departure;
    const { boardCosts, alightCosts } = getRunCosts(directedRun)!;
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
      const state = layer * nodeCount + node.index;
      const cost = onBoardCost + alightCosts[stopIndex]!;
      const knownCost = arrivalCosts[state]!;
      const remainingCost = remainingCosts[node.index]!;
      if (cost + remainingCost < maxCost) {
        onUsefulRide?.(directedRun, cost + remainingCost);
        if (cost < knownCost) {
          arrivalCosts[state] = cost;
          queue.push({ previous, departure, toStopIndex: stopIndex, cost, node, layer }, cost + remainingCost);
        }
      }

      const label = layer * callCount + call.index;
      if (onBoardCost >= onBoardCosts[label]!) return;
      if (call.departureNode === node) {
        // Staying on board is worth as much as having alighted here at this cost.
        const equivalentCost = onBoardCost - boardCosts[stopIndex]! - PLATFORM_CHANGE_COST;
        if ((knownCost > 0 && equivalentCost > knownCost) || equivalentCost + remainingCost >= maxCost) return;
      }
      onBoardCosts[label] = onBoardCost;
    }
  }

  // The loops below are indexed because an interpreter allocates an iterator for each `for…of`.
  function boardAt({ departures }: Node, departureCost: number, arrival: Arrival) {
    const firstLabel = arrival.layer * callCount;
    for (let index = 0; index < departures.length; index++) {
      const call = departures[index]!;
      const runCosts = excludedRuns[call.directedRun.index] ? null : getRunCosts(call.directedRun);
      if (!runCosts) continue;
      const onBoardCost = departureCost + runCosts.boardCosts[call.stopIndex]!;
      if (onBoardCost >= onBoardCosts[firstLabel + call.index]!) continue;
      onBoardCosts[firstLabel + call.index] = onBoardCost;
      rideFrom(call, onBoardCost, arrival.layer, arrival);
    }
  }

  function changeAfter(arrival: Arrival) {
    const { node, cost } = arrival;
    const firstState = arrival.layer * nodeCount;
    if (cost > arrivalCosts[firstState + node.index]!) return;
    for (let index = 0; index < node.transfers.length; index++) {
      const transfer = node.transfers[index]!;
      const state = firstState + transfer.toNode.index;
      const departureCost = cost + transferCosts[transfer.index]!;
      if (departureCost >= departureCosts[state]!) continue;
      departureCosts[state] = departureCost;
      departurePaths[state] = arrival;
      boardAt(transfer.toNode, departureCost, arrival);
    }
  }

  for (const entry of entries) {
    const runCosts = getRunCosts(entry.directedRun);
    if (runCosts) rideFrom(entry, entry.cost + runCosts.boardCosts[entry.stopIndex]!, 0, null);
  }
  let arrivalCount = 0;
  for (let arrival = queue.pop(maxCost); arrival; arrival = queue.pop(maxCost)) {
    if (arrivalCount++ % ARRIVALS_PER_STEP === 0) yield;
    changeAfter(arrival);
  }
  return { bestPath, entries, arrivalCosts, departureCosts, departurePaths };
}

export function searchPaths(setup: SearchSetup, options?: SearchOptions): SearchResult {
  return runTask(searchPathsInSteps(setup, options));
}
