/** Every set of stopover tickets for some journeys, priced by the evaluation alone. */
import { findRoute } from '@/models/routing/findRoute';
import { formatSegmentId } from '@/models/segments/segmentId';
import { findBridge, getBridgeTrack } from '@/models/tariff/stopovers/bridges';
import { evaluatePlan } from '@/models/trips';
import { sumBy } from '@/utils/collections';

import { listTuples, memoize } from './enumeration';

const isJrLocal = (service, { operator }) => operator.group === 'jr' && !service.hasSurcharge;

/** Lists the ways across a gap: none, the shortest JR track, and the router's shortest route by local trains. */
const listBridges = memoize(
  (fromStationId, toStationId) => {
    const ends = { fromStationId, toStationId };
    const bridge = findBridge(fromStationId, toStationId);
    const routes = [
      bridge && { ...ends, rides: getBridgeTrack(bridge).rides },
      findRoute({ ...ends, goal: 'shortest', allowedRides: isJrLocal }),
    ];
    return [[], ...[...new Set(routes.filter(Boolean).map(formatSegmentId))].map((segmentId) => [segmentId])];
  },
  (...stationIds) => stationIds.join(),
);

const getJourneyKey = ({ date, segmentId }) => `${date} ${segmentId}`;

/** `weightYen` is what the trip's preference adds to the price of a ticket. */
export function createTicketLister(terms, weightYen) {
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
      const idChoices = journeys.map((journey, index) => {
        const bridges = index > 0 ? listBridges(journeys[index - 1].toStationId, journey.fromStationId) : [[]];
        return bridges.map((bridge) => [...bridge, journey.segmentId]);
      });
      return listTuples(idChoices).flatMap((ids) => createTicket(ids.flat(), journeys[0].date));
    },
    (journeys) => journeys.map(getJourneyKey).join(),
  );

  /** Lists the sets of tickets, each with the most that it can save. A ticket that can save nothing is in none. */
  function listTicketSets(journeysByLeg) {
    let sets = [{ purchases: [], journeys: [], gainYen: 0 }];
    for (const tuple of listTuples(journeysByLeg.map((journeys) => [null, ...journeys]))) {
      const journeys = tuple.filter(Boolean);
      for (const ticket of journeys.length > 1 ? listTickets(journeys) : []) {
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
