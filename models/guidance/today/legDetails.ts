import { listBookingItems } from '@/models/guidance/checklist/queries';
import { tickItem } from '@/models/guidance/checklist/ticks';
import type { ChecklistItem } from '@/models/guidance/checklist/types';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';

type LegDetails = Pick<Leg, 'departureTime' | 'carNumber' | 'seatNumber' | 'note' | 'isRidden'>;

/**
 * Returns the edit that stores `details` on the leg `legId`. They describe the route of the followed plan, which is stored
 * with them, since the planner keeps a booked or ridden leg on its stored route. A new seat number ticks its booking.
 */
export function recordLegDetails(
  { trip, legs }: { trip: Trip; legs: readonly Leg[] },
  checklist: { plan: EvaluatedPlan<Leg>; items: readonly ChecklistItem[] } | null,
  legId: string,
  details: LegDetails,
) {
  const plannedLeg = checklist?.plan.legs.find(({ leg }) => leg.id === legId);
  const route = plannedLeg?.kind === 'route' && plannedLeg.reroute ? { plannedSegmentId: plannedLeg.segment.id } : {};
  const [item] = listBookingItems(checklist?.items ?? [], legId);
  const hasNewSeat = details.seatNumber !== undefined && details.seatNumber !== plannedLeg?.leg.seatNumber;
  return {
    fields: item && hasNewSeat ? tickItem(trip, item, true).fields : {},
    legs: legs.map((leg) => (leg.id === legId ? { ...leg, ...route, ...details } : leg)),
  };
}
