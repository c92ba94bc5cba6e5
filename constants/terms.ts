import type { PassClass, Seat } from './tripOptions';

/** Explanations of railway terms, shown where a first-time visitor meets them. */

export const IC_CARD_EXPLANATION =
  'An IC card is a prepaid card, such as Suica, PASMO or ICOCA, that you tap at the ticket gate.';

export const SEAT_EXPLANATIONS: Record<Seat, string> = {
  unreserved: 'Unreserved: take any free seat in the unreserved cars. You may have to stand.',
  reserved: 'Reserved: your own numbered seat on one train.',
  green: 'Green: first class, with a wider reserved seat.',
};

export const PASS_CLASS_EXPLANATIONS: Record<PassClass, string> = {
  ordinary: 'Ordinary is standard class, which most visitors choose. Green is first class.',
  green: 'Green is first class, with wider seats. The pass costs more.',
};
