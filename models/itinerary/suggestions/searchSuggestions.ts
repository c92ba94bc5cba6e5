import { replaceStays } from '@/models/itinerary/buildItinerary';
import { findOverloadedDays } from '@/models/itinerary/overloadedDays';
import { areNearby, getPlaceKey } from '@/models/itinerary/stops';
import { isBookedLeg } from '@/models/itinerary/tripEdit';
import type { Itinerary } from '@/models/itinerary/types';
import type { AdviceTerms, PlanAdvice } from '@/models/plan/adviceTypes';
import { countPayingTravellers, getPlanCost, weighCost } from '@/models/plan/costs';
import { searchBestPlan } from '@/models/plan/planner';
import { searchAdvice } from '@/models/plan/searchAdvice';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { LegDraft } from '@/models/trips/records';
import type { Task } from '@/utils/task';

import { iterateDayTripMoves } from './dayTripMoves';
import { iterateLoopReversals } from './loopReversals';
import { iterateNightMoves } from './nightMoves';
import type { Suggestion, Variant } from './types';

const MIN_SAVING_YEN_PER_TRAVELLER = 1000;

/** The limit on the work for each kind of change: the number of variants tried, times the legs between towns. */
const SCREENED_LEG_BUDGET = 600;

/** Describes what no suggestion may change: the last day of travel, booked trains, flights and other own fares. */
function formatCommitments({ connections, legs }: Itinerary): string {
  const commitments = connections.flatMap(({ from, to, date, legs: connectionLegs }) => {
    const placeKeys = [from, to].map(getPlaceKey);
    if (connectionLegs.some(isBookedLeg)) return `${placeKeys} ${date}`;
    return connectionLegs.some(({ kind }) => kind === 'own_fare') ? `${placeKeys.sort()}` : [];
  });
  return [legs.at(-1)?.date, ...commitments.sort()].join();
}

/** Rides inside a town cost about the same on any day, so variants are screened without them. */
function listLegsBetweenTowns({ connections }: Itinerary): LegDraft[] {
  return connections.flatMap(({ from, to, legs }) => (areNearby(from, to) ? [] : legs));
}

/** Returns the plan that the trip's banner will show. Only a search that is not exact can be improved on there. */
function* findShownPlan<Input extends LegDraft>(
  legs: readonly Input[],
  terms: AdviceTerms,
): Task<EvaluatedPlan<Input>> {
  const { plan, isExact } = yield* searchBestPlan(legs, terms);
  if (isExact) return plan;
  const adviceTask = searchAdvice(legs, terms);
  let step = adviceTask.next();
  for (; !step.done; step = adviceTask.next()) yield;
  return step.value.best;
}

/** Returns the variant whose legs between towns cost least, or a smaller form of it that saves nearly as much. */
function* screenVariants(variants: Iterable<Variant>, itinerary: Itinerary, terms: AdviceTerms): Task<Variant | null> {
  const minSavingYen = MIN_SAVING_YEN_PER_TRAVELLER * countPayingTravellers(terms);
  const commitments = formatCommitments(itinerary);
  const overloadedDayCount = findOverloadedDays(itinerary.legs).size;
  const currentLegs = listLegsBetweenTowns(itinerary);
  const currentYen = (yield* searchBestPlan(currentLegs, terms)).plan.totalYen;

  function* estimateSavingYen({ stays }: Variant): Task<number> {
    const changed = yield* replaceStays(itinerary, stays);
    const isAllowed =
      formatCommitments(changed) === commitments && findOverloadedDays(changed.legs).size <= overloadedDayCount;
    return isAllowed ? currentYen - (yield* searchBestPlan(listLegsBetweenTowns(changed), terms)).plan.totalYen : 0;
  }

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

  const suggestions: Suggestion[] = [];
  for (const iterateVariants of [iterateNightMoves, iterateDayTripMoves, iterateLoopReversals]) {
    const variant = yield* screenVariants(iterateVariants(itinerary.stays), itinerary, terms);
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
