import { priceBaseFares } from '@/models/tariff/baseFare';
import { buildRides, reverseRides } from '@/test/support/rides';

import { getParts, getTotalIcYen, getTotalYen, priceWith } from './fares';

const priceRoute = (route, overrides = {}) => priceWith(priceBaseFares, buildRides(route), overrides);

function expectFareBothWays(_name, route, expectedYen) {
  expect(getTotalYen(priceRoute(route))).toBe(expectedYen);
  expect(getTotalYen(priceWith(priceBaseFares, reverseRides(buildRides(route))))).toBe(expectedYen);
}

describe('tables', () => {
  test.each([
    ['exactly 3 km stays in the first band', 'jr-yamanote tokyo>okachimachi', 160],
    ['3.1 km is charged as 4 km', 'jr-yamanote tokyo>hamamatsucho', 200],
    ['JR West uses the standard table', 'jr-sanyo-miyajima hiroshima>miyajimaguchi', 420],
    ['JR Hokkaido has its own table', 'jr-hakodate-otaru sapporo>otaru', 800],
    ['JR Shikoku has its own table', 'jr-yosan takamatsu>matsuyama', 3960],
    ['the ordinary line to Atami is JR East', 'jr-tokaido-east tokyo>atami', 2090],
    ['the shinkansen to Atami is JR Central', 'kodama-tokaido tokyo>atami', 1980],
    ['the ordinary line to Hakata is JR Kyushu', 'sonic kokura>hakata', 1510],
    ['the shinkansen to Hakata is JR West', 'nozomi kokura>hakata', 1170],
    ['a local line uses the local table', 'jr-nikko utsunomiya>nikko', 810],
    ['JR Central and West share the local table', 'hida takayama>toyama', 1690],
    ['a mixed route uses converted km', 'hida nagoya>takayama', 3410],
    ['Kyushu prices a local line by converted km', 'jr-kyudai yufuin>oita', 1090],
    ['Kyushu fixes the price of 16 converted km', 'jr-omura shin-omura>isahaya', 360],
    ['the Osaka zone has a lower table', 'jr-kobe osaka>himeji', 1460],
    ['the shinkansen counts as inside the Osaka zone', 'hikari-okayama shin-kobe>nishi-akashi', 410],
    ['one section outside the Osaka zone means the standard table', 'jr-nara kyoto>nagaike', 420],
  ])('%s', expectFareBothWays);
});

describe('company add-ons', () => {
  test.each([
    ['JR East, 1,170 + 30', 'jr-tokaido-east ofuna>kozu, jr-gotemba kozu>gotemba', 1200],
    ['JR Kyushu, 1,690 + 150', 'sakura shin-tosu>kokura', 1840],
    ['JR East and Hokkaido, 8,360 + 220 + 880', 'hayabusa sendai-miyagi>shin-hakodate-hokuto', 9460],
    ['JR East as far as Joetsumyoko, 7,480 + 220', 'kagayaki tokyo>kanazawa', 7700],
    [
      'JR East without a city zone, 1,520 + 20',
      'jr-yamanote shinjuku>shinagawa, kodama-tokaido shinagawa>odawara',
      1540,
    ],
    ['JR East from outside the Tokyo wards, 8,580 + 20', 'jr-keiyo maihama>tokyo, nozomi tokyo>kyoto', 8600],
  ])('%s', expectFareBothWays);
});

describe('line add-ons', () => {
  test.each([
    ['the whole Kansai Airport Line, 840 + 220', 'haruka tennoji>kansai-airport', 1060],
    ['as far as Rinku-town, 180 + 160', 'jr-kansai-airport hineno>rinku-town', 340],
    ['from Rinku-town, 200 + 170', 'jr-kansai-airport rinku-town>kansai-airport', 370],
    ['New Chitose Airport, 1,210 + 20', 'rapid-airport sapporo>new-chitose-airport', 1230],
    ['the Seto bridge, 1,340 + 210 + 110', 'marine-liner okayama>takamatsu', 1660],
    ['Miyazaki Airport, 270 + 130', 'jr-miyazaki-airport miyazaki>miyazaki-airport', 400],
  ])('%s', expectFareBothWays);
});

