import { evaluatePlan } from '@/models/trips';
import { buildLegDraft, buildPlanInput, buildPurchase, buildStopoverPurchase } from '@/test/support/plannedTrips';
import { buildOwnFareLeg } from '@/test/support/savedData';

const NARITA = 'narita-airport-terminal-1';
const KYOTO_RETURN = ['1 tokyo>kyoto hikari', '8 kyoto>tokyo hikari'];

function evaluate(legInputs, purchases, overrides) {
  const [legs, terms] = buildPlanInput(legInputs, overrides);
  return evaluatePlan(legs, purchases, terms);
}

const listOwedYen = ({ legs }) => legs.map(({ owedYen }) => owedYen);
const listReasons = ({ parts }) => parts.flatMap(({ refusals }) => refusals);

describe('a pass', () => {
  test('pays nothing after its last day', () => {
    const leg = evaluate(KYOTO_RETURN, [buildPurchase('jrp-ord-7')]).legs[1];
    expect([leg.owedYen, leg.chips[1].kind, listReasons(leg)]).toEqual([13850, 'outside_window', ['outside_days']]);
  });

  test('is named on the chip of a leg that it pays for, with what is left', () => {
    const [{ kind, purchase, owedYen }] = evaluate(['1 tokyo>kyoto nozomi'], [buildPurchase('jrp-ord-7')]).legs[0]
      .planChips;
    expect([kind, purchase.product.id, owedYen]).toEqual(['paid_by', 'jrp-ord-7', 4960]);
  });

  test('is priced at its cheapest seller', () => {
    const [{ price, otherSellers }] = evaluate([], [buildPurchase('kyushu-north-5')]).purchases;
    expect([price.partyYen, otherSellers]).toEqual([16000, [{ seller: 'station', partyYen: 17000 }]]);
  });

  test.each([
    ['uncertain while it cannot be bought', '2027-02-04', false, 1, 3000],
    ['certain once it can', '2027-02-05', false, 0, 0],
    ['certain once it is bought', '2027-02-04', true, 0, 0],
  ])('has a held price that is %s', (_name, today, isBought, expectedReasonCount, expectedMarginYen) => {
    const { estimateReasons, marginYen } = evaluate(KYOTO_RETURN, [buildPurchase('jrp-ord-7', 1, { isBought })], {
      today,
    });
    expect([estimateReasons.length, marginYen]).toEqual([expectedReasonCount, expectedMarginYen]);
  });

  test.each([
    ['reserved', 50000 + 25000],
    ['unreserved', 50000],
  ])('for an adult and an under-six in %s seats costs %i', (seat, expectedYen) => {
    const legTexts = ['1 tokyo>kyoto hikari', '2 kyoto>tokyo hikari'];
    expect(evaluate(legTexts, [buildPurchase('jrp-ord-7')], { seatedInfants: 1, seat }).totalYen).toBe(expectedYen);
  });
});

describe('collection', () => {
  const LEG_TEXTS = ['1 tokyo>kanazawa hakutaka', '3 kanazawa>kyoto tsurugi+thunderbird'];

  test('a pass is not used on the way to where it is collected', () => {
    const plan = evaluate(LEG_TEXTS, [buildPurchase('kansai-hokuriku')]);
    expect([listOwedYen(plan), listReasons(plan.legs[0])]).toEqual([[14600, 0], ['not_collected']]);
  });

  test('it is collected on arrival', () => {
    const { station, date, timing } = evaluate(LEG_TEXTS, [buildPurchase('kansai-hokuriku')]).purchases[0].collection;
    expect([station.id, date, timing]).toEqual(['kanazawa', '2027-03-05', 'after_leg']);
  });

  test('another station of the same city counts', () => {
    const { collection } = evaluate(['1 nijo>kinosaki-onsen'], [buildPurchase('kansai-wide')]).purchases[0];
    expect([collection.station.id, collection.isAtLegStation]).toEqual(['kyoto', false]);
  });

  test('changing trains at a collection station does not count', () => {
    const [purchase] = evaluate(['1 nagoya>kinosaki-onsen'], [buildPurchase('kansai-wide')]).purchases;
    expect([purchase.problem, purchase.collection.kind]).toEqual(['not_collectable', 'off_trip']);
  });

  test('a day ticket from a machine is not used before the traveller has been in its area', () => {
    const plan = evaluate(['1 maihama>tokyo', '1 tokyo>maihama'], [buildPurchase('tokunai')]);
    expect([plan.purchases[0].legIndexes, listReasons(plan.legs[0])]).toEqual([[1], ['not_collected']]);
  });

  test('the Shikoku pass is not collected at Okayama', () => {
    const plan = evaluate(['1 okayama>matsuyama shiokaze', '2 matsuyama>takamatsu'], [buildPurchase('shikoku-3')]);
    expect(plan.purchases[0].legIndexes).toEqual([1]);
  });

  test.each([
    ['does not count for a pass that is still to buy', false, []],
    ['counts for a bought pass', true, [0]],
  ])('an unconfirmed station %s', (_name, isBought, expectedLegIndexes) => {
    const plan = evaluate(['1 hiroshima>shin-osaka sakura'], [buildPurchase('jrp-ord-7', 1, { isBought })]);
    expect(plan.purchases[0].legIndexes).toEqual(expectedLegIndexes);
  });

  test('a bought pass that cannot be collected on the trip is taken to be in hand', () => {
    const plan = evaluate(['1 yufuin>hita yufu'], [buildPurchase('kyushu-north-3', 1, { isBought: true })]);
    expect([plan.owedYen, plan.purchases[0].collection.kind]).toEqual([0, 'off_trip']);
  });
});

