import { useLocalSearchParams } from 'expo-router';

import { parseRideParams, type RideContext } from '@/utils/rideContext';

/** Returns the ride from which the current kit screen was opened. Every field is undefined if there was none. */
export function useRideContext(): RideContext {
  return parseRideParams(useLocalSearchParams());
}
