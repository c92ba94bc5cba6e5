import { formatConvertedYen, searchCurrencies } from '@/utils/homeCurrency';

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

test.each(['eur', ' Euros ', 'ＥＵＲ', '€'])('the query %j finds the euro', (query) => {
  expect(searchCurrencies(query).map(({ code }) => code)).toEqual(['EUR']);
});
