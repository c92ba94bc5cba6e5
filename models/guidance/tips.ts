import { isShinkansenRide } from '@/models/tariff/rideGroups';

import type { TicketedLeg } from './ticketedLeg';
import type { Step, Tip } from './types';

export function listTips({ leg, tickets, party }: TicketedLeg, steps: readonly Step[]): Tip[] {
  const { payment } = leg.segment;
  const isTapped = steps.some((step) => 'action' in step && step.action === 'tap');
  const fareTickets = tickets.filter(({ kind, parts }) => kind === 'fare' && parts[0]!.ride.service.mode === 'rail');
  const isRelevant: Record<Tip, boolean> = {
    ic_card: isTapped,
    child_ic_card: isTapped && party.children > 0,
    bank_card: isTapped && payment.acceptsBankCard,
    no_bank_card: isTapped && !payment.acceptsBankCard,
    arrived_by_ic_card: leg.parts.length > 0 && isShinkansenRide(leg.parts[0]!.ride),
    combined_ticket: fareTickets.length > 0 && tickets.some(({ kind }) => kind === 'express'),
    qr_ticket: fareTickets.some(({ parts }) => parts.every(({ surcharge }) => !surcharge)),
    passport: leg.purchases.some(
      (purchase) => 'product' in purchase && purchase.product.family.eligibility !== 'anyone',
    ),
    no_gate: payment.reason?.kind === 'no_reader',
  };
  return (Object.keys(isRelevant) as Tip[]).filter((tip) => isRelevant[tip]);
}
