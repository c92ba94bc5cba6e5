import * as fc from 'fast-check';

import { searchBestPlan } from '@/models/plan';
import { buildPlanInput } from '@/test/support/plannedTrips';
import { runTask } from '@/utils/task';

import { findLowestWeightedYen, getWeightedYen } from './bruteForce';
import { createTourArbitrary } from './tours';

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
  return fc.sample(fc.tuple(tourArbitrary, termsArbitrary), { seed, numRuns: 4 });
});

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
];

test.each([...CHOSEN_TRIPS, ...RANDOM_TRIPS])(
  'the best plan of %j with %j equals a brute force',
  (legTexts, overrides) => {
    const [legs, terms] = buildPlanInput(legTexts, overrides);
    const { plan, isExact } = runTask(searchBestPlan(legs, terms));
    expect([getWeightedYen(plan, terms), isExact]).toEqual([findLowestWeightedYen(legs, terms), true]);
  },
);
