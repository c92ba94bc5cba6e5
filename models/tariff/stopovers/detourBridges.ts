/**
 * Both ways of a fixed route (経路特定区間) are charged alike. Where a journey runs over part of the direct way, a bridge
 * that takes the other leaves more of that journey on the ticket.
 */

import { routeRules } from '@/models/content/loader/tariffs';
import { getTrackGraph } from '@/models/tariff/jr/track';
import { createLazyGetter, memoizeByIdentity } from '@/utils/lazy';

import { type Bridge, getBridgeFinder } from './bridges';
import type { Track } from './track';

const getFixedRoutes = createLazyGetter(() =>
  routeRules.fixedRoutes.map(({ stationIds: endIds, detourStationId }) => {
    const graph = getTrackGraph();
    const detourTenthsKm =
      graph.getDistance(endIds[0], detourStationId) + graph.getDistance(endIds[1], detourStationId);
    return {
      endIds,
      innerIds: graph.getPath(...endIds).stationIds.slice(1, -1),
      detourStationId,
      addedTenthsKm: detourTenthsKm - graph.getDistance(...endIds),
    };
  }),
);

const listPartlyRiddenRoutes = memoizeByIdentity(({ indexByStationId }: Track) => {
  const isPassed = (stationId: string) => indexByStationId.has(stationId);
  return getFixedRoutes().filter(({ endIds, innerIds }) => innerIds.some(isPassed) && !endIds.every(isPassed));
});

/** Lists the variants of the shortest `bridge` from `earlier` to `later` that take the other way of a fixed route. */
export function listDetourBridges(earlier: Track, bridge: Bridge, later: Track): Bridge[] {
  const fixedRoutes = listPartlyRiddenRoutes(earlier).concat(listPartlyRiddenRoutes(later));
  return fixedRoutes.flatMap(({ detourStationId, addedTenthsKm }) => {
    const firstHalf = getBridgeFinder(bridge.fromStationId)(detourStationId);
    const secondHalf = getBridgeFinder(detourStationId)(bridge.toStationId);
    if (!firstHalf || !secondHalf) return [];
    const tenthsKm = firstHalf.tenthsKm + secondHalf.tenthsKm;
    const isDetour = tenthsKm > bridge.tenthsKm && tenthsKm <= bridge.tenthsKm + addedTenthsKm;
    return isDetour ? { ...bridge, tenthsKm, halves: [firstHalf, secondHalf] } : [];
  });
}
