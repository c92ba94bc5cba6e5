import { getPurchaseEffortYen } from '@/models/plan/costs';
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
import { memoizeByIdentity, memoizeByValue } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { NO_EXCLUSION } from './exclusions';
import { formatJourneyId, type JrJourney } from './journeys';
import {
  type Continuation,
  createContinuation,
  findSuccessor,
  iterateCandidates,
  MAX_VALID_DAY_COUNT,
  type Successor,
  type TicketCandidate,
} from './ticketCandidates';
import type { Offer } from './types';

/** The limits on the work for one trip: the pairs of journeys that are compared, and the length of all tickets tried. */
const MAX_PAIR_COUNT = 8000;
const MAX_TRIED_TENTHS_KM = 6_000_000;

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
    const split = splitFare(journey.fare, quote.ranges[index]!, journey.datedRoute);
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

function* listContinuations(journeys: readonly JrJourney[]) {
  const maxLaterCount = Math.ceil(MAX_PAIR_COUNT / journeys.length);
  const continuations = new Map<JrJourney, Continuation>();
  let isComplete = true;
  for (const journey of [...journeys].reverse()) {
    const { index, day } = journey.leg;
    const laterJourneys = journeys.filter(({ leg }) => leg.index > index && leg.day - day < MAX_VALID_DAY_COUNT);
    isComplete &&= laterJourneys.length <= maxLaterCount;
    const successors: Successor[] = [];
    for (const later of laterJourneys.slice(0, maxLaterCount)) {
      const successor = findSuccessor(journey, later);
      if (successor) successors.push(successor);
      yield;
    }
    continuations.set(journey, createContinuation(journey, successors, continuations));
    yield;
  }
  return { continuations, isComplete };
}

/**
 * Lists each valid JR ticket that joins two or more of `journeys` and saves money. An offer's price includes its side
 * fares. Other legs, such as day trips, may lie between its journeys.
 */
export function* listStopoverOffers(
  journeys: readonly JrJourney[],
  party: Party,
): Task<{ offers: Offer[]; isComplete: boolean }> {
  const { continuations, isComplete } = yield* listContinuations(journeys);
  const offers: Offer[] = [];
  let triedTenthsKm = 0;
  // Each journey gives one candidate in turn, so that the limit falls evenly on the whole trip.
  const sources = journeys.map((journey) => iterateCandidates(journey, continuations));
  for (const source of sources) {
    const candidate = source.next().value;
    if (!candidate) continue;
    triedTenthsKm += candidate.chain.tenthsKm;
    if (triedTenthsKm > MAX_TRIED_TENTHS_KM) return { offers, isComplete: false };
    sources.push(source);
    const offer = createOffer(candidate, party);
    if (offer) offers.push(offer);
    yield;
  }
  return { offers, isComplete };
}
