import type { DatedRoute } from '@/models/passes/datedRoute';
import type { Ride } from '@/models/routing/types';
import { findRideLink } from '@/models/tariff/links';
import { memoizeByIdentity } from '@/utils/lazy';

import { findDatedRoute, findRouteById } from './legRoutes';
import type { LegDraft, RouteJourney } from './records';

/** What is retained for the lifetime of a leg, so that a plan search cannot evict it. */
const getLegCache = memoizeByIdentity(({ segmentId }: RouteJourney) => {
  const ownRoute = findRouteById(segmentId);
  const lastRide = ownRoute?.rides.at(-1);
  return {
    ownRoute,
    /** Some links sell one flat-fare ticket that allows a stop on the way, as the Hakone Ropeway does at Owakudani. */
    rideToStopover: lastRide && findRideLink(lastRide)?.allowsStopover ? lastRide : undefined,
    datedRoutesById: new Map<string, DatedRoute | null>(),
  };
});

/** Returns the first ride of `nextLeg` if the ticket for the last ride of `leg` pays for it too. */
function findOnwardRide(leg: LegDraft | undefined, nextLeg: LegDraft | undefined): Ride | undefined {
  if (leg?.kind !== 'route' || nextLeg?.kind !== 'route' || leg.date !== nextLeg.date) return undefined;
  const arrival = getLegCache(leg).rideToStopover;
  if (!arrival) return undefined;
  const departure = getLegCache(nextLeg).ownRoute?.rides[0];
  const isOnward =
    departure?.service === arrival.service &&
    departure.fromStationId === arrival.toStationId &&
    departure.stopIds[1] !== arrival.stopIds.at(-2);
  return isOnward ? departure : undefined;
}

/**
 * Returns the route `segmentId`, by default the leg's own, as the leg at `legIndex` rides it. Returns null for an own
 * fare, and if the route is gone or has no fare on the leg's date.
 */
export function findLegRoute(legs: readonly LegDraft[], legIndex: number, segmentId?: string): DatedRoute | null {
  const leg = legs[legIndex]!;
  if (leg.kind !== 'route') return null;
  const id = segmentId ?? leg.segmentId;
  const startsAtStopover = legIndex > 0 && findOnwardRide(legs[legIndex - 1], leg) !== undefined;
  const onwardStationId = findOnwardRide(leg, legs[legIndex + 1])?.toStationId;

  const { ownRoute, datedRoutesById } = getLegCache(leg);
  const cached = datedRoutesById.get(id);
  if (
    cached === null ||
    (cached?.startsAtStopover === startsAtStopover && cached.onwardStationId === onwardStationId)
  ) {
    return cached;
  }
  const options = { date: leg.date, seat: leg.seat, startsAtStopover, onwardStationId };
  const datedRoute = findDatedRoute(id, options, id === leg.segmentId ? ownRoute : null);
  datedRoutesById.set(id, datedRoute);
  return datedRoute;
}
