import { getEntitlement, isPass } from '@/models/passes/catalog';
import { COVER_LEVELS } from '@/models/passes/coverage';
import {
  type Combination,
  type Cover,
  coversReservedSeat,
  createEmptyCombination,
  getUsageOn,
  listCombinations,
  listCovers,
} from '@/models/passes/covers';
import type { DatedRoute } from '@/models/passes/datedRoute';
import { type Fare, isJrBaseFare } from '@/models/passes/fares';
import { listOwedFares, listSingleFares } from '@/models/passes/owedFares';
import { addUsage, NO_USAGE, type Usage } from '@/models/passes/usage';
import { getTrack } from '@/models/tariff/stopovers/track';
import { listTicketUses, type TicketUse } from '@/models/tariff/stopovers/uses';
import { getOwnFareYen, paysOwnFare } from '@/models/trips/ownFares';
import { memoizeByPartyFares, sumFares, sumForParty } from '@/models/trips/party';
import type { OwnFareJourney, Party } from '@/models/trips/records';
import { getReplacementYen, type SplitFare, splitFare } from '@/models/trips/stopoverFares';
import { memoizeByIdentity, memoizeByValue } from '@/utils/lazy';

import type { Holding, ProductHolding, TicketHolding } from './holdings';
import { listIcSavings, sumForgoneByCovers } from './icSavings';

export interface HeldCover extends Cover {
  holding: ProductHolding;
}

/** A stopover ticket in place of `replacedFare`. */
interface TicketPayment extends SplitFare {
  holding: TicketHolding;
  replacedFare: Fare;
  use: TicketUse;
}

/** One way to pay for a leg. */
export interface LegPayment<Member extends Cover = HeldCover> extends Combination<Member> {
  /** What `covers` leave to pay, the fares that `tickets` replace included. */
  fares: readonly Fare[];
  tickets: readonly TicketPayment[];
  owedYen: number;
  /** What IC cards would have saved on the single fares that `covers` replace. */
  forgoneIcSavingYen: number;
}

export function getCostYen({ owedYen, forgoneIcSavingYen }: LegPayment<Cover>): number {
  return owedYen + forgoneIcSavingYen;
}

/** How much of a purchase the legs so far have used. */
interface HoldingState {
  usage: Usage;
  usedTenthsKm: number;
  /** Tracked only for a party with `seatedInfants`. */
  hasReservedSeat: boolean;
}

/** A purchase that is absent is unused. */
export type HoldingStates = ReadonlyMap<Holding, HoldingState>;

export const UNUSED_STATE: HoldingState = { usage: NO_USAGE, usedTenthsKm: 0, hasReservedSeat: false };

const getSingleFaresPayment = memoizeByPartyFares((datedRoute, party): LegPayment<never> => {
  const fares = listSingleFares(datedRoute)!;
  const { covers, levels } = createEmptyCombination(datedRoute);
  return { covers, levels, fares, tickets: [], owedYen: sumFares(fares, party), forgoneIcSavingYen: 0 };
});

/** Lists the ways to pay with compatible `covers`, single fares first. They ignore what earlier legs have used. */
export function listCoverPayments<Member extends Cover>(
  datedRoute: DatedRoute,
  covers: readonly Member[],
  areCompatible: (first: Member, second: Member) => boolean,
  party: Party,
): LegPayment<Member>[] {
  if (covers.length === 0) return [getSingleFaresPayment(datedRoute, party)];
  // After a stopover the first ride is free either way, but a pass holder has no ticket to go on with.
  const continuesOnPass = ({ entitlement, levels }: Cover) => isPass(entitlement) && levels[0]! > COVER_LEVELS.none;
  const needsPass = datedRoute.startsAtStopover && covers.some(continuesOnPass);
  const icSavings = listIcSavings(datedRoute, party);
  const payments: LegPayment<Member>[] = [];
  for (const combination of listCombinations(datedRoute, covers, areCompatible)) {
    if (needsPass && !combination.covers.some(continuesOnPass)) continue;
    const fares = combination.covers.length > 0 ? listOwedFares(datedRoute, combination) : listSingleFares(datedRoute);
    if (!fares) continue;
    payments.push({
      covers: combination.covers,
      levels: combination.levels,
      fares,
      tickets: [],
      owedYen: sumFares(fares, party),
      forgoneIcSavingYen: sumForgoneByCovers(icSavings, combination.levels),
    });
  }
  return payments;
}

