import { createLazyGetter, memoizeByIdentity } from '@/utils/lazy';

import type { CostTable } from './costs';
import { getGraph, type Node } from './graph';
import { INFINITE_COST } from './weights';

/**
 * For each node, the nodes that one ride on a regular run reaches, with the lowest cost of such a ride. They lie
 * between the node's `connectionStart` and `connectionEnd`, in ascending order of cost.
 */
export interface Connections {
  nodeIndexes: Uint16Array;
  costs: Int32Array;
  /** Fills in the connections of `node`, on the first call for it. */
  prepare: (node: Node) => void;
}

/** By node index. Every value is INFINITE_COST between two calls of `fillConnections`. */
const getScratchCosts = createLazyGetter(() => new Int32Array(getGraph().nodes.length).fill(INFINITE_COST));

function fillConnections(connections: Connections, node: Node, { getRunCosts }: CostTable) {
  const minCosts = getScratchCosts();
  const nodeIndexes: number[] = [];
  node.regularDepartures.forEach(({ directedRun, stopIndex, nextCall }) => {
    const runCosts = getRunCosts(directedRun);
    if (!runCosts) return;
    const boardCost = runCosts.boardCosts[stopIndex]!;
    for (let call = nextCall; call; call = call.nextCall) {
      const { index } = call.arrivalNode;
      const cost = boardCost + runCosts.alightCosts[call.stopIndex]!;
      if (cost >= minCosts[index]!) continue;
      if (minCosts[index] === INFINITE_COST) nodeIndexes.push(index);
      minCosts[index] = cost;
    }
  });
  nodeIndexes.sort((first, second) => minCosts[first]! - minCosts[second]!);
  connections.nodeIndexes.set(nodeIndexes, node.connectionStart);
  nodeIndexes.forEach((nodeIndex, offset) => {
    connections.costs[node.connectionStart + offset] = minCosts[nodeIndex]!;
    minCosts[nodeIndex] = INFINITE_COST;
  });
}

export const getConnections = memoizeByIdentity((costTable: CostTable): Connections => {
  const { nodes } = getGraph();
  const connectionCount = nodes.at(-1)!.connectionEnd;
  const isPrepared = new Uint8Array(nodes.length);
  const connections = {
    nodeIndexes: new Uint16Array(connectionCount),
    costs: new Int32Array(connectionCount).fill(INFINITE_COST),
    prepare(node: Node) {
      if (isPrepared[node.index]) return;
      fillConnections(connections, node, costTable);
      isPrepared[node.index] = 1;
    },
  };
  return connections;
});
