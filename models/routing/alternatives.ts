import { convertMinutesToCost, type CostTable, INFINITE_COST } from './costs';
import { EXTENDED_RIDE_COST_FACTOR, getQueryCosts } from './filters';
import { buildPathRoute } from './findRoute';
import { getEdgeStops, getGraph } from './graph';
import { isDistinctRoute } from './overlap';
import { buildRoute, reverseBoardings, revisitsStation } from './routes';
import { listPathBoardings, searchPaths } from './search';
import { type Arc, getStateGraph, type Path } from './stateGraph';
import type { Route, RouteQuery, Service } from './types';

type AlternativesQuery = Omit<RouteQuery, 'requiredRides'>;

/** A ride on one train, with the cost of the best route that includes it. */
interface ViaRide {
  firstArc: Arc;
  lastArc: Arc;
  rideCost: number;
  routeCost: number;
}

/** The best route over one train, as a path from each end. `outbound` ends with the ride on that train. */
interface ViaPaths {
  outbound: Path;
  inbound: Path | null;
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

/** Finds where to board and leave the run that starts with `startArc`, riding it as far as it usefully goes. */
function findViaRide(
  startArc: Arc,
  { boardCosts, rideCosts, alightCosts }: CostTable,
  outboundCosts: readonly number[],
): ViaRide | null {
  let best: ViaRide | null = null;
  let bestScore = INFINITE_COST;
  let firstArc = startArc;
  let boardingCost = INFINITE_COST;
  let rideCost = 0;
  for (let arc: Arc | null = startArc; arc !== null; arc = arc.next) {
    const outboundCost = outboundCosts[arc.fromNode]!;
    if (
      outboundCost < INFINITE_COST &&
      outboundCost + boardCosts[arc.edge]! < boardingCost + rideCost * EXTENDED_RIDE_COST_FACTOR
    ) {
      firstArc = arc;
      boardingCost = outboundCost + boardCosts[arc.edge]!;
      rideCost = 0;
    }
    rideCost += rideCosts[arc.edge]!;

    const inboundCost = arc.toState.departureCost;
    if (inboundCost === INFINITE_COST) continue;
    const otherCost = boardingCost + alightCosts[arc.edge]! + inboundCost;
    const score = otherCost + rideCost * EXTENDED_RIDE_COST_FACTOR;
    if (score < bestScore) {
      bestScore = score;
      best = { firstArc, lastArc: arc, rideCost, routeCost: otherCost + rideCost };
    }
  }
  return best;
}

function getMaxRouteCost(bestCost: number, { share, minMinutes, maxMinutes }: Tolerance): number {
  return (
    bestCost +
    Math.min(convertMinutesToCost(minMinutes) + Math.round(bestCost * share), convertMinutesToCost(maxMinutes))
  );
}

/** Searches from each end, which gives the best route over every train. Lists those routes by cost. */
function searchViaPaths(query: AlternativesQuery, tolerance: Tolerance) {
  const { bestPath, bestCost, states } = searchPaths(query);
  const maxRouteCost = getMaxRouteCost(bestCost, tolerance);
  const outboundCosts = states.map((state) => state.departureCost);
  const outboundPaths = states.map((state) => state.departurePath);
  const remainingCosts = outboundCosts.map((cost) => maxRouteCost - (cost < bestCost ? cost : bestCost));
  // From here on, the labels of `states` are those of the search from the destination.
  searchPaths({ ...query, fromStationId: query.toStationId, toStationId: query.fromStationId }, remainingCosts);

  const costs = getQueryCosts(query);
  const viaPaths = getStateGraph()
    .runStartArcs.map((arc) => findViaRide(arc, costs, outboundCosts))
    .filter(
      (ride): ride is ViaRide =>
        ride !== null && ride.routeCost <= maxRouteCost && ride.rideCost >= ride.routeCost * tolerance.minRideShare,
    )
    .sort((first, second) => first.routeCost - second.routeCost)
    .map(({ firstArc, lastArc }): ViaPaths => ({
      outbound: {
        firstEdge: firstArc.edge,
        lastEdge: lastArc.edge,
        previous: outboundPaths[firstArc.fromNode] ?? null,
      },
      inbound: lastArc.toState.departurePath,
    }));
  return { bestPath, viaPaths };
}

/** Lists the main services of every route that is not far slower than the best one, by the route's cost. */
export function listViaServices(query: AlternativesQuery): Service[] {
  const { viaPaths } = searchViaPaths(query, VIA_SERVICE_TOLERANCE);
  return viaPaths.map(({ outbound }) => getEdgeStops(getGraph().hops, outbound.firstEdge).pattern.service);
}

/** Returns the best route and then, by cost, the other sensible routes that really differ from it. */
export function findRouteAlternatives(query: AlternativesQuery): Route[] {
  const { bestPath, viaPaths } = searchViaPaths(query, ALTERNATIVE_TOLERANCE);
  const bestRoute = buildPathRoute(query, bestPath);
  if (!bestRoute) return [];

  const routes = [bestRoute];
  for (const { outbound, inbound } of viaPaths.slice(0, MAX_VIA_ROUTE_COUNT)) {
    const boardings = [...listPathBoardings(outbound), ...reverseBoardings(listPathBoardings(inbound))];
    const route = buildRoute(query.fromStationId, query.toStationId, boardings);
    if (route && isDistinctRoute(route, routes) && !revisitsStation(route)) routes.push(route);
    if (routes.length > MAX_ALTERNATIVE_COUNT) break;
  }
  return routes;
}
