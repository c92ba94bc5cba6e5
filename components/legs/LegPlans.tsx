import { createContext, type ReactNode, use, useMemo } from 'react';

import { usePlanInUse } from '@/hooks/usePlanInUse';
import { useTripAdvice } from '@/hooks/useTripAdvice';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';

import type { LegSummaryProps } from './LegSummary';

interface LegPlans {
  shownPlan: EvaluatedPlan<Leg>;
  singleFares?: EvaluatedPlan;
  bestPlan?: EvaluatedPlan;
}

const LegPlansContext = createContext<LegPlans | null>(null);

/** Provides the plans to the legs' summaries, so that a new plan renders neither the list nor its gestures again. */
export function LegPlansProvider({ trip, children }: { trip: Trip; children: ReactNode }) {
  const planInUse = usePlanInUse(trip);
  const { assessment, advice, isSearching } = useTripAdvice(trip);
  const { nationalPass, singleFares } = assessment;
  const bestPlan = planInUse || isSearching ? undefined : advice?.best;
  const plans = useMemo(
    () => (planInUse ? { shownPlan: planInUse } : { shownPlan: nationalPass, singleFares, bestPlan }),
    [planInUse, nationalPass, singleFares, bestPlan],
  );
  return <LegPlansContext value={plans}>{children}</LegPlansContext>;
}

/** Returns the leg `legId` as each of the provided plans evaluates it. */
export function useLegEvaluations(legId: string): LegSummaryProps {
  const plans = use(LegPlansContext);
  if (!plans) throw new Error('useLegEvaluations was called outside LegPlansProvider');
  const legIndex = plans.shownPlan.legs.findIndex(({ leg }) => leg.id === legId);
  return {
    evaluatedLeg: plans.shownPlan.legs[legIndex]!,
    singleFareLeg: plans.singleFares?.legs[legIndex],
    bestLeg: plans.bestPlan?.legs[legIndex],
  };
}
