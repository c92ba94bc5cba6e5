import { getDestination, getNearestStationId, getOrigin } from './ends';
import { buildRides } from './rides';
import { connectRides } from './routes';
import type { Run } from './runs';
import type { Path } from './searchTypes';
import type { Direction, Ride, Route, RouteEnds } from './types';

export function getRunRides({ pattern, stops }: Run, fromStopIndex: number, toStopIndex: number): readonly Ride[] {
  const fromStationId = stops[fromStopIndex]!.stationId;
  const toStationId = stops[toStopIndex]!.stationId;
  return buildRides({ serviceId: pattern.service.id, fromStationId, toStationId }) ?? [];
}

/** Lists the rides of a path that a search in `direction` found, in the order of travel. */
export function listPathRides(lastPath: Path | null, direction: Direction): Ride[] {
  const rides: Ride[] = [];
  for (let path = lastPath; path; path = path.previous) {
    const { directedRun, stopIndex } = path.departure;
    if (direction === 'forward') rides.unshift(...getRunRides(directedRun.run, stopIndex, path.toStopIndex));
    else rides.push(...getRunRides(directedRun.run, path.toStopIndex, stopIndex));
  }
  return rides;
}

/** Returns the route of `rides` between the nearest stations of the two ends, or null if there are no rides. */
export function connectEnds(ends: RouteEnds, rides: readonly Ride[]): Route | null {
  const firstRide = rides[0];
  const lastRide = rides.at(-1);
  if (!firstRide || !lastRide) return null;
  return connectRides(
    getNearestStationId(getOrigin(ends), firstRide.fromStationId),
    getNearestStationId(getDestination(ends), lastRide.toStationId),
    rides,
  );
}
