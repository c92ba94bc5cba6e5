import { getNetwork } from '@/models/content/network';
import type { Section } from '@/models/content/types';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { isConditionalRun } from './availability';
import { markMinorNodes } from './cities';
import { type Change, describeChange, getPlatformGroup, isSamePlatformGroup, type PlatformGroup } from './platforms';
import { getRunIndex, listStationStops, type Run, type RunStop } from './runs';
import { hasWalks, listWalkableStationIds } from './walks';

/** The nodes that changes on foot connect. */
export type Interchange = readonly Node[];

/** A group of platforms at an interchange. */
export interface Node {
  index: number;
  platforms: PlatformGroup;
  interchange: Interchange;
  /** True in a city, unless a JR express calls at the interchange. */
  isMinor: boolean;
  /** The calls at which a traveller can board here. */
  departures: Call[];
  /** `departures`, divided by whether their run is conditional. */
  regularDepartures: readonly Call[];
  conditionalDepartures: readonly Call[];
  /** The range of its connections: one for each node that a regular departure reaches. */
  connectionStart: number;
  connectionEnd: number;
  /** The changes after alighting here, the one to this node itself included. */
  transfers: Transfer[];
}

export interface Transfer {
  index: number;
  toNode: Node;
  change: Change;
}

/** A run in one direction. */
export interface DirectedRun {
  index: number;
  run: Run;
  /** The difference between a stop's index and that of the stop before it. */
  step: 1 | -1;
  firstCall: Call | null;
  isConditional: boolean;
}

/** A place to board. The stops between it and `nextCall` are not interchanges, so a search skips them. */
export interface Departure {
  directedRun: DirectedRun;
  stopIndex: number;
  nextCall: Call | null;
}

/** A stop of a directed run at an interchange. Its nodes differ where a through train enters another fare system. */
export interface Call extends Departure {
  arrivalNode: Node;
  departureNode: Node;
}

/** The network contracted to its interchanges. */
interface Graph {
  nodes: Node[];
  nodesByStationId: Map<string, Node[]>;
  transfers: Transfer[];
  /** Each run in the order of its stops, followed by its opposite. */
  directedRuns: DirectedRun[];
}

const STATIONS_PER_STEP = 50;

/** Returns the section that leaves a stop towards `stopIndex + step` or, at the end of the run, the one behind it. */
function getAdjacentSection({ run, stopIndex }: RunStop, step: number): Section {
  const { offset } = run.stops[stopIndex]!;
  const isAfterStop = stopIndex === 0 || (step > 0 && stopIndex < run.stops.length - 1);
  return run.pattern.forwardSections[isAfterStop ? offset : offset - 1]!;
}

/** Returns the platforms that a run uses at a stop, for the hop between it and `stopIndex + step`. */
export function getStopPlatforms(stop: RunStop, step: number): PlatformGroup {
  const { pattern, stops } = stop.run;
  return getPlatformGroup(pattern.service, getAdjacentSection(stop, step), stops[stop.stopIndex]!.stationId);
}

/** False where every run goes on between the same two neighbours, since a change can as well be made at those. */
function isInterchange(stationId: string): boolean {
  if (hasWalks(stationId)) return true;
  const stationStops = listStationStops(stationId);
  if (stationStops.length <= 1) return false;
  const neighborIds = new Set<string | undefined>();
  for (const { run, stopIndex } of stationStops) {
    neighborIds.add(run.stops[stopIndex - 1]?.stationId).add(run.stops[stopIndex + 1]?.stationId);
  }
  return neighborIds.size > 2 || neighborIds.has(undefined);
}

function findOrAddNode({ nodes, nodesByStationId }: Graph, platforms: PlatformGroup): Node {
  const stationNodes = nodesByStationId.get(platforms.stationId)!;
  let node = stationNodes.find((candidate) => isSamePlatformGroup(candidate.platforms, platforms));
  if (!node) {
    node = {
      index: nodes.length,
      platforms,
      interchange: [],
      isMinor: false,
      departures: [],
      regularDepartures: [],
      conditionalDepartures: [],
      connectionStart: 0,
      connectionEnd: 0,
      transfers: [],
    };
    nodes.push(node);
    nodesByStationId.set(platforms.stationId, stationNodes.concat(node));
  }
  return node;
}

