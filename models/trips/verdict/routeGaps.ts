import { findStation } from '@/models/content/network';
import { getLocality } from '@/models/content/search/cities';
import { getEndStationIds } from '@/models/trips/collection';
import type { LegDraft } from '@/models/trips/records';
import { getDistanceKm } from '@/utils/distance';

import type { VerdictNotice } from './types';

/** Stations this close count as one city even across a city boundary, such as Maihama and Tokyo. */
const SAME_CITY_RADIUS_KM = 15;

export function listRouteGaps(legs: readonly LegDraft[]): VerdictNotice[] {
  return legs.flatMap((leg, legIndex) => {
    const previousLeg = legs[legIndex - 1];
    if (!previousLeg || (leg.fromPlaceId && leg.fromPlaceId === previousLeg.toPlaceId)) return [];
    const end = findStation(getEndStationIds(previousLeg)[1] ?? '');
    const start = findStation(getEndStationIds(leg)[0] ?? '');
    const isGap =
      end &&
      start &&
      end !== start &&
      getDistanceKm(end, start) > SAME_CITY_RADIUS_KM &&
      getLocality(end) !== getLocality(start);
    return isGap ? { kind: 'route_gap', end, start } : [];
  });
}
