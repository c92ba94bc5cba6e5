import type { EstimateReason, FarePart } from '@/models/tariff/types';

export type PassCoverage = 'covered' | 'partial' | 'not_covered';

/** What one pass holder still pays for a route. */
export interface PassCharge {
  /** The Miyajima visitor tax alone does not make a route `partial`. */
  coverage: PassCoverage;
  /** Everything the holder pays, the visitor tax included. */
  owedYen: number;
  /** What `owedYen` buys. Empty when the pass pays nothing. */
  owedParts: readonly FarePart[];
  /** The coverage of each ride, by ride index. */
  rideCoverages: readonly PassCoverage[];
  estimateReasons: readonly EstimateReason[];
}

export type PassSeller = 'official' | 'agency';

export interface PassPrice {
  adultYen: number;
  childYen: number;
}
