import type { Itinerary } from '@/models/itinerary/types';
import type { AdviceTerms } from '@/models/plan/adviceTypes';
import { weighCost } from '@/models/plan/costs';
import { createPlanner } from '@/models/plan/planner';
import type { Cost } from '@/models/plan/problem/types';
import type { Task } from '@/utils/task';

import { createVariantBuilder } from './commitments';
import type { Variant } from './types';

/** The limit on the work for one kind of change, as a number of variants times the trip's legs. */
const PLANNED_LEG_BUDGET = 3000;

function* estimateCost({ legs }: Itinerary, terms: AdviceTerms): Task<Cost> {
  const planner = yield* createPlanner(legs, terms);
  return yield* planner.estimateCost();
}

/**
 * Returns a function that finds the variant of `itinerary` that saves most, or a smaller form of it that saves nearly as
 * much. A suggestion has to save `minSavingYen`.
 */
export function createScreener(itinerary: Itinerary, terms: AdviceTerms, minSavingYen: number) {
  const buildVariant = createVariantBuilder(itinerary);
  let currentCost: Cost | undefined;

  /** Returns 0 unless `changed` is better under the trip's preference. */
  function* estimateSavingYen(changed: Itinerary): Task<number> {
    currentCost ??= yield* estimateCost(itinerary, terms);
    const cost = yield* estimateCost(changed, terms);
    const isBetter = weighCost(cost, terms.preference) < weighCost(currentCost, terms.preference);
    return isBetter ? currentCost.yen - cost.yen : 0;
  }

  return function* findBestVariant(variants: Iterable<Variant>): Task<Variant | null> {
    let bestVariant: Variant | null = null;
    // The whole search can find a little more than the estimate does.
    let bestSavingYen = minSavingYen / 2;
    let plannedLegCount = 0;
    for (const variant of variants) {
      if (plannedLegCount >= PLANNED_LEG_BUDGET) break;
      const changed = yield* buildVariant(variant.stays);
      if (!changed) continue;
      const savingYen = yield* estimateSavingYen(changed);
      if (savingYen > bestSavingYen) [bestVariant, bestSavingYen] = [variant, savingYen];
      plannedLegCount += changed.legs.length;
    }

    for (const variant of bestVariant?.smallerVariants ?? []) {
      const changed = yield* buildVariant(variant.stays);
      const savingYen = changed ? yield* estimateSavingYen(changed) : 0;
      if (savingYen >= minSavingYen && bestSavingYen - savingYen < minSavingYen) return variant;
    }
    return bestVariant;
  };
}
