import { findStation } from '@/models/content/network';
import { isPass } from '@/models/passes/catalog';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { listPassesAt } from '@/models/passes/spans';
import type { Entitlement, Pass } from '@/models/passes/types';

import { getEndStationIds } from './collection';
import { listGateToGateGroups } from './gateGroups';
import type { LegDraft } from './records';

/** True if only the machines in the area of `pass` sell it, and the route enters that area inside the gates. */
export function bypassesMachines(pass: Pass, { route, spans }: DatedRoute): boolean {
  const entry = pass.delivery.kind === 'machine' && spans.find(({ validities }) => validities.has(pass));
  if (!entry) return false;
  return entry.startIndex > 0 || listGateToGateGroups(route).every((group) => group.firstRideIndex !== entry.rideIndex);
}

/** False for a pass that is sold on the day, if neither this route nor an earlier leg of that day gives the chance. */
export function canBuyInTime(
  entitlement: Entitlement,
  datedRoute: DatedRoute,
  legs: readonly LegDraft[],
  legIndex: number,
): boolean {
  if (!isPass(entitlement) || !bypassesMachines(entitlement, datedRoute)) return true;
  return legs
    .slice(0, legIndex)
    .filter(({ date }) => date === datedRoute.date)
    .flatMap(getEndStationIds)
    .some((stationId) => stationId && findStation(stationId) && listPassesAt(stationId).includes(entitlement));
}
