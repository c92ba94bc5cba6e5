import { ADDED_MINUTE_EFFORT_YEN, type Preference } from '@/constants/tripOptions';
import type { Product } from '@/models/passes/types';
import { estimateDepartureWaitMinutes } from '@/models/routing/runningTimes';
import type { Route } from '@/models/routing/types';
import { isLongLocalRide } from '@/models/segments/rideNotices';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import { compareRoutes } from '@/models/trips/legRoutes';
import { getHeadcount } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { sumBy } from '@/utils/collections';

import type { Cost } from './problem/types';

const PURCHASE_EFFORT_YEN = 500;
const MACHINE_PURCHASE_EFFORT_YEN = 100;
const ADDED_CHANGE_EFFORT_YEN = 300;

/** Makes the smallest step of a fare outweigh a trip's whole effort. */
const TIE_BREAK_SCALE = 1_000_000;

export function countPayingTravellers(party: Party): number {
  const { adultCount, childCount } = getHeadcount(party, false);
  return adultCount + childCount;
}

/** `product` is null for a stopover ticket. */
export function getPurchaseEffortYen(product: Product | null): number {
  return product?.family.delivery.kind === 'machine' ? MACHINE_PURCHASE_EFFORT_YEN : PURCHASE_EFFORT_YEN;
}

const countHiddenChanges = ({ rides }: Route) => rides.filter(isLongLocalRide).length;

/**
 * At least ¥1, so that a leg keeps its route on a tie. The wait for a less frequent service counts as added time. Leaving
 * such a service earns nothing, because the traveller chose it.
 */
export function getRerouteEffortYen(ownRoute: Route, route: Route, party: Party): number {
  const { addedMinutes, addedChangeCount } = compareRoutes(ownRoute, route);
  const addedWaitMinutes = Math.max(0, estimateDepartureWaitMinutes(route) - estimateDepartureWaitMinutes(ownRoute));
  const addedHiddenChangeCount = countHiddenChanges(route) - countHiddenChanges(ownRoute);
  const yenPerTraveller =
    Math.max(0, addedMinutes + addedWaitMinutes) * ADDED_MINUTE_EFFORT_YEN +
    Math.max(0, addedChangeCount + addedHiddenChangeCount) * ADDED_CHANGE_EFFORT_YEN;
  return Math.max(1, yenPerTraveller * countPayingTravellers(party));
}

/** Returns how much of `effortYen` a saving has to outweigh under `preference`. */
export function countEffortYen(effortYen: number, preference: Preference): number {
  return preference === 'lowest_price' ? 0 : effortYen;
}

/** Returns the integer that the best plan minimizes. Under any preference, less effort wins a tie. */
export function weighCost({ yen, effortYen }: Cost, preference: Preference): number {
  return (yen + countEffortYen(effortYen, preference)) * TIE_BREAK_SCALE + effortYen;
}

export function getPlanCost({ totalYen, forgoneIcSavingYen, purchases, legs }: EvaluatedPlan, party: Party): Cost {
  const purchaseEffortYen = sumBy(purchases, (purchase) =>
    purchase.stored.isBought ? 0 : getPurchaseEffortYen(purchase.kind === 'stopover_ticket' ? null : purchase.product),
  );
  const rerouteEffortYen = sumBy(legs, (leg) =>
    leg.kind === 'route' && leg.reroute ? getRerouteEffortYen(leg.reroute.ownRoute, leg.route, party) : 0,
  );
  return { yen: totalYen + forgoneIcSavingYen, effortYen: purchaseEffortYen + rerouteEffortYen };
}
