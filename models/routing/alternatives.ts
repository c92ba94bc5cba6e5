import { sumBy } from '@/utils/collections';

import { convertMinutesToCost, type CostTable, INFINITE_COST } from './costs';
import { EXTENDED_RIDE_COST_FACTOR, getQueryCosts } from './filters';
import { buildBestRoute } from './findRoute';
import { getGraph, type Hop } from './graph';
import { isDistinctRoute, MIN_DISTINCT_SHARE } from './overlap';
import { buildRoute, reverseBoardings, revisitsStation } from './routes';
import { createBoarding, listPathBoardings, searchPaths, type SearchResult } from './search';
import type { Route, RouteQuery, Service } from './types';

type AlternativesQuery = Omit<RouteQuery, 'requiredRides'>;

/** A ride on one train, with the cost of the best route that includes it. */
interface ViaRide {
  firstHop: Hop;
  lastHop: Hop;
  routeCost: number;
  seconds: number;
}

const MAX_ALTERNATIVE_COUNT = 4;
const MAX_VIA_RIDE_COUNT = 16;
const MAX_ALTERNATIVE_COST_FACTOR = 1.25;
const MAX_VIA_SERVICE_COST_FACTOR = 2;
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

/** Searches from each end, which gives the best route over every train. Lists those trains by the route's cost. */
function searchViaRides(query: AlternativesQuery, maxCostFactor: number) {
  const outbound = searchPaths(query);
  const inbound = searchPaths({ ...query, fromStationId: query.toStationId, toStationId: query.fromStationId });
  const costs = getQueryCosts(query);
  const maxCost = outbound.bestCost * maxCostFactor + MAX_EXTRA_COST;
  const viaRides = getGraph()
    .firstHops.map((hop) => findViaRide(hop, costs, outbound, inbound))
    .filter((ride): ride is ViaRide => ride !== null && ride.routeCost <= maxCost)
    .sort((first, second) => first.routeCost - second.routeCost);
  return { outbound, inbound, viaRides };
}

/** Lists the services of every route that costs up to about twice the best one, by the route's cost. */
export function listViaServices(query: AlternativesQuery): Service[] {
  return searchViaRides(query, MAX_VIA_SERVICE_COST_FACTOR).viaRides.map((ride) => ride.firstHop.pattern.service);
}

/** Returns the best route and then, by cost, the other sensible routes that really differ from it. */
export function findRouteAlternatives(query: AlternativesQuery): Route[] {
  const { outbound, inbound, viaRides } = searchViaRides(query, MAX_ALTERNATIVE_COST_FACTOR);
  const bestRoute = buildBestRoute(query, outbound);
  if (!bestRoute) return [];

  const minSeconds = sumBy(bestRoute.rides, (ride) => ride.minutes) * 60 * MIN_DISTINCT_SHARE;
  const longRides = viaRides.filter((ride) => ride.seconds >= minSeconds).slice(0, MAX_VIA_RIDE_COUNT);
  const routes = [bestRoute];
  for (const { firstHop, lastHop } of longRides) {
    const route = buildRoute(query.fromStationId, query.toStationId, [
      ...listPathBoardings(outbound.departurePaths[firstHop.fromNode.index]),
      createBoarding(firstHop, lastHop),
      ...reverseBoardings(listPathBoardings(inbound.departurePaths[lastHop.toNode.index])),
    ]);
    if (route && isDistinctRoute(route, routes) && !revisitsStation(route)) routes.push(route);
    if (routes.length > MAX_ALTERNATIVE_COUNT) break;
  }
  return routes;
}
