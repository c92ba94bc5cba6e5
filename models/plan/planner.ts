import type { Preference } from '@/constants/tripOptions';
import { preparePricing, prepareRouting } from '@/models/segments/warmUp';
import { evaluateInSteps } from '@/models/trips/evaluation/evaluatePlan';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import { getPurchaseKey } from '@/models/trips/purchaseKey';
import type { LegDraft, Purchase } from '@/models/trips/records';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import type { AdviceTerms } from './adviceTypes';
import { buildProblem } from './problem/buildProblem';
import { hasCachedRoutes, MAX_REROUTED_LEG_COUNT } from './problem/reroutes';
import { type PlanLeg, prepareTrip } from './problem/trip';
import type { Cost, Problem, Solution } from './problem/types';
import { solveProblem } from './search/solveProblem';
import { hasLongGap } from './tickets/ticketSource';

/** The limits on the work for one trip, whatever its length. A search that reaches one is no longer exact. */
const MAX_COVERS_PER_ROUTE = { full: 20, quick: 6 };
const STATE_BUDGETS = { best: 4000, runner_up: 4000, estimate: 1000 };
const MAX_TICKET_WORK_COUNTS = { best: 500, runner_up: 350, estimate: 150 };

type PlanRank = keyof typeof MAX_TICKET_WORK_COUNTS;

const MAX_QUICK_SEARCH_COUNT = 4;

interface FoundPlan<Input extends LegDraft> {
  plan: EvaluatedPlan<Input>;
  isExact: boolean;
}

/** The operations that the searches of one trip share. */
export interface Planner<Input extends LegDraft> {
  /** Evaluates `purchases` together with everything that is bought, by default on the legs' base routes. */
  evaluate: (purchases: readonly Purchase[], segmentIds?: (string | undefined)[]) => Task<EvaluatedPlan<Input>>;
  solve: (problem: Problem, preference: Preference, rank?: PlanRank) => Task<FoundPlan<Input>>;
  /** Returns about what the best plan costs beyond the bought purchases, by a lighter search with no evaluation. */
  estimateCost: () => Task<Cost>;
  /** Serves every preference. */
  buildFullProblem: () => Task<Problem>;
  /** Leaves out what is slow to list: reroutes and stopover tickets. */
  buildQuickProblem: () => Task<Problem>;
  /** True if the full problem is quick to build too, because the trip is short or its routes are cached. */
  isQuick: boolean;
}

/** Equal for two plans with the same purchases on the same routes. */
function formatPlanKey(purchases: readonly Purchase[], segmentIds: readonly (string | undefined)[]): string {
  return `${purchases.map(getPurchaseKey).sort()} ${segmentIds}`;
}

export const getPlanKey = memoizeByIdentity(({ purchases, legs }: EvaluatedPlan) =>
  formatPlanKey(
    purchases.map(({ stored }) => stored),
    legs.map((leg) => (leg.kind === 'route' ? leg.segmentId : undefined)),
  ),
);

export function listUsablePurchases({ purchases }: EvaluatedPlan): Purchase[] {
  return purchases.filter(({ problem }) => !problem).map(({ stored }) => stored);
}

function getSolutionCost({ offers, options }: Solution): Cost {
  const choices = [...offers, ...options];
  return { yen: sumBy(choices, ({ yen }) => yen), effortYen: sumBy(choices, ({ effortYen }) => effortYen) };
}

function listHighestFareLegs(legs: readonly PlanLeg[]): PlanLeg[] {
  return legs
    .filter((leg) => leg.canReroute)
    .sort((first, second) => second.singleFaresYen - first.singleFaresYen)
    .slice(0, MAX_REROUTED_LEG_COUNT);
}

