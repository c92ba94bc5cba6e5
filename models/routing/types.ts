import type { Reservation, ServiceCalendar, ServiceKind, ServiceMode } from '@/models/content/records';
import type { Section } from '@/models/content/types';

/** A stopping pattern: a listed service, or the stopping trains that every ordinary line has. */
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
 * Travel on one train within one fare system. A through train is split where its operator changes, but the six JR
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

export type RouteGoal = 'recommended' | 'fastest' | 'cheapest';

/** Each filter is compiled once per function identity, so callers should reuse their filter functions. */
export interface RouteQuery {
  fromStationId: string;
  toStationId: string;
  /** Defaults to `recommended`. */
  goal?: RouteGoal;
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
}
