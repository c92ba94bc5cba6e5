import type { Seat } from '@/constants/tripOptions';
import type { YearlyPeriod } from '@/models/content/schemas/calendars';
import type { Operator } from '@/models/content/schemas/network';
import type { Reservation, Suspension } from '@/models/content/schemas/services';
import type { TravelHintRecord } from '@/models/content/schemas/travelHints';
import type { Line } from '@/models/content/types';
import type { TravelMode } from '@/models/routing/modes';
import type { Ride, Route, RouteEnds, Service } from '@/models/routing/types';
import type { EstimateReason, FareOptions, FarePart, MissingFare, Payment } from '@/models/tariff/types';
import type { IsoDate } from '@/utils/dates';
import type { BilingualName, ContentText } from '@/utils/i18n';

/** The part of a query that decides which routes are considered. */
export interface RouteRequest extends RouteEnds {
  /** Ride only these operators. */
  operatorIds?: readonly string[];
  /** The route's only surcharge trains. Each covers as much of it as is sensible. Free trains stay allowed. */
  trainIds?: readonly string[];
  /** Ride no train with a surcharge. */
  excludesExpress?: boolean;
  /** Recommend a way by this mode, if a sensible one exists. */
  mode?: TravelMode;
}

export interface SegmentQuery extends RouteRequest, FareOptions {}

export interface PlaceSegmentQuery extends Omit<SegmentQuery, keyof RouteEnds> {
  /** The stations of each place, its usual one first. */
  fromStationIds: readonly string[];
  toStationIds: readonly string[];
}

/** Why a service does not run on a date. */
export type Closure =
  | { kind: 'out_of_season' | 'weekends_only'; service: Service; season: YearlyPeriod }
  | { kind: 'suspended'; service: Service; suspension: Suspension };

export type SegmentMode = TravelMode | 'subway' | 'shinkansen' | 'airport_express' | 'walk';

export type SegmentTag = 'recommended' | 'fastest' | 'cheapest' | 'best_on_pass';

export interface StepStop extends BilingualName {
  stationId: string;
  /** The station number on the line ridden, such as "JY17". */
  number: string | null;
}

/** Something to know before boarding. */
export type RideNotice =
  | { kind: 'content'; text: ContentText }
  | { kind: 'occasional_stop'; stop: BilingualName }
  | { kind: 'long_local_ride' }
  | { kind: 'few_runs'; runsPerDay: number }
  | { kind: 'reservation'; reservation: Exclude<Reservation, 'none'> }
  | { kind: 'season'; season: YearlyPeriod }
  | { kind: 'one_way' };

/** Its name is what to look for on the platform: "Hikari", "Yamanote Line". */
export interface RideStep extends BilingualName {
  kind: 'ride';
  ride: Ride;
  from: StepStop;
  to: StepStop;
  /** The line whose signs to follow. */
  line: Line;
  operator: Operator;
  /** The direction that signs give: a terminus or a main station ahead. */
  towards: StepStop;
  /** The seat that was priced. Null on a train without a surcharge. */
  seat: Seat | null;
  notices: readonly RideNotice[];
}

export interface WalkStep {
  kind: 'walk';
  from: StepStop;
  to: StepStop;
  minutes: number;
}

export type SegmentStep = RideStep | WalkStep;

/** A whole route between two stations, priced for one traveller. */
export interface Segment {
  /** Describes the route by station and service ids, so it survives a content update. Stored in users' trips. */
  id: string;
  fromStationId: string;
  toStationId: string;
  route: Route;
  /** The rides and walks in travel order. Never empty. */
  steps: readonly SegmentStep[];
  /** The options that it was priced with. */
  options: FareOptions;
  /** Null if every service runs on that date. A search offers only such ways, but a saved leg may be moved. */
  closure: Closure | null;
  mode: SegmentMode;
  /** The price with the cheapest seat on offer. */
  fareYen: number;
  /** What a reserved seat adds to `fareYen`. Null when no train has a surcharge. */
  reservedSupplementYen: number | null;
  /** The paper price with the requested seat: the sum of `fareParts`. */
  totalYen: number;
  /** The price by IC card. Null when a card is not accepted. */
  icTotalYen: number | null;
  fareParts: readonly FarePart[];
  /** Non-empty when the price is shown as "about ¥…". */
  estimateReasons: readonly EstimateReason[];
  /** The seats on offer on that date. Empty when no train has a surcharge. */
  seats: readonly Seat[];
  /** The seat that was priced: the requested one or its nearest. Null when `seats` is empty. */
  seat: Seat | null;
  icAccepted: boolean;
  payment: Payment;
}

export interface SegmentChoice {
  segment: Segment;
  tags: readonly SegmentTag[];
}

export type NoRouteReason =
  | { kind: 'filtered_out' | 'not_linked' }
  | { kind: 'missing_fare'; fare: MissingFare }
  | { kind: 'not_running'; closure: Closure }
  | { kind: 'before_fares'; firstDate: IsoDate };

export type SegmentSearch =
  /** One to six choices, the recommended one first. */
  | { kind: 'found'; choices: readonly [SegmentChoice, ...SegmentChoice[]] }
  | { kind: 'same_station' }
  | { kind: 'unknown_station'; stationId: string }
  /** No priced route exists, or none passes the query's filters. */
  | { kind: 'no_route'; reason: NoRouteReason };

/** A train with a surcharge, as a value for `SegmentQuery.trainIds`. */
export interface NamedTrain extends BilingualName {
  trainId: string;
}

/** A flight or long-distance bus, whose price varies too much to count in a total. */
export interface TravelHint {
  mode: TravelHintRecord['mode'];
  /** Null if none is held. `stationIds` stand for the two cities that it holds between, in travel order. */
  range: Pick<TravelHintRecord, 'stationIds' | 'minYen' | 'maxYen' | 'minHours' | 'maxHours'> | null;
  /** The middle of the range, as a first value for the traveller's own fare. */
  typicalYen: number | null;
}