/** `legs` are in travel order. */
export function* createPlanner<Input extends LegDraft>(
  legs: readonly Input[],
  terms: AdviceTerms,
): Task<Planner<Input>> {
  yield* preparePricing();
  const trip = yield* prepareTrip(legs, terms);
  const isLong = legs.length > MAX_REROUTED_LEG_COUNT;
  const highestFareLegs = listHighestFareLegs(trip.legs);
  const boughtPurchases = terms.purchases.filter(({ isBought }) => isBought);
  const baseSegmentIds = trip.legs.map(({ baseRoute }) => baseRoute?.segmentId);
  const plansByKey = new Map<string, EvaluatedPlan<Input>>();

  function* evaluate(purchases: readonly Purchase[], plannedSegmentIds = baseSegmentIds): Task<EvaluatedPlan<Input>> {
    const allPurchases = [...boughtPurchases, ...purchases.filter(({ isBought }) => !isBought)];
    const key = formatPlanKey(allPurchases, plannedSegmentIds);
    const input = { legs, purchases: allPurchases, terms, plannedSegmentIds, isHypothetical: false };
    const plan = plansByKey.get(key) ?? (yield* evaluateInSteps(input));
    plansByKey.set(key, plan);
    return plan;
  }

  function findSolution(problem: Problem, preference: Preference, rank: PlanRank): Task<Solution> {
    const limits = {
      maxStatesPerLeg: Math.ceil(STATE_BUDGETS[rank] / legs.length),
      maxWorkCount: MAX_TICKET_WORK_COUNTS[rank],
      isThorough: rank === 'best',
    };
    return solveProblem(problem, preference, limits);
  }

  function* solve(problem: Problem, preference: Preference, rank: PlanRank = 'best'): Task<FoundPlan<Input>> {
    const solution = yield* findSolution(problem, preference, rank);
    const purchases = solution.offers.map(({ purchase }) => purchase);
    const segmentIds = solution.options.map(({ segmentId }) => segmentId);
    // A search that was cut short can buy something in vain.
    const plan = yield* evaluate(listUsablePurchases(yield* evaluate(purchases, segmentIds)), segmentIds);
    const boughtYen = sumBy(plan.purchases, ({ stored, price }) => (stored.isBought ? price.partyYen : 0));
    const isAsSolved = plan.totalYen + plan.forgoneIcSavingYen - boughtYen <= getSolutionCost(solution).yen;
    const isProven = problem.isComplete && solution.isOptimal && isAsSolved;
    return { plan, isExact: isProven && !(problem.tickets && hasLongGap(problem.tickets)) };
  }

  /** Leaves out what cannot be best under `preference`. */
  function* buildProblemFor(preference: Preference): Task<Problem> {
    yield* prepareRouting();
    const allowsReroutes = preference !== 'keep_routes';
    const reroutedLegs = new Set(allowsReroutes ? highestFareLegs : []);
    const tripWithPreference = { ...trip, terms: { ...terms, preference } };
    return yield* buildProblem(tripWithPreference, {
      allowsReroutes,
      reroutedLegs,
      includesStopoverTickets: true,
      maxCoversPerRoute: MAX_COVERS_PER_ROUTE[isLong ? 'quick' : 'full'],
    });
  }

  // Lowest price allows every route and counts no effort, so it leaves out nothing that another preference needs.
  const buildFullProblem = () => buildProblemFor('lowest_price');

  function* estimateCost(): Task<Cost> {
    const problem = yield* buildProblemFor(terms.preference);
    return getSolutionCost(yield* findSolution(problem, terms.preference, 'estimate'));
  }

  function buildQuickProblem(): Task<Problem> {
    return buildProblem(trip, {
      allowsReroutes: false,
      reroutedLegs: new Set(),
      includesStopoverTickets: false,
      maxCoversPerRoute: MAX_COVERS_PER_ROUTE.quick,
    });
  }

  const isQuick = !isLong && highestFareLegs.filter((leg) => !hasCachedRoutes(leg)).length <= MAX_QUICK_SEARCH_COUNT;
  return { evaluate, solve, estimateCost, buildFullProblem, buildQuickProblem, isQuick };
}
