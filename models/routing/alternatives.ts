import { convertMinutesToCost, type CostTable, INFINITE_COST } from './costs';
import { EXTENDED_RIDE_COST_FACTOR, getQueryCosts } from './filters';
import { buildBestRoute } from './findRoute';
import { createBoarding, getEdgeStops, getGraph } from './graph';
import { isDistinctRoute } from './overlap';
import { buildRoute, reverseBoardings, revisitsStation } from './routes';
import { listPathBoardings, type PathTree, searchPaths } from './search';
import type { Route, RouteQuery, Service } from './types';

type AlternativesQuery = Omit<RouteQuery, 'requiredRides'>;

/** A ride on one train, with the cost of the best route that includes it. */
interface ViaRide {
  firstEdge: number;
  lastEdge: number;
  rideCost: number;
  routeCost: number;
}

/** How much more than the best route an alternative may cost: `minMinutes` plus `share` of it, up to `maxMinutes`. */
interface Tolerance {
  share: number;
  minMinutes: number;
  maxMinutes: number;
}

const ALTERNATIVE_TOLERANCE: Tolerance = { share: 0.3, minMinutes: 22, maxMinutes: 60 };
const VIA_SERVICE_TOLERANCE: Tolerance = { share: 1.2, minMinutes: 22, maxMinutes: 120 };
const MAX_ALTERNATIVE_COUNT = 4;
const MAX_VIA_RIDE_COUNT = 12;
const MIN_VIA_COST_SHARE = 0.1;

/** Finds where to board and leave `run`, riding it as far as it usefully goes. */
function findViaRide(run: number, costs: CostTable, outbound: PathTree, inbound: PathTree): ViaRide | null {
  const { runOffsets, edgeFromNodes, edgeToNodes } = getGraph();
  let best: ViaRide | null = null;
  let bestScore = INFINITE_COST;
  let firstEdge = 0;
  let boardingCost = INFINITE_COST;
  let rideCost = 0;
  for (let edge = runOffsets[run]!, endEdge = runOffsets[run + 1]!; edge < endEdge; edge++) {
    const costToBoardHere = outbound.departureCosts[edgeFromNodes[edge]!]! + costs.boardCosts[edge]!;
    if (costToBoardHere < boardingCost + rideCost * EXTENDED_RIDE_COST_FACTOR) {
      firstEdge = edge;
      boardingCost = costToBoardHere;
      rideCost = 0;
    }
    if (boardingCost === INFINITE_COST) continue;
    rideCost += costs.rideCosts[edge]!;
    const otherCost = boardingCost + costs.alightCosts[edge]! + inbound.departureCosts[edgeToNodes[edge]!]!;
    const score = otherCost + rideCost * EXTENDED_RIDE_COST_FACTOR;
    if (score < bestScore) {
      bestScore = score;
      best = { firstEdge, lastEdge: edge, rideCost, routeCost: otherCost + rideCost };
    }
  }
  return best;
}

/** Returns the most that the rest of a route may cost from each node, given the cost of reaching that node. */
function getRemainingCosts({ arrivalCosts, departureCosts, bestCost }: PathTree, maxRouteCost: number): Int32Array {
  const remainingCosts = new Int32Array(departureCosts.length);
  for (let node = 0; node < remainingCosts.length; node++) {
    remainingCosts[node] = maxRouteCost - Math.min(arrivalCosts[node]!, departureCosts[node]!, bestCost);
  }
  return remainingCosts;
}

/** Searches from each end, which gives the best route over every train. Lists those trains by the route's cost. */
function searchViaRides(query: AlternativesQuery, { share, minMinutes, maxMinutes }: Tolerance) {
  const outbound = searchPaths(query);
  const extraCost = Math.min(
    convertMinutesToCost(minMinutes) + outbound.bestCost * share,
    convertMinutesToCost(maxMinutes),
  );
  const maxRouteCost = Math.round(outbound.bestCost + extraCost);
  const reversedQuery = { ...query, fromStationId: query.toStationId, toStationId: query.fromStationId };
  const inbound = searchPaths(reversedQuery, getRemainingCosts(outbound, maxRouteCost));
  const costs = getQueryCosts(query);
  const viaRides: ViaRide[] = [];
  for (let run = 0; run < getGraph().runCount; run++) {
    const ride = findViaRide(run, costs, outbound, inbound);
    if (ride && ride.routeCost <= maxRouteCost && ride.rideCost >= ride.routeCost * MIN_VIA_COST_SHARE)
      viaRides.push(ride);
  }
  return { outbound, inbound, viaRides: viaRides.sort((first, second) => first.routeCost - second.routeCost) };
}

/** Lists the main services of every route that is not far slower than the best one, by the route's cost. */
export function listViaServices(query: AlternativesQuery): Service[] {
  const { viaRides } = searchViaRides(query, VIA_SERVICE_TOLERANCE);
  return viaRides.map((ride) => getEdgeStops(getGraph().hops, ride.firstEdge).pattern.service);
}

/** Returns the best route and then, by cost, the other sensible routes that really differ from it. */
export function findRouteAlternatives(query: AlternativesQuery): Route[] {
  const { outbound, inbound, viaRides } = searchViaRides(query, ALTERNATIVE_TOLERANCE);
  const bestRoute = buildBestRoute(query, outbound);
  if (!bestRoute) return [];

  const { edgeFromNodes, edgeToNodes } = getGraph();
  const routes = [bestRoute];
  for (const { firstEdge, lastEdge } of viaRides.slice(0, MAX_VIA_RIDE_COUNT)) {
    const route = buildRoute(query.fromStationId, query.toStationId, [
      ...listPathBoardings(outbound, outbound.departureParents[edgeFromNodes[firstEdge]!]!),
      createBoarding(firstEdge, lastEdge),
      ...reverseBoardings(listPathBoardings(inbound, inbound.departureParents[edgeToNodes[lastEdge]!]!)),
    ]);
    if (route && isDistinctRoute(route, routes) && !revisitsStation(route)) routes.push(route);
    if (routes.length > MAX_ALTERNATIVE_COUNT) break;
  }
  return routes;
}
