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
  /** True for the city in "Osaka (KIX)", which may only say where the airport is. */
  isAirportCity: boolean;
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
  areNightsAssumed?: boolean;
}
