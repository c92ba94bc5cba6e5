import type { PassDays, Seat } from '@/constants/tripOptions';
import type { Station } from '@/models/content/types';
import type { EvaluatedPlan, PlanTerms } from '@/models/trips/evaluation/types';
import type { LegDraft, TripSettings } from '@/models/trips/records';

export type VerdictTerms = TripSettings & PlanTerms;

export type Outcome = 'buy' | 'close' | 'dont_buy';

/** The national pass against single tickets, for the whole party. */
export interface Verdict {
  payPerRideYen: number;
  passPriceYen: number;
  uncoveredYen: number;
  /** `passPriceYen` plus `uncoveredYen`. */
  withPassYen: number;
  /** Negative when the pass costs more. */
  savingYen: number;
  outcome: Outcome;
}

/** An edit of the trip that one tap applies, with the verdict that it gives. */
export interface Fix {
  /** The trip's values after the edit. */
  settings: Pick<TripSettings, 'passDays' | 'passClass' | 'passStartDate'>;
  /** The legs that change to `seat`. */
  seats: { legIndexes: readonly number[]; seat: Seat } | null;
  verdict: Verdict;
}

export type VerdictNotice =
  /** The same pass from another day improves the outcome or, where the pass pays, the saving. */
  | { kind: 'better_start'; fix: Fix }
  /** A shorter pass costs less. `gainYen` is how much less the trip costs with it than with the chosen pass. */
  | { kind: 'shorter_pass'; gainYen: number; fix: Fix }
  | {
      kind: 'longer_than_pass';
      spanDays: number;
      passDays: PassDays;
      /**
       * The longer pass that costs least, or null if the chosen pass is the longest. `gainYen` is negative when it
       * makes the trip dearer. It is advised only if it beats both single fares and the chosen length.
       */
      longerPass: { gainYen: number; isAdvised: boolean; fix: Fix } | null;
    }
  /** `fix` moves the seats to the pass's class. */
  | {
      kind: 'green_pass_with_ordinary_seats' | 'ordinary_pass_with_green_seats';
      legCount: number;
      fix: Fix;
    }
  /** Travel agents' price gives another outcome. */
  | { kind: 'agency_price'; verdict: Verdict }
  /** Own fares that are not entered yet, which every total leaves out. */
  | { kind: 'missing_fares'; legIndexes: readonly number[] }
  /** A leg starts at `start`, in another city than `end`, where the previous leg ended. */
  | { kind: 'route_gap'; end: Station; start: Station }
  | { kind: 'beyond_known_fares' };

/** Both plans ride the traveller's own routes and ignore the trip's purchases. */
export interface ComparedPlans<Input extends LegDraft = LegDraft> {
  singleFares: EvaluatedPlan<Input>;
  /** With the trip's national pass in hand from its first day. Trip detail shows its legs' `chips`. */
  nationalPass: EvaluatedPlan<Input>;
}

export interface JudgedTrip<Input extends LegDraft = LegDraft> extends ComparedPlans<Input> {
  kind: 'judged';
  /** At the official site's price. */
  verdict: Verdict;
  agencyVerdict: Verdict;
  notices: readonly VerdictNotice[];
  /** The subset of `notices` that can change what the traveller should buy. */
  decisiveNotices: readonly VerdictNotice[];
}

/** A trip has no outcome without legs, with an `unpriced` leg, or while none of its fares is entered. */
export interface UnjudgedTrip<Input extends LegDraft = LegDraft> extends ComparedPlans<Input> {
  kind: 'no_legs' | 'unpriced_legs' | 'no_fares';
  unpricedLegCount: number;
}

export type TripAssessment<Input extends LegDraft = LegDraft> = JudgedTrip<Input> | UnjudgedTrip<Input>;
