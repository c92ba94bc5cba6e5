import QuickLRU from 'quick-lru';

import { findStation } from '@/models/content/network';
import type { Station } from '@/models/content/types';
import { minBy } from '@/utils/collections';
import { getOrInsert } from '@/utils/lazy';

import { type Departure, findNextCall, getDirectedRun, getStopPlatforms } from './graph';
import type { PlatformGroup } from './platforms';
import { listStationStops, type Run } from './runs';
import type { RouteEnds } from './types';
import { getWalkMinutes, listWalkableStationIds } from './walks';

/** The stations at which a route may start, or those at which it may end. The first is the usual one. */
export type End = readonly string[];

/** A first boarding, with what it takes to reach it from its end of the route. */
export interface Access extends Departure {
  platforms: PlatformGroup;
  walkMinutes: number;
  penaltyMinutes: number;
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

/** Lists every way to leave a station that is `walkMinutes` from an end. */
export function listStationAccesses(stationId: string, walkMinutes: number, getPenaltyMinutes: (run: Run) => number) {
  const accesses: Access[] = [];
  for (const stop of listStationStops(stationId)) {
    const { run, stopIndex } = stop;
    const penaltyMinutes = getPenaltyMinutes(run);
    for (const step of [1, -1]) {
      if (!run.stops[stopIndex + step]) continue;
      const directedRun = getDirectedRun(run, step);
      const nextCall = findNextCall(directedRun.firstCall, stopIndex);
      const platforms = getStopPlatforms(stop, step);
      accesses.push({ directedRun, stopIndex, nextCall, platforms, walkMinutes, penaltyMinutes });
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

function buildAccesses(end: End, avoidsEndWalks: boolean): Access[] {
  return listReachableStationIds(end).flatMap((stationId) => {
    const endStationId = getNearestStationId(end, stationId);
    const walkMinutes = getWalkMinutes(endStationId, stationId);
    const walkPenaltyMinutes = avoidsEndWalks && walkMinutes > 0 ? AVOIDED_END_WALK_MINUTES : 0;
    const getPenaltyMinutes = (run: Run) => walkPenaltyMinutes + getOtherStationMinutes(end, endStationId, run);
    return listStationAccesses(stationId, walkMinutes, getPenaltyMinutes);
  });
}

// One answer makes several searches between the same ends, and a trip returns to its bases.
const recentAccesses = new QuickLRU<string, Access[]>({ maxSize: 8 });

/** Lists every way to leave `end`. Reversed, they are the ways to arrive there. */
export function listAccesses(end: End, avoidsEndWalks: boolean): readonly Access[] {
  return getOrInsert(recentAccesses, `${end.join()} ${avoidsEndWalks}`, () => buildAccesses(end, avoidsEndWalks));
}
