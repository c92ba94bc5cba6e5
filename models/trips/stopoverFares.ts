import type { Traveller } from '@/constants/tripOptions';
import { hasReservedSeat } from '@/models/passes/datedRoute';
import { type Fare, isJrBaseFare, priceFares } from '@/models/passes/fares';
import type { Ride } from '@/models/routing/types';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { listJourneys } from '@/models/tariff/journeys';
import { priceJrTicket } from '@/models/tariff/jr/fare';
import { isJrRide } from '@/models/tariff/rideGroups';
import { type Chain, extendChain, startChain } from '@/models/tariff/stopovers/chain';
import { getStopoverTicket, type StopoverTicket } from '@/models/tariff/stopovers/ticket';
import { getRangeKey, getTrack, sliceTrack, type Track, type TrackRange } from '@/models/tariff/stopovers/track';
import type { SeatOptions } from '@/models/tariff/types';
import type { IsoDate } from '@/utils/dates';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

import { findRouteById } from './legRoutes';
import { sumFares } from './party';
import type { Party } from './records';

/** A JR base fare of one leg, divided into the rides on a stopover ticket and the side fares before and after them. */
export interface SplitFare extends Pick<Fare, 'rides' | 'firstRideIndex' | 'hasReservedSeat'> {
  leadingFares: readonly Fare[];
  trailingFares: readonly Fare[];
  /** Those that the ticket pays too. */
  throughLineFares: readonly Fare[];
}

/** Returns null unless `segmentId` is one JR journey. */
export function findJourneyTrack(segmentId: string): Track | null {
  const rides = findRouteById(segmentId)?.rides;
  const journey = rides && listJourneys(rides)[0];
  return journey && isJrRide(journey.firstRide) && journey.rides.length === rides.length ? getTrack(rides) : null;
}

/** Returns null if a route is gone, or if the routes do not make one ticket that allows stopovers. */
export function parseStopoverTicket(segmentIds: readonly string[]): StopoverTicket | null {
  let chain: Chain | null = null;
  for (const segmentId of segmentIds) {
    const track = findJourneyTrack(segmentId);
    chain = track && (chain ? extendChain(chain, track) : startChain(track));
    if (!chain) return null;
  }
  return chain && getStopoverTicket(chain);
}

/** Lists the fares of the railways between the JR parts of `rides`, which JR sells on the same ticket. Null if one has no price. */
export function listThroughLineFares(rides: readonly Ride[], options: SeatOptions): Fare[] | null {
  return priceFares(
    priceBaseFares,
    rides.filter((ride) => !isJrRide(ride)),
    0,
    options,
  );
}

function addFare(fare: Fare, other: Fare): Fare {
  const addAmount = (traveller: Traveller) => ({ ...fare[traveller], yen: fare[traveller].yen + other[traveller].yen });
  const estimateReasons = [...fare.estimateReasons, ...other.estimateReasons];
  return { ...fare, adult: addAmount('adult'), child: addAmount('child'), estimateReasons };
}

export function priceStopoverTicket(ticket: StopoverTicket, date: IsoDate): Fare | undefined {
  const { rides } = ticket.group;
  const options = { date, seat: 'unreserved' as const };
  const jrFare = priceFares(() => priceJrTicket(ticket, options), rides, 0, options)?.[0];
  return jrFare && listThroughLineFares(rides, options)?.reduce(addFare, jrFare);
}

const getSideFareCache = memoizeByIdentity((_fare: Fare) => new Map<number, Fare[] | undefined>());

/** Prices `range` of the track of `fare` on its own. */
function priceSideFares(fare: Fare, range: TrackRange, options: SeatOptions): Fare[] | undefined {
  if (range.firstIndex === range.lastIndex) return [];
  return getOrInsert(getSideFareCache(fare), getRangeKey(range), () => {
    const { rides, firstRideIndex } = sliceTrack(range);
    // A through line's own fare is a charge of its own.
    return priceFares(priceBaseFares, rides, fare.firstRideIndex + firstRideIndex, options)?.filter(isJrBaseFare);
  });
}

function createSplitFare(fare: Fare, range: TrackRange, options: SeatOptions): SplitFare | null {
  const { track, firstIndex, lastIndex } = range;
  const endIndex = track.stationIds.length - 1;
  const leadingFares = priceSideFares(fare, { track, firstIndex: 0, lastIndex: firstIndex }, options);
  const trailingFares = priceSideFares(fare, { track, firstIndex: lastIndex, lastIndex: endIndex }, options);
  const { rides, firstRideIndex } = sliceTrack(range);
  const throughLineFares = listThroughLineFares(rides, options);
  if (!leadingFares || !trailingFares || !throughLineFares) return null;
  return {
    rides,
    firstRideIndex: fare.firstRideIndex + firstRideIndex,
    hasReservedSeat: rides.some((ride) => hasReservedSeat(ride, options)),
    leadingFares,
    trailingFares,
    throughLineFares,
  };
}

const getSplitCache = memoizeByIdentity((_fare: Fare) => new Map<number, SplitFare | null>());

/** Puts `range` of the track of `fare` on a ticket. Returns null if a side fare has no price. */
export function splitFare(fare: Fare, range: TrackRange, options: SeatOptions): SplitFare | null {
  return getOrInsert(getSplitCache(fare), getRangeKey(range), () => createSplitFare(fare, range, options));
}

export function listSideFares({ leadingFares, trailingFares }: SplitFare): Fare[] {
  return leadingFares.concat(trailingFares);
}

/** Returns what a leg owes in place of the JR fare that `split` divides. Negative if the ticket pays a through line too. */
export function getReplacementYen(split: SplitFare, party: Party): number {
  return sumFares(listSideFares(split), party) - sumFares(split.throughLineFares, party);
}
