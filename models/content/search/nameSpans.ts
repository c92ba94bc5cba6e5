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

/** Looks up consecutive folded words as one name. */
export type NameLookup = (run: readonly string[]) => ReturnType<typeof lookUpName>;

const lookUpWords: NameLookup = (run) => lookUpName(getKeys(run));

/** The cache is unbounded, and its results are shared, so callers must not change them. */
export function createCachedNameLookup(): NameLookup {
  const cache = new Map<string, ReturnType<NameLookup>>();
  return (run) => getOrInsert(cache, run.join(' '), () => lookUpWords(run));
}

/** Lists the runs of at least `minWordCount` folded `words` from `start` that are a whole name. */
export function listNameSpansAt(
  words: readonly string[],
  start: number,
  minWordCount = 1,
  lookUpRun = lookUpWords,
): NameSpan[] {
  const spans: NameSpan[] = [];
  for (let end = start + minWordCount; end <= words.length; end++) {
    const run = words.slice(start, end);
    const { candidates, isPrefix } = lookUpRun(run);
    if (candidates.length > 0) spans.push({ start, end, candidates });
    else if (!isPrefix && (run.length > MAX_LEADING_GENERIC_WORD_COUNT || !run.every(findGenericWord))) break;
  }
  return spans;
}

/** Lists every run of `tokens` that is a whole name, overlapping runs included. The time is linear in `tokens`. */
export function listNameSpans(tokens: readonly Token[]): NameSpan[] {
  const words = tokens.map((token) => token.text);
  return words.flatMap((_word, start) => listNameSpansAt(words, start));
}
