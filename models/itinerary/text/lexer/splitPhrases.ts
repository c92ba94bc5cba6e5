import { listNameSpans, type NameSpan, type TokenRange } from '@/models/content/search/nameSpans';
import { splitTokens, type Token } from '@/models/content/search/normalize';
import { isPlace } from '@/models/content/search/places';
import { getProminence, WELL_KNOWN_PROMINENCE } from '@/models/content/search/prominence';
import type { Candidate } from '@/models/content/search/types';
import { groupBy } from '@/utils/collections';

import { getKeywordTrie } from '../vocabulary';
import type { Lexeme, Meaning, Tag } from './types';

type Script = 'latin' | 'han' | 'hiragana' | 'katakana' | 'hangul';

interface Word extends Token {
  script: Script;
  /** True when it continues the word of the token before it. */
  isAttached: boolean;
}

interface Phrase extends TokenRange, Meaning {
  /** The tokens that it explains, less one of `PENALTIES`. */
  score: number;
}

/** One long phrase beats two short ones, a keyword beats a name, and two of either beat one little-known station. */
const PENALTIES = { keyword: 0.35, wellKnownName: 0.4, otherName: 0.9 };

/** These describe a name, and do not compete with it. */
const NAME_TAGS: readonly Tag[] = ['commonName', 'regionName'];

const FUNCTION_WORD_TAGS: readonly Tag[] = ['filler', 'and', 'to', 'at', 'on'];

/** Below these lengths, in letters for Latin and in characters otherwise, a name occurs by chance in ordinary words. */
const MIN_NAME_LENGTHS: Record<Script, { literal: number; respelled: number }> = {
  latin: { literal: 3, respelled: 4 },
  han: { literal: 2, respelled: 2 },
  hiragana: { literal: 4, respelled: 4 },
  katakana: { literal: 3, respelled: 4 },
  hangul: { literal: 2, respelled: 3 },
};

function getScript(character: string): Script {
  if (character < '\u3005') return 'latin';
  if (character >= '\u3041' && character <= '\u3096') return 'hiragana';
  if (character >= '\u30a1' && character <= '\u30fa') return 'katakana';
  return character >= '\uac00' && character <= '\ud7a3' ? 'hangul' : 'han';
}

function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const token of splitTokens(text)) {
    const previous = words.at(-1);
    const script = getScript(text.charAt(token.startIndex));
    words.push({ ...token, script, isAttached: previous?.endIndex === token.startIndex && previous.script === script });
  }
  return words;
}

/** A particle follows a word: the first syllable of a longer word is not one, and neither is a katakana. */
function canBeKeyword(words: readonly Word[], { start, end }: TokenRange): boolean {
  const { script, isAttached } = words[start]!;
  if (end - start > 1) return true;
  return script !== 'katakana' && (script !== 'hangul' || isAttached || !words[end]?.isAttached);
}

function listKeywords(words: readonly Word[]): Phrase[] {
  const keywords: Phrase[] = [];
  for (let start = 0; start < words.length; start++) {
    let node = getKeywordTrie().children.get(words[start]!.text);
    for (let end = start + 1; node; end++) {
      if (node.values.length > 0 && canBeKeyword(words, { start, end })) {
        keywords.push({ start, end, tags: node.values, score: end - start - PENALTIES.keyword });
      }
      node = node.children.get(words[end]?.text ?? '');
    }
  }
  return keywords;
}

const isLiteral = (candidate: Candidate) => candidate.cost <= 0;

function isFunctionWord({ text }: Word): boolean {
  const tags = getKeywordTrie().children.get(text)?.values ?? [];
  return tags.some((tag) => FUNCTION_WORD_TAGS.includes(tag));
}

/** Search accepts spellings that, in running text, are more often other words. */
function listPlausibleCandidates(words: readonly Word[], { start, end, candidates }: NameSpan): Candidate[] {
  const nameWords = words.slice(start, end);
  const [first, last] = [words[start]!, words[end - 1]!];
  const script = nameWords.some((word) => word.script === 'han') ? 'han' : first.script;
  const hasSpace = nameWords.some((word, index) => index > 0 && nameWords[index - 1]!.endIndex < word.startIndex);
  if (hasSpace && nameWords.every((word) => word.script === 'han')) return [];

  const length = script === 'latin' ? last.endIndex - first.startIndex : nameWords.length;
  if (length < MIN_NAME_LENGTHS[script].literal) {
    // One character is a name only between punctuation: 山口 → 萩.
    return words.length === 1 && script === 'han'
      ? candidates.filter((candidate) => isPlace(candidate.target) && isLiteral(candidate))
      : [];
  }
  const endsInsideWord = script === 'hangul' && hasSpace && words[end]?.isAttached;
  const mayBeRespelled =
    length >= MIN_NAME_LENGTHS[script].respelled && !isFunctionWord(first) && !isFunctionWord(last) && !endsInsideWord;
  // "As a" is not Asa, and "go to" is not Goto.
  const isPhrase = script === 'latin' && hasSpace && (isFunctionWord(first) || isFunctionWord(last));
  return candidates
    .filter((candidate) => mayBeRespelled || isLiteral(candidate))
    .filter(({ target }) => !isPhrase || isPlace(target) || /[ -]/.test(target.nameEn))
    .sort((a, b) => a.cost - b.cost);
}

