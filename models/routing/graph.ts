import type { Section } from '@/models/content/types';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { type Change, describeChange, getPlatformGroup, isSamePlatformGroup, type PlatformGroup } from './platforms';
import { getRunIndex, type Run, type RunStop } from './runs';
import { hasWalks, listWalkableStationIds } from './walks';

/** A group of platforms at an interchange. */
export interface Node {
  index: number;
  platforms: PlatformGroup;
  /** The calls at which a traveller can board here. */
  departures: Call[];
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
}

/** A place to board. The stops between it and `nextCall` are not interchanges, so a search skips them. */
export interface Departure {
  directedRun: DirectedRun;
  stopIndex: number;
  nextCall: Call | null;
}

/** A stop of a directed run at an interchange. Its nodes differ where a through train enters another fare system. */
export interface Call extends Departure {
  index: number;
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
  callCount: number;
}

const STATIONS_PER_STEP = 200;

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
function isInterchange(stationId: string, stationStops: readonly RunStop[]): boolean {
  if (hasWalks(stationId)) return true;
  if (stationStops.length === 1) return false;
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
    node = { index: nodes.length, platforms, departures: [], transfers: [] };
    nodes.push(node);
    stationNodes.push(node);
  }
  return node;
}

/** Adds a call before the other calls of `directedRun`. */
function prependCall(
  graph: Graph,
  directedRun: DirectedRun,
  stopIndex: number,
  arrivalNode: Node,
  departureNode: Node,
) {
  const { run, step, firstCall: nextCall } = directedRun;
  const call = { directedRun, stopIndex, nextCall, index: graph.callCount++, arrivalNode, departureNode };
  directedRun.firstCall = call;
  if (run.stops[stopIndex + step]) departureNode.departures.push(call);
}

function addRun(graph: Graph, run: Run) {
  const interchangeStops: { stopIndex: number; nodeBefore: Node; nodeAfter: Node }[] = [];
  run.stops.forEach(({ stationId }, stopIndex) => {
    if (!graph.nodesByStationId.has(stationId)) return;
    const getNode = (step: number) => findOrAddNode(graph, getStopPlatforms({ run, stopIndex }, step));
    interchangeStops.push({ stopIndex, nodeBefore: getNode(-1), nodeAfter: getNode(1) });
  });

  const forward: DirectedRun = { index: graph.directedRuns.length, run, step: 1, firstCall: null };
  const backward: DirectedRun = { index: forward.index + 1, run, step: -1, firstCall: null };
  graph.directedRuns.push(forward, backward);
  for (const { stopIndex, nodeBefore, nodeAfter } of interchangeStops) {
    prependCall(graph, backward, stopIndex, nodeAfter, nodeBefore);
  }
  for (const { stopIndex, nodeBefore, nodeAfter } of interchangeStops.reverse()) {
    prependCall(graph, forward, stopIndex, nodeBefore, nodeAfter);
  }
}

function addTransfers({ nodesByStationId, transfers }: Graph, node: Node) {
  for (const stationId of listWalkableStationIds(node.platforms.stationId)) {
    for (const toNode of nodesByStationId.get(stationId) ?? []) {
      const transfer = { index: transfers.length, toNode, change: describeChange(node.platforms, toNode.platforms) };
      transfers.push(transfer);
      node.transfers.push(transfer);
    }
  }
}

function* buildGraph(): Task<Graph> {
  yield* getRunIndex.prepare();
  const { runs, stopsByStationId } = getRunIndex();
  const graph: Graph = { nodes: [], nodesByStationId: new Map(), transfers: [], directedRuns: [], callCount: 0 };
  let stationCount = 0;
  for (const [stationId, stationStops] of stopsByStationId) {
    if (isInterchange(stationId, stationStops)) graph.nodesByStationId.set(stationId, []);
    if (stationCount++ % STATIONS_PER_STEP === 0) yield;
  }
  for (const run of runs) {
    addRun(graph, run);
    yield;
  }
  for (const node of graph.nodes) {
    addTransfers(graph, node);
    yield;
  }
  return graph;
}

export const getGraph = createSteppedGetter(buildGraph);

export function getDirectedRun(run: Run, step: number): DirectedRun {
  return getGraph().directedRuns[run.index * 2 + (step > 0 ? 0 : 1)]!;
}

export function getOppositeRun({ run, step }: DirectedRun): DirectedRun {
  return getDirectedRun(run, -step);
}
