import type { Corridor } from './corridor';
import { type DirectedRun, getOppositeRun, type Interchange } from './graph';
import { type ReachedRun, type ReachedStop, sortStops } from './reachedRuns';
import { INFINITE_COST } from './weights';

/** A few runs between two ends, the nearest to the origin first. */
export type Scope = readonly ReachedRun[];

/** Returns the scope of `directedRuns`, with those of the corridor's changes that lead from one of them to another. */
export function createScope(corridor: Corridor, directedRuns: readonly DirectedRun[]): Scope {
  const { forward, backward, alightingNodes } = corridor;
  const stopsByRun = new Map<DirectedRun, ReachedStop[]>();
  for (const directedRun of new Set(directedRuns)) {
    if (forward.side.isAvailable(directedRun)) stopsByRun.set(directedRun, []);
  }
  const callCounts = new Map<Interchange, number>();
  alightingNodes.forEach((node) => callCounts.set(node.interchange, 0));

  for (const access of backward.side.entries) {
    const { directedRun, stopIndex } = access;
    stopsByRun.get(getOppositeRun(directedRun))?.push({ isBoarding: false, stopIndex, node: null, access });
  }
  stopsByRun.forEach((stops, { firstCall }) => {
    for (let call = firstCall; call; call = call.nextCall) {
      const { stopIndex, arrivalNode, departureNode } = call;
      const callCount = callCounts.get(arrivalNode.interchange);
      if (callCount === undefined) continue;
      callCounts.set(arrivalNode.interchange, callCount + 1);
      if (alightingNodes.has(arrivalNode))
        stops.push({ isBoarding: false, stopIndex, node: arrivalNode, access: null });
      stops.push({ isBoarding: true, stopIndex, node: departureNode, access: null });
    }
  });
  for (const access of forward.side.entries) {
    stopsByRun.get(access.directedRun)?.push({ isBoarding: true, stopIndex: access.stopIndex, node: null, access });
  }

  const isUsable = ({ node }: ReachedStop) => !node || callCounts.get(node.interchange)! > 1;
  const getBoardingCost = ({ isBoarding, node }: ReachedStop) => {
    if (!isBoarding) return INFINITE_COST;
    return node ? forward.departureCosts[node.index]! : 0;
  };
  const runs: (ReachedRun & { startCost: number })[] = [];
  stopsByRun.forEach((allStops, directedRun) => {
    const stops = allStops.filter(isUsable);
    if (stops.length > 1) runs.push({ directedRun, stops, startCost: Math.min(...stops.map(getBoardingCost)) });
  });
  return runs.sort((first, second) => first.startCost - second.startCost).map(sortStops);
}