function listPhrases(words: readonly Word[]): Phrase[] {
  const keywords = listKeywords(words);
  const describesName = (keyword: Phrase) => keyword.tags.some((tag) => NAME_TAGS.includes(tag));
  const nameTags = new Map(keywords.filter(describesName).map(({ start, end, tags }) => [`${start}-${end}`, tags]));
  const names = listNameSpans(words).flatMap((span): Phrase | [] => {
    const { start, end } = span;
    const candidates = listPlausibleCandidates(words, span);
    if (candidates.length === 0) return [];
    const isWellKnown = candidates.some(({ target }) => getProminence(target) >= WELL_KNOWN_PROMINENCE);
    const score = end - start - (isWellKnown ? PENALTIES.wellKnownName : PENALTIES.otherName);
    return { start, end, tags: ['place', ...(nameTags.get(`${start}-${end}`) ?? [])], candidates, score };
  });
  return [...keywords.filter((keyword) => !describesName(keyword)), ...names];
}

/** An unknown word of Hangul or katakana is skipped whole, so that no name is found inside it. */
function extendsUnknownWord(word: Word | undefined): boolean {
  return !!word?.isAttached && (word.script === 'hangul' || word.script === 'katakana');
}

/** Covers `words` with the phrases of the highest total score, by dynamic programming from the last word. */
function choosePhrases(words: readonly Word[]): Phrase[] {
  const phrasesByStart = groupBy(listPhrases(words), ({ start }) => start);
  const totalScores = new Array<number>(words.length + 1).fill(0);
  const bestPhrases = new Array<Phrase>(words.length);
  const getTotalScore = (phrase: Phrase) => phrase.score + totalScores[phrase.end]!;
  let unknownEnd = words.length;
  for (let start = words.length - 1; start >= 0; start--) {
    if (!extendsUnknownWord(words[start + 1])) unknownEnd = start + 1;
    let bestPhrase: Phrase = { start, end: unknownEnd, tags: ['unknown'], score: 0 };
    for (const phrase of phrasesByStart.get(start) ?? []) {
      if (getTotalScore(phrase) >= getTotalScore(bestPhrase)) bestPhrase = phrase;
    }
    bestPhrases[start] = bestPhrase;
    totalScores[start] = getTotalScore(bestPhrase);
  }

  const phrases: Phrase[] = [];
  for (let phrase = bestPhrases[0]; phrase; phrase = bestPhrases[phrase.end]) {
    const previous = phrases.at(-1);
    const continuesWord = previous?.score === 0 && phrase.score === 0 && words[phrase.start]!.isAttached;
    if (continuesWord) previous.end = phrase.end;
    else phrases.push(phrase);
  }
  return phrases;
}

/** Splits text without punctuation into names, keywords and unknown words. `offset` is the index of `text` in its cell. */
export function splitPhrases(text: string, offset: number): Lexeme[] {
  const words = splitWords(text);
  const lexemes: Lexeme[] = [];
  function addLexeme(startIndex: number, endIndex: number, { tags, candidates }: Meaning) {
    lexemes.push({
      text: text.slice(startIndex, endIndex),
      startIndex: offset + startIndex,
      endIndex: offset + endIndex,
      tags,
      candidates,
    });
  }

  let nameEndIndex: number | undefined;
  for (const phrase of choosePhrases(words)) {
    const [startIndex, endIndex] = [words[phrase.start]!.startIndex, words[phrase.end - 1]!.endIndex];
    const isName = phrase.tags.includes('place') || phrase.tags.includes('abroad');
    // A hyphen that is not part of a name, as it is in Hakone-Yumoto, joins the ends of a ride.
    if (isName && nameEndIndex === startIndex - 1 && text[nameEndIndex] === '-')
      addLexeme(nameEndIndex, startIndex, { tags: ['dash'] });
    addLexeme(startIndex, endIndex, phrase);
    nameEndIndex = isName ? endIndex : undefined;
  }
  return lexemes;
}
