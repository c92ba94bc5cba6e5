import type { PassDays } from '@/constants/tripOptions';
import type { Station } from '@/models/content/types';
import type { Segment } from '@/models/segments/types';
import type { EstimateReason } from '@/models/tariff/types';
import type { IsoDate } from '@/utils/dates';

import type { Endpoint, LegDraft, Party, TripSettings } from './records';

export type * from './records';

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
  | { kind: 'no_route'; from: Station; to: Station; fromName: string; toName: string };
