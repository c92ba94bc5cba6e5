import { getStation } from '@/models/content/network';

import { getPattern, type Pattern } from './patterns';
import { getAlightingPlatforms, getBoardingPlatforms } from './platforms';
import type { Ride, Service } from './types';

function isLandmark({ record, isLoop }: Pattern, stationId: string): boolean {
  return record?.landmarkStationIds?.includes(stationId) ?? (isLoop && getStation(stationId).lines.length > 1);
}

/** Returns the station that names the train's direction: its terminus or, on a circular route, the next landmark. */
export function getDirectionStationId(ride: Ride): string {
  const pattern = getPattern(ride.service);
  const forwardOffset = pattern.forwardSections.indexOf(ride.sections[0]!);
  const terminusId = pattern.stopIds.at(forwardOffset >= 0 ? -1 : 0)!;
  if (!pattern.isLoop && !pattern.record?.landmarkStationIds) return terminusId;

  const stopIdsAhead =
    forwardOffset >= 0
      ? pattern.stopIds.slice(pattern.stopCounts[forwardOffset + 1])
      : pattern.stopIds
          .slice(0, pattern.stopCounts[pattern.backwardSections.lastIndexOf(ride.sections[0]!) + 1])
          .reverse();
  return stopIdsAhead.find((stationId) => isLandmark(pattern, stationId)) ?? terminusId;
}

function passesStation({ fromStationId, sections }: Ride, stationId: string): boolean {
  return fromStationId === stationId || sections.some((section) => section.toStationId === stationId);
}

/** Lists the displayed notes that apply to one train. `trainRides` are its rides, from boarding to alighting. */
export function listServiceNotes(service: Service, trainRides: readonly Ride[]): string[] {
  return (getPattern(service).record?.notes ?? [])
    .filter(({ toStationIds }) => !toStationIds || toStationIds.includes(trainRides.at(-1)!.toStationId))
    .filter(({ viaStationId }) => !viaStationId || trainRides.some((ride) => passesStation(ride, viaStationId)))
    .map((note) => note.text);
}

/** Lists the displayed notes about remote platforms on the way from one train to the next. */
export function listChangeNotes(previousRide: Ride, ride: Ride): string[] {
  const from = getAlightingPlatforms(previousRide).remotePlatform;
  const to = getBoardingPlatforms(ride).remotePlatform;
  return from === to ? [] : [from, to].flatMap((record) => (record ? [record.note] : []));
}
