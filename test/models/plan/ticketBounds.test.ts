import * as fc from 'fast-check';

import { specialFareRevisions } from '@/models/content/loader/tariffs';
import { createPlanner } from '@/models/plan/planner';
import { extendCandidate, startCandidate } from '@/models/plan/tickets/candidates';
import { addBypassEdge } from '@/models/plan/tickets/journeyGraph';
import { findOffer } from '@/models/plan/tickets/offers';
import { searchTickets } from '@/models/plan/tickets/ticketSearch';
import { weighCost } from '@/models/plan/costs';
import { getTrackGraph } from '@/models/tariff/jr/track';
import { getMinFareYen } from '@/models/tariff/stopovers/fareBounds';
import { buildPlanInput } from '@/test/support/plannedTrips';
import { sumBy } from '@/utils/collections';
import { runTask } from '@/utils/task';

import { createGappedTourArbitrary } from './tours';

/** Each has a rule that charges less than is ridden: city zones, central Tokyo, a fixed route or free doubling back. */
const REGIONS = [
  ['narita-airport-terminal-1', 'ikebukuro', 'nishi-ogikubo', 'odawara', 'matsumoto', 'nagano', 'nagoya', 'takasaki'],
  ['kansai-airport', 'nara', 'hikone', 'tsuruga', 'kanazawa', 'shin-kobe', 'maiko', 'tottori', 'iseshi'],
  ['okayama', 'kurashiki', 'takehara', 'kure', 'miyajimaguchi', 'yanai', 'orio', 'hakata', 'takamatsu'],
];

const RANDOM_TRIPS = REGIONS.flatMap((stationIds, seed) =>
  fc.sample(createGappedTourArbitrary(stationIds, { legCount: 5, gapCount: 2, maxDayGap: 1 }), { seed, numRuns: 2 }),
);

/** Kyoto to Tsuruga by way of Maibara is charged as the shorter Kosei Line. */
const FIXED_ROUTE_TRIP = ['1 okayama>kyoto', '1 kyoto>tsuruga hikari+shirasagi', '2 tsuruga>kanazawa'];

const TRIPS = [FIXED_ROUTE_TRIP, ...RANDOM_TRIPS];

/** Prices every path of the graph, over every bypass too, with no bound. */
function listAllOffers({ graph, party }) {
  graph.nodes.flatMap(({ edges }) => edges).forEach(addBypassEdge);
  const candidates = graph.nodes.map(startCandidate);
  // The loop also visits the candidates that it appends.
  for (const candidate of candidates) {
    candidates.push(...candidate.lastNode.edges.flatMap((edge) => extendCandidate(candidate, edge) ?? []));
  }
  return candidates.slice(graph.nodes.length).flatMap((candidate) => findOffer(candidate, party) ?? []);
}

test.each(TRIPS.map((legTexts) => [legTexts]))('the bounds lose no ticket of %j', (legTexts) => {
  const preference = 'lowest_price';
  const planner = runTask(createPlanner(...buildPlanInput(legTexts, { children: 1, livesInJapan: true })));
  const { tickets } = runTask(planner.buildFullProblem(true));
  const worths = [];
  for (const { journey } of tickets.graph.nodes) {
    worths[journey.right.index] = weighCost({ yen: journey.fareYen, effortYen: 0 }, preference);
  }
  const getSlack = (offer) => weighCost(offer, preference) - sumBy(offer.rights, ({ index }) => worths[index]);
  const slacks = listAllOffers(tickets).map(getSlack);

  const maxSlacks = [...new Set(slacks)].map((slack) => slack + 1);
  const countFound = (maxSlack) =>
    runTask(searchTickets(tickets, { preference, worths, maxSlack, beamWidth: Infinity, maxWorkCount: Infinity }))
      .offers.length;
  expect(maxSlacks.map(countFound)).toEqual(maxSlacks.map((max) => slacks.filter((slack) => slack < max).length));
});

test('no special fare is below the least fare for its distance', () => {
  const pairs = specialFareRevisions.flatMap(({ fares }) =>
    Object.entries(fares).flatMap(([fromId, amounts]) =>
      Object.entries(amounts).map(([toId, { yen }]) => [fromId, toId, yen]),
    ),
  );
  expect(pairs.filter(([fromId, toId, yen]) => yen < getMinFareYen(getTrackGraph().getDistance(fromId, toId)))).toEqual(
    [],
  );
});
