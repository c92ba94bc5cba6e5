import { getCurrencyName } from '@/components/settings/currencyNames';
import { activateLocale } from '@/test/support/languages';
import { checkRate, formatConvertedYen, searchCurrencies } from '@/utils/homeCurrency';

afterEach(() => activateLocale('en'));

test.each([
  [53_110, 'EUR', 161.5, '≈\u00A0€329'],
  [210, 'EUR', 161.5, '≈\u00A0€1.30'],
  [0, 'EUR', 161.5, '≈\u00A0€0'],
  [-3000, 'GBP', 200, '≈\u00A0−£15'],
  [50_000, 'KRW', 0.1, '≈\u00A0KRW 500,000'],
  [1200, 'ISK', 1.2, '≈\u00A0ISK 1,000'],
])('%d yen in %s at %d is "%s"', (amountYen, currencyCode, rateToYen, expected) => {
  expect(formatConvertedYen(amountYen, currencyCode, rateToYen)).toBe(expected);
});

test.each([
  ['eur', 'EUR'],
  [' Euros ', 'EUR'],
  ['ＥＵＲ', 'EUR'],
  ['€', 'EUR'],
  ['sterling', 'GBP'],
  ['pounds sterling', 'GBP'],
  ['new taiwan', 'TWD'],
  ['New Taiwan Dollars', 'TWD'],
  ['U.S. dollar', 'USD'],
  ['dollar canada', 'CAD'],
  ['rmb', 'CNY'],
  ['korea', 'KRW'],
  ['switzerland', 'CHF'],
  ['złoty', 'PLN'],
])('the query %j finds %s first', (query, expectedCode) => {
  expect(searchCurrencies(query, getCurrencyName)[0].code).toBe(expectedCode);
});

test('the currencies of the language are listed first', async () => {
  await activateLocale('zh-Hant');
  const codes = searchCurrencies('', getCurrencyName).map(({ code }) => code);
  expect(codes.slice(0, 4)).toEqual(['TWD', 'HKD', 'MOP', 'USD']);
});

test('the minor currencies are in the order of their translated names', async () => {
  await activateLocale('ko');
  const codes = searchCurrencies('', getCurrencyName).map(({ code }) => code);
  // 남아프리카, 베트남, 아르헨티나, 홍콩
  const expectedCodes = ['ZAR', 'VND', 'ARS', 'HKD'];
  expect(codes.filter((code) => expectedCodes.includes(code))).toEqual(expectedCodes);
});

test('a query finds a part of a name that has no spaces', () => {
  const getName = ({ code }) => (code === 'TWD' ? '新台幣' : '');
  expect(searchCurrencies('台幣', getName).map(({ code }) => code)).toEqual(['TWD']);
});

test.each([
  ['euros per yen', 'EUR', 0.0062, { kind: 'inverted', rateToYen: 161.29 }],
  ['won per yen', 'KRW', 10, { kind: 'inverted', rateToYen: 0.1 }],
  ['won per 100 yen', 'KRW', 1000, { kind: 'inverted', rateToYen: 0.1 }],
  ['yuan per 100 yen', 'CNY', 5, { kind: 'inverted', rateToYen: 20 }],
  ['a missing decimal point', 'EUR', 1615, { kind: 'implausible' }],
  ['yen per euro', 'EUR', 161.5, { kind: 'plausible' }],
  ['yen per dong', 'VND', 0.0062, { kind: 'plausible' }],
  ['an unlisted currency', 'ISK', 0.0062, { kind: 'plausible' }],
])('a rate with %s', (_name, currencyCode, rateToYen, expected) => {
  expect(checkRate(currencyCode, rateToYen)).toEqual(expected);
});
