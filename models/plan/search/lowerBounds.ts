/**
 * Splits the cost of every offer into shares, one for each of its rights, so that the shares of no offer add up to
 * more than its cost. A leg then costs at least its cheapest option, shares included. This is dual ascent, as used for
 * facility location (Erlenkotter, 1978). The split affects only the speed of the search.
 */

import type { Cost, Need, Offer, Option, Problem } from '@/models/plan/problem/types';
import type { Task } from '@/utils/task';

/** Bounds rise in several rounds, so that the first legs do not take the whole cost of a pass. */
const ROUND_COUNT = 3;

export interface OfferSlack {
  offer: Offer;
  /** The part of the offer's cost that is no right's share. */
  slack: number;
}

export interface WeighedOption {
  option: Option;
  cost: number;
}

interface BoundedLeg {
  /** The options whose needs some offer can meet. */
  options: readonly WeighedOption[];
  bound: number;
}

export interface LowerBounds {
  legs: readonly BoundedLeg[];
  offerSlacks: readonly OfferSlack[];
  /** By right index. Infinity for a right that no offer gives. */
  shares: number[];
  slacksByRight: readonly (readonly OfferSlack[])[];
}

// These two are the hottest loops, so they are indexed: an interpreter allocates an iterator for each `for…of`.

function getShare({ rights }: Need, { shares }: LowerBounds): number {
  let minShare = Infinity;
  for (let index = 0; index < rights.length; index++) {
    const share = shares[rights[index]!.index]!;
    if (share < minShare) minShare = share;
  }
  return minShare;
}

function getMaxShare({ rights }: Need, { shares, slacksByRight }: LowerBounds): number {
  let maxShare = Infinity;
  for (let index = 0; index < rights.length; index++) {
    const rightIndex = rights[index]!.index;
    const share = shares[rightIndex]!;
    const slacks = slacksByRight[rightIndex]!;
    for (let slackIndex = 0; slackIndex < slacks.length; slackIndex++) {
      const raisedShare = share + slacks[slackIndex]!.slack;
      if (raisedShare < maxShare) maxShare = raisedShare;
    }
  }
  return maxShare;
}

function raiseShare({ rights }: Need, share: number, { shares, slacksByRight }: LowerBounds) {
  for (const { index } of rights) {
    const increase = share - shares[index]!;
    if (increase <= 0) continue;
    for (const offerSlack of slacksByRight[index]!) offerSlack.slack -= increase;
    shares[index] = share;
  }
}

/** Raises the bound of `leg` by `fraction` of what the offers' slacks allow. */
function raiseBound(leg: BoundedLeg, fraction: number, bounds: LowerBounds) {
  let maxBound = Infinity;
  for (const { option, cost } of leg.options) {
    let optionBound = cost;
    for (const need of option.needs) if (optionBound < maxBound) optionBound += getMaxShare(need, bounds);
    maxBound = Math.min(maxBound, optionBound);
  }
  leg.bound += Math.floor((maxBound - leg.bound) * fraction);

  for (const { option, cost } of leg.options) {
    let deficit = leg.bound - cost;
    for (const need of option.needs) if (deficit > 0) deficit -= getShare(need, bounds);
    for (const need of option.needs) {
      if (deficit <= 0) break;
      const share = getShare(need, bounds);
      const raisedShare = Math.min(getMaxShare(need, bounds), share + deficit);
      raiseShare(need, raisedShare, bounds);
      deficit -= raisedShare - share;
    }
  }
}

export function* computeLowerBounds(problem: Problem, weigh: (cost: Cost) => number): Task<LowerBounds> {
  const offerSlacks = problem.offers.map((offer) => ({ offer, slack: weigh(offer) }));
  const slacksByRight = problem.rights.map((): OfferSlack[] => []);
  for (const offerSlack of offerSlacks) {
    for (const { index } of offerSlack.offer.rights) slacksByRight[index]!.push(offerSlack);
  }
  const legs: BoundedLeg[] = [];
  const shares = slacksByRight.map((slacks) => (slacks.length > 0 ? 0 : Infinity));
  const bounds = { legs, offerSlacks, shares, slacksByRight };
  yield;

  for (const legOptions of problem.options) {
    const weighedOptions = legOptions.map((option) => ({ option, cost: weigh(option) }));
    const plainCosts = weighedOptions.filter(({ option }) => option.needs.length === 0).map(({ cost }) => cost);
    const plainCost = Math.min(...plainCosts);
    const options = weighedOptions.filter(
      ({ option, cost }) => cost <= plainCost && option.needs.every((need) => getShare(need, bounds) === 0),
    );
    legs.push({ options, bound: Math.min(...options.map(({ cost }) => cost)) });
    yield;
  }
  for (let roundsLeft = ROUND_COUNT; roundsLeft > 0; roundsLeft--) {
    for (const leg of legs) {
      raiseBound(leg, 1 / roundsLeft, bounds);
      yield;
    }
  }
  return bounds;
}
