import { t } from '@lingui/core/macro';

import type { Product } from '@/models/passes/types';
import type {
  Collection,
  EvaluatedProduct,
  EvaluatedStopoverTicket,
  PartyPrice,
  PurchaseProblem,
  ValidPurchase,
} from '@/models/trips/evaluation/types';
import { formatDate } from '@/utils/dates';
import { getLocalName, translateContent } from '@/utils/i18n';
import { formatFare, formatYen } from '@/utils/money';
import { formatList } from '@/utils/text';
import { formatDateRange } from '@/utils/tripDates';

export function formatPurchasePrice({ price }: ValidPurchase): string {
  return formatFare(price.partyYen, price.estimateReasons.length > 0);
}

export function formatPurchaseDates(purchase: ValidPurchase): string {
  const dates = formatDateRange(purchase);
  return purchase.firstDate === purchase.lastDate ? t`Use on ${dates}` : t`Valid ${dates}`;
}

export function describeSeller(purchase: ValidPurchase): string {
  return purchase.kind === 'stopover_ticket'
    ? t`At a JR ticket office, on paper. IC cards and online bullet train fares allow no stopover.`
    : translateContent(purchase.product.family.whereSold);
}

export function describeCollection(collection: Collection): string {
  if (collection.kind === 'off_trip') {
    const stations = formatList(collection.stations.map(getLocalName));
    return collection.isComplete
      ? t`Collect it before your first ride on it. It is handed over at ${stations}.`
      : t`Collect it before your first ride on it. Stations that hand it over include ${stations}.`;
  }
  const station = getLocalName(collection.station);
  const day = formatDate(collection.date);
  return collection.isConfirmed
    ? t`Collect it at ${station} on ${day}.`
    : t`Collect it at ${station} on ${day}. Check on the official page that it is handed over there.`;
}

export function describeStopovers(ticket: EvaluatedStopoverTicket): string {
  const stations = formatList(ticket.stopovers.map(getLocalName));
  return t`One base fare for the whole way, with stops at ${stations}. Express tickets are bought for each ride.`;
}

export function describeProblem(problem: PurchaseProblem): string {
  switch (problem) {
    case 'unused':
      return t`It pays for none of your legs.`;
    case 'not_collectable':
      return t`Your trip does not reach a station that hands it over in time.`;
    case 'not_on_sale':
      return t`It is not on sale for this date.`;
    case 'not_eligible':
      return t`It is not sold to people who live in Japan.`;
    case 'overlaps_other_pass':
      return t`It cannot be held on the same days as another of your passes.`;
  }
}

export function describeEligibility({ family }: Product): string {
  switch (family.eligibility) {
    case 'temporary_visitor':
      return t`For foreign visitors with a “Temporary Visitor” stamp. Automatic airport gates give none, so ask an officer for it.`;
    case 'foreign_passport':
      return t`For holders of a non-Japanese passport.`;
    case 'anyone':
      return t`Anyone may buy it.`;
  }
}

export function describeUnitPrices({ adultYen, childYen }: PartyPrice): string {
  const adultPrice = formatYen(adultYen);
  if (childYen === null) return t`${adultPrice} an adult.`;
  const childPrice = formatYen(childYen);
  return t`${adultPrice} an adult, ${childPrice} a child.`;
}

export function describeOtherSeller({ seller, partyYen }: EvaluatedProduct['otherSellers'][number]): string {
  const amount = formatYen(partyYen);
  switch (seller) {
    case 'official':
      return t`The official site charges ${amount}.`;
    case 'agency':
      return t`Travel agents charge ${amount}.`;
    case 'station':
      return t`Stations charge ${amount}.`;
  }
}

export function describePriceEvidence({ priceRow }: EvaluatedProduct): string {
  const day = formatDate(priceRow.checkedOn, 'dayMonthYear');
  return priceRow.sourceCount > 1
    ? t`Two or more sources agreed on the price on ${day}.`
    : t`The price was seen in one source only, on ${day}.`;
}
