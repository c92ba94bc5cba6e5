import type { Task } from '@/utils/task';

import type { DirectedRun, Node } from './graph';
import { createBoundedSetup } from './lowerBounds';
import { connectEnds, listPathRides } from './paths';
import { createStopLister } from './reachedRuns';
import { searchPaths, type SearchResult } from './search';
import type { SearchTree } from './searchTree';
import type { Route, RouteQuery } from './types';
import { findRunUse, type RunUse, type ViaRide } from './viaRides';
import { convertMinutesToCost } from './weights';

type CorridorQuery = Omit<RouteQuery, 'requiredRides' | 'excludedChangeStationIds'>;

/** The part of the network that the sensible routes of a query use. */
export interface Corridor extends Pick<SearchResult, 'forward' | 'backward' | 'bestCost'> {
  query: CorridorQuery;
  bestRoute: Route;
  /** Where a sensible route leaves a train to change. */
  alightingNodes: ReadonlySet<Node>;
  runUses: readonly RunUse[];
  viaRides: readonly ViaRide[];
}

/** A sensible route may cost a base amount plus a share of the best route's cost more than it, up to a maximum. */
const BASE_EXTRA_COST = convertMinutesToCost(22);
const EXTRA_COST_SHARE = 0.3;
const MAX_EXTRA_COST = convertMinutesToCost(50);

/** A city has countless slightly worse routes, so a scope allows less for a ride without a surcharge. */
const MAX_ORDINARY_RIDE_EXTRA_COST = convertMinutesToCost(20);

const RUNS_PER_STEP = 100;

function getMaxSensibleCost({ bestCost: cost }: SearchResult): number {
  return cost + Math.min(BASE_EXTRA_COST + Math.round(cost * EXTRA_COST_SHARE), MAX_EXTRA_COST);
}

/** Finds the nodes at which `tree` boards on a route below `maxCost`. */
function findSensibleNodes(tree: SearchTree, opposite: SearchTree, maxCost: number): Set<Node> {
  const isSensible = ({ index }: Node) => tree.departureCosts[index]! + opposite.arrivalCosts[index]! < maxCost;
  return new Set(tree.listBoardedNodes().filter(isSensible));
}

/** `getMaxCost` is called whenever the search finds a better route. Returns null if there is no route. */
export function* searchCorridor(query: CorridorQuery, getMaxCost = getMaxSensibleCost): Task<Corridor | null> {
  const setup = yield* createBoundedSetup(query);
  const search = yield* searchPaths(setup, { getMaxCost });
  const { forward, backward, bestCost, maxCost } = search;
  const bestRoute = connectEnds(query, listPathRides(search.getBestPath()));
  if (!bestRoute) return null;

  const boardingNodes = findSensibleNodes(forward, backward, maxCost);
  const alightingNodes = findSensibleNodes(backward, forward, maxCost);
  const directedRuns = new Set(setup.forward.entries.map((entry) => entry.directedRun));
  boardingNodes.forEach((node) => node.departures.forEach((call) => directedRuns.add(call.directedRun)));
  const listStops = createStopLister(setup, boardingNodes, alightingNodes);
  const runUses: RunUse[] = [];
  let runCount = 0;
  for (const directedRun of directedRuns) {
    if (runCount++ % RUNS_PER_STEP === 0) yield;
    const use = findRunUse(search, setup.costs, listStops(directedRun), maxCost);
    if (use.minRouteCost < maxCost && setup.forward.isAvailable(directedRun)) runUses.push(use);
  }
  yield;
  const viaRides = runUses.map((use) => use.viaRide).filter((ride) => ride !== null);
  return { query, forward, backward, bestRoute, bestCost, alightingNodes, runUses, viaRides };
}

/** Lists the corridor's expresses, and its other runs that are on or near the best route. */
export function listMainRuns({ runUses, bestCost }: Corridor): DirectedRun[] {
  const maxOrdinaryCost = bestCost + MAX_ORDINARY_RIDE_EXTRA_COST;
  return runUses
    .filter((use) => use.minRouteCost <= maxOrdinaryCost || use.directedRun.run.pattern.service.hasSurcharge)
    .map((use) => use.directedRun);
}
