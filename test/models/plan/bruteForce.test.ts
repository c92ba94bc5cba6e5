import * as fc from 'fast-check';

import { createPlanner } from '@/models/plan/planner';
import { hasLongGap } from '@/models/plan/tickets/ticketSource';
import { buildPlanInput } from '@/test/support/plannedTrips';
import { runTask } from '@/utils/task';

import { findLowestWeightedYen, getWeightedYen } from './bruteForce';
import { findBestPlan } from './findAdvice';
import { createGappedTourArbitrary, createOneWayArbitrary, createTourArbitrary } from './tours';

const NARITA = 'narita-airport-terminal-1';

const REGIONS = [
  ['kansai-airport', 'kyoto', 'nara', 'osaka', 'himeji'],
  ['kyoto', 'shin-osaka', 'okayama', 'hiroshima', 'hakata'],
  ['tokyo', 'odawara', 'karuizawa', 'kawaguchiko', 'nikko'],
  ['kokura', 'hakata', 'kumamoto', 'nagasaki', 'beppu'],
  ['tokyo', 'nagano', 'kanazawa', 'kyoto', 'nagoya'],
];

const termsArbitrary = fc.record({
  adults: fc.integer({ min: 1, max: 2 }),
  children: fc.nat(2),
  seat: fc.constantFrom('reserved', 'reserved', 'unreserved'),
  preference: fc.constantFrom('balanced', 'lowest_price'),
});

const RANDOM_TRIPS = REGIONS.flatMap((stationIds, seed) => {
  const tourArbitrary = createTourArbitrary(stationIds, { minLegCount: 3, maxLegCount: 3, maxDayGap: 1 });
  return fc.sample(fc.tuple(tourArbitrary, termsArbitrary), { seed, numRuns: 2 });
});

const GAPPED_TRIPS = REGIONS.flatMap((stationIds, seed) => {
  const tourArbitrary = createGappedTourArbitrary(stationIds, { legCount: 3, gapCount: 1, maxDayGap: 1 });
  return fc.sample(fc.tuple(tourArbitrary, termsArbitrary), { seed, numRuns: 1 });
});

const MAIN_LINE = ['shinjuku', 'odawara', 'nagoya', 'kyoto', 'nara', 'osaka', 'shin-kobe', 'okayama', 'hiroshima'];

const ONE_WAY_TRIPS = fc.sample(
  fc.tuple(createOneWayArbitrary(MAIN_LINE, { legCount: 2, maxDayGap: 3 }), termsArbitrary),
  { seed: 1, numRuns: 8 },
);

const FAMILY = { adults: 2, children: 1, preference: 'lowest_price' };

/** Each reaches a limit or a kind of ticket that the random trips might miss. */
const CHOSEN_TRIPS = [
  [
    ['1 kansai-airport>kyoto haruka', '1 kyoto>kansai-airport haruka', '2 kansai-airport>kyoto haruka'],
    { children: 1 },
  ],
  [['1 nagasaki>kumamoto', '1 kumamoto>nagasaki', '2 nagasaki>hakata'], FAMILY],
  [[`1 ${NARITA}>shinjuku narita-express`, `2 shinjuku>${NARITA} narita-express`], { children: 2 }],
  [['1 osaka>nagano thunderbird+kagayaki', '3 nagano>kyoto kagayaki+thunderbird'], FAMILY],
  [['1 kansai-airport>osaka haruka', '1 osaka>himeji', '3 himeji>kyoto'], FAMILY],
  [['1 tokyo>kanazawa', '3 kanazawa>kyoto', '6 kyoto>tokyo'], { seatedInfants: 1 }],
  [['1 maihama>nakano', '1 nakano>kamata', '1 kamata>akabane'], { preference: 'lowest_price' }],
  [['1 hakata>kagoshima-chuo', '2 kagoshima-chuo>hakata', '5 hakata>kumamoto'], { children: 1 }],
  [['1 tokyo>kyoto', '2 shin-osaka>okayama'], FAMILY],
  [['1 shinjuku>owakudani', '1 owakudani>moto-hakone', '2 moto-hakone>shinjuku'], FAMILY],
  [['1 gora>owakudani', '1 owakudani>togendai', '1 togendai>sounzan'], {}],
  [['1 asakusa>chuzenji-onsen', '2 chuzenji-onsen>nikko-toshogu', '2 nikko-toshogu>asakusa'], FAMILY],
  [
    ['1 namba-nankai>koyasan-okunoin koya', '2 koyasan-okunoin>namba-nankai koya'],
    { adults: 4, preference: 'keep_routes' },
  ],
  [['1 hakata>kurokawa-onsen', '3 kurokawa-onsen>beppu', '5 beppu>hakata'], { adults: 2 }],
  [['1 osaka>tokushima', '2 tokushima>osaka'], FAMILY],
  [['1 tottori>nagoya', '4 nagoya>iseshi'], { children: 2, preference: 'keep_routes' }],
];

