import { type CollectionRules, findCollectionStation } from '@/models/passes/collection';
import { minBy } from '@/utils/collections';

import type { Collection } from './evaluation/types';
import type { LegDraft } from './records';

type CollectionPoint = Extract<Collection, { kind: 'on_trip' }>;

/** Null for an end that the traveller typed and that is not in the station list. */
export function getEndStationIds(leg: LegDraft): [from: string | null, to: string | null] {
  return leg.kind === 'route' ? [leg.fromStationId, leg.toStationId] : [leg.from.stationId, leg.to.stationId];
}

/** Returns the index of the first leg on which something collected at `point` can be used. */
export function getFirstLegIndex({ legIndex, timing }: CollectionPoint): number {
  return timing === 'before_leg' ? legIndex : legIndex + 1;
}

/** Yields, in travel order, each start or end of a leg that is at a collection station or in its city. */
export function* iterateCollectionPoints(
  rules: CollectionRules,
  legs: readonly LegDraft[],
  isBought: boolean,
): Generator<CollectionPoint, undefined> {
  for (let legIndex = 0; legIndex < legs.length; legIndex++) {
    const leg = legs[legIndex]!;
    const stationIds = getEndStationIds(leg);
    for (let endIndex = 0; endIndex < stationIds.length; endIndex++) {
      const stationId = stationIds[endIndex];
      const station = stationId && findCollectionStation(rules, isBought, stationId);
      if (!station) continue;
      yield {
        kind: 'on_trip',
        station,
        date: leg.date,
        legIndex,
        timing: endIndex === 0 ? 'before_leg' : 'after_leg',
        isAtLegStation: station.id === stationId,
        isConfirmed: rules.stationIds.includes(station.id),
      };
    }
  }
}

/** Prefers a confirmed station, then one that needs no detour, then the latest arrival, which leaves time to queue. */
export function selectCollectionPoint(points: readonly CollectionPoint[], firstUseLegIndex: number) {
  let candidates = points.filter((point) => getFirstLegIndex(point) <= firstUseLegIndex);
  for (const field of ['isConfirmed', 'isAtLegStation'] as const) {
    if (candidates.some((point) => point[field])) candidates = candidates.filter((point) => point[field]);
  }
  return minBy(candidates, (point) => -getFirstLegIndex(point));
}
