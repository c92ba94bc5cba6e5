import type { Entitlement } from '@/models/passes/types';
import { sumForgoneByReroute } from '@/models/trips/evaluation/icSavings';
import { canBuyInTime } from '@/models/trips/machinePasses';
import type { LegDraft } from '@/models/trips/records';
import type { Task } from '@/utils/task';

import { listRoutePayments, type PaymentContext, type RoutePayment } from './routePayments';
import type { CandidateRoute, PlanLeg } from './trip';

interface PricedRoute extends CandidateRoute {
  /** The IC card saving that the route gives up against the base route. */
  forgoneYen: number;
  payments: readonly RoutePayment[];
}

export interface LegPayments {
  routes: readonly PricedRoute[];
  /** The most that each entitlement can save on the leg. */
  maxSavings: ReadonlyMap<Entitlement, number>;
  isComplete: boolean;
}

function addMaxSavings(maxSavings: Map<Entitlement, number>, { payments, forgoneYen }: PricedRoute, leg: PlanLeg) {
  for (const { covers, owedYen, jrFaresYen } of payments) {
    const legSavingYen = leg.singleFaresYen - (owedYen - jrFaresYen + forgoneYen);
    for (const { cover, maxSavingYen } of covers) {
      const yen = Math.min(maxSavingYen, legSavingYen);
      for (const entitlement of cover.entitlements) {
        if (yen > (maxSavings.get(entitlement) ?? 0)) maxSavings.set(entitlement, yen);
      }
    }
  }
}

/** Prices each of `candidates` with those of `entitlements` that the party can have in hand on it. */
export function* listLegPayments(
  leg: PlanLeg,
  candidates: readonly CandidateRoute[],
  entitlements: readonly Entitlement[],
  context: PaymentContext & { drafts: readonly LegDraft[] },
): Task<LegPayments> {
  const routes: PricedRoute[] = [];
  // Without a route, each of `entitlements` pays the whole fare.
  const maxSavings = new Map(leg.baseRoute ? [] : entitlements.map((entitlement) => [entitlement, leg.singleFaresYen]));
  let isComplete = true;
  for (const candidate of candidates) {
    const { datedRoute } = candidate;
    const inHand = entitlements.filter(
      (entitlement) =>
        context.boughtEntitlements.includes(entitlement) ||
        canBuyInTime(entitlement, datedRoute, context.drafts, leg.index),
    );
    const result = yield* listRoutePayments(datedRoute, inHand, context);
    const forgoneYen = sumForgoneByReroute(leg.baseRoute!.datedRoute, datedRoute, context.party);
    const route = { ...candidate, forgoneYen, payments: result.payments };
    routes.push(route);
    addMaxSavings(maxSavings, route, leg);
    isComplete &&= result.isComplete;
    yield;
  }
  return { routes, maxSavings, isComplete };
}
