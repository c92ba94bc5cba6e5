import { getNationalProduct } from '@/models/passes/nationalPass';
import { evaluateInSteps } from '@/models/trips/evaluation/evaluatePlan';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { LegDraft, Purchase, TripSettings } from '@/models/trips/records';
import { memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';
import { getPassWindow } from '@/utils/tripDates';

import type { ComparedPlans, Outcome, Verdict, VerdictTerms } from './types';

const CLOSE_CALL_PERCENT = 5;

function decideOutcome(savingYen: number, payPerRideYen: number): Outcome {
  // Integer arithmetic keeps a difference of exactly 5% a close call.
  if (Math.abs(savingYen) * 100 <= payPerRideYen * CLOSE_CALL_PERCENT) return 'close';
  return savingYen > 0 ? 'buy' : 'dont_buy';
}

export function createVerdict(payPerRideYen: number, passPriceYen: number, uncoveredYen: number): Verdict {
  const withPassYen = passPriceYen + uncoveredYen;
  const savingYen = payPerRideYen - withPassYen;
  const outcome = decideOutcome(savingYen, payPerRideYen);
  return { payPerRideYen, passPriceYen, uncoveredYen, withPassYen, savingYen, outcome };
}

export function getVerdict({ singleFares, nationalPass }: ComparedPlans): Verdict {
  return createVerdict(singleFares.totalYen, nationalPass.purchasesYen, nationalPass.owedYen);
}

export function createNationalPurchase(settings: TripSettings): Purchase {
  const startDate = getPassWindow(settings).firstDate;
  return { kind: 'pass', productId: getNationalProduct(settings).id, startDate, isBought: false };
}

/** Evaluates `purchases` as the verdict does: on the traveller's own routes, and with nothing to collect. */
export function evaluateHypothetically<Input extends LegDraft>(
  legs: readonly Input[],
  purchases: readonly Purchase[],
  terms: VerdictTerms,
): Task<EvaluatedPlan<Input>> {
  return evaluateInSteps({ legs, purchases, terms, plannedSegmentIds: [], isHypothetical: true });
}

/** By the identity of the legs and the terms, which a trip's verdict and its plan search share. */
const getPlanCache = memoizeByIdentity((_legs: readonly LegDraft[]) => new WeakMap<VerdictTerms, ComparedPlans>());

export function* comparePlans<Input extends LegDraft>(
  legs: readonly Input[],
  terms: VerdictTerms,
): Task<ComparedPlans<Input>> {
  const cachedPlans = getPlanCache(legs).get(terms);
  if (cachedPlans) return cachedPlans as ComparedPlans<Input>;
  const singleFares = yield* evaluateHypothetically(legs, [], terms);
  const nationalPass = yield* evaluateHypothetically(legs, [createNationalPurchase(terms)], terms);
  const plans = { singleFares, nationalPass };
  getPlanCache(legs).set(terms, plans);
  return plans;
}
