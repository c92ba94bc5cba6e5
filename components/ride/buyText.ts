/** Words for the steps that buy, collect or reserve something. */
import { t } from '@lingui/core/macro';

import { formatProductName } from '@/components/wording/productText';
import type { BuyStep, BuyStopoverTicketStep, ObtainStep, TicketOrder } from '@/models/guidance/types';
import { formatDate } from '@/utils/dates';
import { getLocalName, translateContent } from '@/utils/i18n';
import { formatFare } from '@/utils/money';
import { joinSentences } from '@/utils/sentences';
import { formatList } from '@/utils/text';

import { isReservationOnly } from './orderRequest';
import { describeHeadcount } from './requestLines';
import { formatItems } from './ticketText';

interface StepText {
  title: string;
  text: string;
}

function describeCollectionStep({ purchase, ...step }: ObtainStep): StepText {
  const name = formatProductName(purchase.product);
  const day = formatDate(purchase.firstDate);
  if (!step.station) {
    const offTripStations = purchase.collection?.kind === 'off_trip' ? purchase.collection.stations : [];
    const stations = formatList(offTripStations.map(getLocalName));
    return { title: t`Bring the ${name}`, text: t`Collect it before this ride. It is handed over at ${stations}.` };
  }
  const station = getLocalName(step.station);
  if (step.isReminder) {
    return {
      title: t`Bring the ${name}`,
      text: t`This is its first ride. You collect it earlier in the trip, at ${station}.`,
    };
  }
  return {
    title: t`Collect the ${name}`,
    text: joinSentences(
      !purchase.stored.isBought && t`Buy it beforehand.`,
      t`Take the booking and everyone’s passport to the ticket office at ${station}, and ask for it to start on ${day}.`,
    ),
  };
}

export function describeObtainStep(step: ObtainStep): StepText {
  const { product, price, stored } = step.purchase;
  const name = formatProductName(product);
  const buyFirst = !stored.isBought && t`Buy it beforehand.`;
  switch (product.family.delivery.kind) {
    case 'collected':
      return describeCollectionStep(step);
    case 'counter': {
      const station = getLocalName(step.station!);
      return {
        title: t`Collect the ${name}`,
        text: joinSentences(buyFirst, t`Show the voucher and everyone’s passport at its counter at ${station}.`),
      };
    }
    case 'machine': {
      const amount = formatFare(price.partyYen, price.estimateReasons.length > 0);
      const party = describeHeadcount(price).en;
      return {
        title: t`Buy the ${name}`,
        text: joinSentences(translateContent(product.family.whereSold), t`It costs ${amount} for ${party}.`),
      };
    }
    default:
      return {
        title: t`Start the ${name}`,
        text: joinSentences(buyFirst, t`It is on your phone, which needs a data connection: a screenshot won’t do.`),
      };
  }
}

export function describeBuyStopoverTicketStep({ purchase, ...step }: BuyStopoverTicketStep): StepText {
  const station = getLocalName(step.station);
  const to = getLocalName(purchase.to);
  const lastDay = formatDate(purchase.lastDate);
  const amount = formatFare(purchase.price.partyYen, purchase.price.estimateReasons.length > 0);
  const party = describeHeadcount(purchase.price).en;
  return {
    title: purchase.isCircular ? t`Buy the circular ticket` : t`Buy the stopover ticket`,
    text: joinSentences(
      t`Go to the JR ticket office at ${station}.`,
      t`One ticket pays the base fare all the way to ${to}, until ${lastDay}.`,
      t`It costs ${amount} for ${party}.`,
    ),
  };
}

function formatRailSeller({ seller, ...step }: BuyStep): string {
  const operator = getLocalName(step.operator);
  const station = getLocalName(step.station);
  switch (seller) {
    case 'machine':
      return t`Use the ${operator} ticket machines at ${station}.`;
    case 'office':
      return t`Go to the ${operator} ticket office at ${station}.`;
    case 'office_or_machine':
      return t`Use the ${operator} ticket office or machines at ${station}.`;
    case 'online':
      return t`Do this online, before you board.`;
  }
}

function formatSeller(step: BuyStep): string {
  const operator = getLocalName(step.operator);
  const station = getLocalName(step.station);
  if (step.reservation === 'required') return t`You must book a seat with ${operator} before you travel.`;
  if (step.reservation === 'advised')
    return t`Book ahead with ${operator} if you can, as it fills up. Otherwise ask at its ticket window.`;
  if (step.mode === 'rail') return formatRailSeller(step);
  return joinSentences(
    t`Use the ${operator} ticket window or machines at ${station}.`,
    step.mode.endsWith('_bus') && t`If the stop has none, pay the driver in cash.`,
  );
}

export function formatOrderAdvice(order: TicketOrder): string | null {
  const { tickets, shownPurchases } = order;
  const items = formatItems(shownPurchases);
  const hasFare = tickets.some(({ kind }) => kind === 'fare');
  if (shownPurchases.length === 0) {
    return hasFare
      ? null
      : t`Buy only the express ticket, and keep it for the conductor. Your IC card pays the base fare.`;
  }
  if (isReservationOnly(order)) return t`Reserve with ${items}, and keep the reservation to show on board.`;
  if (tickets.every(({ kind }) => kind === 'express'))
    return t`Buy only the express ticket: ${items} pays the base fare.`;
  return t`Buy only what ${items} leaves out.`;
}

export function describeBuyStep(step: BuyStep): StepText {
  if (step.isBooked) {
    return {
      title: t`Already booked`,
      text: t`Have these ready. If you booked paper tickets online, collect them before you board.`,
    };
  }
  const title = isReservationOnly(step.order) ? t`Reserve the seats` : t`Buy the tickets`;
  return { title, text: joinSentences(formatOrderAdvice(step.order), formatSeller(step)) };
}
