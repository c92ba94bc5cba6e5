import { convertMinutesToCost, type CostTable, getAccessCost, INFINITE_COST, SAME_PLATFORM_COST } from './costs';
import { getMatchMasks, getQueryCosts } from './filters';
import { createBoarding, getGraph, type Graph, listWalkableNodes } from './graph';
import type { Boarding, RideFilter, RouteQuery } from './types';
import { getWalkMinutes, hasThroughFare } from './walks';

/**
 * The lowest-cost paths from the origin. Its arrays are indexed by state, `mask * nodeCount + node`, where bit `i` of
 * `mask` is set once a path has a ride that matches `requiredRides[i]`. Without `requiredRides`, a state is a node.
 */
export interface PathTree {
  /** The cost of having alighted, and the ride that gives it. */
  arrivalCosts: Int32Array;
  arrivalFirstEdges: Int32Array;
  arrivalLastEdges: Int32Array;
  /** The departure state at which that ride boards. */
  arrivalParents: Int32Array;
  /** The cost of being ready to board. */
  departureCosts: Int32Array;
  /** The arrival state that the traveller changes from, or `NO_STATE` at the origin. */
  departureParents: Int32Array;
  /** The last arrival state of the best path to the destination, or `NO_STATE` if there is none. */
  bestState: number;
  bestCost: number;
}

interface Search {
  graph: Graph;
  costs: CostTable;
  matchMasks: Int32Array;
  tree: PathTree;
  /** The runs to scan in this round, as `mask * runCount + run`, and the edge at which each scan starts. */
  markedRuns: number[];
  scanStartEdges: Int32Array;
  /** The states whose arrival cost this round has lowered. */
  markedStates: number[];
  isStateMarked: Int32Array;
}

export const NO_STATE = -1;
const NO_EDGE = -1;
const NO_FILTERS: readonly RideFilter[] = [];
const AVOIDED_END_WALK_COST = convertMinutesToCost(40);

function createSearch(query: RouteQuery): Search {
  const graph = getGraph();
  const { requiredRides = NO_FILTERS } = query;
  const maskCount = 2 ** requiredRides.length;
  const createStateArray = () => new Int32Array(graph.nodeCount * maskCount);
  return {
    graph,
    costs: getQueryCosts(query),
    matchMasks: getMatchMasks(requiredRides),
    tree: {
      arrivalCosts: createStateArray().fill(INFINITE_COST),
      arrivalFirstEdges: createStateArray(),
      arrivalLastEdges: createStateArray(),
      arrivalParents: createStateArray(),
      departureCosts: createStateArray().fill(INFINITE_COST),
      departureParents: createStateArray(),
      bestState: NO_STATE,
      bestCost: INFINITE_COST,
    },
    markedRuns: [],
    scanStartEdges: new Int32Array(graph.runCount * maskCount).fill(NO_EDGE),
    markedStates: [],
    isStateMarked: createStateArray(),
  };
}

/** Lists the nodes at which a route from or to `stationId` can board or alight, with the cost of getting there. */
function listAccessNodes({ graph, costs }: Search, stationId: string, avoidsEndWalks = false) {
  return listWalkableNodes(graph, stationId).map((node) => {
    const platforms = graph.nodePlatforms[node]!;
    const walkMinutes = getWalkMinutes(stationId, platforms.stationId);
    const isAvoided = avoidsEndWalks && walkMinutes > 0 && !hasThroughFare(stationId, platforms.stationId);
    return { node, cost: getAccessCost(costs, platforms, walkMinutes) + (isAvoided ? AVOIDED_END_WALK_COST : 0) };
  });
}

/** False if a known path reaches the edge's end at a lower cost, and could board the same train there for less. */
function isWorthBoarding({ graph, costs, matchMasks, tree }: Search, mask: number, edge: number, departureCost: number): boolean {
  const { arrivalCosts } = tree;
  const firstState = (mask | matchMasks[edge]!) * graph.nodeCount;
  const onBoardCost = departureCost + costs.boardCosts[edge]! + costs.rideCosts[edge]!;
  return (
    onBoardCost + costs.alightCosts[edge]! < arrivalCosts[firstState + graph.edgeToNodes[edge]!]! ||
    (graph.edgeRuns[edge + 1] === graph.edgeRuns[edge] &&
      onBoardCost < arrivalCosts[firstState + graph.edgeFromNodes[edge + 1]!]! + SAME_PLATFORM_COST + costs.boardCosts[edge + 1]!)
  );
}

/** Records a lower cost for a departure state, and marks the runs that are worth boarding at its node. */
function setDeparture(search: Search, mask: number, node: number, cost: number, parent: number) {
  const { graph, tree, markedRuns, scanStartEdges } = search;
  const { offsets, items } = graph.departures;
  const state = mask * graph.nodeCount + node;
  tree.departureCosts[state] = cost;
  tree.departureParents[state] = parent;
  for (let index = offsets[node]!, endIndex = offsets[node + 1]!; index < endIndex; index++) {
    const edge = items[index]!;
    const markedRun = mask * graph.runCount + graph.edgeRuns[edge]!;
    const startEdge = scanStartEdges[markedRun]!;
    if ((startEdge !== NO_EDGE && startEdge <= edge) || !isWorthBoarding(search, mask, edge, cost)) continue;
    if (startEdge === NO_EDGE) markedRuns.push(markedRun);
    scanStartEdges[markedRun] = edge;
  }
}

