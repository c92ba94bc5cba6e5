import type { Leg, LegDraft, Trip } from '@/models/trips/records';

/** The pass that a ride outside a trip is answered for. `from_trips` is whatever the traveller holds on its day. */
export type PassChoice = { kind: 'from_trips' | 'no_pass' } | { kind: 'pass'; passId: string };

export interface Settings {
  /** An ISO 4217 code. Null until one is chosen. */
  homeCurrency: string | null;
  /** Yen per unit of `homeCurrency`. */
  rateToYen: number | null;
  /** False for "Yen only", which keeps the currency and its rate. */
  showsHomeCurrency: boolean;
  /** A BCP 47 tag. Null follows the device. */
  language: string | null;
  passChoice: PassChoice;
  /** Whether gate steps use an IC card, where one works, rather than a paper ticket. */
  paysByIcCard: boolean;
  analyticsOn: boolean;
  /** The version of the bundled content in the release that last wrote the data. */
  dataVersion: string;
}

export interface StationPair {
  fromStationId: string;
  toStationId: string;
}

/** Everything that the app stores. */
export interface SavedData {
  /** Newest first. */
  trips: Trip[];
  /** Each list is sorted by date, then by `order`, the leg's index among the legs of its date. */
  legsByTripId: Record<string, readonly Leg[]>;
  starredPhraseIds: string[];
  /** The indexes of the completed steps, by guide id. */
  guideProgress: Record<string, number[]>;
  settings: Settings;
  /** Newest first. */
  recentPairs: StationPair[];
  wasLocationAsked: boolean;
}

export interface RootState {
  savedData: SavedData;
}

/** The fields of a trip that the traveller edits. */
export type TripFields = Omit<Trip, 'id' | 'createdAt' | 'updatedAt'>;

export interface TripWithLegs {
  trip: Trip;
  legs: readonly Leg[];
}

export type BackupTrip = TripFields & { legs: LegDraft[] };

/** What a backup file holds. */
export interface Backup {
  trips: BackupTrip[];
  starredPhraseIds: string[];
  homeCurrency: { code: string; rateToYen: number } | null;
}

/** A part of damaged data that cannot be read. */
export type Loss =
  | { kind: 'end_of_data' | 'copy' | 'starred_phrases' | 'guide_progress' | 'settings' | 'currency' | 'recent_pairs' }
  | { kind: 'trips'; tripCount: number }
  | { kind: 'trip_details' | 'leg_list' | 'leg_details'; tripName: string }
  /** `legNumbers` count from 1, in the damaged list. */
  | { kind: 'legs'; tripName: string; legNumbers: number[] };

export type LegEntry = LegDraft & { id?: string };

export interface TripEdit {
  fields?: Partial<TripFields>;
  /**
   * Every leg of the trip after the edit. The legs of one date keep this order. An entry with the `id` of a stored leg
   * replaces that leg, and an entry without an `id` is new.
   */
  legs?: readonly LegEntry[];
}

export interface Refusal {
  kind: 'refused';
  reason: 'trip_missing' | 'leg_missing' | 'too_many_trips' | 'too_many_legs' | 'data_too_large';
}

export type EditResult<Details = unknown> = ({ kind: 'done' } & Details) | Refusal;

/** `undo` reverts the edit, and keeps whatever was changed after it. */
export type UndoableResult = EditResult<{ undo: () => EditResult }>;
