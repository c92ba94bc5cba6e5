import { groupBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import type { CostTable } from './costs';
import { EXTENDED_RIDE_DISCOUNT } from './filters';
import { type DirectedRun, getOppositeRun } from './graph';
import { getRunRides, listPathRides } from './paths';
import type { Path, SearchResult } from './searchTypes';
import type { Ride } from './types';
import { INFINITE_COST } from './weights';

/** Searches from both ends of a query without `requiredRides`. */
export interface SearchPair {
  forward: SearchResult;
  backward: SearchResult;
}

/** A stop at which a search can board, with its best path there. */
interface ReachedStop {
  stopIndex: number;
  cost: number;
  path: Path | null;
}

/** A ride on one run, with the cost of the best route that includes it. */
export interface ViaRide {
  directedRun: DirectedRun;
  boarding: ReachedStop;
  alighting: ReachedStop;
  seconds: number;
  routeCost: number;
  /** `routeCost`, with the ride at the cost of an extended one. */
  extendedRouteCost: number;
}

const getEntriesByRun = memoizeByIdentity(({ entries }: SearchResult) =>
  groupBy(entries, (entry) => entry.directedRun),
);

/** True if `directedRun` can be boarded at the origin and left at the destination. */
export function servesBothEnds({ forward, backward }: SearchPair, directedRun: DirectedRun): boolean {
  return getEntriesByRun(forward).has(directedRun) && getEntriesByRun(backward).has(getOppositeRun(directedRun));
}

/** Lists them in travel order. */
function listReachedStops(search: SearchResult, directedRun: DirectedRun): ReachedStop[] {
  const entries = getEntriesByRun(search).get(directedRun) ?? [];
  const stops = entries.map(({ stopIndex, cost }): ReachedStop => ({ stopIndex, cost, path: null }));
  for (let call = directedRun.firstCall; call; call = call.nextCall) {
    const { index } = call.departureNode;
    const cost = search.departureCosts[index]!;
    if (cost < INFINITE_COST) stops.push({ stopIndex: call.stopIndex, cost, path: search.departurePaths[index]! });
  }
  return entries.length > 0
    ? stops.sort((first, second) => (first.stopIndex - second.stopIndex) * directedRun.step)
    : stops;
}

/** Finds where to board and leave `directedRun`, riding it as far as it usefully goes, on a route of up to `maxCost`. */
export function findViaRide(searches: SearchPair, costs: CostTable, directedRun: DirectedRun, maxCost: number) {
  const runCosts = costs.getRunCosts(directedRun);
  const alightings = listReachedStops(searches.backward, getOppositeRun(directedRun)).reverse();
  if (!runCosts || alightings.length === 0) return null;

  const { run, step } = directedRun;
  const { boardCosts, alightCosts } = runCosts;
  const getElapsedSeconds = ({ stopIndex }: ReachedStop) =>
    run.pattern.elapsedSeconds[run.stops[stopIndex]!.offset]! * step;
  const getBoardingCost = (stop: ReachedStop) =>
    stop.cost + boardCosts[stop.stopIndex]! + getElapsedSeconds(stop) * EXTENDED_RIDE_DISCOUNT;

  const pendingBoardings = listReachedStops(searches.forward, directedRun);
  let boarding: ReachedStop | undefined;
  let best: ViaRide | null = null;
  for (const alighting of alightings) {
    while (pendingBoardings[0] && (alighting.stopIndex - pendingBoardings[0].stopIndex) * step > 0) {
      const stop = pendingBoardings.shift()!;
      if (!boarding || getBoardingCost(stop) < getBoardingCost(boarding)) boarding = stop;
    }
    if (!boarding) continue;
    const routeCost =
      boarding.cost + boardCosts[boarding.stopIndex]! + alightCosts[alighting.stopIndex]! + alighting.cost;
    if (routeCost > maxCost) continue;
    const seconds = getElapsedSeconds(alighting) - getElapsedSeconds(boarding);
    const extendedRouteCost = routeCost - seconds * EXTENDED_RIDE_DISCOUNT;
    if (!best || extendedRouteCost < best.extendedRouteCost) {
      best = { directedRun, boarding, alighting, seconds, routeCost, extendedRouteCost };
    }
  }
  return best;
}

/** Lists all the rides of the best route that includes the ride. */
export function listViaRouteRides({ directedRun, boarding, alighting }: ViaRide): Ride[] {
  return listPathRides(boarding.path, 'forward').concat(
    getRunRides(directedRun.run, boarding.stopIndex, alighting.stopIndex),
    listPathRides(alighting.path, 'backward'),
  );
}

/** Lists the runs of the best route that includes the ride, in its direction of travel. */
export function listViaRouteRuns({ directedRun, boarding, alighting }: ViaRide): DirectedRun[] {
  const runs = [directedRun];
  for (let path = boarding.path; path; path = path.previous) runs.push(path.departure.directedRun);
  for (let path = alighting.path; path; path = path.previous) runs.push(getOppositeRun(path.departure.directedRun));
  return runs;
}
