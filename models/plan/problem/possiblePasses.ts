import { PASSES } from '@/models/passes/catalog';
import { listSingleFares } from '@/models/passes/owedFares';
import type { Pass } from '@/models/passes/types';
import { includesRide } from '@/models/trips/evaluation/charges';
import { paysOwnFare } from '@/models/trips/ownFares';
import { memoizeByPartyFares, sumForParty } from '@/models/trips/party';
import type { Task } from '@/utils/task';

import { type CandidateRoute, getBreakEvenYen, type PlanLeg, type PlanTrip } from './trip';
import { addSaving, listPayingWindows, type ProductCatalog, type Saving } from './windows';

/** Maps each pass that holds on a route to the most that it can save: the whole of the fares that it pays some of. */
export const boundPassSavings = memoizeByPartyFares((datedRoute, party): ReadonlyMap<Pass, number> => {
  const savings = new Map<Pass, number>();
  for (const fare of listSingleFares(datedRoute)!) {
    const passes = new Set<Pass>();
    for (const { rideIndex, validities } of datedRoute.spans) {
      if (includesRide(fare, rideIndex)) validities.forEach((_validity, pass) => passes.add(pass));
    }
    const fareYen = sumForParty(fare, party);
    passes.forEach((pass) => savings.set(pass, (savings.get(pass) ?? 0) + fareYen));
  }
  return savings;
});

/** Lists, by leg index and without pricing any cover, the passes that are bought or that may pay for themselves. */
export function* listPossiblePasses(
  { legs, terms }: PlanTrip,
  routesByLeg: readonly (readonly CandidateRoute[])[],
  catalog: ProductCatalog,
): Task<Pass[][]> {
  const savingsByPass = new Map<Pass, Saving[]>();
  for (const leg of legs) {
    const draft = leg.leg;
    for (const route of routesByLeg[leg.index]!) {
      const maxYen = getBreakEvenYen(leg, route, terms.preference);
      const passSavings = boundPassSavings(route.datedRoute, terms);
      passSavings.forEach((yen, pass) => addSaving(savingsByPass, pass, leg, Math.min(yen, maxYen)));
    }
    if (draft.kind === 'own_fare') {
      for (const pass of PASSES) if (paysOwnFare(pass, draft)) addSaving(savingsByPass, pass, leg, leg.singleFaresYen);
    }
    yield;
  }

  const passesByLeg = legs.map((): Pass[] => []);
  for (const pass of PASSES) {
    const passSavings = savingsByPass.get(pass);
    if (!passSavings) continue;
    const boughtWindows = catalog.boughtWindows.filter(({ product }) => product.family === pass);
    const payingWindows = listPayingWindows(pass, passSavings, catalog);
    if (boughtWindows.length + payingWindows.length === 0) continue;
    const payingLegs = new Set<PlanLeg>();
    for (const window of payingWindows) window.legs.forEach((leg) => payingLegs.add(leg));
    for (const { leg } of passSavings) {
      const isBought = boughtWindows.some(({ firstDay, lastDay }) => firstDay <= leg.day && leg.day <= lastDay);
      if (isBought || payingLegs.has(leg)) passesByLeg[leg.index]!.push(pass);
    }
    yield;
  }
  return passesByLeg;
}
