import { searchStations, translatePlaceName } from '@/models/content';
import { places, prefecturesById } from '@/models/content/loader/places';
import { getNetwork } from '@/models/content/network';
import { TRANSLATED_LOCALES } from '@/test/support/languages';

const names = [...places, ...prefecturesById.values(), ...getNetwork().stations.values()];

test.each([
  ['Tokyo', '東京', '도쿄', '東京', '东京'],
  ['Shibuya', '渋谷', '시부야', '澀谷', '涩谷'],
  ['Himeji', '姫路', '히메지', '姬路', '姬路'],
  ['Sendai', '仙台', '센다이', '仙台', '仙台'],
  ['Karuizawa', '軽井沢', '가루이자와', '輕井澤', '轻井泽'],
  ['Yoyogi', '代々木', '요요기', '代代木', '代代木'],
  ['Ichigaya', '市ケ谷', '이치가야', '市谷', '市谷'],
  ['Hiroshima Prefecture', '広島県', '히로시마현', '廣島縣', '广岛县'],
])('%s (%s) is %s, %s and %s', (nameEn, nameJa, ...expectedNames) => {
  const localNames = ['ko', 'zh-Hant', 'zh-Hans'].map((locale) => translatePlaceName({ nameEn, nameJa }, locale));
  expect(localNames).toEqual(expectedNames);
});

test('two stations with one Japanese name keep their own Korean names', () => {
  expect(translatePlaceName({ nameEn: 'Nihombashi', nameJa: '日本橋' }, 'ko')).toBe('니혼바시');
  expect(translatePlaceName({ nameEn: 'Nippombashi', nameJa: '日本橋' }, 'ko')).toBe('닛폰바시');
});

test('a train that shares its Japanese name with a place is not that place', () => {
  expect(translatePlaceName({ nameEn: 'Nikko Limited Express', nameJa: '日光' }, 'ko')).toBeUndefined();
});

test.each([
  ['ko', /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}ー]/u],
  ['zh-Hant', /[\p{Script=Hiragana}\p{Script=Katakana}ー々]/u],
  ['zh-Hans', /[\p{Script=Hiragana}\p{Script=Katakana}ー々]/u],
])('no name in %s keeps Japanese letters', (locale, japaneseLetter) => {
  const localNames = names.map((name) => translatePlaceName(name, locale));
  expect(localNames.filter((localName) => japaneseLetter.test(localName))).toEqual([]);
});

test.each(TRANSLATED_LOCALES)('every place is found by the name that %s displays', (locale) => {
  const isFound = (place) =>
    searchStations(translatePlaceName(place, locale)).some(({ station }) => place.stationIds.includes(station.id));
  expect(places.filter((place) => !isFound(place)).map((place) => translatePlaceName(place, locale))).toEqual([]);
});

test.each([
  ['a half-typed Hangul syllable', '돜', 'tokyo'],
  ['a lone Hangul letter', '신주ㅋ', 'shinjuku'],
  ['Zhuyin', '輕井ㄗㄜˊ', 'karuizawa'],
  ['pinyin', '轻jing ze', 'karuizawa'],
])('a name that ends in %s is found', (_name, query, expectedId) => {
  expect(searchStations(query)[0].station.id).toBe(expectedId);
});
