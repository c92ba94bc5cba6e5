import type { Engine } from '@/hooks/useEngine';
import type { Endpoint } from '@/models/trips/types';

/** Returns null if `stationId` is absent or unknown. */
export function findEndpoint(engine: Engine, stationId: string | null | undefined): Endpoint | null {
  const station = stationId ? engine.findStation(stationId) : undefined;
  return station ? { stationId: station.id, name: station.nameEn } : null;
}
