import { getRequired } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';

import type { LinkFare, LinkRecord } from './schemas/links';
import type { LineRecord, ServiceMode, StationRecord, StopRecord } from './schemas/network';
import type { Line } from './types';

const MODE_COLORS: Record<ServiceMode, string> = {
  rail: '#6B7280',
  tram: '#6B7280',
  funicular: '#B45309',
  ropeway: '#B45309',
  local_bus: '#4D7C0F',
  highway_bus: '#0F766E',
  airport_bus: '#C2410C',
  ferry: '#0369A1',
  boat: '#0369A1',
};

/** The typical length of a road or sea route, as a multiple of the straight line. No fare depends on it. */
const WINDING_FACTOR = 1.3;

export function convertLinkToLine(link: LinkRecord, stations: ReadonlyMap<string, StationRecord>): LineRecord {
  const stops: StopRecord[] = [];
  for (const { stationId } of link.stops) {
    const previousStop = stops.at(-1);
    let tenthsKm = 0;
    if (previousStop) {
      const km = getDistanceKm(getRequired(stations, previousStop.stationId), getRequired(stations, stationId));
      tenthsKm = previousStop.tenthsKm + Math.ceil(km * WINDING_FACTOR * 10);
    }
    stops.push({ stationId, tenthsKm, kmBasis: 'estimated' });
  }
  const { id, nameEn, nameJa, operatorId, mode } = link;
  return { id, nameEn, nameJa, operatorId, mode, color: MODE_COLORS[mode], stops };
}

/** Returns undefined if `link` carries no passengers between the two stations. */
export function findLinkFare(link: LinkRecord, stationId: string, otherStationId: string): LinkFare | undefined {
  return link.fares.find(
    ({ fromStationIds, toStationIds }) =>
      (fromStationIds.includes(stationId) && toStationIds.includes(otherStationId)) ||
      (fromStationIds.includes(otherStationId) && toStationIds.includes(stationId)),
  );
}

/** True if each boarding is a new fare, with no ticket gates between rides. */
export function isPaidPerRide({ link, mode }: Line): boolean {
  return link !== null || mode === 'local_bus';
}
