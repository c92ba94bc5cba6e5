import { sharesIssuer } from './catalog';

import type { LegChoice, PassRequirement, PassWindow, Quota, TicketOffer } from './problem';

interface HeldPass {
  window: PassWindow;
  remainingQuota: Quota;
  key: string;
}

/** What the party holds between two legs. States with equal keys have the same cheapest continuation. */
export interface SearchState {
  heldPasses: readonly HeldPass[];
  /** The tickets that are bought and have a stretch on a later leg. */
  openTickets: readonly TicketOffer[];
}

export const EMPTY_STATE: SearchState = { heldPasses: [], openTickets: [] };

function createHeldPass(window: PassWindow, remainingQuota: Quota): HeldPass {
  const { reservations, outboundRides, inboundRides } = remainingQuota;
  const key = `${window.pass.id} ${window.endDay} ${reservations} ${outboundRides} ${inboundRides}`;
  return { window, remainingQuota, key };
}

export function canBuyPass({ heldPasses }: SearchState, { pass, startDay }: PassWindow): boolean {
  return heldPasses.every(({ window }) => window.endDay < startDay || !sharesIssuer(window.pass, pass));
}

export function buyPass({ heldPasses, openTickets }: SearchState, window: PassWindow): SearchState {
  const quota = { reservations: window.pass.reservations?.limit ?? 0, outboundRides: 1, inboundRides: 1 };
  return { heldPasses: [...heldPasses, createHeldPass(window, quota)], openTickets };
}

function subtractQuota(remaining: Quota, used: Quota): Quota {
  return {
    reservations: remaining.reservations - used.reservations,
    outboundRides: remaining.outboundRides - used.outboundRides,
    inboundRides: remaining.inboundRides - used.inboundRides,
  };
}

function meetsRequirement({ window, remainingQuota }: HeldPass, { passes, quota }: PassRequirement): boolean {
  if (!passes.includes(window.pass)) return false;
  return !quota || Object.values(subtractQuota(remainingQuota, quota)).every((count) => count >= 0);
}

/** Returns the held window that meets each of `requirements`, or null if one is not met. */
export function findRequiredWindows(
  heldPasses: readonly HeldPass[],
  requirements: readonly PassRequirement[],
): PassWindow[] | null {
  const windows: PassWindow[] = [];
  for (const requirement of requirements) {
    const heldPass = heldPasses.find((candidate) => meetsRequirement(candidate, requirement));
    if (!heldPass) return null;
    windows.push(heldPass.window);
  }
  return windows;
}

/** Returns the state after the leg at `legIndex`, without the passes that end before `minEndDay`. */
export function applyChoice(state: SearchState, choice: LegChoice, legIndex: number, minEndDay: number): SearchState {
  const heldPasses = state.heldPasses
    .filter(({ window }) => window.endDay >= minEndDay)
    .map((heldPass) => {
      const { window, remainingQuota } = heldPass;
      const quota = choice.option.requirements.find((_, index) => choice.windows[index] === window)?.quota;
      return quota ? createHeldPass(window, subtractQuota(remainingQuota, quota)) : heldPass;
    });
  const openTickets = [...state.openTickets.filter((ticket) => !choice.tickets.includes(ticket)), ...choice.tickets];
  return { heldPasses, openTickets: openTickets.filter(({ stretches }) => stretches.at(-1)!.legIndex > legIndex) };
}

/** An open ticket matters only through the stretches that it has yet to pay for. */
export function getStateKey({ heldPasses, openTickets }: SearchState, legIndex: number): string {
  const keys = heldPasses.map(({ key }) => key);
  for (const { stretches } of openTickets) {
    for (const stretch of stretches) if (stretch.legIndex >= legIndex) keys.push(stretch.id);
  }
  return keys.sort().join();
}
