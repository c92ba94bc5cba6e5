import { getFirstSection } from '@/models/tariff/rideGroups';
import type { EvaluatedRouteLeg, Headcount, RidePart, ValidPurchase } from '@/models/trips/evaluation/types';
import type { Party } from '@/models/trips/records';

import type { PaidArea } from './paidAreas';
import { isOnPhone } from './purchaseSteps';
import type { TicketedLeg } from './ticketedLeg';
import { findPaperReason, isBookableRide } from './tickets';
import type { BuyStep, Ticket, TicketOrder } from './types';

const listPurchases = (parts: readonly RidePart[]): ValidPurchase[] => [
  ...new Set(parts.flatMap(({ baseFare }) => (baseFare.kind === 'purchase' ? baseFare.purchase : []))),
];

/** A pass on the phone has its seats reserved on its own site. So has a paid seat, which preserves the free ones. */
export function isReservedOnline({ kind, parts, charges }: Ticket): boolean {
  return kind === 'seat' && (charges.length > 0 || listPurchases(parts).every(isOnPhone));
}

export function isHeldFromPreviousLeg({ charges }: Ticket): boolean {
  return findPaperReason(charges)?.kind === 'after_stopover';
}

function countFreeInfants({ children, infants, seatedInfants }: Party, tickets: readonly Headcount[]): number {
  return children + infants + seatedInfants - Math.max(children, ...tickets.map(({ childCount }) => childCount));
}

function getSeller(tickets: readonly Ticket[], salePoint: RidePart): BuyStep['seller'] {
  if (tickets.every(isReservedOnline)) return 'online';
  if (tickets.some(({ kind, from }) => kind === 'fare' && from !== salePoint.from)) return 'office';
  return tickets.some(({ trains }) => trains.length > 0) ? 'office_or_machine' : 'machine';
}

/** A leg's own departure time is that of its first ride that can be booked. */
function findDeparture(tickets: readonly Ticket[], { leg, parts }: EvaluatedRouteLeg): TicketOrder['departure'] {
  const part = parts.find(({ ride }) => isBookableRide(ride));
  if (!leg.departureTime || !part || !tickets.some((ticket) => ticket.parts.includes(part))) return null;
  return { station: part.from, time: leg.departureTime };
}

/** The seller is shown the purchases that pay for `parts`. */
export function buildOrder(tickets: Ticket[], parts: readonly RidePart[], { leg, party }: TicketedLeg): TicketOrder {
  return {
    date: leg.leg.date,
    departure: findDeparture(tickets, leg),
    tickets,
    shownPurchases: listPurchases(parts),
    freeInfantCount: countFreeInfants(party, tickets),
  };
}

function buildBuyStep(tickets: Ticket[], salePoint: RidePart, area: PaidArea, ticketedLeg: TicketedLeg): BuyStep {
  const { mode, reservation } = salePoint.ride.service;
  return {
    kind: 'buy',
    order: buildOrder(tickets, area.parts, ticketedLeg),
    station: salePoint.from,
    operator: getFirstSection(salePoint.ride).operator,
    mode,
    seller: getSeller(tickets, salePoint),
    reservation,
    isBooked: false,
  };
}

/** Lists what to buy or reserve just before `part`. */
export function listBuySteps(ticketedLeg: TicketedLeg, area: PaidArea, part: RidePart): BuyStep[] {
  const tickets = ticketedLeg.tickets.filter(
    (ticket) => ticketedLeg.salePoints.get(ticket) === part && !isHeldFromPreviousLeg(ticket),
  );
  return [tickets.filter(isReservedOnline), tickets.filter((ticket) => !isReservedOnline(ticket))]
    .filter((order) => order.length > 0)
    .map((order) => buildBuyStep(order, part, area, ticketedLeg));
}
