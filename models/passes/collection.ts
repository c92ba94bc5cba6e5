import { findStation, getStation } from '@/models/content/network';
import type { Delivery } from '@/models/content/schemas/products';
import { findCity } from '@/models/content/search/cities';
import type { Station } from '@/models/content/types';
import { getWalkMinutes } from '@/models/routing/walks';
import { minBy } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';
import { memoizeByIdentity } from '@/utils/lazy';

export type CollectionRules = Extract<Delivery, { kind: 'collected' }>;

const getCity = memoizeByIdentity(findCity);

/** A plan relies on an unconfirmed station only if no other is known, or if the purchase is already bought. */
export function listCollectionStations(rules: CollectionRules, isBought: boolean): Station[] {
  const { stationIds, unconfirmedStationIds = [] } = rules;
  const usesUnconfirmed = isBought || stationIds.length === 0;
  return (usesUnconfirmed ? [...stationIds, ...unconfirmedStationIds] : stationIds).map(getStation);
}

/** Returns the nearest of `stations` that is `stationId`, a walk from it or in its city. */
export function findCollectionStation(stations: readonly Station[], stationId: string): Station | undefined {
  const origin = findStation(stationId);
  if (!origin) return undefined;
  const city = getCity(origin);
  const nearbyStations = stations.filter(
    (station) => (city && getCity(station) === city) || Number.isFinite(getWalkMinutes(stationId, station.id)),
  );
  return minBy(nearbyStations, (station) => getDistanceKm(origin, station));
}
