import { listPlannedSegmentIds } from '@/models/trips/evaluation/evaluatePlan';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { LegDraft } from '@/models/trips/records';
import { comparePlans } from '@/models/trips/verdict/verdict';
import { minBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import type { AdviceTerms, PlanAdvice } from './adviceTypes';
import { listAlternatives } from './alternatives';
import { getPlanCost, weighCost } from './costs';
import { canRecommend, describeAdvice } from './describeAdvice';
import { createPlanner, listUsablePurchases } from './planner';

/** Finds the best plan for `legs`, which are in travel order, and what to compare it with. */
export function* searchAdvice<Input extends LegDraft>(
  legs: readonly Input[],
  terms: AdviceTerms,
): Task<PlanAdvice<Input>, PlanAdvice<Input>> {
  const planner = yield* createPlanner(legs, terms);
  const verdictPlans = yield* comparePlans(legs, terms);
  const riddenSegmentIds = listPlannedSegmentIds(legs);
  const planInUse = terms.isPlanInUse ? yield* planner.evaluate(terms.purchases, riddenSegmentIds) : null;
  const keptPlans = planInUse ? [yield* planner.evaluate(listUsablePurchases(planInUse), riddenSegmentIds)] : [];

  /**
   * What is still usable of the plan in use wins a tie. It can also beat `found` with a stopover ticket that is longer
   * than the remaining legs need. One of `others` can win only against a search that was cut short.
   */
  function selectBest(found: EvaluatedPlan<Input>, others: readonly EvaluatedPlan<Input>[]): EvaluatedPlan<Input> {
    const plans = [...keptPlans, found, ...others].filter((plan) => plan === found || canRecommend(plan, terms));
    return minBy(plans, (plan) => weighCost(getPlanCost(plan, terms), terms.preference))!;
  }

  function describeInterim(plan: EvaluatedPlan<Input>): PlanAdvice<Input> {
    const best = selectBest(plan, []);
    return describeAdvice({ ...verdictPlans, status: 'searching', best, planInUse, alternatives: [] }, terms);
  }

  // Before a quick search, an answer without reroutes would only flicker.
  if (!planner.isQuick) {
    const { plan } = yield* planner.solve(yield* planner.buildQuickProblem(), terms.preference);
    yield describeInterim(plan);
  }

  const problem = yield* planner.buildFullProblem();
  const { plan, isExact } = yield* planner.solve(problem, terms.preference);
  yield describeInterim(plan);
  const alternatives = yield* listAlternatives(plan, problem, planner, terms);
  const best = selectBest(
    plan,
    alternatives.map((alternative) => alternative.plan),
  );
  const status = isExact ? 'exact' : 'best_found';
  return describeAdvice({ ...verdictPlans, status, best, planInUse, alternatives }, terms);
}