/** Adds a call before the other calls of `directedRun`. */
function prependCall(directedRun: DirectedRun, stopIndex: number, arrivalNode: Node, departureNode: Node) {
  const { run, step, firstCall: nextCall } = directedRun;
  const call = { directedRun, stopIndex, nextCall, arrivalNode, departureNode };
  directedRun.firstCall = call;
  // Unlike `push`, `concat` reserves no spare capacity.
  if (run.stops[stopIndex + step]) departureNode.departures = departureNode.departures.concat(call);
}

function addRun(graph: Graph, run: Run) {
  const interchangeStops: { stopIndex: number; nodeBefore: Node; nodeAfter: Node }[] = [];
  run.stops.forEach(({ stationId }, stopIndex) => {
    if (!graph.nodesByStationId.has(stationId)) return;
    const getNode = (step: number) => findOrAddNode(graph, getStopPlatforms({ run, stopIndex }, step));
    interchangeStops.push({ stopIndex, nodeBefore: getNode(-1), nodeAfter: getNode(1) });
  });

  const isConditional = isConditionalRun(run);
  const forward: DirectedRun = { index: graph.directedRuns.length, run, step: 1, firstCall: null, isConditional };
  const backward: DirectedRun = { index: forward.index + 1, run, step: -1, firstCall: null, isConditional };
  graph.directedRuns.push(forward, backward);
  for (const { stopIndex, nodeBefore, nodeAfter } of interchangeStops) {
    prependCall(backward, stopIndex, nodeAfter, nodeBefore);
  }
  for (const { stopIndex, nodeBefore, nodeAfter } of interchangeStops.reverse()) {
    prependCall(forward, stopIndex, nodeBefore, nodeAfter);
  }
}

function addTransfers({ nodesByStationId, transfers }: Graph, node: Node) {
  const toNodes = listWalkableStationIds(node.platforms.stationId).flatMap((id) => nodesByStationId.get(id) ?? []);
  node.transfers = toNodes.map((toNode, offset) => ({
    index: transfers.length + offset,
    toNode,
    change: describeChange(node.platforms, toNode.platforms),
  }));
  transfers.push(...node.transfers);
  for (const toNode of toNodes) toNode.interchange = toNodes;
}

function divideDepartures(node: Node) {
  const isConditional = (call: Call) => call.directedRun.isConditional;
  node.conditionalDepartures = node.departures.filter(isConditional);
  node.regularDepartures =
    node.conditionalDepartures.length > 0 ? node.departures.filter((call) => !isConditional(call)) : node.departures;
}

function reserveConnections({ nodes }: Graph, node: Node) {
  const reachedNodes = new Set<Node>();
  for (const { nextCall } of node.regularDepartures) {
    for (let call = nextCall; call; call = call.nextCall) reachedNodes.add(call.arrivalNode);
  }
  node.connectionStart = nodes[node.index - 1]?.connectionEnd ?? 0;
  node.connectionEnd = node.connectionStart + reachedNodes.size;
}

function* buildGraph(): Task<Graph> {
  yield* getRunIndex.prepare();
  const { runs } = getRunIndex();
  const graph: Graph = { nodes: [], nodesByStationId: new Map(), transfers: [], directedRuns: [] };
  let stationCount = 0;
  for (const stationId of getNetwork().stations.keys()) {
    if (isInterchange(stationId)) graph.nodesByStationId.set(stationId, []);
    if (stationCount++ % STATIONS_PER_STEP === 0) yield;
  }
  for (const run of runs) {
    addRun(graph, run);
    yield;
  }
  for (const node of graph.nodes) {
    addTransfers(graph, node);
    divideDepartures(node);
    reserveConnections(graph, node);
    yield;
  }
  yield* markMinorNodes(graph.nodes);
  return graph;
}

export const getGraph = createSteppedGetter(buildGraph);

export function getDirectedRun(run: Run, step: number): DirectedRun {
  return getGraph().directedRuns[run.index * 2 + (step > 0 ? 0 : 1)]!;
}

export function getOppositeRun({ run, step }: DirectedRun): DirectedRun {
  return getDirectedRun(run, -step);
}

/** Returns the first of the calls from `firstCall` on that comes after `stopIndex`. */
export function findNextCall(firstCall: Call | null, stopIndex: number): Call | null {
  let call = firstCall;
  while (call && (call.stopIndex - stopIndex) * call.directedRun.step <= 0) call = call.nextCall;
  return call;
}
