import type { Candidate } from '@/models/content/search/types';

import type { ScheduledMention } from '../days/types';
import type { StopRole } from '../types';

/** A mention of a covered place that the traveller goes to. */
export interface Visit extends ScheduledMention {
  candidate: Candidate;
}

export interface DraftStop extends Visit {
  role: StopRole;
  isRoleAssumed?: boolean;
}

/** A day that has visits, and what surrounds it. */
export interface Day {
  day: number;
  /** In the order of the text. Never empty. */
  visits: readonly Visit[];
  /** Where the traveller slept the night before. */
  base: Visit | undefined;
  /** The first visit of a later day. */
  next: Visit | undefined;
  isLast: boolean;
}
