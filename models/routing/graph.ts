import { createLazyGetter } from '@/utils/lazy';

import { type Hop, getHops } from './hops';
import { type Change, describeChange, getPlatformGroup, isSamePlatformGroup, type PlatformGroup } from './platforms';
import type { Boarding } from './types';
import { listWalkableStationIds } from './walks';

interface Transfer {
  fromNode: number;
  toNode: number;
  change: Change;
}

/**
 * The network as flat arrays. A node is a group of platforms. An edge is a hop in one direction: `hops` in order,
 * followed by their opposite directions in reverse order. A run is the consecutive edges of one train.
 */
interface Graph {
  hops: readonly Hop[];
  nodeCount: number;
  nodePlatforms: readonly PlatformGroup[];
  nodesByStationId: ReadonlyMap<string, readonly number[]>;
  edgeFromNodes: Int32Array;
  edgeToNodes: Int32Array;
  /** The edges that end at each node. */
  arrivingEdgeLists: readonly (readonly number[])[];
  /** 1 for the last edge of a run, otherwise 0. */
  endsRun: Int32Array;
  /** By edge: the first edge of its run. */
  runStartEdges: Int32Array;
  /** The changes of train at every interchange, those from a node to itself included. */
  transfers: readonly Transfer[];
}

/** Converts values by hop index, one array for each direction, to values by edge index. */
export function indexByEdge(forwardValues: readonly number[], backwardValues = forwardValues): Int32Array {
  const values = new Int32Array(forwardValues.length * 2);
  values.set(backwardValues);
  values.reverse().set(forwardValues);
  return values;
}

export const getNodes = createLazyGetter(() => {
  const hops = getHops();
  const nodePlatforms: PlatformGroup[] = [];
  const nodesByStationId = new Map<string, number[]>();
  function findOrAddNode(platforms: PlatformGroup): number {
    const stationNodes = nodesByStationId.get(platforms.stationId) ?? [];
    const existingNode = stationNodes.find((node) => isSamePlatformGroup(nodePlatforms[node]!, platforms));
    if (existingNode !== undefined) return existingNode;
    const node = nodePlatforms.length;
    nodePlatforms.push(platforms);
    nodesByStationId.set(platforms.stationId, [...stationNodes, node]);
    return node;
  }

  const fromNodes = hops.map(({ pattern, sections, fromStop }) =>
    findOrAddNode(getPlatformGroup(pattern.service, sections[0]!, fromStop.stationId)),
  );
  const toNodes = hops.map(({ pattern, sections, toStop }) =>
    findOrAddNode(getPlatformGroup(pattern.service, sections.at(-1)!, toStop.stationId)),
  );
  const edgeToNodes = indexByEdge(toNodes, fromNodes);
  const arrivingEdgeLists = nodePlatforms.map((): number[] => []);
  edgeToNodes.forEach((node, edge) => arrivingEdgeLists[node]!.push(edge));
  return {
    nodeCount: nodePlatforms.length,
    nodePlatforms,
    nodesByStationId,
    edgeFromNodes: indexByEdge(fromNodes, toNodes),
    edgeToNodes,
    arrivingEdgeLists,
  };
});

/** Lists the nodes of `stationId` and of every station within a walk of it. */
export function listWalkableNodes({ nodesByStationId }: Pick<Graph, 'nodesByStationId'>, stationId: string): number[] {
  const nodes: number[] = [];
  for (const walkableId of listWalkableStationIds(stationId)) nodes.push(...(nodesByStationId.get(walkableId) ?? []));
  return nodes;
}

/** Leaves out a node where every train runs on between the same two neighbours: a change can as well be made there. */
function listTransfers(nodes: ReturnType<typeof getNodes>, endsRun: Int32Array): Transfer[] {
  const { nodePlatforms, edgeFromNodes, arrivingEdgeLists } = nodes;
  const isJunction = (edges: readonly number[]) =>
    edges.length > 2 && new Set(edges.map((edge) => edgeFromNodes[edge])).size > 2;

  const transfers: Transfer[] = [];
  arrivingEdgeLists.forEach((edges, fromNode) => {
    const platforms = nodePlatforms[fromNode]!;
    const toNodes = listWalkableNodes(nodes, platforms.stationId);
    if (toNodes.length === 1 && !edges.some((edge) => endsRun[edge]) && !isJunction(edges)) return;
    for (const toNode of toNodes)
      transfers.push({ fromNode, toNode, change: describeChange(platforms, nodePlatforms[toNode]!) });
  });
  return transfers;
}

export const getGraph = createLazyGetter((): Graph => {
  const hops = getHops();
  const nodes = getNodes();
  const endsRun = indexByEdge(
    hops.map((hop, index) => Number(hop.toStop !== hops[index + 1]?.fromStop)),
    hops.map((hop, index) => Number(hop.fromStop !== hops[index - 1]?.toStop)),
  );
  const runStartEdges = new Int32Array(endsRun.length);
  for (let edge = 1; edge < endsRun.length; edge++) {
    runStartEdges[edge] = endsRun[edge - 1] ? edge : runStartEdges[edge - 1]!;
  }
  return { hops, ...nodes, endsRun, runStartEdges, transfers: listTransfers(nodes, endsRun) };
});

export function reverseEdge(edge: number): number {
  return getGraph().endsRun.length - 1 - edge;
}

export function getEdgeStops(hops: readonly Hop[], edge: number): Pick<Hop, 'pattern' | 'fromStop' | 'toStop'> {
  if (edge < hops.length) return hops[edge]!;
  const { pattern, fromStop, toStop } = hops[hops.length * 2 - 1 - edge]!;
  return { pattern, fromStop: toStop, toStop: fromStop };
}

/** Describes the ride from the start of `firstEdge` to the end of `lastEdge`, which are on the same run. */
export function createBoarding(firstEdge: number, lastEdge: number): Boarding {
  const { hops } = getGraph();
  const { pattern, fromStop } = getEdgeStops(hops, firstEdge);
  const { toStop } = getEdgeStops(hops, lastEdge);
  return { serviceId: pattern.service.id, fromStationId: fromStop.stationId, toStationId: toStop.stationId };
}
