import { findStation } from '@/models/content/network';
import type { Line } from '@/models/content/types';
import { minBy } from '@/utils/collections';

import type { CostTable } from './costs';
import { type Departure, getDirectedRun, getStopPlatforms } from './graph';
import { getRunIndex, type RunStop } from './runs';
import type { RouteEnds, RouteQuery } from './types';
import { getWalkMinutes, listWalkableStationIds } from './walks';
import { convertMinutesToCost } from './weights';

/** The stations at which a route may start, or those at which it may end. The first is the usual one. */
type End = readonly string[];

/** A first boarding, with the cost of reaching it from its end of the route. */
export interface Access extends Departure {
  cost: number;
}

const AVOIDED_END_WALK_MINUTES = 40;

/** What another station of a place must save to be used instead of its usual one. */
const OTHER_STATION_MINUTES = 6;

export function getOrigin({ fromStationId, otherFromStationIds = [] }: RouteEnds): End {
  return [fromStationId, ...otherFromStationIds];
}

export function getDestination({ toStationId, otherToStationIds = [] }: RouteEnds): End {
  return [toStationId, ...otherToStationIds];
}

function listReachableStationIds(end: End): string[] {
  return [...new Set(end.flatMap(listWalkableStationIds))];
}

/** Returns the station of `end` that is the shortest walk from `stationId`. */
export function getNearestStationId(end: End, stationId: string): string {
  return minBy(end, (endStationId) => getWalkMinutes(endStationId, stationId))!;
}

/** Lists the lines that can be reached on foot from either end. */
export function listEndLines(ends: RouteEnds): Line[] {
  const stationIds = listReachableStationIds([...getOrigin(ends), ...getDestination(ends)]);
  return stationIds.flatMap((stationId) => findStation(stationId)?.lines ?? []);
}

function createAccess({ run, stopIndex }: RunStop, step: number, cost: number): Access {
  const directedRun = getDirectedRun(run, step);
  let nextCall = directedRun.firstCall;
  while (nextCall && (nextCall.stopIndex - stopIndex) * step <= 0) nextCall = nextCall.nextCall;
  return { directedRun, stopIndex, nextCall, cost };
}

/** Lists every way to leave `end`. Reversed, they are the ways to arrive there. */
export function listAccesses(end: End, { avoidsEndWalks }: RouteQuery, costs: CostTable): Access[] {
  const accesses: Access[] = [];
  for (const stationId of listReachableStationIds(end)) {
    const endStationId = getNearestStationId(end, stationId);
    const walkMinutes = getWalkMinutes(endStationId, stationId);
    const extraCost = convertMinutesToCost(
      (endStationId === end[0] ? 0 : OTHER_STATION_MINUTES) +
        (avoidsEndWalks && walkMinutes > 0 ? AVOIDED_END_WALK_MINUTES : 0),
    );
    for (const stop of getRunIndex().stopsByStationId.get(stationId) ?? []) {
      for (const step of [1, -1]) {
        if (!stop.run.stops[stop.stopIndex + step]) continue;
        const cost = costs.getAccessCost(getStopPlatforms(stop, step), walkMinutes) + extraCost;
        accesses.push(createAccess(stop, step, cost));
      }
    }
  }
  return accesses;
}
