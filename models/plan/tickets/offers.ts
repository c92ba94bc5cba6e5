import { getPurchaseEffortYen, weighCost } from '@/models/plan/costs';
import { NO_EXCLUSION } from '@/models/plan/problem/exclusions';
import type { PlanLeg } from '@/models/plan/problem/trip';
import type { Offer } from '@/models/plan/problem/types';
import { halveAmount } from '@/models/tariff/childFares';
import { findRevisionDate } from '@/models/tariff/fareConditions';
import { findTicketFare } from '@/models/tariff/jr/fare';
import type { Chain } from '@/models/tariff/stopovers/chain';
import { getStopoverTicket, mayBeValid } from '@/models/tariff/stopovers/ticket';
import type { Track } from '@/models/tariff/stopovers/track';
import { getHeadcount } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { findJourneyTrack } from '@/models/trips/stopoverFares';
import { sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { memoizeByIdentity, memoizeByValue } from '@/utils/lazy';

import { listAssignments } from './assignments';
import { formatJourneyId, type JrJourney } from './journeys';
import type { Valuation } from './ticketSource';

/** A stopover ticket that is not priced yet. It is valid from the day of `firstLeg`. */
export interface TicketRoute {
  chain: Chain;
  firstLeg: PlanLeg;
}

interface OfferQuery extends Valuation {
  party: Party;
  /** If false, a ticket pays for a journey of every leg within its days. */
  maySkipLegs: boolean;
}

interface TicketOffer extends Offer {
  slack: number;
  /** How many tracks of its chain are bridges, or journeys that it does not pay for. */
  unpaidTrackCount: number;
}

function quoteChain(chain: Chain, date: IsoDate) {
  const ticket = mayBeValid(chain, 1) && getStopoverTicket(chain);
  const fare = ticket && findTicketFare(ticket, date);
  if (!fare) return null;
  return { ticket, adultYen: fare.amount.yen, childYen: halveAmount(fare.amount, 'down').yen };
}

const getQuoter = memoizeByIdentity((chain: Chain) => memoizeByValue((date: IsoDate) => quoteChain(chain, date)));

/** Returns null for rides that no segment id describes, such as those that end where the train only changes crew. */
const findStoredId = memoizeByIdentity(({ rides }: Track) => {
  const segmentId = formatJourneyId(rides);
  return findJourneyTrack(segmentId) && segmentId;
});

/**
 * Lists an offer for each way in which the ticket for `route` can pay for some of `journeys` within `maxSlack`, and for
 * less than their fares. An offer's price includes its side fares.
 */
export function listOffers(route: TicketRoute, journeys: readonly JrJourney[], query: OfferQuery): TicketOffer[] {
  const { chain, firstLeg } = route;
  const { party, preference, maxSlack } = query;
  const startDate = firstLeg.leg.date;
  const quote = getQuoter(chain)(findRevisionDate(startDate));
  if (!quote) return [];
  const { ticket, adultYen, childYen } = quote;
  function getTicketCost(hasReservedSeat: boolean) {
    const { adultCount, childCount } = getHeadcount(party, hasReservedSeat);
    return { yen: adultCount * adultYen + childCount * childYen, effortYen: getPurchaseEffortYen(null) };
  }

  const isValidFor = ({ leg: { day } }: JrJourney) => day >= firstLeg.day && day < firstLeg.day + ticket.validDayCount;
  const minGain = weighCost(getTicketCost(false), preference) - maxSlack;
  const assignments = listAssignments(journeys.filter(isValidFor), { ...query, ticket, minGain });
  return assignments.flatMap(({ journeys: paidJourneys, hasReservedSeat, sideFaresYen, gain }) => {
    const cost = getTicketCost(hasReservedSeat);
    const slack = weighCost(cost, preference) - gain;
    const yen = cost.yen + sideFaresYen;
    if (slack >= maxSlack || yen >= sumBy(paidJourneys, ({ fareYen }) => fareYen)) return [];
    const tracks = chain.ranges.map(({ track }) => track);
    const segmentIds = tracks.map(findStoredId);
    if (!segmentIds.every((segmentId) => segmentId !== null)) return [];
    return {
      purchase: { kind: 'stopover_ticket', segmentIds, startDate, isBought: false },
      entitlement: null,
      yen,
      effortYen: cost.effortYen,
      rights: paidJourneys.map(({ right }) => right),
      exclusion: NO_EXCLUSION,
      slack,
      unpaidTrackCount: tracks.filter((track) => paidJourneys.every((journey) => journey.track !== track)).length,
    };
  });
}
