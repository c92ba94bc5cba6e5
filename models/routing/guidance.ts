import { isPaidPerRide } from '@/models/content/links';
import { getStation } from '@/models/content/network';
import { createLazyGetter } from '@/utils/lazy';

import { getPattern, type Pattern } from './patterns';
import { getAlightingPlatforms, getBoardingPlatforms } from './platforms';
import { getRunIndex } from './runs';
import type { Ride, Service } from './types';

const MIN_JUNCTION_LINE_COUNT = 3;

const getExpressStopIds = createLazyGetter(() => {
  const stops = getRunIndex().runs.flatMap((run) => (run.pattern.service.hasSurcharge ? run.stops : []));
  return new Set(stops.filter((stop) => !stop.isOccasional).map((stop) => stop.stationId));
});

/** True for a junction, and for a usual stop of a JR express. */
function isMainStation(stationId: string): boolean {
  const railwayLines = getStation(stationId).lines.filter((line) => !isPaidPerRide(line));
  if (railwayLines.length >= MIN_JUNCTION_LINE_COUNT) return true;
  return getExpressStopIds().has(stationId);
}

/** JR's stopping trains seldom run the length of a line, so its end is not what their signs show. */
function hasUnknownTerminus({ service, isLoop, forwardSections }: Pattern): boolean {
  return isLoop || (service.kind === 'local' && forwardSections.every(({ operator }) => operator.group === 'jr'));
}

function listStopIdsAhead(pattern: Pattern, { sections }: Ride): string[] {
  const { forwardSections, backwardSections, stopIds, stopCounts } = pattern;
  const forwardOffset = forwardSections.indexOf(sections[0]!);
  if (forwardOffset >= 0) return stopIds.slice(stopCounts[forwardOffset + 1]);
  return stopIds.slice(0, stopCounts[backwardSections.lastIndexOf(sections[0]!) + 1]).reverse();
}

/**
 * Returns the station that names the ride's direction: the next that its signs are known to give, or else its terminus.
 * Where that is unknown, it is the next main station.
 */
export function getDirectionStationId(ride: Ride): string {
  const pattern = getPattern(ride.service);
  if (isPaidPerRide(ride.sections[0]!.line)) return ride.toStationId;

  const stopIdsAhead = listStopIdsAhead(pattern, ride);
  const { landmarkStationIds } = pattern.operation;
  const fallbackId = pattern.isLoop ? ride.toStationId : stopIdsAhead.at(-1)!;
  if (landmarkStationIds) return stopIdsAhead.find((id) => landmarkStationIds.includes(id)) ?? fallbackId;
  const isMainStationAhead = (stationId: string) => stationId !== ride.fromStationId && isMainStation(stationId);
  return (hasUnknownTerminus(pattern) ? stopIdsAhead.find(isMainStationAhead) : undefined) ?? fallbackId;
}

function passesStation({ fromStationId, sections }: Ride, stationId: string): boolean {
  return fromStationId === stationId || sections.some((section) => section.toStationId === stationId);
}

/** Lists the notes that apply to one vehicle. `vehicleRides` are its rides, from boarding to alighting. */
export function listServiceNotes(service: Service, vehicleRides: readonly Ride[]): string[] {
  return (getPattern(service).operation.notes ?? [])
    .filter(({ toStationIds }) => !toStationIds || toStationIds.includes(vehicleRides.at(-1)!.toStationId))
    .filter(({ viaStationId }) => !viaStationId || vehicleRides.some((ride) => passesStation(ride, viaStationId)))
    .map((note) => note.text);
}

/** Lists the notes about remote platforms on the way from one train to the next. */
export function listChangeNotes(previousRide: Ride, ride: Ride): string[] {
  const from = getAlightingPlatforms(previousRide).remotePlatform;
  const to = getBoardingPlatforms(ride).remotePlatform;
  return from === to ? [] : [from, to].flatMap((record) => (record ? [record.note] : []));
}
