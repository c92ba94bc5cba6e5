import { findLinkFare } from '@/models/content/links';
import { findRevisionInForce } from '@/models/content/revisions';
import type { LinkRecord } from '@/models/content/schemas/links';
import type { Ride } from '@/models/routing/types';

import { listEstimateReasons } from './estimates';
import { buildFare, buildUnpriced } from './fareResults';
import { getFirstSection, type RideGroup } from './rideGroups';
import type { FareLabel, FareResult, SeatOptions, IcRefusal } from './types';

export function findRideLink(ride: Ride): LinkRecord | null {
  return getFirstSection(ride).line.link;
}

export function priceLinkJourney(journey: RideGroup, link: LinkRecord, { date }: SeatOptions): FareResult {
  const { firstRide, lastRide } = journey;
  const label: FareLabel = { kind: 'link_fare', name: firstRide.service };
  const fare = findLinkFare(link, firstRide.fromStationId, lastRide.toStationId);
  const revision = fare && findRevisionInForce(fare.revisions, date);
  if (!revision) return buildUnpriced(journey, label);
  return buildFare(journey, {
    kind: 'base',
    label,
    adult: { yen: revision.adultYen },
    child: { yen: revision.childYen },
    estimateReasons: listEstimateReasons(revision),
  });
}

export function findLinkIcRefusal(link: LinkRecord): IcRefusal | undefined {
  if (link.icCards === 'accepted') return undefined;
  return { kind: link.icCards === 'refused' ? 'link' : 'unconfirmed_link', name: link };
}
