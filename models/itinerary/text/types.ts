import type { PlaceChoice } from '@/models/content/search/types';
import type { Party } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';

/** Whether 4/5 is 5 April or 4 May. */
export type DateOrder = 'month_first' | 'day_first';

export interface ParseOptions {
  /** A date without a year is its next occurrence from this date. */
  today: IsoDate;
  /** The traveller's answer to an `ambiguous` start date. */
  dateOrder?: DateOrder;
}

export type StatedMode = 'bus' | 'ferry' | 'car' | 'flight';

/** Part of the pasted text. It is for display only: it can hold a booking reference, so it must never be stored. */
export interface SourceText {
  /** The name as it was written. */
  name: string;
  /** The text on either side of `name` in its line or table cell, up to 200 characters. */
  before: string;
  after: string;
}

/** Why the traveller should check a stop. */
export type Doubt =
  /**
   * The name is misspelled or shortened, or may be that of another place. `alternatives` is best first, and can be
   * empty.
   */
  | { kind: 'misspelled' | 'namesake'; alternatives: PlaceChoice[] }
  /** The text asks about the place, or may use its name for something else. */
  | { kind: 'tentative' }
  /** The text does not name the place. `source` is what implies it, such as a sight in that city. */
  | { kind: 'implied' }
  /** The text does not say whether the traveller sleeps there, so `role` is a guess. */
  | { kind: 'role_assumed' }
  /** The text gives no day for the stop, so `day` is a guess. */
  | { kind: 'day_assumed' };

/**
 * Each day starts at the latest `stay`, passes through that day's stops in order, and ends at what is then the latest
 * `stay`. Returns are therefore not listed. Only the first stop can be a `start` and only the last an `end`: nobody
 * sleeps at either, and nothing follows an `end`.
 */
export type StopRole = 'start' | 'stay' | 'visit' | 'end';

export interface ParsedStop {
  choice: PlaceChoice;
  /** 1 is the first day in Japan. It never decreases along the list. */
  day: number;
  role: StopRole;
  /**
   * The nights until the next stay or the trip's last day. Null for other roles, and for a last stay of unknown
   * length.
   */
  nights: number | null;
  /** How the text says that the traveller reaches this stop. */
  mode: StatedMode | null;
  source: SourceText;
  doubt: Doubt | null;
}

/** Words that seem to name a place, but gave no stop. */
export interface Omission {
  reason:
    /** No covered place has this name. */
    | 'unrecognized'
    /** The text offers it as a possibility or an alternative. */
    | 'optional'
    /** The only places of this name are far from the rest of the trip. */
    | 'distant'
    /** The text names it only in passing, and it is not next to another stop. */
    | 'incidental'
    /** A later sentence drops it. */
    | 'cancelled';
  source: SourceText;
  /** Best first. It can be empty if `unrecognized`. */
  candidates: PlaceChoice[];
  day: number;
}

/** The date of day 1. */
export type StartDate =
  | { kind: 'absent' }
  | { kind: 'known'; date: IsoDate }
  /** `text` is the date as written. Until the caller passes `dateOrder`, the stops' days follow `month_first`. */
  | { kind: 'ambiguous'; text: string; dates: Record<DateOrder, IsoDate> };

export type ParsedParty = Pick<Party, 'adults' | 'children' | 'infants'>;

export interface ParsedItinerary {
  kind: 'parsed';
  /** In travel order, and never empty. Consecutive stays can be at the same place. */
  stops: ParsedStop[];
  /** In order of day. */
  omissions: Omission[];
  startDate: StartDate;
  /** Null if the text does not say who travels. */
  party: ParsedParty | null;
}

export type ParseResult = ParsedItinerary | { kind: 'no_places' | 'too_long' };
