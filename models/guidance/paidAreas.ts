import { gatesRecord } from '@/models/content/loader/gates';
import {
  crossesTicketGates,
  getAlightingPlatforms,
  getBoardingPlatforms,
  type PlatformGroup,
} from '@/models/routing/platforms';
import type { Ride } from '@/models/routing/types';
import { listJourneys } from '@/models/tariff/journeys';
import { groupRides } from '@/models/tariff/rideGroups';
import type { EvaluatedRouteLeg, RidePart } from '@/models/trips/evaluation/types';

/** What lies between two consecutive rides. */
type GateCrossing = 'none' | 'transfer_gate' | 'exit_and_entry';

/** The rides between an entry gate and an exit gate or, where there are no gates, those that one fare pays for. */
export interface PaidArea {
  /** In travel order. Never empty. */
  parts: readonly RidePart[];
  hasGates: boolean;
  /** True for a vehicle that takes the fare on board, so that no ticket is bought beforehand. */
  hasFareBox: boolean;
}

const isOneJourney = (previousRide: Ride, ride: Ride) => listJourneys([previousRide, ride]).length === 1;

function sharesGates(from: PlatformGroup, to: PlatformGroup): boolean {
  return (
    from.fareSystemId === to.fareSystemId ||
    gatesRecord.sharedGates.some(
      ({ stationId, fareSystemIds }) =>
        stationId === to.stationId &&
        fareSystemIds.includes(from.fareSystemId) &&
        fareSystemIds.includes(to.fareSystemId),
    )
  );
}

export function getGateCrossing(previousRide: Ride, ride: Ride): GateCrossing {
  if (ride.isThrough) return 'none';
  const from = getAlightingPlatforms(previousRide);
  const to = getBoardingPlatforms(ride);
  if (from.fareSystemId === to.fareSystemId && gatesRecord.gatelessChangeStationIds.includes(to.stationId))
    return 'none';
  const isRailChange = previousRide.service.mode === 'rail' && ride.service.mode === 'rail';
  // A subway's linked stations, such as Akasaka-mitsuke and Nagatacho, count as one. So do two trams on one fare.
  if (!isRailChange || from.stationId !== to.stationId) {
    return isOneJourney(previousRide, ride) ? 'none' : 'exit_and_entry';
  }
  if (!sharesGates(from, to)) return 'exit_and_entry';
  const hasTransferGate = (from.isShinkansen || to.isShinkansen) && crossesTicketGates(from, to);
  return hasTransferGate ? 'transfer_gate' : 'none';
}

export function listPaidAreas({ segment, parts }: EvaluatedRouteLeg): PaidArea[] {
  const { rides } = segment.route;
  return groupRides(rides, ({ lastRide }, ride) => getGateCrossing(lastRide, ride) !== 'exit_and_entry').map(
    (group) => {
      const { mode, reservation } = group.firstRide.service;
      const hasGates = group.rides.some((ride) => ride.service.mode === 'rail');
      return {
        parts: parts.filter(({ rideIndex }) => group.rides.includes(rides[rideIndex]!)),
        hasGates,
        hasFareBox: !hasGates && (mode === 'tram' || mode === 'local_bus') && reservation === 'none',
      };
    },
  );
}
