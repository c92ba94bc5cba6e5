import { groupBy, minBy } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';
import { runTask } from '@/utils/task';

import { getQueryCosts } from './costs';
import { getGraph } from './graph';
import { connectEnds, listPathRides } from './paths';
import { createStopLister } from './reachedRuns';
import { searchPaths } from './search';
import { createSearchSetup } from './searchSetup';
import type { RideFilter, Route, RouteEnds } from './types';
import { findViaRide, getViaPath } from './viaRides';
import { convertMinutesToCost } from './weights';

/** No sensible route costs more than this multiple of its time, plus these minutes. */
const MAX_COST_FACTOR = 1.3;
const MAX_FIXED_COST_MINUTES = 90;

const isSurchargeFree: RideFilter = (service) => !service.hasSurcharge;

/** One list of runs for each train with a surcharge. */
const getTrainRuns = createLazyGetter(() => {
  const surchargeRuns = getGraph().directedRuns.filter(({ run }) => run.pattern.service.hasSurcharge);
  return [...groupBy(surchargeRuns, ({ run }) => run.pattern.service.trainId).values()];
});

/**
 * Lists, for each surcharge train, the best route that rides it once, as far as it usefully goes, and no other
 * surcharge train. Leaves out a route of over `maxMinutes`, and one that is no better than paying no surcharge.
 */
export function listSingleTrainRoutes(ends: RouteEnds, maxMinutes: number): Route[] {
  const query = { ...ends, allowedRides: isSurchargeFree };
  const maxCost = convertMinutesToCost(maxMinutes * MAX_COST_FACTOR + MAX_FIXED_COST_MINUTES);
  const search = runTask(searchPaths(createSearchSetup(query), { maxCost, isExhaustive: true }));
  const { forward, backward } = search;
  const listStops = createStopLister(search, new Set(forward.listBoardedNodes()), new Set(backward.listBoardedNodes()));

  const costs = getQueryCosts({});
  const routes: Route[] = [];
  for (const runs of getTrainRuns()) {
    const viaRides = runs.flatMap((run) => findViaRide(costs, listStops(run), maxCost) ?? []);
    const viaRide = minBy(viaRides, (ride) => ride.extendedRouteCost);
    if (!viaRide || viaRide.extendedRouteCost >= search.bestCost) continue;
    const route = connectEnds(ends, listPathRides(getViaPath(search, viaRide)));
    if (route && route.minutes <= maxMinutes) routes.push(route);
  }
  return routes;
}
