/** Some links sell one flat-fare ticket that allows a stop on the way, as the Hakone Ropeway does at Owakudani. */

import type { RouteOptions } from '@/models/passes/datedRoute';
import type { Ride } from '@/models/routing/types';
import { findRideLink } from '@/models/tariff/links';

import { findRouteById } from './legRoutes';
import type { LegDraft, RouteJourney } from './records';

/** Returns the first ride of `nextLeg` if the ticket for the last ride of `leg` pays for it too. */
function findOnwardRide(leg: LegDraft | undefined, nextLeg: LegDraft | undefined): Ride | undefined {
  if (leg?.kind !== 'route' || nextLeg?.kind !== 'route' || leg.date !== nextLeg.date) return undefined;
  const arrival = findRouteById(leg.segmentId)?.rides.at(-1);
  if (!arrival || !findRideLink(arrival)?.allowsStopover) return undefined;
  const departure = findRouteById(nextLeg.segmentId)?.rides[0];
  const isOnward =
    departure?.service === arrival.service &&
    departure.fromStationId === arrival.toStationId &&
    departure.stopIds[1] !== arrival.stopIds.at(-2);
  return isOnward ? departure : undefined;
}

/** Returns what the fares of `leg`, which is at `legIndex` of `legs`, depend on besides its route. */
export function getRouteOptions(
  leg: LegDraft & RouteJourney,
  legs: readonly LegDraft[],
  legIndex: number,
): RouteOptions {
  return {
    date: leg.date,
    seat: leg.seat,
    startsAtStopover: findOnwardRide(legs[legIndex - 1], leg) !== undefined,
    onwardStationId: findOnwardRide(leg, legs[legIndex + 1])?.toStationId,
  };
}
