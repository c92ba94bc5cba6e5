import type { Preference } from '@/constants/tripOptions';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { LegDraft } from '@/models/trips/records';
import { createNationalPurchase } from '@/models/trips/verdict/verdict';
import { minBy, sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import type { AdviceTerms, RunnerUp } from './adviceTypes';
import { weighCost } from './costs';
import type { Planner } from './planner';
import type { Offer, Problem } from './problem/types';
import { allowsChange } from './routeChanges';

export type Alternative<Input extends LegDraft> = Pick<RunnerUp<Input>, 'kind' | 'plan'>;

const isNewPass = ({ purchase }: Pick<Offer, 'purchase'>) => purchase.kind === 'pass' && !purchase.isBought;

/** Returns the pass that gains most with single fares alone, if any gains. It ignores the passes' limits. */
function* findBestSinglePass({ options, offers, rights }: Problem, preference: Preference): Task<Offer | undefined> {
  const gains = rights.map(() => 0);
  for (const allOptions of options) {
    const legOptions = allOptions.filter(({ routeChange }) => allowsChange(preference, routeChange));
    const plainOptions = legOptions.filter(({ needs }) => needs.length === 0);
    const plainCost = Math.min(...plainOptions.map((option) => weighCost(option, preference)));
    for (const option of legOptions.filter(({ needs }) => needs.length === 1)) {
      const gain = plainCost - weighCost(option, preference);
      for (const { index } of option.needs[0]!.rights) gains[index] = Math.max(gains[index]!, gain);
    }
    yield;
  }
  const getLoss = (offer: Offer) => weighCost(offer, preference) - sumBy(offer.rights, ({ index }) => gains[index]!);
  const bestOffer = minBy(offers.filter(isNewPass), getLoss);
  return bestOffer && getLoss(bestOffer) < 0 ? bestOffer : undefined;
}

/** Lists the plans that a traveller might prefer to `best`, the simplest first. Some may be the same plan. */
export function* listAlternatives<Input extends LegDraft>(
  best: EvaluatedPlan<Input>,
  problem: Problem,
  planner: Planner<Input>,
  terms: AdviceTerms,
): Task<Alternative<Input>[]> {
  const { preference } = terms;
  const alternatives: Alternative<Input>[] = [{ kind: 'single_fares', plan: yield* planner.evaluate([]) }];
  function* addSolution(kind: RunnerUp['kind'], changes: Partial<Problem>, solvedPreference = preference): Task<void> {
    const { plan } = yield* planner.solve({ ...problem, ...changes }, solvedPreference, 'runner_up');
    alternatives.push({ kind, plan });
  }

  const nationalPlan = yield* planner.evaluate([createNationalPurchase(terms)]);
  if (nationalPlan.purchases.every(({ stored, problem: obstacle }) => stored.isBought || !obstacle)) {
    alternatives.push({ kind: 'national_pass', plan: nationalPlan });
  }
  const singlePass = yield* findBestSinglePass(problem, preference);
  if (singlePass) {
    const offers = [...problem.offers.filter(({ purchase }) => purchase.isBought), singlePass];
    yield* addSolution('one_pass', { offers, tickets: null });
  }
  if (best.purchases.some(({ stored }) => isNewPass({ purchase: stored }))) {
    yield* addSolution('without_pass', { offers: problem.offers.filter((offer) => !isNewPass(offer)) });
  }
  if (preference !== 'keep_routes' && best.legs.some((leg) => leg.kind === 'route' && leg.reroute)) {
    yield* addSolution('own_routes', {}, 'keep_routes');
  }
  if (preference !== 'lowest_price') yield* addSolution('lowest_price', {}, 'lowest_price');
  return alternatives;
}
