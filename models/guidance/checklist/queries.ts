import { findProductUrl } from '@/models/guidance/booking/sellers';
import { minBy } from '@/utils/collections';
import { countDaysBetween, type IsoDate } from '@/utils/dates';

import type { ChecklistItem, ItemOfKind, OfficeOrders } from './types';

export function listOpenItems(items: readonly ChecklistItem[]): ChecklistItem[] {
  return items.filter(({ isDone, isPast }) => !isDone && !isPast);
}

/** Returns the first open item whose day has come or, if there is none, the one whose day comes soonest. */
export function findNextItem(items: readonly ChecklistItem[], today: IsoDate): ChecklistItem | undefined {
  return minBy(listOpenItems(items), ({ date }) => Math.max(0, countDaysBetween(today, date)));
}

/** Lists what a JR ticket office can still issue: stopover tickets, and reserved seats in travel order. */
export function listOfficeOrders(items: readonly ChecklistItem[]): OfficeOrders {
  const openItems = listOpenItems(items).sort(
    (first, second) => countDaysBetween(second.leg.date, first.leg.date) || first.leg.order - second.leg.order,
  );
  const stopoverTickets = openItems.flatMap((item) =>
    item.kind === 'buy' && item.purchase.kind === 'stopover_ticket' ? item.purchase : [],
  );
  const seatOrders = openItems
    .flatMap((item) => (item.kind === 'book' ? item.booking : []))
    .filter(({ isJr, isOnlineOnly }) => isJr && !isOnlineOnly)
    .filter(({ trains }) => trains.some(({ seat, needsBaggageSeat }) => seat !== 'unreserved' || needsBaggageSeat))
    .map(({ order }) => order)
    .filter(({ tickets }) => tickets.length > 0);
  return { stopoverTickets, seatOrders };
}

/** Lists the bookings of one leg in travel order. */
export function listBookingItems(items: readonly ChecklistItem[], legId: string): ItemOfKind<'book'>[] {
  return items
    .filter((item) => item.kind === 'book')
    .filter(({ leg }) => leg.id === legId)
    .sort((first, second) => first.booking.firstRideIndex - second.booking.firstRideIndex);
}

/** Lists the sites on which `item` is done. */
export function listItemUrls(item: ChecklistItem): string[] {
  if (item.kind === 'book') {
    return item.booking.remoteSales.flatMap((sale) => (sale.kind === 'seller' ? sale.seller.url : (sale.url ?? [])));
  }
  const url = item.kind === 'buy' && item.purchase.kind !== 'stopover_ticket' && findProductUrl(item.purchase.product);
  return url ? [url] : [];
}
