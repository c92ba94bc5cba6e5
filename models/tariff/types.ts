import type { Seat, Traveller } from '@/constants/tripOptions';
import type { IsoDate } from '@/utils/dates';
import type { BilingualName, ContentText } from '@/utils/i18n';

export interface SeatOptions {
  date: IsoDate;
  /** A train that lacks this seat on `date` is priced with its nearest seat. */
  seat: Seat;
}

export interface FareOptions extends SeatOptions {
  traveller: Traveller;
}

export type Season = 'off-peak' | 'peak' | 'super-peak';

/** `connection` is a limited express and a shinkansen on one discounted surcharge. */
export type SurchargeKind = 'shinkansen' | 'limited_express' | 'connection';

/** What a charge is called. `formatFareLabel` puts it into words. */
export type FareLabel =
  | { kind: 'jr_base_fare' | 'green_charge' | 'nozomi_ticket' | 'any_surcharge' | 'reservation_fee' | 'own_fare' }
  | { kind: 'operator_fare'; tariffName: ContentText }
  | { kind: 'link_fare'; name: BilingualName }
  /** A transfer ticket or a tax. */
  | { kind: 'named'; name: ContentText }
  /** `season` is null in the regular season. */
  | { kind: 'surcharge'; surchargeKind: SurchargeKind; seat: Seat; season: Season | null };

/** Why an amount reads "about". `formatEstimateReason` puts it into words. */
export type EstimateReason =
  | { kind: 'unconfirmed_amount' | 'unconfirmed_distance' | 'forecast_season' | 'forecast_all_reserved' }
  | { kind: 'unconfirmed_tram_transfer' | 'short_transfer_discount' }
  | { kind: 'stated'; text: ContentText };

export interface FareAmount {
  /** The paper-ticket price. */
  yen: number;
  /** The price when the base fare is paid by IC card. Equals `yen` where they do not differ. */
  icYen: number;
  /** How far `yen` is likely to move if a `forecast_…` reason proves wrong. The other reasons have no known margin. */
  forecastMarginYen: number;
}

interface PartDescription {
  /** `express` includes the seat fee, the season adjustment and the Nozomi or Hayabusa add-on. */
  kind: 'base' | 'express' | 'green' | 'tax';
  label: FareLabel;
  /** The inclusive range of indexes of the rides that this part pays for. */
  firstRideIndex: number;
  lastRideIndex: number;
  /** Empty for a confirmed amount. */
  estimateReasons: readonly EstimateReason[];
}

/** One line of a fare's breakdown, for an adult and for a child. */
export interface TariffPart extends PartDescription, Record<Traveller, FareAmount> {}

/** One line of a fare's breakdown, for one traveller. */
export interface FarePart extends PartDescription, FareAmount {}

/** A charge that the content has no price for. */
export interface MissingFare {
  label: FareLabel;
  from: BilingualName;
  to: BilingualName;
}

/** An unknown fare is never ¥0. */
export type FareResult<Part = TariffPart> =
  { kind: 'priced'; parts: readonly Part[] } | { kind: 'unpriced'; reason: MissingFare };

/** Why an IC card cannot pay for a journey. `formatPaymentReason` puts it into words. */
export type IcRefusal =
  | { kind: 'shinkansen' }
  | { kind: 'operator'; tariffName: ContentText }
  | { kind: 'link' | 'unconfirmed_link'; name: BilingualName }
  | { kind: 'no_reader' | 'express_only_reader'; station: BilingualName }
  | { kind: 'area_border'; fromAreaName: ContentText; toAreaName: ContentText }
  | { kind: 'leaves_area'; areaName: ContentText }
  | { kind: 'distance_limit'; areaName: ContentText; maxKm: number };

/** How a whole gate-to-gate journey can be paid for without a pass. */
export interface Payment {
  kind: 'ic' | 'ic_and_express_ticket' | 'ticket';
  /** Null unless `kind` is `ticket`. */
  reason: IcRefusal | null;
  /** True only when every gate of the journey is confirmed to take contactless bank cards. */
  acceptsBankCard: boolean;
}
