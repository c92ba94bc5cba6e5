import { listNameSpansAt, type NameCache, type NameSpan, type TokenRange } from '@/models/content/search/nameSpans';
import { isPlace } from '@/models/content/search/places';
import type { Candidate } from '@/models/content/search/types';

import { isMajor, isWellKnown } from '../geography';
import { getKeywordTrie, listTrieMatches } from '../vocabulary';
import type { Meaning, Tag } from './types';
import type { Script, Word } from './words';

/** A keyword, a name or an unknown word. */
export interface Phrase extends TokenRange, Meaning {
  /** The number of words that it explains, less one of `PENALTIES`. */
  score: number;
}

/** One long phrase beats two short ones, a keyword beats a name, and two of either beat one little-known station. */
const PENALTIES = { keyword: 0.35, wellKnownName: 0.4, otherName: 0.9 };

const MIN_CERTAIN_NAME_LENGTH = 4;

const FUNCTION_WORD_TAGS: readonly Tag[] = ['filler', 'and', 'to', 'at', 'on'];

/** Below these lengths, in letters for Latin and in characters otherwise, a name occurs by chance in ordinary words. */
const MIN_NAME_LENGTHS: Record<Script, { literal: number; respelled: number }> = {
  latin: { literal: 3, respelled: 4 },
  han: { literal: 2, respelled: 2 },
  hiragana: { literal: 4, respelled: 4 },
  katakana: { literal: 3, respelled: 4 },
  hangul: { literal: 2, respelled: 3 },
};

/** The first syllable of a Korean word is a keyword only if a particle is the rest. One katakana never is. */
function canBeKeyword(words: readonly Word[], index: number): boolean {
  const { script, isAttached } = words[index]!;
  if (script !== 'hangul') return script !== 'katakana';
  const next = words[index + 1];
  return (
    isAttached ||
    !next?.isAttached ||
    (isFunctionWord(next) && !words[index + 2]?.isAttached && !isFunctionWord(words[index]!))
  );
}

function listKeywordsAt(words: readonly Word[], start: number): Phrase[] {
  const keywords: Phrase[] = [];
  listTrieMatches(getKeywordTrie(), words, start).forEach(({ end, values: tags }) => {
    if (end - start > 1 || canBeKeyword(words, start))
      keywords.push({ start, end, tags, score: end - start - PENALTIES.keyword });
  });
  return keywords;
}

/** Only a name that is spelled as in the content has no positive cost. */
const isLiteral = (candidate: Candidate) => candidate.cost <= 0;

function isFunctionWord({ text }: Word): boolean {
  const tags = getKeywordTrie().get(text) ?? [];
  return tags.some((tag) => FUNCTION_WORD_TAGS.includes(tag));
}

/** Station search accepts spellings that, in running text, are more often other words. */
function listPlausibleCandidates(words: readonly Word[], { start, end, candidates }: NameSpan): Candidate[] {
  const nameWords = words.slice(start, end);
  const first = words[start]!;
  const last = words[end - 1]!;
  const script = nameWords.some((word) => word.script === 'han') ? 'han' : first.script;
  const hasSpace = nameWords.some((word, index) => index > 0 && nameWords[index - 1]!.endIndex < word.startIndex);
  if (hasSpace && nameWords.every((word) => word.script === 'han')) return [];

  if (script === 'han' && nameWords.length === 1)
    return candidates.filter((item) => isPlace(item.target) && isLiteral(item));
  const length = script === 'latin' ? last.endIndex - first.startIndex : nameWords.length;
  if (length < MIN_NAME_LENGTHS[script].literal) return [];

  // Two syllables at the end of a Korean word are usually its ending: 아웃이야.
  if (script === 'hangul' && first.isAttached && length === 2)
    return candidates.filter((item) => isMajor(item) && isLiteral(item));

  const hasFunctionWord = isFunctionWord(first) || isFunctionWord(last);
  if (hasFunctionWord && hasSpace && script === 'latin') {
    // "As a" is not Asa, and "go to" is not Goto.
    return candidates.filter((item) => isLiteral(item) && (isPlace(item.target) || /[ -]/.test(item.target.nameEn)));
  }
  const endsInsideWord = script === 'hangul' && hasSpace && words[end]?.isAttached;
  const mayBeRespelled = length >= MIN_NAME_LENGTHS[script].respelled && !hasFunctionWord && !endsInsideWord;
  return mayBeRespelled ? candidates : candidates.filter(isLiteral);
}

/** One Han character is a word only where its neighbours cannot belong to it: バスで萩, 去吳. */
function isWholeWord(words: readonly Word[], index: number): boolean {
  const { script, isAttached } = words[index]!;
  if (script !== 'han') return script === 'latin';
  return !words[index + 1]?.isAttached && (!isAttached || isFunctionWord(words[index - 1]!));
}

/** A long name that is spelled as in the content does not occur by chance, so its start is no unknown word. */
export const isCertainName = ({ start, end, candidates }: Phrase) =>
  end - start >= MIN_CERTAIN_NAME_LENGTH && !!candidates?.some((item) => isLiteral(item) && isWellKnown(item));

/** Such a keyword adds its tag to a name, and does not compete with it. */
const describesName = ({ tags }: Phrase) => tags.includes('commonName') || tags.includes('regionName');

/** Lists the keywords and names that start at `words[start]`. */
export function listPhrasesAt(words: readonly Word[], start: number, nameCache: NameCache): Phrase[] {
  const keywords = listKeywordsAt(words, start);
  const phrases = keywords.filter((keyword) => !describesName(keyword));
  // A Japanese particle starts no name.
  if (start > 0 && words[start]!.script === 'hiragana' && keywords.length > 0) return phrases;
  // No lookup is spent on one word that is a keyword.
  const isKeyword = phrases[0]?.end === start + 1;
  const minWordCount = !isKeyword && isWholeWord(words, start) ? 1 : 2;
  for (const span of listNameSpansAt(words, start, minWordCount, nameCache)) {
    const candidates = listPlausibleCandidates(words, span);
    if (candidates.length === 0) continue;
    const { end } = span;
    const nameTags = keywords.find((keyword) => keyword.end === end && describesName(keyword))?.tags ?? [];
    // Minami-Chitose is one station, though Minami and Chitose are better known.
    const isHyphenated = words[start + 1]?.followsHyphen && end > start + 1;
    const penalty = isHyphenated || candidates.some(isWellKnown) ? PENALTIES.wellKnownName : PENALTIES.otherName;
    phrases.push({ start, end, tags: ['place', ...nameTags], candidates, score: end - start - penalty });
  }
  return phrases;
}
