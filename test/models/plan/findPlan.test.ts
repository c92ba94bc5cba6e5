import { findPlan } from '@/models/plan/findPlan';

import { buildLegDraft, buildPricedTrip } from '@/test/support/plannedTrips';

const planTrip = (legInputs, overrides) => findPlan(...buildPricedTrip(legInputs, overrides));
const listPurchaseIds = ({ purchases }) => purchases.map((purchase) => purchase.productId ?? purchase.name);

const FIXED_ROUTES = { preference: 'keep_routes' };
const NARITA = 'narita-airport-terminal-1';
const CLASSIC_LEGS = [
  '3 tokyo>kyoto hikari',
  '5 kyoto>hiroshima hikari+sakura',
  '6 hiroshima>shin-osaka sakura',
  '7 shin-osaka>tokyo hikari',
];
const HAKATA_LEGS = [
  '1 tokyo>hakata hikari+sakura',
  '3 hakata>hiroshima sakura',
  '5 hiroshima>kyoto hikari+sakura',
  '7 kyoto>tokyo hikari',
];

describe('passes', () => {
  test.each([
    ['no pass helps to Kyoto and back', ['1 tokyo>kyoto hikari', '5 kyoto>tokyo hikari'], 2 * 13850, []],
    [
      'no pass helps to Osaka and back by Nozomi',
      ['1 tokyo>shin-osaka nozomi', '5 shin-osaka>tokyo nozomi'],
      2 * 14720,
      [],
    ],
    [
      'a JR West pass includes Nozomi',
      ['1 shin-osaka>hiroshima nozomi', '5 hiroshima>shin-osaka nozomi'],
      17000,
      ['kansai-hiroshima'],
    ],
    [
      'a 5-day pass does not reach day 6',
      ['1 shin-osaka>hiroshima nozomi', '6 hiroshima>shin-osaka nozomi'],
      2 * 10950,
      [],
    ],
    [
      'a pass beats two airport tickets',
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
    const plan = planTrip(legTexts);
    expect([plan.totalYen, listPurchaseIds(plan)]).toEqual([expectedYen, expectedIds]);
  });

  test('a pass starts on the day that it is first used', () => {
    const plan = planTrip(['4 shin-osaka>hiroshima nozomi', '6 hiroshima>shin-osaka nozomi']);
    expect(plan.purchases).toMatchObject([{ startDate: '2027-03-08', endDate: '2027-03-12' }]);
  });

  test('a pass starts early to end before the next one of its issuer', () => {
    const plan = planTrip(
      [
        '3 kyoto>kinosaki-onsen kinosaki',
        '4 kinosaki-onsen>kyoto kinosaki',
        '5 kyoto>kinosaki-onsen kinosaki',
        '6 hiroshima>hakata sakura',
        '10 hakata>hiroshima sakura',
      ],
      FIXED_ROUTES,
    );
    expect(plan.purchases).toMatchObject([
      { productId: 'kansai-wide', startDate: '2027-03-05' },
      { productId: 'hiroshima-yamaguchi', startDate: '2027-03-10' },
    ]);
  });

  test('the whole party buys the same pass', () => {
    const plan = planTrip(HAKATA_LEGS, { adults: 2, children: 1, ...FIXED_ROUTES });
    expect([plan.totalYen, listPurchaseIds(plan)]).toEqual([2 * 50000 + 25000, ['jrp-ord-7']]);
  });

  test('a subway ticket can lie inside the week of a national pass', () => {
    const subwayLegs = ['ginza>asakusa', 'asakusa>shibuya', 'shibuya>asakusa', 'asakusa>ginza'].map((journey) =>
      buildLegDraft(`7 ${journey}`, { operatorIds: ['tokyo-metro'] }),
    );
    expect(listPurchaseIds(planTrip([...HAKATA_LEGS, ...subwayLegs], FIXED_ROUTES))).toEqual([
      'jrp-ord-7',
      'tokyo-metro-24',
    ]);
  });

  test('a leg that leaves the area pays for a ticket from the boundary', () => {
    const plan = planTrip(
      [
        '1 shin-osaka>hiroshima sakura',
        '2 hiroshima>shin-osaka sakura',
        '3 shin-osaka>hiroshima sakura',
        '4 hiroshima>tokyo nozomi',
      ],
      FIXED_ROUTES,
    );
    expect(plan.legs[3].charges).toMatchObject([{ ends: ['Shin-Osaka', 'Tokyo'], yen: 8910 }, { yen: 14720 - 8910 }]);
  });

  test('a Kyushu pass does not cover the shinkansen from Hakata to Kokura', () => {
    const plan = planTrip(
      ['1 hakata>kagoshima-chuo sakura', '2 kagoshima-chuo>hakata sakura', '3 hakata>kokura sakura'],
      FIXED_ROUTES,
    );
    expect(plan.purchases).toMatchObject([{ productId: 'kyushu-all-3', legIndexes: [0, 1] }]);
  });

  test.each([
    ['a Friday', '2027-03-05', 820],
    ['a Saturday', '2027-03-06', 620],
    ['a public holiday', '2027-02-11', 620],
  ])('the Enjoy Eco Card has the price of %s', (_name, startDate, expectedYen) => {
    const legTexts = ['1 umeda>namba', '1 namba>umeda', '1 umeda>namba', '1 namba>umeda'];
    expect(planTrip(legTexts, { startDate, operatorIds: ['osaka-metro'] }).totalYen).toBe(expectedYen);
  });
});

describe('limits', () => {
  const HARUKA_LEGS = [
    '1 kansai-airport>kyoto haruka',
    '1 kyoto>kansai-airport haruka',
    '1 kansai-airport>kyoto haruka',
  ];

  test('the third reserved Haruka ride on a Kansai Area Pass pays its surcharge', () => {
    expect(planTrip(HARUKA_LEGS).totalYen).toBe(2700 + 1730);
  });

  test('unreserved Haruka rides are unlimited', () => {
    expect(planTrip(HARUKA_LEGS, { seat: 'unreserved' }).totalYen).toBe(2700);
  });

  test('the seventh reservation on a Northern Kyushu pass costs ¥1,000', () => {
    const legTexts = Array.from(
      { length: 7 },
      (_, index) => `1 ${index % 2 ? 'kumamoto>hakata' : 'hakata>kumamoto'} sakura`,
    );
    expect(planTrip(legTexts).totalYen).toBe(15000 + 1000);
  });

  test('a Nikko pass pays for one round trip only', () => {
    const legTexts = [
      '1 asakusa>kinugawa-onsen local',
      '1 kinugawa-onsen>asakusa local',
      '2 asakusa>shimo-imaichi local',
    ];
    const plan = planTrip(legTexts, { operatorIds: ['tobu'] });
    expect(plan.purchases).toMatchObject([{ productId: 'nikko-world-heritage' }]);
    expect(plan.legs.filter(({ owedYen }) => owedYen > 0)).toHaveLength(1);
  });
});

describe('airport tickets', () => {
  const buildArrivalLeg = (day) => `${day} ${NARITA}>shinjuku narita-express`;
  const buildDepartureLeg = (day) => `${day} shinjuku>${NARITA} narita-express`;

  test.each([
    ['the N’EX round trip joins two legs', [buildArrivalLeg(1), buildDepartureLeg(11)], 5200],
    ['the N’EX round trip lasts to day 14', [buildArrivalLeg(1), buildDepartureLeg(14)], 5200],
    ['the N’EX round trip does not last to day 15', [buildArrivalLeg(1), buildDepartureLeg(15)], 2 * 3330],
    ['the N’EX round trip must start at the airport', [buildDepartureLeg(1), buildArrivalLeg(3)], 2 * 3330],
    ['a single Haruka ride takes the one-way ticket', ['1 kansai-airport>kyoto haruka'], 2700],
    ['the Haruka ticket includes the connection to Kobe', ['1 kansai-airport>kobe haruka'], 2300],
    [
      'two Skyliner rides take the return ticket',
      [`1 ${NARITA}>nippori skyliner`, `5 nippori>${NARITA} skyliner`],
      4500,
    ],
  ])('%s', (_name, legTexts, expectedYen) => {
    expect(planTrip(legTexts).totalYen).toBe(expectedYen);
  });

  test('an airport ticket does not pay for a Green seat', () => {
    expect(planTrip([buildArrivalLeg(1), buildDepartureLeg(5)], { seat: 'green' }).purchases).toEqual([]);
  });

  test('a Skyliner ticket after the announced rise is an estimate', () => {
    expect(planTrip([`9 ${NARITA}>nippori skyliner`]).purchases[0].estimateReasons).toHaveLength(1);
  });
});

describe('stopover tickets', () => {
  test('two tickets serve the classic route', () => {
    const plan = planTrip(CLASSIC_LEGS, FIXED_ROUTES);
    expect(plan.totalYen).toBe(2 * 11880 + 20380);
    expect(plan.purchases).toMatchObject([
      {
        name: 'Stopover ticket, Tokyo to Hiroshima',
        stopovers: [{ nameJa: '京都' }],
        startDate: '2027-03-07',
        endDate: '2027-03-12',
      },
      { name: 'Stopover ticket, Hiroshima to Tokyo', stopovers: [{ nameJa: '新大阪' }] },
    ]);
  });

  test.each([
    ['westbound', ['1 tokyo>kyoto', '2 kyoto>osaka', '3 osaka>hiroshima']],
    ['eastbound', ['1 hiroshima>osaka', '2 osaka>kyoto', '3 kyoto>tokyo']],
  ])('the %s ticket is broken at Shin-Osaka for a stay in Osaka', (_name, legTexts) => {
    expect(planTrip(legTexts, FIXED_ROUTES).totalYen).toBe(11880 + 2 * 180 + 5490 + 4700);
  });

  test.each([
    ['Tokyo to Hiroshima lasts to day 6', ['1 tokyo>kyoto', '6 kyoto>hiroshima'], [[0, 1]]],
    ['Tokyo to Hiroshima does not last to day 7', ['1 tokyo>kyoto', '7 kyoto>hiroshima'], []],
    [
      'a day trip can lie between its legs',
      ['1 tokyo>kyoto', '2 kyoto>inari', '2 inari>kyoto', '3 kyoto>hiroshima'],
      [[0, 3]],
    ],
    ['a connection off its route is paid apart', ['1 hiroshima>osaka', '2 osaka>tokyo'], [[0, 1]]],
    ['it cannot go back along its route', ['1 tokyo>shin-osaka', '2 shin-osaka>kyoto local'], []],
    ['it allows no stopover inside one suburban area', ['1 kyoto>osaka local', '1 osaka>himeji local'], []],
  ])('%s', (_name, legTexts, expectedLegIndexes) => {
    const { purchases } = planTrip(legTexts, FIXED_ROUTES).withoutPass;
    expect(purchases.map(({ legIndexes }) => legIndexes)).toEqual(expectedLegIndexes);
  });
});

describe('reroutes', () => {
  const KYOTO_LEGS = ['1 kyoto>hiroshima nozomi', '2 hiroshima>kyoto nozomi'];

  test('a change at Shin-Osaka puts Kyoto to Hiroshima on a JR West pass', () => {
    const plan = planTrip(KYOTO_LEGS);
    expect(plan.totalYen).toBe(17000);
    expect(plan.legs[0].reroute).toMatchObject({
      addedChangeCount: 1,
      rides: [{ toName: 'Shin-Osaka' }, { toName: 'Hiroshima' }],
    });
  });

  const KARUIZAWA_LEGS = ['2 tokyo>karuizawa', '2 karuizawa>tokyo'];
  const HIMEJI_LEGS = ['1 kyoto>himeji hikari', '1 himeji>kyoto hikari'];

  test('a leg moves to a limited express where the local train is too slow', () => {
    const plan = planTrip(['1 tokyo>atami kodama', '1 atami>tokyo kodama', ...KARUIZAWA_LEGS]);
    expect([plan.totalYen, plan.legs[0].reroute.rides[0].trainName]).toEqual([16000, 'Odoriko']);
  });

  test('a leg that ends outside the area moves to a parallel line inside it', () => {
    const plan = planTrip(['1 tokyo>hakone-yumoto kodama', '1 hakone-yumoto>tokyo kodama', ...KARUIZAWA_LEGS]);
    expect(plan.totalYen).toBe(16000 + 2 * 360);
  });

  test('a short shinkansen ride in an ordinary seat moves to a rapid train', () => {
    expect(listPurchaseIds(planTrip(HIMEJI_LEGS))).toEqual(['kansai-1']);
  });

  test('a Green seat is not given up', () => {
    expect(listPurchaseIds(planTrip(HIMEJI_LEGS, { seat: 'green' }))).toEqual([]);
  });

  test('no leg is rerouted when rerouting is off', () => {
    expect(planTrip(KYOTO_LEGS, FIXED_ROUTES).legs.map(({ reroute }) => reroute)).toEqual([null, null]);
  });

  test('Nozomi legs move to Hikari for the national pass', () => {
    const legTexts = ['1 tokyo>shin-osaka', '2 shin-osaka>tokyo', '3 tokyo>shin-osaka', '4 shin-osaka>tokyo'];
    expect(planTrip(legTexts.map((text) => `${text} nozomi`)).totalYen).toBe(50000);
  });

  test('a pass that starts at a boundary names that station', () => {
    const plan = planTrip(HAKATA_LEGS);
    expect(plan.totalYen).toBe(23000 + 2 * 12630);
    expect(plan.purchases).toMatchObject([{ productId: 'sanyo-sanin', midLegStartName: 'Maibara' }]);
  });
});

describe('own fares', () => {
  const buildOwnFare = (fareYen, isCoveredByPass) => ({
    kind: 'own_fare',
    from: { stationId: null, name: 'A' },
    to: { stationId: null, name: 'B' },
    fareYen,
    childFareYen: null,
    isCoveredByPass,
    date: '2027-03-05',
    isReturn: false,
  });

  test.each([
    ['the national pass pays for a leg that the traveller says it covers', 60000, true, ['jrp-ord-7']],
    ['no pass pays for any other own fare', 60000, false, []],
    ['on a tie, the plan with fewer purchases wins', 50000, true, []],
  ])('%s', (_name, fareYen, isCoveredByPass, expectedIds) => {
    expect(listPurchaseIds(planTrip([buildOwnFare(fareYen, isCoveredByPass)]))).toEqual(expectedIds);
  });
});

describe('runners-up', () => {
  test('the best single pass is priced with single fares', () => {
    expect(planTrip(HAKATA_LEGS, FIXED_ROUTES).bestSinglePass.totalYen).toBe(50000);
  });

  test('there is no best single pass when none pays', () => {
    expect(planTrip(['1 tokyo>kyoto hikari']).bestSinglePass).toBeNull();
  });
});

test('a leg dated before the start date can be on a pass', () => {
  expect(planTrip(['0 shin-osaka>hiroshima nozomi', '1 hiroshima>shin-osaka nozomi']).totalYen).toBe(17000);
});

test('a walk costs nothing', () => {
  expect(planTrip(['1 osaka>umeda'])).toMatchObject({ totalYen: 0, purchases: [] });
});

test('a trip of 40 legs has an exact plan', () => {
  const stationIds = [
    'tokyo',
    'kanazawa',
    'kyoto',
    'nara',
    'osaka',
    'hiroshima',
    'hakata',
    'okayama',
    'nagoya',
    'odawara',
  ];
  const legTexts = Array.from(
    { length: 40 },
    (_, index) => `${index + 1} ${stationIds[index % 10]}>${stationIds[(index + 1) % 10]}`,
  );
  expect(planTrip(legTexts).isExact).toBe(true);
});

test('a trip of 41 legs has a best-found plan', () => {
  expect(planTrip(new Array(41).fill('1 tokyo>ueno')).isExact).toBe(false);
});
