import { type CostTable, getQueryCosts } from './costs';
import { getGraph, type Node } from './graph';
import { connectEnds, listPathRides, type Path, type RunRide } from './paths';
import type { ReachedRun, ReachedStop } from './reachedRuns';
import type { Scope } from './scope';
import type { Route, RouteQuery } from './types';
import { INFINITE_COST } from './weights';

interface LinkedRide extends RunRide {
  previous: LinkedRide | undefined;
}

/**
 * Scans the runs in rounds until no cost falls, as RAPTOR does (Delling et al., 2012). Unlike `searchPaths` it needs no
 * connections, which would have to be built for each filter. Returns the last ride of the best path.
 */
function scanScope(scope: Scope, { getRunCosts, getAccessCost, transferCosts }: CostTable): LinkedRide | undefined {
  const arrivalCosts = new Int32Array(getGraph().nodes.length).fill(INFINITE_COST);
  const departureCosts = arrivalCosts.slice();
  /** By node index: the ride, and the number of the scan, that gave it its departure cost. */
  const previousRides = new Array<LinkedRide>(arrivalCosts.length);
  const scanNumbers = new Int32Array(arrivalCosts.length);
  let lastUsefulScanNumber = 0;
  let bestCost = INFINITE_COST;
  let lastRide: LinkedRide | undefined;

  function changeAt({ index, transfers }: Node, arrivalCost: number, ride: LinkedRide, scanNumber: number) {
    arrivalCosts[index] = arrivalCost;
    for (let transferIndex = 0; transferIndex < transfers.length; transferIndex++) {
      const transfer = transfers[transferIndex]!;
      const toIndex = transfer.toNode.index;
      const cost = arrivalCost + transferCosts[transfer.index]!;
      if (cost >= departureCosts[toIndex]!) continue;
      departureCosts[toIndex] = cost;
      previousRides[toIndex] = ride;
      scanNumbers[toIndex] = lastUsefulScanNumber = scanNumber;
    }
  }

  function scanRun({ directedRun, stops }: ReachedRun, scanNumber: number) {
    const runCosts = getRunCosts(directedRun);
    if (!runCosts) return;
    const { boardCosts, alightCosts } = runCosts;
    const previousScanNumber = scanNumber - scope.length;
    let boarding: ReachedStop | undefined;
    let onBoardCost = 0;
    for (let index = 0; index < stops.length; index++) {
      const stop = stops[index]!;
      if (stop.isBoarding) {
        const isAlreadyTried = (stop.node ? scanNumbers[stop.node.index]! : 0) <= previousScanNumber;
        if (isAlreadyTried) continue;
        const departureCost = stop.node ? departureCosts[stop.node.index]! : getAccessCost(stop.access);
        if (departureCost >= bestCost) continue;
        const cost = departureCost + boardCosts[stop.stopIndex]!;
        if (boarding && cost >= onBoardCost) continue;
        boarding = stop;
        onBoardCost = cost;
      } else if (boarding) {
        const { node, access, stopIndex } = stop;
        const cost = onBoardCost + alightCosts[stopIndex]! + (node ? 0 : getAccessCost(access));
        if (cost >= bestCost || (node && cost >= arrivalCosts[node.index]!)) continue;
        const previous = boarding.node ? previousRides[boarding.node.index] : undefined;
        const ride = { directedRun, fromStopIndex: boarding.stopIndex, toStopIndex: stopIndex, previous };
        if (node) changeAt(node, cost, ride, scanNumber);
        else {
          bestCost = cost;
          lastRide = ride;
        }
      }
    }
  }

  for (let scanNumber = 0; scanNumber < lastUsefulScanNumber + scope.length; scanNumber++) {
    scanRun(scope[scanNumber % scope.length]!, scanNumber);
  }
  return lastRide;
}

/** Returns the best route in `scope`, which comes from a corridor between the same ends. It ignores `requiredRides`. */
export function findRouteInScope(query: RouteQuery, scope: Scope): Route | null {
  const path: Path = [];
  for (let ride = scanScope(scope, getQueryCosts(query)); ride; ride = ride.previous) path.unshift(ride);
  return connectEnds(query, listPathRides(path));
}
