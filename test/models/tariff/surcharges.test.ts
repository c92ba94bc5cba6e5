import { priceSurcharges } from '@/models/tariff/surcharges';
import { buildRides, reverseRides } from '@/test/support/rides';

import { getParts, getTotalYen, listReasons, priceWith } from './fares';

const priceRoute = (route, overrides = {}) => priceWith(priceSurcharges, buildRides(route), overrides);

function testSurcharges(rows, traveller = 'adult') {
  test.each(rows)(`%s, %s, costs one ${traveller} %i`, (route, seat, expectedYen) => {
    for (const rides of [buildRides(route), reverseRides(buildRides(route))]) {
      expect(getTotalYen(priceWith(priceSurcharges, rides, { seat, traveller }))).toBe(expectedYen);
    }
  });
}

describe('one shinkansen', () => {
  testSurcharges([
    ['hikari-okayama tokyo>kyoto', 'reserved', 5490],
    ['hikari-okayama tokyo>kyoto', 'green', 10360],
    ['nozomi tokyo>kyoto', 'unreserved', 4960],
    ['nozomi tokyo>kyoto', 'reserved', 5810],
    ['nozomi tokyo>shin-osaka', 'green', 10680],
    ['nozomi kyoto>shin-osaka', 'unreserved', 870],
    ['nozomi kokura>hakata', 'green', 3380],
    ['yamabiko tokyo>omiya-saitama', 'unreserved', 1090],
    ['hayabusa omiya-saitama>shin-aomori', 'reserved', 6590],
    ['hayabusa tokyo>shin-hakodate-hokuto', 'reserved', 6810 + 4000 + 520],
    ['hayabusa tokyo>shin-hakodate-hokuto', 'green', 6810 + 4000 + 520 - 530 + 6600 + 2800],
    ['tsubasa tokyo>yamagata', 'reserved', 4270 + 1130],
    ['komachi tokyo>akita', 'green', 5910 + 1580 + 520 - 530 + 5600],
    ['toki omiya-saitama>nagaoka', 'reserved', 4060],
    ['hakutaka tokyo>kanazawa', 'unreserved', 6370],
    ['kagayaki tokyo>kanazawa', 'green', 6370 + 4190 + 2800],
    ['sakura fukuyama>kurume', 'unreserved', 5040],
    ['mizuho shin-osaka>kumamoto', 'reserved', 4960 + 2890 + 530 + 740],
    ['sakura shin-osaka>kumamoto', 'green', 4960 + 2890 + 6600 + 2800],
  ]);

  test('a fast train that is cut where it does not call has no reserved price', () => {
    expect(priceRoute('nozomi tokyo>maibara')).toMatchObject({
      kind: 'unpriced',
      reason: { label: { kind: 'any_surcharge' }, from: { nameEn: 'Tokyo' }, to: { nameEn: 'Maibara' } },
    });
  });
});

describe('a change in the same direction is one surcharge', () => {
  testSurcharges([
    ['hikari-okayama tokyo>okayama, sakura okayama>hiroshima', 'reserved', 7030],
    ['nozomi tokyo>shin-osaka, sakura shin-osaka>hiroshima', 'reserved', 7030 + 320],
    ['nozomi tokyo>hakata, sakura hakata>kumamoto', 'reserved', 8140 + 2890 + 2 * 530 + 1060],
    ['nozomi tokyo>hakata, sakura hakata>kurume', 'unreserved', 8140 + 870],
    ['yamabiko utsunomiya>sendai-miyagi, hayabusa sendai-miyagi>morioka', 'unreserved', 5370 + 210],
  ]);
});

