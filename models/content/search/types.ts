import type { Station } from '@/models/content/types';

export type OnwardTransport = 'bus' | 'tram' | 'ferry' | 'ropeway' | 'train';

/** A city, airport or sight under assets/content/places. */
export interface PlaceRecord {
  /** The place, then other sights that are reached in the same way. The name that matches a query is displayed. */
  names: [string, ...string[]];
  /** Nicknames, codes and names in other languages. They are searched, and `names[0]` is displayed. */
  aliases?: string[];
  /** The most useful station first. */
  stationIds: [string, ...string[]];
  /** True for a city or an airport: its stations are in it, not a way to reach it. */
  isHub?: boolean;
  /** How the traveller continues from the station. Absent when it is a walk. */
  onward?: OnwardTransport;
  /** Displayed text. */
  note?: string;
}

/** A city is the stations of its centre's prefecture that lie within `radiusKm` of the centre. */
export interface CityRecord {
  nameEn: string;
  centerStationId: string;
  radiusKm: number;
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
  /** True when the query matched only as a misspelling. */
  isApproximate: boolean;
}

export interface NearbyStation extends StationSummary {
  distanceKm: number;
}
