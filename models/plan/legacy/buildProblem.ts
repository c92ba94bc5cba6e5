import type { Pass } from './catalog';
import { groupBy } from '@/utils/collections';

import { listAirportTicketOffers } from './airportTickets';
import { listCandidatePasses } from './candidatePasses';
import { listLegOptions } from './legOptions';
import { includesDay, type LegSaving, listPassWindows, type TripContext } from './passWindows';
import type { DatedLeg, PassWindow, Problem, ProblemLeg, SearchLimits, Stretch, Task, TicketOffer } from './problem';
import { listReroutes } from './reroutes';

function listMaxSavings({ day, options }: ProblemLeg): (LegSaving & { pass: Pass })[] {
  const maxSavings = new Map<Pass, number>();
  for (const { passes, savingYen } of options.flatMap((option) => option.requirements)) {
    for (const pass of passes) maxSavings.set(pass, Math.max(savingYen, maxSavings.get(pass) ?? 0));
  }
  return [...maxSavings].map(([pass, savingYen]) => ({ pass, day, savingYen }));
}

function removeUnusableOptions(leg: ProblemLeg, windows: readonly PassWindow[]): ProblemLeg {
  const passes = new Set(windows.filter((window) => includesDay(window, leg.day)).map(({ pass }) => pass));
  const options = leg.options
    .map((option) => ({
      ...option,
      requirements: option.requirements.map((requirement) => ({
        ...requirement,
        passes: requirement.passes.filter((pass) => passes.has(pass)),
      })),
    }))
    .filter(({ requirements }) => requirements.every((requirement) => requirement.passes.length > 0));
  return { ...leg, options };
}

/** Returns the problem in which only `windows` can be bought. */
export function createProblem(
  legs: readonly ProblemLeg[],
  windows: readonly PassWindow[],
  tickets: readonly TicketOffer[],
): Problem {
  return { legs: legs.map((leg) => removeUnusableOptions(leg, windows)), windows, tickets };
}

export function listStretches(legs: readonly ProblemLeg[]): Stretch[] {
  return [...new Set(legs.flatMap(({ options }) => options.flatMap((option) => option.stretches)))];
}

/** Lists everything that the search can choose from, except stopover tickets. */
export function* buildProblem(
  datedLegs: readonly DatedLeg[],
  trip: TripContext,
  { maxRouteSearchesPerLeg }: SearchLimits,
): Task<Problem> {
  const candidates = yield* listCandidatePasses(datedLegs, trip);
  const legs: ProblemLeg[] = [];
  for (const [legIndex, { pricedLeg, day }] of datedLegs.entries()) {
    const { passes, reroutePasses } = candidates[legIndex]!;
    const reroutes = pricedLeg.segment
      ? yield* listReroutes(pricedLeg.segment, reroutePasses, maxRouteSearchesPerLeg)
      : [];
    const options = yield* listLegOptions(pricedLeg, reroutes, { legIndex, party: trip, passes });
    legs.push({ pricedLeg, day, options });
  }

  const savingsByPass = groupBy(legs.flatMap(listMaxSavings), ({ pass }) => pass);
  const windows = yield* listPassWindows(savingsByPass, trip);
  return createProblem(legs, windows, listAirportTicketOffers(listStretches(legs), legs, trip));
}
