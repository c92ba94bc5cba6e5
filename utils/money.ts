import { i18n } from './i18n';

const groupedDigits = new Intl.NumberFormat('en-US');

export function formatYen(amountYen: number): string {
  return `${amountYen < 0 ? '−' : ''}¥${groupedDigits.format(Math.abs(amountYen))}`;
}

/** Formats a fare, prefixed with "about" when it rests on an unconfirmed figure. */
export function formatFare(amountYen: number, isEstimate: boolean): string {
  const amount = formatYen(amountYen);
  return isEstimate ? i18n._('about {amount}', { amount }) : amount;
}
