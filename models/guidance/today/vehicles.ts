import { getStation } from '@/models/content/network';
import type { Station } from '@/models/content/types';
import { isBookableRide } from '@/models/guidance/tickets';
import { classifyFrequency } from '@/models/guidance/travelSteps';
import type { Frequency } from '@/models/guidance/types';
import { getPatterns } from '@/models/routing/patterns';
import { buildRides } from '@/models/routing/rides';
import type { Ride } from '@/models/routing/types';
import type { Segment } from '@/models/segments/types';
import { groupRides } from '@/models/tariff/rideGroups';
import { minBy, sumBy } from '@/utils/collections';
import type { BilingualName } from '@/utils/i18n';

/** One train, bus or boat of a leg, from boarding to alighting. */
export interface Vehicle extends BilingualName {
  from: Station;
  to: Station;
  /** One for each railway that it runs over. Never empty. */
  rides: readonly Ride[];
  minutes: number;
}

export function listVehicles({ route, steps }: Segment): Vehicle[] {
  const rideSteps = steps.filter((step) => step.kind === 'ride');
  return groupRides(route.rides, (_group, ride) => ride.isThrough).map(({ rides, firstRide, lastRide }) => {
    const { nameEn, nameJa } = rideSteps.find(({ ride }) => ride === firstRide)!;
    const from = getStation(firstRide.fromStationId);
    const to = getStation(lastRide.toStationId);
    return { nameEn, nameJa, from, to, rides, minutes: sumBy(rides, ({ minutes }) => minutes) };
  });
}

/** Returns the vehicle that a leg's own time, car and seat describe: the first that can be booked, or else the longest. */
export function findMainVehicle(segment: Segment): Vehicle | undefined {
  const vehicles = listVehicles(segment);
  return vehicles.find(({ rides }) => rides.some(isBookableRide)) ?? minBy(vehicles, ({ minutes }) => -minutes);
}

const getMinRunsPerDay = (rides: readonly Ride[]) => Math.min(...rides.map(({ runsPerDay }) => runsPerDay));

/** A named train can have several stopping patterns, and each that serves both stations counts. */
function countDailyRuns({ rides, from, to }: Vehicle): number {
  const { trainId } = rides[0]!.service;
  if (trainId === null) return getMinRunsPerDay(rides);
  const services = [...getPatterns().values()]
    .map(({ service }) => service)
    .filter((service) => service.trainId === trainId);
  return sumBy(services, ({ id }) => {
    const patternRides = buildRides({ serviceId: id, fromStationId: from.id, toStationId: to.id });
    return patternRides ? getMinRunsPerDay(patternRides) : 0;
  });
}

export function getVehicleFrequency(vehicle: Vehicle): Frequency {
  return classifyFrequency(countDailyRuns(vehicle));
}
