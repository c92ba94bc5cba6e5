import { nozomiTicket } from '@/models/content/loader/surcharges';
import { findRevisionInForce } from '@/models/content/revisions';
import type { Ride } from '@/models/routing/types';

import { halveAmount } from './childFares';
import { listEstimateReasons } from './estimates';
import { continuesShinkansenTicket, findShinkansenPair } from './express/shinkansen';
import { isOnTrain } from './express/trains';
import { buildFare, buildUnpriced, mergeFares } from './fareResults';
import { findPairValue } from './lookups';
import { groupRides, listStretches, type RideGroup } from './rideGroups';
import type { FareResult, SeatOptions } from './types';

const LABEL = { kind: 'nozomi_ticket' } as const;

export function needsNozomiTicket(ride: Ride): boolean {
  return isOnTrain(ride, nozomiTicket.trainIds);
}

/** Every published price equals the reserved surcharge less the seat fee. None is published for the shortest rides. */
function priceTicket(group: RideGroup, { date }: SeatOptions): FareResult {
  const revision = findRevisionInForce(nozomiTicket.revisions, date);
  if (!revision) return buildUnpriced(group, LABEL);

  let yen = 0;
  let isConfirmed = true;
  const stretches = listStretches(group.rides, (section) => section.fromStationId === revision.splitStationId);
  for (const { firstSection, fromStationId, toStationId } of stretches) {
    const pair = findShinkansenPair(fromStationId, toStationId, date);
    if (!pair) return buildUnpriced(group, LABEL);
    yen += pair.reservedYen - pair.revision.seatFeeYen;
    const isShortRide = findPairValue(pair.revision.specialUnreservedYen, fromStationId, toStationId) !== undefined;
    if (isShortRide || revision.unconfirmedLineIds.includes(firstSection.line.id)) isConfirmed = false;
  }
  return buildFare(group, {
    kind: 'express',
    label: LABEL,
    adult: { yen },
    child: halveAmount({ yen }, 'down'),
    estimateReasons: listEstimateReasons(revision, { isConfirmed }),
  });
}

/**
 * Prices the tickets that a Japan Rail Pass holder buys for the Nozomi and Mizuho rides among `rides`. Other rides add
 * no part. The price is the same for every seat and season.
 */
export function priceNozomiTicket(rides: readonly Ride[], options: SeatOptions): FareResult {
  const continuesTicket = (group: RideGroup, ride: Ride) =>
    needsNozomiTicket(group.lastRide) &&
    needsNozomiTicket(ride) &&
    continuesShinkansenTicket(group, ride, options.date);
  const groups = groupRides(rides, continuesTicket).filter((group) => needsNozomiTicket(group.firstRide));
  return mergeFares(groups.map((group) => priceTicket(group, options)));
}
