import type { LinkRecord } from './schemas/links';
import type { LineRecord, Operator, StationRecord } from './schemas/network';

export interface Station extends StationRecord {
  prefecture: string;
  lines: Line[];
}

/** The track between two adjacent listed stops of a line, in one direction. Instances are unique, so `===` works. */
export interface Section {
  line: Line;
  operator: Operator;
  fromStationId: string;
  toStationId: string;
  tenthsKm: number;
  fareTenthsKm: number;
  /** JR's local-line class (地方交通線). */
  isLocalClass: boolean;
  /** JR West's urban fare area (電車特定区間). */
  isInOsakaZone: boolean;
  /** False when the distance of either stop is recalled or estimated. */
  isKmSourced: boolean;
  /** Present on a part of a section, which no line lists. */
  wholeSection?: Section;
}

export interface Line extends LineRecord {
  /** Null unless the line is a link, which is priced by pair of stops. */
  link: LinkRecord | null;
  /** `forwardSections[i]` runs from `stops[i]` to `stops[i + 1]`. */
  forwardSections: Section[];
  /** `backwardSections[i]` runs from `stops[i + 1]` to `stops[i]`. */
  backwardSections: Section[];
}

export interface Network {
  operators: ReadonlyMap<string, Operator>;
  stations: ReadonlyMap<string, Station>;
  lines: ReadonlyMap<string, Line>;
}
