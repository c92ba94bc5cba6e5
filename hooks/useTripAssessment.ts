import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Leg, LegDraft, Trip } from '@/models/trips/records';
import type { TripAssessment, VerdictTerms } from '@/models/trips/verdict/types';

import { type TripTerms, useAdviceTerms } from './useAdviceTerms';
import { type Engine, useEngine } from './useEngine';
import { useLegs } from './useLegs';

// Memoised on object identity, so screens share one result for each trip.
const assessLegs = weakMapMemoize(
  <Input extends LegDraft>(engine: Engine, legs: readonly Input[], terms: VerdictTerms) =>
    engine.assessTrip(legs, terms),
);

/** Returns the verdict on `legs` and the two plans that it compares. Suspends until the engine has loaded. */
export function useAssessment<Input extends LegDraft>(legs: readonly Input[], trip: TripTerms): TripAssessment<Input> {
  return assessLegs(useEngine(), legs, useAdviceTerms(trip));
}

export function useTripAssessment(trip: Trip): TripAssessment<Leg> {
  return useAssessment(useLegs(trip.id), trip);
}
