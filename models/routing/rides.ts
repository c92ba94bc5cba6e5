import { sumTenthsKm } from '@/models/content/lineSections';
import { minBy, sumBy } from '@/utils/collections';

import { getPatterns, getRunningSeconds, isRestrictedRide, listPatternSections, type Pattern } from './patterns';
import { getFareSystemId } from './platforms';
import type { Boarding, Ride } from './types';

type OffsetRange = [fromOffset: number, toOffset: number];

/** Where a pattern calls at a station twice, returns the shortest range between the two stations. */
function findOffsetRange(pattern: Pattern, fromStationId: string, toStationId: string): OffsetRange | undefined {
  const endStops = pattern.stops.filter(({ stationId }) => stationId === fromStationId || stationId === toStationId);
  const ranges: OffsetRange[] = [];
  endStops.forEach((stop, index) => {
    const nextStop = endStops[index + 1];
    if (!nextStop || nextStop.stationId === stop.stationId) return;
    ranges.push(stop.stationId === fromStationId ? [stop.offset, nextStop.offset] : [nextStop.offset, stop.offset]);
  });
  return ranges.length > 1 ? minBy(ranges, (range) => sumTenthsKm(listPatternSections(pattern, ...range))) : ranges[0];
}

function buildRide(pattern: Pattern, fromOffset: number, toOffset: number, isThrough: boolean): Ride {
  const sections = listPatternSections(pattern, fromOffset, toOffset);
  const minOffset = Math.min(fromOffset, toOffset);
  const maxOffset = Math.max(fromOffset, toOffset);
  const stops = pattern.stops.filter(({ offset }) => offset >= minOffset && offset <= maxOffset);
  if (fromOffset > toOffset) stops.reverse();
  return {
    service: pattern.service,
    fromStationId: sections[0]!.fromStationId,
    toStationId: sections.at(-1)!.toStationId,
    sections,
    stopIds: stops.map((stop) => stop.stationId),
    occasionalStopIds: stops.filter((stop) => stop.isOccasional).map((stop) => stop.stationId),
    minutes: Math.max(1, Math.round(getRunningSeconds(pattern, fromOffset, toOffset) / 60)),
    isThrough,
  };
}

/** Returns one ride for each fare system that the train runs over, or null if no such train carries passengers. */
export function buildRides({ serviceId, fromStationId, toStationId }: Boarding): Ride[] | null {
  const pattern = getPatterns().get(serviceId);
  const range = pattern && findOffsetRange(pattern, fromStationId, toStationId);
  if (!range || isRestrictedRide(pattern, fromStationId, toStationId)) return null;

  const [fromOffset, toOffset] = range;
  const direction = Math.sign(toOffset - fromOffset);
  const fareSystemIds = listPatternSections(pattern, fromOffset, toOffset).map(({ operator }) =>
    getFareSystemId(operator),
  );
  const rides: Ride[] = [];
  let startOffset = fromOffset;
  fareSystemIds.forEach((fareSystemId, index) => {
    if (fareSystemId === fareSystemIds[index + 1]) return;
    const endOffset = fromOffset + direction * (index + 1);
    rides.push(buildRide(pattern, startOffset, endOffset, rides.length > 0));
    startOffset = endOffset;
  });
  return rides;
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
    isThrough: ride.isThrough || startIndex > 0,
  };
}

export function sumRideTenthsKm(rides: readonly Ride[]): number {
  return sumBy(rides, (ride) => sumTenthsKm(ride.sections));
}