describe('limits', () => {
  const HARUKA_LEGS = [
    '1 kansai-airport>tennoji haruka',
    '1 kyoto>kansai-airport haruka',
    '1 kansai-airport>kyoto haruka',
  ];
  const listKumamotoLegs = (length) =>
    Array.from({ length }, (_, index) => `1 ${index % 2 ? 'kumamoto>hakata' : 'hakata>kumamoto'} sakura`);

  test('the two free Haruka seats go to the dearest rides', () => {
    const plan = evaluate(HARUKA_LEGS, [buildPurchase('kansai-1')]);
    expect([listOwedYen(plan), listReasons(plan.legs[0])]).toEqual([[1290, 0, 0], ['reservations_used']]);
  });

  test('unreserved Haruka rides are unlimited', () => {
    expect(evaluate(HARUKA_LEGS, [buildPurchase('kansai-1')], { seat: 'unreserved' }).owedYen).toBe(0);
  });

  test('the seventh reservation in northern Kyushu costs ¥1,000, and half for a child', () => {
    const plan = evaluate(listKumamotoLegs(7), [buildPurchase('kyushu-north-3')], { children: 1 });
    expect(listOwedYen(plan)).toEqual([0, 0, 0, 0, 0, 0, 1500]);
  });

  test('a train over two railways takes one reservation', () => {
    const legTexts = Array.from(
      { length: 6 },
      (_, index) => `1 ${index % 2 ? 'shingu>nagoya' : 'nagoya>shingu'} nanki`,
    );
    expect(evaluate(legTexts, [buildPurchase('ise-kumano')]).owedYen).toBe(0);
  });

  test('a Nikko pass pays for one round trip only', () => {
    const legTexts = ['1 asakusa>tobu-nikko local', '1 tobu-nikko>asakusa local', '2 asakusa>shimo-imaichi local'];
    const { legs } = evaluate(legTexts, [buildPurchase('nikko-world-heritage')], { operatorIds: ['tobu'] });
    expect(legs.map(({ chips }) => chips[1].reason)).toEqual([undefined, undefined, 'round_trip_used']);
  });

  test('a one-way ticket pays for one ride', () => {
    const legTexts = ['1 shin-osaka>hiroshima sakura', '1 hiroshima>shin-osaka sakura'];
    expect(listOwedYen(evaluate(legTexts, [buildPurchase('one-way-osaka-hiroshima')]))).toEqual([0, 10420]);
  });

  test('a round trip ticket pays for no ride to the airport before one from it', () => {
    const legTexts = [`1 ${NARITA}>nippori skyliner`, `2 shinjuku>${NARITA} narita-express`];
    expect(evaluate(legTexts, [buildPurchase('nex-round-trip')]).purchases[0].problem).toBe('unused');
  });
});

