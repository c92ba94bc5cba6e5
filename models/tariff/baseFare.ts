import type { Ride } from '@/models/routing/types';
import { sumBy } from '@/utils/collections';

import { addEstimateReason, EMPTY_FARE, mergeFares } from './fareResults';
import { listJourneys } from './journeys';
import { priceJrJourney } from './jr/journeyFare';
import { findRideLink, priceLinkJourney } from './links';
import { priceOperatorJourney } from './operators/fare';
import { priceTransferTicket } from './operators/transferDiscounts';
import { isJrRide, type RideGroup } from './rideGroups';
import { mayHaveShortTransferDiscount } from './shortTransfers';
import type { FareResult, SeatOptions } from './types';

/** Compares an adult's paper totals, then IC totals. */
function pickCheaperFare(first: FareResult, second: FareResult): FareResult {
  if (first.kind === 'unpriced') return second;
  if (second.kind === 'unpriced') return first;
  const getDifference = (field: 'yen' | 'icYen') =>
    sumBy(first.parts, (part) => part.adult[field]) - sumBy(second.parts, (part) => part.adult[field]);
  return (getDifference('yen') || getDifference('icYen')) <= 0 ? first : second;
}

function priceJourney(journey: RideGroup, options: SeatOptions): FareResult {
  if (isJrRide(journey.firstRide)) return priceJrJourney(journey, options);
  const link = findRideLink(journey.firstRide);
  return link ? priceLinkJourney(journey, link, options) : priceOperatorJourney(journey, options);
}

function priceJourneys(journeys: readonly RideGroup[], options: SeatOptions): FareResult {
  const journey = journeys[0];
  const nextJourney = journeys[1];
  if (!journey) return EMPTY_FARE;

  const fare = priceJourney(journey, options);
  if (!nextJourney) return fare;

  // A journey shares a transfer ticket with at most one neighbor, so Metro, Toei, Metro has two possible pairings.
  const ownFare = mayHaveShortTransferDiscount(journey, nextJourney)
    ? addEstimateReason(fare, { kind: 'short_transfer_discount' })
    : fare;
  const unpairedFare = mergeFares([ownFare, priceJourneys(journeys.slice(1), options)]);
  const hasLink = findRideLink(journey.firstRide) ?? findRideLink(nextJourney.firstRide);
  const transferFare = hasLink ? null : priceTransferTicket(journey, nextJourney, options);
  if (!transferFare) return unpairedFare;
  return pickCheaperFare(mergeFares([transferFare, priceJourneys(journeys.slice(2), options)]), unpairedFare);
}

/** Prices the base tickets of `rides`, without surcharges or taxes. Connecting JR rides share one ticket. */
export function priceBaseFares(rides: readonly Ride[], options: SeatOptions): FareResult {
  return priceJourneys(listJourneys(rides), options);
}
