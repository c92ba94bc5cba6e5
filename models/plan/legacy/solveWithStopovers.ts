import { sumTenthsKm } from '@/models/content/lineSections';
import { sumForParty } from '@/models/trips/legPricing';
import type { Party } from '@/models/trips/types';
import { sumBy } from '@/utils/collections';

import { listStretches } from './buildProblem';
import type { LegOption, Problem, SearchLimits, Solution, Stretch, Task } from './problem';
import { solveProblem } from './search';
import { MIN_LINK_TENTHS_KM } from './stopoverChains';
import { listStopoverOffers } from './stopoverTickets';

/** Less than an adult pays per km on the longest JR ticket. */
const MIN_ADULT_YEN_PER_KM = 7;

const getTenthsKm = ({ rides }: Stretch) => sumBy(rides, (ride) => sumTenthsKm(ride.sections));

const canJoinTicket = (stretch: Stretch) => stretch.baseFare !== null && getTenthsKm(stretch) >= MIN_LINK_TENTHS_KM;

/** Prices the stretches of `option` below anything that a stopover ticket can achieve. */
function discountOption(option: LegOption, party: Party): LegOption {
  const stretches = option.stretches.filter(canJoinTicket);
  if (stretches.length === 0) return option;
  const yenPerKm = sumForParty(party, MIN_ADULT_YEN_PER_KM, MIN_ADULT_YEN_PER_KM / 2);
  return {
    ...option,
    stretches: option.stretches.filter((stretch) => !stretches.includes(stretch)),
    chargesYen: option.chargesYen + Math.floor((yenPerKm * sumBy(stretches, getTenthsKm)) / 10),
  };
}

/** Returns the cheapest solution if passes beat even discounted base fares, so that no stopover ticket can help. */
function* solveIfPassesSuffice(problem: Problem, party: Party, limits: SearchLimits): Task<Solution | null> {
  const legs = problem.legs.map((leg) => ({
    ...leg,
    options: leg.options.map((option) => discountOption(option, party)),
  }));
  const solution = yield* solveProblem({ ...problem, legs }, limits.maxStatesPerLeg);
  const usesNoDiscount = solution.choices.every(({ option }, index) => problem.legs[index]!.options.includes(option));
  return usesNoDiscount ? solution : null;
}

/** Adds the stopover tickets to `problem` and solves it. They are costly to list, so that is avoided where possible. */
export function* solveWithStopovers(problem: Problem, party: Party, limits: SearchLimits): Task<Solution> {
  const passSolution = problem.windows.length > 0 ? yield* solveIfPassesSuffice(problem, party, limits) : null;
  if (passSolution) return passSolution;

  const { legs, tickets } = problem;
  const { offers, isComplete } = yield* listStopoverOffers(listStretches(legs), legs, party, limits.maxChainsPerLink);
  const solution = yield* solveProblem({ ...problem, tickets: [...tickets, ...offers] }, limits.maxStatesPerLeg);
  return { ...solution, isExact: solution.isExact && isComplete };
}
