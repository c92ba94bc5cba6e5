import type { OwnFareMode } from '@/constants/tripOptions';
import type { NoRouteReason } from '@/models/segments/types';
import type { Endpoint, LegDraft, TripSettings } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';

/** A leg with `id` is stored. */
export type ItineraryLeg = LegDraft & { id?: string };

/** One call at a place. Edits refer to a stop by identity, so an itinerary holds each instance once. */
export interface Stop extends Endpoint {
  placeId?: string;
}

/** A base and the days that end there. A stay without days is a stop on the way, such as an airport. */
export interface Stay {
  base: Stop;
  /** The visits of each day, from the day of arrival. There is one day for each night. */
  days: readonly (readonly Stop[])[];
  /** True while the number of nights is a default, which an edit may discard. */
  hasDefaultNights?: boolean;
}

/** How the traveller has said that they will travel. */
export type StatedMode = 'rail' | OwnFareMode;

/** What is known about the travel between two stops. */
export interface ConnectionRecord {
  from: Stop;
  to: Stop;
  mode?: StatedMode;
  /** Absent until it is routed. Empty where a saved trip has no leg between the two stops. */
  legs?: readonly ItineraryLeg[];
  /** Why `legs` is an own-fare leg that the traveller did not ask for. */
  noRouteReason?: NoRouteReason;
}

/** The travel between two consecutive stops. */
export interface Connection extends ConnectionRecord {
  date: IsoDate;
  legs: readonly ItineraryLeg[];
}

export type ItinerarySettings = Pick<TripSettings, 'startDate' | 'passClass'>;

/** A trip by the day. Only its `legs` are ever stored. */
export interface Itinerary extends ItinerarySettings {
  stays: readonly Stay[];
  /** In travel order. */
  connections: readonly Connection[];
  /** Those that an edit has broken. They are used again if a later edit rejoins their places. */
  unusedRecords: readonly ConnectionRecord[];
  /** The legs of `connections`. */
  legs: readonly ItineraryLeg[];
}

/** A `dayIndex` counts from the itinerary's `startDate`. */
export type ItineraryEdit =
  /** Adds a town as the last stay, and a sight as a visit from the nearest base. */
  | { kind: 'add'; newStop: Stop }
  | { kind: 'add_visit'; dayIndex: number; newStop: Stop }
  | { kind: 'insert_before' | 'replace'; stop: Stop; newStop: Stop }
  | { kind: 'remove' | 'make_day_trip' | 'make_stay'; stop: Stop }
  | { kind: 'move'; stop: Stop; step: -1 | 1 }
  | { kind: 'move_visit'; stop: Stop; dayIndex: number }
  | { kind: 'add_night' | 'remove_night'; stop: Stop }
  /** An undefined `mode` selects the recommended way. */
  | { kind: 'set_mode'; connection: Connection; mode: StatedMode | undefined };
