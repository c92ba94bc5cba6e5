import type { JrJourney } from '@/models/plan/tickets/journeys';
import type { Task } from '@/utils/task';

import { type LowerBounds, raiseShares, sumNeedShares } from './lowerBounds';
import type { WeighedOption } from './weighedOptions';

/** A leg across the whole country has thousands of options. */
const OPTIONS_PER_STEP = 500;

/**
 * Returns, by right index, what each of `journeys` is worth on a new ticket: its share, less what its cheapest
 * option costs above the leg's bound. To give shares to the journeys that no offer has yet, it modifies `bounds`.
 */
export function* computeWorths(
  legs: readonly (readonly WeighedOption[])[],
  journeys: readonly JrJourney[],
  bounds: LowerBounds,
): Task<number[]> {
  const { shares } = bounds;
  const isJourney = new Array<boolean>(shares.length).fill(false);
  for (const { index } of journeys.map(({ right }) => right)) {
    isJourney[index] = true;
    if (shares[index] === Infinity) shares[index] = 0;
  }

  const worths = new Array<number>(shares.length).fill(-Infinity);
  for (const [legIndex, legOptions] of legs.entries()) {
    const { bound } = bounds.legs[legIndex]!;
    const options = legOptions.filter(
      ({ option }) =>
        option.needs.some(({ rights }) => isJourney[rights[0]!.index]) &&
        sumNeedShares(option.needs, bounds) < Infinity,
    );
    for (let index = 0; index < options.length; index += OPTIONS_PER_STEP) {
      raiseShares(options.slice(index, index + OPTIONS_PER_STEP), bound, bounds);
      yield;
    }
    for (const { option, cost } of options) {
      let excess = cost + sumNeedShares(option.needs, bounds) - bound;
      for (const { rights } of option.needs) {
        const { index } = rights[0]!;
        if (!isJourney[index]) continue;
        worths[index] = Math.max(worths[index]!, shares[index]! - excess);
        // An option with two journeys pays its excess once.
        excess = 0;
      }
    }
  }
  return worths;
}
