import type { Candidate } from '@/models/content/search/types';

import type { Position } from '../lexer/tags';
import type { Clause, Lexeme } from '../lexer/types';
import type { StatedMode } from '../types';

/** A `place` lexeme in its line. */
export interface Name extends Position {
  lexeme: Lexeme;
  clause: Clause;
  /** All clauses of the line, and the index of `clause` in them. */
  clauses: readonly Clause[];
  clauseIndex: number;
}

/** `tentative` is asked about. `optional` is offered as a possibility or an alternative. */
export type Certainty = 'planned' | 'tentative' | 'optional';

/** What the words around a name say about travel to it. */
export interface Movement {
  isOrigin: boolean;
  isDestination: boolean;
  isDayTrip: boolean;
  isEnRoute: boolean;
  /** Set when the traveller arrives or departs there. At an airport, that is the start or end of the trip. */
  gateway: 'arrival' | 'departure' | null;
  /** True for the city in "Osaka (KIX)", which may only say where the airport is. */
  isAirportCity: boolean;
}

/** A name that the text does not rule out, with what the text says about it. */
export interface Mention extends Name, Movement {
  kind: 'mention';
  certainty: Certainty;
  /** `here` for "hotel in Ueno". `nearby` for "Toshogu, then check in". */
  overnight: 'here' | 'nearby' | null;
  nights: number | null;
  mode: StatedMode | null;
}

export interface ResolvedMention extends Mention {
  /** The reading that fits the trip. Null if there is none. */
  candidate: Candidate | null;
  /** True when no other name of the trip is nearby to confirm `candidate`. */
  isIsolated: boolean;
  /** True when it is named only in passing, and was accepted because it is near another place. */
  isIncidental: boolean;
}
