import { memoizeByIdentity, memoizeByIndex } from '@/utils/lazy';

import type { CostTable } from './costs';
import { type Call, getGraph, type Node } from './graph';
import { INFINITE_COST } from './weights';

/** Where one ride from a node can end, with the lowest cost of such a ride. */
export interface Connections {
  /** The departures that were compared. */
  departures: readonly Call[];
  nodeIndexes: readonly number[];
  /** In ascending order, as `nodeIndexes` are listed. */
  costs: readonly number[];
}

/** Leaves out the conditional runs, so that the result holds for every query with these costs. */
function buildConnections(node: Node, { getRunCosts }: CostTable): Connections {
  const departures = node.departures.filter(
    ({ directedRun }) => !directedRun.isConditional && getRunCosts(directedRun),
  );
  const costsByNodeIndex = new Map<number, number>();
  for (const { directedRun, stopIndex, nextCall } of departures) {
    const { boardCosts, alightCosts } = getRunCosts(directedRun)!;
    for (let call = nextCall; call; call = call.nextCall) {
      const { index } = call.arrivalNode;
      const cost = boardCosts[stopIndex]! + alightCosts[call.stopIndex]!;
      if (cost < (costsByNodeIndex.get(index) ?? INFINITE_COST)) costsByNodeIndex.set(index, cost);
    }
  }
  const getCost = (nodeIndex: number) => costsByNodeIndex.get(nodeIndex)!;
  const nodeIndexes = [...costsByNodeIndex.keys()].sort((first, second) => getCost(first) - getCost(second));
  return { departures, nodeIndexes, costs: nodeIndexes.map(getCost) };
}

export const getConnectionLookup = memoizeByIdentity((costs: CostTable) =>
  memoizeByIndex(getGraph().nodes, (node) => buildConnections(node, costs)),
);
