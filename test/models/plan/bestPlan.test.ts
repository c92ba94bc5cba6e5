import { buildLegDraft, buildPlanInput, buildPurchase, buildStopoverPurchase } from '@/test/support/plannedTrips';
import { buildOwnFareLeg } from '@/test/support/savedData';

import { findAdvice } from './findAdvice';

const findBest = (legInputs, overrides) => findAdvice(...buildPlanInput(legInputs, overrides)).best;
const listPurchaseIds = ({ purchases }) =>
  purchases.map(({ product, from, to }) => product?.id ?? `${from.id}>${to.id}`);
const summarize = (plan) => [plan.totalYen, listPurchaseIds(plan)];
const listTrainIds = ({ segment }) => segment.route.rides.flatMap(({ service }) => service.trainId ?? []);

const OWN_ROUTES = { preference: 'keep_routes' };
const LOWEST_PRICE = { preference: 'lowest_price' };
const NARITA = 'narita-airport-terminal-1';
const HIROSHIMA_RETURN = ['1 shin-osaka>hiroshima nozomi', '5 hiroshima>shin-osaka nozomi'];
const HAKATA_LEGS = [
  '1 tokyo>hakata hikari+sakura',
  '3 hakata>hiroshima sakura',
  '5 hiroshima>kyoto hikari+sakura',
  '7 kyoto>tokyo hikari',
];

