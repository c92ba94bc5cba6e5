import { listCandidates } from '@/models/content/search/candidates';
import { foldText, isAscii } from '@/models/content/search/normalize';
import { isPlace } from '@/models/content/search/places';
import type { Candidate } from '@/models/content/search/types';

import { replaceLexemes } from '../lexer/splitClauses';
import { hasTag, isFollowedBy, isPrecededBy, type Position } from '../lexer/tags';
import type { Clause, Lexeme } from '../lexer/types';
import type { Column } from '../vocabulary/types';

/** A search for misspellings is slow, so one text gets only this many. */
const MAX_SEARCH_COUNT = 24;
const MAX_CANDIDATE_COUNT = 3;
const MIN_LATIN_LENGTH = 4;
const MAX_LATIN_LENGTH = 20;
const MAX_OTHER_LENGTH = 7;

const PLACE_COLUMNS: readonly Column[] = ['origin', 'destination', 'location'];
/** The syllables of Hepburn romanisation. */
const ROMANISED_JAPANESE =
  /^(?:(?:kk|pp|[kgnbpmr])?[aiueo]|(?:[kgnhbpmr]?y|ss?h|t?ch|j)[auo]|(?:ss?h|t?ch|j|h)i|(?:ss?|z)[aueo]|(?:tt?|d|h)[aeo]|t?tsu|fu|wa|n(?![aiueoy]))+$/;

/** Says whether the word stands where only a name does: "→ Foo", "Foo 2 nights", "day trip to Foo". */
function isInNamePosition(position: Position, clause: Clause, nextClause: Clause | undefined): boolean {
  return (
    PLACE_COLUMNS.includes(clause.cell.column) ||
    isPrecededBy(position, ['arrow']) ||
    isFollowedBy(position, ['nights', 'dayTrip'], ['activity', 'overnight']) ||
    (isPrecededBy(position, ['nights', 'dayTrip', 'overnight', 'rail', 'bus', 'ferry', 'car'], ['at', 'to']) &&
      isPrecededBy(position, ['at', 'to'])) ||
    (position.index === 0 &&
      !clause.tags.has('place') &&
      !!nextClause?.isParenthetical &&
      hasTag(nextClause.lexemes[0], 'nights'))
  );
}

function resemblesName(text: string): boolean {
  const foldedText = foldText(text);
  if (!isAscii(foldedText)) return text.length >= 2 && text.length <= MAX_OTHER_LENGTH;
  return foldedText.length >= MIN_LATIN_LENGTH && ROMANISED_JAPANESE.test(foldedText);
}

/** Says whether `candidate` is so well known that a near miss of its name is a misspelling. */
export const isLikelyMisspelled = ({ target }: Candidate) => isPlace(target) && target.isMajor === true;

/** Returns a function that retags the unknown words of a line as `place` where they seem to be names. */
export function createUnknownNameMarker(): (clauses: readonly Clause[]) => Clause[] {
  const candidatesByText = new Map<string, Candidate[]>();
  function searchName(text: string): Candidate[] {
    if (!candidatesByText.has(text) && candidatesByText.size < MAX_SEARCH_COUNT) {
      candidatesByText.set(text, listCandidates(text, 'complete').slice(0, MAX_CANDIDATE_COUNT));
    }
    return candidatesByText.get(text) ?? [];
  }

  function markLexeme(clauses: readonly Clause[], clauseIndex: number, index: number): Lexeme {
    const clause = clauses[clauseIndex]!;
    const position = { lexemes: clause.lexemes, index };
    const lexeme = clause.lexemes[index]!;
    if (!hasTag(lexeme, 'unknown') || lexeme.text.length > MAX_LATIN_LENGTH) return lexeme;
    if (isPrecededBy(position, ['unknown', 'place', 'lodging', 'consumption'])) return lexeme;
    if (isFollowedBy(position, ['unknown', 'place', 'lodging', 'productSuffix'])) return lexeme;

    const isName = isInNamePosition(position, clause, clauses[clauseIndex + 1]);
    const followsLabel =
      index === 0 ? hasTag(clauses[clauseIndex - 1]?.lexemes.at(-1), 'time') : isPrecededBy(position, ['time', 'to']);
    const isCapitalised = /^[A-Z][a-z]{3}/.test(lexeme.text);
    if (!isName && !(followsLabel && isCapitalised && !isFollowedBy(position, ['to', 'arrow', 'number'])))
      return lexeme;
    const isPlausible = resemblesName(lexeme.text);
    if (!isPlausible && !/^[a-z]{5,}$/i.test(lexeme.text)) return lexeme;
    const candidates = searchName(lexeme.text);
    const isMisspelledBase =
      candidates[0] &&
      candidates[0].quality === 'approximate' &&
      isLikelyMisspelled(candidates[0]) &&
      Math.abs(candidates[0].target.nameEn.length - lexeme.text.length) <= 2;
    return isPlausible || isMisspelledBase ? { ...lexeme, tags: ['place'], candidates } : lexeme;
  }

  return (clauses) =>
    clauses.map((clause, clauseIndex) =>
      clause.tags.has('unknown')
        ? replaceLexemes(
            clause,
            clause.lexemes.map((_lexeme, index) => markLexeme(clauses, clauseIndex, index)),
          )
        : clause,
    );
}
