import { getEntitlement, PASSES } from '@/models/passes/catalog';
import { collectPasses } from '@/models/passes/spans';
import { listTicketProducts } from '@/models/passes/ticketCovers';
import type { Entitlement, Pass } from '@/models/passes/types';
import { paysOwnFare } from '@/models/trips/ownFares';
import { groupBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import { createBoughtTicket } from './boughtTickets';
import { createJourneyCollector, listUsableJourneys } from './journeys';
import { listOwnFareOptions, listRouteOptions, type OptionContext } from './legOptions';
import { listProductOffers } from './productOffers';
import { listReroutes } from './reroutes';
import { createRightRegistry } from './rights';
import { listStopoverOffers } from './stopoverOffers';
import type { CandidateRoute, PlanLeg, PlanTrip } from './trip';
import type { Option, Problem } from './types';
import { createProductCatalog, listPayingWindows, listWindows, type Saving, type ProductCatalog } from './windows';

export interface ProblemScope {
  allowsReroutes: boolean;
  /** The legs for which other routes are sought. */
  reroutedLegs: ReadonlySet<PlanLeg>;
  includesStopoverTickets: boolean;
  maxCoversPerRoute: number;
}

/** Lists, by leg index, the passes that are bought or that would pay for themselves if they made their legs free. */
function* listPossiblePasses(
  { legs }: PlanTrip,
  routesByLeg: readonly (readonly CandidateRoute[])[],
  catalog: ProductCatalog,
): Task<Pass[][]> {
  const savings: (Saving & { pass: Pass })[] = [];
  for (const leg of legs) {
    const draft = leg.leg;
    const spans = routesByLeg[leg.index]!.flatMap(({ datedRoute }) => datedRoute.spans);
    const passes = draft.kind === 'own_fare' ? PASSES.filter((pass) => paysOwnFare(pass, draft)) : collectPasses(spans);
    for (const pass of passes) savings.push({ pass, leg, yen: leg.singleFaresYen });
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

/** Lists every way to pay for each leg, and every purchase that one of those ways could justify. */
export function* buildProblem(trip: PlanTrip, scope: ProblemScope): Task<Problem> {
  const { legs, terms: party, boughtHoldings } = trip;
  const catalog = createProductCatalog(trip);
  const routesByLeg: CandidateRoute[][] = [];
  for (const leg of legs) {
    const reroutes = scope.reroutedLegs.has(leg) ? yield* listReroutes(leg, party) : [];
    routesByLeg.push(leg.baseRoute ? [leg.baseRoute, ...reroutes] : []);
  }
  const passesByLeg = yield* listPossiblePasses(trip, routesByLeg, catalog);

  const registry = createRightRegistry();
  const collector = createJourneyCollector(party, registry);
  const boughtTickets = boughtHoldings.flatMap((holding) =>
    holding.kind === 'stopover_ticket' ? createBoughtTicket(holding, party, registry) : [],
  );
  const ticketSources = scope.includesStopoverTickets ? [collector, ...boughtTickets] : boughtTickets;
  const context: OptionContext = {
    party,
    drafts: legs.map(({ leg }) => leg),
    registry,
    maxCoversPerRoute: scope.maxCoversPerRoute,
    boughtEntitlements: catalog.boughtWindows.map(({ product }) => getEntitlement(product)),
    listTicketChoices: (...args) => ticketSources.flatMap((source) => source.listChoices(...args)),
  };

  let isComplete = !scope.allowsReroutes || legs.every((leg) => !leg.canReroute || scope.reroutedLegs.has(leg));
  const options: Option[][] = [];
  const savings: (Saving & { entitlement: Entitlement })[] = [];
  for (const leg of legs) {
    const passes = passesByLeg[leg.index]!;
    const routes = routesByLeg[leg.index]!;
    const tickets = listTicketProducts(routes.map(({ datedRoute }) => datedRoute.route));
    const result = leg.baseRoute
      ? yield* listRouteOptions(leg, routes, [...passes, ...tickets], context)
      : listOwnFareOptions(leg, passes, context);
    options.push(result.options);
    isComplete &&= result.isComplete;
    result.maxSavings.forEach((yen, entitlement) => savings.push({ entitlement, leg, yen }));
  }

  const savingsByEntitlement = groupBy(savings, ({ entitlement }) => entitlement);
  const windows = yield* listWindows(savingsByEntitlement, catalog);
  const offers = [
    ...(yield* listProductOffers(windows, savingsByEntitlement, catalog, party, registry)),
    ...boughtTickets.flatMap((ticket) => ticket.listOffers()),
  ];
  yield;
  const stopovers = yield* listStopoverOffers(yield* listUsableJourneys(collector.journeys, options, offers), party);
  return {
    options,
    offers: [...offers, ...stopovers.offers],
    rights: registry.rights,
    isComplete: isComplete && stopovers.isComplete,
  };
}
