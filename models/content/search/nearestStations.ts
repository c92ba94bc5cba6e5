import { getNetwork } from '@/models/content/network';
import { type Coordinates, getDistanceKm } from '@/utils/distance';

import { getStationSummary } from './summaries';
import type { NearbyStation } from './types';

const MAX_STATION_COUNT = 8;

/** Lists the covered stations nearest to `coordinates` by straight-line distance, however far away they are. */
export function listNearestStations(coordinates: Coordinates): NearbyStation[] {
  return [...getNetwork().stations.values()]
    .filter((station) => !station.nearestCoveredStationId)
    .map((station) => ({ station, distanceKm: getDistanceKm(coordinates, station) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_STATION_COUNT)
    .map(({ station, distanceKm }) => ({ ...getStationSummary(station), distanceKm }));
}
