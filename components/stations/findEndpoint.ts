import type { Engine } from '@/hooks/useEngine';
import type { Endpoint } from '@/models/trips/records';
import { getLocalName } from '@/utils/i18n';

/** `name` is the place's if the traveller chose one. */
export interface PlaceEndpoint extends Endpoint {
  placeId?: string;
}

/** Returns null if `stationId` is absent or unknown. An unknown `placeId` is dropped. */
export function findEndpoint(
  engine: Engine,
  stationId: string | null | undefined,
  placeId?: string,
): PlaceEndpoint | null {
  const station = stationId ? engine.findStation(stationId) : undefined;
  if (!station) return null;
  const place = engine.findPlace(placeId);
  return { stationId: station.id, name: getLocalName(place ?? station), ...(place && { placeId: place.id }) };
}
