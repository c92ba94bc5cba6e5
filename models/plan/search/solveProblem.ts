/**
 * A trip allows too many stopover tickets to list, so they are added by column generation. Any plan costs at least the
 * lower bound plus the slacks of its purchases. A solution is therefore optimal once every ticket that the search has not
 * seen has a slack of at least the solution's gap to that bound.
 */

import type { Preference } from '@/constants/tripOptions';
import type { Problem, Solution } from '@/models/plan/problem/types';
import { searchTickets } from '@/models/plan/tickets/ticketSearch';
import type { Task } from '@/utils/task';

import { computeWorths } from './journeyWorths';
import { computeLowerBounds } from './lowerBounds';
import { findShortestPath } from './shortestPath';
import { listWeighedLegs } from './weighedOptions';

interface SearchLimits {
  maxStatesPerLeg: number;
  /** No round of the search for stopover tickets starts once this many paths have been followed. */
  maxPathCount: number;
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
  let pathCount = 0;
  for (let beamWidth = 2; pathCount < limits.maxPathCount; beamWidth *= 2) {
    const found = yield* searchTickets(tickets, { preference, worths, maxSlack: solution.gap, beamWidth });
    for (const offer of found.offers) tickets.offers.add(offer);
    if (found.offers.length > 0) ({ solution, worths } = yield* solveWithKnownTickets());
    if (found.isConclusive) return { ...solution, isOptimal: solution.isOptimal && tickets.graph.isComplete };
    pathCount += found.pathCount;
  }
  return { ...solution, isOptimal: false };
}
