import { countEdits, coversMask, getCharacterMask, isSameWord } from './editDistance';
import { isAscii } from './normalize';
import type { Phrase } from './phrases';
import { getTerms, type Term } from './terms';

export type MatchKind = 'exact' | 'prefix' | 'word' | 'suffix';

export interface TermMatch {
  term: Term;
  kind: MatchKind;
  editCount: number;
}

const MIN_WORD_MATCH_LENGTH = 2;
const MIN_SUFFIX_MATCH_LENGTH = 5;
const MIN_MISSPELLED_LENGTH = 4;
/** A shorter key is one edit away from too many unrelated names, unless the initial and the length agree. */
const MIN_LOOSELY_MISSPELLED_LENGTH = 6;
const MAX_EDIT_COUNT = 2;
const WELL_KNOWN_PROMINENCE = 2.5;

function getMatchKind(term: Term, { key, words, extraWords, isAtEnd }: Phrase): MatchKind | null {
  const index = term.key.indexOf(key);
  if (index < 0) return null;
  if (term.key === key) return 'exact';
  if (!isAscii(key)) return index === 0 ? 'prefix' : 'word';

  if (extraWords.length > 0) {
    const isInQuery = (word: string) => words.includes(word) || extraWords.some((extra) => isSameWord(extra, word));
    // The query has all the term's words, in another order or with others between them.
    if (term.words.every(isInQuery)) return 'exact';
  }
  // Only the end of a query can be unfinished: the "Ise" of "Ise Shrine" is not the start of "Isehara".
  if (!isAtEnd && !words.every((word) => term.words.includes(word))) return null;
  if (index === 0) return 'prefix';
  if (key.length < MIN_WORD_MATCH_LENGTH) return null;
  if (term.words.some((word) => word.startsWith(key))) return 'word';
  return key.length >= MIN_SUFFIX_MATCH_LENGTH && term.key.endsWith(key) ? 'suffix' : null;
}

/** Lists the terms that contain `phrase`. */
export function listLiteralMatches(phrase: Phrase): TermMatch[] {
  const keyMask = getCharacterMask(phrase.key);
  const matches: TermMatch[] = [];
  for (const term of getTerms(phrase.key)) {
    const kind = (term.characterMask & keyMask) === keyMask && getMatchKind(term, phrase);
    if (kind) matches.push({ term, kind, editCount: 0 });
  }
  return matches;
}

function getMaxEditCount(term: Term, key: string): number {
  if (term.key[0] !== key[0]) return key.length >= MIN_LOOSELY_MISSPELLED_LENGTH ? 1 : 0;
  const minLengthForTwoEdits = term.target.prominence >= WELL_KNOWN_PROMINENCE ? 7 : 9;
  return key.length >= minLengthForTwoEdits ? MAX_EDIT_COUNT : 1;
}

function findMisspelledMatch(term: Term, key: string, keyMask: number): TermMatch | null {
  const maxEditCount = getMaxEditCount(term, key);
  if (!coversMask(term.characterMask, keyMask, maxEditCount) || term.key.startsWith(key)) return null;

  if (Math.abs(term.key.length - key.length) <= maxEditCount) {
    const editCount = countEdits(key, term.key, maxEditCount, 'whole');
    if (editCount <= maxEditCount) return { term, kind: 'exact', editCount };
  }
  const isUnfinished = key.length >= MIN_LOOSELY_MISSPELLED_LENGTH && countEdits(key, term.key, 1, 'prefix') === 1;
  return isUnfinished ? { term, kind: 'prefix', editCount: 1 } : null;
}

/** Lists the terms of which the phrase is a misspelling, whole or unfinished. */
export function listMisspelledMatches({ key }: Phrase): TermMatch[] {
  if (key.length < MIN_MISSPELLED_LENGTH) return [];
  const keyMask = getCharacterMask(key);
  const matches: TermMatch[] = [];
  for (const term of getTerms(key)) {
    const match = coversMask(term.characterMask, keyMask, MAX_EDIT_COUNT) && findMisspelledMatch(term, key, keyMask);
    if (match) matches.push(match);
  }
  return matches;
}
