import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { LegDraft, Trip } from '@/models/trips/records';
import type { VerdictTerms } from '@/models/trips/verdict/types';

export type AdviceTerms = VerdictTerms & Pick<Trip, 'purchases' | 'isPlanInUse'>;

export type PlanRole = 'in_use' | 'best' | 'single_fares' | 'national_pass';

/** One bar of the comparison. Roles that are the same plan share a bar. */
export interface ComparedPlan<Input extends LegDraft = LegDraft> {
  roles: readonly PlanRole[];
  plan: EvaluatedPlan<Input>;
}

/** Another plan that can be used as it is. It holds every bought purchase. */
export interface RunnerUp<Input extends LegDraft = LegDraft> {
  kind: 'single_fares' | 'national_pass' | 'one_pass' | 'without_pass' | 'own_routes' | 'lowest_price';
  plan: EvaluatedPlan<Input>;
  isInUse: boolean;
}

export interface PlanInUse<Input extends LegDraft = LegDraft> {
  plan: EvaluatedPlan<Input>;
  isBest: boolean;
  /**
   * Present when the trip should offer the best plan in its place: it is `cheaper` by enough, or an edit has left the
   * plan in use `outdated`, with a purchase that has a problem. `savingYen` can then be 0 or negative.
   */
  offer: { reason: 'cheaper' | 'outdated'; savingYen: number } | null;
}

export interface PlanAdvice<Input extends LegDraft = LegDraft> {
  /** `searching` marks an interim answer, which has no runners-up, hint or offer yet. */
  status: 'searching' | 'exact' | 'best_found';
  best: EvaluatedPlan<Input>;
  /** Null while no plan is in use. */
  inUse: PlanInUse<Input> | null;
  /** The plan that the banner and each leg's steps follow: the one in use or, without one, the best. */
  followed: EvaluatedPlan<Input>;
  /** What `followed` saves against single fares. Only a purchase that is fixed can make it negative. */
  followedSavingYen: number;
  /** In the order of `PlanRole`. `single_fares` and `national_pass` are the two plans of the verdict. */
  comparison: readonly ComparedPlan<Input>[];
  /** Distinct from `best` and from each other, cheapest first. */
  runnersUp: readonly RunnerUp<Input>[];
  /** Present when Lowest price saves at least ¥1,000 a traveller more. `savingYen` is for the party. */
  lowestPriceHint: { savingYen: number } | null;
}
