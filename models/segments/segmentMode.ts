import { getStation, isAirport } from '@/models/content/network';
import { getTravelMode } from '@/models/routing/modes';
import type { Ride } from '@/models/routing/types';
import { minBy } from '@/utils/collections';

import type { SegmentMode } from './types';

export function isAirportExpress({ service, fromStationId, toStationId }: Ride): boolean {
  return service.hasSurcharge && [fromStationId, toStationId].map(getStation).some(isAirport);
}

/** Returns the mode of the most notable ride or else of the longest one. */
export function getSegmentMode(rides: readonly Ride[]): SegmentMode {
  const longestRide = minBy(rides, (ride) => -ride.minutes);
  if (!longestRide) return 'walk';
  if (rides.some((ride) => ride.service.kind === 'shinkansen')) return 'shinkansen';
  if (rides.some(isAirportExpress)) return 'airport_express';
  if (rides.some((ride) => getTravelMode(ride.service) === 'ferry')) return 'ferry';
  return longestRide.sections[0]?.operator.group === 'subway' ? 'subway' : getTravelMode(longestRide.service);
}
