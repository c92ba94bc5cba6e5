import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { AmountRow } from '@/components/verdict/AmountRow';
import { usePlanActions } from '@/hooks/usePlanActions';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';

import { ChangedRoutes } from './ChangedRoutes';
import { ShoppingList } from './ShoppingList';

interface OtherPlanSheetProps {
  title: string;
  trip: Trip;
  plan: EvaluatedPlan<Leg>;
  onClose: () => void;
}

/** A plan that the trip does not follow: its purchases, their sellers, and the way to take it. */
export function OtherPlanSheet({ title, trip, plan, onClose }: OtherPlanSheetProps) {
  const { adoptPlan } = usePlanActions(trip.id);

  function adoptAndClose() {
    onClose();
    adoptPlan(plan);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AmountRow isTotal label={t`The whole trip`} yen={plan.totalYen} isEstimate={plan.estimateReasons.length > 0} />
      <ShoppingList trip={trip} plan={plan} />
      <ChangedRoutes plan={plan} />
      <Button label={t`Use this plan`} onPress={adoptAndClose} />
    </Sheet>
  );
}
