import { groupBy } from '@/utils/collections';

import type { Access } from './ends';
import { type DirectedRun, getOppositeRun, type Node } from './graph';
import type { SearchResult } from './search';

/** The trees of a query without `requiredRides`. */
export type TreePair = Pick<SearchResult, 'forward' | 'backward'>;

/** A stop at which a route boards or leaves a run: after or before a change at `node`, or else at one of its ends. */
export type ReachedStop = {
  isBoarding: boolean;
  stopIndex: number;
  /** From the origin until boarding, or from alighting to the destination. */
  cost: number;
} & ({ node: Node; access: null } | { node: null; access: Access });

export interface ReachedRun {
  directedRun: DirectedRun;
  /** In travel order, from a boarding to an alighting. At one stop, alighting comes first. */
  stops: ReachedStop[];
}

/** Keeps the stops from the first boarding to the last alighting. */
function trimStops(stops: readonly ReachedStop[]): ReachedStop[] {
  let startIndex = 0;
  let endIndex = stops.length;
  while (startIndex < endIndex && !stops[startIndex]!.isBoarding) startIndex++;
  while (startIndex < endIndex && stops[endIndex - 1]!.isBoarding) endIndex--;
  return stops.slice(startIndex, endIndex);
}

/** Returns a function that lists a run's stops at the ends of a search, at `boardingNodes` and at `alightingNodes`. */
export function createStopLister(
  { forward, backward }: TreePair,
  boardingNodes: ReadonlySet<Node>,
  alightingNodes: ReadonlySet<Node>,
): (directedRun: DirectedRun) => ReachedRun {
  const { getAccessCost } = forward.setup.costs;
  const entriesByRun = groupBy(forward.side.entries, (entry) => entry.directedRun);
  // To leave a run is to board its opposite.
  const exitsByRun = groupBy(backward.side.entries, (exit) => getOppositeRun(exit.directedRun));
  const listEndStops = (isBoarding: boolean, accesses: readonly Access[] = []) =>
    accesses.map((access): ReachedStop => {
      return { isBoarding, stopIndex: access.stopIndex, cost: getAccessCost(access), node: null, access };
    });

  return (directedRun) => {
    const entries = entriesByRun.get(directedRun);
    const stops: ReachedStop[] = [];
    for (let call = directedRun.firstCall; call; call = call.nextCall) {
      const { stopIndex, arrivalNode, departureNode } = call;
      if ((entries || stops.length > 0) && alightingNodes.has(arrivalNode)) {
        const cost = backward.departureCosts[arrivalNode.index]!;
        stops.push({ isBoarding: false, stopIndex, cost, node: arrivalNode, access: null });
      }
      if (boardingNodes.has(departureNode)) {
        const cost = forward.departureCosts[departureNode.index]!;
        stops.push({ isBoarding: true, stopIndex, cost, node: departureNode, access: null });
      }
    }
    const exits = exitsByRun.get(directedRun);
    if (!entries && !exits) return { directedRun, stops: trimStops(stops) };
    const allStops = listEndStops(false, exits).concat(stops, listEndStops(true, entries));
    allStops.sort((first, second) => (first.stopIndex - second.stopIndex) * directedRun.step);
    return { directedRun, stops: trimStops(allStops) };
  };
}
