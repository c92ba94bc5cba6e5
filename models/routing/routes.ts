import { describeChange, getAlightingPlatforms, getBoardingPlatforms } from './platforms';
import { buildRides } from './rides';
import { estimateWaitMinutes } from './runningTimes';
import type { Boarding, Ride, RideFilter, Route } from './types';
import { getWalkMinutes } from './walks';

const getWaitMinutes = ({ service, runsPerDay }: Ride) => estimateWaitMinutes(service, runsPerDay);

function getConnectionMinutes(previousRide: Ride, ride: Ride): number {
  if (ride.isThrough) return 0;
  // The mean of the two waits makes a route take the same time in both directions.
  const waitMinutes = (getWaitMinutes(previousRide) + getWaitMinutes(ride)) / 2;
  return (
    describeChange(getAlightingPlatforms(previousRide), getBoardingPlatforms(ride)).minutes + Math.round(waitMinutes)
  );
}

/** Returns null if a boarding does not exist, or if a gap between two stations cannot be walked. */
export function buildRoute(fromStationId: string, toStationId: string, boardings: readonly Boarding[]): Route | null {
  const rides: Ride[] = [];
  for (const boarding of boardings) {
    const trainRides = buildRides(boarding);
    if (!trainRides) return null;
    rides.push(...trainRides);
  }
  return connectRides(fromStationId, toStationId, rides);
}

/** Returns null if a gap between two stations cannot be walked. */
export function connectRides(fromStationId: string, toStationId: string, rides: readonly Ride[]): Route | null {
  let minutes = getWalkMinutes(rides.at(-1)?.toStationId ?? fromStationId, toStationId);
  let previousRide: Ride | undefined;
  for (const ride of rides) {
    minutes += previousRide
      ? getConnectionMinutes(previousRide, ride)
      : getWalkMinutes(fromStationId, ride.fromStationId);
    minutes += ride.minutes;
    previousRide = ride;
  }
  return Number.isFinite(minutes) ? { fromStationId, toStationId, rides, minutes } : null;
}

/** The inverse of `buildRoute`. */
export function listBoardings(route: Route): Boarding[] {
  const boardings: Boarding[] = [];
  for (const { service, fromStationId, toStationId, isThrough } of route.rides) {
    const continuedBoarding = isThrough ? boardings.at(-1) : undefined;
    if (continuedBoarding) continuedBoarding.toStationId = toStationId;
    else boardings.push({ serviceId: service.id, fromStationId, toStationId });
  }
  return boardings;
}

function reverseBoardings(boardings: readonly Boarding[]): Boarding[] {
  return boardings
    .map(({ serviceId, fromStationId, toStationId }) => ({
      serviceId,
      fromStationId: toStationId,
      toStationId: fromStationId,
    }))
    .reverse();
}

/** Takes the same services back, going on round a one-way loop. Returns null if one of them has no way back. */
export function reverseRoute(route: Route): Route | null {
  return buildRoute(route.toStationId, route.fromStationId, reverseBoardings(listBoardings(route)));
}

export function hasOneWayRide({ rides }: Route): boolean {
  return rides.some((ride) => ride.service.isOneWay);
}

/** True if two routes between the same stations ride the same trains. */
function isSameRoute(first: Route, second: Route): boolean {
  return (
    first.rides.length === second.rides.length &&
    first.rides.every(({ service, fromStationId, toStationId }, index) => {
      const other = second.rides[index]!;
      return service === other.service && fromStationId === other.fromStationId && toStationId === other.toStationId;
    })
  );
}

/** Keeps the first of each group of routes that ride the same trains, and no nulls. */
export function listDistinctRoutes(routes: readonly (Route | null)[]): Route[] {
  return routes
    .filter((route) => route !== null)
    .filter((route, index, all) => all.findIndex((other) => isSameRoute(route, other)) === index);
}

export function isWhollyAccepted({ rides }: Route, filter: RideFilter): boolean {
  return rides.every(({ service, sections }) => sections.every((section) => filter(service, section)));
}

export function hasEndWalk({ fromStationId, toStationId, rides }: Route): boolean {
  return rides[0]?.fromStationId !== fromStationId || rides.at(-1)?.toStationId !== toStationId;
}

export function listSurchargeRides({ rides }: Route): Ride[] {
  return rides.filter((ride) => ride.service.hasSurcharge);
}

export function countChanges(route: Route): number {
  return Math.max(0, route.rides.filter((ride) => !ride.isThrough).length - 1);
}

/**
 * True if the route returns to a station where the traveller could already have changed or finished. Riding back to
 * a station that an express passed without a usual stop does not count.
 */
export function revisitsStation(route: Route): boolean {
  const stationIds = [route.fromStationId];
  const addVisit = (stationId: string) => {
    if (stationId !== stationIds[stationIds.length - 1]) stationIds.push(stationId);
  };
  for (const ride of route.rides) {
    addVisit(ride.fromStationId);
    for (const stationId of ride.stopIds) if (!ride.occasionalStopIds.includes(stationId)) addVisit(stationId);
    addVisit(ride.toStationId);
  }
  addVisit(route.toStationId);
  return new Set(stationIds).size < stationIds.length;
}

/** Lists the stations where the route changes to a train that runs back past a station of the previous ride. */
export function listTurnBackStationIds({ rides }: Route): string[] {
  return rides
    .filter((ride, index) => {
      const previousSections = rides[index - 1]?.sections ?? [];
      return ride.sections.some(({ toStationId }) =>
        previousSections.some(({ fromStationId }) => fromStationId === toStationId),
      );
    })
    .map((ride) => ride.fromStationId);
}
