import type { Preference } from '@/constants/tripOptions';
import { getPurchaseEffortYen, weighCost } from '@/models/plan/costs';
import type { Offer, TicketSource } from '@/models/plan/problem/types';
import { getHeadcount } from '@/models/trips/party';
import { groupBy, sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import { addBypassEdge } from './journeyGraph';
import { findOffer } from './offers';
import { getMinCandidateYen } from './pathBounds';
import { listPaths } from './paths';

/** A child's half fare is rounded down by up to ¥5, and a ticket has up to two fares for each journey. */
const MAX_CHILD_ROUNDING_YEN = 10;

interface TicketQuery {
  preference: Preference;
  /** By right index: the most that a plan gains by having a journey on a ticket. -Infinity if no plan rides it. */
  worths: readonly number[];
  /** A ticket's slack is its cost less the worths of its journeys, all as `weighCost` gives them. */
  maxSlack: number;
  beamWidth: number;
  maxWorkCount: number;
}

interface FoundTickets {
  offers: Offer[];
  /** True if no other ticket of the graph is within `maxSlack`, and none has a negative slack. */
  isConclusive: boolean;
  workCount: number;
  /** The work that the beam was too narrow for. */
  skippedCount: number;
}

/** Finds tickets within `maxSlack` that `source` does not offer yet. Only those whose bounds are within it are priced. */
export function* searchTickets(source: TicketSource, query: TicketQuery): Task<FoundTickets> {
  const { graph, party } = source;
  const { preference, worths, maxSlack, beamWidth, maxWorkCount } = query;
  const { adultCount, childCount } = getHeadcount(party, false);
  const weighYen = (yen: number) => weighCost({ yen, effortYen: 0 }, preference);
  const adultYenWeight = weighYen(adultCount + childCount / 2);
  const rounding = weighYen(childCount * MAX_CHILD_ROUNDING_YEN);
  const effort = weighCost({ yen: 0, effortYen: getPurchaseEffortYen(null) }, preference);
  const maxLossYen = (maxSlack - effort) / adultYenWeight;
  const worthYen = graph.nodes.map(({ journey }) => (worths[journey.right.index]! + rounding) / adultYenWeight);
  const { paths, workCount, skippedCount } = yield* listPaths(graph, { worthYen, maxLossYen, beamWidth, maxWorkCount });

  const tickets = paths
    .map((path) => ({ candidate: path.candidate, minLossYen: getMinCandidateYen(path.candidate) - path.worthYen }))
    .filter(({ minLossYen }) => minLossYen < maxLossYen)
    .sort((first, second) => first.minLossYen - second.minLossYen);
  const offers: Offer[] = [];
  let isConclusive = skippedCount === 0;
  // The limit is for each last leg, so that it falls evenly on the whole trip.
  for (const legTickets of groupBy(tickets, ({ candidate }) => candidate.lastNode.journey.leg).values()) {
    const maxOfferCount = offers.length + beamWidth / 2;
    for (const { candidate } of legTickets) {
      if (offers.length >= maxOfferCount) {
        isConclusive = false;
        break;
      }
      yield;
      const offer = findOffer(candidate, party);
      if (!offer || source.offers.has(offer)) continue;
      const slack = weighCost(offer, preference) - sumBy(offer.rights, ({ index }) => worths[index]!);
      if (slack >= maxSlack) continue;
      offers.push(offer);
      // Bypasses are slow to find, so only the bridges of tickets that may pay get one.
      const bypassCount = candidate.edges.filter(addBypassEdge).length;
      if (slack < 0 || bypassCount > 0) isConclusive = false;
    }
  }
  return { offers, isConclusive, workCount, skippedCount };
}
