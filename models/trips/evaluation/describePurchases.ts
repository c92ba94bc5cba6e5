import { getStation } from '@/models/content/network';
import { getEntitlement, sharesIssuer } from '@/models/passes/catalog';
import { listCollectionStations } from '@/models/passes/collection';
import { canStartOn, isEligible } from '@/models/passes/sales';
import type { Ride } from '@/models/routing/types';
import { listStretches } from '@/models/tariff/rideGroups';
import { iterateCollectionPoints, selectCollectionPoint } from '@/models/trips/collection';
import { getFarePrice, getHeadcount } from '@/models/trips/party';
import { getProductPrice, sumPriceRow } from '@/models/trips/productPrice';
import { getPurchaseKey } from '@/models/trips/purchaseKey';
import { listIndexes } from '@/utils/collections';
import type { BilingualName } from '@/utils/i18n';

import type { EvaluationContext, Holding, ProductHolding, TicketHolding } from './holdings';
import type { Settlement } from './settlement';
import type { Collection, EvaluatedProduct, EvaluatedStopoverTicket, PurchaseProblem, ValidPurchase } from './types';

function describeCollection(
  { product, stored, lastDate }: ProductHolding,
  firstUseLegIndex: number | undefined,
  { legs }: EvaluationContext,
): Collection | null {
  const { delivery } = product.family;
  if (delivery.kind !== 'collected') return null;
  const legCount = firstUseLegIndex === undefined ? legs.length : firstUseLegIndex + 1;
  const earlierLegs = legs.slice(0, legCount).filter(({ date }) => date <= lastDate);
  const point = selectCollectionPoint(
    [...iterateCollectionPoints(delivery, earlierLegs, stored.isBought)],
    firstUseLegIndex ?? Infinity,
  );
  if (point) return point;
  const stations = listCollectionStations(delivery, stored.isBought);
  return { kind: 'off_trip', stations, isComplete: delivery.isComplete ?? false };
}

function overlapsOtherPass(holding: ProductHolding, holdings: readonly Holding[]): boolean {
  return holdings.some(
    (other) =>
      other !== holding &&
      other.kind === 'product' &&
      other.firstDate <= holding.lastDate &&
      holding.firstDate <= other.lastDate &&
      sharesIssuer(getEntitlement(holding.product), getEntitlement(other.product)),
  );
}

/** Returns why the traveller could not buy and use `holding`. */
function findObstacle(
  holding: ProductHolding,
  holdings: readonly Holding[],
  { terms }: EvaluationContext,
): PurchaseProblem | null {
  const { product, stored, firstLegIndex } = holding;
  if (stored.isBought) return null;
  if (!isEligible(product.family, terms.livesInJapan)) return 'not_eligible';
  if (!canStartOn(product, stored.startDate)) return 'not_on_sale';
  if (firstLegIndex === Infinity) return 'not_collectable';
  return overlapsOtherPass(holding, holdings) ? 'overlaps_other_pass' : null;
}

function describeProduct(
  holding: ProductHolding,
  holdings: readonly Holding[],
  { payments, holdingStates }: Settlement,
  context: EvaluationContext,
): EvaluatedProduct {
  const { stored, product, priceRows, firstDate, lastDate } = holding;
  const legIndexes = listIndexes(payments, ({ covers }) => covers.some((cover) => cover.holding === holding));
  const headcount = getHeadcount(context.terms, holdingStates.get(holding)?.hasReservedSeat ?? false);
  return {
    kind: product.kind,
    stored,
    key: getPurchaseKey(stored),
    product,
    price: getProductPrice(priceRows, headcount, firstDate, stored.isBought ? null : context.terms.today),
    priceRow: priceRows[0]!,
    otherSellers: priceRows.slice(1).map((row) => ({ seller: row.seller, partyYen: sumPriceRow(row, headcount) })),
    firstDate,
    lastDate,
    legIndexes,
    collection: describeCollection(holding, legIndexes[0], context),
    problem: findObstacle(holding, holdings, context) ?? (legIndexes.length === 0 ? 'unused' : null),
  };
}

function listViaNames(rides: readonly Ride[]): BilingualName[] {
  return listStretches(rides, ({ line }, { firstSection }) => line !== firstSection.line)
    .flatMap<BilingualName>(({ fromStationId, firstSection }) => [getStation(fromStationId), firstSection.line])
    .slice(1);
}

function describeTicket(
  holding: TicketHolding,
  { payments, holdingStates }: Settlement,
  { terms }: EvaluationContext,
): EvaluatedStopoverTicket {
  const { stored, fare, firstDate, lastDate } = holding;
  const { group, originZone, destinationZone } = holding.ticket;
  const uses = payments.flatMap(({ tickets }, legIndex) =>
    tickets.filter((ticket) => ticket.holding === holding).map((ticket) => ({ ...ticket, legIndex })),
  );
  const from = getStation(group.firstRide.fromStationId);
  const to = getStation(group.lastRide.toStationId);
  return {
    kind: 'stopover_ticket',
    stored,
    key: getPurchaseKey(stored),
    price: getFarePrice({ ...fare, hasReservedSeat: holdingStates.get(holding)?.hasReservedSeat ?? false }, terms),
    firstDate,
    lastDate,
    legIndexes: uses.map(({ legIndex }) => legIndex),
    problem: uses.length === 0 ? 'unused' : null,
    from,
    to,
    originZone,
    destinationZone,
    isCircular: from === to || (originZone !== null && originZone === destinationZone),
    via: listViaNames(group.rides),
    stopovers: uses.slice(0, -1).map(({ rides }) => getStation(rides.at(-1)!.toStationId)),
    finalLegIndex: uses.find(({ use }) => use.usedTenthsKm === Infinity)?.legIndex ?? null,
  };
}

export function describePurchase(
  holding: Holding,
  holdings: readonly Holding[],
  settlement: Settlement,
  context: EvaluationContext,
): ValidPurchase {
  return holding.kind === 'product'
    ? describeProduct(holding, holdings, settlement, context)
    : describeTicket(holding, settlement, context);
}
