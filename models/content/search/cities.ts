import { places, prefecturesById } from '@/models/content/loader/places';
import type { Station } from '@/models/content/types';
import { getRequired, groupBy, minBy } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';
import { createLazyGetter } from '@/utils/lazy';

import { getMainStation } from './places';
import type { Place, PlaceName } from './types';

const getCitiesByPrefecture = createLazyGetter(() =>
  groupBy(
    places.filter((place) => place.radiusKm !== undefined),
    (city) => getMainStation(city).prefecture,
  ),
);

export function getPrefecture(station: Station): PlaceName {
  return getRequired(prefecturesById, station.prefecture);
}

/** Returns the smallest city or resort that contains `station`. */
export function findCity(station: Station): Place | undefined {
  const cities = getCitiesByPrefecture().get(station.prefecture) ?? [];
  const getRadiusKm = (city: Place) => city.radiusKm ?? 0;
  return minBy(
    cities.filter((city) => getDistanceKm(station, city) <= getRadiusKm(city)),
    getRadiusKm,
  );
}

/** Returns the city of `station` or, outside every city, its prefecture. Results can be compared with `===`. */
export function getLocality(station: Station): PlaceName {
  return findCity(station) ?? getPrefecture(station);
}
