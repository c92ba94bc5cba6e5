import { getEntitlement } from '@/models/passes/catalog';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { getUsageKey } from '@/models/passes/usage';
import { canBuyInTime } from '@/models/trips/machinePasses';
import type { Party } from '@/models/trips/records';
import { minBy } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { isInWindow } from '@/utils/tripDates';

import { type EvaluationContext, getHoldingYen, type Holding } from './holdings';
import {
  applyPayment,
  createUncoveredPayment,
  type LegPayment,
  listOwnFarePayments,
  listProductPayments,
  listTicketPayments,
  UNUSED_STATE,
  type HoldingStates,
} from './legPayments';

/** Only many stopover tickets over the same track and days exceed this. They are then used as they were bought. */
const MAX_FRONTIER_SIZE = 24;

/** How the legs up to one leg are paid for. */
interface Progress {
  previous: Progress | null;
  payment: LegPayment | null;
  holdingStates: HoldingStates;
  /** What is owed, plus the IC savings that are forgone. */
  costYen: number;
  /** How often a stopover ticket has paid for a journey other than those that it was made from. */
  deviationCount: number;
}

export interface Settlement {
  /** By leg index. */
  payments: readonly LegPayment[];
  holdingStates: HoldingStates;
}

/** States with equal keys have the same cheapest way to pay for the legs on which only `holdings` are left. */
function getStatesKey(holdingStates: HoldingStates, holdings: readonly Holding[]): string {
  let key = '';
  for (const holding of holdings) {
    const { usage, usedTenthsKm, hasReservedSeat } = holdingStates.get(holding) ?? UNUSED_STATE;
    key += `${getUsageKey(usage)} ${usedTenthsKm} ${hasReservedSeat},`;
  }
  return key;
}

/** Returns what the purchases cost for the under-sixes whose reserved seats they pay for. */
function sumInfantsYen(holdingStates: HoldingStates, party: Party): number {
  let totalYen = 0;
  holdingStates.forEach(({ hasReservedSeat }, holding) => {
    if (hasReservedSeat) totalYen += getHoldingYen(holding, party, true) - getHoldingYen(holding, party, false);
  });
  return totalYen;
}

/** Returns a function that lists the ways to pay for the leg at `legIndex`, given what earlier legs have used. */
function createPaymentLister(
  legIndex: number,
  datedRoute: DatedRoute | null,
  holdings: readonly Holding[],
  { legs, terms, isHypothetical }: EvaluationContext,
): (holdingStates: HoldingStates) => LegPayment[] {
  const leg = legs[legIndex]!;
  const validHoldings = holdings.filter((holding) => isInWindow(holding, leg.date));
  const products = validHoldings
    .filter((holding) => holding.kind === 'product')
    .filter(({ firstLegIndex }) => firstLegIndex <= legIndex);
  if (leg.kind === 'own_fare') return () => listOwnFarePayments(leg, products, terms);
  if (!datedRoute) return () => [createUncoveredPayment(0)];

  const productsInHand = products.filter(
    ({ stored, product }) =>
      stored.isBought || isHypothetical || canBuyInTime(getEntitlement(product), datedRoute, legs, legIndex),
  );
  const productPayments = listProductPayments(datedRoute, productsInHand, terms);
  const tickets = validHoldings.filter((holding) => holding.kind === 'stopover_ticket');
  return (holdingStates) => {
    let payments = productPayments;
    for (const ticket of tickets) {
      const state = holdingStates.get(ticket) ?? UNUSED_STATE;
      payments = payments.flatMap((payment) => listTicketPayments(payment, ticket, state, datedRoute, terms));
    }
    return payments;
  };
}

/**
 * Finds the cheapest use of `holdings` on the legs, by dynamic programming over what each purchase has left. On a tie,
 * the earlier leg gets the free reservation.
 */
export function* settleLegs(
  routes: readonly (DatedRoute | null)[],
  holdings: readonly Holding[],
  context: EvaluationContext,
): Task<Settlement> {
  const { legs, terms, isHypothetical } = context;
  const countsInfants = terms.seatedInfants > 0 && !isHypothetical;
  const getYen = ({ costYen, holdingStates }: Progress) =>
    costYen + (countsInfants ? sumInfantsYen(holdingStates, terms) : 0);
  const isBetter = (first: Progress, second: Progress) =>
    (getYen(first) - getYen(second) || first.previous!.costYen - second.previous!.costYen) < 0;

  let frontier: Progress[] = [
    { previous: null, payment: null, holdingStates: new Map(), costYen: 0, deviationCount: 0 },
  ];
  for (const [legIndex, datedRoute] of routes.entries()) {
    const listPayments = createPaymentLister(legIndex, datedRoute, holdings, context);
    const nextLeg = legs[legIndex + 1];
    const remainingHoldings = nextLeg ? holdings.filter((holding) => isInWindow(holding, nextLeg.date)) : [];
    const bestByKey = new Map<string, Progress>();
    for (const previous of frontier) {
      for (const payment of listPayments(previous.holdingStates)) {
        const holdingStates = applyPayment(previous.holdingStates, payment, datedRoute, terms);
        if (!holdingStates) continue;
        const deviationCount = previous.deviationCount + payment.tickets.filter(({ use }) => !use.isAsBought).length;
        const progress = {
          previous,
          payment,
          holdingStates,
          costYen: previous.costYen + payment.owedYen + payment.forgoneIcSavingYen,
          deviationCount,
        };
        const key = getStatesKey(holdingStates, remainingHoldings);
        const incumbent = bestByKey.get(key);
        if (!incumbent || isBetter(progress, incumbent)) bestByKey.set(key, progress);
      }
      yield;
    }
    frontier = [...bestByKey.values()]
      .sort((a, b) => a.deviationCount - b.deviationCount || a.costYen - b.costYen)
      .slice(0, MAX_FRONTIER_SIZE);
  }

  const best = minBy(frontier, getYen)!;
  const payments: LegPayment[] = [];
  for (let step = best; step.previous; step = step.previous) payments.push(step.payment!);
  return { payments: payments.reverse(), holdingStates: best.holdingStates };
}
