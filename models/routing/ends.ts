import QuickLRU from 'quick-lru';

import { findStation } from '@/models/content/network';
import type { Station } from '@/models/content/types';
import { minBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import { getGoalCosts, type GoalCosts } from './goalCosts';
import { type Departure, getDirectedRun, getStopPlatforms } from './graph';
import { getRunIndex, type Run, type RunStop } from './runs';
import type { RouteEnds, RouteQuery } from './types';
import { getWalkMinutes, listWalkableStationIds } from './walks';
import { convertMinutesToCost } from './weights';

/** The stations at which a route may start, or those at which it may end. The first is the usual one. */
export type End = readonly string[];

/** A first boarding, with the cost of reaching it from its end of the route. */
export interface Access extends Departure {
  cost: number;
}

const AVOIDED_END_WALK_MINUTES = 40;

/** What another station of a place must save to be used instead of the usual one, by how the two are connected. */
const OTHER_STATION_MINUTES = { onSameService: 20, onFoot: 3, unconnected: 12 };

export function getOrigin({ fromStationId, otherFromStationIds = [] }: RouteEnds): End {
  return [fromStationId, ...otherFromStationIds];
}

export function getDestination({ toStationId, otherToStationIds = [] }: RouteEnds): End {
  return [toStationId, ...otherToStationIds];
}

export function swapEnds<Ends extends RouteEnds>(ends: Ends): Ends {
  return {
    ...ends,
    fromStationId: ends.toStationId,
    toStationId: ends.fromStationId,
    otherFromStationIds: ends.otherToStationIds,
    otherToStationIds: ends.otherFromStationIds,
  };
}

export function listReachableStationIds(end: End): string[] {
  return [...new Set(end.flatMap(listWalkableStationIds))];
}

/** Returns the station of `end` that is the shortest walk from `stationId`. */
export function getNearestStationId(end: End, stationId: string): string {
  return minBy(end, (endStationId) => getWalkMinutes(endStationId, stationId))!;
}

/** Lists the stations that can be reached on foot from either end. */
export function listEndStations(ends: RouteEnds): Station[] {
  const stationIds = listReachableStationIds([...getOrigin(ends), ...getDestination(ends)]);
  return stationIds.flatMap((stationId) => findStation(stationId) ?? []);
}

/** Lists every way to leave a station. `getCost` is given the run's stop there, and its direction. */
export function listStationAccesses(stationId: string, getCost: (stop: RunStop, step: number) => number): Access[] {
  const accesses: Access[] = [];
  for (const stop of getRunIndex().stopsByStationId.get(stationId) ?? []) {
    const { run, stopIndex } = stop;
    for (const step of [1, -1]) {
      if (!run.stops[stopIndex + step]) continue;
      const directedRun = getDirectedRun(run, step);
      let nextCall = directedRun.firstCall;
      while (nextCall && (nextCall.stopIndex - stopIndex) * step <= 0) nextCall = nextCall.nextCall;
      accesses.push({ directedRun, stopIndex, nextCall, cost: getCost(stop, step) });
    }
  }
  return accesses;
}

function getOtherStationMinutes(end: End, stationId: string, { pattern }: Run): number {
  const usualStationId = end[0]!;
  if (stationId === usualStationId) return 0;
  if (pattern.stopIds.includes(usualStationId)) return OTHER_STATION_MINUTES.onSameService;
  return getWalkMinutes(stationId, usualStationId) < Infinity
    ? OTHER_STATION_MINUTES.onFoot
    : OTHER_STATION_MINUTES.unconnected;
}

function buildAccesses(end: End, avoidsEndWalks: boolean, costs: GoalCosts): Access[] {
  return listReachableStationIds(end).flatMap((stationId) => {
    const endStationId = getNearestStationId(end, stationId);
    const walkMinutes = getWalkMinutes(endStationId, stationId);
    const walkPenaltyMinutes = avoidsEndWalks && walkMinutes > 0 ? AVOIDED_END_WALK_MINUTES : 0;
    return listStationAccesses(stationId, (stop, step) => {
      const penaltyMinutes = walkPenaltyMinutes + getOtherStationMinutes(end, endStationId, stop.run);
      return costs.getAccessCost(getStopPlatforms(stop, step), walkMinutes) + convertMinutesToCost(penaltyMinutes);
    });
  });
}

// One answer makes several searches between the same ends.
const getRecentAccesses = memoizeByIdentity((_costs: GoalCosts) => new QuickLRU<string, Access[]>({ maxSize: 3 }));

/** Lists every way to leave `end`. Reversed, they are the ways to arrive there. */
export function listAccesses(end: End, query: RouteQuery): readonly Access[] {
  const { avoidsEndWalks = false } = query;
  const costs = getGoalCosts(query);
  const cacheKey = `${end.join()} ${avoidsEndWalks}`;
  const accesses = getRecentAccesses(costs).get(cacheKey) ?? buildAccesses(end, avoidsEndWalks, costs);
  getRecentAccesses(costs).set(cacheKey, accesses);
  return accesses;
}
