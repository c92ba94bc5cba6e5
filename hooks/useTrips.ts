import type { Trip } from '@/models/trips/types';

import { useSavedData } from './useSavedData';

/** Returns all trips, newest first. */
export function useTrips(): readonly Trip[] {
  return useSavedData((savedData) => savedData.trips);
}
