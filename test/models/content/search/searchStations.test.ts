import * as fc from 'fast-check';

import { getNetwork } from '@/models/content/network';
import { searchStations } from '@/models/content/search/searchStations';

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
  ['half-width katakana', 'ｼﾌﾞﾔ', 'shibuya'],
  ['a sight in kana', 'きんかくじ', 'kitaoji'],
  ['full-width letters', 'ｓｈｉｎ　ｋｏｂｅ', 'shin-kobe'],
  ['simplified Chinese', '关西机场', 'kansai-airport'],
  ['traditional Chinese', '廣島站', 'hiroshima'],
  ['Korean', '신오사카역', 'shin-osaka'],
  ['a station number', 'JY 17', 'shinjuku'],
  ['a station number without its zero', 'g9', 'ginza'],
  ['an airport code', 'KIX', 'kansai-airport'],
  ['a terminal abbreviation', 'Narita T3', 'narita-airport-terminal-2-3'],
  ['reversed words', 'Airport Fukuoka', 'fukuoka-airport'],
  ['a trailing city and country', 'Shibuya, Tokyo, Japan', 'shibuya'],
  ['"Mount"', 'Mount Fuji', 'kawaguchiko'],
  ['an added "temple"', 'Tofukuji temple', 'tofukuji'],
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
  ['Kusatsu', 'naganohara-kusatsuguchi'],
  ['Magome', 'nakatsugawa'],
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

test('a sight that is a bus ride away says that the fare is to the station', () => {
  expect(searchStations('Golden Pavilion')[0]).toMatchObject({
    sightName: 'Kinkaku-ji',
    note: 'Continue by bus: the fare shown is to the station.',
  });
});

test('a destination without fares follows its gateway station', () => {
  expect(listMatchIds('Shirakawago').slice(0, 2)).toEqual(['takayama', 'shirakawa-go']);
});

test('namesakes differ by locality', () => {
  const localities = searchStations('Sendai').map((match) => match.locality);
  expect(localities.slice(0, 2)).toEqual(['Sendai, Miyagi', 'Kagoshima Prefecture']);
});

test.each(['nameEn', 'nameJa', 'reading'])('every station is found by its %s', (field) => {
  const missedStations = stations.filter((station) => !listMatchIds(station[field]).includes(station.id));
  expect(missedStations.map((station) => station[field])).toEqual([]);
});

test('no keystroke on the way to a station name shows "no match"', () => {
  const prefixes = stations.flatMap(({ nameEn }) => [...nameEn].map((_character, index) => nameEn.slice(0, index + 1)));
  expect([...new Set(prefixes)].filter((prefix) => searchStations(prefix).length === 0)).toEqual([]);
});

test('any text gives at most ten distinct stations', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const ids = listMatchIds(query);
      expect(ids).toEqual([...new Set(ids)].slice(0, 10));
    }),
    { seed: 1, numRuns: 300 },
  );
});
