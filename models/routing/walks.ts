import { walkRecords } from '@/models/content/loader/network';
import { createLazyGetter } from '@/utils/lazy';

/** The pace of a traveller with luggage. */
export const WALK_METERS_PER_MINUTE = 70;

type MetersByStationId = Map<string, number>;

/** Indexes the shortest walk between every two stations that listed walks connect, directly or in a chain. */
const getWalkIndex = createLazyGetter(() => {
  const index = new Map<string, MetersByStationId>();
  function addWalk(fromStationId: string, toStationId: string, meters: number) {
    const walks: MetersByStationId = index.get(fromStationId) ?? new Map([[fromStationId, 0]]);
    index.set(fromStationId, walks.set(toStationId, Math.min(meters, walks.get(toStationId) ?? Infinity)));
  }

  for (const { stationIds, meters } of walkRecords) {
    addWalk(stationIds[0], stationIds[1], meters);
    addWalk(stationIds[1], stationIds[0], meters);
  }
  // Floyd-Warshall, with each station in turn as the intermediate vertex.
  for (const walks of index.values()) {
    walks.forEach((firstMeters, fromStationId) => {
      walks.forEach((secondMeters, toStationId) => addWalk(fromStationId, toStationId, firstMeters + secondMeters));
    });
  }
  return index;
});

export function hasWalks(stationId: string): boolean {
  return getWalkIndex().has(stationId);
}

/** Lists the stations that can be reached on foot from `stationId`, itself included. */
export function listWalkableStationIds(stationId: string): string[] {
  return [...(getWalkIndex().get(stationId)?.keys() ?? [stationId])];
}

/** Returns 0 for equal ids, and Infinity if no walk connects the stations. */
export function getWalkMinutes(fromStationId: string, toStationId: string): number {
  if (fromStationId === toStationId) return 0;
  return Math.ceil((getWalkIndex().get(fromStationId)?.get(toStationId) ?? Infinity) / WALK_METERS_PER_MINUTE);
}

const getThroughFareWalks = createLazyGetter(() => walkRecords.filter((walk) => walk.throughFareOperatorIds));

/** True if one fare holds across the walk between the two stations, for a change between these two operators. */
export function hasThroughFare(stationIds: readonly string[], operatorIds: readonly string[]): boolean {
  const hasSameItems = (first: readonly string[], second: readonly string[] = []) =>
    first.every((id) => second.includes(id)) && second.every((id) => first.includes(id));
  return getThroughFareWalks().some(
    (walk) => hasSameItems(stationIds, walk.stationIds) && hasSameItems(operatorIds, walk.throughFareOperatorIds),
  );
}
