import { weakMapMemoize } from '@reduxjs/toolkit';

import type { AdviceTerms, PlanAdvice } from '@/models/plan/adviceTypes';
import type { Leg, LegDraft, Trip } from '@/models/trips/records';
import type { TripAssessment } from '@/models/trips/verdict/types';
import { createBackgroundTask } from '@/utils/backgroundTask';

import { type TripTerms, useAdviceTerms } from './useAdviceTerms';
import { useBackgroundTask } from './useBackgroundTask';
import { type Engine, useEngine } from './useEngine';
import { useLegs } from './useLegs';
import { useAssessment } from './useTripAssessment';

export interface AdviceState<Input extends LegDraft = LegDraft> {
  assessment: TripAssessment<Input>;
  /** Null without a verdict, and until the search has its first answer. */
  advice: PlanAdvice<Input> | null;
  /** True until `advice` is final. */
  isSearching: boolean;
  hasFailed: boolean;
}

const getAdviceTask = weakMapMemoize(
  <Input extends LegDraft>(engine: Engine, legs: readonly Input[], terms: AdviceTerms) =>
    createBackgroundTask<PlanAdvice<Input>>(engine.searchAdvice(legs, terms)),
);

/**
 * Searches for the best plan in the background. Screens that show the same trip share the search, and an edit abandons
 * it, so a stale plan is never returned.
 */
export function useAdvice<Input extends LegDraft>(legs: readonly Input[], trip: TripTerms): AdviceState<Input> {
  const engine = useEngine();
  const terms = useAdviceTerms(trip);
  const assessment = useAssessment(legs, trip);
  const task = assessment.kind === 'judged' ? getAdviceTask(engine, legs, terms) : null;
  const state = useBackgroundTask(task);

  if (state?.kind === 'running')
    return { assessment, advice: state.interim ?? null, isSearching: true, hasFailed: false };
  const advice = state?.kind === 'done' ? state.result : null;
  return { assessment, advice, isSearching: false, hasFailed: state?.kind === 'failed' };
}

export function useTripAdvice(trip: Trip): AdviceState<Leg> {
  return useAdvice(useLegs(trip.id), trip);
}
