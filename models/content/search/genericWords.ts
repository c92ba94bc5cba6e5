import { genericWords } from '@/models/content/loader/search';
import type { GenericWord } from '@/models/content/schemas/search';
import { createLazyGetter, memoizeByIdentity } from '@/utils/lazy';

import { foldText } from './normalize';

export const listFoldedSpellings = memoizeByIdentity(({ word, synonyms = [] }: GenericWord) =>
  [word, ...synonyms].map(foldText),
);

const getWordsBySpelling = createLazyGetter(
  () => new Map(genericWords.flatMap((word) => listFoldedSpellings(word).map((spelling) => [spelling, word] as const))),
);

const getSpellingPrefixes = createLazyGetter(() => {
  const prefixes = new Set<string>();
  for (const spelling of getWordsBySpelling().keys()) {
    for (let length = 1; length < spelling.length; length++) prefixes.add(spelling.slice(0, length));
  }
  return prefixes;
});

/** Looks up a word that accompanies names, such as "station" or "temple", in any language. */
export function findGenericWord(foldedText: string): GenericWord | undefined {
  return getWordsBySpelling().get(foldedText);
}

export function isUnfinishedGenericWord(foldedText: string): boolean {
  return getSpellingPrefixes().has(foldedText);
}

/** Says whether `word` names a type of place, such as "castle" or "lake". */
export const isPlaceType = (word: GenericWord) => word.role === 'sight' || word.role === 'area';
