import type { Preference } from '@/constants/tripOptions';
import { listTicketProducts } from '@/models/passes/ticketCovers';
import type { Entitlement, Pass } from '@/models/passes/types';
import { sumForgoneByReroute } from '@/models/trips/evaluation/icSavings';
import { canBuyInTime } from '@/models/trips/machinePasses';
import type { LegDraft } from '@/models/trips/records';
import type { Task } from '@/utils/task';

import { boundPassSavings } from './possiblePasses';
import { listRoutePayments, type PaymentContext, type RoutePayment } from './routePayments';
import { type CandidateRoute, getBreakEvenYen, type PlanLeg } from './trip';

interface PricedRoute extends CandidateRoute {
  /** The IC card saving that the route gives up against the base route. */
  forgoneYen: number;
  breakEvenYen: number;
  payments: readonly RoutePayment[];
}

export interface LegPayments {
  routes: readonly PricedRoute[];
  /** The most that each entitlement can save on the leg. */
  maxSavings: ReadonlyMap<Entitlement, number>;
  isComplete: boolean;
}

function addMaxSavings(maxSavings: Map<Entitlement, number>, { payments, forgoneYen, breakEvenYen }: PricedRoute) {
  for (const { covers, owedYen, jrFaresYen } of payments) {
    const legSavingYen = breakEvenYen - (owedYen - jrFaresYen + forgoneYen);
    for (const { cover, maxSavingYen } of covers) {
      const yen = Math.min(maxSavingYen, legSavingYen);
      for (const entitlement of cover.entitlements) {
        if (yen > (maxSavings.get(entitlement) ?? 0)) maxSavings.set(entitlement, yen);
      }
    }
  }
}

/** Prices each of `candidates` with its visitor tickets, and with those of `passes` that can be in hand on it. */
export function* listLegPayments(
  leg: PlanLeg,
  candidates: readonly CandidateRoute[],
  passes: readonly Pass[],
  context: PaymentContext & { drafts: readonly LegDraft[]; preference: Preference },
): Task<LegPayments> {
  const routes: PricedRoute[] = [];
  const { party, boughtEntitlements, drafts, preference } = context;
  // Without a route, each of `passes` pays the whole fare.
  const maxSavings = new Map<Entitlement, number>(
    leg.baseRoute ? [] : passes.map((pass) => [pass, leg.singleFaresYen]),
  );
  let isComplete = true;
  for (const candidate of candidates) {
    const { datedRoute } = candidate;
    const passSavings = boundPassSavings(datedRoute, party);
    const passesInHand = passes.filter(
      (pass) =>
        passSavings.has(pass) &&
        (boughtEntitlements.includes(pass) || canBuyInTime(pass, datedRoute, drafts, leg.index)),
    );
    const result = yield* listRoutePayments(datedRoute, [...passesInHand, ...listTicketProducts(datedRoute)], context);
    const forgoneYen = sumForgoneByReroute(leg.baseRoute!.datedRoute, datedRoute, party);
    const breakEvenYen = getBreakEvenYen(leg, candidate, preference);
    const route = { ...candidate, forgoneYen, breakEvenYen, payments: result.payments };
    routes.push(route);
    addMaxSavings(maxSavings, route);
    isComplete &&= result.isComplete;
  }
  yield;
  return { routes, maxSavings, isComplete };
}
