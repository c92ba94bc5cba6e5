import type { Itinerary, ItineraryLeg, Stay, Stop } from '@/models/itinerary/types';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';

/** A `dayIndex` counts from the itinerary's `startDate`. */
export type Change =
  | { kind: 'move_nights'; sources: readonly { base: Stop; nightCount: number }[]; target: Stop; nightCount: number }
  /** `newBase` is null if the day trip still starts from the same place. */
  | { kind: 'move_day_trip'; destination: Stop; fromDayIndex: number; toDayIndex: number; newBase: Stop | null }
  /** `bases` are in their new order. */
  | { kind: 'reverse_loop'; bases: readonly Stop[] };

/** The stays that a change gives. */
export interface Variant {
  change: Change;
  stays: readonly Stay[];
  /** Smaller forms of the same change, the smallest first. They are tried only if this one saves money. */
  smallerVariants?: readonly Variant[];
}

export interface Suggestion {
  change: Change;
  /** The itinerary after the change, and its best plan. */
  itinerary: Itinerary;
  plan: EvaluatedPlan<ItineraryLeg>;
  /** For the whole party. */
  savingYen: number;
}
