import { findUsableTicket, labelSegment, listHeldPurchases, listPasses, rankChoicesForPasses } from '@/models/guidance';
import { findPass } from '@/models/passes';
import { findSegments } from '@/models/segments';
import { buildTrip } from '@/test/support/savedData';

import {
  buildLegs,
  buildProductPurchase,
  buildStopoverPurchase,
  DATE,
  findSegment,
  guideRide,
  listChecks,
  listKinds,
  listSteps,
  listTickets,
  NATIONAL_PASS_ID,
} from './guides';

const guideNational = (journey, options) => guideRide(journey, { passId: NATIONAL_PASS_ID, ...options });

describe('a ride on a pass', () => {
  test('a reserved seat is free, and only the pass goes in the gate', () => {
    const guide = guideNational('tokyo>kyoto');
    expect(listTickets(guide).map(({ kind, partyYen }) => [kind, partyYen])).toEqual([['seat', 0]]);
    expect(listChecks(guide)).toEqual(['entry insert pass', 'exit insert pass > pass']);
  });

  test('an unreserved seat needs no visit to an office', () => {
    expect(listTickets(guideNational('tokyo>kyoto', { seat: 'unreserved' }))).toHaveLength(0);
  });

  test('a Nozomi needs the extra ticket, in the gate with the pass', () => {
    const guide = guideNational('tokyo~nozomi~kyoto');
    expect(listTickets(guide).map(({ kind, partyYen }) => [kind, partyYen])).toEqual([['nozomi', 4960]]);
    expect(listChecks(guide)[0]).toBe('entry insert pass+nozomi');
  });

  test('tickets from the boundary are bought first, and shown with the pass at the staffed exit', () => {
    const guide = guideNational('shinjuku>kawaguchiko fuji-excursion');
    const paidTickets = listTickets(guide).filter(({ partyYen }) => partyYen > 0);
    expect(paidTickets.map(({ from, partyYen }) => [from.id, partyYen])).toEqual([
      ['otsuki', 1170],
      ['otsuki', 600],
    ]);
    expect(listChecks(guide)).toEqual(['entry insert pass', 'exit show pass+fare > pass']);
  });

  test('towards the pass area, the boundary ticket opens the entry gate', () => {
    expect(listChecks(guideNational('kawaguchiko>shinjuku fuji-excursion'))[0]).toBe('entry insert fare');
  });

  test('a local train beyond the boundary is paid for at the exit', () => {
    expect(listChecks(guideRide('tokyo~local.jr-keiyo~maihama', { passId: 'tokunai' }))).toEqual([
      'entry insert pass',
      'exit show pass > pass ¥160',
    ]);
  });

  test('a QR pass is scanned', () => {
    expect(listChecks(guideRide('osaka>kyoto', { passId: 'kansai-area' }))).toEqual([
      'entry scan pass',
      'exit scan pass > pass',
    ]);
  });

  test('a QR pass has its seats reserved online', () => {
    expect(listSteps(guideRide('kansai-airport>kyoto haruka', { passId: 'kansai-area' }), 'buy')[0].seller).toBe(
      'online',
    );
  });

  test('the subway after the shinkansen is tapped', () => {
    expect(listChecks(guideNational('tokyo>shinsaibashi')).slice(2)).toEqual(['entry tap', 'exit tap']);
  });

  test('the visitor tax ticket is bought only towards Miyajima', () => {
    expect(listTickets(guideNational('hiroshima>miyajima-pier')).map(({ kind, partyYen }) => [kind, partyYen])).toEqual(
      [['tax', 100]],
    );
    expect(listTickets(guideNational('miyajima-pier>hiroshima'))).toHaveLength(0);
  });

  test.each([
    [NATIONAL_PASS_ID, 'tokyo>kyoto', ['Nozomi']],
    [NATIONAL_PASS_ID, 'shin-osaka>hakata', ['Mizuho', 'Nozomi']],
    [NATIONAL_PASS_ID, 'tokyo>sendai-miyagi', []],
    [NATIONAL_PASS_ID, 'kyoto~special-rapid~shin-osaka', []],
    [NATIONAL_PASS_ID, 'miyajimaguchi-pier~jr-miyajima-ferry~miyajima-pier', ['Matsudai Ferry']],
    ['kansai-hiroshima', 'shin-osaka>hiroshima', []],
    ['kansai-wide', 'kyoto~special-rapid~shin-osaka', ['Tokaido Shinkansen']],
    ['kansai-mini', 'tennoji~kansai-airport-rapid~kansai-airport', ['Haruka', 'Kuroshio']],
    ['kyushu-north', 'hakata>kokura sonic', ['Sanyo Shinkansen']],
  ])('the holder of %s on %s must not board %j', (passId, journey, expectedNames) => {
    const [{ excludedServices }] = listSteps(guideRide(journey, { passId }), 'ride');
    expect(excludedServices.map(({ nameEn }) => nameEn).sort()).toEqual(expectedNames);
  });

  test('the Nozomi is not offered on the national pass, and is free on a JR West pass', () => {
    expect(guideNational('shin-osaka>hiroshima').nozomiOffer).toBeNull();
    expect(guideRide('shin-osaka>hiroshima', { passId: 'kansai-hiroshima' }).nozomiOffer.addedYen).toBe(0);
  });

  test('a train that the pass excludes is paid for in full', () => {
    const guide = guideRide('hakata~sakura~kokura', { passId: 'kyushu-north' });
    expect(listKinds(listTickets(guide))).toEqual(['fare', 'express']);
    expect(listKinds(guide.leg.chips)).toEqual(['ticket', 'not_covered']);
  });
});

