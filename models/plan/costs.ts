import type { Preference } from '@/constants/tripOptions';
import type { Product } from '@/models/passes/types';
import type { EvaluatedPlan, Reroute } from '@/models/trips/evaluation/types';
import { getHeadcount } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { sumBy } from '@/utils/collections';

import type { Cost } from './problem/types';

const PURCHASE_EFFORT_YEN = 500;
const MACHINE_PURCHASE_EFFORT_YEN = 100;
const ADDED_MINUTE_EFFORT_YEN = 50;
const ADDED_CHANGE_EFFORT_YEN = 300;

/** Under Lowest price, the smallest difference in price outweighs a trip's whole effort, which only breaks ties. */
const LOWEST_PRICE_YEN_WEIGHT = 1_000_000;

export function countPayingTravellers(party: Party): number {
  const { adultCount, childCount } = getHeadcount(party, false);
  return adultCount + childCount;
}

/** `product` is null for a stopover ticket. */
export function getPurchaseEffortYen(product: Product | null): number {
  return product?.family.delivery.kind === 'machine' ? MACHINE_PURCHASE_EFFORT_YEN : PURCHASE_EFFORT_YEN;
}

/** At least ¥1, so that a leg keeps its route on a tie. */
export function getRerouteEffortYen(reroute: Pick<Reroute, 'addedMinutes' | 'addedChangeCount'>, party: Party): number {
  const yenPerTraveller =
    Math.max(0, reroute.addedMinutes) * ADDED_MINUTE_EFFORT_YEN +
    Math.max(0, reroute.addedChangeCount) * ADDED_CHANGE_EFFORT_YEN;
  return Math.max(1, yenPerTraveller * countPayingTravellers(party));
}

/** Returns the number that the best plan minimizes. */
export function weighCost({ yen, effortYen }: Cost, preference: Preference): number {
  return yen * (preference === 'lowest_price' ? LOWEST_PRICE_YEN_WEIGHT : 1) + effortYen;
}

export function getPlanCost({ totalYen, purchases, legs }: EvaluatedPlan, party: Party): Cost {
  const purchaseEffortYen = sumBy(purchases, (purchase) =>
    purchase.stored.isBought ? 0 : getPurchaseEffortYen(purchase.kind === 'stopover_ticket' ? null : purchase.product),
  );
  const rerouteEffortYen = sumBy(legs, (leg) =>
    leg.kind === 'route' && leg.reroute ? getRerouteEffortYen(leg.reroute, party) : 0,
  );
  return { yen: totalYen, effortYen: purchaseEffortYen + rerouteEffortYen };
}
