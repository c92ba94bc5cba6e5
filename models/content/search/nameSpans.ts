import { findGenericWord } from './genericWords';
import { getKeys } from './keys';
import type { Token } from './normalize';
import { findFirstKey } from './termIndex';
import { listExactMatches } from './termMatches';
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

/** Lists the runs of at least `minWordCount` folded `words` from `start` that are a whole name. */
export function listNameSpansAt(words: readonly string[], start: number, minWordCount = 1): NameSpan[] {
  const spans: NameSpan[] = [];
  for (let end = start + minWordCount; end <= words.length; end++) {
    const run = words.slice(start, end);
    const keys = getKeys(run);
    const literalMatch = findFirstKey(keys.literalKey);
    const looseMatch = keys.looseKey === keys.literalKey ? literalMatch : findFirstKey(keys.looseKey);
    if (literalMatch === keys.literalKey || looseMatch === keys.looseKey) {
      const candidates = listExactMatches(keys);
      if (candidates.length > 0) spans.push({ start, end, candidates });
    } else if (!literalMatch && !looseMatch) {
      if (run.length > MAX_LEADING_GENERIC_WORD_COUNT || !run.every(findGenericWord)) break;
    }
  }
  return spans;
}

/** Lists every run of `tokens` that is a whole name, overlapping runs included. The time is linear in `tokens`. */
export function listNameSpans(tokens: readonly Token[]): NameSpan[] {
  const words = tokens.map((token) => token.text);
  return words.flatMap((_word, start) => listNameSpansAt(words, start));
}
