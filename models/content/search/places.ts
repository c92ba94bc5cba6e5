import { places } from '@/models/content/loader/places';
import { findStation, getStation } from '@/models/content/network';
import type { Station } from '@/models/content/types';
import { indexById } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import type { LastStretch, Place, PlaceChoice, PlaceName, Target } from './types';

const getPlacesById = createLazyGetter(() => indexById(places));

/** For ids from user data or a link, which may be absent or unknown. */
export function findPlace(placeId: string | undefined): Place | undefined {
  return placeId === undefined ? undefined : getPlacesById().get(placeId);
}

export const isPlace = (target: Target): target is Place => 'stationIds' in target;

/** Says whether a traveller stays at `place`, rather than visiting it from a base. */
export function isBase(place: Place): boolean {
  return place.kind !== 'district' && place.kind !== 'sight';
}

export function getMainStation(target: Target): Station {
  return isPlace(target) ? getStation(target.stationIds[0]) : target;
}

export function listStations(target: Target): Station[] {
  return isPlace(target) ? target.stationIds.map(getStation) : [target];
}

/** Choosing a base's lesser station, such as Shinjuku for Tokyo, is choosing that station and not the base. */
export function createChoice(target: Target, station: Station): PlaceChoice {
  const keepsPlace = isPlace(target) && (!isBase(target) || station === getMainStation(target));
  return keepsPlace ? { stationId: station.id, placeId: target.id } : { stationId: station.id };
}

/** Lists the stations that a leg to or from `choice` may use, the chosen one first. A terminal has no substitute. */
export function listChoiceStationIds({ stationId, placeId }: PlaceChoice): string[] {
  const place = findPlace(placeId);
  return place && place.kind !== 'airport' ? [...new Set([stationId, ...place.stationIds])] : [stationId];
}

/** Returns the chosen place or, without one, the station. Throws if it needs `stationId` and that is unknown. */
export function getChoiceName({ stationId, placeId }: PlaceChoice): PlaceName {
  return findPlace(placeId) ?? getStation(stationId);
}

/** Returns null if the traveller chose a station, or walks from it to the chosen place. */
export function findLastStretch({ stationId, placeId }: PlaceChoice): LastStretch | null {
  const place = findPlace(placeId);
  const station = findStation(stationId);
  return place?.onward && station ? { place, station, mode: place.onward } : null;
}
