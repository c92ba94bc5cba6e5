import { findNextItem, listItemUrls, listOfficeOrders, listOpenItems } from '@/models/guidance';
import { buildChecklistTrip, buildTwoWeekTrip, changeLeg, readChecklist } from '@/test/support/checklistTrips';
import { buildPurchase, buildStopoverPurchase } from '@/test/support/plannedTrips';
import { buildOwnFareLeg } from '@/test/support/savedData';

const listItems = (legTexts, fields, options) => readChecklist(buildChecklistTrip(legTexts, fields), options).items;

const outline = (items) =>
  items.map(({ stage, kind, booking }) => [stage, kind, booking?.to.id].filter(Boolean).join(' '));

const findItem = (items, kind) => items.find((item) => item.kind === kind);

test('a seat that can sell out comes before an earlier ordinary one', () => {
  const items = listItems(['1 shin-osaka>hakata sakura', '3 hakata>yufuin yufuin-no-mori']);
  expect(outline(items).slice(0, 2)).toEqual(['first book yufuin', 'ahead book hakata']);
});

test('a ride in Golden Week comes first', () => {
  const items = listItems(['1 tokyo>shin-osaka hikari', '15 shin-osaka>hiroshima sakura'], { startDate: '2027-04-20' });
  expect(outline(items)).toEqual(['first book hiroshima', 'ahead book shin-osaka']);
});

test('the train from the airport is bought after landing', () => {
  expect(outline(listItems(['1 narita-airport-terminal-1>tokyo narita-express']))).toEqual([
    'in_japan get_ic_card',
    'in_japan book tokyo',
  ]);
});

test('an unreserved ticket is bought on the day', () => {
  expect(outline(listItems(['1 tokyo>kyoto hikari'], { seat: 'unreserved' }))).toEqual(['in_japan book kyoto']);
});

test('a flight is booked ahead', () => {
  const savedData = { ...buildChecklistTrip([]), legs: [buildOwnFareLeg({ mode: 'flight' }), buildOwnFareLeg()] };
  expect(outline(readChecklist(savedData).items)).toEqual(['ahead book_flight']);
});

describe('a pass', () => {
  const { items } = readChecklist(buildTwoWeekTrip());

  test('is bought before the urgent seat that it pays for', () => {
    expect(outline(items).slice(0, 2)).toEqual(['first buy', 'first book kanazawa']);
  });

  test('usually goes on sale a month before its first day', () => {
    expect(findItem(items, 'buy').opening).toEqual({ date: '2027-02-08', time: null, isConfirmed: false });
  });

  test('has each of its seats dated separately', () => {
    const passItems = items.filter(({ booking }) => booking?.seatPurchases.length > 0);
    expect(passItems.map(({ date }) => date.slice(5))).toEqual(['02-08', '02-10', '02-12', '02-13', '02-14']);
  });

  test('that is the national one has no address in any item', () => {
    expect(items.flatMap(listItemUrls).join()).not.toContain('japanrailpass');
  });

  test('that pays for nothing has no items', () => {
    expect(outline(listItems(['1 tokyo>kyoto hikari'], { purchases: [buildPurchase('hokkaido-5')] }))).toEqual([
      'ahead book kyoto',
    ]);
  });

  test('from a machine is bought on the day', () => {
    expect(outline(listItems(['1 shibuya>ginza'], { purchases: [buildPurchase('tokyo-metro-24')] }))).toEqual([
      'in_japan buy',
    ]);
  });
});

describe('a pass whose seats are reserved only at a station', () => {
  const items = listItems(['1 new-chitose-airport>sapporo', '3 sapporo>hakodate hokuto'], {
    purchases: [buildPurchase('hokkaido-5')],
  });

  test('has them reserved as it is collected', () => {
    expect(outline(items)).toEqual(['ahead buy', 'in_japan collect', 'in_japan book hakodate']);
    expect(items[2]).toMatchObject({ date: '2027-03-05', station: { id: 'new-chitose-airport' } });
  });

  test('gives the closing time of the airport’s counter', () => {
    expect(items[1].closingTime).toBe('19:00');
  });
});

