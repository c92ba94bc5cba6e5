import { getNetwork } from '@/models/content/network';
import { getValidityLookup } from '@/models/passes/areas';
import { findPass, findProduct, PASSES } from '@/models/passes/catalog';
import { COVER_LEVELS } from '@/models/passes/coverage';
import { listCovers } from '@/models/passes/covers';
import { createDatedRoute } from '@/models/passes/datedRoute';
import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { buildRoute } from '@/models/routing/routes';

const { none, baseFare, full, fullWithTax } = COVER_LEVELS;

const NEX_TO_TOKYO = 'narita-express-ofuna narita-airport-terminal-1>tokyo';

function parseRoute(routeText) {
  const boardings = routeText.split(', ').map((trainText) => {
    const [serviceId, fromStationId, toStationId] = trainText.split(/[ >]/);
    return { serviceId, fromStationId, toStationId };
  });
  return buildRoute(boardings[0].fromStationId, boardings.at(-1).toStationId, boardings);
}

/** Returns the levels along the route, with consecutive equal levels merged. */
function listLevelRuns(id, routeText, seat) {
  const datedRoute = createDatedRoute(parseRoute(routeText), { date: '2027-03-05', seat });
  const levels = listCovers(datedRoute, findPass(id) ?? findProduct(id))[0]?.levels ?? [none];
  return levels.filter((level, index) => level !== levels[index - 1]);
}

describe('a pass', () => {
  test.each([
    ['kansai-wide', 'special-rapid kyoto>shin-osaka', 'reserved', [full]],
    ['kansai-wide', 'nozomi kyoto>hiroshima', 'reserved', [none, full, none]],
    ['kansai-wide', 'nozomi shin-osaka>okayama', 'green', [baseFare]],
    ['kansai-wide', 'marine-liner okayama>takamatsu', 'reserved', [full]],
    ['west-all', 'marine-liner okayama>takamatsu', 'reserved', [full, none]],
    ['shikoku', 'marine-liner okayama>takamatsu', 'reserved', [none, full]],
    ['kansai-mini', 'haruka kansai-airport>kyoto', 'unreserved', [baseFare]],
    ['kansai-area', 'haruka kansai-airport>kyoto', 'reserved', [full]],
    ['kansai-area', 'thunderbird osaka>tsuruga', 'reserved', [baseFare]],
    ['kansai-area', 'sakura shin-osaka>himeji', 'unreserved', [none]],
    ['hokuriku', 'tsurugi kanazawa>toyama', 'unreserved', [full]],
    ['hokuriku', 'tsurugi kanazawa>toyama', 'reserved', [baseFare]],
    ['hokuriku', 'kagayaki kanazawa>toyama', 'unreserved', [none]],
    ['tokyo-wide', 'fuji-excursion shinjuku>kawaguchiko', 'reserved', [full]],
    ['jr-east', 'fuji-excursion shinjuku>kawaguchiko', 'reserved', [full, none]],
    ['tokyo-wide', 'hayabusa tokyo>omiya-saitama', 'reserved', [baseFare]],
    ['tokyo-wide', 'jr-tobu-nikko shinjuku>tobu-nikko', 'reserved', [full]],
    ['tokyo-wide', 'tobu-nikko-express asakusa>shimo-imaichi', 'reserved', [none]],
    ['kyushu-all', 'mizuho kokura>kumamoto', 'reserved', [none, full]],
    ['hokkaido', 'hayabusa shin-aomori>shin-hakodate-hokuto', 'reserved', [none]],
    ['tokunai', 'local.jr-keiyo tokyo>maihama', 'reserved', [full, none]],
    ['osaka-eco', 'local.osaka-chuo bentencho>yumeshima', 'reserved', [full, none]],
    ['koyasan-namba', 'koya namba-nankai>gokurakubashi', 'reserved', [baseFare]],
    ['koyasan-namba-express', 'koya namba-nankai>gokurakubashi', 'reserved', [full]],
    ['koyasan-namba-express', 'koya gokurakubashi>namba-nankai', 'reserved', [baseFare]],
    ['hiroden-ferry', 'matsudai-ferry miyajimaguchi-pier>miyajima-pier', 'reserved', [fullWithTax]],
  ])('%s on %s, %s', (passId, trainText, seat, expectedLevels) => {
    expect(listLevelRuns(passId, trainText, seat)).toEqual(expectedLevels);
  });

  test('that is regional never covers any of the Tokaido Shinkansen', () => {
    const { forwardSections } = getNetwork().lines.get('shinkansen-tokaido');
    const passes = PASSES.filter((pass) => forwardSections.some(getValidityLookup(pass)));
    expect(passes.map(({ scope }) => scope)).toEqual(['national', 'national']);
  });
});

