import { t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { findSavingOverPassYen } from '@/components/plan/AdviceVerdictLine';
import { getSettledPlan, PendingPlanText } from '@/components/plan/BestBuyLine';
import { formatPlanName } from '@/components/plan/planName';
import { formatPlanTotal } from '@/components/plan/planText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { VerdictLine } from '@/components/verdict/VerdictLine';
import { useBackgroundPricing } from '@/hooks/useBackgroundPricing';
import { useEngine } from '@/hooks/useEngine';
import { type AdviceState, useAdvice } from '@/hooks/useTripAdvice';
import type { TripWithLegs } from '@/models/store/types';
import type { Trip } from '@/models/trips/records';
import { formatYen } from '@/utils/money';

import { TripRoutePreview } from './TripRoutePreview';

/** Unlike in `BestBuyLine`, the plan's name has the full width, so that it fits the lines that the card reserves. */
function BestBuy({ state }: { state: AdviceState }) {
  const plan = getSettledPlan(state);
  if (!plan) return <PendingPlanText hasFailed={state.hasFailed} />;
  return (
    <Column>
      <AppText variant="bodyStrong">{formatPlanName(plan)}</AppText>
      <Row align="baseline" isWrapping>
        <AppText variant="heading">{formatPlanTotal(plan)}</AppText>
        <AppText variant="small" isMuted>{t`Whole trip`}</AppText>
      </Row>
    </Column>
  );
}

function Answer({ trip, state }: { trip: Trip; state: AdviceState }) {
  const engine = useEngine();
  const { assessment, advice } = state;
  if (assessment.kind === 'unpriced_legs')
    return <Badge label={t`Choose a route again`} tone="caution" icon={TriangleAlert} />;
  if (assessment.kind !== 'judged') return <Badge label={t`No verdict yet`} />;

  const { outcome } = assessment.verdict;
  const savingYen = findSavingOverPassYen(engine, outcome, advice);
  const amount = savingYen === null ? null : formatYen(savingYen);
  return (
    <>
      <BestBuy state={state} />
      <Column>
        <VerdictLine outcome={outcome} isBought={engine.hasBoughtNationalPass(trip)} />
        {amount !== null && <AppText variant="caption">{t`The plan above costs ${amount} less.`}</AppText>}
      </Column>
    </>
  );
}

/** A trip card's route, best buy and verdict. */
export function TripAnswer({ trip, legs }: TripWithLegs) {
  useBackgroundPricing(legs, trip);
  const state = useAdvice(legs, trip);
  return (
    <>
      <TripRoutePreview legs={state.assessment.singleFares.legs} />
      <Answer trip={trip} state={state} />
    </>
  );
}
