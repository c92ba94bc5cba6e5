import { getDestination, getNearestStationId, getOrigin } from './ends';
import { type DirectedRun, getGraph, getOppositeRun } from './graph';
import { buildRides } from './rides';
import { connectRides } from './routes';
import { ROOT_STATE, type SearchTree } from './searchTree';
import type { Ride, Route, RouteEnds } from './types';

/** A ride in terms of the graph. */
export interface RunRide {
  directedRun: DirectedRun;
  fromStopIndex: number;
  toStopIndex: number;
}

export type Path = RunRide[];

/** Finds the ride behind the arrival cost of `state`, which a connection does not record. */
function findLastRide({ setup, rideStarts }: SearchTree, state: number): RunRide {
  const { nodes } = getGraph();
  const node = nodes[state % nodes.length];
  let bestRide: RunRide | undefined;
  let bestCost = Infinity;
  for (const { directedRun, stopIndex, nextCall } of rideStarts[state]!.departures) {
    let call = nextCall;
    while (call && call.arrivalNode !== node) call = call.nextCall;
    const runCosts = call && setup.costs.getRunCosts(directedRun);
    if (!call || !runCosts) continue;
    const cost = runCosts.boardCosts[stopIndex]! + runCosts.alightCosts[call.stopIndex]!;
    if (cost >= bestCost) continue;
    bestCost = cost;
    bestRide = { directedRun, fromStopIndex: stopIndex, toStopIndex: call.stopIndex };
  }
  return bestRide!;
}

/** Lists the rides from the root of `tree` until alighting at `state`. */
export function listRidesToArrival(tree: SearchTree, state: number): Path {
  return [...listRidesToDeparture(tree, tree.rideStarts[state]!.state), findLastRide(tree, state)];
}

/** Lists the rides from the root of `tree` before boarding at `state`. */
export function listRidesToDeparture(tree: SearchTree, state: number): Path {
  return state === ROOT_STATE ? [] : listRidesToArrival(tree, tree.transferStarts[state]!);
}

export function reversePath(path: Path): Path {
  return path
    .map(({ directedRun, fromStopIndex, toStopIndex }) => ({
      directedRun: getOppositeRun(directedRun),
      fromStopIndex: toStopIndex,
      toStopIndex: fromStopIndex,
    }))
    .reverse();
}

export function listPathRides(path: Path): Ride[] {
  return path.flatMap(({ directedRun: { run }, fromStopIndex, toStopIndex }) => {
    const fromStationId = run.stops[fromStopIndex]!.stationId;
    const toStationId = run.stops[toStopIndex]!.stationId;
    return buildRides({ serviceId: run.pattern.service.id, fromStationId, toStationId }) ?? [];
  });
}

/** Returns the route of `rides` between the nearest stations of the two ends, or null if there are no rides. */
export function connectEnds(ends: RouteEnds, rides: readonly Ride[]): Route | null {
  const firstRide = rides[0];
  const lastRide = rides.at(-1);
  if (!firstRide || !lastRide) return null;
  return connectRides(
    getNearestStationId(getOrigin(ends), firstRide.fromStationId),
    getNearestStationId(getDestination(ends), lastRide.toStationId),
    rides,
  );
}
