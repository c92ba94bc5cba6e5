import { activateLocale } from '@/test/support/languages';
import { formatDate } from '@/utils/dates';
import { getLocalName, i18n } from '@/utils/i18n';
import { formatYen } from '@/utils/money';
import { joinSentences } from '@/utils/sentences';
import { parseTypedNumber } from '@/utils/typedNumber';

test.each([
  ['en', 'Sat 3 Apr 2027'],
  ['ko', '2027년 4월 3일(토)'],
  ['zh-Hant', '2027年4月3日（六）'],
  ['zh-Hans', '2027年4月3日（周六）'],
])('a date in %s reads %s', async (locale, expectedText) => {
  await activateLocale(locale);
  expect(formatDate('2027-04-03', 'full')).toBe(expectedText);
});

describe.each([
  ['en', '¥50,000'],
  ['ko', '50,000엔'],
  ['zh-Hant', '50,000日圓'],
  ['zh-Hans', '50,000日元'],
])('an amount in %s', (locale, amountText) => {
  test(`reads ${amountText}`, async () => {
    await activateLocale(locale);
    expect(formatYen(50_000)).toBe(amountText);
  });

  test('can be typed as it is shown', () => {
    expect(parseTypedNumber(amountText, 'integer')).toEqual({ kind: 'number', value: 50_000 });
  });
});

test('Chinese sentences are joined without a space', async () => {
  await activateLocale('zh-Hant');
  expect(joinSentences('上車。', null, '下車。')).toBe('上車。下車。');
});

test('a Korean particle follows the value of its placeholder', async () => {
  await activateLocale('ko');
  expect(i18n._('{station}(으)로', { station: '덴진' })).toBe('덴진으로');
});

test('a train takes its name from the catalogue', async () => {
  await activateLocale('ko');
  expect(getLocalName({ nameEn: 'Nozomi', nameJa: 'のぞみ' })).toBe('노조미');
});

test('a name without a translation is shown in English', async () => {
  await activateLocale('ko');
  expect(getLocalName({ nameEn: 'Maglev', nameJa: 'リニア' })).toBe('Maglev');
});
