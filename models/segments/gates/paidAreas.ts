import sharedGateFile from '@/assets/content/sharedGates.json';
import { crossesTicketGates, getAlightingPlatforms, getBoardingPlatforms } from '@/models/routing/platforms';
import type { Ride } from '@/models/routing/types';
import type { RideStep, Segment } from '@/models/segments/types';
import { sumFareYen } from '@/models/tariff/fareResults';
import { listJourneys } from '@/models/tariff/journeys';
import { getPayment } from '@/models/tariff/payment';
import { groupRides } from '@/models/tariff/rideGroups';

import { isOffPass } from './stepTraits';
import type { FareMedium, PaidArea } from './types';

/** What lies between two consecutive rides. */
type GateCrossing = 'none' | 'shinkansen_transfer' | 'exit_and_entry';

export function getGateCrossing(previousRide: Ride, ride: Ride): GateCrossing {
  if (ride.isThrough) return 'none';
  const from = getAlightingPlatforms(previousRide);
  const to = getBoardingPlatforms(ride);
  if (from.stationId !== to.stationId) {
    // A subway's linked stations, such as Akasaka-mitsuke and Nagatacho, count as one.
    const isOneJourney = from.fareSystemId === to.fareSystemId && listJourneys([previousRide, ride]).length === 1;
    return isOneJourney ? 'none' : 'exit_and_entry';
  }

  const sharesGates = sharedGateFile.some(
    ({ stationId, fareSystemIds }) =>
      stationId === to.stationId &&
      fareSystemIds.includes(from.fareSystemId) &&
      fareSystemIds.includes(to.fareSystemId),
  );
  if (sharesGates || !crossesTicketGates(from, to)) return 'none';
  return from.fareSystemId === to.fareSystemId ? 'shinkansen_transfer' : 'exit_and_entry';
}

/** Falls back from the pass to an IC card, and from an IC card to paper. */
function getUsableMedium(steps: readonly RideStep[], preferredMedium: FareMedium): FareMedium {
  if (preferredMedium === 'ticket') return 'ticket';
  if (preferredMedium === 'pass' && !steps.every(isOffPass)) return 'pass';
  return getPayment(steps.map((step) => step.ride)).kind === 'ticket' ? 'ticket' : 'ic';
}

export function listPaidAreas({ route, steps, fareParts }: Segment, preferredMedium: FareMedium): PaidArea[] {
  const rideSteps = steps.filter((step) => step.kind === 'ride');
  const sharesTicketWithPreviousRide = (rideIndex: number) =>
    fareParts.some(
      (part) => part.kind === 'base' && part.firstRideIndex < rideIndex && rideIndex <= part.lastRideIndex,
    );

  return groupRides(route.rides, ({ lastRide }, ride) => getGateCrossing(lastRide, ride) !== 'exit_and_entry').map(
    ({ rides, firstRideIndex }) => {
      const endIndex = firstRideIndex + rides.length;
      const areaSteps = rideSteps.slice(firstRideIndex, endIndex);
      const taxParts = fareParts.filter((part) => part.kind === 'tax' && part.lastRideIndex === endIndex - 1);
      return {
        steps: areaSteps,
        firstStep: areaSteps[0]!,
        lastStep: areaSteps.at(-1)!,
        medium: getUsableMedium(areaSteps, preferredMedium),
        spansFareSystems: new Set(rides.map((ride) => getBoardingPlatforms(ride).fareSystemId)).size > 1,
        sharesPreviousTicket: sharesTicketWithPreviousRide(firstRideIndex),
        sharesNextTicket: sharesTicketWithPreviousRide(endIndex),
        taxYen: sumFareYen(taxParts),
      };
    },
  );
}
