import type { Pass } from '@/models/passes/catalog';
import { groupBy } from '@/utils/collections';

import { listAirportTicketOffers } from './airportTickets';
import { listCandidatePasses } from './candidatePasses';
import { listLegOptions } from './legOptions';
import { type LegSaving, listPassWindows, listPayingWindows, listSavingDays, type TripContext } from './passWindows';
import type { DatedLeg, LegOption, PassWindow, Problem, ProblemLeg, SearchLimits, Task } from './problem';
import { listReroutes } from './reroutes';
import { listStopoverOffers } from './stopoverTickets';

/** Lists the candidate passes of each leg, without those that would not pay even if they made such legs free. */
function* listPassesByLeg(legs: readonly DatedLeg[], trip: TripContext): Task<Pass[][]> {
  const passesByLeg: Pass[][] = [];
  const savings: (LegSaving & { pass: Pass })[] = [];
  for (const { pricedLeg, day } of legs) {
    const passes = listCandidatePasses(pricedLeg, trip.allowsRerouting);
    passesByLeg.push(passes);
    for (const pass of passes) savings.push({ pass, day, savingYen: pricedLeg.partyYen });
    yield;
  }
  const payingPasses = new Set<Pass>();
  for (const [pass, passSavings] of groupBy(savings, (saving) => saving.pass)) {
    const paysFrom = (day: number) => listPayingWindows(pass, passSavings, day, trip).length > 0;
    if (listSavingDays(passSavings).some(paysFrom)) payingPasses.add(pass);
    yield;
  }
  return passesByLeg.map((passes) => passes.filter((pass) => payingPasses.has(pass)));
}

function listMaxSavings({ day, options }: ProblemLeg): (LegSaving & { pass: Pass })[] {
  const maxSavings = new Map<Pass, number>();
  for (const { passes, savingYen } of options.flatMap((option) => option.requirements)) {
    for (const pass of passes) maxSavings.set(pass, Math.max(savingYen, maxSavings.get(pass) ?? 0));
  }
  return [...maxSavings].map(([pass, savingYen]) => ({ pass, day, savingYen }));
}

function removeUnusableOptions(leg: ProblemLeg, windows: readonly PassWindow[]): ProblemLeg {
  const passes = new Set(
    windows.filter(({ startDay, endDay }) => startDay <= leg.day && leg.day <= endDay).map(({ pass }) => pass),
  );
  const isUsable = ({ requirements }: LegOption) =>
    requirements.every((requirement) => requirement.passes.some((pass) => passes.has(pass)));
  return { ...leg, options: leg.options.filter(isUsable) };
}

/** Lists everything that the search can choose from. `isComplete` is false if stopover tickets had to be left out. */
export function* buildProblem(
  datedLegs: readonly DatedLeg[],
  trip: TripContext,
  limits: SearchLimits,
): Task<Problem & { isComplete: boolean }> {
  const passesByLeg = yield* listPassesByLeg(datedLegs, trip);
  const allLegs: ProblemLeg[] = [];
  for (const [legIndex, { pricedLeg, day }] of datedLegs.entries()) {
    const passes = passesByLeg[legIndex]!;
    const reroutes = trip.allowsRerouting && pricedLeg.segment ? yield* listReroutes(pricedLeg.segment, passes) : [];
    const options = yield* listLegOptions(pricedLeg, reroutes, { legIndex, party: trip, passes });
    allLegs.push({ pricedLeg, day, options });
  }

  const windows = listPassWindows(
    groupBy(allLegs.flatMap(listMaxSavings), ({ pass }) => pass),
    trip,
  );
  yield;
  const legs = allLegs.map((leg) => removeUnusableOptions(leg, windows));
  const stretches = [...new Set(legs.flatMap(({ options }) => options.flatMap((option) => option.stretches)))];
  const stopovers = yield* listStopoverOffers(stretches, legs, trip, limits.maxChainsPerLink);
  const tickets = [...listAirportTicketOffers(stretches, legs, trip), ...stopovers.offers];
  return { legs, windows, tickets, isComplete: stopovers.isComplete };
}