/** Each needs a stopover ticket that crosses a gap or leaves out a loop. */
const TICKET_TRIPS = [
  [['1 tokyo>kyoto', '3 himeji>hakata'], { preference: 'lowest_price' }],
  [['1 fukui>kanazawa', '3 kanazawa>shinjuku', '3 shinjuku>hiraizumi'], { preference: 'keep_routes' }],
  [
    ['1 toyama>kofu', '1 kofu>ueno', '3 morioka>hakodate', '5 hakodate>sapporo'],
    { children: 1, seat: 'unreserved', preference: 'keep_routes' },
  ],
  [
    ['1 kyoto>kanazawa', '3 kanazawa>matsumoto', '4 nikko>sendai-miyagi', '4 sendai-miyagi>sapporo'],
    { seat: 'unreserved', preference: 'keep_routes' },
  ],
  [['1 kurashiki>shin-kobe', '3 osaka>kyoto', '5 kyoto>odawara'], { children: 2, preference: 'keep_routes' }],
  [['1 aomori>ueno', '3 ueno>matsumoto', '5 matsumoto>kanazawa'], { preference: 'keep_routes' }],
  [['1 nagoya>kyoto', '3 kyoto>osaka', '3 shin-kobe>hiroshima'], { livesInJapan: true, preference: 'keep_routes' }],
  [['1 tokyo>kanazawa', '5 kyoto>tokyo'], FAMILY],
  [['1 tokyo>nagoya', '2 nagoya>okayama', '4 okayama>kyoto', '5 maibara>tokyo'], { children: 1 }],
  [
    ['1 tokyo>shizuoka', '1 hamamatsu>kyoto', '2 kyoto>himeji', '4 himeji>nagoya', '5 nagoya>odawara'],
    { children: 1, preference: 'keep_routes' },
  ],
];

/** Each needs a ticket that pays for other journeys than those that it is made from, or that avoids the shinkansen. */
const SHARED_TICKET_TRIPS = [
  [['1 tokyo>kyoto', '7 kyoto>hiroshima', '9 hiroshima>shin-yamaguchi'], { livesInJapan: true }],
  [['1 tokyo>kyoto', '7 kyoto>hiroshima', '9 shin-yamaguchi>yamaguchi'], { livesInJapan: true }],
  [['1 tokyo>kyoto', '7 kyoto>hiroshima', '9 hiroshima>hakata'], {}],
  [['1 tokyo>kyoto', '2 kyoto>osaka', '3 kyoto>sannomiya'], { adults: 6 }],
  [
    ['1 niigata>akita', '1 akita>sendai-miyagi', '3 akita>niigata', '4 niigata>tokyo'],
    { children: 2, seat: 'unreserved' },
  ],
  [
    ['1 sapporo>noboribetsu', '2 noboribetsu>sendai-miyagi', '3 matsumoto>nagano', '5 nagano>kyoto'],
    { children: 2, seatedInfants: 1 },
  ],
  [
    ['1 toyama>matsumoto', '2 matsumoto>shinjuku', '3 shinjuku>takayama', '5 shizuoka>matsumoto'],
    { adults: 2, seat: 'unreserved' },
  ],
  [
    ['1 toyama>shizuoka', '1 shizuoka>takayama', '2 takayama>matsumoto', '2 matsumoto>shizuoka'],
    { children: 2, seatedInfants: 1 },
  ],
].map(([legTexts, overrides]) => [legTexts, { ...overrides, preference: 'keep_routes' }]);

test.each([
  ...CHOSEN_TRIPS,
  ...TICKET_TRIPS,
  ...SHARED_TICKET_TRIPS,
  ...RANDOM_TRIPS,
  ...GAPPED_TRIPS,
  ...ONE_WAY_TRIPS,
])('the best plan of %j with %j equals a brute force', (legTexts, overrides) => {
  const [legs, terms] = buildPlanInput(legTexts, overrides);
  const { plan } = findBestPlan(legs, terms);
  const weightedYen = getWeightedYen(plan, terms);
  expect(weightedYen).toBe(findLowestWeightedYen(legs, terms, weightedYen));
});

test.each(CHOSEN_TRIPS)('the best plan of %j with %j is labelled exact', (legTexts, overrides) => {
  expect(findBestPlan(...buildPlanInput(legTexts, overrides)).isExact).toBe(true);
});

test.each([...TICKET_TRIPS, ...SHARED_TICKET_TRIPS, ...RANDOM_TRIPS, ...GAPPED_TRIPS, ...ONE_WAY_TRIPS])(
  'the best plan of %j with %j is labelled exact unless it has a long gap',
  (legTexts, overrides) => {
    const input = buildPlanInput(legTexts, overrides);
    const planner = runTask(createPlanner(...input));
    const { tickets } = runTask(planner.buildFullProblem());
    expect(findBestPlan(...input).isExact).toBe(!tickets || !hasLongGap(tickets));
  },
);

test('a plan across a gap of over 100 km is not labelled exact', () => {
  const input = buildPlanInput(['1 sapporo>sendai-miyagi', '3 matsumoto>kyoto']);
  expect(findBestPlan(...input).isExact).toBe(false);
});
