import { getOrInsert } from '@/utils/lazy';

import { findGenericWord } from './genericWords';
import { getKeys } from './keys';
import type { Token } from './normalize';
import { lookUpName } from './termMatches';
import type { Candidate } from './types';

/** A range of token indexes. `end` is exclusive. */
export interface TokenRange {
  start: number;
  end: number;
}

/** Consecutive tokens, and what they may denote. */
export interface NameSpan extends TokenRange {
  candidates: Candidate[];
}

/** A name can start with this many generic words, as "Aeropuerto Internacional de Kansai" does. */
const MAX_LEADING_GENERIC_WORD_COUNT = 3;

/** What each run of words in one text denotes. The lists are shared, so callers must not change them. */
export type NameCache = Map<string, Candidate[] | null>;

/** Returns null if no name starts with the folded `words`. */
function lookUpRun(words: readonly string[]): Candidate[] | null {
  const candidates = lookUpName(getKeys(words));
  if (candidates) return candidates;
  return words.length <= MAX_LEADING_GENERIC_WORD_COUNT && words.every(findGenericWord) ? [] : null;
}

/** Lists the runs of at least `minWordCount` of `tokens` from `start` that are a whole name. */
export function listNameSpansAt(
  tokens: readonly Token[],
  start: number,
  minWordCount: number,
  cache: NameCache,
): NameSpan[] {
  const spans: NameSpan[] = [];
  const words: string[] = [];
  const lookUpWords = () => lookUpRun(words);
  let cacheKey = '';
  for (let end = start + 1; end <= tokens.length; end++) {
    const { text } = tokens[end - 1]!;
    words.push(text);
    cacheKey += `${text} `;
    if (words.length < minWordCount) continue;
    const candidates = getOrInsert(cache, cacheKey, lookUpWords);
    if (!candidates) break;
    if (candidates.length > 0) spans.push({ start, end, candidates });
  }
  return spans;
}

/** Lists every run of `tokens` that is a whole name, overlapping runs included. The time is linear in `tokens`. */
export function listNameSpans(tokens: readonly Token[]): NameSpan[] {
  const cache: NameCache = new Map();
  return tokens.flatMap((_token, start) => listNameSpansAt(tokens, start, 1, cache));
}
