import { CURRENCIES, type Currency, MAJOR_CURRENCY_CODES } from '@/constants/currencies';

import { getActiveLanguage, i18n } from './i18n';
import { addYenUnit } from './money';

/** The factor by which a plausible rate may differ from its currency's typical one. */
const MAX_RATE_FACTOR = 2.5;

export function findCurrency(code: string): Currency | undefined {
  return CURRENCIES.find((currency) => currency.code === code);
}

/** Converts and formats an amount: "≈ €329", or "≈ €1.30" below 10 units, where rounding would mislead. */
export function formatConvertedYen(amountYen: number, currencyCode: string, rateToYen: number): string {
  const amount = Math.abs(amountYen) / rateToYen;
  const decimalCount = amount > 0 && amount < 10 ? 2 : 0;
  const digits = i18n.number(amount, { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount });
  const prefix = findCurrency(currencyCode)?.symbol ?? `${currencyCode} `;
  return `≈\u00A0${amountYen < 0 ? '−' : ''}${prefix}${digits}`;
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('.', '')
    .split(/[\s,()-]+/);
}

/** Lists the currencies of the active language's readers, then the major ones, then the others by name. */
function listCurrencies(getName: (currency: Currency) => string): Currency[] {
  const likelyCodes = [...getActiveLanguage().currencyCodes, ...MAJOR_CURRENCY_CODES];
  const likelyCurrencies = likelyCodes.flatMap((code) => findCurrency(code) ?? []);
  const collator = new Intl.Collator(i18n.locale);
  const sortedCurrencies = [...CURRENCIES].sort((first, second) => collator.compare(getName(first), getName(second)));
  return [...new Set([...likelyCurrencies, ...sortedCurrencies])];
}

/** Returns the currencies in whose code, symbol, name or keywords each word of `query` occurs, the best match first. */
export function searchCurrencies(query: string, getName: (currency: Currency) => string): Currency[] {
  const queryWords = splitWords(query);
  const currencies = listCurrencies(getName);
  const listMatches = (isMatch: (word: string, queryWord: string) => boolean) =>
    currencies.filter((currency) => {
      const words = splitWords([currency.code, currency.symbol, getName(currency), currency.keywords].join(' '));
      return queryWords.every((queryWord) => words.some((word) => word !== '' && isMatch(word, queryWord)));
    });
  const prefixMatches = listMatches((word, queryWord) => `${word}s`.startsWith(queryWord));
  // A Chinese name has no spaces between its words.
  return [...new Set([...prefixMatches, ...listMatches((word, queryWord) => word.includes(queryWord))])];
}

/** Formats a rate with its direction: "1 EUR = ¥161.5". */
export function formatRate(currencyCode: string, rateToYen: number): string {
  return `1 ${currencyCode} = ${addYenUnit(String(rateToYen))}`;
}

/** Converts a rate given as home currency per `quotedYen` yen to yen per unit of the home currency. */
export function invertRate(rate: number, quotedYen = 1): number {
  return Number((quotedYen / rate).toPrecision(5));
}

type RateCheck = { kind: 'plausible' | 'implausible' } | { kind: 'inverted'; rateToYen: number };

/** Compares `rateToYen` with the currency's typical rate. Any rate of an unlisted currency is plausible. */
export function checkRate(currencyCode: string, rateToYen: number): RateCheck {
  const typicalRate = findCurrency(currencyCode)?.typicalRateToYen ?? rateToYen;
  const isPlausible = (rate: number) => Math.max(rate / typicalRate, typicalRate / rate) <= MAX_RATE_FACTOR;
  if (isPlausible(rateToYen)) return { kind: 'plausible' };
  // Banks in Korea, China and Hong Kong quote the price of 100 yen.
  const invertedRate = [invertRate(rateToYen), invertRate(rateToYen, 100)].find(isPlausible);
  return invertedRate === undefined ? { kind: 'implausible' } : { kind: 'inverted', rateToYen: invertedRate };
}
