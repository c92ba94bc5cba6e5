import { plural, t } from '@lingui/core/macro';

import type { BilingualText } from '@/models/content/survival/types';
import type { BookedTrain, Ticket, TicketOrder } from '@/models/guidance/types';
import type { ValidPurchase } from '@/models/trips/evaluation/types';
import { getLocalName } from '@/utils/i18n';

import { describeDate, describeHeadcount, joinLines } from './requestLines';
import type { StaffRequest } from './StaffRequestCard';
import { formatItems, formatTicket, formatTrains } from './ticketText';

const JAPANESE_SEAT_NAMES = { unreserved: '自由席', reserved: '指定席', green: 'グリーン車' };

export const isReservationOnly = ({ tickets }: TicketOrder) => tickets.every(({ kind }) => kind === 'seat');

/** True for the first ticket, and for one that is for other travellers than the ticket before it. */
export function startsHeadcount({ tickets }: TicketOrder, index: number): boolean {
  return tickets[index]?.childCount !== tickets[index - 1]?.childCount;
}

function describeIntroduction(order: TicketOrder): BilingualText {
  const { shownPurchases } = order;
  if (shownPurchases.length === 0)
    return { en: t`I would like to buy these tickets.`, ja: '以下のきっぷをお願いします。' };
  const items = formatItems(shownPurchases);
  const itemJa = shownPurchases.every(({ kind }) => kind === 'pass') ? 'パス' : 'きっぷ';
  return isReservationOnly(order)
    ? { en: t`I would like to reserve with ${items}.`, ja: `この${itemJa}で座席の予約をお願いします。` }
    : { en: t`I have ${items}, and need only these.`, ja: `この${itemJa}と併用します。以下のみお願いします。` };
}

/** An oversized bag is not allowed in an unreserved car, so the card asks for a reserved seat. */
function formatJapaneseTrain({ nameJa, from, to, needsBaggageSeat, ...train }: BookedTrain): string {
  const seat = needsBaggageSeat && train.seat === 'unreserved' ? 'reserved' : train.seat;
  const lines = [`【${seat ? `${nameJa}・${JAPANESE_SEAT_NAMES[seat]}` : nameJa}】`, `${from.nameJa}→${to.nameJa}`];
  return (needsBaggageSeat ? [...lines, '特大荷物スペースつき座席'] : lines).join('\n');
}

function listDateLines({ date, departure }: TicketOrder): BilingualText[] {
  if (!departure) return [describeDate(date)];
  const { time } = departure;
  const station = getLocalName(departure.station);
  return [describeDate(date), { en: t`The ${time} from ${station}`, ja: `${departure.station.nameJa} ${time}発` }];
}

function formatJapaneseTicket({ kind, from, to, trains, isTransfer }: Ticket, order: TicketOrder): string {
  const trainLines = trains.map(formatJapaneseTrain).join('\n');
  switch (kind) {
    case 'fare':
      return `${isTransfer ? '【連絡乗車券】' : '【乗車券】'}\n${from.nameJa}→${to.nameJa}`;
    case 'tax':
      return '【訪問税のみ】';
    case 'nozomi':
      return `${trainLines}（のぞみ・みずほ利用券）`;
    // Beside each other, a reservation and an express ticket have to be told apart.
    case 'seat':
      return isReservationOnly(order) ? trainLines : `${trainLines}（座席指定のみ）`;
    case 'express':
      return order.shownPurchases.length > 0 ? `特急券\n${trainLines}` : trainLines;
  }
}

function listTicketLines(ticket: Ticket, index: number, order: TicketOrder): BilingualText[] {
  const line = {
    en: [formatTicket(ticket), ...formatTrains(ticket.trains)].join('\n'),
    ja: formatJapaneseTicket(ticket, order),
  };
  return startsHeadcount(order, index) ? [describeHeadcount(ticket), line] : [line];
}

function listClosingLines(order: TicketOrder): BilingualText[] {
  const { freeInfantCount, shownPurchases } = order;
  const lines: BilingualText[] = [];
  if (shownPurchases.length === 0 && order.tickets.every(({ kind }) => kind === 'express')) {
    lines.push({ en: t`Express tickets only: an IC card pays the fare.`, ja: '特急券のみ（運賃はICカード）' });
  }
  if (freeInfantCount > 0) {
    lines.push({
      en: plural(freeInfantCount, {
        one: '# child under 6 comes without a ticket.',
        other: '# children under 6 come without tickets.',
      }),
      ja: `ほかに幼児${freeInfantCount}名（きっぷなし）`,
    });
  }
  return lines;
}

function listOrderLines(order: TicketOrder): BilingualText[] {
  return [
    ...listDateLines(order),
    ...order.tickets.flatMap((ticket, index) => listTicketLines(ticket, index, order)),
    ...listClosingLines(order),
  ];
}

function formatJapanesePurchase(purchase: ValidPurchase): string {
  if (purchase.kind === 'stopover_ticket') return '通しの乗車券';
  const { name, nameJa = name } = purchase.product.family;
  return `「${nameJa}」`;
}

function describeShownPurchase(purchase: ValidPurchase): BilingualText {
  const item = formatItems([purchase]);
  return { en: t`Used with ${item}`, ja: `${formatJapanesePurchase(purchase)}を使用` };
}

/** Returns `order` as one entry of a longer list, in which it has to name the purchases that it is used with. */
export function buildOfficeEntry(order: TicketOrder): BilingualText {
  return joinLines([...listOrderLines(order), ...order.shownPurchases.map(describeShownPurchase)]);
}

/** Returns the request for exactly the tickets of `order`. */
export function buildOrderRequest(order: TicketOrder): StaffRequest {
  const { tickets } = order;
  const needsSeat = tickets.some(
    ({ trains, parts }) =>
      trains.some(({ seat, needsBaggageSeat }) => seat !== 'unreserved' || needsBaggageSeat) ||
      parts[0]!.ride.service.reservation !== 'none',
  );
  return {
    ...joinLines([describeIntroduction(order), ...listOrderLines(order)]),
    answerIds: needsSeat ? ['what-time', 'window-or-aisle', 'sold-out'] : ['at-machine', 'cash-only'],
  };
}
