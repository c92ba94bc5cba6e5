import { createLazyGetter } from '@/utils/lazy';

import { type Hop, listHops } from './hops';
import { getPlatformGroup, isSamePlatformGroup, type PlatformGroup } from './platforms';
import type { Boarding } from './types';
import { listWalkableStationIds } from './walks';

/** Lists of indexes in compressed sparse row form: list `i` is `items[offsets[i]]` up to `items[offsets[i + 1]]`. */
export interface AdjacencyLists {
  offsets: Int32Array;
  items: Int32Array;
}

/**
 * The network as flat arrays. A node is a group of platforms. An edge is a hop in one direction: `hops` in order,
 * followed by their opposite directions in reverse order. A run is the consecutive edges of one train.
 */
export interface Graph {
  hops: readonly Hop[];
  nodeCount: number;
  nodePlatforms: readonly PlatformGroup[];
  nodesByStationId: ReadonlyMap<string, readonly number[]>;
  edgeFromNodes: Int32Array;
  edgeToNodes: Int32Array;
  edgeRuns: Int32Array;
  runCount: number;
  /** Run `i` is the edges from `runOffsets[i]` up to `runOffsets[i + 1]`. */
  runOffsets: Int32Array;
  /** The edges that leave each node. */
  departures: AdjacencyLists;
  /** The nodes that a traveller can change to from each node, itself included. Empty if it has no other train. */
  transfers: AdjacencyLists;
}

/** Converts values by hop index, one array for each direction, to values by edge index. */
export function indexByEdge(forwardValues: readonly number[], backwardValues = forwardValues): Int32Array {
  const values = new Int32Array(forwardValues.length * 2);
  values.set(backwardValues);
  values.reverse().set(forwardValues);
  return values;
}

function buildAdjacencyLists(lists: readonly (readonly number[])[]): AdjacencyLists {
  const offsets = new Int32Array(lists.length + 1);
  lists.forEach((list, index) => {
    offsets[index + 1] = offsets[index]! + list.length;
  });
  return { offsets, items: new Int32Array(lists.flat()) };
}

function buildNodes(hops: readonly Hop[]) {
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
  return { nodeCount: nodePlatforms.length, nodePlatforms,
    nodesByStationId,
    edgeFromNodes: indexByEdge(fromNodes, toNodes),
    edgeToNodes: indexByEdge(toNodes, fromNodes),
  };
}

function buildRuns(hops: readonly Hop[]) {
  const startsRun = indexByEdge(
    hops.map((hop, index) => Number(hop.fromStop !== hops[index - 1]?.toStop)),
    hops.map((hop, index) => Number(hop.toStop !== hops[index + 1]?.fromStop)),
  );
  const firstEdges: number[] = [];
  const edgeRuns = startsRun.map((isStart, edge) => {
    if (isStart) firstEdges.push(edge);
    return firstEdges.length - 1;
  });
  return { edgeRuns, runCount: firstEdges.length, runOffsets: new Int32Array([...firstEdges, edgeRuns.length]) };
}

/** Lists the nodes of `stationId` and of every station within a walk of it. */
export function listWalkableNodes({ nodesByStationId }: Pick<Graph, 'nodesByStationId'>, stationId: string): number[] {
  return listWalkableStationIds(stationId).flatMap((walkableId) => nodesByStationId.get(walkableId) ?? []);
}

export const getGraph = createLazyGetter((): Graph => {
  const hops = listHops();
  const nodes = buildNodes(hops);
  const departureLists = nodes.nodePlatforms.map((): number[] => []);
  nodes.edgeFromNodes.forEach((node, edge) => departureLists[node]!.push(edge));
  const transferLists = nodes.nodePlatforms.map(({ stationId }, node) => {
    const walkableNodes = listWalkableNodes(nodes, stationId);
    const stops = departureLists[node]!.map((edge) => getEdgeStops(hops, edge).fromStop);
    return walkableNodes.length > 1 || stops.some((stop) => stop !== stops[0]) ? walkableNodes : [];
  });
  return {
    hops,
    ...nodes,
    ...buildRuns(hops),
    departures: buildAdjacencyLists(departureLists),
    transfers: buildAdjacencyLists(transferLists),
  };
});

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
