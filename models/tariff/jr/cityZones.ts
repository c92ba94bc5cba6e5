import { zonedCityRecords } from '@/models/content/loader/tariffs';
import type { CityZone, ZonedCityRecord } from '@/models/content/schemas/jrFares';
import type { FareGraph } from '@/models/tariff/fareGraph';
import { getPathStationId, joinPaths, reversePath, slicePath } from '@/models/tariff/paths';
import { getRequired, indexById } from '@/utils/collections';
import { createLazyGetter, getOrInsert } from '@/utils/lazy';

import {
  getOperatingTenthsKm,
  getTrackGraph,
  isShinkansenEdge,
  listBoundaryIds,
  type TrackEdge,
  type TrackPath,
} from './track';

/** A path whose ends have moved to the centers of the city zones (特定都区市内) that apply to it. */
export interface ZonedPath {
  path: TrackPath;
  originZone: CityZone | null;
  destinationZone: CityZone | null;
}

interface City extends ZonedCityRecord {
  /** The stations that a route may pass without leaving the city. */
  stationIds: ReadonlySet<string>;
}

/** All distances beyond this one select the same zone. */
const MAX_THRESHOLD_TENTHS_KM =
  10 * Math.max(...zonedCityRecords.flatMap(({ zones }) => zones.map((zone) => zone.upToKm ?? zone.overKm)));

const getCitiesByStationId = createLazyGetter(() => {
  const citiesByStationId = new Map<string, City>();
  for (const record of zonedCityRecords) {
    const memberIds = record.zones.flatMap((zone) => zone.stationIds);
    const city = { ...record, stationIds: new Set([...memberIds, ...(record.passThroughStationIds ?? [])]) };
    for (const stationId of memberIds) citiesByStationId.set(stationId, city);
  }
  return citiesByStationId;
});

const getZonesById = createLazyGetter(() => indexById(zonedCityRecords.flatMap((city) => city.zones)));

export function getCityZone(zoneId: string): CityZone {
  return getRequired(getZonesById(), zoneId);
}

function findZone(city: City, stationId: string, tenthsKmFromCenter: number): CityZone | undefined {
  const km = tenthsKmFromCenter / 10;
  return city.zones.find(
    ({ overKm, upToKm = Infinity, stationIds }) => overKm < km && km <= upToKm && stationIds.includes(stationId),
  );
}

/** Bounded by the stations at which a line leaves a city. */
const pathsFromCenter = new Map<string, TrackPath>();

/** The track from the center counts as that of the company by which the route leaves the city. */
function getPathFromCenter(city: City, exitStationId: string, exitEdge: TrackEdge): TrackPath {
  const { operator } = exitEdge;
  const isShinkansenCenter = isShinkansenEdge(exitEdge) && exitStationId === city.shinkansenCenterStationId;
  const centerStationId = isShinkansenCenter ? exitStationId : city.centerStationId;
  return getOrInsert(pathsFromCenter, `${centerStationId} ${exitStationId} ${operator.id}`, () => {
    const { stationIds, edges } = getTrackGraph().getPath(centerStationId, exitStationId);
    return { stationIds, edges: edges.map((edge) => ({ ...edge, operator })) };
  });
}

/** True if `path`, after leaving `city` at `exitIndex`, enters it and leaves it again. */
function passesCityAgain({ stationIds }: TrackPath, city: City, exitIndex: number): boolean {
  return listBoundaryIds(city.stationIds).some((boundaryId) => {
    const reentryIndex = stationIds.indexOf(boundaryId, exitIndex + 1);
    return reentryIndex >= 0 && stationIds.slice(reentryIndex).some((id) => !city.stationIds.has(id));
  });
}

interface ZoneExit {
  zone: CityZone;
  /** The index of the last station before the path leaves the city. */
  exitIndex: number;
  pathFromCenter: TrackPath;
}

/** Tests the first station of `path`. No zone applies if the path leaves the city and then passes through it. */
function findZoneExit(path: TrackPath): ZoneExit | undefined {
  const stationId = getPathStationId(path, 0);
  const city = getCitiesByStationId().get(stationId);
  if (!city) return undefined;

  const exitIndex = path.stationIds.findIndex((id) => !city.stationIds.has(id)) - 1;
  const exitEdge = path.edges[exitIndex];
  if (!exitEdge || passesCityAgain(path, city, exitIndex)) return undefined;

  const pathFromCenter = getPathFromCenter(city, getPathStationId(path, exitIndex), exitEdge);
  let tenthsKm = getOperatingTenthsKm(pathFromCenter);
  for (let index = exitIndex; index < path.edges.length && tenthsKm <= MAX_THRESHOLD_TENTHS_KM; index++) {
    tenthsKm += path.edges[index]!.tenthsKm;
  }
  const zone = findZone(city, stationId, tenthsKm);
  return zone && { zone, exitIndex, pathFromCenter };
}

/** Tests each end of `riddenPath` against the actual station at the other end. */
export function applyCityZones(riddenPath: TrackPath): ZonedPath {
  const origin = findZoneExit(riddenPath);
  const endsInCity = getCitiesByStationId().has(getPathStationId(riddenPath, -1));
  const destination = endsInCity ? findZoneExit(reversePath(riddenPath)) : undefined;
  if (!origin && !destination) return { path: riddenPath, originZone: null, destinationZone: null };

  let path = slicePath(riddenPath, origin?.exitIndex ?? 0, riddenPath.edges.length - (destination?.exitIndex ?? 0));
  if (origin) path = joinPaths(origin.pathFromCenter, path);
  if (destination) path = joinPaths(path, reversePath(destination.pathFromCenter));
  return { path, originZone: origin?.zone ?? null, destinationZone: destination?.zone ?? null };
}

/** Returns the shortest path in `graph`, with each zone tested by the shortest path from its center. */
export function getShortestZonedPath(
  graph: FareGraph<TrackEdge>,
  fromStationId: string,
  toStationId: string,
): ZonedPath {
  const resolveEnd = (stationId: string, otherStationId: string) => {
    const city = getCitiesByStationId().get(stationId);
    const zone =
      city &&
      !city.stationIds.has(otherStationId) &&
      findZone(city, stationId, getOperatingTenthsKm(graph.getPath(city.centerStationId, otherStationId)));
    return zone ? { zone, stationId: city.centerStationId } : { zone: null, stationId };
  };
  const origin = resolveEnd(fromStationId, toStationId);
  const destination = resolveEnd(toStationId, fromStationId);
  // Searching from the same end in both directions of travel makes both take the same one of two equally short paths.
  const path =
    origin.stationId < destination.stationId
      ? graph.getPath(origin.stationId, destination.stationId)
      : reversePath(graph.getPath(destination.stationId, origin.stationId));
  return { path, originZone: origin.zone, destinationZone: destination.zone };
}
