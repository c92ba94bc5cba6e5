import { listBoardingQuestions } from '@/models/guidance';

import { findSegment, guideRide, listChecks, listKinds, listSteps, listTickets } from './guides';

const NARITA_TO_SHIBUYA = 'narita-airport-terminal-1>shibuya narita-express';

describe('by IC card', () => {
  test('a local train is a tap in and a tap out', () => {
    expect(listKinds(guideRide('tokyo>shinjuku').steps)).toEqual(['gate', 'ride', 'gate']);
    expect(listChecks(guideRide('tokyo>shinjuku'))).toEqual(['entry tap', 'exit tap']);
  });

  test('the Narita Express needs only the express ticket', () => {
    const guide = guideRide(NARITA_TO_SHIBUYA);
    expect(listTickets(guide)).toMatchObject([{ kind: 'express', partyYen: 1730 }]);
    expect(listChecks(guide)).toEqual(['entry tap', 'exit tap']);
  });

  test('inside the city zone of a shinkansen ticket, the entry gate says not to tap', () => {
    expect(listSteps(guideRide('shinjuku>kyoto'), 'gate')[0].notes[0]).toEqual({ kind: 'dont_tap', refusal: null });
  });

  test('the shinkansen transfer gate has the remedy for someone who tapped in', () => {
    const [, transferGate] = listSteps(guideRide('shinjuku>kyoto'), 'gate');
    expect(transferGate.notes[0]).toMatchObject({ kind: 'tapped_in', station: { id: 'shinjuku' } });
  });

  test('across an IC area border, the entry gate gives the reason not to tap', () => {
    const [entryGate] = listSteps(guideRide('odawara~ueno-tokyo-line~atami~tokaido-central-local~mishima'), 'gate');
    expect(entryGate.notes).toMatchObject([{ kind: 'dont_tap', refusal: { kind: 'area_border' } }]);
  });

  test('the subway after a shinkansen is tapped', () => {
    expect(listChecks(guideRide('tokyo>shinsaibashi')).slice(2)).toEqual(['entry tap', 'exit tap']);
  });

  test.each([
    ['tokyo>shinjuku', true],
    ['shinjuku>kyoto', false],
  ])('on %s the choice of an IC card matters: %s', (journey, expected) => {
    expect(guideRide(journey).hasIcChoice).toBe(expected);
  });
});

describe('on paper', () => {
  const guidePaper = (journey, options) => guideRide(journey, { paysByIcCard: false, ...options });

  test('the Narita Express needs both tickets, and the gates read only the fare ticket', () => {
    const guide = guidePaper(NARITA_TO_SHIBUYA);
    expect(listTickets(guide).map(({ partyYen }) => partyYen)).toEqual([1600, 1730]);
    expect(listChecks(guide)).toEqual(['entry insert fare', 'exit insert fare']);
  });

  test('the gate out of the shinkansen keeps the express ticket and returns the fare ticket', () => {
    expect(listChecks(guidePaper('tokyo>saga-arashiyama'))).toEqual([
      'entry insert fare+express',
      'transfer insert fare+express > fare',
      'exit insert fare',
    ]);
  });

  test('the gate between the shinkansen at Tokyo takes both express tickets', () => {
    expect(listChecks(guidePaper('kyoto>sendai-miyagi'))[1]).toBe(
      'transfer insert fare+express+express > fare+express',
    );
  });

  test('the change at Takeo-Onsen has no gate', () => {
    expect(listSteps(guidePaper('hakata>nagasaki'), 'gate').map(({ gate }) => gate)).toEqual(['entry', 'exit']);
  });

  test('a train over two railways needs one fare ticket and one express ticket', () => {
    expect(
      listTickets(guidePaper('shinjuku>kawaguchiko fuji-excursion')).map(({ kind, partyYen }) => [kind, partyYen]),
    ).toEqual([
      ['fare', 1410 + 1170],
      ['express', 1020 + 600],
    ]);
  });

  test('a transfer ticket leaves Tokyo Metro for Toei through an orange gate', () => {
    const guide = guidePaper('omote-sando>tsukijishijo');
    expect(listChecks(guide)).toEqual([
      'entry insert fare',
      'exit insert fare > fare',
      'entry insert fare',
      'exit insert fare',
    ]);
    expect(listKinds(listSteps(guide, 'gate')[1].notes)).toEqual(['orange_gate']);
  });

  test('each company sells its own express', () => {
    const guide = guidePaper('narita-airport-terminal-1~skyliner~nippori~yamanote~tokyo~hikari-shin-osaka~kyoto');
    expect(listSteps(guide, 'buy').map(({ station }) => station.id)).toEqual(['narita-airport-terminal-1', 'nippori']);
  });
});

describe('the party', () => {
  test.each([
    ['two under-sixes ride free with one adult', { infants: 2 }, 'reserved', 0, 2],
    ['a third under-six pays as a child', { infants: 3 }, 'reserved', 1, 2],
    ['a child takes two more free', { children: 1, infants: 3 }, 'reserved', 1, 3],
    ['an under-six pays for a reserved seat', { seatedInfants: 1 }, 'reserved', 1, 0],
    ['an under-six has an unreserved seat free', { seatedInfants: 1 }, 'unreserved', 0, 1],
  ])('%s', (_name, party, seat, childCount, freeInfantCount) => {
    const [{ order }] = listSteps(guideRide('tokyo>kyoto', { ...party, seat }), 'buy');
    expect(order.tickets.map((ticket) => ticket.childCount)).toEqual([childCount, childCount]);
    expect(order.freeInfantCount).toBe(freeInfantCount);
  });

  test('an under-six with a seat has no IC card, so the party buys fare tickets', () => {
    expect(listKinds(listTickets(guideRide(NARITA_TO_SHIBUYA, { seatedInfants: 1 })))).toEqual(['fare', 'express']);
  });
});

describe('the Nozomi', () => {
  test('is offered with its price', () => {
    const { train, addedYen, guide } = guideRide('tokyo>kyoto').nozomiOffer;
    expect([train.nameEn, addedYen, guide.leg.adultOwedYen]).toEqual(['Nozomi', 320, 14170]);
  });

  test('replaces a Hikari and a Sakura together', () => {
    expect(guideRide('tokyo>hiroshima').nozomiOffer.guide.leg.segment.id).toBe('tokyo~nozomi~hiroshima');
  });

  test('is not offered to a station that it passes', () => {
    expect(guideRide('tokyo>shizuoka').nozomiOffer).toBeNull();
  });
});

describe('a walk between two stations of one name', () => {
  const findWalk = (journey) => listSteps(guideRide(journey), 'walk')[0];

  test('is optional at the end of a route', () => {
    expect(findWalk('kansai-airport>namba').isOptional).toBe(true);
  });

  test('names the operators at the start of a route', () => {
    const { operators, isOptional } = findWalk('namba>kansai-airport');
    expect([operators.from.id, operators.to.id, isOptional]).toEqual(['osaka-metro', 'nankai', false]);
  });
});

test('the questions treat a train over two railways as one', () => {
  const questions = listBoardingQuestions(findSegment('shinjuku>kawaguchiko fuji-excursion'));
  expect(questions.map(({ kind, to }) => `${kind} ${to.nameJa}`)).toEqual(['platform 河口湖', 'stops_at 河口湖']);
});

test.each([
  ['tokyo>kanazawa', 'Hokuriku Shinkansen'],
  ['tokyo>niigata', 'Joetsu Shinkansen'],
])('the entry gate of %s is signed for the %s', (journey, nameEn) => {
  expect(listSteps(guideRide(journey), 'gate')[0].signs).toMatchObject({ nameEn });
});
