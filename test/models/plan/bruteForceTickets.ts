/** Every set of stopover tickets for some journeys, priced by the evaluation alone. */
import { findRoute } from '@/models/routing/findRoute';
import { formatSegmentId } from '@/models/segments/segmentId';
import { findBridgeTrack } from '@/models/tariff/stopovers/bridges';
import { findTrackAfterLoop } from '@/models/tariff/stopovers/continuations';
import { evaluatePlan } from '@/models/trips';
import { findJourneyTrack } from '@/models/trips/stopoverFares';
import { sumBy } from '@/utils/collections';

import { listTuples, memoize } from './enumeration';

const isJrLocal = (service, { operator }) => operator.group === 'jr' && !service.hasSurcharge;

const formatRidesId = ({ rides }) =>
  formatSegmentId({ fromStationId: rides[0].fromStationId, toStationId: rides.at(-1).toStationId, rides });

/** Lists the shortest JR track across a gap, with and without the shinkansen, and the router's shortest local trains. */
const listBridgeIds = memoize(
  (fromStationId, toStationId) => {
    const routes = [
      findBridgeTrack(fromStationId, toStationId),
      findRoute({ fromStationId, toStationId, goal: 'shortest', allowedRides: isJrLocal }),
    ];
    return [...new Set(routes.filter(Boolean).map(formatRidesId))];
  },
  (...stationIds) => stationIds.join(),
);

/** Lists the segment ids that can follow `earlier` on a ticket: `later`, its part after a loop, or a bridge and `later`. */
function listOnwardIds(earlier, later) {
  const tracks = [earlier, later].map(({ segmentId }) => findJourneyTrack(segmentId));
  const trackAfterLoop = tracks.every(Boolean) && findTrackAfterLoop(...tracks);
  return [
    [later.segmentId],
    ...(trackAfterLoop ? [[formatRidesId(trackAfterLoop)]] : []),
    ...listBridgeIds(earlier.toStationId, later.fromStationId).map((bridgeId) => [bridgeId, later.segmentId]),
  ];
}

const getJourneyKey = ({ date, segmentId }) => `${date} ${segmentId}`;

/**
 * `weightYen` is what the trip's preference adds to the price of a ticket. A ticket may also end with a JR journey of
 * a later leg's own route, whatever pays for that.
 */
export function createTicketLister(terms, weightYen, ownJourneysByLeg) {
  // An under-six with a seat pays at most what a child does.
  const seatedTerms = { ...terms, children: terms.children + terms.seatedInfants, seatedInfants: 0 };
  const createPricer = (purchases) =>
    memoize((journey) => evaluatePlan([journey], purchases, seatedTerms).owedYen, getJourneyKey);
  const getSingleYen = createPricer([]);

  function createTicket(segmentIds, startDate) {
    const purchase = { kind: 'stopover_ticket', segmentIds, startDate, isBought: false };
    const { purchases, totalYen } = evaluatePlan([], [purchase], terms);
    return purchases.length > 0 ? { purchase, yen: totalYen + weightYen, getOwedYen: createPricer([purchase]) } : [];
  }

  /** Returns what `ticket` saves if it is unused before each of `journeys`. Zero if that is nothing. */
  function getMaxGainYen({ yen, getOwedYen }, journeys) {
    let gainYen = sumBy(journeys, ({ fareYen }) => fareYen) - yen;
    for (const journey of journeys) {
      if (gainYen > 0) gainYen -= Math.max(0, journey.fareYen - getSingleYen(journey) + getOwedYen(journey));
    }
    return Math.max(0, gainYen);
  }

  /** Lists the valid tickets that join all of `journeys`. */
  const listTickets = memoize(
    (journeys) => {
      const idChoices = journeys.map((journey, index) =>
        index > 0 ? listOnwardIds(journeys[index - 1], journey) : [[journey.segmentId]],
      );
      return listTuples(idChoices).flatMap((ids) => createTicket(ids.flat(), journeys[0].date));
    },
    (journeys) => journeys.map(getJourneyKey).join(),
  );

  /** Lists the sets of tickets, each with the most that it can save. A ticket that can save nothing is in none. */
  function listTicketSets(journeysByLeg) {
    let sets = [{ purchases: [], journeys: [], gainYen: 0 }];
    for (const tuple of listTuples(journeysByLeg.map((journeys) => [null, ...journeys]))) {
      const journeys = tuple.filter(Boolean);
      if (journeys.length < 2) continue;
      const endings = ownJourneysByLeg.slice(tuple.indexOf(journeys.at(-1)) + 1).flat();
      for (const ticket of [[], ...endings].flatMap((ending) => listTickets(journeys.concat(ending)))) {
        const gainYen = getMaxGainYen(ticket, journeysByLeg.flat());
        if (gainYen === 0) continue;
        const extendedSets = sets
          .filter((set) => !set.journeys.some((journey) => journeys.includes(journey)))
          .map((set) => ({
            purchases: [...set.purchases, ticket.purchase],
            journeys: [...set.journeys, ...journeys],
            gainYen: set.gainYen + gainYen,
          }));
        sets = sets.concat(extendedSets);
      }
    }
    return sets;
  }

  return memoize(listTicketSets, (journeysByLeg) => journeysByLeg.map((list) => list.map(getJourneyKey)).join(';'));
}
