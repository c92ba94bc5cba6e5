import { convertMinutesToCost, type CostTable, getAccessCost, INFINITE_COST } from './costs';
import { getQueryCosts } from './filters';
import { createBoarding, getGraph, listWalkableNodes } from './graph';
import { type Arc, getStateGraph, type Path, type State } from './stateGraph';
import type { Boarding, RouteQuery } from './types';
import { getWalkMinutes } from './walks';

export interface SearchResult {
  /** Null if there is no path. */
  bestPath: Path | null;
  bestCost: number;
  /** Their labels are valid only until the next search. */
  states: readonly State[];
}

interface Search extends SearchResult {
  costs: CostTable;
  /** The lowest cost of being on board at the end of each arc. */
  onBoardCosts: Int32Array;
  /** The states whose arrival cost has fallen since their transfers were last relaxed. */
  queue: State[];
}

const AVOIDED_END_WALK_COST = convertMinutesToCost(40);

/** Lists the nodes at which a route from or to `stationId` can board or alight, with the cost of getting there. */
function listAccessNodes(costs: CostTable, stationId: string, avoidsEndWalks = false) {
  const graph = getGraph();
  return listWalkableNodes(graph, stationId).map((node) => {
    const platforms = graph.nodePlatforms[node]!;
    const walkMinutes = getWalkMinutes(stationId, platforms.stationId);
    const isAvoided = avoidsEndWalks && walkMinutes > 0;
    return { node, cost: getAccessCost(costs, platforms, walkMinutes) + (isAvoided ? AVOIDED_END_WALK_COST : 0) };
  });
}

function createSearch(query: RouteQuery): Search {
  const { nodeCount, nodesByStationId } = getGraph();
  const { states, arcCount } = getStateGraph(query.requiredRides);
  const costs = getQueryCosts(query);
  for (let index = 0; index < states.length; index++) {
    const state = states[index]!;
    state.canAlight = state.transfers.length > 0;
    state.exitCost = state.arrivalCost = state.departureCost = INFINITE_COST;
  }
  for (const { node, cost } of listAccessNodes(costs, query.toStationId, query.avoidsEndWalks)) {
    const completeState = states[states.length - nodeCount + node]!;
    completeState.canAlight = true;
    completeState.exitCost = cost;
  }
  // No transfer can improve on a departure cost of 0, so no path boards there.
  for (const node of query.excludedChangeStationIds?.flatMap((id) => nodesByStationId.get(id) ?? []) ?? []) {
    for (let index = node; index < states.length; index += nodeCount) states[index]!.departureCost = 0;
  }
  const onBoardCosts = new Int32Array(arcCount).fill(INFINITE_COST);
  return { bestPath: null, bestCost: INFINITE_COST, states, costs, onBoardCosts, queue: [] };
}

/** Rides each train from `fromState`, until it reaches an arc that another path has ridden at no greater cost. */
function boardTrains(search: Search, fromState: State, departureCost: number, path: Path | null) {
  const { onBoardCosts, queue, bestCost } = search;
  const { boardCosts, rideCosts, alightCosts } = search.costs;
  const { departures } = fromState;
  fromState.departureCost = departureCost;
  fromState.departurePath = path;
  for (let index = 0; index < departures.length; index++) {
    const firstArc = departures[index]!;
    let cost = departureCost + boardCosts[firstArc.edge]!;
    for (let arc: Arc | null = firstArc; arc !== null; arc = arc.next) {
      const { edge, toState } = arc;
      cost += rideCosts[edge]!;
      if (!toState.canAlight) continue;
      if (cost >= bestCost || cost >= onBoardCosts[arc.index]!) break;
      onBoardCosts[arc.index] = cost;

      const arrivalCost = cost + alightCosts[edge]!;
      if (arrivalCost >= toState.arrivalCost) continue;
      toState.arrivalCost = arrivalCost;
      toState.arrivalFirstEdge = firstArc.edge;
      toState.arrivalLastEdge = edge;
      toState.arrivalPrevious = path;
      if (!toState.isQueued) queue.push(toState);
      toState.isQueued = true;
    }
  }
}

function leaveTrain(search: Search, state: State) {
  const { transferCosts } = search.costs;
  const { arrivalCost, transfers } = state;
  const path = { firstEdge: state.arrivalFirstEdge, lastEdge: state.arrivalLastEdge, previous: state.arrivalPrevious };
  if (arrivalCost + state.exitCost < search.bestCost) {
    search.bestCost = arrivalCost + state.exitCost;
    search.bestPath = path;
  }
  for (let index = 0; index < transfers.length; index++) {
    const transfer = transfers[index]!;
    const cost = arrivalCost + transferCosts[transfer.index]!;
    if (cost < transfer.toState.departureCost) boardTrains(search, transfer.toState, cost, path);
  }
}

/**
 * Finds the lowest-cost path of at least one train. The search is label-correcting: its first-in, first-out queue
 * extends every path by one train before any by two, like the rounds of RAPTOR (Delling, Pajor and Werneck, 2012).
 * With `arrivalLimits`, a path alights at a node only at less than that node's limit.
 */
export function searchPaths(query: RouteQuery, arrivalLimits: readonly number[] = []): SearchResult {
  const search = createSearch(query);
  const { states, queue } = search;
  for (let node = 0; node < arrivalLimits.length; node++) states[node]!.arrivalCost = arrivalLimits[node]!;
  for (const { node, cost } of listAccessNodes(search.costs, query.fromStationId, query.avoidsEndWalks)) {
    boardTrains(search, states[node]!, cost, null);
  }
  for (let index = 0; index < queue.length; index++) {
    const state = queue[index]!;
    state.isQueued = false;
    if (state.arrivalCost < search.bestCost) leaveTrain(search, state);
  }
  return search;
}

/** Lists the trains of `path` in travel order. */
export function listPathBoardings(path: Path | null): Boarding[] {
  const boardings: Boarding[] = [];
  for (let link = path; link; link = link.previous) boardings.push(createBoarding(link.firstEdge, link.lastEdge));
  return boardings.reverse();
}
