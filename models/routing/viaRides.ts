import { groupBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import type { CostTable } from './costs';
import { EXTENDED_RIDE_DISCOUNT } from './filters';
import { type DirectedRun, getOppositeRun } from './graph';
import { getRunRides, listPathRides } from './paths';
import { getRunningSeconds } from './patterns';
import type { Run } from './runs';
import type { Path, SearchResult } from './search';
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
  run: Run;
  boarding: ReachedStop;
  alighting: ReachedStop;
  seconds: number;
  routeCost: number;
  /** `routeCost`, with the ride at the cost of an extended one. */
  extendedRouteCost: number;
}

const getEntriesByRun = memoizeByIdentity(({ entries }: SearchResult) => groupBy(entries, (entry) => entry.directedRun));

function listReachedStops(search: SearchResult, directedRun: DirectedRun): ReachedStop[] {
  const entries = getEntriesByRun(search).get(directedRun) ?? [];
  const stops = entries.map(({ stopIndex, cost }): ReachedStop => ({ stopIndex, cost, path: null }));
  for (let call = directedRun.firstCall; call; call = call.nextCall) {
    const { index } = call.departureNode;
    const cost = search.departureCosts[index]!;
    if (cost < INFINITE_COST) stops.push({ stopIndex: call.stopIndex, cost, path: search.departurePaths[index]! });
  }
  return stops;
}

/** Finds where to board and leave `directedRun`, riding it as far as it usefully goes, on a route of up to `maxCost`. */
export function findViaRide(searches: SearchPair, costs: CostTable, directedRun: DirectedRun, maxCost: number) {
  const runCosts = costs.getRunCosts(directedRun);
  const boardings = listReachedStops(searches.forward, directedRun);
  if (!runCosts || boardings.length === 0) return null;

  const { run, step } = directedRun;
  const alightings = listReachedStops(searches.backward, getOppositeRun(directedRun));
  let best: ViaRide | null = null;
  for (const boarding of boardings) {
    const onBoardCost = boarding.cost + runCosts.boardCosts[boarding.stopIndex]!;
    for (const alighting of alightings) {
      const routeCost = onBoardCost + runCosts.alightCosts[alighting.stopIndex]! + alighting.cost;
      if (routeCost > maxCost || (alighting.stopIndex - boarding.stopIndex) * step <= 0) continue;
      const fromOffset = run.stops[boarding.stopIndex]!.offset;
      const seconds = getRunningSeconds(run.pattern, fromOffset, run.stops[alighting.stopIndex]!.offset);
      const extendedRouteCost = routeCost - seconds * EXTENDED_RIDE_DISCOUNT;
      if (best && best.extendedRouteCost <= extendedRouteCost) continue;
      best = { run, boarding, alighting, seconds, routeCost, extendedRouteCost };
    }
  }
  return best;
}

/** Lists all the rides of the best route that includes the ride. */
export function listViaRouteRides({ run, boarding, alighting }: ViaRide): Ride[] {
  return listPathRides(boarding.path, 'forward').concat(
    getRunRides(run, boarding.stopIndex, alighting.stopIndex),
    listPathRides(alighting.path, 'backward'),
  );
}
