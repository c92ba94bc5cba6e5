import type { Candidate } from '@/models/content/search/types';

import type { Cell, Line } from '../layout/types';
import type { KeywordTag } from '../vocabulary/types';

export interface WrittenDate {
  kind: 'date';
  year?: number;
  /** From 1. Absent in "the 12th". */
  month?: number;
  dayOfMonth: number;
  /** For a date such as 4/5, its text. `month` and `dayOfMonth` are then its first and second number. */
  ambiguousText?: string;
}

export type TimeReference =
  | WrittenDate
  | { kind: 'month'; month: number }
  | { kind: 'year'; year: number }
  | { kind: 'day_number'; dayNumber: number }
  /** 0 is Sunday. */
  | { kind: 'weekday'; weekday: number }
  | { kind: 'next_day' }
  | { kind: 'last_day' };

export type Tag =
  | KeywordTag
  | 'place'
  | 'unknown'
  | 'time'
  | 'nights'
  | 'days'
  /** A time of day, a price, a measurement or a flight number. */
  | 'quantity'
  | 'arrow'
  | 'dash'
  | 'comma'
  | 'colon'
  | 'sentenceEnd'
  | 'openParenthesis'
  | 'closeParenthesis';

export interface Meaning {
  tags: readonly Tag[];
  /** For a `place`: what it may denote, best first. Empty if it is not recognized. */
  candidates?: Candidate[];
  /**
   * For a `time`: one reference, or both ends of a range. For a `number`: the days that it would be in a day column.
   */
  references?: TimeReference[];
  /** For `nights` and `days`. */
  count?: number;
}

/** A name, keyword, date, symbol or unknown word, with its range in the text of its cell. */
export interface Lexeme extends Meaning {
  text: string;
  startIndex: number;
  endIndex: number;
}

/** Splits the text of a cell into lexemes, in order. */
export type Lexer = (text: string) => Lexeme[];

/** The lexemes between two separators. */
export interface Clause {
  lexemes: Lexeme[];
  /** The tags of all `lexemes`. */
  tags: ReadonlySet<Tag>;
  /** The tags of the separators before and after the clause. */
  openingTags: readonly Tag[];
  closingTags: readonly Tag[];
  isParenthetical: boolean;
  /** Counts from 0 in each cell. */
  sentenceIndex: number;
  cell: Cell;
  line: Line;
}
