import type { Task } from '@/utils/task';

import { DATE_PATTERNS, PARTIAL_DATE_PATTERNS } from './datePatterns';
import { DAY_NUMBER_PATTERNS, RELATIVE_DAY_PATTERNS, WEEKDAY_PATTERNS } from './dayPatterns';
import { MASK, type Pattern } from './pattern';
import { DURATION_PATTERNS, NUMBER_PATTERN, QUANTITY_PATTERNS } from './quantityPatterns';
import { splitPhrases } from './splitPhrases';
import { SYMBOL_PATTERNS } from './symbolPatterns';
import type { Lexeme } from './types';

/** In order of precedence: "Day 3 Apr 5" is a day number and a date, not 3 April. */
const PATTERNS = [
  ...QUANTITY_PATTERNS,
  ...RELATIVE_DAY_PATTERNS,
  ...DAY_NUMBER_PATTERNS,
  ...DATE_PATTERNS,
  ...DURATION_PATTERNS,
  ...PARTIAL_DATE_PATTERNS,
  ...WEEKDAY_PATTERNS,
  NUMBER_PATTERN,
  ...SYMBOL_PATTERNS,
];

/** Full-width ASCII and the circled digits, each of which has a compatibility form of the same length. */
const WIDE_CHARACTER = /[\uff01-\uff5e①-⑨]/g;
const UNMASKED_TEXT = new RegExp(`[^${MASK} ][^${MASK}]*`, 'g');

/** An engine may compile a regular expression on its first use, and again for text outside Latin-1. */
export function* compilePatterns(): Task<void> {
  for (const { regExp } of PATTERNS) {
    for (const text of ['a', 'あ']) text.search(regExp);
    yield;
  }
}

/** Adds the matches of `pattern` to `lexemes`, and returns `text` with them masked. */
function extractMatches(text: string, { regExp, read }: Pattern, lexemes: Lexeme[]): string {
  let maskedText = '';
  for (let match = regExp.exec(text); match; match = regExp.exec(text)) {
    const meaning = read(match);
    if (!meaning) continue;
    lexemes.push({ ...meaning, text: match[0], startIndex: match.index, endIndex: regExp.lastIndex });
    maskedText += text.slice(maskedText.length, match.index) + MASK.repeat(match[0].length);
  }
  return maskedText + text.slice(maskedText.length);
}

/** Splits the text of a cell into lexemes, in order. */
export function splitLexemes(text: string): Lexeme[] {
  const lexemes: Lexeme[] = [];
  let remainder = text.replace(WIDE_CHARACTER, (character) => character.normalize('NFKC'));
  for (const pattern of PATTERNS) remainder = extractMatches(remainder, pattern, lexemes);
  const phrases = [...remainder.matchAll(UNMASKED_TEXT)].flatMap((match) => splitPhrases(match[0], match.index));
  return lexemes.concat(phrases).sort((first, second) => first.startIndex - second.startIndex);
}
