import { PREFERENCES } from '@/constants/tripOptions';
import { PASSES } from '@/models/passes/catalog';

import {
  buildLegs,
  buildProductPurchase,
  buildStopoverPurchase,
  DATE,
  guideRide,
  guideTrip,
  listSteps,
} from './guides';
import { followSteps } from './traveller/followSteps';
import { buildLocalTour } from './traveller/localTours';
import { buildSeededTrip } from './traveller/seededTrips';

/** `TRAVELLER_SEED_COUNT=500 npx jest traveller` runs many more. */
const SEED_COUNT = Number(process.env.TRAVELLER_SEED_COUNT ?? 20);

/**
 * A plan's total is at paper prices. An IC card pays in steps of 1 yen and has some discounts of its own, so each tap
 * counts at the paper price of the same journey, and what it really takes may exceed that only by rounding.
 */
function expectStepsToWork(legs, overrides) {
  for (const paysByIcCard of [true, false]) {
    const { plan, terms, guides } = guideTrip(legs, { ...overrides, purchases: undefined, paysByIcCard });
    const wallet = followSteps(terms, guides);
    expect(wallet.paperYen + wallet.icPaperYen).toBe(plan.totalYen);
    expect(wallet.icYen).toBeLessThanOrEqual(wallet.icPaperYen + 9 * wallet.icFareCount);
  }
}

describe.each(PREFERENCES)('a traveller who follows the steps of the %s plan', (preference) => {
  test.each([
    [
      'northern Kyushu',
      [
        '1 hakata>nagasaki',
        '2 nagasaki>hakata',
        '3 hakata>yufuin',
        '4 yufuin>hakata',
        '5 hakata>mojiko',
        '5 mojiko>hakata',
        '6 hakata>dazaifu',
      ],
    ],
    ['a loop by Kanazawa', ['1 tokyo>kanazawa', '3 kanazawa>kyoto', '4 kyoto>nara', '4 nara>kyoto', '6 kyoto>tokyo']],
    ['Tokyo, Kanazawa and Hiroshima', ['1 tokyo>kanazawa', '3 kanazawa>hiroshima', '4 hiroshima>miyajima-pier']],
    [
      'the length of the country',
      ['1 sapporo>tokyo', '3 tokyo>hiroshima', '4 hiroshima>kagoshima-chuo', '7 kagoshima-chuo>kyoto', '9 kyoto>tokyo'],
    ],
    [
      'the Hakone loop',
      [
        '1 shinjuku>gora',
        '1 gora>togendai',
        '2 togendai>moto-hakone',
        '2 moto-hakone>hakone-yumoto',
        '2 hakone-yumoto>shinjuku',
      ],
    ],
    [
      'Takayama and Shirakawa-go',
      [
        '1 nagoya>takayama',
        '2 takayama>shirakawa-go',
        '2 shirakawa-go>kanazawa',
        '4 kanazawa>osaka',
        '5 osaka>kansai-airport',
      ],
    ],
    ['the Hakone Ropeway with a stop', ['1 gora>owakudani', '1 owakudani>togendai']],
    ['the Hakone Ropeway with a stop, and back', ['1 sounzan>owakudani', '1 owakudani>togendai', '1 togendai>sounzan']],
    ['Hakone with a stop on a pass', ['1 odawara>owakudani', '1 owakudani>moto-hakone', '1 moto-hakone>odawara']],
    ['the Shinhotaka Ropeway', ['1 takayama>nishi-hotakaguchi', '1 nishi-hotakaguchi>takayama']],
    ['Koyasan', ['1 namba-nankai>koyasan-okunoin koya', '2 koyasan-okunoin>namba-nankai koya']],
    ['Kyushu by bus', ['1 hakata>kurokawa-onsen', '3 kurokawa-onsen>yufuin', '4 yufuin>beppu', '5 beppu>hakata']],
    [
      'Miyajima by tram',
      [
        '1 hiroshima-station-tram>genbaku-dome-mae',
        '1 genbaku-dome-mae>hiroden-miyajimaguchi',
        '1 miyajimaguchi-pier>miyajima-pier',
        '1 miyajima-pier>miyajimaguchi-pier',
        '1 hiroden-miyajimaguchi>genbaku-dome-mae',
      ],
    ],
    ['a ticket that expires before its end', ['1 tokyo>kyoto', '7 kyoto>hiroshima', '9 hiroshima>hakata']],
    [
      'a ticket that pays for part of a leg in its gap',
      ['1 niigata>akita', '1 akita>sendai-miyagi', '3 akita>niigata', '4 niigata>tokyo'],
    ],
    ['one ticket across the Chizu Express', ['1 tokyo>kyoto', '2 kyoto>tottori super-hakuto']],
    ['one ticket across the Ise Railway', ['1 tokyo>nagoya', '2 nagoya>shingu nanki']],
    ['a loop from Kyoto that ends at Yamashina', ['1 kyoto>tokyo', '3 tokyo>kanazawa', '6 kanazawa>kyoto']],
    ['across the Aoimori Railway', ['1 tokyo>ominato', '2 ominato>aomori', '3 aomori>sapporo', '6 sapporo>tokyo']],
  ])('rides %s for the plan’s total', (_name, legTexts) => {
    expectStepsToWork(buildLegs(legTexts), { preference, adults: 3, children: 1 });
  });

  test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
    'rides seeded trip %i for the plan’s total',
    (seed) => {
      const { legs, terms } = buildSeededTrip(seed);
      expectStepsToWork(legs, { ...terms, preference });
    },
  );
});