describe('passes', () => {
  test.each([
    ['no pass helps to Kyoto and back', ['1 tokyo>kyoto hikari', '5 kyoto>tokyo hikari'], 2 * 13850, []],
    ['a JR West pass includes Nozomi', HIROSHIMA_RETURN, 17000, ['kansai-hiroshima']],
    [
      'a pass beats two airport rides',
      ['1 kansai-airport>kyoto haruka', '2 kyoto>kansai-airport haruka'],
      4700,
      ['kansai-2'],
    ],
    [
      'only the smaller JR East pass reaches Kawaguchiko',
      [
        '1 shinjuku>kawaguchiko fuji-excursion',
        '1 kawaguchiko>shinjuku fuji-excursion',
        '2 tokyo>karuizawa asama',
        '3 karuizawa>tokyo asama',
      ],
      16000,
      ['tokyo-wide'],
    ],
  ])('%s', (_name, legTexts, expectedYen, expectedIds) => {
    expect(summarize(findBest(legTexts, OWN_ROUTES))).toEqual([expectedYen, expectedIds]);
  });

  test('a family in northern Kyushu buys its pass, and reaches Mojiko on a train that it includes', () => {
    const legTexts = [
      '2 hakata>kumamoto sakura',
      '3 kumamoto>hakata sakura',
      '4 hakata>beppu sonic',
      '5 beppu>hakata sonic',
      '6 hakata>mojiko sakura',
    ];
    const plan = findBest(legTexts, { adults: 3, children: 1 });
    expect([...summarize(plan), listTrainIds(plan.legs[4])]).toEqual([3 * 16000 + 8500, ['kyushu-north-5'], ['sonic']]);
  });

  test('a pass starts on the day that it is first used', () => {
    const [{ firstDate, lastDate }] = findBest([
      '4 shin-osaka>hiroshima nozomi',
      '6 hiroshima>shin-osaka nozomi',
    ]).purchases;
    expect([firstDate, lastDate]).toEqual(['2027-03-08', '2027-03-12']);
  });

  test('a pass starts early to end before the next one of its issuer', () => {
    const legTexts = [
      '3 kyoto>kinosaki-onsen kinosaki',
      '4 kinosaki-onsen>kyoto kinosaki',
      '5 kyoto>kinosaki-onsen kinosaki',
      '6 hiroshima>hakata sakura',
      '10 hakata>hiroshima sakura',
      '10 hiroshima>hakata sakura',
    ];
    expect(findBest(legTexts, OWN_ROUTES).purchases.map(({ stored }) => stored)).toEqual([
      buildPurchase('kansai-wide', 1),
      buildPurchase('hiroshima-yamaguchi', 6),
    ]);
  });

  test('a longer pass is found although a shorter one looks as good', () => {
    const legTexts = ['1 kansai-airport>osaka haruka', '1 osaka>himeji local', '3 himeji>kyoto local'];
    expect(findBest([...legTexts, '3 kyoto>osaka local', '3 osaka>kyoto local'], OWN_ROUTES).totalYen).toBe(5500);
  });

  test('the whole party buys the same pass', () => {
    expect(summarize(findBest(HAKATA_LEGS, { adults: 2, children: 1, ...OWN_ROUTES }))).toEqual([
      125000,
      ['jrp-ord-7'],
    ]);
  });

  test('a subway ticket can lie inside the week of a national pass', () => {
    const subwayLegs = ['ginza>asakusa', 'asakusa>shibuya', 'shibuya>asakusa', 'asakusa>ginza'].map((journey) =>
      buildLegDraft(`7 ${journey}`, { operatorIds: ['tokyo-metro'] }),
    );
    expect(listPurchaseIds(findBest([...HAKATA_LEGS, ...subwayLegs], OWN_ROUTES))).toEqual([
      'jrp-ord-7',
      'tokyo-metro-24',
    ]);
  });

  test('no JR West pass is used before it is collected at Kanazawa', () => {
    const legTexts = ['1 tokyo>kanazawa hakutaka', '3 kanazawa>hiroshima', '5 hiroshima>hakata', '6 hakata>shin-osaka'];
    const { purchases } = findBest(legTexts);
    expect(purchases.map(({ product, legIndexes }) => [product.id, legIndexes])).toEqual([['west-all', [1, 2, 3]]]);
  });

  test('someone who lives in Japan gets no visitors’ pass or ticket', () => {
    expect(summarize(findBest(HIROSHIMA_RETURN, { livesInJapan: true, ...OWN_ROUTES }))).toEqual([2 * 10950, []]);
  });

  test('no pass is bought that is cheaper than paper fares but dearer than IC fares', () => {
    const legTexts = ['1 shinjuku>katase-enoshima local', '1 katase-enoshima>shinjuku local'];
    const plan = findBest(legTexts, { children: 2, operatorIds: ['odakyu'], ...LOWEST_PRICE });
    expect(summarize(plan)).toEqual([2 * (650 + 2 * 330), []]);
  });

  test('an under-six with a reserved seat needs a child’s pass', () => {
    expect(findBest(HIROSHIMA_RETURN, { seatedInfants: 1 }).totalYen).toBe(17000 + 8500);
  });

  test.each([
    ['a Friday', '2027-03-05', 820],
    ['a Saturday', '2027-03-06', 620],
    ['a public holiday', '2027-02-11', 620],
  ])('the Enjoy Eco Card has the price of %s', (_name, startDate, expectedYen) => {
    const legTexts = ['1 umeda>namba', '1 namba>umeda', '1 umeda>namba', '1 namba>umeda'];
    expect(findBest(legTexts, { startDate, operatorIds: ['osaka-metro'] }).totalYen).toBe(expectedYen);
  });

  test.each([
    ['2027-09-30', true],
    ['2027-10-01', false],
  ])('on %s, a pass that is sold until 30 September is bought: %s', (startDate, expected) => {
    const legTexts = Array.from({ length: 6 }, (_, index) => (index % 2 ? '1 yumeshima>namba' : '1 namba>yumeshima'));
    expect(listPurchaseIds(findBest(legTexts, { startDate, operatorIds: ['osaka-metro'] })).includes('osaka-30h')).toBe(
      expected,
    );
  });

  test.each([
    ['the national pass pays for an own fare that the traveller says it covers', 60000, true, ['jrp-ord-7']],
    ['no pass pays for any other own fare', 60000, false, []],
    ['on a tie, the plan with fewer purchases wins', 50000, true, []],
  ])('%s', (_name, fareYen, isCoveredByPass, expectedIds) => {
    const leg = buildOwnFareLeg({
      from: { stationId: 'tokyo', name: 'Tokyo' },
      fareYen,
      isCoveredByPass,
      date: '2027-03-05',
    });
    expect(listPurchaseIds(findBest([leg], LOWEST_PRICE))).toEqual(expectedIds);
  });
});

