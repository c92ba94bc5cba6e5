import { gatesRecord } from '@/models/content/loader/gates';
import { getNetwork, getStation } from '@/models/content/network';
import { getFareSystemId } from '@/models/routing/platforms';

import { guideRide, listChecks, listKinds, listSteps, listTickets } from './guides';

const TRAM = 'hiroshima-station-tram~local.hiroden-miyajima~genbaku-dome-mae';
const TWO_TRAMS = 'shijo-omiya~local.randen-arashiyama~katabiranotsuji~local.randen-kitano~ryoanji';
const HIGHWAY_BUS = 'kanazawa>shirakawa-go';
const ROPEWAY = 'sounzan>togendai';
const CASH = { paysByIcCard: false };

test.each([
  ['a tram by IC card', TRAM, {}, ['boarding tap_in', 'alighting tap']],
  ['a tram in cash', TRAM, { ...CASH, adults: 2 }, ['boarding take_slip', 'alighting pay ¥480']],
  ['two trams on one cash fare', TWO_TRAMS, CASH, ['boarding take_slip', 'changing pay ¥250', 'alighting show fare']],
  ['a tram that takes the fare on boarding', 'sangen-jaya~local.tokyu-setagaya~miyanosaka', {}, ['boarding tap']],
  [
    'a country bus that takes no IC card',
    'nakatsugawa>magome-juku',
    {},
    ['boarding take_slip', expect.stringMatching(/^alighting pay ¥/)],
  ],
  ['a booked highway bus', HIGHWAY_BUS, {}, ['boarding show fare']],
  ['a booked highway bus on a pass', HIGHWAY_BUS, { passId: 'takayama-hokuriku' }, ['boarding show pass+seat']],
  ['a ferry by IC card', 'miyajimaguchi-pier~jr-miyajima-ferry~miyajima-pier', {}, ['boarding tap']],
  ['a ropeway with a ticket', ROPEWAY, CASH, ['boarding show fare']],
  ['a ropeway on a pass', ROPEWAY, { passId: 'hakone-freepass-odawara' }, ['boarding show pass']],
  ['a lake boat with a ticket', 'togendai~local.togendai-moto-hakone-boat~moto-hakone', CASH, ['boarding show fare']],
  ['a funicular on the railway’s own ticket', 'hashimoto>koyasan', CASH, ['entry insert fare', 'exit insert fare']],
])('%s', (_name, journey, options, expectedChecks) => {
  expect(listChecks(guideRide(journey, options))).toEqual(expectedChecks);
});

test('a bus that must be booked says so once, where the ticket is bought', () => {
  const guide = guideRide(HIGHWAY_BUS);
  expect(listSteps(guide, 'buy').map(({ mode, reservation }) => [mode, reservation])).toEqual([
    ['highway_bus', 'required'],
  ]);
  expect(listKinds(listSteps(guide, 'ride')[0].notices)).not.toContain('reservation');
});

test('a ferry ticket to Miyajima includes the visitor tax', () => {
  const tickets = listTickets(guideRide('miyajimaguchi-pier~jr-miyajima-ferry~miyajima-pier', CASH));
  expect(tickets.map(({ partyYen }) => partyYen)).toEqual([300]);
});

test.each([
  [HIGHWAY_BUS, 'daily'],
  [ROPEWAY, 'frequent'],
  ['tokyo>shinjuku', undefined],
])('the frequency on %s is %s', (journey, expectedKind) => {
  expect(listSteps(guideRide(journey), 'ride')[0].frequency?.kind).toBe(expectedKind);
});

describe('gates.json', () => {
  test('each shared gate is at a station of all its railways', () => {
    const listRailwayIds = (stationId) =>
      getStation(stationId).lines.flatMap((line) =>
        line.forwardSections.map(({ operator }) => getFareSystemId(operator)),
      );
    const wrongRows = gatesRecord.sharedGates.filter(
      ({ stationId, fareSystemIds }) => !fareSystemIds.every((id) => listRailwayIds(stationId).includes(id)),
    );
    expect(wrongRows).toEqual([]);
  });

  test.each([
    ['gatelessChangeStationIds', 'stations'],
    ['orangeGateOperatorIds', 'operators'],
    ['payOnBoardingLineIds', 'lines'],
  ])('%s are known %s', (field, table) => {
    expect(gatesRecord[field].filter((id) => !getNetwork()[table].has(id))).toEqual([]);
  });
});
