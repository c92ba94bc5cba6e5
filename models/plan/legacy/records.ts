/** The schema of assets/content/passes, passAreas and airportTickets. */

import type { Seat } from '@/constants/tripOptions';
import type { Revision } from '@/models/content/revisions';
import type { IsoDate } from '@/utils/dates';

import type { PassPrice, PassSeller } from '@/models/passes/types';

/** The track of one line between two of its stations. On a loop, the shorter arc. */
export interface StretchRecord {
  lineId: string;
  stationIds: [string, string];
}

/** A set of line sections: the union of the first four fields, minus `except`. */
export interface AreaRecord {
  /** The ids of shared areas under assets/content/passAreas. */
  areaIds?: string[];
  /** Every section that these operators own, shinkansen included. */
  operatorIds?: string[];
  lineIds?: string[];
  stretches?: StretchRecord[];
  except?: StretchRecord[];
}

export interface PriceRecord extends PassPrice, Revision {
  seller: PassSeller | 'station';
  /** The number of independent sources that agree on `adultYen`. */
  sourceCount: number;
  isChildPriceEstimated?: boolean;
}

/** One length or version of a pass or ticket. */
export interface ProductRecord {
  id: string;
  /** Consecutive calendar days. Legs have no times, so a product sold by the hour counts its whole days only. */
  days: number;
  hours?: number;
  /** Absent when the product can start on any day. */
  dayType?: 'weekday' | 'weekend_or_holiday';
  soldUntil?: IsoDate;
  prices: PriceRecord[];
}

/** What a buyer needs to know. Every string except `id`, `eligibility` and `url` is displayed text. */
export interface SalesRecord {
  id: string;
  name: string;
  summary: string;
  eligibility: 'temporary_visitor' | 'foreign_passport' | 'anyone';
  whereSold: string;
  url: string;
  notes?: string[];
}

/** Which surcharges a pass includes. On any other train or seat in its area, it pays the base fare only. */
interface SurchargeRules {
  /** The highest seat class included. */
  seat: Seat;
  /** Absent when every train is included. */
  onlyTrainIds?: string[];
  exceptTrainIds?: string[];
  /** Trains that need the pass holders' Nozomi and Mizuho ticket. */
  nozomiTicketTrainIds?: string[];
}

export interface ReservationRules {
  /** The number of free reserved seats, one per train. */
  limit: number;
  /** The price of each further reservation. Absent when the full surcharge is due. */
  feeYen?: number;
  feeYenByTrainId?: Record<string, number>;
}

export interface PassRecord extends SalesRecord {
  scope: 'national' | 'regional' | 'city' | 'private';
  /** Two passes that share an issuer cannot be valid on the same day. */
  issuerIds: string[];
  area: AreaRecord;
  /** Sections that count only on a train that runs through from or to another operator. */
  throughTrainArea?: AreaRecord;
  /** Track that can be ridden once in each direction, listed in the outbound direction. */
  roundTrip?: StretchRecord[];
  /** Trains on which the pass pays nothing. */
  excludedTrainIds?: string[];
  surcharges: SurchargeRules;
  /** Absent when reservations are unlimited. */
  reservations?: ReservationRules;
  products: ProductRecord[];
}

export interface AirportTicketRecord extends SalesRecord {
  /** The airport train. The ticket also pays for connecting trains without a surcharge inside `area`. */
  trainId: string;
  airportStationIds: string[];
  area: AreaRecord;
  /** A round trip starts at the airport and ends there within `days`. */
  products: (ProductRecord & { isRoundTrip: boolean })[];
}
