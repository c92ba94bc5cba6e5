import type { Station } from '@/models/content/types';

import type { LegDraft, Party, TripSettings } from './records';

export type * from './records';

/** A stop of a quick verdict's itinerary. */
export interface Stop {
  stationId: string;
  /** Ignored on a day trip. */
  nights: number;
  /** A day trip starts and ends at the previous overnight stop. Ignored on the first stop. */
  isDayTrip: boolean;
}

export type QuickAssumptions = Party & Pick<TripSettings, 'startDate' | 'passClass'>;

export type QuickTrip =
  { kind: 'routed'; settings: TripSettings; legs: LegDraft[] } | { kind: 'no_route'; from: Station; to: Station };