describe('the Nagoya barrier-free charge', () => {
  test.each([
    ['is added inside the area', 'kodama-tokaido nagoya>gifu-hashima', 600],
    ['is added across Nagoya', 'kodama-tokaido mikawa-anjo>gifu-hashima', 1000],
    ['is waived to Toyohashi by shinkansen', 'kodama-tokaido nagoya>toyohashi', 1340],
    ['is waived to Toyohashi by the ordinary line', 'jr-tokaido-central nagoya>toyohashi', 1340],
    ['is waived to Tajimi', 'jr-chuo-west nagoya>tajimi', 680],
    ['is waived from Toyohashi to Mikawa-Anjo', 'kodama-tokaido toyohashi>mikawa-anjo', 770],
    ['is waived from Toyohashi to Gifu-Hashima', 'kodama-tokaido toyohashi>gifu-hashima', 1980],
    ['is waived short of the border, 62.4 km like 68.9 to Funamachi', 'jr-tokaido-central atsuta>nishikozakai', 1170],
    ['is added where the first station outside costs more', 'jr-tokaido-central nagoya>nishikozakai', 1170 + 10],
    ['is not added to a ride that leaves the area', 'jr-tokaido-central nagoya>maibara', 1340],
  ])('%s', expectFareBothWays);
});

describe('special fares', () => {
  test.each([
    ['jr-kyoto kyoto>osaka', 580, 580],
    ['nozomi kyoto>shin-osaka', 580, 580],
    ['jr-kobe osaka>sannomiya', 420, 420],
    ['jr-kobe osaka>kobe', 460, 460],
    ['special-rapid kyoto>sannomiya', 1110, 1110],
    ['nozomi kyoto>shin-kobe', 1110, 1110],
    ['jr-nara kyoto>nara', 720, 720],
    ['jr-chuo-rapid shinjuku>tachikawa, jr-ome tachikawa>haijima', 530, 528],
    ['jr-yamatoji tennoji>nara', 510, 510],
    ['jr-yamatoji jr-namba>nara', 580, 580],
    ['jr-tokaido-central nagoya>gifu', 480, 480],
    ['kodama-tokaido mikawa-anjo>nagoya', 490, 490],
    ['jr-tokaido-east shinagawa>yokohama', 350, 341],
    ['jr-shonan-shinjuku shibuya>yokohama', 440, 440],
    ['jr-yamanote shibuya>shinjuku, jr-chuo-rapid shinjuku>kichijoji', 290, 286],
    ['jr-chuo-rapid shinjuku>hachioji', 620, 616],
    ['jr-chuo-rapid takao>shinjuku', 720, 715],
    ['jr-yokosuka shinagawa>zushi', 810, 803],
    ['jr-yokosuka yokohama>zushi', 440, 440],
    ['jr-sobu-rapid tokyo>ichikawa, jr-chuo-sobu ichikawa>nishi-funabashi', 350, 341],
    ['nozomi tokyo>shinagawa', 180, 180],
  ])('%s costs %i on paper and %i by IC card', (route, expectedYen, expectedIcYen) => {
    expect(getParts(priceRoute(route))).toMatchObject([{ yen: expectedYen, icYen: expectedIcYen }]);
  });

  test.each([
    ['the shinkansen’s fixed fare does not hold on the ordinary line', 'jr-tokaido-east tokyo>shinagawa', 210],
    ['Osaka to Nara is not a listed pair', 'yamatoji-rapid osaka>nara', 840],
    ['Shin-Osaka to Sannomiya is not a listed pair', 'special-rapid shin-osaka>sannomiya', 580],
    ['a detour pays the table fare', 'kodama-tokaido nagoya>maibara, jr-tokaido-central maibara>gifu', 2310],
  ])('%s', expectFareBothWays);
});

