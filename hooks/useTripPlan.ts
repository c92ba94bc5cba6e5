import type { Trip } from '@/models/trips/types';

import { usePlan } from './usePlan';
import { useTripAssessment } from './useTripAssessment';

/** Returns a saved trip's assessment and the state of its plan, which is null while the trip has no verdict. */
export function useTripPlan(trip: Trip) {
  const { legs, result } = useTripAssessment(trip);
  const planState = usePlan(trip, result.kind === 'judged' ? result.legs : null);
  return { legs, result, planState };
}
