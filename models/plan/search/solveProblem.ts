/**
 * A trip allows too many stopover tickets to list, so they are added by column generation. Any plan costs at least the
 * lower bound plus the slacks of its purchases. A solution is therefore optimal once every ticket that the search has not
 * seen has a slack of at least the solution's gap to that bound.
 */

import type { Preference } from '@/constants/tripOptions';
import { weighCost } from '@/models/plan/costs';
import type { Problem, Solution } from '@/models/plan/problem/types';
import type { JourneyGraph } from '@/models/plan/tickets/journeyGraph';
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

const MAX_FIRST_BEAM_WIDTH = 4;

/** Returns the widest beam with which a round is sure to reach the end of the trip within `maxWorkCount`. */
function getFirstBeamWidth({ nodes }: JourneyGraph, maxWorkCount: number): number {
  // Each unit of width allows a path and a bridge to each node.
  return Math.max(1, Math.min(MAX_FIRST_BEAM_WIDTH, Math.floor(maxWorkCount / (2 * nodes.length))));
}

export function* solveProblem(problem: Problem, preference: Preference, limits: SearchLimits): Task<Solution> {
  const { tickets, rights } = problem;
  const legs = yield* listWeighedLegs(problem, preference);

  function* solveWithKnownTickets() {
    const offers = problem.offers.concat([...(tickets?.offers ?? [])]);
    const bounds = yield* computeLowerBounds({ legs, offers, rights }, preference);
    const solution = yield* findShortestPath(bounds, limits.maxStatesPerLeg);
    const cost = sumBy([...solution.offers, ...solution.options], (choice) => weighCost(choice, preference));
    return { solution, cost, worths: tickets ? yield* computeWorths(legs, tickets.graph, bounds) : [] };
  }

  let latest = yield* solveWithKnownTickets();
  if (!tickets) return latest.solution;
  // With more tickets, the limit on states can make a solution worse.
  let best = latest;
  let round = { beamWidth: getFirstBeamWidth(tickets.graph, limits.maxWorkCount), maxWorkCount: Infinity };
  let remainingWorkCount = limits.maxWorkCount;
  while (remainingWorkCount > 0) {
    const query = { ...round, preference, worths: latest.worths, maxSlack: latest.solution.gap };
    const { offers, isConclusive, workCount, skippedCount } = yield* searchTickets(tickets, query);
    for (const offer of offers) tickets.offers.add(offer);
    if (offers.length > 0) latest = yield* solveWithKnownTickets();

    const canProve = limits.needsProof && latest.solution.isOptimal && tickets.graph.isComplete;
    if (canProve && isConclusive) return latest.solution;
    const isImproved = latest.cost < best.cost;
    if (isImproved) best = latest;
    remainingWorkCount -= workCount;
    const isProofInReach = canProve && workCount + skippedCount <= remainingWorkCount;
    if (isConclusive || !(isImproved || isProofInReach)) break;
    // Without new tickets the worths are the same, so only a much wider beam can find more.
    round = { beamWidth: round.beamWidth * (offers.length > 0 ? 2 : 8), maxWorkCount: remainingWorkCount };
  }
  return { ...best.solution, isOptimal: false };
}
