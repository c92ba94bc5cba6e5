import * as fc from 'fast-check';

import { getNetwork } from '@/models/content/network';
import { searchStations, searchStationsByName } from '@/models/content/search/searchStations';

const listMatchIds = (query) => searchStations(query).map((match) => match.station.id);
const stations = [...getNetwork().stations.values()];

test.each([
  ['a macron', 'Ryōgoku', 'ryogoku'],
  ['a long vowel', 'Toukyou', 'tokyo'],
  ['"oh" for a long vowel', 'Ohtemachi', 'otemachi'],
  ['n for m', 'Nihonbashi', 'nihombashi'],
  ['Kunrei romanisation', 'Sinzyuku', 'shinjuku'],
  ['a missing hyphen', 'shimokitazawa', 'shimo-kitazawa'],
  ['an added hyphen', 'Kawaguchi-ko', 'kawaguchiko'],
  ['a block number as a digit', 'Shinjuku 3-chome', 'shinjuku-sanchome'],
  ['a block number as a word', 'Tanimachi yonchome', 'tanimachi-4-chome'],
  ['an unfinished name', 'ikeb', 'ikebukuro'],
  ['an unfinished name that ends in m', 'Nam', 'namba'],
  ['swapped letters', 'Koyto', 'kyoto'],
  ['two wrong letters', 'Akibahara', 'akihabara'],
  ['a misspelled second word', 'Osaka castel', 'osakajokoen'],
  ['kanji', '新大阪', 'shin-osaka'],
  ['kanji with JR and 駅', 'JR京都駅', 'kyoto'],
  ['a small ヶ', '市ヶ谷', 'ichigaya'],
  ['a small ッ', '四ッ谷', 'yotsuya'],
  ['a joined "eki"', 'kyotoeki', 'kyoto'],
  ['a joined "station"', 'tokyostation', 'tokyo'],
  ['a name that ends in "eki"', 'Ichinoseki', 'ichinoseki'],
  ['"station" in French', 'Gare de Kyoto', 'kyoto'],
  ['hiragana', 'しんじゅく', 'shinjuku'],
  ['full-width letters', 'ｓｈｉｎ　ｋｏｂｅ', 'shin-kobe'],
  ['a station number', 'JY 17', 'shinjuku'],
  ['a station number without its zero', 'g9', 'ginza'],
  ['an airport code', 'KIX', 'kansai-airport'],
  ['a terminal abbreviation', 'Narita T3', 'narita-airport-terminal-2-3'],
  ['reversed words', 'Airport Fukuoka', 'fukuoka-airport'],
  ['a trailing city and country', 'Shibuya, Tokyo, Japan', 'shibuya'],
  ['"Mount"', 'Mount Fuji', 'kawaguchiko'],
  ['an added "temple"', 'Tofukuji temple', 'tofukuji'],
  ['omitted words', 'Toyota industry museum', 'sako-aichi'],
  ['an unfinished name after its city', 'Kyoto Kinka', 'kinkakuji-michi-bus'],
  ['an operator', 'Hankyu Arashiyama', 'arashiyama-hankyu'],
  ['a city that selects one of two namesakes', 'Omiya Kyoto', 'omiya-kyoto'],
])('%s: "%s" finds %s first', (_kind, query, expectedId) => {
  expect(listMatchIds(query)[0]).toBe(expectedId);
});

test.each([
  ['Akasaka', 'akasaka-tokyo'],
  ['Fukuoka', 'hakata'],
  ['Gion', 'gion-shijo'],
  ['Hakone', 'hakone-yumoto'],
  ['Kobe', 'sannomiya'],
  ['Kusatsu', 'kusatsu-onsen'],
  ['Magome', 'magome-juku'],
  ['Matsushima', 'matsushima-kaigan'],
  ['Miyajima', 'miyajima-pier'],
  ['Narita', 'narita-airport-terminal-1'],
  ['Omiya', 'omiya-saitama'],
  ['Sendai', 'sendai-miyagi'],
])('a visitor who types "%s" means %s', (query, expectedId) => {
  expect(listMatchIds(query)[0]).toBe(expectedId);
});

test('"Station" selects the station of that name over the centre of the city', () => {
  expect(listMatchIds('Kobe Station')[0]).toBe('kobe');
});

test.each(['', '  ', '???', 'asdfgh', 'pizza', 'sushi', 'London', 'New York', 'Seoul', '123', 'constructor'])(
  '"%s" has no match',
  (query) => {
    expect(searchStations(query)).toEqual([]);
  },
);

test('only a misspelling is marked approximate', () => {
  expect(['Shinjuku', 'Shinjiku'].map((query) => searchStations(query)[0].isApproximate)).toEqual([false, true]);
});

test('a sight is chosen together with the stop from which one walks to it', () => {
  expect(searchStations('Golden Pavilion')[0].choice).toEqual({
    stationId: 'kinkakuji-michi-bus',
    placeId: 'kinkaku-ji',
  });
});

test('a city is followed by its other stations, which are chosen as stations', () => {
  expect(
    searchStations('Nikko')
      .slice(0, 2)
      .map((match) => match.choice),
  ).toEqual([{ stationId: 'nikko', placeId: 'nikko' }, { stationId: 'tobu-nikko' }]);
});

test('an airport offers its terminals as stations', () => {
  expect(searchStations('NRT').map((match) => match.choice)).toEqual([
    { stationId: 'narita-airport-terminal-1' },
    { stationId: 'narita-airport-terminal-2-3' },
  ]);
});

test('namesakes differ by locality', () => {
  const namesakes = searchStations('Sendai').filter(({ station }) => station.nameEn === 'Sendai');
  const localities = namesakes.map((match) => match.localities.map(({ nameEn }) => nameEn));
  expect(localities.slice(0, 2)).toEqual([['Sendai', 'Miyagi Prefecture'], ['Kagoshima Prefecture']]);
});

test.each([
  ['元町', 'hakodate', 'Hokkaido'],
  ['元町', 'sannomiya', 'Hyogo'],
  ['Fushimi', 'nagoya', 'Aichi'],
  ['Akasaka', 'hakata', 'Fukuoka'],
])('"%s" in a trip that visits %s is first the one in %s', (query, stationId, expectedPrefecture) => {
  expect(searchStations(query, [stationId, 'no-such-station'])[0].station.prefecture).toBe(expectedPrefecture);
});

test.each(['Fukuoka', 'Golden Pavilion'])(
  'a search by station name never gives a station of the place "%s"',
  (query) => {
    const placeStationId = listMatchIds(query)[0];
    expect(searchStationsByName(query).map(({ station }) => station.id)).not.toContain(placeStationId);
  },
);

test('a station of exactly the typed name comes before one that is spelled nearly the same', () => {
  const removePunctuation = (name) => name.toLowerCase().replace(/\W/g, '');
  const isDisplaced = ({ nameEn }) =>
    !removePunctuation(searchStationsByName(nameEn)[0].station.nameEn).startsWith(removePunctuation(nameEn));
  expect(stations.filter(isDisplaced).map(({ nameEn }) => nameEn)).toEqual([]);
});

test('no keystroke on the way to a station name is called not covered', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...stations.map(({ nameEn }) => `${nameEn} Station`)),
      fc.integer({ min: 1, max: 25 }),
      (name, length) => searchStations(name.slice(0, length))[0]?.isApproximate === false,
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test('any text gives at most ten distinct choices', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const choices = searchStations(query).map(({ choice }) => JSON.stringify(choice));
      expect(choices).toEqual([...new Set(choices)].slice(0, 10));
    }),
    { seed: 1, numRuns: 300 },
  );
});
