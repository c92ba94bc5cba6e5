import QuickLRU from 'quick-lru';

import { createLazyGetter } from '@/utils/lazy';

import { INFINITE_COST } from './costs';
import { getGraph, indexByEdge } from './graph';
import type { RideFilter } from './types';

/** The trains from the origin, as a linked list from the last one. */
export interface Path {
  firstEdge: number;
  lastEdge: number;
  previous: Path | null;
}

/** A node, for paths that have matched one subset of `requiredRides`. Each search overwrites its labels. */
export interface State {
  readonly departures: Arc[];
  readonly transfers: { readonly index: number; readonly toState: State }[];
  /** True if a path may alight here: at an interchange, or to leave for the destination. */
  canAlight: boolean;
  exitCost: number;
  /** The lowest cost of having alighted here, and the parts of the path that gives it. */
  arrivalCost: number;
  arrivalFirstEdge: number;
  arrivalLastEdge: number;
  arrivalPrevious: Path | null;
  /** The lowest cost of being ready to board here. Its path is null where the traveller walks from the origin. */
  departureCost: number;
  departurePath: Path | null;
  isQueued: boolean;
}

/** An edge between two states. */
export interface Arc {
  readonly index: number;
  readonly edge: number;
  readonly fromNode: number;
  readonly toState: State;
  /** The same train's next arc. */
  readonly next: Arc | null;
}

/**
 * Linked objects, because an engine without a JIT reads a property faster than an array element. The state of
 * a node is `states[mask * nodeCount + node]`, where bit `i` of `mask` is set once `requiredRides[i]` has matched.
 */
interface StateGraph {
  states: readonly State[];
  arcCount: number;
  /** The first arc of each run, for the empty mask. */
  runStartArcs: readonly Arc[];
}

function createState(): State {
  return {
    departures: [],
    transfers: [],
    canAlight: false,
    exitCost: INFINITE_COST,
    arrivalCost: INFINITE_COST,
    arrivalFirstEdge: 0,
    arrivalLastEdge: 0,
    arrivalPrevious: null,
    departureCost: INFINITE_COST,
    departurePath: null,
    isQueued: false,
  };
}

/** Returns a bit mask for each edge, in which bit `i` is set if `filters[i]` accepts any of its sections. */
function getMatchMasks(filters: readonly RideFilter[]): Int32Array {
  const { hops } = getGraph();
  const masks = hops.map(() => 0);
  filters.forEach((filter, bit) => {
    hops.forEach(({ pattern, sections }, index) => {
      if (sections.some((section) => filter(pattern.service, section))) masks[index]! |= 1 << bit;
    });
  });
  return indexByEdge(masks);
}

function buildStateGraph(requiredRides: readonly RideFilter[]): StateGraph {
  const { nodeCount, edgeFromNodes, edgeToNodes, endsRun, transfers } = getGraph();
  const edgeCount = edgeFromNodes.length;
  const maskCount = 2 ** requiredRides.length;
  const matchMasks = getMatchMasks(requiredRides);
  const states = Array.from({ length: maskCount * nodeCount }, createState);
  const arcs = new Array<Arc>(maskCount * edgeCount);
  // Descending order creates each arc after its `next`.
  for (let mask = maskCount - 1; mask >= 0; mask--) {
    for (let edge = edgeCount - 1; edge >= 0; edge--) {
      const nextMask = mask | matchMasks[edge]!;
      const index = mask * edgeCount + edge;
      const fromNode = edgeFromNodes[edge]!;
      const toState = states[nextMask * nodeCount + edgeToNodes[edge]!]!;
      arcs[index] = {
        index,
        edge,
        fromNode,
        toState,
        next: endsRun[edge] ? null : arcs[nextMask * edgeCount + edge + 1]!,
      };
      states[mask * nodeCount + fromNode]!.departures.unshift(arcs[index]);
    }
    transfers.forEach(({ fromNode, toNode }, index) => {
      states[mask * nodeCount + fromNode]!.transfers.push({ index, toState: states[mask * nodeCount + toNode]! });
    });
  }
  const runStartArcs = arcs.slice(0, edgeCount).filter(({ edge }) => edge === 0 || endsRun[edge - 1]);
  return { states, arcCount: arcs.length, runStartArcs };
}

const getDefaultStateGraph = createLazyGetter(() => buildStateGraph([]));

// One answer searches the same `requiredRides` for several goals in a row.
const recentStateGraphs = new QuickLRU<readonly RideFilter[], StateGraph>({ maxSize: 1 });

export function getStateGraph(requiredRides: readonly RideFilter[] = []): StateGraph {
  if (requiredRides.length === 0) return getDefaultStateGraph();
  const stateGraph = recentStateGraphs.get(requiredRides) ?? buildStateGraph(requiredRides);
  recentStateGraphs.set(requiredRides, stateGraph);
  return stateGraph;
}
