export interface Currency {
  /** ISO 4217. */
  code: CurrencyCode;
  /** Precedes the amount. Absent where the code is clearer than the local sign. */
  symbol?: string;
  /** Yen per unit, model-recalled and rough. It only detects a rate that is several times off, and converts nothing. */
  typicalRateToYen: number;
  /** Other words that people search by. */
  keywords?: string;
}

export type CurrencyCode = (typeof CURRENCY_ROWS)[number]['code'];

const CURRENCY_ROWS = [
  { code: 'USD', symbol: '$', typicalRateToYen: 150, keywords: 'united states america american usa' },
  { code: 'EUR', symbol: '€', typicalRateToYen: 180, keywords: 'europe european eurozone' },
  {
    code: 'GBP',
    symbol: '£',
    typicalRateToYen: 200,
    keywords: 'sterling uk united kingdom great britain england english',
  },
  { code: 'AUD', symbol: 'A$', typicalRateToYen: 100, keywords: 'aussie' },
  { code: 'CAD', symbol: 'C$', typicalRateToYen: 110, keywords: 'canada' },
  { code: 'ARS', typicalRateToYen: 0.1, keywords: 'argentina argentinian' },
  { code: 'BRL', symbol: 'R$', typicalRateToYen: 28, keywords: 'reais' },
  { code: 'CLP', typicalRateToYen: 0.16 },
  { code: 'CNY', typicalRateToYen: 21, keywords: 'china renminbi rmb' },
  { code: 'COP', typicalRateToYen: 0.04 },
  { code: 'CZK', typicalRateToYen: 7, keywords: 'czechia republic crown' },
  { code: 'DKK', typicalRateToYen: 23, keywords: 'denmark kroner crown' },
  { code: 'HKD', symbol: 'HK$', typicalRateToYen: 20 },
  { code: 'HUF', typicalRateToYen: 0.45, keywords: 'hungary' },
  { code: 'INR', typicalRateToYen: 1.7 },
  { code: 'IDR', typicalRateToYen: 0.009 },
  { code: 'ILS', typicalRateToYen: 45, keywords: 'new nis sheqel' },
  { code: 'MOP', typicalRateToYen: 19, keywords: 'macao macanese' },
  { code: 'MYR', symbol: 'RM', typicalRateToYen: 36 },
  { code: 'MXN', symbol: 'MX$', typicalRateToYen: 8, keywords: 'mexico' },
  { code: 'NZD', symbol: 'NZ$', typicalRateToYen: 90, keywords: 'kiwi' },
  { code: 'NOK', typicalRateToYen: 15, keywords: 'norway kroner crown' },
  { code: 'PHP', typicalRateToYen: 2.6, keywords: 'philippines filipino piso' },
  { code: 'PLN', typicalRateToYen: 41, keywords: 'poland złoty' },
  { code: 'RON', typicalRateToYen: 35, keywords: 'lei' },
  { code: 'RUB', typicalRateToYen: 1.9, keywords: 'ruble' },
  { code: 'SAR', typicalRateToYen: 40, keywords: 'arabia arabian' },
  { code: 'SGD', symbol: 'S$', typicalRateToYen: 120, keywords: 'singaporean' },
  { code: 'ZAR', typicalRateToYen: 9 },
  { code: 'KRW', typicalRateToYen: 0.11 },
  { code: 'SEK', typicalRateToYen: 16, keywords: 'sweden kronor crown' },
  { code: 'CHF', typicalRateToYen: 190, keywords: 'switzerland' },
  { code: 'TWD', symbol: 'NT$', typicalRateToYen: 5, keywords: 'new taiwanese ntd' },
  { code: 'THB', typicalRateToYen: 4.7, keywords: 'thailand' },
  { code: 'TRY', typicalRateToYen: 3.5, keywords: 'turkey türkiye turkiye' },
  { code: 'AED', typicalRateToYen: 41, keywords: 'united arab emirates emirati dubai' },
  { code: 'VND', typicalRateToYen: 0.006, keywords: 'viet nam đồng' },
] as const;

export const CURRENCIES: readonly Currency[] = CURRENCY_ROWS;

export const MAJOR_CURRENCY_CODES: readonly CurrencyCode[] = ['USD', 'EUR', 'GBP', 'AUD', 'CAD'];
