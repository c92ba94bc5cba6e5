/**
 * A trip allows too many stopover tickets to list, so they are added by column generation. Any plan costs at least the
 * lower bound plus the slacks of its purchases. A solution is therefore optimal once every ticket that the search has not
 * seen has a slack of at least the solution's gap to that bound.
 */

import type { Preference } from '@/constants/tripOptions';
import { weighCost } from '@/models/plan/costs';
import type { Problem, Solution } from '@/models/plan/problem/types';
import { searchTickets } from '@/models/plan/tickets/ticketSearch';
import { sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import { computeWorths } from './journeyWorths';
import { computeLowerBounds } from './lowerBounds';
import { findShortestPath } from './shortestPath';
import { listWeighedLegs } from './weighedOptions';

interface SearchLimits {
  maxStatesPerLeg: number;
  /** The most paths and bridges that the search for stopover tickets tries. */
  maxWorkCount: number;
  /** If false, the search ends with the first round that does not improve the solution. */
  needsProof: boolean;
}

const FIRST_BEAM_WIDTH = 4;

function weighSolution({ offers, options }: Solution, preference: Preference): number {
  return sumBy([...offers, ...options], (cost) => weighCost(cost, preference));
}

export function* solveProblem(problem: Problem, preference: Preference, limits: SearchLimits): Task<Solution> {
  const { tickets, rights } = problem;
  const legs = yield* listWeighedLegs(problem, preference);

  function* solveWithKnownTickets() {
    const offers = problem.offers.concat([...(tickets?.offers ?? [])]);
    const bounds = yield* computeLowerBounds({ legs, offers, rights }, preference);
    const solution = yield* findShortestPath(bounds, limits.maxStatesPerLeg);
    return { solution, worths: tickets ? yield* computeWorths(legs, tickets.graph, bounds) : [] };
  }

  let { solution, worths } = yield* solveWithKnownTickets();
  if (!tickets) return solution;
  // The first round has to reach the end of the trip, even with a path and a bridge to each node for each unit of width.
  const workPerWidth = 2 * tickets.graph.nodes.length;
  let maxWorkCount = Math.max(limits.maxWorkCount, workPerWidth);
  let beamWidth = Math.min(FIRST_BEAM_WIDTH, Math.floor(maxWorkCount / workPerWidth));
  while (maxWorkCount > 0) {
    const previousCost = weighSolution(solution, preference);
    const found = yield* searchTickets(tickets, {
      preference,
      worths,
      maxSlack: solution.gap,
      beamWidth,
      maxWorkCount,
    });
    for (const offer of found.offers) tickets.offers.add(offer);
    if (found.offers.length > 0) ({ solution, worths } = yield* solveWithKnownTickets());
    const canProve = limits.needsProof && solution.isOptimal && tickets.graph.isComplete;
    if (found.isConclusive) return { ...solution, isOptimal: canProve };
    if (!canProve && weighSolution(solution, preference) >= previousCost) break;
    maxWorkCount -= found.workCount;
    beamWidth *= found.offers.length > 0 ? 2 : 8;
  }
  return { ...solution, isOptimal: false };
}