describe('any other change is two surcharges', () => {
  testSurcharges([
    ['hikari-okayama kyoto>tokyo, yamabiko tokyo>sendai-miyagi', 'reserved', 5490 + 5040],
    ['yamabiko sendai-miyagi>omiya-saitama, asama omiya-saitama>nagano', 'reserved', 4830 + 3170],
    ['toki niigata>takasaki, asama takasaki>nagano', 'reserved', 4060 + 3170],
    ['hikari-okayama tokyo>nagoya, kodama-tokaido nagoya>mikawa-anjo', 'unreserved', 4180 + 870],
    ['hikari-okayama tokyo>nagoya, hida nagoya>takayama', 'reserved', 4710 + 2730],
    ['thunderbird kyoto>tsuruga, hakutaka tsuruga>nagano', 'reserved', 1730 + 5820],
  ]);
});

describe('JR limited expresses', () => {
  testSurcharges([
    ['narita-express-shinjuku narita-airport-terminal-1>shinjuku', 'reserved', 1730],
    ['narita-express-shinjuku narita-airport-terminal-1>tokyo', 'green', 1200 + 2800],
    ['narita-express-ofuna narita-airport-terminal-1>yokohama', 'reserved', 2390],
    ['haruka kansai-airport>tennoji', 'reserved', 1290],
    ['haruka kansai-airport>kyoto', 'reserved', 1730],
    ['haruka kansai-airport>shin-osaka', 'unreserved', 1200],
    ['haruka kansai-airport>kyoto', 'green', 1200 + 1300],
    ['thunderbird tsuruga>kyoto', 'reserved', 1730],
    ['thunderbird tsuruga>osaka', 'reserved', 2390],
    ['shirasagi tsuruga>maibara', 'reserved', 1290],
    ['shirasagi tsuruga>nagoya', 'reserved', 2390],
    ['hida nagoya>gero', 'reserved', 2390],
    ['hida nagoya>takayama', 'reserved', 2730],
    ['hida nagoya>toyama', 'reserved', 2950],
    ['hida takayama>toyama', 'reserved', 1730],
    ['hida takayama>hida-furukawa', 'unreserved', 330],
    ['hida gero>takayama', 'unreserved', 660],
    ['hida gero>takayama', 'reserved', 1290],
    ['shinano nagoya>nakatsugawa', 'reserved', 1730],
    ['shinano nagoya>matsumoto', 'reserved', 2730],
    ['shinano nagoya>nagano', 'reserved', 2950],
    ['shinano kiso-fukushima>shiojiri', 'unreserved', 660],
    ['kaiji shinjuku>otsuki', 'reserved', 1020],
    ['kaiji shinjuku>kofu', 'reserved', 1580],
    ['azusa shinjuku>matsumoto', 'reserved', 2550],
    ['azusa shinjuku>matsumoto', 'green', 2020 + 4190],
    ['odoriko tokyo>ito', 'reserved', 1580],
    ['hokuto sapporo>noboribetsu', 'reserved', 2360],
    ['hokuto sapporo>shin-hakodate-hokuto', 'reserved', 3170],
    ['sonic hakata>oita', 'reserved', 2730],
    ['sonic hakata>oita', 'green', 2200 + 2800],
    ['sonic kokura>beppu', 'reserved', 2330],
    ['yufuin-no-mori hakata>yufuin', 'reserved', 2830],
    ['yufu hakata>yufuin', 'reserved', 2330],
    ['relay-kamome hakata>takeo-onsen', 'reserved', 1730],
    ['kinosaki kyoto>kinosaki-onsen', 'reserved', 2730],
    ['kounotori osaka>kinosaki-onsen', 'reserved', 2730],
    ['shiokaze okayama>matsuyama', 'reserved', 2950],
    ['ishizuchi takamatsu>matsuyama', 'reserved', 2730],
  ]);
});

