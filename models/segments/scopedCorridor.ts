import { getStretchEndIds } from '@/models/passes/areas';
import { type Corridor, searchCorridor } from '@/models/routing/corridor';
import { listSurchargeRides } from '@/models/routing/routes';
import { createScope, type Scope } from '@/models/routing/scope';
import type { RideFilter, RouteQuery } from '@/models/routing/types';
import type { Task } from '@/utils/task';

export interface ScopedCorridor {
  corridor: Corridor;
  scope: Scope;
}

interface ScopedCorridorOptions {
  allowedRides?: RideFilter;
  extraCost?: number;
  interchangeCount?: number;
}

/** In the scope, a route may also leave an express of the best one where the area of some pass ends, as at Himeji. */
export function* searchScopedCorridor(
  query: RouteQuery,
  { allowedRides, extraCost, interchangeCount }: ScopedCorridorOptions = {},
): Task<ScopedCorridor | null> {
  const corridor = yield* searchCorridor(query, extraCost);
  if (!corridor) return null;
  yield;
  const changeStationIds = listSurchargeRides(corridor.bestRoute)
    .flatMap((ride) => ride.stopIds)
    .filter((stationId) => getStretchEndIds().has(stationId));
  return { corridor, scope: createScope(corridor, { allowedRides, interchangeCount, changeStationIds }) };
}
