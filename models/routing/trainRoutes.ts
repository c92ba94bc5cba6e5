import { groupBy, minBy } from '@/utils/collections';
import { runTask } from '@/utils/task';

import { getQueryCosts } from './costs';
import { connectEnds, listPathRides } from './paths';
import { listReachedRuns } from './reachedRuns';
import { searchPaths } from './search';
import { createSearchSetup } from './searchSetup';
import type { RideFilter, Route, RouteEnds } from './types';
import { findRunUse, getViaPath } from './viaRides';
import { convertMinutesToCost } from './weights';

/** No sensible route costs more than this multiple of its time, plus these minutes. */
const MAX_COST_FACTOR = 1.3;
const MAX_FIXED_COST_MINUTES = 90;

const isSurchargeFree: RideFilter = (service) => !service.hasSurcharge;

/**
 * Lists, for each surcharge train, the best route that rides it once, as far as it usefully goes, and no other
 * surcharge train. Leaves out a route of over `maxMinutes`, and one that is no better than paying no surcharge.
 */
export function listSingleTrainRoutes(ends: RouteEnds, maxMinutes: number): Route[] {
  const query = { ...ends, allowedRides: isSurchargeFree };
  const maxCost = convertMinutesToCost(maxMinutes * MAX_COST_FACTOR + MAX_FIXED_COST_MINUTES);
  const setup = createSearchSetup(query);
  const search = runTask(searchPaths(setup, { maxCost, isExhaustive: true }));
  const reachedRuns = listReachedRuns(setup, search.forward.listBoardedNodes(), search.backward.listBoardedNodes());
  const runsByTrainId = groupBy(reachedRuns, ({ directedRun }) => directedRun.run.pattern.service.trainId);
  runsByTrainId.delete(null);

  const costs = getQueryCosts({});
  const routes: Route[] = [];
  for (const runs of runsByTrainId.values()) {
    const viaRides = runs.flatMap((run) => findRunUse(search, costs, run, maxCost).viaRide ?? []);
    const viaRide = minBy(viaRides, (ride) => ride.extendedRouteCost);
    if (!viaRide || viaRide.extendedRouteCost >= search.bestCost) continue;
    const route = connectEnds(ends, listPathRides(getViaPath(search, viaRide)));
    if (route && route.minutes <= maxMinutes) routes.push(route);
  }
  return routes;
}
