import cityFile from '@/assets/content/cities.json';
import { getStation } from '@/models/content/network';
import type { Station } from '@/models/content/types';
import { groupBy } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';
import { createLazyGetter } from '@/utils/lazy';

import type { CityRecord } from './types';

export const CITIES: readonly CityRecord[] = cityFile;

/** English never adds "Prefecture" to these two. */
const UNSUFFIXED_PREFECTURES = ['Tokyo', 'Hokkaido'];

const getCitiesByPrefecture = createLazyGetter(() =>
  groupBy(CITIES, (city) => getStation(city.centerStationId).prefecture),
);

/** Returns the city as a visitor would name it or, outside the listed cities, the prefecture: "Gifu Prefecture". */
export function getCityName(station: Station): string {
  const { prefecture } = station;
  const city = getCitiesByPrefecture()
    .get(prefecture)
    ?.find(({ centerStationId, radiusKm }) => getDistanceKm(station, getStation(centerStationId)) <= radiusKm);
  if (city) return city.nameEn;
  return UNSUFFIXED_PREFECTURES.includes(prefecture) ? prefecture : `${prefecture} Prefecture`;
}
