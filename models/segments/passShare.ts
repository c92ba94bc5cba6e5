import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import type { PricedRoute } from './buildSegment';

/** Estimates what the national pass is worth on a route, by its share of each charge's distance. It only ranks ways. */
export const estimateCoveredYen = memoizeByIdentity(({ route, fareParts }: PricedRoute): number => {
  const isCovered = getNationalPassFilter();
  const distances = route.rides.map((ride) => ({
    tenthsKm: sumRideTenthsKm([ride]),
    coveredTenthsKm: sumBy(ride.sections, (section) => (isCovered(ride.service, section) ? section.tenthsKm : 0)),
  }));
  return sumBy(fareParts, ({ kind, yen, firstRideIndex, lastRideIndex }) => {
    if (kind === 'tax') return 0;
    const rides = distances.slice(firstRideIndex, lastRideIndex + 1);
    return Math.round((yen * sumBy(rides, (ride) => ride.coveredTenthsKm)) / sumBy(rides, (ride) => ride.tenthsKm));
  });
});
