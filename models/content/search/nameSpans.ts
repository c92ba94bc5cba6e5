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

/** The results of `lookUpRun` in one text, by its words. They are shared, so callers must not change them. */
export type NameCache = Map<string, Candidate[] | null>;

/** Returns null if no name starts with `run`. */
function lookUpRun(run: readonly string[]): Candidate[] | null {
  const isGeneric = () => run.length <= MAX_LEADING_GENERIC_WORD_COUNT && run.every(findGenericWord);
  return lookUpName(getKeys(run)) ?? (isGeneric() ? [] : null);
}

/** Lists the runs of at least `minWordCount` folded `words` from `start` that are a whole name. */
export function listNameSpansAt(
  words: readonly string[],
  start: number,
  minWordCount: number,
  cache: NameCache,
): NameSpan[] {
  const spans: NameSpan[] = [];
  let cacheKey = '';
  for (let end = start + 1; end <= words.length; end++) {
    cacheKey += `${words[end - 1]} `;
    if (end - start < minWordCount) continue;
    let candidates = cache.get(cacheKey);
    if (candidates === undefined) {
      candidates = lookUpRun(words.slice(start, end));
      cache.set(cacheKey, candidates);
    }
    if (!candidates) break;
    if (candidates.length > 0) spans.push({ start, end, candidates });
  }
  return spans;
}

/** Lists every run of `tokens` that is a whole name, overlapping runs included. The time is linear in `tokens`. */
export function listNameSpans(tokens: readonly Token[]): NameSpan[] {
  const words = tokens.map((token) => token.text);
  const cache: NameCache = new Map();
  return words.flatMap((_word, start) => listNameSpansAt(words, start, 1, cache));
}
