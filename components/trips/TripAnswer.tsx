import { t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Suspense } from 'react';

import { AdviceVerdictLine } from '@/components/plan/AdviceVerdictLine';
import { BestBuyLine } from '@/components/plan/BestBuyLine';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Layout';
import { useBackgroundPricing } from '@/hooks/useBackgroundPricing';
import { useEngine } from '@/hooks/useEngine';
import { useTripAdvice } from '@/hooks/useTripAdvice';
import type { Trip } from '@/models/trips/records';

function AssessedAnswer({ trip }: { trip: Trip }) {
  const { hasBoughtNationalPass } = useEngine();
  useBackgroundPricing(trip);
  const state = useTripAdvice(trip);
  const { assessment } = state;
  if (assessment.kind === 'unpriced_legs')
    return <Badge label={t`Choose a route again`} tone="caution" icon={TriangleAlert} />;
  if (assessment.kind !== 'judged') return <Badge label={t`No verdict yet`} />;
  return (
    <Column>
      <BestBuyLine state={state} />
      <AdviceVerdictLine
        outcome={assessment.verdict.outcome}
        advice={state.advice}
        isBought={hasBoughtNationalPass(trip)}
      />
    </Column>
  );
}

/** A trip card's best buy and verdict. */
export function TripAnswer({ trip }: { trip: Trip }) {
  return (
    <Suspense fallback={<Badge label={t`Adding up fares…`} />}>
      <AssessedAnswer trip={trip} />
    </Suspense>
  );
}
