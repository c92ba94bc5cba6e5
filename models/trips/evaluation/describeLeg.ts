import type { DatedRoute } from '@/models/passes/datedRoute';
import { compareRoutes, getAdultSegment, getRouteId } from '@/models/trips/legRoutes';
import type { LegDraft, OwnFareJourney, Party, RouteJourney } from '@/models/trips/records';
import { getRequired, minBy, sumBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { createLazyGetter } from '@/utils/lazy';
import { isInWindow } from '@/utils/tripDates';

import { describeCharges, listChargedFares } from './charges';
import type { LegPayment } from './legPayments';
import { rankRefusal } from './refusals';
import { listRideParts, type PlanPurchases } from './rideParts';
import type {
  EvaluatedLeg,
  EvaluatedOwnFareLeg,
  EvaluatedRouteLeg,
  LegChip,
  RefusalReason,
  Reroute,
  ValidPurchase,
} from './types';

/** `own` is null if the traveller's own route is gone. */
export interface LegRoutes {
  ridden: DatedRoute;
  own: DatedRoute | null;
}

interface LegContext {
  legIndex: number;
  payment: LegPayment;
  purchases: PlanPurchases;
  party: Party;
}

interface LegCover {
  date: IsoDate;
  purchases: readonly ValidPurchase[];
  /** What one adult still owes, or 0 if that is only a tax. */
  extraYen: number;
  refusals: readonly RefusalReason[];
}

function listPassChips({ date, purchases, extraYen, refusals }: LegCover, { passes }: PlanPurchases): LegChip[] {
  if (passes.length === 0) return [];
  if (!passes.some(({ purchase }) => isInWindow(purchase, date))) return [{ kind: 'outside_window' }];
  if (!purchases.some(({ kind }) => kind === 'pass')) {
    return [{ kind: 'not_covered', reason: minBy(refusals, rankRefusal) ?? 'other_operator' }];
  }
  return [extraYen > 0 ? { kind: 'partial', owedYen: extraYen } : { kind: 'covered' }];
}

function listPurchaseChips({ purchases, extraYen }: LegCover): LegChip[] {
  return purchases.map((purchase) => ({
    kind: 'paid_by',
    purchase,
    owedYen: purchase === purchases.at(-1) ? extraYen : 0,
  }));
}

function describeReroute({ ridden, own }: LegRoutes): Reroute | null {
  if (!own || own === ridden) return null;
  return {
    ...compareRoutes(own.route, ridden.route),
    ownRoute: own.route,
    get ownSegment() {
      return getAdultSegment(own);
    },
  };
}

function describePayment(datedRoute: DatedRoute, { legIndex, payment, purchases: planPurchases, party }: LegContext) {
  const chargesByFare = describeCharges(datedRoute, payment, party);
  const charges = [...chargesByFare.values()];
  const parts = listRideParts({ legIndex, datedRoute, payment, chargesByFare, purchases: planPurchases });
  const payers = parts.flatMap(({ baseFare }) => (baseFare.kind === 'purchase' ? baseFare.purchase : []));
  const purchases = [...new Set(payers)];
  const extraYen = charges.every(({ kind }) => kind === 'tax') ? 0 : sumBy(charges, ({ adultYen }) => adultYen);
  const cover = { date: datedRoute.date, purchases, extraYen, refusals: parts.flatMap((part) => part.refusals) };
  const isWalk = parts.length === 0;
  const sharesTicket = datedRoute.startsAtStopover || datedRoute.onwardStationId !== undefined;
  const paymentChip: LegChip = isWalk
    ? { kind: 'walk', minutes: datedRoute.route.minutes }
    : { kind: sharesTicket ? 'ticket' : getAdultSegment(datedRoute).payment.kind };
  return {
    parts,
    charges,
    purchases,
    chips: isWalk ? [paymentChip] : [paymentChip, ...listPassChips(cover, planPurchases)],
    planChips: purchases.length > 0 ? listPurchaseChips(cover) : [paymentChip],
  };
}

function describeRouteLeg<Input extends LegDraft>(
  leg: Input & RouteJourney,
  routes: LegRoutes,
  context: LegContext,
): EvaluatedRouteLeg<Input> {
  // Lazy, because most plans are compared by their totals and never shown leg by leg.
  const getDetails = createLazyGetter(() => describePayment(routes.ridden, context));
  return {
    kind: 'route',
    leg,
    segmentId: getRouteId(routes.ridden.route),
    route: routes.ridden.route,
    reroute: describeReroute(routes),
    owedYen: context.payment.owedYen,
    adultOwedYen: sumBy(listChargedFares(context.payment), ({ adult }) => adult.yen),
    hasNoFare: false,
    get segment() {
      return getAdultSegment(routes.ridden);
    },
    get parts() {
      return getDetails().parts;
    },
    get charges() {
      return getDetails().charges;
    },
    get purchases() {
      return getDetails().purchases;
    },
    get chips() {
      return getDetails().chips;
    },
    get planChips() {
      return getDetails().planChips;
    },
  };
}

function describeOwnFareLeg<Input extends LegDraft>(
  leg: Input & OwnFareJourney,
  { payment, purchases: planPurchases }: LegContext,
): EvaluatedOwnFareLeg<Input> {
  const purchases = payment.covers.map(({ holding }) => getRequired(planPurchases.byHolding, holding));
  const cover = { date: leg.date, purchases, extraYen: 0, refusals: [] };
  return {
    kind: 'own_fare',
    leg,
    purchases,
    owedYen: payment.owedYen,
    adultOwedYen: purchases.length > 0 ? 0 : (leg.fareYen ?? 0),
    hasNoFare: leg.fareYen === null,
    chips: listPassChips(cover, planPurchases),
    planChips: listPurchaseChips(cover),
  };
}

export function describeLeg<Input extends LegDraft>(
  leg: Input,
  routes: LegRoutes | null,
  context: LegContext,
): EvaluatedLeg<Input> {
  // TypeScript does not narrow a type parameter by its `kind`.
  if (leg.kind === 'own_fare') return describeOwnFareLeg(leg as Input & OwnFareJourney, context);
  const routeLeg = leg as Input & RouteJourney;
  if (routes) return describeRouteLeg(routeLeg, routes, context);
  return {
    kind: 'unpriced',
    leg: routeLeg,
    purchases: [],
    owedYen: 0,
    adultOwedYen: 0,
    hasNoFare: true,
    chips: [],
    planChips: [],
  };
}
