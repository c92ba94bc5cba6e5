import { sumTenthsKm } from '@/models/content/lineSections';
import { icAreaRecords } from '@/models/content/loader/tariffs';
import { getStation } from '@/models/content/network';
import type { LineRange } from '@/models/content/schemas/fares';
import type { IcAreaRecord, IcDistanceLimit } from '@/models/content/schemas/icAreas';
import type { Ride } from '@/models/routing/types';
import { listRangeSections } from '@/models/tariff/lookups';
import type { RideGroup } from '@/models/tariff/rideGroups';
import type { IcRefusal } from '@/models/tariff/types';
import { sumBy } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import { isInSuburbanArea } from './suburbanAreas';
import { getOperatingTenthsKm, getTrackGraph } from './track';

interface IcArea extends IcAreaRecord {
  memberIds: ReadonlySet<string>;
  /** The stations that a route may pass without leaving the area. */
  passableIds: ReadonlySet<string>;
}

function listRangeStationIds(ranges: readonly LineRange[]): string[] {
  return ranges.flatMap(listRangeSections).map((section) => section.fromStationId);
}

function buildIcArea(record: IcAreaRecord): IcArea {
  const { lines, passThroughLines = [], stationIds = [] } = record;
  const memberIds = new Set(listRangeStationIds(lines).concat(stationIds));
  return { ...record, memberIds, passableIds: new Set([...memberIds, ...listRangeStationIds(passThroughLines)]) };
}

export const getIcAreas = createLazyGetter(() => icAreaRecords.map(buildIcArea));

/** Lists the areas of `stationId` for a passenger of `ride`. A border station is in two areas. */
function listIcAreas(stationId: string, { service: { trainId } }: Ride): IcArea[] {
  return getIcAreas().filter(
    ({ memberIds, stationIdsByTrain }) =>
      memberIds.has(stationId) || (trainId !== null && stationIdsByTrain?.[trainId]?.includes(stationId)),
  );
}

function describeMissingReader(stationId: string): IcRefusal {
  const isExpressOnly = getIcAreas().some(({ stationIdsByTrain = {} }) =>
    areStopsOfOneTrain(stationIdsByTrain, [stationId]),
  );
  return { kind: isExpressOnly ? 'express_only_reader' : 'no_reader', station: getStation(stationId) };
}

function areStopsOfOneTrain(stopIdsByTrain: Record<string, string[]>, stationIds: readonly string[]): boolean {
  return Object.values(stopIdsByTrain).some((stopIds) => stationIds.every((id) => stopIds.includes(id)));
}

function isExemptFromLimit(limit: IcDistanceLimit, endIds: readonly string[]): boolean {
  const outerEndIds = endIds.filter((stationId) => !isInSuburbanArea(limit.exemptSuburbanAreaId, stationId));
  return (
    outerEndIds.length === 0 ||
    areStopsOfOneTrain(limit.exemptStopIdsByTrain, outerEndIds) ||
    areStopsOfOneTrain(limit.betweenStopsOnlyByTrain, endIds)
  );
}

function exceedsLimit(limit: IcDistanceLimit, { rides, firstRide, lastRide }: RideGroup): boolean {
  const maxTenthsKm = limit.upToKm * 10;
  if (sumBy(rides, (ride) => sumTenthsKm(ride.sections)) <= maxTenthsKm) return false;
  const shortestPath = getTrackGraph().getPath(firstRide.fromStationId, lastRide.toStationId);
  if (getOperatingTenthsKm(shortestPath) <= maxTenthsKm) return false;
  return !isExemptFromLimit(limit, [firstRide.fromStationId, lastRide.toStationId]);
}

/** Returns why an IC card cannot pay for a JR journey, or undefined if it can. */
export function findJrIcRefusal(journey: RideGroup): IcRefusal | undefined {
  const { rides, firstRide, lastRide } = journey;
  const originAreas = listIcAreas(firstRide.fromStationId, firstRide);
  const destinationAreas = listIcAreas(lastRide.toStationId, lastRide);
  if (!originAreas[0]) return describeMissingReader(firstRide.fromStationId);
  if (!destinationAreas[0]) return describeMissingReader(lastRide.toStationId);

  const sharedAreas = originAreas.filter((candidate) => destinationAreas.includes(candidate));
  if (!sharedAreas[0]) {
    return { kind: 'area_border', fromAreaName: originAreas[0].name, toAreaName: destinationAreas[0].name };
  }
  const area = sharedAreas.find(({ passableIds }) =>
    rides.every((ride) => ride.sections.every((section) => passableIds.has(section.toStationId))),
  );
  if (!area) return { kind: 'leaves_area', areaName: sharedAreas[0].name };
  if (area.distanceLimit && exceedsLimit(area.distanceLimit, journey)) {
    return { kind: 'distance_limit', areaName: area.name, maxKm: area.distanceLimit.upToKm };
  }
  return undefined;
}
