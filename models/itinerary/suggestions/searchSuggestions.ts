import { replaceStays } from '@/models/itinerary/buildItinerary';
import type { Itinerary } from '@/models/itinerary/types';
import type { AdviceTerms, PlanAdvice } from '@/models/plan/adviceTypes';
import { countPayingTravellers, getPlanCost, weighCost } from '@/models/plan/costs';
import { searchAdvice } from '@/models/plan/searchAdvice';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { LegDraft } from '@/models/trips/records';
import type { Task } from '@/utils/task';

import { iterateDayTripMoves } from './dayTripMoves';
import { iterateLoopReversals } from './loopReversals';
import { iterateNightMoves } from './nightMoves';
import { createScreener } from './screener';
import type { Suggestion } from './types';

const MIN_SAVING_YEN_PER_TRAVELLER = 1000;

/** Returns the plan that the trip's banner will show. */
function* findShownPlan<Input extends LegDraft>(
  legs: readonly Input[],
  terms: AdviceTerms,
): Task<EvaluatedPlan<Input>> {
  const adviceTask = searchAdvice(legs, terms);
  let step = adviceTask.next();
  for (; !step.done; step = adviceTask.next()) yield;
  return step.value.best;
}

/**
 * Finds the best change of each kind that makes `itinerary` cheaper, the largest saving first. `advice` is the answer
 * for `itinerary` as it is. A trip that has begun gets none.
 */
export function* searchSuggestions(
  itinerary: Itinerary,
  tripTerms: AdviceTerms,
  advice: PlanAdvice,
): Task<Suggestion[]> {
  if (itinerary.startDate <= tripTerms.today || itinerary.legs.length === 0) return [];
  const terms = { ...tripTerms, isPlanInUse: false, purchases: tripTerms.purchases.filter(({ isBought }) => isBought) };
  const minSavingYen = MIN_SAVING_YEN_PER_TRAVELLER * countPayingTravellers(terms);
  const weighPlan = (plan: EvaluatedPlan) => weighCost(getPlanCost(plan, terms), terms.preference);
  // A change gets no credit for what another plan would save without it.
  const currentYen = Math.min(advice.best.totalYen, advice.followed.totalYen);

  const { stays } = itinerary;
  const findBestVariant = createScreener(itinerary, terms, minSavingYen);
  const suggestions: Suggestion[] = [];
  for (const variants of [iterateNightMoves(stays), iterateDayTripMoves(stays), iterateLoopReversals(stays)]) {
    const variant = yield* findBestVariant(variants);
    if (!variant) continue;
    const changed = yield* replaceStays(itinerary, variant.stays);
    const plan = yield* findShownPlan(changed.legs, terms);
    const savingYen = currentYen - plan.totalYen;
    if (savingYen >= minSavingYen && weighPlan(plan) < weighPlan(advice.best)) {
      suggestions.push({ change: variant.change, itinerary: changed, plan, savingYen });
    }
  }
  return suggestions.sort((first, second) => second.savingYen - first.savingYen);
}
