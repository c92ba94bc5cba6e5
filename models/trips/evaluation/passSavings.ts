import { coversReservedSeat, listCovers } from '@/models/passes/covers';
import { listSingleFares } from '@/models/passes/owedFares';
import type { Pass } from '@/models/passes/types';
import { findLegRoute } from '@/models/trips/datedLegs';
import { getOwnFareYen, paysOwnFare } from '@/models/trips/ownFares';
import { memoizeByPartyFares, sumFares } from '@/models/trips/party';
import type { LegDraft, Party } from '@/models/trips/records';
import { minBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import { getCostYen, listCoverPayments } from './legPayments';

interface PassSaving {
  yen: number;
  /** True if the pass pays for a reserved seat. */
  hasReservedSeat: boolean;
}

const getRouteSavingGetter = memoizeByIdentity((pass: Pass) =>
  memoizeByPartyFares((datedRoute, party): PassSaving => {
    const payments = listCoverPayments(datedRoute, listCovers(datedRoute, pass), () => false, party);
    const { covers, owedYen } = minBy(payments, getCostYen)!;
    return {
      yen: sumFares(listSingleFares(datedRoute)!, party) - owedYen,
      hasReservedSeat: covers.some((cover) => coversReservedSeat(datedRoute, cover)),
    };
  }),
);

/**
 * Returns what `pass` alone saves on the own route of the leg at `legIndex`, on a day when it is valid. `pass` must have
 * no limits, so that the result does not depend on the other legs.
 */
export function getPassSaving(pass: Pass, legs: readonly LegDraft[], legIndex: number, party: Party): PassSaving {
  const datedRoute = findLegRoute(legs, legIndex);
  if (datedRoute) return getRouteSavingGetter(pass)(datedRoute, party);
  const leg = legs[legIndex]!;
  const isPaid = leg.kind === 'own_fare' && paysOwnFare(pass, leg);
  return { yen: isPaid ? getOwnFareYen(leg, party) : 0, hasReservedSeat: false };
}
