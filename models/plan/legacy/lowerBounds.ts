/**
 * Splits the price of every pass and ticket into shares, one for each leg that it can pay for, so that the shares of
 * no purchase add up to more than its price. A leg then costs at least its cheapest option, shares included. This is
 * dual ascent, as used for facility location (Erlenkotter, 1978). The split affects only the speed of the search.
 */

import type { Pass } from './catalog';
import { getRequired, groupBy, sumBy } from '@/utils/collections';

import { includesDay } from './passWindows';
import type { LegOption, PassRequirement, PassWindow, Problem, ProblemLeg, Stretch, Task } from './problem';

/** Bounds rise in several rounds, so that the first legs do not take the whole price of a pass. */
const ROUND_COUNT = 3;

interface WindowSlack {
  window: PassWindow;
  /** The part of the window's price that is no leg's share. */
  slackYen: number;
}

interface PassShare {
  yen: number;
  /** The windows of the pass that include the leg's day. */
  slacks: readonly WindowSlack[];
}

export interface BoundedLeg extends ProblemLeg {
  boundYen: number;
  passShares: ReadonlyMap<Pass, PassShare>;
}

export interface LowerBounds {
  legs: readonly BoundedLeg[];
  windowSlacks: readonly WindowSlack[];
  stretchShares: ReadonlyMap<Stretch, number>;
}

function splitTicketPrices({ tickets }: Problem): Map<Stretch, number> {
  const shares = new Map<Stretch, number>();
  for (const { stretches, priceYen } of [...tickets].sort((a, b) => b.stretches.length - a.stretches.length)) {
    const getShare = (stretch: Stretch) => shares.get(stretch) ?? stretch.baseFare?.yen ?? priceYen;
    const scale = Math.min(1, priceYen / sumBy(stretches, getShare));
    for (const stretch of stretches) shares.set(stretch, Math.floor(getShare(stretch) * scale));
  }
  return shares;
}

function createBoundedLeg(leg: ProblemLeg, slacksByPass: ReadonlyMap<Pass, WindowSlack[]>): BoundedLeg {
  const passShares = new Map<Pass, PassShare>();
  for (const pass of new Set(leg.options.flatMap((option) => option.requirements.flatMap(({ passes }) => passes)))) {
    const slacks = getRequired(slacksByPass, pass).filter(({ window }) => includesDay(window, leg.day));
    passShares.set(pass, { yen: 0, slacks });
  }
  // Shares that are raised for the options of one pass often suffice for the options of several.
  const options = [...leg.options].sort((a, b) => a.requirements.length - b.requirements.length);
  return { ...leg, options, boundYen: 0, passShares };
}

function getMaxShareYen({ yen, slacks }: PassShare): number {
  let minSlackYen = Infinity;
  for (const { slackYen } of slacks) if (slackYen < minSlackYen) minSlackYen = slackYen;
  return yen + minSlackYen;
}

function raiseShare(share: PassShare, targetYen: number) {
  if (targetYen <= share.yen) return;
  for (const slack of share.slacks) slack.slackYen -= targetYen - share.yen;
  share.yen = targetYen;
}

/** Raises the bound of `leg` by `fraction` of what the windows' slacks allow. */
function raiseBound(leg: BoundedLeg, fraction: number, getFixedYen: (option: LegOption) => number) {
  const listShares = ({ passes }: PassRequirement) => passes.map((pass) => getRequired(leg.passShares, pass));
  const getCurrentYen = (requirement: PassRequirement) => Math.min(...listShares(requirement).map(({ yen }) => yen));
  const getMaxYen = (requirement: PassRequirement) => Math.min(...listShares(requirement).map(getMaxShareYen));

  const maxBoundYen = Math.min(
    ...leg.options.map((option) => getFixedYen(option) + sumBy(option.requirements, getMaxYen)),
  );
  leg.boundYen += Math.floor((maxBoundYen - leg.boundYen) * fraction);
  for (const option of leg.options) {
    for (const requirement of option.requirements) {
      const deficitYen = leg.boundYen - getFixedYen(option) - sumBy(option.requirements, getCurrentYen);
      if (deficitYen <= 0) break;
      const targetYen = Math.min(getMaxYen(requirement), getCurrentYen(requirement) + deficitYen);
      for (const share of listShares(requirement)) raiseShare(share, targetYen);
    }
  }
}

export function* computeLowerBounds(problem: Problem): Task<LowerBounds> {
  const stretchShares = splitTicketPrices(problem);
  const getFixedYen = ({ chargesYen, stretches }: LegOption) =>
    chargesYen + sumBy(stretches, (stretch) => stretchShares.get(stretch) ?? stretch.baseFare?.yen ?? Infinity);

  const windowSlacks = problem.windows.map((window) => ({ window, slackYen: window.priceYen }));
  const slacksByPass = groupBy(windowSlacks, ({ window }) => window.pass);
  const legs: BoundedLeg[] = [];
  for (const leg of problem.legs) {
    legs.push(createBoundedLeg(leg, slacksByPass));
    yield;
  }
  for (let roundsLeft = ROUND_COUNT; roundsLeft > 0; roundsLeft--) {
    for (const leg of legs) {
      raiseBound(leg, 1 / roundsLeft, getFixedYen);
      yield;
    }
  }
  return { legs, windowSlacks, stretchShares };
}
