import { createLazyGetter, memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { BucketQueue } from './bucketQueue';
import type { RunCosts } from './costs';
import type { Access } from './ends';
import { matchesRide } from './filters';
import { type Departure, getGraph, getOppositeRun, type Node } from './graph';
import { PLATFORM_CHANGE_MINUTES } from './platforms';
import type { SearchSetup } from './searchSetup';
import type { Path, SearchOptions, SearchResult } from './searchTypes';
import { convertMinutesToCost, INFINITE_COST } from './weights';

interface Arrival extends Path {
  node: Node;
  layer: number;
}

const ARRIVALS_PER_STEP = 200;

const PLATFORM_CHANGE_COST = convertMinutesToCost(PLATFORM_CHANGE_MINUTES);

/** Exceeds any sum of a departure cost and its `boardCosts`. */
const NOT_ON_BOARD = 2 ** 30 - 1;

const getZeroCosts = createLazyGetter(() => new Int32Array(getGraph().nodes.length));

/** Groups `exits` by the index of the directed run that arrives by them. */
const indexExitsByRun = memoizeByIdentity((exits: readonly Access[]) => {
  const exitsByRun = new Array<Access[] | null>(getGraph().directedRuns.length).fill(null);
  for (const exit of exits) (exitsByRun[getOppositeRun(exit.directedRun).index] ??= []).push(exit);
  return exitsByRun;
});

/**
 * Finds the path of lowest cost by Dijkstra's algorithm or A*, in which one step is a whole ride. A state is a node in
 * a layer, and bit `i` of a layer is set once the path has had a ride that matches `requiredRides[i]`. The inner loops
 * are indexed because an interpreter allocates an iterator for each `for…of`.
 */
class PathSearch implements SearchResult {
  bestPath: Path | null = null;
  readonly entries: readonly Access[];
  readonly arrivalCosts: Int32Array;
  readonly departureCosts: Int32Array;
  readonly departurePaths: (Path | undefined)[];
  /** By layer and call: the lowest cost of leaving it on board, as a departure cost plus its `boardCosts`. */
  private readonly onBoardCosts: Int32Array;
  private readonly remainingCosts: Int32Array;
  private readonly onwardCosts: Int32Array;
  private readonly excludedRuns: Uint8Array;
  private readonly exitsByRun: readonly (readonly Access[] | null)[];
  private readonly nodeCount = getGraph().nodes.length;
  private readonly callCount = getGraph().callCount;
  private readonly lastLayer: number;
  private readonly queue = new BucketQueue<Arrival>();
  private readonly setup: SearchSetup;
  private readonly options: SearchOptions;
  private maxCost: number;

  constructor(setup: SearchSetup, options: SearchOptions = {}) {
    const { scope } = options;
    const layerCount = 1 << setup.requiredRides.length;
    const createLabels = (count: number, value: number) => new Int32Array(layerCount * count).fill(value);
    this.setup = setup;
    this.options = options;
    this.lastLayer = layerCount - 1;
    this.maxCost = options.maxCost ?? INFINITE_COST;
    this.remainingCosts = options.remainingCosts ?? getZeroCosts();
    this.onwardCosts = options.onwardCosts ?? getZeroCosts();
    this.arrivalCosts = scope?.initialArrivalCosts.slice() ?? createLabels(this.nodeCount, INFINITE_COST);
    this.departureCosts = scope?.initialDepartureCosts.slice() ?? createLabels(this.nodeCount, INFINITE_COST);
    this.departurePaths = new Array<Path | undefined>(this.departureCosts.length);
    this.onBoardCosts = createLabels(this.callCount, NOT_ON_BOARD);
    this.exitsByRun = indexExitsByRun(setup.exits);
    this.excludedRuns = (scope ?? setup).excludedRuns;
    for (const { index } of setup.excludedChangeNodes) {
      // No transfer can improve on a label of 0.
      for (let layer = 0; layer < layerCount; layer++) this.departureCosts[layer * this.nodeCount + index] = 0;
    }

    this.entries = setup.entries.filter(({ directedRun }) => !this.excludedRuns[directedRun.index]);
    for (const entry of this.entries) {
      const runCosts = setup.costs.getRunCosts(entry.directedRun);
      if (runCosts) this.rideFrom(entry, runCosts, entry.cost + runCosts.boardCosts[entry.stopIndex]!, null);
    }
  }

  /** Continues from at most `ARRIVALS_PER_STEP` arrivals. Returns true once the search is complete. */
  advance(): boolean {
    for (let count = 0; count < ARRIVALS_PER_STEP; count++) {
      const arrival = this.queue.pop(this.maxCost);
      if (!arrival) return true;
      const isOutdated = arrival.cost > this.arrivalCosts[arrival.layer * this.nodeCount + arrival.node.index]!;
      if (!isOutdated) this.changeAfter(arrival);
    }
    return false;
  }

  private changeAfter(arrival: Arrival) {
    const { departureCosts, onwardCosts } = this;
    const { transferCosts } = this.setup.costs;
    const { transfers } = arrival.node;
    const firstState = arrival.layer * this.nodeCount;
    for (let index = 0; index < transfers.length; index++) {
      const transfer = transfers[index]!;
      const { toNode } = transfer;
      const state = firstState + toNode.index;
      const departureCost = arrival.cost + transferCosts[transfer.index]!;
      if (departureCost >= departureCosts[state]!) continue;
      departureCosts[state] = departureCost;
      this.departurePaths[state] = arrival;
      if (departureCost + onwardCosts[toNode.index]! < this.maxCost) this.boardAt(toNode, departureCost, arrival);
    }
  }

  private boardAt({ departures }: Node, departureCost: number, arrival: Arrival) {
    const { onBoardCosts, excludedRuns } = this;
    const { getRunCosts } = this.setup.costs;
    const firstLabel = arrival.layer * this.callCount;
    for (let index = 0; index < departures.length; index++) {
      const call = departures[index]!;
      const { directedRun } = call;
      const runCosts = excludedRuns[directedRun.index] ? null : getRunCosts(directedRun);
      if (!runCosts) continue;
      const label = firstLabel + call.index;
      const onBoardCost = departureCost + runCosts.boardCosts[call.stopIndex]!;
      if (onBoardCost >= onBoardCosts[label]!) continue;
      onBoardCosts[label] = onBoardCost;
      this.rideFrom(call, runCosts, onBoardCost, arrival);
    }
  }

  /** Rides on from `departure` until another path is on board, or can board, at a lower cost. */
  private rideFrom(departure: Departure, runCosts: RunCosts, onBoardCost: number, previous: Arrival | null) {
    const { boardCosts, alightCosts } = runCosts;
    const exits = this.exitsByRun[departure.directedRun.index];
    if (exits) {
      for (const exit of exits) {
        const cost = onBoardCost + alightCosts[exit.stopIndex]! + exit.cost;
        if (cost < this.maxCost) this.finishWith({ previous, departure, toStopIndex: exit.stopIndex, cost }, previous);
      }
    }

    const { arrivalCosts, onBoardCosts, remainingCosts, maxCost } = this;
    let layer = previous ? previous.layer : 0;
    for (let call = departure.nextCall; call; call = call.nextCall) {
      const { stopIndex, arrivalNode: node } = call;
      if (layer !== this.lastLayer) layer = this.getLayerAfterRide(layer, departure, stopIndex);
      const state = layer * this.nodeCount + node.index;
      const cost = onBoardCost + alightCosts[stopIndex]!;
      const knownCost = arrivalCosts[state]!;
      const remainingCost = remainingCosts[node.index]!;
      const totalCost = cost + remainingCost;
      if (totalCost < maxCost) {
        this.options.onUsefulRide?.(departure.directedRun, totalCost);
        if (cost < knownCost) {
          arrivalCosts[state] = cost;
          this.queue.push({ previous, departure, toStopIndex: stopIndex, cost, node, layer }, totalCost);
        }
      }

      if (call.departureNode === node) {
        // Staying on board is worth as much as having alighted here at this cost.
        const equivalentCost = onBoardCost - boardCosts[stopIndex]! - PLATFORM_CHANGE_COST;
        if ((equivalentCost > knownCost && knownCost > 0) || equivalentCost + remainingCost >= maxCost) return;
      }
      const label = layer * this.callCount + call.index;
      if (onBoardCost >= onBoardCosts[label]!) return;
      onBoardCosts[label] = onBoardCost;
    }
  }

  /** `path` ends at a stop of the target, and `arrival` precedes its last ride. */
  private finishWith(path: Path, arrival: Arrival | null) {
    const { departure, toStopIndex, cost } = path;
    const { run, step } = departure.directedRun;
    const isAhead = (toStopIndex - departure.stopIndex) * step > 0;
    const isFullLap = run.stops[toStopIndex]!.stationId === run.stops[departure.stopIndex]!.stationId;
    if (!isAhead || isFullLap) return;
    if (this.getLayerAfterRide(arrival?.layer ?? 0, departure, toStopIndex) !== this.lastLayer) return;

    this.options.onUsefulRide?.(departure.directedRun, cost);
    if (this.bestPath && this.bestPath.cost <= cost) return;
    this.bestPath = path;
    this.maxCost = Math.min(this.maxCost, this.options.getMaxCost?.(path) ?? cost);
  }

  private getLayerAfterRide(layer: number, { directedRun, stopIndex }: Departure, toStopIndex: number): number {
    return this.setup.requiredRides.reduce(
      (mask, filter, bit) => (matchesRide(filter, directedRun.run, stopIndex, toStopIndex) ? mask | (1 << bit) : mask),
      layer,
    );
  }
}

export function* searchPaths(setup: SearchSetup, options?: SearchOptions): Task<SearchResult> {
  const search = new PathSearch(setup, options);
  do yield;
  while (!search.advance());
  return search;
}