describe('visitor tickets', () => {
  const arriveOn = (day) => `${day} ${NARITA}>shinjuku narita-express`;
  const leaveOn = (day) => `${day} shinjuku>${NARITA} narita-express`;

  test.each([
    ['the N’EX round trip lasts to day 14', [arriveOn(1), leaveOn(14)], 5200],
    ['the N’EX round trip does not last to day 15', [arriveOn(1), leaveOn(15)], 2 * 3330],
    ['the N’EX round trip must start at the airport', [leaveOn(1), arriveOn(3)], 2 * 3330],
    ['a single Haruka ride takes the one-way ticket', ['1 kansai-airport>kyoto haruka'], 2700],
    ['the Haruka ticket includes the connection to Kobe', ['1 kansai-airport>kobe haruka'], 2300],
    [
      'two Skyliner rides take the return ticket',
      [`1 ${NARITA}>nippori skyliner`, `5 nippori>${NARITA} skyliner`],
      4500,
    ],
    ['Osaka to Hiroshima takes the Sanyo ticket', ['1 osaka>hiroshima'], 7900],
    ['Kanazawa to Kyoto takes the Hokuriku ticket', ['1 kanazawa>kyoto tsurugi+thunderbird'], 6500],
    ['a one-way ticket is bought only once', [HIROSHIMA_RETURN[0], '9 hiroshima>shin-osaka nozomi'], 7900 + 10950],
  ])('%s', (_name, legTexts, expectedYen) => {
    expect(findBest(legTexts, OWN_ROUTES).totalYen).toBe(expectedYen);
  });

  test.each([
    ['the Haruka', '1 kansai-airport>kyoto haruka', 2 * 2700 + 1350],
    ['the Rapi:t', '1 kansai-airport>namba-nankai rapit', 2 * 1410 + 710],
  ])('two adults and a child pay for %s', (_name, legText, expectedYen) => {
    expect(findBest([legText], { adults: 2, children: 1, ...OWN_ROUTES }).totalYen).toBe(expectedYen);
  });

  test('none pays for a Green seat', () => {
    expect(listPurchaseIds(findBest([arriveOn(1), leaveOn(5)], { seat: 'green' }))).toEqual([]);
  });

  test('Balanced keeps the airport express', () => {
    expect(summarize(findBest([arriveOn(1), leaveOn(11)]))).toEqual([5200, ['nex-round-trip']]);
  });

  test('Lowest price gives up the airport express', () => {
    expect(listTrainIds(findBest([arriveOn(1)], LOWEST_PRICE).legs[0])).toEqual([]);
  });
});

