import { counters } from '@/models/content/loader/booking';
import { getOpening } from '@/models/guidance/booking/openings';
import { findProductSales } from '@/models/guidance/booking/sellers';
import { findDeliveryKind, findFirstUsePart } from '@/models/guidance/purchaseSteps';
import { getFirstLegIndex } from '@/models/trips/collection';
import type { EvaluatedLeg, EvaluatedProduct, ValidPurchase } from '@/models/trips/evaluation/types';
import type { Leg } from '@/models/trips/records';

import { scheduleAhead, scheduleInJapan } from './schedules';
import type { ItemDraft } from './types';

/** Returns the station where `purchase` first pays on `leg`. */
export function findFirstUseStation(purchase: ValidPurchase, leg: EvaluatedLeg) {
  const parts = leg.kind === 'route' ? leg.parts : [];
  return findFirstUsePart(purchase, parts)?.from ?? null;
}

/** A bus's return ticket is bought with its seat. A day pass from a machine cannot be bought before the day. */
function isBoughtAhead(purchase: ValidPurchase, hasSeatsBookedAhead: boolean): purchase is EvaluatedProduct {
  if (purchase.kind === 'stopover_ticket') return false;
  return findDeliveryKind(purchase) !== 'machine' || (purchase.kind === 'visitor_ticket' && hasSeatsBookedAhead);
}

/** The purchase comes no later in the list than any of `bookingItems` that it pays for. */
export function draftBuyItem(purchase: ValidPurchase, leg: Leg, bookingItems: readonly ItemDraft[]): ItemDraft {
  const action = { kind: 'buy', purchase, leg } as const;
  const legIndex = purchase.legIndexes[0]!;
  const dependentItems = bookingItems.filter(
    (item) =>
      item.kind === 'book' &&
      item.stage !== 'in_japan' &&
      item.booking.seatPurchases.some((other) => other === purchase),
  );
  if (!isBoughtAhead(purchase, dependentItems.length > 0)) return { ...action, ...scheduleInJapan(leg.date, legIndex) };

  const rule = findProductSales(purchase.product)?.opening;
  const schedule = scheduleAhead(rule ? getOpening(rule, purchase.firstDate) : null, purchase.firstDate, legIndex);
  return {
    ...action,
    ...schedule,
    stage: dependentItems.some(({ stage }) => stage === 'first') ? 'first' : 'ahead',
    date: [schedule, ...dependentItems].map(({ date }) => date).sort()[0]!,
  };
}

/** Returns null for a purchase that is handed over as it is bought, or that stays on the phone. */
export function draftCollectItem(purchase: ValidPurchase, firstLeg: EvaluatedLeg<Leg>): ItemDraft | null {
  if (purchase.kind === 'stopover_ticket') return null;
  const { collection, product, legIndexes } = purchase;
  if (!collection && findDeliveryKind(purchase) !== 'counter') return null;

  const { leg } = firstLeg;
  const action = { kind: 'collect', purchase, leg, note: findProductSales(product)?.collectionNote ?? null } as const;
  if (collection?.kind !== 'on_trip') {
    const station = collection ? null : findFirstUseStation(purchase, firstLeg);
    return { ...action, station, closingTime: null, ...scheduleInJapan(leg.date, legIndexes[0]!) };
  }
  const { station, date } = collection;
  const closingTime = counters.find(({ stationIds }) => stationIds.includes(station.id))?.closingTime ?? null;
  return { ...action, station, closingTime, ...scheduleInJapan(date, getFirstLegIndex(collection)) };
}
