import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Leg, LegDraft, Trip } from '@/models/trips/records';
import type { TripAssessment, VerdictTerms } from '@/models/trips/verdict/types';
import { createSteppedGetter } from '@/utils/steppedGetter';

import { type TripTerms, useAdviceTerms } from './useAdviceTerms';
import { type Engine, useEngine } from './useEngine';
import { useLegs } from './useLegs';

/** Memoised on object identity, so screens and background pricing share one result for each trip. */
export const getAssessmentGetter = weakMapMemoize(
  <Input extends LegDraft>(engine: Engine, legs: readonly Input[], terms: VerdictTerms) =>
    createSteppedGetter(() => engine.assessInSteps(legs, terms)),
);

/** Returns the verdict on `legs` and the two plans that it compares. Suspends until the engine has loaded. */
export function useAssessment<Input extends LegDraft>(legs: readonly Input[], trip: TripTerms): TripAssessment<Input> {
  const getAssessment = getAssessmentGetter(useEngine(), legs, useAdviceTerms(trip));
  return getAssessment();
}

export function useTripAssessment(trip: Trip): TripAssessment<Leg> {
  return useAssessment(useLegs(trip.id), trip);
}
