import type { Task } from '@/utils/task';

import { type Interchange, type Node } from './graph';
import { createBoundedSetup } from './lowerBounds';
import { connectEnds, listPathRides } from './paths';
import { createStopLister, type ReachedRun } from './reachedRuns';
import { searchPaths, type SearchResult } from './search';
import type { SearchTree } from './searchTree';
import type { Route, RouteQuery } from './types';
import { convertMinutesToCost } from './weights';

type CorridorQuery = Omit<RouteQuery, 'requiredRides' | 'excludedChangeStationIds'>;

/** The part of the network that the sensible routes of a query use. */
export interface Corridor extends Pick<SearchResult, 'forward' | 'backward' | 'bestCost' | 'maxCost'> {
  query: CorridorQuery;
  bestRoute: Route;
  /** The runs that call at its ends and interchanges, whatever the query's filters. */
  runs: readonly ReachedRun[];
}

/** A sensible route may cost a base amount plus a share of the best route's cost more than it, up to a maximum. */
const BASE_EXTRA_COST = convertMinutesToCost(22);
const EXTRA_COST_SHARE = 0.3;
const MAX_EXTRA_COST = convertMinutesToCost(50);

const MAX_INTERCHANGE_COUNT = 20;

function getMaxSensibleCost(bestCost: number): number {
  return bestCost + Math.min(BASE_EXTRA_COST + Math.round(bestCost * EXTRA_COST_SHARE), MAX_EXTRA_COST);
}

/** Lists the nodes at which `tree` boards on a route below the maximum cost. One can be listed twice. */
function listSensibleNodes(tree: SearchTree, opposite: SearchTree, { maxCost, maxMinorCost }: SearchResult): Node[] {
  const isSensible = ({ index, isMinor }: Node) =>
    tree.departureCosts[index]! + opposite.arrivalCosts[index]! < (isMinor ? maxMinorCost : maxCost);
  return tree.listBoardedNodes().filter(isSensible);
}

/**
 * Selects the interchanges on the best routes through `boardingNodes`. A node ranks by the cost that it adds for each
 * minute of its longer ride, so another way across the country precedes a small variation in a city.
 */
function selectInterchanges({ forward, backward, bestCost }: SearchResult, boardingNodes: readonly Node[]) {
  const changes = boardingNodes.map(({ index }) => {
    const arrivalIndex = forward.transferStarts[index]!;
    const extraCost = forward.departureCosts[index]! + backward.arrivalCosts[index]! - bestCost;
    const rideCost = Math.max(forward.getLastRideCost(arrivalIndex), backward.getLastRideCost(index));
    return { arrivalIndex, index, rank: extraCost / rideCost };
  });
  const interchanges = new Set<Interchange>();
  for (const { arrivalIndex, index } of changes.sort((first, second) => first.rank - second.rank)) {
    if (interchanges.size >= MAX_INTERCHANGE_COUNT) break;
    const nodes = forward.listArrivalNodes(arrivalIndex).concat(backward.listArrivalNodes(index));
    nodes.forEach((node) => interchanges.add(node.interchange));
  }
  return interchanges;
}

function listCorridorRuns(search: SearchResult): ReachedRun[] {
  const { forward, backward } = search;
  const sensibleNodes = listSensibleNodes(forward, backward, search);
  const interchanges = selectInterchanges(search, sensibleNodes);
  const isSelected = (node: Node) => interchanges.has(node.interchange);
  const boardingNodes = new Set(sensibleNodes.filter(isSelected));
  const alightingNodes = new Set(listSensibleNodes(backward, forward, search).filter(isSelected));
  const directedRuns = new Set(forward.side.entries.map((entry) => entry.directedRun));
  boardingNodes.forEach((node) => node.departures.forEach((call) => directedRuns.add(call.directedRun)));
  return [...directedRuns]
    .filter(forward.side.isAvailable)
    .map(createStopLister(search, boardingNodes, alightingNodes));
}

/** `getMaxCost` is given the best route's cost. Returns null if there is no route. */
export function* searchCorridor(query: CorridorQuery, getMaxCost = getMaxSensibleCost): Task<Corridor | null> {
  const search = yield* searchPaths(yield* createBoundedSetup(query), { getMaxCost });
  const { forward, backward, bestCost, maxCost } = search;
  const bestRoute = connectEnds(query, listPathRides(search.getBestPath()));
  yield;
  return bestRoute && { query, forward, backward, bestRoute, bestCost, maxCost, runs: listCorridorRuns(search) };
}
