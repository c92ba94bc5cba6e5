import {
  buildLegs,
  buildProductPurchase,
  buildStopoverPurchase,
  guideTrip,
  listChecks,
  listKinds,
  listSteps,
  listTickets,
} from './guides';

describe('a stopover ticket', () => {
  const legs = buildLegs(['1 tokyo>kyoto', '3 kyoto>hiroshima']);
  const [firstGuide, lastGuide] = guideTrip(legs, { purchases: [buildStopoverPurchase(legs)] }).guides;

  test('is bought before the first leg only', () => {
    expect(firstGuide.steps[0].kind).toBe('buy_stopover_ticket');
    expect(listKinds(lastGuide.steps)).not.toContain('buy_stopover_ticket');
  });

  test('is not bought again once it is marked as bought', () => {
    const { guides } = guideTrip(legs, { purchases: [buildStopoverPurchase(legs, true)] });
    expect(listKinds(guides[0].steps)).not.toContain('buy_stopover_ticket');
  });

  test('leaves only the express ticket to buy', () => {
    expect([firstGuide, lastGuide].map((guide) => listKinds(listTickets(guide)))).toEqual([['express'], ['express']]);
  });

  test('comes back at the stopover', () => {
    expect(listChecks(firstGuide).at(-1)).toBe('exit insert stopover_ticket+express > stopover_ticket');
  });

  test('is kept by the last gate', () => {
    expect(listChecks(lastGuide).at(-1)).toBe('exit insert stopover_ticket+express');
  });

  test('allows the Nozomi for its add-on', () => {
    expect(firstGuide.nozomiOffer.addedYen).toBe(320);
    expect(listKinds(listTickets(firstGuide.nozomiOffer.guide))).toEqual(['express']);
  });
});

describe('a circular ticket by Kanazawa and Yamashina', () => {
  const legs = buildLegs(['1 tokyo>kanazawa', '3 kanazawa>kyoto', '6 kyoto>tokyo']);
  const { guides } = guideTrip(legs, { purchases: [buildStopoverPurchase(legs)] });

  test('needs the fare between Yamashina and Kyoto each way', () => {
    const fareTickets = guides.flatMap(listTickets).filter(({ kind }) => kind === 'fare');
    expect(fareTickets.map(({ from, to, partyYen }) => `${from.id} ${to.id} ${partyYen}`)).toEqual([
      'yamashina kyoto 180',
      'kyoto yamashina 180',
    ]);
  });

  test('is shown with that fare at the staffed gate in Kyoto', () => {
    expect(listChecks(guides[1]).at(-1)).toBe('exit show stopover_ticket+fare > stopover_ticket');
  });
});

describe('a 7-day national pass', () => {
  const legs = buildLegs(['1 tokyo>kyoto', '9 kyoto>tokyo']);
  const [passGuide, laterGuide] = guideTrip(legs, { purchases: [buildProductPurchase('pass', 'jrp-ord-7')] }).guides;

  test('is collected before its first leg', () => {
    expect([passGuide.steps[0].kind, passGuide.steps[0].station.id]).toEqual(['obtain', 'tokyo']);
  });

  test('leaves a later leg to be paid for', () => {
    expect(listKinds(listTickets(laterGuide))).toEqual(['fare', 'express']);
  });

  test('does not keep a later leg off the Nozomi', () => {
    expect(listSteps(laterGuide, 'ride')[0].excludedServices).toHaveLength(0);
    expect(laterGuide.nozomiOffer.guide.leg.adultOwedYen).toBe(14170);
  });
});

test('a pass that an earlier leg collects is only recalled at its first use', () => {
  const legs = buildLegs(['1 hakata>tosu', '2 tosu>yufuin']);
  const purchases = [{ ...buildProductPurchase('pass', 'kyushu-north-3'), startDate: legs[1].date }];
  const obtainSteps = guideTrip(legs, { purchases }).guides.map((guide) => listSteps(guide, 'obtain')[0]);
  expect(obtainSteps.map(({ station, isReminder }) => [station.id, isReminder])).toEqual([
    ['hakata', false],
    ['hakata', true],
  ]);
});

test('a day pass is bought at the first gate that takes it', () => {
  const purchases = [buildProductPurchase('pass', 'osaka-eco-weekday')];
  const [guide] = guideTrip(buildLegs(['1 tokyo>shinsaibashi']), { purchases }).guides;
  expect(listSteps(guide, 'obtain').map(({ station }) => station.id)).toEqual(['shin-osaka']);
});

describe('a round-trip airport ticket', () => {
  const legs = buildLegs([
    '1 narita-airport-terminal-1>shibuya narita-express',
    '5 shibuya>narita-airport-terminal-1 narita-express',
  ]);
  const { guides } = guideTrip(legs, { purchases: [buildProductPurchase('visitor_ticket', 'nex-round-trip')] });

  test('leaves only a free reservation on each leg', () => {
    expect(guides.flatMap(listTickets).map(({ kind, partyYen }) => [kind, partyYen])).toEqual([
      ['seat', 0],
      ['seat', 0],
    ]);
  });

  test('is kept for the way back', () => {
    expect(guides.map((guide) => listKinds(listSteps(guide, 'gate').at(-1).notes))).toEqual([
      ['keep_return_ticket'],
      [],
    ]);
  });
});
