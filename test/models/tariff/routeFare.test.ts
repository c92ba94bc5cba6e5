import { formatFareLabel } from '@/components/wording/fareText';
import { priceRides } from '@/models/tariff/routeFare';
import { buildRides } from '@/test/support/rides';

import { buildOptions, getParts, getTotalIcYen, getTotalYen, listReasons } from './fares';

const priceRoute = (route, overrides = {}) => priceRides(buildRides(route), buildOptions(overrides));

const CLASSIC_TRIP = [
  ['narita-express-shinjuku narita-airport-terminal-1>tokyo', 3140],
  ['hikari-okayama tokyo>kyoto', 13850],
  ['hikari-okayama kyoto>shin-osaka, sakura shin-osaka>hiroshima', 11300],
  ['sakura hiroshima>shin-osaka', 10420],
  ['hikari-okayama shin-osaka>tokyo', 14400],
];

test.each([
  ...CLASSIC_TRIP,
  ['nozomi tokyo>kyoto', 14170],
  ['nozomi tokyo>hakata', 23810],
  ['hikari-okayama tokyo>okayama, sakura okayama>hakata', 22750],
  ['sakura okayama>kagoshima-chuo', 22070],
  ['hayabusa sendai-miyagi>shin-hakodate-hokuto', 18500],
  ['komachi tokyo>kakunodate', 17460],
  ['narita-express-shinjuku narita-airport-terminal-1>shinjuku', 3330],
  ['narita-express-ofuna narita-airport-terminal-1>yokohama', 4480],
  ['thunderbird osaka>tsuruga, tsurugi tsuruga>kanazawa', 9410],
  ['shirasagi nagoya>tsuruga, tsurugi tsuruga>fukui', 6960],
  ['relay-kamome hakata>takeo-onsen, kamome takeo-onsen>nagasaki', 6490],
  ['sonic hakata>beppu', 6910],
  ['yufuin-no-mori hakata>yufuin', 6130],
  ['fuji-excursion shinjuku>kawaguchiko', 4200],
  ['fuji-excursion shinjuku>shimoyoshida', 4010],
  ['jr-tobu-nikko shinjuku>tobu-nikko', 4140],
  ['tobu-nikko-express asakusa>tobu-nikko', 3050],
  ['romancecar shinjuku>hakone-yumoto', 2470],
  ['skyliner narita-airport-terminal-1>nippori', 2580],
  ['rapit namba-nankai>kansai-airport', 1670],
  ['kintetsu-kyoto-limited-express kyoto>kintetsu-nara', 1280],
])('%s costs %i in all with a reserved seat', (route, expectedYen) => {
  expect(getTotalYen(priceRoute(route))).toBe(expectedYen);
});

test.each(CLASSIC_TRIP)('%s is not an estimate', (route) => {
  expect(listReasons(priceRoute(route))).toEqual([]);
});

test('no rides have no parts', () => {
  expect(priceRides([], buildOptions())).toEqual({ kind: 'priced', parts: [] });
});

test.each([
  ['adult', 2567],
  ['child', 1283],
])('an IC card changes only the base fare of the Skyliner for one %s', (traveller, expectedYen) => {
  expect(getTotalIcYen(priceRoute('skyliner narita-airport-terminal-2-3>nippori', { traveller }))).toBe(expectedYen);
});

test('each part names the rides that it pays for', () => {
  const route =
    'metro-ginza asakusa>kanda, jr-yamanote kanda>tokyo, nozomi tokyo>hiroshima, ' +
    'jr-sanyo-miyajima hiroshima>miyajimaguchi, jr-miyajima-ferry miyajimaguchi-pier>miyajima-pier';
  const parts = getParts(priceRoute(route, { seat: 'green' }));
  expect(
    parts.map((part) => [part.kind, formatFareLabel(part.label), part.firstRideIndex, part.lastRideIndex]),
  ).toEqual([
    ['base', 'Tokyo Metro fare', 0, 0],
    ['base', 'JR base fare', 1, 3],
    ['base', 'JR ferry fare', 4, 4],
    ['express', 'Shinkansen surcharge', 2, 2],
    ['green', 'Green car charge', 2, 2],
    ['tax', 'Miyajima visitor tax', 4, 4],
  ]);
});

describe.each(['jr-miyajima-ferry', 'matsudai-ferry'])('%s', (serviceId) => {
  test.each([
    ['an adult pays the tax towards the island', 'miyajimaguchi-pier>miyajima-pier', 'adult', 300],
    ['a child pays the tax in full', 'miyajimaguchi-pier>miyajima-pier', 'child', 200],
    ['an adult pays no tax from the island', 'miyajima-pier>miyajimaguchi-pier', 'adult', 200],
    ['a child pays no tax from the island', 'miyajima-pier>miyajimaguchi-pier', 'child', 100],
  ])('%s', (_name, stations, traveller, expectedYen) => {
    expect(getTotalYen(priceRoute(`${serviceId} ${stations}`, { traveller }))).toBe(expectedYen);
  });
});

test('a date before the first revision has no price', () => {
  expect(priceRoute('jr-yamanote tokyo>ueno', { date: '2020-01-01' })).toMatchObject({
    kind: 'unpriced',
    reason: { label: { kind: 'jr_base_fare' }, from: { nameEn: 'Tokyo' }, to: { nameEn: 'Ueno' } },
  });
});
