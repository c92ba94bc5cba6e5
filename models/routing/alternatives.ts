import { convertMinutesToCost } from './costs';
import { getQueryCosts } from './filters';
import { buildBestRoute } from './findRoute';
import { getGraph, reverseEdge } from './graph';
import { createCostEstimator, getOriginCosts, type OriginCosts } from './heuristics';
import { isDistinctRoute } from './overlap';
import { connectRides, revisitsStation } from './routes';
import { searchPaths, type SearchResult } from './search';
import type { Route, RouteQuery } from './types';
import { findViaRide, listViaRouteRides, type SearchPair, type ViaRide } from './viaRides';

type AlternativesQuery = Omit<RouteQuery, 'requiredRides' | 'excludedChangeStationIds'>;

interface Alternatives {
  /** The best route and then, by cost, the other sensible routes that really differ from it. */
  routes: Route[];
  originCosts: OriginCosts;
}

/** An alternative may cost a base amount plus a share of the best route's cost more than it, up to a maximum. */
const BASE_EXTRA_COST = convertMinutesToCost(22);
const EXTRA_COST_SHARE = 0.3;
const MAX_EXTRA_COST = convertMinutesToCost(60);

/** The least share of a route's cost that the ride which defines it must have. */
const MIN_RIDE_SHARE = 0.1;
const MAX_ALTERNATIVE_COUNT = 4;
const MAX_VIA_ROUTE_COUNT = 12;

function getMaxExtraCost({ bestCost }: SearchResult): number {
  return Math.min(BASE_EXTRA_COST + Math.round(bestCost * EXTRA_COST_SHARE), MAX_EXTRA_COST);
}

/** Lists the first edge of each run that a route of at most `maxRouteCost` can board, with far enough left to ride. */
function listViaRuns({ forward, backward }: SearchPair, maxRouteCost: number): number[] {
  const { nodeCount, arrivingEdgeLists, runStartEdges } = getGraph();
  const { departureCosts } = forward.labels;
  const { arrivalCosts, baseCosts } = backward.labels;
  const { runCosts, alightCosts } = backward.setup;
  const minRideCost = forward.bestCost * MIN_RIDE_SHARE;
  const startEdges = new Set<number>();
  for (let node = 0; node < nodeCount; node++) {
    if (arrivalCosts[node]! > maxRouteCost) continue;
    // The backward search alights where the traveller boards.
    for (const edge of arrivingEdgeLists[node]!) {
      if (runCosts[edge]! < minRideCost) continue;
      const routeCost = baseCosts[edge]! + runCosts[edge]! + alightCosts[edge]! + departureCosts[node]!;
      if (routeCost <= maxRouteCost) startEdges.add(runStartEdges[reverseEdge(edge)]!);
    }
  }
  return [...startEdges];
}

/** Lists the rides that define a route of tolerable cost, by that cost. */
function listViaRides(query: AlternativesQuery, searches: SearchPair): ViaRide[] {
  const costs = getQueryCosts(query);
  const maxRouteCost = searches.forward.bestCost + getMaxExtraCost(searches.forward);
  return listViaRuns(searches, maxRouteCost)
    .map((startEdge) => findViaRide(searches, costs, startEdge))
    .filter((ride) => ride !== null)
    .filter((ride) => ride.routeCost <= maxRouteCost && ride.rideCost >= ride.routeCost * MIN_RIDE_SHARE)
    .sort((first, second) => first.routeCost - second.routeCost || first.firstEdge - second.firstEdge);
}

export function findRouteAlternatives(query: AlternativesQuery): Alternatives {
  const forward = searchPaths(query);
  const originCosts = getOriginCosts(query, forward);
  const bestRoute = buildBestRoute(query, forward);
  if (!bestRoute) return { routes: [], originCosts };

  const backward = searchPaths(query, 'backward', {
    estimateCost: createCostEstimator(originCosts),
    margin: getMaxExtraCost(forward),
    maxBestCost: forward.bestCost,
  });
  const searches = { forward, backward };
  const routes = [bestRoute];
  for (const viaRide of listViaRides(query, searches).slice(0, MAX_VIA_ROUTE_COUNT)) {
    const rides = listViaRouteRides(searches, viaRide);
    const route = isDistinctRoute(rides, routes) && connectRides(query.fromStationId, query.toStationId, rides);
    if (route && !revisitsStation(route)) routes.push(route);
    if (routes.length > MAX_ALTERNATIVE_COUNT) break;
  }
  return { routes, originCosts };
}
