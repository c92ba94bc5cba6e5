import type { DoorStep, GateStep, LegGuide, Ticket } from '@/models/guidance/types';

interface FirstCheck {
  step: GateStep | DoorStep;
  /** The tickets to buy before it that are part of no booking, and so are on no checklist. */
  ticketsToBuy: Ticket[];
}

/** Returns the first gate or door of `guide`, or null if it has none. */
export function findFirstCheck({ steps, bookings }: LegGuide): FirstCheck | null {
  const step = steps.find((candidate) => candidate.kind === 'gate' || candidate.kind === 'door');
  if (!step) return null;
  const ticketsToBuy = steps
    .slice(0, steps.indexOf(step))
    .flatMap((earlierStep) => (earlierStep.kind === 'buy' && !earlierStep.isBooked ? earlierStep.order.tickets : []))
    .filter((ticket) => !bookings.some(({ order }) => order.tickets.includes(ticket)));
  return { step, ticketsToBuy };
}
