import placeFiles from '@/assets/content/places';
import { findStation, getStation } from '@/models/content/network';
import { indexById } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import type { LastStretch, Place, PlaceChoice, PlaceName } from './types';

export const PLACES: readonly Place[] = (placeFiles as Place[][]).flat();

const getPlacesById = createLazyGetter(() => indexById(PLACES));

/** For ids from user data or a link, which may be absent or unknown. */
export function findPlace(placeId: string | undefined): Place | undefined {
  return placeId === undefined ? undefined : getPlacesById().get(placeId);
}

/** Says whether a traveller stays at `place`, rather than visiting it from a base. */
export function isBase(place: Place): boolean {
  return place.kind !== 'district' && place.kind !== 'sight';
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
