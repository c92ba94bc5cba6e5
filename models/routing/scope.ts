import type { Corridor } from './corridor';
import type { DirectedRun, Interchange, Node } from './graph';
import { createStopLister, type ReachedRun, type ReachedStop } from './reachedRuns';
import { INFINITE_COST } from './weights';

/** A few runs between two ends, the nearest to the origin first. */
export type Scope = readonly ReachedRun[];

/** Keeps those of `nodes` whose interchange has more than one call of `directedRuns`. */
function listSharedNodes(nodes: ReadonlySet<Node>, directedRuns: readonly DirectedRun[]): Node[] {
  const servedInterchanges = new Set<Interchange>();
  const sharedInterchanges = new Set<Interchange>();
  for (const { firstCall } of directedRuns) {
    for (let call = firstCall; call; call = call.nextCall) {
      const { interchange } = call.arrivalNode;
      (servedInterchanges.has(interchange) ? sharedInterchanges : servedInterchanges).add(interchange);
    }
  }
  return [...nodes].filter((node) => sharedInterchanges.has(node.interchange));
}

/** Returns the scope of `directedRuns`, with those of the corridor's changes that lead from one of them to another. */
export function createScope({ forward, alightingNodes }: Corridor, directedRuns: readonly DirectedRun[]): Scope {
  const runs = [...new Set(directedRuns)].filter(forward.side.isAvailable);
  const sharedNodes = listSharedNodes(alightingNodes, runs);
  const boardingNodes = new Set(sharedNodes.flatMap((node) => node.interchange));
  function getBoardingCost({ isBoarding, node }: ReachedStop): number {
    if (!isBoarding) return INFINITE_COST;
    return node ? forward.departureCosts[node.index]! : 0;
  }
  return runs
    .map(createStopLister(forward.setup, boardingNodes, new Set(sharedNodes)))
    .filter(({ stops }) => stops.length > 1)
    .map((run) => ({ run, startCost: Math.min(...run.stops.map(getBoardingCost)) }))
    .sort((first, second) => first.startCost - second.startCost)
    .map(({ run }) => run);
}
