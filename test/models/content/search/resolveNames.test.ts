import * as fc from 'fast-check';

import { getStation, resolveNames } from '@/models/content';
import { listNameSpans } from '@/models/content/search/nameSpans';
import { splitTokens } from '@/models/content/search/normalize';

test.each([
  [['函館', '元町', '五稜郭'], 'Hokkaido'],
  [['三宮', '元町', '姫路'], 'Hyogo'],
  [['Nagoya', 'Fushimi'], 'Aichi'],
  [['Shingu', 'Katsuura'], 'Wakayama'],
  [['Chiba', 'Katsuura'], 'Chiba'],
  [['長野', '地獄谷'], 'Nagano'],
  [['登別', '地獄谷'], 'Hokkaido'],
  [['Hakata', 'Gion'], 'Fukuoka'],
  [['Tokyo', 'Gion'], 'Kyoto'],
  [['難波', '日本橋'], 'Osaka'],
  [['Toyama', 'Gare de Tateyama'], 'Toyama'],
  [['Hiroshima', 'Peace Park'], 'Hiroshima'],
  [['Nagasaki', 'Peace Park'], 'Nagasaki'],
  [[{ stationId: 'sapporo' }, 'Maruyama Park'], 'Hokkaido'],
])('the second name of %j is the namesake in %s', (names, expectedPrefecture) => {
  expect(getStation(resolveNames(names)[1].choice.stationId).prefecture).toBe(expectedPrefecture);
});

test.each([
  [['Kanazawa', 'Fukuoka'], 'fukuoka'],
  [['Kanazawa', 'Takamatsu'], 'takamatsu'],
  [['Tokyo', 'Magome', 'Tokyo'], 'magome'],
])('in %j a minor station nearby does not displace the place %s', (names, expectedPlaceId) => {
  expect(resolveNames(names)[1].choice.placeId).toBe(expectedPlaceId);
});

test('a name that is not covered does not separate its neighbours', () => {
  const [, uncovered, fushimi] = resolveNames(['Nagoya', 'Grandma', 'Fushimi']);
  expect([uncovered, getStation(fushimi.choice.stationId).prefecture]).toEqual([null, 'Aichi']);
});

test.each(['', 'Seoul', 'Taipei', '上海', '인천', 'Ikeb', 'hotel', 'the airport'])('"%s" is not covered', (name) => {
  expect(resolveNames([name])).toEqual([null]);
});

test.each([
  ['Takayama Bus Terminal', 'takayama'],
  ['KIX terminal 2', 'kansai-airport'],
  ['Narita T3', 'narita-airport-terminal-2-3'],
  ['Museo Ghibli', 'mitaka'],
  ['Miyanoura (Naoshima)', 'naoshima-miyanoura'],
  ['Aéroport de Nagasaki', 'nagasaki-airport'],
  ['Shibuya, Tokyo, Japan', 'shibuya'],
  ['JR 비와지마역', 'biwajima'],
  ['Shinano-Omachi', 'shinano-omachi'],
])('"%s" is certainly %s', (name, stationId) => {
  expect(resolveNames([name])).toMatchObject([{ choice: { stationId }, isApproximate: false }]);
});

test.each([
  ['a misspelling', 'Hiroshma', 'hiroshima'],
  ['a name among unknown words', 'Hotel Gracery Shinjuku', 'shinjuku'],
  ['a sight of a town that is not held', 'Kushiro Zoo', 'kushiro'],
])('%s is a guess: "%s" gives %s', (_kind, name, stationId) => {
  expect(resolveNames([name])).toMatchObject([{ choice: { stationId }, isApproximate: true }]);
});

test('a little-known station far from the rest of the trip is a guess', () => {
  const isApproximateAfter = (name) => resolveNames([name, 'Biwajima'])[1].isApproximate;
  expect(['Nagoya', 'Naha'].map(isApproximateAfter)).toEqual([false, true]);
});

test('a name that resembles a minor place far from the trip is not covered', () => {
  expect(resolveNames(['Tokyo', 'Ichiran'])[1]).toBeNull();
});

test('any list of texts gives one entry for each', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('Tokyo', '元町', 'Gion', '니조역'));
  fc.assert(
    fc.property(fc.array(text), (names) => resolveNames(names).length === names.length),
    { seed: 1, numRuns: 100 },
  );
});

test.each([
  ['Tue: Fushimi Inari, then on to Ōsaka!', ['Fushimi Inari', 'Ōsaka']],
  ['早上去清水寺，晚上回大阪', ['清水寺', '大阪']],
  ['교토에서 오사카성까지', ['교토', '오사카성']],
])('the names in the running text "%s" include %j', (text, expectedNames) => {
  const tokens = splitTokens(text);
  const names = listNameSpans(tokens).map(({ start, end }) =>
    text.slice(tokens[start].startIndex, tokens[end - 1].endIndex),
  );
  expect(names).toEqual(expect.arrayContaining(expectedNames));
});
