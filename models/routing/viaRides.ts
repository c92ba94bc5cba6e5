import type { CostTable } from './costs';
import { EXTENDED_RIDE_DISCOUNT } from './filters';
import type { DirectedRun } from './graph';
import { listRidesToDeparture, type Path, reversePath } from './paths';
import type { ReachedRun, ReachedStop, TreePair } from './reachedRuns';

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

/** Finds the ride that takes a run as far as it usefully goes, on a route below `maxCost`. */
export function findViaRide(costs: CostTable, { directedRun, stops }: ReachedRun, maxCost: number): ViaRide | null {
  const runCosts = costs.getRunCosts(directedRun);
  if (!runCosts) return null;
  const { boardCosts, alightCosts } = runCosts;
  const { run, step } = directedRun;
  const { elapsedSeconds } = run.pattern;

  let boarding: ReachedStop | undefined;
  let boardingSeconds = 0;
  let onBoardCost = 0;
  let best: ViaRide | null = null;
  for (let index = 0; index < stops.length; index++) {
    const stop = stops[index]!;
    const { isBoarding, stopIndex, cost } = stop;
    const seconds = elapsedSeconds[run.stops[stopIndex]!.offset]! * step - boardingSeconds;
    if (isBoarding) {
      const laterOnBoardCost = cost + boardCosts[stopIndex]!;
      if (boarding && laterOnBoardCost + seconds * EXTENDED_RIDE_DISCOUNT >= onBoardCost) continue;
      boarding = stop;
      boardingSeconds += seconds;
      onBoardCost = laterOnBoardCost;
    } else if (boarding) {
      const routeCost = onBoardCost + alightCosts[stopIndex]! + cost;
      if (routeCost >= maxCost) continue;
      const extendedRouteCost = routeCost - seconds * EXTENDED_RIDE_DISCOUNT;
      if (best && extendedRouteCost >= best.extendedRouteCost) continue;
      best = { directedRun, boarding, alighting: stop, seconds, routeCost, extendedRouteCost };
    }
  }
  return best;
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
