import type { Station } from '@/models/content/types';
import type { Coordinates } from '@/utils/distance';
import type { BilingualName, ContentText } from '@/utils/i18n';

export type OnwardMode = 'bus' | 'tram' | 'ferry' | 'ropeway' | 'train' | 'flight';

/** A traveller stays in a city, resort or region, or at an airport. A district or a sight is visited from a base. */
export type PlaceKind = 'city' | 'resort' | 'region' | 'airport' | 'district' | 'sight';

/** The names of a station, place or prefecture. */
export interface PlaceName extends BilingualName {
  /** `nameJa` in hiragana. */
  reading: string;
}

/** A record under assets/content/places. Its position is its own, not its station's. */
export interface Place extends PlaceName, Coordinates {
  /** Stored in users' trips, so it never changes. */
  id: string;
  kind: PlaceKind;
  /** The most useful station first. Any of them serves the place. */
  stationIds: [string, ...string[]];
  /** Present when the network does not hold the last stretch: the mode that continues from the stations. */
  onward?: OnwardMode;
  /** Present on a city or resort that contains the stations of its prefecture within this distance. */
  radiusKm?: number;
  /** Nicknames, codes and other spellings. They are searched, never displayed. */
  aliases?: string[];
  note?: ContentText;
}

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

export interface StationLine {
  name: string;
  color: string;
  /** The station's number on this line, such as "JY17". */
  number: string | null;
}

/** What a list shows to tell a station from others of the same name. */
export interface StationSummary {
  station: Station;
  /** The city, followed by its prefecture where the names differ: "Osaka", "Sendai, Miyagi", "Gifu Prefecture". */
  locality: string;
  /** Shinkansen lines first. Empty for a destination without fares. */
  lines: readonly StationLine[];
  /** Displayed text: the onward journey to a sight, or a warning about a station that is easily mistaken. */
  note: string | null;
}

export interface StationMatch extends StationSummary {
  /** The sight that the query named. Null when it named the station, its city or its airport. */
  sightName: string | null;
  choice: PlaceChoice;
  /** True when the query matched only as a misspelling. */
  isApproximate: boolean;
}

export interface NearbyStation extends StationSummary {
  distanceKm: number;
}
