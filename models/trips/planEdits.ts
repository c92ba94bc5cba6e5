/** Each function returns an edit for the store's `editTrip`. */

import { findProduct } from '@/models/passes/catalog';
import type { IsoDate } from '@/utils/dates';

import type { EvaluatedPlan } from './evaluation/types';
import { getPurchaseKey } from './purchaseKey';
import type { LegDraft, Purchase, Trip } from './records';
import type { Fix } from './verdict/types';

type PlanFields = Pick<Trip, 'purchases' | 'isPlanInUse'>;

function setPlannedRoute<Input extends LegDraft>(leg: Input, segmentId?: string): Input {
  if (leg.kind !== 'route') return leg;
  const plannedLeg: Input & { plannedSegmentId?: string } = { ...leg, plannedSegmentId: segmentId };
  if (!segmentId || segmentId === leg.segmentId) delete plannedLeg.plannedSegmentId;
  return plannedLeg;
}

/** "Use this plan": stores the purchases and routes of `plan`. */
export function adoptPlan<Input extends LegDraft>(plan: EvaluatedPlan<Input>) {
  const purchases = [...plan.purchases, ...plan.invalidPurchases].map(({ stored }) => stored);
  return {
    fields: { purchases, isPlanInUse: true },
    legs: plan.legs.map((leg) => setPlannedRoute<Input>(leg.leg, leg.kind === 'route' ? leg.segment.id : undefined)),
  };
}

/** Returns to the traveller's own routes, and keeps only what is bought. */
export function dropPlan<Input extends LegDraft>({ purchases }: PlanFields, legs: readonly Input[]) {
  return {
    fields: { purchases: purchases.filter(({ isBought }) => isBought), isPlanInUse: false },
    legs: legs.map((leg) => setPlannedRoute(leg)),
  };
}

export function removePurchase({ purchases }: PlanFields, purchase: Purchase) {
  return { fields: { purchases: purchases.filter((other) => getPurchaseKey(other) !== getPurchaseKey(purchase)) } };
}

/** "I've bought this", or its undoing. `purchase` need not be stored yet. */
export function setBought(trip: PlanFields, purchase: Purchase, isBought: boolean) {
  const edit = removePurchase(trip, purchase);
  if (isBought || trip.isPlanInUse) edit.fields.purchases.push({ ...purchase, isBought });
  return edit;
}

/** "I already have a pass". Throws if `productId` is unknown. */
export function addBoughtProduct(trip: PlanFields, productId: string, startDate: IsoDate) {
  const product = findProduct(productId);
  if (!product) throw new RangeError(`No product has productId "${productId}"`);
  return setBought(trip, { kind: product.kind, productId, startDate, isBought: true }, true);
}

/** `legs` are those that the verdict with `fix` judged. */
export function applyFix<Input extends LegDraft>(legs: readonly Input[], { settings, seats }: Fix) {
  return {
    fields: settings,
    legs: legs.map((leg, index): Input => (seats?.legIndexes.includes(index) ? { ...leg, seat: seats.seat } : leg)),
  };
}
