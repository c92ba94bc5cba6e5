/**
 * Dijkstra's algorithm over states of (next leg, passes held, tickets open). An edge buys a pass or pays for a leg.
 * Edge costs are reduced by the lower bounds, so the search visits only states close to the cheapest plan.
 */

import FlatQueue from 'flatqueue';

import { getRequired, groupBy, sumBy } from '@/utils/collections';

import { type BoundedLeg, computeLowerBounds, type LowerBounds } from './lowerBounds';
import type { LegChoice, LegOption, PassWindow, Problem, Solution, Stretch, Task, TicketOffer } from './problem';
import {
  applyChoice,
  buyPass,
  canBuyPass,
  EMPTY_STATE,
  findRequiredWindows,
  getStateKey,
  type SearchState,
} from './searchState';
import { buildSolution } from './solution';

/** Tie-breakers, in fractions of a yen: fewer purchases win, then less rerouting. Powers of two keep sums exact. */
const PURCHASE_COST = 2 ** -10;
const REROUTE_COST_PER_MINUTE = 2 ** -30;

interface SearchNode {
  previous: SearchNode | null;
  /** The edge from `previous`: one of the two is set, except on the first node. */
  window: PassWindow | null;
  choice: LegChoice | null;
  legIndex: number;
  cost: number;
  /** The state of `previous`. The node's own state is built only if the node is visited. */
  previousState: SearchState;
}

/** Lists each way to assign tickets to the stretches of `option`. Open tickets must be used on all their stretches. */
function listTicketSets(
  option: LegOption,
  dueTickets: readonly TicketOffer[],
  ticketsByFirstStretch: ReadonlyMap<Stretch, TicketOffer[]>,
): (readonly TicketOffer[])[] {
  if (!dueTickets.every(({ stretches }) => stretches.some((stretch) => option.stretches.includes(stretch)))) return [];
  let ticketSets = [dueTickets];
  for (const stretch of option.stretches) {
    const dueCount = dueTickets.filter(({ stretches }) => stretches.includes(stretch)).length;
    if (dueCount > 1) return [];
    if (dueCount === 1) continue;
    const newTickets = ticketsByFirstStretch.get(stretch) ?? [];
    const extendedSets = ticketSets.flatMap((tickets) => newTickets.map((ticket) => [...tickets, ticket]));
    ticketSets = stretch.baseFare ? [...ticketSets, ...extendedSets] : extendedSets;
  }
  return ticketSets;
}

function getReducedCost({ option, tickets }: LegChoice, leg: BoundedLeg, bounds: LowerBounds): number {
  const getShare = (stretch: Stretch) => getRequired(bounds.stretchShares, stretch);
  let cost = option.chargesYen - leg.boundYen + (option.reroute?.minutes ?? 0) * REROUTE_COST_PER_MINUTE;
  for (const stretch of option.stretches) {
    const ticket = tickets.find(({ stretches }) => stretches.includes(stretch));
    cost += ticket ? getShare(stretch) : stretch.baseFare!.yen;
    if (ticket?.stretches[0] === stretch) cost += ticket.priceYen - sumBy(ticket.stretches, getShare) + PURCHASE_COST;
  }
  return cost;
}

function buildState({ previousState, window, choice, legIndex }: SearchNode, legs: readonly BoundedLeg[]): SearchState {
  if (window) return buyPass(previousState, window);
  if (!choice) return previousState;
  // A pass that ends between two legs stays in the state, because it can conflict with one that starts between them.
  const minEndDay = Math.min(legs[legIndex - 1]!.day + 1, legs[legIndex]!.day);
  return applyChoice(previousState, choice, legIndex - 1, minEndDay);
}

function listChoices(lastNode: SearchNode): LegChoice[] {
  const choices: LegChoice[] = [];
  for (let node: SearchNode | null = lastNode; node; node = node.previous) if (node.choice) choices.push(node.choice);
  return choices.reverse();
}

/** Finds the cheapest solution. It is not exact if a leg had more than `maxStatesPerLeg` states to visit. */
export function* solveProblem(problem: Problem, maxStatesPerLeg: number): Task<Solution> {
  const bounds = yield* computeLowerBounds(problem);
  const { legs } = bounds;
  const slacksByLegIndex = groupBy(bounds.windowSlacks, ({ window }) =>
    legs.findIndex(({ day }) => day >= window.startDay),
  );
  const ticketsByFirstStretch = groupBy(problem.tickets, ({ stretches }) => stretches[0]!);
  // A state with an open ticket can be a dead end. Limiting the two kinds apart guarantees a path to the last leg.
  const visitedKeys = legs.map(() => ({ withTickets: new Set<string>(), withoutTickets: new Set<string>() }));
  let isExact = true;

  const queue = new FlatQueue<SearchNode>();
  queue.push({ previous: null, window: null, choice: null, legIndex: 0, cost: 0, previousState: EMPTY_STATE }, 0);
  for (;;) {
    const node = queue.pop()!;
    const { legIndex } = node;
    const leg = legs[legIndex];
    if (!leg) return buildSolution(listChoices(node), isExact);

    const state = buildState(node, legs);
    const key = getStateKey(state, legIndex);
    const keys = visitedKeys[legIndex]![state.openTickets.length > 0 ? 'withTickets' : 'withoutTickets'];
    if (keys.has(key)) continue;
    if (keys.size >= maxStatesPerLeg) {
      isExact = false;
      continue;
    }
    keys.add(key);

    for (const { window, slackYen } of slacksByLegIndex.get(legIndex) ?? []) {
      if (!canBuyPass(state, window)) continue;
      const cost = node.cost + slackYen + PURCHASE_COST;
      queue.push({ previous: node, window, choice: null, legIndex, cost, previousState: state }, cost);
    }
    const validPasses = state.heldPasses.filter(({ window }) => window.endDay >= leg.day);
    const passSharesYen = sumBy(validPasses, ({ window }) => leg.passShares.get(window.pass)?.yen ?? 0);
    const dueTickets = state.openTickets.filter(({ stretches }) =>
      stretches.some((stretch) => stretch.legIndex === legIndex),
    );
    for (const option of leg.options) {
      const windows = findRequiredWindows(validPasses, option.requirements);
      if (!windows) continue;
      for (const tickets of listTicketSets(option, dueTickets, ticketsByFirstStretch)) {
        const choice = { option, windows, tickets };
        const cost = node.cost + passSharesYen + getReducedCost(choice, leg, bounds);
        queue.push({ previous: node, window: null, choice, legIndex: legIndex + 1, cost, previousState: state }, cost);
      }
    }
    yield;
  }
}
