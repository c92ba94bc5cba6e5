import type { Entry } from '../entries/entry';
import type { ResolvedMention } from '../mentions/types';

/** A mention on its day. */
export interface ScheduledMention extends ResolvedMention {
  day: number;
  isDayAssumed: boolean;
  /** For a stay whose nights or dates are stated. */
  checkOutDay: number | null;
}

/** Days are as the text counts them: its day 1 need not be the first day in Japan. */
export interface Schedule {
  /** In the order of the text. */
  mentions: ScheduledMention[];
  /** Each dated line, with the undated lines below it. */
  datedLines: { entries: Entry<ResolvedMention>[]; day: number }[];
  lastDay: number;
}
