import { addUsage, getUsageKey, NO_USAGE, type Usage } from '@/models/passes/usage';
import { areExclusive } from '@/models/plan/problem/exclusions';
import type { Exclusion, Need, Offer, Right } from '@/models/plan/problem/types';
import { memoizeByIdentity } from '@/utils/lazy';

interface HeldOffer {
  offer: Offer;
  /** The index in `offer.rights` of its first right that is not on an earlier leg. */
  nextRightIndex: number;
  /** The last leg on which an offer that this one excludes can be bought. */
  lastExclusionLegIndex: number;
  usage: Usage;
  usedTenthsKm: number;
}

/** The purchases that still matter before a leg. */
export type State = readonly HeldOffer[];

/** False if `offer` is excluded, or if it is a stopover ticket for track that another one already covers. */
export function canBuyOffer(state: State, offer: Offer): boolean {
  const isRedundant = (held: Offer) => held === offer || (!offer.entitlement && held.rights.includes(offer.rights[0]!));
  return !state.some((held) => isRedundant(held.offer) || areExclusive(held.offer.exclusion, offer.exclusion));
}

export function buyOffer(state: State, offer: Offer, lastExclusionLegIndex: number): State {
  return [...state, { offer, nextRightIndex: 0, lastExclusionLegIndex, usage: NO_USAGE, usedTenthsKm: 0 }];
}

function spendOn(held: HeldOffer, { usage, ticketTenthsKm }: Need): HeldOffer | null {
  if (ticketTenthsKm) {
    return held.usedTenthsKm <= ticketTenthsKm.before ? { ...held, usedTenthsKm: ticketTenthsKm.after } : null;
  }
  if (usage === NO_USAGE) return held;
  const totalUsage = addUsage(held.offer.entitlement!, held.usage, usage, held.offer.purchase);
  return totalUsage && { ...held, usage: totalUsage };
}

function meetNeed(state: State, need: Need): State | null {
  for (let index = 0; index < state.length; index++) {
    const held = state[index]!;
    const spent = need.rights.includes(held.offer.rights[held.nextRightIndex]!) && spendOn(held, need);
    if (spent) return spent === held ? state : state.map((other) => (other === held ? spent : other));
  }
  return null;
}

/** Returns the state once each of `needs` is met, or null if one cannot be. */
export function meetNeeds(state: State, needs: readonly Need[]): State | null {
  let nextState: State | null = state;
  for (let index = 0; nextState && index < needs.length; index++) nextState = meetNeed(nextState, needs[index]!);
  return nextState;
}

/** Returns the state after the leg at `legIndex`. */
export function advanceState(state: State, legIndex: number): State {
  const nextState: HeldOffer[] = [];
  for (const held of state) {
    const { rights } = held.offer;
    const hadRight = rights[held.nextRightIndex]?.legIndex === legIndex;
    const next = hadRight ? { ...held, nextRightIndex: held.nextRightIndex + 1 } : held;
    if (next.nextRightIndex < rights.length || next.lastExclusionLegIndex > legIndex) nextState.push(next);
  }
  return nextState;
}

/** By the index of a right of the offer: equal for offers with the same rights from there on. */
const listRightsKeys = memoizeByIdentity(({ rights }: Offer) => {
  const indexes = rights.map(({ index }) => index);
  return indexes.map((_index, start) => indexes.slice(start).join(' '));
});

const getExclusionKey = memoizeByIdentity(({ keys, lastDay }: Exclusion) => `${keys} ${lastDay}`);

/** States with equal keys have the same cheapest continuation from the leg at `legIndex`. */
export function getStateKey(state: State, legIndex: number): string {
  const keys = state.map(({ offer, nextRightIndex, lastExclusionLegIndex, usage, usedTenthsKm }) => {
    const exclusionKey = lastExclusionLegIndex >= legIndex ? getExclusionKey(offer.exclusion) : '';
    const rightsKey = listRightsKeys(offer)[nextRightIndex];
    return rightsKey ? `${exclusionKey}:${getUsageKey(usage)} ${usedTenthsKm}:${rightsKey}` : exclusionKey;
  });
  return keys.sort().join();
}

export function listHeldRights(state: State, legIndex: number): Right[] {
  return state
    .map(({ offer, nextRightIndex }) => offer.rights[nextRightIndex])
    .filter((right): right is Right => right?.legIndex === legIndex);
}
