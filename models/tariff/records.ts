/** The schema of the values that several tariff files share. docs/fares.md describes the files. */
import type { Revision } from '@/models/content/revisions';
import type { IsoDate } from '@/utils/dates';

/** The provenance of a rule that holds no amount, and so has no revisions. */
export type Provenance = Omit<Revision, 'validFrom'>;

export interface TariffRevision extends Revision {
  /** Displayed in place of the default sentence when the revision, or the amount read from it, is unconfirmed. */
  estimateReason?: string;
}

export interface Amount {
  yen: number;
  /** Present only where IC fares go by 1 yen. Otherwise a card pays the paper fare. */
  icYen?: number;
  /** False for a recalled amount in an otherwise confirmed revision. */
  isConfirmed?: boolean;
  /** Takes precedence over the revision's `estimateReason`. */
  estimateReason?: string;
}

export interface Band extends Amount {
  /** The inclusive upper limit. Absent on an open-ended last band. */
  upToKm?: number;
}

/** Values by two station ids. The order of the two stations is irrelevant. */
export type PairTable<Value> = Partial<Record<string, Partial<Record<string, Value>>>>;

export interface AddOnStretch {
  stationIds: [string, string];
  yen: number;
  /** Added to the tariff's `flatChildIcYen`. */
  childIcYen?: number;
}

/** A route pays for the first of `stretches` whose two stations it includes. */
export interface AddOn {
  name: string;
  stretches: AddOnStretch[];
}

/** A whole line, or the part of it between `stationIds`. */
export interface LineRange {
  lineId: string;
  stationIds?: [string, string];
}

/** A fare distance between two stations. No train is routed over it. */
export interface Link {
  stationIds: [string, string];
  tenthsKm: number;
}

/** The first and last date, inclusive. */
export type Period = [IsoDate, IsoDate];

/** The direction in which half of an adult's price is rounded to 10 yen. */
export type ChildRounding = 'up' | 'down';
