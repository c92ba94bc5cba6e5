/** What the search chooses from. Every amount is for the whole party. Days count from the trip's start date. */

import type { Entitlement } from '@/models/passes/types';
import type { Usage } from '@/models/passes/usage';
import type { RouteChange } from '@/models/plan/routeChanges';
import type { TicketSource } from '@/models/plan/tickets/ticketSource';
import type { Purchase } from '@/models/trips/records';

/** What a choice costs. `effortYen` weighs its added time, changes and purchases, and is never paid. */
export interface Cost {
  yen: number;
  effortYen: number;
}

/** The right to use something on one leg: a pass, a visitor ticket, or some track of a stopover ticket. */
export interface Right {
  /** Its index in `Problem.rights`. */
  index: number;
  legIndex: number;
}

/** An option's need for any one of `rights`. */
export interface Need {
  rights: readonly Right[];
  usage: Usage;
  /** On a bought stopover ticket: how far it may have been used before, and how far it is used afterwards. */
  ticketTenthsKm?: { before: number; after: number };
}

/** One way to pay for a leg. `yen` is what is still owed once its needs are met. */
export interface Option extends Cost {
  /** Undefined on an own-fare leg. */
  segmentId: string | undefined;
  routeChange: RouteChange;
  needs: readonly Need[];
}

/** Two offers that share one of `keys` cannot both be bought if their days overlap. */
export interface Exclusion {
  keys: readonly string[];
  firstDay: number;
  lastDay: number;
}

/** A purchase that the search may make. One that is already bought costs nothing. */
export interface Offer extends Cost {
  purchase: Purchase;
  /** Null for a stopover ticket. */
  entitlement: Entitlement | null;
  /** In leg order, at most one for each leg. Never empty. */
  rights: readonly Right[];
  exclusion: Exclusion;
}

export interface Problem {
  /** By leg index, those with fewer needs first. Each leg has an option without needs on its own route. */
  options: readonly (readonly Option[])[];
  offers: readonly Offer[];
  rights: readonly Right[];
  /** Null if no new stopover ticket may be bought. */
  tickets: TicketSource | null;
  /** False if a limit on the work left out a route or a cover. */
  isComplete: boolean;
}

export interface Solution {
  /** By leg index. */
  options: readonly Option[];
  offers: readonly Offer[];
  /** How much more it costs than the lower bound. */
  gap: number;
  /** False if a limit on the work may have hidden a cheaper solution. */
  isOptimal: boolean;
}
