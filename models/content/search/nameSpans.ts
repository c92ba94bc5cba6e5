import { memoizeByValue } from '@/utils/lazy';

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

/**
 * Returns what the folded words of `run`, joined with spaces, denote, or null if no name starts with them. Results are
 * shared, so callers must not change them.
 */
export type NameLookup = (run: string) => Candidate[] | null;

function lookUpRun(run: string): Candidate[] | null {
  const words = run.split(' ');
  const candidates = lookUpName(getKeys(words));
  if (candidates) return candidates;
  return words.length <= MAX_LEADING_GENERIC_WORD_COUNT && words.every(findGenericWord) ? [] : null;
}

/** The cache is unbounded, so a lookup must serve only one text. */
export const createNameLookup = (): NameLookup => memoizeByValue(lookUpRun);

/** Lists the runs of at least `minWordCount` of `tokens` from `start` that are a whole name. */
export function listNameSpansAt(
  tokens: readonly Token[],
  start: number,
  minWordCount: number,
  lookUp: NameLookup,
): NameSpan[] {
  const spans: NameSpan[] = [];
  let run = tokens[start]!.text;
  for (let end = start + 1; end <= tokens.length; end++) {
    if (end > start + 1) run += ` ${tokens[end - 1]!.text}`;
    if (end - start < minWordCount) continue;
    const candidates = lookUp(run);
    if (!candidates) break;
    if (candidates.length > 0) spans.push({ start, end, candidates });
  }
  return spans;
}

/** Lists every run of `tokens` that is a whole name, overlapping runs included. The time is linear in `tokens`. */
export function listNameSpans(tokens: readonly Token[]): NameSpan[] {
  const lookUp = createNameLookup();
  return tokens.flatMap((_token, start) => listNameSpansAt(tokens, start, 1, lookUp));
}
