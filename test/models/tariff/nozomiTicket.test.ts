import { priceNozomiTicket } from '@/models/tariff/nozomiTicket';
import { buildRides } from '@/test/support/rides';

import { getParts, getTotalYen, listReasons, priceWith } from './fares';

const priceRoute = (route, overrides = {}) => priceWith(priceNozomiTicket, buildRides(route), overrides);

test.each([
  ['tokyo>nagoya', 4180],
  ['tokyo>kyoto', 4960],
  ['shin-osaka>tokyo', 4960],
  ['shin-osaka>hakata', 4960],
  ['tokyo>hiroshima', 6500],
  ['kyoto>himeji', 2530],
  ['kyoto>hiroshima', 4170],
  ['shin-kobe>hiroshima', 4170],
  ['nagoya>okayama', 4170],
  ['shin-osaka>tokuyama', 4620],
  ['nagoya>kokura', 5930],
  ['tokyo>tokuyama', 7040],
])('Nozomi %s costs exactly %i', (stations, expectedYen) => {
  expect(getParts(priceRoute(`nozomi ${stations}`))).toMatchObject([{ yen: expectedYen, estimateReasons: [] }]);
});

test.each([
  ['mizuho hakata>sendai-kagoshima', 4430],
  ['mizuho hiroshima>kumamoto', 6290],
  ['mizuho shin-osaka>sendai-kagoshima', 9390],
  ['nozomi tokyo>okayama, mizuho okayama>kumamoto', 11030],
  ['nozomi kyoto>shin-osaka', 1760],
])('%s is estimated at %i', (route, expectedYen) => {
  expect(getParts(priceRoute(route))).toMatchObject([
    { yen: expectedYen, estimateReasons: [{ kind: 'unconfirmed_amount' }] },
  ]);
});

test.each([{ seat: 'green' }, { seat: 'unreserved' }, { date: '2027-01-03' }])('%j leaves the price', (overrides) => {
  expect(getTotalYen(priceRoute('nozomi tokyo>kyoto', overrides))).toBe(4960);
});

test('a child pays half, rounded down', () => {
  expect(getTotalYen(priceRoute('nozomi kyoto>hiroshima', { traveller: 'child' }))).toBe(2080);
});

test('only the Nozomi part of a journey needs the ticket', () => {
  expect(getParts(priceRoute('hikari-okayama tokyo>kyoto, nozomi kyoto>hiroshima'))).toMatchObject([
    { yen: 4170, firstRideIndex: 1, lastRideIndex: 1 },
  ]);
});

test('the price is an estimate once Nozomi fares rise', () => {
  const reasons = listReasons(priceRoute('nozomi tokyo>kyoto', { date: '2027-07-01' }));
  expect(reasons).toEqual([expect.stringMatching(/1 July 2027/)]);
});
