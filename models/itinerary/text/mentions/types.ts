import type { Candidate } from '@/models/content/search/types';

import type { Position } from '../lexer/tags';
import type { Clause, Lexeme } from '../lexer/types';
import type { StatedMode } from '../types';

/** A lexeme that is, or may be, the name of a place. */
export interface Name extends Position {
  lexeme: Lexeme;
  clause: Clause;
  /** All clauses of the line, and the index of `clause` in them. */
  clauses: readonly Clause[];
  clauseIndex: number;
}

/** `tentative` is asked about. `optional` is offered as a possibility or an alternative. */
export type Certainty = 'planned' | 'tentative' | 'optional';

/**
 * How surely the text uses a name as a place, from the strongest.
 * - `stated`: the traveller goes to it, leaves it or sleeps at it.
 * - `headline`: it is the first name of a day.
 * - `topic`: it is one of those, but among words that may give it another sense.
 * - `listed`: it starts a clause, or an item of a list.
 * - `located`: something happens "in" or "at" it, or comes from it.
 * - `embedded`: it stands among other words.
 * - `modifier`: it describes the unknown word after it, or is part of a remark.
 */
export type Evidence = 'stated' | 'headline' | 'topic' | 'listed' | 'located' | 'embedded' | 'modifier';

/** At an airport, these are the start and the end of the trip. */
export type Gateway = 'arrival' | 'departure';

/** A name, with what the words around it say. */
export interface Mention extends Name {
  kind: 'mention';
  certainty: Certainty;
  isOrigin: boolean;
  isDestination: boolean;
  isDayTrip: boolean;
  isEnRoute: boolean;
  gateway: Gateway | null;
  /** `here` for "hotel in Ueno". `nearby` for "Toshogu, then check in". */
  overnight: 'here' | 'nearby' | null;
  nights: number | null;
  mode: StatedMode | null;
  /** True when a later sentence cancels it. `certainty` is then `optional`. */
  isCancelled?: boolean;
}

export interface ResolvedMention extends Mention {
  /** The reading that fits the trip. Null if there is none. */
  candidate: Candidate | null;
  /** True when `candidate` is not a major place, and no other name of the trip is nearby to confirm it. */
  isIsolated: boolean;
  /** True when it is named only in passing, and was accepted because it is near another place. */
  isIncidental: boolean;
  evidence: Evidence;
  /** True when the text does not name `candidate` on this day, but the mention implies it. */
  isImplied?: boolean;
  areNightsAssumed?: boolean;
  /** True when its one night is spent on the way there. */
  isOnBoard?: boolean;
}
