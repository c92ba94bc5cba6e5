import type { Preference } from '@/constants/tripOptions';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import type { LegDraft } from '@/models/trips/records';
import type { ComparedPlans } from '@/models/trips/verdict/types';
import { groupBy, minBy } from '@/utils/collections';

import type { AdviceTerms, ComparedPlan, PlanAdvice, PlanInUse, PlanRole, RunnerUp } from './adviceTypes';
import type { Alternative } from './alternatives';
import { countPayingTravellers } from './costs';
import { getPlanKey } from './planner';
import { allowsChange, classifyReroute, isRouteFixed } from './routeChanges';

const MIN_HINTED_YEN_PER_TRAVELLER = 1000;

/** Unless the traveller asks for the lowest price, a smaller saving is not worth changing their plan for. */
const MIN_OFFERED_SAVING_YEN = 500;

interface AdviceSources<Input extends LegDraft> extends ComparedPlans<Input> {
  status: PlanAdvice['status'];
  best: EvaluatedPlan<Input>;
  planInUse: EvaluatedPlan<Input> | null;
  alternatives: readonly Alternative<Input>[];
}

const isSamePlan = (first: EvaluatedPlan, second: EvaluatedPlan) => getPlanKey(first) === getPlanKey(second);

/** True if everything in the plan that is still to buy can be bought and is used. */
function hasUsablePurchases({ purchases, invalidPurchases }: EvaluatedPlan): boolean {
  return (
    purchases.every(({ stored, problem }) => stored.isBought || !problem) &&
    invalidPurchases.every(({ stored }) => stored.isBought)
  );
}

function hasAllowedRoutes({ legs }: EvaluatedPlan, preference: Preference): boolean {
  return legs.every((leg) => {
    if (leg.kind !== 'route' || !leg.reroute || isRouteFixed(leg.leg)) return true;
    return allowsChange(preference, classifyReroute(leg.reroute.ownRoute, leg.route));
  });
}

export function canRecommend(plan: EvaluatedPlan, { preference }: AdviceTerms): boolean {
  return hasUsablePurchases(plan) && hasAllowedRoutes(plan, preference);
}

/** A runner-up that the traveller chose is not outdated by being on routes that only Lowest price recommends. */
function isOutdated(plan: EvaluatedPlan, { preference }: AdviceTerms): boolean {
  return !hasUsablePurchases(plan) || (preference === 'keep_routes' && !hasAllowedRoutes(plan, preference));
}

function findOffer(plan: EvaluatedPlan, best: EvaluatedPlan, terms: AdviceTerms): PlanInUse['offer'] {
  const startsTooLate = best.purchases.some(
    ({ key, firstDate }) => firstDate < terms.today && plan.purchases.every((purchase) => purchase.key !== key),
  );
  if (startsTooLate) return null;
  const savingYen = plan.totalYen - best.totalYen;
  if (isOutdated(plan, terms)) return { reason: 'outdated', savingYen };
  const isWorthwhile = terms.preference === 'lowest_price' ? savingYen > 0 : savingYen >= MIN_OFFERED_SAVING_YEN;
  return isWorthwhile ? { reason: 'cheaper', savingYen } : null;
}

function listComparedPlans<Input extends LegDraft>(sources: AdviceSources<Input>): ComparedPlan<Input>[] {
  const bars: { role: PlanRole; plan: EvaluatedPlan<Input> }[] = [
    { role: 'best', plan: sources.best },
    { role: 'single_fares', plan: sources.singleFares },
    { role: 'national_pass', plan: sources.nationalPass },
  ];
  if (sources.planInUse) bars.unshift({ role: 'in_use', plan: sources.planInUse });
  return [...groupBy(bars, ({ plan }) => `${plan.totalYen} ${getPlanKey(plan)}`).values()].map((sameBars) => ({
    roles: sameBars.map(({ role }) => role),
    plan: sameBars[0]!.plan,
  }));
}

function listRunnersUp<Input extends LegDraft>({
  alternatives,
  best,
  planInUse,
}: AdviceSources<Input>): RunnerUp<Input>[] {
  return [...groupBy(alternatives, ({ plan }) => getPlanKey(plan)).values()]
    .map((samePlans) => samePlans[0]!)
    .filter(({ plan }) => !isSamePlan(plan, best))
    .map(({ kind, plan }) => ({
      kind,
      plan,
      isInUse: planInUse !== null && isSamePlan(plan, planInUse),
    }))
    .sort((first, second) => first.plan.totalYen - second.plan.totalYen);
}

function findLowestPriceHint<Input extends LegDraft>({ alternatives, best }: AdviceSources<Input>, terms: AdviceTerms) {
  const plan = minBy(alternatives, (alternative) => alternative.plan.totalYen)?.plan ?? best;
  const savingYen = best.totalYen - plan.totalYen;
  return savingYen >= MIN_HINTED_YEN_PER_TRAVELLER * countPayingTravellers(terms) ? { savingYen } : null;
}

export function describeAdvice<Input extends LegDraft>(
  sources: AdviceSources<Input>,
  terms: AdviceTerms,
): PlanAdvice<Input> {
  const { status, best, planInUse, singleFares } = sources;
  const followed = planInUse ?? best;
  return {
    status,
    best,
    inUse: planInUse && {
      plan: planInUse,
      isBest: isSamePlan(planInUse, best) && !isOutdated(planInUse, terms),
      offer: status === 'searching' ? null : findOffer(planInUse, best, terms),
    },
    followed,
    followedSavingYen: singleFares.totalYen - followed.totalYen,
    comparison: listComparedPlans(sources),
    runnersUp: listRunnersUp(sources),
    lowestPriceHint: findLowestPriceHint(sources, terms),
  };
}
