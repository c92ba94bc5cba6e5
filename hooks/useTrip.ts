import { selectTrip } from '@/models/store/selectors';
import type { Trip } from '@/models/trips/records';

import { useSavedData } from './useSavedData';

export function useTrip(tripId: string): Trip | undefined {
  return useSavedData((savedData) => selectTrip(savedData, tripId));
}
