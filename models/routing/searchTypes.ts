import type { Access } from './ends';
import type { Departure, DirectedRun } from './graph';

/** The rides from a search's source, as a list linked from the last one. */
export interface Path {
  previous: Path | null;
  departure: Departure;
  toStopIndex: number;
  cost: number;
}

/** A part of the graph, for a query without `requiredRides`. */
export interface SearchScope {
  /** By node index: INFINITE_COST inside the scope. Outside it is 0, which no path can improve on. */
  initialArrivalCosts: Int32Array;
  initialDepartureCosts: Int32Array;
  /** By the index of a directed run: 1 outside the scope, or if it is unavailable. */
  excludedRuns: Uint8Array;
}

export interface SearchOptions {
  /** By node index: a lower bound on the cost from alighting there to the target, as in A*. */
  remainingCosts?: Int32Array;
  /** The same from boarding there. */
  onwardCosts?: Int32Array;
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
