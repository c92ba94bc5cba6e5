import { sumTenthsKm } from '@/models/content/lineSections';
import { sumBy } from '@/utils/collections';

import type { Ride, Route } from './types';

/** The share of its riding time that a route must spend on other track or named trains to count as another way. */
const MIN_DISTINCT_SHARE = 0.2;

/** True for lines that run side by side, such as the Yamanote and Keihin-Tohoku Lines from Tokyo to Ueno. */
function areParallelRides(first: Ride, second: Ride): boolean {
  return (
    first.fromStationId === second.fromStationId &&
    first.toStationId === second.toStationId &&
    first.sections[0]?.operator === second.sections[0]?.operator &&
    sumTenthsKm(first.sections) === sumTenthsKm(second.sections)
  );
}

function getDistinctMinutes(ride: Ride, otherRoutes: readonly Route[]): number {
  let distinctSections = ride.sections;
  for (const { rides } of otherRoutes) {
    for (const otherRide of rides) {
      if (otherRide.service.trainId !== ride.service.trainId) continue;
      if (ride.service.hasSurcharge || areParallelRides(ride, otherRide)) return 0;
      distinctSections = distinctSections.filter((section) => !otherRide.sections.includes(section));
    }
  }
  return (ride.minutes * sumTenthsKm(distinctSections)) / sumTenthsKm(ride.sections);
}

/** True if `rides` are more than a recombination of `otherRoutes`, such as the same trains with another change. */
export function isDistinctRoute(rides: readonly Ride[], otherRoutes: readonly Route[]): boolean {
  const distinctMinutes = sumBy(rides, (ride) => getDistinctMinutes(ride, otherRoutes));
  return distinctMinutes >= MIN_DISTINCT_SHARE * sumBy(rides, (ride) => ride.minutes);
}
