import routeRuleFile from '@/assets/content/tariffs/jr/route-rules.json';
import { joinPaths, reversePath, slicePath } from '@/models/tariff/paths';
import type { RideGroup } from '@/models/tariff/rideGroups';
import { createLazyGetter } from '@/utils/lazy';

import type { RouteRules } from './records';
import { getRiddenPath, getTrackGraph, type TrackPath } from './track';

const routeRules = routeRuleFile as RouteRules;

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

const getDetours = createLazyGetter(() => [
  ...routeRules.doubleBacks.map((rule) => ({
    ...createDetour(rule.junctionStationId, rule.turnStationId, rule.junctionStationId),
    appliesAtPathEnd: rule.isFreeAtTicketEnd ?? false,
  })),
  ...routeRules.fixedRoutes.map((rule) => createDetour(rule.stationIds[0], rule.detourStationId, rule.stationIds[1])),
]);

function removeDetour(path: TrackPath, { viaStationId, getSubstitutions, appliesAtPathEnd }: Detour): TrackPath {
  const viaIndex = path.stationIds.indexOf(viaStationId, 1);
  if (viaIndex < 0) return path;
  for (const { riddenStationIds, chargedPath } of getSubstitutions()) {
    const firstIndex = viaIndex - riddenStationIds.indexOf(viaStationId);
    const lastIndex = firstIndex + riddenStationIds.length - 1;
    if (!appliesAtPathEnd && (firstIndex === 0 || lastIndex === path.edges.length)) continue;
    if (firstIndex >= 0 && riddenStationIds.every((id, offset) => path.stationIds[firstIndex + offset] === id)) {
      return joinPaths(joinPaths(slicePath(path, 0, firstIndex), chargedPath), slicePath(path, lastIndex));
    }
  }
  return path;
}

/** Returns the track of `group` after the fixed routes (経路特定区間) and the free doubling back at junctions. */
export function getChargedPath(group: RideGroup): TrackPath {
  return getDetours().reduce(removeDetour, getRiddenPath(group));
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
