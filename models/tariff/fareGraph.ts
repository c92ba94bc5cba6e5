import FlatQueue from 'flatqueue';
import QuickLRU from 'quick-lru';

import { getRequired } from '@/utils/collections';

import { reversePath, type Path } from './paths';

/** An undirected edge, weighted by its fare distance. */
export interface FareEdge {
  stationIds: readonly [string, string];
  fareTenthsKm: number;
}

interface Node<Edge> {
  stationId: string;
  index: number;
  /** Sorted by ascending `fareTenthsKm`. */
  neighbors: { node: Node<Edge>; edge: Edge }[];
}

/** The state of Dijkstra's search from one node. It is resumed when a farther target is requested. */
interface Search<Edge> {
  /** Indexed by `Node.index`. */
  distances: Uint16Array;
  queue: FlatQueue<Node<Edge>>;
}

/** The maximum of a Uint16, which exceeds any distance by rail in Japan in tenths of a km. */
const UNREACHED = 0xffff;

/** QuickLRU holds up to twice this many searches, each of 2 bytes a station. */
const SEARCH_CACHE_SIZE = 160;

/** Shortest fare distances over one fare network. */
export class FareGraph<Edge extends FareEdge> {
  private readonly nodes = new Map<string, Node<Edge>>();
  private readonly searches = new QuickLRU<Node<Edge>, Search<Edge>>({ maxSize: SEARCH_CACHE_SIZE });

  constructor(edges: readonly Edge[]) {
    for (const edge of edges.slice().sort((first, second) => first.fareTenthsKm - second.fareTenthsKm)) {
      const firstNode = this.ensureNode(edge.stationIds[0]);
      const secondNode = this.ensureNode(edge.stationIds[1]);
      firstNode.neighbors.push({ node: secondNode, edge });
      secondNode.neighbors.push({ node: firstNode, edge });
    }
  }

  hasStation(stationId: string): boolean {
    return this.nodes.has(stationId);
  }

  /** Returns the shortest fare distance in tenths of a km, or Infinity if the stations are not connected. */
  getDistance(fromStationId: string, toStationId: string): number {
    const target = getRequired(this.nodes, toStationId);
    const distance = this.searchUntil(getRequired(this.nodes, fromStationId), target)[target.index] ?? UNREACHED;
    return distance === UNREACHED ? Infinity : distance;
  }

  /**
   * Returns the shortest path. Between equally short paths it prefers short edges, so that the result lists every
   * station on the way. Requires every `fareTenthsKm` to be positive. Throws if the stations are not connected.
   */
  getPath(fromStationId: string, toStationId: string): Path<Edge> {
    const source = getRequired(this.nodes, fromStationId);
    let node = getRequired(this.nodes, toStationId);
    const distances = this.searchUntil(source, node);
    const path: Path<Edge> = { stationIds: [toStationId], edges: [] };
    while (node !== source) {
      const distance = distances[node.index] ?? UNREACHED;
      const previous = node.neighbors.find(
        (neighbor) => distances[neighbor.node.index] === distance - neighbor.edge.fareTenthsKm,
      );
      if (!previous) throw new Error(`Fare graph has no path from "${fromStationId}" to "${toStationId}"`);
      node = previous.node;
      path.stationIds.push(node.stationId);
      path.edges.push(previous.edge);
    }
    return reversePath(path);
  }

  private ensureNode(stationId: string): Node<Edge> {
    const node = this.nodes.get(stationId) ?? { stationId, index: this.nodes.size, neighbors: [] };
    this.nodes.set(stationId, node);
    return node;
  }

  private startSearch(source: Node<Edge>): Search<Edge> {
    const distances = new Uint16Array(this.nodes.size).fill(UNREACHED);
    const queue = new FlatQueue<Node<Edge>>();
    distances[source.index] = 0;
    queue.push(source, 0);
    const search = { distances, queue };
    this.searches.set(source, search);
    return search;
  }

  /** Returns the distances from `source`. They are final for `target` and for every nearer node. */
  private searchUntil(source: Node<Edge>, target: Node<Edge>): Uint16Array {
    const { distances, queue } = this.searches.get(source) ?? this.startSearch(source);
    for (let node = queue.peek(); node; node = queue.peek()) {
      const nodeDistance = queue.peekValue() ?? UNREACHED;
      if (nodeDistance >= (distances[target.index] ?? UNREACHED)) break;
      queue.pop();
      for (const neighbor of node.neighbors) {
        const distance = nodeDistance + neighbor.edge.fareTenthsKm;
        if (distance >= (distances[neighbor.node.index] ?? UNREACHED)) continue;
        distances[neighbor.node.index] = distance;
        queue.push(neighbor.node, distance);
      }
    }
    return distances;
  }
}
