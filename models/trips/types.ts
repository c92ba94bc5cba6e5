import type { PassClass, PassDays, Seat } from '@/constants/tripOptions';
import type { Segment } from '@/models/segments/types';
import type { EstimateReason } from '@/models/tariff/types';
import type { IsoDate } from '@/utils/dates';

export interface Party {
  adults: number;
  /** Ages 6 to 11. */
  children: number;
}

/** The fields of a trip that its prices depend on. */
export interface TripSettings extends Party {
  startDate: IsoDate;
  passDays: PassDays;
  passClass: PassClass;
  /** Null while the pass starts on `startDate`. */
  passStartDate: IsoDate | null;
  /** Whether the cheapest plan may move a leg onto another route that a pass covers. */
  allowsRerouting: boolean;
}

export interface Trip extends TripSettings {
  id: string;
  name: string;
  /** ISO 8601 instants. */
  createdAt: string;
  updatedAt: string;
}

export interface RouteJourney {
  kind: 'route';
  fromStationId: string;
  toStationId: string;
  segmentId: string;
  seat: Seat;
}

export interface Endpoint {
  /** Null when the traveller typed a name that is not in the station list. */
  stationId: string | null;
  name: string;
}

/** A bus, flight or uncovered train, priced by the traveller. */
interface OwnFareJourney {
  kind: 'own_fare';
  from: Endpoint;
  to: Endpoint;
  fareYen: number;
  /** Null when a child pays `fareYen`. */
  childFareYen: number | null;
  isCoveredByPass: boolean;
}

/** A leg before it is stored. */
export type LegDraft = (RouteJourney | OwnFareJourney) & { date: IsoDate; isReturn: boolean };

export type Leg = LegDraft & { id: string; tripId: string; order: number };

interface PricedLegBase<Input extends LegDraft> {
  leg: Input;
  from: Endpoint;
  to: Endpoint;
}

/** A leg with its prices. Its amounts do not depend on the pass window. */
export interface PricedLeg<Input extends LegDraft = LegDraft> extends PricedLegBase<Input> {
  kind: 'priced';
  /** Priced for one adult. Null for an own-fare leg. */
  segment: Segment | null;
  adultYen: number;
  /** What the whole party pays without a pass. */
  partyYen: number;
  /** What the whole party still pays on a day that the national pass is valid. */
  partyOwedYen: number;
}

/** A leg whose `segmentId` no longer resolves to a priced route. */
export interface UnpricedLeg<Input extends LegDraft = LegDraft> extends PricedLegBase<Input> {
  kind: 'unpriced';
}

export type Outcome = 'buy' | 'close' | 'dont_buy';

/** The national pass against single tickets, for the whole party. */
export interface Verdict {
  payPerRideYen: number;
  passPriceYen: number;
  uncoveredYen: number;
  /** Negative when the pass costs more. */
  savingYen: number;
  outcome: Outcome;
}

/** A pass length and start date, with the verdict that they give. */
export interface WindowOption {
  passDays: PassDays;
  passStartDate: IsoDate;
  verdict: Verdict;
}

export type TripNotice =
  | { kind: 'longer_than_pass'; spanDays: number; passDays: PassDays }
  | { kind: 'route_gap'; endName: string; startName: string }
  | { kind: 'green_pass_with_ordinary_seats'; legCount: number }
  | { kind: 'beyond_known_fares' };

export interface Judgement<Input extends LegDraft = LegDraft> {
  kind: 'judged';
  legs: readonly PricedLeg<Input>[];
  /** At the official site's price. */
  verdict: Verdict;
  agencyVerdict: Verdict;
  /** Another length or start date that improves the outcome or, where the pass pays, the saving. */
  betterWindow: WindowOption | null;
  notices: readonly TripNotice[];
  /** Non-empty when the sums are shown as "about ¥…". */
  estimateReasons: readonly EstimateReason[];
}

export type TripResult<Input extends LegDraft = LegDraft> =
  { kind: 'no_legs' } | { kind: 'unpriced_legs'; legCount: number } | Judgement<Input>;

/** A stop of a quick verdict's itinerary. */
export interface Stop {
  stationId: string;
  /** Ignored on a day trip. */
  nights: number;
  /** A day trip starts and ends at the previous overnight stop. Ignored on the first stop. */
  isDayTrip: boolean;
}

export type QuickAssumptions = Party & Pick<TripSettings, 'startDate' | 'passClass'>;

export type QuickTrip =
  | { kind: 'routed'; settings: TripSettings; legs: LegDraft[]; result: TripResult }
  | { kind: 'no_route'; fromName: string; toName: string };
