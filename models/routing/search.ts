import { createLazyGetter } from '@/utils/lazy';

import { BucketQueue } from './bucketQueue';
import { convertMinutesToCost, INFINITE_COST } from './costs';
import { type Direction, type Labels, resetLabels } from './labels';
import { PLATFORM_CHANGE_MINUTES } from './platforms';
import { createSearchSetup, type SearchSetup } from './searchSetup';
import { NONE } from './stateGraph';
import type { RouteQuery } from './types';

export interface SearchResult {
  setup: SearchSetup;
  /** Valid only until the next search in the same direction. */
  labels: Labels;
  /** The state where the best path alights for the last time, or NONE if there is no path. */
  bestState: number;
  bestCost: number;
}

/** Steers a search towards its target, as in A*. */
export interface Heuristic {
  /** Estimates the cost from alighting at `state` to the target. */
  estimateCost: (state: number) => number;
  /** The search follows every path whose estimated total exceeds the best cost by less than this. */
  margin: number;
  /** An upper bound on the best cost. */
  maxBestCost: number;
}

interface Search extends SearchResult {
  heuristic: Heuristic;
  /** The pending states, by their estimated total cost. */
  queue: BucketQueue;
  /** A path is dropped once its estimated total reaches this. */
  maxCost: number;
}

export const NO_HEURISTIC: Heuristic = { estimateCost: () => 0, margin: 0, maxBestCost: INFINITE_COST };
const PLATFORM_CHANGE_COST = convertMinutesToCost(PLATFORM_CHANGE_MINUTES);

const getQueue = createLazyGetter(() => new BucketQueue());

/** Rides each train from `fromState`, until another path has ridden it, or can board it, at a lower cost. */
function boardTrains(search: Search, fromState: number, departureCost: number, previousState: number) {
  const { setup, labels, heuristic, queue, maxCost } = search;
  const { stateGraph, stopArcs, boardOffsets, runCosts, alightCosts } = setup;
  const { departures, arcFromStates, arcToStates, nextArcs } = stateGraph;
  const { arrivalCosts, baseCosts } = labels;
  labels.departureCosts[fromState] = departureCost;
  labels.previousStates[fromState] = previousState;
  const endIndex = departures.starts[fromState + 1]!;
  for (let index = departures.starts[fromState]!; index < endIndex; index++) {
    const firstArc = departures.items[index]!;
    const baseCost = departureCost + boardOffsets[firstArc]!;
    let arc = stopArcs[firstArc]!;
    while (baseCost < baseCosts[arc]!) {
      baseCosts[arc] = baseCost;
      const onBoardCost = baseCost + runCosts[arc]!;
      if (onBoardCost >= maxCost) break;

      const state = arcToStates[arc]!;
      const arrivalCost = onBoardCost + alightCosts[arc]!;
      let arrivalLimit = arrivalCosts[state]!;
      if (arrivalCost < arrivalLimit) {
        const remainingCost = heuristic.estimateCost(state);
        if (arrivalCost + remainingCost < maxCost) {
          arrivalCosts[state] = arrivalCost;
          labels.firstArcs[state] = firstArc;
          labels.lastArcs[state] = arc;
          labels.isPending[state] = 1;
          queue.push(state, arrivalCost + remainingCost);
        } else {
          arrivalLimit = maxCost - remainingCost;
        }
      }

      const nextArc = nextArcs[arc]!;
      if (nextArc === NONE) break;
      const changeBaseCost = arrivalLimit + PLATFORM_CHANGE_COST + boardOffsets[nextArc]!;
      // Where a through train enters another fare system, it leaves from another state than it arrived at.
      if (changeBaseCost < baseCost && arcFromStates[nextArc] === state) break;
      arc = stopArcs[nextArc]!;
    }
  }
}

function leaveTrain(search: Search, state: number) {
  const { arrivalCosts, departureCosts, exitCosts } = search.labels;
  const { stateGraph, transferCosts } = search.setup;
  const { transfers, transferToStates } = stateGraph;
  const arrivalCost = arrivalCosts[state]!;
  const totalCost = arrivalCost + exitCosts[state]!;
  if (totalCost < search.bestCost) {
    search.bestState = state;
    search.bestCost = totalCost;
    search.maxCost = Math.min(search.maxCost, totalCost + search.heuristic.margin);
  }
  const endIndex = transfers.starts[state + 1]!;
  for (let index = transfers.starts[state]!; index < endIndex; index++) {
    const transfer = transfers.items[index]!;
    const toState = transferToStates[transfer]!;
    const cost = arrivalCost + transferCosts[transfer]!;
    if (cost < departureCosts[toState]!) boardTrains(search, toState, cost, state);
  }
}

/**
 * Finds the lowest-cost path of at least one train: forward from the origin or backward from the destination.
 * The search is label-correcting, so the order of its queue affects only its speed.
 */
export function searchPaths(
  query: RouteQuery,
  direction: Direction = 'forward',
  heuristic = NO_HEURISTIC,
): SearchResult {
  const setup = createSearchSetup(query, direction);
  const labels = resetLabels(setup.stateGraph, direction);
  const queue = getQueue();
  const maxCost = Math.min(heuristic.maxBestCost + heuristic.margin, INFINITE_COST);
  const search: Search = { setup, labels, heuristic, queue, maxCost, bestState: NONE, bestCost: INFINITE_COST };

  queue.clear();
  for (const { state, cost } of setup.exits) labels.exitCosts[state] = cost;
  for (const { state, cost } of setup.entries) boardTrains(search, state, cost, NONE);
  for (let state = queue.pop(maxCost); state !== NONE; state = queue.pop(search.maxCost)) {
    if (!labels.isPending[state]) continue;
    labels.isPending[state] = 0;
    leaveTrain(search, state);
  }
  return search;
}
