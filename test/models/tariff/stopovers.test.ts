import { extendChain, startChain } from '@/models/tariff/stopovers/chain';
import { getStopoverTicket, canStopOver } from '@/models/tariff/stopovers/ticket';
import { buildTrack } from '@/models/tariff/stopovers/track';
import { listTicketUses } from '@/models/tariff/stopovers/uses';
import { buildRides } from '@/test/support/rides';

const parseTrack = (journey) => buildTrack(buildRides(journey));

/** The journeys of `route` are separated by semicolons. */
function buildTicket(route) {
  const [first, ...others] = route.split(';').map(parseTrack);
  const chain = others.reduce((earlier, track) => earlier && extendChain(earlier, track), startChain(first));
  return chain && getStopoverTicket(chain);
}

const TOKYO_TO_HIROSHIMA = 'hikari-okayama tokyo>kyoto; nozomi kyoto>hiroshima';
const KANAZAWA_TO_KYOTO = 'tsurugi kanazawa>tsuruga, thunderbird tsuruga>kyoto';
const KANAZAWA_TO_TOKYO = `${KANAZAWA_TO_KYOTO}, nozomi kyoto>tokyo`;
const HOKURIKU_LOOP = `kagayaki tokyo>kanazawa; ${KANAZAWA_TO_KYOTO}; nozomi kyoto>tokyo`;
const NAGANO_LOOP = 'kagayaki tokyo>nagano; shinano nagano>nagoya; nozomi nagoya>tokyo';

test.each([
  ['894.2 km last 6 days', TOKYO_TO_HIROSHIMA, 6],
  ['104.6 km last 2 days', 'kodama-tokaido tokyo>atami', 2],
  ['the loop of 1,172.3 km lasts 7 days', HOKURIKU_LOOP, 7],
  ['the loop of 832.6 km lasts 6 days', NAGANO_LOOP, 6],
])('%s', (_name, route, expectedDayCount) => {
  expect(buildTicket(route).validDayCount).toBe(expectedDayCount);
});

test.each([
  ['a route of 83.9 km', 'kodama-tokaido tokyo>odawara'],
  ['a route inside a suburban area', 'azusa shinjuku>matsumoto'],
  ['a return', 'nozomi tokyo>kyoto; nozomi kyoto>tokyo'],
  ['a return by the old line', 'nozomi nagoya>kyoto; special-rapid kyoto>maibara'],
  [
    'a return by the old line after a stop at Shin-Kobe',
    'sakura okayama>shin-kobe; nozomi shin-kobe>kyoto; special-rapid kyoto>himeji',
  ],
  [
    'a route inside a suburban area that turns off between two stops of a rapid line',
    'azusa kofu>shinjuku, jr-chuo-rapid shinjuku>tokyo, jr-sobu-rapid tokyo>chiba; jr-chuo-sobu chiba>nishi-funabashi, jr-musashino nishi-funabashi>minami-urawa',
  ],
  [
    'a return by the old line to a station that the shinkansen bypasses',
    'nozomi nagoya>hiroshima; jr-sanyo hiroshima>jike',
  ],
  ['journeys that do not meet', 'nozomi tokyo>kyoto; sakura shin-osaka>hiroshima'],
  ['a stop in the origin’s zone', 'jr-yamanote shinjuku>shinagawa; nozomi shinagawa>kyoto'],
  ['a journey beyond the end of a loop', `${NAGANO_LOOP}; narita-express-shinjuku tokyo>narita-airport-terminal-1`],
])('there is no stopover ticket for %s', (_name, route) => {
  expect(buildTicket(route) === null).toBe(true);
});

test.each([
  [TOKYO_TO_HIROSHIMA, '東京都区内', '広島市内'],
  [HOKURIKU_LOOP, '東京都区内', '東京都区内'],
  ['kodama-tokaido tokyo>shizuoka', '東京山手線内', undefined],
  ['sakura fukuyama>shin-osaka', undefined, '大阪市内'],
  ['nozomi nagoya>kyoto', undefined, undefined],
])('%s runs from zone %s to zone %s', (route, expectedOrigin, expectedDestination) => {
  const { originZone, destinationZone } = buildTicket(route);
  expect([originZone?.nameJa, destinationZone?.nameJa]).toEqual([expectedOrigin, expectedDestination]);
});

test.each([
  [HOKURIKU_LOOP, ['kanazawa', 'yamashina', 'tokyo']],
  [NAGANO_LOOP, ['nagano', 'kanayama', 'tokyo']],
  [
    'thunderbird osaka>tsuruga, tsurugi tsuruga>kanazawa; kagayaki kanazawa>tokyo; nozomi tokyo>shin-osaka',
    ['kanazawa', 'tokyo', 'yamashina'],
  ],
])('%s leaves the ticket at %j', (route, expectedIds) => {
  expect(buildTicket(route).junctionIds).toEqual(expectedIds);
});

test.each([
  ['a station on the way allows a stopover', TOKYO_TO_HIROSHIMA, 'kyoto', true],
  ['a station in the origin’s zone does not', TOKYO_TO_HIROSHIMA, 'shinagawa', false],
  ['a station in the destination’s zone does not', KANAZAWA_TO_TOKYO, 'shinagawa', false],
  ['a station off the route does not', TOKYO_TO_HIROSHIMA, 'nara', false],
  ['a station reached by free doubling back does not', KANAZAWA_TO_TOKYO, 'kyoto', false],
])('%s', (_name, route, stationId, expected) => {
  expect(canStopOver(buildTicket(route), stationId)).toBe(expected);
});

test.each([
  ['on another train along its route', 'kodama-tokaido tokyo>nagoya', 0, ['tokyo>nagoya']],
  ['after some of it is skipped', 'sakura shin-osaka>okayama', 5136, ['shin-osaka>okayama']],
  ['on the old line beside the shinkansen', 'special-rapid maibara>kyoto', 0, ['maibara>kyoto']],
  ['only from where it has been used to', 'nozomi nagoya>okayama', 5136, ['kyoto>okayama']],
  ['never backwards', 'nozomi kyoto>nagoya', 0, []],
  ['never on JR East’s line to Atami', 'jr-tokaido-east tokyo>atami', 0, []],
])('a ticket from Tokyo to Hiroshima is valid %s', (_name, journey, usedTenthsKm, expectedUses) => {
  const uses = listTicketUses(buildTicket(TOKYO_TO_HIROSHIMA), parseTrack(journey), usedTenthsKm);
  const formatUse = ({ track, firstIndex, lastIndex }) =>
    `${track.stationIds[firstIndex]}>${track.stationIds[lastIndex]}`;
  expect(uses.map(formatUse)).toEqual(expectedUses);
});