describe('Tsuruga and Takeo-Onsen', () => {
  testSurcharges([
    ['thunderbird osaka>tsuruga, tsurugi tsuruga>toyama', 'reserved', 4570],
    ['shirasagi nagoya>tsuruga, tsurugi tsuruga>kanazawa', 'reserved', 4570],
    ['thunderbird osaka>tsuruga, tsurugi tsuruga>fukui', 'reserved', 3880],
    ['thunderbird kyoto>tsuruga, tsurugi tsuruga>kanazawa', 'reserved', 3980],
    ['thunderbird kyoto>tsuruga, tsurugi tsuruga>kanazawa', 'unreserved', 3980],
    ['thunderbird kyoto>tsuruga, tsurugi tsuruga>fukui', 'reserved', 3290],
    ['thunderbird kyoto>tsuruga, tsurugi tsuruga>kanazawa', 'green', 7550],
    ['thunderbird osaka>tsuruga, tsurugi tsuruga>kanazawa', 'green', 9640],
    ['shirasagi maibara>tsuruga, tsurugi tsuruga>toyama', 'reserved', 680 + 2370 + 530 + 200],
    ['relay-kamome hakata>takeo-onsen, kamome takeo-onsen>nagasaki', 'reserved', 3190],
    ['relay-kamome hakata>takeo-onsen, kamome takeo-onsen>nagasaki', 'unreserved', 2660],
    ['relay-kamome hakata>takeo-onsen, kamome takeo-onsen>nagasaki', 'green', 2660 + 1300],
  ]);
});

describe('other operators', () => {
  testSurcharges([
    ['romancecar shinjuku>machida', 'reserved', 500],
    ['romancecar shinjuku>odawara', 'reserved', 1000],
    ['romancecar shinjuku>hakone-yumoto', 'green', 1200],
    ['romancecar odawara>hakone-yumoto', 'reserved', 200],
    ['tobu-nikko-express asakusa>tobu-nikko', 'reserved', 1650],
    ['tobu-nikko-express asakusa>tochigi', 'reserved', 1250],
    ['tobu-nikko-express asakusa>kasukabe', 'reserved', 550],
    ['tobu-nikko-express shimo-imaichi>tobu-nikko', 'reserved', 550],
    ['jr-tobu-nikko shinjuku>tobu-nikko', 'reserved', 2100],
    ['jr-tobu-nikko kurihashi>tobu-nikko', 'reserved', 2100],
    ['fuji-excursion shinjuku>kawaguchiko', 'unreserved', 1620],
    ['fuji-excursion otsuki>kawaguchiko', 'reserved', 600],
  ]);

  test('a Green seat on a through train pays each railway’s Green charge', () => {
    const parts = getParts(priceRoute('odoriko tokyo>izukyu-shimoda', { seat: 'green' }));
    expect(parts.filter((part) => part.kind === 'green').map((part) => part.yen)).toEqual([2800, 500]);
  });

  test('the JR part of the Nikko through train has no price of its own', () => {
    expect(priceRoute('jr-tobu-nikko shinjuku>omiya-saitama').kind).toBe('unpriced');
  });
});

describe('children', () => {
  const rows = [
    ['sakura shin-osaka>hiroshima', 'unreserved', 2080],
    ['nozomi tokyo>nagoya', 'reserved', 2460],
    ['hikari-okayama tokyo>kyoto', 'green', 2480 + 5400],
    ['narita-express-shinjuku narita-airport-terminal-1>tokyo', 'reserved', 860],
    ['skyliner nippori>narita-airport-terminal-1', 'reserved', 650],
    ['rapit namba-nankai>kansai-airport', 'reserved', 350],
    ['tobu-nikko-express asakusa>tobu-nikko', 'reserved', 830],
  ];
  testSurcharges(rows, 'child');
});

test('a train without a surcharge adds no part', () => {
  expect(getParts(priceRoute('special-rapid kyoto>osaka', { seat: 'green' }))).toEqual([]);
});

test.each([
  ['a recalled shinkansen pair', 'hayabusa kikonai>shin-hakodate-hokuto', /could not confirm/],
  ['a train whose table is recalled', 'yufu hakata>yufuin', /could not confirm/],
  ['the Skyliner from Aoto', 'skyliner aoto>narita-airport-terminal-1', /lower to or from Aoto/],
  ['the Nikko through train', 'jr-tobu-nikko shinjuku>tobu-nikko', /2019/],
])('%s is an estimate', (_name, route, expectedReason) => {
  expect(listReasons(priceRoute(route))).toEqual([expect.stringMatching(expectedReason)]);
});
