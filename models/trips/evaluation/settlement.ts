import { getEntitlement } from '@/models/passes/catalog';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { getUsageKey } from '@/models/passes/usage';
import { canBuyInTime } from '@/models/trips/machinePasses';
import type { LegDraft, Party } from '@/models/trips/records';
import { minBy, sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { isInWindow } from '@/utils/tripDates';

import { type EvaluationContext, getHoldingYen, type Holding } from './holdings';
import {
  applyPayment,
  createTicketPaymentLister,
  createUncoveredPayment,
  getCostYen,
  type LegPayment,
  listOwnFarePayments,
  listProductPayments,
  UNUSED_STATE,
  type HoldingStates,
} from './legPayments';

/** Only several stopover tickets over the same track and days exceed this. */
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

/**
 * Returns a function that lists the ways to pay for the leg at `legIndex`, given what earlier legs have used.
 * `holdings` are valid on its date.
 */
function createPaymentLister(
  legIndex: number,
  datedRoute: DatedRoute | null,
  holdings: readonly Holding[],
  { legs, terms, isHypothetical }: EvaluationContext,
): (holdingStates: HoldingStates) => LegPayment[] {
  const leg = legs[legIndex]!;
  const products = holdings
    .filter((holding) => holding.kind === 'product')
    .filter(({ firstLegIndex }) => firstLegIndex <= legIndex);
  if (leg.kind === 'own_fare') return () => listOwnFarePayments(leg, products, terms);
  if (!datedRoute) return () => [createUncoveredPayment(0)];

  const productsInHand = products.filter(
    ({ stored, product }) =>
      stored.isBought || isHypothetical || canBuyInTime(getEntitlement(product), datedRoute, legs, legIndex),
  );
  const productPayments = listProductPayments(datedRoute, productsInHand, terms);
  const ticketListers = holdings
    .filter((holding) => holding.kind === 'stopover_ticket')
    .map((holding) => createTicketPaymentLister(holding, datedRoute, terms));
  return (holdingStates) =>
    ticketListers.reduce((payments, listWithTicket) => listWithTicket(payments, holdingStates), productPayments);
}

function advanceProgress(previous: Progress, payment: LegPayment, holdingStates: HoldingStates): Progress {
  return {
    previous,
    payment,
    holdingStates,
    costYen: previous.costYen + getCostYen(payment),
    deviationCount: previous.deviationCount + sumBy(payment.tickets, ({ use }) => (use.isAsBought ? 0 : 1)),
  };
}

/** Keeps the states that use the stopover tickets most as they were bought, and the cheapest of the others. */
function limitFrontier(frontier: Progress[]): Progress[] {
  frontier.sort((a, b) => a.deviationCount - b.deviationCount || a.costYen - b.costYen);
  const others = frontier.splice(MAX_FRONTIER_SIZE).sort((a, b) => a.costYen - b.costYen);
  return frontier.concat(others.slice(0, MAX_FRONTIER_SIZE));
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
  const listValidHoldings = (leg?: LegDraft) => holdings.filter((holding) => leg && isInWindow(holding, leg.date));

  let frontier: Progress[] = [
    { previous: null, payment: null, holdingStates: new Map(), costYen: 0, deviationCount: 0 },
  ];
  for (let legIndex = 0; legIndex < legs.length; legIndex++) {
    const datedRoute = routes[legIndex] ?? null;
    const validHoldings = listValidHoldings(legs[legIndex]);
    const listPayments = createPaymentLister(legIndex, datedRoute, validHoldings, context);
    if (validHoldings.length === 0) {
      // The previous leg has left one state, and there is one way to pay.
      const previous = frontier[0]!;
      frontier = [advanceProgress(previous, listPayments(previous.holdingStates)[0]!, previous.holdingStates)];
      continue;
    }

    const remainingHoldings = listValidHoldings(legs[legIndex + 1]);
    const bestByKey = new Map<string, Progress>();
    for (const previous of frontier) {
      yield;
      for (const payment of listPayments(previous.holdingStates)) {
        const holdingStates = applyPayment(previous.holdingStates, payment, datedRoute, terms);
        if (!holdingStates) continue;
        const progress = advanceProgress(previous, payment, holdingStates);
        const key = getStatesKey(holdingStates, remainingHoldings);
        const incumbent = bestByKey.get(key);
        if (!incumbent || isBetter(progress, incumbent)) bestByKey.set(key, progress);
      }
    }
    frontier = limitFrontier([...bestByKey.values()]);
  }

  const best = minBy(frontier, getYen)!;
  const payments: LegPayment[] = [];
  for (let step = best; step.previous; step = step.previous) payments.push(step.payment!);
  return { payments: payments.reverse(), holdingStates: best.holdingStates };
}
