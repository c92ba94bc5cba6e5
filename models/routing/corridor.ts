import type { Task } from '@/utils/task';

import type { Node } from './graph';
import { createBoundedSetup } from './lowerBounds';
import { connectEnds, listPathRides } from './paths';
import { createStopLister, type ReachedRun } from './reachedRuns';
import { searchPaths, type SearchResult } from './search';
import type { SearchTree } from './searchTree';
import type { Route, RouteQuery } from './types';
import { findViaRide, type ViaRide } from './viaRides';
import { convertMinutesToCost } from './weights';

type CorridorQuery = Omit<RouteQuery, 'requiredRides' | 'excludedChangeStationIds'>;

/** The part of the network that the sensible routes of a query use. */
export interface Corridor extends Pick<SearchResult, 'forward' | 'backward' | 'bestCost'> {
  query: CorridorQuery;
  bestRoute: Route;
  /** The runs between its ends and nodes, whatever the query's filters. */
  runs: readonly ReachedRun[];
  viaRides: readonly ViaRide[];
}

const DEFAULT_EXTRA_COST = convertMinutesToCost(60);

/** Finds the nodes at which `tree` boards on a route below the maximum cost. */
function findSensibleNodes(tree: SearchTree, opposite: SearchTree, { maxCost, maxMinorCost }: SearchResult): Set<Node> {
  const isSensible = ({ index, isMinor }: Node) =>
    tree.departureCosts[index]! + opposite.arrivalCosts[index]! < (isMinor ? maxMinorCost : maxCost);
  return new Set(tree.listBoardedNodes().filter(isSensible));
}

function listReachedRuns(search: SearchResult): ReachedRun[] {
  const { forward, backward } = search;
  const boardingNodes = findSensibleNodes(forward, backward, search);
  const listStops = createStopLister(search, boardingNodes, findSensibleNodes(backward, forward, search));
  const directedRuns = new Set(forward.side.entries.map((entry) => entry.directedRun));
  boardingNodes.forEach((node) => node.departures.forEach((call) => directedRuns.add(call.directedRun)));
  return [...directedRuns]
    .filter(forward.side.isAvailable)
    .map(listStops)
    .filter(({ stops }) => stops.length > 0);
}

/** A route may cost up to `extraCost` more than the best. Returns null if there is no route. */
export function* searchCorridor(query: CorridorQuery, extraCost = DEFAULT_EXTRA_COST): Task<Corridor | null> {
  const setup = yield* createBoundedSetup(query);
  const search = yield* searchPaths(setup, { extraCost });
  const { forward, backward, bestCost, maxCost } = search;
  const bestRoute = connectEnds(query, listPathRides(search.getBestPath()));
  if (!bestRoute) return null;
  yield;
  const runs = listReachedRuns(search);
  yield;
  const viaRides = runs.map((run) => findViaRide(setup.costs, run, maxCost)).filter((ride) => ride !== null);
  return { query, forward, backward, bestRoute, bestCost, runs, viaRides };
}
