import { countChanges } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';

/** A way may take this long, or this multiple of the best route's time if that is longer. */
export const MAX_TRAVEL_MINUTES = 600;
const MAX_TRAVEL_TIME_FACTOR = 1.25;
const MAX_EXTRA_CHANGE_COUNT = 4;

export function getMaxMinutes(bestRoute: Route): number {
  return Math.max(MAX_TRAVEL_MINUTES, bestRoute.minutes * MAX_TRAVEL_TIME_FACTOR);
}

/** A through train counts as one ride. */
export function getMaxRideCount(bestRoute: Route): number {
  return countChanges(bestRoute) + 1 + MAX_EXTRA_CHANGE_COUNT;
}

export function isSensibleRoute(route: Route, bestRoute: Route): boolean {
  return route.minutes <= getMaxMinutes(bestRoute) && countChanges(route) < getMaxRideCount(bestRoute);
}
