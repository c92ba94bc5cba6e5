import type { PriceRecord, SalesRecord } from '@/models/passes/records';
import type { EstimateReason, FareLabel } from '@/models/tariff/types';
import type { PricedLeg, WindowOption } from '@/models/trips/types';
import type { PassClass, PassDays } from '@/constants/tripOptions';
import type { IsoDate } from '@/utils/dates';

export interface BilingualName {
  nameEn: string;
  nameJa: string;
}

interface PurchaseBase {
  /** Unique within its plan. */
  key: string;
  /** Displayed text, such as "5-day Kansai WIDE Area Pass". */
  name: string;
  /** The price for the whole party. */
  totalYen: number;
  startDate: IsoDate;
  /** The last day of a pass or stopover ticket, or the day of an airport ticket's last ride. */
  endDate: IsoDate;
  /** The indexes in `Plan.legs` of the legs that it pays for, in whole or in part. */
  legIndexes: readonly number[];
  /** Non-empty when `totalYen` is shown as "about ¥…". */
  estimateReasons: readonly EstimateReason[];
}

interface ProductPurchase extends PurchaseBase {
  productId: string;
  sales: SalesRecord;
  price: PriceRecord;
}

export interface PassPurchase extends ProductPurchase {
  kind: 'pass';
  /** The station where the pass is first needed, if that is part-way through a leg. It must be in hand by then. */
  midLegStartName: string | null;
  /** The trip settings that select this pass. Null unless it is the national pass. */
  nationalPass: { passDays: PassDays; passClass: PassClass } | null;
}

export interface AirportTicketPurchase extends ProductPurchase {
  kind: 'airport_ticket';
}

/** One JR base fare ticket for several legs. Express surcharges are still paid per leg. */
export interface StopoverTicketPurchase extends PurchaseBase {
  kind: 'stopover_ticket';
  from: BilingualName;
  to: BilingualName;
  /** The lines ridden and the stations where one leads to the next, in order. */
  via: readonly BilingualName[];
  stopovers: readonly BilingualName[];
}

export type Purchase = PassPurchase | AirportTicketPurchase | StopoverTicketPurchase;

export interface PlanCharge {
  label: FareLabel;
  /** The names of its first and last station. Null when it is for the whole leg. */
  ends: [string, string] | null;
  yen: number;
  estimateReasons: readonly EstimateReason[];
}

export interface PlanReroute {
  rides: readonly { trainName: string; fromName: string; toName: string }[];
  /** Against the traveller's own route. Either can be negative. */
  addedMinutes: number;
  addedChangeCount: number;
}

export interface PlanLeg {
  pricedLeg: PricedLeg;
  /** What the party still pays on this leg. */
  charges: readonly PlanCharge[];
  owedYen: number;
  reroute: PlanReroute | null;
}

/** A complete way to pay for a trip. `totalYen` is the sum of the purchases and of what the legs still cost. */
export interface PaymentMix {
  totalYen: number;
  /** In order of first use. */
  purchases: readonly Purchase[];
  /** In travel order. */
  legs: readonly PlanLeg[];
  estimateReasons: readonly EstimateReason[];
}

export interface Plan extends PaymentMix {
  /** False when the search was cut short, so that the plan is only the best found. */
  isExact: boolean;
  /** The cheapest mix without any pass. It may hold stopover and airport tickets. */
  withoutPass: PaymentMix;
  /** One pass and single fares. Null when no pass pays for itself on its own. */
  bestSinglePass: PaymentMix | null;
  /** Each length of the national pass at its best start day, by the verdict's formula. */
  nationalOptions: readonly WindowOption[];
}

export interface ComparedGroup {
  title: string;
  names: readonly string[];
}
