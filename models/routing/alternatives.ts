import { convertMinutesToCost, type CostTable, INFINITE_COST } from './costs';
import { EXTENDED_RIDE_COST_FACTOR, getQueryCosts } from './filters';
import { buildBestRoute } from './findRoute';
import { getEdgeStops, getGraph, reverseEdge } from './graph';
import { createHeuristic, getOriginCosts, type OriginCosts } from './heuristics';
import type { Labels } from './labels';
import { isDistinctRoute } from './overlap';
import { getTrainRides, listPathRides } from './paths';
import { connectRides, revisitsStation } from './routes';
import { searchPaths } from './search';
import { getRunCosts } from './searchSetup';
import type { Route, RouteQuery, Service } from './types';

type AlternativesQuery = Omit<RouteQuery, 'requiredRides'>;

/** A ride on one train, with the cost of the best route that includes it. */
interface ViaRide {
  firstEdge: number;
  lastEdge: number;
  rideCost: number;
  routeCost: number;
}

interface Tolerance {
  /** A route may cost `minMinutes` plus `share` of the best route more than it, up to `maxMinutes` more. */
  share: number;
  minMinutes: number;
  maxMinutes: number;
  /** The least share of a route's cost that the ride which defines it must have. */
  minRideShare: number;
}

const ALTERNATIVE_TOLERANCE: Tolerance = { share: 0.3, minMinutes: 22, maxMinutes: 60, minRideShare: 0.1 };
const VIA_SERVICE_TOLERANCE: Tolerance = { share: 1.2, minMinutes: 22, maxMinutes: 120, minRideShare: 0.15 };
const MAX_ALTERNATIVE_COUNT = 4;
const MAX_VIA_ROUTE_COUNT = 12;

/** Lists the first edge of each run that some route of at most `maxRouteCost` boards. */
function listViaRuns(costs: CostTable, forward: Labels, backward: Labels, maxRouteCost: number): number[] {
  const { nodeCount, arrivingEdgeLists, runStartEdges } = getGraph();
  const { runCosts } = getRunCosts(costs);
  const { departureCosts } = forward;
  const { arrivalCosts, baseCosts } = backward;
  const startEdges = new Set<number>();
  for (let node = 0; node < nodeCount; node++) {
    const maxArrivalCost = maxRouteCost - departureCosts[node]!;
    if (arrivalCosts[node]! > maxArrivalCost) continue;
    for (const edge of arrivingEdgeLists[node]!) {
      const arrivalCost = baseCosts[edge]! + runCosts[edge]! + costs.alightCosts[edge]!;
      if (arrivalCost <= maxArrivalCost) startEdges.add(runStartEdges[reverseEdge(edge)]!);
    }
  }
  return [...startEdges];
}

/** Finds where to board and leave the run that starts with `startEdge`, riding it as far as it usefully goes. */
function findViaRide(startEdge: number, costs: CostTable, forward: Labels, backward: Labels): ViaRide | null {
  const { boardCosts, rideCosts, alightCosts } = costs;
  const { edgeFromNodes, edgeToNodes, runStartEdges } = getGraph();
  let best: ViaRide | null = null;
  let bestScore = INFINITE_COST;
  let firstEdge = startEdge;
  let boardingCost = INFINITE_COST;
  let rideCost = 0;
  for (let edge = startEdge; runStartEdges[edge] === startEdge; edge++) {
    const newBoardingCost = forward.departureCosts[edgeFromNodes[edge]!]! + boardCosts[edge]!;
    if (newBoardingCost < boardingCost + rideCost * EXTENDED_RIDE_COST_FACTOR) {
      firstEdge = edge;
      boardingCost = newBoardingCost;
      rideCost = 0;
    }
    rideCost += rideCosts[edge]!;

    const otherCost = boardingCost + alightCosts[edge]! + backward.departureCosts[edgeToNodes[edge]!]!;
    const score = otherCost + rideCost * EXTENDED_RIDE_COST_FACTOR;
    if (score < bestScore) {
      bestScore = score;
      best = { firstEdge, lastEdge: edge, rideCost, routeCost: otherCost + rideCost };
    }
  }
  return best;
}

/** Searches from each end, which gives the best route over every train. Lists the rides on those trains by route cost. */
function searchViaRides(query: AlternativesQuery, { share, minMinutes, maxMinutes, minRideShare }: Tolerance) {
  const forward = searchPaths(query);
  const originCosts = getOriginCosts(query, forward);
  const marginMinutes = Math.min(minMinutes + (forward.bestCost * share) / convertMinutesToCost(1), maxMinutes);
  const heuristic = createHeuristic(originCosts, { percent: 100, marginMinutes }, forward.bestCost);
  const backward = searchPaths(query, heuristic);

  const costs = getQueryCosts(query);
  const maxRouteCost = Math.min(forward.bestCost + heuristic.margin, INFINITE_COST - 1);
  const viaRides = listViaRuns(costs, forward.labels, backward.labels, maxRouteCost)
    .map((startEdge) => findViaRide(startEdge, costs, forward.labels, backward.labels))
    .filter((ride) => ride !== null)
    .filter((ride) => ride.routeCost <= maxRouteCost && ride.rideCost >= ride.routeCost * minRideShare)
    .sort((first, second) => first.routeCost - second.routeCost || first.firstEdge - second.firstEdge);
  return { forward, backward, originCosts, viaRides };
}

/** Lists the main services of every route that is not far slower than the best one, by the route's cost. */
export function listViaServices(query: AlternativesQuery): Service[] {
  const { viaRides } = searchViaRides(query, VIA_SERVICE_TOLERANCE);
  return viaRides.map(({ firstEdge }) => getEdgeStops(getGraph().hops, firstEdge).pattern.service);
}

/** Returns the best route and then, by cost, the other sensible routes that really differ from it. */
export function findRouteAlternatives(query: AlternativesQuery): { routes: Route[]; originCosts: OriginCosts } {
  const { edgeFromNodes, edgeToNodes } = getGraph();
  const { forward, backward, originCosts, viaRides } = searchViaRides(query, ALTERNATIVE_TOLERANCE);
  const bestRoute = buildBestRoute(query, forward);
  if (!bestRoute) return { routes: [], originCosts };

  const routes = [bestRoute];
  for (const { firstEdge, lastEdge } of viaRides.slice(0, MAX_VIA_ROUTE_COUNT)) {
    const rides = listPathRides(forward, forward.labels.previousStates[edgeFromNodes[firstEdge]!]!).concat(
      getTrainRides(firstEdge, lastEdge),
      listPathRides(backward, backward.labels.previousStates[edgeToNodes[lastEdge]!]!),
    );
    const route = isDistinctRoute(rides, routes) && connectRides(query.fromStationId, query.toStationId, rides);
    if (route && !revisitsStation(route)) routes.push(route);
    if (routes.length > MAX_ALTERNATIVE_COUNT) break;
  }
  return { routes, originCosts };
}
