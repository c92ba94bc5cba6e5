import type { DatedRoute } from '@/models/passes/datedRoute';
import type { Fare } from '@/models/passes/fares';
import { NO_USAGE } from '@/models/passes/usage';
import { NO_EXCLUSION } from '@/models/plan/problem/exclusions';
import type { TicketChoice } from '@/models/plan/problem/legOptions';
import type { RightRegistry } from '@/models/plan/problem/rights';
import type { PlanLeg } from '@/models/plan/problem/trip';
import type { Offer, Right } from '@/models/plan/problem/types';
import { getTrack } from '@/models/tariff/stopovers/track';
import { listTicketUses } from '@/models/tariff/stopovers/uses';
import type { TicketHolding } from '@/models/trips/evaluation/holdings';
import { getPurchaseKey } from '@/models/trips/purchaseKey';
import type { Party } from '@/models/trips/records';
import { getReplacementYen, splitFare } from '@/models/trips/stopoverFares';
import { isInWindow } from '@/utils/tripDates';

/** Collects the uses of a bought stopover ticket. Its `listChoices` must be called in leg order. */
export function createBoughtTicket(holding: TicketHolding, party: Party, { getRight }: RightRegistry) {
  const rights = new Set<Right>();
  const usedDistances = new Set([0]);

  function listChoices(leg: PlanLeg, fare: Fare, datedRoute: DatedRoute): TicketChoice[] {
    if (!isInWindow(holding, leg.leg.date)) return [];
    const choices: TicketChoice[] = [];
    for (const before of [...usedDistances]) {
      for (const use of listTicketUses(holding.ticket, getTrack(fare.rides), before)) {
        const split = splitFare(fare, use, datedRoute);
        if (!split) continue;
        const right = getRight(leg.index, getPurchaseKey(holding.stored));
        const need = { rights: [right], usage: NO_USAGE, ticketTenthsKm: { before, after: use.usedTenthsKm } };
        choices.push({ need, yen: getReplacementYen(split, party) });
        rights.add(right);
        usedDistances.add(use.usedTenthsKm);
      }
    }
    return choices;
  }

  function listOffers(): Offer[] {
    if (rights.size === 0) return [];
    const purchase = holding.stored;
    return [{ purchase, entitlement: null, yen: 0, effortYen: 0, rights: [...rights], exclusion: NO_EXCLUSION }];
  }

  return { listChoices, listOffers };
}