describe('a stopover ticket', () => {
  const LOOP = ['1 tokyo>kanazawa kagayaki', '3 kanazawa>kyoto tsurugi+thunderbird', '6 kyoto>tokyo hikari'];
  const WESTBOUND = ['1 tokyo>kyoto hikari', '3 kyoto>hiroshima hikari+sakura'];
  const evaluateLoop = () => evaluate(LOOP, [buildStopoverPurchase(LOOP)]);

  test('is described as it is printed', () => {
    const [{ price, originZone, isCircular, lastDate, stopovers, finalLegIndex }] = evaluateLoop().purchases;
    expect([price.partyYen, originZone.nameJa, isCircular, lastDate]).toEqual([
      14300,
      '東京都区内',
      true,
      '2027-03-11',
    ]);
    expect([stopovers.map(({ id }) => id), finalLegIndex]).toEqual([['kanazawa', 'yamashina'], 2]);
  });

  test('names its lines and the stations between them', () => {
    const [{ via }] = evaluate(WESTBOUND, [buildStopoverPurchase(WESTBOUND)]).purchases;
    expect(via.map(({ nameJa }) => nameJa)).toEqual(['東海道新幹線', '新大阪', '山陽新幹線']);
  });

  test('leaves a side fare that cannot be tapped', () => {
    const { from, to, partyYen, payment } = evaluateLoop().legs[2].charges[0];
    expect([from.id, to.id, partyYen, payment.reason.kind]).toEqual(['kyoto', 'yamashina', 180, 'side_fare']);
  });

  test.each([
    ['another train', ['1 tokyo>kyoto nozomi', WESTBOUND[1]], [5810, 4700]],
    ['another station of its city zone', ['1 shinjuku>kyoto hikari', WESTBOUND[1]], [5490, 4700]],
    ['one more stopover', ['1 tokyo>nagoya hikari', '2 nagoya>kyoto hikari', WESTBOUND[1]], [4710, 3060, 4700]],
    ['a leg moved beyond its six days', [WESTBOUND[0], '7 kyoto>hiroshima hikari+sakura'], [5490, 11300]],
  ])('after an edit to %s', (_name, legTexts, expectedYen) => {
    expect(listOwedYen(evaluate(legTexts, [buildStopoverPurchase(WESTBOUND)]))).toEqual(expectedYen);
  });
});

test('many stopover tickets over the same track are each used as they were bought', () => {
  const journeys = Array.from({ length: 8 }, () => ['1 tokyo>kyoto hikari', '1 kyoto>hiroshima hikari+sakura']);
  const purchases = journeys.map((legTexts) => buildStopoverPurchase(legTexts));
  expect(evaluate(journeys.flat(), purchases).totalYen).toBe(8 * (11880 + 5490 + 4700));
});

describe('a stored plan', () => {
  test.each([
    ['unused', [buildPurchase('jrp-ord-7', 20)], {}],
    ['not_eligible', [buildPurchase('jrp-ord-7')], { livesInJapan: true }],
    ['not_on_sale', [buildPurchase('osaka-30h', 1, { startDate: '2027-10-01' })], {}],
    ['not_on_sale', [buildPurchase('osaka-eco-holiday')], {}],
    ['overlaps_other_pass', [buildPurchase('jrp-ord-7'), buildPurchase('jrp-ord-7', 7, { isBought: true })], {}],
  ])('flags a purchase that is %s', (expectedProblem, purchases, overrides) => {
    expect(evaluate(KYOTO_RETURN, purchases, overrides).purchases[0].problem).toBe(expectedProblem);
  });

  test.each([
    buildPurchase('withdrawn'),
    ...[[], [''], ['tokyo~withdrawn~kyoto'], ['osaka~walk~umeda'], ['umeda~local.osaka-midosuji~namba']].map(
      (segmentIds) => ({ kind: 'stopover_ticket', segmentIds, startDate: '2027-03-05', isBought: true }),
    ),
  ])('sets aside the invalid purchase %j', (purchase) => {
    const { invalidPurchases, totalYen } = evaluate(KYOTO_RETURN, [purchase]);
    expect([invalidPurchases.map(({ stored }) => stored), totalYen]).toEqual([[purchase], 2 * 13850]);
  });

  test.each([
    ['its planned route', 'tokyo~nozomi~kyoto', 14170],
    ['the traveller’s own route if the planned one is gone', 'tokyo~withdrawn~kyoto', 13850],
  ])('rides %s', (_name, plannedSegmentId, expectedYen) => {
    expect(evaluate([{ ...buildLegDraft(KYOTO_RETURN[0]), plannedSegmentId }], []).totalYen).toBe(expectedYen);
  });
});

test('the totals leave out an own fare that is not entered', () => {
  const { totalYen, omittedLegIndexes } = evaluate([KYOTO_RETURN[0], buildOwnFareLeg({ fareYen: null })], []);
  expect([totalYen, omittedLegIndexes]).toEqual([13850, [1]]);
});

test('a forecast season is one reason for the trip, with ¥200 for each seat', () => {
  const { estimateReasons, marginYen } = evaluate(KYOTO_RETURN, [], { startDate: '2027-06-04', adults: 2 });
  expect([estimateReasons, marginYen]).toEqual([[{ kind: 'forecast_season' }], 800]);
});
