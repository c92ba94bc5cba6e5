/** The stored shapes of a trip and its legs. A change here is a new format version: see docs/storage.md. */

import type { OwnFareMode, PassClass, PassDays, Preference, Seat } from '@/constants/tripOptions';
import type { IsoDate } from '@/utils/dates';

export interface Party {
  adults: number;
  /** Ages 6 to 11. */
  children: number;
  /** Under-sixes who take no reserved seat. */
  infants: number;
  /** Under-sixes who take a reserved seat of their own. */
  seatedInfants: number;
}

/** The fields of a trip that its prices and its best plan depend on. */
export interface TripSettings extends Party {
  startDate: IsoDate;
  /** The national pass that the verdict judges. */
  passDays: PassDays;
  passClass: PassClass;
  /** Null while that pass starts on `startDate`. */
  passStartDate: IsoDate | null;
  preference: Preference;
  /** Rules out the products that only visitors can buy. */
  livesInJapan: boolean;
}

interface PurchaseBase {
  /** The first day of use. */
  startDate: IsoDate;
  /** A bought purchase is fixed: the rest of the trip is planned around it. */
  isBought: boolean;
}

export interface ProductPurchase extends PurchaseBase {
  kind: 'pass' | 'visitor_ticket';
  productId: string;
}

/** One JR base fare for several legs. A circular ticket is one that ends where it began. */
export interface StopoverPurchase extends PurchaseBase {
  kind: 'stopover_ticket';
  /** The rides between one stopover and the next, each in the notation of a segment id. */
  segmentIds: string[];
}

/** A pass or ticket for the whole party. It names no leg, so it outlives any edit of the legs. */
export type Purchase = ProductPurchase | StopoverPurchase;

export interface Trip extends TripSettings {
  id: string;
  name: string;
  /** With `isPlanInUse`, the plan's purchases. Without it, only those that are bought. */
  purchases: Purchase[];
  isPlanInUse: boolean;
  /** Null until the traveller has answered. */
  hasLargeSuitcase: boolean | null;
  /** By checklist item key, the item's fingerprint when it was ticked. Neither holds a leg id, which a backup drops. */
  checklistTicks: Record<string, string>;
  /** ISO 8601 instants. */
  createdAt: string;
  updatedAt: string;
}

export interface RouteJourney {
  kind: 'route';
  fromStationId: string;
  toStationId: string;
  /** The traveller's own route, which the verdict prices. */
  segmentId: string;
  /** The route of the plan in use, where that differs. */
  plannedSegmentId?: string;
  seat: Seat;
}

export interface Endpoint {
  /** Null when the traveller typed a name that is not in the station list. */
  stationId: string | null;
  name: string;
}

/** A flight, bus or uncovered train, priced by the traveller. */
export interface OwnFareJourney {
  kind: 'own_fare';
  from: Endpoint;
  to: Endpoint;
  mode?: OwnFareMode;
  /** Null until the traveller enters it. Totals then leave the leg out, and say so. */
  fareYen: number | null;
  /** Null when a child pays `fareYen`. */
  childFareYen: number | null;
  isCoveredByPass: boolean;
}

/** Optional fields are absent by default, because most legs have none and stored data has a size limit. */
interface LegDetails {
  date: IsoDate;
  isReturn: boolean;
  /** The places that the traveller chose, where they chose more than a station. */
  fromPlaceId?: string;
  toPlaceId?: string;
  /** The traveller's own booking. `departureTime` is `HH:MM`, Japan time. */
  departureTime?: string;
  carNumber?: string;
  seatNumber?: string;
  note?: string;
  isRidden?: boolean;
}

/** A leg before it is stored. */
export type LegDraft = (RouteJourney | OwnFareJourney) & LegDetails;

export type Leg = LegDraft & { id: string; tripId: string; order: number };