describe('city zones', () => {
  test.each([
    ['Shinagawa is charged from Tokyo', 'nozomi shinagawa>nagoya', 6380],
    ['Shinjuku pays no JR East add-on', 'jr-yamanote shinjuku>shinagawa, nozomi shinagawa>kyoto', 8360],
    ['the Yamanote zone starts at 100 km from Tokyo', 'kodama-tokaido shinagawa>atami', 1980],
    ['the Yamanote zone holds inside the suburban area', 'jr-tokaido-east shinagawa>atami', 2090],
    [
      'the shortest way out of Tokyo is charged',
      'jr-saikyo shibuya>omiya-saitama, toki omiya-saitama>echigo-yuzawa',
      3520,
    ],
    ['Shin-Osaka from the west is charged to Osaka', 'sakura hiroshima>shin-osaka', 5720],
    ['Shin-Osaka from the east is charged to Osaka', 'kodama-tokaido mikawa-anjo>shin-osaka', 4070],
    ['Yokohama is charged from Shin-Yokohama', 'jr-yokohama yokohama>shin-yokohama, nozomi shin-yokohama>nagoya', 5720],
    ['Shin-Kobe counts as Kobe', 'nozomi shin-kobe>hiroshima', 5500],
    ['Saga-Arashiyama is charged to Kyoto', 'nozomi tokyo>kyoto, jr-sagano kyoto>saga-arashiyama', 8360],
    ['Uji is outside the Kyoto zone', 'nozomi tokyo>kyoto, jr-nara kyoto>uji-jr', 8580],
    ['doubling back inside a zone is free', 'nozomi kyoto>tokyo, jr-yamanote tokyo>hamamatsucho', 8360],
    ['Shin-Osaka to Okayama is measured from Osaka', 'nozomi shin-osaka>okayama', 3080],
    ['Shin-Osaka to Himeji is measured from Osaka', 'hikari-okayama shin-osaka>himeji', 1460],
    ['Shin-Osaka to Shin-Kobe is not', 'nozomi shin-osaka>shin-kobe', 660],
    ['passing through the zone again cancels it', 'jr-tokaido-east kawasaki>shinagawa, nozomi shinagawa>kyoto', 8380],
  ])('%s', expectFareBothWays);
});

describe('central Tokyo', () => {
  test.each([
    [
      'Kinshicho to Akihabara is charged by way of Ryogoku, 298.2 km and not 301.6',
      'narita-rapid narita-airport-terminal-1>tokyo, kagayaki tokyo>nagano',
      5390,
    ],
    [
      'Shinjuku to Akabane is charged by way of Ikebukuro, 61.8 km and not 72.4',
      'jr-chuo-rapid shinjuku>tokyo, toki tokyo>kumagaya',
      1230,
    ],
  ])('%s', expectFareBothWays);
});

