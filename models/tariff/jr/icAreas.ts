import icAreaFiles from '@/assets/content/ic-areas';
import { sumTenthsKm } from '@/models/content/lineSections';
import { getStation } from '@/models/content/network';
import type { Ride } from '@/models/routing/types';
import { listRangeSections } from '@/models/tariff/lookups';
import type { RideGroup } from '@/models/tariff/rideGroups';
import type { IcRefusal } from '@/models/tariff/types';
import { sumBy } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import type { IcAreaRecord, IcDistanceLimit } from './records';
import { isInSuburbanArea } from './suburbanAreas';
import { getOperatingTenthsKm, getTrackGraph } from './track';

interface IcArea extends IcAreaRecord {
  memberIds: ReadonlySet<string>;
}

const getIcAreas = createLazyGetter(() =>
  (icAreaFiles as IcAreaRecord[]).map((record): IcArea => {
    const lineStationIds = record.lines.flatMap(listRangeSections).map((section) => section.fromStationId);
    return { ...record, memberIds: new Set([...lineStationIds, ...(record.stationIds ?? [])]) };
  }),
);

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

  const area = originAreas.find((candidate) => destinationAreas.includes(candidate));
  if (!area) {
    return { kind: 'area_border', fromAreaName: originAreas[0].name, toAreaName: destinationAreas[0].name };
  }
  if (!rides.every((ride) => ride.sections.every(({ operator }) => area.operatorIds.includes(operator.id)))) {
    return { kind: 'leaves_area', areaName: area.name };
  }
  if (area.distanceLimit && exceedsLimit(area.distanceLimit, journey)) {
    return { kind: 'distance_limit', areaName: area.name, maxKm: area.distanceLimit.upToKm };
  }
  return undefined;
}
