import { t } from '@lingui/core/macro';

import { formatShortPurchaseName } from '@/components/wording/chipText';
import type { BaggageRules } from '@/models/content/schemas/booking';
import type { AdvanceFare, Booking, RemoteSale, SeatRisk } from '@/models/guidance/booking/types';
import type { HolidayPeak } from '@/models/tariff/holidays';
import { getLocalName, translateContent } from '@/utils/i18n';
import { formatFare, formatYen } from '@/utils/money';
import { joinSentences } from '@/utils/sentences';

import { formatJapanTime } from './japanTimeText';

function describePeak(peak: HolidayPeak): string {
  switch (peak) {
    case 'golden_week':
      return t`Seats usually fill up around Golden Week, so book as soon as sales open.`;
    case 'obon':
      return t`Seats usually fill up around the Obon holiday, so book as soon as sales open.`;
    case 'new_year':
      return t`Seats usually fill up around New Year, so book as soon as sales open.`;
    case 'long_weekend':
      return t`It is a long weekend in Japan, when seats usually go early.`;
  }
}

export function describeRisk(risk: SeatRisk): string {
  if (risk.kind === 'sells_out') return translateContent(risk.note);
  if (risk.kind === 'peak') return describePeak(risk.peak);
  const service = getLocalName(risk.service);
  return risk.isForecast
    ? t`On such days, every seat on the ${service} is usually reserved.`
    : t`Every seat on the ${service} is reserved.`;
}

export function describeBaggageSeat({ oversized: { overCm, feeYen } }: BaggageRules): string {
  const fee = formatYen(feeYen);
  return t`A suitcase over ${overCm} cm needs a reserved seat with oversized-baggage space. It costs no more than any reserved seat. Without one, you pay ${fee} on board.`;
}

export function describeRemoteSale(sale: RemoteSale): string {
  if (sale.kind === 'purchase') {
    const name = formatShortPurchaseName(sale.purchase);
    return sale.note === null
      ? t`You usually choose the seat on the site of the ${name}.`
      : translateContent(sale.note);
  }
  const { name, note, isConfirmed } = sale.seller;
  const seller = translateContent(name);
  return joinSentences(
    isConfirmed ? t`${seller} sells it online.` : t`${seller} usually sells it online.`,
    note && translateContent(note),
  );
}

export function describeStationSale(booking: Booking): string {
  const { isJr, seatPurchases, remoteSales, canBookRemotely, hasThroughFare } = booking;
  const operator = getLocalName(booking.operator);
  if (!isJr) {
    return canBookRemotely && remoteSales.length === 0
      ? t`Book with ${operator}, usually on its site or at its ticket window.`
      : t`The ticket windows of ${operator} sell the seats that are left.`;
  }
  if (seatPurchases.length > 0) return t`A JR ticket office reserves it once you have your pass or ticket in hand.`;
  return joinSentences(
    t`Any JR ticket office sells it on paper.`,
    hasThroughFare && t`Paper also pays for the connecting train, so it is usually cheaper than an ordinary e-ticket.`,
  );
}

export function describeAdvanceFare(fare: AdvanceFare): { title: string; message: string } {
  const { name } = fare;
  const amount = formatFare(fare.adultYen, fare.isEstimate);
  const saving = formatFare(fare.savingYen, fare.isEstimate || fare.isStationFareEstimate);
  const stationAmount = formatFare(fare.stationYen, fare.isStationFareEstimate);
  const seller = translateContent(fare.seller.name);
  const from = getLocalName(fare.from);
  const to = getLocalName(fare.to);
  const deadline = formatJapanTime(fare.lastDate, fare.closingTime);
  return {
    title: t`${name} could save ${saving} an adult`,
    message: joinSentences(
      t`${from} to ${to} costs ${amount} on ${seller}, against ${stationAmount}.`,
      translateContent(fare.condition),
      t`Book by ${deadline}.`,
      fare.mayBeBlackedOut && t`It may not be sold on a long weekend.`,
    ),
  };
}
