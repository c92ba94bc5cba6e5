/*
 * A tick is stored as the item's fingerprint, under its key. Neither holds a leg's id or index, so a tick survives a
 * backup and any edit of other legs. Both are stored data: a change of their format marks every tick as changed.
 */
import { MAX_TICKS_PER_TRIP } from '@/constants/limits';
import type { Booking } from '@/models/guidance/booking/types';
import { getEndStationIds } from '@/models/trips/collection';
import type { Headcount, ValidPurchase } from '@/models/trips/evaluation/types';
import { setBought } from '@/models/trips/planEdits';
import { getPurchaseKey } from '@/models/trips/purchaseKey';
import type { Trip } from '@/models/trips/records';

import type { ChecklistItem, ChecklistTerms, ItemDraft } from './types';

type Ticks = Trip['checklistTicks'];

const SEPARATOR = '|';

const joinFields = (...fields: unknown[]) => fields.join(SEPARATOR);

const formatHeadcount = ({ adultCount, childCount }: Headcount) => `${adultCount}+${childCount}`;

/** The key of a stopover ticket names its ends, since its route can exceed `MAX_TICK_TEXT_LENGTH`. */
function identifyPurchase(kind: 'buy' | 'collect', purchase: ValidPurchase) {
  const names =
    purchase.kind === 'stopover_ticket'
      ? [purchase.from.id, purchase.to.id]
      : [purchase.product.family.id, purchase.product.id];
  return { key: joinFields(kind, ...names, purchase.firstDate), fingerprint: formatHeadcount(purchase.price) };
}

function identifyBooking({ from, to, trains, order, seatPurchases }: Booking) {
  const seats = trains.map(({ id, to: end, seat, needsBaggageSeat }) => [id, end.id, seat, needsBaggageSeat]);
  const payerIds = seatPurchases.map(({ product }) => product.family.id);
  // A fare ticket is absent while an IC card pays, which does not change the booking.
  const headcounts = order.tickets.slice(-1).map(formatHeadcount);
  return { key: joinFields('book', from.id, to.id, order.date), fingerprint: joinFields(seats, payerIds, headcounts) };
}

function identifyItem(draft: ItemDraft): Pick<ChecklistItem, 'key' | 'fingerprint'> {
  switch (draft.kind) {
    case 'buy':
    case 'collect':
      return identifyPurchase(draft.kind, draft.purchase);
    case 'book':
      return identifyBooking(draft.booking);
    case 'book_flight':
      return { key: joinFields(draft.kind, ...getEndStationIds(draft.leg), draft.leg.date), fingerprint: 'booked' };
    case 'get_ic_card':
      return { key: draft.kind, fingerprint: formatHeadcount(draft.headcount) };
  }
}

/** The second of two equal items, such as one ride taken twice in a day, gets a numbered key. */
function identifyItems(drafts: readonly ItemDraft[]) {
  const countsByKey = new Map<string, number>();
  return drafts.map((draft) => {
    const { key, fingerprint } = identifyItem(draft);
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return { ...draft, key: count === 1 ? key : `${key}#${count}`, fingerprint };
  });
}

/** Says whether two keys of one kind differ in exactly one field, such as the date or the destination. */
function isMovedKey(key: string, otherKey: string): boolean {
  const [kind, ...fields] = key.split(SEPARATOR);
  const [otherKind, ...otherFields] = otherKey.split(SEPARATOR);
  return kind === otherKind && fields.filter((field, index) => field !== otherFields[index]).length === 1;
}

/** Adds to each draft the state of its tick. An item without one takes over that of a similar item that is gone. */
export function readTicks(drafts: readonly ItemDraft[], { checklistTicks, purchases }: ChecklistTerms) {
  const items = identifyItems(drafts);
  const itemKeys = new Set(items.map(({ key }) => key));
  const orphanedKeys = Object.keys(checklistTicks).filter((key) => !itemKeys.has(key));
  const boughtKeys = purchases.filter(({ isBought }) => isBought).map(getPurchaseKey);

  function takeOrphanedKey(key: string): string | null {
    const index = orphanedKeys.findIndex((orphanedKey) => isMovedKey(key, orphanedKey));
    return index < 0 ? null : orphanedKeys.splice(index, 1)[0]!;
  }

  return items.map((item) => {
    const hasTick = Object.hasOwn(checklistTicks, item.key);
    const isTickCurrent = checklistTicks[item.key] === item.fingerprint;
    if (item.kind === 'buy') {
      const isDone = boughtKeys.includes(item.purchase.key);
      return { ...item, tickKey: hasTick ? item.key : null, isDone, hasChanged: isDone && hasTick && !isTickCurrent };
    }
    const tickKey = hasTick ? item.key : takeOrphanedKey(item.key);
    return { ...item, tickKey, isDone: isTickCurrent, hasChanged: tickKey !== null && !isTickCurrent };
  });
}

/** The ticks of items that are gone are kept, for Undo. Beyond the limit, the oldest are dropped. */
function editTicks(ticks: Ticks, removedKeys: readonly (string | null)[], addedTicks: Ticks): Ticks {
  const keptEntries = Object.entries(ticks).filter(([key]) => !removedKeys.includes(key));
  return Object.fromEntries([...keptEntries, ...Object.entries(addedTicks)].slice(-MAX_TICKS_PER_TRIP));
}

/** Returns the edit for "I've bought this" and for the purchase's item, which are one state. */
export function tickPurchase(trip: Trip, purchase: ValidPurchase, isBought: boolean) {
  const { key, fingerprint } = identifyPurchase('buy', purchase);
  const checklistTicks = isBought
    ? editTicks(trip.checklistTicks, [key], { [key]: fingerprint })
    : editTicks(trip.checklistTicks, [key, identifyPurchase('collect', purchase).key], {});
  return { fields: { ...setBought(trip, purchase.stored, isBought).fields, checklistTicks } };
}

/** Returns the edit that ticks or unticks `item`. What has been collected has also been bought. */
export function tickItem(trip: Trip, item: ChecklistItem, isDone: boolean) {
  if (item.kind === 'buy') return tickPurchase(trip, item.purchase, isDone);
  const impliesPurchase = item.kind === 'collect' && isDone && !item.purchase.stored.isBought;
  const { purchases, checklistTicks } = impliesPurchase ? tickPurchase(trip, item.purchase, true).fields : trip;
  const addedTicks = isDone ? { [item.key]: item.fingerprint } : {};
  return { fields: { purchases, checklistTicks: editTicks(checklistTicks, [item.key, item.tickKey], addedTicks) } };
}
