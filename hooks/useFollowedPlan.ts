import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';

import { useStoredPlanGetter } from './usePlanInUse';
import { useTripAdvice } from './useTripAdvice';

export interface FollowedPlan {
  plan: EvaluatedPlan<Leg>;
  /** `bought_only` is for a trip that the search cannot plan: single fares, besides what is already bought. */
  source: 'in_use' | 'recommended' | 'bought_only';
}

/**
 * Returns the plan that the steps of `trip` follow. A plan in use is ready at once. Otherwise the result is null until
 * the search ends, since a traveller might buy what a first answer says.
 */
export function useFollowedPlan(trip: Trip): FollowedPlan | null {
  const { advice, isSearching } = useTripAdvice(trip);
  const getStoredPlan = useStoredPlanGetter(trip);

  if (trip.isPlanInUse) return { plan: getStoredPlan(), source: 'in_use' };
  if (isSearching) return null;
  return advice ? { plan: advice.followed, source: 'recommended' } : { plan: getStoredPlan(), source: 'bought_only' };
}
