import { getStation } from '@/models/content/network';
import { listChangeNotes, listServiceNotes } from '@/models/routing/guidance';
import type { Ride } from '@/models/routing/types';

import type { RideNotice } from './types';

const MAX_SINGLE_LOCAL_TRAIN_MINUTES = 120;

/** With more runs than this, one comes at least every two hours. */
const MAX_FEW_RUNS_PER_DAY = 7;

/** True if `ride` is longer than one stopping train usually runs, so that it hides a change. */
export function isLongLocalRide({ service, minutes }: Ride): boolean {
  return service.kind === 'local' && service.mode === 'rail' && minutes > MAX_SINGLE_LOCAL_TRAIN_MINUTES;
}

function listOccasionalStopNotices(ride: Ride, nextRide: Ride | undefined): RideNotice[] {
  return ride.occasionalStopIds
    .filter((id) => (id === ride.fromStationId && !ride.isThrough) || (id === ride.toStationId && !nextRide?.isThrough))
    .map((id) => ({ kind: 'occasional_stop', stop: getStation(id) }));
}

/** `vehicleRides` are the rides on one vehicle, from boarding to alighting. */
function listServiceNotices(vehicleRides: readonly Ride[]): RideNotice[] {
  const firstRide = vehicleRides[0]!;
  const { service } = firstRide;
  const { reservation, calendar } = service;
  const runsPerDay = Math.min(...vehicleRides.map((ride) => ride.runsPerDay));
  const notices: RideNotice[] = [];
  if (runsPerDay <= MAX_FEW_RUNS_PER_DAY) notices.push({ kind: 'few_runs', runsPerDay });
  if (reservation !== 'none') notices.push({ kind: 'reservation', reservation });
  if (calendar?.season) notices.push({ kind: 'season', season: calendar.season });
  if (service.isOneWay) notices.push({ kind: 'one_way' });
  if (isLongLocalRide(firstRide)) notices.push({ kind: 'long_local_ride' });
  return notices;
}

function listBoardingNotices(rides: readonly Ride[], index: number): RideNotice[] {
  const ride = rides[index]!;
  if (ride.isThrough) return [];
  let endIndex = index + 1;
  while (rides[endIndex]?.isThrough) endIndex++;
  const vehicleRides = rides.slice(index, endIndex);
  const texts = [
    ...(index > 0 ? listChangeNotes(rides[index - 1]!, ride) : []),
    ...listServiceNotes(ride.service, vehicleRides),
  ];
  return [...listServiceNotices(vehicleRides), ...texts.map((text): RideNotice => ({ kind: 'content', text }))];
}

export function listRideNotices(rides: readonly Ride[], index: number): RideNotice[] {
  return [...listBoardingNotices(rides, index), ...listOccasionalStopNotices(rides[index]!, rides[index + 1])];
}
