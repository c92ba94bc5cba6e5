import { groupBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import { getOppositeRun } from './graph';
import { listRidesToArrival, listRidesToDeparture, type Path, reversePath } from './paths';
import { getZeroBounds, type SearchSetup } from './searchSetup';
import { getRideLayer, type Meeting, SearchTree } from './searchTree';
import { convertMinutesToCost, INFINITE_COST } from './weights';

interface SearchOptions {
  /** The search follows no path that must cost this or more. */
  maxCost?: number;
  /**
   * Paths are needed up to this much above the best cost. Both trees are then exact at every node of
   * those paths. By default the search ends once the best path is known.
   */
  extraCost?: number;
  /** Makes each tree exact at every node within the maximum cost of its own end, on a path between the ends or not. */
  isExhaustive?: boolean;
}

export interface SearchResult {
  forward: SearchTree;
  backward: SearchTree;
  /** INFINITE_COST if there is no path. */
  bestCost: number;
  maxCost: number;
  maxMinorCost: number;
  /** Returns no rides if there is no path. */
  getBestPath: () => Path;
}

const BOARDINGS_PER_STEP = 100;

/**
 * A city has countless slightly worse paths. So the extra cost allowed for one that changes at a minor node is a budget
 * divided by the boardings made so far, down to a minimum.
 */
const MINOR_EXTRA_COST_BUDGET = convertMinutesToCost(3500);
const MIN_MINOR_EXTRA_COST = convertMinutesToCost(25);

/** A bidirectional A* search, in which each tree prunes the other (Pijls and Post, 2009). */
class PathSearch implements SearchResult, Meeting {
  bestCost = INFINITE_COST;
  maxCost: number;
  maxMinorCost: number;
  getBestPath = (): Path => [];
  readonly forward: SearchTree;
  readonly backward: SearchTree;
  private boardingCount = 0;
  private readonly options: SearchOptions;
  private readonly needsBothTrees: boolean;
  private readonly hasLowerBounds: boolean;

  constructor(setup: SearchSetup, options: SearchOptions) {
    this.options = options;
    this.needsBothTrees = Boolean(options.extraCost ?? options.isExhaustive);
    this.hasLowerBounds = [setup.forward, setup.backward].some(({ lowerBounds }) => lowerBounds !== getZeroBounds());
    this.maxCost = options.maxCost ?? INFINITE_COST;
    this.maxMinorCost = this.maxCost;
    this.recordDirectRides(setup);
    this.forward = new SearchTree(setup, setup.forward, setup.backward, this);
    this.backward = new SearchTree(setup, setup.backward, setup.forward, this);
  }

  /** Does one short step. Returns true once the search is complete. */
  advance(): boolean {
    const { forward, backward } = this;
    const maxBoardingCount = this.boardingCount + BOARDINGS_PER_STEP;
    while (this.boardingCount < maxBoardingCount) {
      const forwardCost = forward.queue.peekCost();
      const backwardCost = backward.queue.peekCost();
      const isForwardDone = forwardCost >= this.maxCost;
      const isBackwardDone = backwardCost >= this.maxCost;
      if (this.needsBothTrees ? isForwardDone && isBackwardDone : isForwardDone || isBackwardDone) return true;

      const isForwardSmaller = forward.boardedStates.length <= backward.boardedStates.length;
      if (isBackwardDone || (isForwardSmaller && !isForwardDone)) this.expandTree(forward, backward, backwardCost);
      else this.expandTree(backward, forward, forwardCost);
    }
    return false;
  }

  private expandTree(tree: SearchTree, opposite: SearchTree, oppositeQueueCost: number) {
    const oppositeCost = this.options.isExhaustive ? 0 : Math.min(oppositeQueueCost, INFINITE_COST);
    // Without lower bounds, `opposite` has already met this tree by every ride that ends within `oppositeCost` of it.
    const minRemainingCost = this.needsBothTrees || this.hasLowerBounds ? 0 : oppositeCost;
    tree.expandBucket(opposite, oppositeCost, minRemainingCost);
    this.boardingCount = tree.boardedStates.length + opposite.boardedStates.length;
    this.lowerMaxMinorCost();
  }

  recordPath(tree: SearchTree, state: number, oppositeState: number, cost: number) {
    if (cost >= this.bestCost) return;
    this.setBestPath(cost, () => {
      const opposite = tree === this.forward ? this.backward : this.forward;
      const path = [...listRidesToDeparture(tree, state), ...reversePath(listRidesToArrival(opposite, oppositeState))];
      return tree === this.forward ? path : reversePath(path);
    });
  }

  /** The trees meet only at a change, which a direct ride does not have. */
  private recordDirectRides(setup: SearchSetup) {
    const { costs, forward, backward, requiredRides } = setup;
    const exitsByRun = groupBy(backward.entries, (exit) => getOppositeRun(exit.directedRun));
    for (const entry of forward.entries) {
      const { directedRun, stopIndex: fromStopIndex } = entry;
      const exits = exitsByRun.get(directedRun);
      const runCosts = exits && costs.getRunCosts(directedRun);
      if (!runCosts) continue;
      for (const exit of exits) {
        const toStopIndex = exit.stopIndex;
        const isAhead = (toStopIndex - fromStopIndex) * directedRun.step > 0;
        if (!isAhead || entry.platforms.stationId === exit.platforms.stationId) continue;
        if (getRideLayer(setup, entry, toStopIndex) !== (1 << requiredRides.length) - 1) continue;
        const rideCost = runCosts.boardCosts[fromStopIndex]! + runCosts.alightCosts[toStopIndex]!;
        const cost = costs.getAccessCost(entry) + rideCost + costs.getAccessCost(exit);
        if (cost < Math.min(this.bestCost, this.maxCost)) {
          this.setBestPath(cost, () => [{ directedRun, fromStopIndex, toStopIndex }]);
        }
      }
    }
  }

  private setBestPath(cost: number, getPath: () => Path) {
    this.bestCost = cost;
    this.getBestPath = getPath;
    this.maxCost = Math.min(this.maxCost, cost + (this.options.extraCost ?? 0));
    this.lowerMaxMinorCost();
  }

  private lowerMaxMinorCost() {
    const extraCost = Math.max(MIN_MINOR_EXTRA_COST, Math.round(MINOR_EXTRA_COST_BUDGET / (this.boardingCount + 1)));
    this.maxMinorCost = this.options.isExhaustive ? this.maxCost : Math.min(this.maxCost, this.bestCost + extraCost);
  }
}

export function* searchPaths(setup: SearchSetup, options: SearchOptions = {}): Task<SearchResult> {
  const search = new PathSearch(setup, options);
  do yield;
  while (!search.advance());
  return search;
}
