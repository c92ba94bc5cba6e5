import { groupBy, minBy } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import { convertMinutesToCost, getGoalCosts } from './costs';
import { getEdgeStops, getGraph } from './graph';
import { connectRides } from './routes';
import { NO_HEURISTIC, searchPaths } from './search';
import type { RideFilter, Route } from './types';
import { findViaRide, listViaRouteRides } from './viaRides';

/** No sensible route costs more than this multiple of its time, plus these minutes. */
const MAX_COST_FACTOR = 1.3;
const MAX_FIXED_COST_MINUTES = 90;

const isSurchargeFree: RideFilter = (service) => service.trainId === null;

/** The first edge of each run, in one list for each surcharge train. */
const getTrainRuns = createLazyGetter(() => {
  const { hops, runStartEdges } = getGraph();
  const runsByTrainId = groupBy(new Set(runStartEdges), (edge) => getEdgeStops(hops, edge).pattern.service.trainId);
  runsByTrainId.delete(null);
  return [...runsByTrainId.values()];
});

/**
 * Lists, for each surcharge train, the best route that rides it once, as far as it usefully goes, and no other
 * surcharge train. Leaves out a route of over `maxMinutes`, and one that is no better than paying no surcharge.
 */
export function listSingleTrainRoutes(fromStationId: string, toStationId: string, maxMinutes: number): Route[] {
  const query = { fromStationId, toStationId, allowedRides: isSurchargeFree };
  const maxCost = convertMinutesToCost(maxMinutes * MAX_COST_FACTOR + MAX_FIXED_COST_MINUTES);
  const heuristic = { ...NO_HEURISTIC, maxBestCost: maxCost };
  const searches = {
    forward: searchPaths(query, 'forward', heuristic),
    backward: searchPaths(query, 'backward', heuristic),
  };

  const costs = getGoalCosts('recommended');
  const routes: Route[] = [];
  for (const startEdges of getTrainRuns()) {
    const viaRides = startEdges.map((edge) => findViaRide(searches, costs, edge)).filter((ride) => ride !== null);
    const viaRide = minBy(viaRides, (ride) => ride.extendedRouteCost);
    if (!viaRide || viaRide.routeCost > maxCost || viaRide.extendedRouteCost >= searches.forward.bestCost) continue;
    const route = connectRides(fromStationId, toStationId, listViaRouteRides(searches, viaRide));
    if (route && route.minutes <= maxMinutes) routes.push(route);
  }
  return routes;
}
