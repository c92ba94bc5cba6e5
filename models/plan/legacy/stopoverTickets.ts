import { canStopOver, countValidDays, findTicketTerms } from './stopovers';
import type { Party } from '@/models/trips/types';
import { sumBy } from '@/utils/collections';

import { priceBaseCharge } from './partyFare';
import type { DatedLeg, StopoverOffer, Stretch, Task } from './problem';
import { type Chain, createChainGraph, type Link } from './stopoverChains';

/** The most that measuring from city centres adds to the distance of a ticket. */
const MAX_CITY_ZONE_TENTHS_KM = 500;

/** A quick test that spares most invalid chains the cost of `createOffer`. */
function canBeTicket(chain: Chain): boolean {
  const maxTenthsKm = sumBy(chain, (link) => link.tenthsKm) + MAX_CITY_ZONE_TENTHS_KM;
  const lastLink = chain.at(-1)!;
  return lastLink.trailingRides.length === 0 && lastLink.day - chain[0]!.day < countValidDays(maxTenthsKm);
}

/** Returns null if the ticket is invalid, has no price, or costs no less than a ticket for each stretch. */
function createOffer(chain: Chain, legs: readonly DatedLeg[], party: Party): StopoverOffer | null {
  const journeys = chain.map((link) => link.rides);
  const terms = findTicketTerms(journeys.flat());
  if (!terms || chain.at(-1)!.day - chain[0]!.day >= terms.validDayCount) return null;
  if (!journeys.slice(1).every((rides) => canStopOver(terms, rides[0]!.fromStationId))) return null;

  const getDate = ({ stretch }: Link) => legs[stretch.legIndex]!.pricedLeg.leg.date;
  const fare = priceBaseCharge(journeys.flat(), getDate(chain[0]!), party);
  const sideFares = chain.map((link) => {
    const sideJourneys = [link.leadingRides, link.trailingRides].filter((rides) => rides.length > 0);
    const fares = sideJourneys.map((rides) => priceBaseCharge(rides, getDate(link), party));
    return fares.every((sideFare) => sideFare !== null) ? fares : null;
  });
  if (!fare || !sideFares.every((fares) => fares !== null)) return null;

  const stretches = chain.map(({ stretch }) => stretch);
  const priceYen = fare.yen + sumBy(sideFares.flat(), ({ yen }) => yen);
  if (priceYen >= sumBy(stretches, ({ baseFare }) => baseFare!.yen)) return null;
  return { kind: 'stopover', stretches, priceYen, journeys, fare, validDayCount: terms.validDayCount, sideFares };
}

/**
 * Lists each valid JR ticket that joins stretches of two or more legs and saves money. Other legs, such as day trips,
 * may lie between them.
 */
export function* listStopoverOffers(
  stretches: readonly Stretch[],
  legs: readonly DatedLeg[],
  party: Party,
  maxChainsPerLink: number,
): Task<{ offers: StopoverOffer[]; isComplete: boolean }> {
  const { firstLinks, listExtensions } = createChainGraph(stretches, legs);
  const offers: StopoverOffer[] = [];
  let isComplete = true;
  for (const firstLink of firstLinks) {
    const chains = listExtensions([firstLink]);
    for (let index = 0; index < Math.min(chains.length, maxChainsPerLink); index++) {
      const chain = chains[index]!;
      // A longer ticket lasts longer and ends in another city, so an invalid chain can have valid extensions.
      chains.push(...listExtensions(chain));
      const offer = canBeTicket(chain) && createOffer(chain, legs, party);
      if (offer) offers.push(offer);
      yield;
    }
    isComplete &&= chains.length <= maxChainsPerLink;
  }
  return { offers, isComplete };
}
