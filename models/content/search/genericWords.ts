import { genericWords } from '@/models/content/loader/search';
import type { GenericWord } from '@/models/content/schemas/search';
import { groupBy } from '@/utils/collections';
import { createLazyGetter, memoizeByIdentity } from '@/utils/lazy';

import { foldText } from './normalize';

export const listFoldedSpellings = memoizeByIdentity(({ word, synonyms = [] }: GenericWord) =>
  [word, ...synonyms].map(foldText),
);

const getWordsBySpelling = createLazyGetter(
  () => new Map(genericWords.flatMap((word) => listFoldedSpellings(word).map((spelling) => [spelling, word] as const))),
);

const getSpellingsByInitial = createLazyGetter(() => groupBy(getWordsBySpelling(), ([spelling]) => spelling.charAt(0)));

/** Looks up a word that accompanies names, such as "station" or "temple", in any language. */
export function findGenericWord(foldedText: string): GenericWord | undefined {
  return getWordsBySpelling().get(foldedText);
}

export function listGenericWordsByPrefix(prefix: string): GenericWord[] {
  const spellings = getSpellingsByInitial().get(prefix.charAt(0)) ?? [];
  return spellings.filter(([spelling]) => spelling.startsWith(prefix)).map(([, word]) => word);
}

/** Says whether `word` names a type of place, such as "castle" or "lake". */
export const isPlaceType = (word: GenericWord) => word.role === 'sight' || word.role === 'area';
