import { getNetwork } from '@/models/content/network';
import { type Coordinates, getDistanceKm } from '@/utils/distance';

import { selectLowest } from './selectLowest';
import { getStationSummary } from './summaries';
import type { NearbyStation } from './types';

const MAX_STATION_COUNT = 8;

/** Lists the stations nearest to `coordinates` by straight-line distance, however far away they are. */
export function listNearestStations(coordinates: Coordinates): NearbyStation[] {
  const stations = getNetwork().stations.values();
  return selectLowest(stations, MAX_STATION_COUNT, (station) => getDistanceKm(coordinates, station)).map((station) => ({
    ...getStationSummary(station),
    distanceKm: getDistanceKm(coordinates, station),
  }));
}
