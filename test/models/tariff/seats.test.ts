import { listSeats, resolveSeat } from '@/models/tariff/seats';
import { buildRides } from '@/test/support/rides';

import { REGULAR_DATE } from './fares';

test.each([
  ['nozomi tokyo>kyoto', REGULAR_DATE, ['unreserved', 'reserved', 'green']],
  ['nozomi tokyo>kyoto', '2027-03-20', ['reserved', 'green']],
  ['hikari-okayama tokyo>kyoto', '2027-03-20', ['unreserved', 'reserved', 'green']],
  ['hida nagoya>takayama', '2027-01-02', ['reserved', 'green']],
  ['hayabusa tokyo>sendai-miyagi', REGULAR_DATE, ['reserved', 'green']],
  ['kamome takeo-onsen>nagasaki', REGULAR_DATE, ['unreserved', 'reserved']],
  ['skyliner nippori>narita-airport-terminal-1', REGULAR_DATE, ['reserved']],
  ['yufuin-no-mori yufuin>hakata, sakura hakata>hiroshima', REGULAR_DATE, ['unreserved', 'reserved', 'green']],
  ['jr-yamanote tokyo>ueno', REGULAR_DATE, []],
])('%s on %s offers %j', (route, date, expectedSeats) => {
  expect(listSeats(buildRides(route), date)).toEqual(expectedSeats);
});

test.each([
  ['hakutaka tokyo>kanazawa', 'unreserved', 'unreserved'],
  ['kagayaki tokyo>kanazawa', 'unreserved', 'reserved'],
  ['kamome takeo-onsen>nagasaki', 'green', 'reserved'],
  ['jr-yamanote tokyo>ueno', 'reserved', null],
])('%s resolves %s to %s', (route, seat, expectedSeat) => {
  expect(resolveSeat(buildRides(route)[0], seat, REGULAR_DATE)).toBe(expectedSeat);
});
