import { findGenericWord } from './genericWords';
import { getKeys } from './keys';
import type { Token } from './normalize';
import { isTermPrefix } from './termIndex';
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

/** Lists every run of `tokens` that is a whole name, overlapping runs included. The time is linear in `tokens`. */
export function listNameSpans(tokens: readonly Token[]): NameSpan[] {
  const words = tokens.map((token) => token.text);
  const spans: NameSpan[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const run = words.slice(start, end);
      const keys = getKeys(run);
      if (isTermPrefix(keys.literalKey) || isTermPrefix(keys.looseKey)) {
        const candidates = listExactMatches(keys);
        if (candidates.length > 0) spans.push({ start, end, candidates });
      } else if (run.length > MAX_LEADING_GENERIC_WORD_COUNT || !run.every(findGenericWord)) {
        break;
      }
    }
  }
  return spans;
}
