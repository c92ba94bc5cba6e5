import { selectCurrentTrip } from '@/models/store/selectors';
import type { Trip } from '@/models/trips/records';

import { useSavedData } from './useSavedData';
import { useToday } from './useToday';

/** Returns the trip that is under way by the date in Japan or, if there is none, the next one. */
export function useCurrentTrip(): Trip | undefined {
  const today = useToday();
  return useSavedData((savedData) => selectCurrentTrip(savedData, today));
}
