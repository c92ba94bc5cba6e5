import type { ServiceMode } from '@/models/content/schemas/network';
import type { Reservation, ServiceCalendar, ServiceKind } from '@/models/content/schemas/services';
import type { Line, Section } from '@/models/content/types';

/** A stopping pattern: a listed service, or the one that a link or an ordinary line has of its own. */
export interface Service {
  id: string;
  nameEn: string;
  nameJa: string;
  mode: ServiceMode;
  kind: ServiceKind;
  /** True if an express ticket is needed on top of the base fare. */
  hasSurcharge: boolean;
  /** The named train, whose record holds its seats and surcharge tables. Null for any other service. */
  trainId: string | null;
  isOneWay: boolean;
  /** Null for a service that runs every day. */
  calendar: ServiceCalendar | null;
  reservation: Reservation;
  /** Departures a day in each direction, on the busiest part of its route. */
  runsPerDay: number;
}

/**
 * Travel on one vehicle within one fare system. A through train is split where its operator changes, but the six JR
 * railways count as one.
 */
export interface Ride {
  service: Service;
  fromStationId: string;
  toStationId: string;
  /** The track ridden, in travel order. Never empty. */
  sections: readonly Section[];
  /** The stations where the train calls, occasional stops included, in travel order. */
  stopIds: readonly string[];
  /** The subset of `stopIds` that only some trains serve. */
  occasionalStopIds: readonly string[];
  /** Running time, without the wait. */
  minutes: number;
  /** Departures a day in each direction, on the least frequent part of the ride. */
  runsPerDay: number;
  /** True when the traveller stays on board from the previous ride. */
  isThrough: boolean;
}

/** A walk is implied wherever a ride does not start at the station where the traveller is. */
export interface Route {
  fromStationId: string;
  toStationId: string;
  /** Empty for a route that is only a walk. */
  rides: readonly Ride[];
  /** Rides, changes and walks together. */
  minutes: number;
}

/** Says whether a search may ride `service` over `section`. Both directions must get the same answer. */
export type RideFilter = (service: Service, section: Section) => boolean;

/** One train from boarding to alighting, whichever operators it runs over. A list of these determines a route. */
export interface Boarding {
  serviceId: string;
  fromStationId: string;
  toStationId: string;
}

export type RouteGoal = 'recommended' | 'fastest' | 'cheapest' | 'shortest';

export type Direction = 'forward' | 'backward';

/** A straight line fitted to a tariff. */
export interface FareRate {
  entryYen: number;
  yenPerKm: number;
}

/** The fare of a link depends on the two `stops` of the ride. */
export type FareRateEstimator = (line: Line, stops?: readonly { stationId: string }[]) => FareRate;

export interface RouteEnds {
  fromStationId: string;
  toStationId: string;
  /** The other stations of a place. A route may start or end at one of them instead. */
  otherFromStationIds?: readonly string[];
  otherToStationIds?: readonly string[];
}

/** The results of its functions are cached by their identity, so callers should reuse them. */
export interface RouteQuery extends RouteEnds {
  /** Defaults to `recommended`. */
  goal?: RouteGoal;
  /** For the `cheapest` goal. By default, every line has a typical rate. */
  estimateFareRate?: FareRateEstimator;
  /** The route rides nothing outside this filter. */
  allowedRides?: RideFilter;
  /** The route rides as little as is sensible outside this filter. */
  preferredRides?: RideFilter;
  /** The route has a ride that matches each of these filters. More than five give no route. */
  requiredRides?: readonly RideFilter[];
  /** Rides that match this filter are taken as far as they usefully go. */
  extendedRides?: RideFilter;
  /** Prefers to board and alight at the two stations themselves, not at a station a walk away. */
  avoidsEndWalks?: boolean;
  /** The route boards no train at these stations. */
  excludedChangeStationIds?: readonly string[];
  /** The route may not ride these, each of which has a calendar or is an express bus. */
  closedServices?: readonly Service[];
  /** By default, the links of a scenic route are ridden only if an end of the query lies on it. */
  allowsScenicRoutes?: boolean;
}
