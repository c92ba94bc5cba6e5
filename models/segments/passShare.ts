import { sumTenthsKm } from '@/models/content/lineSections';
import { getNationalPassFilter } from '@/models/passes/nationalPass';
import type { Ride } from '@/models/routing/types';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import type { PricedRoute } from './buildSegment';

// The ways of one answer have most of their rides in common.
const measureRide = memoizeByIdentity(({ service, sections }: Ride) => {
  const isCovered = getNationalPassFilter();
  return {
    tenthsKm: sumTenthsKm(sections),
    coveredTenthsKm: sumBy(sections, (section) => (isCovered(service, section) ? section.tenthsKm : 0)),
  };
});

/** Estimates what the national pass is worth on a route, by its share of each charge's distance. It only ranks ways. */
export const estimateCoveredYen = memoizeByIdentity(({ route, fareParts }: PricedRoute): number => {
  const distances = route.rides.map(measureRide);
  return sumBy(fareParts, ({ kind, yen, firstRideIndex, lastRideIndex }) => {
    if (kind === 'tax') return 0;
    const rides = distances.slice(firstRideIndex, lastRideIndex + 1);
    return Math.round((yen * sumBy(rides, (ride) => ride.coveredTenthsKm)) / sumBy(rides, (ride) => ride.tenthsKm));
  });
});