/** Rides one run from `startEdge` to its end, boarding wherever that costs less than staying on board. */
function scanRun(
  { graph, costs, matchMasks, tree, markedStates, isStateMarked }: Search,
  boardingMask: number,
  startEdge: number,
) {
  const { edgeFromNodes, edgeToNodes } = graph;
  const { rideCosts, boardCosts, alightCosts } = costs;
  const { arrivalCosts, departureCosts, bestCost } = tree;
  const nodeCount = graph.nodeCount;
  const endEdge = graph.runOffsets[graph.edgeRuns[startEdge]! + 1]!;
  const firstBoardingState = boardingMask * nodeCount;
  let onBoardCost = INFINITE_COST;
  let firstEdge = startEdge;
  let mask = boardingMask;
  for (let edge = startEdge; edge < endEdge; edge++) {
    const boardingCost = departureCosts[firstBoardingState + edgeFromNodes[edge]!]! + boardCosts[edge]!;
    if (boardingCost < onBoardCost) {
      onBoardCost = boardingCost;
      firstEdge = edge;
      mask = boardingMask;
    }
    onBoardCost += rideCosts[edge]!;
    mask |= matchMasks[edge]!;

    const cost = onBoardCost + alightCosts[edge]!;
    const state = mask * nodeCount + edgeToNodes[edge]!;
    if (cost >= arrivalCosts[state]! || cost >= bestCost) continue;
    arrivalCosts[state] = cost;
    tree.arrivalFirstEdges[state] = firstEdge;
    tree.arrivalLastEdges[state] = edge;
    tree.arrivalParents[state] = firstBoardingState + edgeFromNodes[firstEdge]!;
    if (!isStateMarked[state]) markedStates.push(state);
    isStateMarked[state] = 1;
  }
}

function scanMarkedRuns(search: Search) {
  const { graph, markedRuns, scanStartEdges } = search;
  for (const markedRun of markedRuns) {
    scanRun(search, Math.floor(markedRun / graph.runCount), scanStartEdges[markedRun]!);
    scanStartEdges[markedRun] = NO_EDGE;
  }
  search.markedRuns = [];
}

function relaxTransfers(search: Search) {
  const { offsets, items } = search.graph.transfers;
  const { transferCosts } = search.costs;
  const { arrivalCosts, departureCosts, bestCost } = search.tree;
  const nodeCount = search.graph.nodeCount;
  for (const state of search.markedStates) {
    search.isStateMarked[state] = 0;
    const node = state % nodeCount;
    const mask = (state - node) / nodeCount;
    for (let index = offsets[node]!, endIndex = offsets[node + 1]!; index < endIndex; index++) {
      const toNode = items[index]!;
      const cost = arrivalCosts[state]! + transferCosts[index]!;
      if (cost < bestCost && cost < departureCosts[mask * nodeCount + toNode]!)
        setDeparture(search, mask, toNode, cost, state);
    }
  }
  search.markedStates = [];
}

/**
 * Finds the lowest-cost path of at least one train. Each round rides one more train, as in RAPTOR (Delling, Pajor and
 * Werneck, 2012), with costs in place of a timetable. A path alights at a node only below its `arrivalLimits` cost.
 */
export function searchPaths(query: RouteQuery, arrivalLimits?: Int32Array): PathTree {
  const search = createSearch(query);
  const { graph, tree } = search;
  if (arrivalLimits) tree.arrivalCosts.set(arrivalLimits);
  const firstCompleteState = tree.arrivalCosts.length - graph.nodeCount;
  const exits = listAccessNodes(search, query.toStationId, query.avoidsEndWalks);
  for (const { node, cost } of listAccessNodes(search, query.fromStationId, query.avoidsEndWalks)) {
    setDeparture(search, 0, node, cost, NO_STATE);
  }
  while (search.markedRuns.length > 0) {
    scanMarkedRuns(search);
    for (const exit of exits) {
      const cost = tree.arrivalCosts[firstCompleteState + exit.node]! + exit.cost;
      if (cost >= tree.bestCost) continue;
      tree.bestCost = cost;
      tree.bestState = firstCompleteState + exit.node;
    }
    relaxTransfers(search);
  }
  return tree;
}

/** Lists the trains of the path that ends at `arrivalState`, in travel order. */
export function listPathBoardings(tree: PathTree, arrivalState: number): Boarding[] {
  const boardings: Boarding[] = [];
  for (let state = arrivalState; state !== NO_STATE; state = tree.departureParents[tree.arrivalParents[state]!]!) {
    boardings.push(createBoarding(tree.arrivalFirstEdges[state]!, tree.arrivalLastEdges[state]!));
  }
  return boardings.reverse();
}
