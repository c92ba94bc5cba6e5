import { t } from '@lingui/core/macro';

import { describeCollection, describeSeller, formatPurchasePrice } from '@/components/plan/purchaseText';
import { describeHeadcount } from '@/components/ride/requestLines';
import { formatShortPurchaseName } from '@/components/wording/chipText';
import { explainIcCard } from '@/components/wording/termText';
import type { Booking } from '@/models/guidance/booking/types';
import type { ChecklistItem, ItemOfKind } from '@/models/guidance/checklist/types';
import { formatDate, type IsoDate } from '@/utils/dates';
import { getLocalName, translateContent } from '@/utils/i18n';
import { joinSentences } from '@/utils/sentences';
import { formatList } from '@/utils/text';

import { describeRemoteSale, describeRisk, describeStationSale } from './bookingDetailText';
import { describeOpening, formatShortJapanTime } from './japanTimeText';

export function formatBookingTitle(booking: Booking): string {
  const from = getLocalName(booking.from);
  const to = getLocalName(booking.to);
  const isUnreserved = !booking.advisesReservedSeat && booking.trains.every(({ seat }) => seat === 'unreserved');
  return isUnreserved ? t`Buy ${from} to ${to}` : t`Reserve ${from} to ${to}`;
}

export function formatItemTitle(item: ChecklistItem): string {
  switch (item.kind) {
    case 'buy':
    case 'collect': {
      const { purchase } = item;
      if (purchase.kind === 'stopover_ticket') {
        const to = getLocalName(purchase.to);
        return purchase.isCircular ? t`Buy the circular ticket` : t`Buy the stopover ticket to ${to}`;
      }
      const name = formatShortPurchaseName(purchase);
      return item.kind === 'buy' ? t`Buy the ${name}` : t`Collect the ${name}`;
    }
    case 'book':
      return formatBookingTitle(item.booking);
    case 'book_flight': {
      const to = getLocalName(item.to);
      return t`Book the flight to ${to}`;
    }
    case 'get_ic_card':
      return t`Get an IC card`;
  }
}

/** A bus is named after its two ends, which the title already gives. */
function formatVehicles({ trains, operator }: Booking): string {
  const isTrain = trains.some(({ seat }) => seat !== null);
  return isTrain ? formatList(trains.map(getLocalName)) : getLocalName(operator);
}

/** Says in a few words what `item` is for, or when and where it is done. */
export function formatItemSummary(item: ChecklistItem): string {
  const day = formatDate(item.date);
  const rideDay = formatDate(item.leg.date, 'dayMonth');
  switch (item.kind) {
    case 'buy': {
      const amount = formatPurchasePrice(item.purchase);
      const firstDay = formatDate(item.purchase.firstDate, 'dayMonth');
      return item.stage === 'in_japan' ? t`${day}, ${amount}` : t`${amount}, for ${firstDay}`;
    }
    case 'book': {
      const vehicles = formatVehicles(item.booking);
      return t`${vehicles}, ${rideDay}`;
    }
    case 'book_flight':
      return t`For ${rideDay}`;
    default: {
      if (!item.station) return t`By ${day}`;
      const station = getLocalName(item.station);
      return t`${day} at ${station}`;
    }
  }
}

/** Says from when, or until when, `item` can be done. Only a seat that can sell out needs the minute. */
export function formatItemTiming(item: ChecklistItem, today: IsoDate): string | null {
  if (item.kind === 'collect' && item.closingTime) {
    const { closingTime } = item;
    return t`Closes ${closingTime}`;
  }
  if (item.kind === 'book' && item.station && today <= item.date) {
    const day = formatDate(item.date, 'dayMonth');
    const station = getLocalName(item.station);
    return t`At ${station} on ${day}`;
  }
  const { opening } = item;
  if (!opening || opening.date < today) return null;
  const start =
    opening.time && item.stage === 'first' && item.kind === 'book'
      ? formatShortJapanTime(opening.date, opening.time)
      : formatDate(opening.date, 'dayMonth');
  return opening.isConfirmed ? t`Opens ${start}` : t`Usually opens ${start}`;
}

function describeCollectionPlace({ purchase, ...item }: ItemOfKind<'collect'>): string {
  if (purchase.collection) return describeCollection(purchase.collection);
  const station = item.station ? getLocalName(item.station) : '';
  const day = formatDate(item.date);
  return t`Exchange the voucher at its counter at ${station} on ${day}.`;
}

function listCollectionDetails(item: ItemOfKind<'collect'>): string[] {
  const { closingTime, note } = item;
  const firstDay = formatDate(item.purchase.firstDate);
  return [
    joinSentences(
      describeCollectionPlace(item),
      closingTime === null
        ? t`If you arrive in the evening, check when the counter closes.`
        : t`The counter closes at ${closingTime}, so allow for immigration and baggage if you land late.`,
    ),
    joinSentences(t`Bring the booking and everyone’s original passport.`, note && translateContent(note)),
    t`Ask for it to start on ${firstDay}.`,
  ];
}

function listIcCardDetails({ note, headcount }: ItemOfKind<'get_ic_card'>): string[] {
  const party = describeHeadcount(headcount).en;
  return [
    joinSentences(explainIcCard(), t`Any of them works wherever the others do.`),
    translateContent(note),
    joinSentences(
      t`Each traveller needs their own: ${party}.`,
      headcount.childCount > 0 && t`A child’s card is usually issued at an office, on seeing a passport.`,
    ),
    t`An iPhone can hold one in Apple Wallet. An Android phone bought outside Japan usually cannot.`,
  ];
}

/** Lists the paragraphs that say how to do `item`. */
export function listItemDetails(item: ChecklistItem, today: IsoDate): string[] {
  const openingText = item.opening ? [describeOpening(item.opening, today)] : [];
  switch (item.kind) {
    case 'buy':
      return [describeSeller(item.purchase), ...openingText];
    case 'collect':
      return listCollectionDetails(item);
    case 'book': {
      const { risks, remoteSales } = item.booking;
      return [...risks.map(describeRisk), ...remoteSales.map(describeRemoteSale), describeStationSale(item.booking)];
    }
    case 'book_flight':
      return [t`Tabifare holds no flights. Book it with the airline, then enter its fare and time on the leg.`];
    case 'get_ic_card':
      return listIcCardDetails(item);
  }
}
