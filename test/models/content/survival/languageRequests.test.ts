import { languageRequestRecords } from '@/models/content/loader/survival';
import { listPhrases } from '@/models/content/survival/kit';
import { activateLocale, TRANSLATED_LOCALES } from '@/test/support/languages';
import { fillSlots } from '@/utils/phraseSlots';

const requests = listPhrases().filter(({ ja }) => ja.includes('英語'));

test.each(TRANSLATED_LOCALES)('%s replaces exactly the phrases that ask for English', (locale) => {
  const { phrases } = languageRequestRecords.find((record) => record.locale === locale);
  expect(Object.keys(phrases)).toEqual(requests.map(({ id }) => id));
});

test.each([
  ['ko', /韓国語.+英語/, /Kankokugo.+Eigo/, /한국어.+영어/],
  ['zh-Hant', /中国語.+英語/, /Chūgokugo.+Eigo/, /中文.+英文/],
  ['zh-Hans', /中国語.+英語/, /Chūgokugo.+Eigo/, /中文.+英语/],
])('in %s, the four requests name the language and then English', async (locale, ja, romaji, meaning) => {
  await activateLocale(locale);
  const expectedText = {
    ja: expect.stringMatching(ja),
    romaji: expect.stringMatching(romaji),
    en: expect.stringMatching(meaning),
  };
  expect(requests.map((phrase) => fillSlots(phrase))).toEqual(Array(4).fill(expectedText));
});

test('in English, a request names only English', async () => {
  await activateLocale('en');
  expect(fillSlots(requests[0]).ja).toBe('英語を話せる方はいますか。');
});
