import prefectureFile from '@/assets/content/cities.json';
import { getStation } from '@/models/content/network';
import type { Station } from '@/models/content/types';
import { getRequired, groupBy, indexById, minBy } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';
import { createLazyGetter } from '@/utils/lazy';

import { PLACES } from './places';
import type { Place, PlaceName } from './types';

const PREFECTURES = indexById(prefectureFile);

const getCitiesByPrefecture = createLazyGetter(() =>
  groupBy(
    PLACES.filter((place) => place.radiusKm !== undefined),
    (city) => getStation(city.stationIds[0]).prefecture,
  ),
);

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
  return findCity(station) ?? getRequired(PREFECTURES, station.prefecture);
}

/** @deprecated Use `getLocality`. */
export const getCityName = (station: Station) => getLocality(station).nameEn;
