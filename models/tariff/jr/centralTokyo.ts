import { routeRules } from '@/models/content/loader/tariffs';
import { getPathStationId, joinPaths, slicePath } from '@/models/tariff/paths';

import { getFareTenthsKm, getTrackGraph, listBoundaryIds, type TrackEdge, type TrackPath } from './track';

const STATION_IDS = new Set(routeRules.centralTokyo.stationIds);

function joinsCentralStations({ fromStationId, toStationId }: TrackEdge): boolean {
  return STATION_IDS.has(fromStationId) && STATION_IDS.has(toStationId);
}

function isInCentralTokyo(edge: TrackEdge): boolean {
  return edge.operator.id === routeRules.centralTokyo.operatorId && joinsCentralStations(edge);
}

/**
 * Replaces the part of `path` in central Tokyo (第70条区間) with the shortest way between the same stations. A route
 * that enters the area twice is charged as it is ridden.
 */
export function shortenInCentralTokyo(path: TrackPath): TrackPath {
  if (!listBoundaryIds(STATION_IDS).some((stationId) => path.stationIds.includes(stationId))) return path;

  const isInArea = path.edges.map(isInCentralTokyo);
  const firstIndex = isInArea.indexOf(true);
  const lastIndex = isInArea.lastIndexOf(true) + 1;
  if (firstIndex < 0 || isInArea.slice(firstIndex, lastIndex).includes(false)) return path;

  const entryStationId = getPathStationId(path, firstIndex);
  const exitStationId = getPathStationId(path, lastIndex);
  const shortestTenthsKm = getTrackGraph().getDistance(entryStationId, exitStationId);
  if (shortestTenthsKm === 0 || shortestTenthsKm === getFareTenthsKm(slicePath(path, firstIndex, lastIndex)))
    return path;

  const shortestPath = getTrackGraph().getPath(entryStationId, exitStationId);
  return [slicePath(path, 0, firstIndex), shortestPath, slicePath(path, lastIndex)].reduce(joinPaths);
}
