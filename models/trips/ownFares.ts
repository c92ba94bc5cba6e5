import { isPass } from '@/models/passes/catalog';
import type { Entitlement } from '@/models/passes/types';

import type { LegDraft, OwnFareJourney, Party } from './records';

/** Returns 0 while the fare is not entered. The traveller gives no fare for under-sixes, so they pay none. */
export function getOwnFareYen({ fareYen, childFareYen }: OwnFareJourney, { adults, children }: Party): number {
  return fareYen === null ? 0 : adults * fareYen + children * (childFareYen ?? fareYen);
}

/** The traveller's word that "the pass" covers their own fare is about the national pass only. */
export function paysOwnFare(entitlement: Entitlement, leg: OwnFareJourney): boolean {
  return leg.isCoveredByPass && isPass(entitlement) && entitlement.scope === 'national';
}

/** Says whether `leg` is the walk between two places that share a station, which no segment describes. */
export function isSameStationWalk(leg: LegDraft): boolean {
  if (leg.kind !== 'own_fare') return false;
  return leg.fareYen === 0 && !leg.mode && leg.from.stationId !== null && leg.from.stationId === leg.to.stationId;
}
