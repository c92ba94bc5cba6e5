import { isPaidPerRide } from '@/models/content/links';
import { remotePlatformRecords } from '@/models/content/loader/network';
import { operatorTariffs } from '@/models/content/loader/tariffs';
import type { Operator, RemotePlatformRecord } from '@/models/content/schemas/network';
import type { Line, Section } from '@/models/content/types';
import { groupBy } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import type { Ride, Service } from './types';
import { getWalkMinutes, hasThroughFare, WALK_METERS_PER_MINUTE } from './walks';

/** The platforms of a station that lie close together behind the same ticket gates, or its stops in the street. */
export interface PlatformGroup {
  stationId: string;
  /** One of the lines that use them. */
  line: Line;
  fareSystemId: string;
  isSubway: boolean;
  isShinkansen: boolean;
  remotePlatform: RemotePlatformRecord | undefined;
}

export interface Change {
  from: PlatformGroup;
  to: PlatformGroup;
  /** The time from platform to platform, without the wait. Infinity if no walk connects the stations. */
  minutes: number;
  walkMinutes: number;
  crossesGates: boolean;
  splitsFare: boolean;
}

const PLATFORM_CHANGE_MINUTES = 2;
const TICKET_GATE_MINUTES = 2;

/** Groups a station's buses, boats and ropeways, on which each ride has its own fare. */
const PER_RIDE_FARE_SYSTEM_ID = 'per-ride';

const getRemotePlatformIndex = createLazyGetter(() => groupBy(remotePlatformRecords, (record) => record.stationId));

/** By operator id, for the trams on which a change is free only at these stops. */
const getTramTransferStopIds = createLazyGetter(() => {
  const tariffs = operatorTariffs.filter((tariff) => tariff.transferStationIds);
  return new Map(tariffs.map((tariff) => [tariff.operatorId, tariff.transferStationIds]));
});

/** The six JR railways share one fare system. Every other operator has its own. */
export function getFareSystemId(operator: Operator): string {
  return operator.group === 'jr' ? 'jr' : operator.id;
}

/** Returns the platforms that `service` uses at `stationId`, which is one end of `section`. */
export function getPlatformGroup(service: Service, section: Section, stationId: string): PlatformGroup {
  return {
    stationId,
    line: section.line,
    fareSystemId: isPaidPerRide(section.line) ? PER_RIDE_FARE_SYSTEM_ID : getFareSystemId(section.operator),
    isSubway: section.operator.group === 'subway',
    isShinkansen: service.kind === 'shinkansen',
    remotePlatform: getRemotePlatformIndex()
      .get(stationId)
      ?.find(({ lineIds, serviceIds }) => lineIds?.includes(section.line.id) || serviceIds?.includes(service.id)),
  };
}

export function getBoardingPlatforms(ride: Ride): PlatformGroup {
  return getPlatformGroup(ride.service, ride.sections[0]!, ride.fromStationId);
}

export function getAlightingPlatforms(ride: Ride): PlatformGroup {
  return getPlatformGroup(ride.service, ride.sections.at(-1)!, ride.toStationId);
}

export function isSamePlatformGroup(first: PlatformGroup, second: PlatformGroup): boolean {
  return (
    first.stationId === second.stationId &&
    first.remotePlatform === second.remotePlatform &&
    !crossesTicketGates(first, second)
  );
}

/** Each group of shinkansen platforms has gates of its own. */
export function crossesTicketGates(from: PlatformGroup, to: PlatformGroup): boolean {
  if (from.isShinkansen && to.isShinkansen) return from.remotePlatform !== to.remotePlatform;
  return from.fareSystemId !== to.fareSystemId || from.isShinkansen !== to.isShinkansen;
}

/** True if the change ends a ticket that a change elsewhere would have continued. */
function splitsFare(from: PlatformGroup, to: PlatformGroup): boolean {
  if (from.fareSystemId === PER_RIDE_FARE_SYSTEM_ID) return false;
  if (from.line.mode === 'tram' && to.line.mode === 'tram' && from.stationId === to.stationId) {
    return getTramTransferStopIds().get(from.fareSystemId)?.includes(from.stationId) === false;
  }
  const sharesTickets = from.fareSystemId === to.fareSystemId || (from.isSubway && to.isSubway);
  return (
    sharesTickets &&
    from.stationId !== to.stationId &&
    !hasThroughFare([from.stationId, to.stationId], [from.fareSystemId, to.fareSystemId])
  );
}

/** Returns the time on foot between two stations or, within one station, to or from its remote platforms. */
function getChangeWalkMinutes(from: PlatformGroup, to: PlatformGroup): number {
  const remoteMeters =
    from.remotePlatform === to.remotePlatform
      ? 0
      : Math.max(from.remotePlatform?.meters ?? 0, to.remotePlatform?.meters ?? 0);
  return getWalkMinutes(from.stationId, to.stationId) + Math.round(remoteMeters / WALK_METERS_PER_MINUTE);
}

export function describeChange(from: PlatformGroup, to: PlatformGroup): Change {
  const walkMinutes = getChangeWalkMinutes(from, to);
  const crossesGates = crossesTicketGates(from, to);
  const minutes = Math.max(PLATFORM_CHANGE_MINUTES, walkMinutes) + (crossesGates ? TICKET_GATE_MINUTES : 0);
  return { from, to, minutes, walkMinutes, crossesGates, splitsFare: splitsFare(from, to) };
}
