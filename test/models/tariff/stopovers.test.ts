import { canStopOver, findTicketTerms } from '@/models/tariff/stopovers';
import { buildRides } from '@/test/support/rides';

const findTerms = (route) => findTicketTerms(buildRides(route));

const TOKYO_TO_HIROSHIMA = 'hikari-okayama tokyo>kyoto, nozomi kyoto>hiroshima';
const KANAZAWA_TO_TOKYO = 'tsurugi kanazawa>tsuruga, thunderbird tsuruga>kyoto, nozomi kyoto>tokyo';

test.each([
  ['894.2 km last 6 days', TOKYO_TO_HIROSHIMA, true, 6],
  ['104.6 km last 2 days', 'kodama-tokaido tokyo>atami', true, 2],
  ['83.9 km last 1 day', 'kodama-tokaido tokyo>odawara', false, 1],
  ['a ticket inside a suburban area lasts 1 day', 'azusa shinjuku>matsumoto', false, 1],
])('%s', (_name, route, allowsStopovers, validDayCount) => {
  expect(findTerms(route)).toMatchObject({ allowsStopovers, validDayCount });
});

test.each([
  [TOKYO_TO_HIROSHIMA, '東京都区内', '広島市内'],
  ['kodama-tokaido tokyo>shizuoka', '東京山手線内', undefined],
  ['sakura fukuyama>shin-osaka', undefined, '大阪市内'],
  ['nozomi nagoya>kyoto', undefined, undefined],
])('%s runs from zone %s to zone %s', (route, expectedOrigin, expectedDestination) => {
  const { originZone, destinationZone } = findTerms(route);
  expect([originZone?.nameJa, destinationZone?.nameJa]).toEqual([expectedOrigin, expectedDestination]);
});

test.each([
  ['a station on the way allows a stopover', TOKYO_TO_HIROSHIMA, 'kyoto', true],
  ['a station in the origin’s zone does not', TOKYO_TO_HIROSHIMA, 'shinagawa', false],
  ['a station in the destination’s zone does not', KANAZAWA_TO_TOKYO, 'shinagawa', false],
  ['a station off the route does not', TOKYO_TO_HIROSHIMA, 'nara', false],
  ['a station reached by free doubling back does not', KANAZAWA_TO_TOKYO, 'kyoto', false],
  ['a one-day ticket does not', 'kodama-tokaido tokyo>odawara', 'shin-yokohama', false],
])('%s', (_name, route, stationId, expected) => {
  expect(canStopOver(findTerms(route), stationId)).toBe(expected);
});

test.each([
  ['a route that turns back', 'nozomi tokyo>hiroshima, nozomi hiroshima>kyoto'],
  ['rides that do not connect', 'nozomi tokyo>kyoto, sakura shin-osaka>hiroshima'],
  ['a route with another operator', 'fuji-excursion shinjuku>kawaguchiko'],
  ['a route without JR', 'metro-ginza shibuya>asakusa'],
])('%s is not one JR ticket', (_name, route) => {
  expect(findTerms(route)).toBeNull();
});