test('a traveller who changes to the Chizu Express outside the gates buys one ticket for the whole way', () => {
  const [leg] = buildLegs(['1 okayama>harima-tokusa']);
  const segmentId = 'okayama~local.jr-sanyo~kamigori~chizu-express-local~sayo~local.jr-kishin~harima-tokusa';
  expectStepsToWork([{ ...leg, segmentId }], { preference: 'keep_routes' });
});

test('a traveller whose stopover ticket meets a day pass at Nishi-Oi buys no side fare', () => {
  const { legs, terms } = buildSeededTrip(2387);
  expectStepsToWork(legs, { ...terms, preference: 'keep_routes' });
});

test.each(PASSES.filter(({ scope }) => scope === 'city' || scope === 'private'))(
  'a traveller who follows the steps tours the area of $id for the plan’s total',
  (pass) => {
    expectStepsToWork(buildLocalTour(pass, DATE, 1), { preference: 'lowest_price', adults: 2, children: 1 });
  },
);

describe('the traveller is stopped by steps that', () => {
  const stopoverLegs = buildLegs(['1 tokyo>kyoto', '3 kyoto>hiroshima']);
  const stopoverTrip = [stopoverLegs, [buildStopoverPurchase(stopoverLegs)]];
  const kyushuTrip = [buildLegs(['1 hakata>kokura sonic']), [buildProductPurchase('pass', 'kyushu-north-3')]];
  const nationalPurchases = [buildProductPurchase('pass', 'jrp-ord-7')];

  const removeSteps = (guide, kind) => (guide.steps = guide.steps.filter((step) => step.kind !== kind));
  const findExit = (guide) => listSteps(guide, 'gate').at(-1);

  function orderFareTicket(guide) {
    const [fareTicket] = listSteps(guideRide(guide.leg.segment.id, { paysByIcCard: false }), 'buy')[0].order.tickets;
    listSteps(guide, 'buy')[0].order.tickets.push(fareTicket);
  }

  function boardOtherTrain(guide, segmentId) {
    const otherGuide = guideRide(segmentId, { seat: 'unreserved' });
    removeSteps(guide, 'buy');
    guide.steps = guide.steps.map((step) => (step.kind === 'ride' ? listSteps(otherGuide, 'ride')[0] : step));
    guide.leg = otherGuide.leg;
  }

  // prettier-ignore
  test.each([
    ['leave the stopover ticket in the gate', stopoverTrip, ([guide]) => (findExit(guide).returnedItems = []), /left in the gate at kyoto/],
    ['order the base fare again on a stopover ticket', stopoverTrip, ([, guide]) => orderFareTicket(guide), /fare is bought and never needed/],
    ['order the base fare that they tap for', [buildLegs(['1 narita-airport-terminal-1>shibuya narita-express']), []], ([guide]) => orderFareTicket(guide), /fare is bought and never needed/],
    ['omit the express ticket', [buildLegs(['1 kansai-airport>kyoto haruka']), []], ([guide]) => removeSteps(guide, 'buy'), /conductor refuses haruka/],
    ['omit the collection', kyushuTrip, ([guide]) => removeSteps(guide, 'obtain'), /never bought or collected/],
    ['omit the reservation', kyushuTrip, ([guide]) => removeSteps(guide, 'buy'), /No seat is reserved/],
    ['board a Sakura to Kokura on the Kyushu pass', kyushuTrip, ([guide]) => boardOtherTrain(guide, 'hakata~sakura~kokura'), /gate at hakata finds no valid fare/],
    ['board a Nozomi on the national pass', [buildLegs(['1 tokyo>kyoto']), nationalPurchases], ([guide]) => boardOtherTrain(guide, 'tokyo~nozomi~kyoto'), /finds no express ticket/],
    ['put a boundary ticket in an automatic gate', [buildLegs(['1 shinjuku>kawaguchiko fuji-excursion']), nationalPurchases], ([guide]) => (findExit(guide).action = 'insert'), /Nothing presented pays/],
    ['use the pass after its last day', kyushuTrip, ([guide]) => (guide.leg = { ...guide.leg, leg: { date: '2027-02-08' } }), /Nothing shown allows a reservation/],
  ])('%s', (_name, [legs, purchases], mutateGuides, expectedMessage) => {
    const { terms, guides } = guideTrip(legs, { purchases });
    expect(() => followSteps(terms, guides)).not.toThrow();
    mutateGuides(guides);
    expect(() => followSteps(terms, guides)).toThrow(expectedMessage);
  });

  test('leave out an under-six who has a seat', () => {
    const { terms, guides } = guideTrip(buildLegs(['1 tokyo>kyoto']), { purchases: [] });
    expect(() => followSteps({ ...terms, seatedInfants: 1 }, guides)).toThrow(/Someone has no express/);
  });
});