describe('stopover tickets', () => {
  test('two tickets serve the classic route', () => {
    const legTexts = [
      '3 tokyo>kyoto hikari',
      '5 kyoto>hiroshima hikari+sakura',
      '6 hiroshima>shin-osaka sakura',
      '7 shin-osaka>tokyo hikari',
    ];
    expect(summarize(findBest(legTexts, OWN_ROUTES))).toEqual([
      2 * 11880 + 20380,
      ['tokyo>hiroshima', 'hiroshima>tokyo'],
    ]);
  });

  test('Tokyo, Kanazawa, Kyoto, Tokyo is one circular ticket through Yamashina', () => {
    const plan = findBest(['1 tokyo>kanazawa kagayaki', '3 kanazawa>kyoto', '6 kyoto>tokyo hikari']);
    expect(summarize(plan)).toEqual([14300 + 2 * 180 + 6900 + 3980 + 5490, ['tokyo>tokyo']]);
  });

  test('the same loop from Kyoto has no side fare', () => {
    const plan = findBest(['1 kyoto>tokyo hikari', '3 tokyo>kanazawa kagayaki', '6 kanazawa>kyoto']);
    expect(plan.totalYen).toBe(14300 + 5490 + 6900 + 3980);
  });

  test('a ticket that saves ¥30 is not advised', () => {
    expect(summarize(findBest(['1 tokyo>kyoto hikari', '3 kyoto>osaka', '4 osaka>tokyo hikari']))).toEqual([28830, []]);
  });

  test.each([
    ['westbound', ['1 tokyo>kyoto', '2 kyoto>osaka', '3 osaka>hiroshima']],
    ['eastbound', ['1 hiroshima>osaka', '2 osaka>kyoto', '3 kyoto>tokyo']],
  ])('the %s ticket is broken at Shin-Osaka for a stay in Osaka', (_name, legTexts) => {
    expect(findBest(legTexts, { livesInJapan: true, ...OWN_ROUTES }).totalYen).toBe(11880 + 2 * 180 + 5490 + 4700);
  });

  test('a ticket includes a short gap that is not ridden by JR', () => {
    const plan = findBest(['1 tokyo>kyoto hikari', '4 shin-osaka>hiroshima sakura'], {
      livesInJapan: true,
      ...OWN_ROUTES,
    });
    expect(summarize(plan)).toEqual([11880 + 5490 + 4700, ['tokyo>hiroshima']]);
  });

  test.each([
    ['a gap of 131 km', ['1 tokyo>kyoto hikari', '3 himeji>hakata sakura'], 14080],
    ['a gap that only the shinkansen crosses', ['1 tokyo>kyoto hikari', '3 shin-kobe>hiroshima sakura'], 11880],
    ['the gap in a loop', ['1 tokyo>kanazawa kagayaki', '5 kyoto>tokyo hikari'], 14300],
  ])('a ticket includes %s', (_name, legTexts, expectedYen) => {
    const { purchases } = findBest(legTexts, { livesInJapan: true, ...OWN_ROUTES });
    expect(purchases.map(({ price, legIndexes }) => [price.partyYen, legIndexes])).toEqual([[expectedYen, [0, 1]]]);
  });

  test.each([
    ['Tokyo to Hiroshima lasts to day 6', ['1 tokyo>kyoto', '6 kyoto>hiroshima'], [[0, 1]]],
    ['Tokyo to Hiroshima does not last to day 7', ['1 tokyo>kyoto', '7 kyoto>hiroshima'], []],
    [
      'a day trip can lie between its legs',
      ['1 tokyo>kyoto', '2 kyoto>inari', '2 inari>kyoto', '3 kyoto>hiroshima'],
      [[0, 3]],
    ],
    ['it cannot go back along its route', ['1 tokyo>shin-osaka', '2 shin-osaka>kyoto local'], []],
  ])('%s', (_name, legTexts, expectedLegIndexes) => {
    const { purchases } = findBest(legTexts, { livesInJapan: true, ...OWN_ROUTES });
    expect(purchases.map(({ legIndexes }) => legIndexes)).toEqual(expectedLegIndexes);
  });
});

