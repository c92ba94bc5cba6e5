import type { CostTable } from './costs';
import { EXTENDED_RIDE_DISCOUNT } from './filters';
import type { DirectedRun } from './graph';
import { listRidesToDeparture, type Path, reversePath } from './paths';
import type { ReachedRun, ReachedStop } from './reachedRuns';
import type { SearchResult } from './search';

/** The trees of a query without `requiredRides`. */
type TreePair = Pick<SearchResult, 'forward' | 'backward'>;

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

export interface RunUse {
  directedRun: DirectedRun;
  /** The lowest cost of a route with any ride on the run. */
  minRouteCost: number;
  /** The ride that takes the run as far as it usefully goes. */
  viaRide: ViaRide | null;
}

/** Finds where a route below `maxCost` would board and leave a run. */
export function findRunUse(
  { forward, backward }: TreePair,
  costs: CostTable,
  reachedRun: ReachedRun,
  maxCost: number,
): RunUse {
  const { directedRun, stops } = reachedRun;
  const runCosts = costs.getRunCosts(directedRun);
  if (!runCosts) return { directedRun, minRouteCost: maxCost, viaRide: null };
  const { boardCosts, alightCosts } = runCosts;
  const { run, step } = directedRun;
  const { elapsedSeconds } = run.pattern;

  let boarding: ReachedStop | undefined;
  let boardingSeconds = 0;
  let onBoardCost = 0;
  let minOnBoardCost = Infinity;
  let minRouteCost = maxCost;
  let best: ViaRide | null = null;
  for (let index = 0; index < stops.length; index++) {
    const stop = stops[index]!;
    const { isBoarding, stopIndex, node, access } = stop;
    const cost = node ? (isBoarding ? forward : backward).departureCosts[node.index]! : costs.getAccessCost(access);
    const seconds = elapsedSeconds[run.stops[stopIndex]!.offset]! * step - boardingSeconds;
    if (isBoarding) {
      const laterOnBoardCost = cost + boardCosts[stopIndex]!;
      if (laterOnBoardCost < minOnBoardCost) minOnBoardCost = laterOnBoardCost;
      if (boarding && laterOnBoardCost + seconds * EXTENDED_RIDE_DISCOUNT >= onBoardCost) continue;
      boarding = stop;
      boardingSeconds += seconds;
      onBoardCost = laterOnBoardCost;
    } else if (boarding) {
      const remainingCost = alightCosts[stopIndex]! + cost;
      if (minOnBoardCost + remainingCost < minRouteCost) minRouteCost = minOnBoardCost + remainingCost;
      const routeCost = onBoardCost + remainingCost;
      if (routeCost >= maxCost) continue;
      const extendedRouteCost = routeCost - seconds * EXTENDED_RIDE_DISCOUNT;
      if (best && extendedRouteCost >= best.extendedRouteCost) continue;
      best = { directedRun, boarding, alighting: stop, seconds, routeCost, extendedRouteCost };
    }
  }
  return { directedRun, minRouteCost, viaRide: best };
}

export function isDirectRide({ boarding, alighting }: ViaRide): boolean {
  return !boarding.node && !alighting.node;
}

/** Returns the best path that includes the ride. */
export function getViaPath({ forward, backward }: TreePair, { directedRun, boarding, alighting }: ViaRide): Path {
  const earlierRides = boarding.node ? listRidesToDeparture(forward, boarding.node.index) : [];
  return earlierRides.concat(
    { directedRun, fromStopIndex: boarding.stopIndex, toStopIndex: alighting.stopIndex },
    alighting.node ? reversePath(listRidesToDeparture(backward, alighting.node.index)) : [],
  );
}
