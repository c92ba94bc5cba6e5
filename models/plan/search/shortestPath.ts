/**
 * Dijkstra's algorithm over states of (next leg, purchases held). An edge buys an offer or pays for a leg. Edge costs
 * are reduced by the lower bounds, so the search visits only states close to the cheapest plan.
 */

import FlatQueue from 'flatqueue';

import type { Offer, Option, Right, Solution } from '@/models/plan/problem/types';
import { groupBy, sumBy } from '@/utils/collections';
import { memoizeByIdentity, memoizeByValue } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import type { LowerBounds } from './lowerBounds';
import { advanceState, buyOffer, canBuyOffer, getStateKey, listHeldRights, meetNeeds, type State } from './state';
import type { WeighedOption } from './weighedOptions';

interface SearchNode {
  previous: SearchNode | null;
  /** The edge from `previous`: an option, or the purchase of the offer with this index among those of the leg. */
  option: Option | null;
  offerIndex: number | null;
  legIndex: number;
  cost: number;
  /** After an option, it is advanced to the next leg only if the node is visited. */
  state: State;
}

const getFirstLegIndex = ({ rights }: Offer) => rights[0]!.legIndex;

/** Returns a function that gives the last leg on which something that an offer excludes can be bought, or -1. */
function createExclusionLookup(offers: readonly Offer[]) {
  const listLatestFirst = memoizeByValue((key: string) =>
    offers
      .filter(({ exclusion }) => exclusion.keys.includes(key))
      .sort((first, second) => getFirstLegIndex(second) - getFirstLegIndex(first)),
  );
  return memoizeByIdentity(({ exclusion: { keys, lastDay } }: Offer) => {
    const rivals = keys.map((key) => listLatestFirst(key).find(({ exclusion }) => exclusion.firstDay <= lastDay)!);
    return Math.max(-1, ...rivals.map(getFirstLegIndex));
  });
}

/** Finds the cheapest solution. It is not optimal if a leg had more than `maxStatesPerLeg` states to visit. */
export function* findShortestPath({ legs, offerSlacks, shares }: LowerBounds, maxStatesPerLeg: number): Task<Solution> {
  const slacksByLegIndex = groupBy(offerSlacks, ({ offer }) => getFirstLegIndex(offer));
  for (const slacks of slacksByLegIndex.values()) slacks.sort((first, second) => first.slack - second.slack);
  const getLastExclusionLegIndex = createExclusionLookup(offerSlacks.map(({ offer }) => offer));
  const queue = new FlatQueue<SearchNode>();

  /** Queues the cheapest purchase from `firstOfferIndex` on. The next one is queued when that one is visited. */
  function queuePurchase(previous: SearchNode, firstOfferIndex: number) {
    const { legIndex } = previous;
    const slacks = slacksByLegIndex.get(legIndex) ?? [];
    for (let offerIndex = firstOfferIndex; offerIndex < slacks.length; offerIndex++) {
      const { offer, slack } = slacks[offerIndex]!;
      if (!canBuyOffer(previous.state, offer)) continue;
      const cost = previous.cost + slack;
      queue.push({ previous, option: null, offerIndex, legIndex, cost, state: previous.state }, cost);
      return;
    }
  }

  /** Lists the options whose last need `right` meets. */
  const listOptionsFor = memoizeByIdentity((right: Right) =>
    legs[right.legIndex]!.options.filter(({ option }) => option.needs.at(-1)?.rights.includes(right)),
  );

  function queueOptions(previous: SearchNode) {
    const { legIndex } = previous;
    const { options, bound } = legs[legIndex]!;
    const heldRights = listHeldRights(previous.state, legIndex);
    const baseCost = previous.cost + sumBy(heldRights, ({ index }) => shares[index]!) - bound;
    const queueOption = ({ option, cost: optionCost }: WeighedOption, state: State) => {
      const cost = baseCost + optionCost;
      queue.push({ previous, option, offerIndex: null, legIndex: legIndex + 1, cost, state }, cost);
    };
    // Options that use up nothing lead to the same state, so only the cheapest of them is queued.
    let cheapest = options[0]!;
    for (const right of heldRights) {
      listOptionsFor(right).forEach((weighedOption) => {
        const state = meetNeeds(previous.state, weighedOption.option.needs);
        if (!state) return;
        if (state !== previous.state) queueOption(weighedOption, state);
        else if (weighedOption.cost < cheapest.cost) cheapest = weighedOption;
      });
    }
    queueOption(cheapest, previous.state);
  }

  const getOffer = ({ legIndex, offerIndex }: SearchNode) => slacksByLegIndex.get(legIndex)![offerIndex!]!.offer;

  function buildSolution(lastNode: SearchNode, isOptimal: boolean): Solution {
    const options: Option[] = [];
    const offers: Offer[] = [];
    for (let node = lastNode; node.previous; node = node.previous) {
      if (node.option) options.push(node.option);
      else offers.push(getOffer(node));
    }
    return { options: options.reverse(), offers: offers.reverse(), gap: lastNode.cost, isOptimal };
  }

  const visitedKeys = legs.map(() => new Set<string>());
  let lastFullLegIndex = -1;
  queue.push({ previous: null, option: null, offerIndex: null, legIndex: 0, cost: 0, state: [] }, 0);
  // Every state has an option without needs, so the queue lasts until a node is past the last leg.
  for (;;) {
    yield;
    const node = queue.pop()!;
    const keys = visitedKeys[node.legIndex];
    if (!keys) return buildSolution(node, lastFullLegIndex < 0);
    if (keys.size >= maxStatesPerLeg) lastFullLegIndex = Math.max(lastFullLegIndex, node.legIndex);
    // No path can get past a leg that is full.
    if (node.legIndex <= lastFullLegIndex) continue;
    if (node.option) node.state = advanceState(node.state, node.legIndex - 1);
    if (node.offerIndex !== null) {
      queuePurchase(node.previous!, node.offerIndex + 1);
      node.state = buyOffer(node.state, getOffer(node), getLastExclusionLegIndex(getOffer(node)));
    }
    const key = getStateKey(node.state, node.legIndex);
    if (keys.has(key)) continue;
    keys.add(key);
    queuePurchase(node, 0);
    queueOptions(node);
  }
}
