import type { CityZone } from '@/models/content/schemas/jrFares';
import { buildJrTicket, type JrTicket } from '@/models/tariff/jr/tickets';
import { getOperatingTenthsKm, getTrackGraph, isShinkansenEdge } from '@/models/tariff/jr/track';
import { getPathStationId, slicePath } from '@/models/tariff/paths';
import { createRideGroup } from '@/models/tariff/rideGroups';
import { memoizeByIdentity } from '@/utils/lazy';

import type { Chain } from './chain';
import { sliceTrack } from './track';

/** A one-way JR base ticket on which the holder may leave the gates and go on later. */
export interface StopoverTicket extends JrTicket {
  /** Consecutive days of validity, the first included. */
  validDayCount: number;
  /** Where each journey of its chain leaves the route. The last one is the ticket's end. */
  junctionIds: readonly string[];
}

export const MAX_ONE_DAY_TENTHS_KM = 1000;
export const TENTHS_KM_PER_VALID_DAY = 2000;

/** The most that measuring from city centres changes the distance of a ticket. */
const MAX_CITY_ZONE_TENTHS_KM = 500;

/** Returns the days on which a ticket of this length allows stopovers: 0 up to 100 km. */
export function countStopoverDays(tenthsKm: number): number {
  return tenthsKm > MAX_ONE_DAY_TENTHS_KM ? Math.ceil(tenthsKm / TENTHS_KM_PER_VALID_DAY) + 1 : 0;
}

/** Returns the ridden length that a ticket must exceed to allow stopovers for `dayCount` days. */
export function getMinRiddenTenthsKm(dayCount: number): number {
  return (dayCount - 2) * TENTHS_KM_PER_VALID_DAY - MAX_CITY_ZONE_TENTHS_KM;
}

/** A quick test that every chain passes whose ticket allows stopovers for `dayCount` days. */
export function mayBeValid({ ranges, tenthsKm }: Chain, dayCount: number): boolean {
  const { suburbanArea } = ranges[0]!.track;
  if (suburbanArea && ranges.every(({ track }) => track.suburbanArea === suburbanArea)) return false;
  return countStopoverDays(tenthsKm + MAX_CITY_ZONE_TENTHS_KM) >= dayCount;
}

export function isInZone(zone: CityZone | null, stationId: string): boolean {
  return zone !== null && zone.stationIds.includes(stationId);
}

function isInEndZone({ originZone, destinationZone }: JrTicket, stationId: string): boolean {
  return isInZone(originZone, stationId) || isInZone(destinationZone, stationId);
}

/**
 * Says whether the holder may leave the route at `stationId` and continue later. That excludes the city zones at the
 * ticket's ends, and a stretch that is doubled back free of charge, such as Yamashina to Kyoto.
 */
export function canStopOver(ticket: JrTicket, stationId: string): boolean {
  return !isInEndZone(ticket, stationId) && ticket.path.stationIds.includes(stationId);
}

/** The route may end at a station that it has passed. Inside its end zones, it is only measured from the centres. */
function crossesItself(ticket: JrTicket): boolean {
  const passedIds = ticket.path.stationIds.slice(0, -1);
  if (new Set(passedIds).size === passedIds.length) return false;
  const outerIds = passedIds.filter((stationId) => !isInEndZone(ticket, stationId));
  return new Set(outerIds).size < outerIds.length;
}

/** JR counts a shinkansen and the older line beside it as one line. A loop of the two has halves of equal length. */
function returnsByParallelLine({ path, group }: JrTicket): boolean {
  const loop = slicePath(path, path.stationIds.indexOf(getPathStationId(path, -1)));
  const halfTenthsKm = getOperatingTenthsKm(loop) / 2;
  const changeOffsets = group.rides
    .map(({ fromStationId }) => loop.stationIds.indexOf(fromStationId))
    .filter((index) => index > 0)
    .map((index) => getOperatingTenthsKm(slicePath(loop, 0, index)));
  return [0, ...changeOffsets].some((tenthsKm) => changeOffsets.includes(tenthsKm + halfTenthsKm));
}

/** No shinkansen runs apart from its older line for longer than this. */
const MAX_PARALLEL_TENTHS_KM = 1000;

/** True if the route leaves its last shinkansen and goes back along the older line, as from Hiroshima to Saijo. */
function endsBesideShinkansen({ path }: JrTicket): boolean {
  const turnIndex = path.edges.map(isShinkansenEdge).lastIndexOf(true) + 1;
  const backTenthsKm = getOperatingTenthsKm(slicePath(path, turnIndex));
  if (backTenthsKm === 0 || backTenthsKm > MAX_PARALLEL_TENTHS_KM) return false;
  let tenthsKm = 0;
  for (let index = turnIndex - 1; index >= 0 && tenthsKm < MAX_PARALLEL_TENTHS_KM; index--) {
    tenthsKm += path.edges[index]!.tenthsKm;
    if (tenthsKm <= backTenthsKm || !isShinkansenEdge(path.edges[index]!)) continue;
    const endTenthsKm = getTrackGraph().getDistance(getPathStationId(path, -1), getPathStationId(path, index));
    if (endTenthsKm === tenthsKm - backTenthsKm) return true;
  }
  return false;
}

/** Returns null unless JR sells `chain` as one ticket that allows a stopover at each of its junctions. */
export const getStopoverTicket = memoizeByIdentity(({ ranges }: Chain): StopoverTicket | null => {
  const rides = ranges.flatMap((range) => sliceTrack(range).rides);
  const ticket = buildJrTicket(createRideGroup(rides, 0));
  const validDayCount = ticket.suburbanArea ? 0 : countStopoverDays(getOperatingTenthsKm(ticket.chargedPath));
  const junctionIds = ranges.map(({ track, lastIndex }) => track.stationIds[lastIndex]!);
  const isValid =
    validDayCount > 0 &&
    junctionIds.slice(0, -1).every((stationId) => canStopOver(ticket, stationId)) &&
    !crossesItself(ticket) &&
    !returnsByParallelLine(ticket) &&
    !endsBesideShinkansen(ticket);
  return isValid ? { ...ticket, validDayCount, junctionIds } : null;
});
