import QuickLRU from 'quick-lru';

import { createLazyGetter } from '@/utils/lazy';

import { getGraph, indexByEdge } from './graph';
import type { RideFilter } from './types';

/** Stands for a missing arc or state. */
export const NONE = -1;

/** The items of group `i` are `items[starts[i]]` up to, but excluding, `items[starts[i + 1]]`. */
interface IndexGroups {
  starts: Int32Array;
  items: Int32Array;
}

/**
 * One layer of the graph for each subset of `requiredRides`: bit `i` of a layer's index is set once `requiredRides[i]`
 * has matched. A state is `layer * nodeCount + node`, and an arc is `layer * edgeCount + edge`.
 */
export interface StateGraph {
  layerCount: number;
  /** By arc. `nextArcs` holds the same train's next arc, or NONE. */
  arcFromStates: Int32Array;
  arcToStates: Int32Array;
  nextArcs: Int32Array;
  /** By arc: the first arc of the same train, from this one on, that ends at an interchange. */
  interchangeArcs: Int32Array;
  /** By `layer * transferCount + transfer`. */
  transferToStates: Int32Array;
  /** The arcs and the transfers that leave each state. */
  departures: IndexGroups;
  transfers: IndexGroups;
}

/** Groups the indexes of `keys` by their value, with a counting sort. */
function groupIndexes(keys: Int32Array, keyCount: number): IndexGroups {
  const starts = new Int32Array(keyCount + 1);
  for (let index = 0; index < keys.length; index++) starts[keys[index]!]!++;
  for (let key = 1; key <= keyCount; key++) starts[key]! += starts[key - 1]!;
  const items = new Int32Array(keys.length);
  for (let index = keys.length - 1; index >= 0; index--) items[--starts[keys[index]!]!] = index;
  return { starts, items };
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
  const layerCount = 2 ** requiredRides.length;
  const matchMasks = getMatchMasks(requiredRides);
  const interchangeNodes = new Set(transfers.map((transfer) => transfer.fromNode));
  const arcFromStates = new Int32Array(layerCount * edgeCount);
  const arcToStates = new Int32Array(layerCount * edgeCount);
  const nextArcs = new Int32Array(layerCount * edgeCount);
  const interchangeArcs = new Int32Array(layerCount * edgeCount);
  const transferFromStates = new Int32Array(layerCount * transfers.length);
  const transferToStates = new Int32Array(layerCount * transfers.length);
  // Descending order visits each arc after its next one.
  for (let layer = layerCount - 1; layer >= 0; layer--) {
    for (let edge = edgeCount - 1; edge >= 0; edge--) {
      const arc = layer * edgeCount + edge;
      const nextLayer = layer | matchMasks[edge]!;
      const nextArc = endsRun[edge] ? NONE : nextLayer * edgeCount + edge + 1;
      arcFromStates[arc] = layer * nodeCount + edgeFromNodes[edge]!;
      arcToStates[arc] = nextLayer * nodeCount + edgeToNodes[edge]!;
      nextArcs[arc] = nextArc;
      interchangeArcs[arc] = interchangeNodes.has(edgeToNodes[edge]!) ? arc : interchangeArcs[nextArc]!;
    }
    transfers.forEach(({ fromNode, toNode }, index) => {
      transferFromStates[layer * transfers.length + index] = layer * nodeCount + fromNode;
      transferToStates[layer * transfers.length + index] = layer * nodeCount + toNode;
    });
  }
  return {
    layerCount,
    arcFromStates,
    arcToStates,
    nextArcs,
    interchangeArcs,
    transferToStates,
    departures: groupIndexes(arcFromStates, layerCount * nodeCount),
    transfers: groupIndexes(transferFromStates, layerCount * nodeCount),
  };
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
