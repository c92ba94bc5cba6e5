import { listCandidates } from '@/models/content/search/candidates';
import { countEdits } from '@/models/content/search/editDistance';
import { foldText } from '@/models/content/search/normalize';
import { isPlace } from '@/models/content/search/places';
import type { Candidate } from '@/models/content/search/types';
import { memoizeByValue } from '@/utils/lazy';

import { isMajor } from '../geography';
import { replaceLexemes } from '../lexer/splitClauses';
import { findTag, hasTag, isFollowedBy, isLatin, isPrecededBy } from '../lexer/tags';
import type { Clause, Lexeme, Tag } from '../lexer/types';
import type { Column } from '../vocabulary/types';
import { findNextClause, findPreviousLexeme, listNames } from './names';
import type { Name } from './types';

const MAX_CANDIDATE_COUNT = 3;
const MAX_LENGTH_DIFFERENCE = 2;

const PLACE_COLUMNS: readonly Column[] = ['origin', 'destination', 'location'];
/** A flight can go abroad, so it is not among these. */
const VISIT_TAGS: Tag[] = ['nights', 'dayTrip', 'overnight', 'rail', 'bus', 'ferry', 'car'];

const HEPBURN_SYLLABLES = [
  '(?:kk|pp|[kgnbpmr])?[aiueo]',
  '(?:[kgnhbpmr]?y|ss?h|t?ch|j)[auo]',
  '(?:ss?h|t?ch|j|h)i',
  '(?:ss?|z)[aueo]',
  '(?:tt?|d|h)[aeo]',
  't?tsu|fu|wa|n(?![aiueoy])',
];
const ROMANISED_NAME = new RegExp(`^(?=.{4,20}$)(?:${HEPBURN_SYLLABLES.join('|')})+$`);
/** The excluded syllables end Korean verbs. */
const CJK_NAME = /^.{1,6}[^서며요해는은]$/;
const SEARCHABLE_WORD = /^[a-z]{5,20}$/i;

/** Says whether the word stands where only a name does: "→ X", "X 2 nights", "X (2 nights)", "day trip to X". */
function isInNamePosition(word: Name): boolean {
  const { clause, index } = word;
  if (PLACE_COLUMNS.includes(clause.cell.column) || isPrecededBy(word, ['arrow'])) return true;
  if (isFollowedBy(word, index === 0 ? ['nights', 'dayTrip'] : ['nights'], ['activity', 'overnight'])) return true;
  // "Kyoto 3, X 2".
  if (isFollowedBy(word, ['number']) && hasTag(findPreviousLexeme(word), 'number', 'nights')) return index === 0;
  const preposition = findTag(word, -1, ['at', 'to']);
  if (preposition) return isPrecededBy(preposition, VISIT_TAGS);
  const precedesNights = clause.closingTags.includes('openParenthesis') && findNextClause(word)?.tags.has('nights');
  return index === 0 && !clause.tags.has('place') && !!precedesNights;
}

/** "Day 4: X" and "to X", but not "Day 4: X to Kyoto", where X is a train. */
function isCapitalisedTopic(word: Name): boolean {
  if (!hasTag(findPreviousLexeme(word), 'time', 'to')) return false;
  return /^[A-Z][a-z]/.test(word.lexeme.text) && !isFollowedBy(word, ['to', 'arrow', 'number']);
}

function mayBeName(word: Name): boolean {
  if (isPrecededBy(word, ['unknown', 'place', 'lodging', 'consumption'])) return false;
  if (isFollowedBy(word, ['unknown', 'place', 'lodging', 'productSuffix'])) return false;
  return isInNamePosition(word) || isCapitalisedTopic(word);
}

function isMisspelling(text: string, candidate: Candidate | undefined): boolean {
  if (candidate?.quality !== 'approximate' || !isMajor(candidate)) return false;
  return Math.abs(candidate.target.nameEn.length - text.length) <= MAX_LENGTH_DIFFERENCE;
}

/**
 * A shortened name can be that of any place, and a misspelled one only that of a major place. A well-formed name that
 * is two edits away, as Koguchi is from Kochi, is more probably another place.
 */
export function isAcceptableGuess(text: string, candidate: Candidate): boolean {
  if (candidate.quality === 'abbreviated') return isPlace(candidate.target);
  const name = foldText(text);
  const isOtherName = ROMANISED_NAME.test(name) && countEdits(name, foldText(candidate.target.nameEn), 1, 'prefix') > 1;
  return isMajor(candidate) && !isOtherName;
}

/** Returns the clauses of each line, with `place` as the tag of each unknown word that seems to be a name. */
export function markUnknownNames(lines: readonly Clause[][]): Clause[][] {
  const listGuesses = memoizeByValue((text: string) => listCandidates(text, 'complete').slice(0, MAX_CANDIDATE_COUNT));
  const replacements = new Map<Lexeme, Lexeme>();
  for (const { lexeme } of lines.flatMap((clauses) => listNames(clauses, 'unknown')).filter(mayBeName)) {
    const { text } = lexeme;
    const resemblesName = isLatin(lexeme) ? ROMANISED_NAME.test(foldText(text)) : CJK_NAME.test(text);
    if (!resemblesName && !SEARCHABLE_WORD.test(text)) continue;
    const candidates = listGuesses(text);
    if (resemblesName || isMisspelling(text, candidates[0])) {
      replacements.set(lexeme, { ...lexeme, tags: ['place'], candidates });
    }
  }
  return replaceLexemes(lines, replacements);
}
