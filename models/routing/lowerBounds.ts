import { getStation } from '@/models/content/network';
import { groupBy } from '@/utils/collections';
import { createLazyGetter, memoizeByValue } from '@/utils/lazy';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { getQueryCosts } from './costs';
import { type End, listReachableStationIds, listStationAccesses } from './ends';
import { getGraph } from './graph';
import { getRunIndex } from './runs';
import { searchPaths } from './search';
import type { SearchResult } from './searchTypes';
import type { RouteQuery } from './types';

/**
 * By node index: the least cost from any station of a region, for the `easiest` goal with every service open in both
 * directions. A route costs the same both ways, so `departureCosts` is also the least cost from alighting to the region.
 */
export type LowerBounds = Pick<SearchResult, 'arrivalCosts' | 'departureCosts'>;

/** A region is a prefecture. Hokkaido is the size of ten, so it is divided by longitude. */
function getRegion(stationId: string): string {
  const { prefecture, area, lon } = getStation(stationId);
  return area === 'hokkaido' ? `${prefecture} ${Math.floor(lon)}` : prefecture;
}

const getStationIdsByRegion = createLazyGetter(() => groupBy(getRunIndex().stopsByStationId.keys(), getRegion));

function* searchFromRegion(region: string): Task<LowerBounds> {
  const stationIds = getStationIdsByRegion().get(region) ?? [];
  const entries = stationIds.flatMap((stationId) => listStationAccesses(stationId, () => 0));
  const costs = getQueryCosts({ goal: 'easiest' });
  yield;
  const excludedRuns = new Uint8Array(getGraph().directedRuns.length);
  const setup = { costs, entries, exits: [], requiredRides: [], excludedRuns, excludedChangeNodes: [] };
  const { arrivalCosts, departureCosts } = yield* searchPaths(setup);
  return { arrivalCosts, departureCosts };
}

const getBoundsGetter = memoizeByValue((region: string) => createSteppedGetter(() => searchFromRegion(region)));

export function* prepareLowerBounds(): Task<void> {
  const regions = getStationIdsByRegion().keys();
  yield;
  for (const region of regions) yield* getBoundsGetter(region).prepare();
}

function takeLowerCosts(first: LowerBounds, second: LowerBounds): LowerBounds {
  return {
    arrivalCosts: first.arrivalCosts.map((cost, index) => Math.min(cost, second.arrivalCosts[index]!)),
    departureCosts: first.departureCosts.map((cost, index) => Math.min(cost, second.departureCosts[index]!)),
  };
}

/** Returns lower bounds on the costs between `end` and every node, unless the query's costs can be below them. */
export function findLowerBounds(
  end: End,
  { goal = 'recommended', extendedRides }: RouteQuery,
): LowerBounds | undefined {
  const stationIds = listReachableStationIds(end).filter((id) => getRunIndex().stopsByStationId.has(id));
  if (stationIds.length === 0 || extendedRides || (goal !== 'recommended' && goal !== 'easiest')) return undefined;
  return [...new Set(stationIds.map(getRegion))].map((region) => getBoundsGetter(region)()).reduce(takeLowerCosts);
}
