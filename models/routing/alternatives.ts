import { convertMinutesToCost, type CostTable, INFINITE_COST } from './costs';
import { EXTENDED_RIDE_COST_FACTOR, getQueryCosts } from './filters';
import { buildBestRoute } from './findRoute';
import { getGraph, type Hop } from './graph';
import { buildRoute, reverseBoardings, revisitsStation } from './routes';
import { createBoarding, listPathBoardings, searchPaths, type SearchResult } from './search';
import type { Route, RouteQuery } from './types';
import { isDistinctRoute, MIN_DISTINCT_SHARE } from './overlap';
import { sumBy } from '@/utils/collections';

/** A ride on one train, with the cost of the best route that includes it. */
interface ViaRide {
  firstHop: Hop;
  lastHop: Hop;
  routeCost: number;
  seconds: number;
}

const MAX_ALTERNATIVE_COUNT = 4;
const MAX_VIA_RIDE_COUNT = 16;
const MAX_EXTRA_COST_SHARE = 0.25;
const MAX_EXTRA_COST = convertMinutesToCost(22);

/** Finds where to board and leave the train that starts with `startHop`, riding it as far as it usefully goes. */
function findViaRide(startHop: Hop, costs: CostTable, outbound: SearchResult, inbound: SearchResult): ViaRide | null {
  let best: ViaRide | null = null;
  let bestScore = INFINITE_COST;
  let firstHop = startHop;
  let boardingCost = INFINITE_COST;
  let rideCost = 0;
  let seconds = 0;
  for (let hop: Hop | null = startHop; hop; hop = hop.next) {
    const costToBoardHere = outbound.departureCosts[hop.fromNode.index]! + costs.boardCosts[hop.index]!;
    if (costToBoardHere < boardingCost + rideCost * EXTENDED_RIDE_COST_FACTOR) {
      firstHop = hop;
      boardingCost = costToBoardHere;
      rideCost = 0;
      seconds = 0;
    }
    rideCost += costs.rideCosts[hop.index]!;
    seconds += hop.seconds;
    const otherCost = boardingCost + costs.alightCosts[hop.index]! + inbound.departureCosts[hop.toNode.index]!;
    const score = otherCost + rideCost * EXTENDED_RIDE_COST_FACTOR;
    if (score < bestScore) {
      bestScore = score;
      best = { firstHop, lastHop: hop, routeCost: otherCost + rideCost, seconds };
    }
  }
  return best;
}

/**
 * Returns the best route and then, by cost, the other sensible routes that really differ from it. One search from
 * each end gives, for every train, the best route that rides it.
 */
export function findRouteAlternatives(query: Omit<RouteQuery, 'requiredRides'>): Route[] {
  const { fromStationId, toStationId } = query;
  const outbound = searchPaths(query);
  const bestRoute = buildBestRoute(query, outbound);
  if (!bestRoute) return [];
  const inbound = searchPaths({ ...query, fromStationId: toStationId, toStationId: fromStationId });

  const costs = getQueryCosts(query);
  const maxCost = outbound.bestCost * (1 + MAX_EXTRA_COST_SHARE) + MAX_EXTRA_COST;
  const minSeconds = sumBy(bestRoute.rides, (ride) => ride.minutes) * 60 * MIN_DISTINCT_SHARE;
  const viaRides = getGraph()
    .firstHops.map((hop) => findViaRide(hop, costs, outbound, inbound))
    .filter((ride): ride is ViaRide => ride !== null && ride.routeCost <= maxCost && ride.seconds >= minSeconds)
    .sort((first, second) => first.routeCost - second.routeCost)
    .slice(0, MAX_VIA_RIDE_COUNT);

  const routes = [bestRoute];
  for (const { firstHop, lastHop } of viaRides) {
    const route = buildRoute(fromStationId, toStationId, [
      ...listPathBoardings(outbound.departurePaths[firstHop.fromNode.index]),
      createBoarding(firstHop, lastHop),
      ...reverseBoardings(listPathBoardings(inbound.departurePaths[lastHop.toNode.index])),
    ]);
    if (route && isDistinctRoute(route, routes) && !revisitsStation(route)) routes.push(route);
    if (routes.length > MAX_ALTERNATIVE_COUNT) break;
  }
  return routes;
}