describe('the ways for a pass holder', () => {
  function rankChoices(fromStationId, toStationId, passIds) {
    const query = { fromStationId, toStationId, date: DATE, seat: 'reserved', traveller: 'adult' };
    return rankChoicesForPasses(findSegments(query).choices, query, passIds.map(findPass));
  }

  test.each([
    ['hakata', 'mojiko', 'kyushu-north'],
    ['kyoto', 'hiroshima', 'kansai-hiroshima'],
    ['shinjuku', 'tokyo', 'tokyo-subway'],
  ])('from %s to %s the recommended way is free with %s', (fromStationId, toStationId, passId) => {
    const [{ segment, tags }] = rankChoices(fromStationId, toStationId, [passId]);
    expect(tags).toContain('recommended');
    expect(labelSegment(segment, [passId]).adultOwedYen).toBe(0);
  });

  test('a much slower way that saves little is best on the pass, but not recommended', () => {
    const [first, second] = rankChoices('tokyo', 'kyoto', ['kansai-wide']);
    expect([first.segment.route.rides.length, second.tags[0]]).toEqual([1, 'best_on_pass']);
  });

  test('without a pass, no way is tagged as best on one', () => {
    expect(rankChoices('tokyo', 'kyoto', []).flatMap(({ tags }) => tags)).not.toContain('best_on_pass');
  });
});

describe('what the trips hold', () => {
  const passTrip = buildTrip({ purchases: [buildProductPurchase('pass', 'kyushu-north-3', true)] });

  test.each([
    ['2027-02-04', []],
    ['2027-02-07', ['kyushu-north']],
    ['2027-02-08', []],
  ])('on %s a 3-day pass from 5 February gives %j', (date, expectedIds) => {
    expect(listPasses(listHeldPurchases([passTrip], date)).map(({ id }) => id)).toEqual(expectedIds);
  });

  test.each([
    ['kyoto>hiroshima', true],
    ['kyoto>nara', false],
  ])('a stopover ticket from Tokyo to Hiroshima could pay for %s: %s', (journey, expected) => {
    const trip = buildTrip({ purchases: [buildStopoverPurchase(buildLegs(['1 tokyo>kyoto', '3 kyoto>hiroshima']))] });
    expect(findUsableTicket(listHeldPurchases([trip], DATE), findSegment(journey)) !== undefined).toBe(expected);
  });
});
