import { searchKit } from '@/models/content/survival';
import { listGuides } from '@/models/content/survival/kit';
import { createHangulSpeller } from '@/models/content/survival/search/hangulSpelling';
import { activateLocale, TRANSLATED_LOCALES } from '@/test/support/languages';
import { translateContent } from '@/utils/i18n';
import { runTask } from '@/utils/task';

const listIds = (query) => searchKit(query).entries.map((entry) => entry.id);

describe.each(TRANSLATED_LOCALES)('in %s', (locale) => {
  beforeEach(() => activateLocale(locale));

  test('every guide is among the first three matches of its translated title', () => {
    const isFound = ({ id, title }) => listIds(translateContent(title)).slice(0, 3).includes(id);
    expect(listGuides().flatMap((guide) => (isFound(guide) ? [] : guide.id))).toEqual([]);
  });

  test('English words are found', () => {
    expect(listIds('lost tiket')[0]).toBe('lost-paper-ticket');
  });

  test('an emergency in English outranks the other words of the query', () => {
    expect(listIds(`${translateContent('I lost my ticket')} unconscious`)[0]).toBe('someone-collapsed');
  });

  test('a sign is found once by its romaji', () => {
    expect(searchKit('kitaguchi').signs.map(({ ja }) => ja)).toEqual(['北口']);
  });
});

test('Zhuyin that is still being composed does not change the result', async () => {
  await activateLocale('zh-Hant');
  expect(searchKit('車票ㄅㄨˋ')).toEqual(searchKit('車票'));
});

test('a half-typed Korean word gives the result of the whole word', async () => {
  await activateLocale('ko');
  expect(listIds('태푸')[0]).toBe('typhoon');
});

test('a Korean word with one wrong letter is corrected', async () => {
  await activateLocale('ko');
  expect(listIds('화잘실')[0]).toBe('where-toilet');
});

test('a valid Korean word that is one letter from another is not corrected', async () => {
  await activateLocale('ko');
  expect(listIds('맞았어요')[0]).toBe('emergency-numbers');
});

test('a Korean word of two syllables does not match across a space', async () => {
  await activateLocale('ko');
  expect(listIds('한 장만 지정석')).not.toContain('harassment');
});

describe('the Hangul completer', () => {
  const { completeLastWord } = runTask(createHangulSpeller('분실, 표, 열, 열차, 열차, 화장실'));

  test.each([
    ['a lone initial', '분ㅅ', '분실'],
    ['a syllable without its final', '표 분시', '표 분실'],
    ['an initial that shows as the previous final', '홪', '화장실'],
    ['the initial of a particle after a known word', '푤', '표'],
    ['a known word that starts a more frequent one', '열', '열'],
    ['a single letter', '표 ㅂ', '표 '],
    ['an unknown word', '초밥', '초밥'],
    ['a word before a space', '분시 ', '분시 '],
  ])('reads %s: "%s" is "%s"', (_name, query, expectedQuery) => {
    expect(completeLastWord(query)).toBe(expectedQuery);
  });
});
