/** The schema of assets/content/tariffs/jr and assets/content/ic-areas. */
import type {
  AddOn,
  Amount,
  Band,
  LineRange,
  Link,
  PairTable,
  Provenance,
  TariffRevision,
} from '@/models/tariff/records';

/** A fixed price where converting local-line km tips a ride into the next band. Both distances are rounded up. */
interface ConversionFare {
  fareKm: number;
  /** Absent when any operating distance matches. */
  operatingKm?: number;
  isLocalOnly?: boolean;
  yen: number;
}

export interface JrTableRevision extends TariffRevision {
  trunkBands: Band[];
  /** Absent for a company that prices local lines on `trunkBands`, by their converted distance. */
  localBands?: Band[];
  conversionFares?: ConversionFare[];
}

export interface JrTable {
  id: string;
  operatorIds: string[];
  revisions: JrTableRevision[];
}

/** Final prices for rides along the direct line between two stations. */
export interface SpecialFareRevision extends TariffRevision {
  /** These apply only to a ride that is wholly by shinkansen. */
  shinkansenFares: PairTable<Amount>;
  fares: PairTable<Amount>;
}

export interface AddOnRevision extends TariffRevision {
  addOns: AddOn[];
}

export interface BarrierFreeRevision extends TariffRevision {
  yen: number;
  /** A ride pays the charge if all of its stations are listed. */
  stationIds: string[];
  /** By border station id: the fare distance to the nearest station outside the area. */
  tenthsKmToOutside: Partial<Record<string, number>>;
}

/** Trunk-line track that the network does not list. */
export interface JrLink extends Link {
  operatorId: string;
  isInOsakaZone?: boolean;
}

export interface RouteRules extends Provenance {
  /** A route between `stationIds` through `detourStationId` is charged by the shortest route between them. */
  fixedRoutes: { stationIds: [string, string]; detourStationId: string }[];
  /**
   * Riding from the junction to the turn station and back is free for a ticket that passes through the junction or,
   * with `isFreeAtTicketEnd`, ends there. For one turn station, list the longest first.
   */
  doubleBacks: { junctionStationId: string; turnStationId: string; isFreeAtTicketEnd?: boolean }[];
  /** A ticket that ends at `stationId` and reaches `whenReachingStationId` is measured from an adjacent station. */
  endShifts: { stationId: string; measuredFromStationId: string; whenReachingStationId: string }[];
  /** Stations that a line passes only for fare purposes, as the Sanyo Shinkansen passes Osaka. */
  links: JrLink[];
}

export interface SuburbanAreaRecord extends Provenance {
  id: string;
  lines: LineRange[];
  links: JrLink[];
}

export interface CityZone {
  id: string;
  nameEn: string;
  /** The name printed on a ticket, such as 東京都区内. */
  nameJa: string;
  /** The zone applies when the operating distance from the city's center is over `overKm` and at most `upToKm`. */
  overKm: number;
  upToKm?: number;
  stationIds: string[];
}

export interface CityRecord {
  centerStationId: string;
  /** Replaces the center for a route that leaves the city by shinkansen from this station. */
  shinkansenCenterStationId?: string;
  /** Stations outside the zones that a route may pass without leaving the city. */
  passThroughStationIds?: string[];
  zones: CityZone[];
}

/** The longest journey that a card pays for, by its shortest route, and the exceptions. */
export interface IcDistanceLimit {
  upToKm: number;
  /** A journey with both ends in this suburban area is exempt. */
  exemptSuburbanAreaId: string;
  /** A journey between two stops of one train, or between one of them and the suburban area, is exempt. */
  exemptStopIdsByTrain: Record<string, string[]>;
  /** For these trains, only a journey between two of the stops is exempt. */
  betweenStopsOnlyByTrain: Record<string, string[]>;
}

/** The JR stations between which an IC card can pay. A station in no area is taken to have no reader. */
export interface IcAreaRecord extends Provenance {
  id: string;
  /** Displayed between "the" and "area". */
  name: string;
  /** A route over any other company's track has left the area. */
  operatorIds: string[];
  lines: LineRange[];
  /** Members that are not on `lines`. */
  stationIds?: string[];
  /** By train id: stations that are members only for passengers of that train. */
  stationIdsByTrain?: Record<string, string[]>;
  distanceLimit?: IcDistanceLimit;
}
