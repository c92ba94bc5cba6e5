import type { Ride } from '@/models/routing/types';

import { listJourneys } from './journeys';
import { findJrIcRefusal } from './jr/icAreas';
import { findLinkIcRefusal, findRideLink } from './links';
import { acceptsBankCard, findOperatorIcRefusal } from './operators/cards';
import { isJrRide, isShinkansenRide, type RideGroup } from './rideGroups';
import type { IcRefusal, Payment } from './types';

function findIcRefusal(journey: RideGroup): IcRefusal | undefined {
  if (isJrRide(journey.firstRide)) return findJrIcRefusal(journey);
  const link = findRideLink(journey.firstRide);
  return link ? findLinkIcRefusal(link) : findOperatorIcRefusal(journey);
}

function isBankCardJourney(journey: RideGroup): boolean {
  return !isJrRide(journey.firstRide) && !findRideLink(journey.firstRide) && acceptsBankCard(journey);
}

/** Says how `rides` can be paid for. One journey that needs a paper ticket decides for the whole route. */
export function getPayment(rides: readonly Ride[]): Payment {
  if (rides.some(isShinkansenRide)) return { kind: 'ticket', reason: { kind: 'shinkansen' }, acceptsBankCard: false };

  const journeys = listJourneys(rides);
  const refusal = journeys.map(findIcRefusal).find((reason) => reason !== undefined);
  if (refusal) return { kind: 'ticket', reason: refusal, acceptsBankCard: false };

  const hasSurcharge = rides.some((ride) => ride.service.hasSurcharge);
  return {
    kind: hasSurcharge ? 'ic_and_express_ticket' : 'ic',
    reason: null,
    acceptsBankCard: journeys.length > 0 && journeys.every(isBankCardJourney),
  };
}
