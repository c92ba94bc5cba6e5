import { coversReservedSeat, getUsageOn } from '@/models/passes/covers';
import type { DatedRoute } from '@/models/passes/datedRoute';
import type { Fare } from '@/models/passes/fares';
import type { Entitlement } from '@/models/passes/types';
import { NO_USAGE, type Usage } from '@/models/passes/usage';
import { sumForParty } from '@/models/trips/party';
import type { Party } from '@/models/trips/records';
import { getOrInsert } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import type { LegPayments } from './legPayments';
import { createOptionSet } from './optionSet';
import { getProductRightKey, type RightRegistry } from './rights';
import type { SharedCover } from './sharedCovers';
import type { PlanLeg } from './trip';
import type { Need, Option, Right } from './types';

/** A way to put a JR base fare on a stopover ticket. `yen` is what that leaves to pay, beyond the ticket's offer. */
export interface TicketChoice {
  need: Need;
  yen: number;
}

export interface OptionContext {
  party: Party;
  /** Holds the rights of every product on offer. */
  registry: RightRegistry;
  listTicketChoices: (leg: PlanLeg, fare: Fare, datedRoute: DatedRoute) => readonly TicketChoice[];
}

const PAYMENTS_PER_STEP = 24;

/** Returns null if nothing on offer gives one of `entitlements` on `leg`. */
function createNeed(
  leg: PlanLeg,
  entitlements: readonly Entitlement[],
  usage: Usage,
  hasSeatedInfants: boolean,
  { party, registry }: OptionContext,
): Need | null {
  const rights: Right[] = [];
  function addRights(includesSeatedInfants: boolean) {
    for (const entitlement of entitlements) {
      const right = registry.findRight(leg.index, getProductRightKey(entitlement, includesSeatedInfants));
      if (right) rights.push(right);
    }
  }
  if (!hasSeatedInfants) addRights(false);
  if (party.seatedInfants > 0) addRights(true);
  return rights.length > 0 ? { rights, usage } : null;
}

function listOwnFareOptions(leg: PlanLeg, { maxSavings }: LegPayments, context: OptionContext): Option[] {
  const fullFare: Option = {
    segmentId: undefined,
    routeChange: 'none',
    yen: leg.singleFaresYen,
    effortYen: 0,
    needs: [],
  };
  const need = createNeed(leg, [...maxSavings.keys()], NO_USAGE, false, context);
  return need ? [fullFare, { ...fullFare, yen: 0, needs: [need] }] : [fullFare];
}

/** Lists single fares on the base route, and each way to pay with what is on offer that can beat them. */
export function* listLegOptions(leg: PlanLeg, legPayments: LegPayments, context: OptionContext): Task<Option[]> {
  if (!leg.baseRoute) return listOwnFareOptions(leg, legPayments, context);
  const { party } = context;
  const { addOption, listOptions } = createOptionSet();
  const needsByKey = new Map<string, Need | null>();
  const choicesByFare = new Map<Fare, readonly TicketChoice[]>();

  /** Returns the same instance for covers that ask the same of the same entitlements. */
  function getNeed(cover: SharedCover, datedRoute: DatedRoute): Need | null {
    const hasSeatedInfants = party.seatedInfants > 0 && coversReservedSeat(datedRoute, cover);
    const key = hasSeatedInfants ? `${cover.needKey} with infants` : cover.needKey;
    return getOrInsert(needsByKey, key, () =>
      createNeed(leg, cover.entitlements, getUsageOn(cover, datedRoute.date), hasSeatedInfants, context),
    );
  }

  let paymentCount = 0;
  for (const route of legPayments.routes) {
    const { segmentId, datedRoute, routeChange, effortYen, forgoneYen, breakEvenYen } = route;
    for (const { covers, owedYen, jrFares, jrFaresYen } of route.payments) {
      if (paymentCount++ % PAYMENTS_PER_STEP === 0) yield;
      const isBase = routeChange === 'none' && covers.length === 0;
      if (!isBase && owedYen + forgoneYen - jrFaresYen >= breakEvenYen) continue;
      const needs = covers.map(({ cover }) => getNeed(cover, datedRoute));
      if (!needs.every((need) => need !== null)) continue;

      const variants: Option[] = [{ segmentId, routeChange, yen: owedYen + forgoneYen, effortYen, needs }];
      for (const fare of jrFares) {
        const choices = getOrInsert(choicesByFare, fare, () => context.listTicketChoices(leg, fare, datedRoute));
        const fareYen = sumForParty(fare, party);
        // `forEach` does not visit the variants that are appended.
        variants.forEach((variant) => {
          for (const choice of choices) {
            const yen = variant.yen - fareYen + choice.yen;
            variants.push({ segmentId, routeChange, yen, effortYen, needs: [...variant.needs, choice.need] });
          }
        });
      }
      if (isBase) addOption(variants[0]!);
      for (const variant of variants) if (variant.yen < breakEvenYen) addOption(variant);
    }
  }
  // Shares that the lower bounds raise for options with one need often suffice for those with several.
  return listOptions().sort((first, second) => first.needs.length - second.needs.length);
}
