import { i18n } from './i18n';

/** Formats a number of yen that is already text, such as a rate with decimals. */
export function addYenUnit(digits: string): string {
  return i18n._('¥{digits}', { digits }, { comment: 'Every amount in Japanese yen. It must not be read as yuan.' });
}

export function formatYen(amountYen: number): string {
  return `${amountYen < 0 ? '−' : ''}${addYenUnit(i18n.number(Math.abs(amountYen)))}`;
}

/** Formats a fare, prefixed with "about" when it rests on an unconfirmed figure. */
export function formatFare(amountYen: number, isEstimate: boolean): string {
  const amount = formatYen(amountYen);
  return isEstimate ? i18n._('about {amount}', { amount }) : amount;
}
