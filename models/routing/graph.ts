import { sumTenthsKm } from '@/models/content/lineSections';
import type { Section } from '@/models/content/types';
import { createLazyGetter } from '@/utils/lazy';

import {
  getPatterns,
  getRunningSeconds,
  isRestrictedRide,
  listPatternSections,
  type Pattern,
  type PatternStop,
} from './patterns';
import { getPlatformGroup, isSamePlatformGroup, type PlatformGroup } from './platforms';
import { listWalkableStationIds } from './walks';

/** One group of platforms. */
export interface GraphNode {
  index: number;
  platforms: PlatformGroup;
  /** The first hop of each train that leaves these platforms. */
  departures: Hop[];
  /** Includes the transfer to the node itself: a change of train on the same platforms. */
  transfers: Transfer[];
}

/** A train's run from one stop to its next, in one direction. */
export interface Hop {
  index: number;
  pattern: Pattern;
  fromStop: PatternStop;
  toStop: PatternStop;
  fromNode: GraphNode;
  toNode: GraphNode;
  sections: readonly Section[];
  tenthsKm: number;
  seconds: number;
  /** The same train's next hop. */
  next: Hop | null;
  /** A traveller who boards for this hop may alight only after a hop with at least this index. */
  minAlightIndex: number;
}

export interface Transfer {
  index: number;
  fromNode: GraphNode;
  toNode: GraphNode;
}

export interface Graph {
  nodes: GraphNode[];
  nodesByStationId: Map<string, GraphNode[]>;
  hops: Hop[];
  /** The first hop of each pattern, in each direction. */
  firstHops: Hop[];
  transfers: Transfer[];
}

function findOrAddNode(graph: Graph, platforms: PlatformGroup): GraphNode {
  const stationNodes = graph.nodesByStationId.get(platforms.stationId) ?? [];
  const existingNode = stationNodes.find((node) => isSamePlatformGroup(node.platforms, platforms));
  if (existingNode) return existingNode;
  const node: GraphNode = { index: graph.nodes.length, platforms, departures: [], transfers: [] };
  graph.nodes.push(node);
  graph.nodesByStationId.set(platforms.stationId, [...stationNodes, node]);
  return node;
}

/** Adds the hops between consecutive `stops`, except those that start on one of `skippedSections`. */
function addHops(
  graph: Graph,
  pattern: Pattern,
  stops: readonly PatternStop[],
  skippedSections?: ReadonlySet<Section>,
) {
  let previousHop: Hop | null = null;
  for (let stopIndex = 1; stopIndex < stops.length; stopIndex++) {
    const fromStop = stops[stopIndex - 1]!;
    const toStop = stops[stopIndex]!;
    const sections = listPatternSections(pattern, fromStop.offset, toStop.offset);
    if (skippedSections?.has(sections[0]!)) {
      previousHop = null;
      continue;
    }
    const restrictedStopCount = pattern.record?.restrictedStopGroups
      ? stops.slice(stopIndex).filter((stop) => isRestrictedRide(pattern, fromStop.stationId, stop.stationId)).length
      : 0;
    const hop: Hop = {
      index: graph.hops.length,
      pattern,
      fromStop,
      toStop,
      fromNode: findOrAddNode(graph, getPlatformGroup(pattern.service, sections[0]!, fromStop.stationId)),
      toNode: findOrAddNode(graph, getPlatformGroup(pattern.service, sections.at(-1)!, toStop.stationId)),
      sections,
      tenthsKm: sumTenthsKm(sections),
      seconds: getRunningSeconds(pattern, fromStop.offset, toStop.offset),
      next: null,
      minAlightIndex: graph.hops.length + restrictedStopCount,
    };
    graph.hops.push(hop);
    hop.fromNode.departures.push(hop);
    if (previousHop) previousHop.next = hop;
    else graph.firstHops.push(hop);
    previousHop = hop;
  }
}

/** Lists the nodes of `stationId` and of every station within a walk of it. */
export function listWalkableNodes(graph: Graph, stationId: string): GraphNode[] {
  return listWalkableStationIds(stationId).flatMap((walkableId) => graph.nodesByStationId.get(walkableId) ?? []);
}

function addTransfers(graph: Graph, fromNode: GraphNode) {
  for (const toNode of listWalkableNodes(graph, fromNode.platforms.stationId)) {
    const transfer = { index: graph.transfers.length, fromNode, toNode };
    graph.transfers.push(transfer);
    fromNode.transfers.push(transfer);
  }
}

export const getGraph = createLazyGetter((): Graph => {
  const graph: Graph = { nodes: [], nodesByStationId: new Map(), hops: [], firstHops: [], transfers: [] };
  const patterns = [...getPatterns().values()];
  // A listed local service on a single line replaces that line's implicit stopping service on the track it covers.
  const listedLocalSections = new Set(
    patterns
      .filter(({ record }) => record?.kind === 'local' && record.route.length === 1)
      .flatMap((pattern) => [...pattern.forwardSections, ...pattern.backwardSections]),
  );
  for (const pattern of patterns) {
    const skippedSections = pattern.record ? undefined : listedLocalSections;
    addHops(graph, pattern, pattern.stops, skippedSections);
    addHops(graph, pattern, [...pattern.stops].reverse(), skippedSections);
  }
  for (const node of graph.nodes) addTransfers(graph, node);
  return graph;
});
