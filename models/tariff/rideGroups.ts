import type { Section } from '@/models/content/types';
import type { Ride } from '@/models/routing/types';

/** One or more consecutive rides of a route. */
export interface RideGroup {
  rides: readonly Ride[];
  firstRide: Ride;
  lastRide: Ride;
  /** The index of `firstRide` in the route. */
  firstRideIndex: number;
}

export function createRideGroup(rides: readonly Ride[], firstRideIndex: number): RideGroup {
  const firstRide = rides[0];
  const lastRide = rides[rides.length - 1];
  if (!firstRide || !lastRide) throw new Error('Parameter "rides" is empty');
  return { rides, firstRide, lastRide, firstRideIndex };
}

export function joinRideGroups(first: RideGroup, second: RideGroup): RideGroup {
  return createRideGroup(first.rides.concat(second.rides), first.firstRideIndex);
}

/** Partitions `rides`. A ride joins the previous group if `continuesGroup` returns true. */
export function groupRides(
  rides: readonly Ride[],
  continuesGroup: (group: RideGroup, ride: Ride) => boolean,
): RideGroup[] {
  const groups: RideGroup[] = [];
  let group: RideGroup | undefined;
  rides.forEach((ride, index) => {
    if (group && continuesGroup(group, ride)) {
      group.rides = rides.slice(group.firstRideIndex, index + 1);
      group.lastRide = ride;
    } else {
      group = { rides: [ride], firstRide: ride, lastRide: ride, firstRideIndex: index };
      groups.push(group);
    }
  });
  return groups;
}

/** Returns the rides of `group` from the first that matches `predicate` to the last that does. */
export function findSubgroup(group: RideGroup, predicate: (ride: Ride) => boolean): RideGroup | undefined {
  const matches = group.rides.map(predicate);
  const startIndex = matches.indexOf(true);
  if (startIndex < 0) return undefined;
  const rides = group.rides.slice(startIndex, matches.lastIndexOf(true) + 1);
  return createRideGroup(rides, group.firstRideIndex + startIndex);
}

/** Consecutive sections, which may span several rides. */
export interface Stretch {
  /** The ride on which the stretch starts. */
  ride: Ride;
  firstSection: Section;
  fromStationId: string;
  toStationId: string;
  tenthsKm: number;
}

/** Partitions the track of `rides`. A new stretch starts at each section for which `isBoundary` returns true. */
export function listStretches(
  rides: readonly Ride[],
  isBoundary: (section: Section, currentStretch: Stretch) => boolean,
): Stretch[] {
  const stretches: Stretch[] = [];
  let stretch: Stretch | undefined;
  for (const ride of rides) {
    for (const section of ride.sections) {
      const { fromStationId, toStationId, tenthsKm } = section;
      if (stretch && !isBoundary(section, stretch)) {
        stretch.toStationId = toStationId;
        stretch.tenthsKm += tenthsKm;
      } else {
        stretch = { ride, firstSection: section, fromStationId, toStationId, tenthsKm };
        stretches.push(stretch);
      }
    }
  }
  return stretches;
}

export function getFirstSection(ride: Ride): Section {
  const section = ride.sections[0];
  if (!section) throw new Error(`Ride from "${ride.fromStationId}" to "${ride.toStationId}" has no sections`);
  return section;
}

export function isJrRide(ride: Ride): boolean {
  return getFirstSection(ride).operator.group === 'jr';
}

export function isShinkansenRide(ride: Ride): boolean {
  return ride.service.kind === 'shinkansen';
}
