import { getStation } from '@/models/content/network';
import { listChangeNotes, listServiceNotes } from '@/models/routing/guidance';
import type { Ride } from '@/models/routing/types';

import type { RideNotice } from './types';

const MAX_SINGLE_LOCAL_TRAIN_MINUTES = 120;

function listOccasionalStopNotices(ride: Ride, nextRide: Ride | undefined): RideNotice[] {
  return ride.occasionalStopIds
    .filter((id) => (id === ride.fromStationId && !ride.isThrough) || (id === ride.toStationId && !nextRide?.isThrough))
    .map((id) => ({ kind: 'occasional_stop', stop: getStation(id) }));
}

function listBoardingNotices(rides: readonly Ride[], index: number): RideNotice[] {
  const ride = rides[index]!;
  if (ride.isThrough) return [];
  let endIndex = index + 1;
  while (rides[endIndex]?.isThrough) endIndex++;
  const texts = [
    ...(index > 0 ? listChangeNotes(rides[index - 1]!, ride) : []),
    ...listServiceNotes(ride.service, rides.slice(index, endIndex)),
  ];
  const notices = texts.map((text): RideNotice => ({ kind: 'content', text }));
  if (ride.service.kind === 'local' && ride.minutes > MAX_SINGLE_LOCAL_TRAIN_MINUTES) {
    notices.push({ kind: 'long_local_ride' });
  }
  return notices;
}

export function listRideNotices(rides: readonly Ride[], index: number): RideNotice[] {
  return [...listBoardingNotices(rides, index), ...listOccasionalStopNotices(rides[index]!, rides[index + 1])];
}
