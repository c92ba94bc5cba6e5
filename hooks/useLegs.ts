import { selectLegs } from '@/models/store/selectors';
import type { Leg } from '@/models/trips/records';

import { useSavedData } from './useSavedData';

/** Returns a trip's legs in travel order. The array and each leg keep their identity while unchanged. */
export function useLegs(tripId: string): readonly Leg[] {
  return useSavedData((savedData) => selectLegs(savedData, tripId));
}
