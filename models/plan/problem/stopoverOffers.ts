import QuickLRU from 'quick-lru';

import type { Fare } from '@/models/passes/fares';
import { getPurchaseEffortYen } from '@/models/plan/costs';
import { canFollow, type Chain, extendChain, startChain } from '@/models/tariff/stopovers/chain';
import { buildStopoverTicket, countStopoverDays } from '@/models/tariff/stopovers/ticket';
import { getRangeTenthsKm } from '@/models/tariff/stopovers/track';
import { includeCityZones, MIN_USE_TENTHS_KM } from '@/models/tariff/stopovers/uses';
import { sumFares, sumForParty } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { findJourneyTrack, listSideFares, priceStopoverTicket, splitFare } from '@/models/trips/stopoverFares';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { NO_EXCLUSION } from './exclusions';
import { formatJourneyId, type JrJourney } from './journeys';
import type { Offer } from './types';

/** The validity of a ticket of 3,200 km, which is longer than Japan. */
const MAX_VALID_DAY_COUNT = 17;

/** The most that measuring from city centres adds to the distance of a ticket. */
const MAX_CITY_ZONE_TENTHS_KM = 500;

interface Candidate {
  chain: Chain;
  journeys: readonly JrJourney[];
}

export const stats = { chains: 0, priced: 0, journeys: 0, offers: 0 };

function mayBeValid({ chain, journeys }: Candidate): boolean {
  const maxTenthsKm = sumBy(chain.ranges, getRangeTenthsKm) + MAX_CITY_ZONE_TENTHS_KM;
  return journeys.at(-1)!.leg.day - journeys[0]!.leg.day < countStopoverDays(maxTenthsKm);
}

function createOffer({ chain, journeys }: Candidate, party: Party): Offer | null {
  stats.priced++;
  const firstLeg = journeys[0]!.leg;
  const ticket = buildStopoverTicket(chain);
  if (!ticket || journeys.at(-1)!.leg.day - firstLeg.day >= ticket.validDayCount) return null;
  const fare = priceStopoverTicket(ticket, firstLeg.leg.date);
  const splits = journeys.map((journey, index) =>
    splitFare(journey.fare, includeCityZones(ticket, chain.ranges[index]!), journey.datedRoute),
  );
  if (!fare || !splits.every((split) => split !== null)) return null;
  const hasReservedSeat = splits.some((split) => split.hasReservedSeat);
  const yen = sumForParty({ ...fare, hasReservedSeat }, party) + sumFares(splits.flatMap(listSideFares), party);
  if (yen >= sumBy(journeys, ({ fareYen }) => fareYen)) return null;
  const segmentIds = chain.ranges.map(({ track }) => formatJourneyId(track.rides));
  if (!segmentIds.every(findJourneyTrack)) return null;
  stats.offers++;
  return {
    purchase: { kind: 'stopover_ticket', segmentIds, startDate: firstLeg.leg.date, isBought: false },
    entitlement: null,
    yen,
    effortYen: getPurchaseEffortYen(null),
    rights: journeys.map(({ right }) => right),
    exclusion: NO_EXCLUSION,
  };
}

export function* listStopoverOffers(journeys: readonly JrJourney[], party: Party, chainBudget: number) {
  const maxChainsPerJourney = chainBudget;
  stats.journeys += journeys.length;
  const listSuccessors = memoizeByIdentity(({ leg, track }: JrJourney) =>
    journeys.filter(
      (next) =>
        next.leg.index > leg.index && next.leg.day - leg.day < MAX_VALID_DAY_COUNT && canFollow(track, next.track),
    ),
  );
  function listExtensions(candidate: Candidate): Candidate[] {
    return listSuccessors(candidate.journeys.at(-1)!).flatMap((next) => {
      const chain =
        next.leg.day - candidate.journeys[0]!.leg.day < MAX_VALID_DAY_COUNT && extendChain(candidate.chain, next.track);
      const isUsable = chain && chain.ranges.slice(-2).every((range) => getRangeTenthsKm(range) >= MIN_USE_TENTHS_KM);
      return isUsable ? { chain, journeys: [...candidate.journeys, next] } : [];
    });
  }
  const offers: Offer[] = [];
  let isComplete = true;
  for (const journey of journeys) {
    const candidates = listExtensions({ chain: startChain(journey.track), journeys: [journey] });
    for (let index = 0; index < Math.min(candidates.length, maxChainsPerJourney); index++) {
      const candidate = candidates[index]!;
      stats.chains++;
      candidates.push(...listExtensions(candidate));
      const offer = mayBeValid(candidate) && createOffer(candidate, party);
      if (offer) offers.push(offer);
      yield;
    }
    isComplete &&= candidates.length <= maxChainsPerJourney;
  }
  return { offers, isComplete };
}
