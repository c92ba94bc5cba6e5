import type { Seat } from '@/constants/tripOptions';
import type { PriceRecord } from '@/models/content/schemas/products';
import type { Station } from '@/models/content/types';
import type { Product } from '@/models/passes/types';
import type { Ride, Route } from '@/models/routing/types';
import type { Segment } from '@/models/segments/types';
import type { EstimateReason, FareLabel, FarePart, IcRefusal, Payment } from '@/models/tariff/types';
import type {
  LegDraft,
  OwnFareJourney,
  Party,
  ProductPurchase,
  Purchase,
  RouteJourney,
  StopoverPurchase,
  TripSettings,
} from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';
import type { BilingualName } from '@/utils/i18n';

/** What the price of a plan depends on, besides its legs and purchases. */
export interface PlanTerms extends Party, Pick<TripSettings, 'startDate' | 'livesInJapan'> {
  today: IsoDate;
}

/** How many adult and child tickets the party needs. `childCount` includes the under-sixes who pay. */
export interface Headcount {
  adultCount: number;
  childCount: number;
}

export interface Uncertainty {
  /** Distinct. Non-empty when the amount is shown as "about ¥…". */
  estimateReasons: readonly EstimateReason[];
  /** How far the party's amount could move, for the reasons that have a known margin. */
  marginYen: number;
}

export interface PartyPrice extends Headcount, Uncertainty {
  adultYen: number;
  /** Null when `childCount` is 0. */
  childYen: number | null;
  partyYen: number;
}

/** Why a charge cannot be paid by tapping an IC card. */
export type PaperReason =
  | IcRefusal
  /** An express ticket, a Green charge or a reservation. */
  | { kind: 'surcharge' }
  /** The fare starts or ends inside the gates, where a pass or visitor ticket takes over. */
  | { kind: 'boundary' }
  /** The fare leads to or from the route of a stopover ticket. */
  | { kind: 'side_fare' }
  /** The ticket is bought as far as `ticketTo`, because the next leg goes on with it. */
  | { kind: 'before_stopover'; ticketTo: Station }
  /** The previous leg's ticket pays, so the charge is 0. */
  | { kind: 'after_stopover' };

export type ChargePayment =
  { kind: 'ic'; adultIcYen: number; partyIcYen: number } | { kind: 'paper'; reason: PaperReason };

/** One ticket or fare that is still to pay, at its paper price. A `green` charge is printed on its `express` ticket. */
export interface Charge extends PartyPrice {
  kind: FarePart['kind'];
  /** Tells the Nozomi ticket and a reservation fee from other `express` charges. */
  label: FareLabel;
  from: Station;
  to: Station;
  /** It pays for all or part of each ride from `firstRideIndex` to `lastRideIndex`. */
  firstRideIndex: number;
  lastRideIndex: number;
  payment: ChargePayment;
}

export type Payer = { kind: 'purchase'; purchase: ValidPurchase } | { kind: 'charge'; charge: Charge };

/** Why a held pass does not pay. */
export type RefusalReason =
  | 'other_operator'
  | 'outside_area'
  | 'outside_days'
  | 'not_collected'
  /** The pass pays nothing on this train, or only the base fare. */
  | 'excluded_train'
  | 'seat_class'
  | 'reservations_used'
  | 'round_trip_used'
  | 'travel_days_used'
  /** The pass holds on this company's track only for a ride between set stations. */
  | 'pass_through_only'
  /** The pass is valid here, but the leg costs no more without it. */
  | 'no_saving';

/** A whole ride, or a part of one that is paid for differently from the rest. */
export interface RidePart {
  /** The index in `segment.route.rides`. */
  rideIndex: number;
  /** The train need not stop at `from` or `to` where a stopover ticket meets a side fare, such as at Yamashina. */
  ride: Ride;
  from: Station;
  to: Station;
  /** Null, like `surcharge`, on a service without a surcharge. */
  seat: Seat | null;
  baseFare: Payer;
  /** Pays for the express surcharge and the seat. */
  surcharge: Payer | null;
  /** Due on top of `surcharge`: the Green charge, the Nozomi ticket or a reservation fee. */
  extraCharges: readonly Charge[];
  /** The most relevant first. Empty where purchases pay both the base fare and the surcharge. */
  refusals: readonly RefusalReason[];
}

/** `owedYen` is for one adult. */
export type LegChip =
  | { kind: Payment['kind'] | 'covered' | 'outside_window' }
  | { kind: 'not_covered'; reason: RefusalReason }
  | { kind: 'partial'; owedYen: number }
  | { kind: 'walk'; minutes: number }
  /** `owedYen` is 0 except on the last such chip of a leg that leaves more than a tax to pay. */
  | { kind: 'paid_by'; purchase: ValidPurchase; owedYen: number };

interface EvaluatedLegBase {
  /** The purchases that pay for any part of the leg, in travel order. */
  purchases: readonly ValidPurchase[];
  /** What is left to pay, for the party and for one adult. */
  owedYen: number;
  adultOwedYen: number;
  /** Such a leg is left out of every total. */
  hasNoFare: boolean;
  /** How the leg is paid for without a pass and then, if the plan holds a pass, what that covers. */
  chips: readonly LegChip[];
  /** For a plan in use: the purchases that pay or, without any, how the leg is paid for. */
  planChips: readonly LegChip[];
}

