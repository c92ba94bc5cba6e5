import type { Trip } from '@/models/trips/records';

import { useSavedData } from './useSavedData';

/** Returns all trips, newest first. */
export function useTrips(): readonly Trip[] {
  return useSavedData((savedData) => savedData.trips);
}
