/** Plans for buses, trams, boats and ropeways. Expected totals are sums of published fares and prices. */
import { evaluatePlan } from '@/models/trips';
import { findAdvice } from '@/test/models/plan/findAdvice';
import { buildPlanInput, buildPurchase } from '@/test/support/plannedTrips';
import { sumBy } from '@/utils/collections';

function evaluate(legTexts, purchases = [], overrides = {}) {
  const [legs, terms] = buildPlanInput(legTexts, overrides);
  return evaluatePlan(legs, purchases, terms);
}

function summarizeBest(legTexts, overrides) {
  const { best } = findAdvice(...buildPlanInput(legTexts, { preference: 'keep_routes', ...overrides }));
  return [best.totalYen, best.purchases.map(({ product }) => product.id)];
}

/** Lists the legs of a tour of `stationIds` on one day, on trains without a surcharge. */
const listDayLegs = (day, ...stationIds) =>
  stationIds.slice(1).map((stationId, index) => `${day} ${stationIds[index]}>${stationId} local`);

const listOwedYen = ({ legs }) => legs.map(({ owedYen }) => owedYen);
const listReasons = ({ parts }) => parts.flatMap(({ refusals }) => refusals);

const HAKONE_STOPS = ['hakone-yumoto', 'gora', 'sounzan', 'owakudani', 'togendai', 'moto-hakone', 'hakone-yumoto'];
const HAKONE_FROM_SHINJUKU = listDayLegs(1, 'shinjuku', ...HAKONE_STOPS, 'shinjuku');
const ROPEWAY_WITH_STOP = listDayLegs(1, 'sounzan', 'owakudani', 'togendai');

describe('the Hakone loop', () => {
  test('from Shinjuku costs ¥8,322 by IC card', () => {
    const charges = evaluate(HAKONE_FROM_SHINJUKU).legs.flatMap((leg) => leg.charges);
    expect(sumBy(charges, ({ payment, adultYen }) => payment.adultIcYen ?? adultYen)).toBe(8322);
  });

  test('from Shinjuku costs ¥7,100 on the Freepass', () => {
    expect(summarizeBest(HAKONE_FROM_SHINJUKU)).toEqual([7100, ['hakone-shinjuku-2']]);
  });

  test('from Hakone-Yumoto costs less than the Freepass', () => {
    expect(summarizeBest(listDayLegs(1, ...HAKONE_STOPS))).toEqual([5800, []]);
  });
});

describe('the Hakone Ropeway', () => {
  test('is paid once with a stop at Owakudani', () => {
    expect(listOwedYen(evaluate(ROPEWAY_WITH_STOP, [], { children: 1 }))).toEqual([2000 + 700, 0]);
  });

  test.each([
    ['sounzan', 'owakudani', 'sounzan'],
    ['owakudani', 'togendai', 'sounzan'],
  ])('is paid again after turning back: %s, %s, %s', (...stationIds) => {
    expect(listOwedYen(evaluate(listDayLegs(1, ...stationIds)))).toEqual([2000, 2000]);
  });

  test('needs a ticket, not a tap, on both sides of the stop', () => {
    expect(evaluate(ROPEWAY_WITH_STOP).legs.map(({ chips }) => chips[0].kind)).toEqual(['ticket', 'ticket']);
  });

  test('is not in the full fare of the leg after the stop', () => {
    const { segment } = evaluate(listDayLegs(1, 'sounzan', 'owakudani', 'moto-hakone')).legs[1];
    expect([segment.totalYen, segment.icTotalYen]).toEqual([1700, 1700]);
  });

  test('is paid again on another day', () => {
    expect(listOwedYen(evaluate(['1 sounzan>owakudani', '2 owakudani>togendai']))).toEqual([2000, 2000]);
  });

  test('is ridden on a pass both before and after the stop', () => {
    expect(evaluate(ROPEWAY_WITH_STOP, [buildPurchase('hakone-odawara-2')]).purchases[0].legIndexes).toEqual([0, 1]);
  });
});

