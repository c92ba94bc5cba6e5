import { weakMapMemoize } from '@reduxjs/toolkit';

import type { AdviceTerms } from '@/models/plan/adviceTypes';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';

import { useAdviceTerms } from './useAdviceTerms';
import { type Engine, useEngine } from './useEngine';
import { useLegs } from './useLegs';

const evaluateStoredPlan = weakMapMemoize((engine: Engine, legs: readonly Leg[], terms: AdviceTerms) =>
  engine.evaluatePlan(legs, terms.purchases, terms),
);

/** Returns a function that evaluates the purchases and routes that the trip stores, which needs no search. */
export function useStoredPlanGetter(trip: Trip): () => EvaluatedPlan<Leg> {
  const engine = useEngine();
  const legs = useLegs(trip.id);
  const terms = useAdviceTerms(trip);
  return () => evaluateStoredPlan(engine, legs, terms);
}

/** Returns the plan that the trip stores, or null while none is in use. */
export function usePlanInUse(trip: Trip): EvaluatedPlan<Leg> | null {
  const getStoredPlan = useStoredPlanGetter(trip);
  return trip.isPlanInUse ? getStoredPlan() : null;
}
