import QuickLRU from 'quick-lru';

import { sliceSections, sumTenthsKm } from '@/models/content/lineSections';
import { minBy, sumBy } from '@/utils/collections';
import { getOrInsert } from '@/utils/lazy';

import {
  getPatterns,
  getRunningSeconds,
  getRunningTenthsKm,
  getRunsPerDay,
  isRestrictedRide,
  type Pattern,
} from './patterns';
import type { Boarding, Ride } from './types';

type OffsetRange = [fromOffset: number, toOffset: number];

function listStopOffsets({ stops, stopIds }: Pattern, stationId: string): number[] {
  const offsets: number[] = [];
  for (let index = stopIds.indexOf(stationId); index >= 0; index = stopIds.indexOf(stationId, index + 1)) {
    offsets.push(stops[index]!.offset);
  }
  return offsets;
}

/** Where a pattern calls at a station twice, returns the shortest range, and the same one in both directions. */
function findOffsetRange(pattern: Pattern, fromStationId: string, toStationId: string): OffsetRange | undefined {
  if (fromStationId === toStationId) return undefined;
  const ranges: OffsetRange[] = [];
  for (const fromOffset of listStopOffsets(pattern, fromStationId)) {
    for (const toOffset of listStopOffsets(pattern, toStationId)) {
      if (fromOffset < toOffset || !pattern.service.isOneWay) ranges.push([fromOffset, toOffset]);
    }
  }
  if (ranges.length <= 1) return ranges[0];
  ranges.sort((first, second) => Math.min(...first) - Math.min(...second));
  return minBy(ranges, (range) => getRunningTenthsKm(pattern, ...range));
}

function buildRide(pattern: Pattern, fromOffset: number, toOffset: number, isThrough: boolean): Ride {
  const { operation, stopCounts } = pattern;
  const sections = sliceSections(pattern, fromOffset, toOffset);
  const stopIds = pattern.stopIds.slice(
    stopCounts[Math.min(fromOffset, toOffset)],
    stopCounts[Math.max(fromOffset, toOffset) + 1],
  );
  if (fromOffset > toOffset) stopIds.reverse();
  const occasionalIds = operation.occasionalStopIds;
  return {
    service: pattern.service,
    fromStationId: sections[0]!.fromStationId,
    toStationId: sections.at(-1)!.toStationId,
    sections,
    stopIds,
    occasionalStopIds: occasionalIds ? stopIds.filter((stationId) => occasionalIds.includes(stationId)) : [],
    minutes: Math.max(1, Math.round(getRunningSeconds(pattern, fromOffset, toOffset) / 60)),
    runsPerDay: getRunsPerDay(pattern, fromOffset, toOffset),
    isThrough,
  };
}

function splitIntoRides({ serviceId, fromStationId, toStationId }: Boarding): Ride[] | null {
  const pattern = getPatterns().get(serviceId);
  const range = pattern && findOffsetRange(pattern, fromStationId, toStationId);
  if (!range || isRestrictedRide(pattern, fromStationId, toStationId)) return null;

  const [fromOffset, toOffset] = range;
  const endOffsets = pattern.fareBoundaryOffsets.filter(
    (offset) => offset > Math.min(...range) && offset < Math.max(...range),
  );
  if (fromOffset > toOffset) endOffsets.reverse();
  endOffsets.push(toOffset);
  return endOffsets.map((endOffset, index) =>
    buildRide(pattern, index > 0 ? endOffsets[index - 1]! : fromOffset, endOffset, index > 0),
  );
}

// The routes of one answer have most of their rides in common.
const recentRides = new QuickLRU<string, readonly Ride[] | null>({ maxSize: 100 });

/** Returns one ride for each fare system that the vehicle runs over, or null if it carries no such passenger. */
export function buildRides(boarding: Boarding): readonly Ride[] | null {
  const cacheKey = `${boarding.serviceId} ${boarding.fromStationId} ${boarding.toStationId}`;
  return getOrInsert(recentRides, cacheKey, () => splitIntoRides(boarding));
}

/** Returns the part of `ride` over `sections.slice(startIndex, endIndex)`. The train need not stop at either end. */
export function sliceRide(ride: Ride, startIndex: number, endIndex: number): Ride {
  const sections = ride.sections.slice(startIndex, endIndex);
  const fromStationId = sections[0]?.fromStationId;
  if (!fromStationId) throw new RangeError(`No sections between startIndex ${startIndex} and endIndex ${endIndex}`);
  const stationIds = new Set([fromStationId, ...sections.map((section) => section.toStationId)]);
  return {
    service: ride.service,
    fromStationId,
    toStationId: sections.at(-1)!.toStationId,
    sections,
    stopIds: ride.stopIds.filter((stationId) => stationIds.has(stationId)),
    occasionalStopIds: ride.occasionalStopIds.filter((stationId) => stationIds.has(stationId)),
    minutes: Math.round((ride.minutes * sumTenthsKm(sections)) / sumTenthsKm(ride.sections)),
    runsPerDay: ride.runsPerDay,
    isThrough: ride.isThrough || startIndex > 0,
  };
}

/** Returns equal strings for rides, or slices of rides, on the same trains over the same track. */
export function formatRidesKey(rides: readonly Ride[]): string {
  return rides
    .map(
      (ride) =>
        `${ride.fromStationId} ${ride.service.id} ${ride.toStationId} ${ride.sections.length} ${ride.isThrough}`,
    )
    .join();
}

export function sumRideTenthsKm(rides: readonly Ride[]): number {
  return sumBy(rides, (ride) => sumTenthsKm(ride.sections));
}
