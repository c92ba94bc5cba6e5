import { getOrInsert } from '@/utils/lazy';

import type { Corridor } from './corridor';
import { getQueryCosts, type RunCosts } from './costs';
import type { Interchange, Node, Transfer } from './graph';
import { selectInterchanges } from './interchanges';
import type { RunRide } from './paths';
import { getRunningSeconds, getRunningTenthsKm } from './patterns';
import type { ReachedRun, ReachedStop } from './reachedRuns';
import type { SearchTree } from './searchTree';
import type { RideFilter } from './types';
import { convertMinutesToCost } from './weights';

export interface ScopeRide extends RunRide {
  boarding: ReachedStop;
  alighting: ReachedStop;
  tenthsKm: number;
  /** The cost of the corridor's best route that includes the ride. */
  routeCost: number;
}

export type Edge = { from: Vertex } & ({ ride: ScopeRide; transfer: null } | { ride: null; transfer: Transfer });

/** An end of the routes, having alighted at a node, or being ready to board at one. */
interface Vertex {
  index: number;
  /** The cost from the origin less the cost to the destination. Every ride increases it. */
  progress: number;
  /** The cost of the corridor's best route through the vertex. */
  routeCost: number;
  /** The edges that lead here. */
  edges: Edge[];
}

/** The rides and changes of a corridor as an acyclic graph, in topological order from the origin to the destination. */
export type Scope = readonly Vertex[];

const DEFAULT_INTERCHANGE_COUNT = 14;

/** Against the best route through either of its vertices, a ride may add a base cost plus a share of its own time. */
const BASE_DETOUR_COST = convertMinutesToCost(10);
const DETOUR_TIME_SHARE = 0.7;

const createVertex = (progress: number, routeCost: number): Vertex => ({ index: -1, progress, routeCost, edges: [] });

/** True for two rides between the same vertices that cost the same with any pass, such as a rapid and a local train. */
function hasSameFare(first: ScopeRide, second: ScopeRide): boolean {
  if (first.tenthsKm !== second.tenthsKm) return false;
  const firstService = first.directedRun.run.pattern.service;
  const secondService = second.directedRun.run.pattern.service;
  return (
    firstService.trainId === secondService.trainId &&
    firstService.mode === 'rail' &&
    secondService.mode === 'rail' &&
    first.boarding.access?.platforms.fareSystemId === second.boarding.access?.platforms.fareSystemId
  );
}

/** Of the rides with the same fare, keeps the one of lowest cost. */
function addRide(from: Vertex, { edges }: Vertex, ride: ScopeRide) {
  const rival = edges.find((edge) => edge.from === from && hasSameFare(edge.ride!, ride));
  if (!rival) edges.push({ from, ride, transfer: null });
  else if (ride.routeCost < rival.ride!.routeCost) rival.ride = ride;
}

function addRides({ directedRun, stops }: ReachedRun, runCosts: RunCosts, getVertex: (stop: ReachedStop) => Vertex) {
  const { pattern, stops: runStops } = directedRun.run;
  const vertices = stops.map(getVertex);
  stops.forEach((boarding, boardingIndex) => {
    if (!boarding.isBoarding) return;
    const from = vertices[boardingIndex]!;
    const fromStopIndex = boarding.stopIndex;
    const fromOffset = runStops[fromStopIndex]!.offset;
    const onBoardCost = boarding.cost + runCosts.boardCosts[fromStopIndex]!;
    for (let index = boardingIndex + 1; index < stops.length; index++) {
      const alighting = stops[index]!;
      const to = vertices[index]!;
      if (alighting.isBoarding || to.progress <= from.progress) continue;
      const toStopIndex = alighting.stopIndex;
      const toOffset = runStops[toStopIndex]!.offset;
      const routeCost = onBoardCost + runCosts.alightCosts[toStopIndex]! + alighting.cost;
      const maxDetourCost = BASE_DETOUR_COST + getRunningSeconds(pattern, fromOffset, toOffset) * DETOUR_TIME_SHARE;
      if (routeCost - Math.max(from.routeCost, to.routeCost) > maxDetourCost) continue;
      const tenthsKm = getRunningTenthsKm(pattern, fromOffset, toOffset);
      addRide(from, to, { directedRun, fromStopIndex, toStopIndex, boarding, alighting, tenthsKm, routeCost });
    }
  });
}

/** Lists the vertices that lead to `destination` in topological order, and sets their indexes. */
function sortVertices(origin: Vertex, destination: Vertex): Vertex[] {
  const vertices: Vertex[] = [];
  function visit(vertex: Vertex) {
    if (vertex.index >= 0) return;
    vertex.edges.forEach((edge) => visit(edge.from));
    vertex.index = vertices.length;
    vertices.push(vertex);
  }
  visit(origin);
  visit(destination);
  return vertices;
}

interface ScopeOptions {
  /** Replaces the filter of the corridor's query. */
  allowedRides?: RideFilter;
  interchangeCount?: number;
  /** A route may change at these stations of the corridor, as well as at its best interchanges. */
  changeStationIds?: readonly string[];
}

export function createScope(corridor: Corridor, options: ScopeOptions = {}): Scope {
  const { allowedRides, interchangeCount = DEFAULT_INTERCHANGE_COUNT, changeStationIds = [] } = options;
  const { query, forward, backward, bestRoute, bestCost } = corridor;
  const origin = createVertex(-Infinity, bestCost);
  const destination = createVertex(Infinity, bestCost);
  const departures = new Map<Node, Vertex>();
  const arrivals = new Map<Node, Vertex>();
  const progresses = new Map<Interchange, number>();

  const getMinCost = ({ arrivalCosts }: SearchTree, nodes: Interchange) =>
    Math.min(...nodes.map(({ index }) => arrivalCosts[index]!));
  const getProgress = (nodes: Interchange) => getMinCost(forward, nodes) - getMinCost(backward, nodes);
  const createNodeVertex = (tree: SearchTree, opposite: SearchTree, { index, interchange }: Node) =>
    createVertex(
      getOrInsert(progresses, interchange, getProgress),
      tree.departureCosts[index]! + opposite.arrivalCosts[index]!,
    );
  const createDeparture = (node: Node) => createNodeVertex(forward, backward, node);
  const createArrival = (node: Node) => createNodeVertex(backward, forward, node);
  function getVertex({ isBoarding, node }: ReachedStop): Vertex {
    if (!node) return isBoarding ? origin : destination;
    return isBoarding ? getOrInsert(departures, node, createDeparture) : getOrInsert(arrivals, node, createArrival);
  }

  const { getRunCosts } = getQueryCosts({ ...query, allowedRides });
  const bestChangeIds = bestRoute.rides.slice(1).map((ride) => ride.fromStationId);
  const interchanges = selectInterchanges(corridor, interchangeCount, [...bestChangeIds, ...changeStationIds]);
  const isSelected = ({ node }: ReachedStop) => !node || interchanges.has(node.interchange);
  corridor.runs.forEach(({ directedRun, stops }) => {
    const runCosts = getRunCosts(directedRun);
    if (runCosts) addRides({ directedRun, stops: stops.filter(isSelected) }, runCosts, getVertex);
  });
  arrivals.forEach((from, { transfers }) =>
    transfers.forEach((transfer) => departures.get(transfer.toNode)?.edges.push({ from, ride: null, transfer })),
  );
  return sortVertices(origin, destination);
}