describe('the national pass on another company’s track', () => {
  test.each([
    ['local.aoimori hachinohe>aomori', [full]],
    ['local.aoimori aomori>noheji', [full]],
    ['local.aoimori aomori>asamushi-onsen', [none]],
    ['local.aoimori aomori>misawa', [none]],
    ['local.aoimori sannohe>aomori', [none]],
    ['noto-kagaribi kanazawa>wakura-onsen', [full]],
    ['noto-kagaribi wakura-onsen>kanazawa', [full]],
    ['local.ir-ishikawa kanazawa>morimoto', [none]],
    ['local.ir-ishikawa kanazawa>kurikara', [none]],
    ['local.ainokaze toyama>takaoka-toyama, local.jr-himi takaoka-toyama>himi', [full]],
    ['local.jr-johana johana>takaoka-toyama, local.ainokaze takaoka-toyama>toyama', [full]],
    ['local.ainokaze toyama>takaoka-toyama', [none]],
    ['local.ainokaze uozu>takaoka-toyama, local.jr-himi takaoka-toyama>himi', [none, full]],
    ['local.hapi-line fukui>echizen-hanando, local.jr-kuzuryu echizen-hanando>kuzuryuko', [full]],
    ['local.hapi-line fukui>tsuruga', [none]],
  ])('%s', (routeText, expectedLevels) => {
    expect(listLevelRuns('japan-rail-pass-ordinary', routeText, 'reserved')).toEqual(expectedLevels);
  });
});

describe('a visitor ticket', () => {
  test.each([
    ['one-way-osaka-hiroshima', 'nozomi shin-osaka>hiroshima', 'reserved', [full]],
    ['one-way-osaka-hiroshima', 'sakura hiroshima>shin-osaka, special-rapid shin-osaka>osaka', 'reserved', [full]],
    [
      'one-way-osaka-hiroshima',
      'special-rapid kyoto>shin-osaka, sakura shin-osaka>hiroshima',
      'reserved',
      [none, full],
    ],
    ['one-way-osaka-hiroshima', 'nozomi kyoto>hiroshima', 'reserved', [none]],
    ['one-way-osaka-hiroshima', 'nozomi shin-osaka>okayama', 'reserved', [none]],
    ['one-way-osaka-hiroshima', 'nozomi shin-osaka>hiroshima', 'green', [none]],
    ['one-way-kyoto-kanazawa', 'thunderbird kyoto>tsuruga, tsurugi tsuruga>kanazawa', 'reserved', [full]],
    ['one-way-kyoto-kanazawa', 'thunderbird osaka>tsuruga, tsurugi tsuruga>kanazawa', 'reserved', [none]],
    ['one-way-osaka-fukuyama', 'sakura shin-osaka>fukuyama, local.jr-sanyo fukuyama>onomichi', 'reserved', [full]],
    ['one-way-osaka-fukuyama', 'sakura shin-osaka>hiroshima, local.jr-sanyo hiroshima>onomichi', 'reserved', [none]],
    ['nex-round-trip', `${NEX_TO_TOKYO}, yokosuka-local tokyo>kurihama`, 'reserved', [full]],
    ['nex-round-trip', `${NEX_TO_TOKYO}, tokaido-local tokyo>odawara`, 'reserved', [full, none]],
    ['kyoto-airport-bus-return', 'local.kansai-airport-kyoto-bus kansai-airport>kyoto', 'reserved', [full]],
    ['kyoto-airport-bus-return', 'haruka kansai-airport>kyoto', 'reserved', [none]],
    ['tokushima-bus-return-sannomiya', 'local.osaka-tokushima-bus osaka>tokushima', 'reserved', [none]],
    ['haruka-osaka', 'haruka kansai-airport>kyoto', 'reserved', [none]],
    ['haruka-kyoto', 'haruka tennoji>kyoto', 'reserved', [none]],
    ['rapit-digital', 'rapit namba-nankai>kansai-airport', 'reserved', [full]],
  ])('%s on %s, %s', (productId, routeText, seat, expectedLevels) => {
    expect(listLevelRuns(productId, routeText, seat)).toEqual(expectedLevels);
  });
});

test.each([
  ['sakura shin-osaka>hakata', true],
  ['mizuho shin-osaka>hakata', false],
  ['nozomi tokyo>kyoto', false],
  ['local.osaka-midosuji umeda>namba', false],
])('the national pass’s filter accepts %s: %s', (routeText, expected) => {
  const [{ service, sections }] = parseRoute(routeText).rides;
  expect(getNationalPassFilter()(service, sections[0])).toBe(expected);
});
