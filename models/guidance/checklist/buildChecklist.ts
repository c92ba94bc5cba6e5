import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Leg } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';

import { draftBookingItems } from './bookingItems';
import { draftIcCardItem } from './icCardItem';
import { draftBuyItem, draftCollectItem } from './purchaseItems';
import { compareItems } from './schedules';
import { readTicks } from './ticks';
import type { ChecklistItem, ChecklistTerms } from './types';

/**
 * Lists what the traveller does to follow `plan`, in the order in which to do it. A purchase that has a problem pays for
 * nothing, so it has no items.
 */
export function buildChecklist(
  plan: EvaluatedPlan<Leg>,
  trip: ChecklistTerms,
  today: IsoDate,
  paysByIcCard: boolean,
): ChecklistItem[] {
  const options = { party: trip, paysByIcCard, hasLargeSuitcase: trip.hasLargeSuitcase };
  const bookingItems = draftBookingItems(plan, options);
  const purchaseItems = plan.purchases
    .filter(({ problem, legIndexes }) => !problem && legIndexes.length > 0)
    .flatMap((purchase) => {
      const firstLeg = plan.legs[purchase.legIndexes[0]!]!;
      return [draftBuyItem(purchase, firstLeg.leg, bookingItems), draftCollectItem(purchase, firstLeg)];
    });
  const drafts = [...purchaseItems, ...bookingItems, draftIcCardItem(plan, options)].filter((draft) => draft !== null);
  return readTicks(drafts, trip)
    .sort(compareItems)
    .map((item) => ({ ...item, isPast: item.leg.date < today || item.leg.isRidden === true }));
}
