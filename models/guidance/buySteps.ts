import { getFirstSection } from '@/models/tariff/rideGroups';
import type { Headcount, RidePart, ValidPurchase } from '@/models/trips/evaluation/types';
import type { Party } from '@/models/trips/records';

import type { PaidArea } from './paidAreas';
import { isOnPhone } from './purchaseSteps';
import type { TicketedLeg } from './ticketedLeg';
import { findPaperReason } from './tickets';
import type { BuyStep, Ticket } from './types';

const listPurchases = (parts: readonly RidePart[]): ValidPurchase[] => [
  ...new Set(parts.flatMap(({ baseFare }) => (baseFare.kind === 'purchase' ? baseFare.purchase : []))),
];

/** A pass on the phone has its seats reserved on its own site. So has a paid seat, lest it use up a free one. */
function isReservedOnline({ kind, parts, charges }: Ticket): boolean {
  return kind === 'seat' && (charges.length > 0 || listPurchases(parts).every(isOnPhone));
}

function countFreeInfants({ children, infants, seatedInfants }: Party, tickets: readonly Headcount[]): number {
  return children + infants + seatedInfants - Math.max(...tickets.map(({ childCount }) => childCount));
}

function getSeller(tickets: readonly Ticket[], salePoint: RidePart): BuyStep['seller'] {
  if (tickets.every(isReservedOnline)) return 'online';
  if (tickets.some(({ kind, from }) => kind === 'fare' && from !== salePoint.from)) return 'office';
  return tickets.some(({ trains }) => trains.length > 0) ? 'office_or_machine' : 'machine';
}

function buildBuyStep(tickets: Ticket[], salePoint: RidePart, area: PaidArea, { leg, party }: TicketedLeg): BuyStep {
  const { mode, reservation } = salePoint.ride.service;
  return {
    kind: 'buy',
    order: {
      date: leg.leg.date,
      tickets,
      shownPurchases: listPurchases(area.parts),
      freeInfantCount: countFreeInfants(party, tickets),
    },
    station: salePoint.from,
    operator: getFirstSection(salePoint.ride).operator,
    mode,
    seller: getSeller(tickets, salePoint),
    reservation,
  };
}

/** Lists what to buy or reserve just before `part`. */
export function listBuySteps(ticketedLeg: TicketedLeg, area: PaidArea, part: RidePart): BuyStep[] {
  const tickets = ticketedLeg.tickets.filter(
    (ticket) =>
      ticketedLeg.salePoints.get(ticket) === part && findPaperReason(ticket.charges)?.kind !== 'after_stopover',
  );
  return [tickets.filter(isReservedOnline), tickets.filter((ticket) => !isReservedOnline(ticket))]
    .filter((order) => order.length > 0)
    .map((order) => buildBuyStep(order, part, area, ticketedLeg));
}