describe('reroutes', () => {
  const KYOTO_LEGS = ['1 kyoto>hiroshima nozomi', '2 hiroshima>kyoto nozomi'];
  const HIMEJI_LEGS = ['1 osaka>himeji local', '3 himeji>kyoto hikari'];

  test('a change at Shin-Osaka puts Kyoto to Hiroshima on a JR West pass', () => {
    const plan = findBest(KYOTO_LEGS);
    expect([plan.totalYen, plan.legs[0].reroute.addedChangeCount]).toEqual([17000, 1]);
  });

  test('Keep my trains changes no route', () => {
    expect(findBest(KYOTO_LEGS, OWN_ROUTES).legs.map(listTrainIds)).toEqual([['nozomi'], ['nozomi']]);
  });

  test('a rapid train is taken without a pass', () => {
    expect(summarize(findBest(HIMEJI_LEGS))).toEqual([3670, []]);
  });

  test('a Green seat is not given up', () => {
    expect(findBest(HIMEJI_LEGS, { seat: 'green', ...LOWEST_PRICE }).legs[1].segment.seat).toBe('green');
  });

  test.each([
    ['is ridden', { isRidden: true }],
    ['has a booked seat', { seatNumber: '7A' }],
  ])('a leg that %s keeps its train', (_name, details) => {
    expect(listTrainIds(findBest([{ ...buildLegDraft(HIMEJI_LEGS[1]), ...details }]).legs[0])).toEqual(['hikari']);
  });

  test('Balanced keeps a Nozomi that costs ¥320 more than a slower Hikari', () => {
    expect(findBest(['1 tokyo>shin-osaka nozomi']).totalYen).toBe(14720);
  });

  test('Balanced does not move a leg to a train that runs once a day', () => {
    const [{ segment }] = findBest([{ ...buildLegDraft('1 shinjuku>nikko'), toPlaceId: 'nikko' }]).legs;
    expect(Math.min(...segment.route.rides.map(({ runsPerDay }) => runsPerDay))).toBeGreaterThan(1);
  });

  test('Balanced counts a change within a long ride on stopping trains', () => {
    const [{ segment }] = findBest(['1 kinosaki-onsen>kyoto kinosaki'], { startDate: '2027-03-28' }).legs;
    expect(segment.route.rides.map(({ service }) => service.kind)).toEqual(['limited_express']);
  });

  test('Nozomi legs move to Hikari for the national pass', () => {
    const legTexts = ['1 tokyo>shin-osaka', '2 shin-osaka>tokyo', '3 tokyo>shin-osaka', '4 shin-osaka>tokyo'];
    expect(findBest(legTexts.map((text) => `${text} nozomi`)).totalYen).toBe(50000);
  });

  test('a leg moves to a limited express that the pass includes', () => {
    const plan = findBest(
      ['1 tokyo>atami kodama', '1 atami>tokyo kodama', '2 tokyo>karuizawa', '2 karuizawa>tokyo'],
      LOWEST_PRICE,
    );
    expect([plan.totalYen, listTrainIds(plan.legs[0])]).toEqual([16000, ['odoriko']]);
  });

  test('a leg moves to a train that stops at the edge of the pass’s area', () => {
    const legTexts = ['1 osaka>nagano thunderbird+kagayaki', '3 nagano>kyoto kagayaki+thunderbird'];
    const purchases = [buildPurchase('kansai-hokuriku', 1, { isBought: true })];
    expect(findBest(legTexts, { purchases, ...LOWEST_PRICE }).totalYen).toBe(19000 + 2 * 3440);
  });

  test.each([
    [['1 osaka>nagano thunderbird+kagayaki', '3 nagano>kyoto kagayaki+thunderbird'], 25880],
    [['1 kansai-airport>osaka', '1 osaka>himeji', '3 himeji>kyoto'], 5500],
  ])('the lowest price of %j is at most %i', (legTexts, maxYen) => {
    expect(findBest(legTexts, LOWEST_PRICE).totalYen).toBeLessThanOrEqual(maxYen);
  });

  test.each([
    ['a place may end at another of its stations', 'nara', 'kintetsu-nara'],
    ['a station ends there', undefined, 'nara'],
  ])('a leg to %s', (_name, toPlaceId, expectedStationId) => {
    const leg = { ...buildLegDraft('1 kyoto>nara local', { operatorIds: ['jr-west'] }), toPlaceId };
    const purchases = [buildPurchase('kintetsu-1', 1, { isBought: true })];
    expect(findBest([leg], { purchases, ...LOWEST_PRICE }).legs[0].segment.toStationId).toBe(expectedStationId);
  });
});

describe('a bought purchase', () => {
  test('stays in the plan although another would have been cheaper', () => {
    const purchases = [buildPurchase('sanyo-sanin', 1, { isBought: true })];
    expect(summarize(findBest(HIROSHIMA_RETURN, { purchases }))).toEqual([23000, ['sanyo-sanin']]);
  });

  test('rules out another pass of its issuer on its days', () => {
    const purchases = [buildPurchase('kansai-1', 3, { isBought: true })];
    expect(findBest(HIROSHIMA_RETURN, { purchases, ...OWN_ROUTES }).totalYen).toBe(2700 + 7900 + 10950);
  });

  test('that is a stopover ticket is used rather than a pass that would replace it', () => {
    const legTexts = ['1 tokyo>kyoto hikari', '3 kyoto>hiroshima hikari+sakura', '5 hiroshima>shin-osaka sakura'];
    const purchases = [buildStopoverPurchase(legTexts.slice(0, 2), { isBought: true })];
    expect(findBest(legTexts, { purchases }).totalYen).toBe(11880 + 5490 + 4700 + 7900);
  });
});

test('a leg dated before the start date can be on a pass', () => {
  expect(findBest(['0 shin-osaka>hiroshima nozomi', '1 hiroshima>shin-osaka nozomi']).totalYen).toBe(17000);
});

test('a walk costs nothing', () => {
  expect(summarize(findBest(['1 osaka>umeda']))).toEqual([0, []]);
});
