import { findStation, getStation } from '@/models/content/network';
import type { Delivery } from '@/models/content/schemas/products';
import { findCity } from '@/models/content/search/cities';
import type { Station } from '@/models/content/types';
import { listWalkableStationIds } from '@/models/routing/walks';
import { groupBy, minBy } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';
import { getOrInsert, memoizeByIdentity, memoizeByValue } from '@/utils/lazy';

export type CollectionRules = Extract<Delivery, { kind: 'collected' }>;

/** Null outside every city, and for an unknown station. */
const getCity = memoizeByValue((stationId: string) => {
  const station = findStation(stationId);
  return (station && findCity(station)) ?? null;
});

/** A plan relies on an unconfirmed station only if no other is known, or if the purchase is already bought. */
function isReliable({ stationIds }: CollectionRules, isBought: boolean, station: Station): boolean {
  return isBought || stationIds.length === 0 || stationIds.includes(station.id);
}

const getStationIndex = memoizeByIdentity(({ stationIds, unconfirmedStationIds = [] }: CollectionRules) => {
  const stations = [...stationIds, ...unconfirmedStationIds].map(getStation);
  const byWalkStartId = new Map<string, Station[]>();
  for (const station of stations) {
    for (const id of listWalkableStationIds(station.id)) getOrInsert(byWalkStartId, id, () => []).push(station);
  }
  return { stations, byWalkStartId, byCity: groupBy(stations, ({ id }) => getCity(id)) };
});

export function listCollectionStations(rules: CollectionRules, isBought: boolean): Station[] {
  return getStationIndex(rules).stations.filter((station) => isReliable(rules, isBought, station));
}

/** Returns the nearest collection station that is `stationId`, a walk from it or in its city. */
export function findCollectionStation(
  rules: CollectionRules,
  isBought: boolean,
  stationId: string,
): Station | undefined {
  const { byWalkStartId, byCity } = getStationIndex(rules);
  const city = getCity(stationId);
  const cityStations = city && byCity.get(city);
  const walkableStations = byWalkStartId.get(stationId);
  if (!cityStations && !walkableStations) return undefined;
  const stations = [...(cityStations ?? []), ...(walkableStations ?? [])];
  return minBy(
    stations.filter((station) => isReliable(rules, isBought, station)),
    (station) => getDistanceKm(getStation(stationId), station),
  );
}
