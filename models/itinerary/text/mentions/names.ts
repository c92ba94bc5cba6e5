import { isPlace } from '@/models/content/search/places';
import type { Candidate } from '@/models/content/search/types';

import { isAirport, isTown } from '../geography';
import { isSameSentence } from '../lexer/splitClauses';
import { hasTag } from '../lexer/tags';
import type { Clause, Lexeme, Tag } from '../lexer/types';
import type { Mention, Name, ResolvedMention } from './types';

/** Lists the lexemes of a line that have `tag`. */
export function listNames(clauses: readonly Clause[], tag: 'place' | 'unknown'): Name[] {
  const names: Name[] = [];
  clauses.forEach((clause, clauseIndex) => {
    const { lexemes } = clause;
    lexemes.forEach((lexeme, index) => {
      if (hasTag(lexeme, tag)) names.push({ lexemes, index, lexeme, clause, clauses, clauseIndex });
    });
  });
  return names;
}

/** Returns the likeliest reading of `lexeme`, whatever the rest of the trip. */
export const findReading = (lexeme: Lexeme | undefined) => lexeme?.candidates?.[0];

export const isKnownName = ({ candidates }: Lexeme) => !!candidates?.some(({ quality }) => quality === 'exact');

/** Says whether `lexeme` names a place, and not only a station. */
export const isPlaceName = ({ candidates }: Lexeme) =>
  !!candidates?.some(({ target, quality }) => quality === 'exact' && isPlace(target));

export const isAirportName = (lexeme: Lexeme | undefined) => isAirport(findReading(lexeme));

export function isTownName(lexeme: Lexeme | undefined): boolean {
  const reading = findReading(lexeme);
  return !!reading && isTown(reading);
}

export const findPreviousClause = ({ clauses, clauseIndex }: Name) => clauses[clauseIndex - 1];

export const findNextClause = ({ clauses, clauseIndex }: Name) => clauses[clauseIndex + 1];

/** Returns the lexeme before `name` in its line, whatever separates them. */
export const findPreviousLexeme = (name: Name) =>
  name.lexemes[name.index - 1] ?? findPreviousClause(name)?.lexemes.at(-1);

/** Returns the next clause if it is in the same sentence as `name`, with no "then" between. */
export function findContinuation(name: Name): Clause | undefined {
  const clause = findNextClause(name);
  return isSameSentence(name.clause, clause) && !clause!.openingTags.includes('then') ? clause : undefined;
}

/** Returns the clause that introduces that of `name` with a colon, as "Dinner" does in "Dinner: Kobe beef". */
export function findCaption(name: Name): Clause | undefined {
  return name.clause.openingTags.includes('colon') ? findPreviousClause(name) : undefined;
}

/** Returns the lexeme that `name` annotates in parentheses: "Hakuba" for "Hakuba (Nagano)". */
export function findAnnotatedLexeme(name: Name): Lexeme | undefined {
  const isAnnotation = name.clause.openingTags.includes('openParenthesis') && name.lexemes.length === 1;
  return isAnnotation ? findPreviousLexeme(name) : undefined;
}

/** Says whether `clause` has `tag` and no name of its own, so that it describes a name in another clause. */
export const isRemarkWith = (clause: Clause | undefined, tag: Tag) =>
  !!clause && clause.tags.has(tag) && !clause.tags.has('place');

/** Says whether `mention` is of a town, and nothing shows that the traveller only visits it. */
export function mayBeStay({ lexeme, certainty, isDayTrip, isEnRoute, clause }: Mention): boolean {
  return isTownName(lexeme) && certainty !== 'optional' && !isDayTrip && !isEnRoute && !clause.isParenthetical;
}

/** Says whether `mention` is of a covered place that the traveller goes to. */
export function isVisit<Item extends ResolvedMention>(mention: Item): mention is Item & { candidate: Candidate } {
  return mention.candidate !== null && mention.certainty !== 'optional';
}
