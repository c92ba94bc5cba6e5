import { PASSES } from '@/models/passes/catalog';
import type { DatedRoute } from '@/models/passes/datedRoute';
import type { Fare } from '@/models/passes/fares';
import { collectPasses } from '@/models/passes/spans';
import type { Pass } from '@/models/passes/types';
import { includesRide } from '@/models/trips/evaluation/charges';
import { listSingleFares } from '@/models/trips/legRoutes';
import { paysOwnFare } from '@/models/trips/ownFares';
import { sumForParty } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { groupBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import type { CandidateRoute, PlanLeg, PlanTrip } from './trip';
import { listPayingWindows, type ProductCatalog, type Saving } from './windows';

/** Lists each single fare of a route with the passes that hold on any of its rides. */
const listFarePasses = memoizeByIdentity((datedRoute: DatedRoute): { fare: Fare; passes: Pass[] }[] =>
  listSingleFares(datedRoute)!.map((fare) => ({
    fare,
    passes: [...collectPasses(datedRoute.spans.filter(({ rideIndex }) => includesRide(fare, rideIndex)))],
  })),
);

/** On any route, a pass saves at most the whole of the fares that it pays some of. */
function boundSavings(leg: PlanLeg, routes: readonly CandidateRoute[], party: Party): Map<Pass, number> {
  const draft = leg.leg;
  if (draft.kind === 'own_fare') {
    return new Map(PASSES.filter((pass) => paysOwnFare(pass, draft)).map((pass) => [pass, leg.singleFaresYen]));
  }
  const maxSavings = new Map<Pass, number>();
  for (const { datedRoute } of routes) {
    const savings = new Map<Pass, number>();
    for (const { fare, passes } of listFarePasses(datedRoute)) {
      const fareYen = sumForParty(fare, party);
      for (const pass of passes) savings.set(pass, (savings.get(pass) ?? 0) + fareYen);
    }
    savings.forEach((yen, pass) => {
      if (yen >= (maxSavings.get(pass) ?? 0)) maxSavings.set(pass, Math.min(yen, leg.singleFaresYen));
    });
  }
  return maxSavings;
}

/** Lists, by leg index and without pricing any cover, the passes that are bought or that may pay for themselves. */
export function* listPossiblePasses(
  { legs, terms }: PlanTrip,
  routesByLeg: readonly (readonly CandidateRoute[])[],
  catalog: ProductCatalog,
): Task<Pass[][]> {
  const savings: (Saving & { pass: Pass })[] = [];
  for (const leg of legs) {
    boundSavings(leg, routesByLeg[leg.index]!, terms).forEach((yen, pass) => savings.push({ pass, leg, yen }));
    yield;
  }

  const savingsByPass = groupBy(savings, ({ pass }) => pass);
  const passesByLeg = legs.map((): Pass[] => []);
  for (const pass of PASSES) {
    const passSavings = savingsByPass.get(pass);
    if (!passSavings) continue;
    const boughtWindows = catalog.boughtWindows.filter(({ product }) => product.family === pass);
    const payingLegs = new Set(listPayingWindows(pass, passSavings, catalog).flatMap((window) => window.legs));
    for (const { leg } of passSavings) {
      const isBought = boughtWindows.some(({ firstDay, lastDay }) => firstDay <= leg.day && leg.day <= lastDay);
      if (isBought || payingLegs.has(leg)) passesByLeg[leg.index]!.push(pass);
    }
    yield;
  }
  return passesByLeg;
}