export function listProductPayments(
  datedRoute: DatedRoute,
  holdings: readonly ProductHolding[],
  party: Party,
): LegPayment[] {
  const covers: HeldCover[] = [];
  for (const holding of holdings) {
    for (const cover of listCovers(datedRoute, getEntitlement(holding.product))) covers.push({ holding, ...cover });
  }
  return listCoverPayments(datedRoute, covers, (first, second) => first.holding !== second.holding, party);
}

export function createUncoveredPayment(owedYen: number): LegPayment {
  return { covers: [], levels: [], fares: [], tickets: [], owedYen, forgoneIcSavingYen: 0 };
}

export function listOwnFarePayments(
  leg: OwnFareJourney,
  holdings: readonly ProductHolding[],
  party: Party,
): LegPayment[] {
  const holding = holdings.find(({ product }) => paysOwnFare(getEntitlement(product), leg));
  if (!holding) return [createUncoveredPayment(getOwnFareYen(leg, party))];
  const cover = {
    holding,
    entitlement: getEntitlement(holding.product),
    levels: [],
    usage: NO_USAGE,
    usesTravelDay: false,
    reservations: [],
  };
  return [{ ...createUncoveredPayment(0), covers: [cover] }];
}

function listFareReplacements(fare: Fare, holding: TicketHolding, usedTenthsKm: number, datedRoute: DatedRoute) {
  return listTicketUses(holding.ticket, getTrack(fare.rides), usedTenthsKm).flatMap((use): TicketPayment[] => {
    const split = splitFare(fare, use, datedRoute);
    return split ? [{ holding, replacedFare: fare, use, ...split }] : [];
  });
}

/**
 * Returns a function that lists each of `payments`, followed by each way to put one of its JR base fares on what is left
 * of the stopover ticket `holding`.
 */
export function createTicketPaymentLister(holding: TicketHolding, datedRoute: DatedRoute, party: Party) {
  const getReplacementLister = memoizeByValue((usedTenthsKm: number) =>
    memoizeByIdentity((fare: Fare) => listFareReplacements(fare, holding, usedTenthsKm, datedRoute)),
  );
  return (payments: readonly LegPayment[], holdingStates: HoldingStates): LegPayment[] => {
    const listReplacements = getReplacementLister((holdingStates.get(holding) ?? UNUSED_STATE).usedTenthsKm);
    const allPayments: LegPayment[] = [];
    for (const payment of payments) {
      allPayments.push(payment);
      for (const fare of payment.fares) {
        if (!isJrBaseFare(fare) || payment.tickets.some(({ replacedFare }) => replacedFare === fare)) continue;
        for (const replacement of listReplacements(fare)) {
          const owedYen = payment.owedYen - sumForParty(fare, party) + getReplacementYen(replacement, party);
          allPayments.push({ ...payment, tickets: [...payment.tickets, replacement], owedYen });
        }
      }
    }
    return allPayments;
  };
}

/** Returns the states after `payment`, or null if a purchase has too little left for it. */
export function applyPayment(
  holdingStates: HoldingStates,
  { covers, tickets }: LegPayment,
  datedRoute: DatedRoute | null,
  party: Party,
): HoldingStates | null {
  // An own fare uses up nothing.
  if (!datedRoute || covers.length + tickets.length === 0) return holdingStates;
  const tracksSeats = party.seatedInfants > 0;
  let nextStates = holdingStates;
  for (const cover of covers) {
    const state = holdingStates.get(cover.holding) ?? UNUSED_STATE;
    const usage = addUsage(cover.entitlement, state.usage, getUsageOn(cover, datedRoute.date), cover.holding.stored);
    if (!usage) return null;
    const hasReservedSeat = state.hasReservedSeat || (tracksSeats && coversReservedSeat(datedRoute, cover));
    if (usage === state.usage && hasReservedSeat === state.hasReservedSeat) continue;
    nextStates = new Map(nextStates).set(cover.holding, { usage, usedTenthsKm: 0, hasReservedSeat });
  }
  for (const ticket of tickets) {
    const state = holdingStates.get(ticket.holding) ?? UNUSED_STATE;
    const hasReservedSeat = state.hasReservedSeat || (tracksSeats && ticket.hasReservedSeat);
    const { usedTenthsKm } = ticket.use;
    nextStates = new Map(nextStates).set(ticket.holding, { usage: NO_USAGE, usedTenthsKm, hasReservedSeat });
  }
  return nextStates;
}
