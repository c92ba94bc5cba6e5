import { listEndStations, swapEnds } from '@/models/routing/ends';
import { hasOneWayRide, reverseRoute } from '@/models/routing/routes';
import type { Route, RouteEnds } from '@/models/routing/types';
import type { Task } from '@/utils/task';

/**
 * Searches each pair in one direction and reverses its routes for the other, so that ties break alike, unless a one-way
 * line makes the two directions differ. `search` should cache its results.
 */
export function* searchMirrored<Ends extends RouteEnds>(
  ends: Ends,
  search: (ends: Ends) => Task<Route[]>,
): Task<Route[]> {
  if (ends.fromStationId < ends.toStationId) return yield* search(ends);

  const oppositeRoutes = yield* search(swapEnds(ends));
  const differsByDirection =
    oppositeRoutes.some(hasOneWayRide) ||
    (listEndStations(ends).some(({ lines }) => lines.some((line) => line.isOneWay)) &&
      (yield* search(ends)).some(hasOneWayRide));
  return differsByDirection ? yield* search(ends) : oppositeRoutes.flatMap((route) => reverseRoute(route) ?? []);
}
