import { listBestWindows } from '@/models/trips/bestWindow';
import type { PricedLeg, TripSettings } from '@/models/trips/types';
import { groupBy, minBy, sumBy } from '@/utils/collections';
import { countDaysBetween } from '@/utils/dates';

import { buildProblem, createProblem } from './buildProblem';
import { describeSolution } from './describeSolution';
import type { DatedLeg, SearchLimits, Solution, Task } from './problem';
import { findBestSinglePass } from './singlePass';
import { solveWithStopovers } from './solveWithStopovers';
import type { Plan } from '@/models/plan/types';

/** Up to this many legs, the limits only guard memory. */
const MAX_EXACT_LEG_COUNT = 40;
const EXACT_LIMITS: SearchLimits = {
  maxStatesPerLeg: 20_000,
  maxChainsPerLink: 20_000,
  maxRouteSearchesPerLeg: Infinity,
};

/** A longer trip divides these budgets among its legs. */
const STATE_BUDGET = 5000;
const CHAIN_BUDGET = 600;
const ROUTE_SEARCH_BUDGET = 400;

function getSearchLimits(legCount: number): SearchLimits {
  if (legCount <= MAX_EXACT_LEG_COUNT) return EXACT_LIMITS;
  return {
    maxStatesPerLeg: Math.ceil(STATE_BUDGET / legCount),
    maxChainsPerLink: Math.ceil(CHAIN_BUDGET / legCount),
    maxRouteSearchesPerLeg: Math.ceil(ROUTE_SEARCH_BUDGET / legCount),
  };
}

/** Finds the cheapest way to pay for `pricedLegs`, yielding between short steps. */
export function* searchPlan(settings: TripSettings, pricedLegs: readonly PricedLeg[]): Task<Plan> {
  const legsByDate = groupBy(pricedLegs, ({ leg }) => leg.date);
  const dates = [...legsByDate.keys()].sort();
  const firstDate = dates[0] && dates[0] < settings.startDate ? dates[0] : settings.startDate;
  const trip = { ...settings, firstDate };
  const legs = dates.flatMap((date): DatedLeg[] => {
    const day = countDaysBetween(firstDate, date);
    return legsByDate.get(date)!.map((pricedLeg) => ({ pricedLeg, day }));
  });

  const nationalOptions = listBestWindows(settings, pricedLegs);
  yield;

  const payPerRideYen = sumBy(pricedLegs, (leg) => leg.partyYen);
  const limits = getSearchLimits(legs.length);
  const problem = yield* buildProblem(legs, trip, limits);
  const mixed = yield* solveWithStopovers(problem, trip, limits);
  const withoutPass =
    mixed.windows.length > 0
      ? yield* solveWithStopovers(createProblem(problem.legs, [], problem.tickets), trip, limits)
      : mixed;
  const singlePass = yield* findBestSinglePass(problem, payPerRideYen);
  // A search that was cut short can miss a runner-up's solution.
  const cheapest = minBy([mixed, withoutPass, singlePass ?? mixed], ({ totalYen }) => totalYen)!;

  const describeMix = (solution: Solution) => describeSolution(solution, legs, trip);
  return {
    ...describeMix(cheapest),
    isExact: limits === EXACT_LIMITS && mixed.isExact,
    withoutPass: describeMix(withoutPass),
    bestSinglePass: singlePass && describeMix(singlePass),
    nationalOptions,
  };
}

/** Runs `searchPlan` to its end without pausing. */
export function findPlan(settings: TripSettings, pricedLegs: readonly PricedLeg[]): Plan {
  const search = searchPlan(settings, pricedLegs);
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}