// prettier-ignore
test.each([
  ['Lake Chuzenji', listDayLegs(1, 'tobu-nikko', 'chuzenji-onsen', 'tobu-nikko'), 2300, ['nikko-bus-chuzenji']],
  ['Lake Chuzenji from Asakusa', listDayLegs(1, 'asakusa', 'tobu-nikko', 'chuzenji-onsen', 'tobu-nikko', 'asakusa'), 2 * 1400 + 2300, ['nikko-bus-chuzenji']],
  ['Nikko’s shrines from Asakusa', ['1 asakusa>tobu-nikko tobu-nikko-express', ...listDayLegs(1, 'tobu-nikko', 'nikko-toshogu', 'tobu-nikko', 'kinugawa-onsen', 'tobu-nikko'), '2 tobu-nikko>asakusa tobu-nikko-express'], 3000 + 2 * 1650, ['nikko-world-heritage']],
  ['Ohara', listDayLegs(1, 'kyoto', 'ohara-kyoto-bus', 'kyoto'), 1100, ['kyoto-subway-bus']],
  ['Shirakawa-go', ['1 nagoya>takayama hida', '2 takayama>shirakawa-go', '2 shirakawa-go>kanazawa', '4 kanazawa>kyoto', '5 kyoto>kansai-airport haruka'], 19800, ['takayama-hokuriku']],
  ['the snow monkeys', listDayLegs(1, 'nagano', 'yudanaka', 'snow-monkey-park', 'yudanaka', 'nagano'), 4100, []],
  ['Yakushima for a week', ['1 kagoshima-port>yakushima', '7 yakushima>kagoshima-port'], 25900, ['yakushima-jetfoil-return']],
  ['Yakushima for eight days', ['1 kagoshima-port>yakushima', '8 yakushima>kagoshima-port'], 2 * 14000, []],
  ['the Shinhotaka Ropeway', listDayLegs(1, 'shinhotaka', 'nishi-hotakaguchi', 'shinhotaka'), 3800, ['shinhotaka-ropeway-return']],
  ['the Shinhotaka Ropeway one way', listDayLegs(1, 'shinhotaka', 'nishi-hotakaguchi'), 2400, []],
  ['Miyajima by boat', listDayLegs(1, 'genbaku-dome-mae', 'miyajima-pier', 'genbaku-dome-mae'), 4400 + 100, ['peace-park-boat-return']],
])('the best plan for %s', (_name, legTexts, totalYen, productIds) => {
  expect(summarizeBest(legTexts)).toEqual([totalYen, productIds]);
});

test.each([
  ['lowest_price', 3980, 'koyasan-namba'],
  ['balanced', 4210, 'koyasan-namba-paper'],
])('the %s plan for Koyasan costs %i', (preference, totalYen, productId) => {
  const busStopIds = ['koyasan', 'koyasan-okunoin', 'koyasan', 'koyasan-garan', 'koyasan'];
  const legTexts = listDayLegs(1, 'namba-nankai', ...busStopIds, 'namba-nankai');
  expect(summarizeBest(legTexts, { preference })).toEqual([totalYen, [productId]]);
});

describe('the Alpine Route pass', () => {
  const legTexts = ['1 nagoya>toyama hida', '2 toyama>murodo', '2 murodo>shinano-omachi', '3 matsumoto>nagoya shinano'];

  test('is bought in its season', () => {
    expect(summarizeBest(legTexts, { startDate: '2027-11-06' })).toEqual([24500, ['alpine-takayama-matsumoto']]);
  });

  test('is not bought once its season has ended, though the route is open', () => {
    expect(summarizeBest(legTexts, { startDate: '2027-11-15' })[1]).toEqual([]);
  });
});

describe('a pass for any three of five days', () => {
  const legTexts = [
    '1 hakata>kurokawa-onsen',
    '2 kurokawa-onsen>yufuin',
    '3 beppu>kannawa-bus',
    '5 beppu>oita-airport',
  ];

  test('pays for the three dearest days', () => {
    const plan = evaluate(legTexts, [buildPurchase('sunq-north')]);
    expect([listOwedYen(plan), listReasons(plan.legs[2])]).toEqual([[0, 0, 390, 0], ['travel_days_used']]);
  });

  test('counts two legs on one day once', () => {
    const plan = evaluate(['1 kurokawa-onsen>hakata', ...legTexts.slice(0, 3)], [buildPurchase('sunq-north')]);
    expect(plan.owedYen).toBe(0);
  });
});

describe('the round trip of a pass', () => {
  const inboundLeg = '1 odawara>shinjuku romancecar';
  const boughtPass = buildPurchase('hakone-shinjuku-2', 1, { isBought: true });

  test('is not bought for the ride back alone', () => {
    expect(evaluate([inboundLeg], [buildPurchase('hakone-shinjuku-2')]).purchases[0].problem).toBe('unused');
  });

  test('pays for the ride back once it is bought', () => {
    expect(evaluate([inboundLeg], [boughtPass]).owedYen).toBe(1000);
  });

  test('cannot be ridden in the opposite order', () => {
    expect(evaluate([inboundLeg, '1 shinjuku>odawara romancecar'], [boughtPass]).owedYen).toBe(910 + 2 * 1000);
  });
});

test('the national pass is refused for a stop on the Aoimori Railway, with the reason', () => {
  const [leg] = evaluate(['1 aomori>asamushi-onsen'], [buildPurchase('jrp-ord-7', 1, { isBought: true })]).legs;
  expect(leg.chips[1]).toEqual({ kind: 'not_covered', reason: 'pass_through_only' });
});

test('Hiroden’s tram and ferry pass leaves no visitor tax to pay', () => {
  const legTexts = ['1 miyajimaguchi-pier>miyajima-pier'];
  expect(evaluate(legTexts, [buildPurchase('hiroden-ferry')], { operatorIds: ['matsudai-ferry'] }).owedYen).toBe(0);
});
