/**
 * A trip allows too many stopover tickets to offer them all, so they are added by column generation: the lower bounds say
 * what each JR journey is worth, and each round adds tickets that cost little more than their journeys are worth.
 */

import type { Preference } from '@/constants/tripOptions';
import type { Problem, Solution } from '@/models/plan/problem/types';
import { listAllRoutes } from '@/models/plan/tickets/allRoutes';
import { addPromisingTickets } from '@/models/plan/tickets/beamSearch';
import { addTicketsWithinSlack, listRiddenJourneys } from '@/models/plan/tickets/exhaustiveSearch';
import type { TicketSource } from '@/models/plan/tickets/ticketSource';
import type { Task } from '@/utils/task';

import { createSolver, type Solver } from './solver';

interface SearchLimits {
  maxStatesPerLeg: number;
  /** No further round of the beam search starts after this many paths and joints. */
  maxWorkCount: number;
  /** If false, the search ends with the first beam that finds no ticket. */
  isThorough: boolean;
}

/** By round of the exhaustive search. Each round lowers the slack that the next one has to cover. */
const MAX_NEW_TICKET_COUNTS = [16, 32, 64, 128, 256, 512];

const FIRST_BEAM_WIDTH = 2;

/** Returns true if the solver has seen every ticket that could be part of a cheaper plan. */
function* searchExhaustively(solver: Solver, source: TicketSource): Task<boolean> {
  const routes = yield* listAllRoutes(source.legs, listRiddenJourneys(source, yield* solver.valueJourneys()));
  if (!routes) return false;
  for (const maxCount of MAX_NEW_TICKET_COUNTS) {
    const hasNewTickets = yield* addTicketsWithinSlack(source, routes, yield* solver.valueJourneys(), maxCount);
    if (!hasNewTickets) return true;
    yield* solver.solveAgain();
  }
  return false;
}

function* searchByBeam(solver: Solver, source: TicketSource, { maxWorkCount, isThorough }: SearchLimits): Task<void> {
  let beamWidth = FIRST_BEAM_WIDTH;
  let keepsProducts = false;
  let workCount = 0;
  while (workCount < maxWorkCount) {
    const valuation = yield* keepsProducts ? solver.valueWithSameProducts() : solver.valueJourneys();
    const round = yield* addPromisingTickets(source, valuation, beamWidth);
    if (round.hasNewTickets) yield* solver.solveAgain();
    workCount += round.workCount;

    // Loose bounds undervalue the journeys that other passes would pay for, so every second round leaves those out.
    const { gap, offers } = solver.getSolution();
    keepsProducts = !keepsProducts && gap > 0 && offers.some(({ entitlement }) => entitlement);
    const mayFindMore = round.hasNewTickets || (isThorough && (round.isTruncated || keepsProducts));
    if (!mayFindMore) return;
    if (round.isTruncated) beamWidth *= round.hasNewTickets ? 1.5 : 3;
  }
}

export function* solveProblem(problem: Problem, preference: Preference, limits: SearchLimits): Task<Solution> {
  const { tickets } = problem;
  const solver = yield* createSolver(problem, preference, limits.maxStatesPerLeg);
  if (!tickets || (limits.isThorough && (yield* searchExhaustively(solver, tickets)))) return solver.getSolution();
  yield* searchByBeam(solver, tickets, limits);
  return { ...solver.getSolution(), isOptimal: false };
}
