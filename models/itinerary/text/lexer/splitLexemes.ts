import type { NameCache } from '@/models/content/search/nameSpans';
import { memoizeByValue } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { DATE_PATTERNS, PARTIAL_DATE_PATTERNS } from './datePatterns';
import { CJK_WEEKDAY_PATTERNS, DAY_GROUPS, ENGLISH_WEEKDAY_PATTERNS } from './dayPatterns';
import { MASK, type Pattern } from './pattern';
import { DURATION_GROUPS, FLIGHT_NUMBER_PATTERNS, NUMBER_PATTERNS, QUANTITY_PATTERNS } from './quantityPatterns';
import { createLexeme, splitPhrases } from './splitPhrases';
import { CONDITION_PATTERNS, GATEWAY_PATTERNS, PUNCTUATION_PATTERNS, SYMBOL_PATTERNS } from './symbolPatterns';
import type { Lexeme, Lexer } from './types';

/** In order of precedence: "Day 3 Apr 5" is a day number and a date, not 3 April. */
const PATTERN_GROUPS = [
  QUANTITY_PATTERNS,
  FLIGHT_NUMBER_PATTERNS,
  ...DAY_GROUPS,
  DATE_PATTERNS,
  ...DURATION_GROUPS,
  PARTIAL_DATE_PATTERNS,
  ENGLISH_WEEKDAY_PATTERNS,
  CJK_WEEKDAY_PATTERNS,
  NUMBER_PATTERNS,
  PUNCTUATION_PATTERNS,
  CONDITION_PATTERNS,
  GATEWAY_PATTERNS,
  SYMBOL_PATTERNS,
];

/** Full-width ASCII and the circled digits, each of which has a compatibility form of the same length. */
const WIDE_CHARACTER = /[\uff01-\uff5e①-⑨]/g;
const UNMASKED_TEXT = new RegExp(`[^${MASK} ][^${MASK}]*`, 'g');

/** An engine may compile a regular expression on its first use, and again for text outside Latin-1. */
export function* compilePatterns(): Task<void> {
  const regExps = PATTERN_GROUPS.flatMap(({ trigger, patterns }) => [trigger, ...patterns.map(({ regExp }) => regExp)]);
  for (const regExp of regExps) {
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
    lexemes.push(createLexeme(match[0], match.index, meaning));
    maskedText += text.slice(maskedText.length, match.index) + MASK.repeat(match[0].length);
  }
  return maskedText + text.slice(maskedText.length);
}

function splitLexemes(text: string, splitFragment: Lexer): Lexeme[] {
  const lexemes: Lexeme[] = [];
  let remainder = text.replace(WIDE_CHARACTER, (character) => character.normalize('NFKC'));
  for (const { trigger, patterns } of PATTERN_GROUPS) {
    if (!trigger.test(remainder)) continue;
    for (const pattern of patterns) remainder = extractMatches(remainder, pattern, lexemes);
  }
  for (let match = UNMASKED_TEXT.exec(remainder); match; match = UNMASKED_TEXT.exec(remainder)) {
    const offset = match.index;
    splitFragment(match[0].trimEnd()).forEach((phrase) =>
      lexemes.push(createLexeme(phrase.text, offset + phrase.startIndex, phrase)),
    );
  }
  return lexemes.sort((first, second) => first.startIndex - second.startIndex);
}

/** The names and phrases of an itinerary recur, so the lexer of one text reads each of them only once. */
export function createLexer(): Lexer {
  const nameCache: NameCache = new Map();
  const splitFragment = memoizeByValue((fragment: string) => splitPhrases(fragment, nameCache));
  return (text) => splitLexemes(text, splitFragment);
}
