import { routeRules } from '@/models/content/loader/tariffs';
import type { Ride } from '@/models/routing/types';
import { joinPaths, listTurnStationIds, reversePath, slicePath, turnsBackAt } from '@/models/tariff/paths';
import { createRideGroup, type RideGroup } from '@/models/tariff/rideGroups';
import { createLazyGetter, memoizeByIdentity } from '@/utils/lazy';

import { getOperatingTenthsKm, getRiddenPath, getTrackGraph, type TrackPath } from './track';

/** A sequence of stations that is charged as another path. */
interface Substitution {
  riddenStationIds: readonly string[];
  chargedPath: TrackPath;
}

interface Detour {
  /** A station inside the ridden sequence. A path without it needs no further test. */
  viaStationId: string;
  /** Returns one substitution for each direction of travel. */
  getSubstitutions: () => Substitution[];
  /** False if the path must continue beyond both ends of the ridden sequence. */
  appliesAtPathEnd: boolean;
}

function createDetour(firstStationId: string, viaStationId: string, lastStationId: string): Detour {
  const getSubstitutions = createLazyGetter(() => {
    const graph = getTrackGraph();
    const riddenPath = joinPaths(
      graph.getPath(firstStationId, viaStationId),
      graph.getPath(viaStationId, lastStationId),
    );
    const chargedPath = graph.getPath(firstStationId, lastStationId);
    return [
      { riddenStationIds: riddenPath.stationIds, chargedPath },
      { riddenStationIds: reversePath(riddenPath).stationIds, chargedPath: reversePath(chargedPath) },
    ];
  });
  return { viaStationId, getSubstitutions, appliesAtPathEnd: true };
}

const doubleBacks = routeRules.doubleBacks.map((rule) => ({
  ...createDetour(rule.junctionStationId, rule.turnStationId, rule.junctionStationId),
  appliesAtPathEnd: rule.isFreeAtTicketEnd ?? false,
}));

const fixedRoutes = routeRules.fixedRoutes.map(({ stationIds, detourStationId }) =>
  createDetour(stationIds[0], detourStationId, stationIds[1]),
);

/** Returns undefined if `detour` does not match at `viaIndex`, or if the new path would turn back on itself. */
function replaceDetourAt(path: TrackPath, detour: Detour, viaIndex: number): TrackPath | undefined {
  for (const { riddenStationIds, chargedPath } of detour.getSubstitutions()) {
    const firstIndex = viaIndex - riddenStationIds.indexOf(detour.viaStationId);
    const lastIndex = firstIndex + riddenStationIds.length - 1;
    if (firstIndex < 0 || riddenStationIds.some((id, offset) => path.stationIds[firstIndex + offset] !== id)) continue;
    if (!detour.appliesAtPathEnd && (firstIndex === 0 || lastIndex === path.edges.length)) continue;

    const newPath = joinPaths(joinPaths(slicePath(path, 0, firstIndex), chargedPath), slicePath(path, lastIndex));
    if (!turnsBackAt(newPath, firstIndex) && !turnsBackAt(newPath, firstIndex + chargedPath.edges.length))
      return newPath;
  }
  return undefined;
}

function removeDetour(path: TrackPath, detour: Detour): TrackPath {
  let viaIndex = path.stationIds.indexOf(detour.viaStationId, 1);
  while (viaIndex >= 0) {
    const newPath = replaceDetourAt(path, detour, viaIndex);
    if (newPath) return newPath;
    viaIndex = path.stationIds.indexOf(detour.viaStationId, viaIndex + 1);
  }
  return path;
}

/** Returns the track of `group` after the fixed routes (経路特定区間) and the free doubling back at junctions. */
export function applyRouteRules(group: RideGroup): TrackPath {
  const path = getRiddenPath(group);
  const turnStationIds = listTurnStationIds(path);
  const turns =
    turnStationIds.length > 0 ? doubleBacks.filter(({ viaStationId }) => turnStationIds.includes(viaStationId)) : [];
  return fixedRoutes.reduce(removeDetour, turns.reduce(removeDetour, path));
}

const getRideTenthsKm = memoizeByIdentity((ride: Ride) =>
  getOperatingTenthsKm(applyRouteRules(createRideGroup([ride], 0))),
);

/** Returns the operating distance by which a limited express is charged. */
export function getChargedTenthsKm(group: RideGroup): number {
  return group.rides.length === 1 ? getRideTenthsKm(group.firstRide) : getOperatingTenthsKm(applyRouteRules(group));
}

/** Applies the rule that a ticket between Shin-Osaka and Himeji or beyond is measured from Osaka. */
export function shiftPathEnds(path: TrackPath): TrackPath {
  const { stationIds } = path;
  for (const { stationId, measuredFromStationId, whenReachingStationId } of routeRules.endShifts) {
    if (!stationIds.includes(whenReachingStationId)) continue;
    if (stationIds[0] === stationId && stationIds[1] === measuredFromStationId) return slicePath(path, 1);
    if (stationIds.at(-1) === stationId && stationIds.at(-2) === measuredFromStationId) {
      return slicePath(path, 0, path.edges.length - 1);
    }
  }
  return path;
}
