import { t } from '@lingui/core/macro';

import type { Preference } from '@/constants/tripOptions';
import type { EvaluatedPlan, ValidPurchase } from '@/models/trips/evaluation/types';
import type { Leg, Purchase } from '@/models/trips/records';
import type { Fix } from '@/models/trips/verdict/types';
import type { IsoDate } from '@/utils/dates';

import { useEngine } from './useEngine';
import { useReportEdit } from './useReportEdit';
import { useTripActions } from './useTripActions';

/** Returns the edits of a trip's plan and verdict. Those that a second tap cannot revert offer Undo. */
export function usePlanActions(tripId: string) {
  const engine = useEngine();
  const { editTrip, updateTrip } = useTripActions();
  const reportEdit = useReportEdit();

  return {
    adoptPlan(plan: EvaluatedPlan<Leg>) {
      const result = editTrip(tripId, () => engine.adoptPlan(plan));
      reportEdit(result, t`Your legs now follow this plan`);
    },
    dropPlan() {
      const result = editTrip(tripId, ({ trip, legs }) => engine.dropPlan(trip, legs));
      reportEdit(result, t`No plan in use`);
    },
    addBoughtProduct(productId: string, startDate: IsoDate) {
      const result = editTrip(tripId, ({ trip }) => engine.addBoughtProduct(trip, productId, startDate));
      reportEdit(result, t`Added to your trip`);
    },
    removePurchase(purchase: Purchase) {
      const result = editTrip(tripId, ({ trip }) => engine.removePurchase(trip, purchase));
      reportEdit(result, t`Removed from your trip`);
    },
    applyFix(fix: Fix) {
      const result = editTrip(tripId, ({ legs }) => engine.applyFix(legs, fix));
      reportEdit(result, t`Trip changed`);
    },
    setBought(purchase: ValidPurchase, isBought: boolean) {
      const result = editTrip(tripId, ({ trip }) => engine.tickPurchase(trip, purchase, isBought));
      reportEdit(result, isBought ? t`Marked as bought` : t`No longer marked as bought`);
    },
    setPreference(preference: Preference) {
      reportEdit(updateTrip(tripId, { preference }), null);
    },
  };
}
