/**
 * Splits the cost of every offer into shares, one for each of its rights, so that the shares of no offer add up to
 * more than its cost. A leg then costs at least its cheapest option, shares included. This is dual ascent, as used for
 * facility location (Erlenkotter, 1978). The split affects only the speed of the search.
 */

import type { Preference } from '@/constants/tripOptions';
import { weighCost } from '@/models/plan/costs';
import type { Need, Offer, Problem } from '@/models/plan/problem/types';
import type { Task } from '@/utils/task';

import type { WeighedOption } from './weighedOptions';

/** Bounds rise in several rounds, so that the first legs do not take the whole cost of a pass. */
const ROUND_COUNT = 3;

interface OfferSlack {
  offer: Offer;
  /** The part of the offer's cost that is no right's share. */
  slack: number;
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

// These are the hottest loops, so they are indexed: an interpreter allocates an iterator for each `for…of`.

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

export function sumNeedShares(needs: readonly Need[], bounds: LowerBounds): number {
  let total = 0;
  for (let index = 0; index < needs.length; index++) total += getShare(needs[index]!, bounds);
  return total;
}

function raiseShare({ rights }: Need, share: number, { shares, slacksByRight }: LowerBounds) {
  for (const { index } of rights) {
    const increase = share - shares[index]!;
    if (increase <= 0) continue;
    for (const offerSlack of slacksByRight[index]!) offerSlack.slack -= increase;
    shares[index] = share;
  }
}

/** Raises shares until none of `options` costs less than `bound` with them. */
export function raiseShares(options: readonly WeighedOption[], bound: number, bounds: LowerBounds) {
  for (let optionIndex = 0; optionIndex < options.length; optionIndex++) {
    const { option, cost } = options[optionIndex]!;
    if (cost >= bound) continue;
    let deficit = bound - cost - sumNeedShares(option.needs, bounds);
    for (let needIndex = 0; deficit > 0 && needIndex < option.needs.length; needIndex++) {
      const need = option.needs[needIndex]!;
      const share = getShare(need, bounds);
      const raisedShare = Math.min(getMaxShare(need, bounds), share + deficit);
      raiseShare(need, raisedShare, bounds);
      deficit -= raisedShare - share;
    }
  }
}

/** Raises the bound of `leg` by `fraction` of what the offers' slacks allow. */
function raiseBound(leg: BoundedLeg, fraction: number, bounds: LowerBounds) {
  let maxBound = Infinity;
  for (let optionIndex = 0; optionIndex < leg.options.length; optionIndex++) {
    const { option, cost } = leg.options[optionIndex]!;
    let optionBound = cost;
    for (let needIndex = 0; optionBound < maxBound && needIndex < option.needs.length; needIndex++) {
      optionBound += getMaxShare(option.needs[needIndex]!, bounds);
    }
    if (optionBound < maxBound) maxBound = optionBound;
  }
  if (maxBound === leg.bound) return;
  leg.bound += Math.floor((maxBound - leg.bound) * fraction);
  raiseShares(leg.options, leg.bound, bounds);
}

interface WeighedProblem extends Pick<Problem, 'offers' | 'rights'> {
  legs: readonly (readonly WeighedOption[])[];
}

export function* computeLowerBounds(problem: WeighedProblem, preference: Preference): Task<LowerBounds> {
  const offerSlacks = problem.offers.map((offer) => ({ offer, slack: weighCost(offer, preference) }));
  const slacksByRight = problem.rights.map((): OfferSlack[] => []);
  for (const offerSlack of offerSlacks) {
    for (const { index } of offerSlack.offer.rights) slacksByRight[index]!.push(offerSlack);
  }
  const legs: BoundedLeg[] = [];
  const shares = slacksByRight.map((slacks) => (slacks.length > 0 ? 0 : Infinity));
  const bounds = { legs, offerSlacks, shares, slacksByRight };

  for (const legOptions of problem.legs) {
    yield;
    const options = legOptions.filter(({ option }) => sumNeedShares(option.needs, bounds) === 0);
    legs.push({ options, bound: Math.min(...options.map(({ cost }) => cost)) });
  }
  const legsWithChoices = legs.filter(({ options }) => options.length > 1);
  for (let roundsLeft = ROUND_COUNT; roundsLeft > 0; roundsLeft--) {
    for (const leg of legsWithChoices) {
      raiseBound(leg, 1 / roundsLeft, bounds);
      yield;
    }
  }
  return bounds;
}
