import { areNearby } from '@/models/itinerary/stops';
import type { Itinerary } from '@/models/itinerary/types';
import type { AdviceTerms } from '@/models/plan/adviceTypes';
import { createPlanner } from '@/models/plan/planner';
import type { LegDraft } from '@/models/trips/records';
import type { Task } from '@/utils/task';

import { createVariantBuilder } from './commitments';
import type { Variant } from './types';

/** The limits on the work for one kind of change, as a number of variants times the legs between towns. */
const SCREENED_LEG_BUDGET = 600;
const SHORTLISTED_LEG_BUDGET = 80;

function* takeFirst<Item>(items: Iterable<Item>, count: number): Generator<Item> {
  let remainingCount = count;
  for (const item of items) {
    if (remainingCount-- === 0) return;
    yield item;
  }
}

/** Only the chosen variant needs the search that proves a plan the cheapest. */
function* estimateTotalYen(legs: readonly LegDraft[], terms: AdviceTerms): Task<number> {
  const planner = yield* createPlanner(legs, terms);
  const problem = yield* planner.buildFullProblem(terms.preference !== 'keep_routes');
  return (yield* planner.estimateCost(problem)).yen;
}

/** Rides inside a town cost about the same on any day, so variants are compared without them. */
export function listLegsBetweenTowns({ connections }: Itinerary): LegDraft[] {
  return connections.flatMap(({ from, to, legs }) => (areNearby(from, to) ? [] : legs));
}

/** Compares variants of `itinerary`, which has legs between towns. A suggestion has to save `minSavingYen`. */
export function createScreener(itinerary: Itinerary, terms: AdviceTerms, minSavingYen: number) {
  const buildVariant = createVariantBuilder(itinerary);
  const currentLegs = listLegsBetweenTowns(itinerary);
  const countVariants = (legBudget: number) => Math.ceil(legBudget / currentLegs.length);
  // The rides in town, which are left out, do not make up the other half.
  const toleranceYen = minSavingYen / 2;
  let currentYen: number | undefined;

  /** Returns -Infinity for a variant that is not allowed. */
  function* estimateSavingYen({ stays }: Variant): Task<number> {
    const changed = yield* buildVariant(stays);
    if (!changed) return -Infinity;
    currentYen ??= yield* estimateTotalYen(currentLegs, terms);
    return currentYen - (yield* estimateTotalYen(listLegsBetweenTowns(changed), terms));
  }

  /** Lists the few of `variants` with the lowest single fares. Where the routes differ, those nearly always decide. */
  function* selectCheapestRoutes(variants: Iterable<Variant>): Task<Variant[]> {
    const pricedVariants: { variant: Variant; yen: number }[] = [];
    for (const variant of takeFirst(variants, countVariants(SCREENED_LEG_BUDGET))) {
      const changed = yield* buildVariant(variant.stays);
      if (!changed) continue;
      const planner = yield* createPlanner(listLegsBetweenTowns(changed), terms);
      pricedVariants.push({ variant, yen: (yield* planner.evaluate([])).totalYen });
    }
    return pricedVariants
      .sort((first, second) => first.yen - second.yen)
      .slice(0, countVariants(SHORTLISTED_LEG_BUDGET))
      .map(({ variant }) => variant);
  }

  /** Returns the variant with the cheapest plan, or a smaller form of it that saves nearly as much. */
  function* findBestVariant(variants: Iterable<Variant>): Task<Variant | null> {
    let bestVariant: Variant | null = null;
    let bestSavingYen = toleranceYen;
    const idleGroupKeys = new Set<string>();
    for (const variant of takeFirst(variants, countVariants(SCREENED_LEG_BUDGET))) {
      const { groupKey } = variant;
      if (groupKey && idleGroupKeys.has(groupKey)) continue;
      const savingYen = yield* estimateSavingYen(variant);
      if (savingYen > bestSavingYen) [bestVariant, bestSavingYen] = [variant, savingYen];
      if (groupKey && Math.abs(savingYen) <= toleranceYen) idleGroupKeys.add(groupKey);
    }

    for (const variant of bestVariant?.smallerVariants ?? []) {
      const savingYen = yield* estimateSavingYen(variant);
      if (savingYen >= minSavingYen && bestSavingYen - savingYen < minSavingYen) return variant;
    }
    return bestVariant;
  }

  return { selectCheapestRoutes, findBestVariant };
}
