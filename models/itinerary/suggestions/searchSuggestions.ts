import { replaceStays } from '@/models/itinerary/buildItinerary';
import { areNearby } from '@/models/itinerary/stops';
import type { Itinerary } from '@/models/itinerary/types';
import type { AdviceTerms, PlanAdvice } from '@/models/plan/adviceTypes';
import { countPayingTravellers, getPlanCost, weighCost } from '@/models/plan/costs';
import { searchBestPlan } from '@/models/plan/planner';
import { searchAdvice } from '@/models/plan/searchAdvice';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { LegDraft } from '@/models/trips/records';
import type { Task } from '@/utils/task';

import { createVariantBuilder } from './commitments';
import { iterateDayTripMoves } from './dayTripMoves';
import { iterateLoopReversals } from './loopReversals';
import { iterateNightMoves } from './nightMoves';
import type { Suggestion, Variant } from './types';

const MIN_SAVING_YEN_PER_TRAVELLER = 1000;

/** The limit on the work for each kind of change: the number of variants tried, times the legs between towns. */
const SCREENED_LEG_BUDGET = 600;

/** Rides inside a town cost about the same on any day, so variants are screened without them. */
function listLegsBetweenTowns({ connections }: Itinerary): LegDraft[] {
  return connections.flatMap(({ from, to, legs }) => (areNearby(from, to) ? [] : legs));
}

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

/** Returns a function that finds the variant whose legs between towns cost least, or a smaller one that nearly does. */
function createScreener(itinerary: Itinerary, terms: AdviceTerms, minSavingYen: number) {
  const buildVariant = createVariantBuilder(itinerary);
  const currentLegs = listLegsBetweenTowns(itinerary);
  let currentYen: number | undefined;

  function* estimateSavingYen({ stays }: Variant): Task<number> {
    const changed = yield* buildVariant(stays);
    if (!changed) return 0;
    currentYen ??= (yield* searchBestPlan(currentLegs, terms)).plan.totalYen;
    return currentYen - (yield* searchBestPlan(listLegsBetweenTowns(changed), terms)).plan.totalYen;
  }

  return function* screenVariants(variants: Iterable<Variant>): Task<Variant | null> {
    let bestVariant: Variant | null = null;
    let bestSavingYen = 0;
    let remainingLegCount = SCREENED_LEG_BUDGET;
    for (const variant of variants) {
      const savingYen = yield* estimateSavingYen(variant);
      if (savingYen > bestSavingYen) [bestVariant, bestSavingYen] = [variant, savingYen];
      remainingLegCount -= currentLegs.length;
      if (remainingLegCount <= 0) break;
    }

    for (const variant of bestVariant?.smallerVariants ?? []) {
      const savingYen = yield* estimateSavingYen(variant);
      if (savingYen >= minSavingYen && bestSavingYen - savingYen < minSavingYen) return variant;
    }
    return bestVariant;
  };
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
  if (itinerary.startDate <= tripTerms.today || listLegsBetweenTowns(itinerary).length === 0) return [];
  const terms = { ...tripTerms, isPlanInUse: false, purchases: tripTerms.purchases.filter(({ isBought }) => isBought) };
  const minSavingYen = MIN_SAVING_YEN_PER_TRAVELLER * countPayingTravellers(terms);
  const weighPlan = (plan: EvaluatedPlan) => weighCost(getPlanCost(plan, terms), terms.preference);
  // A change gets no credit for what another plan would save without it.
  const currentYen = Math.min(advice.best.totalYen, advice.followed.totalYen);

  const screenVariants = createScreener(itinerary, terms, minSavingYen);
  const suggestions: Suggestion[] = [];
  for (const iterateVariants of [iterateNightMoves, iterateDayTripMoves, iterateLoopReversals]) {
    const variant = yield* screenVariants(iterateVariants(itinerary.stays));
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
