import { findStation, getNetwork, getStation } from '@/models/content/network';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { type Access, type End, getDestination, getOrigin, listReachableStationIds, listStationAccesses } from './ends';
import { getQueryCosts } from './costs';
import { getGoalCosts, type GoalCosts } from './goalCosts';
import { getNozomiAndMizuhoRuns, isUsualService } from './nozomi';
import { searchPaths } from './search';
import { createSearchSetup, getZeroBounds, type LowerBounds, type SearchSetup, type SearchSide } from './searchSetup';
import type { RouteQuery } from './types';
import { COST_PER_MINUTE } from './weights';

/** A region is a prefecture. Hokkaido is the size of ten, so it is divided by longitude. */
function getRegion(stationId: string): string {
  const { prefecture, area, lon } = getStation(stationId);
  return area === 'hokkaido' ? `${prefecture} ${Math.floor(lon)}` : prefecture;
}

const STATIONS_PER_STEP = 200;

function* groupStationIds(): Task<Map<string, string[]>> {
  const stationIdsByRegion = new Map<string, string[]>();
  let stationCount = 0;
  for (const stationId of getNetwork().stations.keys()) {
    getOrInsert(stationIdsByRegion, getRegion(stationId), (): string[] => []).push(stationId);
    if (++stationCount % STATIONS_PER_STEP === 0) yield;
  }
  return stationIdsByRegion;
}

const getStationIdsByRegion = createSteppedGetter(groupStationIds);

const MAX_BOUND_COST = 0xffff * COST_PER_MINUTE;

type Goal = Pick<RouteQuery, 'goal' | 'estimateFareRate'>;

const takeLowerBounds = (first: LowerBounds, second: LowerBounds) =>
  first.map((cost, index) => Math.min(cost, second[index]!));

/** Finds the lowest cost from any station of a region to each node, with every service but Nozomi and Mizuho open both ways. */
function* searchFromRegion({ goal, estimateFareRate }: Goal, region: string): Task<LowerBounds> {
  const setup = createSearchSetup({
    fromStationId: '',
    toStationId: '',
    goal,
    estimateFareRate,
    allowedRides: isUsualService,
  });
  yield* getStationIdsByRegion.prepare();
  const entries: Access[] = [];
  for (const stationId of getStationIdsByRegion().get(region)!) {
    entries.push(...listStationAccesses(stationId, 0, () => 0));
    yield;
  }
  const side: SearchSide = { ...setup.forward, entries, listDepartures: (node) => node.conditionalDepartures };
  const { forward } = yield* searchPaths({ ...setup, forward: side }, { isExhaustive: true });
  const { arrivalCosts, departureCosts } = forward;
  return Uint16Array.from(
    arrivalCosts,
    (cost, index) => Math.min(cost, departureCosts[index]!, MAX_BOUND_COST) / COST_PER_MINUTE,
  );
}

const getBoundsByRegion = memoizeByIdentity<GoalCosts, Map<string, LowerBounds>>(() => new Map());

function* searchRegionBounds(goal: Goal, region: string): Task<LowerBounds> {
  const boundsByRegion = getBoundsByRegion(getGoalCosts(goal));
  const bounds = boundsByRegion.get(region) ?? (yield* searchFromRegion(goal, region));
  boundsByRegion.set(region, bounds);
  return bounds;
}

export function* prepareLowerBounds(goal: Goal): Task<void> {
  yield* getStationIdsByRegion.prepare();
  for (const region of getStationIdsByRegion().keys()) yield* searchRegionBounds(goal, region);
}

/** True for the two goals that every answer searches for, unless the query's costs can be below their bounds. */
function hasLowerBounds(query: RouteQuery): boolean {
  const { goal = 'recommended', estimateFareRate, extendedRides } = query;
  const allowsNozomi = getNozomiAndMizuhoRuns().some(getQueryCosts(query).getRunCosts);
  return goal === (estimateFareRate ? 'cheapest' : 'recommended') && !extendedRides && !allowsNozomi;
}

/** Finds a lower bound on the cost between `end` and each node. */
function* searchLowerBounds(end: End, goal: Goal): Task<LowerBounds> {
  const regionBounds: LowerBounds[] = [];
  for (const region of new Set(listReachableStationIds(end).filter(findStation).map(getRegion))) {
    regionBounds.push(yield* searchRegionBounds(goal, region));
  }
  return regionBounds.length > 0 ? regionBounds.reduce(takeLowerBounds) : getZeroBounds();
}

/** Like `createSearchSetup`, with lower bounds. The first query from a region has to search for them. */
export function* createBoundedSetup(query: RouteQuery): Task<SearchSetup> {
  if (!hasLowerBounds(query)) return createSearchSetup(query);
  const originBounds = yield* searchLowerBounds(getOrigin(query), query);
  return createSearchSetup(query, originBounds, yield* searchLowerBounds(getDestination(query), query));
}
