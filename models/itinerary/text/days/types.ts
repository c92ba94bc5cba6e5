import type { ResolvedMention } from '../mentions/types';

/** A mention on its day, as the text counts days. */
export interface ScheduledMention extends ResolvedMention {
  day: number;
  isDayAssumed: boolean;
  /** True when the text does not name `candidate` on this day, but the mention implies it. */
  isImplied?: boolean;
  /** For a stay whose nights or dates are stated. */
  checkOutDay: number | null;
}
