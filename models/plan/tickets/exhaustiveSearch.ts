/** Prices every ticket that a short trip allows, with every use of it. */

import { groupBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import type { ListedRoute } from './allRoutes';
import type { LegJourneys } from './assignments';
import type { JrJourney } from './journeys';
import { listOffers, type TicketOffer } from './offers';
import { addOffer, type TicketSource, type Valuation } from './ticketSource';

export function listRiddenJourneys({ journeys }: TicketSource, { worths }: Valuation): JrJourney[] {
  return journeys.filter(({ right }) => worths[right.index]! > -Infinity);
}

/** The plan rides what a ticket is made from. A third or later leg that only lengthens it may be paid for in any way. */
function listLegJourneys({ legTracks }: ListedRoute, journeys: readonly JrJourney[]): LegJourneys[] {
  const hasOptionalEnd = legTracks.length > 2 && legTracks.at(-1)!.isOnBaseRoute;
  const riddenTracks = hasOptionalEnd ? legTracks.slice(0, -1) : legTracks;
  return Array.from(
    groupBy(journeys, ({ leg }) => leg),
    ([leg, legJourneys]) => {
      const ridden = riddenTracks.find((legTrack) => legTrack.leg === leg && legTrack.journeys.length > 0);
      return ridden
        ? { journeys: ridden.journeys, requirement: 'ridden' }
        : { journeys: legJourneys, requirement: 'optional' };
    },
  );
}

/** Of two offers that are equally good, the one that is simpler to use comes first. */
function compareOffers(first: TicketOffer, second: TicketOffer): number {
  return (
    first.slack - second.slack || first.sideFaresYen - second.sideFaresYen || first.mismatchCount - second.mismatchCount
  );
}

/**
 * Adds to `source` the tickets for `routes` that are within `maxSlack`, up to `maxCount` of them and the least slack first.
 * Returns false if it had them all.
 */
export function* addTicketsWithinSlack(
  source: TicketSource,
  routes: readonly ListedRoute[],
  valuation: Valuation,
  maxCount: number,
): Task<boolean> {
  const journeys = listRiddenJourneys(source, valuation);
  const offers: TicketOffer[] = [];
  for (const route of routes) {
    offers.push(...listOffers(route, listLegJourneys(route, journeys), source.party, valuation));
    yield;
  }
  let addedCount = 0;
  for (const offer of offers.sort(compareOffers)) {
    if (addedCount < maxCount && addOffer(source, offer)) addedCount++;
  }
  return addedCount > 0;
}
