import { findStation } from '@/models/content/network';
import { findPlace, getChoiceName, isBase } from '@/models/content/search/places';
import type { Place, PlaceChoice } from '@/models/content/search/types';
import type { Station } from '@/models/content/types';
import type { Endpoint, LegDraft } from '@/models/trips/records';
import { getDistanceKm } from '@/utils/distance';

import type { Stop } from './types';

/** Two stops within this straight-line distance are in one town. */
const LOCAL_RADIUS_KM = 20;

export function createStop(choice: PlaceChoice): Stop {
  return { ...choice, name: getChoiceName(choice).nameEn };
}

export function createPlaceStop(place: Place): Stop {
  return createStop({ stationId: place.stationIds[0], placeId: place.id });
}

/** Returns undefined for a name that the traveller typed, and for ids that the content no longer has. */
export function findStopRecord({ stationId, placeId }: Stop): Place | Station | undefined {
  return findPlace(placeId) ?? findStation(stationId ?? '');
}

/** Equal for two stops at the same place. */
export function getPlaceKey({ stationId, placeId, name }: Stop): string {
  if (placeId) return `place ${placeId}`;
  return stationId ? `station ${stationId}` : `name ${name}`;
}

/** A town's main station is the same place as the town. */
export function isSamePlace(first: Stop, second: Stop): boolean {
  if (getPlaceKey(first) === getPlaceKey(second)) return true;
  const isTownAndStation = (isTown(first) && !second.placeId) || (isTown(second) && !first.placeId);
  return isTownAndStation && first.stationId === second.stationId;
}

/** Returns Infinity if the position of either stop is unknown. */
export function getStopDistanceKm(first: Stop, second: Stop): number {
  const firstRecord = findStopRecord(first);
  const secondRecord = findStopRecord(second);
  return firstRecord && secondRecord ? getDistanceKm(firstRecord, secondRecord) : Infinity;
}

export function areNearby(first: Stop, second: Stop): boolean {
  return getStopDistanceKm(first, second) <= LOCAL_RADIUS_KM;
}

export function isAirport({ stationId, placeId }: Stop): boolean {
  const place = findPlace(placeId);
  return place ? place.kind === 'airport' : findStation(stationId ?? '')?.area === 'airports';
}

/** A city, resort or region. */
export function isTown({ placeId }: Stop): boolean {
  const place = findPlace(placeId);
  return place !== undefined && isBase(place) && place.kind !== 'airport';
}

/** A sight or a district. */
export function isSight({ placeId }: Stop): boolean {
  const place = findPlace(placeId);
  return place !== undefined && !isBase(place);
}

/** A leg may use any station of a place, so the stop takes the main one. An airport keeps its terminal. */
function createEndStop(endpoint: Endpoint, placeId: string | undefined): Stop {
  const place = findPlace(placeId);
  if (place && place.kind !== 'airport') return createPlaceStop(place);
  const station = findStation(endpoint.stationId ?? '');
  return station ? createStop({ stationId: station.id, placeId: place?.id }) : { stationId: null, name: endpoint.name };
}

export function getLegStops(leg: LegDraft): { from: Stop; to: Stop } {
  const from = leg.kind === 'route' ? { stationId: leg.fromStationId, name: leg.fromStationId } : leg.from;
  const to = leg.kind === 'route' ? { stationId: leg.toStationId, name: leg.toStationId } : leg.to;
  return { from: createEndStop(from, leg.fromPlaceId), to: createEndStop(to, leg.toPlaceId) };
}
