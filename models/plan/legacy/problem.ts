/** The input and output of the search. Every amount is for the whole party. Days count from the trip's first day. */

import type { AirportTicket, Pass } from './catalog';
import type { PriceRecord, ProductRecord } from '@/models/passes/records';
import type { Ride, Route } from '@/models/routing/types';
import type { FarePart } from '@/models/tariff/types';
import type { PricedLeg } from '@/models/trips/types';

/** A computation that yields between short steps, so that its caller can pause or abandon it. */
export type Task<Result> = Generator<void, Result, void>;

/** A search that reaches one of these limits is no longer exact. */
export interface SearchLimits {
  maxStatesPerLeg: number;
  /** The number of stopover chains that are tried from one first link. */
  maxChainsPerLink: number;
  maxRouteSearchesPerLeg: number;
}

export interface DatedLeg {
  pricedLeg: PricedLeg;
  day: number;
}

export interface Charge extends Pick<FarePart, 'kind' | 'label' | 'yen' | 'estimateReasons'> {
  /** Empty on an own-fare leg. */
  rides: readonly Ride[];
}

/** Counts of what a pass limits: reserved seats, and the two directions of its round trip. */
export interface Quota {
  reservations: number;
  outboundRides: number;
  inboundRides: number;
}

/** A leg option's need for any one of `passes`, which all cover the same part of its route. */
export interface PassRequirement {
  passes: readonly Pass[];
  /** Null when nothing limited is used. */
  quota: Quota | null;
  /** How much more the same route costs without this pass. */
  savingYen: number;
}

/** Consecutive rides of one leg that a stopover or airport ticket can pay for. */
export interface Stretch {
  id: string;
  legIndex: number;
  rides: readonly Ride[];
  /** The JR base fare, due if no ticket pays for the stretch. Null when an airport ticket has to. */
  baseFare: Charge | null;
  airportTickets: readonly AirportTicket[];
}

/** One way to pay for a leg. */
export interface LegOption {
  /** Null on the traveller's own route. */
  reroute: Route | null;
  requirements: readonly PassRequirement[];
  stretches: readonly Stretch[];
  /** What is due besides `stretches`. */
  charges: readonly Charge[];
  chargesYen: number;
}

export interface ProblemLeg extends DatedLeg {
  /** The first option is the traveller's own route at single fares. */
  options: readonly LegOption[];
}

/** A pass product with a start day. */
export interface PassWindow {
  pass: Pass;
  product: ProductRecord;
  price: PriceRecord;
  priceYen: number;
  startDay: number;
  /** Inclusive. */
  endDay: number;
}

interface TicketOfferBase {
  /** In leg order, at most one per leg. */
  stretches: readonly Stretch[];
  priceYen: number;
}

export interface AirportTicketOffer extends TicketOfferBase {
  kind: 'airport';
  ticket: AirportTicket;
  product: ProductRecord;
  price: PriceRecord;
}

/** `priceYen` is the sum of `fare` and `sideFares`. */
export interface StopoverOffer extends TicketOfferBase {
  kind: 'stopover';
  /** The rides of each stretch that the ticket pays for. */
  journeys: readonly (readonly Ride[])[];
  fare: Charge;
  validDayCount: number;
  /** The base fares of each stretch's other rides, which branch off the ticket's route at a stopover. */
  sideFares: readonly (readonly Charge[])[];
}

export type TicketOffer = AirportTicketOffer | StopoverOffer;

export interface Problem {
  /** In order of day. Every pass that an option names has a window on the leg's day. */
  legs: readonly ProblemLeg[];
  windows: readonly PassWindow[];
  tickets: readonly TicketOffer[];
}

export interface LegChoice {
  option: LegOption;
  /** The window that meets each of the option's requirements. */
  windows: readonly PassWindow[];
  /** The tickets that pay for its stretches. */
  tickets: readonly TicketOffer[];
}

export interface Solution {
  /** By leg index. */
  choices: readonly LegChoice[];
  windows: readonly PassWindow[];
  tickets: readonly TicketOffer[];
  totalYen: number;
  isExact: boolean;
}
