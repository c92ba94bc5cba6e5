import { selectLocale, suggestCurrencyCode } from '@/utils/languages';

test.each([
  ['ko-KR', 'ko'],
  ['ko-Kore-US', 'ko'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-MO', 'zh-Hant'],
  ['zh-Hant-US', 'zh-Hant'],
  ['yue-Hant-HK', 'zh-Hant'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-SG', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['en-TW', 'en'],
  ['kok-IN', 'en'],
])('a device set to %s gets %s', (languageTag, expectedLocale) => {
  expect(selectLocale([languageTag])).toBe(expectedLocale);
});

test('a device gets the first of its languages that the app has', () => {
  expect(selectLocale(['ja-JP', 'ko-KR', 'en-US'])).toBe('ko');
});

test('a device that reports no language gets English', () => {
  expect(selectLocale([])).toBe('en');
});

test.each([
  ['ko', 'en-US', 'KRW'],
  ['zh-Hant', 'zh-Hant', 'TWD'],
  ['zh-Hant', 'zh-Hant-HK', 'HKD'],
  ['zh-Hant', 'en-MO', 'MOP'],
  ['zh-Hans', 'zh-CN', 'CNY'],
  ['zh-Hans', 'zh-Hans-SG', 'SGD'],
  ['en', 'en-US', undefined],
])('%s on a device set to %s suggests the currency %s', (locale, languageTag, expectedCode) => {
  expect(suggestCurrencyCode(locale, [languageTag])).toBe(expectedCode);
});
