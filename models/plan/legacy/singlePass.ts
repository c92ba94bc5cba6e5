import type { Pass } from './catalog';
import { groupBy, sumBy } from '@/utils/collections';

import { createProblem } from './buildProblem';
import { type LegSaving, sumSavings } from './passWindows';
import type { LegOption, Problem, ProblemLeg, Solution, Task } from './problem';
import { solveProblem } from './search';

const getSingleFaresYen = ({ chargesYen, stretches }: LegOption) =>
  chargesYen + sumBy(stretches, (stretch) => stretch.baseFare?.yen ?? Infinity);

/** Ignores the limits of `pass`, so the saving is an upper bound. */
function getMaxSaving({ day, pricedLeg, options }: ProblemLeg, pass: Pass): LegSaving {
  let minYen = pricedLeg.partyYen;
  for (const option of options) {
    const { requirements } = option;
    if (requirements.length === 1 && requirements[0]!.passes.includes(pass))
      minYen = Math.min(minYen, getSingleFaresYen(option));
  }
  return { day, savingYen: pricedLeg.partyYen - minYen };
}

/** Finds the cheapest solution of one pass and single fares. Returns null if none is cheaper than `payPerRideYen`. */
export function* findBestSinglePass({ legs, windows }: Problem, payPerRideYen: number): Task<Solution | null> {
  const candidates = [];
  for (const [pass, passWindows] of groupBy(windows, (window) => window.pass)) {
    const savings = legs.map((leg) => getMaxSaving(leg, pass));
    for (const window of passWindows) {
      const minTotalYen = payPerRideYen + window.priceYen - sumSavings(savings, window.startDay, window.endDay);
      candidates.push({ window, minTotalYen });
    }
    yield;
  }

  let best: Solution | null = null;
  let bestYen = payPerRideYen;
  for (const { window, minTotalYen } of candidates.sort((a, b) => a.minTotalYen - b.minTotalYen)) {
    if (minTotalYen >= bestYen) break;
    const solution = yield* solveProblem(createProblem(legs, [window], []), Infinity);
    if (solution.totalYen < bestYen) {
      best = solution;
      bestYen = solution.totalYen;
    }
  }
  return best;
}
