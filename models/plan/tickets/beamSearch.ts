/** Prices only the tickets that are most likely to pay, each for the journeys that it is made from. */

import { getPurchaseEffortYen, weighCost } from '@/models/plan/costs';
import { ESTIMATE_MARGIN_YEN, LONG_DISTANCE_YEN_PER_TENTH_KM } from '@/models/tariff/stopovers/fareEstimate';
import { getHeadcount } from '@/models/trips/party';
import { groupBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import { buildJourneyGraph, type ValuedJourney } from './journeyGraph';
import { listOffers } from './offers';
import { estimateLossYen, listPathLegs, listPaths } from './paths';
import { addOffer, type TicketSource, type Valuation } from './ticketSource';

const MAX_JOURNEYS_PER_LEG = 4;

interface BeamResult {
  hasNewTickets: boolean;
  /** True if a wider beam would have tried more. */
  isTruncated: boolean;
  /** The paths and joints that were tried. */
  workCount: number;
}

/** Keeps the journeys of each leg that gain most on a long ticket. */
function selectJourneys(journeys: readonly ValuedJourney[]): ValuedJourney[] {
  const getGainYen = ({ journey, worthYen }: ValuedJourney) =>
    worthYen - journey.track.totalTenthsKm * LONG_DISTANCE_YEN_PER_TENTH_KM;
  const worthwhileJourneys = journeys.filter(({ worthYen }) => worthYen > 0);
  return [...groupBy(worthwhileJourneys, ({ journey }) => journey.leg).values()].flatMap((legJourneys) =>
    legJourneys.sort((first, second) => getGainYen(second) - getGainYen(first)).slice(0, MAX_JOURNEYS_PER_LEG),
  );
}

/** Adds to `source` the tickets within `maxSlack` that a beam of `beamWidth` finds. */
export function* addPromisingTickets(source: TicketSource, valuation: Valuation, beamWidth: number): Task<BeamResult> {
  const { party } = source;
  const { preference, worths, maxSlack } = valuation;
  const { adultCount, childCount } = getHeadcount(party, false);
  const adultYenWeight = weighCost({ yen: adultCount + childCount / 2, effortYen: 0 }, preference);
  const effort = weighCost({ yen: 0, effortYen: getPurchaseEffortYen(null) }, preference);
  const maxLossYen = (maxSlack - effort) / adultYenWeight + ESTIMATE_MARGIN_YEN;
  const journeys = source.journeys.map((journey) => ({
    journey,
    worthYen: worths[journey.right.index]! / adultYenWeight,
  }));
  const nodes = yield* buildJourneyGraph(selectJourneys(journeys));
  const { paths, isTruncated, workCount } = yield* listPaths(nodes, maxLossYen, beamWidth);

  const promisingPaths = paths
    .map((path) => ({ path, lossYen: estimateLossYen(path) }))
    .filter(({ lossYen }) => lossYen < maxLossYen)
    .sort((first, second) => first.lossYen - second.lossYen);
  let hasNewTickets = false;
  // The limit is for each last leg, so that it falls evenly on the whole trip.
  for (const legPaths of groupBy(promisingPaths, ({ path }) => path.node.journey.leg).values()) {
    for (const { path } of legPaths.slice(0, beamWidth)) {
      for (const offer of listOffers(path, listPathLegs(path), party, valuation)) {
        if (addOffer(source, offer)) hasNewTickets = true;
      }
      yield;
    }
  }
  return { hasNewTickets, isTruncated, workCount };
}
