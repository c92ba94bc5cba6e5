import FlatQueue from 'flatqueue';
import QuickLRU from 'quick-lru';

import { getRequired } from '@/utils/collections';

import { reversePath, type Path } from './paths';

/** An undirected edge, weighted by its fare distance. */
export interface FareEdge {
  fromStationId: string;
  toStationId: string;
  fareTenthsKm: number;
}

interface Node<Edge> {
  stationId: string;
  index: number;
  /** The head of a linked list, which is quicker to build and smaller than an array for each station. */
  firstArc: Arc<Edge> | null;
  arcCount: number;
}

interface Arc<Edge> {
  edge: Edge;
  target: Node<Edge>;
  next: Arc<Edge> | null;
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
const SEARCH_CACHE_SIZE = 24;

function addArc<Edge>(source: Node<Edge>, target: Node<Edge>, edge: Edge): void {
  source.firstArc = { edge, target, next: source.firstArc };
  source.arcCount++;
}

/** Queues only junctions. A node with one way on is relaxed at once, which spares the queue most stations. */
function relaxArcs<Edge extends FareEdge>(node: Node<Edge>, nodeDistance: number, search: Search<Edge>): void {
  const { distances, queue } = search;
  for (let arc = node.firstArc; arc; arc = arc.next) {
    const { target } = arc;
    const distance = nodeDistance + arc.edge.fareTenthsKm;
    if (distance >= distances[target.index]!) continue;
    distances[target.index] = distance;
    if (target.arcCount > 2) queue.push(target, distance);
    else relaxArcs(target, distance, search);
  }
}

/** Returns the shortest of the arcs by which a shortest path reaches `node`. */
function findArcToPredecessor<Edge extends FareEdge>(node: Node<Edge>, distances: Uint16Array): Arc<Edge> | undefined {
  const distance = distances[node.index] ?? UNREACHED;
  let shortestArc: Arc<Edge> | undefined;
  for (let arc = node.firstArc; arc; arc = arc.next) {
    if (distances[arc.target.index] !== distance - arc.edge.fareTenthsKm) continue;
    if (!shortestArc || arc.edge.fareTenthsKm <= shortestArc.edge.fareTenthsKm) shortestArc = arc;
  }
  return shortestArc;
}

/** Shortest fare distances over one fare network. */
export class FareGraph<Edge extends FareEdge> {
  private readonly nodes = new Map<string, Node<Edge>>();
  private readonly searches: QuickLRU<Node<Edge>, Search<Edge>>;

  constructor(edges: readonly Edge[] = [], searchCacheSize = SEARCH_CACHE_SIZE) {
    this.searches = new QuickLRU({ maxSize: searchCacheSize });
    this.addEdges(edges);
  }

  /** Must not be called after the first search, whose state it would outdate. */
  addEdges(edges: readonly Edge[]): void {
    for (const edge of edges) {
      const firstNode = this.ensureNode(edge.fromStationId);
      const secondNode = this.ensureNode(edge.toStationId);
      addArc(firstNode, secondNode, edge);
      addArc(secondNode, firstNode, edge);
    }
  }

  hasStation(stationId: string): boolean {
    return this.nodes.has(stationId);
  }

  /** True if more than two edges, parallel ones included, meet at `stationId`. */
  isJunction(stationId: string): boolean {
    return getRequired(this.nodes, stationId).arcCount > 2;
  }

  /** Lists the other end of each edge at `stationId`. Parallel edges repeat a station. */
  listNeighborIds(stationId: string): string[] {
    const neighborIds = [];
    for (let arc = getRequired(this.nodes, stationId).firstArc; arc; arc = arc.next)
      neighborIds.push(arc.target.stationId);
    return neighborIds;
  }

  hasPath(fromStationId: string, toStationId: string): boolean {
    return (
      this.hasStation(fromStationId) &&
      this.hasStation(toStationId) &&
      this.getDistance(fromStationId, toStationId) < Infinity
    );
  }

  /** Returns the shortest fare distance in tenths of a km, or Infinity if the stations are not connected. */
  getDistance(fromStationId: string, toStationId: string): number {
    let source = getRequired(this.nodes, fromStationId);
    let target = getRequired(this.nodes, toStationId);
    // The graph is undirected, so a search that has started from either end serves.
    if (!this.searches.has(source) && this.searches.has(target)) [source, target] = [target, source];
    const distance = this.searchUntil(source, target)[target.index] ?? UNREACHED;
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
      const arc = findArcToPredecessor(node, distances);
      if (!arc) throw new Error(`Fare graph has no path from "${fromStationId}" to "${toStationId}"`);
      node = arc.target;
      path.stationIds.push(node.stationId);
      path.edges.push(arc.edge);
    }
    return reversePath(path);
  }

  private ensureNode(stationId: string): Node<Edge> {
    let node = this.nodes.get(stationId);
    if (!node) {
      node = { stationId, index: this.nodes.size, firstArc: null, arcCount: 0 };
      this.nodes.set(stationId, node);
    }
    return node;
  }

  private startSearch(source: Node<Edge>): Search<Edge> {
    const search = { distances: new Uint16Array(this.nodes.size).fill(UNREACHED), queue: new FlatQueue<Node<Edge>>() };
    search.distances[source.index] = 0;
    search.queue.push(source, 0);
    this.searches.set(source, search);
    return search;
  }

  /** Returns the distances from `source`. They are final for `target` and for every nearer node. */
  private searchUntil(source: Node<Edge>, target: Node<Edge>): Uint16Array {
    const search = this.searches.get(source) ?? this.startSearch(source);
    const { distances, queue } = search;
    while ((queue.peekValue() ?? UNREACHED) < distances[target.index]!) {
      const node = queue.pop()!;
      relaxArcs(node, distances[node.index]!, search);
    }
    return distances;
  }
}
