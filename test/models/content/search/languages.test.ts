import { assemble, disassemble } from 'es-hangul';
import { Converter } from 'opencc-js';

import { buildHanVariants } from '@/dev/assets/hanVariants';
import { findPlace, searchStations } from '@/models/content';
import { places } from '@/models/content/loader/places';
import { hanVariants } from '@/models/content/loader/search';
import { getNetwork } from '@/models/content/network';
import { listCandidates } from '@/models/content/search/candidates';
import { listChineseNames, listKoreanNames } from '@/models/content/search/foreignNames';
import { transcribeToHangul } from '@/models/content/search/hangul';

const targets = [...getNetwork().stations.values(), ...places];

const convertToTraditional = Converter({ from: 'jp', to: 'tw' });
const convertToSimplified = Converter({ from: 'jp', to: 'cn' });

const findFirstName = (query) => {
  const [{ place, station }] = searchStations(query);
  return (place ?? station).nameEn;
};

test.each([
  ['English name and aliases', ({ nameEn, aliases = [] }) => [nameEn, ...aliases]],
  ['Japanese name and reading', ({ nameJa, reading }) => [nameJa, reading]],
  ['name in traditional characters', ({ nameJa }) => [convertToTraditional(nameJa)]],
  ['name in simplified characters', ({ nameJa }) => [convertToSimplified(nameJa)]],
  ['Chinese translations', (target) => listChineseNames(target).filter((name) => /\p{Script=Han}/u.test(name))],
  ['Korean names', listKoreanNames],
])('every station and place is an exact match for its %s', (_kind, listNames) => {
  const isFound = (target, name) =>
    listCandidates(name, 'complete').some((candidate) => candidate.target === target && candidate.quality === 'exact');
  expect(targets.flatMap((target) => listNames(target).filter((name) => !isFound(target, name)))).toEqual([]);
});

test.each([
  ['a traditional character', '榮', 'Sakae'],
  ['simplified characters', '轻井泽', 'Karuizawa'],
  ['the traditional form of 渋', '澀谷', 'Shibuya'],
  ['the traditional form of 戸', '神戶', 'Kobe'],
  ['a repeated character', '代代木', 'Yoyogi'],
  ['之 for ノ', '御茶之水', 'Ochanomizu'],
  ['an omitted ヶ', '市谷', 'Ichigaya'],
  ['the Chinese for "international airport"', '关西国际机场', 'Kansai Airport'],
  ['the Chinese for "station"', '廣島站', 'Hiroshima'],
  ['a Chinese translation', '豪斯登堡', 'Huis Ten Bosch'],
  ['a city before a sight', '京都清水寺', 'Kiyomizu-dera'],
  ['a Japanese sight', '太宰府天満宮', 'Dazaifu Tenmangu'],
  ['a sight in kana', 'きんかくじ', 'Kinkaku-ji'],
  ['half-width katakana', 'ｼﾌﾞﾔ', 'Shibuya'],
  ['the Korean for "station"', '니조역', 'Nijo'],
  ['an aspirated Korean initial', '카나자와', 'Kanazawa'],
  ['츠 for つ', '마츠모토', 'Matsumoto'],
  ['a tense Korean consonant', '후쿠오까', 'Fukuoka'],
  ['ㅁ for ん', '남바', 'Namba'],
  ['a long vowel in Korean', '오오사카', 'Osaka'],
  ['a voiced Korean consonant', '나가노', 'Nagano'],
  ['a voiceless Korean consonant', '나카노', 'Nakano'],
  ['a translated Korean ending', '히메지성', 'Himeji Castle'],
  ['a Sino-Korean name', '청수사', 'Kiyomizu-dera'],
  ['decomposed Hangul', '신주쿠'.normalize('NFD'), 'Shinjuku'],
  ['half-typed Korean', '돜', 'Tokyo'],
  ['Russian', 'Синдзюку', 'Shinjuku'],
  ['Thai', 'สนามบินคันไซ', 'Kansai Airport'],
])('%s: "%s" finds %s first', (_kind, query, expectedName) => {
  expect(findFirstName(query)).toBe(expectedName);
});

test.each(['삿포로', '마츠모토', '마쓰야마', '신오사카역', '간사이공항'])(
  'every keystroke of %s on a Korean keyboard has a confident match',
  (name) => {
    const letters = [...disassemble(name)];
    const keystrokes = letters.map((_letter, index) => assemble(letters.slice(0, index + 1)));
    expect(keystrokes.filter((query) => searchStations(query)[0]?.isApproximate !== false)).toEqual([]);
  },
);

test.each([
  ['a plain initial, and no long vowels', 'とうきょう', 'Tokyo', '도쿄'],
  ['a doubled consonant', 'さっぽろ', 'Sapporo', '삿포로'],
  ['ん before a vowel', 'しんおおさか', 'Shin-Osaka', '신오사카'],
  ['つ', 'つしま', 'Tsushima', '쓰시마'],
  ['a small kana', 'きゅうしゅう', 'Kyushu', '규슈'],
  ['a vowel that starts a word', 'まるのうち', 'Marunouchi', '마루노우치'],
])('the standard transcription has %s: %s (%s) is %s', (_rule, reading, nameEn, expectedName) => {
  expect(transcribeToHangul(reading, nameEn)).toBe(expectedName);
});

test('every reading is transcribed to whole Hangul syllables', () => {
  const names = targets.map(({ reading, nameEn }) => transcribeToHangul(reading, nameEn));
  expect(names.filter((name) => !/^(JR )?[가-힣]+$/.test(name))).toEqual([]);
});

test.each([
  ['kinkaku-ji', '금각사'],
  ['nara-park', '나라 공원'],
  ['takayama', '다카야마'],
])('the usual Korean name of %s is %s', (placeId, expectedName) => {
  expect(listKoreanNames(findPlace(placeId))[0]).toBe(expectedName);
});

test('the table of Han characters is what `npm run assets:han` writes', () => {
  expect(hanVariants).toEqual(buildHanVariants());
});
