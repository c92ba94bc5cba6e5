import type { PriceRecord } from '@/models/content/schemas/products';
import { findProduct } from '@/models/passes/catalog';
import type { Fare } from '@/models/passes/fares';
import type { Product } from '@/models/passes/types';
import type { StopoverTicket } from '@/models/tariff/stopovers/ticket';
import { getFirstLegIndex, iterateCollectionPoints } from '@/models/trips/collection';
import { getHeadcount, sumForParty } from '@/models/trips/party';
import { listPriceRows, sumPriceRow } from '@/models/trips/productPrice';
import type { LegDraft, Party, ProductPurchase, Purchase, StopoverPurchase } from '@/models/trips/records';
import { parseStopoverTicket, priceStopoverTicket } from '@/models/trips/stopoverFares';
import { addIsoDays } from '@/utils/dates';
import type { DateRange } from '@/utils/tripDates';

import type { PlanTerms } from './types';

export interface ProductHolding extends DateRange {
  kind: 'product';
  stored: ProductPurchase;
  product: Product;
  priceRows: readonly PriceRecord[];
  /** The first leg on which the party has it in hand. Infinity if it is never collected. */
  firstLegIndex: number;
}

export interface TicketHolding extends DateRange {
  kind: 'stopover_ticket';
  stored: StopoverPurchase;
  ticket: StopoverTicket;
  fare: Fare;
}

/** A stored purchase, resolved against the content. */
export type Holding = ProductHolding | TicketHolding;

export interface EvaluationContext<Input extends LegDraft = LegDraft> {
  legs: readonly Input[];
  terms: PlanTerms;
  /** True for the verdict and the Card checker: every purchase is in hand, and the whole party has it. */
  isHypothetical: boolean;
}

/** A bought pass with no collection point on the trip is taken to be collected off the trip. */
function findFirstLegIndex(holding: Omit<ProductHolding, 'firstLegIndex'>, context: EvaluationContext): number {
  const { delivery } = holding.product.family;
  if (delivery.kind !== 'collected' || context.isHypothetical) return 0;
  const point = iterateCollectionPoints(delivery, context.legs, holding.stored.isBought).next().value;
  if (point && point.date <= holding.lastDate) return getFirstLegIndex(point);
  return holding.stored.isBought ? 0 : Infinity;
}

function resolveProduct(stored: ProductPurchase, context: EvaluationContext): ProductHolding | null {
  const product = findProduct(stored.productId);
  if (!product) return null;
  const holding = {
    kind: 'product' as const,
    stored,
    product,
    priceRows: listPriceRows(product, stored.startDate, context.terms.startDate),
    firstDate: stored.startDate,
    lastDate: addIsoDays(stored.startDate, product.days - 1),
  };
  return { ...holding, firstLegIndex: findFirstLegIndex(holding, context) };
}

function resolveTicket(stored: StopoverPurchase): TicketHolding | null {
  const ticket = parseStopoverTicket(stored.segmentIds);
  const fare = ticket && priceStopoverTicket(ticket, stored.startDate);
  if (!fare) return null;
  const lastDate = addIsoDays(stored.startDate, ticket.validDayCount - 1);
  return { kind: 'stopover_ticket', stored, ticket, fare, firstDate: stored.startDate, lastDate };
}

/** Returns null if the content no longer has the purchase's product or route. */
export function resolvePurchase(stored: Purchase, context: EvaluationContext): Holding | null {
  return stored.kind === 'stopover_ticket' ? resolveTicket(stored) : resolveProduct(stored, context);
}

/** Under-sixes with seats of their own need the purchase only if it pays for a ride in a reserved seat. */
export function getHoldingYen(holding: Holding, party: Party, hasReservedSeat: boolean): number {
  return holding.kind === 'product'
    ? sumPriceRow(holding.priceRows[0]!, getHeadcount(party, hasReservedSeat))
    : sumForParty({ ...holding.fare, hasReservedSeat }, party);
}
