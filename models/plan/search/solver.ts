import type { Preference } from '@/constants/tripOptions';
import { weighCost } from '@/models/plan/costs';
import type { Cost, Offer, Problem, Solution } from '@/models/plan/problem/types';
import type { Valuation } from '@/models/plan/tickets/ticketSource';
import { sumBy } from '@/utils/collections';
import { batchSteps, type Task } from '@/utils/task';

import { computeWorths } from './journeyWorths';
import { computeLowerBounds, type LowerBounds } from './lowerBounds';
import { findShortestPath } from './shortestPath';
import { listWeighedLegs } from './weighedOptions';

const STATES_PER_STEP = 8;

export interface Solver {
  /** The best so far. It is optimal only among the plans with known stopover tickets. */
  getSolution: () => Solution;
  /** Takes in the tickets that have been added to the problem. */
  solveAgain: () => Task<void>;
  valueJourneys: () => Task<Valuation>;
  /** Values the journeys only for plans with the passes and visitor tickets of the best solution. */
  valueWithSameProducts: () => Task<Valuation>;
}

/** Solves `problem` with the stopover tickets that are known so far. */
export function* createSolver(problem: Problem, preference: Preference, maxStatesPerLeg: number): Task<Solver> {
  const { tickets, rights } = problem;
  const legs = yield* listWeighedLegs(problem, preference);
  const sumCosts = (choices: readonly Cost[]) => sumBy(choices, (choice) => weighCost(choice, preference));

  function computeBounds(otherOffers: readonly Offer[]): Task<LowerBounds> {
    const offers = [...otherOffers, ...(tickets?.offersByKey.values() ?? [])];
    return computeLowerBounds({ legs, offers, rights }, preference);
  }

  function* solve() {
    const bounds = yield* computeBounds(problem.offers);
    const solution = yield* batchSteps(findShortestPath(bounds, maxStatesPerLeg), STATES_PER_STEP);
    return { bounds, solution, cost: sumCosts(solution.offers) + sumCosts(solution.options) };
  }

  let latest = yield* solve();
  let best = latest;

  function* solveAgain(): Task<void> {
    latest = yield* solve();
    // With more tickets, the limit on states can make a solution worse.
    if (latest.cost <= best.cost) best = latest;
  }

  /** Any plan costs at least the legs' bounds plus the slacks of its purchases. */
  function* createValuation(bounds: LowerBounds, maxCost: number): Task<Valuation> {
    const worths = yield* computeWorths(legs, tickets?.journeys ?? [], bounds);
    return { preference, worths, maxSlack: maxCost - sumBy(bounds.legs, ({ bound }) => bound) };
  }

  function* valueWithSameProducts(): Task<Valuation> {
    const products = problem.offers.filter((offer) => best.solution.offers.includes(offer));
    const bounds = yield* computeBounds(products.map((offer) => ({ ...offer, yen: 0, effortYen: 0 })));
    return yield* createValuation(bounds, best.cost - sumCosts(products));
  }

  return {
    getSolution: () => ({ ...best.solution, isOptimal: latest.solution.isOptimal }),
    solveAgain,
    valueJourneys: () => createValuation(latest.bounds, best.cost),
    valueWithSameProducts,
  };
}
