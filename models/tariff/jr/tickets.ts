import { createRideGroup, type RideGroup } from '@/models/tariff/rideGroups';

import { applyCityZones, getShortestZonedPath, type ZonedPath } from './cityZones';
import { getChargedPath, shiftPathEnds } from './routeRules';
import { findSuburbanArea, type SuburbanArea } from './suburbanAreas';
import type { TrackPath } from './track';

/** A one-way JR base ticket. `path` is the route that it charges, which may differ from the route ridden. */
export interface JrTicket extends ZonedPath {
  group: RideGroup;
  suburbanArea: SuburbanArea | undefined;
}

/** A one-way path may end at a station that it has passed, closing a loop, but may not continue or turn back. */
function isOneWay({ stationIds }: TrackPath): boolean {
  const passedIds = stationIds.slice(0, -1);
  return (
    passedIds.length > 0 && new Set(passedIds).size === passedIds.length && stationIds.at(-1) !== stationIds.at(-3)
  );
}

function buildTicket(group: RideGroup): JrTicket {
  const { fromStationId } = group.firstRide;
  const { toStationId } = group.lastRide;
  const suburbanArea = findSuburbanArea(group.rides);
  const { path, originZone, destinationZone } =
    suburbanArea && fromStationId !== toStationId
      ? getShortestZonedPath(suburbanArea.getGraph(), fromStationId, toStationId)
      : applyCityZones(shiftPathEnds(getChargedPath(group)));
  return { path, originZone, destinationZone, group, suburbanArea };
}

/** Lists the tickets of a JR journey. Where its route meets itself, a new ticket starts with the ride that does so. */
export function listJrTickets(journey: RideGroup): JrTicket[] {
  const { rides, firstRideIndex } = journey;
  let rideCount = rides.length;
  let ticket = buildTicket(journey);
  while (rideCount > 1 && !isOneWay(ticket.path)) {
    rideCount -= 1;
    ticket = buildTicket(createRideGroup(rides.slice(0, rideCount), firstRideIndex));
  }
  if (rideCount === rides.length) return [ticket];
  return [ticket, ...listJrTickets(createRideGroup(rides.slice(rideCount), firstRideIndex + rideCount))];
}