describe('route rules', () => {
  test.each([
    ['a suburban ride is charged by its shortest route', 'jr-yamanote tokyo>shinagawa>shinjuku', 260],
    [
      'the cheapest route may use a line that is not ridden',
      'jr-keiyo maihama>tokyo, narita-rapid tokyo>narita-airport-terminal-1',
      1230,
    ],
    [
      'the Yokosuka Line is charged by way of Kawasaki',
      'jr-yokosuka tokyo>ofuna, jr-tokaido-east ofuna>atami, jr-tokaido-central atami>hamamatsu',
      4620,
    ],
    ['Maibara is charged by way of the Kosei Line', 'hikari-shin-osaka kyoto>maibara, shirasagi maibara>tsuruga', 1690],
    [
      'the local table can make a route the cheapest',
      'jr-wakayama kii-ogura>oji-nara, jr-yamatoji oji-nara>nara, jr-sakurai nara>kyobate',
      1880,
    ],
    ['Yanai is charged by way of the Gantoku Line, 51.5 km', 'jr-sanyo-tokuyama iwakuni>tokuyama', 990],
    ['Shikabe is charged by way of Onuma-Koen, 22.5 km', 'jr-hakodate-sawara onuma>mori', 580],
    ['Hakodate is charged by the Hokuto’s route, not the shortest', 'hokuto sapporo>hakodate', 6600],
    [
      'Soen to Sapporo and back is free, 64.0 km',
      'rapid-airport otaru>sapporo, jr-gakuentoshi sapporo>hokkaido-iryodaigaku',
      1590,
    ],
    ['Nishi-Kokura to Kokura and back is free', 'sonic hakata>oita', 4180],
    ['Yamashina to Kyoto and back is free', 'nozomi nagoya>kyoto, special-rapid-kosei kyoto>hieizan-sakamoto', 2640],
    ['Kanayama to Nagoya and back is free', 'nozomi tokyo>nagoya, shinano nagoya>nakatsugawa', 7150],
    ['Shiojiri to Matsumoto and back is free', 'azusa kofu>matsumoto, shinano matsumoto>kiso-fukushima', 2390],
    ['Utazu to Sakaide and back is free', 'marine-liner okayama>sakaide, jr-yosan sakaide>marugame', 860 + 110 + 110],
    ['Osaka to Shin-Osaka and back is free', 'sakura hiroshima>shin-osaka, haruka shin-osaka>kansai-airport', 6820],
  ])('%s', expectFareBothWays);

  test.each([
    ['a return journey', 'nozomi tokyo>kyoto, nozomi kyoto>tokyo', [8360, 8360]],
    ['a return between adjacent stations', 'jr-yamanote tokyo>kanda, jr-yamanote kanda>tokyo', [160, 160]],
    ['turning back beside the shinkansen', 'nozomi hiroshima>okayama, jr-sanyo okayama>kurashiki', [3080, 330]],
    [
      'turning back inside a suburban area on a longer journey',
      'jr-kobe gochaku>himeji, special-rapid himeji>kyoto, nozomi kyoto>tokyo',
      [180, 10010],
    ],
    [
      'a return over a stretch that is free to double back',
      'jr-kyoto osaka>shin-osaka, jr-kyoto shin-osaka>osaka',
      [180, 180],
    ],
    [
      'continuing beyond a loop',
      'kodama-tokaido toyohashi>maibara, jr-tokaido-central maibara>nagoya, jr-kansai nagoya>kuwana',
      [2640, 1980],
    ],
    ['a walk between two JR stations', 'jr-kyoto kyoto>osaka, jr-tozai kitashinchi>osakatemmangu', [580, 150]],
  ])('%s is two tickets', (_name, route, expectedYen) => {
    expect(getParts(priceRoute(route)).map((part) => part.yen)).toEqual(expectedYen);
  });

  test('a loop that ends where it started is one ticket', () => {
    const route = 'kagayaki tokyo>tsuruga, shirasagi tsuruga>maibara, hikari-shin-osaka maibara>tokyo';
    expect(getParts(priceRoute(route)).map((part) => part.yen)).toEqual([13200 + 220]);
  });
});

test.each([
  ['JR East’s child IC fare is rounded down to 1 yen', 'jr-yamanote tokyo>ueno', 'child', 100, 99],
  ['a child’s paper fare is rounded down to 10 yen', 'jr-tokaido-east tokyo>atami', 'child', 1040, 1045],
  ['outside JR East a child’s card pays the paper fare', 'jr-nara kyoto>inari', 'child', 70, 70],
  ['a shinkansen ride has no 1-yen IC fare', 'yamabiko tokyo>omiya-saitama', 'adult', 620, 620],
])('%s', (_name, route, traveller, expectedYen, expectedIcYen) => {
  expect(getTotalYen(priceRoute(route, { traveller }))).toBe(expectedYen);
  expect(getTotalIcYen(priceRoute(route, { traveller }))).toBe(expectedIcYen);
});
