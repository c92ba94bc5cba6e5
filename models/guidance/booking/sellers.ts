import { productSalesRecords, sellers } from '@/models/content/loader/booking';
import type { ProductSales, Seller } from '@/models/content/schemas/booking';
import { isOnPhone } from '@/models/guidance/purchaseSteps';
import { isNationalProduct } from '@/models/passes/nationalPass';
import type { Product } from '@/models/passes/types';
import { getFirstSection, isShinkansenRide } from '@/models/tariff/rideGroups';
import type { EvaluatedProduct, PaperReason, RidePart } from '@/models/trips/evaluation/types';

import type { RemoteSale } from './types';

const SHARED_FARE_REASONS: readonly PaperReason['kind'][] = [
  'boundary',
  'side_fare',
  'before_stopover',
  'after_stopover',
];

/** An e-ticket includes the base fare, so it cannot go with a pass or with a ticket that also pays for another leg. */
function hasOwnBaseFare({ baseFare }: RidePart): boolean {
  if (baseFare.kind === 'purchase') return false;
  const { payment } = baseFare.charge;
  return payment.kind === 'ic' || !SHARED_FARE_REASONS.includes(payment.reason.kind);
}

function sellsPart({ lineIds = [], operatorIds = [], eTicket }: Seller, part: RidePart): boolean {
  if (eTicket && !(hasOwnBaseFare(part) && isShinkansenRide(part.ride))) return false;
  const { line, operator } = getFirstSection(part.ride);
  return lineIds.includes(line.id) || operatorIds.includes(operator.id);
}

/** Returns the site that sells one ticket for `parts`. Either railway sells a train that runs over both. */
export function findSeller(parts: readonly RidePart[]): Seller | undefined {
  return (
    sellers.find((seller) => parts.every((part) => sellsPart(seller, part))) ??
    sellers.find((seller) => !seller.eTicket && parts.some((part) => sellsPart(seller, part)))
  );
}

export function findProductSales({ family }: Product): ProductSales | undefined {
  return productSalesRecords.find(({ familyIds }) => familyIds.includes(family.id));
}

/** Returns the pass or visitor ticket that pays for the seat on `part`. */
export function findSeatPurchase({ surcharge, baseFare }: RidePart): EvaluatedProduct | undefined {
  const payer = surcharge ?? baseFare;
  return payer.kind === 'purchase' && payer.purchase.kind !== 'stopover_ticket' ? payer.purchase : undefined;
}

/** The national pass's own site also sells the pass, and only its verdict may link to that. */
export function findProductUrl(product: Product): string | null {
  return isNationalProduct(product) ? null : product.family.url;
}

function findTrainSeatSale(purchase: EvaluatedProduct): RemoteSale | null {
  const rule = findProductSales(purchase.product)?.onlineSeats;
  if (!rule && !isOnPhone(purchase)) return null;
  const url = sellers.find(({ id }) => id === rule?.sellerId)?.url ?? findProductUrl(purchase.product);
  return { kind: 'purchase', purchase, note: rule?.note ?? null, url, hasFee: rule?.hasFee ?? false };
}

/** Returns how to book the one ticket for `parts` without going to a station, or null if no way is known. */
export function findRemoteSale(parts: readonly RidePart[]): RemoteSale | null {
  const firstPart = parts[0]!;
  const purchase = findSeatPurchase(firstPart);
  if (purchase && firstPart.surcharge) {
    const needsExtraTicket = parts.some((part) =>
      part.extraCharges.some(({ label }) => label.kind !== 'reservation_fee'),
    );
    return needsExtraTicket ? null : findTrainSeatSale(purchase);
  }
  const busNote = purchase && findProductSales(purchase.product)?.busNoteByFamilyId?.[purchase.product.family.id];
  if (busNote) return { kind: 'purchase', purchase, note: busNote, url: null, hasFee: false };
  const seller = findSeller(parts);
  return seller ? { kind: 'seller', seller } : null;
}
