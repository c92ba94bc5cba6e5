import { NO_USAGE } from '@/models/passes/usage';
import { listDistinctReasons } from '@/models/tariff/estimates';
import { findLegRoute } from '@/models/trips/datedLegs';
import { getFarePrice } from '@/models/trips/party';
import { getPurchaseKey } from '@/models/trips/purchaseKey';
import type { LegDraft, Purchase } from '@/models/trips/records';
import { listIndexes, sumBy } from '@/utils/collections';
import { countDaysBetween } from '@/utils/dates';
import { batchSteps, mapInSteps, runTask, type Task } from '@/utils/task';

import { listChargedFares } from './charges';
import { describeLeg, type LegRoutes } from './describeLeg';
import { describePurchase } from './describePurchases';
import { type EvaluationContext, type Holding, resolvePurchase } from './holdings';
import { sumForgoneByReroute } from './icSavings';
import type { HeldPass } from './refusals';
import type { PlanPurchases } from './rideParts';
import { type Settlement, settleLegs } from './settlement';
import type { EvaluatedLeg, EvaluatedPlan, InvalidPurchase, PlanTerms, Uncertainty, ValidPurchase } from './types';

/** The first pricing of a leg across the whole country takes a few milliseconds. */
const LEGS_PER_STEP = 2;

interface PlanInput<Input extends LegDraft> extends EvaluationContext<Input> {
  purchases: readonly Purchase[];
  /** By leg index. A leg without one, or whose planned route is gone, rides the traveller's own route. */
  plannedSegmentIds: readonly (string | undefined)[];
}

function findLegRoutes({ legs, plannedSegmentIds }: PlanInput<LegDraft>, legIndex: number): LegRoutes | null {
  const plannedSegmentId = plannedSegmentIds[legIndex];
  const own = findLegRoute(legs, legIndex);
  const ridden = (plannedSegmentId && findLegRoute(legs, legIndex, plannedSegmentId)) || own;
  return ridden && { ridden, own };
}

function* describePurchases(
  holdings: readonly Holding[],
  settlement: Settlement,
  context: EvaluationContext,
): Task<PlanPurchases> {
  const byHolding = new Map<Holding, ValidPurchase>();
  const passes: HeldPass[] = [];
  for (const holding of holdings) {
    const purchase = describePurchase(holding, holdings, settlement, context);
    byHolding.set(holding, purchase);
    if (holding.kind === 'product' && holding.product.kind === 'pass' && purchase.kind === 'pass') {
      const usage = settlement.holdingStates.get(holding)?.usage ?? NO_USAGE;
      passes.push({ pass: holding.product.family, purchase, firstLegIndex: holding.firstLegIndex, usage });
    }
    yield;
  }
  return { byHolding, passes };
}

function summarizePlan<Input extends LegDraft>(
  legs: readonly EvaluatedLeg<Input>[],
  purchases: ValidPurchase[],
  invalidPurchases: readonly InvalidPurchase[],
  estimatedCharges: readonly Uncertainty[],
  forgoneIcSavingYen: number,
): EvaluatedPlan<Input> {
  const getFirstUse = ({ legIndexes }: ValidPurchase) => legIndexes[0] ?? legs.length;
  purchases.sort((a, b) => countDaysBetween(b.firstDate, a.firstDate) || getFirstUse(a) - getFirstUse(b));
  const prices = [...purchases.map(({ price }) => price), ...estimatedCharges];
  const purchasesYen = sumBy(purchases, ({ price }) => price.partyYen);
  const owedYen = sumBy(legs, (leg) => leg.owedYen);
  return {
    legs,
    purchases,
    invalidPurchases,
    totalYen: purchasesYen + owedYen,
    purchasesYen,
    owedYen,
    forgoneIcSavingYen,
    estimateReasons: listDistinctReasons(prices.flatMap((price) => price.estimateReasons)),
    marginYen: sumBy(prices, (price) => price.marginYen),
    omittedLegIndexes: listIndexes(legs, (leg) => leg.hasNoFare),
  };
}

function* evaluateLegByLeg<Input extends LegDraft>(input: PlanInput<Input>): Task<EvaluatedPlan<Input>> {
  const holdings: Holding[] = [];
  const invalidPurchases: InvalidPurchase[] = [];
  for (const stored of input.purchases) {
    const holding = resolvePurchase(stored, input);
    if (holding) holdings.push(holding);
    else invalidPurchases.push({ kind: 'invalid', stored, key: getPurchaseKey(stored) });
    yield;
  }

  const legRoutes = yield* mapInSteps(input.legs.keys(), (legIndex) => findLegRoutes(input, legIndex));
  const riddenRoutes = legRoutes.map((routes) => routes && routes.ridden);
  const settlement = yield* settleLegs(riddenRoutes, holdings, input);
  const purchases = yield* describePurchases(holdings, settlement, input);

  const legs = yield* mapInSteps(input.legs.keys(), (legIndex) => {
    const context = { legIndex, payment: settlement.payments[legIndex]!, purchases, party: input.terms };
    return describeLeg(input.legs[legIndex]!, legRoutes[legIndex] ?? null, context);
  });
  const estimatedCharges: Uncertainty[] = [];
  for (const payment of settlement.payments) {
    for (const fare of listChargedFares(payment)) {
      if (fare.estimateReasons.length > 0) estimatedCharges.push(getFarePrice(fare, input.terms));
    }
  }
  const forgoneIcSavingYen =
    sumBy(settlement.payments, (payment) => payment.forgoneIcSavingYen) +
    sumBy(legRoutes, (routes) => (routes?.own ? sumForgoneByReroute(routes.own, routes.ridden, input.terms) : 0));
  return summarizePlan(legs, [...purchases.byHolding.values()], invalidPurchases, estimatedCharges, forgoneIcSavingYen);
}

/** `evaluatePlan` in short steps, on any routes. */
export function evaluateInSteps<Input extends LegDraft>(input: PlanInput<Input>): Task<EvaluatedPlan<Input>> {
  return batchSteps(evaluateLegByLeg(input), LEGS_PER_STEP);
}

export function listPlannedSegmentIds(legs: readonly LegDraft[]): (string | undefined)[] {
  return legs.map((leg) => (leg.kind === 'route' ? leg.plannedSegmentId : undefined));
}

/** Decides what pays for each ride of `legs`, which are in travel order, and what is left to pay. */
export function evaluatePlan<Input extends LegDraft>(
  legs: readonly Input[],
  purchases: readonly Purchase[],
  terms: PlanTerms,
): EvaluatedPlan<Input> {
  const plannedSegmentIds = listPlannedSegmentIds(legs);
  return runTask(evaluateInSteps({ legs, purchases, terms, plannedSegmentIds, isHypothetical: false }));
}