test.each([
  ['hakata>kumamoto sakura', 'in_japan'],
  ['hakata>yufuin yufuin-no-mori', 'first'],
])('with a Kyushu pass, whose online seats have a fee, %s is booked in the stage %s', (journey, stage) => {
  expect(findItem(listItems([`1 ${journey}`], { purchases: [buildPurchase('kyushu-north-3')] }), 'book').stage).toBe(
    stage,
  );
});

test('a Skyliner voucher is bought ahead, and its seat comes with the exchange', () => {
  const items = listItems(['1 narita-airport-terminal-1>keisei-ueno skyliner'], {
    purchases: [buildPurchase('skyliner-one-way')],
  });
  expect(items).toMatchObject([
    { kind: 'buy', date: '2027-02-03' },
    { kind: 'collect', closingTime: null },
  ]);
});

describe('a stopover ticket', () => {
  const legTexts = ['1 tokyo>kyoto hikari', '3 kyoto>hiroshima nozomi'];
  const items = listItems(legTexts, { purchases: [buildStopoverPurchase(legTexts)] });

  test('is bought with its express tickets in one visit', () => {
    expect(items.map(({ kind, date }) => `${kind} ${date}`)).toEqual([
      'buy 2027-03-05',
      'book 2027-03-05',
      'book 2027-03-05',
    ]);
  });

  test('rules out an e-ticket, which would pay the base fare again', () => {
    expect(items.flatMap(listItemUrls).join()).not.toContain('smart-ex');
  });
});

describe('the IC card', () => {
  test('is got at the arrival airport', () => {
    const item = findItem(listItems(['1 kansai-airport>kyoto haruka']), 'get_ic_card');
    expect(item).toMatchObject({ station: { id: 'kansai-airport' }, note: expect.stringContaining('ICOCA') });
  });

  test('is not got at a bus stop', () => {
    const items = listItems(['1 takamatsu-airport>takamatsu', '3 kyoto>nara local']);
    expect(findItem(items, 'get_ic_card').station.id).toBe('kyoto');
  });

  test('is not listed for a traveller who buys paper tickets', () => {
    expect(listItems(['1 shibuya>ginza'], {}, { paysByIcCard: false })).toEqual([]);
  });
});

test.each([
  [{ infants: 1 }, 13_850, 0, 1],
  [{ seatedInfants: 1 }, 13_850 + 6920, 1, 0],
  [{ infants: 3 }, 13_850 + 6920, 1, 2],
])(
  'one adult with %j pays ¥%d, with %d child tickets and %d under-sixes free',
  (party, partyYen, childCount, freeInfantCount) => {
    const [{ booking }] = listItems(['1 tokyo>kyoto hikari'], party);
    expect([booking.partyYen, booking.order.tickets[0].childCount, booking.order.freeInfantCount]).toEqual([
      partyYen,
      childCount,
      freeInfantCount,
    ]);
  },
);

describe('as time passes', () => {
  const savedData = buildChecklistTrip(['1 shin-osaka>hakata sakura', '9 hakata>yufuin yufuin-no-mori']);
  const listOpenEnds = (data, today) =>
    listOpenItems(readChecklist(data, { today, paysByIcCard: false }).items).map(({ booking }) => booking.to.id);

  test.each([
    ['2027-01-15', 'hakata'],
    ['2027-02-12', 'hakata'],
    ['2027-02-13', 'yufuin'],
  ])('on %s the next item is the ride to %s', (today, stationId) => {
    expect(findNextItem(readChecklist(savedData, { today }).items, today).booking.to.id).toBe(stationId);
  });

  test('the item of an earlier day is no longer open', () => {
    expect(listOpenEnds(savedData, '2027-03-06')).toEqual(['yufuin']);
  });

  test('the item of a ridden leg is no longer open', () => {
    expect(listOpenEnds(changeLeg(savedData, 0, { isRidden: true }), '2027-03-05')).toEqual(['yufuin']);
  });
});

test('the ticket office is asked for the coming JR seats, in travel order', () => {
  const { seatOrders } = listOfficeOrders(readChecklist(buildTwoWeekTrip(), { today: '2027-03-09' }).items);
  expect(seatOrders.map(({ tickets }) => tickets.at(-1).to.id)).toEqual([
    'kyoto',
    'hiroshima',
    'shin-osaka',
    'odawara',
    'narita-airport-terminal-1',
  ]);
});
