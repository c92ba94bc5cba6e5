import { getEntitlement } from '@/models/passes/catalog';
import type { Entitlement } from '@/models/passes/types';
import { createBoughtTicket } from '@/models/plan/tickets/boughtTickets';
import { createJourneyCollector } from '@/models/plan/tickets/journeys';
import type { Task } from '@/utils/task';

import { listLegOptions, type OptionContext } from './legOptions';
import { type LegPayments, listLegPayments } from './legPayments';
import { listPossiblePasses } from './possiblePasses';
import { listProductOffers } from './productOffers';
import { listReroutes } from './reroutes';
import { createRightRegistry } from './rights';
import { type CandidateRoute, getBreakEvenYen, type PlanLeg, type PlanTrip } from './trip';
import type { Option, Problem } from './types';
import { addSaving, createProductCatalog, listWindows, type ProductCatalog, type Saving } from './windows';

interface ProblemScope {
  allowsReroutes: boolean;
  /** The legs for which other routes are sought. */
  reroutedLegs: ReadonlySet<PlanLeg>;
  includesStopoverTickets: boolean;
  maxCoversPerRoute: number;
}

/** Prices each leg's routes with the passes and tickets that may pay. The result is by leg index. */
function* priceLegs(trip: PlanTrip, scope: ProblemScope, catalog: ProductCatalog): Task<LegPayments[]> {
  const { legs, terms } = trip;
  const { preference } = terms;
  const routesByLeg: CandidateRoute[][] = [];
  for (const leg of legs) {
    const reroutes = scope.reroutedLegs.has(leg) ? yield* listReroutes(leg, terms) : [];
    const possibleReroutes = reroutes.filter((route) => getBreakEvenYen(leg, route, preference) > 0);
    routesByLeg.push(leg.baseRoute ? [leg.baseRoute, ...possibleReroutes] : []);
  }
  const passesByLeg = yield* listPossiblePasses(trip, routesByLeg, catalog);

  const context = {
    party: terms,
    preference,
    drafts: legs.map(({ leg }) => leg),
    maxCoversPerRoute: scope.maxCoversPerRoute,
    boughtEntitlements: catalog.boughtWindows.map(({ product }) => getEntitlement(product)),
  };
  const paymentsByLeg: LegPayments[] = [];
  for (const leg of legs) {
    paymentsByLeg.push(yield* listLegPayments(leg, routesByLeg[leg.index]!, passesByLeg[leg.index]!, context));
  }
  return paymentsByLeg;
}

/** Lists every purchase that could pay under the trip's preference, and every way to pay for each leg with those. */
export function* buildProblem(trip: PlanTrip, scope: ProblemScope): Task<Problem> {
  const { legs, terms: party, boughtHoldings } = trip;
  const catalog = createProductCatalog(trip);
  const paymentsByLeg = yield* priceLegs(trip, scope, catalog);

  const savingsByEntitlement = new Map<Entitlement, Saving[]>();
  for (const leg of legs) {
    const { maxSavings } = paymentsByLeg[leg.index]!;
    maxSavings.forEach((yen, entitlement) => addSaving(savingsByEntitlement, entitlement, leg, yen));
  }
  const windows = yield* listWindows(savingsByEntitlement, catalog);
  const registry = createRightRegistry();
  const productOffers = yield* listProductOffers(windows, savingsByEntitlement, catalog, party, registry);

  const collector = createJourneyCollector(party, registry);
  const boughtTickets = boughtHoldings.flatMap((holding) =>
    holding.kind === 'stopover_ticket' ? createBoughtTicket(holding, party, registry) : [],
  );
  const ticketSources = scope.includesStopoverTickets ? [collector, ...boughtTickets] : boughtTickets;
  const context: OptionContext = {
    party,
    registry,
    listTicketChoices: (...args) => ticketSources.flatMap((source) => source.listChoices(...args)),
  };
  const options: Option[][] = [];
  for (const leg of legs) options.push(yield* listLegOptions(leg, paymentsByLeg[leg.index]!, context));

  const { journeys } = collector;
  const hasAllRoutes = !scope.allowsReroutes || legs.every((leg) => !leg.canReroute || scope.reroutedLegs.has(leg));
  return {
    options,
    offers: [...productOffers, ...boughtTickets.flatMap((ticket) => ticket.listOffers())],
    rights: registry.rights,
    tickets: journeys.length > 0 ? { legs, journeys, party, offersByKey: new Map() } : null,
    isComplete: hasAllRoutes && paymentsByLeg.every(({ isComplete }) => isComplete),
  };
}
