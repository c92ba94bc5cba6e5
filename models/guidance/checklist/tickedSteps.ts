import type { BuyStep, LegGuide, RideGuide, Step, Ticket } from '@/models/guidance/types';

import type { ChecklistItem } from './types';

/** Splits `step` into the tickets that are already booked and those that are still to buy. */
function splitBuyStep(step: BuyStep, bookedTickets: readonly Ticket[]): BuyStep[] {
  return [true, false].flatMap((isBooked) => {
    const tickets = step.order.tickets.filter((ticket) => bookedTickets.includes(ticket) === isBooked);
    return tickets.length > 0 ? { ...step, isBooked, order: { ...step.order, tickets } } : [];
  });
}

function applyDoneItems(guide: LegGuide, doneItems: readonly ChecklistItem[]): LegGuide {
  const bookedStations = doneItems.flatMap((item) => (item.kind === 'book' ? item.booking.from : []));
  const collectedKeys = doneItems.flatMap((item) => (item.kind === 'collect' ? item.purchase.key : []));
  const bookedTickets = guide.bookings.flatMap(({ from, order }) =>
    bookedStations.includes(from) ? order.tickets : [],
  );
  return {
    ...guide,
    bookings: guide.bookings.filter(({ from }) => !bookedStations.includes(from)),
    steps: guide.steps.flatMap((step): Step | Step[] => {
      if (step.kind === 'obtain' && collectedKeys.includes(step.purchase.key)) return [];
      return step.kind === 'buy' ? splitBuyStep(step, bookedTickets) : step;
    }),
  };
}

/** Returns `guide` without any instruction to collect or book again what `items` says is done. */
export function applyTicks(guide: RideGuide, items: readonly ChecklistItem[]): RideGuide {
  const doneItems = items.filter(({ kind, leg, isDone }) => isDone && (kind === 'collect' || leg === guide.leg.leg));
  const { nozomiOffer } = guide;
  return {
    ...applyDoneItems(guide, doneItems),
    nozomiOffer: nozomiOffer && { ...nozomiOffer, guide: applyDoneItems(nozomiOffer.guide, doneItems) },
  };
}
