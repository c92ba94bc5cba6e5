import type { Preference } from '@/constants/tripOptions';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { listSingleFares } from '@/models/passes/owedFares';
import type { AdviceTerms } from '@/models/plan/adviceTypes';
import { countEffortYen } from '@/models/plan/costs';
import { allowsChange, isRouteFixed, type RouteChange } from '@/models/plan/routeChanges';
import { findLegRoute } from '@/models/trips/datedLegs';
import { type Holding, resolvePurchase } from '@/models/trips/evaluation/holdings';
import { getOwnFareYen } from '@/models/trips/ownFares';
import { sumFares } from '@/models/trips/party';
import type { LegDraft } from '@/models/trips/records';
import { countDaysBetween } from '@/utils/dates';
import type { Task } from '@/utils/task';

export interface CandidateRoute {
  segmentId: string;
  datedRoute: DatedRoute;
  routeChange: RouteChange;
  effortYen: number;
}

export interface PlanLeg {
  leg: LegDraft;
  index: number;
  day: number;
  /** The route that the leg keeps unless it is rerouted. Null for an own fare, or if that route has no price. */
  baseRoute: CandidateRoute | null;
  canReroute: boolean;
  singleFaresYen: number;
}

export interface PlanTrip {
  legs: readonly PlanLeg[];
  terms: AdviceTerms;
  boughtHoldings: readonly Holding[];
}

/** A way to pay for `route` can be best under `preference` only if it leaves less than the result to pay. */
export function getBreakEvenYen(leg: PlanLeg, route: CandidateRoute, preference: Preference): number {
  if (!allowsChange(preference, route.routeChange)) return 0;
  return leg.singleFaresYen - countEffortYen(route.effortYen, preference);
}

function findBaseRoute(legs: readonly LegDraft[], legIndex: number): CandidateRoute | null {
  const leg = legs[legIndex]!;
  if (leg.kind !== 'route') return null;
  for (const segmentId of [isRouteFixed(leg) ? leg.plannedSegmentId : undefined, leg.segmentId]) {
    const datedRoute = segmentId && findLegRoute(legs, legIndex, segmentId);
    if (datedRoute) return { segmentId, datedRoute, routeChange: 'none', effortYen: 0 };
  }
  return null;
}

export function* prepareTrip(drafts: readonly LegDraft[], terms: AdviceTerms): Task<PlanTrip> {
  const legs: PlanLeg[] = [];
  for (const [index, leg] of drafts.entries()) {
    const baseRoute = findBaseRoute(drafts, index);
    const routeYen = baseRoute ? sumFares(listSingleFares(baseRoute.datedRoute)!, terms) : 0;
    legs.push({
      leg,
      index,
      day: countDaysBetween(terms.startDate, leg.date),
      baseRoute,
      canReroute: routeYen > 0 && !isRouteFixed(leg),
      singleFaresYen: leg.kind === 'own_fare' ? getOwnFareYen(leg, terms) : routeYen,
    });
    yield;
  }
  const boughtHoldings = terms.purchases
    .filter(({ isBought }) => isBought)
    .flatMap((stored) => resolvePurchase(stored, { legs: drafts, terms, isHypothetical: false }) ?? []);
  return { legs, terms, boughtHoldings };
}
