export type PassCoverage = 'covered' | 'partial' | 'not_covered';

/** What one pass holder still pays for a route. */
export interface PassCharge {
  /** The Miyajima visitor tax alone does not make a route `partial`. */
  coverage: PassCoverage;
  /** Everything the holder pays, the visitor tax included. */
  owedYen: number;
  /** Displayed text that says what `owedYen` buys. Null when there is nothing to explain. */
  note: string | null;
  /** The coverage of each ride, by ride index. */
  rideCoverages: readonly PassCoverage[];
  estimateReasons: readonly string[];
}

export type PassSeller = 'official' | 'agency';

export interface PassPrice {
  adultYen: number;
  childYen: number;
}
