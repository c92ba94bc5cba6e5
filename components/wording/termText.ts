/** Railway terms and their explanations, shown where a first-time visitor meets them. */

import type { PassClass, Seat } from '@/constants/tripOptions';
import { i18n } from '@/utils/i18n';

export function explainIcCard(): string {
  return i18n._('An IC card is a prepaid card, such as Suica, PASMO or ICOCA, that you tap at the ticket gate.');
}

export function formatSeat(seat: Seat): string {
  return { unreserved: i18n._('Unreserved'), reserved: i18n._('Reserved'), green: i18n._('Green') }[seat];
}

export function explainSeat(seat: Seat): string {
  switch (seat) {
    case 'unreserved':
      return i18n._('Unreserved: take any free seat in the unreserved cars. You may have to stand.');
    case 'reserved':
      return i18n._('Reserved: your own numbered seat on one train.');
    case 'green':
      return i18n._('Green: first class, with a wider reserved seat.');
  }
}

export function formatPassClass(passClass: PassClass): string {
  return passClass === 'green' ? i18n._('Green') : i18n._('Ordinary');
}

export function explainPassClass(passClass: PassClass): string {
  return passClass === 'green'
    ? i18n._('Green is first class, with wider seats. The pass costs more.')
    : i18n._('Ordinary is standard class, which most visitors choose. Green is first class.');
}
