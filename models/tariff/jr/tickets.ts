import { turnsBackAt } from '@/models/tariff/paths';
import { createRideGroup, type RideGroup } from '@/models/tariff/rideGroups';
import { minBy } from '@/utils/collections';

import { shortenInCentralTokyo } from './centralTokyo';
import { applyCityZones, getShortestZonedPath, type ZonedPath } from './cityZones';
import { applyRouteRules, shiftPathEnds } from './routeRules';
import { findSuburbanArea, type SuburbanArea } from './suburbanAreas';
import type { TrackPath } from './track';

/** A one-way JR base ticket. `path` is the route that it is valid on, which may differ from the route ridden. */
export interface JrTicket extends ZonedPath {
  group: RideGroup;
  /** The route that sets its fare and its days. It differs from `path` only in central Tokyo. */
  chargedPath: TrackPath;
  suburbanArea: SuburbanArea | undefined;
}

export function buildJrTicket(group: RideGroup): JrTicket {
  const { fromStationId } = group.firstRide;
  const { toStationId } = group.lastRide;
  const suburbanArea = findSuburbanArea(group.rides);
  const { path, originZone, destinationZone } =
    suburbanArea && fromStationId !== toStationId
      ? getShortestZonedPath(suburbanArea.getGraph(), fromStationId, toStationId)
      : applyCityZones(shiftPathEnds(applyRouteRules(group)));
  const chargedPath = suburbanArea ? path : shortenInCentralTokyo(path);
  return { path, chargedPath, originZone, destinationZone, group, suburbanArea };
}

/** The indexes of two visits to the same station. */
type Loop = [startIndex: number, endIndex: number];

/** Lists the loops that contain no other loop. Turning back is a loop of two edges. */
function listInnermostLoops(stationIds: readonly string[]): Loop[] {
  const loops: Loop[] = [];
  let searchIndex = 0;
  stationIds.forEach((stationId, endIndex) => {
    const startIndex = stationIds.indexOf(stationId, searchIndex);
    if (startIndex === endIndex) return;
    loops.push([startIndex, endIndex]);
    searchIndex = startIndex + 1;
  });
  return loops;
}

/** A one-way ticket may end by returning, on other track, to its origin or to a station where a ride started. */
function isClosingLoop({ path, group }: JrTicket, [startIndex, endIndex]: Loop): boolean {
  if (endIndex !== path.edges.length || turnsBackAt(path, endIndex - 1)) return false;
  return startIndex === 0 || group.rides.some((ride) => ride.fromStationId === path.stationIds[startIndex]);
}

/** Returns the change of train that is nearest to the middle of `loop`. It is the same in both directions. */
function findSplitStationId({ path, group }: JrTicket, [startIndex, endIndex]: Loop): string | undefined {
  const innerIds = path.stationIds.slice(startIndex + 1, endIndex);
  const changeIds = innerIds.filter((id) => group.rides.slice(1).some((ride) => ride.fromStationId === id));
  return minBy(changeIds.sort(), (id) => Math.abs(innerIds.indexOf(id) - (innerIds.length - 1) / 2));
}

/** True if the route of `ticket` meets itself. */
export function mayNeedSplit({ path: { stationIds } }: JrTicket): boolean {
  return stationIds.length === 1 || new Set(stationIds).size < stationIds.length;
}

/** Lists the indexes of the rides of `ticket`, after the first, that have to start a new ticket. */
function listSplitIndexes(ticket: JrTicket): number[] {
  const { stationIds } = ticket.path;
  const { rides } = ticket.group;
  if (rides.length === 1 || !mayNeedSplit(ticket)) return [];
  // Free doubling back leaves only one station of a return journey over the doubled stretch.
  if (stationIds.length === 1) return [1];

  const splitStationIds = listInnermostLoops(stationIds)
    .filter((loop) => !isClosingLoop(ticket, loop))
    .map((loop) => findSplitStationId(ticket, loop));
  return rides.flatMap((ride, index) => (index > 0 && splitStationIds.includes(ride.fromStationId) ? index : []));
}

/** Lists the tickets that the rides of `ticket` need: one more each time that its route meets itself. */
export function splitJrTicket(ticket: JrTicket): JrTicket[] {
  const { group } = ticket;
  const splitIndexes = listSplitIndexes(ticket);
  if (splitIndexes.length === 0) return [ticket];
  return [0, ...splitIndexes].flatMap((startIndex, ticketIndex) => {
    const rides = group.rides.slice(startIndex, splitIndexes[ticketIndex]);
    return splitJrTicket(buildJrTicket(createRideGroup(rides, group.firstRideIndex + startIndex)));
  });
}
