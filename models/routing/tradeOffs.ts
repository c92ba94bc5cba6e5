import { getOrInsert } from '@/utils/lazy';

import { connectEnds, listPathRides } from './paths';
import { revisitsStation } from './routes';
import type { Run } from './runs';
import type { TimedEdge, TimedScope } from './timedScope';
import type { Route, RouteEnds } from './types';
import { INFINITE_COST } from './weights';

/** Estimated fares by stop index: a ride alone costs `startYen[lowerStopIndex] + endYen[higherStopIndex]`. */
export interface RunFares {
  startYen: readonly number[];
  endYen: readonly number[];
  /** By hop: the fixed part of the fare, which is not paid again after a change that keeps the ticket. */
  entryYen: readonly number[];
}

/** A path that no other beats both for a traveller who values time and for one who mainly wants to save. */
export interface TradeOff {
  seconds: number;
  effortSeconds: number;
  rideCount: number;
  yen: number;
  /** Returns null if the path takes too long once its minutes are rounded, or visits a station twice. */
  getRoute: () => Route | null;
}

/** A path to one vertex. A vertex's labels are a linked list, in which `balancedCost` rises and `thriftyCost` falls. */
interface Label {
  seconds: number;
  rideCount: number;
  yen: number;
  balancedCost: number;
  thriftyCost: number;
  /** The last edge, and the label that it extends. */
  edge: TimedEdge | null;
  parent: Label | null;
  next: Label | null;
}

/** The effort that each of the two travellers would make to save ¥1. */
const BALANCED_SECONDS_PER_YEN = 1;
const THRIFTY_SECONDS_PER_YEN = 8;

const ORIGIN_LABEL: Label = {
  seconds: 0,
  rideCount: 0,
  yen: 0,
  balancedCost: 0,
  thriftyCost: 0,
  edge: null,
  parent: null,
  next: null,
};

/** Returns the fare by edge index. That of a change is the refund of an entry charge that both its rides include. */
function priceEdges(scope: TimedScope, getFares: (run: Run) => RunFares): number[] {
  const edgeYen = new Array<number>(scope.edges.length).fill(0);
  const minEntryYen = new Array<number>(scope.vertexCount).fill(INFINITE_COST);
  scope.runs.forEach(({ run, edges }) => {
    const { startYen, endYen, entryYen } = getFares(run);
    for (let index = 0; index < edges.length; index++) {
      const { index: edgeIndex, fromIndex, toIndex, ride } = edges[index]!;
      const { fromStopIndex: from, toStopIndex: to } = ride!;
      edgeYen[edgeIndex] = from < to ? startYen[from]! + endYen[to]! : startYen[to]! + endYen[from]!;
      const firstYen = entryYen[from < to ? from : from - 1]!;
      const lastYen = entryYen[from < to ? to - 1 : to]!;
      if (firstYen < minEntryYen[fromIndex]!) minEntryYen[fromIndex] = firstYen;
      if (lastYen < minEntryYen[toIndex]!) minEntryYen[toIndex] = lastYen;
    }
  });
  scope.throughChanges.forEach(({ index, fromIndex, toIndex }) => {
    edgeYen[index]! -= Math.min(minEntryYen[fromIndex]!, minEntryYen[toIndex]!);
  });
  return edgeYen;
}

/** Merges into the list `labels` the extension by `edge` of each of `parents`. Returns the head of the list. */
function addLabels(labels: Label | null, parents: Label | null, edge: TimedEdge, yen: number): Label | null {
  const balancedEdgeCost = edge.effortSeconds + yen * BALANCED_SECONDS_PER_YEN;
  const thriftyEdgeCost = edge.effortSeconds + yen * THRIFTY_SECONDS_PER_YEN;
  let head = labels;
  let previous: Label | null = null;
  let next = labels;
  for (let parent = parents; parent; parent = parent.next) {
    const balancedCost = parent.balancedCost + balancedEdgeCost;
    const thriftyCost = parent.thriftyCost + thriftyEdgeCost;
    while (next && next.balancedCost <= balancedCost) {
      previous = next;
      next = next.next;
    }
    if ((previous && previous.thriftyCost <= thriftyCost) || parent.seconds > edge.maxStartSeconds) continue;
    while (next && next.thriftyCost >= thriftyCost) next = next.next;
    const seconds = parent.seconds + edge.seconds;
    const rideCount = parent.rideCount + (edge.ride ? 1 : 0);
    const label: Label = { seconds, rideCount, yen: parent.yen + yen, balancedCost, thriftyCost, edge, parent, next };
    if (previous) previous.next = label;
    else head = label;
    previous = label;
  }
  return head;
}

/** Returns a function that lists the trade-offs of `scope` under any fares, in descending order of fare. */
export function createTradeOffFinder(ends: RouteEnds, scope: TimedScope) {
  const routesByEdgeIndexes = new Map<string, Route | null>();

  function getRoute(lastLabel: Label): Route | null {
    const edges: TimedEdge[] = [];
    for (let label = lastLabel; label.edge; label = label.parent!) if (label.edge.ride) edges.unshift(label.edge);
    return getOrInsert(routesByEdgeIndexes, edges.map(({ index }) => index).join(), () => {
      const route = connectEnds(ends, listPathRides(edges.map(({ ride }) => ride!)));
      return route && route.minutes <= scope.maxMinutes && !revisitsStation(route) ? route : null;
    });
  }

  return (getFares: (run: Run) => RunFares): TradeOff[] => {
    const { edges } = scope;
    const edgeYen = priceEdges(scope, getFares);
    const labels = new Array<Label | null>(scope.vertexCount).fill(null);
    labels[0] = ORIGIN_LABEL;
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index]!;
      labels[edge.toIndex] = addLabels(labels[edge.toIndex]!, labels[edge.fromIndex]!, edge, edgeYen[index]!);
    }

    const tradeOffs: TradeOff[] = [];
    for (let label = labels.at(-1); label; label = label.next) {
      const { seconds, rideCount, yen, balancedCost } = label;
      const effortSeconds = balancedCost - yen * BALANCED_SECONDS_PER_YEN;
      tradeOffs.push({ seconds, effortSeconds, rideCount, yen, getRoute: getRoute.bind(null, label) });
    }
    return tradeOffs;
  };
}

/** Returns the route of the first of `tradeOffs` that has one. */
export function findFirstRoute(tradeOffs: readonly TradeOff[]): Route | null {
  return tradeOffs.find(({ getRoute }) => getRoute())?.getRoute() ?? null;
}

/** `tradeOffs` are in descending order of fare. */
export function findCheapestRoute(tradeOffs: readonly TradeOff[]): Route | null {
  return findFirstRoute([...tradeOffs].reverse());
}
