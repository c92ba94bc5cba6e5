import type { Ride } from '@/models/routing/types';

import { findRideLink } from './links';
import { getTariff } from './operators/tariffs';
import { isJrRide, joinRideGroups, type RideGroup } from './rideGroups';

function isThroughLineRide(ride: Ride): boolean {
  return !isJrRide(ride) && !findRideLink(ride) && getTariff(ride).isJrThroughLine === true;
}

/**
 * JR adds up its own distance on both sides of a through line, such as the Ise Railway. This replaces each sequence of
 * JR, through line, JR with one JR group that spans all three, followed by the through line's own group.
 */
export function joinAcrossThroughLines(
  groups: RideGroup[],
  isConnection: (arrival: Ride, departure: Ride) => boolean,
): RideGroup[] {
  if (!groups.slice(1, -1).some(({ firstRide }) => isThroughLineRide(firstRide))) return groups;

  const joinedGroups: RideGroup[] = [];
  for (const group of groups) {
    const middle = joinedGroups.at(-1);
    // If the JR group has crossed a through line already, that line's group lies between it and `middle`.
    const firstIndex = joinedGroups.findIndex(
      ({ firstRideIndex, rides }) => firstRideIndex + rides.length === middle?.firstRideIndex,
    );
    const first = joinedGroups[firstIndex];
    const crossesThroughLine =
      first &&
      middle &&
      isJrRide(first.lastRide) &&
      isJrRide(group.firstRide) &&
      isThroughLineRide(middle.firstRide) &&
      isConnection(first.lastRide, middle.firstRide) &&
      isConnection(middle.lastRide, group.firstRide);
    if (crossesThroughLine) joinedGroups[firstIndex] = [middle, group].reduce(joinRideGroups, first);
    else joinedGroups.push(group);
  }
  return joinedGroups;
}
