import type { Seat, Traveller } from '@/constants/tripOptions';
import type { IsoDate } from '@/utils/dates';

export interface FareOptions {
  date: IsoDate;
  /** A train that lacks this seat on `date` is priced with its nearest seat. */
  seat: Seat;
  traveller: Traveller;
}

/** One line of a fare's breakdown. */
export interface FarePart {
  /** `express` includes the seat fee, the season adjustment and the Nozomi or Hayabusa add-on. */
  kind: 'base' | 'express' | 'green' | 'tax';
  /** Displayed text, such as "JR base fare" or "Shinkansen surcharge, reserved". */
  label: string;
  /** The inclusive range of indexes of the rides that this part pays for. */
  firstRideIndex: number;
  lastRideIndex: number;
  /** The paper-ticket price. */
  yen: number;
  /** The price when the base fare is paid by IC card. Equals `yen` where they do not differ. */
  icYen: number;
  /** Displayed sentences that say why the amount is "about". Empty for a confirmed amount. */
  estimateReasons: readonly string[];
}

/** An unknown fare is never ¥0. `reason` is displayed text. */
export type FareResult = { kind: 'priced'; parts: readonly FarePart[] } | { kind: 'unpriced'; reason: string };

/** How a whole gate-to-gate journey can be paid for. */
export interface Payment {
  kind: 'ic' | 'ic_and_express_ticket' | 'ticket';
  /** Displayed text that says why an IC card alone is not enough. Null when `kind` is `ic`. */
  reason: string | null;
  /** True only when every gate of the journey is confirmed to take contactless bank cards. */
  acceptsBankCard: boolean;
}
