import wordFile from '@/assets/content/survival/searchWords.json';
import { countEdits } from '@/models/content/search/editDistance';
import { createLazyGetter } from '@/utils/lazy';

const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

const IGNORED_WORDS = new Set(wordFile.ignored.split(' '));

/** Discards case, character width, macrons and punctuation. */
function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .normalize('NFC')
    .toLowerCase();
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Reduces English inflections ("closed", "closes") and spelled-out long vowels ("jiyuuseki") to one form. */
function stemWord(word: string): string {
  return word
    .replace(/(?<=\w{2}[^s])s$/, '')
    .replace(/(?<=\w{4})(?:ing|ed|e)$/, '')
    .replace(/([bgmnpt])\1$/, '$1')
    .replace(/([ou])u/g, '$1');
}

const getSynonymIndex = createLazyGetter(() => {
  const groups = wordFile.synonyms.map((group) => splitWords(group).map(stemWord));
  return new Map(groups.flatMap((group) => group.map((term) => [term, group] as const)));
});

/** Lists the distinct search terms of `text`. Common words count only when there are no others. */
export function listTerms(text: string): string[] {
  const words = splitWords(text);
  const significantWords = words.filter((word) => !IGNORED_WORDS.has(word));
  return [...new Set((significantWords.length > 0 ? significantWords : words).map(stemWord))];
}

function listClosestTerms(queryTerm: string, vocabulary: readonly string[]): string[] {
  if (queryTerm.length < MIN_LENGTH_FOR_ONE_TYPO) return [];
  const maxDistance = queryTerm.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  // A first letter is rarely mistyped, and changing it makes another word: "fever" is not "severe".
  const candidates = vocabulary.filter((term) => term[0] === queryTerm[0]);
  const distances = candidates.map((term) => countEdits(queryTerm, term, maxDistance, 'whole'));
  const minDistance = Math.min(maxDistance, ...distances);
  return candidates.filter((_, index) => distances[index] === minDistance);
}

function listSpellingMatches(queryTerm: string, vocabulary: readonly string[]): string[] {
  // Japanese has no spaces, so a term may be a whole clause. A query may also put a number before a sign: 3番線.
  if (/\W/.test(queryTerm)) return vocabulary.filter((term) => term.includes(queryTerm) || queryTerm.endsWith(term));
  if (vocabulary.includes(queryTerm)) return [queryTerm];
  const completedTerms = vocabulary.filter((term) => term.startsWith(queryTerm));
  return completedTerms.length > 0 ? completedTerms : listClosestTerms(queryTerm, vocabulary);
}

export function buildVocabulary(indexedTerms: Iterable<string>): string[] {
  return [...new Set([...indexedTerms, ...getSynonymIndex().keys()])];
}

/** Lists the terms that `queryTerm` may mean (itself, else its completions, else its corrections) and their synonyms. */
export function listMatchingTerms(queryTerm: string, vocabulary: readonly string[]): string[] {
  return listSpellingMatches(queryTerm, vocabulary).flatMap((term) => getSynonymIndex().get(term) ?? term);
}
