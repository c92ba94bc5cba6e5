import { getStation } from '@/models/content/network';
import { getTravelMode } from '@/models/routing/modes';
import type { Ride } from '@/models/routing/types';
import { minBy } from '@/utils/collections';

import type { Segment, SegmentMode, SegmentStep } from './types';

function isAirportExpress({ service, fromStationId, toStationId }: Ride): boolean {
  return service.hasSurcharge && [fromStationId, toStationId].some((id) => getStation(id).area === 'airports');
}

/** Returns the mode of the most notable ride or else of the longest one. */
function getMode(rides: readonly Ride[]): SegmentMode {
  const longestRide = minBy(rides, (ride) => -ride.minutes);
  if (!longestRide) return 'walk';
  if (rides.some((ride) => ride.service.kind === 'shinkansen')) return 'shinkansen';
  if (rides.some(isAirportExpress)) return 'airport_express';
  if (rides.some((ride) => getTravelMode(ride.service) === 'ferry')) return 'ferry';
  return longestRide.sections[0]?.operator.group === 'subway' ? 'subway' : getTravelMode(longestRide.service);
}

/** Summarises a route's rides in the segment's `operator`, `lineName` and `mode`. */
export function summarizeRides(
  rides: readonly Ride[],
  steps: readonly SegmentStep[],
): Pick<Segment, 'operator' | 'lineName' | 'mode'> {
  const operatorNames = new Set<string>();
  for (const { sections } of rides) for (const { operator } of sections) operatorNames.add(operator.nameEn);
  const lineNames = new Set<string>();
  for (const step of steps) {
    if (step.kind === 'ride') lineNames.add(step.ride.service.kind === 'limited_express' ? step.nameEn : step.lineName);
  }
  return {
    operator: [...operatorNames].join(', '),
    lineName: [...lineNames].join(', ') || 'Walk',
    mode: getMode(rides),
  };
}
