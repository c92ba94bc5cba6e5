import { CURRENCIES, type Currency } from '@/constants/currencies';

const wholeUnits = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const twoDecimals = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

export function findCurrency(code: string): Currency | undefined {
  return CURRENCIES.find((currency) => currency.code === code);
}

/** Converts and formats an amount: "≈ €329", or "≈ €1.30" below 10 units, where rounding would mislead. */
export function formatConvertedYen(amountYen: number, currencyCode: string, rateToYen: number): string {
  const amount = Math.abs(amountYen) / rateToYen;
  const digits = (amount > 0 && amount < 10 ? twoDecimals : wholeUnits).format(amount);
  const prefix = findCurrency(currencyCode)?.symbol ?? `${currencyCode} `;
  return `≈\u00A0${amountYen < 0 ? '−' : ''}${prefix}${digits}`;
}

/** Returns the currencies whose code or name, singular or plural, contains `query`. */
export function searchCurrencies(query: string): Currency[] {
  const searchText = query.normalize('NFKC').trim().toLowerCase();
  return CURRENCIES.filter(({ code, name, symbol = '' }) =>
    `${code} ${name}s ${symbol}`.toLowerCase().includes(searchText),
  );
}

/** Formats a rate with its direction: "1 EUR = ¥161.5". */
export function formatRate(currencyCode: string, rateToYen: number): string {
  return `1 ${currencyCode} = ¥${rateToYen}`;
}
