import { findPass, findProduct } from '@/models/passes/catalog';
import { isNationalProduct } from '@/models/passes/nationalPass';
import type { Pass } from '@/models/passes/types';
import type { Segment } from '@/models/segments/types';
import { evaluatePlan } from '@/models/trips/evaluation/evaluatePlan';
import type { ValidPurchase } from '@/models/trips/evaluation/types';
import type { LegDraft, Trip } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';
import { isInWindow } from '@/utils/tripDates';

/** A purchase that is bought, or is part of a plan in use. */
export interface HeldPurchase {
  trip: Trip;
  purchase: ValidPurchase;
}

export function listHeldPurchases(trips: readonly Trip[], date: IsoDate): HeldPurchase[] {
  return trips.flatMap((trip) =>
    evaluatePlan([], trip.purchases, { ...trip, today: date })
      .purchases.filter((purchase) => isInWindow(purchase, date))
      .map((purchase) => ({ trip, purchase })),
  );
}

export function listPasses(heldPurchases: readonly HeldPurchase[]): Pass[] {
  const passes = heldPurchases.flatMap(({ purchase }) =>
    purchase.kind === 'pass' ? (findPass(purchase.product.family.id) ?? []) : [],
  );
  return [...new Set(passes)];
}

/**
 * Returns a stopover or visitor ticket that could pay for `segment`. Using it there may use it up, so only the trip's
 * own leg can say whether to.
 */
export function findUsableTicket(heldPurchases: readonly HeldPurchase[], segment: Segment): HeldPurchase | undefined {
  const { id: segmentId, fromStationId, toStationId } = segment;
  const { date, seat } = segment.options;
  const leg: LegDraft = { kind: 'route', segmentId, fromStationId, toStationId, date, seat, isReturn: false };
  return heldPurchases.find(
    ({ trip, purchase }) =>
      purchase.kind !== 'pass' &&
      evaluatePlan([leg], [{ ...purchase.stored, isBought: true }], { ...trip, today: date }).legs[0]!.purchases
        .length > 0,
  );
}

export function hasBoughtNationalPass({ purchases }: Trip): boolean {
  return purchases.some((purchase) => {
    const product = purchase.kind === 'pass' && purchase.isBought ? findProduct(purchase.productId) : undefined;
    return product !== undefined && isNationalProduct(product);
  });
}
