import type { NameCache } from '@/models/content/search/nameSpans';

import { isCertainName, listPhrasesAt, type Phrase } from './phrases';
import type { Lexeme, Meaning } from './types';
import { splitWords, type Word } from './words';

/** The best phrases for the words up to `phrase.end`. */
interface Path {
  phrase: Phrase;
  score: number;
  previous: Path | undefined;
}

const UNKNOWN_TAGS = ['unknown'] as const;

/** An unknown word of Hangul or katakana is skipped whole, so that no name is found inside it. */
function listUnknownWordEnds(words: readonly Word[]): number[] {
  const ends = words.map((_word, index) => index + 1);
  for (let index = words.length - 1; index > 0; index--) {
    const { script, isAttached } = words[index]!;
    if (isAttached && (script === 'hangul' || script === 'katakana')) ends[index - 1] = ends[index]!;
  }
  return ends;
}

/** Covers `words` with the phrases of the highest total score, by dynamic programming. */
function findBestPath(words: readonly Word[], nameCache: NameCache): Path | undefined {
  const unknownWordEnds = listUnknownWordEnds(words);
  const pathsByEnd = new Array<Path | undefined>(words.length + 1);
  function addPhrase(phrase: Phrase) {
    const previous = pathsByEnd[phrase.start];
    const score = (previous?.score ?? 0) + phrase.score;
    if (score > (pathsByEnd[phrase.end]?.score ?? -1)) pathsByEnd[phrase.end] = { phrase, score, previous };
  }

  for (let start = 0; start < words.length; start++) {
    if (start > 0 && !pathsByEnd[start]) continue;
    const phrases = listPhrasesAt(words, start, nameCache);
    phrases.forEach(addPhrase);
    if (!phrases.some(isCertainName)) addPhrase({ start, end: unknownWordEnds[start]!, tags: UNKNOWN_TAGS, score: 0 });
  }
  return pathsByEnd[words.length];
}

/** Lists the phrases of `lastPath` in order, with adjacent unknown characters joined into one word. */
function listPhrases(lastPath: Path | undefined, words: readonly Word[]): Phrase[] {
  const phrases: Phrase[] = [];
  let next: Phrase | undefined;
  for (let path = lastPath; path; path = path.previous) {
    if (path.phrase.tags === UNKNOWN_TAGS && next?.tags === UNKNOWN_TAGS && words[next.start]!.isAttached) {
      next.start = path.phrase.start;
    } else {
      next = path.phrase;
      phrases.push(next);
    }
  }
  return phrases.reverse();
}

/** Splits text without punctuation into names, keywords and unknown words. */
export function splitPhrases(text: string, nameCache: NameCache): Lexeme[] {
  const words = splitWords(text);
  const lexemes: Lexeme[] = [];
  function addLexeme(start: number, end: number, meaning: Meaning) {
    lexemes.push(createLexeme(text.slice(start, end), start, meaning));
  }

  let nameEnd: number | undefined;
  for (const phrase of listPhrases(findBestPath(words, nameCache), words)) {
    const start = words[phrase.start]!.startIndex;
    const end = words[phrase.end - 1]!.endIndex;
    const isName = phrase.tags.includes('place') || phrase.tags.includes('abroad');
    // A hyphen that is not part of a name, as it is in Hakone-Yumoto, joins the ends of a ride.
    if (isName && nameEnd === start - 1 && text[nameEnd] === '-') addLexeme(nameEnd, start, { tags: ['dash'] });
    addLexeme(start, end, phrase);
    nameEnd = isName ? end : undefined;
  }
  return lexemes;
}

export function createLexeme(
  text: string,
  startIndex: number,
  { tags, candidates, references, count }: Meaning,
): Lexeme {
  return { text, startIndex, endIndex: startIndex + text.length, tags, candidates, references, count };
}