/** Against the traveller's own route. Either number can be negative. */
export interface Reroute {
  ownRoute: Route;
  /** Built on first use. */
  readonly ownSegment: Segment;
  addedMinutes: number;
  addedChangeCount: number;
}

export interface EvaluatedRouteLeg<Input extends LegDraft = LegDraft> extends EvaluatedLegBase {
  kind: 'route';
  leg: Input & RouteJourney;
  /** The route ridden, at its full adult fare. */
  segment: Segment;
  /** `segment.id` and `segment.route`, which are known without describing the segment. */
  segmentId: string;
  route: Route;
  reroute: Reroute | null;
  /** In travel order. Empty for a walk. */
  parts: readonly RidePart[];
  /** Base fares, then surcharges, then taxes. */
  charges: readonly Charge[];
}

export interface EvaluatedOwnFareLeg<Input extends LegDraft = LegDraft> extends EvaluatedLegBase {
  kind: 'own_fare';
  leg: Input & OwnFareJourney;
}

/** A leg whose route is gone or has no fare on its date. */
interface UnpricedRouteLeg<Input extends LegDraft = LegDraft> extends EvaluatedLegBase {
  kind: 'unpriced';
  leg: Input & RouteJourney;
}

export type EvaluatedLeg<Input extends LegDraft = LegDraft> =
  EvaluatedRouteLeg<Input> | EvaluatedOwnFareLeg<Input> | UnpricedRouteLeg<Input>;

export type Collection =
  | {
      kind: 'on_trip';
      station: Station;
      date: IsoDate;
      legIndex: number;
      timing: 'before_leg' | 'after_leg';
      /** False when that leg starts or ends at another station of the same city. */
      isAtLegStation: boolean;
      /** False when no source confirms that `station` hands it over. */
      isConfirmed: boolean;
    }
  /** The trip reaches none of `stations` in time. `isComplete` is false when other stations may do as well. */
  | { kind: 'off_trip'; stations: readonly Station[]; isComplete: boolean };

/** What makes a stored purchase useless. A bought one can only be `unused`. */
export type PurchaseProblem = 'unused' | 'not_collectable' | 'not_on_sale' | 'not_eligible' | 'overlaps_other_pass';

interface EvaluatedPurchaseBase<Stored extends Purchase> {
  stored: Stored;
  /** Identifies the purchase across evaluations, whether or not it is bought. */
  key: string;
}

interface ValidPurchaseBase<Stored extends Purchase> extends EvaluatedPurchaseBase<Stored> {
  price: PartyPrice;
  /** The days on which it is valid, inclusive. */
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** The indexes of the legs that it pays for, in whole or in part. */
  legIndexes: readonly number[];
  problem: PurchaseProblem | null;
}

export interface EvaluatedProduct extends ValidPurchaseBase<ProductPurchase> {
  kind: Product['kind'];
  product: Product;
  /** The cheapest seller's row, which `price` is built from. */
  priceRow: PriceRecord;
  otherSellers: readonly { seller: PriceRecord['seller']; partyYen: number }[];
  /** Null when there is nothing to collect beforehand. */
  collection: Collection | null;
}

/** One JR base fare ticket for several legs. Surcharges are still paid per leg. */
export interface EvaluatedStopoverTicket extends ValidPurchaseBase<StopoverPurchase> {
  kind: 'stopover_ticket';
  from: Station;
  to: Station;
  /** The city zones that the ticket names in place of `from` and `to`. Leaving the gates in one ends the ticket. */
  originZone: BilingualName | null;
  destinationZone: BilingualName | null;
  /** True if it ends at the station or city zone where it starts. */
  isCircular: boolean;
  /** The lines ridden and the stations where one leads to the next, in order. */
  via: readonly BilingualName[];
  /** Where the traveller leaves the ticket's route, at the end of each of `legIndexes` but the last. */
  stopovers: readonly Station[];
  /** The leg after which the gate keeps the ticket. Null if no leg reaches its end. */
  finalLegIndex: number | null;
}

export type ValidPurchase = EvaluatedProduct | EvaluatedStopoverTicket;

/** A stored purchase that the content no longer describes. It has no price and pays for nothing. */
export interface InvalidPurchase extends EvaluatedPurchaseBase<Purchase> {
  kind: 'invalid';
}

export interface EvaluatedPlan<Input extends LegDraft = LegDraft> extends Uncertainty {
  /** One for each leg given, in the same order. */
  legs: readonly EvaluatedLeg<Input>[];
  /** In order of first day, then of first use. */
  purchases: readonly ValidPurchase[];
  invalidPurchases: readonly InvalidPurchase[];
  /** For the party: `purchasesYen` plus `owedYen`. */
  totalYen: number;
  purchasesYen: number;
  owedYen: number;
  /** How much less the plan saves against IC fares than against the paper fares that the totals count. */
  forgoneIcSavingYen: number;
  /** The legs that the totals leave out: an own fare not entered yet, or an `unpriced` leg. */
  omittedLegIndexes: readonly number[];
}
