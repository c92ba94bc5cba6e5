import type { EvaluatedPlan, RidePart, ValidPurchase } from '@/models/trips/evaluation/types';

import type { FareItem, ObtainStep, Step } from './types';

/** Returns null for a paper ticket that is sold at the station. */
export function findDeliveryKind(item: FareItem) {
  return 'product' in item ? item.product.family.delivery.kind : null;
}

/** Returns the first of `parts` whose base fare `purchase` pays. */
export function findFirstUsePart(purchase: ValidPurchase, parts: readonly RidePart[]): RidePart | undefined {
  return parts.find(({ baseFare }) => baseFare.kind === 'purchase' && baseFare.purchase === purchase);
}

export function isOnPhone(item: FareItem): boolean {
  const deliveryKind = findDeliveryKind(item);
  return deliveryKind === 'qr' || deliveryKind === 'screen';
}

/** Lists the purchases to collect at the start or the end of a leg, which need not be a leg that they pay for. */
export function listCollectionSteps(
  { purchases }: EvaluatedPlan,
  legIndex: number,
  timing: 'before_leg' | 'after_leg',
): ObtainStep[] {
  return purchases.flatMap((purchase): ObtainStep | [] => {
    if (purchase.kind === 'stopover_ticket' || !purchase.collection || purchase.legIndexes.length === 0) return [];
    const { collection } = purchase;
    const station = collection.kind === 'on_trip' ? collection.station : null;
    if (collection.kind === 'on_trip' && collection.legIndex === legIndex) {
      return collection.timing === timing ? { kind: 'obtain', purchase, station, isReminder: false } : [];
    }
    const isFirstUse = timing === 'before_leg' && purchase.legIndexes[0] === legIndex;
    return isFirstUse ? { kind: 'obtain', purchase, station, isReminder: station !== null } : [];
  });
}

/** Lists the step that gets `purchase` on the day, before `salePoint`. A collected or already held one has none. */
export function listSameDaySteps(purchase: ValidPurchase, { from }: RidePart): Step[] {
  const { isBought } = purchase.stored;
  if (purchase.kind === 'stopover_ticket') {
    return isBought ? [] : [{ kind: 'buy_stopover_ticket', purchase, station: from }];
  }
  if (purchase.collection || (isBought && findDeliveryKind(purchase) === 'machine')) return [];
  return [{ kind: 'obtain', purchase, station: isOnPhone(purchase) ? null : from, isReminder: false }];
}
