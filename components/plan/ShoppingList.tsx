import { t } from '@lingui/core/macro';

import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { usePlanActions } from '@/hooks/usePlanActions';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Trip } from '@/models/trips/records';

import { OwedFares } from './OwedFares';
import { PurchaseCard } from './PurchaseCard';

interface ShoppingListProps {
  trip: Trip;
  plan: EvaluatedPlan;
  /** Adds the controls for buying. Set for the plan that the trip follows. */
  isFollowed?: boolean;
}

export function ShoppingList({ trip, plan, isFollowed }: ShoppingListProps) {
  const { removePurchase } = usePlanActions(trip.id);
  const { purchases, invalidPurchases } = plan;
  return (
    <Column gap="sm">
      {purchases.length === 0 && (
        <Notice tone="neutral" title={t`No pass or special ticket`} message={t`Pay for each ride as you go.`} />
      )}
      {purchases.map((purchase) => (
        <PurchaseCard key={purchase.key} trip={trip} purchase={purchase} isFollowed={isFollowed} />
      ))}
      {invalidPurchases.map(({ key, stored }) => (
        <Notice
          key={key}
          tone="caution"
          message={t`This trip holds a pass or ticket that Tabifare no longer has a price for. It is not counted.`}
          action={{ label: t`Remove it`, onPress: () => removePurchase(stored) }}
        />
      ))}
      <OwedFares trip={trip} plan={plan} />
    </Column>
  );
}
