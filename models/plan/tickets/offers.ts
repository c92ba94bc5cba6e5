import { getPurchaseEffortYen, weighCost } from '@/models/plan/costs';
import { NO_EXCLUSION } from '@/models/plan/problem/exclusions';
import type { PlanLeg } from '@/models/plan/problem/trip';
import type { Offer } from '@/models/plan/problem/types';
import { findRevisionDate } from '@/models/tariff/fareConditions';
import type { Chain } from '@/models/tariff/stopovers/chain';
import { getStopoverTicket, mayBeValid } from '@/models/tariff/stopovers/ticket';
import type { Track } from '@/models/tariff/stopovers/track';
import { sumForParty } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { findJourneyTrack, priceStopoverTicket } from '@/models/trips/stopoverFares';
import { sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { memoizeByIdentity, memoizeByValue } from '@/utils/lazy';

import { type LegJourneys, listAssignments } from './assignments';
import { formatJourneyId } from './journeys';
import type { Valuation } from './ticketSource';

/** A stopover ticket that is not priced yet. It is valid from the day of `firstLeg`. */
export interface TicketRoute {
  chain: Chain;
  firstLeg: PlanLeg;
}

export interface TicketOffer extends Offer {
  slack: number;
  sideFaresYen: number;
  /** Its bridges and other tracks that it does not pay for, plus the journeys that it pays for but is not made from. */
  mismatchCount: number;
}

function quoteChain(chain: Chain, date: IsoDate) {
  const ticket = mayBeValid(chain, 1) && getStopoverTicket(chain);
  const fare = ticket && priceStopoverTicket(ticket, date);
  return fare ? { ticket, fare } : null;
}

const getQuoter = memoizeByIdentity((chain: Chain) => memoizeByValue((date: IsoDate) => quoteChain(chain, date)));

/** Returns null for rides that no segment id describes, such as those that end where the train only changes crew. */
const findStoredId = memoizeByIdentity(({ rides }: Track) => {
  const segmentId = formatJourneyId(rides);
  return findJourneyTrack(segmentId) && segmentId;
});

/**
 * Lists an offer for each way in which the ticket for `route` can pay for journeys of `legs` within `maxSlack`, and for
 * less than their fares. An offer's price includes its side fares.
 */
export function listOffers(
  route: TicketRoute,
  legs: readonly LegJourneys[],
  party: Party,
  valuation: Valuation,
): TicketOffer[] {
  const { chain, firstLeg } = route;
  const { preference, worths, maxSlack } = valuation;
  const startDate = firstLeg.leg.date;
  const quote = getQuoter(chain)(findRevisionDate(startDate));
  if (!quote) return [];
  const { ticket, fare } = quote;
  function getTicketCost(hasReservedSeat: boolean) {
    return { yen: sumForParty({ ...fare, hasReservedSeat }, party), effortYen: getPurchaseEffortYen(null) };
  }

  const minGain = weighCost(getTicketCost(false), preference) - maxSlack;
  const assignments = listAssignments(legs, { ticket, firstDay: firstLeg.day, party, preference, worths, minGain });
  return assignments.flatMap(({ journeys, hasReservedSeat, sideFaresYen, gain }) => {
    const cost = getTicketCost(hasReservedSeat);
    const slack = weighCost(cost, preference) - gain;
    const yen = cost.yen + sideFaresYen;
    if (slack >= maxSlack || yen >= sumBy(journeys, ({ fareYen }) => fareYen)) return [];
    const tracks = chain.ranges.map(({ track }) => track);
    const segmentIds = tracks.map(findStoredId);
    if (!segmentIds.every((segmentId) => segmentId !== null)) return [];
    const matchCount = journeys.filter(({ track }) => tracks.includes(track)).length;
    return {
      purchase: { kind: 'stopover_ticket', segmentIds, startDate, isBought: false },
      entitlement: null,
      yen,
      effortYen: cost.effortYen,
      rights: journeys.map(({ right }) => right),
      exclusion: NO_EXCLUSION,
      slack,
      sideFaresYen,
      mismatchCount: tracks.length + journeys.length - 2 * matchCount,
    };
  });
}
