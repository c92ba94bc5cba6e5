import type { OnwardMode, Place, PlaceName } from '@/models/content/schemas/places';
import type { Station } from '@/models/content/types';
import type { BilingualName, ContentText } from '@/utils/i18n';

export type { Place, PlaceName };

/** What the traveller chose: a station, and the place if they named one. */
export interface PlaceChoice {
  stationId: string;
  placeId?: string;
}

/** The part of the way to a place that the network does not hold, and that no fare includes. */
export interface LastStretch {
  place: Place;
  /** Where the priced route ends. */
  station: Station;
  mode: OnwardMode;
}

/** What a name can denote. */
export type Target = Station | Place;

/** While `typing`, "Hagi" may be the start of "Hagiwara". Once `complete`, it is not. */
export type TextState = 'typing' | 'complete';

/**
 * How a query matched. `exact`: it is a name, in any spelling, with no other words than those that the target explains.
 * `abbreviated`: it omits words of a name. `unfinished`: it ends inside a word. `approximate`: it is misspelled, or has
 * words that the target does not explain, so it may denote a place that is not covered.
 */
export type MatchQuality = 'exact' | 'abbreviated' | 'unfinished' | 'approximate';

/** One interpretation of a query. The lowest `cost` ranks first. */
export interface Candidate {
  target: Target;
  /** The target itself or, for a place, the station that suits the query best. */
  station: Station;
  cost: number;
  quality: MatchQuality;
}

export interface StationLine {
  line: BilingualName;
  /** Null where the line's name is clear alone. `jr` stands for any JR company. */
  operator: BilingualName | 'jr' | null;
  color: string;
  /** The station's number on this line, such as "JY17". */
  number: string | null;
}

/** What a list shows to tell a station from others of the same name. */
export interface StationSummary {
  station: Station;
  /** The city, then the prefecture unless it is named after the city. */
  localities: readonly PlaceName[];
  /** Shinkansen lines first. */
  lines: readonly StationLine[];
  /** A warning about a station that is easily mistaken. */
  hint: ContentText | null;
}

export interface StationMatch extends StationSummary {
  choice: PlaceChoice;
  /** The place of `choice`. */
  place: Place | null;
  /** True when the query is not a covered name, but resembles or contains this one. */
  isApproximate: boolean;
}

export interface NearbyStation extends StationSummary {
  distanceKm: number;
}
