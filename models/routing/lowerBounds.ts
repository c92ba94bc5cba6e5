import { findStation, getNetwork, getStation } from '@/models/content/network';
import { getOrInsert, memoizeByValue } from '@/utils/lazy';
import { createSteppedGetter } from '@/utils/steppedGetter';
import type { Task } from '@/utils/task';

import { type Access, type End, getDestination, getOrigin, listReachableStationIds, listStationAccesses } from './ends';
import { getQueryCosts } from './costs';
import { getNozomiAndMizuhoRuns, isUsualService } from './nozomi';
import { searchPaths } from './search';
import { createSearchSetup, getZeroBounds, type NodeCosts, type SearchSetup, type SearchSide } from './searchSetup';
import type { RouteQuery } from './types';

/** A region is a prefecture. Hokkaido is the size of ten, so it is divided by longitude. */
function getRegion(stationId: string): string {
  const { prefecture, area, lon } = getStation(stationId);
  return area === 'hokkaido' ? `${prefecture} ${Math.floor(lon)}` : prefecture;
}

const STATIONS_PER_STEP = 50;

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

/** Finds the lowest costs from any station of a region, with every service but Nozomi and Mizuho open both ways. */
function* searchFromRegion(region: string): Task<NodeCosts> {
  const setup = createSearchSetup({ fromStationId: '', toStationId: '', allowedRides: isUsualService });
  yield* getStationIdsByRegion.prepare();
  const entries: Access[] = [];
  for (const [index, stationId] of getStationIdsByRegion().get(region)!.entries()) {
    if (index % STATIONS_PER_STEP === 0) yield;
    entries.push(...listStationAccesses(stationId, 0, () => 0));
  }
  yield;
  const side: SearchSide = { ...setup.forward, entries, listDepartures: (node) => node.conditionalDepartures };
  const { forward } = yield* searchPaths({ ...setup, forward: side }, { isExhaustive: true });
  return { arrivalCosts: forward.arrivalCosts, departureCosts: forward.departureCosts };
}

const getBoundsGetter = memoizeByValue((region: string) => createSteppedGetter(() => searchFromRegion(region)));

export function* prepareLowerBounds(): Task<void> {
  yield* getStationIdsByRegion.prepare();
  for (const region of getStationIdsByRegion().keys()) yield* getBoundsGetter(region).prepare();
}

function takeLowerCosts(first: NodeCosts, second: NodeCosts): NodeCosts {
  return {
    arrivalCosts: first.arrivalCosts.map((cost, index) => Math.min(cost, second.arrivalCosts[index]!)),
    departureCosts: first.departureCosts.map((cost, index) => Math.min(cost, second.departureCosts[index]!)),
  };
}

/** Finds lower bounds on the costs between `end` and every node, unless the query's costs can be below them. */
function* searchLowerBounds(end: End, query: RouteQuery): Task<NodeCosts> {
  const { goal = 'recommended', extendedRides } = query;
  const allowsNozomi = getNozomiAndMizuhoRuns().some(getQueryCosts(query).getRunCosts);
  if (goal !== 'recommended' || extendedRides || allowsNozomi) return getZeroBounds();
  const stationIds = listReachableStationIds(end).filter(findStation);
  const getters = [...new Set(stationIds.map(getRegion))].map(getBoundsGetter);
  for (const getBounds of getters) yield* getBounds.prepare();
  return getters.length > 0 ? getters.map((getBounds) => getBounds()).reduce(takeLowerCosts) : getZeroBounds();
}

/** Like `createSearchSetup`, with lower bounds. The first query from a region has to search for them. */
export function* createBoundedSetup(query: RouteQuery): Task<SearchSetup> {
  const originBounds = yield* searchLowerBounds(getOrigin(query), query);
  return createSearchSetup(query, originBounds, yield* searchLowerBounds(getDestination(query), query));
}
