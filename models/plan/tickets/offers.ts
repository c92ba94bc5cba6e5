import { getPurchaseEffortYen } from '@/models/plan/costs';
import { NO_EXCLUSION } from '@/models/plan/problem/exclusions';
import type { Offer } from '@/models/plan/problem/types';
import { getTravellerAmount } from '@/models/tariff/childFares';
import { findJrRevisionDate, findTicketFare } from '@/models/tariff/jr/fare';
import type { Chain } from '@/models/tariff/stopovers/chain';
import { buildStopoverTicket, mayBeValid } from '@/models/tariff/stopovers/ticket';
import type { Track, TrackRange } from '@/models/tariff/stopovers/track';
import { includeCityZones } from '@/models/tariff/stopovers/uses';
import { getHeadcount, sumFares } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { findJourneyTrack, listSideFares, splitFare } from '@/models/trips/stopoverFares';
import type { IsoDate } from '@/utils/dates';
import { getOrInsert, memoizeByIdentity, memoizeByValue } from '@/utils/lazy';

import type { TicketCandidate } from './candidates';
import { formatJourneyId } from './journeys';

/** What is kept of a priced ticket. Its route is too large to keep for each candidate. */
interface Quote {
  validDayCount: number;
  adultYen: number;
  childYen: number;
  /** The ranges of the chain, with the rides that its city zones include. */
  ranges: readonly TrackRange[];
}

function quoteChain(chain: Chain, date: IsoDate): Quote | null {
  const ticket = buildStopoverTicket(chain);
  const fare = ticket && findTicketFare(ticket, date);
  if (!fare) return null;
  const ranges = chain.ranges.map((range) => includeCityZones(ticket, range));
  return {
    validDayCount: ticket.validDayCount,
    adultYen: fare.amount.yen,
    childYen: getTravellerAmount(fare.amount, 'child', 'down').yen,
    ranges,
  };
}

const getQuoter = memoizeByIdentity((chain: Chain) => memoizeByValue((date: IsoDate) => quoteChain(chain, date)));

/** Returns null for rides that no segment id describes, such as those that end where the train only changes crew. */
const findStoredId = memoizeByIdentity(({ rides }: Track) => {
  const segmentId = formatJourneyId(rides);
  return findJourneyTrack(segmentId) && segmentId;
});

/** Returns null if the ticket is invalid, has no price, or costs no less than the fares that it replaces. */
function createOffer({ chain, journeys }: TicketCandidate, party: Party): Offer | null {
  const firstLeg = journeys[0]!.leg;
  const dayCount = journeys.at(-1)!.leg.day - firstLeg.day + 1;
  const quote = mayBeValid(chain, dayCount) && getQuoter(chain)(findJrRevisionDate(firstLeg.leg.date));
  if (!quote || dayCount > quote.validDayCount) return null;

  let sideFaresYen = 0;
  let replacedYen = 0;
  let hasReservedSeat = false;
  for (let index = 0; index < journeys.length; index++) {
    const journey = journeys[index];
    if (!journey) continue;
    const { fare, fareTrack, entryIndex, datedRoute } = journey;
    const { firstIndex, lastIndex } = quote.ranges[index]!;
    const range = { track: fareTrack, firstIndex: entryIndex + firstIndex, lastIndex: entryIndex + lastIndex };
    const split = splitFare(fare, range, datedRoute);
    if (!split) return null;
    sideFaresYen += sumFares(listSideFares(split), party);
    replacedYen += journey.fareYen;
    hasReservedSeat ||= split.hasReservedSeat;
  }
  const { adultCount, childCount } = getHeadcount(party, hasReservedSeat);
  const yen = adultCount * quote.adultYen + childCount * quote.childYen + sideFaresYen;
  if (yen >= replacedYen) return null;

  const segmentIds = chain.ranges.map(({ track }) => findStoredId(track));
  if (!segmentIds.every((segmentId) => segmentId !== null)) return null;
  return {
    purchase: { kind: 'stopover_ticket', segmentIds, startDate: firstLeg.leg.date, isBought: false },
    entitlement: null,
    yen,
    effortYen: getPurchaseEffortYen(null),
    rights: journeys.filter((journey) => journey !== null).map(({ right }) => right),
    exclusion: NO_EXCLUSION,
  };
}

const offerCache = new WeakMap<TicketCandidate, Offer | null>();

/** A candidate belongs to one trip, so `party` is the same on each call for it. The offer's price includes side fares. */
export function findOffer(candidate: TicketCandidate, party: Party): Offer | null {
  return getOrInsert(offerCache, candidate, () => createOffer(candidate, party));
}
