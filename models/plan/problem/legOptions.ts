import { coversReservedSeat } from '@/models/passes/covers';
import type { DatedRoute } from '@/models/passes/datedRoute';
import type { Fare } from '@/models/passes/fares';
import type { Entitlement } from '@/models/passes/types';
import { getUsageKey, NO_USAGE } from '@/models/passes/usage';
import { sumForgoneByReroute } from '@/models/trips/evaluation/icSavings';
import { canBuyInTime } from '@/models/trips/machinePasses';
import { sumForParty } from '@/models/trips/party';
import type { LegDraft } from '@/models/trips/records';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { getProductRightKey, type RightRegistry } from './rights';
import { listRoutePayments, type PaymentContext, type SharedCover } from './routePayments';
import type { CandidateRoute, PlanLeg } from './trip';
import type { Need, Option } from './types';

/** A way to put a JR base fare on a stopover ticket. `yen` is what that leaves to pay, beyond the ticket's offer. */
export interface TicketChoice {
  need: Need;
  yen: number;
}

export interface OptionContext extends PaymentContext {
  drafts: readonly LegDraft[];
  registry: RightRegistry;
  listTicketChoices: (leg: PlanLeg, fare: Fare, datedRoute: DatedRoute) => readonly TicketChoice[];
}

interface LegOptions {
  options: Option[];
  /** The most that each entitlement can save on the leg. */
  maxSavings: Map<Entitlement, number>;
  isComplete: boolean;
}

const getNeedKey = memoizeByIdentity(
  ({ entitlements, usage }: SharedCover) => `${entitlements.map(({ id }) => id)} ${getUsageKey(usage)}`,
);

function createNeed(
  leg: PlanLeg,
  { entitlements, usage }: Pick<SharedCover, 'entitlements' | 'usage'>,
  hasSeatedInfants: boolean,
  { party, registry }: OptionContext,
): Need {
  const listRights = (includesSeatedInfants: boolean) =>
    entitlements.map((entitlement) =>
      registry.getRight(leg.index, getProductRightKey(entitlement, includesSeatedInfants)),
    );
  if (party.seatedInfants === 0) return { rights: listRights(false), usage };
  return { rights: hasSeatedInfants ? listRights(true) : [...listRights(false), ...listRights(true)], usage };
}

/** For a leg without a route. Each of `entitlements` pays its whole fare. */
export function listOwnFareOptions(leg: PlanLeg, entitlements: Entitlement[], context: OptionContext): LegOptions {
  const fullFare: Option = {
    segmentId: undefined,
    routeChange: 'none',
    yen: leg.singleFaresYen,
    effortYen: 0,
    needs: [],
  };
  const need = createNeed(leg, { entitlements, usage: NO_USAGE }, false, context);
  return {
    options: [fullFare, { ...fullFare, yen: 0, needs: [need] }],
    maxSavings: new Map(entitlements.map((entitlement) => [entitlement, leg.singleFaresYen])),
    isComplete: true,
  };
}

/** Lists single fares on the base route, and each way to pay for one of `routes` that leaves less than those to pay. */
export function* listRouteOptions(
  leg: PlanLeg,
  routes: readonly CandidateRoute[],
  entitlements: readonly Entitlement[],
  context: OptionContext,
): Task<LegOptions> {
  const { party, boughtEntitlements, drafts } = context;
  let isComplete = true;
  const options: Option[] = [];
  const maxSavings = new Map<Entitlement, number>();
  const needsByKey = new Map<string, Need>();

  /** Returns the same instance for covers that ask the same of the same entitlements. */
  function getNeed(cover: SharedCover, datedRoute: DatedRoute): Need {
    const hasSeatedInfants = party.seatedInfants > 0 && coversReservedSeat(datedRoute, cover);
    const key = hasSeatedInfants ? `${getNeedKey(cover)} with infants` : getNeedKey(cover);
    return getOrInsert(needsByKey, key, () => createNeed(leg, cover, hasSeatedInfants, context));
  }

  for (const { segmentId, datedRoute, routeChange, effortYen } of routes) {
    const inHand = entitlements.filter(
      (entitlement) =>
        boughtEntitlements.includes(entitlement) || canBuyInTime(entitlement, datedRoute, drafts, leg.index),
    );
    const result = yield* listRoutePayments(datedRoute, inHand, context);
    isComplete &&= result.isComplete;
    const forgoneYen = sumForgoneByReroute(leg.baseRoute!.datedRoute, datedRoute, party);
    for (const { covers, owedYen, jrFares } of result.payments) {
      const needs = covers.map(({ cover }) => getNeed(cover, datedRoute));
      const variants: Option[] = [{ segmentId, routeChange, yen: owedYen + forgoneYen, effortYen, needs }];
      for (const fare of jrFares) {
        const choices = context.listTicketChoices(leg, fare, datedRoute);
        for (const variant of variants.slice()) {
          for (const choice of choices) {
            const yen = variant.yen - sumForParty(fare, party) + choice.yen;
            variants.push({ segmentId, routeChange, yen, effortYen, needs: [...variant.needs, choice.need] });
          }
        }
      }

      let maxSavingYen = 0;
      for (const option of variants) {
        const isBase = routeChange === 'none' && option.needs.length === 0;
        if (isBase || option.yen < leg.singleFaresYen) options.push(option);
        maxSavingYen = Math.max(maxSavingYen, leg.singleFaresYen - option.yen);
      }
      for (const { cover, savingYen } of covers) {
        for (const entitlement of cover.entitlements) {
          const yen = Math.min(savingYen, maxSavingYen);
          if (yen > (maxSavings.get(entitlement) ?? 0)) maxSavings.set(entitlement, yen);
        }
      }
    }
    yield;
  }
  // Shares that the lower bounds raise for options with one need often suffice for those with several.
  return { options: options.sort((first, second) => first.needs.length - second.needs.length), maxSavings, isComplete };
}
